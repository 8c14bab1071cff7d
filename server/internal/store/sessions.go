package store

import (
	"context"
	"time"

	"gorm.io/gorm"
)

// Session is one signed-in phone.
type Session struct {
	ID        string
	CreatedAt time.Time
	ExpiresAt time.Time
}

// CreateSession inserts session.
func (s *Store) CreateSession(ctx context.Context, session Session) error {
	return s.db.WithContext(ctx).Create(&session).Error
}

// GetSession returns the session with sessionID, or ErrNotFound.
func (s *Store) GetSession(ctx context.Context, sessionID string) (Session, error) {
	var session Session
	err := s.db.WithContext(ctx).Take(&session, "id = ?", sessionID).Error
	return session, err
}

// ExtendSession sets the session's expiry to expiresAt.
func (s *Store) ExtendSession(ctx context.Context, sessionID string, expiresAt time.Time) error {
	return s.db.WithContext(ctx).Model(&Session{}).Where("id = ?", sessionID).Update("expires_at", expiresAt).Error
}

// DeleteSession deletes the session, its refresh tokens, and the groups that only it could see.
func (s *Store) DeleteSession(ctx context.Context, sessionID string) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		err := tx.Scopes(withoutGrants).Delete(&Group{}, "creator_session_id = ?", sessionID).Error
		if err != nil {
			return err
		}
		return tx.Delete(&Session{}, "id = ?", sessionID).Error
	})
}
