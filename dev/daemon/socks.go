package daemon

import (
	"bufio"
	"io"
	"net"
	"slices"

	"github.com/sagernet/sing/common/buf"
	singbufio "github.com/sagernet/sing/common/bufio"
	M "github.com/sagernet/sing/common/metadata"
	"github.com/sagernet/sing/protocol/socks/socks5"
)

// socksPacketPrefixLength covers the RSV and FRAG fields of RFC 1928's UDP header.
const socksPacketPrefixLength = 3

func (d *Daemon) serveSOCKS(conn net.Conn, reader *bufio.Reader) {
	appPackage, err := acceptAnyUser(conn, reader)
	if err != nil {
		return
	}
	request, err := socks5.ReadRequest(reader)
	if err != nil {
		return
	}
	switch request.Command {
	case socks5.CommandConnect:
		socks5.WriteResponse(conn, socks5.Response{ReplyCode: socks5.ReplyCodeSuccess})
		d.Tunnel.RouteStream(prependBuffered(conn, reader), request.Destination, appPackage)
	case socks5.CommandUDPAssociate:
		socket, err := net.ListenPacket("udp", "127.0.0.1:0")
		if err != nil {
			return
		}
		defer socket.Close()
		socks5.WriteResponse(conn, socks5.Response{ReplyCode: socks5.ReplyCodeSuccess, Bind: M.SocksaddrFromNet(socket.LocalAddr())})
		go d.forwardPackets(socket, appPackage)
		io.Copy(io.Discard, reader) // The association lasts as long as its TCP connection.
	default:
		socks5.WriteResponse(conn, socks5.Response{ReplyCode: socks5.ReplyCodeUnsupported})
	}
}

// acceptAnyUser returns the client's user name, or "" if it offers none.
func acceptAnyUser(conn net.Conn, reader *bufio.Reader) (string, error) {
	offer, err := socks5.ReadAuthRequest(reader)
	if err != nil {
		return "", err
	}
	if !slices.Contains(offer.Methods, socks5.AuthTypeUsernamePassword) {
		return "", socks5.WriteAuthResponse(conn, socks5.AuthResponse{Method: socks5.AuthTypeNotRequired})
	}
	if err := socks5.WriteAuthResponse(conn, socks5.AuthResponse{Method: socks5.AuthTypeUsernamePassword}); err != nil {
		return "", err
	}
	login, err := socks5.ReadUsernamePasswordAuthRequest(reader)
	if err != nil {
		return "", err
	}
	success := socks5.UsernamePasswordAuthResponse{Status: socks5.UsernamePasswordStatusSuccess}
	return login.Username, socks5.WriteUsernamePasswordAuthResponse(conn, success)
}

// forwardPackets gives each destination its own flow, as the TUN stack does.
// A net.Pipe keeps the boundaries between packets.
func (d *Daemon) forwardPackets(socket net.PacketConn, appPackage string) {
	flows := map[M.Socksaddr]net.Conn{}
	defer func() {
		for _, flow := range flows {
			flow.Close()
		}
	}()
	packet := make([]byte, buf.UDPBufferSize)
	for {
		packetLength, client, err := socket.ReadFrom(packet)
		if err != nil || packetLength < socksPacketPrefixLength {
			return
		}
		payload := buf.As(packet[socksPacketPrefixLength:packetLength])
		destination, err := M.SocksaddrSerializer.ReadAddrPort(payload)
		if err != nil {
			return
		}
		if flow, isKnown := flows[destination]; isKnown {
			if _, err := flow.Write(payload.Bytes()); err == nil {
				continue
			}
		}
		flow, tunnelConn := net.Pipe()
		flows[destination] = flow
		go d.Tunnel.RoutePackets(singbufio.NewUnbindPacketConnWithAddr(tunnelConn, destination), destination, appPackage)
		go forwardReplies(flow, socket, client, slices.Clone(packet[:packetLength-payload.Len()]))
		flow.Write(payload.Bytes())
	}
}

// forwardReplies sends the packets of flow to client, each behind header.
func forwardReplies(flow net.Conn, socket net.PacketConn, client net.Addr, header []byte) {
	payload := make([]byte, buf.UDPBufferSize)
	for {
		payloadLength, err := flow.Read(payload)
		if err != nil {
			return
		}
		socket.WriteTo(slices.Concat(header, payload[:payloadLength]), client)
	}
}
