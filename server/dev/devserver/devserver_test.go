package devserver_test

import (
	"log/slog"
	"net/url"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daybraid/server/dev/devserver"
	"daybraid/server/internal/account"
)

var googleURL = &url.URL{Scheme: "http", Host: "127.0.0.1:8090"}

func TestPhoneIsRedirectedToTheHostThatItCameInOn(t *testing.T) {
	actual := devserver.NewDependencies(slog.Default(), googleURL, "").GetConsentURLs("192.168.1.20:8080")

	assert.Equal(t, account.ConsentURLs{
		ConsentPage: "http://192.168.1.20:8090/o/oauth2/v2/auth",
		Callback:    "http://192.168.1.20:8080/oauth/google/callback",
	}, actual)
}

func TestPublicHostReplacesTheRequestsHost(t *testing.T) {
	actual := devserver.NewDependencies(slog.Default(), googleURL, "laptop.local").GetConsentURLs("localhost:8080")

	assert.Equal(t, account.ConsentURLs{
		ConsentPage: "http://laptop.local:8090/o/oauth2/v2/auth",
		Callback:    "http://laptop.local:8080/oauth/google/callback",
	}, actual)
}

func TestOnlyTheAppAndLocalPreviewsAreAllowedAsReturnURLs(t *testing.T) {
	isAllowed := devserver.NewDependencies(slog.Default(), googleURL, "").IsReturnURLAllowed

	for rawURL, expected := range map[string]bool{
		"daybraid://oauth":                   true,
		"exp://192.168.1.20:8081/--/oauth":   true,
		"http://localhost:8081/oauth":        true,
		"http://127.0.0.1:8081/oauth":        true,
		"http://example.com/oauth":           false,
		"http://localhost.example.com/oauth": false,
		"exp://203.0.113.7:8081/--/oauth":    false,
	} {
		returnURL, err := url.Parse(rawURL)
		require.NoError(t, err)

		assert.Equal(t, expected, isAllowed(returnURL), rawURL)
	}
}
