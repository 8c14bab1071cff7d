package store

import (
	"context"
	"database/sql"
	"fmt"
	"time"

	"gorm.io/gorm"
)

// A phone that repeats an operation later than this may create its task a second time.
const operationRecordLifetime = 90 * 24 * time.Hour

// Purge deletes expired sessions with their refresh tokens, old idempotency records, and the rows
// that nothing can reach any more. An account with groups or item metadata stays, because those
// return when it signs in again.
func (s *Store) Purge(ctx context.Context, now time.Time) error {
	statements := []func(tx *gorm.DB) *gorm.DB{
		func(tx *gorm.DB) *gorm.DB { return tx.Delete(&Session{}, "expires_at <= ?", now) },
		func(tx *gorm.DB) *gorm.DB {
			return tx.Delete(&OperationRecord{}, "created_at < ?", now.Add(-operationRecordLifetime))
		},
		func(tx *gorm.DB) *gorm.DB { return tx.Delete(&WatchChannel{}, "expires_at <= ?", now) },
		func(tx *gorm.DB) *gorm.DB {
			return tx.Delete(&Group{}, "creator_session_id IS NULL AND NOT EXISTS (SELECT FROM group_grants WHERE group_id = groups.id)")
		},
		func(tx *gorm.DB) *gorm.DB {
			return tx.Delete(&Account{}, `NOT EXISTS (SELECT FROM session_accounts WHERE account_id = accounts.id)
				AND NOT EXISTS (SELECT FROM group_grants WHERE account_id = accounts.id)
				AND NOT EXISTS (SELECT FROM item_metadata WHERE account_id = accounts.id)
				AND NOT EXISTS (SELECT FROM operation_records WHERE account_id = accounts.id)`)
		},
	}
	for _, execute := range statements {
		// At this isolation level, a concurrent sign-in fails the statement instead of losing its rows.
		err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error { return execute(tx).Error },
			&sql.TxOptions{Isolation: sql.LevelRepeatableRead})
		if err != nil {
			return fmt.Errorf("purge: %w", err)
		}
	}
	return nil
}
