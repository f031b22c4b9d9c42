package proxies

import (
	"fmt"
	"net"
	"net/netip"
	"time"
)

const startTimeout = 20 * time.Second

func waitUntil(description string, isReady func() bool) error {
	deadline := time.Now().Add(startTimeout)
	for !isReady() {
		if time.Now().After(deadline) {
			return fmt.Errorf("timed out after %s waiting until %s", startTimeout, description)
		}
		time.Sleep(time.Millisecond)
	}
	return nil
}

func isListening(address netip.AddrPort) bool {
	conn, err := net.Dial("tcp", address.String())
	if err != nil {
		return false
	}
	conn.Close()
	return true
}
