package daemon

import (
	"cmp"
	"crypto/subtle"
	"expvar"
	"io"
	"net/http"
	"net/http/pprof"
	"strings"
)

func (d *Daemon) newControlHandler() http.Handler {
	mux := http.NewServeMux()
	mux.Handle("POST /call/{name}", newCallHandler(d.Call))
	mux.Handle("POST /device/{name}", newCallHandler(func(name string, arguments []byte) ([]byte, error) {
		return []byte("null"), d.SimulateDevice(name, arguments)
	}))
	mux.HandleFunc("GET /events", d.platform.serveEvents)
	mux.HandleFunc("GET /fetch", d.serveFetch)
	mux.Handle("GET /debug/vars", expvar.Handler())
	mux.HandleFunc("GET /debug/pprof/", pprof.Index)
	mux.HandleFunc("GET /debug/pprof/profile", pprof.Profile)

	return http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		header := writer.Header()
		header.Set("Access-Control-Allow-Origin", "*")
		header.Set("Access-Control-Allow-Headers", "Authorization, Content-Type")
		header.Set("Access-Control-Expose-Headers", "*")
		header.Set("Cache-Control", "no-store")
		switch {
		case request.Method == http.MethodOptions:
			writer.WriteHeader(http.StatusNoContent)
		case !d.hasValidToken(request):
			http.Error(writer, "missing or wrong token", http.StatusUnauthorized)
		default:
			mux.ServeHTTP(writer, request)
		}
	})
}

func (d *Daemon) hasValidToken(request *http.Request) bool {
	token := cmp.Or(request.URL.Query().Get("token"), strings.TrimPrefix(request.Header.Get("Authorization"), "Bearer "))
	return subtle.ConstantTimeCompare([]byte(token), []byte(d.Token)) == 1
}

func newCallHandler(call func(name string, arguments []byte) ([]byte, error)) http.HandlerFunc {
	return func(writer http.ResponseWriter, request *http.Request) {
		arguments, err := io.ReadAll(request.Body)
		if err != nil {
			http.Error(writer, err.Error(), http.StatusBadRequest)
			return
		}
		result, err := call(request.PathValue("name"), arguments)
		if err != nil {
			http.Error(writer, err.Error(), http.StatusBadRequest)
			return
		}
		writer.Header().Set("Content-Type", "application/json")
		writer.Write(result)
	}
}
