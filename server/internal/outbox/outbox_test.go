package outbox

import (
	"context"
	"errors"
	"log/slog"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/assert"
)

// startWithOutage returns an Outbox whose sends fail for outage, and the items sent afterwards.
func startWithOutage(outage time.Duration) (*Outbox[string], *[]string) {
	var sent []string
	recoversAt := time.Now().Add(outage)
	return Start(slog.New(slog.DiscardHandler), func(_ context.Context, item string) error {
		if time.Now().Before(recoversAt) {
			return errors.New("connection refused")
		}
		sent = append(sent, item)
		return nil
	}), &sent
}

func TestItemsAreSentInOrderAfterAnOutage(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		outbox, sent := startWithOutage(time.Hour)

		outbox.Add("first")
		outbox.Add("second")
		time.Sleep(time.Hour + time.Minute)
		outbox.Close()

		assert.Equal(t, []string{"first", "second"}, *sent)
	})
}

func TestFullOutboxRefusesAnItemWithoutBlocking(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		outbox, _ := startWithOutage(time.Hour)
		defer outbox.Close()
		for range capacity + 1 {
			outbox.Add("item")
			synctest.Wait()
		}

		assert.False(t, outbox.Add("excess"))
	})
}

func TestCloseSendsTheRemainingItems(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		outbox, sent := startWithOutage(time.Millisecond)
		outbox.Add("first")
		outbox.Add("second")

		outbox.Close()

		assert.Equal(t, []string{"first", "second"}, *sent)
	})
}

func TestCloseDoesNotWaitForAnOutageToEnd(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		outbox, _ := startWithOutage(time.Hour)
		outbox.Add("item")
		startedAt := time.Now()

		outbox.Close()

		assert.Equal(t, time.Second, time.Since(startedAt))
	})
}
