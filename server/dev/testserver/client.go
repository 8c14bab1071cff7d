package testserver

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"daybraid/server/internal/openapi"
)

// Redirects are returned, so that tests can read them.
var httpClient = &http.Client{
	CheckRedirect: func(*http.Request, []*http.Request) error { return http.ErrUseLastResponse },
}

// Client is one phone.
type Client struct {
	SessionToken string

	t      *testing.T
	server *Server
}

// Response is a response with its body read.
type Response struct {
	Status int
	Header http.Header
	Body   []byte

	t *testing.T
}

// NewClient returns a phone without a session.
func (s *Server) NewClient() *Client {
	return &Client{t: s.t, server: s}
}

// NewRequest returns a request to path with the client's session.
func (c *Client) NewRequest(method, path, contentType string, body io.Reader) *http.Request {
	c.t.Helper()
	request, err := http.NewRequestWithContext(c.t.Context(), method, c.server.URL+path, body)
	require.NoError(c.t, err)
	if contentType != "" {
		request.Header.Set("Content-Type", contentType)
	}
	if c.SessionToken != "" {
		request.Header.Set("Authorization", "Bearer "+c.SessionToken)
	}
	return request
}

// SendJSON sends body as JSON, or no body when it is nil.
func (c *Client) SendJSON(method, path string, body any) Response {
	c.t.Helper()
	if body == nil {
		return c.Send(c.NewRequest(method, path, "", nil))
	}
	encoded, err := json.Marshal(body)
	require.NoError(c.t, err)
	return c.Send(c.NewRequest(method, path, "application/json", bytes.NewReader(encoded)))
}

// Send sends request and reads its response.
func (c *Client) Send(request *http.Request) Response {
	c.t.Helper()
	response, err := httpClient.Do(request)
	require.NoError(c.t, err)
	defer func() { require.NoError(c.t, response.Body.Close()) }()
	body, err := io.ReadAll(response.Body)
	require.NoError(c.t, err)
	return Response{Status: response.StatusCode, Header: response.Header, Body: body, t: c.t}
}

// Sync requests the first page of the account's default sources.
func (c *Client) Sync(accountID string) Response {
	c.t.Helper()
	return c.SendJSON(http.MethodPost, "/sync", openapi.SyncRequest{AccountID: accountID, Today: time.Now().Format(time.DateOnly)})
}

// RequireError fails the test unless the response is an error with expectedStatus and expectedCode.
func (r Response) RequireError(expectedStatus int, expectedCode openapi.ErrorCode) openapi.Error {
	r.t.Helper()
	actual := decodeBody[openapi.Error](r, expectedStatus)
	require.Equal(r.t, expectedCode, actual.Code)
	return actual
}

// Decode returns the JSON body of response, which must have status 200.
func Decode[T any](response Response) T {
	response.t.Helper()
	return decodeBody[T](response, http.StatusOK)
}

func decodeBody[T any](response Response, expectedStatus int) T {
	response.t.Helper()
	require.Equal(response.t, expectedStatus, response.Status, "body: %s", response.Body)
	var body T
	require.NoError(response.t, json.Unmarshal(response.Body, &body))
	return body
}
