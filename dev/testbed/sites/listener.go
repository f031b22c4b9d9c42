package sites

import (
	"bufio"
	"context"
	"crypto/tls"
	"net"
)

const tlsHandshakeRecordType = 0x16

// sniffingListener yields a TLS connection if the client's first byte starts a
// TLS handshake, and a plain connection otherwise.
type sniffingListener struct {
	net.Listener
	tlsConfig   *tls.Config
	connections chan net.Conn
	// ctx ends when the underlying listener is closed.
	ctx context.Context
}

func newSniffingListener(listener net.Listener, tlsConfig *tls.Config) net.Listener {
	ctx, cancel := context.WithCancel(context.Background())
	l := &sniffingListener{listener, tlsConfig, make(chan net.Conn), ctx}
	go func() {
		defer cancel()
		for {
			conn, err := listener.Accept()
			if err != nil {
				return
			}
			go l.sniffConnection(conn)
		}
	}()
	return l
}

func (l *sniffingListener) Accept() (net.Conn, error) {
	select {
	case conn := <-l.connections:
		return conn, nil
	case <-l.ctx.Done():
		return nil, net.ErrClosed
	}
}

func (l *sniffingListener) sniffConnection(rawConn net.Conn) {
	cancelClose := context.AfterFunc(l.ctx, func() { rawConn.Close() })
	defer cancelClose()
	reader := bufio.NewReader(rawConn)
	firstBytes, err := reader.Peek(1)
	if err != nil {
		rawConn.Close()
		return
	}
	var conn net.Conn = bufferedConn{rawConn, reader}
	if firstBytes[0] == tlsHandshakeRecordType {
		conn = tls.Server(conn, l.tlsConfig)
	}
	select {
	case l.connections <- conn:
	case <-l.ctx.Done():
		rawConn.Close()
	}
}

type bufferedConn struct {
	net.Conn
	reader *bufio.Reader
}

func (c bufferedConn) Read(buffer []byte) (int, error) {
	return c.reader.Read(buffer)
}
