package calendarimport

import (
	"bytes"
	"errors"
	"fmt"
	"regexp"
	"strings"

	ics "github.com/arran4/golang-ical"
	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"
)

var unusedPropertyPattern = regexp.MustCompile(`^(?:X-|ATTENDEE|ORGANIZER)`)

func parseCalendar(content []byte) (*ics.Calendar, error) {
	// The text is validated after unfolding, because a fold may split a UTF-8 sequence.
	text, _, err := transform.Bytes(unicode.BOMOverride(transform.Nop), content)
	if err != nil {
		return nil, fmt.Errorf("decode calendar file: %w", err)
	}
	text = bytes.TrimSpace(text)
	switch {
	case len(text) == 0:
		return nil, newFileError("This file is empty.")
	case !bytes.HasPrefix(text, []byte("BEGIN:VCALENDAR")):
		return nil, newFileError("This isn’t a calendar file. Choose a file that ends in .ics, and unzip it first if it’s zipped.")
	case !bytes.HasSuffix(text, []byte("END:VCALENDAR")):
		return nil, newFileError("This file is incomplete. Download or export it again.")
	}

	calendar, err := ics.ParseCalendarWithOptions(bytes.NewReader(text),
		ics.WithUnknownPropertyHandler(ics.AcceptUnknownPropertyHandler), ics.WithPropertyParser(parseProperty))
	if errors.Is(err, ics.ErrUnexpectedCalendarEnd) {
		return nil, newFileError("This file holds more than one calendar. Export each calendar on its own.")
	}
	if err != nil {
		return nil, newFileError("This file is damaged: one of its lines can’t be read. Export it again.")
	}

	switch eventCount := len(calendar.Events()); {
	case eventCount == 0:
		return nil, newFileError("This calendar file has no events.")
	case eventCount > maxEventCount:
		return nil, newFileError("This file has more than 2,000 events. Export a shorter date range and try again.")
	}
	return calendar, nil
}

// parseProperty trims a line's value and upper-cases its names, which the library compares exactly.
// It skips an empty property, and a malformed one that the import does not use: Apple, for one,
// leaves the quotes in a place name unescaped.
func parseProperty(line ics.ContentLine) (*ics.BaseProperty, error) {
	property, err := ics.ParseProperty(line)
	if err != nil && unusedPropertyPattern.MatchString(string(line)) {
		return nil, ics.ErrPropertySkipped
	}
	if err != nil {
		return nil, err
	}
	if property.Value = strings.TrimSpace(property.Value); property.Value == "" {
		return nil, ics.ErrPropertySkipped
	}
	property.IANAToken = strings.ToUpper(property.IANAToken)
	if property.IANAToken == "BEGIN" || property.IANAToken == "END" {
		property.Value = strings.ToUpper(property.Value)
	}
	parameters := make(map[string][]string, len(property.ICalParameters))
	for name, values := range property.ICalParameters {
		parameters[strings.ToUpper(name)] = values
	}
	property.ICalParameters = parameters
	return property, nil
}

type propertyGetter interface {
	GetProperty(name ics.ComponentProperty) *ics.IANAProperty
}

// getValue returns the unescaped value of a property, or "" when the component lacks it.
func getValue(component propertyGetter, name ics.ComponentProperty) string {
	property := component.GetProperty(name)
	if property == nil {
		return ""
	}
	return property.Value
}

// getParameter rejoins a value that the parser split at its commas, as in "Amsterdam, Berlin".
func getParameter(property *ics.IANAProperty, name ics.Parameter) string {
	return strings.Join(property.ICalParameters[string(name)], ",")
}
