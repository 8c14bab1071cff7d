package api

import (
	"context"
	"fmt"
	"io"

	"github.com/gofiber/fiber/v2"

	"daybraid/server/internal/apierror"
	"daybraid/server/internal/openapi"
)

type uploadKey struct{}

type upload struct {
	file     io.Reader
	timezone string
}

// readUpload checks the multipart form in place of the validator, which refuses a file part whose
// media type it cannot decode.
func readUpload(c *fiber.Ctx) error {
	header, err := c.FormFile("file")
	timezone := c.FormValue("timezone")
	if err != nil || timezone == "" {
		return apierror.New(openapi.ErrorCodeRequestInvalid, "the body must be a multipart form with file and timezone")
	}
	file, err := header.Open()
	if err != nil {
		return fmt.Errorf("open uploaded file: %w", err)
	}
	defer func() { _ = file.Close() }()

	c.SetUserContext(context.WithValue(c.UserContext(), uploadKey{}, upload{file: file, timezone: timezone}))
	return c.Next()
}

func getUpload(ctx context.Context) upload {
	uploaded, _ := ctx.Value(uploadKey{}).(upload)
	return uploaded
}
