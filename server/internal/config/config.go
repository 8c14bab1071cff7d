// Package config reads the server's settings from environment variables.
package config

import (
	"encoding/base64"
	"errors"
	"fmt"
	"log/slog"
	netmail "net/mail"
	"net/netip"
	"net/url"
	"reflect"
	"slices"
	"strings"

	"github.com/caarlos0/env/v11"
	"github.com/redis/go-redis/v9"

	"daybraid/server/internal/mail"
)

const minSecretByteCount = 32

// Config holds every setting.
type Config struct {
	Port        uint16     `env:"PORT" envDefault:"8080"`
	LogLevel    slog.Level `env:"LOG_LEVEL" envDefault:"info"`
	DatabaseURL string     `env:"DATABASE_URL"`
	RedisURL    string     `env:"REDIS_URL"`
	// RedisNamespace names the job queue and the pub/sub channel. Replicas must agree on it.
	RedisNamespace string `env:"REDIS_NAMESPACE" envDefault:"daybraid"`
	// PublicURL is the address that phones and Google reach the server at.
	PublicURL string `env:"PUBLIC_URL"`
	// TrustedProxies are the CIDR ranges whose X-Forwarded-For header is believed.
	TrustedProxies []netip.Prefix `env:"TRUSTED_PROXIES"`

	// SessionSecret signs session tokens. Changing it signs every phone out.
	SessionSecret string `env:"SESSION_SECRET"`
	// EncryptionKey encrypts refresh tokens. Changing it makes every account reconnect.
	EncryptionKey string `env:"ENCRYPTION_KEY"`

	GoogleClientID     string `env:"GOOGLE_CLIENT_ID"`
	GoogleClientSecret string `env:"GOOGLE_CLIENT_SECRET"`
	// GoogleMaxConcurrentRequests applies to each account. The default lets one with ten sources sync
	// them, and list its calendars and task lists, in one round trip.
	GoogleMaxConcurrentRequests int `env:"GOOGLE_MAX_CONCURRENT_REQUESTS" envDefault:"12"`
	// IsGooglePushEnabled opens watch channels, for which Google must reach PublicURL.
	IsGooglePushEnabled bool `env:"GOOGLE_PUSH_ENABLED" envDefault:"true"`

	// Mail is off while SMTPHost is empty.
	SMTPHost     string        `env:"SMTP_HOST"`
	SMTPPort     uint16        `env:"SMTP_PORT" envDefault:"587"`
	SMTPSecurity mail.Security `env:"SMTP_SECURITY" envDefault:"starttls"`
	SMTPUsername string        `env:"SMTP_USERNAME"`
	SMTPPassword string        `env:"SMTP_PASSWORD"`
	MailFrom     string        `env:"MAIL_FROM"`

	AIBaseURL string `env:"AI_BASE_URL"`
	AIModel   string `env:"AI_MODEL"`
	// AIAPIKey may be empty for a self-hosted model.
	AIAPIKey string `env:"AI_API_KEY"`

	// Each replica counts on its own: sign-ins and sockets by client address, the others by session.
	SignInRequestsPerMinute  int `env:"SIGN_IN_REQUESTS_PER_MINUTE" envDefault:"60"`
	SessionRequestsPerMinute int `env:"SESSION_REQUESTS_PER_MINUTE" envDefault:"600"`
	DraftsPerMinute          int `env:"DRAFTS_PER_MINUTE" envDefault:"30"`
	UploadsPerMinute         int `env:"UPLOADS_PER_MINUTE" envDefault:"10"`
	SocketsPerMinute         int `env:"SOCKETS_PER_MINUTE" envDefault:"300"`
}

// Load returns the production settings in environment, or an error that names each invalid one.
func Load(environment map[string]string) (Config, error) {
	config, err := Parse(environment)
	return config, errors.Join(err, config.validate())
}

// Parse applies defaults and converts types, without the checks that production requires.
func Parse(environment map[string]string) (Config, error) {
	var config Config
	err := env.ParseWithOptions(&config, env.Options{Environment: environment})
	aggregate, ok := errors.AsType[env.AggregateError](err)
	if !ok {
		return config, err
	}
	// The library names the struct field, and an operator knows only the variable.
	for index, fieldErr := range aggregate.Errors {
		if parseError, ok := errors.AsType[env.ParseError](fieldErr); ok {
			field, _ := reflect.TypeFor[Config]().FieldByName(parseError.Name)
			aggregate.Errors[index] = fmt.Errorf("%s is invalid: %w", field.Tag.Get("env"), parseError.Err)
		}
	}
	return config, errors.Join(aggregate.Errors...)
}

// BuildPublicURL returns the address of path, which starts with a slash, under PublicURL.
func (c Config) BuildPublicURL(path string) string {
	return strings.TrimSuffix(c.PublicURL, "/") + path
}

// GetSMTPConfig returns the settings of package mail.
func (c Config) GetSMTPConfig() mail.SMTPConfig {
	return mail.SMTPConfig{
		Host:     c.SMTPHost,
		Port:     c.SMTPPort,
		Security: c.SMTPSecurity,
		Username: c.SMTPUsername,
		Password: c.SMTPPassword,
		From:     c.MailFrom,
	}
}

func (c Config) validate() error {
	const (
		mustBeSet      = "must be set"
		mustBePositive = "must be a positive integer"
		mustBeSecret   = "must be at least 32 random bytes in base64 (openssl rand -base64 32)"
	)
	rules := []struct {
		name        string
		isSatisfied bool
		requirement string
	}{
		{"DATABASE_URL", c.DatabaseURL != "", mustBeSet},
		{"REDIS_URL", isRedisURL(c.RedisURL), "must be a redis://, rediss:// or unix:// URL"},
		{"REDIS_NAMESPACE", strings.TrimSpace(c.RedisNamespace) != "", mustBeSet},
		{"PUBLIC_URL", isBaseURL(c.PublicURL, "https"), "must be an https URL without a query"},
		{"SESSION_SECRET", isSecret(c.SessionSecret), mustBeSecret},
		{"ENCRYPTION_KEY", isSecret(c.EncryptionKey), mustBeSecret},
		{"ENCRYPTION_KEY", c.EncryptionKey == "" || c.EncryptionKey != c.SessionSecret, "must differ from SESSION_SECRET"},
		{"GOOGLE_CLIENT_ID", strings.HasSuffix(c.GoogleClientID, ".apps.googleusercontent.com"), "must end in .apps.googleusercontent.com"},
		{"GOOGLE_CLIENT_SECRET", c.GoogleClientSecret != "", mustBeSet},
		{"GOOGLE_MAX_CONCURRENT_REQUESTS", c.GoogleMaxConcurrentRequests > 0, mustBePositive},
		{"AI_BASE_URL", isBaseURL(c.AIBaseURL, "https") || isBaseURL(c.AIBaseURL, "http"), "must be an http or https URL without a query"},
		{"AI_MODEL", c.AIModel != "", mustBeSet},
		{"MAIL_FROM", c.SMTPHost == "" || isMailAddress(c.MailFrom), "must be an email address when SMTP_HOST is set"},
		{"SMTP_SECURITY", slices.Contains(mail.SecurityModes, c.SMTPSecurity), "must be starttls, tls or none"},
		{"SMTP_PASSWORD", (c.SMTPUsername == "") == (c.SMTPPassword == ""), "must be set together with SMTP_USERNAME"},
		{"SIGN_IN_REQUESTS_PER_MINUTE", c.SignInRequestsPerMinute > 0, mustBePositive},
		{"SESSION_REQUESTS_PER_MINUTE", c.SessionRequestsPerMinute > 0, mustBePositive},
		{"DRAFTS_PER_MINUTE", c.DraftsPerMinute > 0, mustBePositive},
		{"UPLOADS_PER_MINUTE", c.UploadsPerMinute > 0, mustBePositive},
		{"SOCKETS_PER_MINUTE", c.SocketsPerMinute > 0, mustBePositive},
	}
	var errs []error
	for _, rule := range rules {
		if !rule.isSatisfied {
			errs = append(errs, fmt.Errorf("%s %s", rule.name, rule.requirement))
		}
	}
	return errors.Join(errs...)
}

func isBaseURL(value, scheme string) bool {
	parsed, err := url.Parse(value)
	return err == nil && parsed.Scheme == scheme && parsed.Hostname() != "" && !strings.ContainsAny(value, "?#")
}

func isRedisURL(value string) bool {
	_, err := redis.ParseURL(value)
	return err == nil
}

func isMailAddress(value string) bool {
	_, err := netmail.ParseAddress(value)
	return err == nil
}

func isSecret(value string) bool {
	decoded, err := base64.StdEncoding.DecodeString(value)
	return err == nil && len(decoded) >= minSecretByteCount
}
