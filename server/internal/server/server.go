// Package server wires the services together. The production and development mains both call New,
// and differ only in the Dependencies that they hand in.
package server

import (
	"context"
	"errors"
	"fmt"
	"io"
	"log/slog"
	"net"
	"net/http"
	"net/url"
	"slices"
	"time"

	"github.com/gofiber/fiber/v2"

	"daybraid/server/internal/account"
	"daybraid/server/internal/api"
	"daybraid/server/internal/config"
	"daybraid/server/internal/live"
	"daybraid/server/internal/mail"
	"daybraid/server/internal/store"
)

const (
	shutdownTimeout        = api.RequestTimeout + 5*time.Second
	maxIdleConnectionCount = 512
)

// Dependencies are the parts of the environment that development and tests replace.
type Dependencies struct {
	// Logger comes from logging.NewLogger, which adds the request id to each record.
	Logger *slog.Logger
	Now    func() time.Time
	// GoogleTransport carries every request to Google.
	GoogleTransport http.RoundTripper
	// GetConsentURLs and IsReturnURLAllowed are as in account.Config.
	GetConsentURLs     func(host string) account.ConsentURLs
	IsReturnURLAllowed func(returnURL *url.URL) bool
	// SendMail is nil when mail is off.
	SendMail       mail.Sender
	SocketTimeouts live.Timeouts
	// Middleware runs before routing.
	Middleware []fiber.Handler
}

// Server is the API with its background work and connections.
type Server struct {
	app *fiber.App
	// closers are closed last to first, since each may use those before it.
	closers []io.Closer
}

// New connects to the database, migrates it, starts the background work and builds the API.
func New(ctx context.Context, settings config.Config, dependencies Dependencies) (*Server, error) {
	server := &Server{}
	if err := server.start(ctx, settings, dependencies); err != nil {
		return nil, errors.Join(err, server.close())
	}
	return server, nil
}

// Serve answers requests on listener until ctx is cancelled. It then lets running requests and jobs
// finish, and closes the sockets and the connections to Redis and PostgreSQL.
func (s *Server) Serve(ctx context.Context, listener net.Listener) (err error) {
	defer func() { err = errors.Join(err, s.close()) }()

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

func (s *Server) start(ctx context.Context, settings config.Config, dependencies Dependencies) error {
	database, err := store.Open(ctx, settings.DatabaseURL)
	if err != nil {
		return err
	}
	s.closers = append(s.closers, database)
	if err := database.Migrate(ctx); err != nil {
		return err
	}
	services, err := s.startServices(ctx, settings, dependencies, database)
	if err != nil {
		return err
	}
	s.app, err = api.New(ctx, api.Config{
		Logger:         dependencies.Logger,
		TrustedProxies: settings.TrustedProxies,
		Middleware:     dependencies.Middleware,
		RateLimits: api.RateLimits{
			SignIn:  settings.SignInRequestsPerMinute,
			Session: settings.SessionRequestsPerMinute,
			Drafts:  settings.DraftsPerMinute,
			Uploads: settings.UploadsPerMinute,
			Sockets: settings.SocketsPerMinute,
		},
	}, services)
	return err
}

func (s *Server) close() error {
	var errs []error
	for _, closer := range slices.Backward(s.closers) {
		errs = append(errs, closer.Close())
	}
	return errors.Join(errs...)
}
