package mail_test

import (
	"net"
	"net/textproto"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daybraid/server/internal/mail"
)

var message = mail.Message{To: workEmail, Subject: "Reconnect", Body: "Open Daybraid."}

// startSMTPServer serves one unencrypted session, and returns its settings and the received data.
func startSMTPServer(t *testing.T, recipientReply string) (mail.SMTPConfig, chan string) {
	t.Helper()
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, listener.Close()) })
	received := make(chan string, 1)
	go func() {
		if connection, err := listener.Accept(); err == nil {
			serveSMTP(textproto.NewConn(connection), recipientReply, received)
		}
	}()
	port := uint16(listener.Addr().(*net.TCPAddr).Port)
	return mail.SMTPConfig{Host: "127.0.0.1", Port: port, Security: mail.SecurityNone, From: "Daybraid <mail@example.com>"}, received
}

func serveSMTP(connection *textproto.Conn, recipientReply string, received chan<- string) {
	defer func() { _ = connection.Close() }()
	reply := "220 ready"
	for connection.PrintfLine("%s", reply) == nil {
		line, err := connection.ReadLine()
		if err != nil {
			return
		}
		switch command, _, _ := strings.Cut(line, " "); command {
		case "RCPT":
			reply = recipientReply
		case "DATA":
			_ = connection.PrintfLine("354 continue")
			data, _ := connection.ReadDotBytes()
			received <- string(data)
			reply = "250 ok"
		case "QUIT":
			reply = "221 closing"
		default:
			reply = "250 ok"
		}
	}
}

func TestMailIsOffWithoutAHost(t *testing.T) {
	assert.Nil(t, mail.NewSMTPSender(mail.SMTPConfig{}))
}

func TestMessageReachesTheSMTPServer(t *testing.T) {
	config, received := startSMTPServer(t, "250 ok")

	require.NoError(t, mail.NewSMTPSender(config)(t.Context(), message))

	actual := <-received
	for _, expected := range []string{`From: "Daybraid" <mail@example.com>`, "To: <work@example.com>", "Subject: Reconnect", "Open Daybraid."} {
		assert.Contains(t, actual, expected)
	}
}

func TestSTARTTLSSendsNothingToAServerWithoutIt(t *testing.T) {
	config, received := startSMTPServer(t, "250 ok")
	config.Security = mail.SecuritySTARTTLS

	err := mail.NewSMTPSender(config)(t.Context(), message)

	require.ErrorContains(t, err, "STARTTLS")
	assert.Empty(t, received)
}

func TestRefusedRecipientIsFinal(t *testing.T) {
	config, _ := startSMTPServer(t, "550 no such user "+workEmail)

	err := mail.NewSMTPSender(config)(t.Context(), message)

	assert.ErrorIs(t, err, mail.ErrRecipientRefused)
}

func TestRefusedRecipientIsNotNamedInTheError(t *testing.T) {
	config, _ := startSMTPServer(t, "550 no such user "+workEmail)

	err := mail.NewSMTPSender(config)(t.Context(), message)

	require.Error(t, err)
	assert.NotContains(t, err.Error(), workEmail)
}

func TestTemporaryRefusalIsNotFinal(t *testing.T) {
	config, _ := startSMTPServer(t, "451 try again later")

	err := mail.NewSMTPSender(config)(t.Context(), message)

	require.ErrorContains(t, err, "451")
	assert.NotErrorIs(t, err, mail.ErrRecipientRefused)
}
