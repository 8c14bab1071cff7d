package itemsync_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"google.golang.org/api/calendar/v3"

	"daybraid/server/dev/fakegoogle"
	"daybraid/server/dev/testaccount"
	"daybraid/server/internal/openapi"
)

func buildWeeklySeries() *calendar.Event {
	series := testaccount.BuildEvent("series1", "Design check", "2027-02-08")
	series.Recurrence = []string{"RRULE:FREQ=WEEKLY;COUNT=3"}
	return series
}

func patchEvent(t *testing.T, account *testaccount.Account, eventID string, patch *calendar.Event) {
	t.Helper()
	_, err := account.Remote.Calendar.Events.Patch(testaccount.Email, eventID, patch).Do()
	require.NoError(t, err)
}

func createWithTokenRejection(t *testing.T) *testaccount.Account {
	t.Helper()
	entry := &calendar.CalendarListEntry{Id: sharedCalendarID, AccessRole: "reader"}
	return testaccount.Create(t, fakegoogle.User{Calendars: []fakegoogle.Calendar{{Entry: entry, RejectsSyncTokens: true}}})
}

func TestTheFirstPageHoldsOnlyTheDaysAroundToday(t *testing.T) {
	account := testaccount.CreateWithEvents(t,
		testaccount.BuildEvent("event1", "Today", "2027-02-08"), testaccount.BuildEvent("event2", "Later", "2027-04-01"))

	page := account.ReadPage(primarySourceID, "")

	require.Len(t, page.Events, 1)
	assert.Equal(t, "Today", page.Events[0].Title)
	assert.True(t, page.HasMore)
}

func TestAFullListingCoversTheWindow(t *testing.T) {
	account := testaccount.CreateWithEvents(t,
		testaccount.BuildEvent("event1", "90 days back", "2026-11-10"),
		testaccount.BuildEvent("event2", "60 days back", "2026-12-10"),
		testaccount.BuildEvent("event3", "365 days ahead", "2028-02-08"),
		testaccount.BuildEvent("event4", "400 days ahead", "2028-03-14"))

	assert.Equal(t, []string{"event2", "event3"}, listIDs(account.PullSource(primarySourceID, "").Events))
}

func TestAFullListingContinuesPastEmptyPages(t *testing.T) {
	account := testaccount.CreateWithEvents(t, buildWeeklySeries())
	account.Configure(fakegoogle.Settings{PageSize: 1, EmptyPages: true})

	assert.Len(t, account.PullSource(primarySourceID, "").Events, 3)
}

func TestARejectedPageTokenRestartsTheListing(t *testing.T) {
	account := testaccount.CreateWithEvents(t, buildWeeklySeries())
	account.Configure(fakegoogle.Settings{PageSize: 1})
	firstPage := account.ReadPage(primarySourceID, account.ReadPage(primarySourceID, "").SyncToken)
	account.AddFault(fakegoogle.Fault{Status: 410})

	assert.Len(t, account.PullSource(primarySourceID, firstPage.SyncToken).Events, 3)
}

func TestAnAllDayEventKeepsItsPlainDates(t *testing.T) {
	account := testaccount.CreateWithEvents(t, &calendar.Event{
		Id: "event1", Start: &calendar.EventDateTime{Date: "2027-02-06"}, End: &calendar.EventDateTime{Date: "2027-02-07"},
	})

	actual := account.PullSource(primarySourceID, "").Events["event1"].Time

	assert.Equal(t, openapi.EventTime{AllDay: true, Start: "2027-02-06", End: "2027-02-07"}, actual)
}

func TestAnAllDayEventThatEndsOnItsStartDateLastsOneDay(t *testing.T) {
	account := testaccount.CreateWithEvents(t, &calendar.Event{
		Id: "event1", Start: &calendar.EventDateTime{Date: "2027-02-06"}, End: &calendar.EventDateTime{Date: "2027-02-06"},
	})

	actual := account.PullSource(primarySourceID, "").Events["event1"].Time

	assert.Equal(t, openapi.EventTime{AllDay: true, Start: "2027-02-06", End: "2027-02-07"}, actual)
}

func TestAWorkingLocationIsDropped(t *testing.T) {
	entry := testaccount.BuildEvent("event1", "Annex", "2027-02-08")
	entry.EventType = "workingLocation"

	assert.Empty(t, testaccount.CreateWithEvents(t, entry).PullSource(primarySourceID, "").Events)
}

func pullEvent(t *testing.T, event *calendar.Event) openapi.RemoteEvent {
	t.Helper()
	return testaccount.CreateWithEvents(t, event).PullSource(primarySourceID, "").Events[event.Id]
}

func TestADeclinedEventArrivesWithItsReply(t *testing.T) {
	event := testaccount.BuildEvent("event1", "Sales demo", "2027-02-08")
	event.Attendees = []*calendar.EventAttendee{{Email: testaccount.Email, ResponseStatus: "declined"}}

	assert.Equal(t, openapi.ReplyDeclined, pullEvent(t, event).Reply)
}

func TestAnInvitationArrivesAsReadOnly(t *testing.T) {
	event := testaccount.BuildEvent("event1", "Sales demo", "2027-02-08")
	event.Organizer = &calendar.EventOrganizer{Email: "tomas@example.com"}

	assert.Equal(t, openapi.ReadOnlyReasonNotOrganizer, pullEvent(t, event).ReadOnlyReason)
}

func TestAnEventArrivesWithItsCallLink(t *testing.T) {
	event := testaccount.BuildEvent("event1", "Sales demo", "2027-02-08")
	event.HangoutLink = "https://meet.google.com/abc-defg-hij"

	assert.Equal(t, "https://meet.google.com/abc-defg-hij", pullEvent(t, event).ConferenceURL)
}

func TestLosingWriteAccessMakesUnchangedEventsReadOnly(t *testing.T) {
	entry := &calendar.CalendarListEntry{Id: sharedCalendarID, AccessRole: "writer"}
	account := testaccount.CreateWithCalendar(t, entry, testaccount.BuildEvent("event1", "Cup final", "2027-02-08"))
	token := account.PullSource(sharedSourceID, "").Token
	_, err := account.Remote.Calendar.CalendarList.Patch(sharedCalendarID, &calendar.CalendarListEntry{AccessRole: "reader"}).Do()
	require.NoError(t, err)

	actual := account.PullSource(sharedSourceID, token).Events["event1"]

	assert.Equal(t, openapi.ReadOnlyReasonReadOnlyCalendar, actual.ReadOnlyReason)
}

func TestAnIncrementReturnsAnEventThatMovedOutOfTheWindow(t *testing.T) {
	account := testaccount.CreateWithEvents(t,
		testaccount.BuildEvent("event1", "Moved", "2027-02-08"), testaccount.BuildEvent("event2", "Unchanged", "2027-02-08"))
	token := account.PullSource(primarySourceID, "").Token
	patchEvent(t, account, "event1", testaccount.BuildEvent("", "", "2031-01-01"))

	assert.Equal(t, []string{"event1"}, listIDs(account.PullSource(primarySourceID, token).Events))
}

func TestDeletingASingleEventIsAnIncrement(t *testing.T) {
	account := testaccount.CreateWithEvents(t, testaccount.BuildEvent("event1", "Standup", "2027-02-08"))
	token := account.PullSource(primarySourceID, "").Token
	require.NoError(t, account.Remote.Calendar.Events.Delete(testaccount.Email, "event1").Do())

	pull := account.PullSource(primarySourceID, token)

	assert.False(t, pull.IsFull)
	assert.Equal(t, []string{"event1"}, pull.DeletedRemoteIDs)
}

func TestMovingOneOccurrenceIsAnIncrement(t *testing.T) {
	account := testaccount.CreateWithEvents(t, buildWeeklySeries())
	token := account.PullSource(primarySourceID, "").Token
	patchEvent(t, account, "series1_20270208T100000Z", testaccount.BuildEvent("", "", "2027-02-09"))

	pull := account.PullSource(primarySourceID, token)

	assert.False(t, pull.IsFull)
	assert.Equal(t, []string{"series1_20270208T100000Z"}, listIDs(pull.Events))
}

func TestDeletingOneOccurrenceKeepsTheOthers(t *testing.T) {
	account := testaccount.CreateWithEvents(t, buildWeeklySeries())
	token := account.PullSource(primarySourceID, "").Token
	require.NoError(t, account.Remote.Calendar.Events.Delete(testaccount.Email, "series1_20270208T100000Z").Do())

	pull := account.PullSource(primarySourceID, token)

	assert.True(t, pull.IsFull)
	assert.Equal(t, []string{"series1_20270215T100000Z", "series1_20270222T100000Z"}, listIDs(pull.Events))
}

func TestDeletingASeriesRemovesTheOccurrencesThatGoogleDoesNotReport(t *testing.T) {
	// The fake reports deleted occurrences up to six months after its own clock.
	today := time.Now().Format(time.DateOnly)
	series := testaccount.BuildEvent("series1", "Check-up", today)
	series.Recurrence = []string{"RRULE:FREQ=DAILY;INTERVAL=300;COUNT=2"}
	account := testaccount.CreateWithEvents(t, series)
	account.Today = today
	token := account.PullSource(primarySourceID, "").Token
	require.NoError(t, account.Remote.Calendar.Events.Delete(testaccount.Email, "series1").Do())

	pull := account.PullSource(primarySourceID, token)

	assert.True(t, pull.IsFull)
	assert.Empty(t, pull.Events)
}

func TestDeletingASeriesListsTheWindowAgain(t *testing.T) {
	account := testaccount.CreateWithEvents(t, buildWeeklySeries())
	token := account.PullSource(primarySourceID, "").Token
	require.NoError(t, account.Remote.Calendar.Events.Delete(testaccount.Email, "series1").Do())

	pull := account.PullSource(primarySourceID, token)

	assert.True(t, pull.IsFull)
	assert.Empty(t, pull.Events)
}

func TestASeriesChangeIsDetectedAcrossPages(t *testing.T) {
	account := testaccount.CreateWithEvents(t, buildWeeklySeries())
	token := account.PullSource(primarySourceID, "").Token
	patchEvent(t, account, "series1", &calendar.Event{Summary: "Design review"})
	account.Configure(fakegoogle.Settings{PageSize: 1})

	assert.True(t, account.PullSource(primarySourceID, token).IsFull)
}

func TestTheWindowIsListedAgainAfterAWeek(t *testing.T) {
	account := testaccount.CreateWithEvents(t)
	token := account.PullSource(primarySourceID, "").Token

	for today, expected := range map[string]bool{"2027-02-07": false, "2027-02-15": false, "2027-02-16": true} {
		account.Today = today

		assert.Equal(t, expected, account.PullSource(primarySourceID, token).IsFull, today)
	}
}

func TestARejectedSyncTokenCausesAFullSync(t *testing.T) {
	for _, status := range []int{http.StatusGone, http.StatusBadRequest} {
		account := testaccount.CreateWithEvents(t)
		token := account.PullSource(primarySourceID, "").Token
		account.AddFault(fakegoogle.Fault{Status: status})

		assert.True(t, account.PullSource(primarySourceID, token).IsFull, status)
	}
}

func TestACalendarThatRejectsFreshTokensIsNotListedOnEverySync(t *testing.T) {
	account := createWithTokenRejection(t)
	resync := account.PullSource(sharedSourceID, account.PullSource(sharedSourceID, "").Token)

	assert.False(t, account.PullSource(sharedSourceID, resync.Token).IsFull)
}

func TestACalendarThatRejectsFreshTokensIsListedAfterHalfAnHour(t *testing.T) {
	account := createWithTokenRejection(t)
	resync := account.PullSource(sharedSourceID, account.PullSource(sharedSourceID, "").Token)
	account.ClockOffset = 30 * time.Minute

	assert.True(t, account.PullSource(sharedSourceID, resync.Token).IsFull)
}

func TestAWritableCalendarWithoutSyncTokensStillReportsChanges(t *testing.T) {
	account := testaccount.CreateWithEvents(t, testaccount.BuildEvent("event1", "Standup", "2027-02-08"))
	account.Configure(fakegoogle.Settings{OmitSyncTokens: true})
	token := account.PullSource(primarySourceID, "").Token
	patchEvent(t, account, "event1", &calendar.Event{Summary: "Renamed"})

	assert.Equal(t, "Renamed", account.PullSource(primarySourceID, token).Events["event1"].Title)
}
