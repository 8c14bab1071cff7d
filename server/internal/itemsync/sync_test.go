package itemsync_test

import (
	"maps"
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"google.golang.org/api/calendar/v3"

	"daybraid/server/dev/demodata"
	"daybraid/server/dev/fakegoogle"
	"daybraid/server/dev/testaccount"
	"daybraid/server/internal/apierror"
	"daybraid/server/internal/google"
	"daybraid/server/internal/openapi"
)

const (
	groupID          = "11111111-2222-4333-8444-555555555555"
	sharedCalendarID = "club@group.calendar.google.com"
)

var (
	primarySourceID  = testaccount.PrimarySourceID
	taskListSourceID = testaccount.TaskListSourceID
	sharedSourceID   = testaccount.BuildCalendarSourceID(sharedCalendarID)
)

func listIDs[T any](items map[string]T) []string {
	return slices.Sorted(maps.Keys(items))
}

func findSource(t *testing.T, response openapi.SyncResponse, remoteID string) openapi.Source {
	t.Helper()
	index := slices.IndexFunc(response.Sources, func(source openapi.Source) bool { return source.RemoteID == remoteID })
	require.GreaterOrEqual(t, index, 0)
	return response.Sources[index]
}

func TestSourceListDescribesEachKindOfCalendar(t *testing.T) {
	cases := map[string]struct {
		entry    calendar.CalendarListEntry
		expected openapi.Source
	}{
		"primary": {
			calendar.CalendarListEntry{Id: testaccount.Email, Primary: true, Summary: "Noor"},
			openapi.Source{Title: "Noor", IsWritable: true, IsDefault: true, IsOwned: true, IsVisibleByDefault: true},
		},
		"colleague": {
			calendar.CalendarListEntry{Id: "tomas@example.com", Summary: "Tomas", AccessRole: "owner"},
			openapi.Source{Title: "Tomas", IsWritable: true},
		},
		"subscribed and renamed": {
			calendar.CalendarListEntry{Id: sharedCalendarID, Summary: "Club", SummaryOverride: "Matches", AccessRole: "reader"},
			openapi.Source{Title: "Matches", IsVisibleByDefault: true},
		},
		"hidden": {
			calendar.CalendarListEntry{Id: sharedCalendarID, Summary: "Old", Hidden: true},
			openapi.Source{Title: "Old", IsWritable: true, IsOwned: true},
		},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			account := testaccount.CreateWithCalendar(t, &testCase.entry)
			expected := testCase.expected
			expected.ID, expected.Kind, expected.RemoteID = testaccount.BuildCalendarSourceID(testCase.entry.Id), "calendar", testCase.entry.Id

			assert.Equal(t, expected, findSource(t, account.SendSync(openapi.SyncRequest{}), testCase.entry.Id))
		})
	}
}

func TestSourceListReadsEveryPage(t *testing.T) {
	account := testaccount.CreateWithCalendar(t, &calendar.CalendarListEntry{Id: sharedCalendarID})
	account.Configure(fakegoogle.Settings{PageSize: 1, EmptyPages: true})

	assert.Len(t, account.SendSync(openapi.SyncRequest{}).Sources, 3)
}

func TestFirstSyncReadsNoHiddenCalendar(t *testing.T) {
	account := testaccount.CreateWithCalendar(t, &calendar.CalendarListEntry{Id: sharedCalendarID, Hidden: true})

	account.SendSync(openapi.SyncRequest{})

	assert.Empty(t, account.ListRequests(http.MethodGet, sharedCalendarID))
}

func TestAnEmptySourceSelectionSyncsNothing(t *testing.T) {
	account := testaccount.CreateWithTasks(t)

	response := account.SendSync(openapi.SyncRequest{Sources: []openapi.SourceCursor{}, IncludeSourceList: true})

	assert.Empty(t, response.Pages)
	assert.Len(t, response.Sources, 2)
}

func TestAFailedSourceListingIsNotReportedAsComplete(t *testing.T) {
	account := testaccount.CreateWithTasks(t)
	account.AddFault(fakegoogle.Fault{Status: 403, Reason: "notACalendarUser", Path: "calendarList"})

	assert.Equal(t, []openapi.SourceKind{"tasklist"}, account.SendSync(openapi.SyncRequest{}).ListedKinds)
}

func TestAFailingSourceFailsAlone(t *testing.T) {
	account := testaccount.CreateWithTasks(t)
	account.AddFault(fakegoogle.Fault{Status: 429, Path: "/events", RetryAfterSeconds: 30})

	pages := account.SendSync(openapi.SyncRequest{Sources: []openapi.SourceCursor{{ID: primarySourceID}, {ID: taskListSourceID}}}).Pages

	assert.Equal(t, openapi.SourceErrorRateLimited, pages[0].Error)
	assert.Empty(t, pages[1].Error)
}

func TestARateLimitedSourcePassesOnRetryAfter(t *testing.T) {
	account := testaccount.CreateWithEvents(t)
	account.AddFault(fakegoogle.Fault{Status: 429, RetryAfterSeconds: 30})

	assert.Equal(t, 30, account.ReadPage(primarySourceID, "").RetryAfterSeconds)
}

func TestADeletedCalendarAnswersNotFound(t *testing.T) {
	account := testaccount.CreateWithCalendar(t, &calendar.CalendarListEntry{Id: sharedCalendarID})
	require.NoError(t, account.Remote.Calendar.Calendars.Delete(sharedCalendarID).Do())

	assert.Equal(t, openapi.SourceErrorNotFound, account.ReadPage(sharedSourceID, "").Error)
}

func TestASourceOfAnotherAccountIsRefused(t *testing.T) {
	account := testaccount.CreateWithTasks(t)
	foreign := google.Source{AccountID: "ffffffffffffffffffffffffffffffff", Kind: "tasklist", RemoteID: testaccount.TaskListID}

	_, err := account.Sync.Sync(t.Context(), account.Connection,
		openapi.SyncRequest{Today: account.Today, Sources: []openapi.SourceCursor{{ID: foreign.ID()}}})

	assert.True(t, apierror.HasCode(err, openapi.ErrorCodeRequestInvalid))
}

func TestACorruptTokenStartsAFullSync(t *testing.T) {
	account := testaccount.CreateWithEvents(t, testaccount.BuildEvent("event1", "Standup", "2027-02-08"))

	pull := account.PullSource(primarySourceID, "not a token")

	assert.True(t, pull.IsFull)
	assert.Equal(t, []string{"event1"}, listIDs(pull.Events))
}

func TestAnUnchangedSyncSendsOneRequestPerSource(t *testing.T) {
	account := testaccount.CreateWithTasks(t)
	cursors := []openapi.SourceCursor{
		{ID: primarySourceID, SyncToken: account.PullSource(primarySourceID, "").Token},
		{ID: taskListSourceID, SyncToken: account.PullSource(taskListSourceID, "").Token},
	}
	account.ClearRequests()

	account.SendSync(openapi.SyncRequest{Sources: cursors})

	assert.Len(t, account.ListRequests(http.MethodGet, ""), 2)
}

func createLargeAccount(t *testing.T) *testaccount.Account {
	t.Helper()
	size := demodata.Size{Calendars: 2, TaskLists: 1, Events: 5000, Tasks: 1000, ItemsPerDay: 12, Seed: 1}
	return testaccount.Create(t, demodata.NewLargeUser(testaccount.Email, size, time.Date(2027, 2, 8, 0, 0, 0, 0, time.UTC)))
}

func TestALargeAccountSyncsCompletely(t *testing.T) {
	account := createLargeAccount(t)

	var eventCount, taskCount int
	for _, page := range account.SendSync(openapi.SyncRequest{}).Pages {
		pull := account.PullSource(page.SourceID, page.SyncToken)
		eventCount += len(pull.Events)
		taskCount += len(pull.Tasks)
	}

	assert.Equal(t, 5000, eventCount)
	assert.Equal(t, 1000, taskCount)
}

func TestTheFirstSyncOfALargeAccountRequestsNoSecondPage(t *testing.T) {
	account := createLargeAccount(t)

	account.SendSync(openapi.SyncRequest{})

	// Two source listings, one request for each of two calendars, and two for the task list.
	assert.Len(t, account.ListRequests(http.MethodGet, ""), 6)
}
