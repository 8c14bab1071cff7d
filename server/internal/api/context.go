package api

import (
	"context"
	"strings"

	"github.com/gofiber/fiber/v2"

	"daybraid/server/internal/apierror"
	"daybraid/server/internal/openapi"
	"daybraid/server/internal/session"
)

// HeaderSessionToken carries a renewed session token in a response.
const HeaderSessionToken = "X-Session-Token"

// Generated handlers receive only a context, so middleware passes values to them under these keys.
type (
	hostKey    struct{}
	sessionKey struct{}
	uploadKey  struct{}
)

type sessionPolicy int

const (
	sessionRequired sessionPolicy = iota
	sessionOptional
)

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

func newAuthenticator(sessions *session.Service, policy sessionPolicy) fiber.Handler {
	return func(c *fiber.Ctx) error {
		token := strings.TrimPrefix(c.Get(fiber.HeaderAuthorization), "Bearer ")
		current, err := sessions.Authenticate(c.UserContext(), token)
		if policy == sessionOptional && apierror.HasCode(err, openapi.ErrorCodeSessionInvalid) {
			return c.Next()
		}
		if err != nil {
			return err
		}
		if current.Token != token {
			c.Set(HeaderSessionToken, current.Token)
		}
		c.SetUserContext(context.WithValue(c.UserContext(), sessionKey{}, current))
		return c.Next()
	}
}

// getSession returns the request's session, or the zero Session on a route that needs none.
func getSession(ctx context.Context) session.Session {
	current, _ := ctx.Value(sessionKey{}).(session.Session)
	return current
}

func getHost(ctx context.Context) string {
	host, _ := ctx.Value(hostKey{}).(string)
	return host
}
