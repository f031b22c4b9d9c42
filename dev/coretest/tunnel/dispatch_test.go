package tunnel_test

import (
	"net/netip"
	"testing"
	"time"

	M "github.com/sagernet/sing/common/metadata"
	N "github.com/sagernet/sing/common/network"
	"github.com/sagernet/sing/protocol/socks"
	"github.com/stretchr/testify/require"

	"wayfork.app/core/dispatch"
	"wayfork.app/core/failure"
	"wayfork.app/core/journal"
	"wayfork.app/dev/testbed"
)

// sendDatagram sends payload to host's echo service, and returns a function
// that waits for the echo.
func (f *fixture) sendDatagram(host, payload string) (readEcho func() string) {
	f.t.Helper()
	client := socks.NewClient(N.SystemDialer, M.ParseSocksaddr(f.endpoint.ProxyAddress), socks.Version5, appPackage, "any")
	conn, err := client.DialContext(f.t.Context(), N.NetworkUDP, M.Socksaddr{Fqdn: host, Port: 80})
	require.NoError(f.t, err)
	f.t.Cleanup(func() { conn.Close() })
	_, err = conn.Write([]byte(payload))
	require.NoError(f.t, err)
	return func() string {
		require.NoError(f.t, conn.SetReadDeadline(time.Now().Add(waitTimeout)))
		echo := make([]byte, 1024)
		echoLength, err := conn.Read(echo)
		require.NoError(f.t, err)
		return string(echo[:echoLength])
	}
}

func TestProxiedConnectionIsRecordedWithItsServer(t *testing.T) {
	f := newConnectedFixture(t)

	require.Equal(t, firstServer, f.fetchCarrier(proxiedHost))

	session := f.waitForClosedSession(proxiedHost)
	require.Equal(t, "builtin:final", session.RuleID)
	require.Equal(t, firstServer, session.ServerID)
	require.Equal(t, appPackage, session.AppPackage)
	require.Positive(t, session.UpBytes)
	require.Positive(t, session.DownBytes)
	require.Nil(t, session.Failure)
}

func TestDirectConnectionIsRecordedWithItsAddress(t *testing.T) {
	f := newConnectedFixture(t)

	require.Equal(t, testbed.Direct, f.fetchCarrier(directHost))

	session := f.waitForClosedSession(directHost)
	require.Equal(t, journal.Route{Action: "direct", RuleID: "direct-rule", RuleText: "DOMAIN," + directHost}, session.Route)
	require.Equal(t, "127.0.0.1", session.IP)
}

func TestBlockedConnectionIsRecordedWithItsRule(t *testing.T) {
	f := newConnectedFixture(t)

	require.Empty(t, f.fetchCarrier("Blocked.Example.ORG."))

	session := f.waitForClosedSession(blockedHost)
	require.Equal(t, journal.Route{Action: "reject", RuleID: "block-rule", RuleText: "DOMAIN," + blockedHost}, session.Route)
	require.Nil(t, session.Failure)
}

func TestUnusableTargetFailsWithoutGoingDirect(t *testing.T) {
	t.Parallel()
	breakTargetByCode := map[string]func(f *fixture){
		failure.Refused:       func(f *fixture) { f.setFault(firstServer, testbed.FaultStopped) },
		failure.Closed:        func(f *fixture) { f.setFault(firstServer, testbed.FaultClosing) },
		failure.InvalidServer: func(f *fixture) { f.config.Servers[0].Outbound = []byte(`{"type": "unknown"}`) },
		failure.NoTarget:      func(f *fixture) { f.config.SelectedTargetID = "deleted" },
	}
	for expectedCode, breakTarget := range breakTargetByCode {
		t.Run(expectedCode, func(t *testing.T) {
			f := newFixture(t)
			breakTarget(f)
			f.startTunnel()

			require.Empty(t, f.fetchCarrier(proxiedHost))

			require.Equal(t, expectedCode, f.waitForClosedSession(proxiedHost).Failure.Code)
			require.Empty(t, f.network.DNSQueries())
		})
	}
}

func TestWrongPasswordFailsPlainHTTPConnection(t *testing.T) {
	f := newFixture(t)
	f.config.Servers[0].Outbound = f.network.Server(secondServer).WrongPasswordConfig.Outbound
	f.startTunnel()

	_, err := f.sendRequest("http://" + proxiedHost + "/")

	require.Error(t, err)
	require.Equal(t, failure.Closed, f.waitForClosedSession(proxiedHost).Failure.Code)
}

func TestRuleUsesItsOwnTarget(t *testing.T) {
	f := newFixture(t)
	f.config.prependRule(newRule("app-rule", "proxy", "app", appPackage))
	f.config.Rules[0].TargetID = secondServer
	f.startTunnel()

	require.Equal(t, secondServer, f.fetchCarrier(directHost))
}

func TestRuleWithDeletedTargetUsesSelectedTarget(t *testing.T) {
	f := newFixture(t)
	f.config.prependRule(newRule("proxy-rule", "proxy", "domain", directHost))
	f.config.Rules[0].TargetID = "deleted"
	f.startTunnel()

	require.Equal(t, firstServer, f.fetchCarrier(directHost))
}

func TestUDPGoesThroughSelectedServer(t *testing.T) {
	f := newConnectedFixture(t)

	require.Equal(t, "payload", f.sendDatagram(proxiedHost, "payload")())

	require.Equal(t, []string{firstServer}, f.network.Carriers(proxiedHost))
}

func TestUDPIsRefusedByServerThatCannotCarryIt(t *testing.T) {
	f := newFixture(t)
	f.config.SelectedTargetID = tcpOnlyServer
	f.startTunnel()

	f.sendDatagram(proxiedHost, "payload")

	require.Equal(t, failure.UDPUnsupported, f.waitForClosedSession(proxiedHost).Failure.Code)
	require.Empty(t, f.network.DNSQueries())
}

func TestResolverIsAskedOnceThroughProxy(t *testing.T) {
	f := newFixture(t)
	f.network.SetResolverAnswer(otherHost, netip.MustParseAddr(testbed.DirectExit.IP))
	f.config.ResolverURL = testbed.ResolverURL
	f.config.prependRule(newRule("builtin:local", "direct", "localAddress"))
	f.startTunnel()

	require.Equal(t, testbed.Direct, f.fetchCarrier(otherHost))
	require.Equal(t, testbed.Direct, f.fetchCarrier(otherHost))

	expected := []testbed.DNSQuery{{Name: otherHost, Type: "A", Via: firstServer}, {Name: otherHost, Type: "AAAA", Via: firstServer}}
	require.ElementsMatch(t, expected, f.network.ResolverQueries())
}

func TestDeadResolverLeadsToNextRule(t *testing.T) {
	f := newFixture(t)
	f.config.ResolverURL = "https://" + testbed.DeadHost + "/dns-query"
	f.config.prependRule(newRule("builtin:local", "direct", "localAddress"))
	f.startTunnel()

	require.Equal(t, firstServer, f.fetchCarrier(otherHost))
	require.Empty(t, f.network.DNSQueries())
}

func TestExplainRouteWorksWithTunnelOff(t *testing.T) {
	f := newFixture(t)
	f.config.selectFallbackGroup()
	f.applyConfig()

	route := decodeResult[journal.Route](t, f.callTunnel("explainRoute", proxiedHost, 443))

	require.Equal(t, "proxy", route.Action)
	require.Equal(t, firstServer, route.ServerID)
}

func TestOpenConnectionShowsGrowingByteCount(t *testing.T) {
	f := newConnectedFixture(t)
	stream := f.openDownload(proxiedHost)
	earlier := f.readSessions()[0]

	stream.requireOpen()

	later := f.readSessions()[0]
	require.True(t, later.Open)
	require.Equal(t, earlier.ID, later.ID)
	require.Greater(t, later.DownBytes, earlier.DownBytes)
}

func TestRatesFollowDownload(t *testing.T) {
	f := newConnectedFixture(t)

	f.openDownload(proxiedHost)

	waitUntil(t, "the download rate exceeds the upload rate", func() bool {
		rates := decodeResult[dispatch.Rates](t, f.callTunnel("stats"))
		return rates.DownRate > rates.UpRate
	})
}

func TestClearedConnectionStaysOpenAndUnrecorded(t *testing.T) {
	f := newConnectedFixture(t)
	stream := f.openDownload(proxiedHost)

	f.callTunnel("clearSessions")

	stream.requireOpen()
	require.Empty(t, f.readSessions())
}
