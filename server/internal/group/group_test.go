package group_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daybraid/server/dev/testdatabase"
	"daybraid/server/internal/apierror"
	"daybraid/server/internal/group"
	"daybraid/server/internal/openapi"
	"daybraid/server/internal/store"
)

const groupID = "11111111-1111-4111-8111-111111111111"

var createdAt = time.Date(2027, 1, 10, 9, 0, 0, 0, time.UTC)

type fixture struct {
	t        *testing.T
	database *store.Store
	service  *group.Service
}

func newFixture(t *testing.T) fixture {
	t.Parallel()
	database := testdatabase.OpenStore(t)
	return fixture{t: t, database: database, service: group.NewService(database, time.Now)}
}

func newGroup(name string, updatedAfter time.Duration) openapi.Group {
	return openapi.Group{ID: groupID, Name: name, Color: "#336699", CreatedAt: createdAt, UpdatedAt: createdAt.Add(updatedAfter)}
}

func newTombstone(updatedAfter time.Duration) openapi.Group {
	tombstone := newGroup("Launch", updatedAfter)
	tombstone.Deleted = true
	return tombstone
}

func (f fixture) createSession(accountIDs ...string) string {
	return testdatabase.CreateSession(f.t, f.database, accountIDs...)
}

func (f fixture) saveGroups(sessionID string, groups ...openapi.Group) {
	require.NoError(f.t, f.service.SaveGroups(f.t.Context(), sessionID, groups))
}

func (f fixture) grantGroup(sessionID, accountID string) {
	require.NoError(f.t, f.service.GrantGroup(f.t.Context(), sessionID, accountID, groupID))
}

func (f fixture) listGroups(sessionID string) []openapi.Group {
	groups, err := f.service.ListGroups(f.t.Context(), sessionID)
	require.NoError(f.t, err)
	return groups
}

func TestSessionSeesTheGroupThatItCreated(t *testing.T) {
	f := newFixture(t)
	sessionID := f.createSession("work")

	f.saveGroups(sessionID, newGroup("Launch", 0))

	assert.Equal(t, []openapi.Group{newGroup("Launch", 0)}, f.listGroups(sessionID))
}

func TestGrantedGroupReturnsAfterSignOutAndReconnect(t *testing.T) {
	f := newFixture(t)
	sessionID := f.createSession("work")
	f.saveGroups(sessionID, newGroup("Launch", 0))
	f.grantGroup(sessionID, "work")

	require.NoError(t, f.database.DeleteSession(t.Context(), sessionID))

	assert.Equal(t, []openapi.Group{newGroup("Launch", 0)}, f.listGroups(f.createSession("work")))
}

func TestWorkOnlySessionDoesNotSeeAGroupUsedOnlyByThePersonalAccount(t *testing.T) {
	f := newFixture(t)
	sessionID := f.createSession("work", "personal")
	f.saveGroups(sessionID, newGroup("Job search", 0))

	f.grantGroup(sessionID, "personal")

	assert.Empty(t, f.listGroups(f.createSession("work")))
}

func TestAssigningAnotherSessionsGroupIDGrantsNothing(t *testing.T) {
	f := newFixture(t)
	f.saveGroups(f.createSession("personal"), newGroup("Job search", 0))
	otherSessionID := f.createSession("work")

	f.grantGroup(otherSessionID, "work")

	assert.Empty(t, f.listGroups(otherSessionID))
}

func TestSessionCannotChangeAGroupThatItCannotSee(t *testing.T) {
	f := newFixture(t)
	sessionID := f.createSession("personal")
	f.saveGroups(sessionID, newGroup("Launch", 0))

	f.saveGroups(f.createSession("work"), newTombstone(time.Hour))

	assert.Equal(t, []openapi.Group{newGroup("Launch", 0)}, f.listGroups(sessionID))
}

// createRevokedSession returns a session whose token for the work account Google has refused.
func (f fixture) createRevokedSession() string {
	sessionID := f.createSession("work")
	row, err := f.database.GetSessionAccount(f.t.Context(), sessionID, "work")
	require.NoError(f.t, err)
	require.NoError(f.t, f.database.MarkNeedsReauth(f.t.Context(), row))
	return sessionID
}

func TestRevokedSessionDoesNotSeeTheAccountsGroups(t *testing.T) {
	f := newFixture(t)
	lostPhone, newPhone := f.createRevokedSession(), f.createSession("work")

	f.saveGroups(newPhone, newGroup("Launch", 0))
	f.grantGroup(newPhone, "work")

	assert.Empty(t, f.listGroups(lostPhone))
}

func TestRevokedSessionCannotRenameTheAccountsGroups(t *testing.T) {
	f := newFixture(t)
	creator := f.createSession("work")
	f.saveGroups(creator, newGroup("Launch", 0))
	f.grantGroup(creator, "work")

	f.saveGroups(f.createRevokedSession(), newGroup("Relaunch", time.Minute))

	assert.Equal(t, []openapi.Group{newGroup("Launch", 0)}, f.listGroups(creator))
}

func TestGrantThatPrecedesTheBackupApplies(t *testing.T) {
	f := newFixture(t)
	sessionID := f.createSession("work")

	f.grantGroup(sessionID, "work")
	f.saveGroups(sessionID, newGroup("Launch", 0))

	assert.Equal(t, []openapi.Group{newGroup("Launch", 0)}, f.listGroups(f.createSession("work")))
}

func TestGroupIsNotListedBeforeItsBackup(t *testing.T) {
	f := newFixture(t)
	sessionID := f.createSession("work")

	f.grantGroup(sessionID, "work")

	assert.Empty(t, f.listGroups(sessionID))
}

func TestLaterChangeWinsWhicheverArrivesLast(t *testing.T) {
	f := newFixture(t)
	sessionID := f.createSession("work")
	f.saveGroups(sessionID, newGroup("Original", 0))

	f.saveGroups(sessionID, newGroup("Later", 2*time.Hour))
	f.saveGroups(sessionID, newGroup("Earlier", time.Hour))

	assert.Equal(t, []openapi.Group{newGroup("Later", 2*time.Hour)}, f.listGroups(sessionID))
}

func TestDeletedGroupStaysDeletedAfterALaterRename(t *testing.T) {
	f := newFixture(t)
	sessionID := f.createSession("work")
	f.saveGroups(sessionID, newTombstone(0))

	f.saveGroups(sessionID, newGroup("Renamed", time.Hour))

	assert.Equal(t, []openapi.Group{newTombstone(0)}, f.listGroups(sessionID))
}

func TestDeletionAppliesEvenWhenARenameIsLater(t *testing.T) {
	f := newFixture(t)
	sessionID := f.createSession("work")
	f.saveGroups(sessionID, newGroup("Renamed", time.Hour))

	f.saveGroups(sessionID, newTombstone(0))

	assert.Equal(t, []openapi.Group{newTombstone(0)}, f.listGroups(sessionID))
}

func TestNewSessionCanBackUpAnUnassignedGroupOfAnExpiredSession(t *testing.T) {
	f := newFixture(t)
	expiredSessionID := f.createSession("work")
	f.saveGroups(expiredSessionID, newGroup("Launch", 0))
	require.NoError(t, f.database.ExtendSession(t.Context(), expiredSessionID, time.Now().Add(-time.Hour)))
	sessionID := f.createSession("work")

	f.saveGroups(sessionID, newGroup("Launch", 0))

	assert.Equal(t, []openapi.Group{newGroup("Launch", 0)}, f.listGroups(sessionID))
}

func TestNameWithANullCharacterIsRefused(t *testing.T) {
	f := newFixture(t)

	err := f.service.SaveGroups(t.Context(), f.createSession("work"), []openapi.Group{newGroup("a\x00b", 0)})

	assert.True(t, apierror.HasCode(err, openapi.ErrorCodeRequestInvalid))
}
