package live

import (
	"context"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/assert"
)

// startCoalescer returns a coalescer with an interval of a second, which has just sent "first".
func startCoalescer(t *testing.T) (*coalescer[string], chan []string) {
	sent := make(chan []string, 10)
	changes := newCoalescer(time.Second, func(_ context.Context, _ string, ids []string) { sent <- ids })
	changes.add(t.Context(), "work", []string{"first"})
	<-sent
	return changes, sent
}

func TestBurstIsMergedIntoOneSendAfterTheInterval(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		startedAt := time.Now()
		changes, sent := startCoalescer(t)
		defer changes.close()

		for _, id := range []string{"b", "a", "b"} {
			changes.add(t.Context(), "work", []string{id})
		}

		assert.Equal(t, []string{"a", "b"}, <-sent)
		assert.Equal(t, time.Second, time.Since(startedAt))
	})
}

func TestFirstChangeOfAnotherKeyIsSentAtOnce(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		startedAt := time.Now()
		changes, sent := startCoalescer(t)
		defer changes.close()

		changes.add(t.Context(), "personal", []string{"a"})

		assert.Equal(t, []string{"a"}, <-sent)
		assert.Zero(t, time.Since(startedAt))
	})
}

func TestCloseSendsPendingIDsAtOnce(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		startedAt := time.Now()
		changes, sent := startCoalescer(t)
		changes.add(t.Context(), "work", []string{"a"})

		changes.close()

		assert.Equal(t, []string{"a"}, <-sent)
		assert.Zero(t, time.Since(startedAt))
	})
}
