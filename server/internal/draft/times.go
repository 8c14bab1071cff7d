package draft

import (
	"cmp"
	"strings"
	"time"

	"daybraid/server/internal/timezone"
)

const (
	clockLayout          = "15:04"
	wallClockLayout      = time.DateOnly + " " + clockLayout
	defaultEventDuration = time.Hour
)

// resolveEventTime returns start and end as the API writes them, with "" for an invalid value.
func resolveEventTime(modelAnswer answer, userLocation *time.Location) (start, end string) {
	if modelAnswer.Time == "" {
		return resolveAllDayRange(modelAnswer)
	}
	statedLocation, err := timezone.LoadLocation(cmp.Or(modelAnswer.Timezone, userLocation.String()))
	if err != nil {
		return "", ""
	}
	startTime, ok := parseWallClock(modelAnswer.Date, modelAnswer.Time, statedLocation)
	if !ok {
		return "", ""
	}
	start = startTime.In(userLocation).Format(time.RFC3339)

	endTime := startTime.Add(defaultEventDuration)
	endDate := cmp.Or(modelAnswer.EndDate, modelAnswer.Date)
	if modelAnswer.EndTime != "" || endDate != modelAnswer.Date {
		endTime, ok = parseWallClock(endDate, modelAnswer.EndTime, statedLocation)
	}
	if !ok || !endTime.After(startTime) {
		return start, ""
	}
	return start, endTime.In(userLocation).Format(time.RFC3339)
}

// resolveAllDayRange converts the model's inclusive last day to an exclusive end.
func resolveAllDayRange(modelAnswer answer) (start, end string) {
	firstDay, err := time.Parse(time.DateOnly, modelAnswer.Date)
	if err != nil {
		return "", ""
	}
	lastDay, err := time.Parse(time.DateOnly, cmp.Or(modelAnswer.EndDate, modelAnswer.Date))
	if err != nil || lastDay.Before(firstDay) {
		return modelAnswer.Date, ""
	}
	return modelAnswer.Date, lastDay.AddDate(0, 0, 1).Format(time.DateOnly)
}

// parseWallClock fails for a time in a DST gap, which time.ParseInLocation would shift by an hour.
func parseWallClock(date, clock string, location *time.Location) (time.Time, bool) {
	stated, err := time.Parse(wallClockLayout, date+" "+clock)
	if err != nil {
		return time.Time{}, false
	}
	zoned := time.Date(stated.Year(), stated.Month(), stated.Day(), stated.Hour(), stated.Minute(), 0, 0, location)
	return zoned, zoned.Format(wallClockLayout) == stated.Format(wallClockLayout)
}

func resolveDueDate(modelAnswer answer) string {
	if _, err := time.Parse(time.DateOnly, modelAnswer.Date); err != nil {
		return ""
	}
	return modelAnswer.Date
}

// formatDueTime returns a line for the notes, because Google Tasks stores no time.
func formatDueTime(modelAnswer answer) string {
	clock, err := time.Parse(clockLayout, modelAnswer.Time)
	if err != nil {
		return ""
	}
	return strings.TrimSpace("At " + clock.Format(clockLayout) + " " + modelAnswer.Timezone)
}
