package profile

import (
	"cmp"
	"embed"
	"errors"
	"fmt"
	"html/template"
	"time"

	"github.com/gofiber/fiber/v3"
	"github.com/google/uuid"

	"highbeam/server/internal/apperror"
	"highbeam/server/internal/webpage"
)

//go:embed templates static
var files embed.FS

var templateFuncs = template.FuncMap{
	"formatPeriod":    formatPeriod,
	"formatYears":     formatYears,
	"getVehicleLabel": webpage.GetVehicleLabel,
}

var renderer = webpage.NewRenderer(files, templateFuncs)

// RegisterPages serves the public profile page and its stylesheet.
func RegisterPages(router fiber.Router, s *Service) {
	renderer.RegisterAssets(router)
	router.Get("/d/:slug", s.handlePage)
}

func (s *Service) handlePage(c fiber.Ctx) error {
	details, err := s.GetLinkedProfile(c.Context(), uuid.Nil, c.Params("slug"))
	if errors.Is(err, apperror.ErrNotFound) {
		return webpage.RenderError(c, fiber.StatusNotFound)
	}
	if err != nil {
		return err
	}
	return renderer.Render(c, fiber.StatusOK, "profile", webpage.Page{
		Title:       details.Driver.DisplayName,
		Description: cmp.Or(details.Headline, "Professional driver") + " · " + details.City.Name,
		ImageURL:    details.Driver.PhotoURL,
		IsNoIndex:   true,
		Stylesheets: []string{"profile.css"},
		Data:        details,
	})
}

func formatPeriod(entry WorkEntry) string {
	const monthLayout = "Jan 2006"
	end := "now"
	if entry.To != nil {
		end = entry.To.GetStart(time.UTC).Format(monthLayout)
	}
	return entry.From.GetStart(time.UTC).Format(monthLayout) + " – " + end
}

func formatYears(yearCount int) string {
	if yearCount == 1 {
		return "1 year"
	}
	return fmt.Sprintf("%d years", yearCount)
}
