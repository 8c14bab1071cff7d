package calendarimport_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daybraid/server/internal/openapi"
)

func TestInvalidEventIsReportedWithItsReason(t *testing.T) {
	actual := requirePreview(t, buildCalendar(
		buildEvent("UID:trip", "SUMMARY:School trip"), buildEvent("UID:play", "SUMMARY:Play", "DTSTART:20270115")))

	assert.Equal(t, []openapi.SkippedEvent{{Title: "School trip", Reason: "This event has no start date."}}, actual.SkippedEvents)
}

func TestInvalidEventLeavesTheOthersImportable(t *testing.T) {
	actual := requirePreview(t, buildCalendar(
		buildEvent("UID:trip", "SUMMARY:School trip"), buildEvent("UID:play", "SUMMARY:Play", "DTSTART:20270115")))

	require.Len(t, actual.Events, 1)
	assert.Equal(t, "Play", actual.Events[0].Title)
}

func TestSeriesWithAnInvalidOccurrenceIsSkipped(t *testing.T) {
	actual := requirePreview(t, buildCalendar(
		buildEvent("UID:choir", "SUMMARY:Choir", "DTSTART:20270115T160000", "RRULE:FREQ=WEEKLY"),
		buildEvent("UID:choir", "SUMMARY:Late choir", "DTSTART:20270122T180000", "RECURRENCE-ID;RANGE=THISANDFUTURE:20270122T160000"),
		buildEvent("UID:play", "SUMMARY:Play", "DTSTART:20270115")))

	assert.Len(t, actual.Events, 1)
	assert.Contains(t, actual.SkippedEvents,
		openapi.SkippedEvent{Title: "Choir", Reason: "This event repeats with a change that can’t be imported."})
}

func TestTrailingSpacesAreIgnored(t *testing.T) {
	content := buildFile("UID:ticket", "DTSTART:20270115")

	assert.Equal(t, previewText(t, content), previewText(t, strings.ReplaceAll(content, "\n", " \r\n")))
}

func TestNamesAreCaseInsensitive(t *testing.T) {
	actual := previewText(t, buildCalendar("Begin:vEvent\nDtStart;tzid=Europe/Berlin:20270115T190000\nEnd:vEvent\n"))

	assert.Equal(t, "2027-01-15T19:00:00+01:00", actual[0].Time.Start)
}

func TestEmptyPropertiesAreIgnored(t *testing.T) {
	actual := previewText(t, buildFile("DTSTART:20270115", "DTEND:", "RRULE:", "EXDATE:"))

	assert.Empty(t, actual[0].Recurrence)
}

func TestFilesThatGiveAllEventsOneUIDShareNoUID(t *testing.T) {
	buildTerm := func(year string) string {
		return buildCalendar(buildEvent("UID:term", "DTSTART:"+year+"0115"), buildEvent("UID:term", "DTSTART:"+year+"0116"))
	}

	assert.NotEqual(t, previewText(t, buildTerm("2027"))[0].UID, previewText(t, buildTerm("2028"))[0].UID)
}

func TestOccurrenceInheritsNoMoreTextThanGoogleStores(t *testing.T) {
	actual := previewText(t, buildCalendar(
		buildEvent("UID:choir", "DTSTART:20270115", "RRULE:FREQ=WEEKLY", "DESCRIPTION:"+strings.Repeat("a", 20_000)),
		buildEvent("UID:choir", "DTSTART:20270123", "RECURRENCE-ID:20270122")))

	assert.Len(t, actual[1].Notes, 8192)
}
