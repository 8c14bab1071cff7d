package testserver

import (
	"net/http"

	"github.com/stretchr/testify/require"

	"daybraid/server/dev/fakegoogle"
	"daybraid/server/internal/openapi"
)

// NewGoogleClient returns a client that acts as email in Google's own apps.
func (s *Server) NewGoogleClient(email string) *http.Client {
	return fakegoogle.NewClient(s.googleURL, email)
}

// ListGoogleRequests returns the requests that the fake Google logged for email.
func (s *Server) ListGoogleRequests(email string) []fakegoogle.Request {
	s.t.Helper()
	requests, err := s.Google.ListRequests(email)
	require.NoError(s.t, err)
	return requests
}

// ListChannels returns the open watch channels of email in the fake Google.
func (s *Server) ListChannels(email string) []fakegoogle.Channel {
	s.t.Helper()
	channels, err := s.Google.ListChannels(email)
	require.NoError(s.t, err)
	return channels
}

// RevokeAndSync revokes the access to email in Google, and lets client's sync discover that.
func (c *Client) RevokeAndSync(email, accountID string) {
	c.t.Helper()
	require.NoError(c.t, c.server.Google.RevokeAccess(email))
	c.Sync(accountID).RequireError(http.StatusUnauthorized, openapi.ErrorCodeAccountNeedsReauth)
}
