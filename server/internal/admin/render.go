package admin

import (
	"time"

	"github.com/gofiber/fiber/v3"

	"highbeam/server/internal/media"
	"highbeam/server/internal/model"
	"highbeam/server/internal/webpage"
	"highbeam/server/internal/websession"
)

// pageErrorKey is the key in page.Errors of a message that concerns no single field.
const pageErrorKey = "page"

// page is one response of a signed-in handler.
type page struct {
	Template string
	Title    string
	Content  any
	// Errors holds user-facing messages by form field. A page that has any responds with 422.
	Errors map[string]string
}

// pageData is the .Data of every template. Navigation is empty on the sign-in pages.
type pageData struct {
	page
	Session    websession.Session
	Admin      model.User
	Navigation []navigationItem
	Now        time.Time
}

func (s *Console) renderPage(c fiber.Ctx, content page) error {
	navigation, err := s.buildNavigation(c)
	if err != nil {
		return err
	}
	data := pageData{page: content, Session: s.sessions.GetSession(c), Admin: s.getAdmin(c), Navigation: navigation, Now: s.Clock.Now()}
	return renderTemplate(c, data, "console-layout.css", "console.css")
}

func renderTemplate(c fiber.Ctx, data pageData, stylesheets ...string) error {
	status := fiber.StatusOK
	if len(data.Errors) > 0 {
		status = fiber.StatusUnprocessableEntity
	}
	return renderer.Render(c, status, data.Template, webpage.Page{
		Title: data.Title, IsNoIndex: true, Stylesheets: stylesheets, Data: data,
	})
}

func sendImage(c fiber.Ctx, content []byte) error {
	c.Set(fiber.HeaderContentType, media.ContentType)
	c.Set(fiber.HeaderCacheControl, "no-store")
	c.Set(fiber.HeaderCrossOriginResourcePolicy, "same-origin")
	return c.Send(content)
}
