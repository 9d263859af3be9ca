package main

import (
	"github.com/gofiber/fiber/v3"
	"github.com/pquerna/otp/totp"

	"highbeam/server/dev/seed"
	"highbeam/server/internal/app"
	"highbeam/server/internal/auth"
)

func registerAdminRoutes(application *app.App) {
	application.Router.Get("/dev/totp", func(c fiber.Ctx) error {
		code, err := totp.GenerateCode(seed.AdminTOTPSecret, application.Clock.Now())
		if err != nil {
			return err
		}
		return c.JSON(fiber.Map{"code": code})
	})
	// An admin can use each authenticator code once, so tests that run together each need their own admin.
	application.Router.Post("/dev/admins", func(c fiber.Ctx) error {
		var contact auth.Contact
		if err := c.Bind().JSON(&contact); err != nil {
			return fiber.ErrBadRequest
		}
		email, err := auth.ParseEmail(contact.Email)
		if err != nil {
			return err
		}
		if _, err := application.Console.Credentials.SaveAdmin(c.Context(), email, seed.AdminName, seed.AdminTOTPSecret); err != nil {
			return err
		}
		return c.SendStatus(fiber.StatusNoContent)
	})
}
