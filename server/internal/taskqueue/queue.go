// Package taskqueue runs background work in-process: queued tasks on asynq and
// scheduled tasks on cron. Redis can lose a queued task, so work that is owed
// to a user also needs a database row that a scheduled task re-enqueues.
package taskqueue

import (
	"cmp"
	"context"
	"fmt"
	"log/slog"
	"sync"
	"time"

	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"
	"github.com/robfig/cron/v3"
	"gorm.io/gorm"
)

const (
	defaultPollInterval = time.Second
	workerCount         = 8
	defaultMaxRetry     = 8
	defaultTaskTimeout  = 5 * time.Minute
)

// Options holds the dependencies of a Queue. The caller owns Redis and DB, and closes them after Stop.
type Options struct {
	Redis  redis.UniversalClient
	DB     *gorm.DB
	Logger *slog.Logger
	// PollInterval is the mean delay between polls of an empty queue, and so
	// also the mean duration of Stop. The default is one second.
	PollInterval time.Duration
}

// Queue dispatches queued and scheduled tasks. Call Handle and Schedule before Start.
type Queue struct {
	options        Options
	client         *asynq.Client
	handlers       *asynq.ServeMux
	scheduledTasks map[string]scheduledTask
	tickMutex      sync.Mutex

	// These are nil until Start succeeds.
	server          *asynq.Server
	scheduler       *cron.Cron
	cancelScheduled context.CancelFunc
}

// New returns a stopped Queue. It starts no goroutine and opens no connection.
func New(options Options) *Queue {
	options.PollInterval = cmp.Or(options.PollInterval, defaultPollInterval)
	return &Queue{
		options:        options,
		client:         asynq.NewClientFromRedisClient(options.Redis),
		handlers:       asynq.NewServeMux(),
		scheduledTasks: map[string]scheduledTask{},
	}
}

// Handle registers the handler of taskType. A task whose handler returns an
// error or panics is retried with backoff, so handler must be idempotent.
func (q *Queue) Handle(taskType string, handler func(ctx context.Context, payload []byte) error) {
	q.handlers.HandleFunc(taskType, func(ctx context.Context, task *asynq.Task) error {
		return handler(ctx, task.Payload())
	})
}

// Enqueue adds a task for any node to run. Call it after the transaction commits.
// The options (asynq.ProcessIn, asynq.MaxRetry, asynq.Timeout) override the defaults.
func (q *Queue) Enqueue(ctx context.Context, taskType string, payload []byte, options ...asynq.Option) error {
	task := asynq.NewTask(taskType, payload, asynq.MaxRetry(defaultMaxRetry), asynq.Timeout(defaultTaskTimeout))
	if _, err := q.client.EnqueueContext(ctx, task, options...); err != nil {
		return fmt.Errorf("enqueue task %s: %w", taskType, err)
	}
	return nil
}

// Start starts the workers and the scheduler. It fails if a cron spec is invalid.
func (q *Queue) Start() error {
	ctx, cancel := context.WithCancel(context.Background())
	scheduler, err := q.createScheduler(ctx)
	if err != nil {
		cancel()
		return err
	}
	server := asynq.NewServerFromRedisClient(q.options.Redis, asynq.Config{
		Concurrency:              workerCount,
		TaskCheckInterval:        q.options.PollInterval,
		DelayedTaskCheckInterval: q.options.PollInterval,
		Logger:                   asynqLogger{q.options.Logger},
		LogLevel:                 asynq.WarnLevel,
		ErrorHandler:             asynq.ErrorHandlerFunc(q.logTaskFailure),
	})
	if err := server.Start(q.handlers); err != nil {
		cancel()
		return fmt.Errorf("start asynq server: %w", err)
	}
	scheduler.Start()
	q.server, q.scheduler, q.cancelScheduled = server, scheduler, cancel
	return nil
}

// Stop cancels running scheduled tasks and waits for them and for the workers.
// A queued task that exceeds asynq's shutdown timeout returns to the queue.
// Stop does nothing if the queue was never started.
func (q *Queue) Stop() {
	if q.server == nil {
		return
	}
	schedulerContext := q.scheduler.Stop()
	q.cancelScheduled()
	q.server.Shutdown()
	<-schedulerContext.Done()
}

func (q *Queue) logTaskFailure(ctx context.Context, task *asynq.Task, err error) {
	retryCount, _ := asynq.GetRetryCount(ctx)
	q.options.Logger.ErrorContext(ctx, "queued task failed", "taskType", task.Type(), "retryCount", retryCount, "error", err)
}
