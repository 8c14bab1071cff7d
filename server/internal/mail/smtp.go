// Package mail tells a user that an account needs reconnecting.
package mail

import (
	"context"
	"errors"
	"fmt"
	"time"

	gomail "github.com/wneessen/go-mail"
)

const (
	smtpTimeout             = 15 * time.Second
	minPermanentFailureCode = 500
)

// ErrRecipientRefused is wrapped by a failure that sending again cannot fix.
var ErrRecipientRefused = errors.New("the mail server refused the recipient")

// Message is a plain-text mail.
type Message struct {
	To      string
	Subject string
	Body    string
}

// Sender delivers a Message. Its errors are logged, so they must not name the recipient.
type Sender func(ctx context.Context, message Message) error

// Security is how the connection to the SMTP server is encrypted.
type Security string

// The values of Security.
const (
	SecuritySTARTTLS Security = "starttls"
	SecurityTLS      Security = "tls"
	SecurityNone     Security = "none"
)

// SecurityModes lists the values of Security.
var SecurityModes = []Security{SecuritySTARTTLS, SecurityTLS, SecurityNone}

// SMTPConfig holds the SMTP settings. Mail is off while Host is empty.
type SMTPConfig struct {
	Host     string
	Port     uint16
	Security Security
	Username string
	Password string
	From     string
}

// NewSMTPSender returns a Sender that opens a connection for each message, or nil when mail is off.
func NewSMTPSender(config SMTPConfig) Sender {
	if config.Host == "" {
		return nil
	}
	return func(ctx context.Context, message Message) error {
		composed := gomail.NewMsg()
		if err := composed.From(config.From); err != nil {
			return fmt.Errorf("MAIL_FROM is invalid: %w", err)
		}
		if composed.To(message.To) != nil {
			return fmt.Errorf("%w: malformed address", ErrRecipientRefused)
		}
		composed.Subject(message.Subject)
		composed.SetBodyString(gomail.TypeTextPlain, message.Body)

		client, err := gomail.NewClient(config.Host, buildOptions(config)...)
		if err != nil {
			return fmt.Errorf("create SMTP client: %w", err)
		}
		return redactError(client.DialAndSendWithContext(ctx, composed))
	}
}

func buildOptions(config SMTPConfig) []gomail.Option {
	options := []gomail.Option{gomail.WithPort(int(config.Port)), gomail.WithTimeout(smtpTimeout)}
	switch config.Security {
	case SecurityTLS:
		options = append(options, gomail.WithSSL())
	case SecurityNone:
		options = append(options, gomail.WithTLSPolicy(gomail.NoTLS))
	default:
		options = append(options, gomail.WithTLSPolicy(gomail.TLSMandatory))
	}
	if config.Username != "" {
		options = append(options, gomail.WithSMTPAuth(gomail.SMTPAuthAutoDiscover),
			gomail.WithUsername(config.Username), gomail.WithPassword(config.Password))
	}
	return options
}

// redactError reduces a delivery error, whose text names the recipient, to its step and code.
func redactError(err error) error {
	sendError, ok := errors.AsType[*gomail.SendError](err)
	if !ok {
		return err
	}
	if sendError.Reason == gomail.ErrSMTPRcptTo && sendError.ErrorCode() >= minPermanentFailureCode {
		return fmt.Errorf("%w: SMTP code %d", ErrRecipientRefused, sendError.ErrorCode())
	}
	return fmt.Errorf("%s: SMTP code %d", sendError.Reason, sendError.ErrorCode())
}
