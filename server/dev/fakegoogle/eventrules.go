package fakegoogle

import (
	"cmp"
	"slices"
	"strings"

	"google.golang.org/api/calendar/v3"
)

const (
	maxSummaryLength       = 1024
	maxDescriptionLength   = 8192
	maxPropertyKeyLength   = 44
	maxPropertyValueLength = 1024
	maxPropertyCount       = 300
	maxPropertiesSize      = 32 << 10
)

var (
	// mainFields are locked by Event.Locked, and a guest may not change them.
	mainFields = []string{"summary", "description", "location", "start", "end", "recurrence"}

	writableFieldsByEventType = map[string][]string{
		"birthday":  {"summary", "colorId", "reminders", "start", "end"},
		"fromGmail": {"colorId", "reminders", "visibility", "transparency", "status", "attendees", "extendedProperties"},
	}

	responseStatuses = []string{"needsAction", "declined", "tentative", "accepted"}
)

// GuestEmail is a message that Google would have sent to an event's guests.
type GuestEmail struct {
	EventID    string   `json:"eventId"`
	Recipients []string `json:"recipients"`
}

// normalizeEvent fills in the fields that Google sets and applies its limits. It replaces nested
// values instead of modifying them, since stored events share them.
func (cal *calendarState) normalizeEvent(event *calendar.Event, updated string) error {
	event.Kind, event.Updated = "calendar#event", updated
	if event.Id == "" {
		event.Id = newEventID()
	}
	event.ICalUID = cmp.Or(event.ICalUID, event.Id+"@google.com")
	event.HtmlLink = cal.formatEventLink(event.Id)
	event.Created = cmp.Or(event.Created, updated)
	event.Status = cmp.Or(event.Status, statusConfirmed)
	event.EventType = cmp.Or(event.EventType, eventTypeDefault)
	event.Reminders = cmp.Or(event.Reminders, &calendar.EventReminders{UseDefault: true})
	event.Summary = truncateText(event.Summary, maxSummaryLength)
	event.Description = truncateText(event.Description, maxDescriptionLength)
	if event.Transparency == "opaque" {
		event.Transparency = ""
	}
	if err := cal.normalizeParticipants(event); err != nil {
		return err
	}
	return normalizeProperties(event)
}

// normalizeParticipants sets `self`, which denotes the calendar and not the user.
func (cal *calendarState) normalizeParticipants(event *calendar.Event) error {
	organizer := *cmp.Or(event.Organizer, &calendar.EventOrganizer{Self: true})
	if organizer.Email == "" && organizer.Self {
		organizer.Email = cal.entry.Id
	}
	organizer.Self = strings.EqualFold(organizer.Email, cal.entry.Id)
	event.Organizer = &organizer
	if event.Creator == nil {
		event.Creator = &calendar.EventCreator{Email: organizer.Email, Self: organizer.Self}
		if organizer.Self {
			event.Creator = &calendar.EventCreator{Email: cal.userEmail, Self: cal.entry.Primary}
		}
	}

	event.Attendees = slices.Clone(event.Attendees)
	for index, original := range event.Attendees {
		if original == nil || original.Email == "" {
			return newRequiredError("Missing attendee email.")
		}
		attendee := *original
		attendee.Self = strings.EqualFold(attendee.Email, cal.entry.Id)
		attendee.Organizer = strings.EqualFold(attendee.Email, organizer.Email)
		attendee.ResponseStatus = cmp.Or(attendee.ResponseStatus, "needsAction")
		if !slices.Contains(responseStatuses, attendee.ResponseStatus) {
			return newInvalidError("Invalid attendee response status %q.", attendee.ResponseStatus)
		}
		event.Attendees[index] = &attendee
	}
	return nil
}

func normalizeProperties(event *calendar.Event) error {
	if event.ExtendedProperties == nil {
		return nil
	}
	count, size := 0, 0
	limit := func(properties map[string]string) map[string]string {
		var limited map[string]string
		for key, value := range properties {
			if len(key) > maxPropertyKeyLength {
				continue
			}
			if limited == nil {
				limited = map[string]string{}
			}
			limited[key] = truncateText(value, maxPropertyValueLength)
			count++
			size += len(key) + len(limited[key])
		}
		return limited
	}
	event.ExtendedProperties = &calendar.EventExtendedProperties{
		Private: limit(event.ExtendedProperties.Private),
		Shared:  limit(event.ExtendedProperties.Shared),
	}
	if count > maxPropertyCount || size > maxPropertiesSize {
		return newInvalidError("Extended properties exceed the limit: %d properties of %d bytes.", count, size)
	}
	if count == 0 {
		event.ExtendedProperties = nil
	}
	return nil
}

func isMainField(field string) bool {
	return slices.Contains(mainFields, field)
}

func canEditSharedFields(event *calendar.Event) bool {
	return event.Organizer.Self || event.GuestsCanModify
}

// checkChangedFields refuses a patch that the event's type, lock or organizer does not allow.
func checkChangedFields(event *calendar.Event, changedFields []string) error {
	if writableFields, isRestricted := writableFieldsByEventType[event.EventType]; isRestricted {
		for _, field := range changedFields {
			if !slices.Contains(writableFields, field) {
				return errEventTypeRestriction
			}
		}
	}
	switch {
	case slices.Contains(changedFields, "eventType"):
		return errEventTypeRestriction
	case !slices.ContainsFunc(changedFields, isMainField):
		return nil
	case event.Locked:
		return errForbidden
	case !canEditSharedFields(event):
		return errNotOrganizer
	}
	return nil
}

// mergeOwnResponse returns current with only the calendar's own response taken from patched.
func mergeOwnResponse(current, patched []*calendar.EventAttendee) []*calendar.EventAttendee {
	merged := slices.Clone(current)
	for index, attendee := range current {
		for _, reply := range patched {
			if attendee.Self && reply != nil && strings.EqualFold(reply.Email, attendee.Email) {
				updated := *attendee
				updated.ResponseStatus, updated.Comment = reply.ResponseStatus, reply.Comment
				merged[index] = &updated
			}
		}
	}
	return merged
}

func (c *call) checkSendUpdates() error {
	if value := c.query.Get("sendUpdates"); !slices.Contains([]string{"", "all", "externalOnly", "none"}, value) {
		return newInvalidError("Invalid value for sendUpdates: %q", value)
	}
	return nil
}

// emailGuests records whom sendUpdates reaches. It defaults to externalOnly, for which a guest
// counts as external outside gmail.com and the user's own domain.
func (c *call) emailGuests(event *calendar.Event) {
	mode := cmp.Or(c.query.Get("sendUpdates"), "externalOnly")
	_, userDomain, _ := strings.Cut(c.user.email, "@")
	var recipients []string
	for _, guest := range event.Attendees {
		_, domain, _ := strings.Cut(guest.Email, "@")
		isExternal := domain != userDomain && domain != "gmail.com"
		isConcerned := !guest.Self && (canEditSharedFields(event) || guest.Organizer)
		if isConcerned && (mode == "all" || mode == "externalOnly" && isExternal) {
			recipients = append(recipients, guest.Email)
		}
	}
	if len(recipients) > 0 {
		c.user.guestEmails = appendBounded(c.user.guestEmails, GuestEmail{EventID: event.Id, Recipients: recipients})
	}
}
