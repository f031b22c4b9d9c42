package proxies

import "encoding/json"

// Host names that the servers' certificates and handshakes use.
const (
	// ServerHost is the TLS name of every server.
	ServerHost = "server.wayfork.test"
	// CoverHost is the site that the REALITY servers imitate.
	CoverHost = "cover.wayfork.test"
)

// Credentials is a test login. Each protocol uses the fields that it has.
type Credentials struct {
	UUID string
	// Password is 16 bytes in base64, as Shadowsocks 2022 requires. Its "+", "/"
	// and "=" also exercise the escaping in share links.
	Password string
}

var (
	// ValidCredentials is the login that every server accepts.
	ValidCredentials = Credentials{UUID: "7e57bed0-0000-4000-8000-000000000001", Password: "testbed+login/validAAA=="}
	// WrongCredentials is a well-formed login that no server accepts.
	WrongCredentials = Credentials{UUID: "7e57bed0-0000-4000-8000-000000000bad", Password: "testbed+login/wrongAAA=="}
)

const (
	username           = "tester"
	salamanderPassword = "testbed-salamander"

	// One X25519 key pair serves REALITY and VLESS encryption.
	privateKey = "ELzPA3DPQMruJ09pwILd3bks7V5GJCeov7I6ysyUJ3w"
	publicKey  = "_za-Q__bRkrfLQpA043hsNsLMv5E5q5GoUPzTYdNPSA"

	realityShortID          = "7e57bed0"
	realityMinClientVersion = "26.3.27"
	vlessDecryption         = "mlkem768x25519plus.native.600s." + privateKey
	vlessEncryption         = "mlkem768x25519plus.native.0rtt." + publicKey

	transportPath   = "/transport"
	grpcServiceName = "transport"
	earlyDataSize   = 2048
)

// object is a JSON object of an engine's configuration.
type object = map[string]any

func encodeJSON(value object) []byte {
	encoded, err := json.Marshal(value)
	if err != nil {
		panic(err)
	}
	return encoded
}

func (d Definition) flow() string {
	if d.HasVision {
		return "xtls-rprx-vision"
	}
	return ""
}

func (d Definition) encryption() string {
	if d.HasEncryption {
		return vlessEncryption
	}
	return "none"
}
