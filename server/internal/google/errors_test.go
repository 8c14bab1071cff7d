package google

import (
	"context"
	"net/http"
	"net/url"
	"testing"

	"github.com/stretchr/testify/assert"
	"google.golang.org/api/googleapi"

	"daybraid/server/internal/apierror"
	"daybraid/server/internal/openapi"
)

func buildError(status int, reason string) *googleapi.Error {
	return &googleapi.Error{Code: status, Errors: []googleapi.ErrorItem{{Reason: reason}}, Header: http.Header{}}
}

func TestClassifyUsesStatusAndReason(t *testing.T) {
	refusedRefresh := &url.Error{Err: apierror.New(openapi.ErrorCodeAccountNeedsReauth, "refused")}
	cases := map[string]struct {
		err      error
		expected ErrorKind
	}{
		"403 rateLimitExceeded":     {buildError(403, "rateLimitExceeded"), ErrorRateLimited},
		"403 userRateLimitExceeded": {buildError(403, "userRateLimitExceeded"), ErrorRateLimited},
		"403 quotaExceeded":         {buildError(403, "quotaExceeded"), ErrorRateLimited},
		"403 notACalendarUser":      {buildError(403, "notACalendarUser"), ErrorForbidden},
		"429":                       {buildError(429, ""), ErrorRateLimited},
		"401 after a refresh":       {buildError(401, "authError"), ErrorUnavailable},
		"refused refresh":           {refusedRefresh, ErrorReauth},
		"410":                       {buildError(410, "fullSyncRequired"), ErrorGone},
		"412":                       {buildError(412, "conditionNotMet"), ErrorStale},
		"503":                       {buildError(503, "backendError"), ErrorUnavailable},
		"timeout":                   {context.DeadlineExceeded, ErrorUnavailable},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, testCase.expected, Classify(testCase.err))
		})
	}
}

func TestDescribeErrorOmitsGooglesMessage(t *testing.T) {
	err := buildError(400, "invalid")
	err.Message = "Invalid title: Mortgage review"

	assert.Equal(t, `status 400, reason "invalid"`, DescribeError(err))
}

func TestDescribeErrorOmitsTheRequestURL(t *testing.T) {
	err := &url.Error{Op: "Get", URL: "/calendars/noor@example.com/events", Err: context.DeadlineExceeded}

	assert.Equal(t, "context deadline exceeded", DescribeError(err))
}
