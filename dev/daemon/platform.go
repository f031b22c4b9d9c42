package daemon

import (
	"net/netip"
	"os"
	"path/filepath"
	"sync/atomic"
	"syscall"

	"wayfork.app/core/tunnel"
)

// DeviceAppPackage owns every connection that arrives through the TUN device.
const DeviceAppPackage = "com.example.browser"

// platform is the daemon's tunnel.Platform.
type platform struct {
	eventHub
	useTUN bool
	// permissionPath exists while VPN permission is granted, which outlives the process.
	permissionPath     string
	willDenyPermission atomic.Bool
	descriptor         int
}

func newPlatform(options Options) *platform {
	return &platform{
		useTUN:         options.UseTUN,
		permissionPath: filepath.Join(options.StateDirectory, "vpn-permission"),
		descriptor:     tunnel.NoDescriptor,
	}
}

func (p *platform) OpenDevice(options tunnel.DeviceOptions) (int, error) {
	if !p.hasPermission() {
		return tunnel.NoDescriptor, tunnel.ErrNoPermission
	}
	if !p.useTUN {
		return tunnel.NoDescriptor, nil
	}
	descriptor, err := establishDevice(options)
	if err != nil {
		return tunnel.NoDescriptor, err
	}
	p.CloseDevice()
	p.descriptor = descriptor
	return descriptor, nil
}

func (p *platform) CloseDevice() {
	if p.descriptor != tunnel.NoDescriptor {
		syscall.Close(p.descriptor)
		p.descriptor = tunnel.NoDescriptor
	}
}

func (p *platform) FindConnectionOwner(int, netip.AddrPort, netip.AddrPort) string {
	return DeviceAppPackage
}

func (p *platform) hasPermission() bool {
	_, err := os.Stat(p.permissionPath)
	return err == nil
}

func (p *platform) requestPermission() (isGranted bool, err error) {
	if p.willDenyPermission.Load() {
		return false, nil
	}
	return true, os.WriteFile(p.permissionPath, nil, 0o600)
}

func (p *platform) withdrawPermission() error {
	return os.RemoveAll(p.permissionPath)
}
