package api

import (
	"context"
	"errors"

	"github.com/gofiber/fiber/v2"

	"daybraid/server/internal/apierror"
	"daybraid/server/internal/calendarimport"
	"daybraid/server/internal/openapi"
)

var statusByCode = map[openapi.ErrorCode]int{
	openapi.ErrorCodeRequestInvalid:      fiber.StatusBadRequest,
	openapi.ErrorCodeCodeInvalid:         fiber.StatusBadRequest,
	openapi.ErrorCodeFileInvalid:         fiber.StatusBadRequest,
	openapi.ErrorCodeSessionInvalid:      fiber.StatusUnauthorized,
	openapi.ErrorCodeAccountNeedsReauth:  fiber.StatusUnauthorized,
	openapi.ErrorCodeConsentIncomplete:   fiber.StatusForbidden,
	openapi.ErrorCodeNotFound:            fiber.StatusNotFound,
	openapi.ErrorCodeAccountLimitReached: fiber.StatusConflict,
	openapi.ErrorCodeAccountMismatch:     fiber.StatusConflict,
	openapi.ErrorCodeRequestTooLarge:     fiber.StatusRequestEntityTooLarge,
	openapi.ErrorCodeRateLimited:         fiber.StatusTooManyRequests,
	openapi.ErrorCodeInternal:            fiber.StatusInternalServerError,
	openapi.ErrorCodeUpstreamUnavailable: fiber.StatusServiceUnavailable,
}

// writeError is the one place where an error becomes a response.
func writeError(c *fiber.Ctx, err error) error {
	apiError := toAPIError(err)
	status := statusByCode[apiError.Code]
	// The app shows the message of file_invalid to the user.
	if errors.Is(err, calendarimport.ErrFileTooLarge) || (status == fiber.StatusRequestEntityTooLarge && c.Path() == uploadPath) {
		apiError, status = calendarimport.ErrFileTooLarge, fiber.StatusRequestEntityTooLarge
	}
	return c.Status(status).JSON(openapi.Error{Code: apiError.Code, Message: apiError.Message})
}

func toAPIError(err error) *apierror.Error {
	if apiError, ok := errors.AsType[*apierror.Error](err); ok {
		return apiError
	}
	if errors.Is(err, context.DeadlineExceeded) {
		return apierror.New(openapi.ErrorCodeUpstreamUnavailable, "the request did not finish within %s", RequestTimeout)
	}
	fiberError, ok := errors.AsType[*fiber.Error](err)
	if !ok || fiberError.Code >= fiber.StatusInternalServerError {
		return apierror.New(openapi.ErrorCodeInternal, "internal server error")
	}
	switch fiberError.Code {
	case fiber.StatusNotFound, fiber.StatusMethodNotAllowed:
		return apierror.New(openapi.ErrorCodeNotFound, "no route matches the method and path")
	case fiber.StatusRequestEntityTooLarge:
		return apierror.New(openapi.ErrorCodeRequestTooLarge, "the body exceeds %d bytes", maxJSONBodyBytes)
	default:
		return apierror.New(openapi.ErrorCodeRequestInvalid, "%s", fiberError.Message)
	}
}
