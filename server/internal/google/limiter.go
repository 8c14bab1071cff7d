package google

import (
	"net/http"
	"sync"

	"golang.org/x/sync/semaphore"
)

// accountLimiter bounds the requests in flight per account. It keeps no entry for an idle account.
type accountLimiter struct {
	limit   int
	mutex   sync.Mutex
	entries map[string]*limiterEntry
}

type limiterEntry struct {
	slots          *semaphore.Weighted
	referenceCount int
}

func newAccountLimiter(limit int) *accountLimiter {
	return &accountLimiter{limit: limit, entries: map[string]*limiterEntry{}}
}

func (l *accountLimiter) wrapTransport(accountID string, base http.RoundTripper) http.RoundTripper {
	return &limitedTransport{limiter: l, accountID: accountID, base: base}
}

func (l *accountLimiter) retainEntry(accountID string) *limiterEntry {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	entry, ok := l.entries[accountID]
	if !ok {
		entry = &limiterEntry{slots: semaphore.NewWeighted(int64(l.limit))}
		l.entries[accountID] = entry
	}
	entry.referenceCount++
	return entry
}

func (l *accountLimiter) releaseEntry(accountID string) {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	entry := l.entries[accountID]
	entry.referenceCount--
	if entry.referenceCount == 0 {
		delete(l.entries, accountID)
	}
}

type limitedTransport struct {
	limiter   *accountLimiter
	accountID string
	base      http.RoundTripper
}

func (t *limitedTransport) RoundTrip(request *http.Request) (*http.Response, error) {
	entry := t.limiter.retainEntry(t.accountID)
	defer t.limiter.releaseEntry(t.accountID)
	if err := entry.slots.Acquire(request.Context(), 1); err != nil {
		return nil, err
	}
	defer entry.slots.Release(1)
	return t.base.RoundTrip(request)
}
