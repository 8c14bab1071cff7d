package live_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/gofiber/contrib/websocket"
	"github.com/stretchr/testify/assert"

	"daybraid/server/dev/testserver"
	"daybraid/server/internal/live"
	"daybraid/server/internal/openapi"
	"daybraid/server/internal/server"
)

const shortInterval = 300 * time.Millisecond

func startWithTimeouts(t *testing.T, timeouts live.Timeouts) *testserver.Server {
	t.Helper()
	return testserver.StartWithOptions(t, testserver.Options{
		EditDependencies: func(dependencies *server.Dependencies) { dependencies.SocketTimeouts = timeouts },
	})
}

func TestRequestWithoutAnUpgradeIsRefused(t *testing.T) {
	t.Parallel()

	actual := testserver.Start(t).NewClient().SendJSON(http.MethodGet, live.Path, nil)

	actual.RequireError(http.StatusBadRequest, openapi.ErrorCodeRequestInvalid)
}

func TestSocketsBeyondTheRateLimitAreRefused(t *testing.T) {
	t.Parallel()
	api := testserver.StartWithOptions(t, testserver.Options{Environment: map[string]string{"SOCKETS_PER_MINUTE": "1"}})
	client, _ := api.SignIn(workEmail)
	api.OpenSocket(client)

	actual := client.SendJSON(http.MethodGet, live.Path, nil)

	actual.RequireError(http.StatusTooManyRequests, openapi.ErrorCodeRateLimited)
}

func TestBadFirstMessageClosesTheSocket(t *testing.T) {
	t.Parallel()
	api := testserver.Start(t)
	cases := map[string]struct {
		message      any
		expectedCode int
	}{
		"unknown token": {openapi.LiveAuthentication{SessionToken: "unknown"}, live.CloseSessionInvalid},
		"no token":      {map[string]string{}, live.CloseSessionInvalid},
		"not an object": {"token", websocket.ClosePolicyViolation},
		"oversized":     {openapi.LiveAuthentication{SessionToken: strings.Repeat("a", 3000)}, websocket.CloseMessageTooBig},
	}
	for description, testCase := range cases {
		socket := api.Dial()

		socket.Send(testCase.message)

		assert.Equal(t, testCase.expectedCode, socket.WaitForClose(), description)
	}
}

func TestSocketThatDoesNotAuthenticateIsClosed(t *testing.T) {
	t.Parallel()
	api := startWithTimeouts(t, live.Timeouts{Authentication: shortInterval, PingInterval: time.Hour})

	assert.Equal(t, websocket.ClosePolicyViolation, api.Dial().WaitForClose())
}

func TestSocketThatAnswersNoPingIsClosed(t *testing.T) {
	t.Parallel()
	api := startWithTimeouts(t, live.Timeouts{Authentication: time.Minute, PingInterval: shortInterval})
	socket := api.SignInAndOpenSocket(workEmail)

	socket.OnPing = func() bool { return false }

	assert.Equal(t, websocket.CloseGoingAway, socket.WaitForClose())
}

func TestSocketThatAnswersPingsStaysOpenUntilItsSessionExpires(t *testing.T) {
	t.Parallel()
	api := startWithTimeouts(t, live.Timeouts{Authentication: time.Minute, PingInterval: time.Second})
	socket := api.SignInAndOpenSocket(workEmail)

	// The second ping shows that the server accepted the first pong.
	pingCount := 0
	socket.OnPing = func() bool {
		if pingCount++; pingCount == 2 {
			api.AdvanceClock(181 * 24 * time.Hour)
		}
		return true
	}

	assert.Equal(t, live.CloseSessionInvalid, socket.WaitForClose())
}

func TestSignOutClosesTheSessionsSocketsOnEveryReplica(t *testing.T) {
	t.Parallel()
	api := testserver.Start(t)
	client, _ := api.SignIn(workEmail)
	localSocket := api.OpenSocket(client)
	remoteSocket := api.StartReplica(testserver.Options{}).OpenSocket(client)

	client.SendJSON(http.MethodDelete, "/session", nil)

	assert.Equal(t, live.CloseSessionInvalid, localSocket.WaitForClose())
	assert.Equal(t, live.CloseSessionInvalid, remoteSocket.WaitForClose())
}

func TestFifthSocketOfASessionClosesItsOldest(t *testing.T) {
	t.Parallel()
	api := testserver.Start(t)
	client, _ := api.SignIn(workEmail)
	oldest := api.OpenSocket(client)

	for range 4 {
		api.OpenSocket(client)
	}

	assert.Equal(t, websocket.ClosePolicyViolation, oldest.WaitForClose())
}

func TestShutdownTellsPhonesToReconnect(t *testing.T) {
	t.Parallel()
	api := testserver.Start(t)
	socket := api.SignInAndOpenSocket(workEmail)

	api.Stop()

	assert.Equal(t, websocket.CloseServiceRestart, socket.WaitForClose())
}
