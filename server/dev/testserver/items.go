package testserver

import (
	"net/http"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"daybraid/server/internal/google"
	"daybraid/server/internal/openapi"
)

// GetTaskListSourceID returns the source id of the default task list of email.
func (s *Server) GetTaskListSourceID(email, accountID string) string {
	s.t.Helper()
	user, err := s.Google.GetUser(email)
	require.NoError(s.t, err)
	return google.Source{AccountID: accountID, Kind: openapi.SourceKindTasklist, RemoteID: user.TaskLists[0].List.Id}.ID()
}

// GetCalendarSourceID returns the source id of the primary calendar of email.
func GetCalendarSourceID(email, accountID string) string {
	return google.Source{AccountID: accountID, Kind: openapi.SourceKindCalendar, RemoteID: email}.ID()
}

// NewTaskCreate returns the body of POST /ops that creates a task with changes.
func NewTaskCreate(accountID, sourceID string, changes map[string]any) map[string]any {
	operation := map[string]any{"id": uuid.NewString(), "type": "create", "sourceId": sourceID, "changes": changes}
	return map[string]any{"accountId": accountID, "operations": []any{operation}}
}

// CreateTask creates a task with changes in the default list of email.
func (c *Client) CreateTask(email, accountID string, changes map[string]any) {
	c.t.Helper()
	request := NewTaskCreate(accountID, c.server.GetTaskListSourceID(email, accountID), changes)
	response := Decode[openapi.OperationsResponse](c.SendJSON(http.MethodPost, "/ops", request))
	require.Equal(c.t, openapi.OperationStatusOk, response.Results[0].Status)
}

// SyncFully syncs the account's default sources to their last pages, as a phone does.
func (c *Client) SyncFully(accountID string) {
	c.t.Helper()
	response := Decode[openapi.SyncResponse](c.Sync(accountID))
	for {
		request := openapi.SyncRequest{AccountID: accountID, Today: time.Now().Format(time.DateOnly)}
		for _, page := range response.Pages {
			if page.HasMore {
				request.Sources = append(request.Sources, openapi.SourceCursor{ID: page.SourceID, SyncToken: page.SyncToken})
			}
		}
		if len(request.Sources) == 0 {
			return
		}
		response = Decode[openapi.SyncResponse](c.SendJSON(http.MethodPost, "/sync", request))
	}
}
