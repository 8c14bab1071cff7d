package operation

import (
	"context"
	"errors"
	"time"
	"unicode/utf8"

	"github.com/google/uuid"

	"daybraid/server/internal/google"
	"daybraid/server/internal/openapi"
	"daybraid/server/internal/remoteitem"
)

// maxWriteAttemptCount bounds how often an item may change between its read and the write.
const maxWriteAttemptCount = 3

// collection is a calendar or a task list. Its methods and those of item return errItemGone for an
// item that is deleted.
type collection interface {
	get(ctx context.Context, remoteID string) (item, error)
	create(ctx context.Context, operation openapi.Operation) (item, error)
}

// item is one version of an event or a task. Its writes fail with 412 if that version is outdated.
type item interface {
	getEtag() string
	getContent() content
	getMetadata() remoteitem.Metadata
	buildResult(status openapi.OperationStatus) openapi.OperationResult
	// update writes the content fields in changes, and metadata.
	update(ctx context.Context, changes openapi.ItemFields, metadata remoteitem.Metadata) (item, error)
	delete(ctx context.Context) error
}

func executeOperation(ctx context.Context, items collection, operation openapi.Operation) (openapi.OperationResult, error) {
	if err := validateIdentifiers(operation); err != nil {
		return openapi.OperationResult{}, err
	}
	var result openapi.OperationResult
	var err error
	for range maxWriteAttemptCount {
		if result, err = attemptOperation(ctx, items, operation); google.Classify(err) != google.ErrorStale {
			break
		}
	}
	switch {
	case !errors.Is(err, errItemGone):
		return result, err
	case operation.Type == openapi.OperationTypeUpdate:
		return openapi.OperationResult{Status: openapi.OperationStatusConflict}, nil
	default:
		return openapi.OperationResult{Status: openapi.OperationStatusOk}, nil
	}
}

func attemptOperation(ctx context.Context, items collection, operation openapi.Operation) (openapi.OperationResult, error) {
	if operation.Type == openapi.OperationTypeCreate {
		return createItem(ctx, items, operation)
	}
	current, err := items.get(ctx, operation.RemoteID)
	if err != nil {
		return openapi.OperationResult{}, err
	}
	isOutdated := current.getEtag() != operation.Etag &&
		hasNewerChange(current.getContent(), buildContent(operation.Base), buildContent(operation.Changes))
	switch {
	case operation.Type == openapi.OperationTypeUpdate:
		return updateItem(ctx, current, operation.Changes, isOutdated)
	case isOutdated:
		return current.buildResult(openapi.OperationStatusConflict), nil
	default:
		return openapi.OperationResult{Status: openapi.OperationStatusOk}, current.delete(ctx)
	}
}

func createItem(ctx context.Context, items collection, operation openapi.Operation) (openapi.OperationResult, error) {
	if err := validateContent(operation.Changes); err != nil {
		return openapi.OperationResult{}, err
	}
	created, err := items.create(ctx, operation)
	if err != nil {
		return openapi.OperationResult{}, err
	}
	return created.buildResult(openapi.OperationStatusOk), nil
}

// updateItem applies group and priority on top of any version, and content unless current is newer.
func updateItem(ctx context.Context, current item, requested openapi.ItemFields, isOutdated bool) (openapi.OperationResult, error) {
	status := openapi.OperationStatusOk
	changes := selectChanges(current.getContent(), requested)
	if isOutdated && hasContent(changes) {
		status, changes = openapi.OperationStatusConflict, openapi.ItemFields{}
	}
	metadata := current.getMetadata().Apply(requested)
	if !hasContent(changes) && metadata == current.getMetadata() {
		return current.buildResult(status), nil
	}
	if err := validateContent(changes); err != nil {
		return openapi.OperationResult{}, err
	}
	updated, err := current.update(ctx, changes, metadata)
	if err != nil {
		return openapi.OperationResult{}, err
	}
	if isIgnored(current.getContent(), updated.getContent(), buildContent(changes)) {
		return openapi.OperationResult{}, errIgnored
	}
	return updated.buildResult(status), nil
}

func validateIdentifiers(operation openapi.Operation) error {
	if operation.Type != openapi.OperationTypeCreate && operation.RemoteID == "" {
		return errInvalid
	}
	if groupID := operation.Changes.GroupID.GetOrEmpty(); groupID != "" && uuid.Validate(groupID) != nil {
		return errInvalid
	}
	return nil
}

// validateContent applies Google's limits, beyond which Calendar may truncate instead of refusing.
func validateContent(changes openapi.ItemFields) error {
	if utf8.RuneCountInString(getValue(changes.Title)) > remoteitem.MaxTitleLength ||
		utf8.RuneCountInString(getValue(changes.Notes)) > remoteitem.MaxNotesLength {
		return errTooLong
	}
	if due := changes.Due.GetOrEmpty(); due != "" {
		if _, err := time.Parse(time.DateOnly, due); err != nil {
			return errInvalid
		}
	}
	return nil
}

func getValue[T any](pointer *T) T {
	if pointer == nil {
		return *new(T)
	}
	return *pointer
}
