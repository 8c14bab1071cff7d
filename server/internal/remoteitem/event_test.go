package remoteitem

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"google.golang.org/api/calendar/v3"

	"daybraid/server/internal/google"
	"daybraid/server/internal/openapi"
)

const (
	accountID      = "0123456789abcdef0123456789abcdef"
	userEmail      = "noor@example.com"
	colleagueEmail = "tomas@example.com"
)

func convertEvent(calendarID string, role AccessRole, event calendar.Event) openapi.RemoteEvent {
	if event.Start == nil {
		event.Start = &calendar.EventDateTime{DateTime: "2027-02-08T10:00:00Z"}
	}
	view := Calendar{Source: google.Source{AccountID: accountID, RemoteID: calendarID}, AccountEmail: userEmail, Role: role}
	return view.ConvertEvent(&event)
}

func TestConvertEventNamesWhyAnEventIsReadOnly(t *testing.T) {
	otherOrganizer := &calendar.EventOrganizer{Email: colleagueEmail}
	cases := map[string]struct {
		role     AccessRole
		event    calendar.Event
		expected openapi.ReadOnlyReason
	}{
		"reader":            {"reader", calendar.Event{}, "read_only_calendar"},
		"withheld":          {RoleWriterWithoutPrivateAccess, calendar.Event{Visibility: "private"}, "read_only_calendar"},
		"birthday":          {RoleOwner, calendar.Event{EventType: "birthday"}, "birthday"},
		"from Gmail":        {RoleOwner, calendar.Event{EventType: "fromGmail"}, "from_gmail"},
		"locked":            {RoleOwner, calendar.Event{Locked: true}, "locked"},
		"invitation":        {RoleOwner, calendar.Event{Organizer: otherOrganizer}, "not_organizer"},
		"guests can modify": {RoleOwner, calendar.Event{Organizer: otherOrganizer, GuestsCanModify: true}, ""},
		"unknown type":      {RoleOwner, calendar.Event{EventType: "newType"}, ""},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, testCase.expected, convertEvent(userEmail, testCase.role, testCase.event).ReadOnlyReason)
		})
	}
}

func TestConvertEventDoesNotTakeAColleaguesReplyForTheUsers(t *testing.T) {
	attendees := []*calendar.EventAttendee{{Email: colleagueEmail, Self: true, ResponseStatus: "declined"}}

	assert.Empty(t, convertEvent(colleagueEmail, "reader", calendar.Event{Attendees: attendees}).Reply)
}

func TestConvertEventFindsTheUsersReplyUnderAnAlias(t *testing.T) {
	attendees := []*calendar.EventAttendee{{Email: "alias@example.com", Self: true, ResponseStatus: "tentative"}}

	assert.Equal(t, openapi.ReplyTentative, convertEvent(userEmail, RoleOwner, calendar.Event{Attendees: attendees}).Reply)
}

func TestConvertEventMarksAnUntitledEventAsWithheldOnlyWithoutAccess(t *testing.T) {
	event := calendar.Event{Visibility: "private"}

	assert.True(t, convertEvent(colleagueEmail, "reader", event).IsWithheld)
	assert.False(t, convertEvent(userEmail, RoleOwner, event).IsWithheld)
}

func TestConvertEventDropsAZoneThatIsNotIANA(t *testing.T) {
	start := &calendar.EventDateTime{DateTime: "2027-02-08T10:00:00-07:00", TimeZone: "GMT-07:00"}

	assert.Empty(t, convertEvent(userEmail, RoleOwner, calendar.Event{Start: start}).Time.Timezone)
}

func TestConvertEventGivesTheOriginalStartInUTC(t *testing.T) {
	event := calendar.Event{OriginalStartTime: &calendar.EventDateTime{DateTime: "2027-02-10T09:00:00+11:00"}}

	assert.Equal(t, "2027-02-09T22:00:00Z", convertEvent(userEmail, RoleOwner, event).OriginalStart)
}

func TestConvertEventIgnoresThePropertiesOfAnotherAccount(t *testing.T) {
	properties := BuildProperties("ffffffffffffffffffffffffffffffff", Metadata{GroupID: groupID}, "")

	assert.Empty(t, convertEvent(userEmail, RoleOwner, calendar.Event{ExtendedProperties: properties}).GroupID)
}

func TestPropertyKeysFitGooglesLimit(t *testing.T) {
	properties := BuildProperties(accountID, Metadata{GroupID: groupID, Priority: 1}, "task1")

	assert.Len(t, properties.Private, 4)
	for key := range properties.Private {
		assert.LessOrEqual(t, len(key), 44, key)
	}
}
