package demodata

import (
	"os"
	"slices"
	"strings"
	"time"

	"google.golang.org/api/calendar/v3"
	"google.golang.org/api/tasks/v1"

	"daybraid/server/internal/remoteitem"
)

const (
	priorityLow = iota + 1
	priorityMedium
	priorityHigh
)

// builder creates one user's items. A day is an offset in days from today.
type builder struct {
	email    string
	today    time.Time
	timeZone string
}

func newBuilder(email string, today time.Time) builder {
	timeZone := today.Location().String()
	if timeZone == "Local" {
		timeZone = getLocalZoneName(today)
	}
	return builder{email: email, today: today, timeZone: timeZone}
}

// getLocalZoneName returns the host's IANA zone, which package time does not expose. Where the
// host has no such link, it returns the current offset in the form that Google also uses.
func getLocalZoneName(now time.Time) string {
	path, err := os.Readlink("/etc/localtime")
	if _, name, ok := strings.Cut(path, "zoneinfo/"); err == nil && ok {
		return name
	}
	return now.Format("GMT-07:00")
}

func (b builder) getTime(day, hour, minute int) time.Time {
	return time.Date(b.today.Year(), b.today.Month(), b.today.Day()+day, hour, minute, 0, 0, b.today.Location())
}

func (b builder) formatDate(day int) string {
	return b.getTime(day, 12, 0).Format(time.DateOnly)
}

func (b builder) isWeekend(day int) bool {
	weekday := b.getTime(day, 12, 0).Weekday()
	return weekday == time.Saturday || weekday == time.Sunday
}

// findWorkday returns the day that is count workdays after today, or before it if count is negative.
func (b builder) findWorkday(count int) int {
	step, day := 1, 0
	if count < 0 {
		step = -1
	}
	for count != 0 {
		if day += step; !b.isWeekend(day) {
			count -= step
		}
	}
	return day
}

// findWeekday returns the first such weekday after today, moved by weekCount weeks.
func (b builder) findWeekday(weekday time.Weekday, weekCount int) int {
	return (int(weekday-b.today.Weekday())+6)%7 + 1 + 7*weekCount
}

type eventOption func(*calendar.Event)

func (b builder) newEvent(title string, day, hour, minute, durationMinutes int, options ...eventOption) *calendar.Event {
	start := b.getTime(day, hour, minute)
	end := start.Add(time.Duration(durationMinutes) * time.Minute)
	return applyOptions(&calendar.Event{
		Summary: title,
		Start:   &calendar.EventDateTime{DateTime: start.Format(time.RFC3339), TimeZone: b.timeZone},
		End:     &calendar.EventDateTime{DateTime: end.Format(time.RFC3339), TimeZone: b.timeZone},
	}, options)
}

func (b builder) newAllDayEvent(title string, day, dayCount int, options ...eventOption) *calendar.Event {
	return applyOptions(&calendar.Event{
		Summary:      title,
		Start:        &calendar.EventDateTime{Date: b.formatDate(day)},
		End:          &calendar.EventDateTime{Date: b.formatDate(day + dayCount)},
		Transparency: "transparent",
	}, options)
}

// newWeeklyEvent starts five weeks ago and skips today, so that today is the same on any weekday.
func (b builder) newWeeklyEvent(title string, weekday time.Weekday, hour, minute, durationMinutes int, options ...eventOption) *calendar.Event {
	event := b.newEvent(title, b.findWeekday(weekday, -5), hour, minute, durationMinutes, options...)
	event.Recurrence = []string{"RRULE:FREQ=WEEKLY", "EXDATE:" + b.formatRuleTime(0, hour, minute)}
	return event
}

func (b builder) formatRuleTime(day, hour, minute int) string {
	return b.getTime(day, hour, minute).UTC().Format("20060102T150405Z")
}

func applyOptions(event *calendar.Event, options []eventOption) *calendar.Event {
	for _, option := range options {
		option(event)
	}
	return event
}

func withLocation(location string) eventOption {
	return func(event *calendar.Event) { event.Location = location }
}

func withDescription(description string) eventOption {
	return func(event *calendar.Event) { event.Description = description }
}

func withRecurrence(lines ...string) eventOption {
	return func(event *calendar.Event) { event.Recurrence = lines }
}

func withType(eventType string) eventOption {
	return func(event *calendar.Event) { event.EventType = eventType }
}

func withPrivateVisibility(event *calendar.Event) {
	event.Visibility = "private"
}

func withMeet(code string) eventOption {
	return func(event *calendar.Event) {
		event.HangoutLink = "https://meet.google.com/" + code
		event.ConferenceData = &calendar.ConferenceData{
			ConferenceId:       code,
			ConferenceSolution: &calendar.ConferenceSolution{Name: "Google Meet", Key: &calendar.ConferenceSolutionKey{Type: "hangoutsMeet"}},
			EntryPoints:        []*calendar.EntryPoint{{EntryPointType: "video", Uri: event.HangoutLink, Label: "meet.google.com/" + code}},
		}
	}
}

func newGuest(name, responseStatus string) *calendar.EventAttendee {
	firstName, _, _ := strings.Cut(name, " ")
	return &calendar.EventAttendee{DisplayName: name, Email: strings.ToLower(firstName) + "@" + demoDomain, ResponseStatus: responseStatus}
}

func (b builder) newOwnAttendee(responseStatus string) *calendar.EventAttendee {
	return &calendar.EventAttendee{DisplayName: demoUserName, Email: b.email, ResponseStatus: responseStatus}
}

// withGuests makes the user the organizer.
func (b builder) withGuests(guests ...*calendar.EventAttendee) eventOption {
	return func(event *calendar.Event) { event.Attendees = slices.Insert(guests, 0, b.newOwnAttendee("accepted")) }
}

// withInvitation makes the user a guest.
func (b builder) withInvitation(organizerName, responseStatus string) eventOption {
	return func(event *calendar.Event) {
		organizer := newGuest(organizerName, "accepted")
		event.Organizer = &calendar.EventOrganizer{DisplayName: organizerName, Email: organizer.Email}
		event.Attendees = []*calendar.EventAttendee{organizer, b.newOwnAttendee(responseStatus)}
	}
}

// newSharedMeeting returns this user's copy of a meeting that both demo accounts are invited to.
func (b builder) newSharedMeeting() *calendar.Event {
	event := b.newEvent("Mortgage review", b.findWorkday(3), 13, 0, 60,
		b.withInvitation("Elena Costa", "accepted"), withLocation("Harbor Bank, 12 Market Street"))
	event.Id = "5h7k2m9p4r1t6v3c8e0g2j4l6n"
	return event
}

func (b builder) newTask(title string, dueDay int) *tasks.Task {
	return &tasks.Task{Title: title, Due: b.formatDate(dueDay) + "T00:00:00.000Z"}
}

func (b builder) newPriorityTask(title string, dueDay, priority int, notes string) *tasks.Task {
	task := b.newTask(title, dueDay)
	task.Notes, _ = remoteitem.AppendTag(notes, remoteitem.Metadata{Priority: priority})
	return task
}

// newCompletedTask is hidden, like every task that was completed in Google's apps.
func (b builder) newCompletedTask(title string, day int) *tasks.Task {
	task := b.newTask(title, day)
	task.Status, task.Hidden = "completed", true
	task.Completed = new(b.getTime(day, 8, 15).Format(time.RFC3339))
	return task
}
