package testbed

import (
	"wayfork.app/dev/testbed/proxies"
	"wayfork.app/dev/testbed/relay"
	"wayfork.app/dev/testbed/sites"
)

// The testbed's services. Every other host name is an ordinary site.
const (
	ProbeHost    = "probe.wayfork.test"
	TestHost     = "latency.wayfork.test"
	ResolverHost = "resolver.wayfork.test"
	ProviderHost = "provider.wayfork.test"

	ProbeURL    = "https://" + ProbeHost + sites.ProbePath
	TestURL     = "https://" + TestHost + sites.NoContentPath
	ResolverURL = "https://" + ResolverHost + sites.ResolverPath
)

// Names from the subpackages, so that a test needs only one import.
const (
	ServerHost = proxies.ServerHost
	CoverHost  = proxies.CoverHost
	DeadHost   = sites.DeadHost
	SilentHost = sites.SilentHost
	SlowHost   = sites.SlowHost

	Direct    = sites.Direct
	MethodUDP = sites.MethodUDP

	FaultNone    = relay.FaultNone
	FaultStopped = relay.FaultStopped
	FaultSilent  = relay.FaultSilent
	FaultClosing = relay.FaultClosing
)

// Types from the subpackages.
type (
	Fault    = relay.Fault
	Request  = sites.Request
	DNSQuery = sites.DNSQuery
	File     = sites.File
)

// Exit is what the probe reports for a carrier. The address appears only in the
// probe's body: nothing is sent to it.
type Exit struct {
	IP string `json:"ip"`
	// Country is where the bundled table places IP.
	Country string `json:"country"`
}

// DirectExit is what the probe reports for a direct request.
var DirectExit = Exit{"85.214.0.10", "DE"}

// serverExitNetworks are the /24 networks of the servers' exits, used in turn.
var serverExitNetworks = []struct{ prefix, country string }{
	{"145.100.0", "NL"},
	{"133.11.0", "JP"},
	{"18.9.0", "US"},
	{"137.132.0", "SG"},
	{"130.237.0", "SE"},
	{"129.132.0", "CH"},
	{"90.63.0", "FR"},
	{"131.111.0", "GB"},
	{"128.100.0", "CA"},
}
