package account_test

import (
	"net/http"
	"net/url"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daybraid/server/dev/fakegoogle"
	"daybraid/server/dev/testserver"
	"daybraid/server/internal/openapi"
)

// listRefreshTokens returns the refresh token of each refresh that Google received for workEmail.
func listRefreshTokens(api *testserver.Server) []string {
	var refreshTokens []string
	for _, request := range api.ListGoogleRequests(workEmail) {
		if form, _ := url.ParseQuery(request.Body); request.Path == fakegoogle.TokenPath && form.Has("refresh_token") {
			refreshTokens = append(refreshTokens, form.Get("refresh_token"))
		}
	}
	return refreshTokens
}

func TestAccessTokenIsReusedAcrossSyncs(t *testing.T) {
	t.Parallel()
	api := testserver.Start(t)
	client, accountID := api.SignIn(workEmail)

	require.Equal(t, http.StatusOK, client.Sync(accountID).Status)
	require.Equal(t, http.StatusOK, client.Sync(accountID).Status)

	assert.Empty(t, listRefreshTokens(api))
}

func TestConcurrentRequestsWithAnExpiredAccessTokenShareOneRefresh(t *testing.T) {
	t.Parallel()
	api := testserver.Start(t)
	client, accountID := api.SignIn(workEmail)
	require.NoError(t, api.Google.ExpireAccessTokens(workEmail))

	actual := testserver.Decode[openapi.SyncResponse](client.Sync(accountID))

	assert.Len(t, actual.Sources, 2)
	assert.Len(t, listRefreshTokens(api), 1)
}

func TestWriteIsRepeatedWithItsBodyAfterARefresh(t *testing.T) {
	t.Parallel()
	api := testserver.Start(t)
	client, accountID := api.SignIn(workEmail)
	request := testserver.NewEventCreate(accountID, testserver.GetCalendarSourceID(workEmail, accountID), "Dentist")
	require.NoError(t, api.Google.AddFault(workEmail, fakegoogle.Fault{Status: http.StatusUnauthorized, Method: http.MethodPost, Path: "/events"}))

	actual := testserver.Decode[openapi.OperationsResponse](client.SendJSON(http.MethodPost, "/ops", request))

	require.Equal(t, openapi.OperationStatusOk, actual.Results[0].Status)
	assert.Equal(t, "Dentist", actual.Results[0].Event.Title)
}

func TestRevokedAccountNeedsReauthWhileTheOtherKeepsWorking(t *testing.T) {
	t.Parallel()
	api := testserver.Start(t)
	client, workID := api.SignIn(workEmail)
	personalID := client.Connect(personalEmail).AccountID

	require.NoError(t, api.Google.RevokeAccess(workEmail))

	client.Sync(workID).RequireError(http.StatusUnauthorized, openapi.ErrorCodeAccountNeedsReauth)
	assert.Equal(t, http.StatusOK, client.Sync(personalID).Status)
}

func TestRefusedRefreshTokenIsNotSentAgain(t *testing.T) {
	t.Parallel()
	api := testserver.Start(t)
	client, accountID := api.SignIn(workEmail)
	client.RevokeAndSync(workEmail, accountID)
	require.NoError(t, api.Google.ClearRequests(workEmail))

	client.Sync(accountID).RequireError(http.StatusUnauthorized, openapi.ErrorCodeAccountNeedsReauth)

	assert.Empty(t, listRefreshTokens(api))
}

func TestReconnectRestoresOnlyThePhoneThatReconnected(t *testing.T) {
	t.Parallel()
	api := testserver.Start(t)
	lostPhone, accountID := api.SignIn(workEmail)
	phone, _ := api.SignIn(workEmail)
	phone.RevokeAndSync(workEmail, accountID)

	phone.Connect(workEmail)

	assert.Equal(t, http.StatusOK, phone.Sync(accountID).Status)
	lostPhone.Sync(accountID).RequireError(http.StatusUnauthorized, openapi.ErrorCodeAccountNeedsReauth)
}

func TestOutageDuringARefreshDoesNotRequireReauth(t *testing.T) {
	t.Parallel()
	api := testserver.Start(t)
	client, accountID := api.SignIn(workEmail)
	require.NoError(t, api.Google.ExpireAccessTokens(workEmail))
	require.NoError(t, api.Google.AddFault(workEmail, fakegoogle.Fault{Status: http.StatusServiceUnavailable, Path: "/token"}))

	assert.NotEqual(t, http.StatusUnauthorized, client.Sync(accountID).Status)
	assert.Equal(t, http.StatusOK, client.Sync(accountID).Status)
}

func TestRefreshTokenIsStoredEncrypted(t *testing.T) {
	t.Parallel()
	api := testserver.Start(t)
	client, accountID := api.SignIn(workEmail)
	require.NoError(t, api.Google.ExpireAccessTokens(workEmail))
	client.Sync(accountID)
	refreshTokens := listRefreshTokens(api)
	require.NotEmpty(t, refreshTokens)

	var stored []byte
	err := api.ConnectToDatabase().QueryRow(t.Context(), "SELECT encrypted_refresh_token FROM session_accounts").Scan(&stored)

	require.NoError(t, err)
	assert.NotContains(t, string(stored), refreshTokens[0])
}

func TestServerWithAnotherEncryptionKeyCannotUseTheRefreshToken(t *testing.T) {
	t.Parallel()
	api := testserver.Start(t)
	client, accountID := api.SignIn(workEmail)
	replicaClient := api.StartReplica(testserver.Options{Environment: map[string]string{"ENCRYPTION_KEY": "another key"}}).NewClient()
	replicaClient.SessionToken = client.SessionToken

	replicaClient.Sync(accountID).RequireError(http.StatusUnauthorized, openapi.ErrorCodeAccountNeedsReauth)
}

func TestDisconnectEndsAccessOnThatPhoneOnly(t *testing.T) {
	t.Parallel()
	api := testserver.Start(t)
	phone, accountID := api.SignIn(workEmail)
	otherPhone, _ := api.SignIn(workEmail)

	require.Equal(t, http.StatusNoContent, phone.SendJSON(http.MethodDelete, "/accounts/"+accountID, nil).Status)

	phone.Sync(accountID).RequireError(http.StatusUnauthorized, openapi.ErrorCodeAccountNeedsReauth)
	assert.Equal(t, http.StatusOK, otherPhone.Sync(accountID).Status)
}
