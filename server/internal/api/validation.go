package api

import (
	"errors"
	"fmt"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/gofiber/fiber/v2"
	"github.com/gofiber/fiber/v2/middleware/adaptor"

	"daybraid/server/internal/apierror"
	"daybraid/server/internal/openapi"
)

// validatedBodyKey is the c.Locals key that oapi-codegen's handlers read a validated body from.
// They otherwise parse the body again, ignoring the case of keys as the validator does not.
const validatedBodyKey = "x-oapi-codegen-validated-body"

// newValidator checks a request's parameters and JSON body against route.
func newValidator(route *routers.Route) fiber.Handler {
	options := &openapi3filter.Options{
		AuthenticationFunc:  openapi3filter.NoopAuthenticationFunc,
		KeepValidatedValue:  true,
		SkipSettingDefaults: true,
	}
	// The default message prints the whole schema and value.
	options.WithCustomSchemaErrorFunc(func(err *openapi3.SchemaError) string {
		return fmt.Sprintf("/%s: %s", strings.Join(err.JSONPointer(), "/"), err.Reason)
	})

	return func(c *fiber.Ctx) error {
		request, err := adaptor.ConvertRequest(c, false)
		if err != nil {
			return apierror.New(openapi.ErrorCodeRequestInvalid, "the request URL is malformed")
		}
		input := &openapi3filter.RequestValidationInput{Request: request, PathParams: c.AllParams(), Route: route, Options: options}
		if err := openapi3filter.ValidateRequest(c.UserContext(), input); err != nil {
			return apierror.New(getValidationErrorCode(err), "%v", err)
		}
		if body, ok := request.Body.(interface{ ValidatedValue() any }); ok {
			c.Locals(validatedBodyKey, body.ValidatedValue())
		}
		return c.Next()
	}
}

// getValidationErrorCode tells a batch that is too long, which the client can split, from an invalid one.
func getValidationErrorCode(err error) openapi.ErrorCode {
	if schemaError, ok := errors.AsType[*openapi3.SchemaError](err); ok && schemaError.SchemaField == "maxItems" {
		return openapi.ErrorCodeRequestTooLarge
	}
	return openapi.ErrorCodeRequestInvalid
}
