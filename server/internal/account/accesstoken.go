package account

import (
	"context"
	"fmt"

	"golang.org/x/oauth2"

	"daybraid/server/internal/store"
)

// getAccessToken returns row's cached access token, or a new one when that has expired or equals
// rejectedToken. Concurrent callers share one refresh.
func (s *Service) getAccessToken(ctx context.Context, row store.SessionAccount, rejectedToken string) (string, error) {
	key := string(row.EncryptedRefreshToken)
	if token, ok := s.accessTokens.Get(key); ok && token.Valid() && token.AccessToken != rejectedToken {
		return token.AccessToken, nil
	}

	// The refresh outlives a cancelled caller, since others may be waiting for it.
	refresh := s.refreshes.DoChan(key, func() (any, error) {
		return s.refreshAccessToken(context.WithoutCancel(ctx), row)
	})
	select {
	case <-ctx.Done():
		return "", ctx.Err()
	case result := <-refresh:
		accessToken, _ := result.Val.(string)
		return accessToken, result.Err
	}
}

func (s *Service) refreshAccessToken(ctx context.Context, row store.SessionAccount) (string, error) {
	ctx, cancel := context.WithTimeout(ctx, oauthRequestTimeout)
	defer cancel()

	refreshToken, err := s.refreshTokenCipher.Decrypt(row.EncryptedRefreshToken, row.AccountID)
	if err != nil {
		// The row stays active, so restoring the previous key restores access.
		return "", fmt.Errorf("%w: ENCRYPTION_KEY does not decrypt the refresh token", errNeedsReauth)
	}

	source := s.newOAuthConfig().TokenSource(s.withOAuthClient(ctx), &oauth2.Token{RefreshToken: refreshToken})
	token, err := source.Token()
	// unauthorized_client means that the token was issued to a previous GOOGLE_CLIENT_ID.
	if code := getOAuthErrorCode(err); code == "invalid_grant" || code == "unauthorized_client" {
		if err := s.store.MarkNeedsReauth(ctx, row); err != nil {
			return "", fmt.Errorf("mark account as needing reauthorization: %w", err)
		}
		for _, listener := range s.reauthListeners {
			listener(ctx, row.AccountID)
		}
		return "", errNeedsReauth
	}
	if err != nil {
		return "", fmt.Errorf("refresh access token: %w", err)
	}
	s.cacheAccessToken(row, token)
	return token.AccessToken, nil
}

// cacheAccessToken keeps the access token and its expiry, without the refresh token or ID token.
func (s *Service) cacheAccessToken(row store.SessionAccount, token *oauth2.Token) {
	s.accessTokens.Add(string(row.EncryptedRefreshToken), &oauth2.Token{AccessToken: token.AccessToken, Expiry: token.Expiry})
}
