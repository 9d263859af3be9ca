package main

import (
	"context"
	"errors"
	"fmt"

	"highbeam/server/internal/app"
	"highbeam/server/internal/apperror"
	"highbeam/server/internal/auth"
	"highbeam/server/internal/depotdash"
)

// runAddDepotDash lists Depot Dash, or moves its listing to another URL.
func runAddDepotDash(ctx context.Context, arguments []string) error {
	if len(arguments) != 2 {
		return errors.New("usage: highbeam add-depot-dash <https URL of the game> <email of its portal account>")
	}
	email, err := auth.ParseEmail(arguments[1])
	if err != nil {
		return fmt.Errorf("%q is not an email address", arguments[1])
	}
	return runWithApp(ctx, func(application *app.App) error {
		err := depotdash.Publish(ctx, application.DB, application.Games, email, arguments[0])
		if errors.Is(err, apperror.ErrNotFound) {
			return fmt.Errorf("the listing belongs to a portal account other than %s", email)
		}
		if refusal, isRefusal := errors.AsType[*apperror.Error](err); isRefusal && len(refusal.Fields) > 0 {
			return errors.New(refusal.Fields[0].Message)
		}
		return err
	})
}
