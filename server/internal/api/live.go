package api

import (
	"github.com/gofiber/fiber/v2"

	"daybraid/server/internal/live"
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
