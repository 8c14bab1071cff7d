// Package api serves the routes of openapi.yaml on Fiber. Handlers only call a service; the
// middleware authenticates, limits and validates each request first.
package api

import (
	"context"
	"fmt"
	"log/slog"
	"net/netip"
	"strings"
	"time"

	"github.com/getkin/kin-openapi/routers"
	"github.com/gofiber/fiber/v2"
	"github.com/gofiber/fiber/v2/middleware/compress"

	"daybraid/server/internal/account"
	"daybraid/server/internal/openapi"
)

const (
	// RequestTimeout ends a handler's work before the app's 20 s timeout, so the app gets an answer.
	RequestTimeout = 15 * time.Second

	readTimeout  = 60 * time.Second
	writeTimeout = 30 * time.Second
	idleTimeout  = 90 * time.Second
	// The request line of the consent callback and a proxy's headers must fit together.
	readBufferBytes = 16 << 10

	uploadPath = "/imports/preview"
)

// Config holds the API's settings.
type Config struct {
	Logger         *slog.Logger
	RateLimits     RateLimits
	TrustedProxies []netip.Prefix
	// Middleware runs before routing.
	Middleware []fiber.Handler
}

// New returns the Fiber app that serves the API.
func New(ctx context.Context, config Config, services Services) (*fiber.App, error) {
	spec, err := openapi.GetSpec()
	if err != nil {
		return nil, fmt.Errorf("load OpenAPI document: %w", err)
	}
	if err := spec.Validate(ctx); err != nil {
		return nil, fmt.Errorf("validate OpenAPI document: %w", err)
	}

	app := fiber.New(fiber.Config{
		// Without Immutable, strings from a request point into a buffer that the next one reuses.
		Immutable:                    true,
		CaseSensitive:                true,
		StrictRouting:                true,
		DisableStartupMessage:        true,
		DisablePreParseMultipartForm: true,
		BodyLimit:                    maxJSONBodyBytes,
		ReadBufferSize:               readBufferBytes,
		ReadTimeout:                  readTimeout,
		WriteTimeout:                 writeTimeout,
		IdleTimeout:                  idleTimeout,
		ErrorHandler:                 writeError,
	})
	app.Server().HeaderReceived = selectBodyLimit

	app.Use(newRequestLogger(config.Logger), newPanicRecovery(config.Logger))
	for _, middleware := range config.Middleware {
		app.Use(middleware)
	}
	app.Use(compress.New(compress.Config{Level: compress.LevelBestSpeed}), prepareRequest)

	limiters := newLimiters(config.RateLimits, config.TrustedProxies)
	for path, pathItem := range spec.Paths.Map() {
		for method, operation := range pathItem.Operations() {
			route := &routers.Route{Spec: spec, Path: path, PathItem: pathItem, Method: method, Operation: operation}
			addRouteMiddleware(app, route, selectMiddleware(route, services, limiters))
		}
	}
	addLiveRoutes(app, services, limiters)
	openapi.RegisterHandlers(app, openapi.NewStrictHandler(handlers{services}, nil))
	return app, nil
}

// selectMiddleware returns what runs before route's handler. A route requires a session unless it
// is listed here.
func selectMiddleware(route *routers.Route, services Services, limiters limiters) []fiber.Handler {
	validate := newValidator(route)
	requireSession := newAuthenticator(services.Sessions, sessionRequired)

	switch route.Path {
	case "/health/live", "/health/ready":
		return []fiber.Handler{validate}
	case "/oauth/google/authorize", account.CallbackPath:
		return []fiber.Handler{limiters.signIn, validate}
	case "/accounts/google":
		return []fiber.Handler{limiters.signIn, newAuthenticator(services.Sessions, sessionOptional), validate}
	case "/drafts":
		return []fiber.Handler{requireSession, limiters.drafts, validate}
	case uploadPath:
		return []fiber.Handler{requireSession, limiters.uploads, readUpload}
	default:
		return []fiber.Handler{requireSession, limiters.session, validate}
	}
}

func addRouteMiddleware(app *fiber.App, route *routers.Route, middleware []fiber.Handler) {
	path := strings.NewReplacer("{", ":", "}", "").Replace(route.Path)
	app.Add(route.Method, path, middleware...)
	// Fiber also serves HEAD with a GET route's handler.
	if route.Method == fiber.MethodGet {
		app.Head(path, middleware...)
	}
}
