// Package netns puts a phone and the testbed in Linux network namespaces that
// have no path to the host's network, and captures the packets between them.
// It needs the ip command of iproute2, and either root or user namespaces.
//
//	phone namespace                     this process's namespace
//	wlan0  ──────────── veth ────────── wlan0-router     the testbed's servers,
//	rmnet0 ──────────── veth ────────── rmnet0-router    sites and DNS, on lo
package netns
