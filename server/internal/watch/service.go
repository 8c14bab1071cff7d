// Package watch keeps a Google watch channel open for each calendar that a phone syncs, and turns
// the channels' notifications into live updates. Syncs drive renewal, so the channels of an unused
// account or a hidden calendar expire by themselves.
package watch

import (
	"context"
	"crypto/sha256"
	"crypto/subtle"
	"encoding/hex"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/google/uuid"
	lru "github.com/hashicorp/golang-lru/v2"

	"daybraid/server/internal/account"
	"daybraid/server/internal/apierror"
	"daybraid/server/internal/google"
	"daybraid/server/internal/job"
	"daybraid/server/internal/live"
	"daybraid/server/internal/openapi"
	"daybraid/server/internal/store"
)

// NotificationPath is the route that Google posts to.
const NotificationPath = "/webhooks/google-calendar"

const (
	checkInterval         = 15 * time.Minute
	maxCheckedSourceCount = 50_000
	// resourceStateSync announces a new channel, possibly before its row exists.
	resourceStateSync = "sync"
)

var errUnknownChannel = apierror.New(openapi.ErrorCodeNotFound, "no channel has this id and token")

// Config holds what the Service needs from its environment.
type Config struct {
	IsEnabled bool
	// NotificationURL is NotificationPath at the server's public address.
	NotificationURL string
	Logger          *slog.Logger
	Now             func() time.Time
}

// Services are what the Service calls.
type Services struct {
	Store    *store.Store
	Accounts *account.Service
	Clients  *google.ClientFactory
	Live     *live.Service
	Jobs     *job.Queue
}

// Service manages watch channels.
type Service struct {
	config   Config
	services Services
	locker   *store.Locker
	// checkTimes holds when this replica last enqueued the open job for a source.
	checkTimes  *lru.Cache[checkKey, time.Time]
	enqueueOpen job.Enqueue[openPayload]
	enqueueStop job.Enqueue[stopPayload]
}

// checkKey includes the authorization, so that a reconnected account is checked at once.
type checkKey struct {
	authorizationID account.AuthorizationID
	sourceID        string
}

// Notification holds the headers of a request from Google.
type Notification struct {
	ChannelID     string
	Token         string
	ResourceState string
}

// NewService returns a Service and registers its jobs.
func NewService(config Config, services Services) (*Service, error) {
	checkTimes, err := lru.New[checkKey, time.Time](maxCheckedSourceCount)
	if err != nil {
		return nil, fmt.Errorf("create watch service: %w", err)
	}
	service := &Service{config: config, services: services, locker: services.Store.NewLocker(), checkTimes: checkTimes}
	service.enqueueOpen = job.Register(services.Jobs, "watch:open", service.openChannels)
	service.enqueueStop = job.Register(services.Jobs, "watch:stop", service.stopChannels)
	return service, nil
}

// WatchSyncedCalendars schedules the opening or renewal of a channel for each calendar that pages
// brought up to date. It does no I/O.
func (s *Service) WatchSyncedCalendars(ctx context.Context, connection account.Connection, pages []openapi.SourcePage) {
	if !s.config.IsEnabled {
		return
	}
	now := s.config.Now()
	var sourceIDs []string
	for _, page := range pages {
		checkedAt, _ := s.checkTimes.Get(checkKey{connection.AuthorizationID, page.SourceID})
		if page.Error != "" || page.HasMore || now.Sub(checkedAt) < checkInterval {
			continue
		}
		if _, err := google.ParseCalendarSource(connection.AccountID, page.SourceID); err == nil {
			sourceIDs = append(sourceIDs, page.SourceID)
		}
	}
	if len(sourceIDs) == 0 || !s.enqueueOpen(ctx, openPayload{connection.SessionID, connection.AccountID, sourceIDs}) {
		return
	}
	for _, sourceID := range sourceIDs {
		s.checkTimes.Add(checkKey{connection.AuthorizationID, sourceID}, now)
	}
}

// HandleNotification verifies the channel's token and tells the account's phones.
func (s *Service) HandleNotification(ctx context.Context, notification Notification) error {
	if notification.ResourceState == resourceStateSync {
		return nil
	}
	channelID, err := uuid.Parse(notification.ChannelID)
	if err != nil {
		return errUnknownChannel
	}
	channel, err := s.services.Store.GetWatchChannel(ctx, channelID.String())
	if err != nil && !errors.Is(err, store.ErrNotFound) {
		return fmt.Errorf("get watch channel: %w", err)
	}
	if err != nil || subtle.ConstantTimeCompare([]byte(hashToken(notification.Token)), []byte(channel.TokenHash)) != 1 {
		return errUnknownChannel
	}
	s.services.Live.NotifySourcesChanged(ctx, "", channel.AccountID, channel.SourceID)
	return nil
}

// ForgetChannels makes the next sync open new channels, since a revocation may have ended them.
func (s *Service) ForgetChannels(ctx context.Context, accountID string) {
	if err := s.services.Store.DeleteWatchChannels(ctx, accountID); err != nil {
		s.config.Logger.WarnContext(ctx, "delete watch channels failed", "account_id", accountID, "error", err)
	}
}

func hashToken(token string) string {
	digest := sha256.Sum256([]byte(token))
	return hex.EncodeToString(digest[:])
}
