package store_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daybraid/server/dev/testdatabase"
	"daybraid/server/internal/store"
)

const day = 24 * time.Hour

// purgeFixture holds one session, which expires in an hour, with the account "work".
type purgeFixture struct {
	*store.Store
	t           *testing.T
	databaseURL string
	sessionID   string
}

func newPurgeFixture(t *testing.T) purgeFixture {
	t.Helper()
	databaseURL := testdatabase.CreateDatabase(t)
	database := testdatabase.OpenStoreAt(t, databaseURL)
	return purgeFixture{database, t, databaseURL, testdatabase.CreateSession(t, database, "work")}
}

// purgeAndCountRows purges as if elapsed had passed, and returns the row count of each table.
func (f purgeFixture) purgeAndCountRows(elapsed time.Duration, tables ...string) []int {
	require.NoError(f.t, f.Purge(f.t.Context(), time.Now().Add(elapsed)))
	rowCounts := make([]int, len(tables))
	for index, table := range tables {
		rowCounts[index] = testdatabase.CountRows(f.t, f.databaseURL, table)
	}
	return rowCounts
}

func TestPurgeDeletesASessionsRowsOnlyOnceItHasExpired(t *testing.T) {
	t.Parallel()
	f := newPurgeFixture(t)
	require.NoError(t, f.SaveGroups(t.Context(), f.sessionID, []store.Group{{ID: uuid.NewString(), Name: "Launch"}}, time.Now()))
	tables := []string{"sessions", "session_accounts", "accounts", "groups"}

	assert.Equal(t, []int{1, 1, 1, 1}, f.purgeAndCountRows(0, tables...))
	assert.Equal(t, []int{0, 0, 0, 0}, f.purgeAndCountRows(day, tables...))
}

func TestPurgeKeepsAnAssignedGroupForTheAccountsNextSignIn(t *testing.T) {
	t.Parallel()
	f := newPurgeFixture(t)
	require.NoError(t, f.GrantGroup(t.Context(), f.sessionID, "work", uuid.NewString(), time.Now()))

	assert.Equal(t, []int{0, 1, 1}, f.purgeAndCountRows(day, "sessions", "groups", "group_grants"))
}

func TestPurgeKeepsItemMetadataForTheAccountsNextSignIn(t *testing.T) {
	t.Parallel()
	f := newPurgeFixture(t)
	require.NoError(t, f.SaveItemMetadata(t.Context(), store.ItemMetadata{AccountID: "work", SourceID: "birthdays", RemoteID: "event", Priority: 1}))

	assert.Equal(t, []int{0, 1}, f.purgeAndCountRows(day, "sessions", "item_metadata"))
}

func TestPurgeDeletesAnOperationRecordAfter90Days(t *testing.T) {
	t.Parallel()
	f := newPurgeFixture(t)
	require.NoError(t, f.SaveOperationRecord(t.Context(), store.OperationRecord{AccountID: "work", OperationID: uuid.NewString()}))

	assert.Equal(t, []int{1}, f.purgeAndCountRows(89*day, "operation_records"))
	assert.Equal(t, []int{0}, f.purgeAndCountRows(91*day, "operation_records"))
}

func TestPurgeDeletesOnlyExpiredChannels(t *testing.T) {
	t.Parallel()
	f := newPurgeFixture(t)
	require.NoError(t, f.SaveWatchChannel(t.Context(), store.WatchChannel{SourceID: "calendar", AccountID: "work", ExpiresAt: time.Now().Add(time.Minute)}))

	assert.Equal(t, []int{1}, f.purgeAndCountRows(0, "watch_channels"))
	assert.Equal(t, []int{0}, f.purgeAndCountRows(2*time.Minute, "watch_channels"))
}
