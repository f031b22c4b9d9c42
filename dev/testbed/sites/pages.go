package sites

import (
	"cmp"
	"fmt"
	"io"
	"net/http"
	"net/url"
	"strconv"
	"strings"
	"time"
)

// Paths that every site serves.
const (
	NoContentPath = "/generate_204"
	ProbePath     = "/ip"
	ResolverPath  = "/dns-query"
	FilesPath     = "/files/"
)

// PatternPeriod defines the content of /bytes/N and /stream: the byte at offset
// i is i % PatternPeriod. A prime period exposes a lost or repeated buffer.
const PatternPeriod = 251

const (
	streamChunkSize = 64 * PatternPeriod
	streamInterval  = 50 * time.Millisecond
)

var patternChunk = GeneratePattern(1024 * PatternPeriod)

// GeneratePattern returns the body of /bytes/size.
func GeneratePattern(size int) []byte {
	pattern := make([]byte, size)
	for offset := range pattern {
		pattern[offset] = byte(offset % PatternPeriod)
	}
	return pattern
}

// SetProbeAddress sets the body with which the probe answers the carrier via.
func (s *Sites) SetProbeAddress(via, address string) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.state.probeAddresses[via] = address
}

func (c *Carrier) newHandler() http.Handler {
	mux := http.NewServeMux()
	mux.HandleFunc("/", c.serveHomePage)
	mux.HandleFunc(NoContentPath, serveNoContent)
	mux.HandleFunc("/bytes/{size}", serveBytes)
	mux.HandleFunc("/stream", serveStream)
	mux.HandleFunc("/delay/{milliseconds}", c.serveDelayedPage)
	mux.HandleFunc("POST /echo", serveEcho)
	mux.HandleFunc("POST /count/{key}", c.servePostCount)
	mux.HandleFunc(ProbePath, c.serveProbe)
	mux.HandleFunc(ResolverPath, c.serveDNSOverHTTPS)
	mux.HandleFunc(FilesPath+"{name...}", c.serveFile)

	return http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		host := removePort(request.Host)
		if host == SilentHost {
			<-request.Context().Done()
		}
		if host == SilentHost || host == DeadHost {
			panic(http.ErrAbortHandler)
		}
		headers := map[string]string{}
		for name, values := range request.Header {
			headers[strings.ToLower(name)] = strings.Join(values, ", ")
		}
		c.sites.recordRequest(Request{
			Host:    host,
			Method:  request.Method,
			Path:    request.URL.RequestURI(),
			Headers: headers,
			Via:     c.name,
		})
		writer.Header().Set("X-Via", c.name)
		mux.ServeHTTP(writer, request)
	})
}

func (c *Carrier) serveHomePage(writer http.ResponseWriter, request *http.Request) {
	fmt.Fprintf(writer, "%s via %s\n", removePort(request.Host), c.name)
}

func serveNoContent(writer http.ResponseWriter, _ *http.Request) {
	writer.WriteHeader(http.StatusNoContent)
}

func serveBytes(writer http.ResponseWriter, request *http.Request) {
	size, err := strconv.Atoi(request.PathValue("size"))
	if err != nil {
		http.Error(writer, err.Error(), http.StatusBadRequest)
		return
	}
	writer.Header().Set("Content-Length", strconv.Itoa(size))
	writeRepeated(writer, patternChunk, size)
}

func serveEcho(writer http.ResponseWriter, request *http.Request) {
	body, err := io.ReadAll(request.Body)
	if err != nil {
		panic(http.ErrAbortHandler)
	}
	writer.Header().Set("Content-Length", strconv.Itoa(len(body)))
	writer.Write(body)
}

func serveStream(writer http.ResponseWriter, request *http.Request) {
	for {
		writer.Write(patternChunk[:streamChunkSize])
		http.NewResponseController(writer).Flush()
		if !delayResponse(request, streamInterval) {
			return
		}
	}
}

func (c *Carrier) serveDelayedPage(writer http.ResponseWriter, request *http.Request) {
	delay, err := time.ParseDuration(request.PathValue("milliseconds") + "ms")
	if err != nil {
		http.Error(writer, err.Error(), http.StatusBadRequest)
		return
	}
	if delayResponse(request, delay) {
		c.serveHomePage(writer, request)
	}
}

// servePostCount answers with the number of POSTs to its key, this one included.
func (c *Carrier) servePostCount(writer http.ResponseWriter, request *http.Request) {
	key := request.PathValue("key")
	c.sites.mutex.Lock()
	c.sites.state.postCounts[key]++
	postCount := c.sites.state.postCounts[key]
	c.sites.mutex.Unlock()
	io.Copy(io.Discard, request.Body)
	fmt.Fprint(writer, postCount)
}

func (c *Carrier) serveProbe(writer http.ResponseWriter, _ *http.Request) {
	c.sites.mutex.Lock()
	address := cmp.Or(c.sites.state.probeAddresses[c.name], c.exitAddress)
	c.sites.mutex.Unlock()
	fmt.Fprintln(writer, address)
}

// writeRepeated writes size bytes by repeating chunk.
func writeRepeated(writer io.Writer, chunk []byte, size int) {
	for remaining := size; remaining > 0; remaining -= len(chunk) {
		if _, err := writer.Write(chunk[:min(remaining, len(chunk))]); err != nil {
			return
		}
	}
}

// delayResponse reports whether the client is still there after delay.
func delayResponse(request *http.Request, delay time.Duration) bool {
	select {
	case <-time.After(delay):
		return true
	case <-request.Context().Done():
		return false
	}
}

func removePort(hostPort string) string {
	return (&url.URL{Host: hostPort}).Hostname()
}
