package calendarimport

import (
	"context"
	"log/slog"
	"slices"
	"strings"
	"time"

	"golang.org/x/sync/errgroup"
	"google.golang.org/api/calendar/v3"

	"daybraid/server/internal/account"
	"daybraid/server/internal/google"
	"daybraid/server/internal/openapi"
	"daybraid/server/internal/remoteitem"
)

// Service imports previewed events.
type Service struct {
	clients *google.ClientFactory
}

// NewService returns a Service that reaches Google through clients.
func NewService(clients *google.ClientFactory) *Service {
	return &Service{clients: clients}
}

// Import adds the events of request that its calendar lacks, concurrently. Each event has its own
// result, and only an account that needs reauthorization fails the request.
func (s *Service) Import(
	ctx context.Context, connection account.Connection, request openapi.ImportRequest,
) (openapi.ImportResponse, error) {
	source, err := google.ParseCalendarSource(connection.AccountID, request.SourceID)
	if err != nil {
		return openapi.ImportResponse{}, err
	}
	client, err := s.clients.NewClient(ctx, connection.AccountID, connection.HTTPClient)
	if err != nil {
		return openapi.ImportResponse{}, err
	}

	target := targetCalendar{events: client.Calendar.Events, calendarID: source.RemoteID}
	results := make([]openapi.ImportResult, len(request.Events))
	group, groupCtx := errgroup.WithContext(ctx)
	for index, event := range request.Events {
		group.Go(func() error {
			status, err := target.importEvent(groupCtx, event)
			if google.Classify(err) == google.ErrorReauth {
				return err
			}
			if err != nil {
				slog.WarnContext(ctx, "event import failed", "cause", google.DescribeError(err))
				status = getFailureStatus(err)
			}
			results[index] = openapi.ImportResult{UID: event.UID, Status: status}
			return nil
		})
	}
	if err := group.Wait(); err != nil {
		return openapi.ImportResponse{}, err
	}
	return openapi.ImportResponse{Results: results}, nil
}

func getFailureStatus(err error) openapi.ImportStatus {
	switch kind := google.Classify(err); {
	case kind == google.ErrorDuplicate:
		return openapi.ImportStatusAlreadyPresent
	case kind.IsTransient():
		return openapi.ImportStatusRetry
	default:
		return openapi.ImportStatusRejected
	}
}

type targetCalendar struct {
	events     *calendar.EventsService
	calendarID string
}

func (c targetCalendar) importEvent(ctx context.Context, event openapi.ImportEvent) (openapi.ImportStatus, error) {
	remoteEvent, ok := toRemoteEvent(event)
	if !ok {
		return openapi.ImportStatusRejected, nil
	}
	// events.import overwrites an event with the same iCalUID, and with it the user's edits.
	isPresent, err := c.hasEvent(ctx, event.UID)
	if err != nil {
		return "", err
	}
	if isPresent {
		return openapi.ImportStatusAlreadyPresent, nil
	}
	if _, err := google.Retry(ctx, c.events.Import(c.calendarID, remoteEvent).Context(ctx).Do); err != nil {
		return "", err
	}
	return openapi.ImportStatusImported, nil
}

// hasEvent also finds a moved occurrence that is still part of its series, as it is in the calendar
// that the file was exported from.
func (c targetCalendar) hasEvent(ctx context.Context, uid string) (bool, error) {
	events, err := c.listActiveEvents(ctx, uid)
	if err != nil {
		return false, err
	}
	seriesUID, originalStart, isOccurrence := strings.Cut(uid, occurrenceSeparator)
	if len(events) > 0 || !isOccurrence {
		return len(events) > 0, nil
	}
	seriesEvents, err := c.listActiveEvents(ctx, seriesUID)
	return slices.ContainsFunc(seriesEvents, func(event *calendar.Event) bool {
		return formatOriginalStart(event) == originalStart
	}), err
}

// listActiveEvents returns the event with uid and, for a series, its changed occurrences.
func (c targetCalendar) listActiveEvents(ctx context.Context, uid string) ([]*calendar.Event, error) {
	pages, err := google.ReadAllPages(ctx, c.events.List(c.calendarID).ICalUID(uid).Pages)
	if err != nil {
		return nil, err
	}
	var events []*calendar.Event
	for _, page := range pages {
		events = append(events, page.Items...)
	}
	return slices.DeleteFunc(events, remoteitem.IsCancelled), nil
}

// formatOriginalStart writes an occurrence's original start as its uid does, or "" for other events.
func formatOriginalStart(event *calendar.Event) string {
	if event.OriginalStartTime == nil {
		return ""
	}
	value := event.OriginalStartTime.DateTime
	if value == "" {
		value = event.OriginalStartTime.Date + "T00:00:00Z"
	}
	originalStart, err := time.Parse(time.RFC3339, value)
	if err != nil {
		return ""
	}
	return originalStart.UTC().Format(utcTimeLayout)
}

// toRemoteEvent fails for an invalid time. The result has no attendees, so nobody is invited.
func toRemoteEvent(event openapi.ImportEvent) (*calendar.Event, bool) {
	start, end, err := google.ToEventDateTimes(event.Time)
	if err != nil {
		return nil, false
	}
	remoteEvent := &calendar.Event{
		ICalUID:     event.UID,
		Summary:     event.Title,
		Description: event.Notes,
		Location:    event.Location,
		Start:       start,
		End:         end,
		Recurrence:  event.Recurrence,
		// Restores an event that was imported and then deleted.
		Status: "confirmed",
	}
	if event.IsFree {
		remoteEvent.Transparency = "transparent"
	}
	if event.IsPrivate {
		remoteEvent.Visibility = "private"
	}
	return remoteEvent, true
}
