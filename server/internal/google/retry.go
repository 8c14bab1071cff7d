package google

import (
	"context"
	"errors"
	"time"

	"github.com/cenkalti/backoff/v5"
	"google.golang.org/api/googleapi"
)

// The phone retries with longer delays, so the server only bridges brief failures.
const (
	maxAttemptCount   = 3
	initialRetryDelay = 200 * time.Millisecond
	maxRetryDuration  = 3 * time.Second
)

// Retry runs call, the Do method of an idempotent request, and repeats it after transient errors
// with jittered exponential backoff. It honors Retry-After, and returns Google's error at once when
// the delay would exceed maxRetryDuration or the deadline of ctx.
func Retry[T any](ctx context.Context, call func(...googleapi.CallOption) (T, error)) (T, error) {
	policy := backoff.NewExponentialBackOff()
	policy.InitialInterval = initialRetryDelay
	timeLimit := maxRetryDuration
	if deadline, ok := ctx.Deadline(); ok {
		timeLimit = min(timeLimit, time.Until(deadline))
	}

	return backoff.Retry(ctx, func() (T, error) {
		result, err := call()
		if err == nil {
			return result, nil
		}
		if !Classify(err).IsTransient() {
			return result, backoff.Permanent(err)
		}
		if seconds := GetRetryAfterSeconds(err); seconds > 0 {
			return result, errors.Join(err, backoff.RetryAfter(seconds))
		}
		return result, err
	}, backoff.WithBackOff(policy), backoff.WithMaxTries(maxAttemptCount), backoff.WithMaxElapsedTime(timeLimit))
}

// RetryWithoutResult is Retry for a request whose response has no body.
func RetryWithoutResult(ctx context.Context, call func(...googleapi.CallOption) error) error {
	_, err := Retry(ctx, func(options ...googleapi.CallOption) (struct{}, error) {
		return struct{}{}, call(options...)
	})
	return err
}

// ReadAllPages returns every page of a listing, whose Pages method is readPages. After a transient
// error it starts again from the first page, so it suits short listings.
func ReadAllPages[Page any](ctx context.Context, readPages func(context.Context, func(Page) error) error) ([]Page, error) {
	return Retry(ctx, func(...googleapi.CallOption) ([]Page, error) {
		var pages []Page
		err := readPages(ctx, func(page Page) error {
			pages = append(pages, page)
			return nil
		})
		return pages, err
	})
}
