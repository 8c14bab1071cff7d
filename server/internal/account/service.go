// Package account signs Google accounts in to sessions and authorizes requests to Google for them.
package account

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"net/url"
	"time"

	lru "github.com/hashicorp/golang-lru/v2"
	"golang.org/x/oauth2"
	"golang.org/x/oauth2/google"
	"golang.org/x/sync/singleflight"
	"google.golang.org/api/idtoken"
	"google.golang.org/api/option"

	"daybraid/server/internal/encryption"
	"daybraid/server/internal/session"
	"daybraid/server/internal/store"
)

const (
	oauthRequestTimeout       = 10 * time.Second
	maxCachedAccessTokenCount = 20_000
)

// Config holds the OAuth client and what the Service needs from its environment.
type Config struct {
	ClientID      string
	ClientSecret  string
	EncryptionKey string
	// Transport carries every request to Google.
	Transport http.RoundTripper
	// IsReturnURLAllowed reports whether a sealed code may be delivered to returnURL.
	IsReturnURLAllowed func(returnURL *url.URL) bool
	// GetConsentURLs returns the URLs for a browser that reached the server as host.
	GetConsentURLs func(host string) ConsentURLs
	Now            func() time.Time
}

// Service manages the accounts of sessions.
type Service struct {
	config   Config
	store    *store.Store
	sessions *session.Service

	oauthClient      *http.Client
	idTokenValidator *idtoken.Validator

	stateCipher        *encryption.Cipher
	codeCipher         *encryption.Cipher
	refreshTokenCipher *encryption.Cipher

	// Both are keyed by the encrypted refresh token, which is unique to a row and changes on reconnect.
	accessTokens *lru.Cache[string, *oauth2.Token]
	refreshes    singleflight.Group

	reauthListeners []func(ctx context.Context, accountID string)
}

// NewService returns a Service. It does not contact Google.
func NewService(ctx context.Context, config Config, database *store.Store, sessions *session.Service) (*Service, error) {
	oauthClient := &http.Client{Transport: config.Transport, Timeout: oauthRequestTimeout}
	idTokenValidator, validatorErr := idtoken.NewValidator(ctx, option.WithHTTPClient(oauthClient))
	stateCipher, stateErr := encryption.NewCipher(config.EncryptionKey, "consent state")
	codeCipher, codeErr := encryption.NewCipher(config.EncryptionKey, "authorization code")
	refreshTokenCipher, refreshTokenErr := encryption.NewCipher(config.EncryptionKey, "refresh token")
	accessTokens, cacheErr := lru.New[string, *oauth2.Token](maxCachedAccessTokenCount)
	if err := errors.Join(validatorErr, stateErr, codeErr, refreshTokenErr, cacheErr); err != nil {
		return nil, fmt.Errorf("create account service: %w", err)
	}
	return &Service{
		config:             config,
		store:              database,
		sessions:           sessions,
		oauthClient:        oauthClient,
		idTokenValidator:   idTokenValidator,
		stateCipher:        stateCipher,
		codeCipher:         codeCipher,
		refreshTokenCipher: refreshTokenCipher,
		accessTokens:       accessTokens,
	}, nil
}

// OnNeedsReauth adds a listener for Google's refusal of a refresh token. Call it before serving.
func (s *Service) OnNeedsReauth(listener func(ctx context.Context, accountID string)) {
	s.reauthListeners = append(s.reauthListeners, listener)
}

// Disconnect deletes the session's refresh token for accountID. It revokes nothing in Google, where
// revoking one token would end the account's access on every other phone.
func (s *Service) Disconnect(ctx context.Context, sessionID, accountID string) error {
	if err := s.store.DeleteSessionAccount(ctx, sessionID, accountID); err != nil {
		return fmt.Errorf("delete session account: %w", err)
	}
	return nil
}

func (s *Service) newOAuthConfig() *oauth2.Config {
	return &oauth2.Config{ClientID: s.config.ClientID, ClientSecret: s.config.ClientSecret, Endpoint: google.Endpoint}
}

// withOAuthClient returns a context that makes the oauth2 package use the Service's transport.
func (s *Service) withOAuthClient(ctx context.Context) context.Context {
	return context.WithValue(ctx, oauth2.HTTPClient, s.oauthClient)
}

// getOAuthErrorCode returns the RFC 6749 error code in err, or "" for any other error.
func getOAuthErrorCode(err error) string {
	if retrieveError, ok := errors.AsType[*oauth2.RetrieveError](err); ok {
		return retrieveError.ErrorCode
	}
	return ""
}
