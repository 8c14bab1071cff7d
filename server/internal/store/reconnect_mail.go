package store

import (
	"context"

	"gorm.io/gorm"
)

func (s *Store) selectUnreportedFailures(ctx context.Context) *gorm.DB {
	return s.db.WithContext(ctx).Model(&SessionAccount{}).Where("status = ? AND NOT is_reconnect_mail_sent", AccountNeedsReauth)
}

// ListAccountsAwaitingMail returns the ids of accounts with a refused token that no mail covers.
func (s *Store) ListAccountsAwaitingMail(ctx context.Context) ([]string, error) {
	var accountIDs []string
	err := s.selectUnreportedFailures(ctx).Distinct().Pluck("account_id", &accountIDs).Error
	return accountIDs, err
}

// ClaimReconnectMail returns the account if its mail is due, and ErrNotFound otherwise. The mail
// covers all of the account's current tokens, since one revocation ends them on every phone.
func (s *Store) ClaimReconnectMail(ctx context.Context, accountID string) (Account, error) {
	var account Account
	if err := s.db.WithContext(ctx).Take(&account, "id = ?", accountID).Error; err != nil {
		return Account{}, err
	}
	result := s.db.WithContext(ctx).Model(&SessionAccount{}).
		Where("account_id = ? AND NOT is_reconnect_mail_sent", accountID).
		Where("EXISTS (?)", s.selectUnreportedFailures(ctx).Where("account_id = ?", accountID)).
		Update("is_reconnect_mail_sent", true)
	if result.Error == nil && result.RowsAffected == 0 {
		return Account{}, ErrNotFound
	}
	return account, result.Error
}

// ReleaseReconnectMail makes the account's mail due again, after it could not be sent.
func (s *Store) ReleaseReconnectMail(ctx context.Context, accountID string) error {
	return s.db.WithContext(ctx).Model(&SessionAccount{}).
		Where("account_id = ? AND status = ?", accountID, AccountNeedsReauth).
		Update("is_reconnect_mail_sent", false).Error
}
