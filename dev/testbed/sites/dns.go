package sites

import (
	"encoding/base64"
	"io"
	"net/http"
	"net/netip"
	"strings"

	"github.com/miekg/dns"
)

const answerTTLSeconds = 60

// DNSQuery is a question that a resolver received.
type DNSQuery struct {
	// Name is in lower case, without the trailing dot.
	Name string `json:"name"`
	// Type is a mnemonic, such as "AAAA".
	Type string `json:"type"`
	// Via is the name of the server that carried the query, or Direct.
	Via string `json:"via"`
}

// DNSQueries returns what the network's resolver was asked, oldest first.
func (s *Sites) DNSQueries() []DNSQuery {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return append([]DNSQuery{}, s.state.dnsQueries...)
}

// ResolverQueries returns what the DNS-over-HTTPS resolver was asked, oldest first.
func (s *Sites) ResolverQueries() []DNSQuery {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return append([]DNSQuery{}, s.state.resolverQueries...)
}

// SetResolverAnswer makes the DNS-over-HTTPS resolver answer host with address.
// It answers every other name with NXDOMAIN.
func (s *Sites) SetResolverAnswer(host string, address netip.Addr) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.state.resolverAnswers[host] = address
}

// NewDNSHandler returns the network's resolver. A name for which lookupHost
// returns no address gets NXDOMAIN.
func (s *Sites) NewDNSHandler(lookupHost func(name string) []netip.Addr) dns.Handler {
	return dns.HandlerFunc(func(writer dns.ResponseWriter, message *dns.Msg) {
		query := describeQuery(message, Direct)
		s.mutex.Lock()
		s.state.dnsQueries = append(s.state.dnsQueries, query)
		s.mutex.Unlock()
		writer.WriteMsg(buildReply(message, lookupHost(query.Name)))
	})
}

func (c *Carrier) serveDNSOverHTTPS(writer http.ResponseWriter, request *http.Request) {
	var message dns.Msg
	packedQuery, err := readPackedQuery(request)
	if err != nil || message.Unpack(packedQuery) != nil || len(message.Question) != 1 {
		http.Error(writer, "expected a DNS message with one question", http.StatusBadRequest)
		return
	}
	query := describeQuery(&message, c.name)
	var addresses []netip.Addr
	c.sites.mutex.Lock()
	c.sites.state.resolverQueries = append(c.sites.state.resolverQueries, query)
	if address, ok := c.sites.state.resolverAnswers[query.Name]; ok {
		addresses = append(addresses, address)
	}
	c.sites.mutex.Unlock()

	packedReply, err := buildReply(&message, addresses).Pack()
	if err != nil {
		http.Error(writer, err.Error(), http.StatusInternalServerError)
		return
	}
	writer.Header().Set("Content-Type", "application/dns-message")
	writer.Write(packedReply)
}

func readPackedQuery(request *http.Request) ([]byte, error) {
	if request.Method == http.MethodGet {
		return base64.RawURLEncoding.DecodeString(request.URL.Query().Get("dns"))
	}
	return io.ReadAll(request.Body)
}

func describeQuery(message *dns.Msg, via string) DNSQuery {
	question := message.Question[0]
	return DNSQuery{
		Name: strings.ToLower(strings.TrimSuffix(question.Name, ".")),
		Type: dns.Type(question.Qtype).String(),
		Via:  via,
	}
}

func buildReply(message *dns.Msg, addresses []netip.Addr) *dns.Msg {
	reply := new(dns.Msg).SetReply(message)
	reply.RecursionAvailable = true
	if len(addresses) == 0 {
		reply.Rcode = dns.RcodeNameError
		return reply
	}
	question := message.Question[0]
	header := dns.RR_Header{Name: question.Name, Rrtype: question.Qtype, Class: dns.ClassINET, Ttl: answerTTLSeconds}
	if question.Qtype == dns.TypeTXT {
		reply.Answer = append(reply.Answer, &dns.TXT{Hdr: header, Txt: []string{"testbed"}})
	}
	for _, address := range addresses {
		switch {
		case question.Qtype == dns.TypeA && address.Is4():
			reply.Answer = append(reply.Answer, &dns.A{Hdr: header, A: address.AsSlice()})
		case question.Qtype == dns.TypeAAAA && address.Is6():
			reply.Answer = append(reply.Answer, &dns.AAAA{Hdr: header, AAAA: address.AsSlice()})
		}
	}
	return reply
}
