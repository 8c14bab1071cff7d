// Package calendarimport reads iCalendar files and adds their events to a Google calendar.
package calendarimport

import (
	"bytes"
	"cmp"
	"errors"
	"fmt"
	"io"
	"regexp"
	"slices"
	"strings"

	ics "github.com/arran4/golang-ical"
	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"

	"daybraid/server/internal/apierror"
	"daybraid/server/internal/openapi"
	"daybraid/server/internal/timezone"
)

const (
	// MaxFileBytes is the size limit of an uploaded file.
	MaxFileBytes  = 5 << 20
	maxEventCount = 2000
)

// ErrFileTooLarge answers a file over MaxFileBytes.
var ErrFileTooLarge = newFileError("This file is larger than 5 MB. Export a shorter date range and try again.")

var unusedPropertyPattern = regexp.MustCompile(`^(?:X-|ATTENDEE|ORGANIZER)`)

// Preview returns the events of an iCalendar file, sorted by start. Floating times are read in the
// IANA zone zoneName. A file without a usable event gives a file_invalid error for users.
func Preview(file io.Reader, zoneName string) (openapi.ImportPreview, error) {
	userLocation, err := timezone.LoadLocation(zoneName)
	if err != nil {
		return openapi.ImportPreview{}, err
	}
	content, err := io.ReadAll(io.LimitReader(file, MaxFileBytes+1))
	if err != nil {
		return openapi.ImportPreview{}, fmt.Errorf("read calendar file: %w", err)
	}
	if len(content) > MaxFileBytes {
		return openapi.ImportPreview{}, ErrFileTooLarge
	}
	calendar, err := parseCalendar(content)
	if err != nil {
		return openapi.ImportPreview{}, err
	}
	events, invalidEvents := readEvents(calendar, userLocation)
	switch {
	case len(events) == 0 && len(invalidEvents) > 0:
		first := invalidEvents[0]
		return openapi.ImportPreview{}, newFileError("“%.60s” %v.", cmp.Or(first.title, "(No title)"), first.cause)
	case len(events) == 0 || isCancellation(calendar):
		return openapi.ImportPreview{}, newFileError("Every event in this file is cancelled.")
	}
	return buildPreview(events, invalidEvents), nil
}

// isCancellation reports whether the file withdraws its events, which then need no STATUS.
func isCancellation(calendar *ics.Calendar) bool {
	return slices.ContainsFunc(calendar.CalendarProperties, func(property ics.CalendarProperty) bool {
		return property.IANAToken == string(ics.PropertyMethod) && strings.EqualFold(property.Value, string(ics.MethodCancel))
	})
}

func buildPreview(events []*fileEvent, invalidEvents []invalidEvent) openapi.ImportPreview {
	slices.SortStableFunc(events, func(a, b *fileEvent) int { return a.start.Compare(b.start.Time) })
	preview := openapi.ImportPreview{
		Events:        make([]openapi.ImportEvent, len(events)),
		SkippedEvents: make([]openapi.SkippedEvent, len(invalidEvents)),
	}
	for index, event := range events {
		preview.Events[index] = event.toImportEvent()
	}
	for index, event := range invalidEvents {
		preview.SkippedEvents[index] = openapi.SkippedEvent{Title: event.title, Reason: fmt.Sprintf("This event %v.", event.cause)}
	}
	return preview
}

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

func newFileError(format string, args ...any) *apierror.Error {
	return apierror.New(openapi.ErrorCodeFileInvalid, format, args...)
}
