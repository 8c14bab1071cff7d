package fakegoogle

import (
	"fmt"
	"net/http"
)

// apiError is a refusal with Google's status and reason.
type apiError struct {
	status            int
	reason            string
	message           string
	retryAfterSeconds int
}

var (
	errAuth                 = newError(http.StatusUnauthorized, "authError", "Invalid Credentials")
	errInsufficientScope    = newError(http.StatusForbidden, "insufficientPermissions", "Request had insufficient authentication scopes.")
	errForbidden            = newError(http.StatusForbidden, "forbidden", "Forbidden")
	errReadOnly             = newError(http.StatusForbidden, "requiredAccessLevel", "You need to have writer access to this calendar.")
	errNotOrganizer         = newError(http.StatusForbidden, "forbiddenForNonOrganizer", "Shared properties can only be changed by the organizer of the event.")
	errNotFound             = newError(http.StatusNotFound, "notFound", "Not Found")
	errDuplicate            = newError(http.StatusConflict, "duplicate", "The requested identifier already exists.")
	errDeleted              = newError(http.StatusGone, "deleted", "Resource has been deleted")
	errFullSyncRequired     = newError(http.StatusGone, "fullSyncRequired", "Sync token is no longer valid, a full sync is required.")
	errConditionNotMet      = newError(http.StatusPreconditionFailed, "conditionNotMet", "Precondition Failed")
	errEventTypeRestriction = newError(http.StatusBadRequest, "eventTypeRestriction", "The operation is not valid for this event type.")
	errTimeRangeEmpty       = newError(http.StatusBadRequest, "timeRangeEmpty", "The specified time range is empty.")
)

func newError(status int, reason, message string) *apiError {
	return &apiError{status: status, reason: reason, message: message}
}

func newInvalidError(format string, arguments ...any) *apiError {
	return newError(http.StatusBadRequest, "invalid", fmt.Sprintf(format, arguments...))
}

func newRequiredError(message string) *apiError {
	return newError(http.StatusBadRequest, "required", message)
}

func (e *apiError) Error() string {
	return e.message
}

// toBody returns the error in OAuth's format for TokenPath, and in the APIs' format elsewhere.
func (e *apiError) toBody(path string) any {
	if path == TokenPath {
		return map[string]string{"error": e.reason, "error_description": e.message}
	}
	domain := "global"
	switch e.reason {
	case "rateLimitExceeded", "userRateLimitExceeded", "quotaExceeded":
		domain = "usageLimits"
	}
	return map[string]any{"error": map[string]any{
		"code":    e.status,
		"message": e.message,
		"errors":  []map[string]string{{"domain": domain, "reason": e.reason, "message": e.message}},
	}}
}
