package targets_test

import (
	"context"
	"net"
	"regexp"
	"runtime/pprof"
	"slices"
	"strings"
	"sync"
	"syscall"
	"testing"
	"time"

	M "github.com/sagernet/sing/common/metadata"
	N "github.com/sagernet/sing/common/network"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wayfork.app/core/config"
	"wayfork.app/core/targets"
	"wayfork.app/core/uplink"
	"wayfork.app/dev/testbed"
)

// SetFault restarts the relays, and AnyTLS sleeps 30 seconds before it notices Close.
var expectedGoroutines = regexp.MustCompile(`testbed/relay|sing-anytls/session\.NewClient`)

// recordingSockets keeps every socket reachable, so that no finalizer hides a leak.
type recordingSockets struct {
	N.Dialer
	mutex   sync.Mutex
	sockets []net.Conn
}

func (r *recordingSockets) DialContext(ctx context.Context, network string, destination M.Socksaddr) (net.Conn, error) {
	conn, err := r.Dialer.DialContext(ctx, network, destination)
	if err == nil {
		r.mutex.Lock()
		defer r.mutex.Unlock()
		r.sockets = append(r.sockets, conn)
	}
	return conn, err
}

func (r *recordingSockets) countOpenSockets() (openCount int) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	for _, socket := range r.sockets {
		if rawConn, err := socket.(syscall.Conn).SyscallConn(); err == nil && rawConn.Control(func(uintptr) {}) == nil {
			openCount++
		}
	}
	return openCount
}

// listLabelledGoroutines returns the stacks of the goroutines that descend from
// a pprof.Do with label. That tells the core's from the testbed's.
func listLabelledGoroutines(label string) []string {
	var profile strings.Builder
	pprof.Lookup("goroutine").WriteTo(&profile, 1)
	return slices.DeleteFunc(strings.Split(profile.String(), "\n\n"), func(stack string) bool {
		return !strings.Contains(stack, `"`+label+`"`) || expectedGoroutines.MatchString(stack)
	})
}

// exerciseServer makes connections that succeed, fail and time out.
func exerciseServer(t *testing.T, f *fixture, network *testbed.Testbed, server *testbed.Server) {
	destination := M.ParseSocksaddrHostPort(siteHost, 7)
	requireCarried(t, f, network, server.Name)
	require.Nil(t, f.TestLatency(t.Context(), server.Name, testbed.TestURL, waitTimeout).Failure)
	if server.CarriesUDP() {
		conn, _, err := f.ListenPacket(t.Context(), server.Name, destination)
		require.NoError(t, err)
		exchangePacket(t, conn, destination, "ping")
		conn.Close()
	}
	for _, fault := range []testbed.Fault{testbed.FaultSilent, testbed.FaultClosing, testbed.FaultStopped, testbed.FaultSilent} {
		require.NoError(t, server.SetFault(fault))
		ctx, cancel := context.WithTimeout(t.Context(), 200*time.Millisecond)
		_, _, err := f.DialStream(ctx, server.Name, destination, []byte{22})
		cancel()
		require.Error(t, err)
		require.NotNil(t, f.TestLatency(t.Context(), server.Name, testbed.TestURL, 200*time.Millisecond).Failure)
	}
}

func TestInactiveManagerHoldsNoSocketOrGoroutine(t *testing.T) {
	network := startTestbed(t)
	sockets := &recordingSockets{Dialer: network.NewSockets()}
	recordedUplink := uplink.New(sockets)
	recordedUplink.SetNetwork(network.Network())
	manager, err := targets.NewManager(targets.Options{Uplink: recordedUplink, CertificatePath: network.CertificatePath})
	require.NoError(t, err)
	defer manager.Close()
	var servers []config.Server
	for _, server := range network.Servers {
		servers = append(servers, server.Config)
	}
	manager.Apply(servers, nil)
	pprof.Do(t.Context(), pprof.Labels("owner", t.Name()), func(context.Context) {
		require.NotEmpty(t, listLabelledGoroutines(t.Name()))
		runForEachServer(t, network, nil, func(t *testing.T, server *testbed.Server) {
			exerciseServer(t, &fixture{Manager: manager}, network, server)
		})
	})

	manager.SetActiveTargets(nil)

	require.EventuallyWithT(t, func(collect *assert.CollectT) {
		assert.Zero(collect, sockets.countOpenSockets())
		assert.Empty(collect, listLabelledGoroutines(t.Name()))
	}, waitTimeout, 200*time.Millisecond)
}
