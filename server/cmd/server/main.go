// Command server runs the Daybraid API. Package config lists its environment variables.
package main

import (
	"context"
	"fmt"
	"log/slog"
	"net"
	"os"
	"os/signal"
	"syscall"
	"time"

	"github.com/caarlos0/env/v11"
	"golang.org/x/oauth2/google"

	"daybraid/server/internal/account"
	"daybraid/server/internal/config"
	"daybraid/server/internal/live"
	"daybraid/server/internal/logging"
	"daybraid/server/internal/mail"
	"daybraid/server/internal/server"
)

func main() {
	if err := run(); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func run() error {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()

	settings, err := config.Load(env.ToMap(os.Environ()))
	if err != nil {
		return fmt.Errorf("invalid settings:\n%w", err)
	}
	logger := logging.NewLogger(slog.NewJSONHandler(os.Stdout, &slog.HandlerOptions{Level: settings.LogLevel}))
	logging.SetDefault(logger)

	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", fmt.Sprintf(":%d", settings.Port))
	if err != nil {
		return err
	}
	consentURLs := account.ConsentURLs{
		ConsentPage: google.Endpoint.AuthURL,
		Callback:    settings.BuildPublicURL(account.CallbackPath),
	}
	apiServer, err := server.New(ctx, settings, server.Dependencies{
		Logger:             logger,
		Now:                time.Now,
		GoogleTransport:    server.NewPooledTransport(),
		GetConsentURLs:     func(string) account.ConsentURLs { return consentURLs },
		IsReturnURLAllowed: account.IsAppURL,
		SendMail:           mail.NewSMTPSender(settings.GetSMTPConfig()),
		SocketTimeouts:     live.DefaultTimeouts,
	})
	if err != nil {
		return err
	}
	logger.Info("listening", "address", listener.Addr().String())
	return apiServer.Serve(ctx, listener)
}
