package calendarimport_test

import (
	"fmt"
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daybraid/server/internal/apierror"
	"daybraid/server/internal/calendarimport"
	"daybraid/server/internal/openapi"
)

const userZone = "America/Chicago"

func requirePreview(t *testing.T, content string) openapi.ImportPreview {
	t.Helper()
	preview, err := calendarimport.Preview(strings.NewReader(content), userZone)
	require.NoError(t, err)
	return preview
}

func previewText(t *testing.T, content string) []openapi.ImportEvent {
	t.Helper()
	return requirePreview(t, content).Events
}

func previewFixture(t *testing.T, name string) []openapi.ImportEvent {
	t.Helper()
	content, err := os.ReadFile(filepath.Join("testdata", name))
	require.NoError(t, err)
	return previewText(t, string(content))
}

func buildEvent(lines ...string) string {
	return "BEGIN:VEVENT\n" + strings.Join(lines, "\n") + "\nEND:VEVENT\n"
}

func buildCalendar(components ...string) string {
	return "BEGIN:VCALENDAR\nVERSION:2.0\n" + strings.Join(components, "") + "END:VCALENDAR\n"
}

func buildFile(lines ...string) string {
	return buildCalendar(buildEvent(append(lines, "SUMMARY:Concert")...))
}

func buildLargeFile(eventCount int) string {
	events := make([]string, eventCount)
	for index := range events {
		events[index] = buildEvent(fmt.Sprintf("UID:%d", index), "DTSTART:20270115T190000Z")
	}
	return buildCalendar(events...)
}

func newTime(start, end, zone string) openapi.EventTime {
	return openapi.EventTime{Start: start, End: end, Timezone: zone}
}

func newAllDayTime(start, end string) openapi.EventTime {
	return openapi.EventTime{AllDay: true, Start: start, End: end}
}

func TestPreviewReadsAGoogleExport(t *testing.T) {
	expected := []openapi.ImportEvent{
		{
			UID: "break@google.com", Title: "Winter break", IsFree: true, Recurrence: []string{},
			Time: newAllDayTime("2027-02-01", "2027-02-06"),
		},
		{
			UID: "choir@google.com", Title: "Choir", Location: "Room 4, east wing",
			Notes: "Bring water, a pencil; and the green folder.\nFrau Müller meets you at the door.",
			Time:  newTime("2027-03-09T16:00:00+01:00", "2027-03-09T17:00:00+01:00", "Europe/Berlin"),
			Recurrence: []string{
				"RRULE:FREQ=WEEKLY;WKST=MO;UNTIL=20270413T215959Z;BYDAY=TU",
				"EXDATE;TZID=Europe/Berlin:20270316T160000",
				"EXDATE;TZID=Europe/Berlin:20270323T160000",
				"EXDATE;TZID=Europe/Berlin:20270406T160000",
			},
		},
		{
			UID: "choir@google.com-occurrence-20270323T150000Z", Title: "Choir (Wednesday)", Recurrence: []string{},
			Time: newTime("2027-03-24T17:00:00+01:00", "2027-03-24T18:00:00+01:00", "Europe/Berlin"),
		},
	}

	assert.Equal(t, expected, previewFixture(t, "google.ics"))
}

func TestPreviewReadsAnOutlookExport(t *testing.T) {
	const seriesUID = "040000008200E00074C5B7101A82E00800000000A0"
	expected := []openapi.ImportEvent{
		{
			UID: seriesUID, Title: "Staff meeting", Notes: "Agenda to follow.", Location: "Microsoft Teams Meeting",
			Time: newTime("2027-03-01T09:00:00-08:00", "2027-03-01T09:30:00-08:00", "America/Los_Angeles"),
			Recurrence: []string{
				"EXDATE;TZID=America/Los_Angeles:20270308T090000",
				"EXDATE;TZID=America/Los_Angeles:20270315T090000",
				"RRULE:FREQ=WEEKLY;COUNT=6;BYDAY=MO",
				"EXDATE;TZID=America/Los_Angeles:20270322T090000",
			},
		},
		{
			UID: seriesUID + "-occurrence-20270322T160000Z", Title: "Staff meeting", Notes: "Agenda to follow.",
			Location: "Microsoft Teams Meeting", Recurrence: []string{},
			Time: newTime("2027-03-22T11:00:00-07:00", "2027-03-22T11:30:00-07:00", "America/Los_Angeles"),
		},
		{
			UID: "handover", Title: "Übergabe", Recurrence: []string{},
			Time: newTime("2027-06-15T14:00:00+02:00", "2027-06-15T15:00:00+02:00", "Europe/Berlin"),
		},
		{UID: "closed", Title: "Office closed", Recurrence: []string{}, Time: newAllDayTime("2027-07-05", "2027-07-06")},
	}

	assert.Equal(t, expected, previewFixture(t, "outlook.ics"))
}

func TestPreviewReadsAnAppleExport(t *testing.T) {
	expected := []openapi.ImportEvent{{
		UID: "6F1B2C7E-3A0D-4E55-9B1A-0C2D4E6F8A10", Title: "Flight to Lisbon ✈️", Recurrence: []string{},
		Notes: "https://example.com/booking?ref=K7Q2", Location: "Newark Airport\n3 Brewster Rd, Newark",
		Time: newTime("2027-04-09T19:25:00-04:00", "2027-04-10T02:15:00-04:00", "America/New_York"),
	}}

	assert.Equal(t, expected, previewFixture(t, "apple.ics"))
}

func TestFoldInsideAUTF8SequenceIsJoined(t *testing.T) {
	actual := previewText(t, buildFile("DTSTART:20270115", "LOCATION:Caf\xc3\r\n \xa9"))

	assert.Equal(t, "Café", actual[0].Location)
}

func TestMalformedLineThatIsNotImportedIsSkipped(t *testing.T) {
	content := buildFile("DTSTART:20270115", `X-APPLE-STRUCTURED-LOCATION;X-TITLE=The "Blue" Room:geo:40.7,-74.1`)

	assert.Equal(t, "Concert", previewText(t, content)[0].Title)
}

func TestEventWithoutAUIDGetsTheSameOneInEveryExport(t *testing.T) {
	first := previewText(t, buildFile("DTSTART:20270115T190000", "DTSTAMP:20270101T000000Z"))
	second := previewText(t, buildFile("DTSTART:20270115T190000", "DTSTAMP:20270102T000000Z"))

	assert.Regexp(t, "^[0-9a-f]{32}@daybraid$", first[0].UID)
	assert.Equal(t, first[0].UID, second[0].UID)
}

func TestDifferentEventsWithOneUIDGetDistinctUIDs(t *testing.T) {
	actual := previewText(t, buildCalendar(
		buildEvent("UID:term", "DTSTART:20270115"), buildEvent("UID:term", "DTSTART:20270116")))

	require.Len(t, actual, 2)
	assert.NotEqual(t, actual[0].UID, actual[1].UID)
}

func TestCopyOfAnEventIsListedOnce(t *testing.T) {
	event := buildEvent("UID:term", "DTSTART:20270115")

	assert.Len(t, previewText(t, buildCalendar(event, event)), 1)
}

func TestFileWith2000EventsIsAccepted(t *testing.T) {
	assert.Len(t, previewText(t, buildLargeFile(2000)), 2000)
}

func TestInvalidFileGetsAMessageThatNamesTheCause(t *testing.T) {
	const start = "DTSTART:20270115T190000"
	testCases := []struct{ expected, content string }{
		{"This file is empty.", "\ufeff\r\n"},
		{"This isn’t a calendar file.", "Subject,Start Date\nConcert,1/15/2027\n"},
		{"This file is incomplete.", "BEGIN:VCALENDAR\n" + buildEvent(start)},
		{"This file is damaged", buildFile(start, "a line without a colon")},
		{"more than one calendar", buildFile(start) + buildFile(start)},
		{"This calendar file has no events.", buildCalendar()},
		{"Every event in this file is cancelled.", buildFile(start, "STATUS:CANCELLED")},
		{"Every event in this file is cancelled.", buildFile(start, "STATUS:Cancelled")},
		{"Every event in this file is cancelled.", buildCalendar("METHOD:CANCEL\n", buildEvent(start))},
		{"larger than 5 MB", buildFile(start, "DESCRIPTION:"+strings.Repeat("a", calendarimport.MaxFileBytes))},
		{"more than 2,000 events", buildLargeFile(2001)},
		{"“Concert” has no start date.", buildFile("UID:1")},
		{"“Concert” has a date that can’t be read (20270231).", buildFile("DTSTART:20270231")},
		{"“Concert” has a length that can’t be read (2 hours).", buildFile(start, "DURATION:2 hours")},
		{"“Concert” ends before it starts.", buildFile(start, "DTEND:20270115T180000")},
		{"“Concert” uses an unknown time zone (Venue).", buildFile("DTSTART;TZID=Venue:20270115T190000")},
		{"“Concert” repeats in a way that can’t be read", buildFile(start, "RRULE:FREQ=OFTEN")},
		{"“Concert” changes all later events", buildFile(start, "RECURRENCE-ID;RANGE=THISANDFUTURE:20270115")},
		{"Save the file as UTF-8", buildFile(start, "LOCATION:Caf\xe9")},
	}
	for _, testCase := range testCases {
		t.Run(testCase.expected, func(t *testing.T) {
			_, err := calendarimport.Preview(strings.NewReader(testCase.content), userZone)

			var actual *apierror.Error
			require.ErrorAs(t, err, &actual)
			assert.Equal(t, openapi.ErrorCodeFileInvalid, actual.Code)
			assert.Contains(t, actual.Message, testCase.expected)
		})
	}
}
