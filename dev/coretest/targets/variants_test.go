package targets_test

import (
	"crypto/sha256"
	"crypto/tls"
	"encoding/hex"
	"fmt"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"wayfork.app/core/config"
	"wayfork.app/core/failure"
	"wayfork.app/dev/testbed"
	"wayfork.app/dev/testbed/proxies"
)

func requireCarried(t *testing.T, f *fixture, network *testbed.Testbed, serverName string) {
	t.Helper()
	response, err := f.fetchSite(network, serverName, siteURL+"bytes/100000")
	require.NoError(t, err)
	require.Equal(t, serverName, response.via)
}

// buildXrayClient reaches a VLESS, VMess or Trojan server with Xray's client.
func buildXrayClient(t *testing.T, server *testbed.Server, streamSettings object) config.Server {
	settings := object{
		"address":    "127.0.0.1",
		"port":       server.Port,
		"id":         proxies.ValidCredentials.UUID,
		"password":   proxies.ValidCredentials.Password,
		"encryption": "none",
	}
	return buildServer(t, server.Name, config.EngineXray, object{"protocol": server.Protocol, "settings": settings, "streamSettings": streamSettings})
}

func buildPinnedServers(t *testing.T, network *testbed.Testbed, pin string) []config.Server {
	addPin := func(outbound object) { outbound["tls"].(object)["certificate_sha256"] = []string{pin} }
	return []config.Server{
		editOutbound(t, network.Server("hysteria2").Config, addPin),
		editOutbound(t, network.Server("hysteria2-salamander").Config, addPin),
		buildXrayClient(t, network.Server("trojan"), object{"security": "tls", "tlsSettings": object{"pinnedPeerCertSha256": pin}}),
	}
}

func hashServerCertificate(t *testing.T, network *testbed.Testbed) string {
	address := fmt.Sprint("127.0.0.1:", network.Server("trojan").Port)
	conn, err := tls.Dial("tcp", address, &tls.Config{ServerName: testbed.ServerHost, RootCAs: network.RootCAs})
	require.NoError(t, err)
	defer conn.Close()
	hash := sha256.Sum256(conn.ConnectionState().PeerCertificates[0].Raw)
	return hex.EncodeToString(hash[:])
}

func TestPinnedCertificateNeedsNoTrustedRoot(t *testing.T) {
	network, otherNetwork := startTestbed(t), startTestbed(t)
	for _, server := range buildPinnedServers(t, network, hashServerCertificate(t, network)) {
		requireCarried(t, newFixture(t, otherNetwork, server), network, server.ID)
	}
}

func TestTrustedCertificateIsRefusedUnderAnotherPin(t *testing.T) {
	network := startTestbed(t)
	for _, server := range buildPinnedServers(t, network, strings.Repeat("ab", sha256.Size)) {
		_, err := newFixture(t, network, server).fetchSite(network, server.ID, siteURL)

		requireFailureCode(t, failure.Certificate, err)
	}
}

func TestSettingsThatBreakAnEngineAreCorrected(t *testing.T) {
	network := startTestbed(t)
	for serverName, edit := range map[string]func(object){
		"vmess": func(outbound object) { outbound["tls"] = object{"enabled": false} },
		"tuic":  func(outbound object) { outbound["tls"].(object)["utls"] = object{"enabled": true} },
		"vless-reality": func(outbound object) {
			outbound["streamSettings"].(object)["realitySettings"].(object)["fingerprint"] = "android"
		},
	} {
		t.Run(serverName, func(t *testing.T) {
			server := editOutbound(t, network.Server(serverName).Config, edit)

			requireCarried(t, newFixture(t, network, server), network, serverName)
		})
	}
}

func TestHysteria2WithAPortRange(t *testing.T) {
	network := startTestbed(t)
	server := editOutbound(t, network.Server("hysteria2").Config, func(outbound object) {
		outbound["server_ports"] = []string{fmt.Sprintf("%[1]v:%[1]v", outbound["server_port"])}
		delete(outbound, "server_port")
	})

	requireCarried(t, newFixture(t, network, server), network, server.ID)
}
