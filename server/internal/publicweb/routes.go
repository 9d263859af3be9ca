// Package publicweb serves the landing page, the legal pages and the files
// that let a phone open shared links in the app.
package publicweb

import (
	"embed"
	"html/template"

	"github.com/gofiber/fiber/v3"

	"highbeam/server/internal/webpage"
)

//go:embed templates static
var files embed.FS

var renderer = webpage.NewRenderer(files, template.FuncMap{"buildContactURL": buildContactURL})

// RegisterRoutes adds the public pages and their assets to router.
func RegisterRoutes(router fiber.Router, config Config) {
	renderer.RegisterAssets(router)
	router.Get("/", newPageHandler(config, "landing", webpage.Page{
		Title:       "Get seen. Get hired. Never drive alone",
		Description: "Highbeam is the career and community app for professional drivers and the businesses that hire them.",
		IsWide:      true,
		Stylesheets: []string{"landing.css"},
	}))
	router.Get("/terms", newPageHandler(config, "terms", webpage.Page{
		Title:       "Terms of use",
		Description: "The rules for drivers, employers and game developers who use Highbeam.",
	}))
	router.Get("/privacy", newPageHandler(config, "privacy", webpage.Page{
		Title:       "Privacy policy",
		Description: "What Highbeam keeps about you, who can see it and how to delete it.",
	}))
	router.Get("/credits", newPageHandler(config, "credits", webpage.Page{
		Title:       "Credits",
		Description: "The open data, typeface, icons and software that Highbeam is built on.",
	}))
	registerAppLinkRoutes(router, config)
}

func newPageHandler(config Config, templateName string, page webpage.Page) fiber.Handler {
	page.Data = config
	return func(c fiber.Ctx) error {
		return renderer.Render(c, fiber.StatusOK, templateName, page)
	}
}
