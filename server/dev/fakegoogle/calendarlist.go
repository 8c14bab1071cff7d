package fakegoogle

import (
	"cmp"
	"fmt"
	"slices"
	"time"

	"google.golang.org/api/calendar/v3"
)

const (
	roleFreeBusyReader             = "freeBusyReader"
	roleReader                     = "reader"
	roleWriterWithoutPrivateAccess = "writerWithoutPrivateAccess"
	roleWriter                     = "writer"
	roleOwner                      = "owner"
)

// roles is in ascending order of access.
var roles = []string{roleFreeBusyReader, roleReader, roleWriterWithoutPrivateAccess, roleWriter, roleOwner}

func (d *userData) newCalendarState(seed Calendar, seededAt time.Time) (*calendarState, error) {
	entry := *cmp.Or(seed.Entry, &calendar.CalendarListEntry{})
	if entry.Primary = d.isPrimaryEntry(&entry); entry.Primary {
		entry.Id = d.email
	}
	entry.Kind, entry.Etag = "calendar#calendarListEntry", formatEtag(generateVersion())
	entry.Id = cmp.Or(entry.Id, newEventID()+"@group.calendar.google.com")
	entry.Summary = cmp.Or(entry.Summary, entry.Id)
	entry.TimeZone = cmp.Or(entry.TimeZone, d.timeZone)
	entry.AccessRole = cmp.Or(entry.AccessRole, roleOwner)
	entry.BackgroundColor = cmp.Or(entry.BackgroundColor, "#039be5")
	entry.Selected = entry.Selected || !entry.Hidden && !seed.Unselected
	if !slices.Contains(roles, entry.AccessRole) {
		return nil, newInvalidError("Invalid accessRole %q.", entry.AccessRole)
	}
	location, err := loadLocation(entry.TimeZone)
	if err != nil {
		return nil, err
	}
	cal := &calendarState{
		entry:             &entry,
		userEmail:         d.email,
		location:          location,
		pushUnsupported:   seed.PushUnsupported,
		rejectsSyncTokens: seed.RejectsSyncTokens,
		syncEpoch:         newOpaqueID(),
		recordsByID:       map[string]*eventRecord{},
		recordsByUID:      map[string]*eventRecord{},
	}
	for index, event := range seed.Events {
		if err := cal.seedEvent(event, seededAt); err != nil {
			return nil, fmt.Errorf("events[%d]: %w", index, err)
		}
	}
	return cal, nil
}

func (d *userData) findCalendar(id string) (*calendarState, error) {
	for _, cal := range d.calendars {
		if cal.entry.Id == id || id == "primary" && cal.entry.Primary {
			return cal, nil
		}
	}
	return nil, errNotFound
}

func (c *call) findCalendar() (*calendarState, error) {
	return c.user.findCalendar(c.request.PathValue("calendar"))
}

// findWritableCalendar lets a request with BypassHeader write to any calendar, as its owner would.
func (c *call) findWritableCalendar() (*calendarState, error) {
	cal, err := c.findCalendar()
	if err != nil {
		return nil, err
	}
	if !cal.hasRole(roleWriterWithoutPrivateAccess) && !c.isBypass {
		return nil, errReadOnly
	}
	return cal, nil
}

func (cal *calendarState) hasRole(minRole string) bool {
	return slices.Index(roles, cal.entry.AccessRole) >= slices.Index(roles, minRole)
}

// listCalendarEntries issues no sync token: increments omit role changes, so clients list fully.
func listCalendarEntries(c *call) (any, error) {
	if c.query.Has("syncToken") {
		return nil, errFullSyncRequired
	}
	pager, err := newPager(c, 100, 250, 0)
	if err != nil {
		return nil, err
	}
	page, nextPageToken := selectPage(pager, c.user.calendars, func(cal *calendarState) bool {
		return (!cal.entry.Hidden || c.isTrue("showHidden")) && cal.hasRole(c.query.Get("minAccessRole"))
	})
	list := &calendar.CalendarList{Kind: "calendar#calendarList", NextPageToken: nextPageToken}
	for _, cal := range page {
		list.Items = append(list.Items, cal.entry)
	}
	return list, nil
}

func getCalendarEntry(c *call) (any, error) {
	cal, err := c.findCalendar()
	if err != nil {
		return nil, err
	}
	return cal.entry, nil
}

// patchCalendarEntry also accepts summary and accessRole, which stand for the owner's changes.
func patchCalendarEntry(c *call) (any, error) {
	cal, err := c.findCalendar()
	if err != nil {
		return nil, err
	}
	entry, _, err := applyPatch(c, cal.entry)
	if err != nil {
		return nil, err
	}
	entry.Id, entry.Primary, entry.TimeZone = cal.entry.Id, cal.entry.Primary, cal.entry.TimeZone
	entry.Etag = formatEtag(generateVersion())
	cal.entry = entry
	return entry, nil
}

func deleteCalendar(c *call) (any, error) {
	cal, err := c.findCalendar()
	if err != nil {
		return nil, err
	}
	if cal.entry.Primary {
		return nil, newInvalidError("Cannot delete the primary calendar.")
	}
	c.user.calendars = slices.DeleteFunc(c.user.calendars, func(other *calendarState) bool { return other == cal })
	cal.notifyChannels("not_exists")
	return nil, nil
}
