package account

import (
	"cmp"
	"fmt"
	"net/url"
	"strings"
	"time"

	"golang.org/x/oauth2"
	"google.golang.org/api/calendar/v3"
	"google.golang.org/api/tasks/v1"

	"daybraid/server/internal/apierror"
	"daybraid/server/internal/openapi"
)

// CallbackPath is the path of the redirect URI that is registered with Google.
const CallbackPath = "/oauth/google/callback"

const (
	appScheme     = "daybraid"
	stateLifetime = 30 * time.Minute
	codeLifetime  = 5 * time.Minute
)

// requiredScopes can each be unticked on Google's consent page.
var requiredScopes = []string{calendar.CalendarEventsScope, calendar.CalendarCalendarlistReadonlyScope, tasks.TasksScope}

// ConsentURLs are the two addresses that a browser visits during consent.
type ConsentURLs struct {
	ConsentPage string
	Callback    string
}

// consentState travels sealed through Google as the state parameter, so any replica can finish.
type consentState struct {
	ReturnURL     string
	AppState      string
	CodeChallenge string
	CallbackURL   string
	ExpiresAt     time.Time
}

// authorizationCode travels sealed through the app, and is useless without the PKCE verifier.
type authorizationCode struct {
	GoogleCode    string
	CodeChallenge string
	CallbackURL   string
	ExpiresAt     time.Time
}

// IsAppURL reports whether returnURL opens the installed app.
func IsAppURL(returnURL *url.URL) bool {
	return returnURL.Scheme == appScheme
}

// StartConsent returns the URL of Google's consent page for a browser that reached the server as host.
func (s *Service) StartConsent(host string, params openapi.StartGoogleConsentParams) (string, error) {
	returnURL, err := url.Parse(params.RedirectURI)
	if err != nil || strings.ContainsAny(params.RedirectURI, "?#") || !s.config.IsReturnURLAllowed(returnURL) {
		return "", apierror.New(openapi.ErrorCodeRequestInvalid, "redirect_uri is not an allowed return URL")
	}

	urls := s.config.GetConsentURLs(host)
	state, err := s.stateCipher.SealJSON(consentState{
		ReturnURL:     params.RedirectURI,
		AppState:      params.State,
		CodeChallenge: params.CodeChallenge,
		CallbackURL:   urls.Callback,
		ExpiresAt:     s.config.Now().Add(stateLifetime),
	})
	if err != nil {
		return "", fmt.Errorf("seal consent state: %w", err)
	}

	options := []oauth2.AuthCodeOption{
		oauth2.AccessTypeOffline,
		// Without prompt=consent, Google issues a refresh token on the first consent only.
		oauth2.SetAuthURLParam("prompt", "consent select_account"),
		// The nonce returns in the ID token and ties Google's code to this challenge.
		oauth2.SetAuthURLParam("nonce", params.CodeChallenge),
	}
	if params.LoginHint != "" {
		options = append(options, oauth2.SetAuthURLParam("login_hint", params.LoginHint))
	}
	config := s.newOAuthConfig()
	config.Endpoint.AuthURL = urls.ConsentPage
	config.RedirectURL = urls.Callback
	config.Scopes = append([]string{"openid", "email"}, requiredScopes...)
	return config.AuthCodeURL(state, options...), nil
}

// FinishConsent returns the app's return URL with its state and either a sealed code or an error.
func (s *Service) FinishConsent(params openapi.FinishGoogleConsentParams) (string, error) {
	var state consentState
	if err := s.stateCipher.OpenJSON(params.State, &state); err != nil {
		return "", apierror.New(openapi.ErrorCodeRequestInvalid, "state was not issued by this server")
	}

	query := url.Values{"state": {state.AppState}}
	switch {
	case params.Error != "" || params.Code == "":
		query.Set("error", cmp.Or(params.Error, "server_error"))
	case s.config.Now().After(state.ExpiresAt):
		query.Set("error", "consent_expired")
	default:
		code, err := s.codeCipher.SealJSON(authorizationCode{
			GoogleCode:    params.Code,
			CodeChallenge: state.CodeChallenge,
			CallbackURL:   state.CallbackURL,
			ExpiresAt:     s.config.Now().Add(codeLifetime),
		})
		if err != nil {
			return "", fmt.Errorf("seal authorization code: %w", err)
		}
		query.Set("code", code)
	}
	return state.ReturnURL + "?" + query.Encode(), nil
}
