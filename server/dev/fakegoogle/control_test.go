package fakegoogle_test

import (
	"encoding/json"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"google.golang.org/api/tasks/v1"

	"daybraid/server/dev/fakegoogle"
)

const userPath = "/control/users/" + email

func (f *fixture) sendControl(method, path, body string) *httptest.ResponseRecorder {
	recorder := httptest.NewRecorder()
	f.google.ServeHTTP(recorder, httptest.NewRequest(method, path, strings.NewReader(body)))
	return recorder
}

func TestOneRequestCreatesAUserWithData(t *testing.T) {
	f := newFixture(t, fakegoogle.User{})

	f.sendControl(http.MethodPost, "/control/users", `{"email":"sam@example.com","taskLists":[{"tasks":[{"title":"Order toner"}]}]}`)

	var actual fakegoogle.User
	require.NoError(t, json.NewDecoder(f.sendControl(http.MethodGet, "/control/users/sam@example.com", "").Body).Decode(&actual))
	assert.Equal(t, "sam@example.com", actual.Calendars[0].Entry.Id)
	assert.Equal(t, "Order toner", actual.TaskLists[0].Tasks[0].Title)
}

func TestAnInvalidSeedNamesTheItem(t *testing.T) {
	f := newFixture(t, fakegoogle.User{})

	recorder := f.sendControl(http.MethodPost, "/control/users", `{"email":"sam@example.com","calendars":[{"events":[{}]}]}`)

	assert.Equal(t, http.StatusBadRequest, recorder.Code)
	assert.Contains(t, recorder.Body.String(), "calendars[0]: events[0]: Missing start time.")
}

func TestADeletedUserIsNotFound(t *testing.T) {
	f := newFixture(t, fakegoogle.User{})

	f.sendControl(http.MethodDelete, userPath, "")

	assert.Equal(t, http.StatusNotFound, f.sendControl(http.MethodGet, userPath, "").Code)
}

func TestAFaultFailsOnlyItsCountOfMatchingRequests(t *testing.T) {
	f := newFixture(t, fakegoogle.User{})
	f.sendControl(http.MethodPost, userPath+"/faults", `{"status":429,"count":2,"path":"/events"}`)

	requireResult(t, f.tasks.Tasklists.List().Do)
	assert.Equal(t, "429 rateLimitExceeded", getRefusal(t, f.events.List("primary").Do))
	assert.Equal(t, "429 rateLimitExceeded", getRefusal(t, f.events.List("primary").Do))
	requireResult(t, f.events.List("primary").Do)
}

func TestAFaultAfterTheWriteLosesOnlyTheResponse(t *testing.T) {
	f, service := newTaskFixture(t)
	require.NoError(t, f.google.AddFault(email, fakegoogle.Fault{AfterWrite: true}))

	_, err := service.Insert("home", &tasks.Task{Title: "Order toner"}).Do()

	require.Error(t, err)
	assert.Len(t, listTaskIDs(t, service.List("home")), 1)
}

func TestTheLogHoldsTheRequestBody(t *testing.T) {
	f, service := newTaskFixture(t)
	requireResult(t, service.Insert("home", &tasks.Task{Title: "Order toner"}).Do)

	requests, err := f.google.ListRequests(email)

	require.NoError(t, err)
	require.Len(t, requests, 1)
	assert.JSONEq(t, `{"title":"Order toner"}`, requests[0].Body)
}

func TestGlobalAndUserLatencyAddUp(t *testing.T) {
	f := newFixture(t, fakegoogle.User{})
	f.sendControl(http.MethodPut, "/control/settings", `{"latencyMs":30}`)
	f.sendControl(http.MethodPut, userPath+"/settings", `{"latencyMs":20}`)
	request := httptest.NewRequest(http.MethodGet, "/tasks/v1/users/@me/lists", nil)
	request.Header.Set("Authorization", "Bearer dev:"+email)

	synctest.Test(t, func(t *testing.T) {
		startedAt := time.Now()

		f.google.ServeHTTP(httptest.NewRecorder(), request)

		assert.Equal(t, 50*time.Millisecond, time.Since(startedAt))
	})
}
