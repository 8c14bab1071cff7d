package operation_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"google.golang.org/api/calendar/v3"
	"google.golang.org/api/tasks/v1"

	"daybraid/server/dev/fakegoogle"
	"daybraid/server/dev/testaccount"
	"daybraid/server/internal/openapi"
)

// createWithNewerNotes returns an operation whose base predates notes that were added in Google.
func createWithNewerNotes(t *testing.T, changes openapi.ItemFields) (*testaccount.Account, openapi.Operation) {
	t.Helper()
	account := testaccount.CreateWithTasks(t, &tasks.Task{Id: "task1", Title: "Send quote", Notes: "add freight"})
	update := buildUpdate(taskListSourceID, "task1", changes)
	update.Etag, update.Base = `"outdated"`, openapi.ItemFields{Title: new("Send quote"), Notes: new("")}
	return account, update
}

func TestANewerRemoteChangeWins(t *testing.T) {
	account, update := createWithNewerNotes(t, buildTitleChange("Send revised quote"))

	result := account.Apply(update)

	assert.Equal(t, openapi.OperationStatusConflict, result.Status)
	assert.Equal(t, "Send quote", result.Task.Title)
}

func TestARestoredEditKeepsTheRemoteChange(t *testing.T) {
	account, update := createWithNewerNotes(t, buildTitleChange("Send revised quote"))
	update.Etag = account.Apply(update).Task.Etag

	task := account.Apply(update).Task

	assert.Equal(t, "Send revised quote", task.Title)
	assert.Equal(t, "add freight", task.Notes)
}

func TestAReplayedConflictStaysAConflict(t *testing.T) {
	account, update := createWithNewerNotes(t, buildTitleChange("Send revised quote"))
	update.ID = operationID
	account.Apply(update)

	assert.Equal(t, openapi.OperationStatusConflict, account.Apply(update).Status)
}

func TestARemoteVersionThatEqualsTheEditIsNoConflict(t *testing.T) {
	account, update := createWithNewerNotes(t, openapi.ItemFields{Notes: new("add freight")})

	assert.Equal(t, openapi.OperationStatusOk, account.Apply(update).Status)
	assert.Empty(t, account.ListRequests(http.MethodPatch, ""))
}

func TestAGroupAppliesOnTopOfANewerVersion(t *testing.T) {
	account, update := createWithNewerNotes(t, groupChange)

	assert.Equal(t, openapi.OperationStatusOk, account.Apply(update).Status)
	assert.JSONEq(t, `{"notes": "add freight\n[grp:`+groupID+` p:0]"}`, account.GetOnlyRequest(http.MethodPatch).Body)
}

func TestAPriorityAppliesEvenWhenTheContentOfItsEditConflicts(t *testing.T) {
	account, update := createWithNewerNotes(t, openapi.ItemFields{Title: new("Renamed"), Priority: new(3)})

	result := account.Apply(update)

	assert.Equal(t, openapi.OperationStatusConflict, result.Status)
	assert.Equal(t, 3, result.Task.Priority)
}

func TestDeletingAChangedItemIsAConflict(t *testing.T) {
	account, deletion := createWithNewerNotes(t, openapi.ItemFields{})
	deletion.Type = "delete"

	assert.Equal(t, openapi.OperationStatusConflict, account.Apply(deletion).Status)
	assert.Empty(t, account.ListRequests(http.MethodDelete, ""))
}

func TestANewEtagWithEqualContentIsNoConflict(t *testing.T) {
	account := testaccount.CreateWithEvents(t, buildEvent())
	update := buildUpdate(primarySourceID, "event1", buildTitleChange("Renamed"))
	update.Etag = `"outdated"`
	update.Base = openapi.ItemFields{
		Title: new("Budget review"),
		Time:  &openapi.EventTime{Start: "2027-02-08T11:00:00.000+01:00", End: "2027-02-08T11:00:00.000Z"},
	}

	assert.Equal(t, "Renamed", account.Apply(update).Event.Title)
}

func TestANewLocationConflictsOnlyWithAnEditOfTheLocation(t *testing.T) {
	event := buildEvent()
	event.Location = "Room 2"
	account := testaccount.CreateWithEvents(t, event)
	rename, move := buildUpdate(primarySourceID, "event1", buildTitleChange("A")), buildUpdate(primarySourceID, "event1", openapi.ItemFields{Location: new("Room 3")})
	rename.Base.Location, move.Base.Location = new("Room 1"), new("Room 1")

	assert.Equal(t, openapi.OperationStatusOk, account.Apply(rename).Status)
	assert.Equal(t, openapi.OperationStatusConflict, account.Apply(move).Status)
}

func TestAWriteIsConditionalOnTheVersionThatWasRead(t *testing.T) {
	account := testaccount.CreateWithEvents(t, buildEvent())
	expected := account.PullSource(primarySourceID, "").Events["event1"].Etag

	account.Apply(buildUpdate(primarySourceID, "event1", buildTitleChange("Renamed")))

	assert.Equal(t, expected, account.GetOnlyRequest(http.MethodPatch).IfMatch)
}

func TestAPatchWhoseResponseIsLostAnswersOk(t *testing.T) {
	account := testaccount.CreateWithEvents(t, buildEvent())
	account.AddFault(fakegoogle.Fault{Method: http.MethodPatch, AfterWrite: true})
	update := buildUpdate(primarySourceID, "event1", buildTitleChange("Renamed"))
	update.Base = buildTitleChange("Budget review")

	assert.Equal(t, openapi.OperationStatusOk, account.Apply(update).Status)
}

func createWithDeletedItems(t *testing.T) *testaccount.Account {
	t.Helper()
	account := testaccount.Create(t, fakegoogle.User{
		Calendars: []fakegoogle.Calendar{{Entry: &calendar.CalendarListEntry{Primary: true}, Events: []*calendar.Event{buildEvent()}}},
		TaskLists: []fakegoogle.TaskList{{List: &tasks.TaskList{Id: testaccount.TaskListID}, Tasks: []*tasks.Task{{Id: "task1"}}}},
	})
	require.NoError(t, account.Remote.Calendar.Events.Delete(testaccount.Email, "event1").Do())
	require.NoError(t, account.Remote.Tasks.Tasks.Delete(testaccount.TaskListID, "task1").Do())
	return account
}

func TestUpdatingADeletedItemIsAConflictWithoutAVersion(t *testing.T) {
	results := createWithDeletedItems(t).ApplyAll(
		buildUpdate(primarySourceID, "event1", buildTitleChange("A")),
		buildUpdate(taskListSourceID, "task1", buildTitleChange("A")),
		buildUpdate(taskListSourceID, "unknown", buildTitleChange("A")))

	for _, result := range results {
		assert.Equal(t, openapi.OperationResult{OperationID: result.OperationID, Status: "conflict"}, result)
	}
}

func TestDeletingADeletedItemSucceeds(t *testing.T) {
	results := createWithDeletedItems(t).ApplyAll(
		openapi.Operation{Type: "delete", SourceID: primarySourceID, RemoteID: "event1"},
		openapi.Operation{Type: "delete", SourceID: taskListSourceID, RemoteID: "task1"})

	for _, result := range results {
		assert.Equal(t, openapi.OperationStatusOk, result.Status)
	}
}

func TestAnUpdateInAMissingSourceIsRejected(t *testing.T) {
	results := testaccount.CreateWithEvents(t).ApplyAll(
		buildUpdate(sharedSourceID, "event1", buildTitleChange("A")), buildUpdate(taskListSourceID, "task1", buildTitleChange("A")))

	for _, result := range results {
		assert.Equal(t, openapi.RejectionReasonSourceNotFound, result.Reason)
	}
}
