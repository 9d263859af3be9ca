// Package devportal serves the pages at /developers, where outside developers list their games.
package devportal

import (
	"embed"
	"html/template"
	"strings"
	"time"

	"github.com/gofiber/fiber/v3"
	"github.com/google/uuid"
	"gorm.io/gorm"

	"highbeam/server/internal/auth"
	"highbeam/server/internal/game"
	"highbeam/server/internal/ratelimit"
	"highbeam/server/internal/summary"
	"highbeam/server/internal/webpage"
	"highbeam/server/internal/websession"
)

const (
	rootPath        = "/developers"
	gamesPath       = rootPath + "/games"
	sessionLifetime = 7 * 24 * time.Hour
)

//go:embed templates static
var files embed.FS

var renderer = webpage.NewRenderer(files, template.FuncMap{
	"getCoverURL": func(coverID uuid.UUID) string { return summary.BuildImageURL(&coverID) },
	"capitalize":  func(value string) string { return strings.ToUpper(value[:1]) + value[1:] },
	"newField":    newField,
})

// Options are the services that the portal uses.
type Options struct {
	DB          *gorm.DB
	Auth        *auth.Service
	Games       *game.Service
	Limiter     *ratelimit.Limiter
	WebSessions *websession.Store
}

type portal struct {
	Options
	sessions *websession.Manager
}

// view is the .Data of every template. Errors holds user-facing messages by form field.
type view struct {
	Session websession.Session
	Content any
	Errors  map[string]string
}

// field is the dot of the form partials.
type field struct{ Name, Label, Value, Error string }

func newField(data view, name, label, value string) field {
	return field{Name: name, Label: label, Value: value, Error: data.Errors[name]}
}

// RegisterRoutes adds the portal's pages to router.
func RegisterRoutes(router fiber.Router, options Options) {
	p := &portal{Options: options, sessions: options.WebSessions.NewManager("developer", sessionLifetime)}
	renderer.RegisterAssets(router)
	pages := router.Group(rootPath, p.sessions.Load)
	pages.Get("", p.showWelcome)
	pages.Get("/guide", func(c fiber.Ctx) error { return p.renderPage(c, "guide", "Build a game", nil, nil) })
	pages.Post("/code", p.sendCode)
	pages.Post("/sign-in", p.signIn)
	pages.Post("/sign-out", p.signOut)

	games := pages.Group("/games", p.requireDeveloper)
	games.Get("", p.showGames)
	games.Get("/new", p.showNewListing)
	games.Get("/:id", p.showListing)
	games.Post("/:id", p.saveListing)
}

func (p *portal) requireDeveloper(c fiber.Ctx) error {
	if !p.sessions.GetSession(c).IsSignedIn {
		return p.sessions.Redirect(c, rootPath, "")
	}
	return c.Next()
}

func (p *portal) renderPage(c fiber.Ctx, name, title string, content any, messagesByField map[string]string) error {
	status, session := fiber.StatusOK, p.sessions.GetSession(c)
	if len(messagesByField) > 0 {
		status = fiber.StatusUnprocessableEntity
	}
	return renderer.Render(c, status, name, webpage.Page{
		Title: title, IsNoIndex: session.IsSignedIn, Stylesheets: []string{"portal.css"},
		Data: view{Session: session, Content: content, Errors: messagesByField},
	})
}
