package main

import (
	"context"
	"fmt"
	"log/slog"
	"os"
	"path/filepath"
	"time"

	"github.com/alicebob/miniredis/v2"
	"github.com/redis/go-redis/v9"
	"gocloud.dev/blob"
	"gocloud.dev/blob/fileblob"
	"gorm.io/gorm"

	"highbeam/server/internal/clock"
	"highbeam/server/internal/database"
	"highbeam/server/internal/redisclient"
)

const databaseHelp = `cannot use PostgreSQL: %w

Start PostgreSQL, or set DATABASE_URL to a running server. If it refuses your user, run:
  sudo -u postgres createuser -s "$USER"`

func prepareDatabase(ctx context.Context, config database.Config, logger *slog.Logger) (*gorm.DB, error) {
	if err := database.CreateIfMissing(ctx, config.URL); err != nil {
		return nil, fmt.Errorf(databaseHelp, err)
	}
	if err := database.Migrate(ctx, config.URL); err != nil {
		return nil, err
	}
	return database.Open(config, clock.System{}, logger)
}

// connectRedis connects to REDIS_URL or, without one, to an in-process miniredis.
func connectRedis(ctx context.Context, logger *slog.Logger) (*redis.Client, error) {
	url := os.Getenv("REDIS_URL")
	if url == "" {
		server, err := miniredis.Run()
		if err != nil {
			return nil, fmt.Errorf("start miniredis: %w", err)
		}
		go expireKeys(ctx, server)
		url = "redis://" + server.Addr()
	}
	return redisclient.New(url, logger)
}

// expireKeys advances miniredis, whose keys expire only through FastForward.
func expireKeys(ctx context.Context, server *miniredis.Miniredis) {
	for ticks := time.Tick(time.Second); ctx.Err() == nil; <-ticks {
		server.FastForward(time.Second)
	}
}

// openBucket keeps images in BLOB_DIRECTORY or in the user's cache directory, which outlives a reboot
// as the database does.
func openBucket(db *gorm.DB) (*blob.Bucket, error) {
	directory := os.Getenv("BLOB_DIRECTORY")
	if directory == "" {
		cacheDirectory, err := os.UserCacheDir()
		if err != nil {
			return nil, fmt.Errorf("BLOB_DIRECTORY is unset: %w", err)
		}
		directory = filepath.Join(cacheDirectory, "highbeam", db.Migrator().CurrentDatabase())
	}
	return fileblob.OpenBucket(directory, &fileblob.Options{CreateDir: true, NoTempDir: true})
}
