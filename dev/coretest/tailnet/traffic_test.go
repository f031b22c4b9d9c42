package tailnet_test

import (
	"context"
	"net"
	"net/netip"
	"testing"
	"time"

	M "github.com/sagernet/sing/common/metadata"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"tailscale.com/net/dnscache"

	"wayfork.app/core/failure"
	"wayfork.app/dev/testbed"
)

func TestReachesThePeer(t *testing.T) {
	f := createRunningFixture(t)
	for name, host := range map[string]string{
		"by IPv4 address":         f.tailnet.PeerAddress.String(),
		"by IPv6 address":         f.tailnet.PeerAddress6.String(),
		"by full name":            "nas.testbed.ts.net",
		"by rooted name, in caps": "NAS.Testbed.ts.net.",
		"by short name":           "nas",
		"by subnet route":         f.tailnet.SubnetAddress.String(),
	} {
		t.Run(name, func(t *testing.T) {
			require.NoError(t, f.testbed.Reset())
			destination := M.ParseSocksaddrHostPort(host, 80)

			f.fetchThroughTailnet(t, host)

			assert.True(t, f.client.IsPeer(destination.Fqdn, destination.Addr))
			require.Len(t, f.testbed.Requests(), 1)
			assert.Equal(t, testbed.ViaTailscale, f.testbed.Requests()[0].Via)
		})
	}
}

func TestCarriesUDP(t *testing.T) {
	f := createRunningFixture(t)
	destination := M.SocksaddrFrom(f.tailnet.PeerAddress, 80)
	socket, err := f.client.ListenPacket(t.Context(), destination)
	require.NoError(t, err)
	defer socket.Close()

	// A datagram is lost if the peer has not yet learnt of the client.
	require.EventuallyWithT(t, func(collect *assert.CollectT) {
		_, err := socket.WriteTo([]byte("ping"), destination.UDPAddr())
		require.NoError(collect, err)
		reply := make([]byte, 16)
		socket.SetReadDeadline(time.Now().Add(time.Second))
		size, source, err := socket.ReadFrom(reply)
		require.NoError(collect, err)
		assert.Equal(collect, "ping", string(reply[:size]))
		assert.Equal(collect, destination.String(), source.String())
	}, stateTimeout, pollInterval)

	assert.Contains(t, f.testbed.Carriers(f.tailnet.PeerAddress.String()), testbed.ViaTailscale)
}

func TestRefusesAnUnknownDestinationWithoutALookupOrSocket(t *testing.T) {
	f := createRunningFixture(t)
	// The system's dialer would reach the testbed's direct site at the last two.
	hosts := []string{"printer.testbed.ts.net", "printer", "100.64.9.9", "100.100.100.100", "fd7a:115c:a1e0::99", "localhost", "127.0.0.1"}
	for _, host := range hosts {
		destination := M.ParseSocksaddrHostPort(host, f.testbed.HTTPPort)

		_, streamErr := f.client.DialStream(t.Context(), destination)
		_, packetErr := f.client.ListenPacket(t.Context(), destination)

		assert.ErrorContains(t, streamErr, failure.UnknownPeer, host)
		assert.ErrorContains(t, packetErr, failure.UnknownPeer, host)
	}
	assert.Zero(t, f.sockets.count.Load())
	assert.Empty(t, f.testbed.DNSQueries())
}

func TestClaimsOnlyItsOwnDomain(t *testing.T) {
	f := createRunningFixture(t)

	assert.True(t, f.client.IsTailnetName("printer.testbed.ts.net"))
	assert.False(t, f.client.IsTailnetName("blog.another.ts.net"))
	assert.False(t, f.client.IsTailnetName("nottestbed.ts.net"))
	assert.False(t, f.client.IsTailnetName("printer"))
}

func TestPeerCannotReachThePhonesPorts(t *testing.T) {
	f := createRunningFixture(t)
	listener, err := net.ListenTCP("tcp", &net.TCPAddr{IP: net.IPv4(127, 0, 0, 1)})
	require.NoError(t, err)
	defer listener.Close()
	phone := netip.AddrPortFrom(netip.MustParseAddr(f.client.State().Address), M.SocksaddrFromNet(listener.Addr()).Port)
	f.fetchThroughTailnet(t, "nas")

	ctx, cancel := context.WithTimeout(t.Context(), 2*time.Second)
	defer cancel()
	_, dialErr := f.tailnet.DialFromPeer(ctx, phone)
	listener.SetDeadline(time.Now().Add(pollInterval))
	_, acceptErr := listener.Accept()

	assert.Error(t, dialErr)
	assert.Error(t, acceptErr)
}

func TestKeepsWorkingAfterANetworkChange(t *testing.T) {
	f := createRunningFixture(t)
	f.fetchThroughTailnet(t, "nas")
	network := f.testbed.Network()
	network.ID = "another"

	f.client.SetNetwork(network)
	f.client.RebindSockets()

	f.fetchThroughTailnet(t, "nas")
}

func TestResolvesServerNamesAtTheNetworksResolver(t *testing.T) {
	f := createRunningFixture(t)

	addresses, err := dnscache.Get().Forward.LookupNetIP(t.Context(), "ip4", "control.wayfork.test.")

	require.NoError(t, err)
	assert.Equal(t, f.testbed.Addresses.Sites, addresses)
	assert.Equal(t, "control.wayfork.test", f.testbed.DNSQueries()[0].Name)
}
