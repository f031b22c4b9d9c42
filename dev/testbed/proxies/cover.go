package proxies

import (
	"crypto/tls"
	"fmt"
	"net"
	"net/netip"

	"github.com/xtls/reality"
)

// Xray measures a cover site without ALPN, with HTTP/1.1 and with HTTP/2.
const coverMeasurementCount = 3

// ServeCoverSite serves the TLS 1.3 site whose handshake the REALITY servers
// borrow, until listener is closed. It closes each connection right after the
// handshake, which ends Xray's measurement of the site at once instead of after
// 5 seconds.
func ServeCoverSite(listener net.Listener, certificate *tls.Certificate) {
	tlsConfig := &tls.Config{
		Certificates: []tls.Certificate{*certificate},
		MinVersion:   tls.VersionTLS13,
		NextProtos:   []string{"h2", "http/1.1"},
	}
	for {
		conn, err := listener.Accept()
		if err != nil {
			return
		}
		go func() {
			defer conn.Close()
			tls.Server(conn, tlsConfig).Handshake()
		}()
	}
}

// measureCoverSite returns once Xray knows the cover site's record sizes. A
// REALITY handshake that arrives sooner stalls for 5 seconds.
func measureCoverSite(address netip.AddrPort) error {
	reality.DetectPostHandshakeRecordsLens(&reality.Config{
		Type:        "tcp",
		Dest:        address.String(),
		ServerNames: map[string]bool{CoverHost: true},
	})
	return waitUntil("the cover site is measured", func() bool { return isCoverSiteMeasured(address) })
}

func isCoverSiteMeasured(address netip.AddrPort) bool {
	for index := range coverMeasurementCount {
		value, _ := reality.GlobalPostHandshakeRecordsLens.Load(fmt.Sprintf("%s %s %d", address, CoverHost, index))
		if _, isMeasured := value.([]int); !isMeasured {
			return false
		}
	}
	return true
}
