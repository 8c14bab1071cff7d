package account_test

import (
	"fmt"
	"net/http"
	"net/url"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/oauth2"

	"daybraid/server/dev/fakegoogle"
	"daybraid/server/dev/testserver"
	"daybraid/server/internal/openapi"
)

func connectFiveAccounts(client *testserver.Client) {
	for number := 1; number <= 5; number++ {
		client.Connect(fmt.Sprintf("user%d@example.com", number))
	}
}

func TestFirstSignInCreatesASession(t *testing.T) {
	t.Parallel()

	assert.True(t, testserver.Start(t).NewClient().Connect(workEmail).IsNewSession)
}

func TestSignInDescribesTheAccount(t *testing.T) {
	t.Parallel()
	api := testserver.Start(t)
	_, err := api.Google.CreateUser(fakegoogle.User{Email: workEmail, HostedDomain: "example.com"})
	require.NoError(t, err)

	actual := api.NewClient().Connect(workEmail)

	assert.True(t, actual.HasHostedDomain)
	assert.Equal(t, "work@example.com", actual.Email)
	assert.Regexp(t, "^[0-9a-f]{32}$", actual.AccountID)
}

func TestSecondAccountJoinsTheSession(t *testing.T) {
	t.Parallel()
	client, workID := testserver.Start(t).SignIn(workEmail)

	actual := client.Connect(personalEmail)

	assert.False(t, actual.IsNewSession)
	assert.Equal(t, http.StatusOK, client.Sync(workID).Status)
	assert.Equal(t, http.StatusOK, client.Sync(actual.AccountID).Status)
}

func TestSignInWithAnExpiredSessionCreatesANewOne(t *testing.T) {
	t.Parallel()
	api := testserver.Start(t)
	client, _ := api.SignIn(workEmail)
	api.AdvanceClock(181 * 24 * time.Hour)

	assert.True(t, client.Connect(workEmail).IsNewSession)
}

func TestAccountHasTheSameIDOnEveryPhone(t *testing.T) {
	t.Parallel()
	api := testserver.Start(t)
	_, firstID := api.SignIn(workEmail)

	_, secondID := api.SignIn(workEmail)

	assert.Equal(t, firstID, secondID)
}

func TestAnotherReplicaCanFinishASignIn(t *testing.T) {
	t.Parallel()
	api := testserver.Start(t)
	request := api.NewClient().GrantConsent(url.Values{"email": {workEmail}})

	actual := api.StartReplica(testserver.Options{}).NewClient().Exchange(request)

	assert.Equal(t, http.StatusOK, actual.Status)
}

func TestWrongVerifierIsRefused(t *testing.T) {
	t.Parallel()
	client := testserver.Start(t).NewClient()
	request := client.GrantConsent(url.Values{"email": {workEmail}})
	request.CodeVerifier = oauth2.GenerateVerifier()

	client.Exchange(request).RequireError(http.StatusBadRequest, openapi.ErrorCodeCodeInvalid)
}

func TestCodeIsSingleUse(t *testing.T) {
	t.Parallel()
	client := testserver.Start(t).NewClient()
	request := client.GrantConsent(url.Values{"email": {workEmail}})
	require.Equal(t, http.StatusOK, client.Exchange(request).Status)

	client.Exchange(request).RequireError(http.StatusBadRequest, openapi.ErrorCodeCodeInvalid)
}

func TestCodeExpiresAfterFiveMinutes(t *testing.T) {
	t.Parallel()
	api := testserver.Start(t)
	client := api.NewClient()
	request := client.GrantConsent(url.Values{"email": {workEmail}})
	api.AdvanceClock(5*time.Minute + time.Second)

	client.Exchange(request).RequireError(http.StatusBadRequest, openapi.ErrorCodeCodeInvalid)
}

func TestGoogleCodeFromAnotherConsentIsRefused(t *testing.T) {
	t.Parallel()
	client := testserver.Start(t).NewClient()
	verifier := oauth2.GenerateVerifier()
	callbackURL := client.SubmitConsent(client.StartConsent(testserver.ReturnURL, verifier), url.Values{"email": {workEmail}})
	otherConsent := client.StartConsent(testserver.ReturnURL, oauth2.GenerateVerifier())
	otherCode := client.SubmitConsent(otherConsent, url.Values{"email": {personalEmail}}).Query().Get("code")
	callbackURL.RawQuery = url.Values{"state": {callbackURL.Query().Get("state")}, "code": {otherCode}}.Encode()
	code := client.FinishConsent(callbackURL).Query().Get("code")

	actual := client.Exchange(openapi.ConnectRequest{Code: code, CodeVerifier: verifier})

	actual.RequireError(http.StatusBadRequest, openapi.ErrorCodeCodeInvalid)
}

func TestUntickedScopeCountsAsRefusedConsent(t *testing.T) {
	t.Parallel()
	client := testserver.Start(t).NewClient()

	for _, scope := range []string{fakegoogle.ScopeEvents, fakegoogle.ScopeCalendarList, fakegoogle.ScopeTasks} {
		request := client.GrantConsent(url.Values{"email": {workEmail}, "deny": {scope}})

		client.Exchange(request).RequireError(http.StatusForbidden, openapi.ErrorCodeConsentIncomplete)
	}
}

func TestConsentWithoutARefreshTokenKeepsTheStoredOne(t *testing.T) {
	t.Parallel()
	api := testserver.Start(t)
	client, accountID := api.SignIn(workEmail)
	verifier := oauth2.GenerateVerifier()
	started := client.StartConsent(testserver.ReturnURL, verifier)
	consentURL := started.GetLocation()
	query := consentURL.Query()
	query.Del("access_type")
	consentURL.RawQuery = query.Encode()
	started.Header.Set("Location", consentURL.String())
	code := client.FinishConsent(client.SubmitConsent(started, url.Values{"email": {workEmail}})).Query().Get("code")

	actual := client.Exchange(openapi.ConnectRequest{Code: code, CodeVerifier: verifier})

	actual.RequireError(http.StatusForbidden, openapi.ErrorCodeConsentIncomplete)
	require.NoError(t, api.Google.ExpireAccessTokens(workEmail))
	assert.Equal(t, http.StatusOK, client.Sync(accountID).Status)
}

func TestSixthAccountIsRefused(t *testing.T) {
	t.Parallel()
	client := testserver.Start(t).NewClient()
	connectFiveAccounts(client)

	actual := client.Exchange(client.GrantConsent(url.Values{"email": {"user6@example.com"}}))

	actual.RequireError(http.StatusConflict, openapi.ErrorCodeAccountLimitReached)
}

func TestAccountCanReconnectAtTheLimit(t *testing.T) {
	t.Parallel()
	client := testserver.Start(t).NewClient()
	connectFiveAccounts(client)

	actual := client.Exchange(client.GrantConsent(url.Values{"email": {"user1@example.com"}}))

	assert.Equal(t, http.StatusOK, actual.Status)
}

func TestReconnectWithADifferentAccountAddsNothing(t *testing.T) {
	t.Parallel()
	api := testserver.Start(t)
	_, personalID := api.SignIn(personalEmail)
	client, workID := api.SignIn(workEmail)
	request := client.GrantConsent(url.Values{"email": {personalEmail}})
	request.ExpectedAccountID = workID

	client.Exchange(request).RequireError(http.StatusConflict, openapi.ErrorCodeAccountMismatch)

	client.Sync(personalID).RequireError(http.StatusUnauthorized, openapi.ErrorCodeAccountNeedsReauth)
}

func TestGoogleOutageDuringTheExchangeIsReportedAsUnavailable(t *testing.T) {
	t.Parallel()
	api := testserver.Start(t)
	client := api.NewClient()
	request := client.GrantConsent(url.Values{"email": {workEmail}})
	require.NoError(t, api.Google.AddFault(workEmail, fakegoogle.Fault{Status: http.StatusServiceUnavailable, Path: "/token"}))

	client.Exchange(request).RequireError(http.StatusServiceUnavailable, openapi.ErrorCodeUpstreamUnavailable)
}
