//go:build !linux

package daemon

import (
	"errors"

	"wayfork.app/core/tunnel"
)

var errLinuxOnly = errors.New("-tun needs Linux")

func prepareNamespace() error { return errLinuxOnly }

func protectSocket(int) error { return errLinuxOnly }

func establishDevice(tunnel.DeviceOptions) (int, error) { return tunnel.NoDescriptor, errLinuxOnly }
