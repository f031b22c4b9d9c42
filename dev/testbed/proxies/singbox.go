package proxies

import (
	"context"
	"io"
	"net"
	"sync"
	"time"

	"github.com/sagernet/sing-box/adapter"
	"github.com/sagernet/sing-box/adapter/inbound"
	"github.com/sagernet/sing-box/log"
	"github.com/sagernet/sing-box/protocol/anytls"
	"github.com/sagernet/sing-box/protocol/http"
	"github.com/sagernet/sing-box/protocol/hysteria2"
	"github.com/sagernet/sing-box/protocol/shadowsocks"
	"github.com/sagernet/sing-box/protocol/socks"
	"github.com/sagernet/sing-box/protocol/trojan"
	"github.com/sagernet/sing-box/protocol/tuic"
	"github.com/sagernet/sing-box/protocol/vless"
	"github.com/sagernet/sing-box/protocol/vmess"
	_ "github.com/sagernet/sing-box/transport/v2rayquic" // Registers the "quic" transport.
	"github.com/sagernet/sing/common"
	"github.com/sagernet/sing/common/buf"
	"github.com/sagernet/sing/common/bufio"
	"github.com/sagernet/sing/common/json"
	M "github.com/sagernet/sing/common/metadata"
	N "github.com/sagernet/sing/common/network"
)

func newInboundRegistry() *inbound.Registry {
	registry := inbound.NewRegistry()
	anytls.RegisterInbound(registry)
	http.RegisterInbound(registry)
	hysteria2.RegisterInbound(registry)
	shadowsocks.RegisterInbound(registry)
	socks.RegisterInbound(registry)
	trojan.RegisterInbound(registry)
	tuic.RegisterInbound(registry)
	vless.RegisterInbound(registry)
	vmess.RegisterInbound(registry)
	return registry
}

func startSingBoxServer(definition Definition, options ServerOptions) (io.Closer, error) {
	ctx := context.Background()
	registry := newInboundRegistry()
	inboundOptions, _ := registry.CreateOptions(definition.Protocol)
	err := json.UnmarshalContextDisallowUnknownFields(ctx, encodeJSON(definition.buildSingBoxInbound(options)), inboundOptions)
	if err != nil {
		return nil, err
	}
	router := singBoxRouter{exit: options.Exit}
	server, err := registry.Create(ctx, router, log.NewNOPFactory().Logger(), definition.Name, definition.Protocol, inboundOptions)
	if err != nil {
		return nil, err
	}
	for _, stage := range adapter.ListStartStages {
		if err := server.Start(stage); err != nil {
			server.Close()
			return nil, err
		}
	}
	return server, nil
}

// singBoxRouter sends all of an inbound's traffic to its Exit. Inbounds call
// only the four methods below, so the embedded Router stays nil.
type singBoxRouter struct {
	adapter.Router
	exit Exit
}

func (r singBoxRouter) RouteConnection(_ context.Context, conn net.Conn, metadata adapter.InboundContext) error {
	defer conn.Close()
	site, err := r.exit.DialSite(metadata.Destination.AddrString())
	if err != nil {
		N.CloseOnHandshakeFailure(conn, nil, err)
		return err
	}
	defer site.Close()
	if err := N.ReportConnHandshakeSuccess(conn, site); err != nil {
		return err
	}
	return copyStreams(conn, site)
}

// copyStreams copies both ways until the site has no more to send.
func copyStreams(client, site net.Conn) error {
	var upload sync.WaitGroup
	upload.Go(func() {
		if _, err := bufio.Copy(site, client); err != nil {
			site.Close()
		} else {
			N.CloseWrite(site)
		}
	})
	_, err := bufio.Copy(client, site)
	// Closing a VMess connection races with its Read, so end the upload first.
	if socket, ok := common.Cast[*net.TCPConn](client); ok {
		socket.SetReadDeadline(time.Now())
		site.Close()
		upload.Wait()
	}
	return err
}

func (r singBoxRouter) RoutePacketConnection(_ context.Context, conn N.PacketConn, _ adapter.InboundContext) error {
	defer conn.Close()
	if err := N.ReportPacketConnHandshakeSuccess(conn, nil); err != nil {
		return err
	}
	_, err := bufio.CopyPacket(conn, echoedPacketReader{conn, r.exit})
	return err
}

func (r singBoxRouter) RouteConnectionEx(ctx context.Context, conn net.Conn, metadata adapter.InboundContext, onClose N.CloseHandlerFunc) {
	err := r.RouteConnection(ctx, conn, metadata)
	if onClose != nil {
		onClose(err)
	}
}

func (r singBoxRouter) RoutePacketConnectionEx(ctx context.Context, conn N.PacketConn, metadata adapter.InboundContext, onClose N.CloseHandlerFunc) {
	err := r.RoutePacketConnection(ctx, conn, metadata)
	if onClose != nil {
		onClose(err)
	}
}

// echoedPacketReader sends a client's packets to exit, and yields those that
// are echoed.
type echoedPacketReader struct {
	client N.PacketReader
	exit   Exit
}

func (r echoedPacketReader) ReadPacket(buffer *buf.Buffer) (M.Socksaddr, error) {
	packet := buf.NewPacket()
	defer packet.Release()
	for {
		packet.Reset()
		destination, err := r.client.ReadPacket(packet)
		if err != nil {
			return M.Socksaddr{}, err
		}
		if r.exit.SendDatagram(destination.AddrString(), packet.Bytes()) {
			_, err = buffer.Write(packet.Bytes())
			return destination, err
		}
	}
}
