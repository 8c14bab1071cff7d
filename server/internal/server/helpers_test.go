package server_test

import (
	"io"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"testing"
	"time"

	"daybraid/server/dev/testserver"
	"daybraid/server/internal/openapi"
)

const email = "work@example.com"

// newOptions turns on push, and an AI service whose every draft is a task titled "Confidential".
func newOptions(t *testing.T) testserver.Options {
	aiService := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, _ *http.Request) {
		writer.Header().Set("Content-Type", "application/json")
		_, _ = io.WriteString(writer, `{"choices":[{"message":{"content":"{\"type\":\"task\",\"title\":\"Confidential\"}"}}]}`)
	}))
	t.Cleanup(aiService.Close)
	return testserver.Options{
		UsesRedisProxy: true,
		Environment:    map[string]string{"GOOGLE_PUSH_ENABLED": "true", "AI_BASE_URL": aiService.URL},
	}
}

func createDraft(client *testserver.Client, text string) testserver.Response {
	return client.SendJSON(http.MethodPost, "/drafts", openapi.DraftRequest{Text: text, Now: time.Now(), Timezone: "UTC"})
}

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

// captureDefaultLogger sends the records of slog's default logger to api. Its test cannot be parallel.
func captureDefaultLogger(t *testing.T, api *testserver.Server) {
	previous := slog.Default()
	slog.SetDefault(api.Logger)
	t.Cleanup(func() { slog.SetDefault(previous) })
}
