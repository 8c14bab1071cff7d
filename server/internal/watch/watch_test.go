package watch_test

import (
	"net/http"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"google.golang.org/api/calendar/v3"
	"google.golang.org/api/option"

	"daybraid/server/dev/fakegoogle"
	"daybraid/server/dev/testserver"
	"daybraid/server/internal/openapi"
	"daybraid/server/internal/watch"
)

const (
	email = "work@example.com"
	day   = 24 * time.Hour
)

// phone is a signed-in phone with an open socket, on a server with push.
type phone struct {
	*testserver.Client
	t         *testing.T
	api       *testserver.Server
	socket    *testserver.Socket
	accountID string
}

func signIn(t *testing.T, calendars ...fakegoogle.Calendar) phone {
	t.Helper()
	api := testserver.StartWithOptions(t, testserver.Options{Environment: map[string]string{"GOOGLE_PUSH_ENABLED": "true"}})
	_, err := api.Google.CreateUser(fakegoogle.User{Email: email, Calendars: calendars})
	require.NoError(t, err)
	client, accountID := api.SignIn(email)
	return phone{Client: client, t: t, api: api, socket: api.OpenSocket(client), accountID: accountID}
}

// syncAndWaitForChannel returns the newest channel, once the server has announced it.
func (p phone) syncAndWaitForChannel() fakegoogle.Channel {
	p.SyncFully(p.accountID)
	p.socket.Receive()
	channels := p.api.ListChannels(email)
	return channels[len(channels)-1]
}

func (p phone) countWatchRequests(calendarID string) int {
	return len(slices.DeleteFunc(p.api.ListGoogleRequests(email), func(request fakegoogle.Request) bool {
		return !strings.Contains(request.Path, calendarID) || !strings.HasSuffix(request.Path, "/watch")
	}))
}

func (p phone) postNotification(channelID, token string) testserver.Response {
	request := p.api.NewClient().NewRequest(http.MethodPost, watch.NotificationPath, "", nil)
	request.Header.Set("X-Goog-Channel-ID", channelID)
	request.Header.Set("X-Goog-Channel-Token", token)
	request.Header.Set("X-Goog-Resource-State", "exists")
	return p.Send(request)
}

func TestChangeInGoogleReachesThePhone(t *testing.T) {
	t.Parallel()
	p := signIn(t)
	p.syncAndWaitForChannel()
	service, err := calendar.NewService(t.Context(), option.WithHTTPClient(p.api.NewGoogleClient(email)))
	require.NoError(t, err)

	event := &calendar.Event{Start: &calendar.EventDateTime{Date: "2027-01-15"}, End: &calendar.EventDateTime{Date: "2027-01-16"}}
	_, err = service.Events.Insert("primary", event).Do()

	require.NoError(t, err)
	assert.Equal(t, openapi.LiveMessage{
		Type:      openapi.LiveMessageTypeSourcesChanged,
		AccountID: p.accountID,
		SourceIds: []string{testserver.GetCalendarSourceID(email, p.accountID)},
	}, p.socket.Receive())
}

func TestNotificationNeedsTheChannelsIDAndToken(t *testing.T) {
	t.Parallel()
	p := signIn(t)
	channel := p.syncAndWaitForChannel()

	assert.Equal(t, http.StatusNoContent, p.postNotification(channel.ID, channel.Token).Status)
	assert.Equal(t, http.StatusNotFound, p.postNotification(channel.ID, "wrong").Status)
	assert.Equal(t, http.StatusNotFound, p.postNotification(channel.ID, "").Status)
	assert.Equal(t, http.StatusNotFound, p.postNotification(uuid.NewString(), channel.Token).Status)
	assert.Equal(t, http.StatusNotFound, p.postNotification("", "").Status)
}

func TestChannelIsReplacedOnItsLastDay(t *testing.T) {
	t.Parallel()
	p := signIn(t)
	first := p.syncAndWaitForChannel()
	p.api.AdvanceClock(6*day + time.Hour)

	second := p.syncAndWaitForChannel()

	assert.NotEqual(t, first.ID, second.ID)
	testserver.WaitUntil(t, "only the new channel is open", func() bool {
		return slices.Equal([]fakegoogle.Channel{second}, p.api.ListChannels(email))
	})
}

// syncAgainAfterFiveDays syncs an account with seed twice, and waits for the job of each sync.
func syncAgainAfterFiveDays(t *testing.T, seed fakegoogle.Calendar) phone {
	t.Helper()
	// The first job fails for this calendar, so its row shows that the second job has run.
	p := signIn(t, seed, fakegoogle.Calendar{Entry: &calendar.CalendarListEntry{Id: "retried"}})
	require.NoError(t, p.api.Google.AddFault(email, fakegoogle.Fault{Status: http.StatusBadRequest, Path: "retried/events/watch"}))
	p.SyncFully(p.accountID)
	p.waitForFinishedJob(2)
	p.api.AdvanceClock(5 * day)
	p.SyncFully(p.accountID)
	p.waitForFinishedJob(3)
	return p
}

func (p phone) waitForFinishedJob(expectedRowCount int) {
	connection := p.api.ConnectToDatabase()
	testserver.WaitUntil(p.t, "the job has saved its rows and released its locks", func() bool {
		var isFinished bool
		require.NoError(p.t, connection.QueryRow(p.t.Context(), `SELECT (SELECT count(*) FROM watch_channels) = $1 AND NOT EXISTS (
			SELECT FROM pg_locks JOIN pg_database ON oid = database WHERE locktype = 'advisory' AND datname = current_database())`,
			expectedRowCount).Scan(&isFinished))
		return isFinished
	})
}

func TestCalendarWithACurrentChannelIsNotAskedAgain(t *testing.T) {
	t.Parallel()

	p := syncAgainAfterFiveDays(t, fakegoogle.Calendar{Entry: &calendar.CalendarListEntry{Id: "team"}})

	assert.Equal(t, 1, p.countWatchRequests("team"))
}

func TestCalendarWithoutPushIsNotAskedAgain(t *testing.T) {
	t.Parallel()

	p := syncAgainAfterFiveDays(t, fakegoogle.Calendar{Entry: &calendar.CalendarListEntry{Id: "holidays"}, PushUnsupported: true})

	assert.Equal(t, 1, p.countWatchRequests("holidays"))
}

func TestChannelsStopWhenTheLastPhoneLeaves(t *testing.T) {
	t.Parallel()
	cases := map[string]func(phone) string{
		"sign-out":   func(phone) string { return "/session" },
		"disconnect": func(p phone) string { return "/accounts/" + p.accountID },
	}
	for description, getPath := range cases {
		t.Run(description, func(t *testing.T) {
			t.Parallel()
			p := signIn(t)
			p.syncAndWaitForChannel()

			require.Equal(t, http.StatusNoContent, p.SendJSON(http.MethodDelete, getPath(p), nil).Status)

			testserver.WaitUntil(t, "no channel is open", func() bool { return len(p.api.ListChannels(email)) == 0 })
		})
	}
}

func TestChannelStaysWhileAnotherPhoneHoldsTheAccount(t *testing.T) {
	t.Parallel()
	p := signIn(t)
	channel := p.syncAndWaitForChannel()
	p.api.SignIn(email)

	p.SendJSON(http.MethodDelete, "/session", nil)

	assert.Equal(t, http.StatusNoContent, p.postNotification(channel.ID, channel.Token).Status)
}

func TestReconnectAfterARevocationOpensANewChannel(t *testing.T) {
	t.Parallel()
	p := signIn(t)
	first := p.syncAndWaitForChannel()
	p.RevokeAndSync(email, p.accountID)
	p.Connect(email)

	second := p.syncAndWaitForChannel()

	assert.NotEqual(t, first.ID, second.ID)
}
