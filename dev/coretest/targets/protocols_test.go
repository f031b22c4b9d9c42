package targets_test

import (
	"bufio"
	"bytes"
	"fmt"
	"io"
	"net/http"
	"testing"
	"time"

	M "github.com/sagernet/sing/common/metadata"
	"github.com/stretchr/testify/require"

	"wayfork.app/core/config"
	"wayfork.app/core/failure"
	"wayfork.app/dev/testbed"
	"wayfork.app/dev/testbed/sites"
)

// Past the size at which sing's copy loop switches to vectorised writes.
const transferSize = 1 << 20

func TestDownloadArrivesIntact(t *testing.T) {
	network := startTestbed(t)
	expectedBody := sites.GeneratePattern(transferSize)
	runForEachServer(t, network, nil, func(t *testing.T, server *testbed.Server) {
		f := newFixture(t, network, server.Config)
		for _, scheme := range []string{"https", "http"} {
			response, err := f.fetchSite(network, server.Name, fmt.Sprintf("%s://%s/bytes/%d", scheme, siteHost, transferSize))

			require.NoError(t, err, scheme)
			require.Equal(t, server.Name, response.via)
			require.True(t, bytes.Equal(expectedBody, response.body), "the %s body differs", scheme)
		}
	})
}

func TestUploadArrivesIntact(t *testing.T) {
	network := startTestbed(t)
	body := sites.GeneratePattern(transferSize)
	runForEachServer(t, network, nil, func(t *testing.T, server *testbed.Server) {
		client := newFixture(t, network, server.Config).newHTTPClient(network, server.Name)

		response, err := readResponse(client.Post(siteURL+"echo", "", bytes.NewReader(body)))

		require.NoError(t, err)
		require.True(t, bytes.Equal(body, response.body), "the echoed body differs")
	})
}

func TestUploadInOneLargeFirstWriteArrivesIntact(t *testing.T) {
	network := startTestbed(t)
	body := sites.GeneratePattern(30_000)
	runForEachServer(t, network, nil, func(t *testing.T, server *testbed.Server) {
		destination := M.ParseSocksaddrHostPort(siteHost, 80)
		conn, _, err := newFixture(t, network, server.Config).DialStream(t.Context(), server.Name, destination, nil)
		require.NoError(t, err)
		defer conn.Close()

		_, err = fmt.Fprintf(conn, "POST /echo HTTP/1.0\r\nContent-Length: %d\r\n\r\n%s", len(body), body)

		require.NoError(t, err)
		response, err := readResponse(http.ReadResponse(bufio.NewReader(conn), nil))
		require.NoError(t, err)
		require.True(t, bytes.Equal(body, response.body), "the echoed body differs")
	})
}

// Vision stops wrapping a connection after its first request and response.
func TestVisionConnectionCarriesLaterRequestsBothWays(t *testing.T) {
	network := startTestbed(t)
	body := sites.GeneratePattern(transferSize)
	usesVision := func(server *testbed.Server) bool { return server.HasVision }
	runForEachServer(t, network, usesVision, func(t *testing.T, server *testbed.Server) {
		client := newFixture(t, network, server.Config).newHTTPClient(network, server.Name)
		client.Transport.(*http.Transport).DisableKeepAlives = false
		defer client.CloseIdleConnections()
		_, err := readResponse(client.Get(siteURL))
		require.NoError(t, err)

		_, uploadErr := readResponse(client.Post(siteURL+"count/"+server.Name, "", bytes.NewReader(body)))
		download, downloadErr := readResponse(client.Get(fmt.Sprint(siteURL, "bytes/", transferSize)))

		require.NoError(t, uploadErr)
		require.NoError(t, downloadErr)
		require.True(t, bytes.Equal(body, download.body), "the body differs")
	})
}

// Padding has a random length, so only a few of these downloads have a padding
// header that spans two TLS records.
func TestRepeatedVisionDownloadsArriveIntact(t *testing.T) {
	const downloadCount = 500
	const bodySize = 100_000
	network := startTestbed(t)
	server := network.Server("vless-vision")
	f := newFixture(t, network, server.Config)
	expectedBody := sites.GeneratePattern(bodySize)
	for index := range downloadCount {
		response, err := f.fetchSite(network, server.Name, fmt.Sprintf("http://%s/bytes/%d", siteHost, bodySize))

		require.NoError(t, err, "download %d", index)
		require.True(t, bytes.Equal(expectedBody, response.body), "the body of download %d differs", index)
	}
}

func TestUDPIsEchoed(t *testing.T) {
	network := startTestbed(t)
	runForEachServer(t, network, (*testbed.Server).CarriesUDP, func(t *testing.T, server *testbed.Server) {
		destination := M.ParseSocksaddrHostPort(server.Name+".example", 7)
		conn, _, err := newFixture(t, network, server.Config).ListenPacket(t.Context(), server.Name, destination)
		require.NoError(t, err)
		defer conn.Close()

		reply, _ := exchangePacket(t, conn, destination, "ping")

		require.Equal(t, "ping", reply)
		require.Equal(t, []string{server.Name}, network.Carriers(destination.Fqdn))
	})
}

func TestXrayAssociationKeepsDestinationsApart(t *testing.T) {
	network := startTestbed(t)
	usesXray := func(server *testbed.Server) bool { return server.Config.Engine == config.EngineXray }
	runForEachServer(t, network, usesXray, func(t *testing.T, server *testbed.Server) {
		destinations := []M.Socksaddr{
			M.ParseSocksaddrHostPort("first."+server.Name+".example", 53),
			M.ParseSocksaddrHostPort("second."+server.Name+".example", 7),
		}
		conn, _, err := newFixture(t, network, server.Config).ListenPacket(t.Context(), server.Name, destinations[0])
		require.NoError(t, err)
		defer conn.Close()

		for _, destination := range destinations {
			_, source := exchangePacket(t, conn, destination, "ping")

			require.Equal(t, destination, source)
			require.Len(t, network.RequestsTo(destination.Fqdn), 1)
		}
	})
}

func TestUDPThatTheMemberInUseCannotCarryIsRefused(t *testing.T) {
	network := startTestbed(t)
	for serverName, port := range map[string]uint16{"http": 7, "vless-reality": 443} {
		f := newGroupFixture(t, network, config.GroupFallback, network.Server(serverName).Config, network.Server("shadowsocks").Config)

		_, server, err := f.ListenPacket(t.Context(), groupID, M.ParseSocksaddrHostPort(siteHost, port))

		requireFailureCode(t, failure.UDPUnsupported, err)
		require.Equal(t, serverName, server.ID)
	}
}

func TestRemovedServerFinishesItsDownloads(t *testing.T) {
	network := startTestbed(t)
	runForEachServer(t, network, nil, func(t *testing.T, server *testbed.Server) {
		f := newFixture(t, network, server.Config)
		response, err := f.newHTTPClient(network, server.Name).Get(siteURL + "stream")
		require.NoError(t, err)
		defer response.Body.Close()

		require.Equal(t, []string{server.Name}, f.Apply(nil, nil))

		// Longer than an unused client stays open after its removal.
		for removedAt := time.Now(); time.Since(removedAt) < 2*time.Second; {
			_, err := io.CopyN(io.Discard, response.Body, 16<<10)
			require.NoError(t, err)
		}
	})
}
