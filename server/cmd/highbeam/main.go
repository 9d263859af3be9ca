// Command highbeam is the production server.
package main

import (
	"context"
	"fmt"
	"log/slog"
	"maps"
	"os"
	"os/signal"
	"slices"
	"strings"
	"syscall"

	"github.com/caarlos0/env/v11"

	"highbeam/server/internal/app"
	"highbeam/server/internal/database"
)

var commands = map[string]func(ctx context.Context, arguments []string) error{
	"add-depot-dash": runAddDepotDash,
	"serve":          runServe,
	"migrate":        runMigrate,
	"openapi":        printOpenAPI,
	"create-admin":   runCreateAdmin,
	"revoke-admin":   runRevokeAdmin,
}

func main() {
	if err := runCommand(os.Args[1:]); err != nil {
		fmt.Fprintln(os.Stderr, "highbeam:", err)
		os.Exit(1)
	}
}

func runCommand(arguments []string) error {
	if len(arguments) == 0 || commands[arguments[0]] == nil {
		return fmt.Errorf("expected one of these commands: %s", strings.Join(slices.Sorted(maps.Keys(commands)), ", "))
	}
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()
	return commands[arguments[0]](ctx, arguments[1:])
}

func runMigrate(ctx context.Context, _ []string) error {
	config, err := env.ParseAs[database.Config]()
	if err != nil {
		return fmt.Errorf("read settings: %w", err)
	}
	return database.Migrate(ctx, config.URL)
}

func printOpenAPI(context.Context, []string) error {
	document, err := app.New(app.Dependencies{Logger: slog.Default()}).API.MarshalOpenAPI()
	if err != nil {
		return fmt.Errorf("marshal OpenAPI file: %w", err)
	}
	_, err = os.Stdout.Write(document)
	return err
}
