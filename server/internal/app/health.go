package app

import (
	"errors"

	"github.com/gofiber/fiber/v3"

	"highbeam/server/internal/apperror"
)

func (a *App) mountHealth() {
	a.Router.Get("/healthz", func(c fiber.Ctx) error {
		return c.JSON(fiber.Map{"status": "ok"})
	})
	// Readiness ignores Redis: without it a node still serves every HTTP operation.
	a.Router.Get("/readyz", func(c fiber.Ctx) error {
		if err := a.DB.WithContext(c.Context()).Exec("SELECT 1").Error; err != nil {
			return errors.Join(apperror.ErrUnavailable, err)
		}
		return c.JSON(fiber.Map{"status": "ok"})
	})
}
