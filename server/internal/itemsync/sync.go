package itemsync

import (
	"context"
	"slices"
	"time"

	"golang.org/x/sync/errgroup"

	"daybraid/server/internal/account"
	"daybraid/server/internal/apierror"
	"daybraid/server/internal/google"
	"daybraid/server/internal/openapi"
)

// pageRequest asks for the next page of a source.
type pageRequest struct {
	source google.Source
	token  syncToken
	today  time.Time
}

// pageResult is a page with the token that follows it.
type pageResult struct {
	page  openapi.SourcePage
	token syncToken
}

// Sync returns one page for each requested source and, when asked, the account's sources.
func (s *Service) Sync(ctx context.Context, connection account.Connection, request openapi.SyncRequest) (openapi.SyncResponse, error) {
	today, err := parseDate("today", request.Today)
	if err != nil {
		return openapi.SyncResponse{}, err
	}
	pageRequests := make([]pageRequest, len(request.Sources))
	for index, cursor := range request.Sources {
		source, err := google.ParseSource(connection.AccountID, cursor.ID)
		if err != nil {
			return openapi.SyncResponse{}, err
		}
		pageRequests[index] = pageRequest{source: source, token: decodeToken(cursor.SyncToken), today: today}
	}
	reader, err := s.newAccountReader(ctx, connection)
	if err != nil {
		return openapi.SyncResponse{}, err
	}

	googleCtx, cancel := context.WithTimeout(ctx, googleTimeout)
	defer cancel()
	var response openapi.SyncResponse
	if request.Sources == nil {
		response, err = reader.syncDefaultSources(googleCtx, today)
	} else {
		response, err = reader.syncSources(googleCtx, pageRequests, request.IncludeSourceList)
	}
	if err != nil {
		return openapi.SyncResponse{}, err
	}
	return response, s.setCreateOperationIDs(ctx, connection.AccountID, response.Pages)
}

func (r *accountReader) syncDefaultSources(ctx context.Context, today time.Time) (openapi.SyncResponse, error) {
	sources, kinds, err := r.listSources(ctx)
	if err != nil {
		return openapi.SyncResponse{}, err
	}
	if len(kinds) == 0 {
		return openapi.SyncResponse{}, apierror.New(openapi.ErrorCodeUpstreamUnavailable,
			"Google listed neither calendars nor task lists")
	}
	var requests []pageRequest
	for _, source := range sources {
		if source.IsVisibleByDefault {
			requests = append(requests, pageRequest{source: r.buildSource(source.Kind, source.RemoteID), today: today})
		}
	}
	pages, err := r.readPages(ctx, requests)
	return openapi.SyncResponse{Sources: sources, ListedKinds: kinds, Pages: pages}, err
}

func (r *accountReader) syncSources(ctx context.Context, requests []pageRequest, includeSourceList bool) (openapi.SyncResponse, error) {
	response := openapi.SyncResponse{Sources: []openapi.Source{}, ListedKinds: []openapi.SourceKind{}}
	var group errgroup.Group
	if includeSourceList {
		group.Go(func() (err error) {
			response.Sources, response.ListedKinds, err = r.listSources(ctx)
			return err
		})
	}
	group.Go(func() (err error) {
		response.Pages, err = r.readPages(ctx, requests)
		return err
	})
	err := group.Wait()
	return response, err
}

func (r *accountReader) readPages(ctx context.Context, requests []pageRequest) ([]openapi.SourcePage, error) {
	pages := make([]openapi.SourcePage, len(requests))
	var group errgroup.Group
	for index, request := range requests {
		group.Go(func() (err error) {
			pages[index], err = r.readPage(ctx, request)
			return err
		})
	}
	return pages, group.Wait()
}

func (r *accountReader) readPage(ctx context.Context, request pageRequest) (openapi.SourcePage, error) {
	read := r.readCalendarPage
	if request.source.Kind == openapi.SourceKindTasklist {
		read = r.readTaskListPage
	}
	result, err := read(ctx, request)
	page := result.page
	if err != nil {
		page = openapi.SourcePage{RetryAfterSeconds: google.GetRetryAfterSeconds(err)}
		page.Error, err = r.isolateError(ctx, err)
	} else {
		page.SyncToken, err = result.token.encode()
	}
	page.SourceID = request.source.ID()
	page.Events = ensureNotNil(page.Events)
	page.Tasks = ensureNotNil(page.Tasks)
	page.DeletedRemoteIds = ensureNotNil(page.DeletedRemoteIds)
	return page, err
}

// setCreateOperationIDs lets the phone match a pulled task with its unacknowledged create. It runs
// after the reads from Google, so that it includes creates that finished during them.
func (s *Service) setCreateOperationIDs(ctx context.Context, accountID string, pages []openapi.SourcePage) error {
	var sourceIDs []string
	for _, page := range pages {
		if len(page.Tasks) > 0 {
			sourceIDs = append(sourceIDs, page.SourceID)
		}
	}
	if len(sourceIDs) == 0 {
		return nil
	}
	records, err := s.store.ListTaskCreateRecords(ctx, accountID, sourceIDs)
	if err != nil {
		return err
	}
	type taskKey struct{ sourceID, taskID string }
	operationIDs := make(map[taskKey]string, len(records))
	for _, record := range records {
		operationIDs[taskKey{record.SourceID, record.CreatedTaskID}] = record.OperationID
	}
	for _, page := range pages {
		for index, task := range page.Tasks {
			page.Tasks[index].CreateOperationID = operationIDs[taskKey{page.SourceID, task.RemoteID}]
		}
	}
	return nil
}

// ensureNotNil makes an empty list encode as [] instead of null.
func ensureNotNil[T any](values []T) []T {
	if values == nil {
		return []T{}
	}
	return values
}

// keepLastByID removes each value whose id occurs again later, since the later one is newer.
func keepLastByID[T any](values []T, getID func(T) string) []T {
	seen := make(map[string]bool, len(values))
	unique := make([]T, 0, len(values))
	for _, value := range slices.Backward(values) {
		if id := getID(value); !seen[id] {
			seen[id] = true
			unique = append(unique, value)
		}
	}
	slices.Reverse(unique)
	return unique
}
