// Package fakegoogle is an in-memory HTTP server with the paths, JSON and errors of Google's
// OAuth, Calendar and Tasks APIs, so that the real client libraries run against it.
//
// Users share no state and each has a lock of its own. A stored event, task or list entry is
// replaced and never modified, so responses are encoded after the lock is released.
package fakegoogle

import (
	"errors"
	"fmt"
	"net/http"
	"strings"
	"sync"
	"sync/atomic"
	"time"
)

// Credentials of the only registered OAuth client.
const (
	ClientID     = "daybraid-dev.apps.googleusercontent.com"
	ClientSecret = "daybraid-dev-secret"
)

// Paths under the server's origin. The Tasks client takes the origin itself as its endpoint.
const (
	AuthPath     = "/o/oauth2/v2/auth"
	TokenPath    = "/token"
	CertsPath    = "/oauth2/v3/certs"
	CalendarPath = "/calendar/v3/"
)

// Scopes that the consent page lets a user untick.
const (
	ScopeEvents       = "https://www.googleapis.com/auth/calendar.events"
	ScopeCalendarList = "https://www.googleapis.com/auth/calendar.calendarlist.readonly"
	ScopeTasks        = "https://www.googleapis.com/auth/tasks"

	scopeCalendar = "https://www.googleapis.com/auth/calendar"
)

const devTokenPrefix = "dev:"

// ErrUnknownUser reports an email that belongs to no user.
var ErrUnknownUser = errors.New("unknown user")

// Server is the fake. It is safe for concurrent use.
type Server struct {
	mux     *http.ServeMux
	users   sync.Map // Lowercase email to *user.
	latency atomic.Int64
}

// New returns a server without users.
func New() *Server {
	server := &Server{mux: http.NewServeMux()}
	server.registerOAuthRoutes()
	server.registerCalendarRoutes()
	server.registerTasksRoutes()
	server.registerControlRoutes()
	return server
}

func (s *Server) ServeHTTP(w http.ResponseWriter, r *http.Request) {
	s.mux.ServeHTTP(w, r)
}

// SetLatency delays every user's responses, in addition to Settings.LatencyMs.
func (s *Server) SetLatency(latency time.Duration) {
	s.latency.Store(int64(latency))
}

func (s *Server) registerOAuthRoutes() {
	s.mux.HandleFunc("GET "+AuthPath, s.showConsent)
	s.mux.HandleFunc("POST "+AuthPath, s.submitConsent)
	s.mux.HandleFunc("POST "+TokenPath, s.serveToken)
	s.mux.HandleFunc("GET "+CertsPath, serveCerts)
}

func (s *Server) registerCalendarRoutes() {
	const (
		entries   = CalendarPath + "users/me/calendarList"
		calendars = CalendarPath + "calendars"
		events    = calendars + "/{calendar}/events"
	)
	s.registerAPI([]string{ScopeCalendarList, scopeCalendar}, map[string]apiHandler{
		"GET " + entries:                 listCalendarEntries,
		"GET " + entries + "/{calendar}": getCalendarEntry,
	})
	s.registerAPI([]string{scopeCalendar}, map[string]apiHandler{
		"PATCH " + entries + "/{calendar}":    patchCalendarEntry,
		"DELETE " + entries + "/{calendar}":   deleteCalendar,
		"DELETE " + calendars + "/{calendar}": deleteCalendar,
	})
	s.registerAPI([]string{ScopeEvents, scopeCalendar}, map[string]apiHandler{
		"GET " + events:                          listEvents,
		"POST " + events:                         insertEvent,
		"POST " + events + "/import":             importEvent,
		"POST " + events + "/watch":              watchEvents,
		"GET " + events + "/{event}":             getEvent,
		"PATCH " + events + "/{event}":           patchEvent,
		"DELETE " + events + "/{event}":          deleteEvent,
		"POST " + CalendarPath + "channels/stop": stopChannel,
	})
}

func (s *Server) registerTasksRoutes() {
	const (
		lists = "/tasks/v1/users/@me/lists"
		tasks = "/tasks/v1/lists/{list}/tasks"
	)
	s.registerAPI([]string{ScopeTasks}, map[string]apiHandler{
		"GET " + lists:                listTaskLists,
		"GET " + lists + "/{list}":    getTaskList,
		"DELETE " + lists + "/{list}": deleteTaskList,
		"GET " + tasks:                listTasks,
		"POST " + tasks:               insertTask,
		"GET " + tasks + "/{task}":    getTask,
		"PATCH " + tasks + "/{task}":  patchTask,
		"DELETE " + tasks + "/{task}": deleteTask,
	})
}

func (s *Server) findUser(email string) (*user, error) {
	found, ok := s.users.Load(strings.ToLower(email))
	if !ok {
		return nil, fmt.Errorf("email %q: %w", email, ErrUnknownUser)
	}
	return found.(*user), nil
}

// withUser runs action under the lock of the user with that email.
func (s *Server) withUser(email string, action func(*user)) error {
	u, err := s.findUser(email)
	if err != nil {
		return err
	}
	u.mutex.Lock()
	defer u.mutex.Unlock()
	action(u)
	return nil
}
