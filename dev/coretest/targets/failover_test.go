package targets_test

import (
	"context"
	"net/http"
	"slices"
	"strings"
	"testing"
	"time"

	M "github.com/sagernet/sing/common/metadata"
	"github.com/stretchr/testify/require"

	"wayfork.app/core/config"
	"wayfork.app/core/failure"
	"wayfork.app/dev/testbed"
)

// backupName is the second member of each group, and so never has a fault.
// "shadowsocks-xray" covers its protocol as a first member.
const backupName = "shadowsocks"

// runForEachPrimary runs test on the Fallback group [primary, backup] for every protocol.
func runForEachPrimary(t *testing.T, test func(t *testing.T, network *testbed.Testbed, f *fixture, primary *testbed.Server)) {
	network := startTestbed(t)
	isPrimary := func(server *testbed.Server) bool { return server.Name != backupName }
	runForEachServer(t, network, isPrimary, func(t *testing.T, primary *testbed.Server) {
		f := newGroupFixture(t, network, config.GroupFallback, primary.Config, network.Server(backupName).Config)
		f.waitUntilCarriedBy(t, network, primary.Name) // Establishes the primary's session.
		test(t, network, f, primary)
	})
}

func (f *fixture) waitUntilCarriedBy(t *testing.T, network *testbed.Testbed, serverName string) {
	t.Helper()
	f.repeatTestsUntil(t, serverName+" carries a request", func() bool {
		if f.getGroupServerID() != serverName {
			return false
		}
		response, err := f.fetchSite(network, groupID, siteURL)
		return err == nil && response.via == serverName
	})
}

func TestNextHTTPSPostReachesTheSiteOnceThroughTheBackup(t *testing.T) {
	for _, fault := range []testbed.Fault{testbed.FaultStopped, testbed.FaultSilent, testbed.FaultClosing} {
		t.Run(string(fault), func(t *testing.T) {
			runForEachPrimary(t, func(t *testing.T, network *testbed.Testbed, f *fixture, primary *testbed.Server) {
				host := primary.Name + ".example"
				require.NoError(t, primary.SetFault(fault))

				_, err := readResponse(f.newHTTPClient(network, groupID).Post("https://"+host, "", strings.NewReader("order")))

				require.NoError(t, err)
				// The primary now delivers whatever it held back.
				require.NoError(t, primary.SetFault(testbed.FaultNone))
				f.waitUntilCarriedBy(t, network, primary.Name)
				require.Equal(t, []string{backupName}, network.Carriers(host))
			})
		})
	}
}

func TestGroupLeavesAFailedServerAtOnceAndReturnsToIt(t *testing.T) {
	for _, fault := range []testbed.Fault{testbed.FaultStopped, testbed.FaultSilent} {
		t.Run(string(fault), func(t *testing.T) {
			runForEachPrimary(t, func(t *testing.T, network *testbed.Testbed, f *fixture, primary *testbed.Server) {
				require.NoError(t, primary.SetFault(fault))
				_, err := f.fetchSite(network, groupID, siteURL)
				require.NoError(t, err)
				waitUntil(t, "the group uses the backup", func() bool { return f.getGroupServerID() == backupName })

				require.NoError(t, primary.SetFault(testbed.FaultNone))

				f.waitUntilCarriedBy(t, network, primary.Name)
			})
		})
	}
}

func TestPlainRequestFailsOverBeforeItsPayloadIsSent(t *testing.T) {
	network := startTestbed(t)
	isPrimary := func(server *testbed.Server) bool { return server.Name != backupName }
	runForEachServer(t, network, isPrimary, func(t *testing.T, primary *testbed.Server) {
		f := newGroupFixture(t, network, config.GroupFallback, primary.Config, network.Server(backupName).Config)
		require.NoError(t, primary.SetFault(testbed.FaultStopped))

		response, err := f.fetchSite(network, groupID, "http://"+siteHost)

		require.NoError(t, err)
		require.Equal(t, backupName, response.via)
	})
}

func TestPlainPostIsNotRepeatedWhileTheSiteIsSlow(t *testing.T) {
	runForEachPrimary(t, func(t *testing.T, network *testbed.Testbed, f *fixture, primary *testbed.Server) {
		host := primary.Name + ".example"

		_, err := readResponse(f.newHTTPClient(network, groupID).Post("http://"+host+"/delay/2500", "", http.NoBody))

		require.NoError(t, err)
		require.Len(t, network.RequestsTo(host), 1)
	})
}

func TestDeadSiteMarksNoServerDead(t *testing.T) {
	runForEachPrimary(t, func(t *testing.T, network *testbed.Testbed, f *fixture, primary *testbed.Server) {
		waitUntil(t, "the first results are delivered", func() bool { return len(f.listResults()) >= 2 })
		earlierCount := len(f.listResults())

		_, err := f.fetchSite(network, groupID, "https://"+testbed.DeadHost)

		require.Error(t, err)
		waitUntil(t, "both members are retested", func() bool { return len(f.listResults()) >= earlierCount+2 })
		require.False(t, slices.ContainsFunc(f.listResults()[earlierCount:], hasFailed))
		require.Equal(t, primary.Name, f.getGroupServerID())
	})
}

func TestSlowSiteLosesNothing(t *testing.T) {
	runForEachPrimary(t, func(t *testing.T, network *testbed.Testbed, f *fixture, primary *testbed.Server) {
		_, err := f.fetchSite(network, groupID, "https://"+testbed.SlowHost)

		require.NoError(t, err)
		require.False(t, slices.ContainsFunc(f.Latencies(), hasFailed))
		require.Equal(t, primary.Name, f.getGroupServerID())
	})
}

func TestFastestGroupFailsOverWithinTheRequest(t *testing.T) {
	network := startTestbed(t)
	f := newGroupFixture(t, network, config.GroupFastest, network.Server("trojan").Config, network.Server("vmess").Config)
	stoppedName := f.getGroupServerID()
	require.NoError(t, network.Server(stoppedName).SetFault(testbed.FaultStopped))

	response, err := f.fetchSite(network, groupID, siteURL)

	require.NoError(t, err)
	require.NotContains(t, []string{stoppedName, testbed.Direct}, response.via)
}

func TestUDPFailsOverWhenTheServerIsUnreachable(t *testing.T) {
	network := startTestbed(t)
	f := newGroupFixture(t, network, config.GroupFallback, network.Server("trojan").Config, network.Server(backupName).Config)
	require.NoError(t, network.Server("trojan").SetFault(testbed.FaultStopped))
	destination := M.ParseSocksaddrHostPort(siteHost, 7)

	conn, _, err := f.ListenPacket(t.Context(), groupID, destination)

	require.NoError(t, err)
	defer conn.Close()
	exchangePacket(t, conn, destination, "ping")
	require.Equal(t, []string{backupName}, network.Carriers(siteHost))
}

func TestSelectGroupAndSingleServerNeverFailOver(t *testing.T) {
	network := startTestbed(t)
	f := newGroupFixture(t, network, config.GroupSelect, network.Server("trojan").Config, network.Server(backupName).Config)
	require.NoError(t, network.Server("trojan").SetFault(testbed.FaultStopped))

	for _, targetID := range []string{groupID, "trojan"} {
		_, err := f.fetchSite(network, targetID, siteURL)

		requireFailureCode(t, failure.Refused, err)
	}
	require.Empty(t, network.RequestsTo(siteHost))
}

func TestNothingGoesDirectWhenAllMembersFail(t *testing.T) {
	network := startTestbed(t)
	f := newGroupFixture(t, network, config.GroupFallback, network.Server("trojan").Config, network.Server("vmess").Config)
	require.NoError(t, network.Server("trojan").SetFault(testbed.FaultStopped))
	require.NoError(t, network.Server("vmess").SetFault(testbed.FaultStopped))

	_, err := f.fetchSite(network, groupID, siteURL)

	requireFailureCode(t, failure.Refused, err)
	require.Empty(t, network.RequestsTo(siteHost))
	waitUntil(t, "the group reports that all failed", func() bool { return f.GroupStates()[0].AllFailed })
}

func TestDialToASilentServerEndsWithItsContext(t *testing.T) {
	network := startTestbed(t)
	runForEachServer(t, network, nil, func(t *testing.T, server *testbed.Server) {
		require.NoError(t, server.SetFault(testbed.FaultSilent))
		ctx, cancel := context.WithTimeout(t.Context(), 200*time.Millisecond)
		defer cancel()

		_, _, err := newFixture(t, network, server.Config).DialStream(ctx, server.Name, M.ParseSocksaddrHostPort(siteHost, 443), []byte{22})

		requireFailureCode(t, failure.Timeout, err)
	})
}
