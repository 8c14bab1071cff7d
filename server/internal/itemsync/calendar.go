package itemsync

import (
	"context"
	"regexp"
	"time"

	"google.golang.org/api/calendar/v3"

	"daybraid/server/internal/openapi"
	"daybraid/server/internal/remoteitem"
)

const (
	// maxIncrementPageCount is the size beyond which listing the window is cheaper than an increment.
	maxIncrementPageCount = 5
	// slowPollInterval separates the listings of a read-only calendar without usable sync tokens.
	slowPollInterval = 30 * time.Minute
)

// occurrenceIDRegexp captures the series id in an occurrence's id.
var occurrenceIDRegexp = regexp.MustCompile(`^(.+)_\d{8}(T\d{6}Z)?$`)

func (r *accountReader) readCalendarPage(ctx context.Context, request pageRequest) (pageResult, error) {
	token := request.token
	switch {
	case token.Phase == phaseIncrement:
		return r.readCalendarIncrement(ctx, request)
	case token.Phase == phaseFull && token.PageToken != "":
		return r.readCalendarListing(ctx, request)
	case token.Phase == phaseFull:
		return r.startCalendarListing(ctx, request, token.IsRestart)
	default:
		// The preview precedes the full listing, which thereby removes what is deleted in between.
		events, err := r.listRange(ctx, request.source, buildPreviewRange(request.today))
		return pageResult{page: openapi.SourcePage{Events: events, HasMore: true}, token: syncToken{Phase: phaseFull}}, err
	}
}

func (r *accountReader) startCalendarListing(ctx context.Context, request pageRequest, isRestart bool) (pageResult, error) {
	request.token = syncToken{
		Phase:        phaseFull,
		IsRestart:    isRestart,
		ListedAt:     r.now,
		MetadataHash: hashMetadata(r.metadataBySourceID[request.source.ID()]),
		Window:       buildWindow(request.today),
	}
	return r.readCalendarListing(ctx, request)
}

func (r *accountReader) readCalendarListing(ctx context.Context, request pageRequest) (pageResult, error) {
	token := request.token
	isFirstPage := token.PageToken == ""
	call := r.buildRangeCall(request.source, token.Window)
	if !isFirstPage {
		call.PageToken(token.PageToken)
	}
	events, err := listEvents(ctx, call, 1)
	if !isFirstPage && isTokenRejected(err) {
		return restartListing(token), nil
	}
	if err != nil {
		return pageResult{}, err
	}

	token.PageToken = events.NextPageToken
	token.Role = remoteitem.AccessRole(events.AccessRole)
	view := r.buildCalendar(request.source, token.Role)
	isLastPage := events.NextPageToken == ""
	if isLastPage {
		// Reading these after the sync token was issued leaves no change unreported.
		if events.Items, err = r.appendGroupedEvents(ctx, view, events.Items); err != nil {
			return pageResult{}, err
		}
		token.Phase, token.GoogleSyncToken = phaseIncrement, events.NextSyncToken
	}
	page := openapi.SourcePage{
		Events:         view.ConvertEvents(events.Items),
		HasMore:        !isLastPage,
		StartsFullSync: isFirstPage,
		EndsFullSync:   isLastPage,
		ListedRange:    token.Window,
	}
	return pageResult{page: page, token: token}, nil
}

func (r *accountReader) readCalendarIncrement(ctx context.Context, request pageRequest) (pageResult, error) {
	token := request.token
	if !isWindowCurrent(token.Window, request.today) || token.MetadataHash != hashMetadata(r.metadataBySourceID[request.source.ID()]) {
		return r.startCalendarListing(ctx, request, false)
	}
	if token.GoogleSyncToken == "" {
		return r.pollCalendar(ctx, request)
	}

	events, err := listEvents(ctx, r.buildEventsCall(request.source).SyncToken(token.GoogleSyncToken), maxIncrementPageCount)
	switch {
	case isTokenRejected(err) && token.IsRestart:
		return r.pollCalendar(ctx, request)
	case isTokenRejected(err):
		return r.startCalendarListing(ctx, request, true)
	case err != nil:
		return pageResult{}, err
	}
	// A new role changes which events are editable or withheld, without any event changing.
	hasNewRole := remoteitem.AccessRole(events.AccessRole) != token.Role
	if hasNewRole || events.NextPageToken != "" || hasSeriesChange(events.Items) {
		return r.startCalendarListing(ctx, request, false)
	}

	page := openapi.SourcePage{Events: r.buildCalendar(request.source, token.Role).ConvertEvents(events.Items)}
	for _, event := range events.Items {
		if remoteitem.IsCancelled(event) {
			page.DeletedRemoteIds = append(page.DeletedRemoteIds, event.Id)
		}
	}
	token.GoogleSyncToken, token.IsRestart = events.NextSyncToken, false
	return pageResult{page: page, token: token}, nil
}

// pollCalendar serves a calendar that issues no sync tokens or rejects fresh ones, as holiday
// calendars do. A writable one is listed on every sync, since the user expects its changes at once.
func (r *accountReader) pollCalendar(ctx context.Context, request pageRequest) (pageResult, error) {
	token := request.token
	if !token.Role.CanWrite() && r.now.Sub(token.ListedAt) < slowPollInterval {
		return pageResult{token: token}, nil
	}
	return r.startCalendarListing(ctx, request, true)
}

// hasSeriesChange reports whether an increment holds several occurrences of one series, or a
// cancelled one, which can be the only sign of a deleted series. Google does not report every
// occurrence that such a change removes, so the window must be listed again.
func hasSeriesChange(events []*calendar.Event) bool {
	seenSeriesIDs := map[string]bool{}
	for _, event := range events {
		seriesID := getSeriesID(event)
		if seriesID == "" || remoteitem.IsWorkingLocation(event) {
			continue
		}
		if seenSeriesIDs[seriesID] || remoteitem.IsCancelled(event) {
			return true
		}
		seenSeriesIDs[seriesID] = true
	}
	return false
}

// getSeriesID falls back to the event's id, since a cancelled occurrence can lack recurringEventId.
func getSeriesID(event *calendar.Event) string {
	if match := occurrenceIDRegexp.FindStringSubmatch(event.Id); match != nil && event.RecurringEventId == "" {
		return match[1]
	}
	return event.RecurringEventId
}
