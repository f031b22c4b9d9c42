package daemon

import (
	"crypto/rand"
	"encoding/json"
	"errors"
	"fmt"
	"slices"
)

const sampleAppsJSON = `[
	{"packageName": "com.example.browser", "label": "Browser"},
	{"packageName": "com.example.video", "label": "Video"},
	{"packageName": "de.example.bank", "label": "Bank"}
]`

// Call serves the whole Tunnel interface: Kotlin's calls here, the rest in the core.
func (d *Daemon) Call(name string, arguments []byte) ([]byte, error) {
	switch name {
	case "requestPermission":
		isGranted, err := d.platform.requestPermission()
		return fmt.Append(nil, isGranted), err
	case "runCommand":
		return []byte("null"), d.runCommand(arguments)
	case "pinShortcut":
		return []byte("true"), nil
	case "listApps":
		return []byte(sampleAppsJSON), nil
	case "openVpnSettings":
		return []byte("null"), nil
	default:
		return d.Tunnel.Call(name, arguments)
	}
}

// SimulateDevice plays the named act of the phone or its user.
func (d *Daemon) SimulateDevice(name string, arguments []byte) error {
	switch name {
	case "setPermission":
		return d.setPermission(arguments)
	case "setNetwork":
		return d.setNetwork(arguments)
	case "killEngine":
		d.Tunnel.FailEngine(errors.New("killed through the control port"))
		return nil
	case "revoke": // Another VPN takes over.
		err := d.platform.withdrawPermission()
		d.Tunnel.Revoke()
		return err
	default:
		return fmt.Errorf("unknown device call %q", name)
	}
}

func (d *Daemon) runCommand(arguments []byte) error {
	var command string
	if err := decodeArgument(arguments, &command); err != nil {
		return err
	}
	switch {
	case command == "start", command == "toggle" && !d.Tunnel.Status().Enabled:
		d.Tunnel.StartSaved()
	case command == "stop", command == "toggle":
		d.Tunnel.Stop()
	default:
		return fmt.Errorf("unknown command %q", command)
	}
	return nil
}

// setPermission sets the user's next answer. A refusal also withdraws earlier consent.
func (d *Daemon) setPermission(arguments []byte) error {
	var willGrant bool
	if err := decodeArgument(arguments, &willGrant); err != nil {
		return err
	}
	d.platform.willDenyPermission.Store(!willGrant)
	if willGrant {
		return nil
	}
	return d.platform.withdrawPermission()
}

// setNetwork moves to a new network. Omitted fields other than the ID stay as they are.
func (d *Daemon) setNetwork(arguments []byte) error {
	network := d.appUplink.Network()
	network.ID = rand.Text()
	network.DNSServers, network.SearchDomains = slices.Clone(network.DNSServers), slices.Clone(network.SearchDomains)
	if err := decodeArgument(arguments, &network); err != nil {
		return err
	}
	d.appUplink.SetNetwork(network)
	d.Tunnel.SetNetwork(network)
	return nil
}

func decodeArgument(arguments []byte, pointer any) error {
	return json.Unmarshal(arguments, &[]any{pointer})
}
