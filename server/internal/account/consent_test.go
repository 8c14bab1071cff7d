package account_test

import (
	"net/http"
	"net/url"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"golang.org/x/oauth2"

	"daybraid/server/dev/testserver"
	"daybraid/server/internal/account"
	"daybraid/server/internal/openapi"
	"daybraid/server/internal/server"
)

const (
	workEmail     = "work@example.com"
	personalEmail = "personal@example.com"
)

func TestConsentRequestsARefreshTokenEveryTime(t *testing.T) {
	t.Parallel()
	client := testserver.Start(t).NewClient()

	query := client.StartConsent(testserver.ReturnURL, oauth2.GenerateVerifier()).GetLocation().Query()

	assert.Equal(t, "offline", query.Get("access_type"))
	assert.Equal(t, "consent select_account", query.Get("prompt"))
}

func TestConsentRequestsTheMinimumScopes(t *testing.T) {
	t.Parallel()
	client := testserver.Start(t).NewClient()

	query := client.StartConsent(testserver.ReturnURL, oauth2.GenerateVerifier()).GetLocation().Query()

	assert.Equal(t, []string{
		"openid",
		"email",
		"https://www.googleapis.com/auth/calendar.events",
		"https://www.googleapis.com/auth/calendar.calendarlist.readonly",
		"https://www.googleapis.com/auth/tasks",
	}, strings.Fields(query.Get("scope")))
}

func TestProductionRefusesEveryReturnURLButTheApps(t *testing.T) {
	t.Parallel()
	client := testserver.StartWithOptions(t, testserver.Options{
		EditDependencies: func(dependencies *server.Dependencies) { dependencies.IsReturnURLAllowed = account.IsAppURL },
	}).NewClient()

	for _, returnURL := range []string{
		"https://example.com/oauth",
		"http://localhost:8081/oauth",
		"exp://192.168.1.2:8081/--/oauth",
		"daybraid-other://oauth",
		"daybraid://oauth#fragment",
	} {
		actual := client.StartConsent(returnURL, oauth2.GenerateVerifier())

		assert.Equal(t, http.StatusBadRequest, actual.Status, returnURL)
	}
}

func TestCancelledConsentReturnsToTheAppWithTheError(t *testing.T) {
	t.Parallel()
	client := testserver.Start(t).NewClient()
	started := client.StartConsent(testserver.ReturnURL, oauth2.GenerateVerifier())

	actual := client.FinishConsent(client.SubmitConsent(started, url.Values{"action": {"cancel"}}))

	assert.Equal(t, "daybraid://oauth?error=access_denied&state=app-state", actual.String())
}

func TestExpiredConsentReturnsToTheAppWithoutACode(t *testing.T) {
	t.Parallel()
	api := testserver.Start(t)
	client := api.NewClient()
	started := client.StartConsent(testserver.ReturnURL, oauth2.GenerateVerifier())
	callbackURL := client.SubmitConsent(started, url.Values{"email": {workEmail}})
	api.AdvanceClock(31 * time.Minute)

	actual := client.FinishConsent(callbackURL)

	assert.Equal(t, "daybraid://oauth?error=consent_expired&state=app-state", actual.String())
}

func TestCallbackRefusesAStateThatTheServerDidNotIssue(t *testing.T) {
	t.Parallel()
	client := testserver.Start(t).NewClient()

	actual := client.SendJSON(http.MethodGet, "/oauth/google/callback?state=unknown&code=code", nil)

	actual.RequireError(http.StatusBadRequest, openapi.ErrorCodeRequestInvalid)
}
