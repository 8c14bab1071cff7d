package store

import (
	"context"
	"errors"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// AccountStatus is the state of an account's authorization in one session.
type AccountStatus string

// The values of AccountStatus.
const (
	AccountActive      AccountStatus = "active"
	AccountNeedsReauth AccountStatus = "needs_reauth"
)

// ErrAccountLimit is returned when a session already holds the maximum number of accounts.
var ErrAccountLimit = errors.New("session account limit reached")

// Account is a Google account, shared by the sessions that hold it.
type Account struct {
	ID    string
	Email string
}

// SessionAccount is the authorization of one account in one session.
type SessionAccount struct {
	SessionID             string `gorm:"primaryKey"`
	AccountID             string `gorm:"primaryKey"`
	Account               Account
	EncryptedRefreshToken []byte
	Status                AccountStatus
	IsReconnectMailSent   bool
}

// GetSessionAccount returns the session's authorization for accountID, or ErrNotFound.
func (s *Store) GetSessionAccount(ctx context.Context, sessionID, accountID string) (SessionAccount, error) {
	var row SessionAccount
	err := s.db.WithContext(ctx).Joins("Account").
		Take(&row, "session_id = ? AND account_id = ?", sessionID, accountID).Error
	return row, err
}

// ListSessionAccounts returns the session's authorizations, without their Account.
func (s *Store) ListSessionAccounts(ctx context.Context, sessionID string) ([]SessionAccount, error) {
	var rows []SessionAccount
	err := s.db.WithContext(ctx).Find(&rows, "session_id = ?", sessionID).Error
	return rows, err
}

// SaveSessionAccount inserts or replaces row and its Account. It returns ErrAccountLimit when the
// session holds maxAccountCount other accounts.
func (s *Store) SaveSessionAccount(ctx context.Context, row SessionAccount, maxAccountCount int) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		// The row lock keeps concurrent sign-ins from passing the count together.
		err := tx.Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate}).
			Take(&Session{}, "id = ?", row.SessionID).Error
		if err != nil {
			return err
		}
		var otherCount int64
		err = tx.Model(&SessionAccount{}).
			Where("session_id = ? AND account_id <> ?", row.SessionID, row.AccountID).Count(&otherCount).Error
		if err != nil {
			return err
		}
		if otherCount >= int64(maxAccountCount) {
			return ErrAccountLimit
		}
		if err := tx.Clauses(clause.OnConflict{UpdateAll: true}).Create(&row.Account).Error; err != nil {
			return err
		}
		return tx.Clauses(clause.OnConflict{UpdateAll: true}).Omit("Account").Create(&row).Error
	})
}

// MarkNeedsReauth records that Google refused row's refresh token. It changes nothing when a
// reconnect has replaced that token in the meantime.
func (s *Store) MarkNeedsReauth(ctx context.Context, row SessionAccount) error {
	return s.db.WithContext(ctx).Model(&SessionAccount{}).
		Where("session_id = ? AND account_id = ?", row.SessionID, row.AccountID).
		Where("encrypted_refresh_token = ?", row.EncryptedRefreshToken).
		Update("status", AccountNeedsReauth).Error
}

// DeleteSessionAccount deletes the session's authorization for accountID, if it has one.
func (s *Store) DeleteSessionAccount(ctx context.Context, sessionID, accountID string) error {
	return s.db.WithContext(ctx).
		Delete(&SessionAccount{}, "session_id = ? AND account_id = ?", sessionID, accountID).Error
}
