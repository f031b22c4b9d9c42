package tunnel_test

import (
	"crypto/tls"
	"io"
	"net/http"
	"net/url"
	"sync/atomic"
	"testing"

	"github.com/stretchr/testify/require"

	"wayfork.app/dev/daemon"
	"wayfork.app/dev/testbed"
)

const appPackage = "com.example.video"

// fixture is a daemon in this process, reached through its proxy port.
type fixture struct {
	controlClient
	network *testbed.Testbed
	options daemon.Options
	daemon  *daemon.Daemon
}

func newFixture(t *testing.T) *fixture {
	t.Helper()
	t.Parallel()
	network, err := testbed.Start(testbed.Options{})
	require.NoError(t, err)
	t.Cleanup(network.Close)
	f := &fixture{
		controlClient: controlClient{t: t, config: newConfig(network)},
		network:       network,
		options: daemon.Options{
			StateDirectory:      t.TempDir(),
			RuleDataDirectory:   ruleDataDirectory,
			CertificatePath:     network.CertificatePath,
			DNSServer:           network.DNSAddress.String(),
			HTTPPort:            uint(network.HTTPPort),
			HTTPSPort:           uint(network.HTTPSPort),
			IsPermissionGranted: true,
		},
	}
	f.startDaemon()
	return f
}

func newConnectedFixture(t *testing.T) *fixture {
	t.Helper()
	f := newFixture(t)
	f.startTunnel()
	return f
}

func (f *fixture) startDaemon() {
	f.t.Helper()
	started, err := daemon.Start(f.options)
	require.NoError(f.t, err)
	f.t.Cleanup(started.Close)
	f.daemon, f.endpoint = started, started.Endpoint
}

func (f *fixture) restartDaemon() {
	f.t.Helper()
	f.daemon.Close()
	f.startDaemon()
}

func (f *fixture) setFault(serverName string, fault testbed.Fault) {
	f.t.Helper()
	require.NoError(f.t, f.network.Server(serverName).SetFault(fault))
}

func (f *fixture) sendRequest(siteURL string) (*http.Response, error) {
	transport := &http.Transport{
		Proxy:                 http.ProxyURL(&url.URL{Scheme: "http", Host: f.endpoint.ProxyAddress, User: url.User(appPackage)}),
		TLSClientConfig:       &tls.Config{RootCAs: f.network.RootCAs},
		DisableKeepAlives:     true,
		ResponseHeaderTimeout: waitTimeout,
	}
	return (&http.Client{Transport: transport}).Get(siteURL)
}

// fetchCarrier returns the server that carried a request to host, or "" if it failed.
func (f *fixture) fetchCarrier(host string) string {
	response, err := f.sendRequest("https://" + host + "/")
	if err != nil {
		f.t.Logf("request to %s: %v", host, err)
		return ""
	}
	defer response.Body.Close()
	return response.Header.Get("X-Via")
}

func (f *fixture) openDownload(host string) *download {
	f.t.Helper()
	response, err := f.sendRequest("https://" + host + "/stream")
	require.NoError(f.t, err)
	f.t.Cleanup(func() { response.Body.Close() })
	return watchDownload(f.t, response.Body)
}

// download counts the bytes of an endless response.
type download struct {
	t         *testing.T
	byteCount atomic.Int64
	isClosed  atomic.Bool
}

func watchDownload(t *testing.T, body io.Reader) *download {
	t.Helper()
	d := &download{t: t}
	go func() {
		io.Copy(d, body)
		d.isClosed.Store(true)
	}()
	d.requireOpen()
	return d
}

func (d *download) Write(chunk []byte) (int, error) {
	d.byteCount.Add(int64(len(chunk)))
	return len(chunk), nil
}

// requireOpen waits for more bytes than a closed connection can have in flight.
func (d *download) requireOpen() {
	d.t.Helper()
	expectedCount := d.byteCount.Load() + 128*1024
	waitUntil(d.t, "the download advances", func() bool { return d.isClosed.Load() || d.byteCount.Load() > expectedCount })
	require.False(d.t, d.isClosed.Load(), "the download was closed")
}

func (d *download) requireClosed() {
	d.t.Helper()
	waitUntil(d.t, "the download is closed", d.isClosed.Load)
}
