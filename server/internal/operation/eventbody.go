package operation

import (
	"cmp"

	"google.golang.org/api/calendar/v3"

	"daybraid/server/internal/google"
	"daybraid/server/internal/openapi"
	"daybraid/server/internal/remoteitem"
)

func buildNewEvent(accountID string, operation openapi.Operation) (*calendar.Event, error) {
	fields := operation.Changes
	if operation.RemoteID == "" || fields.Time == nil {
		return nil, errInvalid
	}
	start, end, err := google.ToEventDateTimes(*fields.Time)
	if err != nil {
		return nil, err
	}
	event := &calendar.Event{
		Id:          operation.RemoteID,
		Summary:     getValue(fields.Title),
		Description: getValue(fields.Notes),
		Location:    getValue(fields.Location),
		Start:       start,
		End:         end,
	}
	properties := remoteitem.BuildProperties(accountID, remoteitem.Metadata{}.Apply(fields), fields.LinkedTaskRemoteID)
	if len(properties.Private) > 0 {
		event.ExtendedProperties = properties
	}
	if fields.LinkedTaskRemoteID != "" {
		event.Visibility = "private"
	}
	return event, nil
}

// buildEventPatch holds the fields in changes and no others. ForceSendFields sends emptied ones.
func buildEventPatch(view remoteitem.Calendar, current *calendar.Event, changes openapi.ItemFields) (*calendar.Event, error) {
	patch := &calendar.Event{}
	if changes.Title != nil {
		patch.Summary = *changes.Title
		patch.ForceSendFields = append(patch.ForceSendFields, "Summary")
	}
	if changes.Notes != nil {
		patch.Description = *changes.Notes
		patch.ForceSendFields = append(patch.ForceSendFields, "Description")
	}
	if changes.Location != nil {
		patch.Location = *changes.Location
		patch.ForceSendFields = append(patch.ForceSendFields, "Location")
	}
	if changes.Time != nil {
		start, end, err := google.ToEventDateTimes(*changes.Time)
		if err != nil {
			return nil, err
		}
		patch.Start, patch.End = buildTimePatch(start, current.Start), buildTimePatch(end, current.End)
	}
	if changes.Reply != "" {
		patch.Attendees = buildAttendeesWithReply(view, current.Attendees, changes.Reply)
		patch.AttendeesOmitted = current.AttendeesOmitted
	}
	return patch, nil
}

// buildTimePatch keeps the current zone. It nulls the unused keys, since a patch merges objects and
// Google refuses a time with both date and dateTime.
func buildTimePatch(next, current *calendar.EventDateTime) *calendar.EventDateTime {
	if next.Date != "" {
		return &calendar.EventDateTime{Date: next.Date, NullFields: []string{"DateTime", "TimeZone"}}
	}
	return &calendar.EventDateTime{
		DateTime:   next.DateTime,
		TimeZone:   cmp.Or(getValue(current).TimeZone, next.TimeZone),
		NullFields: []string{"Date"},
	}
}

// buildAttendeesWithReply returns every attendee, since a patch replaces arrays.
func buildAttendeesWithReply(view remoteitem.Calendar, attendees []*calendar.EventAttendee, reply openapi.Reply) []*calendar.EventAttendee {
	updated := make([]*calendar.EventAttendee, len(attendees))
	for index, attendee := range attendees {
		updated[index] = new(*attendee)
		if view.IsUser(attendee) {
			updated[index].ResponseStatus = string(reply)
		}
	}
	return updated
}
