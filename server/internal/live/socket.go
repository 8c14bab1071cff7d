package live

import (
	"context"
	"sync/atomic"
	"time"

	"github.com/gofiber/contrib/websocket"
	"github.com/gofiber/fiber/v2"

	"daybraid/server/internal/apierror"
	"daybraid/server/internal/openapi"
)

// Path is the route of the WebSocket.
const Path = "/live"

const (
	maxMessageBytes       = 2 << 10
	writeTimeout          = 5 * time.Second
	closeHandshakeTimeout = time.Second
	contextLocalsKey      = "live context"
)

// Timeouts limit how long a silent socket stays open.
type Timeouts struct {
	// Authentication is the time that a phone has for its first message.
	Authentication time.Duration
	// PingInterval is also the time that a phone has for each pong.
	PingInterval time.Duration
}

// DefaultTimeouts ping within the 60 s idle timeout that most proxies have.
var DefaultTimeouts = Timeouts{Authentication: 5 * time.Second, PingInterval: 30 * time.Second}

// NewHandler returns the handler of GET /live. It accepts any Origin, since no cookie authenticates.
func (s *Service) NewHandler() fiber.Handler {
	upgrade := websocket.New(func(connection *websocket.Conn) {
		s.serveSocket(connection.Locals(contextLocalsKey).(context.Context), connection)
	})
	return func(c *fiber.Ctx) error {
		// The socket outlives the request and keeps its request id.
		c.Locals(contextLocalsKey, context.WithoutCancel(c.UserContext()))
		return upgrade(c)
	}
}

func (s *Service) serveSocket(ctx context.Context, connection *websocket.Conn) {
	connection.SetReadLimit(maxMessageBytes)
	sessionID, closeCode := s.authenticate(ctx, connection)
	if sessionID == "" {
		writeClose(connection, closeCode)
		return
	}
	subscribed, isAccepted := s.hub.subscribe(sessionID)
	if !isAccepted {
		writeClose(connection, websocket.CloseServiceRestart)
		return
	}
	defer s.hub.unsubscribe(subscribed)

	peer := startReading(connection)
	writeClose(connection, s.writeMessages(ctx, connection, subscribed, peer))
	// Fiber reuses the connection's buffers when this returns, so the read must end first.
	_ = connection.NetConn().SetReadDeadline(time.Now().Add(closeHandshakeTimeout))
	<-peer.done
}

// authenticate returns the id of the session that the first message names, or a close code.
func (s *Service) authenticate(ctx context.Context, connection *websocket.Conn) (sessionID string, closeCode int) {
	// A failure to set a deadline shows in the next read or write.
	_ = connection.SetReadDeadline(time.Now().Add(s.config.Timeouts.Authentication))
	var authentication openapi.LiveAuthentication
	if err := connection.ReadJSON(&authentication); err != nil {
		return "", websocket.ClosePolicyViolation
	}
	_ = connection.SetReadDeadline(time.Time{})

	ctx, cancel := context.WithTimeout(ctx, lookupTimeout)
	defer cancel()
	current, err := s.sessions.Authenticate(ctx, authentication.SessionToken)
	if apierror.HasCode(err, openapi.ErrorCodeSessionInvalid) {
		return "", CloseSessionInvalid
	}
	if err != nil {
		s.config.Logger.WarnContext(ctx, "authenticate socket failed", "error", err)
		return "", websocket.CloseTryAgainLater
	}
	return current.ID, 0
}

// writeMessages runs until the socket must close, and returns the close code.
func (s *Service) writeMessages(ctx context.Context, connection *websocket.Conn, subscribed *subscriber, peer *peerState) int {
	pings := time.NewTicker(s.config.Timeouts.PingInterval)
	defer pings.Stop()

	err := writeMessage(connection, openapi.LiveMessage{Type: openapi.LiveMessageTypeReady})
	for err == nil {
		select {
		case message := <-subscribed.messages:
			err = writeMessage(connection, message)
		case closeCode := <-subscribed.closeCode:
			return closeCode
		case <-peer.done:
			return websocket.CloseNormalClosure
		case <-pings.C:
			if peer.isPongPending.Swap(true) {
				return websocket.CloseGoingAway
			}
			if s.hasSessionEnded(ctx, subscribed.sessionID) {
				return CloseSessionInvalid
			}
			err = connection.WriteControl(websocket.PingMessage, nil, time.Now().Add(writeTimeout))
		}
	}
	return websocket.CloseGoingAway
}

// hasSessionEnded covers an expiry, and a sign-out on another replica while Redis is down.
func (s *Service) hasSessionEnded(ctx context.Context, sessionID string) bool {
	ctx, cancel := context.WithTimeout(ctx, lookupTimeout)
	defer cancel()
	return apierror.HasCode(s.sessions.CheckActive(ctx, sessionID), openapi.ErrorCodeSessionInvalid)
}

// peerState is what the reading goroutine knows about the phone.
type peerState struct {
	isPongPending atomic.Bool
	// done is closed when the phone closes the socket or sends a second message.
	done chan struct{}
}

func startReading(connection *websocket.Conn) *peerState {
	peer := &peerState{done: make(chan struct{})}
	connection.SetPongHandler(func(string) error {
		peer.isPongPending.Store(false)
		return nil
	})
	go func() {
		defer close(peer.done)
		// NextReader handles control frames until a message or an error arrives.
		_, _, _ = connection.NextReader()
	}()
	return peer
}

func writeMessage(connection *websocket.Conn, message openapi.LiveMessage) error {
	_ = connection.SetWriteDeadline(time.Now().Add(writeTimeout))
	return connection.WriteJSON(message)
}

// writeClose ignores a failure, which means that the phone is gone.
func writeClose(connection *websocket.Conn, code int) {
	_ = connection.WriteControl(websocket.CloseMessage, websocket.FormatCloseMessage(code, ""), time.Now().Add(writeTimeout))
}
