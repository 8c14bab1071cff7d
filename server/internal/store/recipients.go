package store

import (
	"context"
	"time"

	"gorm.io/gorm"
)

// ListAccountRecipients returns the ids of the sessions, other than originSessionID, that are
// authorized for accountID.
func (s *Store) ListAccountRecipients(ctx context.Context, originSessionID, accountID string, now time.Time) ([]string, error) {
	return s.listOtherSessionIDs(ctx, originSessionID, now, gorm.Expr(
		"SELECT session_id FROM session_accounts WHERE account_id = ? AND status = ?", accountID, AccountActive))
}

// ListGroupRecipients returns the ids of the other sessions that can see one of groupIDs. It
// ignores a group that originSessionID cannot change.
func (s *Store) ListGroupRecipients(ctx context.Context, originSessionID string, groupIDs []string, now time.Time) ([]string, error) {
	// Comparing as text tolerates an operation's malformed group id.
	return s.listOtherSessionIDs(ctx, originSessionID, now, gorm.Expr(`
		WITH changed AS (SELECT id, creator_session_id FROM groups WHERE id::text IN ? AND ?)
		SELECT creator_session_id FROM changed
		UNION
		SELECT session_id FROM changed
			JOIN group_grants ON group_id = changed.id
			JOIN session_accounts USING (account_id)
			WHERE status = ?`, groupIDs, isVisibleTo(originSessionID), AccountActive))
}

func (s *Store) listOtherSessionIDs(ctx context.Context, originSessionID string, now time.Time, subquery any) ([]string, error) {
	var sessionIDs []string
	err := s.db.WithContext(ctx).Model(&Session{}).
		Where("id IN (?) AND id::text <> ? AND expires_at > ?", subquery, originSessionID, now).
		Pluck("id", &sessionIDs).Error
	return sessionIDs, err
}
