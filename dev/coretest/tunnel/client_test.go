package tunnel_test

import (
	"bytes"
	"encoding/json"
	"errors"
	"io"
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"wayfork.app/core/journal"
	"wayfork.app/core/probe"
	"wayfork.app/core/tailnet"
	"wayfork.app/core/targets"
	"wayfork.app/core/tunnel"
	"wayfork.app/dev/daemon"
)

const (
	// ruleDataDirectory is written by "npm run build:rule-data".
	ruleDataDirectory = "../../../modules/tunnel/android/src/main/assets/rule-data"
	waitTimeout       = 40 * time.Second
	pollInterval      = 20 * time.Millisecond
)

type tunnelState struct {
	Status    tunnel.Status
	Groups    []targets.GroupState
	Country   probe.CountryState
	Tailscale tailnet.State
}

// controlClient calls a daemon's control port, as the app does.
type controlClient struct {
	t        *testing.T
	endpoint daemon.Endpoint
	config   *testConfig
	// transport is nil for a daemon in this network namespace.
	transport http.RoundTripper
}

func waitUntil(t *testing.T, description string, isDone func() bool) {
	t.Helper()
	for deadline := time.Now().Add(waitTimeout); !isDone(); time.Sleep(pollInterval) {
		require.True(t, time.Now().Before(deadline), "timed out waiting until %s", description)
	}
}

func (c *controlClient) postRequest(path string, arguments ...any) ([]byte, error) {
	c.t.Helper()
	body, err := encodeArguments(arguments)
	require.NoError(c.t, err)
	client := &http.Client{Transport: c.transport}
	response, err := client.Post(c.endpoint.URL+path+"?token="+c.endpoint.Token, "application/json", bytes.NewReader(body))
	require.NoError(c.t, err)
	defer response.Body.Close()
	result, err := io.ReadAll(response.Body)
	require.NoError(c.t, err)
	if response.StatusCode != http.StatusOK {
		return nil, errors.New(string(result))
	}
	return result, nil
}

func (c *controlClient) callTunnel(name string, arguments ...any) []byte {
	c.t.Helper()
	result, err := c.postRequest("/call/"+name, arguments...)
	require.NoError(c.t, err)
	return result
}

func (c *controlClient) callDevice(name string, arguments ...any) {
	c.t.Helper()
	_, err := c.postRequest("/device/"+name, arguments...)
	require.NoError(c.t, err)
}

func decodeResult[Result any](t *testing.T, content []byte) (result Result) {
	t.Helper()
	require.NoError(t, json.Unmarshal(content, &result))
	return result
}

func (c *controlClient) startTunnel() {
	c.t.Helper()
	c.callTunnel("start", c.config)
	status := c.getState().Status
	require.Equal(c.t, "connected", status.Status, "failure: %v", status.Failure)
}

func (c *controlClient) applyConfig() {
	c.t.Helper()
	c.callTunnel("setConfig", c.config)
}

func (c *controlClient) setOnline(isOnline bool) {
	c.t.Helper()
	c.callDevice("setNetwork", map[string]bool{"online": isOnline})
}

func (c *controlClient) getState() tunnelState {
	c.t.Helper()
	return decodeResult[tunnelState](c.t, c.callTunnel("getState"))
}

func (c *controlClient) waitForStatus(expected string) {
	c.t.Helper()
	waitUntil(c.t, "the status is "+expected, func() bool { return c.getState().Status.Status == expected })
}

func (c *controlClient) waitForExitIP(expected string) {
	c.t.Helper()
	waitUntil(c.t, "the exit address is "+expected, func() bool { return c.getState().Status.ExitIP == expected })
}

func (c *controlClient) readSessions() []journal.Session {
	c.t.Helper()
	return decodeResult[struct{ Sessions []journal.Session }](c.t, c.callTunnel("readSessions", "")).Sessions
}

func (c *controlClient) waitForSession(isExpected func(journal.Session) bool) (session journal.Session) {
	c.t.Helper()
	waitUntil(c.t, "the journal has the expected session", func() bool {
		sessions := c.readSessions()
		index := slices.IndexFunc(sessions, isExpected)
		if index >= 0 {
			session = sessions[index]
		}
		return index >= 0
	})
	return session
}

func (c *controlClient) waitForClosedSession(host string) journal.Session {
	c.t.Helper()
	return c.waitForSession(func(session journal.Session) bool { return session.Host == host && !session.Open })
}
