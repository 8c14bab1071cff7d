package itemsync_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"google.golang.org/api/calendar/v3"

	"daybraid/server/dev/fakegoogle"
	"daybraid/server/dev/testaccount"
	"daybraid/server/internal/apierror"
	"daybraid/server/internal/openapi"
	"daybraid/server/internal/remoteitem"
	"daybraid/server/internal/store"
)

func createWithReadOnlyEvent(t *testing.T, date string) *testaccount.Account {
	t.Helper()
	entry := &calendar.CalendarListEntry{Id: sharedCalendarID, AccessRole: "reader"}
	return testaccount.CreateWithCalendar(t, entry, testaccount.BuildEvent("event1", "Cup final", date))
}

func storeGroup(t *testing.T, account *testaccount.Account, sourceID, remoteID string) {
	t.Helper()
	row := store.ItemMetadata{AccountID: testaccount.ID, SourceID: sourceID, RemoteID: remoteID, GroupID: groupID}
	require.NoError(t, account.Store.SaveItemMetadata(t.Context(), row))
}

func TestAGroupedEventOutsideTheWindowIsFoundByItsProperty(t *testing.T) {
	event := testaccount.BuildEvent("event1", "Kickoff", "2026-11-10")
	event.ExtendedProperties = remoteitem.BuildProperties(testaccount.ID, remoteitem.Metadata{GroupID: groupID}, "")

	assert.Equal(t, groupID, testaccount.CreateWithEvents(t, event).PullSource(primarySourceID, "").Events["event1"].GroupID)
}

func TestAnEventWithAStoredGroupOutsideTheWindowIsFoundByItsID(t *testing.T) {
	account := createWithReadOnlyEvent(t, "2026-11-10")
	storeGroup(t, account, sharedSourceID, "event1")

	assert.Equal(t, groupID, account.PullSource(sharedSourceID, "").Events["event1"].GroupID)
}

func TestAStoredGroupOfAMissingEventDoesNotFailItsCalendar(t *testing.T) {
	account := createWithReadOnlyEvent(t, "2027-02-08")
	storeGroup(t, account, sharedSourceID, "missing1")

	assert.Equal(t, []string{"event1"}, listIDs(account.PullSource(sharedSourceID, "").Events))
}

func TestAGroupStoredByAnotherPhoneArrivesWithTheNextSync(t *testing.T) {
	account := createWithReadOnlyEvent(t, "2027-02-08")
	token := account.PullSource(sharedSourceID, "").Token
	storeGroup(t, account, sharedSourceID, "event1")

	assert.Equal(t, groupID, account.PullSource(sharedSourceID, token).Events["event1"].GroupID)
}

func listRange(t *testing.T, account *testaccount.Account, start, end string, sourceIDs ...string) ([]openapi.CalendarEvents, error) {
	t.Helper()
	request := openapi.EventRangeRequest{SourceIds: sourceIDs, Range: openapi.DateRange{Start: start, End: end}}
	response, err := account.Sync.ListEventsInRange(t.Context(), account.Connection, request)
	return response.Calendars, err
}

func TestARangeReturnsItsEventsFromAllPages(t *testing.T) {
	account := testaccount.CreateWithEvents(t, buildWeeklySeries())
	account.Configure(fakegoogle.Settings{PageSize: 1, EmptyPages: true})

	calendars, err := listRange(t, account, "2027-02-09", "2027-03-01", primarySourceID)

	require.NoError(t, err)
	assert.Len(t, calendars[0].Events, 2)
}

func TestAMissingCalendarFailsAloneInARange(t *testing.T) {
	account := testaccount.CreateWithEvents(t, buildWeeklySeries())

	calendars, err := listRange(t, account, "2027-02-01", "2027-03-01", sharedSourceID, primarySourceID)

	require.NoError(t, err)
	assert.Equal(t, openapi.SourceErrorNotFound, calendars[0].Error)
	assert.Len(t, calendars[1].Events, 3)
}

func TestAnEmptyOverlongOrMalformedRangeIsRefused(t *testing.T) {
	account := testaccount.CreateWithEvents(t)

	for _, end := range []string{"2027-01-01", "2027-03-05", "2027-02-30"} {
		_, err := listRange(t, account, "2027-01-01", end, primarySourceID)

		assert.True(t, apierror.HasCode(err, openapi.ErrorCodeRequestInvalid), end)
	}
}
