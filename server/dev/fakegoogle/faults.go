package fakegoogle

import (
	"cmp"
	"fmt"
	"net/http"
	"slices"
	"strings"
)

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
