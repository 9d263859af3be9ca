// Package ratelimit counts requests in fixed windows on Redis. It fails open,
// so a limit that protects an account belongs in PostgreSQL instead.
package ratelimit

import (
	"cmp"
	"context"
	"fmt"
	"log/slog"
	"sync/atomic"
	"time"

	"github.com/redis/go-redis/v9"
)

const (
	keyPrefix      = "ratelimit:"
	defaultTimeout = 250 * time.Millisecond
	// bypassDuration is how long the limiter skips Redis after a failure.
	bypassDuration = 2 * time.Second
)

// Limiter shares its counters with every node on the same Redis.
type Limiter struct {
	redis         redis.UniversalClient
	logger        *slog.Logger
	timeout       time.Duration
	bypassUntilMs atomic.Int64
}

// New returns a Limiter that keeps its counters in client.
// timeout is the longest delay that it adds to a request; zero means 250 ms.
func New(client redis.UniversalClient, timeout time.Duration, logger *slog.Logger) *Limiter {
	return &Limiter{redis: client, logger: logger, timeout: cmp.Or(timeout, defaultTimeout)}
}

// Allow counts one request for key and reports whether it is among the first limit
// of its window, which opens with the first request. For a refused request, retryAfter
// is the time until the window ends. Every request is allowed while Redis fails.
func (l *Limiter) Allow(ctx context.Context, key string, limit int, window time.Duration) (isAllowed bool, retryAfter time.Duration) {
	if time.Now().UnixMilli() < l.bypassUntilMs.Load() {
		return true, 0
	}
	requestCount, remaining, err := l.incrementCounter(ctx, key, window)
	if err != nil {
		l.bypassUntilMs.Store(time.Now().Add(bypassDuration).UnixMilli())
		l.logger.WarnContext(ctx, "rate limits bypassed", "duration", bypassDuration, "error", err)
		return true, 0
	}
	if requestCount > int64(limit) {
		return false, remaining
	}
	return true, 0
}

func (l *Limiter) incrementCounter(ctx context.Context, key string, window time.Duration) (int64, time.Duration, error) {
	// A cancelled request is not a Redis failure and must not start a bypass.
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), l.timeout)
	defer cancel()

	// By default go-redis ignores the deadline of ctx while it reads a reply.
	var count *redis.IntCmd
	var remaining *redis.DurationCmd
	result := make(chan error, 1)
	go func() {
		_, err := l.redis.TxPipelined(ctx, func(pipeline redis.Pipeliner) error {
			pipeline.SetNX(ctx, keyPrefix+key, 0, window)
			count, remaining = pipeline.Incr(ctx, keyPrefix+key), pipeline.PTTL(ctx, keyPrefix+key)
			return nil
		})
		result <- err
	}()
	select {
	case <-ctx.Done():
		return 0, 0, fmt.Errorf("wait for Redis: %w", ctx.Err())
	case err := <-result:
		if err != nil {
			return 0, 0, fmt.Errorf("increment counter: %w", err)
		}
		return count.Val(), remaining.Val(), nil
	}
}
