package session_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daybraid/server/dev/testserver"
	"daybraid/server/internal/openapi"
)

const (
	email = "work@example.com"
	day   = 24 * time.Hour
)

func listGroups(client *testserver.Client) testserver.Response {
	return client.SendJSON(http.MethodGet, "/groups", nil)
}

func TestTokenIsNotRenewedOnItsFirstDay(t *testing.T) {
	t.Parallel()
	client, _ := testserver.Start(t).SignIn(email)

	assert.Empty(t, listGroups(client).Header.Get("X-Session-Token"))
}

func TestSessionInUseOutlivesItsFirstToken(t *testing.T) {
	t.Parallel()
	api := testserver.Start(t)
	client, _ := api.SignIn(email)
	api.AdvanceClock(100 * day)

	client.SessionToken = listGroups(client).Header.Get("X-Session-Token")
	api.AdvanceClock(100 * day)

	assert.Equal(t, http.StatusOK, listGroups(client).Status)
}

func TestIdleSessionExpiresAfter180Days(t *testing.T) {
	t.Parallel()
	api := testserver.Start(t)
	client, _ := api.SignIn(email)

	api.AdvanceClock(180 * day)

	listGroups(client).RequireError(http.StatusUnauthorized, openapi.ErrorCodeSessionInvalid)
}

func TestTokenSignedWithAnotherSecretIsRefused(t *testing.T) {
	t.Parallel()
	api := testserver.Start(t)
	replicaClient, _ := api.StartReplica(testserver.Options{Environment: map[string]string{"SESSION_SECRET": "another secret"}}).SignIn(email)
	client := api.NewClient()
	client.SessionToken = replicaClient.SessionToken

	listGroups(client).RequireError(http.StatusUnauthorized, openapi.ErrorCodeSessionInvalid)
}

func TestSignOutRevokesTheToken(t *testing.T) {
	t.Parallel()
	client, _ := testserver.Start(t).SignIn(email)

	require.Equal(t, http.StatusNoContent, client.SendJSON(http.MethodDelete, "/session", nil).Status)

	listGroups(client).RequireError(http.StatusUnauthorized, openapi.ErrorCodeSessionInvalid)
}

func TestSignOutDeletesTheRefreshTokens(t *testing.T) {
	t.Parallel()
	api := testserver.Start(t)
	client, _ := api.SignIn(email)

	client.SendJSON(http.MethodDelete, "/session", nil)

	assert.Zero(t, api.CountRows("session_accounts"))
}

func TestDatabaseFailureDoesNotSignThePhoneOut(t *testing.T) {
	t.Parallel()
	api := testserver.Start(t)
	client, _ := api.SignIn(email)
	_, err := api.ConnectToDatabase().Exec(t.Context(), "ALTER TABLE sessions RENAME TO unavailable")
	require.NoError(t, err)

	listGroups(client).RequireError(http.StatusInternalServerError, openapi.ErrorCodeInternal)
}
