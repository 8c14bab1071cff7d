package fakegoogle_test

import (
	"net/http"
	"net/http/httptest"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"google.golang.org/api/calendar/v3"
)

// openChannel returns the channel and a function that waits for its next notification.
func (f *fixture) openChannel(t *testing.T) (*calendar.Channel, func() string) {
	t.Helper()
	notifications := make(chan string, 10)
	receiver := httptest.NewServer(http.HandlerFunc(func(_ http.ResponseWriter, r *http.Request) {
		notifications <- r.Header.Get("X-Goog-Message-Number") + " " + r.Header.Get("X-Goog-Resource-State") + " " + r.Header.Get("X-Goog-Channel-Token")
	}))
	t.Cleanup(receiver.Close)
	channel := requireResult(t, f.events.Watch("primary", &calendar.Channel{Id: "channel", Type: "web_hook", Address: receiver.URL, Token: "token"}).Do)
	return channel, func() string {
		select {
		case notification := <-notifications:
			return notification
		case <-time.After(10 * time.Second):
			return "timeout"
		}
	}
}

func TestAChannelSendsSyncAndThenEachChange(t *testing.T) {
	f := newEventFixture(t)
	_, receiveNotification := f.openChannel(t)
	assert.Equal(t, "1 sync token", receiveNotification())

	requireResult(t, f.events.Insert("primary", newEvent("first")).Do)

	assert.Equal(t, "2 exists token", receiveNotification())
}

func TestStopClosesAChannel(t *testing.T) {
	f := newEventFixture(t)
	channel, receiveNotification := f.openChannel(t)
	receiveNotification()

	require.NoError(t, f.calendar.Channels.Stop(channel).Do())

	channels, err := f.google.ListChannels(email)
	require.NoError(t, err)
	assert.Empty(t, channels)
}

func TestAnAddressWithoutALoopbackHostIsRefused(t *testing.T) {
	f := newEventFixture(t)

	actual := getRefusal(t, f.events.Watch("primary", &calendar.Channel{Id: "channel", Type: "web_hook", Address: "/notifications"}).Do)

	assert.Equal(t, "400 invalid", actual)
}
