package testserver

import (
	"bytes"
	"io"
	"mime/multipart"
	"net/http"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"daybraid/server/internal/google"
	"daybraid/server/internal/openapi"
)

var allDayTime = openapi.EventTime{AllDay: true, Start: "2027-01-15", End: "2027-01-16"}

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

// NewEventCreate returns the body of POST /ops that creates an all-day event with title.
func NewEventCreate(accountID, sourceID, title string) openapi.OperationsRequest {
	return openapi.OperationsRequest{AccountID: accountID, Operations: []openapi.Operation{{
		ID:       uuid.NewString(),
		Type:     openapi.OperationTypeCreate,
		SourceID: sourceID,
		RemoteID: strings.ReplaceAll(uuid.NewString(), "-", ""),
		Changes:  openapi.ItemFields{Title: &title, Time: new(allDayTime)},
	}}}
}

// NewImportRequest returns the body of POST /imports that adds one all-day event.
func NewImportRequest(accountID, sourceID string) openapi.ImportRequest {
	event := openapi.ImportEvent{UID: "ticket", Time: allDayTime, Recurrence: []string{}}
	return openapi.ImportRequest{AccountID: accountID, SourceID: sourceID, Events: []openapi.ImportEvent{event}}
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

// UploadFile posts content to /imports/preview as a file with fileName.
func (c *Client) UploadFile(fileName, content, timezone string) Response {
	c.t.Helper()
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	file, err := form.CreateFormFile("file", fileName)
	require.NoError(c.t, err)
	_, err = io.WriteString(file, content)
	require.NoError(c.t, err)
	require.NoError(c.t, form.WriteField("timezone", timezone))
	require.NoError(c.t, form.Close())
	return c.Send(c.NewRequest(http.MethodPost, "/imports/preview", form.FormDataContentType(), &body))
}
