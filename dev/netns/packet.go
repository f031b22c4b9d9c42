package netns

import (
	"bytes"
	"fmt"
	"net/netip"
	"strings"

	"github.com/google/gopacket"
	"github.com/google/gopacket/layers"
)

// Packet is one captured IP packet.
type Packet struct {
	IsFromPhone bool
	// Protocol is "tcp", "udp" or, for others such as ICMP, "".
	Protocol string
	// The ports are 0 unless Protocol is set.
	Source      netip.AddrPort
	Destination netip.AddrPort
	// Payload is the data after the TCP or UDP header, or else after the IP header.
	Payload []byte
}

func (p Packet) String() string {
	return fmt.Sprintf("%s %s > %s, %d bytes", p.Protocol, p.Source, p.Destination, len(p.Payload))
}

// ContainsName reports whether the payload shows the domain name: as text, which
// covers SNI and Host headers, or as DNS labels.
func (p Packet) ContainsName(name string) bool {
	var labels []byte
	for label := range strings.SplitSeq(name, ".") {
		labels = append(append(labels, byte(len(label))), label...)
	}
	payload := bytes.ToLower(p.Payload)
	return bytes.Contains(payload, []byte(name)) || bytes.Contains(payload, labels)
}

// decodeFrame reports false for an Ethernet frame that holds no IP packet.
func decodeFrame(frame []byte) (Packet, bool) {
	decoded := gopacket.NewPacket(frame, layers.LayerTypeEthernet, gopacket.Lazy)
	network := decoded.NetworkLayer()
	if network == nil {
		return Packet{}, false
	}
	packet := Packet{Payload: network.LayerPayload()}
	var sourcePort, destinationPort uint16
	switch transport := decoded.TransportLayer().(type) {
	case *layers.TCP:
		packet.Protocol, packet.Payload = "tcp", transport.Payload
		sourcePort, destinationPort = uint16(transport.SrcPort), uint16(transport.DstPort)
	case *layers.UDP:
		packet.Protocol, packet.Payload = "udp", transport.Payload
		sourcePort, destinationPort = uint16(transport.SrcPort), uint16(transport.DstPort)
	}
	source, _ := netip.AddrFromSlice(network.NetworkFlow().Src().Raw())
	destination, _ := netip.AddrFromSlice(network.NetworkFlow().Dst().Raw())
	packet.Source = netip.AddrPortFrom(source, sourcePort)
	packet.Destination = netip.AddrPortFrom(destination, destinationPort)
	return packet, true
}
