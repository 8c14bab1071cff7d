package calendarimport

import (
	"errors"
	"fmt"
	"strings"
	"time"

	ics "github.com/arran4/golang-ical"
	"github.com/sosodev/duration"
)

const (
	dateLayout      = "20060102"
	localTimeLayout = "20060102T150405"
	utcTimeLayout   = "20060102T150405Z"

	defaultEventDuration = time.Hour
	outlookAllDayFlag    = ics.ComponentProperty("X-MICROSOFT-CDO-ALLDAYEVENT")
)

// dateTime is an iCalendar DATE-TIME in its zone, or a DATE at midnight UTC.
type dateTime struct {
	time.Time
	isDate bool
}

func (d dateTime) toDate() dateTime {
	return dateTime{Time: time.Date(d.Year(), d.Month(), d.Day(), 0, 0, 0, 0, time.UTC), isDate: true}
}

// parseDateTime reads one value of property. The library's own getters would read a floating time
// in the server's zone.
func parseDateTime(value string, property *ics.IANAProperty, zones *zoneResolver) (dateTime, error) {
	value = strings.TrimSpace(value)
	if date, err := time.Parse(dateLayout, value); err == nil {
		return dateTime{Time: date, isDate: true}, nil
	}
	if instant, err := time.Parse(utcTimeLayout, value); err == nil {
		return dateTime{Time: instant}, nil
	}
	wallClock, err := time.Parse(localTimeLayout, value)
	if err != nil {
		return dateTime{}, fmt.Errorf("has a date that can’t be read (%.40s)", value)
	}
	location, err := zones.resolveLocation(getParameter(property, ics.ParameterTzid), wallClock.Year())
	if err != nil {
		return dateTime{}, err
	}
	return dateTime{Time: combineDateAndClock(wallClock, wallClock, location)}, nil
}

// combineDateAndClock reads a clock time that DST skips with the offset before the change (RFC 5545,
// 3.3.5), which time.Date does not guarantee.
func combineDateAndClock(date, clock time.Time, location *time.Location) time.Time {
	combineIn := func(location *time.Location) time.Time {
		return time.Date(date.Year(), date.Month(), date.Day(), clock.Hour(), clock.Minute(), clock.Second(), 0, location)
	}
	instant := combineIn(location)
	if instant.Hour() == clock.Hour() {
		return instant
	}
	_, previousOffset := instant.AddDate(0, 0, -1).Zone()
	return combineIn(time.FixedZone("", previousOffset)).In(location)
}

func readStart(component *ics.VEvent, zones *zoneResolver) (dateTime, error) {
	property := component.GetProperty(ics.ComponentPropertyDtStart)
	if property == nil {
		return dateTime{}, errors.New("has no start date")
	}
	start, err := parseDateTime(property.Value, property, zones)
	// Outlook may write an all-day event as midnight to midnight in a zone.
	if getValue(component, outlookAllDayFlag) == "TRUE" && start.Hour() == 0 {
		return start.toDate(), err
	}
	return start, err
}

// readEnd gives an all-day event at least one day. A timed event may have no length, as a deadline has.
func readEnd(component *ics.VEvent, start dateTime, zones *zoneResolver) (time.Time, error) {
	end, err := readStatedEnd(component, start, zones)
	if err != nil {
		return time.Time{}, err
	}
	if start.isDate {
		end = end.toDate()
	}
	switch {
	case end.Before(start.Time):
		return time.Time{}, errors.New("ends before it starts")
	case start.isDate && end.Equal(start.Time):
		return start.AddDate(0, 0, 1), nil
	default:
		return end.Time, nil
	}
}

// readStatedEnd assumes defaultEventDuration when the event has neither DTEND nor DURATION.
func readStatedEnd(component *ics.VEvent, start dateTime, zones *zoneResolver) (dateTime, error) {
	if property := component.GetProperty(ics.ComponentPropertyDtEnd); property != nil {
		return parseDateTime(property.Value, property, zones)
	}
	value := getValue(component, ics.ComponentPropertyDuration)
	if value == "" {
		return dateTime{Time: start.Add(defaultEventDuration)}, nil
	}
	length, err := duration.Parse(strings.TrimPrefix(value, "+"))
	if err != nil || length.Negative {
		return dateTime{}, fmt.Errorf("has a length that can’t be read (%.40s)", value)
	}
	// Days and weeks keep the wall-clock time across a DST change (RFC 5545, 3.3.6).
	endDay := start.AddDate(int(length.Years), int(length.Months), int(7*length.Weeks+length.Days))
	clockLength := duration.Duration{Hours: length.Hours, Minutes: length.Minutes, Seconds: length.Seconds}
	return dateTime{Time: endDay.Add(clockLength.ToTimeDuration())}, nil
}
