package api_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daybraid/server/dev/testserver"
)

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

	client.SendJSON(http.MethodPost, "/ops", testserver.NewEventCreate(accountID, testserver.GetCalendarSourceID(workEmail, accountID), "Confidential"))
	client.SendJSON(http.MethodPost, "/drafts", map[string]string{"text": "Confidential", "now": "2027-01-10T09:00:00Z", "timezone": "UTC"})
	client.SendJSON(http.MethodPost, "/drafts", map[string]string{"Confidential": "Confidential"})
	client.SendJSON(http.MethodGet, "/Confidential?Confidential", nil)

	logs := api.GetLogs()
	require.Contains(t, logs, `"route":"/ops"`)
	for _, secret := range []string{"Confidential", client.SessionToken, workEmail, testserver.AppState, "code="} {
		assert.NotContains(t, logs, secret)
	}
}

func TestLogOfARevokedAccountsRequestHoldsNoGoogleURL(t *testing.T) {
	t.Parallel()
	api := testserver.Start(t)
	client, accountID := api.SignIn(workEmail)
	request := testserver.NewImportRequest(accountID, testserver.GetCalendarSourceID(workEmail, accountID))
	require.NoError(t, api.Google.RevokeAccess(workEmail))

	client.SendJSON(http.MethodPost, "/imports", request)

	assert.Contains(t, api.GetLogs(), `"route":"/imports","error":"account_needs_reauth"`)
}
