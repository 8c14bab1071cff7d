package live

import (
	"slices"
	"sync"

	"github.com/gofiber/contrib/websocket"

	"daybraid/server/internal/openapi"
)

const (
	// CloseSessionInvalid is the close code after which a phone must not reconnect with its token.
	CloseSessionInvalid = 4401

	maxQueuedMessageCount = 32
	// A phone needs one, and its earlier sockets stay until their ping times out.
	maxSocketsPerSession = 4
)

// subscriber is the hub's end of one authenticated socket.
type subscriber struct {
	sessionID string
	messages  chan openapi.LiveMessage
	closeCode chan int
}

// requestClose keeps the first code.
func (s *subscriber) requestClose(code int) {
	select {
	case s.closeCode <- code:
	default:
	}
}

// enqueue closes a socket that has fallen behind. Its phone syncs everything when it reconnects.
func (s *subscriber) enqueue(message openapi.LiveMessage) {
	select {
	case s.messages <- message:
	default:
		s.requestClose(websocket.CloseTryAgainLater)
	}
}

// hub holds this replica's subscribers.
type hub struct {
	running sync.WaitGroup

	mutex sync.Mutex
	// subscribers is keyed by session id, oldest first.
	subscribers map[string][]*subscriber
	isClosed    bool
}

func newHub() *hub {
	return &hub{subscribers: map[string][]*subscriber{}}
}

// subscribe returns false once the hub is closed. Otherwise the caller must unsubscribe.
func (h *hub) subscribe(sessionID string) (*subscriber, bool) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	if h.isClosed {
		return nil, false
	}
	added := &subscriber{
		sessionID: sessionID,
		messages:  make(chan openapi.LiveMessage, maxQueuedMessageCount),
		closeCode: make(chan int, 1),
	}
	existing := h.subscribers[sessionID]
	if len(existing) >= maxSocketsPerSession {
		existing[0].requestClose(websocket.ClosePolicyViolation)
		existing = existing[1:]
	}
	h.subscribers[sessionID] = append(existing, added)
	h.running.Add(1)
	return added, true
}

func (h *hub) unsubscribe(removed *subscriber) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	defer h.running.Done()
	remaining := slices.DeleteFunc(h.subscribers[removed.sessionID], func(other *subscriber) bool { return other == removed })
	if len(remaining) == 0 {
		delete(h.subscribers, removed.sessionID)
	} else {
		h.subscribers[removed.sessionID] = remaining
	}
}

func (h *hub) deliver(addressed notice) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for _, sessionID := range addressed.SessionIDs {
		for _, recipient := range h.subscribers[sessionID] {
			if addressed.IsSignOut {
				recipient.requestClose(CloseSessionInvalid)
			} else {
				recipient.enqueue(addressed.Message)
			}
		}
	}
}

// closeSockets makes every phone reconnect and sync.
func (h *hub) closeSockets() {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for _, subscribers := range h.subscribers {
		for _, each := range subscribers {
			each.requestClose(websocket.CloseServiceRestart)
		}
	}
}

// close refuses new subscribers, and waits until the sockets of the others are closed.
func (h *hub) close() {
	h.mutex.Lock()
	h.isClosed = true
	h.mutex.Unlock()
	h.closeSockets()
	h.running.Wait()
}
