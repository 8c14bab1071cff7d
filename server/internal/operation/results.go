package operation

import (
	"errors"

	"daybraid/server/internal/apierror"
	"daybraid/server/internal/google"
	"daybraid/server/internal/openapi"
)

var errItemGone = errors.New("item does not exist")

// rejectionError is a failure that no retry can change.
type rejectionError openapi.RejectionReason

func (e rejectionError) Error() string {
	return "operation rejected: " + string(e)
}

const (
	errForbidden = rejectionError(openapi.RejectionReasonForbidden)
	errInvalid   = rejectionError(openapi.RejectionReasonInvalid)
	errTooLong   = rejectionError(openapi.RejectionReasonTooLong)
	errIgnored   = rejectionError(openapi.RejectionReasonIgnored)
)

// getRejectionReason returns "" if err is nil or the operation may succeed later. A missing item is
// errItemGone by now, so a remaining 404 is about the source.
func getRejectionReason(err error) openapi.RejectionReason {
	if rejection, ok := errors.AsType[rejectionError](err); ok {
		return openapi.RejectionReason(rejection)
	}
	switch kind := google.Classify(err); {
	case kind == google.ErrorForbidden:
		return openapi.RejectionReasonForbidden
	case google.IsMissing(err):
		return openapi.RejectionReasonSourceNotFound
	case kind == google.ErrorInvalid || apierror.HasCode(err, openapi.ErrorCodeRequestInvalid):
		return openapi.RejectionReasonInvalid
	default:
		return ""
	}
}

// mapMissingItem turns the 404 or 410 of a request for one item into errItemGone.
func mapMissingItem(err error) error {
	if google.IsMissing(err) {
		return errItemGone
	}
	return err
}

func buildRejectedResult(reason openapi.RejectionReason) openapi.OperationResult {
	return openapi.OperationResult{Status: openapi.OperationStatusRejected, Reason: reason}
}

func buildRetryResult(retryAfterSeconds int) openapi.OperationResult {
	return openapi.OperationResult{Status: openapi.OperationStatusRetry, RetryAfterSeconds: retryAfterSeconds}
}
