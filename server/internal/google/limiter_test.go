package google

import (
	"net/http"
	"net/http/httptest"
	"sync"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/assert"
)

type oneSecondTransport struct{}

func (oneSecondTransport) RoundTrip(*http.Request) (*http.Response, error) {
	time.Sleep(time.Second)
	return &http.Response{Body: http.NoBody}, nil
}

// measureRequests sends one concurrent request for each of accountIDs and returns the duration.
func measureRequests(t *testing.T, limiter *accountLimiter, accountIDs ...string) time.Duration {
	start := time.Now()
	var waitGroup sync.WaitGroup
	for _, accountID := range accountIDs {
		waitGroup.Go(func() {
			request := httptest.NewRequest(http.MethodGet, "/", nil)
			response, err := limiter.wrapTransport(accountID, oneSecondTransport{}).RoundTrip(request)
			if assert.NoError(t, err) {
				assert.NoError(t, response.Body.Close())
			}
		})
	}
	waitGroup.Wait()
	return time.Since(start)
}

func TestLimiterQueuesRequestsBeyondTheAccountsLimit(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		assert.Equal(t, 2*time.Second, measureRequests(t, newAccountLimiter(2), "a", "a", "a"))
	})
}

func TestLimiterDoesNotDelayOtherAccounts(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		assert.Equal(t, time.Second, measureRequests(t, newAccountLimiter(1), "a", "b", "c"))
	})
}

func TestLimiterKeepsNoEntryForAnIdleAccount(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		limiter := newAccountLimiter(1)

		measureRequests(t, limiter, "a", "a")

		assert.Empty(t, limiter.entries)
	})
}
