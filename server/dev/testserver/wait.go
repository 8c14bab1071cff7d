package testserver

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"
)

// waitTimeout limits a test's wait for background work.
const waitTimeout = 20 * time.Second

// WaitUntil fails the test unless isSatisfied returns true within waitTimeout. Unlike
// require.Eventually, it calls isSatisfied on the test's goroutine, where that may use require.
func WaitUntil(t *testing.T, description string, isSatisfied func() bool) {
	t.Helper()
	const pollInterval = 20 * time.Millisecond
	for deadline := time.Now().Add(waitTimeout); !isSatisfied(); time.Sleep(pollInterval) {
		require.True(t, time.Now().Before(deadline), "timed out waiting until %s", description)
	}
}
