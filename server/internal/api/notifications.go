package api

import (
	"context"
	"slices"

	"daybraid/server/internal/openapi"
)

// notifyOfOperations tells the account's other phones what the applied operations changed.
func (h handlers) notifyOfOperations(ctx context.Context, request openapi.OperationsRequest, results []openapi.OperationResult) {
	var sourceIDs, groupIDs []string
	for index, result := range results {
		if result.Status != openapi.OperationStatusOk {
			continue
		}
		operation := request.Operations[index]
		sourceIDs = append(sourceIDs, operation.SourceID)
		// Assigning a group makes it visible to the account's other phones.
		if groupID := operation.Changes.GroupID.GetOrEmpty(); groupID != "" {
			groupIDs = append(groupIDs, groupID)
		}
	}
	h.Live.NotifyGroupsChanged(ctx, getSession(ctx).ID, groupIDs...)
	h.Live.NotifySourcesChanged(ctx, getSession(ctx).ID, request.AccountID, sourceIDs...)
}

func (h handlers) notifyOfImport(ctx context.Context, request openapi.ImportRequest, results []openapi.ImportResult) {
	if slices.ContainsFunc(results, func(result openapi.ImportResult) bool { return result.Status == openapi.ImportStatusImported }) {
		h.Live.NotifySourcesChanged(ctx, getSession(ctx).ID, request.AccountID, request.SourceID)
	}
}

func (h handlers) notifyOfGroups(ctx context.Context, groups []openapi.Group) {
	groupIDs := make([]string, len(groups))
	for index, group := range groups {
		groupIDs[index] = group.ID
	}
	h.Live.NotifyGroupsChanged(ctx, getSession(ctx).ID, groupIDs...)
}
