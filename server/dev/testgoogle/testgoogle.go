// Package testgoogle serves a new fake Google for one test.
package testgoogle

import (
	"net/http/httptest"
	"net/url"
	"testing"

	"github.com/stretchr/testify/require"

	"daybraid/server/dev/fakegoogle"
)

// MaxConcurrentRequests is the limit for a test's google.ClientFactory.
const MaxConcurrentRequests = 12

// Start returns a fake Google that holds users, and its origin. It stops when the test ends.
func Start(t *testing.T, users ...fakegoogle.User) (*fakegoogle.Server, *url.URL) {
	t.Helper()
	fake := fakegoogle.New()
	for _, user := range users {
		_, err := fake.CreateUser(user)
		require.NoError(t, err)
	}
	server := httptest.NewServer(fake)
	t.Cleanup(server.Close)
	return fake, &url.URL{Scheme: "http", Host: server.Listener.Addr().String()}
}
