package operation

import (
	"cmp"
	"context"
	"errors"
	"log/slog"
	"slices"
	"sync"

	"daybraid/server/internal/account"
	"daybraid/server/internal/google"
	"daybraid/server/internal/group"
	"daybraid/server/internal/openapi"
	"daybraid/server/internal/remoteitem"
	"daybraid/server/internal/store"
)

// lockedRetrySeconds is the delay for an operation whose earlier try is still running.
const lockedRetrySeconds = 1

// batch holds what the operations of one request share. It is safe for concurrent use.
type batch struct {
	store              *store.Store
	groups             *group.Service
	connection         account.Connection
	client             *google.Client
	operations         []openapi.Operation
	lockedKeys         []string
	recordsByID        map[string]store.OperationRecord
	metadataBySourceID map[string]remoteitem.StoredMetadata

	roleMutex sync.Mutex
	// roleGetters is keyed by calendar id. Each asks Google once.
	roleGetters map[string]func() (remoteitem.AccessRole, error)
}

func (s *Service) newBatch(ctx context.Context, connection account.Connection, operations []openapi.Operation, lockedKeys []string) (*batch, error) {
	client, err := s.clients.NewClient(ctx, connection.AccountID, connection.HTTPClient)
	if err != nil {
		return nil, err
	}
	operationIDs := make([]string, len(operations))
	for index, operation := range operations {
		operationIDs[index] = operation.ID
	}
	records, err := s.store.ListOperationRecords(ctx, connection.AccountID, operationIDs)
	if err != nil {
		return nil, err
	}
	recordsByID := make(map[string]store.OperationRecord, len(records))
	for _, record := range records {
		recordsByID[record.OperationID] = record
	}
	rows, err := s.store.ListItemMetadata(ctx, connection.AccountID)
	if err != nil {
		return nil, err
	}
	return &batch{
		store:              s.store,
		groups:             s.groups,
		connection:         connection,
		client:             client,
		operations:         operations,
		lockedKeys:         lockedKeys,
		recordsByID:        recordsByID,
		metadataBySourceID: remoteitem.IndexStoredMetadata(rows),
		roleGetters:        map[string]func() (remoteitem.AccessRole, error){},
	}, nil
}

// run returns an error only when the account needs reauthorization. Other errors answer retry.
func (b *batch) run(ctx context.Context, operation openapi.Operation) (openapi.OperationResult, error) {
	result, err := b.runOnce(ctx, operation)
	if err == nil {
		return result, nil
	}
	if google.Classify(err) == google.ErrorReauth {
		return openapi.OperationResult{}, err
	}
	slog.WarnContext(ctx, "operation deferred",
		"account_id", b.connection.AccountID, "operation_id", operation.ID, "error", google.DescribeError(err))
	return buildRetryResult(google.GetRetryAfterSeconds(err)), nil
}

// runOnce executes the operation and records its outcome, unless it has a recorded one.
func (b *batch) runOnce(ctx context.Context, operation openapi.Operation) (openapi.OperationResult, error) {
	source, err := google.ParseSource(b.connection.AccountID, operation.SourceID)
	if err != nil {
		return buildRejectedResult(openapi.RejectionReasonSourceNotFound), nil
	}
	items := b.openCollection(source)
	if record := b.recordsByID[operation.ID]; record.Status != "" {
		return replayOperation(ctx, items, operation, record)
	}
	if !slices.Contains(b.lockedKeys, buildLockKey(b.connection.AccountID, operation.ID)) {
		return buildRetryResult(lockedRetrySeconds), nil
	}

	result, err := executeOperation(ctx, items, operation)
	if reason := getRejectionReason(err); reason != "" {
		result = buildRejectedResult(reason)
	} else if err != nil {
		return openapi.OperationResult{}, err
	}
	if groupID := operation.Changes.GroupID.GetOrEmpty(); groupID != "" && (result.Event != nil || result.Task != nil) {
		if err := b.groups.GrantGroup(ctx, b.connection.SessionID, b.connection.AccountID, groupID); err != nil {
			return openapi.OperationResult{}, err
		}
	}
	return result, b.saveRecord(ctx, operation, result)
}

// replayOperation answers with the recorded outcome and the item's current version.
func replayOperation(ctx context.Context, items collection, operation openapi.Operation, record store.OperationRecord) (openapi.OperationResult, error) {
	status := openapi.OperationStatus(record.Status)
	if status == openapi.OperationStatusRejected {
		return buildRejectedResult(openapi.RejectionReason(record.Reason)), nil
	}
	current, err := items.get(ctx, cmp.Or(record.CreatedTaskID, operation.RemoteID))
	// A final error here means that the item became unreadable after the operation was applied.
	if errors.Is(err, errItemGone) || getRejectionReason(err) != "" {
		return openapi.OperationResult{Status: status}, nil
	}
	if err != nil {
		return openapi.OperationResult{}, err
	}
	return current.buildResult(status), nil
}

func (b *batch) openCollection(source google.Source) collection {
	if source.Kind == openapi.SourceKindTasklist {
		return &taskCollection{batch: b, source: source}
	}
	return &eventCollection{batch: b, source: source}
}

func (b *batch) saveRecord(ctx context.Context, operation openapi.Operation, result openapi.OperationResult) error {
	return b.store.SaveOperationRecord(ctx, store.OperationRecord{
		AccountID:   b.connection.AccountID,
		OperationID: operation.ID,
		SourceID:    operation.SourceID,
		Status:      string(result.Status),
		Reason:      string(result.Reason),
	})
}

// storeMetadata saves metadata that Google cannot hold, and returns it for converting the item.
func (b *batch) storeMetadata(ctx context.Context, source google.Source, remoteID string, metadata remoteitem.Metadata) (remoteitem.StoredMetadata, error) {
	return remoteitem.StoredMetadata{remoteID: metadata}, b.store.SaveItemMetadata(ctx, store.ItemMetadata{
		AccountID: source.AccountID,
		SourceID:  source.ID(),
		RemoteID:  remoteID,
		GroupID:   metadata.GroupID,
		Priority:  metadata.Priority,
	})
}

// deleteStoredMetadata follows a write that mirrored the item's metadata or deleted the item.
func (b *batch) deleteStoredMetadata(ctx context.Context, source google.Source, remoteID string) error {
	if _, isStored := b.metadataBySourceID[source.ID()][remoteID]; !isStored {
		return nil
	}
	return b.store.DeleteItemMetadata(ctx, source.AccountID, source.ID(), remoteID)
}
