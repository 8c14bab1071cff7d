package operation

import (
	"context"
	"errors"
	"slices"

	"github.com/oapi-codegen/nullable"
	"google.golang.org/api/tasks/v1"

	"daybraid/server/internal/google"
	"daybraid/server/internal/openapi"
	"daybraid/server/internal/remoteitem"
)

var errParentPending = errors.New("subtask cannot reopen before its parent, which reopens in the same request")

type taskCollection struct {
	*batch
	source google.Source
}

func (c *taskCollection) get(ctx context.Context, remoteID string) (item, error) {
	task, err := google.Retry(ctx, c.client.Tasks.Tasks.Get(c.source.RemoteID, remoteID).Context(ctx).Do)
	// An unknown task id can get 400, and a 404 can be about the task or its list.
	if google.IsMissing(err) || google.Classify(err) == google.ErrorInvalid {
		if _, err := google.Retry(ctx, c.client.Tasks.Tasklists.Get(c.source.RemoteID).Context(ctx).Do); err != nil {
			return nil, err
		}
		return nil, errItemGone
	}
	if err != nil {
		return nil, err
	}
	return c.newItem(task, c.metadataBySourceID[c.source.ID()])
}

func (c *taskCollection) newItem(task *tasks.Task, stored remoteitem.StoredMetadata) (item, error) {
	if task.Deleted {
		return nil, errItemGone
	}
	return &taskItem{taskCollection: c, task: task, converted: remoteitem.ConvertTask(task, stored)}, nil
}

type taskItem struct {
	*taskCollection
	task      *tasks.Task
	converted openapi.RemoteTask
}

func (t *taskItem) getEtag() string {
	return t.converted.Etag
}

func (t *taskItem) getContent() content {
	return buildContent(openapi.ItemFields{
		Title:     &t.converted.Title,
		Notes:     &t.converted.Notes,
		Due:       nullable.NewNullableWithValue(t.converted.Due),
		Completed: &t.converted.Completed,
	})
}

func (t *taskItem) getMetadata() remoteitem.Metadata {
	return remoteitem.Metadata{GroupID: t.converted.GroupID, Priority: t.converted.Priority}
}

func (t *taskItem) buildResult(status openapi.OperationStatus) openapi.OperationResult {
	return openapi.OperationResult{Status: status, Task: &t.converted}
}

func (t *taskItem) update(ctx context.Context, changes openapi.ItemFields, metadata remoteitem.Metadata) (item, error) {
	if changes.Notes != nil && t.converted.IsAssigned {
		return nil, errForbidden
	}
	text := t.converted.Notes
	if changes.Notes != nil {
		text = *changes.Notes
	}
	notes, isTagAppended := remoteitem.AppendTag(text, metadata)
	writesNotes := changes.Notes != nil || metadata != t.getMetadata()
	isMirrored := writesNotes && isTagAppended && !t.converted.IsAssigned

	var err error
	stored := t.metadataBySourceID[t.source.ID()]
	if writesNotes && !isMirrored {
		// The row is saved before the patch, which may remove the tag.
		if stored, err = t.storeMetadata(ctx, t.source, t.task.Id, metadata); err != nil {
			return nil, err
		}
	}
	if isMirrored || changes.Notes != nil {
		changes.Notes = &notes
	}
	task := t.task
	if hasContent(changes) {
		if task, err = t.sendPatch(ctx, changes); err != nil {
			return nil, err
		}
	}
	if isMirrored {
		if stored, err = t.confirmTag(ctx, task, metadata); err != nil {
			return nil, err
		}
	}
	return t.newItem(task, stored)
}

// confirmTag drops the stored metadata if the written task holds it, and stores it otherwise.
func (t *taskItem) confirmTag(ctx context.Context, task *tasks.Task, metadata remoteitem.Metadata) (remoteitem.StoredMetadata, error) {
	if _, mirrored := remoteitem.ParseTag(task.Notes); mirrored != metadata {
		return t.storeMetadata(ctx, t.source, task.Id, metadata)
	}
	return nil, t.deleteStoredMetadata(ctx, t.source, task.Id)
}

func (t *taskItem) sendPatch(ctx context.Context, changes openapi.ItemFields) (*tasks.Task, error) {
	call := t.client.Tasks.Tasks.Patch(t.source.RemoteID, t.task.Id, buildTaskPatch(changes)).Context(ctx)
	call.Header().Set("If-Match", t.task.Etag)
	task, err := google.Retry(ctx, call.Do)
	switch {
	case err != nil:
		return nil, mapMissingItem(err)
	case task.Deleted:
		return nil, errItemGone
	case isReopen(changes) && task.Status == remoteitem.TaskStatusCompleted && t.isParentReopening():
		return nil, errParentPending
	default:
		return task, nil
	}
}

// isParentReopening matters because Google ignores reopening the subtask of a completed parent.
func (t *taskItem) isParentReopening() bool {
	return slices.ContainsFunc(t.operations, func(operation openapi.Operation) bool {
		return operation.RemoteID == t.task.Parent && operation.Type == openapi.OperationTypeUpdate && isReopen(operation.Changes)
	})
}

func (t *taskItem) delete(ctx context.Context) error {
	call := t.client.Tasks.Tasks.Delete(t.source.RemoteID, t.task.Id).Context(ctx)
	call.Header().Set("If-Match", t.task.Etag)
	if err := google.RetryWithoutResult(ctx, call.Do); err != nil && !google.IsMissing(err) {
		return err
	}
	return t.deleteStoredMetadata(ctx, t.source, t.task.Id)
}

// buildTaskPatch holds the fields in changes and no others: sending due may erase the task's time
// of day, which the API hides.
func buildTaskPatch(changes openapi.ItemFields) *tasks.Task {
	patch := buildTask(changes)
	if changes.Title != nil {
		patch.ForceSendFields = append(patch.ForceSendFields, "Title")
	}
	if changes.Notes != nil {
		patch.ForceSendFields = append(patch.ForceSendFields, "Notes")
	}
	if changes.Due.IsSpecified() && patch.Due == "" {
		patch.NullFields = append(patch.NullFields, "Due")
	}
	if isReopen(changes) {
		patch.Status = remoteitem.TaskStatusOpen
		patch.NullFields = append(patch.NullFields, "Completed")
	}
	return patch
}

// buildTask holds the non-empty values in fields.
func buildTask(fields openapi.ItemFields) *tasks.Task {
	task := &tasks.Task{Title: getValue(fields.Title), Notes: getValue(fields.Notes)}
	if due := fields.Due.GetOrEmpty(); due != "" {
		task.Due = google.FormatMidnight(due)
	}
	if getValue(fields.Completed) {
		task.Status = remoteitem.TaskStatusCompleted
	}
	return task
}

func isReopen(changes openapi.ItemFields) bool {
	return changes.Completed != nil && !*changes.Completed
}
