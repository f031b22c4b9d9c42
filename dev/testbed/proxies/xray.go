package proxies

import (
	"context"
	"encoding/json"
	"io"
	"sync"

	"github.com/xtls/xray-core/app/dispatcher"
	"github.com/xtls/xray-core/app/proxyman"
	_ "github.com/xtls/xray-core/app/proxyman/inbound"  // Registers the inbound manager.
	_ "github.com/xtls/xray-core/app/proxyman/outbound" // Registers the outbound manager.
	"github.com/xtls/xray-core/common"
	"github.com/xtls/xray-core/common/log"
	"github.com/xtls/xray-core/common/serial"
	"github.com/xtls/xray-core/core"
	"github.com/xtls/xray-core/features/inbound"
	"github.com/xtls/xray-core/features/outbound"
	"github.com/xtls/xray-core/infra/conf"
)

// core.New writes process-wide variables that the client in the same test
// process also uses. So one instance, created before any test runs, holds every
// Xray server.
var xrayInstance *core.Instance

// xrayExits maps an inbound's tag to its Exit.
var xrayExits sync.Map

func init() {
	log.RegisterHandler(discardingLogHandler{})
	xrayInstance = common.Must2(core.New(&core.Config{App: []*serial.TypedMessage{
		serial.ToTypedMessage(&dispatcher.Config{}),
		serial.ToTypedMessage(&proxyman.InboundConfig{}),
		serial.ToTypedMessage(&proxyman.OutboundConfig{}),
	}}))
	outbounds := xrayInstance.GetFeature(outbound.ManagerType()).(outbound.Manager)
	common.Must(outbounds.AddHandler(context.Background(), xrayExitHandler{}))
	common.Must(xrayInstance.Start())
}

type discardingLogHandler struct{}

func (discardingLogHandler) Handle(log.Message) {}

type xrayServer struct {
	tag string
}

func startXrayServer(definition Definition, options ServerOptions) (io.Closer, error) {
	var inboundOptions conf.InboundDetourConfig
	if err := json.Unmarshal(encodeJSON(definition.buildXrayInbound(options)), &inboundOptions); err != nil {
		return nil, err
	}
	inboundConfig, err := inboundOptions.Build()
	if err != nil {
		return nil, err
	}
	server := xrayServer{tag: inboundConfig.Tag}
	xrayExits.Store(server.tag, options.Exit)
	err = core.AddInboundHandler(xrayInstance, inboundConfig)
	if err == nil && definition.Security == Reality {
		err = measureCoverSite(options.CoverAddress)
	}
	if err == nil && definition.Transport == GRPC {
		// Xray opens a gRPC listener in the background.
		err = waitUntil("the gRPC server listens", func() bool { return isListening(options.Address) })
	}
	if err != nil {
		server.Close()
		return nil, err
	}
	return server, nil
}

func (s xrayServer) Close() error {
	xrayExits.Delete(s.tag)
	inbounds := xrayInstance.GetFeature(inbound.ManagerType()).(inbound.Manager)
	return inbounds.RemoveHandler(context.Background(), s.tag)
}
