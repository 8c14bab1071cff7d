package fakegoogle_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"google.golang.org/api/calendar/v3"

	"daybraid/server/dev/fakegoogle"
)

func newPropertyPatch(properties map[string]string) *calendar.Event {
	return &calendar.Event{ExtendedProperties: &calendar.EventExtendedProperties{Private: properties}}
}

func newInvitation() *calendar.Event {
	event := newEvent("first")
	event.Organizer = &calendar.EventOrganizer{Email: "tomas@example.com"}
	event.Attendees = []*calendar.EventAttendee{{Email: "tomas@example.com", ResponseStatus: "accepted"}, {Email: email}}
	return event
}

func TestAClientIDIsADuplicateEvenAfterDeletion(t *testing.T) {
	f := newEventFixture(t)
	requireResult(t, f.events.Insert("primary", newEvent("first")).Do)
	require.NoError(t, f.events.Delete("primary", "first").Do())

	assert.Equal(t, "409 duplicate", getRefusal(t, f.events.Insert("primary", newEvent("first")).Do))
}

func TestAClientIDOutsideBase32HexIsInvalid(t *testing.T) {
	f := newEventFixture(t)

	assert.Equal(t, "400 invalid", getRefusal(t, f.events.Insert("primary", newEvent("with-hyphen")).Do))
}

func TestAStaleIfMatchFailsThePrecondition(t *testing.T) {
	f := newEventFixture(t, newEvent("first"))
	call := f.events.Patch("primary", "first", &calendar.Event{Summary: "Renamed"})
	call.Header().Set("If-Match", requireResult(t, f.events.Get("primary", "first").Do).Etag)
	requireResult(t, call.Do)

	assert.Equal(t, "412 conditionNotMet", getRefusal(t, call.Do))
}

func TestSwitchingToAllDayNeedsANullDateTime(t *testing.T) {
	f := newEventFixture(t, newEvent("first"))
	patch := &calendar.Event{Start: &calendar.EventDateTime{Date: "2027-02-08"}, End: &calendar.EventDateTime{Date: "2027-02-09"}}
	assert.Equal(t, "400 invalid", getRefusal(t, f.events.Patch("primary", "first", patch).Do))

	patch.Start.NullFields, patch.End.NullFields = []string{"DateTime"}, []string{"DateTime"}

	assert.Equal(t, &calendar.EventDateTime{Date: "2027-02-08"}, requireResult(t, f.events.Patch("primary", "first", patch).Do).Start)
}

func TestPropertiesMergePerKey(t *testing.T) {
	f := newEventFixture(t, newEvent("first"))
	requireResult(t, f.events.Patch("primary", "first", newPropertyPatch(map[string]string{"kept": "1"})).Do)

	actual := requireResult(t, f.events.Patch("primary", "first", newPropertyPatch(map[string]string{"added": "3"})).Do)

	assert.Equal(t, map[string]string{"kept": "1", "added": "3"}, actual.ExtendedProperties.Private)
}

func TestNullDeletesAProperty(t *testing.T) {
	f := newEventFixture(t, newEvent("first"))
	requireResult(t, f.events.Patch("primary", "first", newPropertyPatch(map[string]string{"kept": "1", "deleted": "2"})).Do)
	patch := newPropertyPatch(map[string]string{"kept": "1"})
	patch.ExtendedProperties.NullFields = []string{"Private.deleted"}

	actual := requireResult(t, f.events.Patch("primary", "first", patch).Do)

	assert.Equal(t, map[string]string{"kept": "1"}, actual.ExtendedProperties.Private)
}

func TestALongPropertyKeyIsDropped(t *testing.T) {
	f := newEventFixture(t, newEvent("first"))
	patch := newPropertyPatch(map[string]string{strings.Repeat("k", 45): "1", "key": "2"})

	actual := requireResult(t, f.events.Patch("primary", "first", patch).Do)

	assert.Equal(t, map[string]string{"key": "2"}, actual.ExtendedProperties.Private)
}

func TestALongPropertyValueIsTruncated(t *testing.T) {
	f := newEventFixture(t, newEvent("first"))
	patch := newPropertyPatch(map[string]string{"key": strings.Repeat("v", 1025)})

	actual := requireResult(t, f.events.Patch("primary", "first", patch).Do)

	assert.Equal(t, map[string]string{"key": strings.Repeat("v", 1024)}, actual.ExtendedProperties.Private)
}

func TestAGuestCannotRenameAnEvent(t *testing.T) {
	f := newEventFixture(t, newInvitation())

	assert.Equal(t, "403 forbiddenForNonOrganizer", getRefusal(t, f.events.Patch("primary", "first", &calendar.Event{Summary: "Renamed"}).Do))
}

func TestAGuestsReplyChangesOnlyTheirOwnResponse(t *testing.T) {
	f := newEventFixture(t, newInvitation())
	patch := &calendar.Event{Attendees: []*calendar.EventAttendee{{Email: email, ResponseStatus: "declined"}}}

	actual := requireResult(t, f.events.Patch("primary", "first", patch).Do)

	assert.Equal(t, []*calendar.EventAttendee{
		{Email: "tomas@example.com", ResponseStatus: "accepted", Organizer: true},
		{Email: email, ResponseStatus: "declined", Self: true},
	}, actual.Attendees)
}

func TestSendUpdatesDecidesWhichGuestsAreEmailed(t *testing.T) {
	event := newEvent("first")
	event.Attendees = []*calendar.EventAttendee{{Email: "tomas@example.com"}, {Email: "sam@other.example"}}
	f := newEventFixture(t, event)
	patch := &calendar.Event{Summary: "Renamed"}

	requireResult(t, f.events.Patch("primary", "first", patch).SendUpdates("none").Do)
	requireResult(t, f.events.Patch("primary", "first", patch).Do)
	requireResult(t, f.events.Patch("primary", "first", patch).SendUpdates("all").Do)

	user, err := f.google.GetUser(email)
	require.NoError(t, err)
	assert.Equal(t, []fakegoogle.GuestEmail{
		{EventID: "first", Recipients: []string{"sam@other.example"}},
		{EventID: "first", Recipients: []string{"tomas@example.com", "sam@other.example"}},
	}, user.GuestEmails)
}

func TestABirthdayRefusesExtendedProperties(t *testing.T) {
	birthday := newEvent("first")
	birthday.EventType = "birthday"
	f := newEventFixture(t, birthday)

	actual := getRefusal(t, f.events.Patch("primary", "first", newPropertyPatch(map[string]string{"key": "1"})).Do)

	assert.Equal(t, "400 eventTypeRestriction", actual)
}

func TestAReaderCannotInsert(t *testing.T) {
	f := newFixture(t, fakegoogle.User{Calendars: []fakegoogle.Calendar{{Entry: &calendar.CalendarListEntry{Id: "club", AccessRole: "reader"}}}})

	assert.Equal(t, "403 requiredAccessLevel", getRefusal(t, f.events.Insert("club", newEvent("")).Do))
}

func TestASecondDeleteIsGone(t *testing.T) {
	f := newEventFixture(t, newEvent("first"))
	require.NoError(t, f.events.Delete("primary", "first").Do())

	assert.Equal(t, "410 deleted", describeRefusal(t, f.events.Delete("primary", "first").Do()))
}

func TestAPatchedCancelledEventStaysCancelled(t *testing.T) {
	f := newEventFixture(t, newEvent("first"))
	require.NoError(t, f.events.Delete("primary", "first").Do())

	assert.Equal(t, "cancelled", requireResult(t, f.events.Patch("primary", "first", &calendar.Event{Summary: "Renamed"}).Do).Status)
}

func TestImportingAnICalUIDTwiceKeepsOneEvent(t *testing.T) {
	f := newEventFixture(t)
	event := newEvent("")
	event.ICalUID = "ticket@rail.example"

	requireResult(t, f.events.Import("primary", event).Do)
	requireResult(t, f.events.Import("primary", event).Do)

	assert.Len(t, requireResult(t, f.events.List("primary").Do).Items, 1)
}

func TestImportRequiresAnICalUID(t *testing.T) {
	f := newEventFixture(t)

	assert.Equal(t, "400 required", getRefusal(t, f.events.Import("primary", newEvent("")).Do))
}
