package itemsync_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"google.golang.org/api/tasks/v1"

	"daybraid/server/dev/fakegoogle"
	"daybraid/server/dev/testaccount"
	"daybraid/server/internal/openapi"
)

func TestTheFirstPageHoldsTodaysTaskOfALongList(t *testing.T) {
	account := testaccount.CreateWithTasks(t,
		&tasks.Task{Id: "undated1"}, &tasks.Task{Id: "today", Due: "2027-02-08T00:00:00.000Z"}, &tasks.Task{Id: "undated2"})
	account.Configure(fakegoogle.Settings{PageSize: 1})

	page := account.ReadPage(taskListSourceID, "")

	require.Len(t, page.Tasks, 2)
	assert.Equal(t, "2027-02-08", page.Tasks[1].Due)
}

func TestAFullListingIncludesAHiddenTask(t *testing.T) {
	account := testaccount.CreateWithTasks(t, &tasks.Task{Id: "hidden", Status: "completed", Hidden: true})

	assert.True(t, account.PullSource(taskListSourceID, "").Tasks["hidden"].Completed)
}

func TestAFullListingIncludesAnAssignedTask(t *testing.T) {
	account := testaccount.CreateWithTasks(t, &tasks.Task{Id: "assigned", AssignmentInfo: &tasks.AssignmentInfo{SurfaceType: "DOCUMENT"}})

	assert.True(t, account.PullSource(taskListSourceID, "").Tasks["assigned"].IsAssigned)
}

func TestAnIncrementReportsARemoteCompletion(t *testing.T) {
	account := testaccount.CreateWithTasks(t, &tasks.Task{Id: "receipts"}, &tasks.Task{Id: "drill"})
	token := account.PullSource(taskListSourceID, "").Token
	_, err := account.Remote.Tasks.Tasks.Patch(testaccount.TaskListID, "receipts", &tasks.Task{Status: "completed"}).Do()
	require.NoError(t, err)

	pull := account.PullSource(taskListSourceID, token)

	assert.True(t, pull.Tasks["receipts"].Completed)
}

func TestAnIncrementReportsARemoteDeletion(t *testing.T) {
	account := testaccount.CreateWithTasks(t, &tasks.Task{Id: "receipts"}, &tasks.Task{Id: "drill"})
	token := account.PullSource(taskListSourceID, "").Token
	require.NoError(t, account.Remote.Tasks.Tasks.Delete(testaccount.TaskListID, "drill").Do())

	pull := account.PullSource(taskListSourceID, token)

	assert.Equal(t, []string{"drill"}, pull.DeletedRemoteIDs)
}

func TestAnIncrementSetsEveryShowFlag(t *testing.T) {
	account := testaccount.CreateWithTasks(t)
	token := account.PullSource(taskListSourceID, "").Token
	account.ClearRequests()

	account.ReadPage(taskListSourceID, token)

	query := account.GetOnlyRequest(http.MethodGet).Query
	for _, flag := range []string{"showCompleted", "showHidden", "showDeleted", "showAssigned"} {
		assert.Equal(t, "true", query.Get(flag), flag)
	}
}

func TestUpdatedMinFollowsGooglesClockWithAnOverlap(t *testing.T) {
	account := testaccount.CreateWithTasks(t)
	account.ClockOffset = time.Hour
	token := account.PullSource(taskListSourceID, "").Token
	account.ClearRequests()

	account.ReadPage(taskListSourceID, token)

	updatedMin, err := time.Parse(time.RFC3339, account.GetOnlyRequest(http.MethodGet).Query.Get("updatedMin"))
	require.NoError(t, err)
	assert.WithinRange(t, updatedMin, time.Now().Add(-2*time.Minute), time.Now().Add(-30*time.Second))
}

func TestATaskListIsReconciledAfterSixHours(t *testing.T) {
	account := testaccount.CreateWithTasks(t)
	token := account.PullSource(taskListSourceID, "").Token

	for offset, expected := range map[time.Duration]bool{5 * time.Hour: false, 6 * time.Hour: true} {
		account.ClockOffset = offset

		assert.Equal(t, expected, account.PullSource(taskListSourceID, token).IsFull, offset)
	}
}

func TestTheTagLineBecomesGroupAndPriority(t *testing.T) {
	account := testaccount.CreateWithTasks(t, &tasks.Task{Id: "task1", Notes: "before\n[grp:" + groupID + " p:2]\nafter"})

	task := account.PullSource(taskListSourceID, "").Tasks["task1"]

	assert.Equal(t, "before\nafter", task.Notes)
	assert.Equal(t, groupID, task.GroupID)
	assert.Equal(t, 2, task.Priority)
}

func TestADeletedTaskListAnswersNotFound(t *testing.T) {
	defaultList, otherList := fakegoogle.TaskList{}, fakegoogle.TaskList{List: &tasks.TaskList{Id: testaccount.TaskListID}}
	account := testaccount.Create(t, fakegoogle.User{TaskLists: []fakegoogle.TaskList{defaultList, otherList}})
	require.NoError(t, account.Remote.Tasks.Tasklists.Delete(testaccount.TaskListID).Do())

	assert.Equal(t, openapi.SourceErrorNotFound, account.ReadPage(taskListSourceID, "").Error)
}
