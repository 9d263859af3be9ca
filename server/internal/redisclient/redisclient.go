// Package redisclient creates the Redis client of a process.
package redisclient

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net/url"

	"github.com/redis/go-redis/v9"
)

// New returns a client of the server at redisURL. It opens no connection.
// go-redis has one logger for the whole process, which New replaces with logger.
func New(redisURL string, logger *slog.Logger) (*redis.Client, error) {
	options, err := redis.ParseURL(redisURL)
	if _, quotesURL := errors.AsType[*url.Error](err); quotesURL {
		return nil, errors.New("REDIS_URL is not a valid URL; percent-encode the special characters of its password")
	}
	if err != nil {
		return nil, fmt.Errorf("parse REDIS_URL: %w", err)
	}
	options.ContextTimeoutEnabled = true
	redis.SetLogger(slogAdapter{logger})
	return redis.NewClient(options), nil
}

// slogAdapter implements the logging interface of go-redis, which has no levels and reports mostly failed connections.
type slogAdapter struct{ logger *slog.Logger }

func (a slogAdapter) Printf(ctx context.Context, format string, operands ...any) {
	a.logger.WarnContext(ctx, "go-redis", "detail", fmt.Sprintf(format, operands...))
}
