package watch

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"google.golang.org/api/calendar/v3"

	"daybraid/server/internal/google"
	"daybraid/server/internal/store"
)

const (
	// Google's channels last seven days.
	renewalMargin = 24 * time.Hour
	// unsupportedLifetime is how long a calendar without push is not asked again.
	unsupportedLifetime   = 30 * 24 * time.Hour
	reasonPushUnsupported = "pushNotSupportedForRequestedResource"
)

type openPayload struct {
	SessionID string   `json:"sessionId"`
	AccountID string   `json:"accountId"`
	SourceIDs []string `json:"sourceIds"`
}

// openChannels gives each source a channel that lasts beyond renewalMargin.
func (s *Service) openChannels(ctx context.Context, payload openPayload) (err error) {
	connection, err := s.services.Accounts.GetConnection(ctx, payload.SessionID, payload.AccountID)
	if google.Classify(err) == google.ErrorReauth {
		return nil
	}
	if err != nil {
		return err
	}
	client, err := s.services.Clients.NewClient(ctx, connection.AccountID, connection.HTTPClient)
	if err != nil {
		return err
	}

	// A source that is locked already belongs to the job of another phone or replica.
	sourceIDs, err := s.locker.TryLock(ctx, payload.SourceIDs)
	if err != nil || len(sourceIDs) == 0 {
		return err
	}
	defer func() { err = errors.Join(err, s.locker.Unlock(ctx, sourceIDs)) }()
	rows, err := s.services.Store.ListWatchChannels(ctx, sourceIDs)
	if err != nil {
		return fmt.Errorf("list watch channels: %w", err)
	}
	channels := make(map[string]store.WatchChannel, len(rows))
	for _, row := range rows {
		channels[row.SourceID] = row
	}

	var errs []error
	for _, sourceID := range sourceIDs {
		if previous := channels[sourceID]; previous.ExpiresAt.Sub(s.config.Now()) < renewalMargin {
			errs = append(errs, s.replaceChannel(ctx, client, payload.AccountID, sourceID, previous))
		}
	}
	return errors.Join(errs...)
}

// replaceChannel opens a channel and then stops previous, which is the zero value for a first one.
func (s *Service) replaceChannel(ctx context.Context, client *google.Client, accountID, sourceID string, previous store.WatchChannel) error {
	source, err := google.ParseSource(accountID, sourceID)
	if err != nil {
		return err
	}
	channel, err := s.requestChannel(ctx, client, source)
	if err != nil {
		return s.handleGoogleError(ctx, "open channel", err)
	}
	if err := s.services.Store.SaveWatchChannel(ctx, channel); err != nil {
		return errors.Join(fmt.Errorf("save watch channel: %w", err), s.stopChannel(ctx, client, channel))
	}
	if channel.ChannelID != "" {
		// Nothing has reported the changes between the phone's sync and this moment.
		s.services.Live.NotifySourcesChanged(ctx, "", accountID, sourceID)
	}
	return s.stopChannel(ctx, client, previous)
}

// requestChannel returns the row for source, which has no ChannelID when Google offers no push.
func (s *Service) requestChannel(ctx context.Context, client *google.Client, source google.Source) (store.WatchChannel, error) {
	row := store.WatchChannel{SourceID: source.ID(), AccountID: source.AccountID}
	request := &calendar.Channel{Id: uuid.NewString(), Type: "web_hook", Address: s.config.NotificationURL, Token: rand.Text()}
	opened, err := client.Calendar.Events.Watch(source.RemoteID, request).Context(ctx).Do()
	if google.HasReason(err, reasonPushUnsupported) {
		row.ExpiresAt = s.config.Now().Add(unsupportedLifetime)
		return row, nil
	}
	if err != nil {
		return store.WatchChannel{}, err
	}
	row.ChannelID = request.Id
	row.ResourceID = opened.ResourceId
	row.TokenHash = hashToken(request.Token)
	row.ExpiresAt = time.UnixMilli(opened.Expiration)
	return row, nil
}

// handleGoogleError returns an error, which retries the job, only when a retry can succeed.
func (s *Service) handleGoogleError(ctx context.Context, action string, err error) error {
	if google.Classify(err).IsTransient() {
		return fmt.Errorf("%s: %s", action, google.DescribeError(err))
	}
	s.config.Logger.WarnContext(ctx, "Google refused a channel request", "action", action, "error", google.DescribeError(err))
	return nil
}
