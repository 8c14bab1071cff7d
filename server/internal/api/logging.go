package api

import (
	"errors"
	"log/slog"
	"runtime/debug"
	"time"

	"github.com/gofiber/fiber/v2"
	"github.com/gofiber/fiber/v2/middleware/recover"
	"github.com/google/uuid"

	"daybraid/server/internal/google"
	"daybraid/server/internal/logging"
)

// newRequestLogger gives each request an id and logs one record for it. The record holds the route
// pattern and nothing that the client sent, since URLs and bodies carry codes and content.
func newRequestLogger(logger *slog.Logger) fiber.Handler {
	return func(c *fiber.Ctx) error {
		startedAt := time.Now()
		requestID := uuid.NewString()
		c.Set(fiber.HeaderXRequestID, requestID)
		c.SetUserContext(logging.WithAttributes(c.UserContext(), slog.String("request_id", requestID)))

		handlerErr := c.Next()

		var writeErr error
		attributes := []any{"method", c.Method(), "route", c.Route().Path}
		if handlerErr != nil {
			writeErr = writeError(c, handlerErr)
			attributes = append(attributes, "error", describeError(handlerErr))
		}
		status := c.Response().StatusCode()
		level := slog.LevelInfo
		if status >= fiber.StatusInternalServerError {
			level = slog.LevelError
		}
		attributes = append(attributes, "status", status, "duration_ms", time.Since(startedAt).Milliseconds())
		logger.Log(c.UserContext(), level, "request", attributes...)
		return writeErr
	}
}

// describeError reduces Fiber's errors to their code, because their messages quote the request. It
// also omits the URL of a failed request to Google, which holds calendar addresses and sync tokens.
func describeError(err error) string {
	if _, ok := errors.AsType[*fiber.Error](err); ok {
		return toAPIError(err).Error()
	}
	return google.DescribeError(err)
}

func newPanicRecovery(logger *slog.Logger) fiber.Handler {
	return recover.New(recover.Config{
		EnableStackTrace: true,
		StackTraceHandler: func(c *fiber.Ctx, _ any) {
			logger.ErrorContext(c.UserContext(), "panic", "stack", string(debug.Stack()))
		},
	})
}
