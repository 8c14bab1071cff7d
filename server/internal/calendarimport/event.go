package calendarimport

import (
	"crypto/sha256"
	"errors"
	"fmt"
	"slices"
	"strings"
	"time"
	"unicode/utf8"

	ics "github.com/arran4/golang-ical"

	"daybraid/server/internal/openapi"
)

// maxUIDLength leaves room, within the API's 1,024 characters, for the suffixes that we append.
const maxUIDLength = 900

// fileEvent is one VEVENT with its times resolved.
type fileEvent struct {
	uid         string
	contentHash string
	title       string
	notes       string
	location    string
	isFree      bool
	isPrivate   bool
	start       dateTime
	end         time.Time
	recurrence  []string
	// originalStart is set on an event that replaces one occurrence of the series with this uid.
	originalStart *dateTime
	isCancelled   bool
}

// invalidEvent is a VEVENT that cannot be imported.
type invalidEvent struct {
	title string
	// cause completes a sentence for users whose subject is the event.
	cause error
}

// readEvents returns the calendar's events that are not cancelled, each with its own uid, and those
// that cannot be imported.
func readEvents(calendar *ics.Calendar, userLocation *time.Location) ([]*fileEvent, []invalidEvent) {
	zones := newZoneResolver(calendar, userLocation)
	var events []*fileEvent
	var invalidEvents []invalidEvent
	hasInvalidOccurrence := map[string]bool{}
	for _, component := range calendar.Events() {
		event, err := readEvent(component, zones)
		if err == nil {
			events = append(events, event)
			continue
		}
		invalidEvents = append(invalidEvents, invalidEvent{getValue(component, ics.ComponentPropertySummary), err})
		if component.HasProperty(ics.ComponentPropertyRecurrenceId) {
			hasInvalidOccurrence[component.Id()] = true
		}
	}
	detachOccurrences(events)

	var validEvents []*fileEvent
	for _, event := range events {
		switch {
		case event.isCancelled:
		case len(event.recurrence) > 0 && hasInvalidOccurrence[event.uid]:
			// The series would show the changed occurrences at their old times.
			invalidEvents = append(invalidEvents, invalidEvent{event.title, errors.New("repeats with a change that can’t be imported")})
		default:
			validEvents = append(validEvents, event)
		}
	}
	return selectDistinctEvents(validEvents), invalidEvents
}

// readEvent's errors are the cause of an invalidEvent.
func readEvent(component *ics.VEvent, zones *zoneResolver) (*fileEvent, error) {
	event := &fileEvent{
		uid:         component.Id(),
		contentHash: hashContent(component),
		title:       getValue(component, ics.ComponentPropertySummary),
		notes:       readNotes(component),
		location:    getValue(component, ics.ComponentPropertyLocation),
		isFree:      strings.EqualFold(getValue(component, ics.ComponentPropertyTransp), "TRANSPARENT"),
		isPrivate:   hasPrivateClass(component),
		isCancelled: strings.EqualFold(getValue(component, ics.ComponentPropertyStatus), "CANCELLED"),
	}
	if !utf8.ValidString(event.title + event.notes + event.location) {
		return nil, errors.New("has letters that can’t be read. Save the file as UTF-8 and try again")
	}
	if event.uid == "" || len(event.uid) > maxUIDLength {
		event.uid = event.contentHash + "@daybraid"
	}

	var err error
	if event.originalStart, err = readOriginalStart(component, zones); err != nil {
		return nil, err
	}
	if event.isCancelled {
		return event, nil
	}
	if event.start, err = readStart(component, zones); err != nil {
		return nil, err
	}
	if event.end, err = readEnd(component, event.start, zones); err != nil {
		return nil, err
	}
	if event.recurrence, err = readRecurrence(component, event.start, zones); err != nil {
		return nil, err
	}
	// UTC is how files store an instant, not a zone to show. A series needs it to keep its times.
	if event.start.Location() == time.UTC && !event.start.isDate && len(event.recurrence) == 0 {
		event.start.Time = event.start.In(zones.userLocation)
	}
	return event, nil
}

// hasPrivateClass is also true for an unknown CLASS, which RFC 5545 says to treat as PRIVATE.
func hasPrivateClass(component *ics.VEvent) bool {
	class := getValue(component, ics.ComponentPropertyClass)
	return class != "" && !strings.EqualFold(class, string(ics.ClassificationPublic))
}

// readNotes appends the event's URL, for which Google has no field that its apps show.
func readNotes(component *ics.VEvent) string {
	notes := getValue(component, ics.ComponentPropertyDescription)
	if url := getValue(component, ics.ComponentPropertyUrl); !strings.Contains(notes, url) {
		return strings.TrimSpace(notes + "\n\n" + url)
	}
	return notes
}

// hashContent identifies an event by values that stay the same in every export and user zone.
func hashContent(component *ics.VEvent) string {
	values := []string{
		getValue(component, ics.ComponentPropertySummary),
		getValue(component, ics.ComponentPropertyDtStart),
		getValue(component, ics.ComponentPropertyDtEnd),
		getValue(component, ics.ComponentPropertyLocation),
		getValue(component, ics.ComponentPropertyRrule),
	}
	hash := sha256.Sum256([]byte(strings.Join(values, "\x00")))
	return fmt.Sprintf("%x", hash[:16])
}

// selectDistinctEvents drops exact copies. Some generators give different events one UID, in every
// file that they write. Google would keep only one, so each of those gets a suffix.
func selectDistinctEvents(events []*fileEvent) []*fileEvent {
	var distinctEvents []*fileEvent
	contentHashesByUID := map[string][]string{}
	for _, event := range events {
		if hashes := contentHashesByUID[event.uid]; !slices.Contains(hashes, event.contentHash) {
			contentHashesByUID[event.uid] = append(hashes, event.contentHash)
			distinctEvents = append(distinctEvents, event)
		}
	}
	for _, event := range distinctEvents {
		if len(contentHashesByUID[event.uid]) > 1 {
			event.uid += "-" + event.contentHash
		}
	}
	return distinctEvents
}

func (e *fileEvent) toImportEvent() openapi.ImportEvent {
	eventTime := openapi.EventTime{
		Start:    e.start.Format(time.RFC3339),
		End:      e.end.In(e.start.Location()).Format(time.RFC3339),
		Timezone: e.start.Location().String(),
	}
	if e.start.isDate {
		eventTime = openapi.EventTime{
			AllDay: true,
			Start:  e.start.Format(time.DateOnly),
			End:    e.end.Format(time.DateOnly),
		}
	}
	return openapi.ImportEvent{
		UID:        e.uid,
		Title:      e.title,
		Notes:      e.notes,
		Location:   e.location,
		IsFree:     e.isFree,
		IsPrivate:  e.isPrivate,
		Time:       eventTime,
		Recurrence: append([]string{}, e.recurrence...),
	}
}
