package fakegoogle

import (
	"cmp"
	"net/url"
	"slices"
	"strings"
	"time"

	"google.golang.org/api/calendar/v3"
)

var (
	parametersExcludedBySyncToken = []string{
		"timeMin", "timeMax", "updatedMin", "orderBy", "q", "iCalUID", "privateExtendedProperty", "sharedExtendedProperty",
	}
	parametersBoundToSyncToken = []string{"singleEvents", "eventTypes", "showHiddenInvitations", "maxAttendees", "timeZone"}
)

type syncToken struct {
	Epoch       string
	Version     int64
	Fingerprint string
}

type eventFilter struct {
	query                        url.Values
	timeMin, timeMax, updatedMin time.Time
	expandsSeries, showsDeleted  bool
	// isIncrement selects the records above sinceVersion, wherever they are in time.
	isIncrement  bool
	sinceVersion int64
}

func listEvents(c *call) (any, error) {
	cal, err := c.findCalendar()
	if err != nil {
		return nil, err
	}
	filter, err := parseEventFilter(c, cal)
	if err != nil {
		return nil, err
	}
	records, err := sortRecords(cal.records, c.query.Get("orderBy"), filter.expandsSeries)
	if err != nil {
		return nil, err
	}
	if filter.isIncrement && filter.sinceVersion == cal.version {
		records = nil
	}
	list, version, err := cal.selectEventsPage(c, records, filter)
	if err != nil {
		return nil, err
	}
	omitsSyncToken := c.query.Has("orderBy") || c.user.settings.OmitSyncTokens && c.query.Has("timeMax")
	if list.NextPageToken == "" && !omitsSyncToken {
		list.NextSyncToken = encodeToken(syncToken{cal.syncEpoch, version, getSyncFingerprint(c.query)})
	}
	return list, nil
}

// selectEventsPage also returns the calendar's version at the listing's first page.
func (cal *calendarState) selectEventsPage(c *call, records []*eventRecord, filter eventFilter) (*calendar.Events, int64, error) {
	pager, err := newPager(c, 250, 2500, cal.version)
	if err != nil {
		return nil, 0, err
	}
	location, err := loadLocation(cmp.Or(c.query.Get("timeZone"), cal.entry.TimeZone))
	if err != nil {
		return nil, 0, err
	}
	page, nextPageToken := selectPage(pager, records, filter.matches)
	list := &calendar.Events{
		Kind:          "calendar#events",
		Etag:          formatEtag(cal.version),
		Summary:       cal.entry.Summary,
		TimeZone:      cal.entry.TimeZone,
		AccessRole:    cal.entry.AccessRole,
		NextPageToken: nextPageToken,
	}
	for _, record := range page {
		event := cal.viewEvent(record, location)
		if record.isCancelled {
			event = toCancelledStub(event, filter.expandsSeries)
		}
		list.Items = append(list.Items, event)
	}
	return list, pager.token.Version, nil
}

// toCancelledStub keeps only the fields that Google guarantees for a cancelled event.
func toCancelledStub(event *calendar.Event, expandsSeries bool) *calendar.Event {
	stub := &calendar.Event{Kind: event.Kind, Id: event.Id, Status: statusCancelled}
	if !expandsSeries {
		stub.RecurringEventId, stub.OriginalStartTime = event.RecurringEventId, event.OriginalStartTime
	}
	return stub
}

func sortRecords(records []*eventRecord, orderBy string, expandsSeries bool) ([]*eventRecord, error) {
	var compare func(a, b *eventRecord) int
	switch {
	case orderBy == "":
		return records, nil
	case orderBy == "startTime" && expandsSeries:
		compare = func(a, b *eventRecord) int { return a.start.Compare(b.start) }
	case orderBy == "updated":
		compare = func(a, b *eventRecord) int { return cmp.Compare(a.version, b.version) }
	default:
		return nil, newInvalidError("The requested ordering is not available for the particular query.")
	}
	return slices.SortedStableFunc(slices.Values(records), compare), nil
}

func getSyncFingerprint(query url.Values) string {
	bound := url.Values{}
	for _, parameter := range parametersBoundToSyncToken {
		bound[parameter] = query[parameter]
	}
	return bound.Encode()
}

func parseEventFilter(c *call, cal *calendarState) (eventFilter, error) {
	filter := eventFilter{
		query:         c.query,
		expandsSeries: c.isTrue("singleEvents") || !cal.hasRole(roleReader),
		showsDeleted:  c.isTrue("showDeleted") || c.query.Has("updatedMin"),
		isIncrement:   c.query.Get("syncToken") != "",
	}
	err := c.parseTimes(map[string]*time.Time{"timeMin": &filter.timeMin, "timeMax": &filter.timeMax, "updatedMin": &filter.updatedMin})
	if err != nil {
		return filter, err
	}
	if !filter.timeMax.IsZero() && !filter.timeMax.After(filter.timeMin) {
		return filter, errTimeRangeEmpty
	}
	if filter.isIncrement {
		filter.showsDeleted = true
		filter.sinceVersion, err = cal.parseSyncToken(c.query)
	}
	return filter, err
}

// parseSyncToken returns the calendar version that the query's syncToken stands for.
func (cal *calendarState) parseSyncToken(query url.Values) (int64, error) {
	if slices.ContainsFunc(parametersExcludedBySyncToken, query.Has) || query.Get("showDeleted") == "false" {
		return 0, newInvalidError("Sync token cannot be used with other request restrictions.")
	}
	var token syncToken
	if decodeToken(query.Get("syncToken"), &token) != nil || token.Fingerprint != getSyncFingerprint(query) {
		return 0, newInvalidError("Invalid sync token value.")
	}
	if token.Epoch != cal.syncEpoch || cal.rejectsSyncTokens {
		return 0, errFullSyncRequired
	}
	return token.Version, nil
}

func (f eventFilter) matches(record *eventRecord) bool {
	if record.version <= f.sinceVersion {
		return false
	}
	if f.expandsSeries && record.isSeries() || !f.expandsSeries && record.event == nil {
		return false
	}
	// Without expansion, a cancelled exception is the only sign that its instance is gone.
	isCancelledException := !f.expandsSeries && record.series != nil
	if record.isCancelled && !f.showsDeleted && !isCancelledException {
		return false
	}
	return f.overlapsWindow(record) && f.matchesContent(record.getContent())
}

func (f eventFilter) overlapsWindow(record *eventRecord) bool {
	if len(record.instances) > 0 {
		return slices.ContainsFunc(record.instances, f.overlapsWindow)
	}
	return record.end.After(f.timeMin) && (f.timeMax.IsZero() || record.start.Before(f.timeMax))
}

func (f eventFilter) matchesContent(event *calendar.Event) bool {
	if types := f.query["eventTypes"]; len(types) > 0 && !slices.Contains(types, event.EventType) {
		return false
	}
	if uid := f.query.Get("iCalUID"); uid != "" && uid != event.ICalUID {
		return false
	}
	if !f.updatedMin.IsZero() && event.Updated < formatTimestamp(f.updatedMin) {
		return false
	}
	properties := cmp.Or(event.ExtendedProperties, &calendar.EventExtendedProperties{})
	return hasProperties(properties.Private, f.query["privateExtendedProperty"]) &&
		hasProperties(properties.Shared, f.query["sharedExtendedProperty"])
}

// hasProperties reports whether properties satisfies every key=value constraint.
func hasProperties(properties map[string]string, constraints []string) bool {
	for _, constraint := range constraints {
		key, expected, _ := strings.Cut(constraint, "=")
		if actual, ok := properties[key]; !ok || actual != expected {
			return false
		}
	}
	return true
}
