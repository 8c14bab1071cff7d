package fakegoogle_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"
	"google.golang.org/api/calendar/v3"
	"google.golang.org/api/googleapi"
	"google.golang.org/api/option"
	"google.golang.org/api/tasks/v1"

	"daybraid/server/dev/fakegoogle"
	"daybraid/server/dev/testgoogle"
)

const email = "noor@example.com"

type fixture struct {
	google   *fakegoogle.Server
	origin   string
	calendar *calendar.Service
	events   *calendar.EventsService
	tasks    *tasks.Service
}

func newFixture(t *testing.T, user fakegoogle.User) *fixture {
	t.Helper()
	user.Email = email
	google, origin := testgoogle.Start(t, user)
	f := &fixture{google: google, origin: origin.String()}
	f.useClient(t, fakegoogle.NewClient(origin, email))
	return f
}

func (f *fixture) useClient(t *testing.T, client *http.Client) {
	t.Helper()
	var err error
	f.calendar, err = calendar.NewService(t.Context(), option.WithHTTPClient(client), option.WithEndpoint(f.origin+fakegoogle.CalendarPath))
	require.NoError(t, err)
	f.events = f.calendar.Events
	f.tasks, err = tasks.NewService(t.Context(), option.WithHTTPClient(client), option.WithEndpoint(f.origin+"/"))
	require.NoError(t, err)
}

// newEventFixture has events in the primary calendar.
func newEventFixture(t *testing.T, events ...*calendar.Event) *fixture {
	t.Helper()
	return newFixture(t, fakegoogle.User{Calendars: []fakegoogle.Calendar{
		{Entry: &calendar.CalendarListEntry{Primary: true}, Events: events},
	}})
}

func newEvent(id string) *calendar.Event {
	return &calendar.Event{
		Id:      id,
		Summary: "Budget review",
		Start:   &calendar.EventDateTime{DateTime: "2027-02-08T10:00:00Z"},
		End:     &calendar.EventDateTime{DateTime: "2027-02-08T11:00:00Z"},
	}
}

// newSeries returns a recurring event with the id "series".
func newSeries(rule string) *calendar.Event {
	event := newEvent("series")
	event.Recurrence = []string{rule}
	return event
}

// requireResult runs a client call that must succeed.
func requireResult[T any](t *testing.T, call func(...googleapi.CallOption) (T, error)) T {
	t.Helper()
	result, err := call()
	require.NoError(t, err)
	return result
}

// getRefusal runs a client call that must fail, and returns its status and reason.
func getRefusal[T any](t *testing.T, call func(...googleapi.CallOption) (T, error)) string {
	t.Helper()
	_, err := call()
	return describeRefusal(t, err)
}

func describeRefusal(t *testing.T, err error) string {
	t.Helper()
	var refusal *googleapi.Error
	require.ErrorAs(t, err, &refusal)
	return fmt.Sprintf("%d %s", refusal.Code, refusal.Errors[0].Reason)
}

func describeEvents(events *calendar.Events) []string {
	var descriptions []string
	for _, event := range events.Items {
		descriptions = append(descriptions, event.Id+" "+event.Status)
	}
	return descriptions
}
