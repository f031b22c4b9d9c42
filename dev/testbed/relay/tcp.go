package relay

import (
	"context"
	"io"
	"net"
	"net/netip"
	"sync"
)

type tcpRelay struct {
	address    netip.AddrPort
	getBackend BackendFunc

	mutex        sync.Mutex
	faultChanged *sync.Cond
	fault        Fault
	listener     *net.TCPListener
	// connectionContext is cancelled to close the established connections.
	connectionContext context.Context
	closeConnections  context.CancelFunc
}

// NewTCP returns a relay for the TCP port at address.
func NewTCP(address netip.AddrPort, getBackend BackendFunc) Relay {
	r := &tcpRelay{address: address, getBackend: getBackend, fault: FaultStopped}
	r.faultChanged = sync.NewCond(&r.mutex)
	r.connectionContext, r.closeConnections = context.WithCancel(context.Background())
	return r
}

func (r *tcpRelay) SetFault(fault Fault) error {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	r.fault = fault
	r.faultChanged.Broadcast()

	if fault == FaultStopped || fault == FaultClosing {
		r.closeConnections()
	} else if r.connectionContext.Err() != nil {
		r.connectionContext, r.closeConnections = context.WithCancel(context.Background())
	}

	if fault == FaultStopped {
		if r.listener != nil {
			r.listener.Close()
			r.listener = nil
		}
		return nil
	}
	if r.listener == nil {
		listener, err := net.ListenTCP("tcp", net.TCPAddrFromAddrPort(r.address))
		if err != nil {
			return err
		}
		r.listener = listener
		go r.acceptConnections(listener)
	}
	setHandshakesDropped(r.listener, fault == FaultSilent)
	return nil
}

func (r *tcpRelay) Close() {
	r.SetFault(FaultStopped)
}

func (r *tcpRelay) acceptConnections(listener *net.TCPListener) {
	for {
		client, err := listener.AcceptTCP()
		if err != nil {
			return
		}
		r.mutex.Lock()
		ctx := r.connectionContext
		r.mutex.Unlock()
		go r.forwardConnection(ctx, client)
	}
}

func (r *tcpRelay) forwardConnection(ctx context.Context, client *net.TCPConn) {
	ctx, cancel := context.WithCancel(ctx)
	defer cancel()
	context.AfterFunc(ctx, func() { client.Close() })
	if r.waitWhileSilent(ctx) != nil {
		return
	}
	backendAddress, err := r.getBackend()
	if err != nil {
		return
	}
	backend, err := net.DialTCP("tcp", nil, net.TCPAddrFromAddrPort(backendAddress))
	if err != nil {
		return
	}
	context.AfterFunc(ctx, func() { backend.Close() })

	copyStream := func(destination, source *net.TCPConn) {
		if _, err := io.Copy(gatedWriter{ctx, r, destination}, source); err != nil {
			cancel()
		} else if r.waitWhileSilent(ctx) == nil {
			destination.CloseWrite()
		}
	}
	var copies sync.WaitGroup
	copies.Go(func() { copyStream(backend, client) })
	copies.Go(func() { copyStream(client, backend) })
	copies.Wait()
}

// waitWhileSilent returns an error if the connection of ctx must close.
func (r *tcpRelay) waitWhileSilent(ctx context.Context) error {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	for r.fault == FaultSilent {
		r.faultChanged.Wait()
	}
	return ctx.Err()
}

// gatedWriter holds each write back while its relay is silent.
type gatedWriter struct {
	ctx         context.Context
	relay       *tcpRelay
	destination io.Writer
}

func (w gatedWriter) Write(data []byte) (int, error) {
	if err := w.relay.waitWhileSilent(w.ctx); err != nil {
		return 0, err
	}
	return w.destination.Write(data)
}
