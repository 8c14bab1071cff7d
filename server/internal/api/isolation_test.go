package api_test

import (
	"net/http"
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

// newAccountRequests returns a valid body for each route that reaches Google, keyed by path.
func newAccountRequests(accountID, sourceID string) map[string]any {
	return map[string]any{
		"/sync": openapi.SyncRequest{AccountID: accountID, Today: "2027-01-10", Sources: []openapi.SourceCursor{{ID: sourceID}}},
		"/events/range": openapi.EventRangeRequest{
			AccountID: accountID,
			SourceIds: []string{sourceID},
			Range:     openapi.DateRange{Start: "2027-01-01", End: "2027-02-01"},
		},
		"/ops":     testserver.NewEventCreate(accountID, sourceID, "Dentist"),
		"/imports": testserver.NewImportRequest(accountID, sourceID),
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

	for path, body := range newAccountRequests(accountID, testserver.GetCalendarSourceID(workEmail, accountID)) {
		assert.Equal(t, http.StatusOK, client.SendJSON(http.MethodPost, path, body).Status, path)
	}
}

func TestSessionCannotReachAnotherSessionsAccountOnAnyRoute(t *testing.T) {
	t.Parallel()
	api := testserver.Start(t)
	owner, _ := api.SignIn(workEmail)
	personalID := owner.Connect(personalEmail).AccountID
	requests := newAccountRequests(personalID, testserver.GetCalendarSourceID(personalEmail, personalID))
	workOnlyPhone, _ := api.SignIn(workEmail)
	require.NoError(t, api.Google.ClearRequests(personalEmail))

	for path, body := range requests {
		workOnlyPhone.SendJSON(http.MethodPost, path, body).RequireError(http.StatusUnauthorized, openapi.ErrorCodeAccountNeedsReauth)
	}

	assert.Empty(t, api.ListGoogleRequests(personalEmail))
}

func TestAnotherAccountsSourceIDDoesNotReachThatAccount(t *testing.T) {
	t.Parallel()
	api := testserver.Start(t)
	_, personalID := api.SignIn(personalEmail)
	personalSourceID := testserver.GetCalendarSourceID(personalEmail, personalID)
	client, workID := api.SignIn(workEmail)
	require.NoError(t, api.Google.ClearRequests(personalEmail))

	for path, body := range newAccountRequests(workID, personalSourceID) {
		client.SendJSON(http.MethodPost, path, body)
	}

	assert.Empty(t, api.ListGoogleRequests(personalEmail))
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
	create := testserver.NewEventCreate(personalID, testserver.GetCalendarSourceID(personalEmail, personalID), "Interview")
	create.Operations[0].Changes.GroupID.Set(group.ID)

	owner.SendJSON(http.MethodPost, "/ops", create)

	personalPhone, _ := api.SignIn(personalEmail)
	workPhone, _ := api.SignIn(workEmail)
	assert.Equal(t, []openapi.Group{group}, testserver.Decode[openapi.GroupList](personalPhone.SendJSON(http.MethodGet, "/groups", nil)).Groups)
	assert.JSONEq(t, `{"groups":[]}`, string(workPhone.SendJSON(http.MethodGet, "/groups", nil).Body))
}
