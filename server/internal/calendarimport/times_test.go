package calendarimport_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"daybraid/server/internal/openapi"
)

func TestEventTimesAreResolved(t *testing.T) {
	testCases := []struct {
		name, lines string
		expected    openapi.EventTime
	}{
		{
			"a floating time is in the user's zone", "DTSTART:20270115T190000\nDTEND:20270115T210000",
			newTime("2027-01-15T19:00:00-06:00", "2027-01-15T21:00:00-06:00", userZone),
		},
		{
			"a single UTC event is shown in the user's zone", "DTSTART:20270115T190000Z\nDTEND:20270115T210000Z",
			newTime("2027-01-15T13:00:00-06:00", "2027-01-15T15:00:00-06:00", userZone),
		},
		{
			"a UTC series stays in UTC", "DTSTART:20270115T190000Z\nDTEND:20270115T210000Z\nRRULE:FREQ=DAILY",
			newTime("2027-01-15T19:00:00Z", "2027-01-15T21:00:00Z", "UTC"),
		},
		{
			"no end gives one hour", "DTSTART:20270115T190000",
			newTime("2027-01-15T19:00:00-06:00", "2027-01-15T20:00:00-06:00", userZone),
		},
		{
			"a deadline keeps its zero length", "DTSTART:20270115T235900\nDTEND:20270115T235900",
			newTime("2027-01-15T23:59:00-06:00", "2027-01-15T23:59:00-06:00", userZone),
		},
		{
			"a time that DST skips moves forward", "DTSTART:20270314T023000",
			newTime("2027-03-14T03:30:00-05:00", "2027-03-14T04:30:00-05:00", userZone),
		},
		{
			"a duration in hours is exact", "DTSTART:20270115T190000\nDURATION:PT2H30M",
			newTime("2027-01-15T19:00:00-06:00", "2027-01-15T21:30:00-06:00", userZone),
		},
		{
			"a duration in days keeps the clock time across DST", "DTSTART:20270313T190000\nDURATION:P1D",
			newTime("2027-03-13T19:00:00-06:00", "2027-03-14T19:00:00-05:00", userZone),
		},
		{"a date without an end is one day", "DTSTART;VALUE=DATE:20270115", newAllDayTime("2027-01-15", "2027-01-16")},
		{"a date takes a duration", "DTSTART;VALUE=DATE:20270115\nDURATION:P1W", newAllDayTime("2027-01-15", "2027-01-22")},
	}
	for _, testCase := range testCases {
		t.Run(testCase.name, func(t *testing.T) {
			assert.Equal(t, testCase.expected, previewText(t, buildFile(testCase.lines))[0].Time)
		})
	}
}

func TestRecurrenceLinesTakeTheTypeAndZoneOfTheStart(t *testing.T) {
	const timedStart = "DTSTART:20270115T190000\n"
	testCases := map[string]string{
		timedStart + "RRULE:FREQ=DAILY;UNTIL=20270120":        "RRULE:FREQ=DAILY;UNTIL=20270121T055959Z",
		timedStart + "RRULE:FREQ=DAILY;UNTIL=20270120T190000": "RRULE:FREQ=DAILY;UNTIL=20270121T010000Z",
		timedStart + "RDATE;VALUE=DATE:20270122":              "RDATE;TZID=America/Chicago:20270122T190000",
		"DTSTART:20270115\nRDATE:20270122T000000":             "RDATE;VALUE=DATE:20270122",
	}
	for lines, expected := range testCases {
		assert.Equal(t, []string{expected}, previewText(t, buildFile(lines))[0].Recurrence)
	}
}

func buildObservance(name, offsetFrom, offsetTo, rule string) string {
	return "BEGIN:" + name + "\nDTSTART:16010101T020000\nTZOFFSETFROM:" + offsetFrom +
		"\nTZOFFSETTO:" + offsetTo + "\n" + rule + "\nEND:" + name + "\n"
}

func TestAbbreviationFollowsTheFilesOwnDefinition(t *testing.T) {
	actual := previewText(t, buildCalendar(
		"BEGIN:VTIMEZONE\nTZID:EST\n",
		buildObservance("STANDARD", "-0400", "-0500", "RRULE:FREQ=YEARLY;BYDAY=1SU;BYMONTH=11"),
		buildObservance("DAYLIGHT", "-0500", "-0400", "RRULE:FREQ=YEARLY;BYDAY=2SU;BYMONTH=3"),
		"END:VTIMEZONE\n",
		buildEvent("DTSTART;TZID=EST:20270715T190000")))

	assert.Equal(t, newTime("2027-07-15T19:00:00-04:00", "2027-07-15T20:00:00-04:00", "America/New_York"), actual[0].Time)
}

func TestCustomZoneMapsToAZoneWithTheSameRules(t *testing.T) {
	testCases := map[string]string{
		"Asia/Kolkata":    buildObservance("STANDARD", "+0530", "+0530", ""),
		"America/Phoenix": buildObservance("STANDARD", "-0700", "-0700", ""),
		"America/Denver": buildObservance("STANDARD", "-0600", "-0700", "RRULE:FREQ=YEARLY;BYDAY=1SU;BYMONTH=11") +
			buildObservance("DAYLIGHT", "-0700", "-0600", "RRULE:FREQ=YEARLY;BYDAY=2SU;BYMONTH=3"),
		"Australia/Sydney": buildObservance("STANDARD", "+1100", "+1000", "RRULE:FREQ=YEARLY;BYDAY=1SU;BYMONTH=4") +
			buildObservance("DAYLIGHT", "+1000", "+1100", "RRULE:FREQ=YEARLY;BYDAY=1SU;BYMONTH=10"),
	}
	for expected, observances := range testCases {
		t.Run(expected, func(t *testing.T) {
			actual := previewText(t, buildCalendar(
				"BEGIN:VTIMEZONE\nTZID:Customized Time Zone\n"+observances+"END:VTIMEZONE\n",
				buildEvent("DTSTART;TZID=Customized Time Zone:20270115T190000")))

			assert.Equal(t, expected, actual[0].Time.Timezone)
		})
	}
}

func TestCustomZoneThatChangesManyTimesADayIsUnknown(t *testing.T) {
	const rule = "RRULE:FREQ=YEARLY;BYHOUR=0,1,2,3;BYMINUTE=0,1,2,3;BYSECOND=0,1,2,3"

	actual := requirePreview(t, buildCalendar(
		"BEGIN:VTIMEZONE\nTZID:Venue\n"+buildObservance("STANDARD", "+0530", "+0530", rule)+"END:VTIMEZONE\n",
		buildEvent("SUMMARY:Concert", "DTSTART;TZID=Venue:20270115T190000"),
		buildEvent("SUMMARY:Play", "DTSTART:20270115")))

	assert.Equal(t, []openapi.SkippedEvent{{Title: "Concert", Reason: "This event uses an unknown time zone (Venue)."}}, actual.SkippedEvents)
}

func TestCustomZoneMayNameItsSundayByAWeekOfDays(t *testing.T) {
	actual := previewText(t, buildCalendar(
		"BEGIN:VTIMEZONE\nTZID:Venue\n",
		buildObservance("STANDARD", "-0400", "-0500", "RRULE:FREQ=YEARLY;BYMONTH=11;BYDAY=SU;BYMONTHDAY=1,2,3,4,5,6,7"),
		buildObservance("DAYLIGHT", "-0500", "-0400", "RRULE:FREQ=YEARLY;BYMONTH=3;BYDAY=SU;BYMONTHDAY=8,9,10,11,12,13,14"),
		"END:VTIMEZONE\n",
		buildEvent("DTSTART;TZID=Venue:20270715T190000")))

	assert.Equal(t, "America/New_York", actual[0].Time.Timezone)
}
