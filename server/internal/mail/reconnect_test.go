package mail_test

import (
	"context"
	"errors"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daybraid/server/dev/localdatabase"
	"daybraid/server/dev/testserver"
	"daybraid/server/internal/mail"
	"daybraid/server/internal/server"
)

const (
	workEmail     = "work@example.com"
	personalEmail = "personal@example.com"
)

type inbox chan mail.Message

func newInbox() inbox {
	return make(inbox, 10)
}

func (i inbox) send(_ context.Context, message mail.Message) error {
	i <- message
	return nil
}

func (i inbox) receive(t *testing.T) mail.Message {
	t.Helper()
	testserver.WaitUntil(t, "a mail arrives", func() bool { return len(i) > 0 })
	return <-i
}

func withSender(send mail.Sender) testserver.Options {
	return testserver.Options{EditDependencies: func(dependencies *server.Dependencies) { dependencies.SendMail = send }}
}

func TestMailGoesToTheRevokedAccount(t *testing.T) {
	t.Parallel()
	messages := newInbox()
	api := testserver.StartWithOptions(t, withSender(messages.send))
	client, accountID := api.SignIn(workEmail)
	client.Connect(personalEmail)

	client.RevokeAndSync(workEmail, accountID)

	actual := messages.receive(t)
	assert.Equal(t, workEmail, actual.To)
}

func TestMailNamesOnlyTheRevokedAccount(t *testing.T) {
	t.Parallel()
	messages := newInbox()
	api := testserver.StartWithOptions(t, withSender(messages.send))
	client, accountID := api.SignIn(workEmail)
	client.Connect(personalEmail)

	client.RevokeAndSync(workEmail, accountID)

	actual := messages.receive(t)
	assert.Contains(t, actual.Body, workEmail)
	assert.NotContains(t, actual.Subject+actual.Body, personalEmail)
}

func TestMailThatFailedIsSentByTheNextSweep(t *testing.T) {
	t.Parallel()
	api := testserver.StartWithOptions(t, withSender(func(context.Context, mail.Message) error { return errors.New("SMTP is down") }))
	client, accountID := api.SignIn(workEmail)
	client.RevokeAndSync(workEmail, accountID)
	testserver.WaitUntil(t, "the job fails", func() bool { return strings.Contains(api.GetLogs(), "SMTP is down") })
	api.Stop()
	messages := newInbox()

	api.StartReplica(withSender(messages.send))

	assert.Equal(t, workEmail, messages.receive(t).To)
}

func TestMailInterruptedByACrashIsSentByTheNextSweep(t *testing.T) {
	t.Parallel()
	unsentMessages := newInbox()
	options := withSender(func(_ context.Context, message mail.Message) error {
		unsentMessages <- message
		<-t.Context().Done()
		return nil
	})
	options.UsesRedisProxy = true
	api := testserver.StartWithOptions(t, options)
	client, accountID := api.SignIn(workEmail)
	client.RevokeAndSync(workEmail, accountID)
	unsentMessages.receive(t)
	// Other replicas know of a crash only by these connections ending.
	api.RedisProxy.Disconnect()
	require.NoError(t, localdatabase.TerminateConnections(t.Context(), api.DatabaseURL))
	messages := newInbox()

	api.StartReplica(withSender(messages.send))

	assert.Equal(t, workEmail, messages.receive(t).To)
}

func TestMailToARefusedRecipientIsNoLongerDue(t *testing.T) {
	t.Parallel()
	api := testserver.StartWithOptions(t, withSender(func(context.Context, mail.Message) error { return mail.ErrRecipientRefused }))
	client, accountID := api.SignIn(workEmail)

	client.RevokeAndSync(workEmail, accountID)
	testserver.WaitUntil(t, "the job fails", func() bool { return strings.Contains(api.GetLogs(), "refused the recipient") })

	var isSent bool
	require.NoError(t, api.ConnectToDatabase().QueryRow(t.Context(), "SELECT is_reconnect_mail_sent FROM session_accounts").Scan(&isSent))
	assert.True(t, isSent)
}
