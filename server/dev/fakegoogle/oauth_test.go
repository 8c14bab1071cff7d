package fakegoogle_test

import (
	"net/http"
	"net/http/httptest"
	"net/url"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/oauth2"
	"google.golang.org/api/idtoken"
	"google.golang.org/api/option"

	"daybraid/server/dev/fakegoogle"
)

const verifier = "a-verifier-of-at-least-forty-three-characters"

// handlerTransport answers every request from a handler, without a connection.
type handlerTransport struct{ handler http.Handler }

func (h handlerTransport) RoundTrip(request *http.Request) (*http.Response, error) {
	recorder := httptest.NewRecorder()
	h.handler.ServeHTTP(recorder, request)
	return recorder.Result(), nil
}

func (f *fixture) getConfig() *oauth2.Config {
	return &oauth2.Config{
		ClientID:     fakegoogle.ClientID,
		ClientSecret: fakegoogle.ClientSecret,
		RedirectURL:  f.origin + "/callback",
		Scopes:       []string{"openid", "email", fakegoogle.ScopeEvents, fakegoogle.ScopeTasks},
		Endpoint:     oauth2.Endpoint{AuthURL: f.origin + fakegoogle.AuthPath, TokenURL: f.origin + fakegoogle.TokenPath, AuthStyle: oauth2.AuthStyleInParams},
	}
}

func (f *fixture) requestConsent(method string, form url.Values) *httptest.ResponseRecorder {
	address := f.getConfig().AuthCodeURL("state", oauth2.AccessTypeOffline, oauth2.S256ChallengeOption(verifier))
	request := httptest.NewRequest(method, address, strings.NewReader(form.Encode()))
	request.Header.Set("Content-Type", "application/x-www-form-urlencoded")
	recorder := httptest.NewRecorder()
	f.google.ServeHTTP(recorder, request)
	return recorder
}

// submitConsent returns the query of the redirect.
func (f *fixture) submitConsent(t *testing.T, form url.Values) url.Values {
	t.Helper()
	location, err := url.Parse(f.requestConsent(http.MethodPost, form).Header().Get("Location"))
	require.NoError(t, err)
	return location.Query()
}

func (f *fixture) signIn(t *testing.T, deniedScopes ...string) *oauth2.Token {
	t.Helper()
	code := f.submitConsent(t, url.Values{"email": {email}, "deny": deniedScopes}).Get("code")
	token, err := f.getConfig().Exchange(t.Context(), code, oauth2.VerifierOption(verifier))
	require.NoError(t, err)
	f.useClient(t, oauth2.NewClient(t.Context(), oauth2.StaticTokenSource(token)))
	return token
}

func (f *fixture) refreshToken(t *testing.T, token *oauth2.Token) (*oauth2.Token, error) {
	t.Helper()
	return f.getConfig().TokenSource(t.Context(), &oauth2.Token{RefreshToken: token.RefreshToken}).Token()
}

func getErrorCode(t *testing.T, err error) string {
	t.Helper()
	var refusal *oauth2.RetrieveError
	require.ErrorAs(t, err, &refusal)
	return refusal.ErrorCode
}

func TestTheIDTokenValidatesAgainstTheCerts(t *testing.T) {
	f := newFixture(t, fakegoogle.User{HostedDomain: "example.com"})
	validator, err := idtoken.NewValidator(t.Context(), option.WithHTTPClient(&http.Client{Transport: handlerTransport{f.google}}))
	require.NoError(t, err)

	payload, err := validator.Validate(t.Context(), f.signIn(t).Extra("id_token").(string), fakegoogle.ClientID)

	require.NoError(t, err)
	assert.Equal(t, email, payload.Claims["email"])
	assert.Equal(t, "example.com", payload.Claims["hd"])
}

func TestOnlyTheFirstConsentYieldsARefreshToken(t *testing.T) {
	f := newFixture(t, fakegoogle.User{})

	assert.NotEmpty(t, f.signIn(t).RefreshToken)
	assert.Empty(t, f.signIn(t).RefreshToken)
}

func TestAWrongVerifierIsAnInvalidGrant(t *testing.T) {
	f := newFixture(t, fakegoogle.User{})
	code := f.submitConsent(t, url.Values{"email": {email}}).Get("code")

	_, err := f.getConfig().Exchange(t.Context(), code, oauth2.VerifierOption("wrong"))

	assert.Equal(t, "invalid_grant", getErrorCode(t, err))
}

func TestAReusedCodeIsAnInvalidGrant(t *testing.T) {
	f := newFixture(t, fakegoogle.User{})
	code := f.submitConsent(t, url.Values{"email": {email}}).Get("code")
	_, err := f.getConfig().Exchange(t.Context(), code, oauth2.VerifierOption(verifier))
	require.NoError(t, err)

	_, err = f.getConfig().Exchange(t.Context(), code, oauth2.VerifierOption(verifier))

	assert.Equal(t, "invalid_grant", getErrorCode(t, err))
}

func TestAnUntickedScopeFailsOnlyItsService(t *testing.T) {
	f := newFixture(t, fakegoogle.User{})

	token := f.signIn(t, fakegoogle.ScopeTasks)

	assert.NotContains(t, token.Extra("scope"), fakegoogle.ScopeTasks)
	assert.Equal(t, "403 insufficientPermissions", getRefusal(t, f.tasks.Tasklists.List().Do))
	assert.Equal(t, "owner", requireResult(t, f.events.List("primary").Do).AccessRole)
}

func TestAnExpiredAccessTokenCanBeRefreshed(t *testing.T) {
	f := newFixture(t, fakegoogle.User{})
	token := f.signIn(t)
	require.NoError(t, f.google.ExpireAccessTokens(email))
	assert.Equal(t, "401 authError", getRefusal(t, f.tasks.Tasklists.List().Do))

	refreshed, err := f.refreshToken(t, token)

	require.NoError(t, err)
	f.useClient(t, oauth2.NewClient(t.Context(), oauth2.StaticTokenSource(refreshed)))
	assert.Len(t, requireResult(t, f.tasks.Tasklists.List().Do).Items, 1)
}

func TestRevocationInvalidatesTheRefreshToken(t *testing.T) {
	f := newFixture(t, fakegoogle.User{})
	token := f.signIn(t)
	require.NoError(t, f.google.RevokeAccess(email))

	_, err := f.refreshToken(t, token)

	assert.Equal(t, "invalid_grant", getErrorCode(t, err))
}

func TestCancelRedirectsWithAccessDenied(t *testing.T) {
	f := newFixture(t, fakegoogle.User{})

	assert.Equal(t, url.Values{"error": {"access_denied"}, "state": {"state"}}, f.submitConsent(t, url.Values{"action": {"cancel"}}))
}

func TestTheConsentPageOffersListedUsers(t *testing.T) {
	f := newFixture(t, fakegoogle.User{Listed: true})

	assert.Contains(t, f.requestConsent(http.MethodGet, nil).Body.String(), `value="noor@example.com" checked`)
}

func TestAnUnknownEmailKeepsTheConsentPageOpen(t *testing.T) {
	f := newFixture(t, fakegoogle.User{})

	page := f.requestConsent(http.MethodPost, url.Values{"other_email": {"sam@example.com"}}).Body.String()

	assert.Contains(t, page, `value="sam@example.com"`)
	assert.Contains(t, page, "find that account")
}
