// Package itemsync reads an account's sources and their changes from Google. It keeps no state:
// the phone's sync tokens hold all of it.
package itemsync

import (
	"context"
	"log/slog"
	"time"

	"daybraid/server/internal/account"
	"daybraid/server/internal/apierror"
	"daybraid/server/internal/google"
	"daybraid/server/internal/openapi"
	"daybraid/server/internal/remoteitem"
	"daybraid/server/internal/store"
)

// googleTimeout is shorter than the request's deadline, so that a slow source fails alone.
const googleTimeout = 14 * time.Second

// Service serves POST /sync and POST /events/range.
type Service struct {
	clients *google.ClientFactory
	store   *store.Store
	now     func() time.Time
}

// NewService returns a Service.
func NewService(clients *google.ClientFactory, database *store.Store, now func() time.Time) *Service {
	return &Service{clients: clients, store: database, now: now}
}

// accountReader reads from Google for one request. It is safe for concurrent use.
type accountReader struct {
	connection         account.Connection
	client             *google.Client
	metadataBySourceID map[string]remoteitem.StoredMetadata
	now                time.Time
}

func (s *Service) newAccountReader(ctx context.Context, connection account.Connection) (*accountReader, error) {
	client, err := s.clients.NewClient(ctx, connection.AccountID, connection.HTTPClient)
	if err != nil {
		return nil, err
	}
	rows, err := s.store.ListItemMetadata(ctx, connection.AccountID)
	if err != nil {
		return nil, err
	}
	return &accountReader{
		connection:         connection,
		client:             client,
		metadataBySourceID: remoteitem.IndexStoredMetadata(rows),
		now:                s.now(),
	}, nil
}

func (r *accountReader) buildCalendar(source google.Source, role remoteitem.AccessRole) remoteitem.Calendar {
	return remoteitem.Calendar{
		Source:       source,
		AccountEmail: r.connection.Email,
		Role:         role,
		Stored:       r.metadataBySourceID[source.ID()],
	}
}

// isolateError logs the failure of one source or listing and returns its code. It returns an error
// only when the whole account fails because it needs reauthorization.
func (r *accountReader) isolateError(ctx context.Context, err error) (openapi.SourceError, error) {
	kind := google.Classify(err)
	if kind == google.ErrorReauth {
		return "", err
	}
	slog.WarnContext(ctx, "read from Google failed",
		"account_id", r.connection.AccountID, "error", google.DescribeError(err))
	switch kind {
	case google.ErrorNotFound:
		return openapi.SourceErrorNotFound, nil
	case google.ErrorForbidden:
		return openapi.SourceErrorForbidden, nil
	case google.ErrorRateLimited:
		return openapi.SourceErrorRateLimited, nil
	default:
		return openapi.SourceErrorUnavailable, nil
	}
}

func parseDate(name string, value openapi.PlainDate) (time.Time, error) {
	date, err := time.Parse(time.DateOnly, value)
	if err != nil {
		return time.Time{}, apierror.New(openapi.ErrorCodeRequestInvalid, "%s %q is not a valid date", name, value)
	}
	return date, nil
}
