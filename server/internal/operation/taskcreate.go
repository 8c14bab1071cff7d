package operation

import (
	"context"
	"errors"
	"strings"
	"time"

	"google.golang.org/api/tasks/v1"

	"daybraid/server/internal/google"
	"daybraid/server/internal/openapi"
	"daybraid/server/internal/remoteitem"
	"daybraid/server/internal/store"
)

// clockSkewMargin covers the difference between the server's clock and Google's.
const clockSkewMargin = 10 * time.Second

var errNoInsertedTask = errors.New("no unclaimed task has the content of the create")

func (c *taskCollection) create(ctx context.Context, operation openapi.Operation) (item, error) {
	metadata := remoteitem.Metadata{}.Apply(operation.Changes)
	body := buildTask(operation.Changes)
	var isTagAppended bool
	body.Notes, isTagAppended = remoteitem.AppendTag(body.Notes, metadata)

	task, err := c.insertOnce(ctx, operation, body)
	if err != nil {
		return nil, err
	}
	var stored remoteitem.StoredMetadata
	if !isTagAppended {
		if stored, err = c.storeMetadata(ctx, c.source, task.Id, metadata); err != nil {
			return nil, err
		}
	}
	return c.newItem(task, stored)
}

// insertOnce makes up for the insert's lack of an idempotency key. An unfinished record precedes
// the first insert, and a try that finds one searches for the task before it inserts again.
func (c *taskCollection) insertOnce(ctx context.Context, operation openapi.Operation, body *tasks.Task) (*tasks.Task, error) {
	record, wasTried := c.recordsByID[operation.ID]
	switch {
	case record.CreatedTaskID != "":
		task, err := google.Retry(ctx, c.client.Tasks.Tasks.Get(c.source.RemoteID, record.CreatedTaskID).Context(ctx).Do)
		return task, mapMissingItem(err)
	case wasTried:
		task, err := c.claimInsertedTask(ctx, operation.ID, body, record.CreatedAt)
		if !errors.Is(err, errNoInsertedTask) {
			return task, err
		}
		return c.insertAndClaim(ctx, operation.ID, body)
	default:
		return c.insertFirstTime(ctx, operation, body)
	}
}

// insertFirstTime deletes its record when Google refuses the insert. No task was created then, and
// the next try's search could only claim an equal task that the user has completed or deleted.
func (c *taskCollection) insertFirstTime(ctx context.Context, operation openapi.Operation, body *tasks.Task) (*tasks.Task, error) {
	if err := c.saveRecord(ctx, operation, openapi.OperationResult{}); err != nil {
		return nil, err
	}
	task, insertError := c.insertAndClaim(ctx, operation.ID, body)
	if kind := google.Classify(insertError); kind == google.ErrorRateLimited || kind == google.ErrorReauth {
		if err := c.store.DeleteOperationRecord(ctx, c.source.AccountID, operation.ID); err != nil {
			return nil, err
		}
	}
	return task, insertError
}

func (c *taskCollection) insertAndClaim(ctx context.Context, operationID string, body *tasks.Task) (*tasks.Task, error) {
	startedAt := time.Now()
	task, insertError := c.client.Tasks.Tasks.Insert(c.source.RemoteID, body).Context(ctx).Do()
	if insertError == nil {
		return task, c.store.ClaimCreatedTask(ctx, c.source.AccountID, operationID, task.Id)
	}
	// The outcome is unknown. Searching at once finds the task before anyone can edit it.
	if google.Classify(insertError) == google.ErrorUnavailable {
		if task, err := c.claimInsertedTask(ctx, operationID, body, startedAt); err == nil {
			return task, nil
		}
	}
	return nil, insertError
}

// claimInsertedTask claims a task with the content of body that was updated since triedAt. The
// search includes deleted tasks, so that a task which the user has deleted does not return.
func (c *taskCollection) claimInsertedTask(ctx context.Context, operationID string, body *tasks.Task, triedAt time.Time) (*tasks.Task, error) {
	updatedMin := triedAt.Add(-clockSkewMargin).UTC().Format(time.RFC3339)
	pages, err := google.ReadAllPages(ctx, remoteitem.BuildTaskListCall(c.client, c.source).UpdatedMin(updatedMin).Pages)
	if err != nil {
		return nil, err
	}
	for _, page := range pages {
		for _, task := range page.Items {
			if !hasSameContent(task, body) {
				continue
			}
			if err := c.store.ClaimCreatedTask(ctx, c.source.AccountID, operationID, task.Id); !errors.Is(err, store.ErrTaskClaimed) {
				return task, err
			}
		}
	}
	return nil, errNoInsertedTask
}

// hasSameContent ignores completion, which the user may have changed since, and surrounding
// white space, which Google may trim.
func hasSameContent(task, body *tasks.Task) bool {
	return strings.TrimSpace(task.Title) == strings.TrimSpace(body.Title) &&
		strings.TrimSpace(task.Notes) == strings.TrimSpace(body.Notes) &&
		google.NormalizeTime(task.Due) == google.NormalizeTime(body.Due)
}
