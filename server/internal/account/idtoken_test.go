package account_test

import (
	"bytes"
	"encoding/json"
	"errors"
	"io"
	"net/http"
	"net/url"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daybraid/server/dev/fakegoogle"
	"daybraid/server/dev/testserver"
	"daybraid/server/internal/openapi"
	"daybraid/server/internal/server"
)

// signatureReplacingTransport gives each ID token a signature that no key of Google's made.
type signatureReplacingTransport struct {
	base http.RoundTripper
}

func (t signatureReplacingTransport) RoundTrip(request *http.Request) (*http.Response, error) {
	response, err := t.base.RoundTrip(request)
	if err != nil || request.URL.Path != fakegoogle.TokenPath {
		return response, err
	}
	var tokens map[string]any
	if err := errors.Join(json.NewDecoder(response.Body).Decode(&tokens), response.Body.Close()); err != nil {
		return nil, err
	}
	idToken := tokens["id_token"].(string)
	signatureIndex := strings.LastIndex(idToken, ".") + 1
	tokens["id_token"] = idToken[:signatureIndex] + strings.Repeat("A", len(idToken)-signatureIndex)
	body, err := json.Marshal(tokens)
	response.Body = io.NopCloser(bytes.NewReader(body))
	return response, err
}

func TestIDTokenWithAnInvalidSignatureIsRefused(t *testing.T) {
	t.Parallel()
	api := testserver.StartWithOptions(t, testserver.Options{EditDependencies: func(dependencies *server.Dependencies) {
		dependencies.GoogleTransport = signatureReplacingTransport{base: dependencies.GoogleTransport}
	}})
	client := api.NewClient()

	actual := client.Exchange(client.GrantConsent(url.Values{"email": {workEmail}}))

	actual.RequireError(http.StatusServiceUnavailable, openapi.ErrorCodeUpstreamUnavailable)
	assert.Contains(t, api.GetLogs(), "validate ID token")
}

func TestIDTokenFromAnotherIssuerIsRefused(t *testing.T) {
	t.Parallel()
	api := testserver.Start(t)
	client := api.NewClient()
	consent := client.GrantConsent(url.Values{"email": {workEmail}})
	require.NoError(t, api.Google.Configure(workEmail, fakegoogle.Settings{IDTokenIssuer: "https://accounts.example.com"}))

	actual := client.Exchange(consent)

	actual.RequireError(http.StatusServiceUnavailable, openapi.ErrorCodeUpstreamUnavailable)
	assert.Contains(t, api.GetLogs(), "unexpected iss")
}
