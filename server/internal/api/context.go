package api

import (
	"context"

	"github.com/gofiber/fiber/v2"

	"daybraid/server/internal/apierror"
	"daybraid/server/internal/openapi"
)

// Generated handlers receive only a context, so middleware passes values to them under such keys.
type hostKey struct{}

// prepareRequest gives the handler a context with a deadline, which Fiber's own lacks.
func prepareRequest(c *fiber.Ctx) error {
	// Fiber would inflate a compressed body without a limit.
	if len(c.Request().Header.PeekAll(fiber.HeaderContentEncoding)) > 0 {
		return apierror.New(openapi.ErrorCodeRequestInvalid, "Content-Encoding is not supported")
	}
	c.Set(fiber.HeaderCacheControl, "no-store")

	ctx, cancel := context.WithTimeout(c.UserContext(), RequestTimeout)
	defer cancel()
	c.SetUserContext(context.WithValue(ctx, hostKey{}, string(c.Request().Host())))
	return c.Next()
}

func getHost(ctx context.Context) string {
	host, _ := ctx.Value(hostKey{}).(string)
	return host
}
