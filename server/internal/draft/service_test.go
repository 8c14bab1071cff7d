package draft

import (
	"bytes"
	"encoding/json"
	"io"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"testing"
	"testing/synctest"
	"time"

	"github.com/openai/openai-go/v3/option"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daybraid/server/internal/apierror"
	"daybraid/server/internal/openapi"
)

// recordedRequest is a request that reached the AI service.
type recordedRequest struct {
	header http.Header
	body   string
}

// startService returns a Service whose AI endpoint is handler, and the requests that it receives.
func startService(t *testing.T, apiKey string, handler http.HandlerFunc) (*Service, chan recordedRequest) {
	t.Helper()
	requests := make(chan recordedRequest, 10)
	server := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		body, err := io.ReadAll(request.Body)
		assert.NoError(t, err)
		requests <- recordedRequest{header: request.Header, body: string(body)}
		writer.Header().Set("Content-Type", "application/json")
		handler(writer, request)
	}))
	t.Cleanup(server.Close)
	return NewService(Config{BaseURL: server.URL + "/v1", Model: "test-model", APIKey: apiKey}), requests
}

func respondWithMessage(message map[string]any) http.HandlerFunc {
	return func(writer http.ResponseWriter, _ *http.Request) {
		_ = json.NewEncoder(writer).Encode(map[string]any{"choices": []any{map[string]any{"message": message}}})
	}
}

func respondWithContent(content string) http.HandlerFunc {
	return respondWithMessage(map[string]any{"content": content})
}

func respondWithError(status int, body string) http.HandlerFunc {
	return func(writer http.ResponseWriter, _ *http.Request) {
		writer.WriteHeader(status)
		_, _ = io.WriteString(writer, body)
	}
}

// newRequest is sent on Tuesday, 12 January 2027, at 22:20 in New York.
func newRequest(text string) openapi.DraftRequest {
	now := time.Date(2027, time.January, 13, 3, 20, 0, 0, time.UTC)
	return openapi.DraftRequest{Text: text, Now: now, Timezone: "America/New_York"}
}

func TestAIRequestHoldsOnlyThePromptTheTextAndTheDateContext(t *testing.T) {
	service, requests := startService(t, "", respondWithContent("{}"))
	request := newRequest("Dentist Friday 3pm")
	groups := []openapi.Group{{ID: "7d2c0a52-6a51-4f0e-9d58-3f0c1e6b7a11", Name: "Secret merger"}}

	_, err := service.CreateDraft(t.Context(), request, groups)

	require.NoError(t, err)
	location, err := time.LoadLocation(request.Timezone)
	require.NoError(t, err)
	expected, err := json.Marshal(map[string]any{
		"model": "test-model",
		"messages": []map[string]string{
			{"role": "system", "content": buildPrompt(request.Now.In(location))},
			{"role": "user", "content": "Dentist Friday 3pm"},
		},
		"response_format": map[string]any{
			"type":        "json_schema",
			"json_schema": map[string]any{"name": "draft", "strict": true, "schema": answerSchema},
		},
	})
	require.NoError(t, err)
	assert.JSONEq(t, string(expected), (<-requests).body)
}

func TestPromptListsTheComingDaysInTheUsersZone(t *testing.T) {
	service, requests := startService(t, "", respondWithContent("{}"))

	_, err := service.CreateDraft(t.Context(), newRequest("Dentist"), nil)

	require.NoError(t, err)
	expected := `Local time: 2027-01-12T22:20:00-05:00\nTime zone: America/New_York\n\n` +
		`2027-01-12 Tuesday (today)\n2027-01-13 Wednesday (tomorrow)\n2027-01-14 Thursday\n`
	assert.Contains(t, (<-requests).body, expected)
}

func TestConfiguredKeyIsSent(t *testing.T) {
	service, requests := startService(t, "configured-key", respondWithContent("{}"))

	_, err := service.CreateDraft(t.Context(), newRequest("Dentist"), nil)

	require.NoError(t, err)
	assert.Equal(t, "Bearer configured-key", (<-requests).header.Get("Authorization"))
}

func TestOpenAIEnvironmentVariablesAreIgnored(t *testing.T) {
	t.Setenv("OPENAI_API_KEY", "ambient")
	t.Setenv("OPENAI_ORG_ID", "ambient")
	t.Setenv("OPENAI_CUSTOM_HEADERS", "X-Custom: ambient")
	service, requests := startService(t, "", respondWithContent("{}"))

	_, err := service.CreateDraft(t.Context(), newRequest("Dentist"), nil)

	require.NoError(t, err)
	header := (<-requests).header
	assert.Empty(t, header.Get("Authorization"))
	assert.Empty(t, header.Get("OpenAI-Organization"))
	assert.Empty(t, header.Get("X-Custom"))
}

func TestGroupNamedInTheTextIsSuggested(t *testing.T) {
	service, _ := startService(t, "", respondWithContent(`{"type":"task","title":"Slides"}`))
	groups := []openapi.Group{{ID: "launch-id", Name: "Launch"}}

	actual, err := service.CreateDraft(t.Context(), newRequest("Slides for launch"), groups)

	require.NoError(t, err)
	assert.Equal(t, "launch-id", actual.SuggestedGroupID.MustGet())
}

func TestRefusalGivesTheRawTextTask(t *testing.T) {
	refusal := map[string]any{"content": nil, "refusal": "I can't help with that."}
	service, _ := startService(t, "", respondWithMessage(refusal))

	actual, err := service.CreateDraft(t.Context(), newRequest("Dentist Friday"), nil)

	require.NoError(t, err)
	assert.Equal(t, openapi.DraftTypeTask, actual.Type)
	assert.Equal(t, "Dentist Friday", actual.Title)
}

var failingHandlers = map[string]http.HandlerFunc{
	"429":        respondWithError(http.StatusTooManyRequests, `{"error":{"message":"slow down"}}`),
	"503":        respondWithError(http.StatusServiceUnavailable, "<html>down</html>"),
	"no choices": respondWithError(http.StatusOK, `{"choices":[]}`),
}

func TestFailedAIRequestIsReportedAsUnavailable(t *testing.T) {
	for name, handler := range failingHandlers {
		service, _ := startService(t, "", handler)

		_, err := service.CreateDraft(t.Context(), newRequest("Dentist"), nil)

		assert.True(t, apierror.HasCode(err, openapi.ErrorCodeUpstreamUnavailable), name)
	}
}

func TestFailedAIRequestIsNotRetried(t *testing.T) {
	for name, handler := range failingHandlers {
		service, requests := startService(t, "", handler)

		_, err := service.CreateDraft(t.Context(), newRequest("Dentist"), nil)

		require.Error(t, err)
		assert.Len(t, requests, 1, name)
	}
}

// hangingClient answers no request, and opens no connection.
type hangingClient struct{}

func (hangingClient) Do(request *http.Request) (*http.Response, error) {
	<-request.Context().Done()
	return nil, request.Context().Err()
}

func TestHangingAIServiceFailsBeforeTheAppsTimeout(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		service := NewService(Config{BaseURL: "https://ai.example.com/v1"})
		service.completions.Options = append(service.completions.Options, option.WithHTTPClient(hangingClient{}))
		startedAt := time.Now()

		_, err := service.CreateDraft(t.Context(), newRequest("Dentist"), nil)

		assert.True(t, apierror.HasCode(err, openapi.ErrorCodeUpstreamUnavailable))
		assert.Equal(t, 13*time.Second, time.Since(startedAt))
	})
}

func TestErrorResponseThatQuotesTheTextIsNotLogged(t *testing.T) {
	var logs bytes.Buffer
	defer slog.SetDefault(slog.Default())
	slog.SetDefault(slog.New(slog.NewTextHandler(&logs, nil)))
	body := `{"error":{"message":"cannot process: Oncologist Friday"}}`
	service, _ := startService(t, "", respondWithError(http.StatusBadRequest, body))

	_, err := service.CreateDraft(t.Context(), newRequest("Oncologist Friday"), nil)

	require.Error(t, err)
	assert.Contains(t, logs.String(), "HTTP status 400")
	assert.NotContains(t, logs.String(), "Oncologist")
}

func TestInvalidRequestDoesNotReachTheAIService(t *testing.T) {
	testCases := map[string]openapi.DraftRequest{
		"blank text":   {Text: " \n", Timezone: "UTC"},
		"unknown zone": {Text: "Dentist", Timezone: "Mars/Olympus"},
	}
	for name, request := range testCases {
		t.Run(name, func(t *testing.T) {
			service, requests := startService(t, "", respondWithContent("{}"))

			_, err := service.CreateDraft(t.Context(), request, nil)

			assert.True(t, apierror.HasCode(err, openapi.ErrorCodeRequestInvalid))
			assert.Empty(t, requests)
		})
	}
}
