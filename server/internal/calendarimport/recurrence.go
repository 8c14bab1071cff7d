package calendarimport

import (
	"cmp"
	"errors"
	"fmt"
	"strings"
	"time"

	ics "github.com/arran4/golang-ical"
)

const (
	// occurrenceSeparator joins a series' uid and an original start into the uid of that occurrence.
	occurrenceSeparator = "-occurrence-"
	// maxInheritedTextLength is the length of Google's longest text field. Without a limit, copying a
	// series' texts to its occurrences could turn a 5 MB file into a preview of gigabytes.
	maxInheritedTextLength = 8192
)

// readRecurrence returns the event's repeat lines, with every zone renamed to the IANA zone of start.
func readRecurrence(component *ics.VEvent, start dateTime, zones *zoneResolver) ([]string, error) {
	var lines []string
	for _, property := range component.Properties {
		switch name := ics.ComponentProperty(property.IANAToken); name {
		case ics.ComponentPropertyRrule, ics.ComponentPropertyExrule:
			rule, err := normalizeRule(property.Value, start)
			if err != nil {
				return nil, err
			}
			lines = append(lines, property.IANAToken+":"+rule)
		case ics.ComponentPropertyRdate, ics.ComponentPropertyExdate:
			for value := range strings.SplitSeq(property.Value, ",") {
				occurrence, err := parseDateTime(value, &property, zones)
				if err != nil {
					return nil, err
				}
				lines = append(lines, formatOccurrenceLine(name, occurrence, start))
			}
		default:
		}
	}
	return lines, nil
}

// normalizeRule validates rule. A timed series must state UNTIL in UTC, which not every file does.
func normalizeRule(rule string, start dateTime) (string, error) {
	if _, err := ics.ParseRecurrenceRule(rule); err != nil {
		return "", fmt.Errorf("repeats in a way that can’t be read (%.60s)", rule)
	}
	parts := strings.Split(strings.TrimSuffix(rule, ";"), ";")
	for index, part := range parts {
		value, isUntil := strings.CutPrefix(part, "UNTIL=")
		if !isUntil || start.isDate {
			continue
		}
		if len(value) == len(dateLayout) {
			value += "T235959"
		}
		if until, err := time.ParseInLocation(localTimeLayout, value, start.Location()); err == nil {
			parts[index] = "UNTIL=" + until.UTC().Format(utcTimeLayout)
		}
	}
	return strings.Join(parts, ";"), nil
}

// formatOccurrenceLine writes an RDATE or EXDATE line with the value type and zone of seriesStart.
func formatOccurrenceLine(name ics.ComponentProperty, occurrence, seriesStart dateTime) string {
	if seriesStart.isDate {
		return fmt.Sprintf("%s;VALUE=DATE:%s", name, occurrence.Format(dateLayout))
	}
	location := seriesStart.Location()
	instant := occurrence.In(location)
	if occurrence.isDate {
		instant = combineDateAndClock(occurrence.Time, seriesStart.Time, location)
	}
	return fmt.Sprintf("%s;TZID=%s:%s", name, location, instant.Format(localTimeLayout))
}

func readOriginalStart(component *ics.VEvent, zones *zoneResolver) (*dateTime, error) {
	property := component.GetProperty(ics.ComponentPropertyRecurrenceId)
	if property == nil {
		return nil, nil
	}
	if getParameter(property, ics.ParameterRange) != "" {
		return nil, errors.New("changes all later events of its series, which can’t be imported")
	}
	originalStart, err := parseDateTime(property.Value, property, zones)
	return &originalStart, err
}

// detachOccurrences excludes each moved or cancelled occurrence from its series and gives it a uid
// of its own, so that every event can be chosen and imported independently.
func detachOccurrences(events []*fileEvent) {
	seriesByUID := map[string]*fileEvent{}
	for _, event := range events {
		if event.originalStart == nil && len(event.recurrence) > 0 {
			seriesByUID[event.uid] = event
		}
	}
	for _, event := range events {
		if event.originalStart == nil {
			continue
		}
		if series, ok := seriesByUID[event.uid]; ok {
			series.recurrence = append(series.recurrence,
				formatOccurrenceLine(ics.ComponentPropertyExdate, *event.originalStart, series.start))
			event.isPrivate = event.isPrivate || series.isPrivate
			// Outlook writes only the texts that differ from the series.
			if event.title == "" {
				event.title = truncateInheritedText(series.title)
				event.notes = cmp.Or(event.notes, truncateInheritedText(series.notes))
				event.location = cmp.Or(event.location, truncateInheritedText(series.location))
			}
		}
		event.uid += occurrenceSeparator + event.originalStart.UTC().Format(utcTimeLayout)
		event.recurrence = nil
	}
}

func truncateInheritedText(text string) string {
	return fmt.Sprintf("%.*s", maxInheritedTextLength, text)
}
