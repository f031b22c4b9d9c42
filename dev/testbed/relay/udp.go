package relay

import (
	"net"
	"net/netip"
	"sync"
)

const maxDatagramSize = 65535

type udpRelay struct {
	address    netip.AddrPort
	getBackend BackendFunc

	mutex  sync.Mutex
	fault  Fault
	socket *net.UDPConn
	// backendSockets holds one socket for each client address. They outlive a
	// fault, because a QUIC server replies only to a session's first address.
	backendSockets map[netip.AddrPort]*net.UDPConn
}

// NewUDP returns a relay for the UDP port at address.
func NewUDP(address netip.AddrPort, getBackend BackendFunc) Relay {
	return &udpRelay{
		address:        address,
		getBackend:     getBackend,
		fault:          FaultStopped,
		backendSockets: map[netip.AddrPort]*net.UDPConn{},
	}
}

func (r *udpRelay) SetFault(fault Fault) error {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	r.fault = fault

	shouldListen := fault == FaultNone || fault == FaultSilent
	if !shouldListen && r.socket != nil {
		r.socket.Close()
		r.socket = nil
	}
	if shouldListen && r.socket == nil {
		socket, err := net.ListenUDP("udp", net.UDPAddrFromAddrPort(r.address))
		if err != nil {
			return err
		}
		r.socket = socket
		go r.forwardRequests(socket)
	}
	return nil
}

func (r *udpRelay) Close() {
	r.SetFault(FaultStopped)
	r.mutex.Lock()
	defer r.mutex.Unlock()
	for _, socket := range r.backendSockets {
		socket.Close()
	}
}

func (r *udpRelay) forwardRequests(socket *net.UDPConn) {
	buffer := make([]byte, maxDatagramSize)
	for {
		size, client, err := socket.ReadFromUDPAddrPort(buffer)
		if err != nil {
			return
		}
		if backendSocket := r.getBackendSocket(client); backendSocket != nil {
			backendSocket.Write(buffer[:size])
		}
	}
}

// getBackendSocket returns nil if the client's datagram is to be dropped.
func (r *udpRelay) getBackendSocket(client netip.AddrPort) *net.UDPConn {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	if r.fault != FaultNone {
		return nil
	}
	if socket, ok := r.backendSockets[client]; ok {
		return socket
	}
	backendAddress, err := r.getBackend()
	if err != nil {
		return nil
	}
	socket, err := net.DialUDP("udp", nil, net.UDPAddrFromAddrPort(backendAddress))
	if err != nil {
		return nil
	}
	r.backendSockets[client] = socket
	go r.forwardReplies(socket, client)
	return socket
}

func (r *udpRelay) forwardReplies(backendSocket *net.UDPConn, client netip.AddrPort) {
	buffer := make([]byte, maxDatagramSize)
	for {
		size, err := backendSocket.Read(buffer)
		if err != nil {
			return
		}
		r.mutex.Lock()
		if r.fault == FaultNone && r.socket != nil {
			r.socket.WriteToUDPAddrPort(buffer[:size], client)
		}
		r.mutex.Unlock()
	}
}
