package sites

import (
	"bytes"
	"cmp"
	"net/http"
	"strconv"
	"time"
)

// FileFault is how the download of a file fails.
type FileFault string

const (
	// FileFaultNone serves the file.
	FileFaultNone FileFault = ""
	// FileFaultTimeout never answers.
	FileFaultTimeout FileFault = "timeout"
	// FileFaultCutOff declares the body's length, then aborts after half of it.
	FileFaultCutOff FileFault = "cut-off"
	// FileFaultOversize pads the body past the app's download limit, and
	// declares no length.
	FileFaultOversize FileFault = "oversize"
	// FileFaultOffline aborts without a response.
	FileFaultOffline FileFault = "offline"
)

// FileFaults lists every valid FileFault.
var FileFaults = []FileFault{FileFaultNone, FileFaultTimeout, FileFaultCutOff, FileFaultOversize, FileFaultOffline}

const oversizePaddingBytes = 24 << 20

// File is a subscription, rule config or list.
type File struct {
	Body    []byte            `json:"body"`
	Headers map[string]string `json:"headers"`
	// Status defaults to 200.
	Status  int       `json:"status"`
	DelayMs int       `json:"delayMs"`
	Fault   FileFault `json:"fault"`
}

// SetFile serves file at FilesPath + name on every site.
func (s *Sites) SetFile(name string, file File) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.state.files[name] = file
}

func (c *Carrier) serveFile(writer http.ResponseWriter, request *http.Request) {
	c.sites.mutex.Lock()
	file, ok := c.sites.state.files[request.PathValue("name")]
	c.sites.mutex.Unlock()
	if !ok {
		http.NotFound(writer, request)
		return
	}
	if !delayResponse(request, time.Duration(file.DelayMs)*time.Millisecond) {
		return
	}
	switch file.Fault {
	case FileFaultTimeout:
		<-request.Context().Done()
	case FileFaultOffline:
		panic(http.ErrAbortHandler)
	default:
		writeFile(writer, file)
	}
}

func writeFile(writer http.ResponseWriter, file File) {
	for name, value := range file.Headers {
		writer.Header().Set(name, value)
	}
	if file.Fault != FileFaultOversize {
		writer.Header().Set("Content-Length", strconv.Itoa(len(file.Body)))
	}
	writer.WriteHeader(cmp.Or(file.Status, http.StatusOK))

	if file.Fault == FileFaultCutOff {
		writer.Write(file.Body[:len(file.Body)/2])
		http.NewResponseController(writer).Flush()
		panic(http.ErrAbortHandler)
	}
	writer.Write(file.Body)
	if file.Fault == FileFaultOversize {
		writeRepeated(writer, bytes.Repeat([]byte("\n"), 64<<10), oversizePaddingBytes)
	}
}
