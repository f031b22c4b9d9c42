package testbed

import (
	N "github.com/sagernet/sing/common/network"

	"wayfork.app/core/uplink"
	"wayfork.app/dev/loopback"
)

// NewSockets returns the sockets for a core that uses a loopback testbed. They
// refuse every other address, and map ports 80 and 443 to the sites.
func (t *Testbed) NewSockets() N.Dialer {
	return loopback.NewSockets(map[uint16]uint16{80: t.HTTPPort, 443: t.HTTPSPort})
}

// Network describes the testbed as a phone's network.
func (t *Testbed) Network() uplink.Network {
	return uplink.Network{Online: true, ID: "testbed", DNSServers: []string{t.DNSAddress.String()}}
}

// NewUplink returns an uplink on NewSockets that is online in Network.
func (t *Testbed) NewUplink() *uplink.Uplink {
	testbedUplink := uplink.New(t.NewSockets())
	testbedUplink.SetNetwork(t.Network())
	return testbedUplink
}
