package store

import (
	"context"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// WatchChannel is the Google channel that reports the changes of one calendar.
type WatchChannel struct {
	SourceID  string `gorm:"primaryKey"`
	AccountID string
	// ChannelID is empty when Google supports no channel for the calendar.
	ChannelID  string
	ResourceID string
	// TokenHash is the SHA-256 of the channel's token, in hexadecimal.
	TokenHash string
	ExpiresAt time.Time
}

// withoutActiveAuthorization selects the channels of accounts that no phone can sync.
func withoutActiveAuthorization(db *gorm.DB) *gorm.DB {
	return db.Where(`NOT EXISTS (SELECT FROM session_accounts
		WHERE session_accounts.account_id = watch_channels.account_id AND status = ?)`, AccountActive)
}

// GetWatchChannel returns the channel with channelID, or ErrNotFound.
func (s *Store) GetWatchChannel(ctx context.Context, channelID string) (WatchChannel, error) {
	var channel WatchChannel
	err := s.db.WithContext(ctx).Take(&channel, "channel_id = ?", channelID).Error
	return channel, err
}

// ListWatchChannels returns the rows of those sourceIDs that have one.
func (s *Store) ListWatchChannels(ctx context.Context, sourceIDs []string) ([]WatchChannel, error) {
	var channels []WatchChannel
	err := s.db.WithContext(ctx).Find(&channels, "source_id IN ?", sourceIDs).Error
	return channels, err
}

// SaveWatchChannel inserts or replaces the row of channel's source.
func (s *Store) SaveWatchChannel(ctx context.Context, channel WatchChannel) error {
	return s.db.WithContext(ctx).Clauses(clause.OnConflict{UpdateAll: true}).Create(&channel).Error
}

// DeleteWatchChannels deletes all rows of accountID.
func (s *Store) DeleteWatchChannels(ctx context.Context, accountID string) error {
	return s.db.WithContext(ctx).Delete(&WatchChannel{}, "account_id = ?", accountID).Error
}

// DeleteUnusedWatchChannels deletes and returns the rows of accountID, unless a phone can sync it.
func (s *Store) DeleteUnusedWatchChannels(ctx context.Context, accountID string) ([]WatchChannel, error) {
	var channels []WatchChannel
	err := s.db.WithContext(ctx).Clauses(clause.Returning{}).Scopes(withoutActiveAuthorization).
		Delete(&channels, "account_id = ?", accountID).Error
	return channels, err
}
