package store_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daybraid/server/dev/testdatabase"
	"daybraid/server/internal/store"
)

func refuseToken(t *testing.T, database *store.Store, sessionID string) {
	t.Helper()
	row, err := database.GetSessionAccount(t.Context(), sessionID, "work")
	require.NoError(t, err)
	require.NoError(t, database.MarkNeedsReauth(t.Context(), row))
}

func reconnectAccount(t *testing.T, database *store.Store, sessionID string) {
	t.Helper()
	row, err := database.GetSessionAccount(t.Context(), sessionID, "work")
	require.NoError(t, err)
	row.EncryptedRefreshToken, row.Status, row.IsReconnectMailSent = []byte("new token"), store.AccountActive, false
	require.NoError(t, database.SaveSessionAccount(t.Context(), row, 1))
}

func getDueMail(t *testing.T, database *store.Store) store.ReconnectMail {
	t.Helper()
	dueMail, err := database.GetDueReconnectMail(t.Context(), "work")
	require.NoError(t, err)
	return dueMail
}

func TestNoMailIsDueForAWorkingAccount(t *testing.T) {
	t.Parallel()
	database := testdatabase.OpenStore(t)
	testdatabase.CreateSession(t, database, "work")

	_, err := database.GetDueReconnectMail(t.Context(), "work")

	assert.ErrorIs(t, err, store.ErrNotFound)
}

func TestOneMailCoversEveryPhoneOfTheAccount(t *testing.T) {
	t.Parallel()
	database := testdatabase.OpenStore(t)
	firstPhone := testdatabase.CreateSession(t, database, "work")
	secondPhone := testdatabase.CreateSession(t, database, "work")
	refuseToken(t, database, firstPhone)
	require.NoError(t, database.MarkReconnectMailSent(t.Context(), getDueMail(t, database)))

	refuseToken(t, database, secondPhone)

	_, err := database.GetDueReconnectMail(t.Context(), "work")
	assert.ErrorIs(t, err, store.ErrNotFound)
}

func TestRevocationAfterAReconnectGetsItsOwnMail(t *testing.T) {
	t.Parallel()
	database := testdatabase.OpenStore(t)
	sessionID := testdatabase.CreateSession(t, database, "work")
	refuseToken(t, database, sessionID)
	require.NoError(t, database.MarkReconnectMailSent(t.Context(), getDueMail(t, database)))
	reconnectAccount(t, database, sessionID)

	refuseToken(t, database, sessionID)

	assert.Equal(t, "work@example.com", getDueMail(t, database).Account.Email)
}

func TestMailDoesNotCoverATokenIssuedWhileItIsSent(t *testing.T) {
	t.Parallel()
	database := testdatabase.OpenStore(t)
	sessionID := testdatabase.CreateSession(t, database, "work")
	refuseToken(t, database, sessionID)
	firstMail := getDueMail(t, database)
	reconnectAccount(t, database, sessionID)
	require.NoError(t, database.MarkReconnectMailSent(t.Context(), firstMail))

	refuseToken(t, database, sessionID)

	assert.Equal(t, "work@example.com", getDueMail(t, database).Account.Email)
}
