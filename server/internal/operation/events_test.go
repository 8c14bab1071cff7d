package operation_test

import (
	"maps"
	"net/http"
	"slices"
	"testing"

	"github.com/oapi-codegen/nullable"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"google.golang.org/api/calendar/v3"

	"daybraid/server/dev/fakegoogle"
	"daybraid/server/dev/testaccount"
	"daybraid/server/internal/openapi"
)

const keyPrefix = "daybraid_" + testaccount.ID

func buildEvent() *calendar.Event {
	return testaccount.BuildEvent("event1", "Budget review", "2027-02-08")
}

func buildInvitation() *calendar.Event {
	event := buildEvent()
	event.Organizer = &calendar.EventOrganizer{Email: "tomas@example.com"}
	event.Attendees = []*calendar.EventAttendee{
		{Email: "tomas@example.com", ResponseStatus: "accepted", Comment: "Running late"},
		{Email: testaccount.Email, ResponseStatus: "needsAction"},
	}
	return event
}

func buildEventCreate() openapi.Operation {
	eventTime := &openapi.EventTime{Start: "2027-02-12T14:00:00.000Z", End: "2027-02-12T15:00:00.000Z", Timezone: "Europe/Berlin"}
	changes := openapi.ItemFields{Title: new("Dentist"), Time: eventTime}
	return openapi.Operation{Type: "create", SourceID: primarySourceID, RemoteID: "created1", Changes: changes}
}

func TestAnEventCreateWhoseResponseIsLostMakesOneEvent(t *testing.T) {
	account := testaccount.CreateWithEvents(t)
	account.AddFault(fakegoogle.Fault{Method: http.MethodPost, AfterWrite: true})

	assert.Equal(t, "created1", account.Apply(buildEventCreate()).Event.RemoteID)
	assert.Len(t, account.PullSource(primarySourceID, "").Events, 1)
}

func TestARepeatedEventCreateDoesNotRestoreTheDeletedEvent(t *testing.T) {
	account := testaccount.CreateWithEvents(t)
	account.Apply(buildEventCreate())
	require.NoError(t, account.Remote.Calendar.Events.Delete(testaccount.Email, "created1").Do())

	result := account.Apply(buildEventCreate())

	assert.Equal(t, openapi.OperationResult{OperationID: result.OperationID, Status: "ok"}, result)
}

func TestAnEventThatEndsBeforeItStartsIsRejected(t *testing.T) {
	create := buildEventCreate()
	create.Changes.Time.End = "2027-02-12T13:00:00.000Z"

	assert.Equal(t, openapi.RejectionReasonInvalid, testaccount.CreateWithEvents(t).Apply(create).Reason)
}

func buildTimeBlockCreate() openapi.Operation {
	create := buildEventCreate()
	create.Changes.LinkedTaskRemoteID = "task1"
	return create
}

func TestATimeBlockIsLinkedToItsTask(t *testing.T) {
	result := testaccount.CreateWithEvents(t).Apply(buildTimeBlockCreate())

	assert.Equal(t, "task1", result.Event.LinkedTaskRemoteID)
}

func TestATimeBlockIsPrivate(t *testing.T) {
	account := testaccount.CreateWithEvents(t)

	account.Apply(buildTimeBlockCreate())

	assert.Contains(t, account.GetOnlyRequest(http.MethodPost).Body, `"visibility":"private"`)
}

func TestARenamePatchesOnlyTheTitle(t *testing.T) {
	event := buildInvitation()
	event.Organizer = nil
	account := testaccount.CreateWithEvents(t, event)

	account.Apply(buildUpdate(primarySourceID, "event1", buildTitleChange("Renamed")))

	request := account.GetOnlyRequest(http.MethodPatch)
	assert.JSONEq(t, `{"summary": "Renamed"}`, request.Body)
}

func TestARenameNotifiesGuests(t *testing.T) {
	event := buildInvitation()
	event.Organizer = nil
	account := testaccount.CreateWithEvents(t, event)

	account.Apply(buildUpdate(primarySourceID, "event1", buildTitleChange("Renamed")))

	request := account.GetOnlyRequest(http.MethodPatch)
	assert.Equal(t, "all", request.Query.Get("sendUpdates"))
}

func TestClearedTextFieldsAreSent(t *testing.T) {
	event := buildEvent()
	event.Description, event.Location = "<b>Agenda</b>", "Room 2"
	account := testaccount.CreateWithEvents(t, event)

	account.Apply(buildUpdate(primarySourceID, "event1", openapi.ItemFields{Notes: new(""), Location: new("")}))

	assert.JSONEq(t, `{"description": "", "location": ""}`, account.GetOnlyRequest(http.MethodPatch).Body)
}

func TestAMovedEventKeepsItsZone(t *testing.T) {
	event := buildEvent()
	event.Start.TimeZone, event.End.TimeZone = "Australia/Sydney", "Australia/Sydney"
	account := testaccount.CreateWithEvents(t, event)

	result := account.Apply(buildUpdate(primarySourceID, "event1", openapi.ItemFields{Time: buildEventCreate().Changes.Time}))

	assert.Equal(t, "Australia/Sydney", result.Event.Time.Timezone)
}

func TestSwitchingToAllDayNullsTheTimes(t *testing.T) {
	account := testaccount.CreateWithEvents(t, buildEvent())

	account.Apply(buildUpdate(primarySourceID, "event1", openapi.ItemFields{Time: &openapi.EventTime{AllDay: true, Start: "2027-02-08", End: "2027-02-09"}}))

	assert.JSONEq(t, `{
		"start": {"date": "2027-02-08", "dateTime": null, "timeZone": null},
		"end": {"date": "2027-02-09", "dateTime": null, "timeZone": null}
	}`, account.GetOnlyRequest(http.MethodPatch).Body)
}

func TestAnAllDayEventCanBecomeTimed(t *testing.T) {
	account := testaccount.CreateWithEvents(t, &calendar.Event{
		Id: "event1", Start: &calendar.EventDateTime{Date: "2027-02-08"}, End: &calendar.EventDateTime{Date: "2027-02-09"},
	})

	result := account.Apply(buildUpdate(primarySourceID, "event1", openapi.ItemFields{Time: buildEventCreate().Changes.Time}))

	assert.Equal(t, "Europe/Berlin", result.Event.Time.Timezone)
}

func TestAGuestCannotRenameAnEvent(t *testing.T) {
	account := testaccount.CreateWithEvents(t, buildInvitation())

	assert.Equal(t, openapi.RejectionReasonForbidden, account.Apply(buildUpdate(primarySourceID, "event1", buildTitleChange("A"))).Reason)
}

func TestAReplyChangesOnlyTheUsersAttendee(t *testing.T) {
	account := testaccount.CreateWithEvents(t, buildInvitation())

	account.Apply(buildUpdate(primarySourceID, "event1", openapi.ItemFields{Reply: "tentative"}))

	assert.JSONEq(t, `{"attendees": [
		{"email": "tomas@example.com", "responseStatus": "accepted", "comment": "Running late", "organizer": true},
		{"email": "noor@example.com", "responseStatus": "tentative", "self": true}
	]}`, account.GetOnlyRequest(http.MethodPatch).Body)
}

func TestAReplyInAColleaguesCalendarIsRejected(t *testing.T) {
	account := testaccount.CreateWithCalendar(t, &calendar.CalendarListEntry{Id: "tomas@example.com", AccessRole: "writer"}, buildInvitation())

	result := account.Apply(buildUpdate(testaccount.BuildCalendarSourceID("tomas@example.com"), "event1", openapi.ItemFields{Reply: "declined"}))

	assert.Equal(t, openapi.RejectionReasonForbidden, result.Reason)
}

func TestDeletingAnOccurrenceKeepsTheRestOfItsSeries(t *testing.T) {
	series := buildEvent()
	series.Recurrence = []string{"RRULE:FREQ=WEEKLY;COUNT=3"}
	account := testaccount.CreateWithEvents(t, series)

	account.Apply(openapi.Operation{Type: "delete", SourceID: primarySourceID, RemoteID: "event1_20270208T100000Z"})

	actual := slices.Sorted(maps.Keys(account.PullSource(primarySourceID, "").Events))
	assert.Equal(t, []string{"event1_20270215T100000Z", "event1_20270222T100000Z"}, actual)
}

func TestGroupingAnInvitationPatchesOnlyProperties(t *testing.T) {
	account := testaccount.CreateWithEvents(t, buildInvitation())

	account.Apply(buildUpdate(primarySourceID, "event1", groupChange))

	request := account.GetOnlyRequest(http.MethodPatch)
	assert.JSONEq(t, `{"extendedProperties": {"private": {
		"`+keyPrefix+`_g": "`+groupID+`", "`+keyPrefix+`_m": "1", "`+keyPrefix+`_p": null
	}}}`, request.Body)
}

func TestGroupingAnInvitationNotifiesNoGuest(t *testing.T) {
	account := testaccount.CreateWithEvents(t, buildInvitation())

	account.Apply(buildUpdate(primarySourceID, "event1", groupChange))

	request := account.GetOnlyRequest(http.MethodPatch)
	assert.Equal(t, "none", request.Query.Get("sendUpdates"))
}

func TestUngroupingAnEventNullsItsProperties(t *testing.T) {
	account := testaccount.CreateWithEvents(t, buildEvent())
	account.Apply(buildUpdate(primarySourceID, "event1", groupChange))
	account.ClearRequests()

	account.Apply(buildUpdate(primarySourceID, "event1", openapi.ItemFields{GroupID: nullable.NewNullNullable[string]()}))

	assert.JSONEq(t, `{"extendedProperties": {"private": {
		"`+keyPrefix+`_g": null, "`+keyPrefix+`_m": null, "`+keyPrefix+`_p": null
	}}}`, account.GetOnlyRequest(http.MethodPatch).Body)
}

func TestTheServerStoresTheGroupOfAnEventThatCannotHoldIt(t *testing.T) {
	birthday := buildEvent()
	birthday.EventType = "birthday"
	cases := map[string]fakegoogle.Calendar{
		"read-only calendar":   {Entry: &calendar.CalendarListEntry{Id: sharedCalendarID, AccessRole: "reader"}, Events: []*calendar.Event{buildEvent()}},
		"colleague's calendar": {Entry: &calendar.CalendarListEntry{Id: "tomas@example.com", AccessRole: "writer"}, Events: []*calendar.Event{buildEvent()}},
		"birthday":             {Entry: &calendar.CalendarListEntry{Id: testaccount.Email, Primary: true}, Events: []*calendar.Event{birthday}},
	}
	for name, seed := range cases {
		t.Run(name, func(t *testing.T) {
			account := testaccount.CreateWithCalendar(t, seed.Entry, seed.Events...)
			sourceID := testaccount.BuildCalendarSourceID(seed.Entry.Id)

			account.Apply(buildUpdate(sourceID, "event1", groupChange))

			assert.Empty(t, account.ListRequests(http.MethodPatch, ""))
			assert.Equal(t, groupID, account.PullSource(sourceID, "").Events["event1"].GroupID)
		})
	}
}

func TestTheServerStoresAGroupThatGoogleRefuses(t *testing.T) {
	account := testaccount.CreateWithEvents(t, buildEvent())
	account.AddFault(fakegoogle.Fault{Status: 403, Method: http.MethodPatch})

	account.Apply(buildUpdate(primarySourceID, "event1", groupChange))

	assert.Equal(t, groupID, account.PullSource(primarySourceID, "").Events["event1"].GroupID)
}
