package daemon

import (
	"cmp"
	"context"
	"crypto/tls"
	"encoding/json"
	"io"
	"net"
	"net/http"

	M "github.com/sagernet/sing/common/metadata"
)

const ownAppPackage = "app.wayfork"

// serveFetch makes a GET request as the app would on a phone. A network error
// aborts the response, so that the caller sees a network error too.
func (d *Daemon) serveFetch(writer http.ResponseWriter, request *http.Request) {
	appRequest, err := parseFetchRequest(request)
	if err != nil {
		http.Error(writer, err.Error(), http.StatusBadRequest)
		return
	}
	transport := &http.Transport{
		DialContext:       d.dialAsApp,
		TLSClientConfig:   &tls.Config{RootCAs: d.rootCertificates},
		DisableKeepAlives: true,
	}
	response, err := (&http.Client{Transport: transport}).Do(appRequest)
	if err != nil {
		panic(http.ErrAbortHandler)
	}
	defer response.Body.Close()
	for name, values := range response.Header {
		if writer.Header().Get(name) == "" {
			writer.Header()[name] = values
		}
	}
	writer.WriteHeader(response.StatusCode)
	if _, err := io.Copy(flushingWriter{writer}, response.Body); err != nil {
		panic(http.ErrAbortHandler)
	}
}

func parseFetchRequest(request *http.Request) (*http.Request, error) {
	query := request.URL.Query()
	var headers map[string]string
	if err := json.Unmarshal([]byte(cmp.Or(query.Get("headers"), "{}")), &headers); err != nil {
		return nil, err
	}
	appRequest, err := http.NewRequestWithContext(request.Context(), http.MethodGet, query.Get("url"), nil)
	if err != nil {
		return nil, err
	}
	for name, value := range headers {
		appRequest.Header.Set(name, value)
	}
	return appRequest, nil
}

func (d *Daemon) dialAsApp(ctx context.Context, network, address string) (net.Conn, error) {
	if d.Tunnel.Status().Enabled {
		return d.dialThroughTunnel(address, ownAppPackage), nil
	}
	return d.appUplink.DialContext(ctx, network, M.ParseSocksaddr(address))
}

func (d *Daemon) dialThroughTunnel(address, appPackage string) net.Conn {
	appConn, tunnelConn := net.Pipe()
	go d.Tunnel.RouteStream(tunnelConn, M.ParseSocksaddr(address), appPackage)
	return appConn
}

type flushingWriter struct {
	http.ResponseWriter
}

func (w flushingWriter) Write(chunk []byte) (int, error) {
	defer http.NewResponseController(w.ResponseWriter).Flush()
	return w.ResponseWriter.Write(chunk)
}
