package fakegoogle_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"google.golang.org/api/calendar/v3"

	"daybraid/server/dev/fakegoogle"
)

func TestAHiddenCalendarNeedsShowHidden(t *testing.T) {
	f := newFixture(t, fakegoogle.User{Calendars: []fakegoogle.Calendar{{Entry: &calendar.CalendarListEntry{Hidden: true}}}})

	assert.Len(t, requireResult(t, f.calendar.CalendarList.List().Do).Items, 1)
	assert.Len(t, requireResult(t, f.calendar.CalendarList.List().ShowHidden(true).Do).Items, 2)
}
