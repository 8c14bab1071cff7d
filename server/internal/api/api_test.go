package api_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/gofiber/fiber/v2"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daybraid/server/dev/testserver"
	"daybraid/server/internal/openapi"
	"daybraid/server/internal/server"
)

func startWithMiddleware(t *testing.T, middleware fiber.Handler) *testserver.Server {
	t.Helper()
	return testserver.StartWithOptions(t, testserver.Options{
		EditDependencies: func(dependencies *server.Dependencies) { dependencies.Middleware = []fiber.Handler{middleware} },
	})
}

func TestHealthRoutesNeedNoSession(t *testing.T) {
	t.Parallel()
	client := testserver.Start(t).NewClient()

	assert.Equal(t, http.StatusNoContent, client.SendJSON(http.MethodGet, "/health/live", nil).Status)
	assert.Equal(t, http.StatusNoContent, client.SendJSON(http.MethodGet, "/health/ready", nil).Status)
}

func TestUnknownRouteIsNotFound(t *testing.T) {
	t.Parallel()

	actual := testserver.Start(t).NewClient().SendJSON(http.MethodGet, "/unknown", nil)

	actual.RequireError(http.StatusNotFound, openapi.ErrorCodeNotFound)
}

func TestPanicBecomesAnErrorWithoutDetails(t *testing.T) {
	t.Parallel()
	client := startWithMiddleware(t, func(*fiber.Ctx) error { panic("detail") }).NewClient()

	actual := client.SendJSON(http.MethodGet, "/health/live", nil).RequireError(http.StatusInternalServerError, openapi.ErrorCodeInternal)

	assert.Equal(t, "internal server error", actual.Message)
}

func TestResponseIsCompressedWhenTheClientAcceptsIt(t *testing.T) {
	t.Parallel()
	client, _ := testserver.Start(t).SignIn(workEmail)
	client.SendJSON(http.MethodPut, "/groups", openapi.SaveGroupsRequest{Groups: []openapi.Group{
		{ID: "11111111-1111-4111-8111-111111111111", Name: "Launch", Color: "#336699"},
		{ID: "22222222-2222-4222-8222-222222222222", Name: "Garden", Color: "#336699"},
	}})
	request := client.NewRequest(http.MethodGet, "/groups", "", nil)
	request.Header.Set("Accept-Encoding", "gzip")

	assert.Equal(t, "gzip", client.Send(request).Header.Get("Content-Encoding"))
}

func TestLogRecordHasTheResponsesRequestID(t *testing.T) {
	t.Parallel()
	api := testserver.Start(t)

	requestID := api.NewClient().SendJSON(http.MethodGet, "/health/live", nil).Header.Get("X-Request-ID")

	assert.Contains(t, api.GetLogs(), `"request_id":"`+requestID+`","method":"GET","route":"/health/live"`)
}

func TestLogsHoldNoContentQueryOrToken(t *testing.T) {
	t.Parallel()
	api := testserver.Start(t)
	client, accountID := api.SignIn(workEmail)

	client.SendJSON(http.MethodPost, "/ops", newEventCreate(accountID, getCalendarID(client, accountID), "Confidential"))
	client.SendJSON(http.MethodPost, "/drafts", map[string]string{"text": "Confidential", "now": "2027-01-10T09:00:00Z", "timezone": "UTC"})
	client.SendJSON(http.MethodPost, "/drafts", map[string]string{"Confidential": "Confidential"})
	client.SendJSON(http.MethodGet, "/Confidential?Confidential", nil)

	logs := api.GetLogs()
	require.Contains(t, logs, `"route":"/ops"`)
	for _, secret := range []string{"Confidential", client.SessionToken, workEmail, testserver.AppState, "code="} {
		assert.NotContains(t, logs, secret)
	}
}

func TestShutdownLetsARunningRequestFinish(t *testing.T) {
	t.Parallel()
	requestStarted := make(chan struct{})
	api := startWithMiddleware(t, func(c *fiber.Ctx) error {
		close(requestStarted)
		<-c.Context().Done() // Closed when shutdown begins.
		return c.Next()
	})
	go func() {
		<-requestStarted
		api.Stop()
	}()

	actual := api.NewClient().SendJSON(http.MethodGet, "/health/ready", nil)

	assert.Equal(t, http.StatusNoContent, actual.Status)
}

func TestServerRecoversAfterItsDatabaseConnectionsAreTerminated(t *testing.T) {
	t.Parallel()
	api := testserver.Start(t)
	client, accountID := api.SignIn(workEmail)

	_, err := api.ConnectToDatabase().Exec(t.Context(),
		"SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database() AND pid <> pg_backend_pid()")
	require.NoError(t, err)

	assert.Eventually(t, func() bool { return client.Sync(accountID).Status == http.StatusOK }, 10*time.Second, 50*time.Millisecond)
}

func TestLogOfARevokedAccountsRequestHoldsNoGoogleURL(t *testing.T) {
	t.Parallel()
	api := testserver.Start(t)
	client, accountID := api.SignIn(workEmail)
	request := newAccountRequests(accountID, testserver.GetCalendarSourceID(workEmail, accountID))["/imports"]
	require.NoError(t, api.Google.RevokeAccess(workEmail))

	client.SendJSON(http.MethodPost, "/imports", request)

	assert.Contains(t, api.GetLogs(), `"route":"/imports","error":"account_needs_reauth"`)
}
