package mail

import (
	"context"
	"errors"
	"fmt"

	"daybraid/server/internal/job"
	"daybraid/server/internal/store"
)

const (
	reconnectSubject    = "Reconnect your Google account in Daybraid"
	reconnectBodyFormat = `Daybraid can no longer reach %s, so its calendars and tasks have stopped syncing.

To resume, open Daybraid and tap Reconnect. Any changes you made in the meantime are still on your
phone, and will be sent once you do.

If you removed Daybraid's access yourself, there is nothing to do.
`
)

// Service sends the reconnect mail.
type Service struct {
	store   *store.Store
	locker  *store.Locker
	send    Sender
	enqueue job.Enqueue[reconnectPayload]
}

type reconnectPayload struct {
	AccountID string `json:"accountId"`
}

// NewService returns a Service and registers its jobs. With a nil send, mail is off.
func NewService(database *store.Store, jobs *job.Queue, send Sender) *Service {
	service := &Service{store: database, locker: database.NewLocker(), send: send}
	if send != nil {
		service.enqueue = job.Register(jobs, "mail:reconnect", service.runReconnectJob)
		jobs.RegisterHourly("mail:sweep", service.requestDueMail)
	}
	return service
}

// RequestReconnectMail schedules the account's mail. It does no I/O.
func (s *Service) RequestReconnectMail(ctx context.Context, accountID string) {
	if s.send != nil {
		s.enqueue(ctx, reconnectPayload{accountID})
	}
}

// requestDueMail makes up for jobs that were lost or that ran out of retries.
func (s *Service) requestDueMail(ctx context.Context) error {
	accountIDs, err := s.store.ListAccountsAwaitingMail(ctx)
	if err != nil {
		return fmt.Errorf("list accounts awaiting mail: %w", err)
	}
	for _, accountID := range accountIDs {
		s.RequestReconnectMail(ctx, accountID)
	}
	return nil
}

// runReconnectJob leaves an account that is locked already to the job that holds its lock.
func (s *Service) runReconnectJob(ctx context.Context, payload reconnectPayload) (err error) {
	lockedKeys, err := s.locker.TryLock(ctx, []string{"mail/" + payload.AccountID})
	if err != nil || len(lockedKeys) == 0 {
		return err
	}
	defer func() { err = errors.Join(err, s.locker.Unlock(ctx, lockedKeys)) }()
	return s.sendDueMail(ctx, payload.AccountID)
}

// sendDueMail records the mail after sending it, so a crash in between repeats it and never loses it.
func (s *Service) sendDueMail(ctx context.Context, accountID string) error {
	dueMail, err := s.store.GetDueReconnectMail(ctx, accountID)
	if errors.Is(err, store.ErrNotFound) {
		return nil
	}
	if err != nil {
		return fmt.Errorf("get due reconnect mail: %w", err)
	}
	email := dueMail.Account.Email
	sendErr := s.send(ctx, Message{To: email, Subject: reconnectSubject, Body: fmt.Sprintf(reconnectBodyFormat, email)})
	if sendErr != nil && !errors.Is(sendErr, ErrRecipientRefused) {
		return sendErr
	}
	if err := s.store.MarkReconnectMailSent(context.WithoutCancel(ctx), dueMail); err != nil {
		return fmt.Errorf("mark reconnect mail as sent: %w", err)
	}
	return sendErr
}
