package store

import (
	"context"
	"fmt"

	"gorm.io/gorm/clause"
)

// ItemMetadata is the group and priority of an item that cannot hold them in Google.
type ItemMetadata struct {
	AccountID string `gorm:"primaryKey"`
	SourceID  string `gorm:"primaryKey"`
	RemoteID  string `gorm:"primaryKey"`
	GroupID   string
	Priority  int
}

// TableName names the table for GORM.
func (ItemMetadata) TableName() string {
	return "item_metadata"
}

// ListItemMetadata returns the rows of all of the account's sources.
func (s *Store) ListItemMetadata(ctx context.Context, accountID string) ([]ItemMetadata, error) {
	var rows []ItemMetadata
	if err := s.db.WithContext(ctx).Where("account_id = ?", accountID).Find(&rows).Error; err != nil {
		return nil, fmt.Errorf("list item metadata: %w", err)
	}
	return rows, nil
}

// SaveItemMetadata inserts or replaces row.
func (s *Store) SaveItemMetadata(ctx context.Context, row ItemMetadata) error {
	if err := s.db.WithContext(ctx).Clauses(clause.OnConflict{UpdateAll: true}).Create(&row).Error; err != nil {
		return fmt.Errorf("save item metadata: %w", err)
	}
	return nil
}

// DeleteItemMetadata deletes the item's row, if there is one.
func (s *Store) DeleteItemMetadata(ctx context.Context, accountID, sourceID, remoteID string) error {
	err := s.db.WithContext(ctx).
		Where("account_id = ? AND source_id = ? AND remote_id = ?", accountID, sourceID, remoteID).
		Delete(&ItemMetadata{}).Error
	if err != nil {
		return fmt.Errorf("delete item metadata: %w", err)
	}
	return nil
}
