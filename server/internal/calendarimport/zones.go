package calendarimport

import (
	"fmt"
	"slices"
	"strings"
	"time"

	ics "github.com/arran4/golang-ical"

	"daybraid/server/internal/timezone"
)

// maxCustomObservanceCount bounds the work of evaluating a file's custom zones.
const maxCustomObservanceCount = 200

// candidateZoneNames has one zone for each common set of offsets and DST rules.
var candidateZoneNames = []string{
	"UTC", "Europe/London", "Europe/Berlin", "Europe/Athens", "Europe/Moscow", "Atlantic/Azores",
	"America/New_York", "America/Chicago", "America/Denver", "America/Los_Angeles", "America/Phoenix",
	"America/Anchorage", "America/Halifax", "America/St_Johns", "America/Mexico_City", "America/Bogota",
	"America/La_Paz", "America/Santiago", "America/Sao_Paulo", "Pacific/Honolulu", "Pacific/Auckland",
	"Pacific/Fiji", "Africa/Lagos", "Africa/Johannesburg", "Africa/Cairo", "Asia/Jerusalem", "Asia/Beirut",
	"Asia/Tehran", "Asia/Dubai", "Asia/Kabul", "Asia/Karachi", "Asia/Kolkata", "Asia/Kathmandu",
	"Asia/Dhaka", "Asia/Yangon", "Asia/Bangkok", "Asia/Shanghai", "Asia/Tokyo", "Australia/Darwin",
	"Australia/Adelaide", "Australia/Brisbane", "Australia/Sydney",
}

// zoneResolver maps a file's TZIDs to IANA zones, the only kind that Google accepts.
type zoneResolver struct {
	userLocation    *time.Location
	definitionByID  map[string]*ics.VTimezone
	locationByID    map[string]*time.Location
	observanceCount int
}

func newZoneResolver(calendar *ics.Calendar, userLocation *time.Location) *zoneResolver {
	definitionByID := map[string]*ics.VTimezone{}
	for _, definition := range calendar.Timezones() {
		if len(definition.Components) > 0 {
			definitionByID[getValue(definition, ics.ComponentPropertyTzid)] = definition
		}
	}
	return &zoneResolver{
		userLocation:   userLocation,
		definitionByID: definitionByID,
		// A floating time has no TZID.
		locationByID: map[string]*time.Location{"": userLocation},
	}
}

// resolveLocation returns the IANA zone for zoneID. year is that of the first time that uses it.
func (r *zoneResolver) resolveLocation(zoneID string, year int) (*time.Location, error) {
	location, ok := r.locationByID[zoneID]
	if !ok {
		location = r.findLocation(zoneID, year)
		r.locationByID[zoneID] = location
	}
	if location == nil {
		return nil, fmt.Errorf("uses an unknown time zone (%.60s)", zoneID)
	}
	return location, nil
}

// findLocation reads zoneID as an IANA name, a Windows name, or a VTIMEZONE's rules, or returns nil.
func (r *zoneResolver) findLocation(zoneID string, year int) *time.Location {
	definition, isDefined := r.definitionByID[zoneID]
	// Files define "EST" or "GMT" with summer time, which IANA's zones of those names lack.
	isAmbiguous := isDefined && zoneID != "UTC" && !strings.Contains(zoneID, "/")
	if location, err := timezone.LoadLocation(zoneID); err == nil && !isAmbiguous {
		return location
	}
	if location := ics.WindowsTimezoneToIANA(zoneID); location != nil {
		return location
	}
	if !isDefined {
		return nil
	}
	return r.findEquivalentLocation(definition, year)
}

// findEquivalentLocation returns a zone with the offsets of definition in year, or nil. It prefers
// the zone that the definition names, then the user's.
func (r *zoneResolver) findEquivalentLocation(definition *ics.VTimezone, year int) *time.Location {
	r.observanceCount += len(definition.Components)
	if r.observanceCount > maxCustomObservanceCount {
		return nil
	}
	transitions, err := listTransitions(definition, year)
	if err != nil {
		return nil
	}
	preferredNames := []string{
		getValue(definition, "X-LIC-LOCATION"), getValue(definition, ics.ComponentPropertyTzid), r.userLocation.String(),
	}
	for _, name := range slices.Concat(preferredNames, candidateZoneNames) {
		if location, err := timezone.LoadLocation(name); err == nil && hasOffsets(location, transitions, year) {
			return location
		}
	}
	return nil
}

// hasOffsets reports whether location agrees with the sorted transitions on every day of year.
func hasOffsets(location *time.Location, transitions []transition, year int) bool {
	for day := time.Date(year, time.January, 1, 12, 0, 0, 0, time.UTC); day.Year() == year; day = day.AddDate(0, 0, 1) {
		for len(transitions) > 1 && !transitions[1].instant.After(day) {
			transitions = transitions[1:]
		}
		if _, offset := day.In(location).Zone(); offset != transitions[0].offsetSeconds {
			return false
		}
	}
	return true
}
