package tunnel_test

import (
	"encoding/json"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"wayfork.app/core/config"
	"wayfork.app/core/dispatch"
	"wayfork.app/core/failure"
	"wayfork.app/core/probe"
	"wayfork.app/core/tunnel"
	"wayfork.app/dev/testbed"
)

const deadURL = "https://" + testbed.DeadHost + "/"

func (f *fixture) waitForCountry(code, source string) {
	f.t.Helper()
	expected := probe.CountryState{Code: code, Source: source}
	waitUntil(f.t, "the country is "+code, func() bool { return f.getState().Country == expected })
}

func TestStartEmitsStatusEventsInOrder(t *testing.T) {
	f := newFixture(t)
	response, err := http.Get(f.endpoint.URL + "/events?token=" + f.endpoint.Token)
	require.NoError(t, err)
	defer response.Body.Close()

	f.startTunnel()

	var statuses []string
	for decoder := json.NewDecoder(response.Body); len(statuses) < 2; {
		var event struct {
			Name    string
			Payload json.RawMessage
		}
		require.NoError(t, decoder.Decode(&event))
		if event.Name == "status" {
			statuses = append(statuses, decodeResult[tunnel.Status](t, event.Payload).Status)
		}
	}
	require.Equal(t, []string{"connecting", "connected"}, statuses)
}

func TestControlPortRefusesWrongToken(t *testing.T) {
	f := newFixture(t)
	f.endpoint.Token = "wrong"

	_, err := f.postRequest("/call/getState")

	require.ErrorContains(t, err, "wrong token")
}

func TestStartWithoutSavedConfigFails(t *testing.T) {
	f := newFixture(t)

	f.callTunnel("runCommand", "start")

	require.Equal(t, failure.NoConfig, f.getState().Status.Failure.Code)
}

func TestNewProcessResumesWithSavedSelection(t *testing.T) {
	f := newConnectedFixture(t)
	f.callTunnel("switchTarget", secondServer)

	f.restartDaemon()

	f.waitForStatus("connected")
	require.Equal(t, secondServer, f.fetchCarrier(proxiedHost))
}

func TestNewProcessStaysOffAfterStop(t *testing.T) {
	f := newConnectedFixture(t)
	f.callTunnel("stop")

	f.restartDaemon()

	require.False(t, f.getState().Status.Enabled)
}

func TestRestartCountSurvivesProcess(t *testing.T) {
	f := newConnectedFixture(t)

	f.restartDaemon()
	f.restartDaemon()

	require.Equal(t, 2, tunnel.ReadSavedState(f.options.StateDirectory).RestartCount)
}

func TestRepeatedConfigUndoesSwitch(t *testing.T) {
	f := newConnectedFixture(t)
	f.callTunnel("switchTarget", secondServer)

	f.applyConfig()

	require.Equal(t, firstServer, f.fetchCarrier(proxiedHost))
}

func TestExitAddressFollowsSelectedServer(t *testing.T) {
	f := newConnectedFixture(t)
	f.waitForExitIP(f.network.Server(firstServer).Exit.IP)

	f.callTunnel("switchTarget", secondServer)

	expected := f.network.Server(secondServer).Exit
	f.waitForExitIP(expected.IP)
	require.Equal(t, expected.Country, f.getState().Status.ExitCountry)
}

func TestExitAddressIsDirectInDirectMode(t *testing.T) {
	f := newFixture(t)
	f.config.Mode = config.ModeDirect

	f.startTunnel()

	f.waitForExitIP(testbed.DirectExit.IP)
}

func TestTargetFailureAppearsAndClearsWithServer(t *testing.T) {
	f := newConnectedFixture(t)
	exitIP := f.network.Server(firstServer).Exit.IP
	f.waitForExitIP(exitIP)

	f.setFault(firstServer, testbed.FaultStopped)
	f.fetchCarrier(proxiedHost)
	waitUntil(t, "the target is blamed", func() bool { return f.getState().Status.TargetFailure != nil })
	require.Equal(t, failure.Refused, f.getState().Status.TargetFailure.Code)

	f.setFault(firstServer, testbed.FaultNone)
	f.waitForExitIP(exitIP)
	require.Nil(t, f.getState().Status.TargetFailure)
}

func TestOfflineTunnelStaysUpWithoutRatesOrExitAddress(t *testing.T) {
	f := newConnectedFixture(t)
	f.waitForExitIP(f.network.Server(firstServer).Exit.IP)
	f.openDownload(proxiedHost)

	f.setOnline(false)

	status := f.getState().Status
	require.Equal(t, "connected", status.Status)
	require.False(t, status.Online)
	require.Zero(t, status.ExitState)
	require.Zero(t, decodeResult[dispatch.Rates](t, f.callTunnel("stats")))
}

func TestTunnelRecoversWhenNetworkReturns(t *testing.T) {
	f := newConnectedFixture(t)
	f.setOnline(false)

	f.setOnline(true)

	f.waitForExitIP(f.network.Server(firstServer).Exit.IP)
	require.Equal(t, firstServer, f.fetchCarrier(proxiedHost))
}

func TestCountryIsProbedOncePerNetwork(t *testing.T) {
	f := newFixture(t)
	f.config.Country = config.CountryHints{SIM: "FR"}
	f.applyConfig()
	f.waitForCountry(testbed.DirectExit.Country, "address")
	f.config.Language = "de"
	f.applyConfig()

	abroad := f.network.Server(secondServer).Exit
	f.network.SetProbeAddress(testbed.Direct, abroad.IP)
	f.setOnline(true)

	f.waitForCountry(abroad.Country, "address")
	require.Equal(t, []string{testbed.Direct, testbed.Direct}, f.network.Carriers(testbed.ProbeHost))
}

func TestCountryFallsBackToSIMWhenProbeFails(t *testing.T) {
	f := newFixture(t)
	f.config.Country = config.CountryHints{SIM: "FR", Locale: "US"}
	f.applyConfig()
	f.waitForCountry(testbed.DirectExit.Country, "address")

	f.config.ProbeURL = deadURL
	f.applyConfig()

	f.waitForCountry("FR", "sim")
}

func TestPinnedCountryStopsDirectProbe(t *testing.T) {
	f := newConnectedFixture(t)

	f.waitForExitIP(f.network.Server(firstServer).Exit.IP)

	f.waitForCountry("DE", "pinned")
	require.NotContains(t, f.network.Carriers(testbed.ProbeHost), testbed.Direct)
}
