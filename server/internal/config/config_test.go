package config_test

import (
	"net/netip"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daybraid/server/internal/config"
)

const sessionSecret = "c2Vzc2lvbiBzZWNyZXQgZm9yIGEgY29uZmlnIHRlc3Qu"

func newEnvironment() map[string]string {
	return map[string]string{
		"DATABASE_URL":         "postgres:///daybraid",
		"REDIS_URL":            "redis://127.0.0.1:6379",
		"PUBLIC_URL":           "https://api.example.com",
		"SESSION_SECRET":       sessionSecret,
		"ENCRYPTION_KEY":       "ZW5jcnlwdGlvbiBrZXkgZm9yIGEgY29uZmlnIHRlc3Qu",
		"GOOGLE_CLIENT_ID":     "1234.apps.googleusercontent.com",
		"GOOGLE_CLIENT_SECRET": "secret",
		"AI_BASE_URL":          "https://ai.example.com/v1",
		"AI_MODEL":             "model",
	}
}

func TestNoProxyIsTrustedByDefault(t *testing.T) {
	actual, err := config.Load(newEnvironment())

	require.NoError(t, err)
	assert.Empty(t, actual.TrustedProxies)
}

func TestTrustedProxiesAreCommaSeparatedRanges(t *testing.T) {
	environment := newEnvironment()
	environment["TRUSTED_PROXIES"] = "10.0.0.0/8,fd00::/8"

	actual, err := config.Load(environment)

	require.NoError(t, err)
	assert.Equal(t, []netip.Prefix{netip.MustParsePrefix("10.0.0.0/8"), netip.MustParsePrefix("fd00::/8")}, actual.TrustedProxies)
}

func TestEveryMissingSettingIsNamed(t *testing.T) {
	_, err := config.Load(map[string]string{})

	for name := range newEnvironment() {
		assert.ErrorContains(t, err, name)
	}
}

func TestInvalidSettingIsNamed(t *testing.T) {
	cases := []struct{ description, name, value string }{
		{"plain HTTP", "PUBLIC_URL", "http://api.example.com"},
		{"development secret", "SESSION_SECRET", "development session secret"},
		{"short key", "ENCRYPTION_KEY", "c2hvcnQ="},
		{"reused secret", "ENCRYPTION_KEY", sessionSecret},
		{"placeholder client", "GOOGLE_CLIENT_ID", "change-me"},
		{"URL without a scheme", "AI_BASE_URL", "ai.example.com"},
		{"port out of range", "PORT", "70000"},
		{"unknown level", "LOG_LEVEL", "verbose"},
		{"host name as a range", "TRUSTED_PROXIES", "proxy"},
		{"address without a scheme", "REDIS_URL", "127.0.0.1:6379"},
		{"mail without a sender", "SMTP_HOST", "smtp.example.com"},
		{"named port", "SMTP_PORT", "submission"},
		{"unknown encryption", "SMTP_SECURITY", "ssl"},
		{"user without a password", "SMTP_USERNAME", "daybraid"},
		{"zero limit", "DRAFTS_PER_MINUTE", "0"},
	}
	for _, testCase := range cases {
		t.Run(testCase.description, func(t *testing.T) {
			environment := newEnvironment()
			environment[testCase.name] = testCase.value

			_, err := config.Load(environment)

			assert.ErrorContains(t, err, testCase.name)
		})
	}
}
