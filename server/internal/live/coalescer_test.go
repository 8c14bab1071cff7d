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
	merger := newCoalescer(time.Second, func(_ context.Context, _ string, ids []string) { sent <- ids })
	merger.add(t.Context(), "work", []string{"first"})
	<-sent
	return merger, sent
}

func TestBurstIsMergedIntoOneSendAfterTheInterval(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		startedAt := time.Now()
		merger, sent := startCoalescer(t)
		defer merger.close()

		for _, id := range []string{"b", "a", "b"} {
			merger.add(t.Context(), "work", []string{id})
		}

		assert.Equal(t, []string{"a", "b"}, <-sent)
		assert.Equal(t, time.Second, time.Since(startedAt))
	})
}

func TestFirstChangeOfAnotherKeyIsSentAtOnce(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		startedAt := time.Now()
		merger, sent := startCoalescer(t)
		defer merger.close()

		merger.add(t.Context(), "personal", []string{"a"})

		assert.Equal(t, []string{"a"}, <-sent)
		assert.Zero(t, time.Since(startedAt))
	})
}

func TestCloseSendsPendingIDsAtOnce(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		startedAt := time.Now()
		merger, sent := startCoalescer(t)
		merger.add(t.Context(), "work", []string{"a"})

		merger.close()

		assert.Equal(t, []string{"a"}, <-sent)
		assert.Zero(t, time.Since(startedAt))
	})
}
