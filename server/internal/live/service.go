// Package live tells connected phones which sources or groups changed. A message holds ids only,
// and its recipients are read from PostgreSQL when it is sent, so a socket caches no authorization.
package live

import (
	"context"
	"log/slog"
	"time"

	"github.com/cenkalti/backoff/v5"
	"github.com/redis/go-redis/v9"

	"daybraid/server/internal/openapi"
	"daybraid/server/internal/session"
	"daybraid/server/internal/store"
)

const (
	coalescingInterval      = time.Second
	lookupTimeout           = 10 * time.Second
	initialLookupRetryDelay = 50 * time.Millisecond
)

// Config holds what the Service needs from its environment.
type Config struct {
	Redis *redis.Options
	// RedisChannel is the pub/sub channel that the replicas share.
	RedisChannel string
	Timeouts     Timeouts
	Logger       *slog.Logger
	Now          func() time.Time
}

// Service serves the sockets of one replica. No method waits for Redis or for a socket.
type Service struct {
	config    Config
	store     *store.Store
	sessions  *session.Service
	hub       *hub
	relay     *relay
	coalescer *coalescer[change]
}

// change identifies the notifications that can be merged into one message.
type change struct {
	messageType openapi.LiveMessageType
	accountID   string
	// originSessionID made the change and is not told of it. It is empty for a change in Google.
	originSessionID string
}

// notice is what the replicas exchange: a message for sessions, or the end of those sessions.
type notice struct {
	SessionIDs []string            `json:"sessionIds"`
	Message    openapi.LiveMessage `json:"message,omitzero"`
	IsSignOut  bool                `json:"isSignOut,omitempty"`
}

// Start returns a running Service that the caller must Close.
func Start(ctx context.Context, config Config, database *store.Store, sessions *session.Service) *Service {
	service := &Service{config: config, store: database, sessions: sessions, hub: newHub()}
	service.relay = startRelay(ctx, config, service.hub)
	service.coalescer = newCoalescer(coalescingInterval, service.sendChange)
	return service
}

// NotifySourcesChanged tells the sessions that hold accountID, except originSessionID.
func (s *Service) NotifySourcesChanged(ctx context.Context, originSessionID, accountID string, sourceIDs ...string) {
	s.coalescer.add(ctx, change{openapi.LiveMessageTypeSourcesChanged, accountID, originSessionID}, sourceIDs)
}

// NotifyGroupsChanged tells the other sessions that can see one of originSessionID's groupIDs.
func (s *Service) NotifyGroupsChanged(ctx context.Context, originSessionID string, groupIDs ...string) {
	s.coalescer.add(ctx, change{messageType: openapi.LiveMessageTypeGroupsChanged, originSessionID: originSessionID}, groupIDs)
}

// NotifySignedOut closes the session's sockets on every replica.
func (s *Service) NotifySignedOut(sessionID string) {
	s.publish(notice{SessionIDs: []string{sessionID}, IsSignOut: true})
}

// Close sends the pending notices and closes every socket.
func (s *Service) Close() error {
	s.coalescer.close()
	err := s.relay.close()
	s.hub.close()
	return err
}

func (s *Service) sendChange(ctx context.Context, changed change, ids []string) {
	ctx, cancel := context.WithTimeout(ctx, lookupTimeout)
	defer cancel()
	policy := backoff.NewExponentialBackOff()
	policy.InitialInterval = initialLookupRetryDelay

	addressed, err := backoff.Retry(ctx, func() (notice, error) { return s.buildNotice(ctx, changed, ids) }, backoff.WithBackOff(policy))
	if err != nil {
		s.config.Logger.WarnContext(ctx, "live update dropped", "error", err)
		return
	}
	if len(addressed.SessionIDs) > 0 {
		s.publish(addressed)
	}
}

func (s *Service) buildNotice(ctx context.Context, changed change, ids []string) (notice, error) {
	message := openapi.LiveMessage{Type: changed.messageType}
	if changed.messageType == openapi.LiveMessageTypeGroupsChanged {
		sessionIDs, err := s.store.ListGroupRecipients(ctx, changed.originSessionID, ids, s.config.Now())
		return notice{SessionIDs: sessionIDs, Message: message}, err
	}
	message.AccountID, message.SourceIds = changed.accountID, ids
	sessionIDs, err := s.store.ListAccountRecipients(ctx, changed.originSessionID, changed.accountID, s.config.Now())
	return notice{SessionIDs: sessionIDs, Message: message}, err
}

// publish delivers to this replica's sockets directly, which also works while Redis is down.
func (s *Service) publish(addressed notice) {
	s.hub.deliver(addressed)
	s.relay.publish(addressed)
}
