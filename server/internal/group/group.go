// Package group backs up the names and colors of groups, so that they return after a reinstall.
//
// A session sees the groups that it created, and those that an operation assigned to an item in one
// of its accounts. A group id found in Google grants nothing.
package group

import (
	"context"
	"fmt"
	"slices"
	"strings"
	"time"

	"daybraid/server/internal/apierror"
	"daybraid/server/internal/openapi"
	"daybraid/server/internal/store"
)

// Service reads and writes groups on behalf of a session.
type Service struct {
	store *store.Store
	now   func() time.Time
}

// NewService returns a Service that reads the current time from now.
func NewService(database *store.Store, now func() time.Time) *Service {
	return &Service{store: database, now: now}
}

// ListGroups returns the groups that the session can see, tombstones included.
func (s *Service) ListGroups(ctx context.Context, sessionID string) ([]openapi.Group, error) {
	rows, err := s.store.ListGroups(ctx, sessionID)
	if err != nil {
		return nil, fmt.Errorf("list groups: %w", err)
	}
	groups := make([]openapi.Group, len(rows))
	for index, row := range rows {
		groups[index] = openapi.Group{
			ID:        row.ID,
			Name:      row.Name,
			Color:     row.Color,
			Archived:  row.Archived,
			Deleted:   row.Deleted,
			CreatedAt: row.CreatedAt.UTC(),
			UpdatedAt: row.UpdatedAt.UTC(),
		}
	}
	return groups, nil
}

// SaveGroups stores the session's changes, as PUT /groups describes.
func (s *Service) SaveGroups(ctx context.Context, sessionID string, groups []openapi.Group) error {
	rows := make([]store.Group, len(groups))
	for index, group := range groups {
		// PostgreSQL's text type cannot hold U+0000.
		if strings.ContainsRune(group.Name, 0) {
			return apierror.New(openapi.ErrorCodeRequestInvalid, "groups[%d].name contains U+0000", index)
		}
		rows[index] = store.Group{
			ID:        group.ID,
			Name:      group.Name,
			Color:     group.Color,
			Archived:  group.Archived,
			Deleted:   group.Deleted,
			CreatedAt: group.CreatedAt,
			UpdatedAt: group.UpdatedAt,
		}
	}
	// A fixed order of row locks keeps two phones' batches from deadlocking.
	slices.SortStableFunc(rows, func(a, b store.Group) int { return strings.Compare(a.ID, b.ID) })
	if err := s.store.SaveGroups(ctx, sessionID, rows, s.now()); err != nil {
		return fmt.Errorf("save groups: %w", err)
	}
	return nil
}

// GrantGroup records that the session assigned groupID to an item in accountID. It is idempotent,
// and grants nothing when the session cannot see the group.
func (s *Service) GrantGroup(ctx context.Context, sessionID, accountID, groupID string) error {
	if err := s.store.GrantGroup(ctx, sessionID, accountID, groupID, s.now()); err != nil {
		return fmt.Errorf("grant group: %w", err)
	}
	return nil
}
