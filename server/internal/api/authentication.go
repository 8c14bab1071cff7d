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

type sessionKey struct{}

type sessionPolicy int

const (
	sessionRequired sessionPolicy = iota
	sessionOptional
)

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
