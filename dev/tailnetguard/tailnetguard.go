// Package tailnetguard keeps a development process's Tailscale nodes on
// loopback. tsnet opens its own sockets, so a loopback-only dialer does not.
package tailnetguard

import (
	"fmt"
	"net/netip"
	"net/url"
	"sync"

	"tailscale.com/envknob"
	"tailscale.com/net/netns"
	"tailscale.com/net/tshttpproxy"
)

// ConfineToLoopback must run before the process starts its first node.
var ConfineToLoopback = sync.OnceFunc(func() {
	// Nodes then advertise only the address that the loopback STUN server saw.
	envknob.Setenv("TS_DEBUG_OMIT_LOCAL_ADDRS", "true")
	// A node pauses when the only interface is loopback.
	envknob.Setenv("TS_ASSUME_NETWORK_UP_FOR_TEST", "true")
	// Without privileges, a node binds its sockets to the default interface.
	netns.SetEnabled(false)
	// Every request to a control, relay or fallback DNS server asks this hook
	// before it resolves a name or opens a socket.
	if err := tshttpproxy.SetProxyFunc(refuseRemoteURL); err != nil {
		panic(err)
	}
})

func refuseRemoteURL(target *url.URL) (*url.URL, error) {
	if address, _ := netip.ParseAddr(target.Hostname()); !address.IsLoopback() {
		return nil, fmt.Errorf("host %q is not a loopback address", target.Hostname())
	}
	return nil, nil
}
