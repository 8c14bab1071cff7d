// Package job runs background jobs on asynq. A job may run twice, and Redis may lose one, so each
// handler reads what is left to do from PostgreSQL.
package job

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"

	"daybraid/server/internal/logging"
	"daybraid/server/internal/outbox"
)

const (
	concurrency   = 8
	maxRetryCount = 5
	jobTimeout    = 2 * time.Minute
	// A calendar has no live updates until its job has run, so an idle worker polls often.
	pollInterval    = 200 * time.Millisecond
	shutdownTimeout = 5 * time.Second
	// asynq's own shutdown waits for Redis, which may not answer.
	closeTimeout = shutdownTimeout + time.Second
)

// Queue enqueues jobs and runs those of every replica that shares its name.
type Queue struct {
	logger      *slog.Logger
	taskOptions []asynq.Option
	handlers    *asynq.ServeMux
	client      *asynq.Client
	worker      *asynq.Server
	scheduler   *asynq.Scheduler
	outbox      *outbox.Outbox[*asynq.Task]
	hourlyTypes []string
}

// Enqueue schedules a job without waiting for Redis. It returns false when the job was dropped.
type Enqueue[Payload any] func(ctx context.Context, payload Payload) bool

// NewQueue returns a Queue that the caller must Close. It does not contact Redis.
func NewQueue(options *redis.Options, name string, logger *slog.Logger) *Queue {
	connector := redisConnector{*options}
	queue := &Queue{
		logger:      logger,
		taskOptions: []asynq.Option{asynq.Queue(name), asynq.MaxRetry(maxRetryCount), asynq.Timeout(jobTimeout)},
		handlers:    asynq.NewServeMux(),
		client:      asynq.NewClient(connector),
		worker: asynq.NewServer(connector, asynq.Config{
			Concurrency:       concurrency,
			Queues:            map[string]int{name: 1},
			TaskCheckInterval: pollInterval,
			ShutdownTimeout:   shutdownTimeout,
			Logger:            asynqLogger{logger},
			LogLevel:          asynq.WarnLevel,
		}),
		scheduler: asynq.NewScheduler(connector, &asynq.SchedulerOpts{Logger: asynqLogger{logger}, LogLevel: asynq.WarnLevel}),
	}
	queue.outbox = outbox.Start(logger.With("outbox", "jobs"), func(ctx context.Context, task *asynq.Task) error {
		_, err := queue.client.EnqueueContext(ctx, task)
		return err
	})
	return queue
}

// Register adds the handler of jobType, before Start. The text of the handler's error is logged.
func Register[Payload any](queue *Queue, jobType string, handle func(context.Context, Payload) error) Enqueue[Payload] {
	queue.addHandler(jobType, func(ctx context.Context, encoded []byte) error {
		var payload Payload
		if err := json.Unmarshal(encoded, &payload); err != nil {
			return fmt.Errorf("decode payload: %w", err)
		}
		return handle(ctx, payload)
	})
	return func(ctx context.Context, payload Payload) bool {
		encoded, err := json.Marshal(payload)
		if err != nil {
			queue.logger.ErrorContext(ctx, "encode job payload failed", "job_type", jobType, "error", err)
			return false
		}
		return queue.outbox.Add(asynq.NewTask(jobType, encoded, queue.taskOptions...))
	}
}

// RegisterHourly adds a job that runs at Start and then every hour.
func (q *Queue) RegisterHourly(jobType string, handle func(context.Context) error) {
	q.addHandler(jobType, func(ctx context.Context, _ []byte) error { return handle(ctx) })
	q.hourlyTypes = append(q.hourlyTypes, jobType)
}

// Start begins to run jobs. It succeeds while Redis is unreachable.
func (q *Queue) Start() error {
	for _, jobType := range q.hourlyTypes {
		task := asynq.NewTask(jobType, nil, q.taskOptions...)
		// Every replica has a scheduler, and Unique merges their simultaneous tasks.
		if _, err := q.scheduler.Register("@hourly", task, asynq.Unique(jobTimeout)); err != nil {
			return fmt.Errorf("schedule %s: %w", jobType, err)
		}
		q.outbox.Add(task)
	}
	return errors.Join(q.worker.Start(q.handlers), q.scheduler.Start())
}

// Close lets running jobs finish for up to shutdownTimeout, and returns the others to the queue.
func (q *Queue) Close() error {
	stopped := make(chan struct{})
	go func() {
		defer close(stopped)
		q.worker.Shutdown()
		q.scheduler.Shutdown()
	}()
	select {
	case <-stopped:
	case <-time.After(closeTimeout):
		q.logger.Warn("job workers did not stop in time", "timeout", closeTimeout.String())
	}
	q.outbox.Close()
	return q.client.Close()
}

func (q *Queue) addHandler(jobType string, handle func(context.Context, []byte) error) {
	q.handlers.HandleFunc(jobType, func(ctx context.Context, task *asynq.Task) error {
		jobID, _ := asynq.GetTaskID(ctx)
		ctx = logging.WithAttributes(ctx, slog.String("job_type", jobType), slog.String("job_id", jobID))
		err := handle(ctx, task.Payload())
		if err == nil {
			return nil
		}
		retryCount, _ := asynq.GetRetryCount(ctx)
		q.logger.WarnContext(ctx, "job failed", "retry_count", retryCount, "error", err)
		if retryCount >= maxRetryCount {
			// asynq would archive the task, and keep its payload for 90 days.
			return asynq.RevokeTask
		}
		return err
	})
}
