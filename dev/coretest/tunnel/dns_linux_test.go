package tunnel_test

import (
	"net"
	"os"
	"path/filepath"
	"strings"
	"syscall"
	"testing"

	"github.com/stretchr/testify/require"

	"wayfork.app/core/fakeip"
	"wayfork.app/core/journal"
	"wayfork.app/core/singbox"
	"wayfork.app/dev/netns"
	"wayfork.app/dev/testbed"
)

func TestEveryDNSServerAnswersWithShortLivedFakeAddress(t *testing.T) {
	runOnPhone(t, func(t *testing.T, p *phone) {
		address := p.resolveHost(proxiedHost, "A")
		require.True(t, fakeip.IsFake(address))

		for _, transport := range []string{"+notcp", "+tcp"} {
			answer := p.runCommand("dig", "+noall", "+answer", transport, "@"+netns.DNSAddress.String(), proxiedHost)
			require.Equal(t, []string{proxiedHost + ".", "1", "IN", "A", address.String()}, strings.Fields(answer))
		}
		require.Empty(t, p.network.DNSQueries())
	})
}

func TestOtherQueryTypesReachNetworkOnlyForDirectNames(t *testing.T) {
	runOnPhone(t, func(t *testing.T, p *phone) {
		answers := p.runCommand("dig", "+short",
			proxiedHost, "TXT", "_sip._tcp."+proxiedHost, "SRV", blockedHost, "MX", directHost, "TYPE65", directHost, "TXT")

		require.Equal(t, `"testbed"`, answers)
		require.Equal(t, []testbed.DNSQuery{{Name: directHost, Type: "TXT", Via: testbed.Direct}}, p.network.DNSQueries())
	})
}

func TestOtherQueryTypesOfProxiedNamesUseChosenResolver(t *testing.T) {
	runOnPhone(t, func(t *testing.T, p *phone) {
		p.config.ResolverURL = testbed.ResolverURL
		p.applyConfig()

		p.runCommand("dig", proxiedHost, "TXT", blockedHost, "TXT")

		require.Equal(t, []testbed.DNSQuery{{Name: proxiedHost, Type: "TXT", Via: firstServer}}, p.network.ResolverQueries())
	})
}

func TestReverseQueriesReachNetworkOnlyForLANAddresses(t *testing.T) {
	runOnPhone(t, func(t *testing.T, p *phone) {
		p.runCommand("dig", "-x", p.resolveHost(proxiedHost, "A").String(),
			"-x", netns.SiteAddresses[0].String(), "-x", netns.SiteAddresses[1].String(), "-x", "192.168.50.1")

		expected := []testbed.DNSQuery{{Name: "1.50.168.192.in-addr.arpa", Type: "PTR", Via: testbed.Direct}}
		require.Equal(t, expected, p.network.DNSQueries())
	})
}

func TestLANNamesGoDirect(t *testing.T) {
	runOnPhone(t, func(t *testing.T, p *phone) {
		p.callDevice("setNetwork", map[string]any{"searchDomains": []string{"office.example.org"}})

		for _, host := range []string{"printer", "nas.lan", "router.home.arpa", "wiki.office.example.org"} {
			require.Equal(t, host+" via direct", p.fetchPage("http://"+host))
		}
	})
}

func TestPrivateDNSProbeIsRefused(t *testing.T) {
	runOnPhone(t, func(t *testing.T, p *phone) {
		_, err := p.dialSocket("tcp", net.JoinHostPort(singbox.DeviceDNSAddress, "853"))

		require.ErrorIs(t, err, syscall.ECONNREFUSED)
	})
}

func TestStrictPrivateDNSFollowsRules(t *testing.T) {
	runOnPhone(t, func(t *testing.T, p *phone) {
		conn, err := p.dialSocket("tcp", net.JoinHostPort(netns.SiteAddresses[0].String(), "853"))
		require.NoError(t, err)
		defer conn.Close()

		session := p.waitForSession(func(session journal.Session) bool { return session.Port == 853 })
		require.Equal(t, "proxy", session.Action)
	})
}

func TestCachedFakeAddressKeepsItsSiteAfterKill(t *testing.T) {
	runOnPhone(t, func(t *testing.T, p *phone) {
		cachedAddress := p.resolveHost(proxiedHost, "A")
		p.killProcess()
		p.startProcess()
		p.waitForStatus("connected")

		require.NotEqual(t, cachedAddress, p.resolveHost(directHost, "A"))
		require.NoError(t, p.exchangeDatagram(cachedAddress))
		require.Equal(t, []string{firstServer}, p.network.Carriers(proxiedHost))
	})
}

func TestClearLeavesNoHostNameOnDisk(t *testing.T) {
	runOnPhone(t, func(t *testing.T, p *phone) {
		p.fetchPage("https://" + proxiedHost)

		p.callTunnel("clearSessions")

		paths, err := filepath.Glob(filepath.Join(p.stateDirectory, "*"))
		require.NoError(t, err)
		for _, path := range paths {
			content, err := os.ReadFile(path)
			require.NoError(t, err)
			require.NotContains(t, string(content), proxiedHost, path)
		}
	})
}

func TestClearedFakeAddressWorksOnlyWithSniffedName(t *testing.T) {
	runOnPhone(t, func(t *testing.T, p *phone) {
		cachedAddress := p.resolveHost(proxiedHost, "A")

		p.callTunnel("clearSessions")

		require.ErrorIs(t, p.exchangeDatagram(cachedAddress), syscall.ECONNREFUSED)
		page := p.fetchPage("--resolve", proxiedHost+":443:"+cachedAddress.String(), "https://"+proxiedHost)
		require.Equal(t, proxiedHost+" via "+firstServer, page)
	})
}
