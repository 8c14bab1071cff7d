// Package session issues and verifies session tokens. A token is a JWT that names a row in the
// sessions table, so deleting the row revokes it.
package session

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"

	"daybraid/server/internal/apierror"
	"daybraid/server/internal/openapi"
	"daybraid/server/internal/store"
)

const (
	// Google also expires a refresh token after six idle months.
	idleLifetime    = 180 * 24 * time.Hour
	renewalInterval = 24 * time.Hour
)

var errInvalid = apierror.New(openapi.ErrorCodeSessionInvalid, "the session token is missing, expired or revoked")

// Session is an authenticated phone.
type Session struct {
	ID string
	// Token is the token that the phone should hold from now on.
	Token string
}

// Service manages sessions.
type Service struct {
	store  *store.Store
	secret []byte
	now    func() time.Time
}

// NewService returns a Service that signs tokens with secret.
func NewService(database *store.Store, secret string, now func() time.Time) *Service {
	return &Service{store: database, secret: []byte(secret), now: now}
}

// Create starts a session with no accounts.
func (s *Service) Create(ctx context.Context) (Session, error) {
	now := s.now()
	row := store.Session{ID: uuid.NewString(), CreatedAt: now, ExpiresAt: now.Add(idleLifetime)}
	if err := s.store.CreateSession(ctx, row); err != nil {
		return Session{}, fmt.Errorf("create session: %w", err)
	}
	return s.issueToken(row.ID, now)
}

// Authenticate returns the session that token names, with a new token when this one is more than
// renewalInterval old. A database failure is not session_invalid, which would sign the phone out.
func (s *Service) Authenticate(ctx context.Context, token string) (Session, error) {
	var claims jwt.RegisteredClaims
	_, err := jwt.ParseWithClaims(token, &claims, func(*jwt.Token) (any, error) { return s.secret, nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Name}),
		jwt.WithExpirationRequired(),
		jwt.WithTimeFunc(s.now))
	if err != nil {
		return Session{}, errInvalid
	}

	sessionID := claims.Subject
	if err := s.CheckActive(ctx, sessionID); err != nil {
		return Session{}, err
	}

	now := s.now()
	if claims.ExpiresAt.Sub(now) > idleLifetime-renewalInterval {
		return Session{ID: sessionID, Token: token}, nil
	}
	if err := s.store.ExtendSession(ctx, sessionID, now.Add(idleLifetime)); err != nil {
		return Session{}, fmt.Errorf("extend session: %w", err)
	}
	return s.issueToken(sessionID, now)
}

// CheckActive returns session_invalid when the session is expired or revoked.
func (s *Service) CheckActive(ctx context.Context, sessionID string) error {
	row, err := s.store.GetSession(ctx, sessionID)
	if err != nil && !errors.Is(err, store.ErrNotFound) {
		return fmt.Errorf("get session: %w", err)
	}
	if err != nil || !row.ExpiresAt.After(s.now()) {
		return errInvalid
	}
	return nil
}

// Revoke ends the session and deletes its refresh tokens.
func (s *Service) Revoke(ctx context.Context, sessionID string) error {
	if err := s.store.DeleteSession(ctx, sessionID); err != nil {
		return fmt.Errorf("delete session: %w", err)
	}
	return nil
}

func (s *Service) issueToken(sessionID string, now time.Time) (Session, error) {
	claims := jwt.RegisteredClaims{Subject: sessionID, ExpiresAt: jwt.NewNumericDate(now.Add(idleLifetime))}
	token, err := jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString(s.secret)
	if err != nil {
		return Session{}, fmt.Errorf("sign session token: %w", err)
	}
	return Session{ID: sessionID, Token: token}, nil
}
