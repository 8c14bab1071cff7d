package operation_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/oapi-codegen/nullable"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"google.golang.org/api/tasks/v1"

	"daybraid/server/dev/fakegoogle"
	"daybraid/server/dev/testaccount"
	"daybraid/server/internal/openapi"
)

func buildTaskCreate() openapi.Operation {
	changes := openapi.ItemFields{Title: new("Order toner"), Notes: new("Black"), Due: nullable.NewNullableWithValue("2027-02-12")}
	return openapi.Operation{ID: operationID, Type: "create", SourceID: taskListSourceID, Changes: changes}
}

// createWithUnfinishedInsert leaves the task of buildTaskCreate in Google, with an unfinished record.
func createWithUnfinishedInsert(t *testing.T) *testaccount.Account {
	t.Helper()
	account := testaccount.CreateWithTasks(t)
	account.AddFault(fakegoogle.Fault{Method: http.MethodPost, AfterWrite: true})
	account.AddFault(fakegoogle.Fault{Method: http.MethodGet, Status: 429, RetryAfterSeconds: 30})
	require.Equal(t, openapi.OperationStatusRetry, account.Apply(buildTaskCreate()).Status)
	return account
}

func TestATaskCreateSendsItsFieldsAndTag(t *testing.T) {
	account := testaccount.CreateWithTasks(t)
	create := buildTaskCreate()
	create.Changes.GroupID, create.Changes.Completed = groupChange.GroupID, new(true)

	account.Apply(create)

	assert.JSONEq(t, `{"title": "Order toner", "notes": "Black\n`+tag+`", "due": "`+due+`", "status": "completed"}`,
		account.GetOnlyRequest(http.MethodPost).Body)
}

func TestATaskCreateWithFullNotesKeepsItsGroup(t *testing.T) {
	account := testaccount.CreateWithTasks(t)
	create := buildTaskCreate()
	create.Changes.GroupID, create.Changes.Notes = groupChange.GroupID, new(strings.Repeat("x", 8192))

	remoteID := account.Apply(create).Task.RemoteID

	assert.Equal(t, groupID, account.PullSource(taskListSourceID, "").Tasks[remoteID].GroupID)
}

func TestAReplayedTaskCreateReturnsTheSameTask(t *testing.T) {
	account := testaccount.CreateWithTasks(t)
	expected := account.Apply(buildTaskCreate())

	assert.Equal(t, expected, account.Apply(buildTaskCreate()))
}

func TestAPulledTaskNamesItsCreate(t *testing.T) {
	account := testaccount.CreateWithTasks(t)
	remoteID := account.Apply(buildTaskCreate()).Task.RemoteID

	assert.Equal(t, operationID, account.PullSource(taskListSourceID, "").Tasks[remoteID].CreateOperationID)
}

func TestAnInsertWhoseResponseIsLostIsFoundInTheSameRequest(t *testing.T) {
	account := testaccount.CreateWithTasks(t)
	account.AddFault(fakegoogle.Fault{Method: http.MethodPost, AfterWrite: true})

	assert.Equal(t, "Black", account.Apply(buildTaskCreate()).Task.Notes)
	assert.Len(t, account.PullSource(taskListSourceID, "").Tasks, 1)
}

func TestAnUnfinishedCreateClaimsTheTaskOfItsFirstTry(t *testing.T) {
	account := createWithUnfinishedInsert(t)

	assert.Equal(t, openapi.OperationStatusOk, account.Apply(buildTaskCreate()).Status)
	assert.Len(t, account.PullSource(taskListSourceID, "").Tasks, 1)
}

func TestAnUnfinishedCreateDoesNotRestoreItsDeletedTask(t *testing.T) {
	account := createWithUnfinishedInsert(t)
	for remoteID := range account.PullSource(taskListSourceID, "").Tasks {
		require.NoError(t, account.Remote.Tasks.Tasks.Delete(testaccount.TaskListID, remoteID).Do())
	}

	assert.Equal(t, openapi.OperationStatusOk, account.Apply(buildTaskCreate()).Status)
	assert.Empty(t, account.PullSource(taskListSourceID, "").Tasks)
}

func TestAFailedCreateDoesNotClaimAnEqualTaskOfAnotherCreate(t *testing.T) {
	account := testaccount.CreateWithTasks(t)
	other := buildTaskCreate()
	other.ID = ""
	account.Apply(other)
	account.AddFault(fakegoogle.Fault{Method: http.MethodPost, Status: 503})
	require.Equal(t, openapi.OperationStatusRetry, account.Apply(buildTaskCreate()).Status)

	account.Apply(buildTaskCreate())

	assert.Len(t, account.PullSource(taskListSourceID, "").Tasks, 2)
}

func TestARateLimitedCreateDoesNotClaimAnEqualTaskThatTheUserCompleted(t *testing.T) {
	account := testaccount.CreateWithTasks(t)
	completed := &tasks.Task{Title: "Order toner", Notes: "Black", Due: due, Status: "completed"}
	_, err := account.Remote.Tasks.Tasks.Insert(testaccount.TaskListID, completed).Do()
	require.NoError(t, err)
	account.AddFault(fakegoogle.Fault{Method: http.MethodPost, Status: 429})
	require.Equal(t, openapi.OperationStatusRetry, account.Apply(buildTaskCreate()).Status)

	assert.False(t, account.Apply(buildTaskCreate()).Task.Completed)
}
