package demodata_test

import (
	"net/http"
	"net/http/httptest"
	"net/url"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"google.golang.org/api/calendar/v3"
	"google.golang.org/api/option"

	"daybraid/server/dev/demodata"
	"daybraid/server/dev/fakegoogle"
	"daybraid/server/dev/testgoogle"
)

func listTimedTitles(t *testing.T, googleURL *url.URL, email string, day time.Time) []string {
	t.Helper()
	service, err := calendar.NewService(t.Context(), option.WithHTTPClient(fakegoogle.NewClient(googleURL, email)))
	require.NoError(t, err)
	events, err := service.Events.List("primary").SingleEvents(true).OrderBy("startTime").
		TimeMin(day.Format(time.RFC3339)).TimeMax(day.AddDate(0, 0, 1).Format(time.RFC3339)).Do()
	require.NoError(t, err)
	var titles []string
	for _, event := range events.Items {
		if event.Start.DateTime != "" {
			titles = append(titles, event.Start.DateTime[11:16]+" "+event.Summary)
		}
	}
	return titles
}

func postControl(google *fakegoogle.Server, path, body string) *httptest.ResponseRecorder {
	recorder := httptest.NewRecorder()
	demodata.NewHandler(google).ServeHTTP(recorder, httptest.NewRequest(http.MethodPost, path, strings.NewReader(body)))
	return recorder
}

func TestTodayHasTheSameMeetingsOnEveryWeekday(t *testing.T) {
	location, err := time.LoadLocation("America/Chicago")
	require.NoError(t, err)
	for dayOfMonth := 11; dayOfMonth <= 17; dayOfMonth++ { // Daylight saving time starts on the 14th.
		today := time.Date(2027, time.March, dayOfMonth, 0, 0, 0, 0, location)
		t.Run(today.Weekday().String(), func(t *testing.T) {
			google, googleURL := testgoogle.Start(t)
			require.NoError(t, demodata.SeedLogins(google, today))

			assert.Equal(t, []string{"09:00 Stand-up", "11:00 Design review", "15:00 Budget sync"}, listTimedTitles(t, googleURL, "work@example.com", today))
			assert.Equal(t, []string{"15:00 School pickup"}, listTimedTitles(t, googleURL, "personal@example.com", today))
		})
	}
}

func TestLoginsSeedInTheHostsOwnZone(t *testing.T) {
	google := fakegoogle.New()

	require.NoError(t, demodata.SeedLogins(google, time.Now()))

	user, err := google.GetUser("work@example.com")
	require.NoError(t, err)
	assert.NotEqual(t, "Local", user.TimeZone)
}

func TestDemoRouteSeedsAnyEmailAroundTheGivenDate(t *testing.T) {
	google := fakegoogle.New()

	recorder := postControl(google, "/control/users/noor@example.com/demo", `{"profile":"work","today":"2027-01-12","timeZone":"Asia/Tokyo"}`)

	require.Equal(t, http.StatusNoContent, recorder.Code, recorder.Body.String())
	user, err := google.GetUser("noor@example.com")
	require.NoError(t, err)
	actual := user.TaskLists[0].Tasks[0]
	assert.Equal(t, "2027-01-11T00:00:00.000Z", actual.Due)
}

func TestDemoRouteRefusesAnUnknownProfile(t *testing.T) {
	recorder := postControl(fakegoogle.New(), "/control/users/noor@example.com/demo", `{"profile":"school"}`)

	assert.Equal(t, http.StatusBadRequest, recorder.Code)
	assert.Contains(t, recorder.Body.String(), "must be work, personal or empty")
}

func TestDemoTaskHoldsItsPriorityInATag(t *testing.T) {
	user, err := demodata.NewDemoUser("noor@example.com", demodata.ProfileWork, time.Now())

	require.NoError(t, err)
	assert.Equal(t, "Northwind asked for freight to be included.\n[grp:none p:3]", user.TaskLists[0].Tasks[0].Notes)
}

// listLargeUserDates returns the date of each item of a user that the large route created.
func listLargeUserDates(t *testing.T) []string {
	t.Helper()
	google := fakegoogle.New()
	recorder := postControl(google, "/control/users/noor@example.com/large",
		`{"calendars":6,"taskLists":3,"events":4000,"tasks":400,"itemsPerDay":12,"seed":1,"today":"2027-01-12"}`)
	require.Equal(t, http.StatusNoContent, recorder.Code, recorder.Body.String())
	user, err := google.GetUser("noor@example.com")
	require.NoError(t, err)
	var dates []string
	for _, cal := range user.Calendars {
		for _, event := range cal.Events {
			dates = append(dates, event.Start.DateTime[:10])
		}
	}
	for _, list := range user.TaskLists {
		for _, task := range list.Tasks {
			dates = append(dates, task.Due[:10])
		}
	}
	return dates
}

func TestLargeUserHasTheRequestedTotal(t *testing.T) {
	assert.Len(t, listLargeUserDates(t), 4400)
}

func TestLargeUserHasAFixedCountOnNearDays(t *testing.T) {
	countsByDate := map[string]int{}
	for _, date := range listLargeUserDates(t) {
		countsByDate[date]++
	}

	assert.Equal(t, []int{12, 12, 12}, []int{countsByDate["2027-01-05"], countsByDate["2027-01-12"], countsByDate["2027-01-19"]})
}

func TestTheSeedDeterminesALargeUser(t *testing.T) {
	generate := func(seed uint64) fakegoogle.User {
		return demodata.NewLargeUser("noor@example.com", demodata.Size{Events: 20, Tasks: 5, Seed: seed}, time.Date(2027, time.January, 12, 0, 0, 0, 0, time.UTC))
	}
	expected := generate(1)

	assert.Equal(t, expected, generate(1))
	assert.NotEqual(t, expected, generate(2))
}
