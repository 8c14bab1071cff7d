package store

import (
	"context"

	"gorm.io/gorm"
)

// ReconnectMail covers all of an account's tokens, since one revocation ends them on every phone.
type ReconnectMail struct {
	Account                Account
	encryptedRefreshTokens [][]byte
}

func (s *Store) selectUnreportedFailures(ctx context.Context) *gorm.DB {
	return s.db.WithContext(ctx).Model(&SessionAccount{}).Where("status = ? AND NOT is_reconnect_mail_sent", AccountNeedsReauth)
}

// ListAccountsAwaitingMail returns the ids of accounts with a refused token that no mail covers.
func (s *Store) ListAccountsAwaitingMail(ctx context.Context) ([]string, error) {
	var accountIDs []string
	err := s.selectUnreportedFailures(ctx).Distinct().Pluck("account_id", &accountIDs).Error
	return accountIDs, err
}

// GetDueReconnectMail returns the account's mail, or ErrNotFound when none is due.
func (s *Store) GetDueReconnectMail(ctx context.Context, accountID string) (ReconnectMail, error) {
	var rows []SessionAccount
	err := s.db.WithContext(ctx).Joins("Account").
		Where("EXISTS (?)", s.selectUnreportedFailures(ctx).Where("account_id = ?", accountID)).
		Find(&rows, "account_id = ?", accountID).Error
	if err != nil {
		return ReconnectMail{}, err
	}
	if len(rows) == 0 {
		return ReconnectMail{}, ErrNotFound
	}
	mail := ReconnectMail{Account: rows[0].Account}
	for _, row := range rows {
		mail.encryptedRefreshTokens = append(mail.encryptedRefreshTokens, row.EncryptedRefreshToken)
	}
	return mail, nil
}

// MarkReconnectMailSent records that mail covers its tokens. A token from a later reconnect is not
// among them, so its refusal gets a mail of its own.
func (s *Store) MarkReconnectMailSent(ctx context.Context, mail ReconnectMail) error {
	return s.db.WithContext(ctx).Model(&SessionAccount{}).
		Where("account_id = ? AND encrypted_refresh_token IN ?", mail.Account.ID, mail.encryptedRefreshTokens).
		Update("is_reconnect_mail_sent", true).Error
}
