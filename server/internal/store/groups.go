package store

import (
	"context"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// Group is the backup of a group. Its timestamps are the phone's.
type Group struct {
	ID               string
	CreatorSessionID *string
	Name             string
	Color            string
	Archived         bool
	Deleted          bool
	CreatedAt        time.Time `gorm:"autoCreateTime:false"`
	UpdatedAt        time.Time `gorm:"autoUpdateTime:false"`
}

// isVisibleTo matches the groups that the session created or that are granted to one of its active
// accounts. Revoked accounts do not count, since a revocation may mean a lost phone.
func isVisibleTo(sessionID string) clause.Expr {
	return gorm.Expr(`groups.id IN (
		SELECT created.id FROM groups AS created WHERE created.creator_session_id = ?
		UNION
		SELECT group_id FROM group_grants JOIN session_accounts USING (account_id) WHERE session_id = ? AND status = ?
	)`, sessionID, sessionID, AccountActive)
}

// withoutGrants selects the groups that no account has a grant for, tombstones excluded.
func withoutGrants(db *gorm.DB) *gorm.DB {
	return db.Where("NOT deleted AND NOT EXISTS (SELECT FROM group_grants WHERE group_id = groups.id)")
}

// ListGroups returns the groups that the session can see, tombstones included, oldest first.
func (s *Store) ListGroups(ctx context.Context, sessionID string) ([]Group, error) {
	var groups []Group
	err := s.db.WithContext(ctx).Where(isVisibleTo(sessionID)).Where("name <> ''").
		Order("created_at, id").Find(&groups).Error
	return groups, err
}

// SaveGroups inserts new groups as the session's and updates the existing ones that it can see. A
// deletion always applies and is final; any other change applies unless the stored one is later.
func (s *Store) SaveGroups(ctx context.Context, sessionID string, groups []Group, now time.Time) error {
	upsert := clause.OnConflict{
		Columns:   []clause.Column{{Name: "id"}},
		DoUpdates: clause.AssignmentColumns([]string{"name", "color", "archived", "deleted", "created_at", "updated_at"}),
		Where: clause.Where{Exprs: []clause.Expression{
			isVisibleTo(sessionID),
			gorm.Expr("NOT groups.deleted"),
			gorm.Expr("(excluded.deleted OR excluded.updated_at >= groups.updated_at)"),
		}},
	}
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		for _, group := range groups {
			if err := deleteOrphanedGroup(tx, group.ID, now); err != nil {
				return err
			}
			group.CreatorSessionID = &sessionID
			if err := tx.Clauses(upsert).Create(&group).Error; err != nil {
				return err
			}
		}
		return nil
	})
}

// GrantGroup makes groupID visible to every session that holds accountID, provided that sessionID
// can see the group. An unknown groupID is reserved for sessionID, whose backup may arrive later.
func (s *Store) GrantGroup(ctx context.Context, sessionID, accountID, groupID string, now time.Time) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := deleteOrphanedGroup(tx, groupID, now); err != nil {
			return err
		}
		reservation := Group{ID: groupID, CreatorSessionID: &sessionID}
		if err := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&reservation).Error; err != nil {
			return err
		}
		return tx.Exec(`INSERT INTO group_grants (group_id, account_id)
			SELECT id, ? FROM groups WHERE id = ? AND ?
			ON CONFLICT DO NOTHING`, accountID, groupID, isVisibleTo(sessionID)).Error
	})
}

// deleteOrphanedGroup frees the id of a group that no session can see any more, so that a phone
// whose session expired can back the group up again under its new session.
func deleteOrphanedGroup(tx *gorm.DB, groupID string, now time.Time) error {
	return tx.Scopes(withoutGrants).
		Where("NOT EXISTS (SELECT FROM sessions WHERE sessions.id = creator_session_id AND expires_at > ?)", now).
		Delete(&Group{}, "id = ?", groupID).Error
}
