package sites

import (
	"crypto/tls"
	"errors"
	"io"
	"log"
	"net"
	"net/http"
	"time"
)

// Hosts that fail in a fixed way, on every carrier.
const (
	// DeadHost refuses a proxy server's dial, and closes a direct connection.
	DeadHost = "dead.wayfork.test"
	// SilentHost accepts a connection and never answers.
	SilentHost = "silent.wayfork.test"
	// SlowHost answers a TLS ClientHello after SlowHandshakeDelay.
	SlowHost = "slow.wayfork.test"
)

// SlowHandshakeDelay is how long SlowHost delays its TLS handshake.
const SlowHandshakeDelay = 3 * time.Second

const maxDatagramSize = 65535

// Carrier is one way to reach the sites: a proxy server, or Direct. Each carrier
// has listeners of its own, so a client cannot influence what is recorded.
type Carrier struct {
	sites       *Sites
	name        string
	exitAddress string
	server      *http.Server
}

// NewCarrier returns a carrier for which the probe reports exitAddress.
func (s *Sites) NewCarrier(name, exitAddress string) *Carrier {
	c := &Carrier{sites: s, name: name, exitAddress: exitAddress}
	c.server = &http.Server{Handler: c.newHandler(), ErrorLog: log.New(io.Discard, "", 0)}
	return c
}

// ServeTCP serves both HTTP and HTTPS on listener until it is closed.
func (c *Carrier) ServeTCP(listener net.Listener) {
	c.server.Serve(newSniffingListener(listener, &tls.Config{
		GetCertificate: c.getCertificate,
		NextProtos:     []string{"h2", "http/1.1"},
	}))
}

// ServeUDP records and echoes each datagram until socket is closed.
func (c *Carrier) ServeUDP(socket net.PacketConn) {
	buffer := make([]byte, maxDatagramSize)
	for {
		size, client, err := socket.ReadFrom(buffer)
		if err != nil {
			return
		}
		c.RecordDatagram(removePort(socket.LocalAddr().String()), buffer[:size])
		socket.WriteTo(buffer[:size], client)
	}
}

// RecordDatagram records that payload reached host.
func (c *Carrier) RecordDatagram(host string, payload []byte) {
	c.sites.recordRequest(Request{Host: host, Method: MethodUDP, Payload: string(payload), Via: c.name})
}

// Close closes the carrier's HTTP connections.
func (c *Carrier) Close() error {
	return c.server.Close()
}

func (c *Carrier) getCertificate(hello *tls.ClientHelloInfo) (*tls.Certificate, error) {
	switch hello.ServerName {
	case "":
		return c.sites.authority.Issue(removePort(hello.Conn.LocalAddr().String()))
	case SilentHost:
		io.Copy(io.Discard, hello.Conn)
		return nil, errors.New("the client left the silent site")
	case DeadHost:
		hello.Conn.Close()
		return nil, net.ErrClosed
	case SlowHost:
		time.Sleep(SlowHandshakeDelay)
	}
	return c.sites.authority.Issue(hello.ServerName)
}
