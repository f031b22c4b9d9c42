package tailnet_test

import (
	"io/fs"
	"log"
	"net/http"
	"net/http/httptest"
	"net/netip"
	"os"
	"path/filepath"
	"testing"
	"time"

	M "github.com/sagernet/sing/common/metadata"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"tailscale.com/tailcfg"

	"wayfork.app/core/config"
	"wayfork.app/core/failure"
	"wayfork.app/core/tailnet"
)

func TestOffClaimsAndStoresNothing(t *testing.T) {
	f := createFixture(t)

	f.client.Apply(config.Tailscale{Enabled: false, ControlURL: f.tailnet.ControlURL})

	assert.ErrorIs(t, f.client.SignIn(f.tailnet.AuthKey), tailnet.ErrDisabled)
	assert.Equal(t, tailnet.State{Status: tailnet.StatusOff, Peers: []tailnet.Peer{}}, f.client.State())
	assert.False(t, f.client.IsTailnetName(f.tailnet.PeerDNSName))
	assert.Empty(t, readAllFiles(t, f.stateDirectory))
}

func TestContactsNothingBeforeASignIn(t *testing.T) {
	f := createFixture(t)
	peerRequestCount := f.tailnet.ControlRequestCount()

	f.enableTailscale()
	_, err := f.client.DialStream(t.Context(), M.ParseSocksaddr("nas:80"))

	assert.ErrorContains(t, err, failure.Unreachable)
	assert.Never(t, func() bool { return f.tailnet.ControlRequestCount() > peerRequestCount }, time.Second, pollInterval)
	assert.Zero(t, f.sockets.count.Load())
}

func TestSignInWithAKeyReportsTheAddressAndPeers(t *testing.T) {
	f := createFixture(t)
	f.enableTailscale()

	require.NoError(t, f.client.SignIn(" "+f.tailnet.AuthKey+"\n"))

	assert.Equal(t, tailnet.State{
		Status:  tailnet.StatusRunning,
		Address: "100.64.0.2",
		Peers:   []tailnet.Peer{{Name: "nas", DNSName: "nas.testbed.ts.net", Address: "100.64.0.1", Online: true}},
	}, f.waitForState(tailnet.StatusRunning, ""))
}

func TestSignInWithABrowserReportsEachStatusInOrder(t *testing.T) {
	f := createFixture(t)
	f.enableTailscale()

	f.signInWithBrowser()
	f.waitForState(tailnet.StatusRunning, "")
	f.client.Apply(config.Tailscale{})

	require.EventuallyWithT(t, func(collect *assert.CollectT) {
		assert.Regexp(collect, `^\[needsLogin connecting needsLogin (connecting )?running off]$`, f.listReportedStatuses())
	}, stateTimeout, pollInterval)
}

func TestWrongKeyCanBeCorrected(t *testing.T) {
	f := createFixture(t)
	f.enableTailscale()

	require.NoError(t, f.client.SignIn("tskey-auth-wrong"))
	f.waitForState(tailnet.StatusNeedsLogin, tailnet.ProblemInvalidKey)

	require.NoError(t, f.client.SignIn(f.tailnet.AuthKey))
	f.waitForState(tailnet.StatusRunning, "")
}

func TestUnusableControlServerIsAnError(t *testing.T) {
	f := createFixture(t)
	webSite := httptest.NewServer(http.NotFoundHandler())
	defer webSite.Close()
	f.client.Apply(config.Tailscale{Enabled: true, ControlURL: webSite.URL})

	require.NoError(t, f.client.SignIn(f.tailnet.AuthKey))

	f.waitForState(tailnet.StatusError, tailnet.ProblemControlUnreachable)
}

func TestWaitsForAnAdministratorsApproval(t *testing.T) {
	f := createRunningFixture(t)

	f.tailnet.UpdateClients(func(node *tailcfg.Node) { node.MachineAuthorized = false })
	f.waitForState(tailnet.StatusConnecting, tailnet.ProblemAwaitingApproval)

	f.tailnet.UpdateClients(func(node *tailcfg.Node) { node.MachineAuthorized = true })
	f.waitForState(tailnet.StatusRunning, "")
}

func TestExpiredLoginReleasesTheSubnetRoutes(t *testing.T) {
	f := createExpiredFixture(t)

	assert.False(t, f.client.IsPeer("", f.tailnet.SubnetAddress))
}

func TestExpiredLoginIsRenewedInABrowser(t *testing.T) {
	f := createExpiredFixture(t)

	f.signInWithBrowser()

	f.waitForState(tailnet.StatusRunning, "")
}

func TestExpiredLoginIsRenewedWithAKey(t *testing.T) {
	f := createExpiredFixture(t)

	require.NoError(t, f.client.SignIn(f.tailnet.AuthKey))

	f.waitForState(tailnet.StatusRunning, "")
}

func TestRestartResumesWithoutTheKey(t *testing.T) {
	f := createRunningFixture(t)

	f.restartClient()

	assert.True(t, f.client.IsPeer("nas", netip.Addr{}), "peers are known before the node runs")
	f.fetchThroughTailnet(t, "nas")
	assert.Len(t, f.tailnet.ListClients(), 1)
}

func TestAnotherControlURLNeedsItsOwnSignIn(t *testing.T) {
	f := createRunningFixture(t)

	f.client.Apply(config.Tailscale{Enabled: true, ControlURL: f.tailnet.ControlURL + "/other"})
	assert.Equal(t, tailnet.StatusNeedsLogin, f.client.State().Status)

	f.enableTailscale()
	f.waitForState(tailnet.StatusRunning, "")
}

func TestSignOutDeletesTheKeysAndLasts(t *testing.T) {
	f := createRunningFixture(t)

	require.NoError(t, f.client.SignOut())

	assert.Equal(t, tailnet.StatusNeedsLogin, f.client.State().Status)
	assert.False(t, f.client.IsPeer("nas", f.tailnet.PeerAddress))
	assert.Empty(t, readAllFiles(t, f.stateDirectory))
	f.restartClient()
	assert.Equal(t, tailnet.StatusNeedsLogin, f.client.State().Status)
}

func TestNeitherLogsNorStoresCredentials(t *testing.T) {
	f := createFixture(t)
	logFile, err := os.Create(filepath.Join(f.stateDirectory, "captured.log"))
	require.NoError(t, err)
	defer logFile.Close()
	log.SetOutput(logFile)
	defer log.SetOutput(os.Stderr)
	f.enableTailscale()

	require.NoError(t, f.client.SignIn(""))
	loginURL := f.waitForState(tailnet.StatusNeedsLogin, "").LoginURL
	require.NoError(t, f.client.SignIn(f.tailnet.AuthKey))
	f.waitForState(tailnet.StatusRunning, "")

	for path, content := range readAllFiles(t, f.stateDirectory) {
		assert.NotContains(t, content, f.tailnet.AuthKey, path)
		assert.NotContains(t, content, loginURL, path)
	}
}

func TestDeclaresThatItUploadsNoLogs(t *testing.T) {
	f := createRunningFixture(t)

	assert.True(t, f.tailnet.ListClients()[0].Hostinfo.NoLogsNoSupport())
}

func readAllFiles(t *testing.T, directory string) map[string]string {
	contentsByPath := map[string]string{}
	require.NoError(t, filepath.WalkDir(directory, func(path string, entry fs.DirEntry, err error) error {
		if err != nil || entry.IsDir() {
			return err
		}
		content, err := os.ReadFile(path)
		contentsByPath[path] = string(content)
		return err
	}))
	return contentsByPath
}
