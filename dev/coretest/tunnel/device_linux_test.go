package tunnel_test

import (
	"net"
	"net/netip"
	"strings"
	"syscall"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"golang.org/x/net/icmp"
	"golang.org/x/net/ipv4"

	"wayfork.app/core/journal"
	"wayfork.app/dev/daemon"
	"wayfork.app/dev/netns"
	"wayfork.app/dev/testbed"
)

func TestCurlFollowsRulesOverIPv4AndIPv6(t *testing.T) {
	runOnPhone(t, func(t *testing.T, p *phone) {
		for _, family := range []string{"--ipv4", "--ipv6"} {
			require.Equal(t, proxiedHost+" via "+firstServer, p.fetchPage(family, "https://"+proxiedHost))
			require.Equal(t, directHost+" via direct", p.fetchPage(family, "http://"+directHost))
			_, err := p.runCurl(family, "https://"+blockedHost)
			require.Error(t, err)
		}
		require.Empty(t, p.network.RequestsTo(blockedHost))
	})
}

func TestSessionNamesSourceAppAndNoFakeAddress(t *testing.T) {
	runOnPhone(t, func(t *testing.T, p *phone) {
		p.fetchPage("https://" + proxiedHost)

		session := p.waitForClosedSession(proxiedHost)
		require.Equal(t, daemon.DeviceAppPackage, session.AppPackage)
		require.Empty(t, session.IP)
	})
}

func TestSniffedNameDecidesConnectionToRealAddress(t *testing.T) {
	runOnPhone(t, func(t *testing.T, p *phone) {
		siteAddress := netns.SiteAddresses[0].String()

		_, err := p.runCurl("--resolve", blockedHost+":443:"+siteAddress, "https://"+blockedHost)

		require.Error(t, err)
		session := p.waitForClosedSession(blockedHost)
		require.Equal(t, "block-rule", session.RuleID)
		require.Equal(t, siteAddress, session.IP)
	})
}

func TestMalformedHostHeaderIsIgnored(t *testing.T) {
	runOnPhone(t, func(t *testing.T, p *phone) {
		conn, err := p.dialSocket("tcp", netip.AddrPortFrom(netns.SiteAddresses[0], 80).String())
		require.NoError(t, err)
		defer conn.Close()

		_, err = conn.Write([]byte("GET / HTTP/1.1\r\nHost: \xff\xfe.example.org\r\n\r\n"))

		require.NoError(t, err)
		require.Empty(t, p.waitForSession(func(session journal.Session) bool { return session.DownBytes > 0 }).Host)
	})
}

func TestFakeAddressNameWinsOverSniffedName(t *testing.T) {
	runOnPhone(t, func(t *testing.T, p *phone) {
		page := p.fetchPage("--connect-to", directHost+"::"+proxiedHost+":", "https://"+directHost)

		require.Equal(t, directHost+" via "+firstServer, page)
	})
}

func TestEachDestinationOfUDPSocketHasItsOwnRoute(t *testing.T) {
	runOnPhone(t, func(t *testing.T, p *phone) {
		socket := p.listenUDP("udp4")
		require.NoError(t, socket.SetDeadline(time.Now().Add(waitTimeout)))

		for _, host := range []string{directHost, proxiedHost} {
			destination := netip.AddrPortFrom(p.resolveHost(host, "A"), 443)
			_, err := socket.WriteToUDPAddrPort([]byte("payload"), destination)
			require.NoError(t, err)
			_, source, err := socket.ReadFromUDPAddrPort(make([]byte, 16))
			require.NoError(t, err)
			require.Equal(t, destination, source)
		}

		require.Equal(t, []string{testbed.Direct}, p.network.Carriers(netns.SiteAddresses[0].String()))
		require.Equal(t, []string{firstServer}, p.network.Carriers(proxiedHost))
	})
}

func TestBlockedUDPIsRefusedAtOnce(t *testing.T) {
	runOnPhone(t, func(t *testing.T, p *phone) {
		require.ErrorIs(t, p.exchangeDatagram(p.resolveHost(blockedHost, "A")), syscall.ECONNREFUSED)
	})
}

func TestPingIsAnsweredWithUnreachable(t *testing.T) {
	runOnPhone(t, func(t *testing.T, p *phone) {
		var socket *icmp.PacketConn
		require.NoError(t, p.topology.Phone.Call(func() (err error) {
			socket, err = icmp.ListenPacket("ip4:icmp", "0.0.0.0")
			return err
		}))
		defer socket.Close()
		require.NoError(t, socket.SetDeadline(time.Now().Add(waitTimeout)))
		echo, err := (&icmp.Message{Type: ipv4.ICMPTypeEcho, Body: &icmp.Echo{ID: 1, Seq: 1}}).Marshal(nil)
		require.NoError(t, err)

		_, err = socket.WriteTo(echo, &net.IPAddr{IP: netns.SiteAddresses[0].AsSlice()})
		require.NoError(t, err)

		reply := make([]byte, 1500)
		_, _, err = socket.ReadFrom(reply)
		require.NoError(t, err)
		require.Equal(t, ipv4.ICMPTypeDestinationUnreachable, ipv4.ICMPType(reply[0]))
	})
}

func TestCoreListensOnlyOnDeviceAddresses(t *testing.T) {
	runOnPhone(t, func(t *testing.T, p *phone) {
		p.fetchPage("https://" + proxiedHost)

		var listeners []string
		for line := range strings.Lines(p.runCommand("ss", "--listening", "--tcp", "--udp", "--numeric", "--no-header")) {
			fields := strings.Fields(line)
			// The control port belongs to the daemon, which is not part of the app.
			if localAddress := fields[4]; "http://"+localAddress != p.endpoint.URL {
				host, _, _ := net.SplitHostPort(localAddress)
				listeners = append(listeners, fields[0]+" "+host)
			}
		}

		require.ElementsMatch(t, []string{"tcp 172.19.0.1", "tcp fdfe:dcba:9876::1"}, listeners)
	})
}

func TestStopRemovesDevice(t *testing.T) {
	runOnPhone(t, func(t *testing.T, p *phone) {
		p.callTunnel("stop")

		waitUntil(t, "no TUN device is left", func() bool { return p.runCommand("ip", "link", "show", "type", "tun") == "" })
	})
}

func TestCurlDownloadSurvivesRuleThatClosesAnother(t *testing.T) {
	runOnPhone(t, func(t *testing.T, p *phone) {
		unaffected, blocked := p.openDownload(proxiedHost), p.openDownload(otherHost)

		p.config.prependRule(newRule("new-rule", "reject", "domain", otherHost))
		p.applyConfig()

		blocked.requireClosed()
		unaffected.requireOpen()
	})
}

func TestAlwaysOnRestartsKilledEngine(t *testing.T) {
	runOnPhone(t, func(t *testing.T, p *phone) {
		stream := p.openDownload(proxiedHost)

		p.callDevice("killEngine")

		stream.requireClosed()
		p.waitForStatus("connected")
		require.Equal(t, proxiedHost+" via "+firstServer, p.fetchPage("https://"+proxiedHost))
	})
}

func TestAlwaysOnResumesInNewProcess(t *testing.T) {
	runOnPhone(t, func(t *testing.T, p *phone) {
		p.killProcess()
		p.startProcess()

		p.waitForStatus("connected")
		require.Equal(t, proxiedHost+" via "+firstServer, p.fetchPage("https://"+proxiedHost))
	})
}
