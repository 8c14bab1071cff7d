package google

import (
	"sync"
	"time"

	"google.golang.org/api/calendar/v3"

	"daybraid/server/internal/apierror"
	"daybraid/server/internal/openapi"
	"daybraid/server/internal/timezone"
)

// knownZones caches valid zone names, since time.LoadLocation parses a file on every call.
var knownZones sync.Map

// ToEventDateTimes converts eventTime to an event's start and end. It returns request_invalid for
// a malformed value or an end before the start. Google allows timed events of zero duration.
func ToEventDateTimes(eventTime openapi.EventTime) (start, end *calendar.EventDateTime, err error) {
	layout := time.RFC3339
	if eventTime.AllDay {
		layout = time.DateOnly
	}
	startTime, startError := time.Parse(layout, eventTime.Start)
	endTime, endError := time.Parse(layout, eventTime.End)
	if startError != nil || endError != nil {
		return nil, nil, apierror.New(openapi.ErrorCodeRequestInvalid,
			"time.start %q and time.end %q must have the layout %s", eventTime.Start, eventTime.End, layout)
	}
	if endTime.Before(startTime) || (eventTime.AllDay && endTime.Equal(startTime)) {
		return nil, nil, apierror.New(openapi.ErrorCodeRequestInvalid,
			"time.end %q must be after time.start %q", eventTime.End, eventTime.Start)
	}
	if eventTime.AllDay {
		return &calendar.EventDateTime{Date: eventTime.Start}, &calendar.EventDateTime{Date: eventTime.End}, nil
	}
	zone := filterZone(eventTime.Timezone)
	return &calendar.EventDateTime{DateTime: eventTime.Start, TimeZone: zone},
		&calendar.EventDateTime{DateTime: eventTime.End, TimeZone: zone}, nil
}

// ToEventTime converts an event's start and end. A missing end equals the start. An all-day event
// lasts at least one day: imported ones can end on their start date, which would cover no day.
func ToEventTime(start, end *calendar.EventDateTime) openapi.EventTime {
	if end == nil {
		end = start
	}
	if start.DateTime == "" {
		endDate := end.Date
		if startDate, err := time.Parse(time.DateOnly, start.Date); err == nil && endDate <= start.Date {
			endDate = startDate.AddDate(0, 0, 1).Format(time.DateOnly)
		}
		return openapi.EventTime{AllDay: true, Start: start.Date, End: endDate}
	}
	return openapi.EventTime{Start: start.DateTime, End: end.DateTime, Timezone: filterZone(start.TimeZone)}
}

// NormalizeTime returns an RFC 3339 value in UTC, and any other value, such as a date, unchanged.
func NormalizeTime(value string) string {
	instant, err := time.Parse(time.RFC3339, value)
	if err != nil {
		return value
	}
	return instant.UTC().Format(time.RFC3339)
}

// FormatMidnight returns the start of a plain date in UTC, as Google expects range bounds and due dates.
func FormatMidnight(date openapi.PlainDate) string {
	return date + "T00:00:00.000Z"
}

// filterZone returns name if it is an IANA zone, else "". Google also sends names like GMT-07:00.
func filterZone(name string) string {
	if _, ok := knownZones.Load(name); ok {
		return name
	}
	if _, err := timezone.LoadLocation(name); err != nil {
		return ""
	}
	knownZones.Store(name, struct{}{})
	return name
}
