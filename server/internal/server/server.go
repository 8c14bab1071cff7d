// Package server wires the services together. The production and development mains both call New,
// and differ only in the Dependencies that they hand in.
package server

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"net/url"
	"time"

	"github.com/gofiber/fiber/v2"

	"daybraid/server/internal/account"
	"daybraid/server/internal/api"
	"daybraid/server/internal/calendarimport"
	"daybraid/server/internal/config"
	"daybraid/server/internal/draft"
	"daybraid/server/internal/google"
	"daybraid/server/internal/group"
	"daybraid/server/internal/itemsync"
	"daybraid/server/internal/operation"
	"daybraid/server/internal/session"
	"daybraid/server/internal/store"
)

const (
	shutdownTimeout        = api.RequestTimeout + 5*time.Second
	maxIdleConnectionCount = 512
)

// Dependencies are the parts of the environment that development and tests replace.
type Dependencies struct {
	Logger *slog.Logger
	Now    func() time.Time
	// GoogleTransport carries every request to Google.
	GoogleTransport http.RoundTripper
	// GetConsentURLs and IsReturnURLAllowed are as in account.Config.
	GetConsentURLs     func(host string) account.ConsentURLs
	IsReturnURLAllowed func(returnURL *url.URL) bool
	// Middleware runs before routing.
	Middleware []fiber.Handler
}

// Server is the API with its database connections.
type Server struct {
	app   *fiber.App
	store *store.Store
}

// New connects to the database, migrates it, and builds the API.
func New(ctx context.Context, settings config.Config, dependencies Dependencies) (*Server, error) {
	database, err := store.Open(ctx, settings.DatabaseURL)
	if err != nil {
		return nil, err
	}
	if err := database.Migrate(ctx); err != nil {
		return nil, errors.Join(err, database.Close())
	}
	app, err := newApp(ctx, settings, dependencies, database)
	if err != nil {
		return nil, errors.Join(err, database.Close())
	}
	return &Server{app: app, store: database}, nil
}

// Serve answers requests on listener until ctx is cancelled. It then lets running requests finish
// and closes the database connections.
func (s *Server) Serve(ctx context.Context, listener net.Listener) (err error) {
	defer func() { err = errors.Join(err, s.store.Close()) }()

	serveErr := make(chan error, 1)
	go func() { serveErr <- s.app.Listener(listener) }()
	select {
	case err := <-serveErr:
		return fmt.Errorf("serve API: %w", err)
	case <-ctx.Done():
	}

	shutdownErr := s.app.ShutdownWithTimeout(shutdownTimeout)
	// Shutdown leaves the listener open when it runs before Fiber has started to accept.
	_ = listener.Close()
	return errors.Join(shutdownErr, <-serveErr)
}

// NewPooledTransport returns a transport that keeps connections to Google open between syncs. The
// default one keeps two for each host.
func NewPooledTransport() *http.Transport {
	transport := http.DefaultTransport.(*http.Transport).Clone()
	transport.MaxIdleConns = maxIdleConnectionCount
	transport.MaxIdleConnsPerHost = maxIdleConnectionCount
	return transport
}

func newApp(ctx context.Context, settings config.Config, dependencies Dependencies, database *store.Store) (*fiber.App, error) {
	sessions := session.NewService(database, settings.SessionSecret, dependencies.Now)
	accounts, err := account.NewService(ctx, account.Config{
		ClientID:           settings.GoogleClientID,
		ClientSecret:       settings.GoogleClientSecret,
		EncryptionKey:      settings.EncryptionKey,
		Transport:          dependencies.GoogleTransport,
		IsReturnURLAllowed: dependencies.IsReturnURLAllowed,
		GetConsentURLs:     dependencies.GetConsentURLs,
		Now:                dependencies.Now,
	}, database, sessions)
	if err != nil {
		return nil, err
	}
	groups := group.NewService(database, dependencies.Now)
	googleClients := google.NewClientFactory(google.Config{MaxConcurrentRequests: settings.GoogleMaxConcurrentRequests})

	return api.New(ctx, api.Config{
		Logger:         dependencies.Logger,
		TrustedProxies: settings.TrustedProxies,
		Middleware:     dependencies.Middleware,
		RateLimits: api.RateLimits{
			SignIn:  settings.SignInRequestsPerMinute,
			Session: settings.SessionRequestsPerMinute,
			Drafts:  settings.DraftsPerMinute,
			Uploads: settings.UploadsPerMinute,
		},
	}, api.Services{
		Store:      database,
		Sessions:   sessions,
		Accounts:   accounts,
		Groups:     groups,
		Items:      itemsync.NewService(googleClients, database, dependencies.Now),
		Operations: operation.NewService(googleClients, database, groups),
		Drafts:     draft.NewService(draft.Config{BaseURL: settings.AIBaseURL, Model: settings.AIModel, APIKey: settings.AIAPIKey}),
		Imports:    calendarimport.NewService(googleClients),
	})
}
