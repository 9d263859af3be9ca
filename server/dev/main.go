// Command dev runs the API for development: fake senders, a seeded database and test logins.
package main

import (
	"context"
	"errors"
	"flag"
	"fmt"
	"log/slog"
	"os"
	"os/signal"
	"syscall"

	"github.com/gofiber/fiber/v3"

	"highbeam/server/dev/fake"
	"highbeam/server/dev/seed"
	"highbeam/server/internal/app"
	"highbeam/server/internal/clock"
	"highbeam/server/internal/database"
)

var (
	isLAN       = flag.Bool("lan", false, "listen on every interface, for a physical phone")
	isMediaFake = flag.Bool("fake-media", false, "play a static clip in calls and streams")
)

func main() {
	flag.Parse()
	if err := runServer(); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runServer() error {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()
	config, err := app.ParseConfig(buildEnvironment())
	if err != nil {
		return err
	}
	logger := slog.New(slog.NewTextHandler(os.Stderr, &slog.HandlerOptions{Level: config.LogLevel}))
	db, err := prepareDatabase(ctx, config.Database, logger)
	if err != nil {
		return err
	}
	redisClient, err := connectRedis(ctx, logger)
	if err != nil {
		return err
	}
	bucket, err := openBucket(db)
	if err != nil {
		return err
	}

	outbox := fake.NewOutbox(logger)
	application := app.New(app.Dependencies{
		Config:     config,
		Logger:     logger,
		Clock:      clock.System{},
		DB:         db,
		Redis:      redisClient,
		Bucket:     bucket,
		MailSender: outbox.MailSender(),
		SmsSender:  outbox.SmsSender(),
		PushSender: fake.NewPushRecorder(logger),
		MediaRoom:  buildMediaRoom(config.SFU, logger),
		Middleware: []fiber.Handler{buildPreviewCORS()},

		InsecureGameOrigin: getGameOrigin(),
	})
	registerDevRoutes(application, outbox)
	if err := seed.Run(ctx, application); err != nil {
		return fmt.Errorf("seed the database: %w", err)
	}
	fmt.Print(seed.DescribeLogins(config.PublicURL))
	return errors.Join(application.Run(ctx), database.Close(db))
}
