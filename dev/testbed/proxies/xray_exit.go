package proxies

import (
	"context"
	"net"

	N "github.com/sagernet/sing/common/network"
	"github.com/xtls/xray-core/common"
	"github.com/xtls/xray-core/common/buf"
	xraynet "github.com/xtls/xray-core/common/net"
	"github.com/xtls/xray-core/common/serial"
	"github.com/xtls/xray-core/common/session"
	"github.com/xtls/xray-core/transport"
)

// xrayExitHandler is the Xray instance's only outbound. It sends each inbound's
// traffic to that inbound's Exit.
type xrayExitHandler struct{}

func (xrayExitHandler) Start() error                         { return nil }
func (xrayExitHandler) Close() error                         { return nil }
func (xrayExitHandler) Tag() string                          { return "exit" }
func (xrayExitHandler) SenderSettings() *serial.TypedMessage { return nil }
func (xrayExitHandler) ProxySettings() *serial.TypedMessage  { return nil }

func (xrayExitHandler) Dispatch(ctx context.Context, link *transport.Link) {
	if err := forwardXrayLink(ctx, link); err != nil {
		common.Interrupt(link.Writer)
	} else {
		common.Close(link.Writer)
	}
	common.Interrupt(link.Reader)
}

func forwardXrayLink(ctx context.Context, link *transport.Link) error {
	exit, ok := xrayExits.Load(session.InboundFromContext(ctx).Tag)
	if !ok {
		return net.ErrClosed
	}
	outbounds := session.OutboundsFromContext(ctx)
	target := outbounds[len(outbounds)-1].Target
	if target.Network == xraynet.Network_UDP {
		return forwardXrayPackets(exit.(Exit), target, link)
	}
	return forwardXrayStream(exit.(Exit), target, link)
}

func forwardXrayStream(exit Exit, target xraynet.Destination, link *transport.Link) error {
	site, err := exit.DialSite(formatXrayHost(target))
	if err != nil {
		return err
	}
	defer site.Close()
	go func() {
		if err := buf.Copy(link.Reader, buf.NewWriter(site)); err != nil {
			site.Close()
		} else {
			N.CloseWrite(site)
		}
	}()
	return buf.Copy(buf.NewReader(site), link.Writer)
}

func forwardXrayPackets(exit Exit, target xraynet.Destination, link *transport.Link) error {
	for {
		packets, err := link.Reader.ReadMultiBuffer()
		if err != nil {
			return err
		}
		for _, packet := range packets {
			destination := target
			if packet.UDP != nil {
				destination = *packet.UDP
			}
			if !exit.SendDatagram(formatXrayHost(destination), packet.Bytes()) {
				packet.Release()
			} else if err := link.Writer.WriteMultiBuffer(buf.MultiBuffer{packet}); err != nil {
				return err
			}
		}
	}
}

// formatXrayHost returns the host of destination without IPv6 brackets.
func formatXrayHost(destination xraynet.Destination) string {
	if destination.Address.Family().IsDomain() {
		return destination.Address.Domain()
	}
	return destination.Address.IP().String()
}
