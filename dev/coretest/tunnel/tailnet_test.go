package tunnel_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"wayfork.app/core/config"
	"wayfork.app/core/tailnet"
	"wayfork.app/dev/testbed"
)

func (f *fixture) enableTailscale() *testbed.Tailnet {
	f.t.Helper()
	network, err := f.network.StartTailnet()
	require.NoError(f.t, err)
	f.config.Tailscale = config.Tailscale{Enabled: true, ControlURL: network.ControlURL}
	conditions := []condition{{Type: "tailnetPeer"}, {Type: "tailnetRange"}}
	f.config.prependRule(rule{ID: "builtin:tailscale", Action: "tailscale", Conditions: conditions})
	f.applyConfig()
	return network
}

func TestPeerIsReachedAfterSignInWithTunnelOff(t *testing.T) {
	f := newFixture(t)
	network := f.enableTailscale()
	f.callTunnel("signInTailscale", network.AuthKey)
	waitUntil(t, "the peer is known", func() bool {
		state := f.getState().Tailscale
		return state.Status == tailnet.StatusRunning && len(state.Peers) > 0
	})
	f.startTunnel()

	response, err := f.sendRequest("http://" + network.PeerName + "/")

	require.NoError(t, err)
	response.Body.Close()
	require.Equal(t, []string{testbed.ViaTailscale}, f.network.Carriers(network.PeerName))
	require.Equal(t, "tailscale", f.waitForClosedSession(network.PeerName).Action)
}

func TestTailnetNameTakesNoOtherPathBeforeSignIn(t *testing.T) {
	f := newFixture(t)
	network := f.enableTailscale()
	f.startTunnel()

	require.Empty(t, f.fetchCarrier(network.PeerDNSName))

	session := f.waitForClosedSession(network.PeerDNSName)
	require.Equal(t, "tailscale", session.Action)
	require.NotNil(t, session.Failure)
	require.Empty(t, f.network.DNSQueries())
}
