//go:build !race

package targets_test

import (
	"bytes"
	"fmt"
	"io"
	"net"
	"path/filepath"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"wayfork.app/dev/testbed"
	"wayfork.app/dev/testbed/proxies"
)

const includesRacyTransports = true

func TestXrayClientTransports(t *testing.T) {
	network, otherNetwork := startTestbed(t), startTestbed(t)
	insecureTLS := object{"serverName": testbed.ServerHost, "allowInsecure": true}
	for serverName, streamSettings := range map[string]object{
		"vmess-http-header":        {"tcpSettings": object{"header": object{"type": "http", "request": object{"path": []string{"/transport"}}}}},
		"vmess-ws-early-data-xray": {"network": "ws", "wsSettings": object{"path": "/transport?ed=2048"}},
		"vless-httpupgrade":        {"network": "httpupgrade", "httpupgradeSettings": object{"path": "/transport"}, "security": "tls", "tlsSettings": insecureTLS},
		"trojan-grpc-xray":         {"network": "grpc", "grpcSettings": object{"serviceName": "/transport/Tun|TunMulti", "multiMode": true}, "security": "tls", "tlsSettings": insecureTLS},
	} {
		t.Run(serverName, func(t *testing.T) {
			server := buildXrayClient(t, network.Server(serverName), streamSettings)

			requireCarried(t, newFixture(t, otherNetwork, server), network, serverName)
		})
	}
}

func TestXHTTPDownloadSettingsWriteNoKeyLog(t *testing.T) {
	network := startTestbed(t)
	keyLogPath := filepath.Join(t.TempDir(), "keys.log")
	server := editOutbound(t, network.Server("vless-xhttp").Config, func(outbound object) {
		outbound["streamSettings"].(object)["xhttpSettings"].(object)["extra"] = object{"downloadSettings": object{
			"address":       testbed.ServerHost,
			"port":          network.Server("vless-xhttp").Port,
			"network":       "xhttp",
			"xhttpSettings": object{"path": "/transport"},
			"security":      "tls",
			"tlsSettings":   object{"masterKeyLog": keyLogPath},
		}}
	})

	requireCarried(t, newFixture(t, network, server), network, server.ID)

	require.NotEmpty(t, network.DNSQueries(), "the download's address was not resolved through the uplink")
	require.NoFileExists(t, keyLogPath)
}

func TestLostSessionToALiveServerIsReplaced(t *testing.T) {
	network := startTestbed(t)
	usesGRPC := func(server *testbed.Server) bool { return server.Transport == proxies.GRPC }
	runForEachServer(t, network, usesGRPC, func(t *testing.T, server *testbed.Server) {
		var generation atomic.Int32
		port := startListener(t, func(conn net.Conn) {
			relayToServer(conn, expiringWriter{conn, &generation, generation.Load()}, server)
		})
		relayed := server.Config
		relayed.Outbound = bytes.Replace(relayed.Outbound, fmt.Append(nil, ":", server.Port), fmt.Append(nil, ":", port), 1)
		f := newFixture(t, network, relayed)
		requireCarried(t, f, network, server.Name)
		generation.Add(1)
		client := f.newHTTPClient(network, server.Name)
		client.Timeout = 3 * time.Second
		_, err := client.Get(siteURL)
		require.Error(t, err)

		requireCarried(t, f, network, server.Name)
	})
}

// expiringWriter drops data once its generation is over, like an expired NAT mapping.
type expiringWriter struct {
	writer            io.Writer
	currentGeneration *atomic.Int32
	generation        int32
}

func (w expiringWriter) Write(data []byte) (int, error) {
	if w.currentGeneration.Load() != w.generation {
		return len(data), nil
	}
	return w.writer.Write(data)
}
