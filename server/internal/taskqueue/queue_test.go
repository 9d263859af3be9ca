package taskqueue

import (
	"context"
	"errors"
	"log/slog"
	"testing"
	"time"

	"github.com/alicebob/miniredis/v2"
	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"go.uber.org/goleak"
	"gorm.io/gorm"
)

const waitTimeout = 30 * time.Second

var errHandler = errors.New("handler failed")

func createQueue(t *testing.T, db *gorm.DB) (*Queue, *miniredis.Miniredis) {
	t.Helper()
	server := miniredis.RunT(t)
	client := redis.NewClient(&redis.Options{Addr: server.Addr()})
	t.Cleanup(func() { _ = client.Close() })
	queue := New(Options{Redis: client, DB: db, Logger: slog.New(slog.DiscardHandler), PollInterval: 10 * time.Millisecond})
	t.Cleanup(queue.Stop)
	return queue, server
}

func receiveValue[Value any](t *testing.T, values <-chan Value) Value {
	t.Helper()
	select {
	case value := <-values:
		return value
	case <-time.After(waitTimeout):
		t.Fatalf("no value received within %s", waitTimeout)
		panic("unreachable")
	}
}

func TestEnqueue_RunsHandlerWithPayload(t *testing.T) {
	queue, _ := createQueue(t, nil)
	payloads := make(chan []byte, 1)
	queue.Handle("push:send", func(_ context.Context, payload []byte) error {
		payloads <- payload
		return nil
	})
	require.NoError(t, queue.Start())

	require.NoError(t, queue.Enqueue(t.Context(), "push:send", []byte("payload")))

	assert.Equal(t, "payload", string(receiveValue(t, payloads)))
}

func TestEnqueue_SchedulesRetryAfterFailure(t *testing.T) {
	queue, _ := createQueue(t, nil)
	queue.Handle("push:send", func(context.Context, []byte) error { return errHandler })
	require.NoError(t, queue.Start())

	require.NoError(t, queue.Enqueue(t.Context(), "push:send", nil))

	inspector := asynq.NewInspectorFromRedisClient(queue.options.Redis)
	assert.Eventually(t, func() bool {
		tasks, err := inspector.ListRetryTasks("default")
		return err == nil && len(tasks) == 1
	}, waitTimeout, 10*time.Millisecond)
}

func TestEnqueue_ReturnsRedisError(t *testing.T) {
	queue, server := createQueue(t, nil)
	server.SetError("ERR unavailable")

	assert.ErrorContains(t, queue.Enqueue(t.Context(), "push:send", nil), "push:send")
}

func TestNew_StartsNoGoroutine(t *testing.T) {
	client := redis.NewClient(&redis.Options{Addr: miniredis.RunT(t).Addr()})
	defer client.Close()
	existingGoroutines := goleak.IgnoreCurrent()

	New(Options{Redis: client})

	goleak.VerifyNone(t, existingGoroutines)
}

func TestStop_LeavesRedisClientOpen(t *testing.T) {
	queue, _ := createQueue(t, nil)
	require.NoError(t, queue.Start())

	queue.Stop()

	assert.NoError(t, queue.options.Redis.Ping(t.Context()).Err())
}
