package fakegoogle_test

import (
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"google.golang.org/api/tasks/v1"

	"daybraid/server/dev/fakegoogle"
)

// newTaskFixture has seeds in the list "home", and an empty list "other".
func newTaskFixture(t *testing.T, seeds ...*tasks.Task) (*fixture, *tasks.TasksService) {
	t.Helper()
	f := newFixture(t, fakegoogle.User{TaskLists: []fakegoogle.TaskList{
		{List: &tasks.TaskList{Id: "home"}, Tasks: seeds},
		{List: &tasks.TaskList{Id: "other"}},
	}})
	return f, f.tasks.Tasks
}

func listTaskIDs(t *testing.T, call *tasks.TasksListCall) []string {
	t.Helper()
	var ids []string
	for _, task := range requireResult(t, call.Do).Items {
		ids = append(ids, task.Id)
	}
	return ids
}

func TestHiddenDeletedAndAssignedTasksNeedTheirParameters(t *testing.T) {
	_, service := newTaskFixture(t,
		&tasks.Task{Id: "completed", Status: "completed"},
		&tasks.Task{Id: "hidden", Status: "completed", Hidden: true},
		&tasks.Task{Id: "deleted", Deleted: true},
		&tasks.Task{Id: "assigned", AssignmentInfo: &tasks.AssignmentInfo{SurfaceType: "DOCUMENT"}},
	)

	assert.Equal(t, []string{"completed"}, listTaskIDs(t, service.List("home")))
	assert.Equal(t, []string{"completed", "hidden", "deleted", "assigned"},
		listTaskIDs(t, service.List("home").ShowHidden(true).ShowDeleted(true).ShowAssigned(true)))
}

func TestATaskCompletedInGooglesAppIsHidden(t *testing.T) {
	_, service := newTaskFixture(t, &tasks.Task{Id: "first"})

	assert.True(t, requireResult(t, service.Patch("home", "first", &tasks.Task{Status: "completed"}).Do).Hidden)
}

func TestATaskPageHoldsTwentyByDefault(t *testing.T) {
	_, service := newTaskFixture(t, make([]*tasks.Task, 101)...)

	assert.Len(t, listTaskIDs(t, service.List("home")), 20)
}

func TestATaskPageHoldsAtMostOneHundred(t *testing.T) {
	_, service := newTaskFixture(t, make([]*tasks.Task, 101)...)

	assert.Len(t, listTaskIDs(t, service.List("home").MaxResults(500)), 100)
}

func TestUpdatedMinFromTheDateHeaderFindsLaterChanges(t *testing.T) {
	_, service := newTaskFixture(t, &tasks.Task{Id: "first"}, &tasks.Task{Id: "second"})
	listedAt, err := time.Parse(time.RFC1123, requireResult(t, service.List("home").Do).Header.Get("Date"))
	require.NoError(t, err)
	requireResult(t, service.Patch("home", "second", &tasks.Task{Title: "Renamed"}).Do)

	assert.Equal(t, []string{"second"}, listTaskIDs(t, service.List("home").UpdatedMin(listedAt.Format(time.RFC3339))))
}

func TestDueKeepsOnlyItsUTCDate(t *testing.T) {
	_, service := newTaskFixture(t)

	actual := requireResult(t, service.Insert("home", &tasks.Task{Due: "2027-02-12T00:00:00+10:00"}).Do)

	assert.Equal(t, "2027-02-11T00:00:00.000Z", actual.Due)
}

func TestInvalidTaskValuesAreRefused(t *testing.T) {
	_, service := newTaskFixture(t, &tasks.Task{Id: "first"})
	for name, patch := range map[string]*tasks.Task{
		"bare date":  {Due: "2027-02-12"},
		"long title": {Title: strings.Repeat("é", 1025)},
		"long notes": {Notes: strings.Repeat("é", 8193)},
	} {
		assert.Equal(t, "400 invalid", getRefusal(t, service.Patch("home", "first", patch).Do), name)
	}
}

func TestATaskAssignedFromDocsRefusesNotes(t *testing.T) {
	_, service := newTaskFixture(t, &tasks.Task{Id: "first", AssignmentInfo: &tasks.AssignmentInfo{SurfaceType: "DOCUMENT"}})

	assert.Equal(t, "400 invalid", getRefusal(t, service.Patch("home", "first", &tasks.Task{Notes: "Page 4"}).Do))
}

func TestAStaleIfMatchFailsATaskPatch(t *testing.T) {
	_, service := newTaskFixture(t, &tasks.Task{Id: "first"})
	call := service.Patch("home", "first", &tasks.Task{Title: "Renamed"})
	call.Header().Set("If-Match", `"stale"`)

	assert.Equal(t, "412 conditionNotMet", getRefusal(t, call.Do))
}

func TestAPatchOfADeletedTaskSucceedsAndIsIgnored(t *testing.T) {
	_, service := newTaskFixture(t, &tasks.Task{Id: "first", Title: "Return drill", Deleted: true})
	call := service.Patch("home", "first", &tasks.Task{Title: "Renamed"})
	call.Header().Set("If-Match", `"stale"`)

	assert.Equal(t, "Return drill", requireResult(t, call.Do).Title)
}

func TestCompletingAParentCompletesItsSubtask(t *testing.T) {
	_, service := newTaskFixture(t, &tasks.Task{Id: "parent"}, &tasks.Task{Id: "child", Parent: "parent"})

	requireResult(t, service.Patch("home", "parent", &tasks.Task{Status: "completed"}).Do)

	assert.Equal(t, "completed", requireResult(t, service.Get("home", "child").Do).Status)
}

func TestDeletingAParentDeletesItsSubtask(t *testing.T) {
	_, service := newTaskFixture(t, &tasks.Task{Id: "parent"}, &tasks.Task{Id: "child", Parent: "parent"})

	require.NoError(t, service.Delete("home", "parent").Do())

	assert.True(t, requireResult(t, service.Get("home", "child").Do).Deleted)
}

func TestReopeningTheSubtaskOfACompletedParentIsIgnored(t *testing.T) {
	_, service := newTaskFixture(t, &tasks.Task{Id: "parent", Status: "completed"}, &tasks.Task{Id: "child", Parent: "parent", Status: "completed"})

	assert.Equal(t, "completed", requireResult(t, service.Patch("home", "child", &tasks.Task{Status: "needsAction"}).Do).Status)
}

func TestADeletedListIsNotFound(t *testing.T) {
	f, service := newTaskFixture(t)

	require.NoError(t, f.tasks.Tasklists.Delete("other").Do())

	assert.Equal(t, "404 notFound", getRefusal(t, service.List("other").Do))
}
