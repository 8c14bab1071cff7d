package api_test

import (
	"net/http"
	"testing"

	"github.com/gofiber/fiber/v2"
	"github.com/stretchr/testify/assert"

	"daybraid/server/dev/testserver"
	"daybraid/server/internal/openapi"
	"daybraid/server/internal/server"
)

func startWithMiddleware(t *testing.T, middleware fiber.Handler) *testserver.Server {
	t.Helper()
	return testserver.StartWithOptions(t, testserver.Options{
		EditDependencies: func(dependencies *server.Dependencies) { dependencies.Middleware = []fiber.Handler{middleware} },
	})
}

func TestHealthRoutesNeedNoSession(t *testing.T) {
	t.Parallel()
	client := testserver.Start(t).NewClient()

	assert.Equal(t, http.StatusNoContent, client.SendJSON(http.MethodGet, "/health/live", nil).Status)
	assert.Equal(t, http.StatusNoContent, client.SendJSON(http.MethodGet, "/health/ready", nil).Status)
}

func TestUnknownRouteIsNotFound(t *testing.T) {
	t.Parallel()

	actual := testserver.Start(t).NewClient().SendJSON(http.MethodGet, "/unknown", nil)

	actual.RequireError(http.StatusNotFound, openapi.ErrorCodeNotFound)
}

func TestPanicBecomesAnErrorWithoutDetails(t *testing.T) {
	t.Parallel()
	client := startWithMiddleware(t, func(*fiber.Ctx) error { panic("detail") }).NewClient()

	actual := client.SendJSON(http.MethodGet, "/health/live", nil).RequireError(http.StatusInternalServerError, openapi.ErrorCodeInternal)

	assert.Equal(t, "internal server error", actual.Message)
}

func TestResponseIsCompressedWhenTheClientAcceptsIt(t *testing.T) {
	t.Parallel()
	client, _ := testserver.Start(t).SignIn(workEmail)
	client.SendJSON(http.MethodPut, "/groups", openapi.SaveGroupsRequest{Groups: []openapi.Group{
		{ID: "11111111-1111-4111-8111-111111111111", Name: "Launch", Color: "#336699"},
		{ID: "22222222-2222-4222-8222-222222222222", Name: "Garden", Color: "#336699"},
	}})
	request := client.NewRequest(http.MethodGet, "/groups", "", nil)
	request.Header.Set("Accept-Encoding", "gzip")

	assert.Equal(t, "gzip", client.Send(request).Header.Get("Content-Encoding"))
}

func TestShutdownLetsARunningRequestFinish(t *testing.T) {
	t.Parallel()
	requestStarted := make(chan struct{})
	api := startWithMiddleware(t, func(c *fiber.Ctx) error {
		close(requestStarted)
		<-c.Context().Done() // Closed when shutdown begins.
		return c.Next()
	})
	go func() {
		<-requestStarted
		api.Stop()
	}()

	actual := api.NewClient().SendJSON(http.MethodGet, "/health/ready", nil)

	assert.Equal(t, http.StatusNoContent, actual.Status)
}
