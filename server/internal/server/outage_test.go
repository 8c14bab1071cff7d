package server_test

import (
	"net/http"
	"testing"

	"github.com/gofiber/contrib/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daybraid/server/dev/fakegoogle"
	"daybraid/server/dev/localdatabase"
	"daybraid/server/dev/testserver"
	"daybraid/server/internal/openapi"
	"daybraid/server/internal/server"
)

var titleChange = map[string]any{"title": "Pay rent"}

func TestSignInSyncEditsAndDraftsWorkWhileRedisDoesNotAnswer(t *testing.T) {
	t.Parallel()
	api := testserver.StartWithOptions(t, newOptions(t))
	api.RedisProxy.Disconnect()

	client, accountID := api.SignIn(email)
	client.SyncFully(accountID)
	client.CreateTask(email, accountID, titleChange)

	assert.Equal(t, http.StatusOK, createDraft(client, "Pay rent").Status)
}

func TestServerIsReadyWhileRedisDoesNotAnswer(t *testing.T) {
	t.Parallel()
	api := testserver.StartWithOptions(t, newOptions(t))

	api.RedisProxy.Disconnect()

	assert.Equal(t, http.StatusNoContent, api.NewClient().SendJSON(http.MethodGet, "/health/ready", nil).Status)
}

func TestPhonesOnOneReplicaGetLiveUpdatesWhileRedisDoesNotAnswer(t *testing.T) {
	t.Parallel()
	api := testserver.StartWithOptions(t, newOptions(t))
	api.RedisProxy.Disconnect()
	editor, accountID := api.SignIn(email)
	socket := api.SignInAndOpenSocket(email)

	editor.CreateTask(email, accountID, titleChange)

	assert.Equal(t, accountID, socket.Receive().AccountID)
}

func TestServerStartsWithoutRedis(t *testing.T) {
	t.Parallel()
	missingSocketURL := "unix://" + t.TempDir() + "/redis.sock"
	api := testserver.StartWithOptions(t, testserver.Options{Environment: map[string]string{"REDIS_URL": missingSocketURL}})

	client, accountID := api.SignIn(email)

	assert.Equal(t, http.StatusOK, client.Sync(accountID).Status)
}

func TestJobEnqueuedDuringARedisOutageRunsAfterIt(t *testing.T) {
	t.Parallel()
	api := testserver.StartWithOptions(t, newOptions(t))
	client, accountID := api.SignIn(email)
	api.RedisProxy.Disconnect()
	client.SyncFully(accountID)

	api.RedisProxy.Restore()

	testserver.WaitUntil(t, "the channel is open", func() bool { return len(api.ListChannels(email)) == 1 })
}

func TestEditDuringARedisOutageReachesTheOtherReplicaAfterIt(t *testing.T) {
	t.Parallel()
	api := testserver.StartWithOptions(t, newOptions(t))
	editor, accountID := api.SignIn(email)
	socket := api.StartReplica(testserver.Options{}).SignInAndOpenSocket(email)
	api.RedisProxy.Disconnect()
	editor.CreateTask(email, accountID, titleChange)

	api.RedisProxy.Restore()

	assert.Equal(t, accountID, socket.Receive().AccountID)
}

func TestReplicaThatLostItsRedisSubscriptionMakesItsPhonesReconnect(t *testing.T) {
	t.Parallel()
	api := testserver.StartWithOptions(t, newOptions(t))
	socket := api.SignInAndOpenSocket(email)

	api.RedisProxy.Disconnect()
	api.RedisProxy.Restore()

	assert.Equal(t, websocket.CloseServiceRestart, socket.WaitForClose())
}

// startWithOutageAfterInsert returns a server that loses its database connections when Google has
// answered an insert, before it can record that.
func startWithOutageAfterInsert(t *testing.T) *testserver.Server {
	var api *testserver.Server
	api = testserver.StartWithOptions(t, testserver.Options{EditDependencies: func(dependencies *server.Dependencies) {
		dependencies.GoogleTransport = observeResponses(dependencies.GoogleTransport, func(response *http.Response) {
			if response.Request.Method == http.MethodPost && response.Request.URL.Path != fakegoogle.TokenPath {
				assert.NoError(t, localdatabase.TerminateConnections(t.Context(), api.DatabaseURL))
			}
		})
	}})
	return api
}

func repeatTaskCreateUntilOk(t *testing.T, api *testserver.Server) (accountID string) {
	editor, accountID := api.SignIn(email)
	request := testserver.NewTaskCreate(accountID, api.GetTaskListSourceID(email, accountID), titleChange)
	testserver.WaitUntil(t, "the repeated operation answers ok", func() bool {
		response := editor.SendJSON(http.MethodPost, "/ops", request)
		return response.Status == http.StatusOK &&
			testserver.Decode[openapi.OperationsResponse](response).Results[0].Status == openapi.OperationStatusOk
	})
	return accountID
}

func TestCreateInterruptedByLostDatabaseConnectionsIsAppliedOnce(t *testing.T) {
	t.Parallel()
	api := startWithOutageAfterInsert(t)

	repeatTaskCreateUntilOk(t, api)

	user, err := api.Google.GetUser(email)
	require.NoError(t, err)
	assert.Len(t, user.TaskLists[0].Tasks, 1)
}

func TestCreateInterruptedByLostDatabaseConnectionsReachesAnotherPhone(t *testing.T) {
	t.Parallel()
	api := startWithOutageAfterInsert(t)
	socket := api.SignInAndOpenSocket(email)

	accountID := repeatTaskCreateUntilOk(t, api)

	assert.Equal(t, accountID, socket.Receive().AccountID)
}

func TestServerRecoversAfterItsDatabaseConnectionsAreTerminated(t *testing.T) {
	t.Parallel()
	api := testserver.Start(t)
	client, accountID := api.SignIn(email)

	require.NoError(t, localdatabase.TerminateConnections(t.Context(), api.DatabaseURL))

	testserver.WaitUntil(t, "a sync succeeds", func() bool { return client.Sync(accountID).Status == http.StatusOK })
}

func TestOnlyReadinessFailsWhileTheDatabaseRefusesConnections(t *testing.T) {
	t.Parallel()
	api := testserver.Start(t)
	require.NoError(t, localdatabase.RefuseConnections(t.Context(), api.DatabaseURL))
	require.NoError(t, localdatabase.TerminateConnections(t.Context(), api.DatabaseURL))
	client := api.NewClient()

	testserver.WaitUntil(t, "readiness fails", func() bool {
		return client.SendJSON(http.MethodGet, "/health/ready", nil).Status == http.StatusServiceUnavailable
	})

	assert.Equal(t, http.StatusNoContent, client.SendJSON(http.MethodGet, "/health/live", nil).Status)
}
