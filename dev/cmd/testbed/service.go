package main

import (
	"fmt"
	"net/netip"
	"slices"

	"wayfork.app/dev/testbed"
	"wayfork.app/dev/testbed/sites"
)

// Service exposes a testbed through net/rpc.
type Service struct {
	testbed *testbed.Testbed
}

// Empty stands for no arguments or no result.
type Empty struct{}

// The arguments of Service's methods.
type (
	ServerFaultArguments struct {
		Name  string
		Fault testbed.Fault
	}
	FileArguments struct {
		Name string
		File testbed.File
	}
	ProbeArguments struct {
		Via string
		IP  string
	}
	ResolverArguments struct {
		Host string
		IP   netip.Addr
	}
)

func (s *Service) SetServerFault(arguments ServerFaultArguments, _ *Empty) error {
	server, err := s.testbed.FindServer(arguments.Name)
	if err != nil {
		return err
	}
	return server.SetFault(arguments.Fault)
}

func (s *Service) GetRequests(_ Empty, requests *[]testbed.Request) error {
	*requests = s.testbed.Requests()
	return nil
}

func (s *Service) GetDNSQueries(_ Empty, queries *[]testbed.DNSQuery) error {
	*queries = s.testbed.DNSQueries()
	return nil
}

func (s *Service) GetResolverQueries(_ Empty, queries *[]testbed.DNSQuery) error {
	*queries = s.testbed.ResolverQueries()
	return nil
}

func (s *Service) ServeFile(arguments FileArguments, url *string) error {
	if !slices.Contains(sites.FileFaults, arguments.File.Fault) {
		return fmt.Errorf("fault %q is not one of %q", arguments.File.Fault, sites.FileFaults)
	}
	*url = s.testbed.ServeFile(arguments.Name, arguments.File)
	return nil
}

func (s *Service) SetProbeAddress(arguments ProbeArguments, _ *Empty) error {
	s.testbed.SetProbeAddress(arguments.Via, arguments.IP)
	return nil
}

func (s *Service) SetResolverAnswer(arguments ResolverArguments, _ *Empty) error {
	s.testbed.SetResolverAnswer(arguments.Host, arguments.IP)
	return nil
}

func (s *Service) Reset(_ Empty, _ *Empty) error {
	return s.testbed.Reset()
}

func (s *Service) StartTailnet(_ Empty, tailnet **testbed.Tailnet) (err error) {
	*tailnet, err = s.testbed.StartTailnet()
	return err
}
