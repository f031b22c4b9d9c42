package testbed

import (
	"errors"
	"fmt"
	"net"
	"net/netip"
	"slices"
	"sync/atomic"

	"wayfork.app/core/config"
	"wayfork.app/dev/testbed/proxies"
	"wayfork.app/dev/testbed/relay"
)

// Server is one of the testbed's proxy servers.
type Server struct {
	proxies.Definition
	Port uint16
	Exit Exit
	// Link is the share link, and Config the same server as the core takes it.
	// Config.ID is the server's name.
	Link   string
	Config config.Server
	// WrongPasswordLink and WrongPasswordConfig differ only in their login.
	WrongPasswordLink   string
	WrongPasswordConfig config.Server

	relays   []relay.Relay
	hasFault atomic.Bool
}

// SetFault makes the server fail, for new and established connections.
// FaultNone brings it back on the same port.
func (s *Server) SetFault(fault Fault) error {
	if !slices.Contains(relay.Faults, fault) {
		return fmt.Errorf("fault %q is not one of %q", fault, relay.Faults)
	}
	if len(s.relays) == 0 {
		return errors.New("the testbed was started with DisableFaults")
	}
	s.hasFault.Store(fault != FaultNone)
	for _, portRelay := range s.relays {
		if err := portRelay.SetFault(fault); err != nil {
			return err
		}
	}
	return nil
}

// clearFault also discards the data that a silent server held back, which would
// otherwise reach the sites during the next test.
func (s *Server) clearFault() error {
	if !s.hasFault.Load() {
		return nil
	}
	return errors.Join(s.SetFault(FaultStopped), s.SetFault(FaultNone))
}

func (t *Testbed) startServer(index int, definition proxies.Definition) (*Server, error) {
	server := t.describeServer(index, definition)
	engine := &serverEngine{testbed: t, server: server}
	t.addCleanup(engine.close)
	if t.options.DisableFaults {
		engine.address = netip.AddrPortFrom(t.Addresses.Servers[0], server.Port)
		_, err := engine.ensureStarted()
		return server, err
	}

	enginePort, err := t.chooseEnginePort(index, definition)
	if err != nil {
		return nil, err
	}
	engine.address = netip.AddrPortFrom(t.Addresses.Servers[0], enginePort)
	for _, address := range t.Addresses.Servers {
		publicAddress := netip.AddrPortFrom(address, server.Port)
		if !definition.UsesQUIC() {
			server.relays = append(server.relays, relay.NewTCP(publicAddress, engine.ensureStarted))
		}
		if definition.UsesQUIC() || definition.Protocol == proxies.Shadowsocks {
			server.relays = append(server.relays, relay.NewUDP(publicAddress, engine.ensureStarted))
		}
	}
	for _, portRelay := range server.relays {
		t.addCleanup(portRelay.Close)
	}
	return server, server.SetFault(FaultNone)
}

// chooseEnginePort keeps Xray's HTTP/3 server out of the port block. It never
// closes its socket, which would share the port's datagrams with a later testbed.
func (t *Testbed) chooseEnginePort(index int, definition proxies.Definition) (uint16, error) {
	if !definition.HasHTTP3 {
		return t.ports.enginePort(index), nil
	}
	socket, err := net.ListenUDP("udp", &net.UDPAddr{IP: t.Addresses.Servers[0].AsSlice()})
	if err != nil {
		return 0, err
	}
	defer socket.Close()
	return socket.LocalAddr().(*net.UDPAddr).AddrPort().Port(), nil
}

func (t *Testbed) describeServer(index int, definition proxies.Definition) *Server {
	client := proxies.Client{
		Definition:  definition,
		Credentials: proxies.ValidCredentials,
		Host:        t.Addresses.Servers[0].String(),
		Port:        t.ports.publicPort(index),
	}
	if definition.HasHostName {
		client.Host = ServerHost
	}
	wrongClient := client
	wrongClient.Credentials = proxies.WrongCredentials
	exitNetwork := serverExitNetworks[index%len(serverExitNetworks)]
	return &Server{
		Definition:          definition,
		Port:                client.Port,
		Exit:                Exit{IP: fmt.Sprintf("%s.%d", exitNetwork.prefix, 10+index), Country: exitNetwork.country},
		Link:                client.FormatLink(),
		Config:              client.BuildConfig(),
		WrongPasswordLink:   wrongClient.FormatLink(),
		WrongPasswordConfig: wrongClient.BuildConfig(),
	}
}
