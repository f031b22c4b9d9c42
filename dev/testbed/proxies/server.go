package proxies

import (
	"io"
	"net"
	"net/netip"
)

// Exit is the only way out of a server. The engines get no dialer of their own,
// so a server cannot reach anything but the testbed's sites.
type Exit interface {
	// DialSite connects to the site host.
	DialSite(host string) (net.Conn, error)
	// SendDatagram delivers payload to the site host, and reports whether the
	// site echoes it.
	SendDatagram(host string, payload []byte) bool
}

// ServerOptions is what a server needs besides its Definition.
type ServerOptions struct {
	Address netip.AddrPort
	// CoverAddress is where ServeCoverSite listens.
	CoverAddress netip.AddrPort
	// CertificatePEM and KeyPEM are valid for ServerHost.
	CertificatePEM string
	KeyPEM         string
	Exit           Exit
}

// StartServer starts the server of definition, which is ready when it returns.
func StartServer(definition Definition, options ServerOptions) (io.Closer, error) {
	if definition.ServerEngine == xray {
		return startXrayServer(definition, options)
	}
	return startSingBoxServer(definition, options)
}
