package calendarimport_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"google.golang.org/api/calendar/v3"

	"daybraid/server/dev/fakegoogle"
	"daybraid/server/dev/testgoogle"
	"daybraid/server/internal/account"
	"daybraid/server/internal/apierror"
	"daybraid/server/internal/calendarimport"
	"daybraid/server/internal/google"
	"daybraid/server/internal/openapi"
)

const (
	email     = "parent@example.com"
	accountID = "0123456789abcdef0123456789abcdef"
)

type importFixture struct {
	fake       *fakegoogle.Server
	service    *calendarimport.Service
	connection account.Connection
	events     *calendar.EventsService
}

func startImportFixture(t *testing.T) importFixture {
	t.Helper()
	fake, googleURL := testgoogle.Start(t, fakegoogle.User{Email: email, TimeZone: "Europe/Berlin"})
	clients := google.NewClientFactory(testgoogle.MaxConcurrentRequests)
	connection := account.Connection{AccountID: accountID, Email: email, HTTPClient: fakegoogle.NewClient(googleURL, email)}
	client, err := clients.NewClient(t.Context(), accountID, connection.HTTPClient)
	require.NoError(t, err)
	return importFixture{fake, calendarimport.NewService(clients), connection, client.Calendar.Events}
}

func newImportRequest(kind openapi.SourceKind, events []openapi.ImportEvent) openapi.ImportRequest {
	source := google.Source{AccountID: accountID, Kind: kind, RemoteID: email}
	return openapi.ImportRequest{AccountID: accountID, SourceID: source.ID(), Events: events}
}

func (f importFixture) importEvents(t *testing.T, events []openapi.ImportEvent) []openapi.ImportStatus {
	t.Helper()
	response, err := f.service.Import(t.Context(), f.connection, newImportRequest(openapi.SourceKindCalendar, events))
	require.NoError(t, err)
	var statuses []openapi.ImportStatus
	for _, result := range response.Results {
		statuses = append(statuses, result.Status)
	}
	return statuses
}

func (f importFixture) listOccurrences(t *testing.T) []*calendar.Event {
	t.Helper()
	page, err := f.events.List(email).SingleEvents(true).OrderBy("startTime").Do()
	require.NoError(t, err)
	return page.Items
}

func TestImportKeepsRepeatsExceptionsAndTheZone(t *testing.T) {
	fixture := startImportFixture(t)

	fixture.importEvents(t, previewFixture(t, "google.ics"))

	var actual []string
	for _, event := range fixture.listOccurrences(t) {
		actual = append(actual, event.Start.Date+event.Start.DateTime+" "+event.Summary)
	}
	expected := []string{
		"2027-02-01 Winter break",
		"2027-03-09T16:00:00+01:00 Choir",
		"2027-03-24T17:00:00+01:00 Choir (Wednesday)",
		"2027-03-30T16:00:00+02:00 Choir",
		"2027-04-13T16:00:00+02:00 Choir",
	}
	assert.Equal(t, expected, actual)
}

func TestImportInvitesNobody(t *testing.T) {
	fixture := startImportFixture(t)
	seriesWithAGuest := previewFixture(t, "google.ics")[1:2]

	fixture.importEvents(t, seriesWithAGuest)

	assert.Empty(t, fixture.listOccurrences(t)[0].Attendees)
}

func TestImportingTwiceDuplicatesNothing(t *testing.T) {
	fixture := startImportFixture(t)
	fixture.importEvents(t, previewFixture(t, "google.ics"))

	actual := fixture.importEvents(t, previewFixture(t, "google.ics"))

	assert.Equal(t, []openapi.ImportStatus{"already_present", "already_present", "already_present"}, actual)
	assert.Len(t, fixture.listOccurrences(t), 5)
}

func TestImportingTwiceKeepsALaterEdit(t *testing.T) {
	fixture := startImportFixture(t)
	fixture.importEvents(t, previewFixture(t, "apple.ics"))
	_, err := fixture.events.Patch(email, fixture.listOccurrences(t)[0].Id, &calendar.Event{Summary: "Seat 14A"}).Do()
	require.NoError(t, err)

	fixture.importEvents(t, previewFixture(t, "apple.ics"))

	assert.Equal(t, "Seat 14A", fixture.listOccurrences(t)[0].Summary)
}

func TestDeletedEventCanBeImportedAgain(t *testing.T) {
	fixture := startImportFixture(t)
	fixture.importEvents(t, previewFixture(t, "apple.ics"))
	require.NoError(t, fixture.events.Delete(email, fixture.listOccurrences(t)[0].Id).Do())

	actual := fixture.importEvents(t, previewFixture(t, "apple.ics"))

	assert.Equal(t, []openapi.ImportStatus{"imported"}, actual)
	assert.Len(t, fixture.listOccurrences(t), 1)
}

func TestMovedOccurrenceIsPresentInTheCalendarThatItWasExportedFrom(t *testing.T) {
	fixture := startImportFixture(t)
	events := previewFixture(t, "google.ics")
	series, movedOccurrence := events[1], events[2]
	series.Recurrence = []string{"RRULE:FREQ=WEEKLY;COUNT=3"}
	fixture.importEvents(t, []openapi.ImportEvent{series})
	_, err := fixture.events.Patch(email, fixture.listOccurrences(t)[2].Id, &calendar.Event{
		Start: &calendar.EventDateTime{DateTime: movedOccurrence.Time.Start},
		End:   &calendar.EventDateTime{DateTime: movedOccurrence.Time.End},
	}).Do()
	require.NoError(t, err)

	actual := fixture.importEvents(t, []openapi.ImportEvent{movedOccurrence})

	assert.Equal(t, []openapi.ImportStatus{"already_present"}, actual)
}

func TestEventWithAnInvalidTimeIsRejectedAlone(t *testing.T) {
	fixture := startImportFixture(t)
	invalidEvent := openapi.ImportEvent{UID: "invalid", Time: newTime("soon", "later", "")}

	actual := fixture.importEvents(t, append(previewFixture(t, "apple.ics"), invalidEvent))

	assert.Equal(t, []openapi.ImportStatus{"imported", "rejected"}, actual)
}

func TestGoogleFailureBecomesTheEventsStatus(t *testing.T) {
	testCases := map[openapi.ImportStatus]fakegoogle.Fault{
		"rejected": {Status: http.StatusForbidden, Reason: "requiredAccessLevel", Count: -1, Path: "/import"},
		"retry":    {Status: http.StatusServiceUnavailable, Reason: "backendError", Count: -1, Path: "/import"},
	}
	for expected, fault := range testCases {
		t.Run(string(expected), func(t *testing.T) {
			fixture := startImportFixture(t)
			require.NoError(t, fixture.fake.AddFault(email, fault))

			actual := fixture.importEvents(t, previewFixture(t, "apple.ics"))

			assert.Equal(t, []openapi.ImportStatus{expected}, actual)
		})
	}
}

func TestLostResponseImportsTheEventOnce(t *testing.T) {
	fixture := startImportFixture(t)
	require.NoError(t, fixture.fake.AddFault(email, fakegoogle.Fault{Path: "/import", AfterWrite: true}))

	fixture.importEvents(t, previewFixture(t, "apple.ics"))

	assert.Len(t, fixture.listOccurrences(t), 1)
}

type revokedTransport struct{}

func (revokedTransport) RoundTrip(*http.Request) (*http.Response, error) {
	return nil, apierror.New(openapi.ErrorCodeAccountNeedsReauth, "refresh token is revoked")
}

func TestRevokedAccountFailsTheRequest(t *testing.T) {
	fixture := startImportFixture(t)
	fixture.connection.HTTPClient = &http.Client{Transport: revokedTransport{}}
	request := newImportRequest(openapi.SourceKindCalendar, previewFixture(t, "apple.ics"))

	_, err := fixture.service.Import(t.Context(), fixture.connection, request)

	assert.True(t, apierror.HasCode(err, openapi.ErrorCodeAccountNeedsReauth))
}

func TestTaskListIsRefusedAsTheTarget(t *testing.T) {
	fixture := startImportFixture(t)
	request := newImportRequest(openapi.SourceKindTasklist, previewFixture(t, "apple.ics"))

	_, err := fixture.service.Import(t.Context(), fixture.connection, request)

	assert.True(t, apierror.HasCode(err, openapi.ErrorCodeRequestInvalid))
}
