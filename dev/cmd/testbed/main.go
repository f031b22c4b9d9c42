// Command testbed runs the testbed for dev/harness. It prints one JSON line
// that describes the testbed, then serves JSON-RPC on its standard input and
// output until the input closes.
package main

import (
	"context"
	"encoding/json"
	"flag"
	"io"
	"log"
	"net/rpc"
	"net/rpc/jsonrpc"
	"os"
	"os/signal"
	"syscall"

	"wayfork.app/dev/testbed"
)

func main() {
	var options testbed.Options
	flag.BoolVar(&options.UseStablePorts, "stable-ports", false, "take the same ports in every run, where free")
	flag.BoolVar(&options.DisableFaults, "disable-faults", false, "put no fault relay in front of the servers")
	phoneNamespacePath := flag.String("phone-namespace", "", `path of an empty network namespace to connect as the phone; run under "unshare -n"`)
	flag.Parse()
	if err := runTestbed(options, *phoneNamespacePath); err != nil {
		log.Fatal(err)
	}
}

func runTestbed(options testbed.Options, phoneNamespacePath string) (err error) {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()
	if phoneNamespacePath != "" {
		if options.Addresses, err = connectPhone(phoneNamespacePath); err != nil {
			return err
		}
	}
	network, err := testbed.Start(options)
	if err != nil {
		return err
	}
	defer network.Close()

	if err := rpc.RegisterName("Testbed", &Service{testbed: network}); err != nil {
		return err
	}
	if err := json.NewEncoder(os.Stdout).Encode(describeTestbed(network)); err != nil {
		return err
	}
	go func() {
		defer stop()
		jsonrpc.ServeConn(struct {
			io.ReadCloser
			io.Writer
		}{os.Stdin, os.Stdout})
	}()
	<-ctx.Done()
	return nil
}

// describeTestbed returns the TestbedInfo of dev/harness/startTestbed.js.
func describeTestbed(network *testbed.Testbed) map[string]any {
	servers := map[string]any{}
	for _, server := range network.Servers {
		servers[server.Name] = map[string]any{
			"name":              server.Name,
			"link":              server.Link,
			"wrongPasswordLink": server.WrongPasswordLink,
			"config":            server.Config,
			"port":              server.Port,
			"carriesUdp":        server.CarriesUDP(),
			"exit":              server.Exit,
		}
	}
	return map[string]any{
		"servers":     servers,
		"directExit":  testbed.DirectExit,
		"probeUrl":    testbed.ProbeURL,
		"testUrl":     testbed.TestURL,
		"resolverUrl": testbed.ResolverURL,
		"deadHost":    testbed.DeadHost,
		"silentHost":  testbed.SilentHost,
		"slowHost":    testbed.SlowHost,
		"caPath":      network.CertificatePath,
		"dnsAddress":  network.DNSAddress,
		"httpPort":    network.HTTPPort,
		"httpsPort":   network.HTTPSPort,
	}
}
