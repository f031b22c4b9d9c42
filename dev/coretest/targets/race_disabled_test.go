//go:build !race

package targets_test

import (
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/require"

	"wayfork.app/dev/testbed"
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
