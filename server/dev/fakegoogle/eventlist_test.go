package fakegoogle_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"google.golang.org/api/calendar/v3"

	"daybraid/server/dev/fakegoogle"
)

func (f *fixture) listInstances() *calendar.EventsListCall {
	return f.events.List("primary").SingleEvents(true)
}

func TestPagesCanBeEmptyAndOnlyTheLastHasASyncToken(t *testing.T) {
	f := newEventFixture(t, newEvent("first"), newEvent("second"), newEvent("third"))
	require.NoError(t, f.google.Configure(email, fakegoogle.Settings{PageSize: 2, EmptyPages: true}))
	type page struct {
		itemCount    int
		hasSyncToken bool
	}
	var actual []page

	require.NoError(t, f.listInstances().Pages(t.Context(), func(events *calendar.Events) error {
		actual = append(actual, page{len(events.Items), events.NextSyncToken != ""})
		return nil
	}))

	assert.Equal(t, []page{{0, false}, {2, false}, {0, false}, {1, true}}, actual)
}

func TestAChangeBetweenPagesIsInTheNextIncrement(t *testing.T) {
	f := newEventFixture(t, newEvent("first"), newEvent("second"))
	firstPage := requireResult(t, f.listInstances().MaxResults(1).Do)
	requireResult(t, f.events.Patch("primary", "first", &calendar.Event{Summary: "Renamed"}).Do)
	lastPage := requireResult(t, f.listInstances().PageToken(firstPage.NextPageToken).Do)

	increment := requireResult(t, f.listInstances().SyncToken(lastPage.NextSyncToken).Do)

	assert.Equal(t, []string{"first confirmed"}, describeEvents(increment))
}

func TestADeletedEventIsAStubInTheIncrement(t *testing.T) {
	f := newEventFixture(t, newEvent("first"), newEvent("second"))
	token := requireResult(t, f.listInstances().Do).NextSyncToken
	require.NoError(t, f.events.Delete("primary", "first").Do())

	increment := requireResult(t, f.listInstances().SyncToken(token).Do)

	assert.Equal(t, []*calendar.Event{{Kind: "calendar#event", Id: "first", Status: "cancelled"}}, increment.Items)
}

func TestAnIncrementIgnoresTheInitialWindow(t *testing.T) {
	f := newEventFixture(t, newEvent("first"))
	initial := requireResult(t, f.listInstances().TimeMax("2027-01-01T00:00:00Z").Do)
	requireResult(t, f.events.Patch("primary", "first", &calendar.Event{Summary: "Renamed"}).Do)

	increment := requireResult(t, f.listInstances().SyncToken(initial.NextSyncToken).Do)

	assert.Empty(t, initial.Items)
	assert.Equal(t, []string{"first confirmed"}, describeEvents(increment))
}

func TestASyncTokenRefusesOtherRestrictions(t *testing.T) {
	f := newEventFixture(t)
	token := requireResult(t, f.listInstances().Do).NextSyncToken
	for name, call := range map[string]*calendar.EventsListCall{
		"timeMin":              f.listInstances().TimeMin("2027-01-01T00:00:00Z"),
		"showDeleted=false":    f.listInstances().ShowDeleted(false),
		"changed singleEvents": f.events.List("primary"),
	} {
		assert.Equal(t, "400 invalid", getRefusal(t, call.SyncToken(token).Do), name)
	}
}

func TestAnOrderedListingHasNoSyncToken(t *testing.T) {
	f := newEventFixture(t, newEvent("first"))

	assert.Empty(t, requireResult(t, f.listInstances().OrderBy("startTime").Do).NextSyncToken)
}

func TestAnExpiredSyncTokenRequiresAFullSync(t *testing.T) {
	f := newEventFixture(t)
	token := requireResult(t, f.listInstances().Do).NextSyncToken

	require.NoError(t, f.google.ExpireSyncTokens(email))

	assert.Equal(t, "410 fullSyncRequired", getRefusal(t, f.listInstances().SyncToken(token).Do))
}

func TestASeriesKeepsItsLocalTimeAcrossDaylightSaving(t *testing.T) {
	f := newEventFixture(t, &calendar.Event{
		Id:         "series",
		Start:      &calendar.EventDateTime{DateTime: "2027-03-22T10:00:00", TimeZone: "Europe/Berlin"},
		End:        &calendar.EventDateTime{DateTime: "2027-03-22T11:00:00", TimeZone: "Europe/Berlin"},
		Recurrence: []string{"RRULE:FREQ=WEEKLY;COUNT=3", "EXDATE;TZID=Europe/Berlin:20270329T100000"},
	})

	actual := describeEvents(requireResult(t, f.listInstances().Do))

	assert.Equal(t, []string{"series_20270322T090000Z confirmed", "series_20270405T080000Z confirmed"}, actual)
}

func TestAMovedInstanceKeepsItsIDAndOriginalStart(t *testing.T) {
	f := newEventFixture(t, newSeries("RRULE:FREQ=WEEKLY;COUNT=2"))
	requireResult(t, f.events.Patch("primary", "series_20270208T100000Z", &calendar.Event{Start: &calendar.EventDateTime{DateTime: "2027-02-08T08:00:00Z"}}).Do)

	instances := requireResult(t, f.listInstances().Do).Items

	require.Len(t, instances, 2)
	assert.Equal(t, "2027-02-08T08:00:00Z", instances[0].Start.DateTime)
	assert.Equal(t, "2027-02-08T10:00:00Z", instances[0].OriginalStartTime.DateTime)
	assert.Equal(t, "2027-02-15T10:00:00Z", instances[1].Start.DateTime)
}

func TestADeletedInstanceStaysDeletedWhenItsSeriesIsRenamed(t *testing.T) {
	f := newEventFixture(t, newSeries("RRULE:FREQ=WEEKLY;COUNT=2"))
	require.NoError(t, f.events.Delete("primary", "series_20270208T100000Z").Do())

	requireResult(t, f.events.Patch("primary", "series", &calendar.Event{Summary: "Renamed"}).Do)

	assert.Equal(t, []string{"series_20270215T100000Z confirmed"}, describeEvents(requireResult(t, f.listInstances().Do)))
}

func TestRetimingASeriesCancelsItsOldInstanceIDs(t *testing.T) {
	f := newEventFixture(t, newSeries("RRULE:FREQ=WEEKLY;COUNT=1"))
	token := requireResult(t, f.listInstances().Do).NextSyncToken
	requireResult(t, f.events.Patch("primary", "series", &calendar.Event{Start: &calendar.EventDateTime{DateTime: "2027-02-08T09:00:00Z"}}).Do)

	actual := describeEvents(requireResult(t, f.listInstances().SyncToken(token).Do))

	assert.Equal(t, []string{"series_20270208T100000Z cancelled", "series_20270208T090000Z confirmed"}, actual)
}

func TestDeletingAnEndlessSeriesReportsOnlySixMonthsOfItsInstances(t *testing.T) {
	tomorrow := &calendar.EventDateTime{Date: time.Now().UTC().AddDate(0, 0, 1).Format(time.DateOnly)}
	f := newEventFixture(t, &calendar.Event{Id: "series", Start: tomorrow, End: tomorrow, Recurrence: []string{"RRULE:FREQ=DAILY"}})
	initial := requireResult(t, f.listInstances().MaxResults(2500).Do)
	require.NoError(t, f.events.Delete("primary", "series").Do())

	increment := requireResult(t, f.listInstances().SyncToken(initial.NextSyncToken).Do)

	assert.Len(t, initial.Items, 730)
	assert.InDelta(t, 183, len(increment.Items), 3)
}

func TestAReaderGetsNoDetailsOfAPrivateEvent(t *testing.T) {
	event := newEvent("first")
	event.Visibility = "private"
	f := newFixture(t, fakegoogle.User{Calendars: []fakegoogle.Calendar{
		{Entry: &calendar.CalendarListEntry{Id: "tomas@example.com", AccessRole: "reader"}, Events: []*calendar.Event{event}},
	}})

	actual := requireResult(t, f.events.List("tomas@example.com").Do).Items[0]

	assert.Empty(t, actual.Summary)
	assert.Equal(t, "2027-02-08T10:00:00Z", actual.Start.DateTime)
}

func TestFieldsSelectsNestedValues(t *testing.T) {
	f := newEventFixture(t, newEvent("first"))

	actual := requireResult(t, f.listInstances().Fields("items(id,organizer/self)").Do)

	assert.Empty(t, actual.NextSyncToken)
	assert.Equal(t, []*calendar.Event{{Id: "first", Organizer: &calendar.EventOrganizer{Self: true}}}, actual.Items)
}

func TestFieldsRefusesAnUnknownName(t *testing.T) {
	f := newEventFixture(t)

	assert.Equal(t, "400 invalidParameter", getRefusal(t, f.listInstances().Fields("items(title)").Do))
}

func TestAPrivatePropertyFiltersEvents(t *testing.T) {
	grouped := newEvent("second")
	grouped.ExtendedProperties = &calendar.EventExtendedProperties{Private: map[string]string{"group": "launch"}}
	f := newEventFixture(t, newEvent("first"), grouped)

	actual := describeEvents(requireResult(t, f.listInstances().PrivateExtendedProperty("group=launch").Do))

	assert.Equal(t, []string{"second confirmed"}, actual)
}
