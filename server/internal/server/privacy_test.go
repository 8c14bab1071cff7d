package server_test

import (
	"bytes"
	"context"
	"encoding/hex"
	"encoding/json"
	"io"
	"net/http"
	"strings"
	"sync"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"google.golang.org/api/calendar/v3"

	"daybraid/server/dev/fakegoogle"
	"daybraid/server/dev/testserver"
	"daybraid/server/internal/mail"
	"daybraid/server/internal/openapi"
	"daybraid/server/internal/server"
)

// privateText is in every title, note and typed sentence of the flow.
const privateText = "Confidential"

const calendarFile = "BEGIN:VCALENDAR\r\nVERSION:2.0\r\nBEGIN:VEVENT\r\nUID:ticket\r\nDTSTART:20270115T190000Z\r\n" +
	"SUMMARY:" + privateText + "\r\nEND:VEVENT\r\nEND:VCALENDAR\r\n"

// tokenRecorder collects the tokens that Google issues.
type tokenRecorder struct {
	mutex  sync.Mutex
	tokens []string
}

func (r *tokenRecorder) record(response *http.Response) {
	if response.Request.URL.Path != fakegoogle.TokenPath {
		return
	}
	var body bytes.Buffer
	var fields map[string]any
	_ = json.NewDecoder(io.TeeReader(response.Body, &body)).Decode(&fields)
	_ = response.Body.Close()
	response.Body = io.NopCloser(&body)

	r.mutex.Lock()
	defer r.mutex.Unlock()
	for name, value := range fields {
		if strings.HasSuffix(name, "_token") {
			r.tokens = append(r.tokens, value.(string))
		}
	}
}

func importCalendarFile(t *testing.T, client *testserver.Client, accountID string) {
	preview := testserver.Decode[openapi.ImportPreview](client.UploadFile(privateText+".ics", calendarFile, "UTC"))
	request := openapi.ImportRequest{AccountID: accountID, SourceID: testserver.GetCalendarSourceID(email, accountID), Events: preview.Events}
	response := testserver.Decode[openapi.ImportResponse](client.SendJSON(http.MethodPost, "/imports", request))
	require.Equal(t, openapi.ImportStatusImported, response.Results[0].Status)
}

func dumpDatabase(t *testing.T, connection *pgx.Conn) string {
	rows, err := connection.Query(t.Context(), "SELECT tablename FROM pg_tables WHERE schemaname = 'public'")
	require.NoError(t, err)
	tables, err := pgx.CollectRows(rows, pgx.RowTo[string])
	require.NoError(t, err)
	var dump strings.Builder
	for _, table := range tables {
		_, err := connection.PgConn().CopyTo(t.Context(), &dump, "COPY "+pgx.Identifier{table}.Sanitize()+" TO STDOUT")
		require.NoError(t, err)
	}
	return dump.String()
}

func TestFullFlowLeavesNoContentOrPlainTokenInTheLogsOrTheDatabase(t *testing.T) {
	var recorder tokenRecorder
	mailbox := make(chan mail.Message, 1)
	options := newOptions(t)
	options.EditDependencies = func(dependencies *server.Dependencies) {
		dependencies.GoogleTransport = observeResponses(dependencies.GoogleTransport, recorder.record)
		dependencies.SendMail = func(_ context.Context, message mail.Message) error {
			mailbox <- message
			return nil
		}
	}
	api := testserver.StartWithOptions(t, options)
	captureDefaultLogger(t, api)
	event := &calendar.Event{Summary: privateText, Start: &calendar.EventDateTime{Date: "2027-01-15"}, End: &calendar.EventDateTime{Date: "2027-01-16"}}
	_, err := api.Google.CreateUser(fakegoogle.User{Email: email, Calendars: []fakegoogle.Calendar{
		{Entry: &calendar.CalendarListEntry{Primary: true}, Events: []*calendar.Event{event}},
	}})
	require.NoError(t, err)

	client, accountID := api.SignIn(email)
	socket := api.OpenSocket(client)
	client.SyncFully(accountID)
	socket.Receive()
	channelToken := api.ListChannels(email)[0].Token
	require.NoError(t, api.Google.ExpireAccessTokens(email))
	testserver.Decode[openapi.Draft](createDraft(client, privateText))
	client.CreateTask(email, accountID, map[string]any{"title": privateText, "notes": privateText})
	importCalendarFile(t, client, accountID)
	require.NoError(t, api.Google.AddFault(email, fakegoogle.Fault{Status: http.StatusInternalServerError, Method: http.MethodPost, Path: "/tasks"}))
	client.SendJSON(http.MethodPost, "/ops", testserver.NewTaskCreate(accountID, api.GetTaskListSourceID(email, accountID), map[string]any{"title": privateText}))
	client.SendJSON(http.MethodPost, "/ops", map[string]string{privateText: privateText})
	dump := dumpDatabase(t, api.ConnectToDatabase())
	require.NoError(t, api.Google.RevokeAccess(email))
	client.Sync(accountID)
	testserver.WaitUntil(t, "the mail is sent", func() bool { return len(mailbox) == 1 })
	client.SendJSON(http.MethodDelete, "/session", nil)
	api.Stop()

	logs := api.GetLogs()
	require.Contains(t, logs, "operation deferred")
	require.Contains(t, dump, accountID)
	require.GreaterOrEqual(t, len(recorder.tokens), 4)
	assert.NotContains(t, logs, email)
	for _, secret := range append(recorder.tokens, privateText, client.SessionToken, channelToken) {
		assert.NotContains(t, logs, secret)
		assert.NotContains(t, dump, secret)
		assert.NotContains(t, dump, hex.EncodeToString([]byte(secret)), "a bytea column holds %s", secret)
	}
}
