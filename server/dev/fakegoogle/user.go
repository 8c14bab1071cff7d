package fakegoogle

import (
	"cmp"
	"fmt"
	"net/mail"
	"slices"
	"strings"
	"sync"
	"time"

	"google.golang.org/api/calendar/v3"
	"google.golang.org/api/tasks/v1"
)

// seedAge backdates seeded items, so that a client's updatedMin overlap does not return them.
const seedAge = time.Hour

// User is a user's data in Google's JSON shapes: the input of CreateUser and the output of GetUser.
// The server shares the nested values, so callers must not modify them.
type User struct {
	Email        string `json:"email"`
	Name         string `json:"name"`
	HostedDomain string `json:"hostedDomain,omitempty"`
	TimeZone     string `json:"timeZone"`
	// Listed offers the user on the consent page.
	Listed    bool       `json:"listed"`
	Calendars []Calendar `json:"calendars"`
	TaskLists []TaskList `json:"taskLists"`
	// GuestEmails is output only: the latest messages that sendUpdates caused.
	GuestEmails []GuestEmail `json:"guestEmails"`
}

// Calendar holds single events, series and their exceptions, but no unmodified instances.
type Calendar struct {
	Entry  *calendar.CalendarListEntry `json:"entry"`
	Events []*calendar.Event           `json:"events"`
	// Unselected is input only: it leaves Entry.Selected false, which otherwise defaults to true.
	Unselected bool `json:"unselected,omitempty"`
	// PushUnsupported refuses events.watch.
	PushUnsupported bool `json:"pushUnsupported,omitempty"`
	// RejectsSyncTokens answers 410 even to a fresh token, as holiday calendars do.
	RejectsSyncTokens bool `json:"rejectsSyncTokens,omitempty"`
}

// TaskList holds a list and its tasks.
type TaskList struct {
	List  *tasks.TaskList `json:"list"`
	Tasks []*tasks.Task   `json:"tasks"`
}

type user struct {
	mutex sync.Mutex
	userData
	grant    grant
	settings Settings
	faults   []Fault
	requests []Request
}

// userData is the part of a user that CreateUser replaces.
type userData struct {
	email, name, hostedDomain, timeZone string

	isListed    bool
	calendars   []*calendarState // The primary calendar is first.
	taskLists   []*taskListState // The default list is first.
	guestEmails []GuestEmail
}

// CreateUser stores seed, fills in what Google would, and returns the result. It replaces the
// data of an existing user, whose tokens and settings stay.
func (s *Server) CreateUser(seed User) (User, error) {
	data, err := newUserData(seed)
	if err != nil {
		return User{}, fmt.Errorf("create user %q: %w", seed.Email, err)
	}
	created := data.toUser()
	stored, exists := s.users.LoadOrStore(data.email, &user{userData: data})
	if exists {
		u := stored.(*user)
		u.mutex.Lock()
		defer u.mutex.Unlock()
		u.userData = data
	}
	return created, nil
}

// GetUser returns the user's data, with cancelled events and deleted tasks.
func (s *Server) GetUser(email string) (User, error) {
	var state User
	err := s.withUser(email, func(u *user) { state = u.toUser() })
	return state, err
}

// DeleteUser removes the user.
func (s *Server) DeleteUser(email string) error {
	return s.withUser(email, func(u *user) { s.users.Delete(u.email) })
}

// ExpireSyncTokens makes every sync token issued to the user so far answer 410.
func (s *Server) ExpireSyncTokens(email string) error {
	return s.withUser(email, func(u *user) {
		for _, cal := range u.calendars {
			cal.syncEpoch = newOpaqueID()
		}
	})
}

func newUserData(seed User) (userData, error) {
	if _, err := mail.ParseAddress(seed.Email); err != nil {
		return userData{}, err
	}
	localPart, _, _ := strings.Cut(seed.Email, "@")
	data := userData{
		email:        strings.ToLower(seed.Email),
		name:         cmp.Or(seed.Name, localPart),
		hostedDomain: seed.HostedDomain,
		timeZone:     cmp.Or(seed.TimeZone, "UTC"),
		isListed:     seed.Listed,
	}
	seededAt := time.Now().Add(-seedAge)
	if err := data.seedCalendars(seed.Calendars, seededAt); err != nil {
		return userData{}, err
	}
	if len(seed.TaskLists) == 0 {
		seed.TaskLists = []TaskList{{}}
	}
	for index, listSeed := range seed.TaskLists {
		list, err := newTaskListState(listSeed, seededAt)
		if err != nil {
			return userData{}, fmt.Errorf("taskLists[%d]: %w", index, err)
		}
		data.taskLists = append(data.taskLists, list)
	}
	return data, nil
}

func (d *userData) seedCalendars(seeds []Calendar, seededAt time.Time) error {
	isPrimary := func(seed Calendar) bool { return d.isPrimaryEntry(seed.Entry) }
	if !slices.ContainsFunc(seeds, isPrimary) {
		seeds = append(slices.Clone(seeds), Calendar{Entry: &calendar.CalendarListEntry{Primary: true}})
	}
	for index, seed := range seeds {
		cal, err := d.newCalendarState(seed, seededAt)
		if err != nil {
			return fmt.Errorf("calendars[%d]: %w", index, err)
		}
		if cal.entry.Primary {
			d.calendars = slices.Insert(d.calendars, 0, cal)
		} else {
			d.calendars = append(d.calendars, cal)
		}
	}
	return nil
}

func (d *userData) isPrimaryEntry(entry *calendar.CalendarListEntry) bool {
	return entry != nil && (entry.Primary || entry.Id == "primary" || entry.Id == d.email)
}

func (d *userData) toUser() User {
	state := User{
		Email:        d.email,
		Name:         d.name,
		HostedDomain: d.hostedDomain,
		TimeZone:     d.timeZone,
		Listed:       d.isListed,
		GuestEmails:  append([]GuestEmail{}, d.guestEmails...),
	}
	for _, cal := range d.calendars {
		state.Calendars = append(state.Calendars, cal.toCalendar())
	}
	for _, list := range d.taskLists {
		state.TaskLists = append(state.TaskLists, TaskList{List: list.list, Tasks: append([]*tasks.Task{}, list.tasks...)})
	}
	return state
}
