package google

import (
	"context"
	"errors"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"google.golang.org/api/googleapi"
)

// failingCall fails with err for its first failureCount calls.
type failingCall struct {
	err                     error
	failureCount, callCount int
}

func (c *failingCall) do(...googleapi.CallOption) error {
	c.callCount++
	if c.callCount <= c.failureCount {
		return c.err
	}
	return nil
}

func buildRateLimitError(retryAfter string) error {
	err := buildError(429, "rateLimitExceeded")
	err.Header.Set("Retry-After", retryAfter)
	return err
}

func TestRetryStopsAfterThreeTransientErrors(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		call := failingCall{err: buildError(503, "backendError"), failureCount: 10}

		require.Error(t, RetryWithoutResult(t.Context(), call.do))

		assert.Equal(t, 3, call.callCount)
	})
}

func TestRetryDoesNotRepeatAFinalError(t *testing.T) {
	call := failingCall{err: buildError(403, "forbidden"), failureCount: 10}

	require.Error(t, RetryWithoutResult(t.Context(), call.do))

	assert.Equal(t, 1, call.callCount)
}

func TestRetryWaitsForRetryAfter(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		call := failingCall{err: buildRateLimitError("2"), failureCount: 1}
		start := time.Now()

		require.NoError(t, RetryWithoutResult(t.Context(), call.do))

		assert.Equal(t, 2*time.Second, time.Since(start))
	})
}

func TestRetryReturnsAtOnceWhenRetryAfterExceedsTheDeadline(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		ctx, cancel := context.WithTimeout(t.Context(), time.Second)
		defer cancel()
		call := failingCall{err: buildRateLimitError("2"), failureCount: 1}
		start := time.Now()

		err := RetryWithoutResult(ctx, call.do)

		assert.Equal(t, 2, GetRetryAfterSeconds(err))
		assert.Zero(t, time.Since(start))
	})
}

func TestReadAllPagesReturnsEachPageOnceAfterATransientError(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		secondRequest := failingCall{err: buildError(503, "backendError"), failureCount: 1}

		actual, err := ReadAllPages(t.Context(), func(_ context.Context, addPage func(string) error) error {
			if err := errors.Join(addPage("first"), secondRequest.do()); err != nil {
				return err
			}
			return addPage("second")
		})

		require.NoError(t, err)
		assert.Equal(t, []string{"first", "second"}, actual)
	})
}
