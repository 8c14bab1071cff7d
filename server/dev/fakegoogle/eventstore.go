package fakegoogle

import (
	"cmp"
	"encoding/base64"
	"time"

	"google.golang.org/api/calendar/v3"
)

const (
	statusConfirmed  = "confirmed"
	statusCancelled  = "cancelled"
	eventTypeDefault = "default"

	// Deleting a series reports its instances only this far ahead.
	reportedDeletionMonthCount = 6
)

type calendarState struct {
	entry             *calendar.CalendarListEntry
	userEmail         string
	location          *time.Location
	pushUnsupported   bool
	rejectsSyncTokens bool
	// syncEpoch must equal a sync token's for the token to be valid.
	syncEpoch string
	// version is the greatest version of any record.
	version int64
	// records only grows, so a page token's index stays valid.
	records      []*eventRecord
	recordsByID  map[string]*eventRecord
	recordsByUID map[string]*eventRecord // Instances, which share their series' iCalUID, are absent.
	channels     []*watchChannel
}

// eventRecord is a single event, a series, or an instance of a series.
type eventRecord struct {
	interval
	id          string
	version     int64
	isCancelled bool
	// event is nil for an unmodified instance, which derives from its series.
	event *calendar.Event

	instances []*eventRecord // Set on a series.

	series        *eventRecord // Set on an instance.
	originalStart time.Time
}

func (r *eventRecord) isSeries() bool {
	return r.event != nil && len(r.event.Recurrence) > 0
}

// getContent returns the event that holds the record's fields other than its id and time.
func (r *eventRecord) getContent() *calendar.Event {
	if r.event == nil {
		return r.series.event
	}
	return r.event
}

// toEvent returns a shallow copy of the record's event, as its organizer sees it.
func (r *eventRecord) toEvent() *calendar.Event {
	event := *r.getContent()
	if r.event == nil {
		location := r.start.Location()
		event.Id, event.RecurringEventId, event.Recurrence = r.id, r.series.id, nil
		event.Start, event.End = formatEventTime(r.start, event.Start, location), formatEventTime(r.end, event.End, location)
		event.OriginalStartTime = event.Start
	}
	if r.isCancelled {
		event.Status = statusCancelled
	}
	event.Etag = formatEtag(r.version)
	return &event
}

func (cal *calendarState) formatEventLink(eventID string) string {
	return "https://www.google.com/calendar/event?eid=" + base64.RawURLEncoding.EncodeToString([]byte(eventID+" "+cal.entry.Id))
}

func (cal *calendarState) toCalendar() Calendar {
	events := []*calendar.Event{}
	for _, record := range cal.records {
		if record.event != nil {
			events = append(events, record.toEvent())
		}
	}
	return Calendar{Entry: cal.entry, Events: events, PushUnsupported: cal.pushUnsupported, RejectsSyncTokens: cal.rejectsSyncTokens}
}

func (cal *calendarState) seedEvent(seed *calendar.Event, seededAt time.Time) error {
	if seed == nil {
		return newRequiredError("Missing event.")
	}
	event := *seed
	if len(event.Recurrence) > 0 && event.Start != nil && event.Start.DateTime != "" {
		event.Start = &calendar.EventDateTime{DateTime: event.Start.DateTime, TimeZone: cmp.Or(event.Start.TimeZone, cal.entry.TimeZone)}
	}
	if series := cal.recordsByID[event.RecurringEventId]; series != nil {
		instance, err := cal.findInstance(series, event.OriginalStartTime)
		if err != nil {
			return err
		}
		inherited := instance.toEvent()
		event.Id, event.ICalUID = inherited.Id, inherited.ICalUID
		event.Start, event.End = cmp.Or(event.Start, inherited.Start), cmp.Or(event.End, inherited.End)
	} else if cal.recordsByID[event.Id] != nil {
		return errDuplicate
	}
	_, err := cal.saveEvent(&event, cmp.Or(event.Updated, formatTimestamp(seededAt)))
	return err
}

func (cal *calendarState) findInstance(series *eventRecord, originalStart *calendar.EventDateTime) (*eventRecord, error) {
	start, err := cal.parseEventTime(originalStart, "original start")
	if err != nil {
		return nil, err
	}
	instance := cal.recordsByID[formatInstanceID(series.event, start)]
	if instance == nil {
		return nil, newInvalidError("Series %q has no instance at %s.", series.id, start.Format(time.RFC3339))
	}
	return instance, nil
}

// saveEvent validates event, takes ownership of it and stores it under its id.
func (cal *calendarState) saveEvent(event *calendar.Event, updated string) (*eventRecord, error) {
	eventInterval, err := cal.parseInterval(event)
	if err != nil {
		return nil, err
	}
	instanceIntervals, err := expandRecurrence(event, eventInterval)
	if err != nil {
		return nil, err
	}
	if err := cal.normalizeEvent(event, updated); err != nil {
		return nil, err
	}

	cal.version = generateVersion()
	record := cal.findOrAddRecord(event.Id)
	record.event, record.interval, record.version = event, eventInterval, cal.version
	record.isCancelled = event.Status == statusCancelled
	if record.series == nil {
		cal.recordsByUID[event.ICalUID] = record
		cal.replaceInstances(record, instanceIntervals)
	}
	cal.notifyChannels("exists")
	return record, nil
}

func (cal *calendarState) findOrAddRecord(id string) *eventRecord {
	record := cal.recordsByID[id]
	if record == nil {
		record = &eventRecord{id: id}
		cal.recordsByID[id] = record
		cal.records = append(cal.records, record)
	}
	return record
}

// replaceInstances cancels the instances whose start is gone and keeps the others' exceptions.
func (cal *calendarState) replaceInstances(series *eventRecord, intervals []interval) {
	if series.isCancelled {
		intervals = nil
	}
	previous := series.instances
	series.instances = make([]*eventRecord, 0, len(intervals))
	isCurrent := make(map[*eventRecord]bool, len(intervals))
	for _, instanceInterval := range intervals {
		instance := cal.findOrAddRecord(formatInstanceID(series.event, instanceInterval.start))
		instance.series, instance.originalStart = series, instanceInterval.start
		if instance.event == nil {
			instance.interval, instance.version, instance.isCancelled = instanceInterval, cal.version, false
		}
		series.instances = append(series.instances, instance)
		isCurrent[instance] = true
	}

	reportedUntil := time.Now().AddDate(0, reportedDeletionMonthCount, 0)
	for _, instance := range previous {
		if isCurrent[instance] {
			continue
		}
		instance.event, instance.isCancelled = nil, true
		if !series.isCancelled || instance.start.Before(reportedUntil) {
			instance.version = cal.version
		}
	}
}

func (cal *calendarState) cancelEvent(record *eventRecord) error {
	event := record.toEvent()
	event.Status = statusCancelled
	_, err := cal.saveEvent(event, formatTimestamp(time.Now()))
	return err
}

// viewEvent returns the record as the API shows it to the user: times in location, and without
// the details that the user's role withholds.
func (cal *calendarState) viewEvent(record *eventRecord, location *time.Location) *calendar.Event {
	event := record.toEvent()
	event.Start, event.End = formatEventTime(record.start, event.Start, location), formatEventTime(record.end, event.End, location)
	if record.series != nil {
		event.OriginalStartTime = formatEventTime(record.originalStart, record.series.event.Start, location)
		event.HtmlLink = cal.formatEventLink(record.id)
	}
	if cal.showsDetails(event) {
		return event
	}
	return &calendar.Event{
		Kind: event.Kind, Etag: event.Etag, Id: event.Id, ICalUID: event.ICalUID, Status: event.Status,
		HtmlLink: event.HtmlLink, Updated: event.Updated, Visibility: event.Visibility, Transparency: event.Transparency,
		Start: event.Start, End: event.End, Recurrence: event.Recurrence,
		RecurringEventId: event.RecurringEventId, OriginalStartTime: event.OriginalStartTime,
	}
}

func (cal *calendarState) showsDetails(event *calendar.Event) bool {
	switch event.Visibility {
	case "public":
		return true
	case "private", "confidential":
		return cal.hasRole(roleWriter)
	default:
		return cal.hasRole(roleReader)
	}
}
