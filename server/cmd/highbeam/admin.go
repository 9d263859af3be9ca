package main

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"os"
	"strings"

	"github.com/caarlos0/env/v11"
	"github.com/pquerna/otp/totp"

	"highbeam/server/internal/admin"
	"highbeam/server/internal/app"
	"highbeam/server/internal/auth"
	"highbeam/server/internal/clock"
	"highbeam/server/internal/database"
	"highbeam/server/internal/text"
)

const enrolmentInstructions = `%s can sign in at %s/admin.
Add this key to an authenticator app now. It is not shown again.

  Key  %s
  URI  %s
`

func runCreateAdmin(ctx context.Context, arguments []string) error {
	name := text.CollapseSpaces(strings.Join(arguments[min(1, len(arguments)):], " "))
	if name == "" {
		return errors.New("usage: highbeam create-admin <email> <name>")
	}
	return runAdminCommand(arguments[0], func(credentials *admin.Credentials, email auth.Destination, publicURL string) error {
		key, err := totp.Generate(totp.GenerateOpts{Issuer: "Highbeam", AccountName: string(email)})
		if err != nil {
			return fmt.Errorf("generate TOTP secret: %w", err)
		}
		if _, err := credentials.SaveAdmin(ctx, email, name, key.Secret()); err != nil {
			return err
		}
		_, err = fmt.Fprintf(os.Stdout, enrolmentInstructions, email, publicURL, key.Secret(), key.URL())
		return err
	})
}

func runRevokeAdmin(ctx context.Context, arguments []string) error {
	if len(arguments) != 1 {
		return errors.New("usage: highbeam revoke-admin <email>")
	}
	return runAdminCommand(arguments[0], func(credentials *admin.Credentials, email auth.Destination, _ string) error {
		return credentials.RevokeAdmin(ctx, email)
	})
}

func runAdminCommand(typedEmail string, command func(credentials *admin.Credentials, email auth.Destination, publicURL string) error) error {
	email, err := auth.ParseEmail(typedEmail)
	if err != nil {
		return fmt.Errorf("%q is not an email address", typedEmail)
	}
	config, err := app.ParseConfig(env.ToMap(os.Environ()))
	if err != nil {
		return err
	}
	db, err := database.Open(config.Database, clock.System{}, slog.Default())
	if err != nil {
		return err
	}
	credentials := admin.NewCredentials(db, clock.System{}, auth.NewService(db, clock.System{}, config.Auth, nil, nil))
	return errors.Join(command(credentials, email, config.PublicURL), database.Close(db))
}
