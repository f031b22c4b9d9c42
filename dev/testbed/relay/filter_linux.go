package relay

import (
	"net"

	"golang.org/x/sys/unix"
)

// setHandshakesDropped makes listener drop SYN packets, so that a dial hangs as
// it does behind a firewall. Where the kernel refuses the socket filter, a
// silent relay accepts connections and never answers them.
func setHandshakesDropped(listener *net.TCPListener, isDropped bool) {
	rawConn, err := listener.SyscallConn()
	if err != nil {
		return
	}
	rawConn.Control(func(fd uintptr) {
		if !isDropped {
			unix.SetsockoptInt(int(fd), unix.SOL_SOCKET, unix.SO_DETACH_FILTER, 0)
			return
		}
		dropAll := unix.SockFprog{Len: 1, Filter: &unix.SockFilter{Code: unix.BPF_RET | unix.BPF_K, K: 0}}
		unix.SetsockoptSockFprog(int(fd), unix.SOL_SOCKET, unix.SO_ATTACH_FILTER, &dropAll)
	})
}
