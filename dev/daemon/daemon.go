// Package daemon runs the tunnel core on a development machine. It stands in
// for the Kotlin adapter, and serves the Tunnel interface over loopback HTTP.
package daemon

import (
	"cmp"
	"crypto/rand"
	"crypto/x509"
	"fmt"
	"io"
	"net"
	"net/http"
	"slices"

	"wayfork.app/core/tunnel"
	"wayfork.app/core/uplink"
	"wayfork.app/dev/loopback"
)

// Options mirrors the flags of cmd/daemon, which describe it.
type Options struct {
	StateDirectory      string
	RuleDataDirectory   string
	CertificatePath     string
	DNSServer           string
	HTTPPort            uint
	HTTPSPort           uint
	ControlPort         uint
	ProxyPort           uint
	Token               string
	IsPermissionGranted bool
	UseTUN              bool
}

// Endpoint says how to reach a Daemon. ProxyAddress is "" with a TUN device.
type Endpoint struct {
	URL          string `json:"url"`
	Token        string `json:"token"`
	ProxyAddress string `json:"proxyAddress"`
}

// Daemon is a running core with its control port.
type Daemon struct {
	Endpoint
	Tunnel *tunnel.Tunnel

	platform *platform
	// appUplink carries the app's own requests while the tunnel is off.
	appUplink        *uplink.Uplink
	rootCertificates *x509.CertPool
	closers          []io.Closer
}

// Start starts a Daemon. As Android does, it resumes a tunnel that was enabled
// when the previous process ended.
func Start(options Options) (*Daemon, error) {
	sockets := loopback.NewSockets(map[uint16]uint16{80: uint16(options.HTTPPort), 443: uint16(options.HTTPSPort)})
	if options.UseTUN {
		if err := prepareNamespace(); err != nil {
			return nil, err
		}
		sockets = uplink.NewProtectedSockets(protectSocket)
	}
	network := uplink.Network{Online: true, ID: "initial"}
	if options.DNSServer != "" {
		network.DNSServers = []string{options.DNSServer}
	}
	d := &Daemon{platform: newPlatform(options), appUplink: uplink.New(sockets)}
	d.Token = cmp.Or(options.Token, rand.Text())
	d.appUplink.SetNetwork(network)

	var err error
	if d.rootCertificates, err = uplink.LoadRootCertificates(options.CertificatePath); err != nil {
		return nil, err
	}
	d.Tunnel, err = tunnel.New(tunnel.Options{
		StateDirectory:    options.StateDirectory,
		RuleDataDirectory: options.RuleDataDirectory,
		Platform:          d.platform,
		Network:           network,
		Sockets:           sockets,
		CertificatePath:   options.CertificatePath,
	})
	if err != nil {
		return nil, err
	}
	d.closers = append(d.closers, d.Tunnel)
	if err := d.startServing(options); err != nil {
		d.Close()
		return nil, err
	}
	return d, nil
}

// Close stops the listeners and the core.
func (d *Daemon) Close() {
	for _, closer := range slices.Backward(d.closers) {
		closer.Close()
	}
}

func (d *Daemon) startServing(options Options) error {
	if options.IsPermissionGranted {
		if _, err := d.platform.requestPermission(); err != nil {
			return err
		}
	}
	d.Tunnel.Resume()

	controlListener, err := d.listenOnLoopback(options.ControlPort)
	if err != nil {
		return err
	}
	d.URL = "http://" + controlListener.Addr().String()
	controlServer := &http.Server{Handler: d.newControlHandler()}
	d.closers = append(d.closers, controlServer)
	go controlServer.Serve(controlListener)

	if options.UseTUN {
		return nil
	}
	proxyListener, err := d.listenOnLoopback(options.ProxyPort)
	if err != nil {
		return err
	}
	d.ProxyAddress = proxyListener.Addr().String()
	go d.serveProxy(proxyListener)
	return nil
}

func (d *Daemon) listenOnLoopback(port uint) (net.Listener, error) {
	listener, err := net.Listen("tcp", fmt.Sprintf("127.0.0.1:%d", port))
	if err == nil {
		d.closers = append(d.closers, listener)
	}
	return listener, err
}
