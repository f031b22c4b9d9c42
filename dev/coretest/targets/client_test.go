package targets_test

import (
	"context"
	"crypto/tls"
	"encoding/binary"
	"io"
	"net"
	"net/http"
	"testing"
	"time"

	"github.com/sagernet/sing/common/buf"
	"github.com/sagernet/sing/common/bufio"
	M "github.com/sagernet/sing/common/metadata"
	"github.com/stretchr/testify/require"

	"wayfork.app/dev/testbed"
)

const (
	siteHost = "site.example"
	siteURL  = "https://" + siteHost + "/"
)

type siteResponse struct {
	body []byte
	// via is the testbed server that carried the request.
	via string
}

// fetchSite makes one request on a new connection through targetID.
func (f *fixture) fetchSite(network *testbed.Testbed, targetID, url string) (siteResponse, error) {
	return readResponse(f.newHTTPClient(network, targetID).Get(url))
}

func readResponse(response *http.Response, err error) (siteResponse, error) {
	if err != nil {
		return siteResponse{}, err
	}
	defer response.Body.Close()
	body, err := io.ReadAll(response.Body)
	return siteResponse{body: body, via: response.Header.Get("X-Via")}, err
}

// newHTTPClient treats connections as the dispatcher does: it hands a ClientHello
// to DialStream, and relays the rest from a TCP socket with sing's copy loop.
func (f *fixture) newHTTPClient(network *testbed.Testbed, targetID string) *http.Client {
	dial := func(_ context.Context, _, address string) (net.Conn, error) {
		appConn, capturedConn, err := openTCPPair()
		if err != nil {
			return nil, err
		}
		dialErrors := make(chan error, 1)
		go func() {
			defer capturedConn.Close()
			destination := M.ParseSocksaddr(address)
			var clientHello []byte
			if destination.Port == 443 {
				clientHello = readTLSRecord(capturedConn)
			}
			ctx, cancel := context.WithCancel(context.Background())
			remote, _, err := f.DialStream(ctx, targetID, destination, clientHello)
			cancel()
			if err != nil {
				dialErrors <- err
				return
			}
			bufio.CopyConn(context.Background(), capturedConn, remote)
		}()
		return dialErrorConn{appConn, dialErrors}, nil
	}
	return &http.Client{Timeout: 2 * waitTimeout, Transport: &http.Transport{
		DialContext:       dial,
		TLSClientConfig:   &tls.Config{RootCAs: network.RootCAs},
		DisableKeepAlives: true,
	}}
}

// dialErrorConn reports DialStream's error in place of the read error that follows it.
type dialErrorConn struct {
	net.Conn
	dialErrors chan error
}

func (c dialErrorConn) Read(data []byte) (int, error) {
	count, err := c.Conn.Read(data)
	if err != nil && len(c.dialErrors) > 0 {
		err = <-c.dialErrors
	}
	return count, err
}

func openTCPPair() (client, accepted net.Conn, err error) {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	if err != nil {
		return nil, nil, err
	}
	defer listener.Close()
	if client, err = net.Dial("tcp", listener.Addr().String()); err != nil {
		return nil, nil, err
	}
	accepted, err = listener.Accept()
	return client, accepted, err
}

// readTLSRecord returns nil if conn ends first.
func readTLSRecord(conn net.Conn) []byte {
	header := make([]byte, 5)
	if _, err := io.ReadFull(conn, header); err != nil {
		return nil
	}
	payload := make([]byte, binary.BigEndian.Uint16(header[3:]))
	if _, err := io.ReadFull(conn, payload); err != nil {
		return nil
	}
	return append(header, payload...)
}

// exchangePacket sends payload to destination, and returns the reply and its source.
func exchangePacket(t *testing.T, conn net.PacketConn, destination M.Socksaddr, payload string) (string, M.Socksaddr) {
	t.Helper()
	defer time.AfterFunc(waitTimeout, func() { conn.Close() }).Stop()
	packetConn := bufio.NewPacketConn(conn)
	_, err := bufio.WritePacketBuffer(packetConn, buf.As([]byte(payload)), destination)
	require.NoError(t, err)
	reply := buf.NewPacket()
	defer reply.Release()
	source, err := packetConn.ReadPacket(reply)
	require.NoError(t, err)
	return string(reply.Bytes()), source
}
