package calendarimport_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestImportSetsTheVisibilityFromTheClass(t *testing.T) {
	expectedByLine := map[string]string{
		"CLASS:PRIVATE":      "private",
		"CLASS:CONFIDENTIAL": "private",
		"CLASS:private":      "private",
		"CLASS:X-TEAM-ONLY":  "private",
		"CLASS:PUBLIC":       "",
		"STATUS:CONFIRMED":   "",
	}
	for line, expected := range expectedByLine {
		t.Run(line, func(t *testing.T) {
			fixture := startImportFixture(t)

			fixture.importEvents(t, previewText(t, buildFile("DTSTART:20270115T190000Z", line)))

			assert.Equal(t, expected, fixture.listOccurrences(t)[0].Visibility)
		})
	}
}

func TestPreviewKeepsAMovedOccurrenceOfAPrivateSeriesPrivate(t *testing.T) {
	series := buildEvent("UID:therapy", "DTSTART:20270115T190000Z", "RRULE:FREQ=WEEKLY", "CLASS:PRIVATE")
	movedOccurrence := buildEvent("UID:therapy", "RECURRENCE-ID:20270122T190000Z", "DTSTART:20270123T190000Z")

	events := previewText(t, buildCalendar(series, movedOccurrence))

	assert.True(t, events[1].IsPrivate)
}
