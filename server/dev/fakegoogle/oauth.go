package fakegoogle

import (
	"cmp"
	"net/http"
	"net/url"
	"slices"
	"strings"
	"time"

	"golang.org/x/oauth2"
)

const (
	codePrefix         = "4/"
	accessTokenPrefix  = "ya29."
	refreshTokenPrefix = "1//"

	codeLifetime         = 10 * time.Minute
	accessTokenLifetime  = time.Hour
	maxRefreshTokenCount = 100
)

var errInvalidGrant = newError(http.StatusBadRequest, "invalid_grant", "Token has been expired or revoked.")

// credential is the content of a code, an access token or a refresh token. Tokens describe
// themselves, so that a connected test login outlasts a restart of the fake.
type credential struct {
	Email    string
	Scopes   []string
	IssuedAt time.Time
	Nonce    string
}

func newCredential(email string, scopes []string) credential {
	return credential{Email: email, Scopes: scopes, IssuedAt: time.Now(), Nonce: newOpaqueID()}
}

// parseCredential returns the zero credential, which names no user, for a malformed token.
func parseCredential(prefix, token string) credential {
	var parsed credential
	if encoded, ok := strings.CutPrefix(token, prefix); !ok || decodeToken(encoded, &parsed) != nil {
		return credential{}
	}
	return parsed
}

// grant is what a user has allowed the client.
type grant struct {
	hasConsented            bool
	accessTokensValidAfter  time.Time
	refreshTokensValidAfter time.Time
	refreshTokenIssueTimes  []time.Time
	// authorizations holds the consent page's query for each unused code.
	authorizations map[string]url.Values
}

type tokenResponse struct {
	AccessToken  string `json:"access_token"`
	ExpiresIn    int    `json:"expires_in"`
	TokenType    string `json:"token_type"`
	Scope        string `json:"scope"`
	RefreshToken string `json:"refresh_token,omitempty"`
	IDToken      string `json:"id_token,omitempty"`
}

// RevokeAccess invalidates the user's access tokens, refresh tokens and codes.
func (s *Server) RevokeAccess(email string) error {
	return s.withUser(email, func(u *user) {
		u.grant = grant{accessTokensValidAfter: time.Now(), refreshTokensValidAfter: time.Now()}
	})
}

// ExpireAccessTokens makes the user's access tokens answer 401. Refresh tokens stay valid.
func (s *Server) ExpireAccessTokens(email string) error {
	return s.withUser(email, func(u *user) { u.grant.accessTokensValidAfter = time.Now() })
}

func (g *grant) checkAccessToken(token credential, acceptedScopes []string) error {
	if !token.IssuedAt.After(g.accessTokensValidAfter) || time.Since(token.IssuedAt) > accessTokenLifetime {
		return errAuth
	}
	if !slices.ContainsFunc(token.Scopes, func(scope string) bool { return slices.Contains(acceptedScopes, scope) }) {
		return errInsufficientScope
	}
	return nil
}

func (u *user) issueCode(authorization url.Values, scopes []string) string {
	code := codePrefix + encodeToken(newCredential(u.email, scopes))
	if u.grant.authorizations == nil {
		u.grant.authorizations = map[string]url.Values{}
	}
	u.grant.authorizations[code] = authorization
	return code
}

func (u *user) issueRefreshToken(scopes []string) string {
	token := newCredential(u.email, scopes)
	u.grant.refreshTokenIssueTimes = append(u.grant.refreshTokenIssueTimes, token.IssuedAt)
	if issueTimes := u.grant.refreshTokenIssueTimes; len(issueTimes) > maxRefreshTokenCount {
		u.grant.refreshTokensValidAfter, u.grant.refreshTokenIssueTimes = issueTimes[0], issueTimes[1:]
	}
	return refreshTokenPrefix + encodeToken(token)
}

func (u *user) issueAccessToken(scopes []string) tokenResponse {
	return tokenResponse{
		AccessToken: accessTokenPrefix + encodeToken(newCredential(u.email, scopes)),
		ExpiresIn:   int(accessTokenLifetime.Seconds()) - 1,
		TokenType:   "Bearer",
		Scope:       strings.Join(scopes, " "),
	}
}

func (s *Server) serveToken(w http.ResponseWriter, r *http.Request) {
	c, handler, err := s.readTokenCall(r)
	if err != nil {
		newErrorResponse(r, err).write(w)
		return
	}
	s.serveCall(w, c, handler)
}

func (s *Server) readTokenCall(r *http.Request) (*call, apiHandler, error) {
	c, err := readCall(r)
	if err != nil {
		return nil, nil, err
	}
	form, err := url.ParseQuery(string(c.body))
	if err != nil {
		return nil, nil, newError(http.StatusBadRequest, "invalid_request", err.Error())
	}
	clientID, clientSecret, _ := r.BasicAuth()
	if cmp.Or(clientID, form.Get("client_id")) != ClientID {
		return nil, nil, newError(http.StatusUnauthorized, "unauthorized_client", "Unauthorized")
	}
	if cmp.Or(clientSecret, form.Get("client_secret")) != ClientSecret {
		return nil, nil, newError(http.StatusUnauthorized, "invalid_client", "Unauthorized")
	}

	var presented credential
	var handler apiHandler
	switch grantType := form.Get("grant_type"); grantType {
	case "authorization_code":
		presented = parseCredential(codePrefix, form.Get("code"))
		handler = func(c *call) (any, error) { return c.user.exchangeCode(presented, form) }
	case "refresh_token":
		presented = parseCredential(refreshTokenPrefix, form.Get("refresh_token"))
		handler = func(c *call) (any, error) { return c.user.refreshAccessToken(presented) }
	default:
		return nil, nil, newError(http.StatusBadRequest, "unsupported_grant_type", "Invalid grant_type: "+grantType)
	}
	if c.user, err = s.findUser(presented.Email); err != nil {
		return nil, nil, errInvalidGrant
	}
	return c, handler, nil
}

func (u *user) exchangeCode(code credential, form url.Values) (any, error) {
	authorization, isUnused := u.grant.authorizations[form.Get("code")]
	delete(u.grant.authorizations, form.Get("code"))
	if !isUnused || time.Since(code.IssuedAt) > codeLifetime || !matchesChallenge(authorization, form.Get("code_verifier")) {
		return nil, errInvalidGrant
	}
	if form.Get("redirect_uri") != authorization.Get("redirect_uri") {
		return nil, newError(http.StatusBadRequest, "redirect_uri_mismatch", "Bad Request")
	}

	tokens := u.issueAccessToken(code.Scopes)
	isConsentPrompted := slices.Contains(strings.Fields(authorization.Get("prompt")), "consent")
	if authorization.Get("access_type") == "offline" && (isConsentPrompted || !u.grant.hasConsented) {
		tokens.RefreshToken = u.issueRefreshToken(code.Scopes)
	}
	u.grant.hasConsented = true
	if !slices.Contains(code.Scopes, scopeOpenID) {
		return tokens, nil
	}
	var err error
	tokens.IDToken, err = u.signIDToken(code.Scopes, authorization.Get("nonce"))
	return tokens, err
}

func matchesChallenge(authorization url.Values, verifier string) bool {
	if authorization.Get("code_challenge_method") == "S256" {
		verifier = oauth2.S256ChallengeFromVerifier(verifier)
	}
	return authorization.Get("code_challenge") == verifier
}

func (u *user) refreshAccessToken(refreshToken credential) (any, error) {
	if !refreshToken.IssuedAt.After(u.grant.refreshTokensValidAfter) {
		return nil, errInvalidGrant
	}
	return u.issueAccessToken(refreshToken.Scopes), nil
}
