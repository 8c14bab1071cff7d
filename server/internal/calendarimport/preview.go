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
// IANA zone zoneName. A file that cannot be read gives a file_invalid error for users.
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
	events, err := readEvents(calendar, userLocation)
	if err != nil {
		return openapi.ImportPreview{}, err
	}

	slices.SortStableFunc(events, func(a, b *fileEvent) int { return a.start.Compare(b.start.Time) })
	preview := openapi.ImportPreview{Events: make([]openapi.ImportEvent, len(events))}
	for index, event := range events {
		preview.Events[index] = event.toImportEvent()
	}
	return preview, nil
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

// parseProperty tolerates a malformed line that the import does not use. Apple, for one, leaves the
// quotes in a place name unescaped.
func parseProperty(line ics.ContentLine) (*ics.BaseProperty, error) {
	property, err := ics.ParseProperty(line)
	if err != nil && unusedPropertyPattern.MatchString(string(line)) {
		return nil, ics.ErrPropertySkipped
	}
	return property, err
}

func newFileError(format string, args ...any) *apierror.Error {
	return apierror.New(openapi.ErrorCodeFileInvalid, format, args...)
}

// newEventError names the event that has the problem, which is the rest of a sentence for users.
func newEventError(component *ics.VEvent, problem error) *apierror.Error {
	title := cmp.Or(getValue(component, ics.ComponentPropertySummary), "(No title)")
	return newFileError("“%.60s” %v.", title, problem)
}
