package testserver

import (
	"context"
	"testing"

	"github.com/coder/websocket"
	"github.com/coder/websocket/wsjson"
	"github.com/stretchr/testify/require"

	"daybraid/server/internal/live"
	"daybraid/server/internal/openapi"
)

// Socket is a phone's WebSocket. It answers pings only while a method reads from it.
type Socket struct {
	// OnPing runs for each ping and reports whether to answer it. By default, every ping is answered.
	OnPing func() bool

	t          *testing.T
	connection *websocket.Conn
}

// Dial opens a socket without authenticating it.
func (s *Server) Dial() *Socket {
	s.t.Helper()
	socket := &Socket{t: s.t, OnPing: func() bool { return true }}
	options := &websocket.DialOptions{OnPingReceived: func(context.Context, []byte) bool { return socket.OnPing() }}
	connection, _, err := websocket.Dial(s.t.Context(), s.URL+live.Path, options) //nolint:bodyclose // Dial closes the body.
	require.NoError(s.t, err)
	s.t.Cleanup(func() { _ = connection.CloseNow() })
	socket.connection = connection
	return socket
}

// OpenSocket returns a socket on s that has authenticated as client and received ready.
func (s *Server) OpenSocket(client *Client) *Socket {
	s.t.Helper()
	socket := s.Dial()
	socket.Send(openapi.LiveAuthentication{SessionToken: client.SessionToken})
	require.Equal(s.t, openapi.LiveMessageTypeReady, socket.Receive().Type)
	return socket
}

// SignInAndOpenSocket returns the socket of a new phone that has connected email.
func (s *Server) SignInAndOpenSocket(email string) *Socket {
	s.t.Helper()
	client, _ := s.SignIn(email)
	return s.OpenSocket(client)
}

// Send writes message as JSON.
func (s *Socket) Send(message any) {
	s.t.Helper()
	require.NoError(s.t, wsjson.Write(s.t.Context(), s.connection, message))
}

// Receive waits for the next message.
func (s *Socket) Receive() openapi.LiveMessage {
	s.t.Helper()
	message, err := s.read()
	require.NoError(s.t, err)
	return message
}

// WaitForClose returns the server's close code. It fails the test if a message comes first.
func (s *Socket) WaitForClose() int {
	s.t.Helper()
	message, err := s.read()
	require.ErrorAs(s.t, err, new(websocket.CloseError), "message: %+v", message)
	return int(websocket.CloseStatus(err))
}

func (s *Socket) read() (openapi.LiveMessage, error) {
	ctx, cancel := context.WithTimeout(s.t.Context(), waitTimeout)
	defer cancel()
	var message openapi.LiveMessage
	err := wsjson.Read(ctx, s.connection, &message)
	return message, err
}
