package netns

import (
	"encoding/binary"
	"errors"
	"fmt"
	"os"
	"slices"
	"sync"
	"syscall"

	"golang.org/x/net/bpf"
	"golang.org/x/sys/unix"
)

const (
	maxFrameSize      = 1 << 17
	captureBufferSize = 64 << 20
)

// Capture records the IP packets on both uplinks, in both directions.
type Capture struct {
	file   *os.File
	socket syscall.RawConn

	mutex     sync.Mutex
	buffer    []byte
	packets   []Packet
	dropCount uint32
}

// StartCapture starts to record the packets on the uplinks.
func (t *Topology) StartCapture() (*Capture, error) {
	fd, err := unix.Socket(unix.AF_PACKET, unix.SOCK_RAW|unix.SOCK_NONBLOCK|unix.SOCK_CLOEXEC, 0)
	if err != nil {
		return nil, fmt.Errorf("open a packet socket: %w", err)
	}
	c := &Capture{file: os.NewFile(uintptr(fd), "capture"), buffer: make([]byte, maxFrameSize)}
	if c.socket, err = c.file.SyscallConn(); err == nil {
		err = bindToUplinks(fd)
	}
	if err != nil {
		c.Close()
		return nil, fmt.Errorf("set up the packet socket: %w", err)
	}
	// Read calls the function whenever the socket is readable, until Close.
	go c.socket.Read(func(fd uintptr) bool {
		c.drainSocket(fd)
		return false
	})
	return c, nil
}

// bindToUplinks makes a packet socket receive from every interface but loopback.
func bindToUplinks(fd int) error {
	// Only root can exceed net.core.rmem_max.
	if unix.SetsockoptInt(fd, unix.SOL_SOCKET, unix.SO_RCVBUFFORCE, captureBufferSize) != nil {
		unix.SetsockoptInt(fd, unix.SOL_SOCKET, unix.SO_RCVBUF, captureBufferSize)
	}
	instructions, err := bpf.Assemble([]bpf.Instruction{
		bpf.LoadExtension{Num: bpf.ExtLinkLayerType},
		bpf.JumpIf{Cond: bpf.JumpEqual, Val: unix.ARPHRD_LOOPBACK, SkipTrue: 1},
		bpf.RetConstant{Val: maxFrameSize},
		bpf.RetConstant{Val: 0},
	})
	if err != nil {
		return err
	}
	var filter []unix.SockFilter
	for _, raw := range instructions {
		filter = append(filter, unix.SockFilter{Code: raw.Op, Jt: raw.Jt, Jf: raw.Jf, K: raw.K})
	}
	program := unix.SockFprog{Len: uint16(len(filter)), Filter: &filter[0]}
	allProtocols := binary.NativeEndian.Uint16(binary.BigEndian.AppendUint16(nil, unix.ETH_P_ALL))
	return errors.Join(
		unix.SetsockoptSockFprog(fd, unix.SOL_SOCKET, unix.SO_ATTACH_FILTER, &program),
		unix.Bind(fd, &unix.SockaddrLinklayer{Protocol: allProtocols}),
	)
}

// Packets returns every packet so far. It fails if the kernel dropped any, since
// an incomplete capture cannot show that nothing leaked.
func (c *Capture) Packets() ([]Packet, error) {
	if err := c.socket.Control(c.drainSocket); err != nil {
		return nil, err
	}
	c.mutex.Lock()
	defer c.mutex.Unlock()
	if c.dropCount > 0 {
		return nil, fmt.Errorf("the capture dropped %d packets", c.dropCount)
	}
	return slices.Clone(c.packets), nil
}

// FindLeaks returns the packets that the phone sent to a site's address, or that
// show one of the lower-case hosts.
func (c *Capture) FindLeaks(hosts ...string) ([]Packet, error) {
	packets, err := c.Packets()
	return slices.DeleteFunc(packets, func(packet Packet) bool {
		isForSite := slices.Contains(SiteAddresses, packet.Destination.Addr())
		return !isForSite && !slices.ContainsFunc(hosts, packet.ContainsName)
	}), err
}

// Close stops the capture.
func (c *Capture) Close() {
	c.file.Close()
}

func (c *Capture) drainSocket(fd uintptr) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	for {
		size, source, err := unix.Recvfrom(int(fd), c.buffer, 0)
		if err != nil {
			break
		}
		if packet, ok := decodeFrame(c.buffer[:size]); ok {
			packet.IsFromPhone = source.(*unix.SockaddrLinklayer).Pkttype != unix.PACKET_OUTGOING
			c.packets = append(c.packets, packet)
		}
	}
	// Reading the statistics resets them.
	if statistics, err := unix.GetsockoptTpacketStats(int(fd), unix.SOL_PACKET, unix.PACKET_STATISTICS); err == nil {
		c.dropCount += statistics.Drops
	}
}
