package itemsync

import (
	"cmp"
	"context"
	"strings"

	"golang.org/x/sync/errgroup"
	"google.golang.org/api/calendar/v3"

	"daybraid/server/internal/google"
	"daybraid/server/internal/openapi"
	"daybraid/server/internal/remoteitem"
)

const (
	calendarListPageSize = 250
	calendarListFields   = "nextPageToken,items(id,summary,summaryOverride,accessRole,dataOwner,primary,selected,hidden)"
	taskListsPageSize    = 1000
	taskListsFields      = "nextPageToken,items(id,title)"
)

// listSources returns the account's sources, and the kinds whose listing succeeded.
func (r *accountReader) listSources(ctx context.Context) ([]openapi.Source, []openapi.SourceKind, error) {
	listings := []struct {
		kind    openapi.SourceKind
		list    func(context.Context) ([]openapi.Source, error)
		sources []openapi.Source
		failure openapi.SourceError
	}{
		{kind: openapi.SourceKindCalendar, list: r.listCalendars},
		{kind: openapi.SourceKindTasklist, list: r.listTaskLists},
	}
	var group errgroup.Group
	for index := range listings {
		listing := &listings[index]
		group.Go(func() (err error) {
			if listing.sources, err = listing.list(ctx); err != nil {
				listing.failure, err = r.isolateError(ctx, err)
			}
			return err
		})
	}
	if err := group.Wait(); err != nil {
		return nil, nil, err
	}

	sources, kinds := []openapi.Source{}, []openapi.SourceKind{}
	for _, listing := range listings {
		if listing.failure == "" {
			sources = append(sources, listing.sources...)
			kinds = append(kinds, listing.kind)
		}
	}
	return sources, kinds, nil
}

func (r *accountReader) listCalendars(ctx context.Context) ([]openapi.Source, error) {
	call := r.client.Calendar.CalendarList.List().ShowHidden(true).MaxResults(calendarListPageSize).Fields(calendarListFields)
	pages, err := google.ReadAllPages(ctx, call.Pages)
	if err != nil {
		return nil, err
	}
	var sources []openapi.Source
	for _, page := range pages {
		for _, entry := range page.Items {
			sources = append(sources, r.convertCalendarEntry(entry))
		}
	}
	return sources, nil
}

func (r *accountReader) convertCalendarEntry(entry *calendar.CalendarListEntry) openapi.Source {
	source := r.buildSource(openapi.SourceKindCalendar, entry.Id)
	role := remoteitem.AccessRole(entry.AccessRole)
	isOtherUsers := r.buildCalendar(source, role).IsOtherUsersCalendar()
	// The owner role is also given to people who only manage a calendar for its data owner.
	isDataOwner := entry.DataOwner == "" || strings.EqualFold(entry.DataOwner, r.connection.Email)
	return openapi.Source{
		ID:                 source.ID(),
		Kind:               source.Kind,
		RemoteID:           entry.Id,
		Title:              cmp.Or(entry.SummaryOverride, entry.Summary, entry.Id),
		IsWritable:         role.CanWrite(),
		IsDefault:          entry.Primary,
		IsOwned:            entry.Primary || (role == remoteitem.RoleOwner && isDataOwner && !isOtherUsers),
		IsVisibleByDefault: entry.Primary || (entry.Selected && !entry.Hidden && !isOtherUsers),
	}
}

func (r *accountReader) listTaskLists(ctx context.Context) ([]openapi.Source, error) {
	call := r.client.Tasks.Tasklists.List().MaxResults(taskListsPageSize).Fields(taskListsFields)
	pages, err := google.ReadAllPages(ctx, call.Pages)
	if err != nil {
		return nil, err
	}
	var sources []openapi.Source
	for _, page := range pages {
		for _, list := range page.Items {
			sources = append(sources, openapi.Source{
				ID:         r.buildSource(openapi.SourceKindTasklist, list.Id).ID(),
				Kind:       openapi.SourceKindTasklist,
				RemoteID:   list.Id,
				Title:      list.Title,
				IsWritable: true,
				// Google has no flag for the default list, and returns it first.
				IsDefault:          len(sources) == 0,
				IsOwned:            true,
				IsVisibleByDefault: true,
			})
		}
	}
	return sources, nil
}

func (r *accountReader) buildSource(kind openapi.SourceKind, remoteID string) google.Source {
	return google.Source{AccountID: r.connection.AccountID, Kind: kind, RemoteID: remoteID}
}
