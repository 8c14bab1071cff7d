package live

import (
	"context"
	"slices"
	"sync"
	"time"
)

// coalescer sends the first ids of a key at once, and merges later ones into one send per interval.
type coalescer[Key comparable] struct {
	interval time.Duration
	send     func(ctx context.Context, key Key, ids []string)
	senders  sync.WaitGroup
	closing  chan struct{}

	mutex sync.Mutex
	// pendingIDs has an entry, sorted and possibly empty, for each key whose sender is running.
	pendingIDs map[Key][]string
	isClosed   bool
}

func newCoalescer[Key comparable](interval time.Duration, send func(context.Context, Key, []string)) *coalescer[Key] {
	return &coalescer[Key]{interval: interval, send: send, closing: make(chan struct{}), pendingIDs: map[Key][]string{}}
}

func (c *coalescer[Key]) add(ctx context.Context, key Key, ids []string) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	if c.isClosed || len(ids) == 0 {
		return
	}
	pending, hasSender := c.pendingIDs[key]
	merged := slices.Concat(pending, ids)
	slices.Sort(merged)
	c.pendingIDs[key] = slices.Compact(merged)
	if !hasSender {
		c.senders.Go(func() { c.sendUntilIdle(context.WithoutCancel(ctx), key) })
	}
}

// close sends the pending ids without waiting for their interval.
func (c *coalescer[Key]) close() {
	c.mutex.Lock()
	c.isClosed = true
	c.mutex.Unlock()
	close(c.closing)
	c.senders.Wait()
}

func (c *coalescer[Key]) sendUntilIdle(ctx context.Context, key Key) {
	for ids := c.takeIDs(key); len(ids) > 0; ids = c.takeIDs(key) {
		c.send(ctx, key, ids)
		select {
		case <-time.After(c.interval):
		case <-c.closing:
		}
	}
}

func (c *coalescer[Key]) takeIDs(key Key) []string {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	ids := c.pendingIDs[key]
	if len(ids) == 0 {
		delete(c.pendingIDs, key)
	} else {
		c.pendingIDs[key] = nil
	}
	return ids
}
