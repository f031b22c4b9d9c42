package netns

import (
	"net"
	"net/netip"
	"os"
	"testing"
	"time"

	"github.com/miekg/dns"
	"github.com/stretchr/testify/require"
)

const dialTimeout = 10 * time.Second

func dialFromPhone(topology *Topology, network, address string) (conn net.Conn, err error) {
	err = topology.Phone.Call(func() error {
		conn, err = net.DialTimeout(network, address, dialTimeout)
		return err
	})
	return conn, err
}

func sendFromPhone(t *testing.T, topology *Topology, destination netip.AddrPort, payload []byte) {
	t.Helper()
	socket, err := net.ListenPacket("udp", destination.String())
	require.NoError(t, err)
	defer socket.Close()
	conn, err := dialFromPhone(topology, "udp", destination.String())
	require.NoError(t, err)
	defer conn.Close()

	_, err = conn.Write(payload)
	require.NoError(t, err)
	require.NoError(t, socket.SetDeadline(time.Now().Add(dialTimeout)))
	_, _, err = socket.ReadFrom(make([]byte, len(payload)))
	require.NoError(t, err)
}

// listPhoneAddresses returns the source address with which the phone reaches
// each site address.
func listPhoneAddresses(t *testing.T, topology *Topology) []string {
	t.Helper()
	var phoneAddresses []string
	for _, siteAddress := range SiteAddresses {
		listener, err := net.Listen("tcp", netip.AddrPortFrom(siteAddress, 0).String())
		require.NoError(t, err)
		defer listener.Close()
		conn, err := dialFromPhone(topology, "tcp", listener.Addr().String())
		require.NoError(t, err)
		defer conn.Close()
		phoneAddresses = append(phoneAddresses, conn.LocalAddr().(*net.TCPAddr).IP.String())
	}
	return phoneAddresses
}

func startCapture(t *testing.T, topology *Topology) *Capture {
	t.Helper()
	capture, err := topology.StartCapture()
	require.NoError(t, err)
	t.Cleanup(capture.Close)
	return capture
}

func TestPhoneReachesSitesOverIPv4AndIPv6(t *testing.T) {
	RunIsolated(t, func(t *testing.T, topology *Topology) {
		require.Equal(t, []string{"192.168.50.2", "2001:db8:50::2"}, listPhoneAddresses(t, topology))
	})
}

func TestSwitchUplinkChangesPhoneAddresses(t *testing.T) {
	RunIsolated(t, func(t *testing.T, topology *Topology) {
		require.NoError(t, topology.SwitchUplink(Cellular))
		require.Equal(t, []string{"10.60.0.2", "2001:db8:60::2"}, listPhoneAddresses(t, topology))
	})
}

func TestDisconnectedPhoneHasNoRoute(t *testing.T) {
	RunIsolated(t, func(t *testing.T, topology *Topology) {
		require.NoError(t, topology.DisconnectUplinks())
		_, err := dialFromPhone(topology, "tcp", netip.AddrPortFrom(SiteAddresses[0], 80).String())
		require.ErrorContains(t, err, "network is unreachable")
	})
}

func TestDNSServerAppliesOnlyToPhone(t *testing.T) {
	RunIsolated(t, func(t *testing.T, topology *Topology) {
		require.NoError(t, topology.Phone.SetDNSServer("192.0.2.99"))

		phoneConfig, err := topology.Phone.RunCommand("cat", "/etc/resolv.conf")
		require.NoError(t, err)
		require.Contains(t, phoneConfig, "192.0.2.99")
		ownConfig, err := os.ReadFile("/etc/resolv.conf")
		require.NoError(t, err)
		require.NotContains(t, string(ownConfig), "192.0.2.99")
	})
}

func TestCaptureFindsPacketsToSites(t *testing.T) {
	RunIsolated(t, func(t *testing.T, topology *Topology) {
		capture := startCapture(t, topology)
		for _, address := range append([]netip.Addr{ServerAddresses[0]}, SiteAddresses...) {
			sendFromPhone(t, topology, netip.AddrPortFrom(address, 443), []byte("payload"))
		}

		leaks, err := capture.FindLeaks()
		require.NoError(t, err)
		require.Len(t, leaks, len(SiteAddresses))
		for index, leak := range leaks {
			require.Equal(t, SiteAddresses[index], leak.Destination.Addr())
			require.True(t, leak.IsFromPhone)
		}
	})
}

func TestCaptureFindsNameInDNSQuery(t *testing.T) {
	RunIsolated(t, func(t *testing.T, topology *Topology) {
		capture := startCapture(t, topology)
		for _, name := range []string{"public.test.", "Secret.Test."} {
			query, err := new(dns.Msg).SetQuestion(name, dns.TypeA).Pack()
			require.NoError(t, err)
			sendFromPhone(t, topology, netip.AddrPortFrom(DNSAddress, 53), query)
		}

		leaks, err := capture.FindLeaks("secret.test")
		require.NoError(t, err)
		require.Len(t, leaks, 1)
	})
}

func TestTopologyRefusesNamespaceWithInterfaces(t *testing.T) {
	RunIsolated(t, func(t *testing.T, _ *Topology) {
		_, err := NewTopology()
		require.ErrorContains(t, err, "expected an empty network namespace")
	})
}
