package taskqueue

import (
	"context"
	"fmt"
	"log/slog"
	"time"

	"github.com/robfig/cron/v3"
	"gorm.io/gorm"
)

// Both queries lock by task name until the transaction ends, and return whether they hold the lock.
const (
	tryLockQuery  = "SELECT pg_try_advisory_xact_lock(hashtextextended(?, 0))"
	waitLockQuery = "SELECT true FROM pg_advisory_xact_lock(hashtextextended(?, 0))"
)

type scheduledTask struct {
	cronSpec string
	handler  func(ctx context.Context) error
}

// Schedule registers handler to run at cronSpec (five fields in UTC, or a
// descriptor such as "@every 5m"). A node skips a tick while another run of name
// is in progress. Nodes can still run the same tick one after the other, so
// handler must be idempotent. Schedule panics if name is already registered.
func (q *Queue) Schedule(name, cronSpec string, handler func(ctx context.Context) error) {
	if _, isRegistered := q.scheduledTasks[name]; isRegistered {
		panic(fmt.Sprintf("taskqueue: scheduled task %q is registered twice", name))
	}
	q.scheduledTasks[name] = scheduledTask{cronSpec: cronSpec, handler: handler}
}

// RunScheduled runs the scheduled task name now, after any run in progress, and
// returns its error. The queue need not be started.
func (q *Queue) RunScheduled(ctx context.Context, name string) error {
	return q.runUnderLock(ctx, name, waitLockQuery)
}

func (q *Queue) runUnderLock(ctx context.Context, name, lockQuery string) error {
	task, isRegistered := q.scheduledTasks[name]
	if !isRegistered {
		return fmt.Errorf("scheduled task %q is not registered", name)
	}
	// The transaction only holds the lock; the handler uses its own connections.
	return q.options.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		var hasLock bool
		if err := tx.Raw(lockQuery, "taskqueue:"+name).Scan(&hasLock).Error; err != nil {
			return fmt.Errorf("lock scheduled task %q: %w", name, err)
		}
		if !hasLock {
			return nil
		}
		return task.handler(ctx)
	})
}

func (q *Queue) createScheduler(ctx context.Context) (*cron.Cron, error) {
	logger := cron.PrintfLogger(slog.NewLogLogger(q.options.Logger.Handler(), slog.LevelError))
	scheduler := cron.New(cron.WithLocation(time.UTC), cron.WithLogger(logger), cron.WithChain(cron.Recover(logger)))
	for name, task := range q.scheduledTasks {
		if _, err := scheduler.AddFunc(task.cronSpec, func() { q.runTick(ctx, name) }); err != nil {
			return nil, fmt.Errorf("parse cron spec %q of scheduled task %q: %w", task.cronSpec, name, err)
		}
	}
	return scheduler, nil
}

func (q *Queue) runTick(ctx context.Context, name string) {
	// Each running task holds one connection for its lock and needs another for its
	// work, so simultaneous ticks run one at a time and cannot exhaust the pool.
	q.tickMutex.Lock()
	defer q.tickMutex.Unlock()

	taskContext, cancel := context.WithTimeout(ctx, defaultTaskTimeout)
	defer cancel()
	if err := q.runUnderLock(taskContext, name, tryLockQuery); err != nil && ctx.Err() == nil {
		q.options.Logger.ErrorContext(ctx, "scheduled task failed", "name", name, "error", err)
	}
}
