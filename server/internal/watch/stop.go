package watch

import (
	"context"
	"errors"

	"google.golang.org/api/calendar/v3"

	"daybraid/server/internal/account"
	"daybraid/server/internal/google"
	"daybraid/server/internal/store"
)

// stopPayload carries the encrypted token, because Google requires one and its row is deleted.
type stopPayload struct {
	Authorization account.Authorization `json:"authorization"`
	Channels      []store.WatchChannel  `json:"channels"`
}

// StopUnusedChannels schedules the end of the channels of each account in removed that no other
// phone syncs. A failure is only logged, since such channels expire and reach no phone.
func (s *Service) StopUnusedChannels(ctx context.Context, removed []account.Authorization) {
	for _, authorization := range removed {
		channels, err := s.services.Store.DeleteUnusedWatchChannels(ctx, authorization.AccountID)
		if err != nil {
			s.config.Logger.WarnContext(ctx, "delete unused watch channels failed", "account_id", authorization.AccountID, "error", err)
		} else if len(channels) > 0 {
			s.enqueueStop(ctx, stopPayload{Authorization: authorization, Channels: channels})
		}
	}
}

func (s *Service) stopChannels(ctx context.Context, payload stopPayload) error {
	httpClient := s.services.Accounts.NewHTTPClient(payload.Authorization)
	client, err := s.services.Clients.NewClient(ctx, payload.Authorization.AccountID, httpClient)
	if err != nil {
		return err
	}
	var errs []error
	for _, channel := range payload.Channels {
		errs = append(errs, s.stopChannel(ctx, client, channel))
	}
	return errors.Join(errs...)
}

func (s *Service) stopChannel(ctx context.Context, client *google.Client, channel store.WatchChannel) error {
	if channel.ChannelID == "" {
		return nil
	}
	call := client.Calendar.Channels.Stop(&calendar.Channel{Id: channel.ChannelID, ResourceId: channel.ResourceID})
	if err := google.RetryWithoutResult(ctx, call.Context(ctx).Do); err != nil && !google.IsMissing(err) {
		return s.handleGoogleError(ctx, "stop channel", err)
	}
	return nil
}
