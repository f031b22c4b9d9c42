package targets_test

// Servers that the testbed lacks, built as a front end to one that it has.

import (
	"bufio"
	"bytes"
	"context"
	"crypto/tls"
	"fmt"
	"io"
	"net"
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/coder/websocket"
	M "github.com/sagernet/sing/common/metadata"
	"github.com/stretchr/testify/require"

	"wayfork.app/core/failure"
	"wayfork.app/dev/testbed"
)

// relayToServer copies between a client's unwrapped stream and a testbed server.
func relayToServer(reader io.Reader, writer io.Writer, server *testbed.Server) {
	backend, err := net.Dial("tcp", fmt.Sprint("127.0.0.1:", server.Port))
	if err != nil {
		return
	}
	defer backend.Close()
	go io.Copy(writer, backend)
	io.Copy(backend, reader)
}

func startListener(t *testing.T, handleConn func(net.Conn)) (port uint16) {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	t.Cleanup(func() { listener.Close() })
	go func() {
		for conn, err := listener.Accept(); err == nil; conn, err = listener.Accept() {
			go func() {
				defer conn.Close()
				handleConn(conn)
			}()
		}
	}()
	return M.SocksaddrFromNet(listener.Addr()).Port
}

func TestShadowsocksV2RayPlugin(t *testing.T) {
	network := startTestbed(t)
	plugin := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		if socket, err := websocket.Accept(writer, request, nil); err == nil {
			defer socket.CloseNow()
			conn := websocket.NetConn(context.Background(), socket, websocket.MessageBinary)
			relayToServer(conn, conn, network.Server("shadowsocks"))
		}
	}))
	defer plugin.Close()
	server := editOutbound(t, network.Server("shadowsocks").Config, func(outbound object) {
		outbound["server_port"] = M.SocksaddrFromNet(plugin.Listener.Addr()).Port
		outbound["plugin"], outbound["plugin_opts"] = "v2ray-plugin", "host=cover.example;mux=0"
	})

	requireCarried(t, newFixture(t, network, server), network, server.ID)
}

func TestShadowsocksObfsPlugin(t *testing.T) {
	network := startTestbed(t)
	port := startListener(t, func(conn net.Conn) {
		reader := bufio.NewReader(conn)
		if _, err := http.ReadRequest(reader); err == nil {
			relayToServer(reader, &prefixingWriter{conn, []byte("HTTP/1.1 101 Switching Protocols\r\n\r\n")}, network.Server("shadowsocks"))
		}
	})
	server := editOutbound(t, network.Server("shadowsocks").Config, func(outbound object) {
		outbound["server_port"] = port
		outbound["plugin"], outbound["plugin_opts"] = "obfs-local", "obfs=http;obfs-host=cover.example"
	})

	requireCarried(t, newFixture(t, network, server), network, server.ID)
}

// prefixingWriter sends prefix together with the first write.
type prefixingWriter struct {
	writer io.Writer
	prefix []byte
}

func (w *prefixingWriter) Write(data []byte) (int, error) {
	_, err := w.writer.Write(append(w.prefix, data...))
	w.prefix = nil
	return len(data), err
}

func TestSOCKSOverTLS(t *testing.T) {
	network := startTestbed(t)
	certificateSource := httptest.NewTLSServer(nil)
	defer certificateSource.Close()
	port := startListener(t, func(conn net.Conn) {
		tlsConn := tls.Server(conn, certificateSource.TLS)
		relayToServer(tlsConn, tlsConn, network.Server("socks5"))
	})
	server := editOutbound(t, network.Server("socks5").Config, func(outbound object) {
		outbound["server_port"], outbound["tls"] = port, object{"enabled": true, "insecure": true}
	})

	requireCarried(t, newFixture(t, network, server), network, server.ID)
}

func TestTrojanCoverSiteIsReportedAsAuthentication(t *testing.T) {
	network := startTestbed(t)
	coverSite := httptest.NewTLSServer(nil)
	defer coverSite.Close()
	f := newFixture(t, network, editOutbound(t, network.Server("trojan").Config, func(outbound object) {
		outbound["server_port"] = M.SocksaddrFromNet(coverSite.Listener.Addr()).Port
		outbound["tls"] = object{"enabled": true, "insecure": true}
	}))

	_, err := f.fetchSite(network, "trojan", siteURL)

	requireFailureCode(t, failure.Authentication, err)
	for _, testURL := range []string{testbed.TestURL, "http://" + testbed.TestHost} {
		requireFailureCode(t, failure.Authentication, f.TestLatency(t.Context(), "trojan", testURL, waitTimeout).Failure)
	}
}

func TestEarlyDataReplyThatArrivesWithTheUpgradeIsKept(t *testing.T) {
	network := startTestbed(t)
	backend := network.Server("vmess-ws-early-data-xray")
	port := startListener(t, func(conn net.Conn) { relayToServer(conn, &coalescingWriter{writer: conn}, backend) })
	server := editOutbound(t, backend.Config, func(outbound object) { outbound["server_port"] = port })

	response, err := newFixture(t, network, server).fetchSite(network, server.ID, "http://"+siteHost)

	require.NoError(t, err)
	require.Equal(t, server.ID, response.via)
}

// coalescingWriter sends the first write together with the second.
type coalescingWriter struct {
	writer     io.Writer
	hasWritten bool
}

func (w *coalescingWriter) Write(data []byte) (int, error) {
	if w.hasWritten {
		return w.writer.Write(data)
	}
	w.writer, w.hasWritten = &prefixingWriter{w.writer, bytes.Clone(data)}, true
	return len(data), nil
}
