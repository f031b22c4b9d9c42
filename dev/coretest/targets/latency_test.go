package targets_test

import (
	"context"
	"fmt"
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"wayfork.app/core/config"
	"wayfork.app/core/failure"
	"wayfork.app/dev/testbed"
)

// buildServerList returns serverCount servers, of which every fifth is silent.
func buildServerList(t testing.TB, network *testbed.Testbed, serverCount int) (servers []config.Server, ids []string) {
	require.NoError(t, network.Server("vmess").SetFault(testbed.FaultSilent))
	names := []string{"vmess", "shadowsocks", "trojan", "vless-reality", "hysteria2"}
	for index := range serverCount {
		server := network.Server(names[index%len(names)]).Config
		server.ID = fmt.Sprint("server-", index)
		servers, ids = append(servers, server), append(ids, server.ID)
	}
	return servers, ids
}

func TestLatencyCoversAHeadRequestThroughTheServer(t *testing.T) {
	network := startTestbed(t)
	runForEachServer(t, network, nil, func(t *testing.T, server *testbed.Server) {
		host := server.Name + ".example"

		result := newFixture(t, network, server.Config).TestLatency(t.Context(), server.Name, "https://"+host+"/delay/200", waitTimeout)

		require.Nil(t, result.Failure)
		require.GreaterOrEqual(t, *result.LatencyMs, 200)
		require.Equal(t, []string{server.Name}, network.Carriers(host))
		require.Equal(t, http.MethodHead, network.RequestsTo(host)[0].Method)
	})
}

func TestLatencyOfASilentServerTimesOut(t *testing.T) {
	network := startTestbed(t)
	runForEachServer(t, network, nil, func(t *testing.T, server *testbed.Server) {
		require.NoError(t, server.SetFault(testbed.FaultSilent))

		result := newFixture(t, network, server.Config).TestLatency(t.Context(), server.Name, testbed.TestURL, 200*time.Millisecond)

		require.Nil(t, result.LatencyMs)
		requireFailureCode(t, failure.Timeout, result.Failure)
	})
}

func TestLiveServersDoNotQueueBehindSilentOnes(t *testing.T) {
	network := startTestbed(t)
	servers, ids := buildServerList(t, network, 100)
	f := newFixture(t, network, servers...)
	ctx, cancel := context.WithCancel(t.Context())
	defer cancel()

	// The silent servers' tests cannot end before the wait below does.
	go f.TestLatencies(ctx, ids, testbed.TestURL, 2*waitTimeout)

	waitUntil(t, "every live server has a latency", func() bool { return len(slices.DeleteFunc(f.listResults(), hasFailed)) == 80 })
}
