package daemon

import (
	"errors"
	"fmt"
	"os"
	"os/exec"
	"strings"

	"golang.org/x/sys/unix"

	"wayfork.app/core/tunnel"
)

// As on Android, a policy rule sends every socket without the protect mark to
// the VPN's routing table. Once the device closes, that table is empty.
const (
	protectMark    = 0x20000
	vpnTableNumber = 100
)

// prepareNamespace adds the policy rules. It refuses the machine's own network
// namespace, whose traffic the device would capture.
func prepareNamespace() error {
	ownNamespace, err := os.Readlink("/proc/self/ns/net")
	if err != nil {
		return err
	}
	// Only a process without power over that namespace fails to read its link.
	if initNamespace, _ := os.Readlink("/proc/1/ns/net"); initNamespace == ownNamespace {
		return errors.New("-tun needs a network namespace of its own")
	}
	for _, family := range []string{"-4", "-6"} {
		err := runIP("%s rule add priority 100 not fwmark %d lookup %d", family, protectMark, vpnTableNumber)
		if err != nil && !strings.Contains(err.Error(), "File exists") {
			return err
		}
	}
	return nil
}

func protectSocket(fd int) error {
	return unix.SetsockoptInt(fd, unix.SOL_SOCKET, unix.SO_MARK, protectMark)
}

// establishDevice does what VpnService.Builder.establish does.
func establishDevice(options tunnel.DeviceOptions) (int, error) {
	descriptor, err := unix.Open("/dev/net/tun", unix.O_RDWR|unix.O_NONBLOCK|unix.O_CLOEXEC, 0)
	if err != nil {
		return tunnel.NoDescriptor, fmt.Errorf("open /dev/net/tun: %w", err)
	}
	if err := configureDevice(descriptor, options); err != nil {
		return tunnel.NoDescriptor, errors.Join(err, unix.Close(descriptor))
	}
	return descriptor, nil
}

func configureDevice(descriptor int, options tunnel.DeviceOptions) error {
	request, err := unix.NewIfreq("")
	if err != nil {
		return err
	}
	request.SetUint16(unix.IFF_TUN | unix.IFF_NO_PI)
	if err := unix.IoctlIfreq(descriptor, unix.TUNSETIFF, request); err != nil {
		return fmt.Errorf("create TUN device: %w", err)
	}
	err = runIP("link set %s mtu %d up", request.Name(), options.MTU)
	for _, address := range options.Addresses {
		err = errors.Join(err, runIP("address add %s dev %s", address, request.Name()))
	}
	for _, route := range options.Routes {
		err = errors.Join(err, runIP("route replace %s dev %s table %d", route, request.Name(), vpnTableNumber))
	}
	return err
}

func runIP(format string, values ...any) error {
	arguments := fmt.Sprintf(format, values...)
	if output, err := exec.Command("ip", strings.Fields(arguments)...).CombinedOutput(); err != nil {
		return fmt.Errorf("ip %s: %w: %s", arguments, err, output)
	}
	return nil
}
