// Package outbox sends items in the background, so that no request waits for Redis.
package outbox

import (
	"context"
	"log/slog"
	"time"

	"github.com/cenkalti/backoff/v5"
)

const (
	capacity          = 4096
	initialRetryDelay = 100 * time.Millisecond
	maxRetryDelay     = 5 * time.Second
	drainTimeout      = time.Second
)

// Outbox holds items in memory and sends them in order, repeating each until it succeeds.
type Outbox[Item any] struct {
	send    func(context.Context, Item) error
	logger  *slog.Logger
	items   chan Item
	closing chan struct{}
	done    chan struct{}
	cancel  context.CancelFunc
}

// Start returns a running Outbox. send may receive an item twice.
func Start[Item any](logger *slog.Logger, send func(context.Context, Item) error) *Outbox[Item] {
	ctx, cancel := context.WithCancel(context.Background())
	outbox := &Outbox[Item]{
		send:    send,
		logger:  logger,
		items:   make(chan Item, capacity),
		closing: make(chan struct{}),
		done:    make(chan struct{}),
		cancel:  cancel,
	}
	go outbox.run(ctx)
	return outbox
}

// Add never blocks. It drops item and returns false when the Outbox is full.
func (o *Outbox[Item]) Add(item Item) bool {
	select {
	case o.items <- item:
		return true
	default:
		return false
	}
}

// Close sends the remaining items for up to drainTimeout, and drops the rest.
func (o *Outbox[Item]) Close() {
	defer o.cancel()
	defer time.AfterFunc(drainTimeout, o.cancel).Stop()
	close(o.closing)
	<-o.done
}

func (o *Outbox[Item]) run(ctx context.Context) {
	defer close(o.done)
	for ctx.Err() == nil {
		select {
		case item := <-o.items:
			o.sendWithRetries(ctx, item)
		case <-o.closing:
			if len(o.items) == 0 {
				return
			}
		}
	}
}

func (o *Outbox[Item]) sendWithRetries(ctx context.Context, item Item) {
	policy := backoff.NewExponentialBackOff()
	policy.InitialInterval = initialRetryDelay
	policy.MaxInterval = maxRetryDelay

	_, err := backoff.Retry(ctx, func() (struct{}, error) { return struct{}{}, o.send(ctx, item) },
		backoff.WithBackOff(policy),
		backoff.WithMaxElapsedTime(0),
		backoff.WithNotify(func(err error, _ time.Duration) {
			o.logger.Warn("send failed and will be retried", "error", err, "queued_count", len(o.items))
		}))
	if err != nil {
		o.logger.Warn("unsent items dropped at shutdown", "count", len(o.items)+1)
	}
}
