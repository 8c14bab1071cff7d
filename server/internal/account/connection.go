package account

import (
	"context"
	"crypto/sha256"
	"errors"
	"fmt"
	"net/http"

	"daybraid/server/internal/apierror"
	"daybraid/server/internal/openapi"
	"daybraid/server/internal/store"
)

var errNeedsReauth = apierror.New(openapi.ErrorCodeAccountNeedsReauth, "the account must be connected again")

// Authorization is a session's encrypted refresh token for an account.
type Authorization = store.SessionAccount

// AuthorizationID identifies an Authorization. It changes when the account is connected again.
type AuthorizationID [sha256.Size]byte

// Connection is one session's access to one Google account.
type Connection struct {
	SessionID       string
	AccountID       string
	Email           string
	AuthorizationID AuthorizationID
	// HTTPClient authorizes requests to Google and refreshes the access token once on a 401. When
	// Google refuses the refresh token, it fails with an error that wraps account_needs_reauth.
	HTTPClient *http.Client
}

// GetConnection is a request's only way to Google. It returns account_needs_reauth when the
// session does not hold accountID or Google has refused its refresh token.
func (s *Service) GetConnection(ctx context.Context, sessionID, accountID string) (Connection, error) {
	row, err := s.store.GetSessionAccount(ctx, sessionID, accountID)
	if err != nil && !errors.Is(err, store.ErrNotFound) {
		return Connection{}, fmt.Errorf("get session account: %w", err)
	}
	if err != nil || row.Status != store.AccountActive {
		return Connection{}, errNeedsReauth
	}
	return Connection{
		SessionID:       sessionID,
		AccountID:       accountID,
		Email:           row.Account.Email,
		AuthorizationID: sha256.Sum256(row.EncryptedRefreshToken),
		HTTPClient:      s.NewHTTPClient(row),
	}, nil
}

// ListAuthorizations returns the authorizations that the session holds.
func (s *Service) ListAuthorizations(ctx context.Context, sessionID string) ([]Authorization, error) {
	authorizations, err := s.store.ListSessionAccounts(ctx, sessionID)
	if err != nil {
		return nil, fmt.Errorf("list session accounts: %w", err)
	}
	return authorizations, nil
}

// NewHTTPClient returns the client that Connection describes, even when authorization has been
// deleted. Only the cleanup after a disconnect calls it directly.
func (s *Service) NewHTTPClient(authorization Authorization) *http.Client {
	return &http.Client{
		Transport: &authorizingTransport{service: s, row: authorization},
		// Following a redirect would send the access token to its target.
		CheckRedirect: func(*http.Request, []*http.Request) error { return http.ErrUseLastResponse },
	}
}

type authorizingTransport struct {
	service *Service
	row     store.SessionAccount
}

func (t *authorizingTransport) RoundTrip(request *http.Request) (*http.Response, error) {
	accessToken, err := t.service.getAccessToken(request.Context(), t.row, "")
	if err != nil {
		if request.Body != nil {
			_ = request.Body.Close()
		}
		return nil, err
	}
	response, err := t.service.config.Transport.RoundTrip(cloneWithToken(request, accessToken))
	isRepeatable := request.Body == nil || request.GetBody != nil
	if err != nil || response.StatusCode != http.StatusUnauthorized || !isRepeatable {
		return response, err
	}
	_ = response.Body.Close()
	return t.repeatWithNewToken(request, accessToken)
}

func (t *authorizingTransport) repeatWithNewToken(request *http.Request, rejectedToken string) (*http.Response, error) {
	accessToken, err := t.service.getAccessToken(request.Context(), t.row, rejectedToken)
	if err != nil {
		return nil, err
	}
	repeated := cloneWithToken(request, accessToken)
	if request.Body != nil {
		if repeated.Body, err = request.GetBody(); err != nil {
			return nil, err
		}
	}
	return t.service.config.Transport.RoundTrip(repeated)
}

func cloneWithToken(request *http.Request, accessToken string) *http.Request {
	clone := request.Clone(request.Context())
	clone.Header.Set("Authorization", "Bearer "+accessToken)
	return clone
}
