package testbed

import (
	"context"
	"net"
	"net/http/httptest"
	"net/netip"

	"tailscale.com/derp/derpserver"
	"tailscale.com/net/stunserver"
	"tailscale.com/tailcfg"
	"tailscale.com/types/key"
	"tailscale.com/types/logger"
)

const relayRegionID = 1

// startTailnetRelay starts DERP and STUN. Without a map of its own, the control
// server would hand out Tailscale's real relays.
func (t *Testbed) startTailnetRelay() (*tailcfg.DERPMap, error) {
	ctx, cancel := context.WithCancel(context.Background())
	t.addCleanup(cancel)
	stun := stunserver.New(ctx)
	if err := stun.Listen(netip.AddrPortFrom(loopbackAddress, 0).String()); err != nil {
		return nil, err
	}
	go stun.Serve()

	derp := derpserver.New(key.NewNode(), logger.Discard)
	server := httptest.NewUnstartedServer(derpserver.Handler(derp))
	server.Config.ErrorLog = logger.StdLogger(logger.Discard)
	server.StartTLS()
	t.addCleanup(func() {
		derp.Close()
		server.Config.Close()
	})

	node := &tailcfg.DERPNode{
		Name:             "testbed",
		RegionID:         relayRegionID,
		HostName:         loopbackAddress.String(),
		IPv4:             loopbackAddress.String(),
		IPv6:             "none",
		DERPPort:         server.Listener.Addr().(*net.TCPAddr).Port,
		STUNPort:         stun.LocalAddr().(*net.UDPAddr).Port,
		STUNTestIP:       loopbackAddress.String(),
		InsecureForTests: true,
	}
	region := &tailcfg.DERPRegion{RegionID: relayRegionID, RegionCode: "testbed", Nodes: []*tailcfg.DERPNode{node}}
	return &tailcfg.DERPMap{Regions: map[int]*tailcfg.DERPRegion{relayRegionID: region}}, nil
}
