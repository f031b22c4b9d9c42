// Command daemon runs the tunnel core as a local process. It prints its
// endpoint as one line of JSON, and exits when its standard input closes.
package main

import (
	"context"
	"encoding/json"
	"flag"
	"io"
	"log"
	"os"
	"os/signal"
	"syscall"

	"wayfork.app/dev/daemon"
	"wayfork.app/dev/tailnetguard"
)

func main() {
	tailnetguard.ConfineToLoopback()
	running, err := daemon.Start(parseFlags())
	if err != nil {
		log.Fatal(err)
	}
	defer running.Close()
	json.NewEncoder(os.Stdout).Encode(running.Endpoint)

	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	go func() {
		io.Copy(io.Discard, os.Stdin)
		stop()
	}()
	<-ctx.Done()
}

func parseFlags() (options daemon.Options) {
	flag.StringVar(&options.StateDirectory, "state-directory", "", "directory of the core's files (required)")
	flag.StringVar(&options.RuleDataDirectory, "rule-data-directory", "", "directory of the compiled lists (required)")
	flag.StringVar(&options.CertificatePath, "certificate", "", "PEM file with the testbed's root certificate")
	flag.StringVar(&options.DNSServer, "dns-server", "", "ip:port of the network's resolver")
	flag.UintVar(&options.HTTPPort, "http-port", 80, "loopback port that stands for port 80")
	flag.UintVar(&options.HTTPSPort, "https-port", 443, "loopback port that stands for port 443")
	flag.UintVar(&options.ControlPort, "control-port", 0, "control port (default: any free port)")
	flag.UintVar(&options.ProxyPort, "proxy-port", 0, "SOCKS5 and HTTP proxy port (default: any free port)")
	flag.StringVar(&options.Token, "token", "", "bearer token of the control port (default: random)")
	flag.BoolVar(&options.IsPermissionGranted, "permission-granted", false, "start with VPN permission")
	flag.BoolVar(&options.UseTUN, "tun", false, "capture this network namespace with a TUN device, and open no proxy port")
	flag.Parse()
	if options.StateDirectory == "" || options.RuleDataDirectory == "" {
		log.Fatal("-state-directory and -rule-data-directory are required")
	}
	return options
}
