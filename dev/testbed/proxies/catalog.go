// Package proxies runs the testbed's proxy servers on sing-box's and Xray's own
// inbounds, and describes each one to clients.
package proxies

import (
	"slices"

	"wayfork.app/core/config"
)

// Values of Definition.Protocol, spelled as sing-box's types.
const (
	Shadowsocks = "shadowsocks"
	VMess       = "vmess"
	VLESS       = "vless"
	Trojan      = "trojan"
	Hysteria2   = "hysteria2"
	TUIC        = "tuic"
	AnyTLS      = "anytls"
	SOCKS       = "socks"
	HTTP        = "http"
)

// Values of Definition.Transport. The empty value is the protocol's own.
const (
	WebSocket   = "ws"
	GRPC        = "grpc"
	HTTP2       = "http"
	HTTPUpgrade = "httpupgrade"
	XHTTP       = "xhttp"
	QUIC        = "quic"
	// HTTPHeader is TCP behind an HTTP/1.1 header.
	HTTPHeader = "http-header"
)

// Values of Definition.Security. The empty value is none.
const (
	TLS     = "tls"
	Reality = "reality"
)

// Definition is one server's protocol and options.
type Definition struct {
	Name      string
	Protocol  string
	Transport string
	Security  string
	// Method is the Shadowsocks cipher.
	Method string
	// ServerEngine is the implementation of the server side.
	ServerEngine string

	HasVision     bool
	HasEarlyData  bool
	HasSalamander bool
	HasEncryption bool
	// HasHTTP3 moves XHTTP from TCP to QUIC.
	HasHTTP3 bool
	// HasHostName makes clients address the server as ServerHost, not by IP address.
	HasHostName bool
}

// CarriesUDP reports whether the protocol can proxy datagrams.
func (d Definition) CarriesUDP() bool {
	return d.Protocol != HTTP
}

// UsesQUIC reports whether the server listens on UDP instead of TCP.
func (d Definition) UsesQUIC() bool {
	return d.Protocol == Hysteria2 || d.Protocol == TUIC || d.Transport == QUIC || d.HasHTTP3
}

// HasEngineRace reports whether using the server trips the race detector inside
// an engine. For QUIC, that is the server's Close against its background start.
func (d Definition) HasEngineRace() bool {
	racyTransports := []string{GRPC, HTTP2, XHTTP, HTTPHeader, QUIC}
	return slices.Contains(racyTransports, d.Transport) || d.Protocol == AnyTLS
}

const (
	singBox = config.EngineSingBox
	xray    = config.EngineXray
)

// Catalog lists every server. Ports follow this order, so append new servers
// to keep stored links working.
var Catalog = []Definition{
	{Name: "vless-reality", ServerEngine: xray, Protocol: VLESS, Security: Reality, HasVision: true},
	{Name: "shadowsocks", ServerEngine: singBox, Protocol: Shadowsocks, Method: "aes-128-gcm"},
	{Name: "trojan", ServerEngine: singBox, Protocol: Trojan, Security: TLS},
	{Name: "vmess", ServerEngine: singBox, Protocol: VMess},
	{Name: "hysteria2", ServerEngine: singBox, Protocol: Hysteria2, Security: TLS},
	{Name: "tuic", ServerEngine: singBox, Protocol: TUIC, Security: TLS},
	{Name: "vless", ServerEngine: singBox, Protocol: VLESS, Security: TLS},
	{Name: "anytls", ServerEngine: singBox, Protocol: AnyTLS, Security: TLS},
	{Name: "socks5", ServerEngine: singBox, Protocol: SOCKS},
	{Name: "http", ServerEngine: singBox, Protocol: HTTP},

	{Name: "https", ServerEngine: singBox, Protocol: HTTP, Security: TLS},
	{Name: "shadowsocks-2022", ServerEngine: singBox, Protocol: Shadowsocks, Method: "2022-blake3-aes-128-gcm"},
	{Name: "hysteria2-salamander", ServerEngine: singBox, Protocol: Hysteria2, Security: TLS, HasSalamander: true},
	{Name: "vmess-ws", ServerEngine: singBox, Protocol: VMess, Transport: WebSocket, Security: TLS},
	{Name: "vmess-h2", ServerEngine: singBox, Protocol: VMess, Transport: HTTP2, Security: TLS},
	{Name: "vless-vision", ServerEngine: singBox, Protocol: VLESS, Security: TLS, HasVision: true},
	{Name: "vless-reality-singbox", ServerEngine: singBox, Protocol: VLESS, Security: Reality, HasVision: true},
	{Name: "vless-ws-early-data", ServerEngine: singBox, Protocol: VLESS, Transport: WebSocket, Security: TLS, HasEarlyData: true},
	{Name: "vless-grpc", ServerEngine: singBox, Protocol: VLESS, Transport: GRPC, Security: TLS},
	{Name: "trojan-ws", ServerEngine: singBox, Protocol: Trojan, Transport: WebSocket, Security: TLS, HasHostName: true},

	{Name: "shadowsocks-xray", ServerEngine: xray, Protocol: Shadowsocks, Method: "chacha20-ietf-poly1305"},
	{Name: "shadowsocks-2022-xray", ServerEngine: xray, Protocol: Shadowsocks, Method: "2022-blake3-aes-128-gcm"},
	{Name: "vmess-xray", ServerEngine: xray, Protocol: VMess},
	{Name: "vmess-ws-early-data-xray", ServerEngine: xray, Protocol: VMess, Transport: WebSocket, HasEarlyData: true},
	{Name: "vmess-http-header", ServerEngine: xray, Protocol: VMess, Transport: HTTPHeader},
	{Name: "vless-xray", ServerEngine: xray, Protocol: VLESS, Security: TLS},
	{Name: "vless-httpupgrade", ServerEngine: xray, Protocol: VLESS, Transport: HTTPUpgrade, Security: TLS},
	{Name: "vless-xhttp", ServerEngine: xray, Protocol: VLESS, Transport: XHTTP, Security: TLS},
	{Name: "vless-reality-grpc", ServerEngine: xray, Protocol: VLESS, Transport: GRPC, Security: Reality},
	{Name: "vless-reality-xhttp", ServerEngine: xray, Protocol: VLESS, Transport: XHTTP, Security: Reality},
	{Name: "vless-encryption", ServerEngine: xray, Protocol: VLESS, HasEncryption: true},
	{Name: "trojan-xray", ServerEngine: xray, Protocol: Trojan, Security: TLS},
	{Name: "trojan-grpc-xray", ServerEngine: xray, Protocol: Trojan, Transport: GRPC, Security: TLS},
	{Name: "trojan-reality", ServerEngine: xray, Protocol: Trojan, Security: Reality, HasHostName: true},

	{Name: "vless-quic", ServerEngine: singBox, Protocol: VLESS, Transport: QUIC, Security: TLS},
	{Name: "vless-xhttp-h3", ServerEngine: xray, Protocol: VLESS, Transport: XHTTP, Security: TLS, HasHTTP3: true, HasHostName: true},
}
