package testaccount

import (
	"cmp"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"daybraid/server/internal/openapi"
)

const maxPageCount = 100

// Pull is the union of consecutive pages of one source.
type Pull struct {
	Events           map[string]openapi.RemoteEvent
	Tasks            map[string]openapi.RemoteTask
	DeletedRemoteIDs []string
	// IsFull reports that a full listing ended. Events and Tasks then hold only its pages.
	IsFull bool
	Token  string
}

// SendSync sends request with the account's id and Today, and requires a response.
func (a *Account) SendSync(request openapi.SyncRequest) openapi.SyncResponse {
	a.t.Helper()
	request.AccountID, request.Today = ID, a.Today
	response, err := a.Sync.Sync(a.t.Context(), a.Connection, request)
	require.NoError(a.t, err)
	return response
}

// ReadPage returns the page of a source that follows token.
func (a *Account) ReadPage(sourceID, token string) openapi.SourcePage {
	a.t.Helper()
	return a.SendSync(openapi.SyncRequest{Sources: []openapi.SourceCursor{{ID: sourceID, SyncToken: token}}}).Pages[0]
}

// PullSource reads pages from token until none follows, as a phone does.
func (a *Account) PullSource(sourceID, token string) Pull {
	a.t.Helper()
	pull := Pull{Events: map[string]openapi.RemoteEvent{}, Tasks: map[string]openapi.RemoteTask{}, Token: token}
	for range maxPageCount {
		page := a.ReadPage(sourceID, pull.Token)
		require.Empty(a.t, page.Error)
		if page.StartsFullSync {
			clear(pull.Events)
			clear(pull.Tasks)
		}
		for _, event := range page.Events {
			pull.Events[event.RemoteID] = event
		}
		for _, task := range page.Tasks {
			pull.Tasks[task.RemoteID] = task
		}
		pull.DeletedRemoteIDs = append(pull.DeletedRemoteIDs, page.DeletedRemoteIds...)
		pull.IsFull, pull.Token = page.EndsFullSync, page.SyncToken
		if !page.HasMore {
			return pull
		}
	}
	require.FailNow(a.t, "the source still has more pages", "page count: %d", maxPageCount)
	return pull
}

// Apply sends one operation and returns its result.
func (a *Account) Apply(operation openapi.Operation) openapi.OperationResult {
	a.t.Helper()
	return a.ApplyAll(operation)[0]
}

// ApplyAll sends operations in one request. Those without an id get a new one.
func (a *Account) ApplyAll(operations ...openapi.Operation) []openapi.OperationResult {
	a.t.Helper()
	for index := range operations {
		operations[index].ID = cmp.Or(operations[index].ID, uuid.NewString())
	}
	request := openapi.OperationsRequest{AccountID: ID, Operations: operations}
	response, err := a.Operations.Apply(a.t.Context(), a.Connection, request)
	require.NoError(a.t, err)
	return response.Results
}
