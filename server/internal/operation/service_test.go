package operation_test

import (
	"context"
	"net/http"
	"testing"
	"time"

	"github.com/oapi-codegen/nullable"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"google.golang.org/api/calendar/v3"
	"google.golang.org/api/tasks/v1"

	"daybraid/server/dev/fakegoogle"
	"daybraid/server/dev/testaccount"
	"daybraid/server/dev/testdatabase"
	"daybraid/server/dev/testserver"
	"daybraid/server/internal/apierror"
	"daybraid/server/internal/google"
	"daybraid/server/internal/openapi"
	"daybraid/server/internal/operation"
)

const (
	operationID      = "aaaaaaaa-bbbb-4ccc-8ddd-eeeeeeeeeeee"
	groupID          = "11111111-2222-4333-8444-555555555555"
	sharedCalendarID = "club@group.calendar.google.com"
)

var (
	primarySourceID  = testaccount.PrimarySourceID
	taskListSourceID = testaccount.TaskListSourceID
	sharedSourceID   = testaccount.BuildCalendarSourceID(sharedCalendarID)

	groupChange = openapi.ItemFields{GroupID: nullable.NewNullableWithValue(groupID)}
)

func buildUpdate(sourceID, remoteID string, changes openapi.ItemFields) openapi.Operation {
	return openapi.Operation{Type: "update", SourceID: sourceID, RemoteID: remoteID, Changes: changes}
}

func buildTitleChange(title string) openapi.ItemFields {
	return openapi.ItemFields{Title: &title}
}

func createWithReadOnlyEvent(t *testing.T) *testaccount.Account {
	t.Helper()
	return testaccount.Create(t, fakegoogle.User{Calendars: []fakegoogle.Calendar{
		{Entry: &calendar.CalendarListEntry{Primary: true}, Events: []*calendar.Event{buildEvent()}},
		{Entry: &calendar.CalendarListEntry{Id: sharedCalendarID, AccessRole: "reader"}, Events: []*calendar.Event{buildEvent()}},
	}})
}

func TestARejectedOperationDoesNotBlockARateLimitedOne(t *testing.T) {
	account := createWithReadOnlyEvent(t)
	account.AddFault(fakegoogle.Fault{Status: 403, Reason: "rateLimitExceeded", Method: http.MethodPatch})

	results := account.ApplyAll(buildUpdate(sharedSourceID, "event1", buildTitleChange("A")), buildUpdate(primarySourceID, "event1", buildTitleChange("B")))

	assert.Equal(t, openapi.RejectionReasonForbidden, results[0].Reason)
	assert.Equal(t, openapi.OperationStatusOk, results[1].Status)
}

func TestALongRetryAfterIsPassedToThePhone(t *testing.T) {
	account := testaccount.CreateWithTasks(t, &tasks.Task{Id: "task1"})
	account.AddFault(fakegoogle.Fault{Status: 429, RetryAfterSeconds: 30})
	update := buildUpdate(taskListSourceID, "task1", buildTitleChange("A"))
	update.ID = operationID

	assert.Equal(t, openapi.OperationResult{OperationID: operationID, Status: "retry", RetryAfterSeconds: 30}, account.Apply(update))
}

func TestASourceOfAnotherAccountIsRejected(t *testing.T) {
	account := testaccount.CreateWithTasks(t, &tasks.Task{Id: "task1"})
	foreign := google.Source{AccountID: "ffffffffffffffffffffffffffffffff", Kind: "tasklist", RemoteID: testaccount.TaskListID}

	result := account.Apply(buildUpdate(foreign.ID(), "task1", buildTitleChange("A")))

	assert.Equal(t, openapi.RejectionReasonSourceNotFound, result.Reason)
}

func TestARepeatedOperationIDInOneRequestIsRefused(t *testing.T) {
	account := testaccount.CreateWithTasks(t)
	request := openapi.OperationsRequest{Operations: []openapi.Operation{buildTaskCreate(), buildTaskCreate()}}

	_, err := account.Operations.Apply(t.Context(), account.Connection, request)

	assert.True(t, apierror.HasCode(err, openapi.ErrorCodeRequestInvalid))
}

func TestAReplayUndoesNoLaterEdit(t *testing.T) {
	account := testaccount.CreateWithTasks(t, &tasks.Task{Id: "task1", Title: "Original"})
	first := buildUpdate(taskListSourceID, "task1", buildTitleChange("Renamed"))
	first.ID, first.Base = operationID, buildTitleChange("Original")
	account.Apply(first)
	account.Apply(buildUpdate(taskListSourceID, "task1", buildTitleChange("Original")))

	result := account.Apply(first)

	assert.Equal(t, openapi.OperationStatusOk, result.Status)
	assert.Equal(t, "Original", result.Task.Title)
}

// blockingTransport holds inserts until release is closed.
type blockingTransport struct {
	base             http.RoundTripper
	reached, release chan struct{}
}

func (b blockingTransport) RoundTrip(request *http.Request) (*http.Response, error) {
	if request.Method == http.MethodPost {
		close(b.reached)
		<-b.release
	}
	return b.base.RoundTrip(request)
}

// startSlowCreate sends a task create whose request ends while its insert is held until release.
func startSlowCreate(t *testing.T, account *testaccount.Account) (result openapi.OperationResult, release func()) {
	t.Helper()
	transport := blockingTransport{account.Connection.HTTPClient.Transport, make(chan struct{}), make(chan struct{})}
	connection := account.Connection
	connection.HTTPClient = &http.Client{Transport: transport}
	ctx, cancel := context.WithCancel(t.Context())
	defer cancel()
	go func() {
		<-transport.reached
		cancel()
	}()
	response, err := account.Operations.Apply(ctx, connection, openapi.OperationsRequest{Operations: []openapi.Operation{buildTaskCreate()}})
	require.NoError(t, err)
	return response.Results[0], func() {
		close(transport.release)
		testserver.WaitUntil(t, "the create answers ok", func() bool { return account.Apply(buildTaskCreate()).Status == "ok" })
	}
}

func TestAnOperationThatOutlastsItsRequestAnswersRetry(t *testing.T) {
	account := testaccount.CreateWithTasks(t)

	result, release := startSlowCreate(t, account)
	release()

	assert.Equal(t, openapi.OperationStatusRetry, result.Status)
}

func TestAnOperationThatOutlastsItsRequestIsAppliedOnce(t *testing.T) {
	account := testaccount.CreateWithTasks(t)

	_, release := startSlowCreate(t, account)
	release()

	assert.Len(t, account.PullSource(taskListSourceID, "").Tasks, 1)
}

func TestAnotherReplicaAnswersRetryWhileTheFirstTryRuns(t *testing.T) {
	account := testaccount.CreateWithTasks(t)
	_, release := startSlowCreate(t, account)
	defer release()
	account.Operations = operation.NewService(account.Clients, account.Store, account.Groups)

	assert.Equal(t, openapi.OperationStatusRetry, account.Apply(buildTaskCreate()).Status)
}

func TestAssigningAGroupGrantsItToOtherSessionsOfTheAccount(t *testing.T) {
	account := testaccount.CreateWithTasks(t, &tasks.Task{Id: "task1"})
	launch := openapi.Group{ID: groupID, Name: "Launch", Color: "#336699", CreatedAt: time.Now(), UpdatedAt: time.Now()}
	require.NoError(t, account.Groups.SaveGroups(t.Context(), account.Connection.SessionID, []openapi.Group{launch}))

	account.Apply(buildUpdate(taskListSourceID, "task1", groupChange))

	groups, err := account.Groups.ListGroups(t.Context(), testdatabase.CreateSession(t, account.Store, testaccount.ID))
	require.NoError(t, err)
	assert.Len(t, groups, 1)
}

func TestOperationsQueuedDuringARevocationAreAppliedOnceAfterReconnecting(t *testing.T) {
	server := testserver.Start(t)
	user, err := server.Google.CreateUser(fakegoogle.User{Email: testaccount.Email})
	require.NoError(t, err)
	client := server.NewClient()
	accountID := client.Connect(testaccount.Email).AccountID
	create := buildTaskCreate()
	create.SourceID = google.Source{AccountID: accountID, Kind: "tasklist", RemoteID: user.TaskLists[0].List.Id}.ID()
	request := openapi.OperationsRequest{AccountID: accountID, Operations: []openapi.Operation{create}}
	require.NoError(t, server.Google.RevokeAccess(testaccount.Email))
	client.SendJSON(http.MethodPost, "/ops", request).RequireError(http.StatusUnauthorized, openapi.ErrorCodeAccountNeedsReauth)
	client.Connect(testaccount.Email)

	client.SendJSON(http.MethodPost, "/ops", request)

	user, err = server.Google.GetUser(testaccount.Email)
	require.NoError(t, err)
	assert.Len(t, user.TaskLists[0].Tasks, 1)
}
