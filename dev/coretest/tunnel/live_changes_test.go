package tunnel_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"wayfork.app/dev/testbed"
)

func (f *fixture) waitForGroupServer(expected string) {
	f.t.Helper()
	waitUntil(f.t, "the group uses "+expected, func() bool { return f.getState().Groups[0].ServerID == expected })
}

func TestNewBlockRuleClosesOnlyItsSite(t *testing.T) {
	f := newConnectedFixture(t)
	unaffected, blocked := f.openDownload(proxiedHost), f.openDownload(otherHost)

	f.config.prependRule(newRule("new-rule", "reject", "domain", otherHost))
	f.applyConfig()

	blocked.requireClosed()
	unaffected.requireOpen()
}

func TestDownloadSurvivesAdBlockingToggle(t *testing.T) {
	f := newConnectedFixture(t)
	stream := f.openDownload(proxiedHost)

	f.config.prependRule(newRule("builtin:ads", "reject", "ruleSet", "ads"))
	f.applyConfig()

	require.Empty(t, f.fetchCarrier("ad.doubleclick.net"))
	stream.requireOpen()
}

func TestDownloadSurvivesNewRuleWithSameRoute(t *testing.T) {
	f := newConnectedFixture(t)
	stream := f.openDownload(proxiedHost)

	f.config.prependRule(newRule("new-rule", "proxy", "domain", proxiedHost))
	f.applyConfig()

	stream.requireOpen()
}

func TestDownloadSurvivesRefreshThatKeepsItsServer(t *testing.T) {
	f := newConnectedFixture(t)
	stream := f.openDownload(proxiedHost)

	f.config.Servers[0].Name = "Renamed"
	f.config.Servers[0].Outbound = f.network.Server("shadowsocks-2022").Config.Outbound
	f.config.Servers[1] = f.network.Server("vmess").Config
	f.applyConfig()

	require.Equal(t, "shadowsocks-2022", f.fetchCarrier(otherHost))
	stream.requireOpen()
}

func TestDeletingServerClosesItsConnections(t *testing.T) {
	f := newConnectedFixture(t)
	stream := f.openDownload(proxiedHost)

	f.config.Servers = f.config.Servers[1:]
	f.applyConfig()

	stream.requireClosed()
}

func TestSwitchClosesOnlyConnectionsOnOldServer(t *testing.T) {
	f := newConnectedFixture(t)
	proxied, direct := f.openDownload(proxiedHost), f.openDownload(directHost)

	f.callTunnel("switchTarget", secondServer)

	proxied.requireClosed()
	direct.requireOpen()
	require.Nil(t, f.waitForClosedSession(proxiedHost).Failure)
	require.Equal(t, secondServer, f.fetchCarrier(proxiedHost))
}

func TestGroupLeavingDeadMemberClosesItsConnections(t *testing.T) {
	f := newFixture(t)
	f.config.selectFallbackGroup()
	f.startTunnel()
	stream := f.openDownload(proxiedHost)

	f.setFault(firstServer, testbed.FaultSilent)

	require.Equal(t, secondServer, f.fetchCarrier(otherHost))
	stream.requireClosed()
}

func TestRequestInFailoverSurvivesDeathOfFirstMember(t *testing.T) {
	f := newFixture(t)
	f.config.selectFallbackGroup()
	f.startTunnel()
	f.waitForExitIP(f.network.Server(firstServer).Exit.IP)

	f.setFault(firstServer, testbed.FaultStopped)

	// The slow handshake keeps the dial open while the group marks its member dead.
	require.Equal(t, secondServer, f.fetchCarrier(testbed.SlowHost))
}

func TestGroupLeavingLiveMemberKeepsItsConnections(t *testing.T) {
	f := newFixture(t)
	f.config.selectFallbackGroup()
	f.setFault(firstServer, testbed.FaultStopped)
	f.startTunnel()
	f.waitForGroupServer(secondServer)
	stream := f.openDownload(proxiedHost)

	f.setFault(firstServer, testbed.FaultNone)
	f.callTunnel("testLatency", firstServer, testbed.TestURL, waitTimeout.Milliseconds())

	f.waitForGroupServer(firstServer)
	stream.requireOpen()
}

func TestNetworkChangeClosesEveryConnection(t *testing.T) {
	f := newConnectedFixture(t)
	proxied, direct := f.openDownload(proxiedHost), f.openDownload(directHost)

	f.setOnline(true)

	proxied.requireClosed()
	direct.requireClosed()
}

func TestMalformedConfigChangesNothing(t *testing.T) {
	f := newConnectedFixture(t)
	f.config.SelectedTargetID = secondServer
	f.config.prependRule(newRule("new-rule", "unknown-action", "final"))

	_, err := f.postRequest("/call/setConfig", f.config)

	require.Error(t, err)
	require.Equal(t, firstServer, f.fetchCarrier(proxiedHost))
}
