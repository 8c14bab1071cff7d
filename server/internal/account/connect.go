package account

import (
	"context"
	"crypto/sha256"
	"encoding/hex"
	"errors"
	"fmt"
	"slices"
	"strings"

	"golang.org/x/oauth2"

	"daybraid/server/internal/apierror"
	"daybraid/server/internal/openapi"
	"daybraid/server/internal/session"
	"daybraid/server/internal/store"
)

const (
	maxAccountCount    = 5
	accountIDByteCount = 16
)

var (
	googleIssuers = []string{"https://accounts.google.com", "accounts.google.com"}

	errCodeInvalid       = apierror.New(openapi.ErrorCodeCodeInvalid, "code is expired, used, or does not match codeVerifier")
	errGoogleUnavailable = apierror.New(openapi.ErrorCodeUpstreamUnavailable, "Google did not complete the sign-in")
)

type identity struct {
	account         store.Account
	hasHostedDomain bool
}

// Connect exchanges a sealed code and adds its account to current, or to a new session when current
// is the zero Session.
func (s *Service) Connect(ctx context.Context, current session.Session, request openapi.ConnectRequest) (openapi.ConnectResponse, error) {
	token, user, err := s.exchangeCode(ctx, request)
	if err != nil {
		return openapi.ConnectResponse{}, err
	}
	if request.ExpectedAccountID != "" && request.ExpectedAccountID != user.account.ID {
		return openapi.ConnectResponse{}, apierror.New(openapi.ErrorCodeAccountMismatch, "the chosen account is not expectedAccountId")
	}
	if !hasOfflineAccess(token) {
		return openapi.ConnectResponse{}, apierror.New(openapi.ErrorCodeConsentIncomplete, "offline access to calendars and tasks was not granted")
	}

	isNewSession := current.ID == ""
	if isNewSession {
		if current, err = s.sessions.Create(ctx); err != nil {
			return openapi.ConnectResponse{}, err
		}
	}
	if err := s.saveAuthorization(ctx, current.ID, user.account, token); err != nil {
		return openapi.ConnectResponse{}, err
	}
	return openapi.ConnectResponse{
		AccountID:       user.account.ID,
		Email:           user.account.Email,
		HasHostedDomain: user.hasHostedDomain,
		SessionToken:    current.Token,
		IsNewSession:    isNewSession,
	}, nil
}

// exchangeCode checks the PKCE verifier and redeems Google's code. A code is single-use, so the
// exchange is never retried.
func (s *Service) exchangeCode(ctx context.Context, request openapi.ConnectRequest) (*oauth2.Token, identity, error) {
	var code authorizationCode
	if err := s.codeCipher.OpenJSON(request.Code, &code); err != nil {
		return nil, identity{}, errCodeInvalid
	}
	if s.config.Now().After(code.ExpiresAt) || oauth2.S256ChallengeFromVerifier(request.CodeVerifier) != code.CodeChallenge {
		return nil, identity{}, errCodeInvalid
	}

	config := s.newOAuthConfig()
	config.RedirectURL = code.CallbackURL
	token, err := config.Exchange(s.withOAuthClient(ctx), code.GoogleCode)
	if getOAuthErrorCode(err) == "invalid_grant" {
		return nil, identity{}, errCodeInvalid
	}
	if err != nil {
		return nil, identity{}, fmt.Errorf("%w: exchange code: %w", errGoogleUnavailable, err)
	}
	user, err := s.verifyIDToken(ctx, token, code.CodeChallenge)
	return token, user, err
}

func (s *Service) verifyIDToken(ctx context.Context, token *oauth2.Token, expectedNonce string) (identity, error) {
	idToken, _ := token.Extra("id_token").(string)
	payload, err := s.idTokenValidator.Validate(ctx, idToken, s.config.ClientID)
	if err != nil {
		return identity{}, fmt.Errorf("%w: validate ID token: %w", errGoogleUnavailable, err)
	}
	email, _ := payload.Claims["email"].(string)
	if !slices.Contains(googleIssuers, payload.Issuer) || payload.Subject == "" || email == "" {
		return identity{}, fmt.Errorf("%w: ID token has an unexpected iss, or no sub or email", errGoogleUnavailable)
	}
	if payload.Claims["nonce"] != expectedNonce {
		return identity{}, errCodeInvalid
	}
	hostedDomain, _ := payload.Claims["hd"].(string)
	return identity{
		account:         store.Account{ID: deriveAccountID(payload.Subject), Email: email},
		hasHostedDomain: hostedDomain != "",
	}, nil
}

func (s *Service) saveAuthorization(ctx context.Context, sessionID string, account store.Account, token *oauth2.Token) error {
	row := store.SessionAccount{
		SessionID:             sessionID,
		AccountID:             account.ID,
		Account:               account,
		EncryptedRefreshToken: s.refreshTokenCipher.Encrypt(token.RefreshToken, account.ID),
		Status:                store.AccountActive,
	}
	err := s.store.SaveSessionAccount(ctx, row, maxAccountCount)
	if errors.Is(err, store.ErrAccountLimit) {
		return apierror.New(openapi.ErrorCodeAccountLimitReached, "a session holds at most %d accounts", maxAccountCount)
	}
	if err != nil {
		return fmt.Errorf("save session account: %w", err)
	}
	s.cacheAccessToken(row, token)
	return nil
}

// hasOfflineAccess reports whether token has every required scope and a refresh token. Refusing one
// without a refresh token keeps an empty value from replacing the stored one.
func hasOfflineAccess(token *oauth2.Token) bool {
	scopeList, _ := token.Extra("scope").(string)
	grantedScopes := strings.Fields(scopeList)
	for _, scope := range requiredScopes {
		if !slices.Contains(grantedScopes, scope) {
			return false
		}
	}
	return token.RefreshToken != ""
}

// deriveAccountID depends on subject alone, because property keys in Google contain the id and must
// outlive any key rotation or database.
func deriveAccountID(subject string) string {
	digest := sha256.Sum256([]byte("daybraid account:" + subject))
	return hex.EncodeToString(digest[:accountIDByteCount])
}
