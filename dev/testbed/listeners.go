package testbed

import (
	"net"
	"net/netip"
	"strings"

	"github.com/miekg/dns"

	"wayfork.app/dev/testbed/proxies"
)

var loopbackAddress = netip.MustParseAddr("127.0.0.1")

func (t *Testbed) startCoverSite() error {
	t.coverAddress = netip.AddrPortFrom(loopbackAddress, t.ports.coverPort())
	listener, err := t.listenTCP(t.coverAddress)
	if err != nil {
		return err
	}
	certificate, err := t.authority.Issue(CoverHost)
	if err != nil {
		return err
	}
	go proxies.ServeCoverSite(listener, certificate)
	return nil
}

func (t *Testbed) startDirectSites() error {
	carrier := t.NewCarrier(Direct, DirectExit.IP)
	t.addCleanup(func() { carrier.Close() })
	for _, address := range t.Addresses.Sites {
		for _, port := range []uint16{t.HTTPPort, t.HTTPSPort} {
			listener, socket, err := t.listenTCPAndUDP(netip.AddrPortFrom(address, port))
			if err != nil {
				return err
			}
			go carrier.ServeTCP(listener)
			go carrier.ServeUDP(socket)
		}
	}
	return nil
}

func (t *Testbed) startDNS() error {
	listener, socket, err := t.listenTCPAndUDP(t.DNSAddress)
	if err != nil {
		return err
	}
	handler := t.NewDNSHandler(t.lookupHost)
	go dns.ActivateAndServe(listener, nil, handler)
	go dns.ActivateAndServe(nil, socket, handler)
	return nil
}

// lookupHost is the zone of the network's resolver.
func (t *Testbed) lookupHost(name string) []netip.Addr {
	switch {
	case strings.HasSuffix(name, ".invalid"):
		return nil
	case name == ServerHost || strings.HasSuffix(name, "."+ServerHost):
		return t.Addresses.Servers
	default:
		return t.Addresses.Sites
	}
}

func (t *Testbed) listenTCP(address netip.AddrPort) (net.Listener, error) {
	listener, err := net.Listen("tcp", address.String())
	if err != nil {
		return nil, err
	}
	t.addCleanup(func() { listener.Close() })
	return listener, nil
}

func (t *Testbed) listenTCPAndUDP(address netip.AddrPort) (net.Listener, net.PacketConn, error) {
	listener, err := t.listenTCP(address)
	if err != nil {
		return nil, nil, err
	}
	socket, err := net.ListenPacket("udp", address.String())
	if err != nil {
		return nil, nil, err
	}
	t.addCleanup(func() { socket.Close() })
	return listener, socket, nil
}
