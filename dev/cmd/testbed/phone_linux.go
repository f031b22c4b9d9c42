package main

import (
	"wayfork.app/dev/netns"
	"wayfork.app/dev/testbed"
)

// connectPhone joins the namespace at namespacePath to this process's for the
// life of this process, and returns the testbed's addresses.
func connectPhone(namespacePath string) (*testbed.Addresses, error) {
	if _, err := netns.NewTopologyWithPhone(namespacePath); err != nil {
		return nil, err
	}
	return &testbed.Addresses{Servers: netns.ServerAddresses, Sites: netns.SiteAddresses, DNS: netns.DNSAddress}, nil
}
