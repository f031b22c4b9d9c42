//go:build !linux

package relay

import "net"

// setHandshakesDropped needs Linux's socket filters. Elsewhere a silent relay
// accepts connections and never answers them.
func setHandshakesDropped(*net.TCPListener, bool) {}
