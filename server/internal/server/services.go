package server

import (
	"context"
	"fmt"

	"github.com/redis/go-redis/v9"

	"daybraid/server/internal/account"
	"daybraid/server/internal/api"
	"daybraid/server/internal/calendarimport"
	"daybraid/server/internal/config"
	"daybraid/server/internal/draft"
	"daybraid/server/internal/google"
	"daybraid/server/internal/group"
	"daybraid/server/internal/itemsync"
	"daybraid/server/internal/job"
	"daybraid/server/internal/live"
	"daybraid/server/internal/mail"
	"daybraid/server/internal/operation"
	"daybraid/server/internal/session"
	"daybraid/server/internal/store"
	"daybraid/server/internal/watch"
)

// startServices builds the services and starts their background work, which s.close ends.
func (s *Server) startServices(ctx context.Context, settings config.Config, dependencies Dependencies, database *store.Store) (api.Services, error) {
	redisOptions, err := redis.ParseURL(settings.RedisURL)
	if err != nil {
		return api.Services{}, fmt.Errorf("REDIS_URL is invalid: %w", err)
	}
	redisOptions.ContextTimeoutEnabled = true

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
		return api.Services{}, err
	}
	groups := group.NewService(database, dependencies.Now)
	googleClients := google.NewClientFactory(settings.GoogleMaxConcurrentRequests)

	liveUpdates := live.Start(ctx, live.Config{
		Redis:        redisOptions,
		RedisChannel: settings.RedisNamespace + ":live",
		Timeouts:     dependencies.SocketTimeouts,
		Logger:       dependencies.Logger,
		Now:          dependencies.Now,
	}, database, sessions)
	jobs := job.NewQueue(redisOptions, settings.RedisNamespace, dependencies.Logger)
	s.closers = append(s.closers, liveUpdates, jobs)

	watches, err := watch.NewService(watch.Config{
		IsEnabled:       settings.IsGooglePushEnabled,
		NotificationURL: settings.BuildPublicURL(watch.NotificationPath),
		Logger:          dependencies.Logger,
		Now:             dependencies.Now,
	}, watch.Services{Store: database, Accounts: accounts, Clients: googleClients, Live: liveUpdates, Jobs: jobs})
	if err != nil {
		return api.Services{}, err
	}
	accounts.OnNeedsReauth(watches.ForgetChannels)
	accounts.OnNeedsReauth(mail.NewService(database, jobs, dependencies.SendMail).RequestReconnectMail)
	jobs.RegisterHourly("purge", func(ctx context.Context) error { return database.Purge(ctx, dependencies.Now()) })

	return api.Services{
		Store:      database,
		Sessions:   sessions,
		Accounts:   accounts,
		Groups:     groups,
		Items:      itemsync.NewService(googleClients, database, dependencies.Now),
		Operations: operation.NewService(googleClients, database, groups),
		Drafts:     draft.NewService(draft.Config{BaseURL: settings.AIBaseURL, Model: settings.AIModel, APIKey: settings.AIAPIKey}),
		Imports:    calendarimport.NewService(googleClients),
		Live:       liveUpdates,
		Watches:    watches,
	}, jobs.Start()
}
