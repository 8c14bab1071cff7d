// Command dev runs the real server against the fake Google, with test logins and no keys. It reads
// the variables of options and of package config.
package main

import (
	"context"
	"errors"
	"fmt"
	"net"
	"net/http"
	"net/url"
	"os"
	"os/signal"
	"strings"
	"syscall"
	"time"

	"github.com/caarlos0/env/v11"
	"golang.org/x/sync/errgroup"

	"daybraid/server/dev/demodata"
	"daybraid/server/dev/fakegoogle"
)

const readHeaderTimeout = 10 * time.Second

type options struct {
	APIPort        string `env:"API_PORT" envDefault:"8080"`
	FakeGooglePort string `env:"FAKE_GOOGLE_PORT" envDefault:"8090"`
	// ReplicaPort adds a second replica, which shares only PostgreSQL and Redis with the first.
	ReplicaPort string `env:"REPLICA_PORT"`
	// ListenHost defaults to every interface, so that a phone on the LAN can connect.
	ListenHost string `env:"LISTEN_HOST"`
	// PublicHost defaults to the host that each request came in on.
	PublicHost string `env:"PUBLIC_HOST"`
	// FakeGoogleURL names a fake Google in another process, which replicas share and restarts keep.
	FakeGoogleURL   *url.URL `env:"FAKE_GOOGLE_URL"`
	DemoData        bool     `env:"DEMO_DATA" envDefault:"true"`
	RelaxRateLimits bool     `env:"RELAX_RATE_LIMITS"`
	// PrintMail writes mail to the console when SMTP_HOST is unset.
	PrintMail bool `env:"PRINT_MAIL" envDefault:"true"`
	// TemporaryDatabase uses a new database on DATABASE_URL's server, and drops it on exit.
	TemporaryDatabase bool `env:"TEMPORARY_DATABASE"`
	// DropDatabase drops DATABASE_URL's database on exit, for a temporary one that replicas share.
	DropDatabase bool `env:"DROP_DATABASE_ON_EXIT"`
}

func main() {
	if err := run(); err != nil {
		// The PostgreSQL driver's errors span several lines.
		fmt.Fprintln(os.Stderr, strings.Join(strings.Fields(err.Error()), " "))
		os.Exit(1)
	}
}

func run() error {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()

	options, err := env.ParseAs[options]()
	if err != nil {
		return err
	}
	servers, ctx := errgroup.WithContext(ctx)

	googleURL := options.FakeGoogleURL
	if googleURL == nil {
		listener, err := listen(ctx, options.ListenHost, options.FakeGooglePort, "FAKE_GOOGLE_PORT")
		if err != nil {
			return err
		}
		google := fakegoogle.New()
		if options.DemoData {
			if err := demodata.SeedLogins(google, time.Now()); err != nil {
				return err
			}
		}
		googleURL = &url.URL{Scheme: "http", Host: getDialAddress(listener)}
		servers.Go(func() error { return serveFakeGoogle(ctx, listener, google) })
	}
	servers.Go(func() error { return serveAPI(ctx, options, googleURL) })
	return servers.Wait()
}

func serveFakeGoogle(ctx context.Context, listener net.Listener, google *fakegoogle.Server) error {
	httpServer := &http.Server{Handler: demodata.NewHandler(google), ReadHeaderTimeout: readHeaderTimeout}
	context.AfterFunc(ctx, func() { _ = httpServer.Close() })
	if err := httpServer.Serve(listener); !errors.Is(err, http.ErrServerClosed) {
		return err
	}
	return nil
}

func listen(ctx context.Context, host, port, variableName string) (net.Listener, error) {
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", net.JoinHostPort(host, port))
	if errors.Is(err, syscall.EADDRINUSE) {
		return nil, fmt.Errorf("port %s is in use; stop the process that holds it or set %s", port, variableName)
	}
	return listener, err
}

// getDialAddress returns the address at which this machine reaches listener.
func getDialAddress(listener net.Listener) string {
	address := *listener.Addr().(*net.TCPAddr)
	if address.IP.IsUnspecified() {
		address.IP = net.IPv4(127, 0, 0, 1)
	}
	return address.String()
}
