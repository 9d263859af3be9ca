package ratelimit

import (
	"context"
	"log/slog"
	"net"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/alicebob/miniredis/v2"
	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func createLimiter(t *testing.T, address string) *Limiter {
	t.Helper()
	client := redis.NewClient(&redis.Options{Addr: address, ReadTimeout: -1})
	t.Cleanup(func() { _ = client.Close() })
	// A slow test machine must not look like a Redis failure.
	return New(client, time.Minute, slog.New(slog.DiscardHandler))
}

func allowOnePerMinute(ctx context.Context, limiter *Limiter, key string) bool {
	isAllowed, _ := limiter.Allow(ctx, key, 1, time.Minute)
	return isAllowed
}

func TestAllow_AdmitsExactlyLimitOfConcurrentRequests(t *testing.T) {
	limiter := createLimiter(t, miniredis.RunT(t).Addr())
	var allowedCount atomic.Int32
	var group sync.WaitGroup

	for range 20 {
		group.Go(func() {
			if isAllowed, _ := limiter.Allow(t.Context(), "key", 5, time.Minute); isAllowed {
				allowedCount.Add(1)
			}
		})
	}
	group.Wait()

	assert.EqualValues(t, 5, allowedCount.Load())
}

func TestAllow_ReturnsRemainderOfWindow(t *testing.T) {
	server := miniredis.RunT(t)
	limiter := createLimiter(t, server.Addr())
	allowOnePerMinute(t.Context(), limiter, "key")
	server.FastForward(20 * time.Second)

	isAllowed, retryAfter := limiter.Allow(t.Context(), "key", 1, time.Minute)

	assert.False(t, isAllowed)
	assert.Equal(t, 40*time.Second, retryAfter)
}

func TestAllow_ResetsAfterWindow(t *testing.T) {
	server := miniredis.RunT(t)
	limiter := createLimiter(t, server.Addr())
	allowOnePerMinute(t.Context(), limiter, "key")

	server.FastForward(time.Minute)

	assert.True(t, allowOnePerMinute(t.Context(), limiter, "key"))
}

func TestAllow_CountsKeysSeparately(t *testing.T) {
	limiter := createLimiter(t, miniredis.RunT(t).Addr())
	allowOnePerMinute(t.Context(), limiter, "first")

	assert.True(t, allowOnePerMinute(t.Context(), limiter, "second"))
}

func TestAllow_CountsCancelledRequest(t *testing.T) {
	limiter := createLimiter(t, miniredis.RunT(t).Addr())
	ctx, cancel := context.WithCancel(t.Context())
	cancel()
	allowOnePerMinute(ctx, limiter, "key")

	assert.False(t, allowOnePerMinute(t.Context(), limiter, "key"))
}

func TestAllow_AdmitsWhenRedisFails(t *testing.T) {
	server := miniredis.RunT(t)
	limiter := createLimiter(t, server.Addr())
	allowOnePerMinute(t.Context(), limiter, "key")

	server.SetError("ERR unavailable")

	assert.True(t, allowOnePerMinute(t.Context(), limiter, "key"))
}

func TestAllow_AdmitsWhenRedisIsSilent(t *testing.T) {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	defer listener.Close()
	limiter := createLimiter(t, listener.Addr().String())
	limiter.timeout = 20 * time.Millisecond

	assert.True(t, allowOnePerMinute(t.Context(), limiter, "key"))
}
