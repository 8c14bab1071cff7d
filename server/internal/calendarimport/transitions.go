package calendarimport

import (
	"errors"
	"fmt"
	"slices"
	"strings"
	"time"

	ics "github.com/arran4/golang-ical"
	"github.com/teambition/rrule-go"
)

// maxRuleCommaCount admits the longest list of a real zone's rule, the seven days of a week.
// rrule-go expands a year at once, and lists of hours, minutes and seconds would fill gigabytes.
const maxRuleCommaCount = 6

// transition is the instant from which a zone has an offset.
type transition struct {
	instant       time.Time
	offsetSeconds int
}

// listTransitions returns, in order, the transitions of a VTIMEZONE that decide its offsets in year.
func listTransitions(definition *ics.VTimezone, year int) ([]transition, error) {
	var transitions []transition
	for _, component := range definition.Components {
		observance, ok := component.(propertyGetter)
		if !ok {
			continue
		}
		offsetTo, err := parseOffset(getValue(observance, ics.ComponentProperty(ics.PropertyTzoffsetto)))
		if err != nil {
			return nil, err
		}
		onsets, err := listOnsets(observance, year)
		if err != nil {
			return nil, err
		}
		for _, onset := range onsets {
			transitions = append(transitions, transition{instant: onset, offsetSeconds: offsetTo})
		}
	}
	if len(transitions) == 0 {
		return nil, errors.New("VTIMEZONE has no STANDARD or DAYLIGHT component")
	}
	slices.SortFunc(transitions, func(a, b transition) int { return a.instant.Compare(b.instant) })
	return transitions, nil
}

// listOnsets returns an observance's first onset, and those of its rule from the year before year.
func listOnsets(observance propertyGetter, year int) ([]time.Time, error) {
	offsetFrom, err := parseOffset(getValue(observance, ics.ComponentProperty(ics.PropertyTzoffsetfrom)))
	if err != nil {
		return nil, err
	}
	firstOnset, err := time.ParseInLocation(localTimeLayout,
		getValue(observance, ics.ComponentPropertyDtStart), time.FixedZone("", offsetFrom))
	if err != nil {
		return nil, fmt.Errorf("parse DTSTART: %w", err)
	}
	onsets := []time.Time{firstOnset}
	ruleText := getValue(observance, ics.ComponentPropertyRrule)
	if ruleText == "" {
		return onsets, nil
	}

	if strings.Count(ruleText, ",") > maxRuleCommaCount {
		return nil, fmt.Errorf("RRULE has more than %d commas", maxRuleCommaCount)
	}
	options, err := rrule.StrToROption(ruleText)
	if err != nil || options.Freq != rrule.YEARLY {
		return nil, fmt.Errorf("RRULE %q is not a yearly rule", ruleText)
	}
	// Outlook's rules start in 1601, further back than rrule-go iterates from.
	options.Dtstart = firstOnset.AddDate(max(0, year-2-firstOnset.Year()), 0, 0)
	rule, err := rrule.NewRRule(*options)
	if err != nil {
		return nil, fmt.Errorf("build RRULE %q: %w", ruleText, err)
	}
	nextOnset := rule.Iterator()
	for range 3 { // The years from year-2 to year.
		if onset, ok := nextOnset(); ok {
			onsets = append(onsets, onset)
		}
	}
	return onsets, nil
}

// parseOffset converts a UTC-OFFSET such as "-0500" to seconds. Only historical ones have seconds.
func parseOffset(value string) (int, error) {
	const layout = "-0700"
	parsed, err := time.Parse(layout, value[:min(len(value), len(layout))])
	if err != nil {
		return 0, fmt.Errorf("parse UTC offset: %w", err)
	}
	_, offset := parsed.Zone()
	return offset, nil
}
