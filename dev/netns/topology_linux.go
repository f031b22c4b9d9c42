package netns

import (
	"fmt"
	"net"
	"net/netip"
	"os"
	"os/exec"
	"slices"
	"strings"

	"golang.org/x/sys/unix"
)

// The addresses on the far side of both uplinks, for testbed.Addresses. They are
// documentation addresses, which no rule takes for a LAN.
var (
	ServerAddresses = []netip.Addr{netip.MustParseAddr("198.51.100.1"), netip.MustParseAddr("2001:db8:100::1")}
	SiteAddresses   = []netip.Addr{netip.MustParseAddr("203.0.113.1"), netip.MustParseAddr("2001:db8:113::1")}
	DNSAddress      = netip.MustParseAddr("192.0.2.53")
)

// Uplink is one of the phone's network interfaces.
type Uplink struct {
	Name string
	// In each subnet the router is host 1 and the phone is host 2.
	ipv4Subnet string
	ipv6Subnet string
}

// The phone's uplinks. A new topology uses WiFi.
var (
	WiFi     = Uplink{Name: "wlan0", ipv4Subnet: "192.168.50.", ipv6Subnet: "2001:db8:50::"}
	Cellular = Uplink{Name: "rmnet0", ipv4Subnet: "10.60.0.", ipv6Subnet: "2001:db8:60::"}

	uplinks = []Uplink{WiFi, Cellular}
)

func (u Uplink) routerName() string {
	return u.Name + "-router"
}

// listUpCommands returns the ip commands that bring up one end of the uplink.
func (u Uplink) listUpCommands(device string, hostNumber int) []string {
	return []string{
		// Duplicate address detection would delay IPv6 by a second, so even the
		// link-local address is assigned here.
		"link set " + device + " addrgenmode none",
		"link set " + device + " up",
		fmt.Sprintf("address add %s%d/24 dev %s", u.ipv4Subnet, hostNumber, device),
		fmt.Sprintf("address add %s%d/64 dev %s nodad", u.ipv6Subnet, hostNumber, device),
		fmt.Sprintf("address add fe80::%d/64 dev %s nodad", hostNumber, device),
	}
}

// Topology joins a phone's namespace to this process's namespace.
type Topology struct {
	Phone *Namespace
}

// NewTopology builds the topology. It refuses to run unless this process is in
// an empty network namespace, as under RunIsolated or "unshare -rn".
func NewTopology() (*Topology, error) {
	return buildTopology(func() error { return unix.Unshare(unix.CLONE_NEWNET) })
}

// NewTopologyWithPhone is NewTopology with the existing namespace at
// namespacePath as the phone. That namespace must be empty too.
func NewTopologyWithPhone(namespacePath string) (*Topology, error) {
	namespace, err := os.Open(namespacePath)
	if err != nil {
		return nil, err
	}
	defer namespace.Close()
	return buildTopology(func() error {
		if err := unix.Setns(int(namespace.Fd()), unix.CLONE_NEWNET); err != nil {
			return err
		}
		return verifyIsolation()
	})
}

func buildTopology(enterPhone func() error) (*Topology, error) {
	if err := verifyIsolation(); err != nil {
		return nil, err
	}
	phone, err := newNamespace(enterPhone)
	if err != nil {
		return nil, err
	}
	t := &Topology{Phone: phone}
	if err := t.connectPhone(); err != nil {
		t.Close()
		return nil, err
	}
	return t, nil
}

func verifyIsolation() error {
	interfaces, err := net.Interfaces()
	if err != nil {
		return err
	}
	for _, device := range interfaces {
		if device.Flags&net.FlagUp != 0 && device.Flags&net.FlagLoopback == 0 {
			return fmt.Errorf("expected an empty network namespace, but interface %s is up", device.Name)
		}
	}
	return nil
}

func (t *Topology) connectPhone() error {
	commands := []string{"link set lo up"}
	for _, address := range slices.Concat(ServerAddresses, SiteAddresses, []netip.Addr{DNSAddress}) {
		commands = append(commands, fmt.Sprintf("address add %s dev lo", address))
	}
	for _, uplink := range uplinks {
		commands = append(commands,
			fmt.Sprintf("link add %s type veth peer name %s netns %s", uplink.routerName(), uplink.Name, t.Phone.Path))
		commands = append(commands, uplink.listUpCommands(uplink.routerName(), 1)...)
	}
	if err := runIPCommands(commands); err != nil {
		return err
	}
	if err := t.Phone.SetDNSServer(DNSAddress.String()); err != nil {
		return err
	}
	return t.SwitchUplink(WiFi)
}

// DisconnectUplinks takes the phone offline.
func (t *Topology) DisconnectUplinks() error {
	var commands []string
	for _, uplink := range uplinks {
		commands = append(commands, "link set "+uplink.Name+" down", "address flush dev "+uplink.Name)
	}
	return t.Phone.Call(func() error { return runIPCommands(commands) })
}

// SwitchUplink makes uplink the phone's only uplink, with default routes for
// IPv4 and IPv6.
func (t *Topology) SwitchUplink(uplink Uplink) error {
	if err := t.DisconnectUplinks(); err != nil {
		return err
	}
	commands := append(uplink.listUpCommands(uplink.Name, 2),
		"link set lo up",
		fmt.Sprintf("route add default via %s1 dev %s metric 1024", uplink.ipv4Subnet, uplink.Name),
		fmt.Sprintf("route add ::/0 via %s1 dev %s metric 1024", uplink.ipv6Subnet, uplink.Name),
		// Reading a link makes the kernel apply its pending carrier change.
		"link show "+uplink.Name,
	)
	if err := t.Phone.Call(func() error { return runIPCommands(commands) }); err != nil {
		return err
	}
	return runIPCommands([]string{"link show " + uplink.routerName()})
}

// Close removes the phone's namespace and kills the processes started in it.
func (t *Topology) Close() {
	t.Phone.close()
}

// runIPCommands runs commands in the calling thread's namespace.
func runIPCommands(commands []string) error {
	script := strings.Join(commands, "\n") + "\n"
	command := exec.Command("ip", "-batch", "-")
	command.Stdin = strings.NewReader(script)
	if output, err := command.CombinedOutput(); err != nil {
		return fmt.Errorf("ip -batch: %w: %s\n%s", err, output, script)
	}
	return nil
}
