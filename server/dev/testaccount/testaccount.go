// Package testaccount gives a test the sync and operation services for one account, on a new
// database and a new fake Google.
package testaccount

import (
	"net/http"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"google.golang.org/api/calendar/v3"
	"google.golang.org/api/tasks/v1"

	"daybraid/server/dev/fakegoogle"
	"daybraid/server/dev/testdatabase"
	"daybraid/server/dev/testgoogle"
	"daybraid/server/internal/account"
	"daybraid/server/internal/google"
	"daybraid/server/internal/group"
	"daybraid/server/internal/itemsync"
	"daybraid/server/internal/openapi"
	"daybraid/server/internal/operation"
	"daybraid/server/internal/store"
)

// The account's identity. Email is also the id of its primary calendar.
const (
	ID         = "0123456789abcdef0123456789abcdef"
	Email      = "noor@example.com"
	TaskListID = "inbox"
)

// The source ids of the primary calendar and of the task list TaskListID.
var (
	PrimarySourceID  = BuildCalendarSourceID(Email)
	TaskListSourceID = google.Source{AccountID: ID, Kind: openapi.SourceKindTasklist, RemoteID: TaskListID}.ID()
)

// Account is a connected account with the services under test.
type Account struct {
	Connection account.Connection
	Google     *fakegoogle.Server
	// Remote edits the account's data in Google. Its requests meet no faults and are not logged.
	Remote     *google.Client
	Store      *store.Store
	Clients    *google.ClientFactory
	Groups     *group.Service
	Sync       *itemsync.Service
	Operations *operation.Service
	// Today is the phone's date, and ClockOffset moves the clock of the sync service.
	Today       openapi.PlainDate
	ClockOffset time.Duration

	t *testing.T
}

// Create returns an account with the calendars and task lists of user.
func Create(t *testing.T, user fakegoogle.User) *Account {
	t.Helper()
	user.Email = Email
	fake, googleURL := testgoogle.Start(t, user)
	database := testdatabase.OpenStore(t)
	a := &Account{
		Connection: account.Connection{
			SessionID:  testdatabase.CreateSession(t, database, ID),
			AccountID:  ID,
			Email:      Email,
			HTTPClient: fakegoogle.NewClient(googleURL, Email),
		},
		Google:  fake,
		Store:   database,
		Clients: google.NewClientFactory(testgoogle.MaxConcurrentRequests),
		Groups:  group.NewService(database, time.Now),
		Today:   "2027-02-08",
		t:       t,
	}
	a.Sync = itemsync.NewService(a.Clients, database, func() time.Time { return time.Now().Add(a.ClockOffset) })
	a.Operations = operation.NewService(a.Clients, database, a.Groups)
	var err error
	a.Remote, err = a.Clients.NewClient(t.Context(), "remote",
		&http.Client{Transport: bypassTransport{a.Connection.HTTPClient.Transport}})
	require.NoError(t, err)
	return a
}

// CreateWithEvents returns an account whose primary calendar holds events.
func CreateWithEvents(t *testing.T, events ...*calendar.Event) *Account {
	t.Helper()
	return CreateWithCalendar(t, &calendar.CalendarListEntry{Primary: true}, events...)
}

// CreateWithCalendar returns an account with the calendar entry, which holds events.
func CreateWithCalendar(t *testing.T, entry *calendar.CalendarListEntry, events ...*calendar.Event) *Account {
	t.Helper()
	return Create(t, fakegoogle.User{Calendars: []fakegoogle.Calendar{{Entry: entry, Events: events}}})
}

// CreateWithTasks returns an account whose list TaskListID holds items.
func CreateWithTasks(t *testing.T, items ...*tasks.Task) *Account {
	t.Helper()
	list := &tasks.TaskList{Id: TaskListID, Title: "Inbox"}
	return Create(t, fakegoogle.User{TaskLists: []fakegoogle.TaskList{{List: list, Tasks: items}}})
}

// BuildCalendarSourceID returns the source id of one of the account's calendars.
func BuildCalendarSourceID(calendarID string) string {
	return google.Source{AccountID: ID, Kind: openapi.SourceKindCalendar, RemoteID: calendarID}.ID()
}

// BuildEvent returns an event from 10:00 to 11:00 UTC on date.
func BuildEvent(id, title string, date openapi.PlainDate) *calendar.Event {
	return &calendar.Event{
		Id:      id,
		Summary: title,
		Start:   &calendar.EventDateTime{DateTime: date + "T10:00:00Z", TimeZone: "UTC"},
		End:     &calendar.EventDateTime{DateTime: date + "T11:00:00Z", TimeZone: "UTC"},
	}
}

// AddFault queues a fault in the fake Google.
func (a *Account) AddFault(fault fakegoogle.Fault) {
	a.t.Helper()
	require.NoError(a.t, a.Google.AddFault(Email, fault))
}

// Configure replaces the fake Google's settings for the account.
func (a *Account) Configure(settings fakegoogle.Settings) {
	a.t.Helper()
	require.NoError(a.t, a.Google.Configure(Email, settings))
}

// ClearRequests empties the fake Google's request log.
func (a *Account) ClearRequests() {
	a.t.Helper()
	require.NoError(a.t, a.Google.ClearRequests(Email))
}

// ListRequests returns the logged requests that have method and a path containing pathPart.
func (a *Account) ListRequests(method, pathPart string) []fakegoogle.Request {
	a.t.Helper()
	requests, err := a.Google.ListRequests(Email)
	require.NoError(a.t, err)
	return slices.DeleteFunc(requests, func(request fakegoogle.Request) bool {
		return request.Method != method || !strings.Contains(request.Path, pathPart)
	})
}

// GetOnlyRequest returns the logged request with method, and fails unless there is exactly one.
func (a *Account) GetOnlyRequest(method string) fakegoogle.Request {
	a.t.Helper()
	requests := a.ListRequests(method, "")
	require.Len(a.t, requests, 1)
	return requests[0]
}

type bypassTransport struct {
	base http.RoundTripper
}

func (b bypassTransport) RoundTrip(request *http.Request) (*http.Response, error) {
	request = request.Clone(request.Context())
	request.Header.Set(fakegoogle.BypassHeader, "1")
	return b.base.RoundTrip(request)
}
