package targets_test

import (
	"encoding/json"
	"slices"
	"sync"
	"testing"
	"time"

	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/require"

	"wayfork.app/core/config"
	"wayfork.app/core/failure"
	"wayfork.app/core/targets"
	"wayfork.app/dev/testbed"
)

const (
	groupID       = "group"
	groupInterval = time.Minute
	waitTimeout   = 30 * time.Second
	pollInterval  = 20 * time.Millisecond
)

type object = map[string]any

// fixture is a Manager on a testbed, with a record of its latency events.
type fixture struct {
	*targets.Manager
	clock *clockwork.FakeClock

	mutex   sync.Mutex
	results []targets.LatencyResult
}

func startTestbed(t testing.TB) *testbed.Testbed {
	network, err := testbed.Start(testbed.Options{})
	require.NoError(t, err)
	t.Cleanup(network.Close)
	return network
}

func newFixture(t testing.TB, network *testbed.Testbed, servers ...config.Server) *fixture {
	f := &fixture{clock: clockwork.NewFakeClock()}
	var err error
	f.Manager, err = targets.NewManager(targets.Options{
		Uplink:          network.NewUplink(),
		CertificatePath: network.CertificatePath,
		Clock:           f.clock,
		OnLatency: func(batch []targets.LatencyResult) {
			f.mutex.Lock()
			defer f.mutex.Unlock()
			f.results = append(f.results, batch...)
		},
	})
	require.NoError(t, err)
	t.Cleanup(f.Close)
	f.Apply(servers, nil)
	return f
}

// newGroupFixture activates a group of members, and waits until all pass its test.
func newGroupFixture(t testing.TB, network *testbed.Testbed, groupType string, members ...config.Server) *fixture {
	f := newFixture(t, network)
	group := config.Group{ID: groupID, Type: groupType, TestURL: testbed.TestURL, IntervalSec: int(groupInterval.Seconds())}
	for _, member := range members {
		group.MemberIDs = append(group.MemberIDs, member.ID)
	}
	f.Apply(members, []config.Group{group})
	f.SetActiveTargets([]string{groupID})
	f.repeatTestsUntil(t, "every member is alive", func() bool {
		results := f.Latencies()
		return len(results) == len(members) && !slices.ContainsFunc(results, hasFailed)
	})
	return f
}

// repeatTestsUntil lets an interval pass whenever a member's last test has failed.
func (f *fixture) repeatTestsUntil(t testing.TB, description string, condition func() bool) {
	t.Helper()
	waitUntil(t, description, func() bool {
		if slices.ContainsFunc(f.Latencies(), hasFailed) {
			f.clock.Advance(groupInterval)
		}
		return condition()
	})
}

func (f *fixture) listResults() []targets.LatencyResult {
	f.mutex.Lock()
	defer f.mutex.Unlock()
	return slices.Clone(f.results)
}

func (f *fixture) getGroupServerID() string {
	server, _ := f.ResolveServer(groupID)
	return server.ID
}

func hasFailed(result targets.LatencyResult) bool {
	return result.Failure != nil
}

func waitUntil(t testing.TB, description string, condition func() bool) {
	t.Helper()
	require.Eventually(t, condition, waitTimeout, pollInterval, "expected: %s", description)
}

func requireFailureCode(t *testing.T, expectedCode string, err error) {
	t.Helper()
	require.NotNil(t, err)
	require.Equal(t, expectedCode, failure.Classify(err).Code, err.Error())
}

// runForEachServer runs a subtest for each server that isIncluded accepts, or for
// all if it is nil. The subtests mostly wait, so they all run at once, which
// t.Parallel would limit to the number of CPUs.
func runForEachServer(t *testing.T, network *testbed.Testbed, isIncluded func(*testbed.Server) bool, test func(*testing.T, *testbed.Server)) {
	var subtests sync.WaitGroup
	for _, server := range network.Servers {
		if (includesRacyTransports || !server.HasEngineRace()) && (isIncluded == nil || isIncluded(server)) {
			subtests.Go(func() { t.Run(server.Name, func(t *testing.T) { test(t, server) }) })
		}
	}
	subtests.Wait()
}

// editOutbound returns a copy of server with its outbound changed by edit.
func editOutbound(t *testing.T, server config.Server, edit func(outbound object)) config.Server {
	var outbound object
	require.NoError(t, json.Unmarshal(server.Outbound, &outbound))
	edit(outbound)
	return buildServer(t, server.ID, server.Engine, outbound)
}

func buildServer(t *testing.T, id, engine string, outbound object) config.Server {
	encoded, err := json.Marshal(outbound)
	require.NoError(t, err)
	return config.Server{ID: id, Name: id, Engine: engine, Outbound: encoded}
}
