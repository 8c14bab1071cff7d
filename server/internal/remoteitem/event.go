package remoteitem

import (
	"cmp"

	"google.golang.org/api/calendar/v3"

	"daybraid/server/internal/google"
	"daybraid/server/internal/openapi"
)

// EventFields selects the fields that this package reads.
const EventFields = "id,etag,status,eventType,summary,description,location,start,end,iCalUID," +
	"recurringEventId,originalStartTime,transparency,visibility,locked,guestsCanModify,organizer(email,self)," +
	"attendees(email,displayName,responseStatus,organizer,self,resource),extendedProperties/private," +
	"hangoutLink,conferenceData/entryPoints(entryPointType,uri),htmlLink,updated"

const (
	eventTypeBirthday        = "birthday"
	eventTypeFromGmail       = "fromGmail"
	eventTypeWorkingLocation = "workingLocation"
)

// IsCancelled reports whether the event is deleted. Only its id is then guaranteed.
func IsCancelled(event *calendar.Event) bool {
	return event.Status == "cancelled"
}

// IsWorkingLocation reports whether the entry states a place of work, which the app never shows.
func IsWorkingLocation(event *calendar.Event) bool {
	return event.EventType == eventTypeWorkingLocation
}

// IsDisplayable reports whether the event belongs on the phone.
func IsDisplayable(event *calendar.Event) bool {
	return !IsCancelled(event) && !IsWorkingLocation(event) && event.Start != nil
}

// ConvertEvents returns the API's form of the displayable events. The result is never nil.
func (c Calendar) ConvertEvents(events []*calendar.Event) []openapi.RemoteEvent {
	converted := make([]openapi.RemoteEvent, 0, len(events))
	for _, event := range events {
		if IsDisplayable(event) {
			converted = append(converted, c.ConvertEvent(event))
		}
	}
	return converted
}

// ConvertEvent returns the API's form of a displayable event.
func (c Calendar) ConvertEvent(event *calendar.Event) openapi.RemoteEvent {
	metadata := c.Stored.resolve(event.Id, ParseProperties(c.Source.AccountID, event))
	converted := openapi.RemoteEvent{
		RemoteID:           event.Id,
		Etag:               event.Etag,
		Title:              event.Summary,
		Notes:              event.Description,
		Time:               google.ToEventTime(event.Start, event.End),
		Location:           event.Location,
		ConferenceURL:      getConferenceURL(event),
		WebURL:             event.HtmlLink,
		ICalUID:            cmp.Or(event.ICalUID, event.Id),
		SeriesID:           event.RecurringEventId,
		IsFree:             event.Transparency == "transparent",
		IsWithheld:         c.isWithheld(event),
		ReadOnlyReason:     c.getReadOnlyReason(event),
		GroupID:            metadata.GroupID,
		Priority:           metadata.Priority,
		LinkedTaskRemoteID: getProperty(c.Source.AccountID, event, linkedTaskProperty),
		UpdatedAt:          event.Updated,
	}
	if original := event.OriginalStartTime; original != nil {
		converted.OriginalStart = google.NormalizeTime(cmp.Or(original.DateTime, original.Date))
	}
	for _, attendee := range event.Attendees {
		if attendee.Resource {
			continue
		}
		guest := c.convertAttendee(attendee)
		converted.Guests = append(converted.Guests, guest)
		if guest.IsSelf {
			converted.Reply = guest.Reply
		}
	}
	return converted
}

func (c Calendar) convertAttendee(attendee *calendar.EventAttendee) openapi.Guest {
	reply := openapi.Reply(attendee.ResponseStatus)
	if !reply.Valid() {
		reply = openapi.ReplyNeedsAction
	}
	return openapi.Guest{
		Email:       attendee.Email,
		Name:        attendee.DisplayName,
		Reply:       reply,
		IsOrganizer: attendee.Organizer,
		IsSelf:      c.IsUser(attendee),
	}
}

func (c Calendar) getReadOnlyReason(event *calendar.Event) openapi.ReadOnlyReason {
	switch {
	case event.EventType == eventTypeBirthday:
		return openapi.ReadOnlyReasonBirthday
	case !c.Role.CanWrite() || c.isWithheld(event):
		return openapi.ReadOnlyReasonReadOnlyCalendar
	case event.EventType == eventTypeFromGmail:
		return openapi.ReadOnlyReasonFromGmail
	case event.Locked:
		return openapi.ReadOnlyReasonLocked
	case !isOrganizedByCalendar(event) && !event.GuestsCanModify:
		return openapi.ReadOnlyReasonNotOrganizer
	default:
		return ""
	}
}

func isOrganizedByCalendar(event *calendar.Event) bool {
	return event.Organizer == nil || event.Organizer.Self
}

func getConferenceURL(event *calendar.Event) string {
	if event.ConferenceData != nil {
		for _, entryPoint := range event.ConferenceData.EntryPoints {
			if entryPoint.EntryPointType == "video" {
				return entryPoint.Uri
			}
		}
	}
	return event.HangoutLink
}
