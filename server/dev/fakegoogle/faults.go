package fakegoogle

import (
	"cmp"
	"fmt"
	"net/http"
	"slices"
	"strings"
	"time"

	"golang.org/x/time/rate"
)

// Settings change how the fake answers one user. The zero value is Google's usual behavior.
type Settings struct {
	LatencyMs int `json:"latencyMs"`
	// PageSize caps every page, whatever maxResults asks for.
	PageSize int `json:"pageSize"`
	// EmptyPages puts a page with a token and no items before each page.
	EmptyPages bool `json:"emptyPages"`
	// OmitSyncTokens leaves nextSyncToken out of a listing that has timeMax.
	OmitSyncTokens bool `json:"omitSyncTokens"`
	// Quotas enforces Calendar's limits per minute and the daily limit of Tasks.
	Quotas bool `json:"quotas"`
	// IDTokenIssuer replaces the iss claim of the user's ID tokens.
	IDTokenIssuer string `json:"idTokenIssuer"`
}

// Fault replaces the response to a user's matching requests.
type Fault struct {
	// Status 0 drops the connection without a response.
	Status int `json:"status"`
	// Reason defaults to Google's usual one for Status.
	Reason string `json:"reason"`
	// Count is the number of requests to fail: 0 means one, and -1 all until ClearFaults.
	Count int `json:"count"`
	// Method, when set, must equal the request's.
	Method string `json:"method"`
	// Path is a substring of the request's path. Empty matches all paths except TokenPath.
	Path string `json:"path"`
	// AfterWrite applies the request first, as when only the response is lost.
	AfterWrite        bool `json:"afterWrite"`
	RetryAfterSeconds int  `json:"retryAfterSeconds"`
}

var defaultReasons = map[int]string{
	http.StatusBadRequest:         "invalid",
	http.StatusUnauthorized:       errAuth.reason,
	http.StatusForbidden:          errForbidden.reason,
	http.StatusNotFound:           errNotFound.reason,
	http.StatusConflict:           errDuplicate.reason,
	http.StatusGone:               errFullSyncRequired.reason,
	http.StatusPreconditionFailed: errConditionNotMet.reason,
	http.StatusTooManyRequests:    "rateLimitExceeded",
}

// Configure replaces the user's settings.
func (s *Server) Configure(email string, settings Settings) error {
	if settings.LatencyMs < 0 || settings.PageSize < 0 {
		return fmt.Errorf("latencyMs %d and pageSize %d must not be negative", settings.LatencyMs, settings.PageSize)
	}
	return s.withUser(email, func(u *user) { u.settings = settings })
}

// AddFault queues a fault. A request takes the earliest one that matches.
func (s *Server) AddFault(email string, fault Fault) error {
	if fault.Status != 0 && (fault.Status < 400 || fault.Status > 599) {
		return fmt.Errorf("fault status %d must be 0 or between 400 and 599", fault.Status)
	}
	return s.withUser(email, func(u *user) { u.faults = append(u.faults, fault) })
}

// ClearFaults removes the user's remaining faults.
func (s *Server) ClearFaults(email string) error {
	return s.withUser(email, func(u *user) { u.faults = nil })
}

func (c *call) takeFault() (Fault, bool) {
	index := slices.IndexFunc(c.user.faults, func(fault Fault) bool { return fault.matches(c.request) })
	if index < 0 || c.isBypass {
		return Fault{}, false
	}
	fault := c.user.faults[index]
	if fault.Count > 1 {
		c.user.faults[index].Count--
	} else if fault.Count >= 0 {
		c.user.faults = slices.Delete(c.user.faults, index, index+1)
	}
	return fault, true
}

func (f Fault) matches(r *http.Request) bool {
	if f.Path == "" && r.URL.Path == TokenPath {
		return false
	}
	return (f.Method == "" || f.Method == r.Method) && strings.Contains(r.URL.Path, f.Path)
}

func (f Fault) toError() *apiError {
	return &apiError{
		status:            f.Status,
		reason:            cmp.Or(f.Reason, defaultReasons[f.Status], "backendError"),
		message:           http.StatusText(f.Status),
		retryAfterSeconds: f.RetryAfterSeconds,
	}
}

const (
	calendarUnitsPerUserMinute    = 600
	calendarUnitsPerProjectMinute = 10_000
	calendarUnitsPerPatch         = 3
	tasksRequestsPerProjectDay    = 50_000
)

// projectQuota is shared by the users whose Settings.Quotas is on.
type projectQuota struct {
	calendar, tasks *rate.Limiter
}

func newProjectQuota() projectQuota {
	return projectQuota{
		calendar: newQuota(calendarUnitsPerProjectMinute, time.Minute),
		tasks:    newQuota(tasksRequestsPerProjectDay, 24*time.Hour),
	}
}

func newQuota(unitCount int, period time.Duration) *rate.Limiter {
	return rate.NewLimiter(rate.Every(period/time.Duration(unitCount)), unitCount)
}

func (s *Server) consumeQuota(c *call) error {
	if !c.user.settings.Quotas || c.isBypass {
		return nil
	}
	if !strings.HasPrefix(c.request.URL.Path, CalendarPath) {
		if !s.projectQuota.tasks.Allow() {
			return newError(http.StatusForbidden, "quotaExceeded", "Quota Exceeded")
		}
		return nil
	}
	unitCount := 1
	if c.request.Method == http.MethodPatch {
		unitCount = calendarUnitsPerPatch
	}
	if !c.user.calendarQuota.AllowN(time.Now(), unitCount) {
		return newError(http.StatusForbidden, "userRateLimitExceeded", "User Rate Limit Exceeded")
	}
	if !s.projectQuota.calendar.AllowN(time.Now(), unitCount) {
		return newError(http.StatusTooManyRequests, "rateLimitExceeded", "Rate Limit Exceeded")
	}
	return nil
}
