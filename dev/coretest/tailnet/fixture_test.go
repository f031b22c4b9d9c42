// Package tailnet_test runs the core's Tailscale client against a real control
// server, relay and peer.
package tailnet_test

import (
	"context"
	"net"
	"net/http"
	"slices"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	M "github.com/sagernet/sing/common/metadata"
	N "github.com/sagernet/sing/common/network"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"tailscale.com/tailcfg"

	"wayfork.app/core/config"
	"wayfork.app/core/tailnet"
	"wayfork.app/core/uplink"
	"wayfork.app/dev/testbed"
)

const (
	stateTimeout = time.Minute
	pollInterval = 20 * time.Millisecond
)

type fixture struct {
	t              *testing.T
	testbed        *testbed.Testbed
	tailnet        *testbed.Tailnet
	client         *tailnet.Client
	stateDirectory string
	sockets        *countingSockets

	mutex    sync.Mutex
	statuses []string
}

// countingSockets counts the sockets opened outside the tailnet.
type countingSockets struct {
	N.Dialer
	count atomic.Int32
}

func (s *countingSockets) DialContext(ctx context.Context, network string, destination M.Socksaddr) (net.Conn, error) {
	s.count.Add(1)
	return s.Dialer.DialContext(ctx, network, destination)
}

func (s *countingSockets) ListenPacket(ctx context.Context, destination M.Socksaddr) (net.PacketConn, error) {
	s.count.Add(1)
	return s.Dialer.ListenPacket(ctx, destination)
}

// createFixture returns a tailnet of the test's own and a client that is off.
func createFixture(t *testing.T) *fixture {
	bed, err := testbed.Start(testbed.Options{})
	require.NoError(t, err)
	t.Cleanup(bed.Close)
	network, err := bed.StartTailnet()
	require.NoError(t, err)
	f := &fixture{
		t:              t,
		testbed:        bed,
		tailnet:        network,
		stateDirectory: t.TempDir(),
		sockets:        &countingSockets{Dialer: bed.NewSockets()},
	}
	f.createClient()
	return f
}

func createRunningFixture(t *testing.T) *fixture {
	f := createFixture(t)
	f.enableTailscale()
	require.NoError(t, f.client.SignIn(f.tailnet.AuthKey))
	f.waitForState(tailnet.StatusRunning, "")
	return f
}

func createExpiredFixture(t *testing.T) *fixture {
	f := createRunningFixture(t)
	f.tailnet.UpdateClients(func(node *tailcfg.Node) { node.KeyExpiry = time.Unix(1, 0) })
	f.waitForState(tailnet.StatusNeedsLogin, tailnet.ProblemExpired)
	return f
}

func (f *fixture) createClient() {
	clientUplink := uplink.New(f.sockets)
	clientUplink.SetNetwork(f.testbed.Network())
	client := tailnet.NewClient(tailnet.Options{
		StateDirectory: f.stateDirectory,
		Uplink:         clientUplink,
		OnState: func(state tailnet.State) {
			f.mutex.Lock()
			defer f.mutex.Unlock()
			f.statuses = append(f.statuses, state.Status)
		},
	})
	f.t.Cleanup(func() { client.Close() })
	f.client = client
}

// restartClient does what a new process does with the same state directory.
func (f *fixture) restartClient() {
	require.NoError(f.t, f.client.Close())
	f.createClient()
	f.enableTailscale()
}

func (f *fixture) enableTailscale() {
	f.client.Apply(config.Tailscale{Enabled: true, ControlURL: f.tailnet.ControlURL})
}

func (f *fixture) listReportedStatuses() []string {
	f.mutex.Lock()
	defer f.mutex.Unlock()
	return slices.Compact(slices.Clone(f.statuses))
}

func (f *fixture) waitForState(status, problem string) tailnet.State {
	f.t.Helper()
	require.EventuallyWithT(f.t, func(collect *assert.CollectT) {
		state := f.client.State()
		assert.Equal(collect, []string{status, problem}, []string{state.Status, state.Problem})
	}, stateTimeout, pollInterval)
	return f.client.State()
}

func (f *fixture) signInWithBrowser() {
	f.t.Helper()
	require.NoError(f.t, f.client.SignIn(""))
	require.Eventually(f.t, func() bool { return f.client.State().LoginURL != "" }, stateTimeout, pollInterval)
	response, err := http.Get(f.client.State().LoginURL)
	require.NoError(f.t, err)
	response.Body.Close()
}

// fetchThroughTailnet requires that a GET of http://host/ succeeds.
func (f *fixture) fetchThroughTailnet(t *testing.T, host string) {
	t.Helper()
	httpClient := http.Client{Timeout: stateTimeout, Transport: &http.Transport{
		DisableKeepAlives: true,
		DialContext: func(ctx context.Context, _, address string) (net.Conn, error) {
			return f.client.DialStream(ctx, M.ParseSocksaddr(address))
		},
	}}
	response, err := httpClient.Get("http://" + net.JoinHostPort(host, "80") + "/")
	require.NoError(t, err)
	response.Body.Close()
	require.Equal(t, http.StatusOK, response.StatusCode)
}
