package main

import (
	"wayfork.app/dev/netns"
	"wayfork.app/dev/testbed"
)

// createPhoneNamespace builds the netns topology for the life of this process,
// and returns the path of the phone's namespace and the testbed's addresses.
func createPhoneNamespace() (string, *testbed.Addresses, error) {
	topology, err := netns.NewTopology()
	if err != nil {
		return "", nil, err
	}
	addresses := testbed.Addresses{Servers: netns.ServerAddresses, Sites: netns.SiteAddresses, DNS: netns.DNSAddress}
	return topology.Phone.Path, &addresses, nil
}
