package testserver

import (
	"net/http"
	"net/url"
	"strings"

	"github.com/stretchr/testify/require"
	"golang.org/x/oauth2"

	"daybraid/server/dev/fakegoogle"
	"daybraid/server/internal/openapi"
)

// The app's parameters for a consent.
const (
	ReturnURL = "daybraid://oauth"
	AppState  = "app-state"
)

// SignIn returns a phone that has connected email, and the account's id.
func (s *Server) SignIn(email string) (*Client, string) {
	s.t.Helper()
	client := s.NewClient()
	return client, client.Connect(email).AccountID
}

// Connect runs the whole sign-in for email and keeps the session.
func (c *Client) Connect(email string) openapi.ConnectResponse {
	c.t.Helper()
	response := Decode[openapi.ConnectResponse](c.Exchange(c.GrantConsent(url.Values{"email": {email}})))
	c.SessionToken = response.SessionToken
	return response
}

// GrantConsent submits form on the consent page, and returns what the app would exchange.
func (c *Client) GrantConsent(form url.Values) openapi.ConnectRequest {
	c.t.Helper()
	verifier := oauth2.GenerateVerifier()
	callbackURL := c.SubmitConsent(c.StartConsent(ReturnURL, verifier), form)
	return openapi.ConnectRequest{Code: c.FinishConsent(callbackURL).Query().Get("code"), CodeVerifier: verifier}
}

// StartConsent requests the authorize route.
func (c *Client) StartConsent(returnURL, verifier string) Response {
	c.t.Helper()
	query := url.Values{
		"redirect_uri":          {returnURL},
		"state":                 {AppState},
		"code_challenge":        {oauth2.S256ChallengeFromVerifier(verifier)},
		"code_challenge_method": {"S256"},
	}
	return c.SendJSON(http.MethodGet, "/oauth/google/authorize?"+query.Encode(), nil)
}

// SubmitConsent posts form to the page that started redirects to, and returns the callback URL. It
// first creates an empty Google user for the form's email, if there is none.
func (c *Client) SubmitConsent(started Response, form url.Values) *url.URL {
	c.t.Helper()
	if email := form.Get("email"); email != "" {
		if _, err := c.server.Google.GetUser(email); err != nil {
			_, err = c.server.Google.CreateUser(fakegoogle.User{Email: email})
			require.NoError(c.t, err)
		}
	}
	request, err := http.NewRequestWithContext(c.t.Context(), http.MethodPost, started.GetLocation().String(), strings.NewReader(form.Encode()))
	require.NoError(c.t, err)
	request.Header.Set("Content-Type", "application/x-www-form-urlencoded")
	return c.Send(request).GetLocation()
}

// FinishConsent visits callbackURL and returns the URL that opens the app.
func (c *Client) FinishConsent(callbackURL *url.URL) *url.URL {
	c.t.Helper()
	return c.SendJSON(http.MethodGet, callbackURL.RequestURI(), nil).GetLocation()
}

// Exchange posts request to /accounts/google.
func (c *Client) Exchange(request openapi.ConnectRequest) Response {
	c.t.Helper()
	return c.SendJSON(http.MethodPost, "/accounts/google", request)
}

// GetLocation returns the target of a redirect.
func (r Response) GetLocation() *url.URL {
	r.t.Helper()
	require.Equal(r.t, http.StatusFound, r.Status, "body: %s", r.Body)
	location, err := url.Parse(r.Header.Get("Location"))
	require.NoError(r.t, err)
	return location
}
