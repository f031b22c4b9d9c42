//go:build race

package targets_test

// The engines' gRPC, HTTP/2, XHTTP and AnyTLS clients have data races of their own.
const includesRacyTransports = false
