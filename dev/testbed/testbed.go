// Package testbed is a local network for tests and development: a real server
// for each protocol, web sites, DNS, an exit-IP probe, a file provider and a
// tailnet. Its sites record which server carried each request.
package testbed

import (
	"crypto/x509"
	"errors"
	"fmt"
	"net/netip"
	"os"
	"path/filepath"
	"slices"
	"sync"
	"syscall"

	"wayfork.app/dev/testbed/authority"
	"wayfork.app/dev/testbed/proxies"
	"wayfork.app/dev/testbed/sites"
)

// Options configures a testbed. The zero value listens only on 127.0.0.1 and
// needs no privileges.
type Options struct {
	// Addresses moves the testbed to addresses of a network namespace, with the
	// sites and DNS on their standard ports.
	Addresses *Addresses
	// UseStablePorts takes the same ports in every run, as long as they are free.
	UseStablePorts bool
	// DisableFaults lets clients reach the servers with no relay in between, for
	// throughput benchmarks.
	DisableFaults bool
}

// Addresses are the local addresses on which a testbed listens.
type Addresses struct {
	// Servers' first address is the one in links and configs.
	Servers []netip.Addr
	Sites   []netip.Addr
	DNS     netip.Addr
}

// Testbed is a running testbed. The embedded Sites give the request record.
type Testbed struct {
	*sites.Sites
	Addresses Addresses
	// Servers is in the order of proxies.Catalog.
	Servers []*Server
	// DNSAddress is the network's resolver, on UDP and TCP.
	DNSAddress netip.AddrPort
	// HTTPPort and HTTPSPort take direct requests. Each also echoes UDP.
	HTTPPort  uint16
	HTTPSPort uint16
	// CertificatePath is a PEM file with the root that RootCAs holds.
	CertificatePath string
	RootCAs         *x509.CertPool

	options   Options
	ports     portBlock
	authority *authority.Authority
	// directory is temporary, and Close removes it.
	directory    string
	coverAddress netip.AddrPort

	cleanupMutex sync.Mutex
	cleanups     []func()
}

// Start starts a testbed. Each server's engine starts on its first connection.
func Start(options Options) (*Testbed, error) {
	for _, ports := range listPortBlocks(options.UseStablePorts) {
		t := &Testbed{options: options, ports: ports}
		err := t.start()
		if err == nil {
			return t, nil
		}
		t.Close()
		if !errors.Is(err, syscall.EADDRINUSE) {
			return nil, err
		}
	}
	return nil, fmt.Errorf("no block of %d ports is free", portBlockSize)
}

func (t *Testbed) start() error {
	t.assignAddresses()
	for _, startPart := range []func() error{t.createAuthority, t.startCoverSite, t.startDirectSites, t.startDNS} {
		if err := startPart(); err != nil {
			return err
		}
	}
	for index, definition := range proxies.Catalog {
		server, err := t.startServer(index, definition)
		if err != nil {
			return fmt.Errorf("start server %q: %w", definition.Name, err)
		}
		t.Servers = append(t.Servers, server)
	}
	return nil
}

func (t *Testbed) assignAddresses() {
	if t.options.Addresses != nil {
		t.Addresses = *t.options.Addresses
		t.HTTPPort, t.HTTPSPort = 80, 443
		t.DNSAddress = netip.AddrPortFrom(t.Addresses.DNS, 53)
		return
	}
	t.Addresses = Addresses{Servers: []netip.Addr{loopbackAddress}, Sites: []netip.Addr{loopbackAddress}, DNS: loopbackAddress}
	t.HTTPPort, t.HTTPSPort = t.ports.httpPort(), t.ports.httpsPort()
	t.DNSAddress = netip.AddrPortFrom(loopbackAddress, t.ports.dnsPort())
}

func (t *Testbed) createAuthority() (err error) {
	if t.authority, err = authority.New(); err != nil {
		return err
	}
	t.Sites = sites.New(t.authority)
	t.RootCAs = t.authority.RootPool()
	if t.directory, err = os.MkdirTemp("", "wayfork-testbed-"); err != nil {
		return err
	}
	t.addCleanup(func() { os.RemoveAll(t.directory) })
	t.CertificatePath = filepath.Join(t.directory, "ca.pem")
	return os.WriteFile(t.CertificatePath, t.authority.RootPEM(), 0o644)
}

// FindServer returns the server called name in proxies.Catalog.
func (t *Testbed) FindServer(name string) (*Server, error) {
	index := slices.IndexFunc(t.Servers, func(server *Server) bool { return server.Name == name })
	if index < 0 {
		return nil, fmt.Errorf("the testbed has no server %q", name)
	}
	return t.Servers[index], nil
}

// Server is FindServer for a name that is known to exist. It panics otherwise.
func (t *Testbed) Server(name string) *Server {
	server, err := t.FindServer(name)
	if err != nil {
		panic(err)
	}
	return server
}

// ServeFile serves or replaces the file called name, and returns its URL.
func (t *Testbed) ServeFile(name string, file File) string {
	t.SetFile(name, file)
	return "https://" + ProviderHost + sites.FilesPath + name
}

// Reset clears every server's fault, and all records and content of the sites.
func (t *Testbed) Reset() error {
	for _, server := range t.Servers {
		if err := server.clearFault(); err != nil {
			return err
		}
	}
	t.Sites.Reset()
	return nil
}

// Close stops everything that the testbed started.
func (t *Testbed) Close() {
	t.cleanupMutex.Lock()
	cleanups := t.cleanups
	t.cleanups = nil
	t.cleanupMutex.Unlock()
	for _, cleanup := range slices.Backward(cleanups) {
		cleanup()
	}
}

// addCleanup makes Close call cleanup, before those that were added earlier.
func (t *Testbed) addCleanup(cleanup func()) {
	t.cleanupMutex.Lock()
	defer t.cleanupMutex.Unlock()
	t.cleanups = append(t.cleanups, cleanup)
}
