package taskqueue

import (
	"context"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/driver/postgres"
	"gorm.io/gorm"

	"highbeam/server/internal/testdb"
)

func openDatabase(t *testing.T) *gorm.DB {
	t.Helper()
	db, err := gorm.Open(postgres.Open(testdb.Create(t)))
	require.NoError(t, err)
	pool, err := db.DB()
	require.NoError(t, err)
	t.Cleanup(func() { _ = pool.Close() })
	return db
}

func TestRunScheduled_ReturnsHandlerError(t *testing.T) {
	queue, _ := createQueue(t, openDatabase(t))
	queue.Schedule("cleanup", "@daily", func(context.Context) error { return errHandler })

	assert.ErrorIs(t, queue.RunScheduled(t.Context(), "cleanup"), errHandler)
}

func TestRunScheduled_RejectsUnknownName(t *testing.T) {
	queue, _ := createQueue(t, nil)

	assert.ErrorContains(t, queue.RunScheduled(t.Context(), "cleanup"), "not registered")
}

func TestSchedule_PanicsOnDuplicateName(t *testing.T) {
	queue, _ := createQueue(t, nil)
	queue.Schedule("cleanup", "@daily", nil)

	assert.Panics(t, func() { queue.Schedule("cleanup", "@hourly", nil) })
}

func TestStart_RejectsInvalidCronSpec(t *testing.T) {
	queue, _ := createQueue(t, nil)
	queue.Schedule("cleanup", "every day", nil)

	assert.ErrorContains(t, queue.Start(), `"cleanup"`)
}

func TestRunTick_SkipsOnlyWhileAnotherNodeHoldsLock(t *testing.T) {
	db := openDatabase(t)
	firstNode, _ := createQueue(t, db)
	secondNode, _ := createQueue(t, db)
	runCount := 0
	secondNode.Schedule("cleanup", "@daily", func(context.Context) error {
		runCount++
		return nil
	})
	firstNode.Schedule("cleanup", "@daily", func(ctx context.Context) error {
		secondNode.runTick(ctx, "cleanup")
		return nil
	})

	require.NoError(t, firstNode.RunScheduled(t.Context(), "cleanup"))
	require.Zero(t, runCount)

	secondNode.runTick(t.Context(), "cleanup")
	assert.Equal(t, 1, runCount)
}

func TestStop_CancelsRunningScheduledTask(t *testing.T) {
	queue, _ := createQueue(t, openDatabase(t))
	contexts := make(chan context.Context, 1)
	queue.Schedule("cleanup", "@every 1s", func(ctx context.Context) error {
		contexts <- ctx
		<-ctx.Done()
		return ctx.Err()
	})
	require.NoError(t, queue.Start())
	taskContext := receiveValue(t, contexts)

	queue.Stop()

	assert.ErrorIs(t, taskContext.Err(), context.Canceled)
}
