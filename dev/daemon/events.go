package daemon

import (
	"fmt"
	"net/http"
	"sync"
)

// maxPendingEventCount is how far a subscriber may lag before it is disconnected.
const maxPendingEventCount = 1024

// eventHub streams the core's events to every open GET /events.
type eventHub struct {
	mutex       sync.Mutex
	subscribers map[chan []byte]struct{}
}

func (h *eventHub) EmitEvent(name string, payload []byte) {
	line := fmt.Appendf(nil, "{\"name\":%q,\"payload\":%s}\n", name, payload)
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for lines := range h.subscribers {
		select {
		case lines <- line:
		default:
			close(lines)
			delete(h.subscribers, lines)
		}
	}
}

func (h *eventHub) serveEvents(writer http.ResponseWriter, request *http.Request) {
	lines := h.addSubscriber()
	defer h.removeSubscriber(lines)
	writer.Header().Set("Content-Type", "application/x-ndjson")
	for http.NewResponseController(writer).Flush() == nil {
		select {
		case line, isOpen := <-lines:
			if !isOpen {
				return
			}
			writer.Write(line)
		case <-request.Context().Done():
			return
		}
	}
}

func (h *eventHub) addSubscriber() chan []byte {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	if h.subscribers == nil {
		h.subscribers = map[chan []byte]struct{}{}
	}
	lines := make(chan []byte, maxPendingEventCount)
	h.subscribers[lines] = struct{}{}
	return lines
}

func (h *eventHub) removeSubscriber(lines chan []byte) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	delete(h.subscribers, lines)
}
