package remoteitem

import (
	"strings"

	"google.golang.org/api/calendar/v3"

	"daybraid/server/internal/google"
)

// AccessRole is an account's access to a calendar.
type AccessRole string

// The access roles that differ in what the account can read or write.
const (
	RoleFreeBusyReader             AccessRole = "freeBusyReader"
	RoleWriterWithoutPrivateAccess AccessRole = "writerWithoutPrivateAccess"
	RoleWriter                     AccessRole = "writer"
	RoleOwner                      AccessRole = "owner"
)

// CanWrite reports whether the role can create and edit events.
func (r AccessRole) CanWrite() bool {
	return r == RoleWriterWithoutPrivateAccess || r.canReadPrivateEvents()
}

func (r AccessRole) canReadPrivateEvents() bool {
	return r == RoleWriter || r == RoleOwner
}

// Calendar is a calendar as one account sees it.
type Calendar struct {
	Source       google.Source
	AccountEmail string
	Role         AccessRole
	Stored       StoredMetadata
}

// IsOtherUsersCalendar reports whether the calendar is another person's primary calendar. A primary
// calendar's id is its user's address; all other ids are in a subdomain of calendar.google.com.
func (c Calendar) IsOtherUsersCalendar() bool {
	id := c.Source.RemoteID
	return strings.Contains(id, "@") && !strings.HasSuffix(id, ".calendar.google.com") && !c.isPrimary()
}

// IsUser reports whether the attendee is the account's user. The self flag denotes the calendar,
// so it identifies the user, who may be invited by an alias, only in the primary calendar.
func (c Calendar) IsUser(attendee *calendar.EventAttendee) bool {
	return strings.EqualFold(attendee.Email, c.AccountEmail) || (attendee.Self && c.isPrimary())
}

// CanMirrorMetadata reports whether the account's private properties can be written to the event.
func (c Calendar) CanMirrorMetadata(event *calendar.Event) bool {
	return c.Role.CanWrite() && !c.IsOtherUsersCalendar() && !c.isWithheld(event) &&
		event.EventType != eventTypeBirthday
}

func (c Calendar) isPrimary() bool {
	return strings.EqualFold(c.Source.RemoteID, c.AccountEmail)
}

func (c Calendar) isWithheld(event *calendar.Event) bool {
	if event.Summary != "" || c.Role.canReadPrivateEvents() {
		return false
	}
	return c.Role == RoleFreeBusyReader || event.Visibility == "private" || event.Visibility == "confidential"
}
