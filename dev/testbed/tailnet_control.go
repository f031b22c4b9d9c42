package testbed

import (
	"bytes"
	"context"
	"encoding/json"
	"io"
	"net/http"
	"net/http/httptest"
	"net/http/httputil"
	"net/netip"
	"net/url"
	"sync/atomic"
	"time"

	"tailscale.com/control/controlhttp/controlhttpserver"
	"tailscale.com/control/ts2021"
	"tailscale.com/net/netmon"
	"tailscale.com/net/netutil"
	"tailscale.com/net/tsdial"
	"tailscale.com/tailcfg"
	"tailscale.com/tstest/integration/testcontrol"
	"tailscale.com/types/key"
	"tailscale.com/types/logger"
)

const signedInPage = `<!doctype html><html lang="en"><title>Signed in</title><h1>Signed in</h1>`

// backendURL only selects the Noise client's transport, which knows the address.
var backendURL = &url.URL{Scheme: "https", Host: "backend"}

// controlServer is a proxy in front of Tailscale's test control server. That
// takes either auth keys or browser sign-ins, and wants the key again on every
// restart. A real one takes both, and remembers a node.
type controlServer struct {
	url           string
	privateKey    key.MachinePrivate
	backend       *testcontrol.Server
	backendClient *ts2021.Client
	requestCount  atomic.Int64
}

func (t *Testbed) startControlServer(relays *tailcfg.DERPMap) (*controlServer, error) {
	listener, err := t.listenTCP(netip.AddrPortFrom(loopbackAddress, t.tailnetControlPort()))
	if err != nil {
		return nil, err
	}
	control := &controlServer{url: "http://" + listener.Addr().String(), privateKey: key.NewMachine()}
	control.backend = &testcontrol.Server{
		Logf:            logger.Discard,
		DERPMap:         relays,
		RequireAuth:     true,
		AllOnline:       true,
		MagicDNSDomain:  tailnetDomain,
		DNSConfig:       &tailcfg.DNSConfig{Proxied: true},
		ExplicitBaseURL: control.url,
	}
	if control.backendClient, err = t.connectToBackend(control.backend); err != nil {
		return nil, err
	}

	routes := http.NewServeMux()
	routes.HandleFunc("GET /key", control.serveKey)
	routes.HandleFunc("GET /auth/", control.serveLoginPage)
	routes.HandleFunc("/ts2021", control.serveNoise)
	go http.Serve(listener, http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		control.requestCount.Add(1)
		routes.ServeHTTP(writer, request)
	}))
	return control, nil
}

func (t *Testbed) connectToBackend(backend *testcontrol.Server) (*ts2021.Client, error) {
	listener, err := t.listenTCP(netip.AddrPortFrom(loopbackAddress, 0))
	if err != nil {
		return nil, err
	}
	go http.Serve(listener, backend)

	keyResponse := httptest.NewRecorder()
	backend.ServeHTTP(keyResponse, httptest.NewRequest(http.MethodGet, "/key?v=1", nil))
	var keys tailcfg.OverTLSPublicKeyResponse
	if err := json.NewDecoder(keyResponse.Body).Decode(&keys); err != nil {
		return nil, err
	}
	client, err := ts2021.NewClient(ts2021.ClientOpts{
		ServerURL:    "http://" + listener.Addr().String(),
		PrivKey:      key.NewMachine(),
		ServerPubKey: keys.PublicKey,
		Dialer:       tsdial.NewDialer(netmon.NewStatic()),
		Logf:         logger.Discard,
	})
	if err != nil {
		return nil, err
	}
	t.addCleanup(func() { client.Close() })
	return client, nil
}

func (c *controlServer) serveKey(writer http.ResponseWriter, _ *http.Request) {
	json.NewEncoder(writer).Encode(tailcfg.OverTLSPublicKeyResponse{
		LegacyPublicKey: c.privateKey.Public(),
		PublicKey:       c.privateKey.Public(),
	})
}

func (c *controlServer) serveLoginPage(writer http.ResponseWriter, request *http.Request) {
	if !c.backend.CompleteAuth(request.URL.Path) {
		http.NotFound(writer, request)
		return
	}
	io.WriteString(writer, signedInPage)
}

func (c *controlServer) serveNoise(writer http.ResponseWriter, request *http.Request) {
	conn, err := controlhttpserver.AcceptHTTP(request.Context(), writer, request, c.privateKey, nil)
	if err != nil {
		return
	}
	silentLog := logger.StdLogger(logger.Discard)
	// The backend panics on a path that it does not know, so only these two pass.
	routes := http.NewServeMux()
	routes.HandleFunc("POST /machine/register", c.serveRegister)
	routes.Handle("POST /machine/map", &httputil.ReverseProxy{
		Rewrite:       func(proxied *httputil.ProxyRequest) { proxied.SetURL(backendURL) },
		Transport:     c.backendClient.Transport,
		FlushInterval: -1,
		ErrorLog:      silentLog,
	})
	server := &http.Server{Handler: routes, ErrorLog: silentLog, Protocols: &http.Protocols{}}
	server.Protocols.SetUnencryptedHTTP2(true)
	server.Serve(netutil.NewOneConnListener(conn, nil))
}

func (c *controlServer) serveRegister(writer http.ResponseWriter, request *http.Request) {
	var registration tailcfg.RegisterRequest
	if err := json.NewDecoder(request.Body).Decode(&registration); err != nil {
		http.Error(writer, err.Error(), http.StatusBadRequest)
		return
	}
	response, err := c.registerNode(request.Context(), &registration)
	if err != nil {
		http.Error(writer, err.Error(), http.StatusBadGateway)
		return
	}
	json.NewEncoder(writer).Encode(response)
}

// registerNode treats the right auth key as a completed browser sign-in.
func (c *controlServer) registerNode(ctx context.Context, registration *tailcfg.RegisterRequest) (*tailcfg.RegisterResponse, error) {
	hasAuthKey := registration.Auth != nil && registration.Auth.AuthKey != ""
	if hasAuthKey && registration.Auth.AuthKey != tailnetAuthKey {
		return &tailcfg.RegisterResponse{Error: "invalid key"}, nil
	}
	response, err := c.forwardRegistration(ctx, registration)
	if err == nil && hasAuthKey && c.backend.CompleteAuth(response.AuthURL) {
		response, err = c.forwardRegistration(ctx, registration)
	}
	if err == nil && response.AuthURL == "" {
		c.clearKeyExpiry(registration.NodeKey)
	}
	return response, err
}

// clearKeyExpiry undoes the backend's copying of an old key's expiry to a new key.
func (c *controlServer) clearKeyExpiry(nodeKey key.NodePublic) {
	if node := c.backend.Node(nodeKey); node != nil && !node.KeyExpiry.IsZero() {
		node.KeyExpiry = time.Time{}
		c.backend.UpdateNode(node)
	}
}

func (c *controlServer) forwardRegistration(ctx context.Context, registration *tailcfg.RegisterRequest) (*tailcfg.RegisterResponse, error) {
	body, err := json.Marshal(registration)
	if err != nil {
		return nil, err
	}
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, backendURL.String()+"/machine/register", bytes.NewReader(body))
	if err != nil {
		return nil, err
	}
	response, err := c.backendClient.Do(request)
	if err != nil {
		return nil, err
	}
	defer response.Body.Close()
	decoded := &tailcfg.RegisterResponse{}
	return decoded, json.NewDecoder(response.Body).Decode(decoded)
}
