// Package calendarimport reads iCalendar files and adds their events to a Google calendar.
package calendarimport

import (
	"cmp"
	"fmt"
	"io"
	"slices"
	"strings"

	ics "github.com/arran4/golang-ical"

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

func newFileError(format string, args ...any) *apierror.Error {
	return apierror.New(openapi.ErrorCodeFileInvalid, format, args...)
}
