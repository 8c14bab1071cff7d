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

const calendarFile = "BEGIN:VCALENDAR\r\nVERSION:2.0\r\nBEGIN:VEVENT\r\nUID:ticket\r\nSUMMARY:Concert\r\n" +
	"DTSTART:20270115T190000Z\r\nDTEND:20270115T210000Z\r\nEND:VEVENT\r\nEND:VCALENDAR\r\n"

func TestInvalidBodyIsRefusedWithItsCause(t *testing.T) {
	t.Parallel()
	client, _ := testserver.Start(t).SignIn(workEmail)
	const dateContext = `"now":"2027-01-10T09:00:00Z","timezone":"UTC"`

	for body, expectedCause := range map[string]string{
		`{"text":"Dentist","events":[],` + dateContext + `}`:              `"events" is unsupported`,
		`{"text":"Dentist","TEXT":"Other",` + dateContext + `}`:           `"TEXT" is unsupported`,
		`{"text":"` + strings.Repeat("a", 501) + `",` + dateContext + `}`: "/text: maximum string length is 500",
		`{` + dateContext + `}`:                                           `"text" is missing`,
		`{"text":`:                                                        "failed to decode request body",
	} {
		response := client.Send(client.NewRequest(http.MethodPost, "/drafts", "application/json", strings.NewReader(body)))

		assert.Contains(t, response.RequireError(http.StatusBadRequest, openapi.ErrorCodeRequestInvalid).Message, expectedCause)
	}
}

func TestMalformedPathParameterIsRefused(t *testing.T) {
	t.Parallel()
	client, _ := testserver.Start(t).SignIn(workEmail)

	client.SendJSON(http.MethodDelete, "/accounts/work", nil).RequireError(http.StatusBadRequest, openapi.ErrorCodeRequestInvalid)
}

func TestCompressedBodyIsRefused(t *testing.T) {
	t.Parallel()
	client, _ := testserver.Start(t).SignIn(workEmail)
	request := client.NewRequest(http.MethodPut, "/groups", "application/json", strings.NewReader(`{"groups":[]}`))
	request.Header.Set("Content-Encoding", "gzip")

	actual := client.Send(request).RequireError(http.StatusBadRequest, openapi.ErrorCodeRequestInvalid)

	assert.Equal(t, "Content-Encoding is not supported", actual.Message)
}

func TestFileLargerThanTheJSONLimitIsPreviewed(t *testing.T) {
	t.Parallel()
	client, _ := testserver.Start(t).SignIn(workEmail)
	padding := strings.Repeat("X-PADDING:"+strings.Repeat("a", 1<<10)+"\r\n", 3<<10)
	content := strings.Replace(calendarFile, "BEGIN:VEVENT", padding+"BEGIN:VEVENT", 1)

	actual := testserver.Decode[openapi.ImportPreview](client.UploadFile("ticket.ics", content, "UTC"))

	require.Len(t, actual.Events, 1)
	assert.Equal(t, "Concert", actual.Events[0].Title)
}

func TestUploadWithoutATimezoneIsRefused(t *testing.T) {
	t.Parallel()
	client, _ := testserver.Start(t).SignIn(workEmail)

	client.UploadFile("ticket.ics", calendarFile, "").RequireError(http.StatusBadRequest, openapi.ErrorCodeRequestInvalid)
}
