package tunnel_test

import (
	"bytes"
	"context"
	"encoding/json"
	"io"
	"log"
	"net"
	"net/http"
	"net/netip"
	"os"
	"os/exec"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"wayfork.app/core/singbox"
	"wayfork.app/dev/daemon"
	"wayfork.app/dev/netns"
	"wayfork.app/dev/testbed"
)

// daemonOptionsVariable turns the test binary into a daemon process, which a
// test can kill and which shares the test's race detector.
const daemonOptionsVariable = "WAYFORK_TEST_DAEMON_OPTIONS"

func TestMain(m *testing.M) {
	optionsJSON := os.Getenv(daemonOptionsVariable)
	if optionsJSON == "" {
		m.Run()
		return
	}
	var options daemon.Options
	if err := json.Unmarshal([]byte(optionsJSON), &options); err != nil {
		log.Fatal(err)
	}
	running, err := daemon.Start(options)
	if err != nil {
		log.Fatal(err)
	}
	json.NewEncoder(os.Stdout).Encode(running.Endpoint)
	io.Copy(io.Discard, os.Stdin)
}

// phone is a daemon process on a TUN device, in a network namespace of its own.
type phone struct {
	controlClient
	topology       *netns.Topology
	network        *testbed.Testbed
	stateDirectory string
	killProcess    func()
}

// runOnPhone runs body with a connected tunnel.
func runOnPhone(t *testing.T, body func(t *testing.T, p *phone)) {
	t.Helper()
	t.Parallel()
	netns.RunIsolated(t, func(t *testing.T, topology *netns.Topology) {
		addresses := &testbed.Addresses{Servers: netns.ServerAddresses, Sites: netns.SiteAddresses, DNS: netns.DNSAddress}
		network, err := testbed.Start(testbed.Options{Addresses: addresses})
		require.NoError(t, err)
		t.Cleanup(network.Close)
		p := &phone{
			controlClient:  controlClient{t: t, config: newConfig(network)},
			topology:       topology,
			network:        network,
			stateDirectory: t.TempDir(),
		}
		p.startProcess()
		p.startTunnel()
		require.NoError(t, topology.Phone.SetDNSServer(singbox.DeviceDNSAddress))
		body(t, p)
	})
}

func (p *phone) startProcess() {
	p.t.Helper()
	optionsJSON, err := json.Marshal(daemon.Options{
		StateDirectory:      p.stateDirectory,
		RuleDataDirectory:   ruleDataDirectory,
		CertificatePath:     p.network.CertificatePath,
		DNSServer:           p.network.DNSAddress.String(),
		IsPermissionGranted: true,
		UseTUN:              true,
	})
	require.NoError(p.t, err)
	var errorOutput bytes.Buffer
	command := exec.Command(os.Args[0])
	command.Env, command.Stderr = append(os.Environ(), daemonOptionsVariable+"="+string(optionsJSON)), &errorOutput
	_, err = command.StdinPipe()
	require.NoError(p.t, err)
	output := p.startCommand(command)
	p.killProcess = sync.OnceFunc(func() {
		command.Process.Kill()
		command.Wait()
		require.Empty(p.t, errorOutput.String(), "the daemon reported an error or a data race")
	})
	p.t.Cleanup(p.killProcess)
	require.NoError(p.t, json.NewDecoder(output).Decode(&p.endpoint))
	p.transport = &http.Transport{
		DialContext: func(_ context.Context, network, address string) (net.Conn, error) {
			return p.dialSocket(network, address)
		},
	}
}

func (p *phone) startCommand(command *exec.Cmd) (output io.Reader) {
	p.t.Helper()
	output, err := command.StdoutPipe()
	require.NoError(p.t, err)
	require.NoError(p.t, p.topology.Phone.StartCommand(command))
	return output
}

// dialSocket opens an unprotected socket, as an app does.
func (p *phone) dialSocket(network, address string) (conn net.Conn, err error) {
	err = p.topology.Phone.Call(func() error {
		conn, err = net.DialTimeout(network, address, waitTimeout)
		return err
	})
	return conn, err
}

func (p *phone) listenUDP(network string) (socket *net.UDPConn) {
	p.t.Helper()
	require.NoError(p.t, p.topology.Phone.Call(func() (err error) {
		socket, err = net.ListenUDP(network, nil)
		return err
	}))
	p.t.Cleanup(func() { socket.Close() })
	return socket
}

func (p *phone) listCurlArguments(arguments ...string) []string {
	return append([]string{"--disable", "--silent", "--show-error", "--max-time", "120", "--cacert", p.network.CertificatePath}, arguments...)
}

func (p *phone) runCurl(arguments ...string) (string, error) {
	return p.topology.Phone.RunCommand("curl", p.listCurlArguments(arguments...)...)
}

// fetchPage returns the page "HOST via CARRIER".
func (p *phone) fetchPage(arguments ...string) string {
	p.t.Helper()
	page, err := p.runCurl(arguments...)
	require.NoError(p.t, err)
	return strings.TrimSpace(page)
}

func (p *phone) openDownload(host string) *download {
	p.t.Helper()
	return watchDownload(p.t, p.startCommand(exec.Command("curl", p.listCurlArguments("https://"+host+"/stream")...)))
}

func (p *phone) runCommand(name string, arguments ...string) string {
	p.t.Helper()
	output, err := p.topology.Phone.RunCommand(name, arguments...)
	require.NoError(p.t, err)
	return strings.TrimSpace(output)
}

func (p *phone) resolveHost(host, recordType string) netip.Addr {
	p.t.Helper()
	address, err := netip.ParseAddr(p.runCommand("dig", "+short", host, recordType))
	require.NoError(p.t, err)
	return address
}

// exchangeDatagram returns nil if port 443 of address echoes a datagram.
func (p *phone) exchangeDatagram(address netip.Addr) error {
	p.t.Helper()
	conn, err := p.dialSocket("udp", netip.AddrPortFrom(address, 443).String())
	require.NoError(p.t, err)
	defer conn.Close()
	require.NoError(p.t, conn.SetDeadline(time.Now().Add(waitTimeout)))
	_, err = conn.Write([]byte("payload"))
	require.NoError(p.t, err)
	_, err = conn.Read(make([]byte, 16))
	return err
}
