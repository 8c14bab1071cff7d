package store_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daybraid/server/dev/localdatabase"
	"daybraid/server/dev/testdatabase"
	"daybraid/server/internal/store"
)

func lockKeys(t *testing.T, locker *store.Locker, keys ...string) []string {
	t.Helper()
	lockedKeys, err := locker.TryLock(t.Context(), keys)
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, locker.Unlock(t.Context(), lockedKeys)) })
	return lockedKeys
}

func TestLockerSkipsAKeyThatItAlreadyHolds(t *testing.T) {
	locker := testdatabase.OpenStore(t).NewLocker()
	lockKeys(t, locker, "a")

	assert.Equal(t, []string{"b"}, lockKeys(t, locker, "a", "b"))
}

func TestLockerSkipsAKeyThatAnotherReplicaHolds(t *testing.T) {
	database := testdatabase.OpenStore(t)
	lockKeys(t, database.NewLocker(), "a")

	assert.Equal(t, []string{"b"}, lockKeys(t, database.NewLocker(), "a", "b"))
}

func TestLockerHoldsMoreLocksThanThePoolHasConnections(t *testing.T) {
	database := testdatabase.OpenStore(t)
	locker := database.NewLocker()
	for letter := 'a'; letter <= 'z'; letter++ {
		lockKeys(t, locker, string(letter))
	}

	assert.NoError(t, database.Ping(t.Context()))
}

func TestLockEndsWithItsHoldersConnection(t *testing.T) {
	databaseURL := testdatabase.CreateDatabase(t)
	database := testdatabase.OpenStoreAt(t, databaseURL)
	_, err := database.NewLocker().TryLock(t.Context(), []string{"a"})
	require.NoError(t, err)

	require.NoError(t, localdatabase.TerminateConnections(t.Context(), databaseURL))

	assert.Equal(t, []string{"a"}, lockKeys(t, testdatabase.OpenStoreAt(t, databaseURL).NewLocker(), "a"))
}
