package fakegoogle

import (
	"sync"
	"time"
	_ "time/tzdata" // The host may have no zone database.

	"github.com/teambition/rrule-go"
	"google.golang.org/api/calendar/v3"
)

const (
	localDateTimeLayout = "2006-01-02T15:04:05"

	// An endless series ends at the first of these limits.
	maxFutureInstanceCount = 730
	maxInstanceCount       = 10_000
	maxFutureYearCount     = 14
)

var locationsByName sync.Map

// loadLocation accepts an IANA name or a fixed offset such as GMT-07:00.
func loadLocation(name string) (*time.Location, error) {
	if cached, ok := locationsByName.Load(name); ok {
		return cached.(*time.Location), nil
	}
	location, err := time.LoadLocation(name)
	if err != nil {
		sample, err := time.ParseInLocation("GMT-07:00", name, time.UTC)
		if err != nil {
			return nil, newInvalidError("Invalid time zone definition %q.", name)
		}
		location = sample.Location()
	}
	locationsByName.Store(name, location)
	return location, nil
}

// parseEventTime returns the instant in the value's own zone, or else in the calendar's.
func (cal *calendarState) parseEventTime(value *calendar.EventDateTime, field string) (time.Time, error) {
	if value == nil || value.Date == "" && value.DateTime == "" {
		return time.Time{}, newRequiredError("Missing " + field + " time.")
	}
	errInvalid := func() error { return newInvalidError("Invalid %s time.", field) }
	if value.Date != "" {
		date, err := time.ParseInLocation(time.DateOnly, value.Date, cal.location)
		if err != nil || value.DateTime != "" {
			return time.Time{}, errInvalid()
		}
		return date, nil
	}
	location := cal.location
	instant, err := time.Parse(time.RFC3339, value.DateTime)
	if value.TimeZone != "" {
		var zoneErr error
		if location, zoneErr = loadLocation(value.TimeZone); zoneErr != nil {
			return time.Time{}, zoneErr
		}
		if err != nil {
			instant, err = time.ParseInLocation(localDateTimeLayout, value.DateTime, location)
		}
	}
	if err != nil {
		return time.Time{}, errInvalid()
	}
	return instant.In(location), nil
}

// interval is an event's time, with an exclusive end.
type interval struct {
	start, end time.Time
}

func (cal *calendarState) parseInterval(event *calendar.Event) (interval, error) {
	start, err := cal.parseEventTime(event.Start, "start")
	if err != nil {
		return interval{}, err
	}
	end, err := cal.parseEventTime(event.End, "end")
	if err != nil {
		return interval{}, err
	}
	if isAllDay(event) != (event.End.Date != "") {
		return interval{}, newInvalidError("Start and end times must either both be date or both be dateTime.")
	}
	if end.Before(start) {
		return interval{}, errTimeRangeEmpty
	}
	return interval{start, end}, nil
}

func isAllDay(event *calendar.Event) bool {
	return event.Start.Date != ""
}

// formatEventTime returns instant as a value of the same kind and zone as template.
func formatEventTime(instant time.Time, template *calendar.EventDateTime, location *time.Location) *calendar.EventDateTime {
	if template.Date != "" {
		return &calendar.EventDateTime{Date: instant.Format(time.DateOnly), TimeZone: template.TimeZone}
	}
	return &calendar.EventDateTime{DateTime: instant.In(location).Format(time.RFC3339), TimeZone: template.TimeZone}
}

func formatInstanceID(series *calendar.Event, start time.Time) string {
	if isAllDay(series) {
		return series.Id + start.Format("_20060102")
	}
	return series.Id + start.UTC().Format("_20060102T150405Z")
}

// expandRecurrence returns the instances of event, or none when it does not recur.
func expandRecurrence(event *calendar.Event, first interval) ([]interval, error) {
	if len(event.Recurrence) == 0 {
		return nil, nil
	}
	if !isAllDay(event) && event.Start.TimeZone == "" {
		return nil, newRequiredError("Missing time zone definition for start time.")
	}
	rules, err := rrule.StrSliceToRRuleSetInLoc(event.Recurrence, first.start.Location())
	if err != nil || !rules.GetDTStart().IsZero() {
		return nil, newInvalidError("Invalid recurrence rule.")
	}
	rules.DTStart(first.start)
	rules.RDate(first.start) // The start is an instance even when the rule does not produce it.

	const day = 24 * time.Hour
	duration, now := first.end.Sub(first.start), time.Now()
	horizon := now.AddDate(maxFutureYearCount, 0, 0)
	var instances []interval
	next, futureCount := rules.Iterator(), 0
	for futureCount < maxFutureInstanceCount && len(instances) < maxInstanceCount {
		start, ok := next()
		if !ok || start.After(horizon) {
			break
		}
		end := start.Add(duration)
		if isAllDay(event) {
			end = start.AddDate(0, 0, int(duration.Round(day)/day))
		}
		instances = append(instances, interval{start, end})
		if start.After(now) {
			futureCount++
		}
	}
	return instances, nil
}
