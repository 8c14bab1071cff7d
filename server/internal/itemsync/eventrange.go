package itemsync

import (
	"context"

	"golang.org/x/sync/errgroup"

	"daybraid/server/internal/account"
	"daybraid/server/internal/apierror"
	"daybraid/server/internal/google"
	"daybraid/server/internal/openapi"
)

const maxRangeDayCount = 62

// ListEventsInRange returns all events of the requested calendars that overlap the range.
func (s *Service) ListEventsInRange(ctx context.Context, connection account.Connection, request openapi.EventRangeRequest) (openapi.EventRangeResponse, error) {
	if err := validateRange(request.Range); err != nil {
		return openapi.EventRangeResponse{}, err
	}
	sources := make([]google.Source, len(request.SourceIds))
	for index, sourceID := range request.SourceIds {
		source, err := google.ParseCalendarSource(connection.AccountID, sourceID)
		if err != nil {
			return openapi.EventRangeResponse{}, err
		}
		sources[index] = source
	}
	reader, err := s.newAccountReader(ctx, connection)
	if err != nil {
		return openapi.EventRangeResponse{}, err
	}

	ctx, cancel := context.WithTimeout(ctx, googleTimeout)
	defer cancel()
	calendars := make([]openapi.CalendarEvents, len(sources))
	var group errgroup.Group
	for index, source := range sources {
		group.Go(func() error {
			events, err := reader.listRange(ctx, source, request.Range)
			calendars[index] = openapi.CalendarEvents{SourceID: source.ID(), Events: ensureNotNil(events)}
			if err != nil {
				calendars[index].Error, err = reader.isolateError(ctx, err)
			}
			return err
		})
	}
	return openapi.EventRangeResponse{Calendars: calendars}, group.Wait()
}

func validateRange(dateRange openapi.DateRange) error {
	start, err := parseDate("range.start", dateRange.Start)
	if err != nil {
		return err
	}
	end, err := parseDate("range.end", dateRange.End)
	if err != nil {
		return err
	}
	if !end.After(start) || end.After(start.AddDate(0, 0, maxRangeDayCount)) {
		return apierror.New(openapi.ErrorCodeRequestInvalid,
			"range.end %s must be 1 to %d days after range.start %s", dateRange.End, maxRangeDayCount, dateRange.Start)
	}
	return nil
}
