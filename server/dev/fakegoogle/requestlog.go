package fakegoogle

import (
	"net/url"
	"time"
)

const (
	maxLogLength        = 500
	maxLoggedBodyLength = 32 << 10
)

// Request is an entry of a user's request log.
type Request struct {
	Time    time.Time  `json:"time"`
	Method  string     `json:"method"`
	Path    string     `json:"path"`
	Query   url.Values `json:"query"`
	IfMatch string     `json:"ifMatch"`
	Body    string     `json:"body"`
	// Status is 0 when a fault dropped the connection.
	Status int `json:"status"`
}

// ListRequests returns the user's latest 500 requests, oldest first.
func (s *Server) ListRequests(email string) ([]Request, error) {
	requests := []Request{}
	err := s.withUser(email, func(u *user) { requests = append(requests, u.requests...) })
	return requests, err
}

// ClearRequests empties the user's request log.
func (s *Server) ClearRequests(email string) error {
	return s.withUser(email, func(u *user) { u.requests = nil })
}

func (c *call) logRequest(receivedAt time.Time, status int) {
	if c.isBypass {
		return
	}
	entry := Request{
		Time:    receivedAt,
		Method:  c.request.Method,
		Path:    c.request.URL.Path,
		Query:   c.query,
		IfMatch: c.request.Header.Get("If-Match"),
		Body:    string(c.body[:min(len(c.body), maxLoggedBodyLength)]),
		Status:  status,
	}
	c.user.mutex.Lock()
	defer c.user.mutex.Unlock()
	c.user.requests = appendBounded(c.user.requests, entry)
}

// appendBounded appends entry and keeps the latest maxLogLength entries.
func appendBounded[T any](entries []T, entry T) []T {
	entries = append(entries, entry)
	return entries[max(0, len(entries)-maxLogLength):]
}
