package main

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"math"
	"net"
	"net/url"
	"os"

	"github.com/caarlos0/env/v11"
	"golang.org/x/sync/errgroup"

	"daybraid/server/dev/devserver"
	"daybraid/server/dev/localdatabase"
	"daybraid/server/dev/localredis"
	"daybraid/server/internal/config"
	"daybraid/server/internal/logging"
	"daybraid/server/internal/mail"
	"daybraid/server/internal/server"
)

func serveAPI(ctx context.Context, options options, googleURL *url.URL) (err error) {
	settings, err := readSettings(options)
	if err != nil {
		return err
	}
	logger := logging.NewLogger(slog.NewTextHandler(os.Stderr, &slog.HandlerOptions{Level: settings.LogLevel}))
	logging.SetDefault(logger)

	listeners, err := listenForReplicas(ctx, options)
	if err != nil {
		return err
	}
	settings.PublicURL = "http://" + getDialAddress(listeners[0])

	if err := localdatabase.CreateIfMissing(ctx, settings.DatabaseURL); err != nil {
		return err
	}
	if options.TemporaryDatabase || options.DropDatabase {
		defer func() { err = errors.Join(err, localdatabase.Drop(context.WithoutCancel(ctx), settings.DatabaseURL)) }()
	}
	redis, err := localredis.Open(settings.DatabaseURL)
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, redis.Close()) }()
	settings.RedisURL, settings.RedisNamespace = redis.URL, redis.Namespace

	dependencies := devserver.NewDependencies(logger, googleURL, options.PublicHost)
	dependencies.SendMail = mail.NewSMTPSender(settings.GetSMTPConfig())
	if dependencies.SendMail == nil && options.PrintMail {
		dependencies.SendMail = printMail
	}

	replicas, ctx := errgroup.WithContext(ctx)
	for _, listener := range listeners {
		replica, err := server.New(ctx, settings, dependencies)
		if err != nil {
			return err
		}
		// A fake Google in this process has none of the channels that the last run opened.
		if options.FakeGoogleURL == nil && !options.TemporaryDatabase {
			if err := localdatabase.Execute(ctx, settings.DatabaseURL, "DELETE FROM watch_channels"); err != nil {
				return err
			}
		}
		logger.Info("listening", "api", "http://"+getDialAddress(listener), "fake_google", googleURL.String())
		replicas.Go(func() error { return replica.Serve(ctx, listener) })
	}
	return replicas.Wait()
}

func readSettings(options options) (config.Config, error) {
	settings, err := devserver.ParseSettings(env.ToMap(os.Environ()))
	if err != nil {
		return config.Config{}, err
	}
	if options.RelaxRateLimits {
		settings.SignInRequestsPerMinute = math.MaxInt32
		settings.SessionRequestsPerMinute = math.MaxInt32
		settings.DraftsPerMinute = math.MaxInt32
		settings.UploadsPerMinute = math.MaxInt32
		settings.SocketsPerMinute = math.MaxInt32
	}
	settings.DatabaseURL = localdatabase.GetURL()
	if options.TemporaryDatabase {
		settings.DatabaseURL, err = localdatabase.NewTemporaryURL()
	}
	return settings, err
}

func listenForReplicas(ctx context.Context, options options) ([]net.Listener, error) {
	first, err := listen(ctx, options.ListenHost, options.APIPort, "API_PORT")
	if err != nil || options.ReplicaPort == "" {
		return []net.Listener{first}, err
	}
	second, err := listen(ctx, options.ListenHost, options.ReplicaPort, "REPLICA_PORT")
	return []net.Listener{first, second}, err
}

func printMail(_ context.Context, message mail.Message) error {
	_, err := fmt.Printf("\nTo: %s\nSubject: %s\n\n%s\n", message.To, message.Subject, message.Body)
	return err
}
