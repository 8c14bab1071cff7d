package api_test

import (
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daybraid/server/dev/testserver"
	"daybraid/server/internal/openapi"
)

const (
	workEmail     = "work@example.com"
	personalEmail = "personal@example.com"
)

var allDayTime = openapi.EventTime{AllDay: true, Start: "2027-01-15", End: "2027-01-16"}

func getCalendarID(client *testserver.Client, accountID string) string {
	sources := testserver.Decode[openapi.SyncResponse](client.Sync(accountID)).Sources
	return sources[slices.IndexFunc(sources, func(source openapi.Source) bool { return source.Kind == openapi.SourceKindCalendar })].ID
}

func newEventCreate(accountID, calendarID, title string) openapi.OperationsRequest {
	return openapi.OperationsRequest{AccountID: accountID, Operations: []openapi.Operation{{
		ID:       "11111111-1111-4111-8111-111111111111",
		Type:     openapi.OperationTypeCreate,
		SourceID: calendarID,
		RemoteID: "11111111111141118111111111111111",
		Changes:  openapi.ItemFields{Title: &title, Time: &allDayTime},
	}}}
}

// newAccountRequests returns a valid body for each route that reaches Google, keyed by path.
func newAccountRequests(accountID, calendarID string) map[string]any {
	return map[string]any{
		"/sync": openapi.SyncRequest{AccountID: accountID, Today: "2027-01-10", Sources: []openapi.SourceCursor{{ID: calendarID}}},
		"/events/range": openapi.EventRangeRequest{
			AccountID: accountID,
			SourceIds: []string{calendarID},
			Range:     openapi.DateRange{Start: "2027-01-01", End: "2027-02-01"},
		},
		"/ops": newEventCreate(accountID, calendarID, "Dentist"),
		"/imports": openapi.ImportRequest{
			AccountID: accountID,
			SourceID:  calendarID,
			Events:    []openapi.ImportEvent{{UID: "ticket", Time: allDayTime, Recurrence: []string{}}},
		},
	}
}

func TestEveryRouteThatTheContractSecuresRequiresASession(t *testing.T) {
	t.Parallel()
	client := testserver.Start(t).NewClient()
	spec, err := openapi.GetSpec()
	require.NoError(t, err)

	for path, pathItem := range spec.Paths.Map() {
		for method, operation := range pathItem.Operations() {
			if inheritsSessionSecurity := operation.Security == nil; inheritsSessionSecurity {
				actual := client.SendJSON(method, strings.ReplaceAll(path, "{accountId}", strings.Repeat("a", 32)), nil)

				assert.Equal(t, http.StatusUnauthorized, actual.Status, "%s %s", method, path)
			}
		}
	}
}

func TestHeadRequestRequiresASession(t *testing.T) {
	t.Parallel()

	actual := testserver.Start(t).NewClient().SendJSON(http.MethodHead, "/groups", nil)

	assert.Equal(t, http.StatusUnauthorized, actual.Status)
}

func TestSessionReachesItsOwnAccountOnEveryRoute(t *testing.T) {
	t.Parallel()
	client, accountID := testserver.Start(t).SignIn(workEmail)

	for path, body := range newAccountRequests(accountID, getCalendarID(client, accountID)) {
		assert.Equal(t, http.StatusOK, client.SendJSON(http.MethodPost, path, body).Status, path)
	}
}

func TestSessionCannotReachAnotherSessionsAccountOnAnyRoute(t *testing.T) {
	t.Parallel()
	api := testserver.Start(t)
	owner, _ := api.SignIn(workEmail)
	personalID := owner.Connect(personalEmail).AccountID
	requests := newAccountRequests(personalID, getCalendarID(owner, personalID))
	workOnlyPhone, _ := api.SignIn(workEmail)
	require.NoError(t, api.Google.ClearRequests(personalEmail))

	for path, body := range requests {
		workOnlyPhone.SendJSON(http.MethodPost, path, body).RequireError(http.StatusUnauthorized, openapi.ErrorCodeAccountNeedsReauth)
	}

	googleRequests, err := api.Google.ListRequests(personalEmail)
	require.NoError(t, err)
	assert.Empty(t, googleRequests)
}

func TestAnotherAccountsSourceIDDoesNotReachThatAccount(t *testing.T) {
	t.Parallel()
	api := testserver.Start(t)
	owner, personalID := api.SignIn(personalEmail)
	personalCalendarID := getCalendarID(owner, personalID)
	client, workID := api.SignIn(workEmail)
	require.NoError(t, api.Google.ClearRequests(personalEmail))

	for path, body := range newAccountRequests(workID, personalCalendarID) {
		client.SendJSON(http.MethodPost, path, body)
	}

	googleRequests, err := api.Google.ListRequests(personalEmail)
	require.NoError(t, err)
	assert.Empty(t, googleRequests)
}

func TestSessionCannotDisconnectAnotherSessionsAccount(t *testing.T) {
	t.Parallel()
	api := testserver.Start(t)
	owner, personalID := api.SignIn(personalEmail)
	client, _ := api.SignIn(workEmail)

	client.SendJSON(http.MethodDelete, "/accounts/"+personalID, nil)

	assert.Equal(t, http.StatusOK, owner.Sync(personalID).Status)
}

func TestGroupAssignedByAnOperationIsVisibleOnlyThroughThatAccount(t *testing.T) {
	t.Parallel()
	api := testserver.Start(t)
	owner, _ := api.SignIn(workEmail)
	personalID := owner.Connect(personalEmail).AccountID
	group := openapi.Group{ID: "22222222-2222-4222-8222-222222222222", Name: "Job search", Color: "#336699"}
	owner.SendJSON(http.MethodPut, "/groups", openapi.SaveGroupsRequest{Groups: []openapi.Group{group}})
	create := newEventCreate(personalID, getCalendarID(owner, personalID), "Interview")
	create.Operations[0].Changes.GroupID.Set(group.ID)

	owner.SendJSON(http.MethodPost, "/ops", create)

	personalPhone, _ := api.SignIn(personalEmail)
	workPhone, _ := api.SignIn(workEmail)
	assert.Equal(t, []openapi.Group{group}, testserver.Decode[openapi.GroupList](personalPhone.SendJSON(http.MethodGet, "/groups", nil)).Groups)
	assert.JSONEq(t, `{"groups":[]}`, string(workPhone.SendJSON(http.MethodGet, "/groups", nil).Body))
}
