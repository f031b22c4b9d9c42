package testbed

import (
	"io"
	"log"
	"net"
	"net/netip"
	"sync"
	"syscall"

	"wayfork.app/dev/testbed/proxies"
	"wayfork.app/dev/testbed/sites"
)

// serverEngine is the part of a Server that starts on first use: the engine's
// inbound and, as its proxies.Exit, a private way to the sites.
type serverEngine struct {
	testbed *Testbed
	server  *Server
	address netip.AddrPort

	startOnce   sync.Once
	startError  error
	carrier     *sites.Carrier
	siteAddress string
	closers     []io.Closer
}

// ensureStarted is the relays' relay.BackendFunc.
func (e *serverEngine) ensureStarted() (netip.AddrPort, error) {
	e.startOnce.Do(func() {
		if e.startError = e.start(); e.startError != nil {
			log.Printf("testbed: start server %q: %v", e.server.Name, e.startError)
		}
	})
	return e.address, e.startError
}

func (e *serverEngine) start() error {
	siteListener, err := net.Listen("tcp", netip.AddrPortFrom(loopbackAddress, 0).String())
	if err != nil {
		return err
	}
	e.siteAddress = siteListener.Addr().String()
	e.carrier = e.testbed.NewCarrier(e.server.Name, e.server.Exit.IP)
	e.closers = append(e.closers, siteListener, e.carrier)
	go e.carrier.ServeTCP(siteListener)

	certificatePEM, keyPEM, err := e.testbed.authority.IssuePEM(ServerHost)
	if err != nil {
		return err
	}
	inbound, err := proxies.StartServer(e.server.Definition, proxies.ServerOptions{
		Address:        e.address,
		CoverAddress:   e.testbed.coverAddress,
		CertificatePEM: certificatePEM,
		KeyPEM:         keyPEM,
		Exit:           e,
	})
	if err != nil {
		return err
	}
	e.closers = append(e.closers, inbound)
	return nil
}

func (e *serverEngine) close() {
	// This waits for a start in progress, and prevents a later one.
	e.startOnce.Do(func() { e.startError = net.ErrClosed })
	for _, closer := range e.closers {
		closer.Close()
	}
}

func (e *serverEngine) DialSite(host string) (net.Conn, error) {
	if host == DeadHost {
		return nil, syscall.ECONNREFUSED
	}
	return net.Dial("tcp", e.siteAddress)
}

func (e *serverEngine) SendDatagram(host string, payload []byte) bool {
	// A SOCKS5 association has a UDP port of its own, which no relay covers.
	if e.server.hasFault.Load() {
		return false
	}
	e.carrier.RecordDatagram(host, payload)
	return true
}
