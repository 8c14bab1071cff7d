package operation_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/oapi-codegen/nullable"
	"github.com/stretchr/testify/assert"
	"google.golang.org/api/tasks/v1"

	"daybraid/server/dev/fakegoogle"
	"daybraid/server/dev/testaccount"
	"daybraid/server/internal/openapi"
)

const (
	tag = "[grp:" + groupID + " p:0]"
	due = "2027-02-12T00:00:00.000Z"
)

var reopenChange = openapi.ItemFields{Completed: new(false)}

func TestATaskPatchHoldsOnlyTheChangedFields(t *testing.T) {
	cases := map[string]struct {
		task         tasks.Task
		changes      openapi.ItemFields
		expectedBody string
	}{
		"notes omit an unchanged due": {
			tasks.Task{Due: due},
			openapi.ItemFields{Notes: new("Ask for Ana"), Due: nullable.NewNullableWithValue("2027-02-12")},
			`{"notes": "Ask for Ana"}`,
		},
		"due is midnight in UTC": {tasks.Task{}, openapi.ItemFields{Due: nullable.NewNullableWithValue("2027-02-12")}, `{"due": "` + due + `"}`},
		"cleared due":            {tasks.Task{Due: due}, openapi.ItemFields{Due: nullable.NewNullNullable[string]()}, `{"due": null}`},
		"completion":             {tasks.Task{Due: due}, openapi.ItemFields{Completed: new(true)}, `{"status": "completed"}`},
		"reopening":              {tasks.Task{Status: "completed"}, reopenChange, `{"status": "needsAction", "completed": null}`},
		"notes keep the tag":     {tasks.Task{Notes: "old\n" + tag}, openapi.ItemFields{Notes: new("new")}, `{"notes": "new\n` + tag + `"}`},
		"priority keeps the group": {
			tasks.Task{Notes: tag}, openapi.ItemFields{Priority: new(2)}, `{"notes": "[grp:` + groupID + ` p:2]"}`,
		},
		"ungrouping removes the tag": {
			tasks.Task{Notes: tag}, openapi.ItemFields{GroupID: nullable.NewNullNullable[string]()}, `{"notes": ""}`,
		},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			testCase.task.Id = "task1"
			account := testaccount.CreateWithTasks(t, &testCase.task)

			result := account.Apply(buildUpdate(taskListSourceID, "task1", testCase.changes))

			assert.Equal(t, openapi.OperationStatusOk, result.Status)
			assert.JSONEq(t, testCase.expectedBody, account.GetOnlyRequest(http.MethodPatch).Body)
		})
	}
}

func TestATitleBeyondTheFormsLimitIsAccepted(t *testing.T) {
	account := testaccount.CreateWithTasks(t, &tasks.Task{Id: "task1"})

	result := account.Apply(buildUpdate(taskListSourceID, "task1", buildTitleChange(strings.Repeat("é", 1024))))

	assert.Equal(t, openapi.OperationStatusOk, result.Status)
}

func TestNotesBeyondGooglesLimitAreRejected(t *testing.T) {
	account := testaccount.CreateWithTasks(t, &tasks.Task{Id: "task1"})

	result := account.Apply(buildUpdate(taskListSourceID, "task1", openapi.ItemFields{Notes: new(strings.Repeat("x", 8193))}))

	assert.Equal(t, openapi.RejectionReasonTooLong, result.Reason)
}

func TestTheServerStoresTheGroupOfATaskThatCannotHoldIt(t *testing.T) {
	cases := map[string]tasks.Task{
		"notes at the limit": {Id: "task1", Notes: strings.Repeat("x", 8185)},
		"assigned":           {Id: "task1", AssignmentInfo: &tasks.AssignmentInfo{SurfaceType: "DOCUMENT"}},
	}
	for name, task := range cases {
		t.Run(name, func(t *testing.T) {
			account := testaccount.CreateWithTasks(t, &task)

			account.Apply(buildUpdate(taskListSourceID, "task1", groupChange))

			assert.Empty(t, account.ListRequests(http.MethodPatch, ""))
			assert.Equal(t, groupID, account.PullSource(taskListSourceID, "").Tasks["task1"].GroupID)
		})
	}
}

func TestAGroupSurvivesNotesThatLeaveNoRoomForItsTag(t *testing.T) {
	account := testaccount.CreateWithTasks(t, &tasks.Task{Id: "task1", Notes: tag})

	account.Apply(buildUpdate(taskListSourceID, "task1", openapi.ItemFields{Notes: new(strings.Repeat("x", 8192))}))

	task := account.PullSource(taskListSourceID, "").Tasks["task1"]
	assert.Len(t, task.Notes, 8192)
	assert.Equal(t, groupID, task.GroupID)
}

func TestAStoredGroupReturnsToShortenedNotes(t *testing.T) {
	account := testaccount.CreateWithTasks(t, &tasks.Task{Id: "task1", Notes: strings.Repeat("x", 8185)})
	account.Apply(buildUpdate(taskListSourceID, "task1", groupChange))

	account.Apply(buildUpdate(taskListSourceID, "task1", openapi.ItemFields{Notes: new("short")}))

	assert.JSONEq(t, `{"notes": "short\n`+tag+`"}`, account.GetOnlyRequest(http.MethodPatch).Body)
}

func createWithCompletedSubtask(t *testing.T) *testaccount.Account {
	t.Helper()
	return testaccount.CreateWithTasks(t,
		&tasks.Task{Id: "parent", Status: "completed"}, &tasks.Task{Id: "child", Parent: "parent", Status: "completed"})
}

func TestAWriteThatGoogleIgnoresIsRejected(t *testing.T) {
	result := createWithCompletedSubtask(t).Apply(buildUpdate(taskListSourceID, "child", reopenChange))

	assert.Equal(t, openapi.RejectionReasonIgnored, result.Reason)
}

func TestReopeningASubtaskWaitsForItsParentInTheSameRequest(t *testing.T) {
	account := createWithCompletedSubtask(t)
	account.AddFault(fakegoogle.Fault{Status: 429, Path: "/parent", RetryAfterSeconds: 30})

	results := account.ApplyAll(buildUpdate(taskListSourceID, "child", reopenChange), buildUpdate(taskListSourceID, "parent", reopenChange))

	assert.Equal(t, openapi.OperationStatusRetry, results[0].Status)
}

func TestDeletingATaskRemovesItFromGoogle(t *testing.T) {
	account := testaccount.CreateWithTasks(t, &tasks.Task{Id: "task1"})

	account.Apply(openapi.Operation{Type: "delete", SourceID: taskListSourceID, RemoteID: "task1"})

	assert.Equal(t, []string{"task1"}, account.PullSource(taskListSourceID, "").DeletedRemoteIDs)
}

func TestAnImpossibleDueDateIsRejected(t *testing.T) {
	account := testaccount.CreateWithTasks(t, &tasks.Task{Id: "task1"})

	result := account.Apply(buildUpdate(taskListSourceID, "task1", openapi.ItemFields{Due: nullable.NewNullableWithValue("2027-02-30")}))

	assert.Equal(t, openapi.RejectionReasonInvalid, result.Reason)
}
