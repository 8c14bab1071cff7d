// Package operation applies a phone's creates, updates and deletes to Google, each at most once.
package operation

import (
	"context"
	"log/slog"
	"slices"
	"sync"
	"time"

	"daybraid/server/internal/account"
	"daybraid/server/internal/apierror"
	"daybraid/server/internal/google"
	"daybraid/server/internal/group"
	"daybraid/server/internal/openapi"
	"daybraid/server/internal/store"
)

// executionTimeout outlasts the request: Google may still apply a write that is cancelled, so an
// operation keeps its lock and waits for the outcome.
const executionTimeout = time.Minute

// Service serves POST /ops.
type Service struct {
	clients *google.ClientFactory
	store   *store.Store
	groups  *group.Service
	locker  *store.Locker
}

// NewService returns a Service.
func NewService(clients *google.ClientFactory, database *store.Store, groups *group.Service) *Service {
	return &Service{clients: clients, store: database, groups: groups, locker: database.NewLocker()}
}

// outcome is the result of the operation at index. err is set when the account needs reauthorization.
type outcome struct {
	index  int
	result openapi.OperationResult
	err    error
}

// Apply runs the operations concurrently. Those that are unfinished when ctx ends continue in the
// background and answer retry.
func (s *Service) Apply(ctx context.Context, connection account.Connection, request openapi.OperationsRequest) (openapi.OperationsResponse, error) {
	results := make([]openapi.OperationResult, len(request.Operations))
	lockKeys := make([]string, len(request.Operations))
	for index, operation := range request.Operations {
		lockKey := buildLockKey(connection.AccountID, operation.ID)
		if slices.Contains(lockKeys, lockKey) {
			return openapi.OperationsResponse{}, apierror.New(openapi.ErrorCodeRequestInvalid,
				"operation id %s occurs more than once", operation.ID)
		}
		lockKeys[index] = lockKey
		results[index] = openapi.OperationResult{OperationID: operation.ID, Status: openapi.OperationStatusRetry}
	}

	lockedKeys, err := s.locker.TryLock(ctx, lockKeys)
	if err != nil {
		return openapi.OperationsResponse{}, err
	}
	// The records are read under the locks, so they include the outcome of any earlier try.
	batch, err := s.newBatch(ctx, connection, request.Operations, lockedKeys)
	if err != nil {
		s.unlock(ctx, lockedKeys)
		return openapi.OperationsResponse{}, err
	}
	outcomes := make(chan outcome, len(request.Operations))
	go s.runBatch(context.WithoutCancel(ctx), batch, outcomes)

	err = collectOutcomes(ctx, outcomes, results)
	return openapi.OperationsResponse{Results: results}, err
}

// runBatch closes outcomes once the locks are released.
func (s *Service) runBatch(ctx context.Context, batch *batch, outcomes chan<- outcome) {
	defer close(outcomes)
	defer s.unlock(ctx, batch.lockedKeys)
	ctx, cancel := context.WithTimeout(ctx, executionTimeout)
	defer cancel()

	var waitGroup sync.WaitGroup
	for index, operation := range batch.operations {
		waitGroup.Go(func() {
			result, err := batch.run(ctx, operation)
			result.OperationID = operation.ID
			outcomes <- outcome{index: index, result: result, err: err}
		})
	}
	waitGroup.Wait()
}

func collectOutcomes(ctx context.Context, outcomes <-chan outcome, results []openapi.OperationResult) error {
	var reauthError error
	for {
		select {
		case <-ctx.Done():
			return reauthError
		case next, isOpen := <-outcomes:
			if !isOpen {
				return reauthError
			}
			results[next.index] = next.result
			if next.err != nil {
				reauthError = next.err
			}
		}
	}
}

func (s *Service) unlock(ctx context.Context, keys []string) {
	if err := s.locker.Unlock(ctx, keys); err != nil {
		slog.WarnContext(ctx, "unlock operations failed", "error", err)
	}
}

func buildLockKey(accountID, operationID string) string {
	return "operation/" + accountID + "/" + operationID
}
