package live

import (
	"context"
	"encoding/json"
	"errors"
	"log/slog"
	"time"

	"github.com/cenkalti/backoff/v5"
	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"

	"daybraid/server/internal/outbox"
)

const firstSubscriptionTimeout = 2 * time.Second

// relay carries notices between replicas over Redis pub/sub.
type relay struct {
	replicaID    string
	channel      string
	logger       *slog.Logger
	client       *redis.Client
	subscription *redis.PubSub
	outbox       *outbox.Outbox[notice]
}

type envelope struct {
	ReplicaID string `json:"replicaId"`
	Notice    notice `json:"notice"`
}

// startRelay delivers the notices of other replicas to local. The client reconnects by itself.
func startRelay(ctx context.Context, config Config, local *hub) *relay {
	options := *config.Redis
	r := &relay{replicaID: uuid.NewString(), channel: config.RedisChannel, logger: config.Logger, client: redis.NewClient(&options)}
	r.outbox = outbox.Start(config.Logger.With("outbox", "live updates"), r.send)

	ctx, cancel := context.WithTimeout(ctx, firstSubscriptionTimeout)
	defer cancel()
	r.subscription = r.client.Subscribe(ctx, r.channel)
	// The first confirmation is read here, so that receive sees only those that end a gap.
	if _, err := r.subscription.Receive(ctx); err != nil {
		r.logger.WarnContext(ctx, "Redis is unreachable; jobs and live updates between replicas wait for it", "error", err)
	}
	go r.receive(r.subscription.ChannelWithSubscriptions(), local)
	return r
}

// publish drops the notice after a long outage, whose end makes every phone sync anyway.
func (r *relay) publish(addressed notice) {
	r.outbox.Add(addressed)
}

func (r *relay) close() error {
	r.outbox.Close()
	return errors.Join(r.subscription.Close(), r.client.Close())
}

func (r *relay) send(ctx context.Context, addressed notice) error {
	encoded, err := json.Marshal(envelope{ReplicaID: r.replicaID, Notice: addressed})
	if err != nil {
		return backoff.Permanent(err)
	}
	return r.client.Publish(ctx, r.channel, encoded).Err()
}

func (r *relay) receive(events <-chan any, local *hub) {
	for event := range events {
		switch event := event.(type) {
		case *redis.Subscription:
			// Redis does not keep what was published while this replica was disconnected.
			local.closeSockets()
		case *redis.Message:
			var received envelope
			if err := json.Unmarshal([]byte(event.Payload), &received); err != nil {
				r.logger.Warn("malformed notice in Redis", "channel", r.channel, "error", err)
			} else if received.ReplicaID != r.replicaID {
				local.deliver(received.Notice)
			}
		}
	}
}
