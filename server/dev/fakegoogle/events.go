package fakegoogle

import (
	"net/http"
	"regexp"
	"slices"
	"strings"
	"time"

	"google.golang.org/api/calendar/v3"
)

const maxEventIDLength = 1024

var eventIDPattern = regexp.MustCompile(`^[a-v0-9]{5,}$`)

func (c *call) findEvent() (*calendarState, *eventRecord, error) {
	cal, err := c.findCalendar()
	if err != nil {
		return nil, nil, err
	}
	record := cal.recordsByID[c.request.PathValue("event")]
	if record == nil {
		return nil, nil, errNotFound
	}
	return cal, record, nil
}

// findWritableEvent checks the user's role and the request's sendUpdates.
func (c *call) findWritableEvent() (*calendarState, *eventRecord, error) {
	if _, err := c.findWritableCalendar(); err != nil {
		return nil, nil, err
	}
	cal, record, err := c.findEvent()
	if err != nil {
		return nil, nil, err
	}
	if !cal.showsDetails(record.getContent()) && !c.isBypass {
		return nil, nil, errForbidden
	}
	return cal, record, c.checkSendUpdates()
}

// decodeNewEvent returns the calendar to add the body's event to, and that event.
func (c *call) decodeNewEvent() (*calendarState, *calendar.Event, error) {
	cal, err := c.findWritableCalendar()
	if err != nil {
		return nil, nil, err
	}
	var event calendar.Event
	if err := c.decodeBody(&event); err != nil {
		return nil, nil, err
	}
	event.Created, event.Creator = "", nil
	return cal, &event, c.checkSendUpdates()
}

func (cal *calendarState) saveAndViewEvent(event *calendar.Event) (*calendar.Event, error) {
	record, err := cal.saveEvent(event, formatTimestamp(time.Now()))
	if err != nil {
		return nil, err
	}
	return cal.viewEvent(record, cal.location), nil
}

func getEvent(c *call) (any, error) {
	cal, record, err := c.findEvent()
	if err != nil {
		return nil, err
	}
	return cal.viewEvent(record, cal.location), nil
}

func insertEvent(c *call) (any, error) {
	cal, event, err := c.decodeNewEvent()
	if err != nil {
		return nil, err
	}
	if event.Id != "" && (!eventIDPattern.MatchString(event.Id) || len(event.Id) > maxEventIDLength) {
		return nil, newInvalidError("Invalid resource id value.")
	}
	if cal.recordsByID[event.Id] != nil || cal.recordsByUID[event.ICalUID] != nil {
		return nil, errDuplicate
	}
	// With BypassHeader, these read-only fields stand for an invitation or a message arriving.
	if !c.isBypass {
		if event.EventType == "fromGmail" {
			return nil, errEventTypeRestriction
		}
		event.Organizer, event.Locked, event.HangoutLink = nil, false, ""
	}
	saved, err := cal.saveAndViewEvent(event)
	if err != nil {
		return nil, err
	}
	c.emailGuests(saved)
	return saved, nil
}

// importEvent adds a private copy, or replaces the event or instance with the same iCalUID.
func importEvent(c *call) (any, error) {
	cal, event, err := c.decodeNewEvent()
	if err != nil {
		return nil, err
	}
	if event.ICalUID == "" {
		return nil, newRequiredError("Missing iCalUID.")
	}
	isOwnAttendance := func(attendee *calendar.EventAttendee) bool {
		return attendee != nil && strings.EqualFold(attendee.Email, cal.entry.Id)
	}
	if event.Organizer != nil && !strings.EqualFold(event.Organizer.Email, cal.entry.Id) && !slices.ContainsFunc(event.Attendees, isOwnAttendance) {
		return nil, newError(http.StatusBadRequest, "participantIsNeitherOrganizerNorAttendee",
			"The owner of the calendar must either be the organizer or an attendee of an event that is imported.")
	}
	event.Id, event.EventType = "", eventTypeDefault
	if existing := cal.recordsByUID[event.ICalUID]; existing != nil {
		if event.OriginalStartTime != nil && existing.isSeries() {
			event.RecurringEventId = existing.id
			if existing, err = cal.findInstance(existing, event.OriginalStartTime); err != nil {
				return nil, err
			}
		}
		event.Id, event.Created = existing.id, existing.getContent().Created
	}
	return cal.saveAndViewEvent(event)
}

func patchEvent(c *call) (any, error) {
	cal, record, err := c.findWritableEvent()
	if err != nil {
		return nil, err
	}
	current := record.toEvent()
	if err := c.checkIfMatch(current.Etag); err != nil {
		return nil, err
	}
	event, changedFields, err := applyPatch(c, current)
	if err != nil {
		return nil, err
	}
	if record.series != nil && len(event.Recurrence) > 0 {
		return nil, newInvalidError("An instance cannot have a recurrence rule.")
	}
	if !c.isBypass {
		if err := checkChangedFields(current, changedFields); err != nil {
			return nil, err
		}
		if event.AttendeesOmitted || !canEditSharedFields(current) {
			event.Attendees = mergeOwnResponse(current.Attendees, event.Attendees)
		}
	}
	event.AttendeesOmitted = false
	event.Id, event.ICalUID, event.Created, event.Creator = current.Id, current.ICalUID, current.Created, current.Creator
	event.Organizer, event.Locked, event.HangoutLink = current.Organizer, current.Locked, current.HangoutLink
	event.RecurringEventId, event.OriginalStartTime = current.RecurringEventId, current.OriginalStartTime
	if slices.Contains(changedFields, "start") || slices.Contains(changedFields, "end") {
		event.Sequence++
	}
	saved, err := cal.saveAndViewEvent(event)
	if err != nil {
		return nil, err
	}
	c.emailGuests(saved)
	return saved, nil
}

func deleteEvent(c *call) (any, error) {
	cal, record, err := c.findWritableEvent()
	if err != nil {
		return nil, err
	}
	if record.isCancelled {
		return nil, errDeleted
	}
	if err := c.checkIfMatch(formatEtag(record.version)); err != nil {
		return nil, err
	}
	c.emailGuests(record.toEvent())
	return nil, cal.cancelEvent(record)
}
