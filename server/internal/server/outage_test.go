package server_test

import (
	"io"
	"net/http"
	"net/http/httptest"
	"testing"
	"time"

	"github.com/gofiber/contrib/websocket"
	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daybraid/server/dev/fakegoogle"
	"daybraid/server/dev/localdatabase"
	"daybraid/server/dev/testserver"
	"daybraid/server/internal/openapi"
	"daybraid/server/internal/server"
)

const email = "work@example.com"

var titleChange = map[string]any{"title": "Pay rent"}

// newOptions turns on push, and an AI service whose every draft is a task titled "Confidential".
func newOptions(t *testing.T) testserver.Options {
	aiService := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, _ *http.Request) {
		writer.Header().Set("Content-Type", "application/json")
		_, _ = io.WriteString(writer, `{"choices":[{"message":{"content":"{\"type\":\"task\",\"title\":\"Confidential\"}"}}]}`)
	}))
	t.Cleanup(aiService.Close)
	return testserver.Options{
		UsesRedisProxy: true,
		Environment:    map[string]string{"GOOGLE_PUSH_ENABLED": "true", "AI_BASE_URL": aiService.URL},
	}
}

func createDraft(client *testserver.Client, text string) testserver.Response {
	return client.SendJSON(http.MethodPost, "/drafts", openapi.DraftRequest{Text: text, Now: time.Now(), Timezone: "UTC"})
}

func listChannels(t *testing.T, api *testserver.Server) []fakegoogle.Channel {
	channels, err := api.Google.ListChannels(email)
	require.NoError(t, err)
	return channels
}

func terminateOtherConnections(t *testing.T, connection *pgx.Conn) error {
	_, err := connection.Exec(t.Context(),
		"SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database() AND pid <> pg_backend_pid()")
	return err
}

func TestSignInSyncEditsAndDraftsWorkWhileRedisDoesNotAnswer(t *testing.T) {
	t.Parallel()
	api := testserver.StartWithOptions(t, newOptions(t))
	api.RedisProxy.Disconnect()

	client, accountID := api.SignIn(email)
	client.SyncFully(accountID)
	client.CreateTask(email, accountID, titleChange)

	assert.Equal(t, http.StatusOK, createDraft(client, "Pay rent").Status)
	assert.Equal(t, http.StatusNoContent, client.SendJSON(http.MethodGet, "/health/ready", nil).Status)
}

func TestPhonesOnOneReplicaGetLiveUpdatesWhileRedisDoesNotAnswer(t *testing.T) {
	t.Parallel()
	api := testserver.StartWithOptions(t, newOptions(t))
	api.RedisProxy.Disconnect()
	editor, accountID := api.SignIn(email)
	recipient, _ := api.SignIn(email)
	socket := api.OpenSocket(recipient)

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

	testserver.WaitUntil(t, "the channel is open", func() bool { return len(listChannels(t, api)) == 1 })
}

func TestEditDuringARedisOutageReachesTheOtherReplicaAfterIt(t *testing.T) {
	t.Parallel()
	api := testserver.StartWithOptions(t, newOptions(t))
	editor, accountID := api.SignIn(email)
	recipient, _ := api.SignIn(email)
	socket := api.StartReplica(testserver.Options{}).OpenSocket(recipient)
	api.RedisProxy.Disconnect()
	editor.CreateTask(email, accountID, titleChange)

	api.RedisProxy.Restore()

	assert.Equal(t, accountID, socket.Receive().AccountID)
}

func TestReplicaThatLostItsRedisSubscriptionMakesItsPhonesReconnect(t *testing.T) {
	t.Parallel()
	api := testserver.StartWithOptions(t, newOptions(t))
	client, _ := api.SignIn(email)
	socket := api.OpenSocket(client)

	api.RedisProxy.Disconnect()
	api.RedisProxy.Restore()

	assert.Equal(t, websocket.CloseServiceRestart, socket.WaitForClose())
}

func TestCreateInterruptedByLostDatabaseConnectionsIsAppliedOnceAndReported(t *testing.T) {
	t.Parallel()
	isInserted, isTerminated := make(chan struct{}), make(chan struct{})
	api := testserver.StartWithOptions(t, testserver.Options{EditDependencies: func(dependencies *server.Dependencies) {
		dependencies.GoogleTransport = observeResponses(dependencies.GoogleTransport, func(response *http.Response) {
			if response.Request.Method == http.MethodPost && response.Request.URL.Path != fakegoogle.TokenPath {
				isInserted <- struct{}{}
				<-isTerminated
			}
		})
	}})
	editor, accountID := api.SignIn(email)
	recipient, _ := api.SignIn(email)
	socket := api.OpenSocket(recipient)
	connection := api.ConnectToDatabase()
	go func() {
		<-isInserted
		defer close(isTerminated)
		assert.NoError(t, terminateOtherConnections(t, connection))
	}()
	request := testserver.NewTaskCreate(accountID, api.GetTaskListSourceID(email, accountID), titleChange)

	testserver.WaitUntil(t, "the repeated operation answers ok", func() bool {
		response := editor.SendJSON(http.MethodPost, "/ops", request)
		return response.Status == http.StatusOK &&
			testserver.Decode[openapi.OperationsResponse](response).Results[0].Status == openapi.OperationStatusOk
	})

	user, err := api.Google.GetUser(email)
	require.NoError(t, err)
	assert.Len(t, user.TaskLists[0].Tasks, 1)
	assert.Equal(t, accountID, socket.Receive().AccountID)
}

func TestOnlyReadinessFailsWhileTheDatabaseRefusesConnections(t *testing.T) {
	t.Parallel()
	api := testserver.Start(t)
	connection := api.ConnectToDatabase()
	require.NoError(t, localdatabase.RefuseConnections(t.Context(), connection.Config().ConnString()))
	require.NoError(t, terminateOtherConnections(t, connection))
	client := api.NewClient()

	testserver.WaitUntil(t, "readiness fails", func() bool {
		return client.SendJSON(http.MethodGet, "/health/ready", nil).Status == http.StatusServiceUnavailable
	})

	assert.Equal(t, http.StatusNoContent, client.SendJSON(http.MethodGet, "/health/live", nil).Status)
}

func TestStartingAServerPurgesExpiredSessions(t *testing.T) {
	t.Parallel()
	api := testserver.Start(t)
	api.SignIn(email)
	api.Stop()

	restarted := api.StartReplica(testserver.Options{EditDependencies: func(dependencies *server.Dependencies) {
		dependencies.Now = func() time.Time { return time.Now().AddDate(1, 0, 0) }
	}})

	connection := restarted.ConnectToDatabase()
	testserver.WaitUntil(t, "the session is deleted", func() bool {
		var rowCount int
		require.NoError(t, connection.QueryRow(t.Context(), "SELECT count(*) FROM sessions").Scan(&rowCount))
		return rowCount == 0
	})
}
