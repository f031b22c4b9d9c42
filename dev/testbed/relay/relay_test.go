package relay

import (
	"io"
	"net"
	"net/netip"
	"os"
	"syscall"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
)

const (
	replyTimeout   = 10 * time.Second
	silenceTimeout = 100 * time.Millisecond
	// A relay gives up its port while stopped, so it needs one that the system
	// does not assign.
	firstTestPort = 20900
)

var loopback = netip.MustParseAddr("127.0.0.1")

func startRelay(t *testing.T, newRelay func(netip.AddrPort, BackendFunc) Relay, backend net.Addr) (Relay, string) {
	t.Helper()
	getBackend := func() (netip.AddrPort, error) { return netip.ParseAddrPort(backend.String()) }
	for port := uint16(firstTestPort); ; port++ {
		address := netip.AddrPortFrom(loopback, port)
		relay := newRelay(address, getBackend)
		err := relay.SetFault(FaultNone)
		if err == nil {
			t.Cleanup(relay.Close)
			return relay, address.String()
		}
		require.ErrorIs(t, err, syscall.EADDRINUSE)
	}
}

func startTCPEcho(t *testing.T) (Relay, string) {
	t.Helper()
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	t.Cleanup(func() { listener.Close() })
	go func() {
		for {
			conn, err := listener.Accept()
			if err != nil {
				return
			}
			go io.Copy(conn, conn)
		}
	}()
	return startRelay(t, NewTCP, listener.Addr())
}

func startUDPEcho(t *testing.T) (Relay, string) {
	t.Helper()
	socket, err := net.ListenPacket("udp", "127.0.0.1:0")
	require.NoError(t, err)
	t.Cleanup(func() { socket.Close() })
	go func() {
		buffer := make([]byte, maxDatagramSize)
		for {
			size, client, err := socket.ReadFrom(buffer)
			if err != nil {
				return
			}
			socket.WriteTo(buffer[:size], client)
		}
	}()
	return startRelay(t, NewUDP, socket.LocalAddr())
}

// exchangeByte sends one byte and waits for an echo.
func exchangeByte(conn net.Conn, timeout time.Duration) error {
	conn.SetDeadline(time.Now().Add(timeout))
	if _, err := conn.Write([]byte{1}); err != nil {
		return err
	}
	_, err := conn.Read(make([]byte, 1))
	return err
}

func establishConnection(t *testing.T, network, address string) net.Conn {
	t.Helper()
	conn, err := net.Dial(network, address)
	require.NoError(t, err)
	t.Cleanup(func() { conn.Close() })
	require.NoError(t, exchangeByte(conn, replyTimeout))
	return conn
}

func runOnTCPAndUDP(t *testing.T, test func(t *testing.T, relay Relay, conn net.Conn)) {
	for network, startEcho := range map[string]func(*testing.T) (Relay, string){"tcp": startTCPEcho, "udp": startUDPEcho} {
		t.Run(network, func(t *testing.T) {
			relay, address := startEcho(t)
			test(t, relay, establishConnection(t, network, address))
		})
	}
}

func TestStoppedRelayFailsEstablishedConnection(t *testing.T) {
	runOnTCPAndUDP(t, func(t *testing.T, relay Relay, conn net.Conn) {
		require.NoError(t, relay.SetFault(FaultStopped))

		err := exchangeByte(conn, replyTimeout)
		require.Error(t, err)
		require.NotErrorIs(t, err, os.ErrDeadlineExceeded)
	})
}

func TestStoppedRelayReturnsOnSamePort(t *testing.T) {
	runOnTCPAndUDP(t, func(t *testing.T, relay Relay, conn net.Conn) {
		require.NoError(t, relay.SetFault(FaultStopped))
		require.NoError(t, relay.SetFault(FaultNone))

		establishConnection(t, conn.RemoteAddr().Network(), conn.RemoteAddr().String())
	})
}

func TestSilentRelayStallsEstablishedConnectionUntilFaultEnds(t *testing.T) {
	runOnTCPAndUDP(t, func(t *testing.T, relay Relay, conn net.Conn) {
		require.NoError(t, relay.SetFault(FaultSilent))
		require.ErrorIs(t, exchangeByte(conn, silenceTimeout), os.ErrDeadlineExceeded)

		require.NoError(t, relay.SetFault(FaultNone))
		require.NoError(t, exchangeByte(conn, replyTimeout))
	})
}

func TestStoppedRelayRefusesDial(t *testing.T) {
	relay, address := startTCPEcho(t)
	require.NoError(t, relay.SetFault(FaultStopped))

	_, err := net.Dial("tcp", address)
	require.ErrorIs(t, err, syscall.ECONNREFUSED)
}

func TestClosingRelayAcceptsThenCloses(t *testing.T) {
	relay, address := startTCPEcho(t)
	require.NoError(t, relay.SetFault(FaultClosing))

	conn, err := net.Dial("tcp", address)
	require.NoError(t, err)
	defer conn.Close()
	_, err = conn.Read(make([]byte, 1))
	require.ErrorIs(t, err, io.EOF)
}
