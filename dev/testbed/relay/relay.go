// Package relay forwards a public port to a proxy server and injects faults,
// into new and established connections alike.
package relay

import "net/netip"

// Fault is how a server fails.
type Fault string

const (
	// FaultNone forwards everything.
	FaultNone Fault = "none"
	// FaultStopped closes the port and every established connection.
	FaultStopped Fault = "stopped"
	// FaultSilent forwards nothing and closes nothing.
	FaultSilent Fault = "silent"
	// FaultClosing closes each TCP connection once it is accepted. UDP has no
	// such state, so there it equals FaultStopped.
	FaultClosing Fault = "closing"
)

// Faults lists every valid Fault.
var Faults = []Fault{FaultNone, FaultStopped, FaultSilent, FaultClosing}

// Relay is a TCP or UDP relay. A new one is in FaultStopped, in which it holds
// no port.
type Relay interface {
	SetFault(fault Fault) error
	Close()
}

// BackendFunc returns the server's own address, and may first start the server.
type BackendFunc func() (netip.AddrPort, error)
