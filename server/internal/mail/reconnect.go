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
	send    Sender
	enqueue job.Enqueue[reconnectPayload]
}

type reconnectPayload struct {
	AccountID string `json:"accountId"`
}

// NewService returns a Service and registers its jobs. With a nil send, mail is off.
func NewService(database *store.Store, jobs *job.Queue, send Sender) *Service {
	service := &Service{store: database, send: send}
	if send != nil {
		service.enqueue = job.Register(jobs, "mail:reconnect", service.sendReconnectMail)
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

// requestDueMail makes up for jobs that Redis lost or that ran out of retries.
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

func (s *Service) sendReconnectMail(ctx context.Context, payload reconnectPayload) error {
	account, err := s.store.ClaimReconnectMail(ctx, payload.AccountID)
	if errors.Is(err, store.ErrNotFound) {
		return nil
	}
	if err != nil {
		return fmt.Errorf("claim reconnect mail: %w", err)
	}
	err = s.send(ctx, Message{To: account.Email, Subject: reconnectSubject, Body: fmt.Sprintf(reconnectBodyFormat, account.Email)})
	if err == nil || errors.Is(err, ErrRecipientRefused) {
		return err
	}
	return errors.Join(err, s.store.ReleaseReconnectMail(context.WithoutCancel(ctx), account.ID))
}
