package fakegoogle

import (
	"cmp"
	"context"
	"net"
	"net/http"
	"net/url"
	"slices"
	"strconv"
	"time"

	"google.golang.org/api/calendar/v3"
)

const (
	defaultChannelLifetime = 7 * 24 * time.Hour
	notificationTimeout    = 5 * time.Second
)

// notificationClient uses no proxy and follows no redirect, so a message stays on loopback.
var notificationClient = &http.Client{
	Transport:     &http.Transport{DisableKeepAlives: true},
	CheckRedirect: func(*http.Request, []*http.Request) error { return http.ErrUseLastResponse },
}

// Channel is an open watch channel.
type Channel struct {
	ID         string    `json:"id"`
	ResourceID string    `json:"resourceId"`
	CalendarID string    `json:"calendarId"`
	Address    string    `json:"address"`
	Token      string    `json:"token"`
	Expiration time.Time `json:"expiration"`
}

type watchChannel struct {
	Channel
	messageCount int
}

// ListChannels returns the user's channels that are neither stopped nor expired.
func (s *Server) ListChannels(email string) ([]Channel, error) {
	var channels []Channel
	err := s.withUser(email, func(u *user) { channels = u.listChannels() })
	return channels, err
}

func (d *userData) listChannels() []Channel {
	channels := []Channel{}
	for _, cal := range d.calendars {
		cal.removeExpiredChannels()
		for _, channel := range cal.channels {
			channels = append(channels, channel.Channel)
		}
	}
	return channels
}

func (cal *calendarState) removeExpiredChannels() {
	cal.channels = slices.DeleteFunc(cal.channels, func(channel *watchChannel) bool { return channel.Expiration.Before(time.Now()) })
}

func watchEvents(c *call) (any, error) {
	cal, err := c.findCalendar()
	if err != nil {
		return nil, err
	}
	var requested calendar.Channel
	if err := c.decodeBody(&requested); err != nil {
		return nil, err
	}
	if err := c.checkWatchRequest(cal, &requested); err != nil {
		return nil, err
	}
	expiration, err := getChannelExpiration(&requested)
	if err != nil {
		return nil, err
	}
	channel := &watchChannel{Channel: Channel{
		ID:         requested.Id,
		ResourceID: encodeToken(cal.entry.Id),
		CalendarID: cal.entry.Id,
		Address:    requested.Address,
		Token:      requested.Token,
		Expiration: expiration,
	}}
	cal.channels = append(cal.channels, channel)
	channel.notify("sync")
	return &calendar.Channel{
		Kind:        "api#channel",
		Id:          channel.ID,
		ResourceId:  channel.ResourceID,
		ResourceUri: channel.getResourceURI(),
		Token:       channel.Token,
		Expiration:  expiration.UnixMilli(),
	}, nil
}

func (c *call) checkWatchRequest(cal *calendarState, requested *calendar.Channel) error {
	switch {
	case cal.pushUnsupported:
		return newError(http.StatusBadRequest, "pushNotSupportedForRequestedResource", "Push notifications are not supported by this resource.")
	case requested.Id == "" || requested.Type != "web_hook" && requested.Type != "webhook":
		return newRequiredError("A channel needs an id and the type web_hook.")
	case !isLoopbackURL(requested.Address):
		return newInvalidError("The fake sends notifications to loopback addresses only, not to %q.", requested.Address)
	case slices.ContainsFunc(c.user.listChannels(), func(open Channel) bool { return open.ID == requested.Id }):
		return newError(http.StatusBadRequest, "channelIdNotUnique", "Channel id "+requested.Id+" not unique")
	}
	return nil
}

func getChannelExpiration(requested *calendar.Channel) (time.Time, error) {
	if requested.Expiration != 0 {
		return time.UnixMilli(requested.Expiration), nil
	}
	seconds, err := strconv.Atoi(cmp.Or(requested.Params["ttl"], "0"))
	if err != nil {
		return time.Time{}, newInvalidError("Invalid value for ttl: %q", requested.Params["ttl"])
	}
	return time.Now().Add(cmp.Or(time.Duration(seconds)*time.Second, defaultChannelLifetime)), nil
}

// isLoopbackURL takes the place of Google's rule that an address has a valid HTTPS certificate.
func isLoopbackURL(address string) bool {
	parsed, err := url.Parse(address)
	return err == nil && (parsed.Hostname() == "localhost" || net.ParseIP(parsed.Hostname()).IsLoopback())
}

func stopChannel(c *call) (any, error) {
	var requested calendar.Channel
	if err := c.decodeBody(&requested); err != nil {
		return nil, err
	}
	for _, cal := range c.user.calendars {
		cal.removeExpiredChannels()
		for index, channel := range cal.channels {
			if channel.ID == requested.Id && channel.ResourceID == requested.ResourceId {
				cal.channels = slices.Delete(cal.channels, index, index+1)
				return nil, nil
			}
		}
	}
	return nil, errNotFound
}

func (cal *calendarState) notifyChannels(resourceState string) {
	cal.removeExpiredChannels()
	for _, channel := range cal.channels {
		channel.notify(resourceState)
	}
}

func (c *watchChannel) notify(resourceState string) {
	c.messageCount++
	go c.send(resourceState, c.messageCount)
}

func (c *Channel) getResourceURI() string {
	return "https://www.googleapis.com/calendar/v3/calendars/" + url.PathEscape(c.CalendarID) + "/events?alt=json"
}

// send drops a message that cannot be delivered, as Google may.
func (c *Channel) send(resourceState string, messageNumber int) {
	ctx, cancel := context.WithTimeout(context.Background(), notificationTimeout)
	defer cancel()
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, c.Address, http.NoBody)
	if err != nil {
		return
	}
	request.Header.Set("X-Goog-Channel-ID", c.ID)
	request.Header.Set("X-Goog-Channel-Token", c.Token)
	request.Header.Set("X-Goog-Channel-Expiration", c.Expiration.UTC().Format(http.TimeFormat))
	request.Header.Set("X-Goog-Resource-ID", c.ResourceID)
	request.Header.Set("X-Goog-Resource-URI", c.getResourceURI())
	request.Header.Set("X-Goog-Resource-State", resourceState)
	request.Header.Set("X-Goog-Message-Number", strconv.Itoa(messageNumber))
	if reply, err := notificationClient.Do(request); err == nil {
		_ = reply.Body.Close()
	}
}
