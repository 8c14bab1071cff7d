package google

import (
	"errors"
	"fmt"
	"math"
	"net/http"
	"net/url"
	"slices"
	"strconv"
	"time"

	"google.golang.org/api/googleapi"

	"daybraid/server/internal/apierror"
	"daybraid/server/internal/openapi"
)

// ErrorKind is the meaning of a failed call, as far as callers need to tell failures apart.
type ErrorKind int

const (
	// ErrorNone is the kind of a nil error.
	ErrorNone ErrorKind = iota
	// ErrorUnavailable covers 5xx, timeouts and network errors. A write may have been applied.
	ErrorUnavailable
	// ErrorRateLimited covers 429 and the 403 reasons for rate limits and quotas.
	ErrorRateLimited
	// ErrorReauth means that Google refused the account's refresh token.
	ErrorReauth
	// ErrorForbidden is any other 403.
	ErrorForbidden
	// ErrorNotFound is 404, which includes lost access.
	ErrorNotFound
	// ErrorGone is 410: a deleted event or an expired sync token.
	ErrorGone
	// ErrorDuplicate is 409: the id exists.
	ErrorDuplicate
	// ErrorStale is 412: the If-Match etag is outdated.
	ErrorStale
	// ErrorInvalid is 400.
	ErrorInvalid
)

var rateLimitReasons = []string{
	"rateLimitExceeded", "userRateLimitExceeded", "quotaExceeded", "dailyLimitExceeded",
}

// IsTransient reports whether the same call may succeed later.
func (k ErrorKind) IsTransient() bool {
	return k == ErrorUnavailable || k == ErrorRateLimited
}

// Classify returns the kind of an error from a Calendar or Tasks call.
func Classify(err error) ErrorKind {
	if err == nil {
		return ErrorNone
	}
	if apierror.HasCode(err, openapi.ErrorCodeAccountNeedsReauth) {
		return ErrorReauth
	}
	googleError, ok := errors.AsType[*googleapi.Error](err)
	if !ok {
		return ErrorUnavailable
	}
	switch googleError.Code {
	case http.StatusBadRequest:
		return ErrorInvalid
	case http.StatusForbidden:
		if slices.Contains(rateLimitReasons, getReason(googleError)) {
			return ErrorRateLimited
		}
		return ErrorForbidden
	case http.StatusNotFound:
		return ErrorNotFound
	case http.StatusConflict:
		return ErrorDuplicate
	case http.StatusGone:
		return ErrorGone
	case http.StatusPreconditionFailed:
		return ErrorStale
	case http.StatusTooManyRequests:
		return ErrorRateLimited
	default:
		return ErrorUnavailable
	}
}

// IsMissing reports whether err says that the requested resource does not exist.
func IsMissing(err error) bool {
	kind := Classify(err)
	return kind == ErrorNotFound || kind == ErrorGone
}

// HasReason reports whether err is an answer from Google with the given reason.
func HasReason(err error, reason string) bool {
	googleError, ok := errors.AsType[*googleapi.Error](err)
	return ok && getReason(googleError) == reason
}

// GetRetryAfterSeconds returns the delay in the response's Retry-After header, or 0.
func GetRetryAfterSeconds(err error) int {
	googleError, ok := errors.AsType[*googleapi.Error](err)
	if !ok {
		return 0
	}
	header := googleError.Header.Get("Retry-After")
	if date, parseError := http.ParseTime(header); parseError == nil {
		return max(0, int(math.Ceil(time.Until(date).Seconds())))
	}
	seconds, parseError := strconv.Atoi(header)
	if parseError != nil {
		return 0
	}
	return max(0, seconds)
}

// DescribeError returns a text for logs. It omits Google's message and the request URL, which can
// hold item content and email addresses.
func DescribeError(err error) string {
	if googleError, ok := errors.AsType[*googleapi.Error](err); ok {
		return fmt.Sprintf("status %d, reason %q", googleError.Code, getReason(googleError))
	}
	if urlError, ok := errors.AsType[*url.Error](err); ok {
		return DescribeError(urlError.Err)
	}
	return err.Error()
}

func getReason(googleError *googleapi.Error) string {
	if len(googleError.Errors) == 0 {
		return ""
	}
	return googleError.Errors[0].Reason
}
