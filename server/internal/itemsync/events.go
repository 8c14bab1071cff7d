package itemsync

import (
	"context"
	"math"
	"slices"

	"golang.org/x/sync/errgroup"
	"google.golang.org/api/calendar/v3"

	"daybraid/server/internal/google"
	"daybraid/server/internal/openapi"
	"daybraid/server/internal/remoteitem"
)

const (
	eventPageSize   = 2500
	eventListFields = "accessRole,nextPageToken,nextSyncToken,items(" + remoteitem.EventFields + ")"
	unlimitedPages  = math.MaxInt
)

// buildEventsCall sets the parameters that must be equal in a listing and its increments. It omits
// orderBy, with which Google issues no sync token.
func (r *accountReader) buildEventsCall(source google.Source) *calendar.EventsListCall {
	return r.client.Calendar.Events.List(source.RemoteID).
		SingleEvents(true).MaxResults(eventPageSize).Fields(eventListFields)
}

func (r *accountReader) buildRangeCall(source google.Source, dateRange openapi.DateRange) *calendar.EventsListCall {
	return r.buildEventsCall(source).
		TimeMin(google.FormatMidnight(dateRange.Start)).TimeMax(google.FormatMidnight(dateRange.End))
}

// listEvents reads up to maxPageCount pages, and returns the last one with the items of all.
func listEvents(ctx context.Context, call *calendar.EventsListCall, maxPageCount int) (*calendar.Events, error) {
	var items []*calendar.Event
	for pageCount := 1; ; pageCount++ {
		page, err := google.Retry(ctx, call.Context(ctx).Do)
		if err != nil {
			return nil, err
		}
		items = append(items, page.Items...)
		if page.NextPageToken == "" || pageCount == maxPageCount {
			page.Items = keepLastByID(items, getEventID)
			return page, nil
		}
		call.PageToken(page.NextPageToken)
	}
}

// listRange returns all events of the calendar that overlap dateRange.
func (r *accountReader) listRange(ctx context.Context, source google.Source, dateRange openapi.DateRange) ([]openapi.RemoteEvent, error) {
	events, err := listEvents(ctx, r.buildRangeCall(source, dateRange), unlimitedPages)
	if err != nil {
		return nil, err
	}
	return r.buildCalendar(source, remoteitem.AccessRole(events.AccessRole)).ConvertEvents(events.Items), nil
}

// appendGroupedEvents adds the calendar's grouped events to listed, wherever they lie: those with
// the account's property, and those whose group the server stores.
func (r *accountReader) appendGroupedEvents(ctx context.Context, view remoteitem.Calendar, listed []*calendar.Event) ([]*calendar.Event, error) {
	var missingIDs []string
	for remoteID, metadata := range view.Stored {
		isListed := slices.ContainsFunc(listed, func(event *calendar.Event) bool { return event.Id == remoteID })
		if metadata.GroupID != "" && !isListed {
			missingIDs = append(missingIDs, remoteID)
		}
	}

	group, ctx := errgroup.WithContext(ctx)
	eventsByProperty := &calendar.Events{}
	// A free/busy reader sees no properties.
	if view.Role != remoteitem.RoleFreeBusyReader {
		group.Go(func() (err error) {
			filter := remoteitem.BuildGroupedFilter(view.Source.AccountID)
			eventsByProperty, err = listEvents(ctx, r.buildEventsCall(view.Source).PrivateExtendedProperty(filter), unlimitedPages)
			return err
		})
	}
	eventsByID := make([]*calendar.Event, len(missingIDs))
	for index, remoteID := range missingIDs {
		group.Go(func() (err error) {
			call := r.client.Calendar.Events.Get(view.Source.RemoteID, remoteID).Fields(remoteitem.EventFields)
			eventsByID[index], err = google.Retry(ctx, call.Context(ctx).Do)
			// An event that is deleted or no longer readable must not fail its calendar.
			if google.IsMissing(err) || google.Classify(err) == google.ErrorForbidden {
				return nil
			}
			return err
		})
	}
	if err := group.Wait(); err != nil {
		return nil, err
	}
	eventsByID = slices.DeleteFunc(eventsByID, func(event *calendar.Event) bool { return event == nil })
	return keepLastByID(slices.Concat(listed, eventsByProperty.Items, eventsByID), getEventID), nil
}

func getEventID(event *calendar.Event) string {
	return event.Id
}
