package api

import (
	"context"
	"slices"

	"github.com/gofiber/fiber/v2"

	"daybraid/server/internal/live"
	"daybraid/server/internal/openapi"
	"daybraid/server/internal/watch"
)

// addLiveRoutes adds the routes that openapi.yaml omits: the WebSocket and Google's webhook.
func addLiveRoutes(app *fiber.App, services Services, limiters limiters) {
	app.Get(live.Path, limiters.sockets, services.Live.NewHandler())
	app.Post(watch.NotificationPath, func(c *fiber.Ctx) error {
		err := services.Watches.HandleNotification(c.UserContext(), watch.Notification{
			ChannelID:     c.Get("X-Goog-Channel-ID"),
			Token:         c.Get("X-Goog-Channel-Token"),
			ResourceState: c.Get("X-Goog-Resource-State"),
		})
		if err != nil {
			return err
		}
		return c.SendStatus(fiber.StatusNoContent)
	})
}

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
