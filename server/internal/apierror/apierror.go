// Package apierror defines the errors that services return to API clients.
package apierror

import (
	"errors"
	"fmt"

	"daybraid/server/internal/openapi"
)

// Error is an expected failure. The api package maps Code to an HTTP status and sends Message to
// the client. Any other error becomes a 500 response without details.
type Error struct {
	Code    openapi.ErrorCode
	Message string
}

// New returns an Error with a formatted message.
func New(code openapi.ErrorCode, format string, args ...any) *Error {
	return &Error{Code: code, Message: fmt.Sprintf(format, args...)}
}

// Error omits Message, which may quote user input and must stay out of logs.
func (e *Error) Error() string {
	return string(e.Code)
}

// HasCode reports whether err wraps an Error with the given code.
func HasCode(err error, code openapi.ErrorCode) bool {
	apiError, ok := errors.AsType[*Error](err)
	return ok && apiError.Code == code
}
