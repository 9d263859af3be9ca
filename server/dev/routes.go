package main

import (
	"net/url"
	"strings"

	"github.com/gofiber/fiber/v3"
	"github.com/gofiber/fiber/v3/middleware/cors"

	"highbeam/server/dev/fake"
	"highbeam/server/internal/app"
	"highbeam/server/internal/apperror"
	"highbeam/server/internal/auth"
)

// buildPreviewCORS admits the browser preview, which runs on another loopback port.
func buildPreviewCORS() fiber.Handler {
	return cors.New(cors.Config{MaxAge: 600, AllowOriginsFunc: func(origin string) bool {
		parsed, err := url.Parse(origin)
		return err == nil && (parsed.Hostname() == "localhost" || parsed.Hostname() == "127.0.0.1")
	}})
}

func registerDevRoutes(application *app.App, outbox *fake.Outbox) {
	registerAdminRoutes(application)
	application.Router.Get("/dev/outbox", func(c fiber.Ctx) error {
		// An unescaped + in a query string arrives as a space.
		code, isFound := outbox.FindLastCode(strings.ToLower(strings.ReplaceAll(c.Query("to"), " ", "+")))
		if !isFound {
			return apperror.ErrNotFound
		}
		return c.JSON(fiber.Map{"code": code})
	})
	application.Router.Post("/dev/sessions", func(c fiber.Ctx) error {
		var contact auth.Contact
		if err := c.Bind().JSON(&contact); err != nil {
			return fiber.ErrBadRequest
		}
		db := application.DB.WithContext(c.Context())
		user, isFound, err := auth.FindUser(db, auth.Destination(contact.Email))
		if err != nil {
			return err
		}
		if !isFound {
			return apperror.ErrNotFound
		}
		session, err := application.Auth.CreateSession(db, user, "Browser preview")
		if err != nil {
			return err
		}
		return c.JSON(session)
	})
}
