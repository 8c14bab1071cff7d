package itemsync

import (
	"context"
	"net/http"
	"slices"
	"time"

	"golang.org/x/sync/errgroup"
	"google.golang.org/api/tasks/v1"

	"daybraid/server/internal/google"
	"daybraid/server/internal/openapi"
	"daybraid/server/internal/remoteitem"
)

const (
	// maxTaskPageCount is the number of Google's pages in one page for the phone.
	maxTaskPageCount = 5
	// updatedMinOverlap covers changes that Google lists later than it stamps them.
	updatedMinOverlap = 30 * time.Second
	// reconciliationInterval separates full listings, which find tasks that left no tombstone.
	reconciliationInterval = 6 * time.Hour
)

// taskListing is the result of consecutive pages.
type taskListing struct {
	items         []*tasks.Task
	nextPageToken string
	// startedAt is Google's clock at the first page, or zero without a Date header.
	startedAt time.Time
}

func (r *accountReader) readTaskListPage(ctx context.Context, request pageRequest) (pageResult, error) {
	token := request.token
	if token.Phase != phaseFull && token.Phase != phaseIncrement {
		return r.readTaskPreview(ctx, request)
	}
	isFirstPage := token.PageToken == ""
	metadataHash := hashMetadata(r.metadataBySourceID[request.source.ID()])
	isOutdated := r.now.Sub(token.ListedAt) >= reconciliationInterval || token.MetadataHash != metadataHash
	if isFirstPage && (token.Phase == phaseFull || isOutdated) {
		token = syncToken{Phase: phaseFull, IsRestart: token.IsRestart, ListedAt: r.now, MetadataHash: metadataHash}
	}
	isFull := token.Phase == phaseFull

	call := remoteitem.BuildTaskListCall(r.client, request.source)
	if !isFull {
		call.UpdatedMin(token.UpdatedMin.Format(time.RFC3339))
	}
	if !isFirstPage {
		call.PageToken(token.PageToken)
	}
	listing, err := listTasks(ctx, call, maxTaskPageCount)
	if !isFirstPage && isTokenRejected(err) {
		return restartListing(token), nil
	}
	if err != nil {
		return pageResult{}, err
	}

	page := r.buildTaskPage(request.source, listing.items)
	page.HasMore = listing.nextPageToken != ""
	page.StartsFullSync = isFull && isFirstPage
	page.EndsFullSync = isFull && !page.HasMore
	return pageResult{page: page, token: r.advanceTaskToken(token, listing)}, nil
}

func (r *accountReader) advanceTaskToken(token syncToken, listing taskListing) syncToken {
	if token.PageToken == "" {
		startedAt := listing.startedAt
		if startedAt.IsZero() {
			startedAt = r.now
		}
		token.NextUpdatedMin = startedAt.Add(-updatedMinOverlap)
	}
	token.PageToken = listing.nextPageToken
	if token.PageToken == "" {
		token.Phase, token.UpdatedMin, token.IsRestart = phaseIncrement, token.NextUpdatedMin, false
	}
	return token
}

// readTaskPreview reads one page of open tasks and one of the open tasks due around today, which
// the first misses in a long list.
func (r *accountReader) readTaskPreview(ctx context.Context, request pageRequest) (pageResult, error) {
	dueRange := buildPreviewRange(request.today)
	calls := []*tasks.TasksListCall{
		remoteitem.BuildTaskListCall(r.client, request.source),
		remoteitem.BuildTaskListCall(r.client, request.source).
			DueMin(google.FormatMidnight(dueRange.Start)).DueMax(google.FormatMidnight(dueRange.End)),
	}
	items := make([][]*tasks.Task, len(calls))
	group, ctx := errgroup.WithContext(ctx)
	for index, call := range calls {
		group.Go(func() error {
			listing, err := listTasks(ctx, call.ShowCompleted(false).ShowDeleted(false), 1)
			items[index] = listing.items
			return err
		})
	}
	if err := group.Wait(); err != nil {
		return pageResult{}, err
	}
	page := r.buildTaskPage(request.source, slices.Concat(items...))
	page.HasMore = true
	return pageResult{page: page, token: syncToken{Phase: phaseFull}}, nil
}

func (r *accountReader) buildTaskPage(source google.Source, items []*tasks.Task) openapi.SourcePage {
	stored := r.metadataBySourceID[source.ID()]
	var page openapi.SourcePage
	for _, task := range keepLastByID(items, func(task *tasks.Task) string { return task.Id }) {
		if task.Deleted {
			page.DeletedRemoteIds = append(page.DeletedRemoteIds, task.Id)
		} else {
			page.Tasks = append(page.Tasks, remoteitem.ConvertTask(task, stored))
		}
	}
	return page
}

func listTasks(ctx context.Context, call *tasks.TasksListCall, maxPageCount int) (taskListing, error) {
	var listing taskListing
	for pageCount := 1; ; pageCount++ {
		page, err := google.Retry(ctx, call.Context(ctx).Do)
		if err != nil {
			return taskListing{}, err
		}
		if date, err := http.ParseTime(page.Header.Get("Date")); err == nil && pageCount == 1 {
			listing.startedAt = date
		}
		listing.items = append(listing.items, page.Items...)
		listing.nextPageToken = page.NextPageToken
		if page.NextPageToken == "" || pageCount == maxPageCount {
			return listing, nil
		}
		call.PageToken(page.NextPageToken)
	}
}
