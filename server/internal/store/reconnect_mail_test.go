package store_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daybraid/server/dev/testdatabase"
	"daybraid/server/internal/store"
)

// refuseTokenAndClaimMail reports whether the refusal of the session's token made a mail due.
func refuseTokenAndClaimMail(t *testing.T, database *store.Store, sessionID string) bool {
	t.Helper()
	row, err := database.GetSessionAccount(t.Context(), sessionID, "work")
	require.NoError(t, err)
	require.NoError(t, database.MarkNeedsReauth(t.Context(), row))
	_, err = database.ClaimReconnectMail(t.Context(), "work")
	if err != nil {
		require.ErrorIs(t, err, store.ErrNotFound)
	}
	return err == nil
}

func TestNoMailIsDueForAWorkingAccount(t *testing.T) {
	t.Parallel()
	database := testdatabase.OpenStore(t)
	testdatabase.CreateSession(t, database, "work")

	_, err := database.ClaimReconnectMail(t.Context(), "work")

	assert.ErrorIs(t, err, store.ErrNotFound)
}

func TestOneMailCoversEveryPhoneOfTheAccount(t *testing.T) {
	t.Parallel()
	database := testdatabase.OpenStore(t)
	firstPhone := testdatabase.CreateSession(t, database, "work")
	secondPhone := testdatabase.CreateSession(t, database, "work")
	require.True(t, refuseTokenAndClaimMail(t, database, firstPhone))

	assert.False(t, refuseTokenAndClaimMail(t, database, secondPhone))
}

func TestRevocationAfterAReconnectGetsItsOwnMail(t *testing.T) {
	t.Parallel()
	database := testdatabase.OpenStore(t)
	sessionID := testdatabase.CreateSession(t, database, "work")
	connected, err := database.GetSessionAccount(t.Context(), sessionID, "work")
	require.NoError(t, err)
	require.True(t, refuseTokenAndClaimMail(t, database, sessionID))

	require.NoError(t, database.SaveSessionAccount(t.Context(), connected, 1))

	assert.True(t, refuseTokenAndClaimMail(t, database, sessionID))
}
