package tunnel_test

import (
	"context"
	"fmt"
	"net/netip"
	"slices"
	"sync"
	"testing"
	"time"

	"github.com/miekg/dns"
	"github.com/stretchr/testify/require"

	"wayfork.app/dev/netns"
	"wayfork.app/dev/testbed"
)

// datagramInterval is the longest gap in protection that a leak test could miss.
const datagramInterval = 5 * time.Millisecond

// startDatagrams keeps sending UDP to the sites' real and fake addresses, and
// queries for their names to the network's resolver, until stop is called.
func (p *phone) startDatagrams() (stop func()) {
	p.t.Helper()
	query, err := new(dns.Msg).SetQuestion(proxiedHost+".", dns.TypeA).Pack()
	require.NoError(p.t, err)
	payloads := map[netip.AddrPort][]byte{netip.AddrPortFrom(netns.DNSAddress, 53): query}
	fakeAddresses := []netip.Addr{p.resolveHost(proxiedHost, "AAAA"), p.resolveHost(blockedHost, "A")}
	for _, address := range slices.Concat(netns.SiteAddresses, fakeAddresses) {
		payloads[netip.AddrPortFrom(address, 443)] = []byte("payload")
	}
	// An unconnected socket takes the route of the moment for each datagram.
	socket := p.listenUDP("udp")

	ctx, cancel := context.WithCancel(p.t.Context())
	var sender sync.WaitGroup
	sender.Go(func() {
		for ; ctx.Err() == nil; time.Sleep(datagramInterval) {
			for destination, payload := range payloads {
				socket.WriteToUDPAddrPort(payload, destination)
			}
		}
	})
	return func() {
		cancel()
		sender.Wait()
	}
}

// sendRequests tries the proxied and blocked sites in every way, and ignores the results.
func (p *phone) sendRequests() {
	var commands sync.WaitGroup
	for index, family := range []string{"--ipv4", "--ipv6"} {
		addressURL := "http://" + netip.AddrPortFrom(netns.SiteAddresses[index], 80).String()
		commands.Go(func() {
			p.runCurl(family, "--max-time", "2", "--parallel", "--parallel-immediate",
				"https://"+proxiedHost, "http://"+proxiedHost, "https://"+blockedHost, addressURL)
		})
	}
	for _, host := range []string{proxiedHost, blockedHost} {
		commands.Go(func() { p.topology.Phone.RunCommand("dig", "+time=1", "+tries=1", host, "TXT", host, "TYPE65") })
	}
	commands.Wait()
}

// findLeaksDuring returns the packets on the uplink that go to a site or show its
// name, while apps send traffic before, during and after change.
func (p *phone) findLeaksDuring(change func()) []netns.Packet {
	p.t.Helper()
	capture, err := p.topology.StartCapture()
	require.NoError(p.t, err)
	defer capture.Close()

	stopDatagrams := p.startDatagrams()
	waitUntil(p.t, "TCP and UDP reach the site over IPv4 and IPv6", func() bool {
		p.sendRequests()
		return p.hasSiteReceivedAllTraffic()
	})
	var concurrentRequests sync.WaitGroup
	concurrentRequests.Go(p.sendRequests)
	change()
	concurrentRequests.Wait()
	p.sendRequests()
	stopDatagrams()

	leaks, err := capture.FindLeaks(proxiedHost, blockedHost)
	require.NoError(p.t, err)
	return leaks
}

func (p *phone) hasSiteReceivedAllTraffic() bool {
	for _, host := range []string{proxiedHost, netns.SiteAddresses[0].String(), netns.SiteAddresses[1].String()} {
		for _, method := range []string{"GET", testbed.MethodUDP} {
			if !slices.ContainsFunc(p.network.RequestsTo(host), func(request testbed.Request) bool { return request.Method == method }) {
				return false
			}
		}
	}
	return true
}

func TestNothingLeaksDuringServerSwitch(t *testing.T) {
	runOnPhone(t, func(t *testing.T, p *phone) {
		require.Empty(t, p.findLeaksDuring(func() { p.callTunnel("switchTarget", secondServer) }))
		require.Equal(t, proxiedHost+" via "+secondServer, p.fetchPage("https://"+proxiedHost))
	})
}

func TestNothingLeaksOnServerWithoutUDP(t *testing.T) {
	runOnPhone(t, func(t *testing.T, p *phone) {
		require.Empty(t, p.findLeaksDuring(func() { p.callTunnel("switchTarget", tcpOnlyServer) }))
	})
}

func TestNothingLeaksDuringRuleChange(t *testing.T) {
	runOnPhone(t, func(t *testing.T, p *phone) {
		p.config.Rules[0] = newRule("block-rule", "reject", "domain", proxiedHost)

		require.Empty(t, p.findLeaksDuring(p.applyConfig))
		require.Equal(t, blockedHost+" via "+firstServer, p.fetchPage("https://"+blockedHost))
	})
}

func TestNothingLeaksDuringEngineRestart(t *testing.T) {
	runOnPhone(t, func(t *testing.T, p *phone) {
		require.Empty(t, p.findLeaksDuring(func() {
			p.callDevice("killEngine")
			p.waitForStatus("connected")
		}))
	})
}

func TestNothingLeaksAfterEngineDiesWithoutAlwaysOn(t *testing.T) {
	runOnPhone(t, func(t *testing.T, p *phone) {
		p.config.AlwaysOn = false
		p.applyConfig()

		require.Empty(t, p.findLeaksDuring(func() { p.callDevice("killEngine") }))
		require.Equal(t, "error", p.getState().Status.Status)
	})
}

func TestNothingLeaksDuringNetworkChange(t *testing.T) {
	runOnPhone(t, func(t *testing.T, p *phone) {
		require.Empty(t, p.findLeaksDuring(func() {
			require.NoError(t, p.topology.DisconnectUplinks())
			p.setOnline(false)
			require.NoError(t, p.topology.SwitchUplink(netns.Cellular))
			p.setOnline(true)
		}))
		require.Equal(t, proxiedHost+" via "+firstServer, p.fetchPage("https://"+proxiedHost))
	})
}

func TestNothingLeaksWhileExcludedAppsChange(t *testing.T) {
	runOnPhone(t, func(t *testing.T, p *phone) {
		previousDevice := p.runCommand("ip", "link", "show", "type", "tun")
		p.config.ExcludedApps = []string{"de.example.bank"}

		require.Empty(t, p.findLeaksDuring(p.applyConfig))
		require.NotContains(t, p.runCommand("ip", "link", "show", "type", "tun"), previousDevice)
		require.Equal(t, proxiedHost+" via "+firstServer, p.fetchPage("https://"+proxiedHost))
	})
}

func TestNothingLeaksWithEveryServerDead(t *testing.T) {
	runOnPhone(t, func(t *testing.T, p *phone) {
		p.config.selectFallbackGroup()
		p.applyConfig()

		require.Empty(t, p.findLeaksDuring(func() {
			require.NoError(t, p.network.Server(firstServer).SetFault(testbed.FaultStopped))
			require.NoError(t, p.network.Server(secondServer).SetFault(testbed.FaultSilent))
			waitUntil(t, "every member has failed", func() bool {
				p.sendRequests()
				return p.getState().Groups[0].AllFailed
			})
		}))
	})
}

// The death of the process closes the device. Only Android's own kill switch
// covers that gap, so here everything leaks.
func TestDetectorFindsLeaksAfterProcessIsKilled(t *testing.T) {
	runOnPhone(t, func(t *testing.T, p *phone) {
		var leakedFlows []string
		for _, leak := range p.findLeaksDuring(p.killProcess) {
			leakedFlows = append(leakedFlows, fmt.Sprint(leak.Protocol, " ", leak.Destination.Addr()))
		}

		require.Contains(t, leakedFlows, "udp "+netns.DNSAddress.String())
		for _, address := range netns.SiteAddresses {
			require.Subset(t, leakedFlows, []string{"tcp " + address.String(), "udp " + address.String()})
		}
	})
}
