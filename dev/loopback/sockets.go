// Package loopback gives the core sockets that cannot leave the machine.
package loopback

import (
	"context"
	"fmt"
	"net"
	"syscall"

	M "github.com/sagernet/sing/common/metadata"
	N "github.com/sagernet/sing/common/network"

	"wayfork.app/core/uplink"
)

type sockets struct {
	system      N.Dialer
	actualPorts map[uint16]uint16
}

// NewSockets returns sockets that refuse every address outside loopback.
// actualPorts maps a requested port to the one that is dialed, such as 443 to
// the testbed's unprivileged HTTPS port.
func NewSockets(actualPorts map[uint16]uint16) N.Dialer {
	return sockets{system: uplink.NewProtectedSockets(nil), actualPorts: actualPorts}
}

func (s sockets) DialContext(ctx context.Context, network string, destination M.Socksaddr) (net.Conn, error) {
	actual, err := s.mapDestination(destination)
	if err != nil {
		return nil, err
	}
	return s.system.DialContext(ctx, network, actual)
}

func (s sockets) ListenPacket(ctx context.Context, destination M.Socksaddr) (net.PacketConn, error) {
	socket, err := s.system.ListenPacket(ctx, destination)
	if err != nil {
		return nil, err
	}
	return &packetConn{PacketConn: socket, sockets: s, requestedPort: destination.Port}, nil
}

func (s sockets) mapDestination(destination M.Socksaddr) (M.Socksaddr, error) {
	destination = destination.Unwrap()
	if !destination.Addr.IsLoopback() {
		return M.Socksaddr{}, fmt.Errorf("destination %s is outside loopback: %w", destination, syscall.ENETUNREACH)
	}
	if actualPort, ok := s.actualPorts[destination.Port]; ok {
		destination.Port = actualPort
	}
	return destination, nil
}

// packetConn hides the raw socket, so that every write passes mapDestination.
type packetConn struct {
	net.PacketConn
	sockets       sockets
	requestedPort uint16
}

func (c *packetConn) WriteTo(payload []byte, address net.Addr) (int, error) {
	actual, err := c.sockets.mapDestination(M.SocksaddrFromNet(address))
	if err != nil {
		return 0, err
	}
	return c.PacketConn.WriteTo(payload, actual.UDPAddr())
}

func (c *packetConn) ReadFrom(buffer []byte) (int, net.Addr, error) {
	size, address, err := c.PacketConn.ReadFrom(buffer)
	if source, ok := address.(*net.UDPAddr); ok && source.Port == int(c.sockets.actualPorts[c.requestedPort]) {
		source.Port = int(c.requestedPort)
	}
	return size, address, err
}
