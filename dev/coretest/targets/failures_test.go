package targets_test

import (
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"wayfork.app/core/config"
	"wayfork.app/core/failure"
	"wayfork.app/dev/testbed"
	"wayfork.app/dev/testbed/proxies"
)

func TestWrongPasswordIsExplained(t *testing.T) {
	network := startTestbed(t)
	runForEachServer(t, network, nil, func(t *testing.T, server *testbed.Server) {
		// The other protocols close the connection or stay silent, to resist probing.
		expectedCodes, timeout := []string{failure.Closed, failure.Refused, failure.Timeout}, 3*time.Second
		switch server.Protocol {
		case proxies.Hysteria2, proxies.SOCKS, proxies.HTTP:
			expectedCodes, timeout = []string{failure.Authentication}, waitTimeout
		}

		result := newFixture(t, network, server.WrongPasswordConfig).TestLatency(t.Context(), server.Name, testbed.TestURL, timeout)

		require.NotNil(t, result.Failure)
		require.Contains(t, expectedCodes, result.Failure.Code, result.Failure.Detail)
		require.NotContains(t, result.Failure.Detail, proxies.WrongCredentials.Password)
		require.NotContains(t, result.Failure.Detail, proxies.WrongCredentials.UUID)
	})
	require.Empty(t, network.Requests())
}

func TestStoppedServerIsReportedAsRefused(t *testing.T) {
	network := startTestbed(t)
	runForEachServer(t, network, nil, func(t *testing.T, server *testbed.Server) {
		require.NoError(t, server.SetFault(testbed.FaultStopped))

		_, err := newFixture(t, network, server.Config).fetchSite(network, server.Name, siteURL)

		requireFailureCode(t, failure.Refused, err)
	})
}

func TestUntrustedServerCertificateIsRefused(t *testing.T) {
	network, otherNetwork := startTestbed(t), startTestbed(t)
	usesTLS := func(server *testbed.Server) bool { return server.Security == proxies.TLS }
	runForEachServer(t, network, usesTLS, func(t *testing.T, server *testbed.Server) {
		_, err := newFixture(t, otherNetwork, server.Config).fetchSite(network, server.Name, siteURL)

		requireFailureCode(t, failure.Certificate, err)
	})
}

func TestWrongRealityShortIDIsReportedAsAuthentication(t *testing.T) {
	network := startTestbed(t)
	usesReality := func(server *testbed.Server) bool { return server.Security == proxies.Reality }
	runForEachServer(t, network, usesReality, func(t *testing.T, server *testbed.Server) {
		edited := editOutbound(t, server.Config, func(outbound object) {
			outbound["streamSettings"].(object)["realitySettings"].(object)["shortId"] = "0bad"
		})

		_, err := newFixture(t, network, edited).fetchSite(network, server.Name, siteURL)

		requireFailureCode(t, failure.Authentication, err)
	})
}

func TestInvalidServerIsRefusedWithoutItsSecret(t *testing.T) {
	const secret = "hunter2-is-a-secret-of-more-than-36-characters"
	const publicKey = "_za-Q__bRkrfLQpA043hsNsLMv5E5q5GoUPzTYdNPSA"
	expand := strings.NewReplacer(
		"SERVER", `"server":"127.0.0.1","server_port":1`,
		"VLESS", `"protocol":"vless","settings":{"address":"127.0.0.1","port":1,"id":"user","encryption":"none"}`,
		"SECRET", secret,
		"KEY", publicKey,
	).Replace
	cases := []struct{ name, engine, outbound string }{
		{"unknown engine", "other", `{}`},
		{"null", config.EngineSingBox, `null`},
		{"not an object", config.EngineSingBox, `[]`},
		{"direct", config.EngineSingBox, `{"type":"direct",SERVER}`},
		{"unknown cipher", config.EngineSingBox, `{"type":"shadowsocks",SERVER,"method":"rot13","password":"SECRET"}`},
		{"plugin file", config.EngineSingBox, `{"type":"shadowsocks",SERVER,"method":"none","plugin":"v2ray-plugin","plugin_opts":"cert=ca.pem"}`},
		{"malformed UUID", config.EngineSingBox, `{"type":"tuic",SERVER,"uuid":"SECRET","tls":{"enabled":true}}`},
		{"malformed pin", config.EngineSingBox, `{"type":"hysteria2",SERVER,"tls":{"enabled":true,"certificate_sha256":["00"]}}`},
		{"unsupported pin", config.EngineSingBox, `{"type":"anytls",SERVER,"tls":{"enabled":true,"certificate_sha256":["00"]}}`},
		{"long short id", config.EngineSingBox, `{"type":"vless",SERVER,"tls":{"enabled":true,"utls":{"enabled":true},"reality":{"enabled":true,"public_key":"KEY","short_id":"001122334455667788"}}}`},
		{"freedom", config.EngineXray, `{"protocol":"freedom","settings":{}}`},
		{"malformed id", config.EngineXray, `{"protocol":"vless","settings":{"address":"127.0.0.1","port":1,"id":"SECRET","encryption":"none"}}`},
		{"encryption without a key", config.EngineXray, `{"protocol":"vless","settings":{"address":"127.0.0.1","port":1,"id":"user","encryption":"mlkem768x25519plus.native.0rtt.x"}}`},
		{"kcp", config.EngineXray, `{VLESS,"streamSettings":{"network":"kcp"}}`},
		{"malformed spiderX", config.EngineXray, `{VLESS,"streamSettings":{"security":"reality","realitySettings":{"publicKey":"KEY","spiderX":"/%zz"}}}`},
		{"huge spiderX padding", config.EngineXray, `{VLESS,"streamSettings":{"security":"reality","realitySettings":{"publicKey":"KEY","spiderX":"/?p=99999999999"}}}`},
		{"negative padding", config.EngineXray, `{VLESS,"streamSettings":{"network":"xhttp","xhttpSettings":{"extra":{"xPaddingBytes":"-5-5"}}}}`},
		{"download without address", config.EngineXray, `{VLESS,"streamSettings":{"network":"xhttp","xhttpSettings":{"extra":{"downloadSettings":{"network":"xhttp"}}}}}`},
	}
	network := startTestbed(t)
	for _, testCase := range cases {
		t.Run(testCase.name, func(t *testing.T) {
			invalid := config.Server{ID: "invalid", Engine: testCase.engine, Outbound: []byte(expand(testCase.outbound))}

			_, err := newFixture(t, network, invalid).fetchSite(network, invalid.ID, siteURL)

			requireFailureCode(t, failure.InvalidServer, err)
			require.NotContains(t, err.Error(), "hunter2")
		})
	}
}

func TestGroupSkipsAnInvalidServer(t *testing.T) {
	network := startTestbed(t)
	f := newFixture(t, network)
	f.Apply(
		[]config.Server{{ID: "invalid", Engine: config.EngineXray, Outbound: []byte(`{}`)}, network.Server("trojan").Config},
		[]config.Group{{ID: groupID, Type: config.GroupFallback, MemberIDs: []string{"invalid", "trojan"}}},
	)

	response, err := f.fetchSite(network, groupID, siteURL)

	require.NoError(t, err)
	require.Equal(t, "trojan", response.via)
}
