package main

import (
	"context"
	"errors"
	"log/slog"
	"os"

	"github.com/caarlos0/env/v11"

	"highbeam/server/internal/app"
	"highbeam/server/internal/blobstore"
	"highbeam/server/internal/clock"
	"highbeam/server/internal/database"
	"highbeam/server/internal/mail"
	"highbeam/server/internal/push"
	"highbeam/server/internal/redisclient"
	"highbeam/server/internal/sms"
)

// backendConfig holds the addresses of the outside systems, other than PostgreSQL.
type backendConfig struct {
	RedisURL string `env:"REDIS_URL,notEmpty"`
	Media    blobstore.Config
	Mail     mail.Config
	Sms      sms.Config
	Push     push.Config
}

func runServe(ctx context.Context, _ []string) error {
	return runWithApp(ctx, func(application *app.App) error { return application.Run(ctx) })
}

// runWithApp builds a node on the configured backends, passes it to run, and closes the backends.
func runWithApp(ctx context.Context, run func(*app.App) error) error {
	config, configErr := app.ParseConfig(env.ToMap(os.Environ()))
	backends, backendsErr := env.ParseAs[backendConfig]()
	if err := errors.Join(configErr, backendsErr); err != nil {
		return err
	}
	logger := slog.New(slog.NewJSONHandler(os.Stdout, &slog.HandlerOptions{Level: config.LogLevel}))
	slog.SetDefault(logger)

	db, err := database.Open(config.Database, clock.System{}, logger)
	if err != nil {
		return err
	}
	redisClient, err := redisclient.New(backends.RedisURL, logger)
	if err != nil {
		return err
	}
	bucket, err := blobstore.OpenBucket(ctx, backends.Media)
	if err != nil {
		return err
	}

	dependencies := app.Dependencies{
		Config:     config,
		Logger:     logger,
		Clock:      clock.System{},
		DB:         db,
		Redis:      redisClient,
		Bucket:     bucket,
		MailSender: mail.NewSMTPSender(backends.Mail),
	}
	if backends.Sms.GatewayURL != "" {
		dependencies.SmsSender = sms.NewGatewaySender(backends.Sms)
	}
	if backends.Push.GatewayURL != "" {
		dependencies.PushSender = push.NewGatewaySender(backends.Push)
	}
	err = run(app.New(dependencies))
	return errors.Join(err, bucket.Close(), redisClient.Close(), database.Close(db))
}
