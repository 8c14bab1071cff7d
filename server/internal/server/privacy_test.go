package server_test

import (
	"bytes"
	"context"
	"encoding/hex"
	"encoding/json"
	"io"
	"log/slog"
	"mime/multipart"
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

type transportFunc func(*http.Request) (*http.Response, error)

func (f transportFunc) RoundTrip(request *http.Request) (*http.Response, error) { return f(request) }

func observeResponses(base http.RoundTripper, observe func(*http.Response)) http.RoundTripper {
	return transportFunc(func(request *http.Request) (*http.Response, error) {
		response, err := base.RoundTrip(request)
		if err == nil {
			observe(response)
		}
		return response, err
	})
}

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

// captureDefaultLogger sends the records of slog's default logger to api. Its test cannot be parallel.
func captureDefaultLogger(t *testing.T, api *testserver.Server) {
	previous := slog.Default()
	slog.SetDefault(api.Logger)
	t.Cleanup(func() { slog.SetDefault(previous) })
}

func importCalendarFile(t *testing.T, client *testserver.Client, accountID string) {
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	require.NoError(t, form.WriteField("timezone", "UTC"))
	file, err := form.CreateFormFile("file", privateText+".ics")
	require.NoError(t, err)
	_, err = io.WriteString(file, calendarFile)
	require.NoError(t, err)
	require.NoError(t, form.Close())

	preview := testserver.Decode[openapi.ImportPreview](client.Send(client.NewRequest(http.MethodPost, "/imports/preview", form.FormDataContentType(), &body)))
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
	channelToken := listChannels(t, api)[0].Token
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

func TestRecordFromAServiceHasTheRequestID(t *testing.T) {
	api := testserver.Start(t)
	captureDefaultLogger(t, api)
	client, _ := api.SignIn(email)

	requestID := createDraft(client, "Pay rent").Header.Get("X-Request-ID")

	assert.Contains(t, api.GetLogs(), `"msg":"AI request failed","request_id":"`+requestID+`"`)
}
