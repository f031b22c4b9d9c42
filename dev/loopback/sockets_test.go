package loopback

import (
	"net"
	"syscall"
	"testing"
	"time"

	M "github.com/sagernet/sing/common/metadata"
	"github.com/stretchr/testify/require"
)

func TestAddressOutsideLoopbackIsRefused(t *testing.T) {
	// These have no system socket, so not even a broken guard can send a packet.
	dialer, conn := sockets{}, &packetConn{}
	destination := M.ParseSocksaddr("203.0.113.1:443")

	_, err := dialer.DialContext(t.Context(), "tcp", destination)
	require.ErrorIs(t, err, syscall.ENETUNREACH)
	_, err = conn.WriteTo([]byte("ping"), destination.UDPAddr())
	require.ErrorIs(t, err, syscall.ENETUNREACH)
}

func TestReplyFromMappedPortShowsRequestedPort(t *testing.T) {
	site, err := net.ListenPacket("udp", "127.0.0.1:0")
	require.NoError(t, err)
	defer site.Close()
	destination := M.ParseSocksaddr("127.0.0.1:443")
	actualPorts := map[uint16]uint16{443: M.SocksaddrFromNet(site.LocalAddr()).Port}
	conn, err := NewSockets(actualPorts).ListenPacket(t.Context(), destination)
	require.NoError(t, err)
	defer conn.Close()
	deadline := time.Now().Add(10 * time.Second)
	site.SetDeadline(deadline)
	conn.SetDeadline(deadline)

	buffer := []byte("ping")
	conn.WriteTo(buffer, destination.UDPAddr())
	_, client, err := site.ReadFrom(buffer)
	require.NoError(t, err)
	site.WriteTo(buffer, client)

	_, source, err := conn.ReadFrom(buffer)
	require.NoError(t, err)
	require.Equal(t, destination.String(), source.String())
}
