// Package sites is the testbed's internet: a web site and a UDP echo service at
// every host name, DNS, an exit-IP probe and a file provider. It records which
// proxy server carried each request.
package sites

import (
	"net/netip"
	"slices"
	"sync"

	"wayfork.app/dev/testbed/authority"
)

// Direct is the carrier of a request that no proxy server carried.
const Direct = "direct"

// MethodUDP is the Request.Method of a datagram.
const MethodUDP = "UDP"

// Request is an HTTP request or a datagram that reached a site.
type Request struct {
	// Host has no port. For a direct datagram it is the site's IP address.
	Host   string `json:"host"`
	Method string `json:"method"`
	// Path includes the query.
	Path string `json:"path"`
	// Headers has lower-case keys.
	Headers map[string]string `json:"headers"`
	// Payload is a datagram's content.
	Payload string `json:"payload,omitempty"`
	// Via is the name of the server that carried the request, or Direct.
	Via string `json:"via"`
}

// Sites holds the content and the records of all sites.
type Sites struct {
	authority *authority.Authority

	mutex sync.Mutex
	state state
}

// state is everything that Reset discards.
type state struct {
	requests        []Request
	dnsQueries      []DNSQuery
	resolverQueries []DNSQuery
	postCounts      map[string]int
	files           map[string]File
	probeAddresses  map[string]string
	resolverAnswers map[string]netip.Addr
}

// New returns sites whose certificates come from certificateAuthority.
func New(certificateAuthority *authority.Authority) *Sites {
	s := &Sites{authority: certificateAuthority}
	s.Reset()
	return s
}

// Reset discards all records, files, probe addresses and resolver answers.
func (s *Sites) Reset() {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.state = state{
		requests:        []Request{},
		dnsQueries:      []DNSQuery{},
		resolverQueries: []DNSQuery{},
		postCounts:      map[string]int{},
		files:           map[string]File{},
		probeAddresses:  map[string]string{},
		resolverAnswers: map[string]netip.Addr{},
	}
}

// Requests returns every request since the last Reset, oldest first. Latency
// tests and probes are among them.
func (s *Sites) Requests() []Request {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return slices.Clone(s.state.requests)
}

// RequestsTo returns the requests to host, oldest first.
func (s *Sites) RequestsTo(host string) []Request {
	return slices.DeleteFunc(s.Requests(), func(request Request) bool { return request.Host != host })
}

// Carriers returns the Via of each request to host, oldest first.
func (s *Sites) Carriers(host string) []string {
	var carriers []string
	for _, request := range s.RequestsTo(host) {
		carriers = append(carriers, request.Via)
	}
	return carriers
}

func (s *Sites) recordRequest(request Request) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.state.requests = append(s.state.requests, request)
}
