package api_test

import (
	"bufio"
	"encoding/json"
	"fmt"
	"net"
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daybraid/server/dev/testserver"
	"daybraid/server/internal/openapi"
)

func startWithEnvironment(t *testing.T, environment map[string]string) *testserver.Server {
	t.Helper()
	return testserver.StartWithOptions(t, testserver.Options{Environment: environment})
}

// getSignInStatus sends an incomplete sign-in request, which is 400 unless it is rate limited.
func getSignInStatus(client *testserver.Client, forwardedFor string) int {
	request := client.NewRequest(http.MethodGet, "/oauth/google/authorize", "", nil)
	request.Header.Set("X-Forwarded-For", forwardedFor)
	return client.Send(request).Status
}

// sendHeaderOnly sends only the header of a request with byteCount bytes, and returns the response.
func sendHeaderOnly(t *testing.T, api *testserver.Server, path string, byteCount int) (int, openapi.Error) {
	t.Helper()
	connection, err := net.Dial("tcp", strings.TrimPrefix(api.URL, "http://"))
	require.NoError(t, err)
	defer func() { require.NoError(t, connection.Close()) }()
	_, err = fmt.Fprintf(connection, "POST %s HTTP/1.1\r\nHost: localhost\r\nContent-Length: %d\r\n\r\n", path, byteCount)
	require.NoError(t, err)

	response, err := http.ReadResponse(bufio.NewReader(connection), nil)
	require.NoError(t, err)
	defer func() { require.NoError(t, response.Body.Close()) }()
	var body openapi.Error
	require.NoError(t, json.NewDecoder(response.Body).Decode(&body))
	return response.StatusCode, body
}

func TestOversizedJSONBodyIsRefusedUnread(t *testing.T) {
	t.Parallel()

	status, body := sendHeaderOnly(t, testserver.Start(t), "/ops", 2<<20+1)

	assert.Equal(t, http.StatusRequestEntityTooLarge, status)
	assert.Equal(t, openapi.ErrorCodeRequestTooLarge, body.Code)
}

func TestOversizedFileIsRefusedUnread(t *testing.T) {
	t.Parallel()

	status, body := sendHeaderOnly(t, testserver.Start(t), "/imports/preview", 6<<20)

	assert.Equal(t, http.StatusRequestEntityTooLarge, status)
	assert.Equal(t, openapi.ErrorCodeFileInvalid, body.Code)
}

func TestFileOneByteOverItsLimitIsTooLarge(t *testing.T) {
	t.Parallel()
	client, _ := testserver.Start(t).SignIn(workEmail)

	actual := client.UploadFile("ticket.ics", strings.Repeat("a", 5<<20+1), "UTC")

	actual.RequireError(http.StatusRequestEntityTooLarge, openapi.ErrorCodeFileInvalid)
}

func TestBatchOf26OperationsIsTooLarge(t *testing.T) {
	t.Parallel()
	api := testserver.Start(t)
	client, accountID := api.SignIn(workEmail)
	request := testserver.NewTaskCreate(accountID, api.GetTaskListSourceID(workEmail, accountID), map[string]any{"title": "Pay rent"})
	request["operations"] = slices.Repeat(request["operations"].([]any), 26)

	actual := client.SendJSON(http.MethodPost, "/ops", request)

	actual.RequireError(http.StatusRequestEntityTooLarge, openapi.ErrorCodeRequestTooLarge)
}

func TestSessionOverItsRateLimitIsToldWhenToRetry(t *testing.T) {
	t.Parallel()
	client, _ := startWithEnvironment(t, map[string]string{"SESSION_REQUESTS_PER_MINUTE": "1"}).SignIn(workEmail)
	require.Equal(t, http.StatusOK, client.SendJSON(http.MethodGet, "/groups", nil).Status)

	actual := client.SendJSON(http.MethodGet, "/groups", nil)

	actual.RequireError(http.StatusTooManyRequests, openapi.ErrorCodeRateLimited)
	assert.Regexp(t, `^\d+$`, actual.Header.Get("Retry-After"))
}

func TestOneSessionDoesNotUseUpAnothersRateLimit(t *testing.T) {
	t.Parallel()
	api := startWithEnvironment(t, map[string]string{"SESSION_REQUESTS_PER_MINUTE": "1"})
	client, _ := api.SignIn(workEmail)
	otherClient, _ := api.SignIn(workEmail)

	client.SendJSON(http.MethodGet, "/groups", nil)

	assert.Equal(t, http.StatusOK, otherClient.SendJSON(http.MethodGet, "/groups", nil).Status)
}

func TestDraftsHaveTheirOwnRateLimit(t *testing.T) {
	t.Parallel()
	client, accountID := startWithEnvironment(t, map[string]string{"DRAFTS_PER_MINUTE": "1"}).SignIn(workEmail)
	client.SendJSON(http.MethodPost, "/drafts", nil)

	client.SendJSON(http.MethodPost, "/drafts", nil).RequireError(http.StatusTooManyRequests, openapi.ErrorCodeRateLimited)

	assert.Equal(t, http.StatusOK, client.Sync(accountID).Status)
}

func TestSignInLimitIgnoresForwardedForFromAnUntrustedPeer(t *testing.T) {
	t.Parallel()
	client := startWithEnvironment(t, map[string]string{"SIGN_IN_REQUESTS_PER_MINUTE": "1"}).NewClient()
	require.Equal(t, http.StatusBadRequest, getSignInStatus(client, "203.0.113.1"))

	assert.Equal(t, http.StatusTooManyRequests, getSignInStatus(client, "203.0.113.2"))
}

func TestSignInLimitCountsEachAddressBehindATrustedProxy(t *testing.T) {
	t.Parallel()
	client := startWithEnvironment(t, map[string]string{"SIGN_IN_REQUESTS_PER_MINUTE": "1", "TRUSTED_PROXIES": "127.0.0.0/8"}).NewClient()
	require.Equal(t, http.StatusBadRequest, getSignInStatus(client, "203.0.113.1"))

	assert.Equal(t, http.StatusBadRequest, getSignInStatus(client, "203.0.113.2"))
}

func TestSignInLimitIgnoresAnAddressThatTheClientPrepended(t *testing.T) {
	t.Parallel()
	client := startWithEnvironment(t, map[string]string{"SIGN_IN_REQUESTS_PER_MINUTE": "1", "TRUSTED_PROXIES": "127.0.0.0/8"}).NewClient()
	require.Equal(t, http.StatusBadRequest, getSignInStatus(client, "203.0.113.1"))

	assert.Equal(t, http.StatusTooManyRequests, getSignInStatus(client, "198.51.100.9, 203.0.113.1"))
}
