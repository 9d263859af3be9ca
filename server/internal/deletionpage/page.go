// Package deletionpage serves /delete-account, where a user deletes an account without the app.
package deletionpage

import (
	"embed"
	"fmt"
	"time"

	"github.com/gofiber/fiber/v3"
	"gorm.io/gorm"

	"highbeam/server/internal/account"
	"highbeam/server/internal/auth"
	"highbeam/server/internal/city"
	"highbeam/server/internal/model"
	"highbeam/server/internal/webpage"
	"highbeam/server/internal/websession"
)

const (
	rootPath        = "/delete-account"
	sessionLifetime = 10 * time.Minute
)

//go:embed templates
var files embed.FS

var renderer = webpage.NewRenderer(files, nil)

var deletedMessage = webpage.Message{
	Icon: "check-circle", Title: "Your account is deleted",
	Text: "It's hidden and signed out everywhere. We remove your data within 30 days.",
}

// Options are the services that the page uses.
type Options struct {
	DB             *gorm.DB
	Auth           *auth.Service
	Accounts       *account.Service
	WebSessions    *websession.Store
	IsPhoneEnabled bool
}

type handler struct {
	Options
	sessions *websession.Manager
}

// view is the .Data of every template.
type view struct {
	Session        websession.Session
	IsPhoneEnabled bool
	Countries      []city.Country
	Form           contactForm
	User           model.User
	// Error is the user-facing message of the step's field.
	Error string
}

// RegisterRoutes adds the page's steps to router.
func RegisterRoutes(router fiber.Router, options Options) {
	h := &handler{Options: options, sessions: options.WebSessions.NewManager("deletion", sessionLifetime)}
	pages := router.Group(rootPath, h.sessions.Load)
	pages.Get("", h.showCurrentStep)
	pages.Post("/code", h.sendCode)
	pages.Post("/verify", h.verifyCode)
	pages.Post("/cancel", h.cancelDeletion)
	pages.Post("/confirm", h.deleteAccount)
	pages.Get("/done", func(c fiber.Ctx) error { return webpage.RenderMessage(c, fiber.StatusOK, deletedMessage) })
}

func (h *handler) showCurrentStep(c fiber.Ctx) error {
	session := h.sessions.GetSession(c)
	if !session.IsSignedIn {
		return h.renderStep(c, "contact", view{})
	}
	var user model.User
	if err := h.DB.WithContext(c.Context()).Take(&user, "id = ?", session.SubjectID).Error; err != nil {
		return fmt.Errorf("get user %s: %w", session.SubjectID, err)
	}
	return h.renderStep(c, "confirm", view{User: user})
}

func (h *handler) cancelDeletion(c fiber.Ctx) error {
	if err := h.sessions.SignOut(c); err != nil {
		return err
	}
	return h.sessions.Redirect(c, "/", "")
}

func (h *handler) deleteAccount(c fiber.Ctx) error {
	session := h.sessions.GetSession(c)
	if !session.IsSignedIn {
		// Deletion also ends the session, so a repeated confirmation looks like an expired one.
		return h.renderStep(c, "contact", view{
			Error: "That page had expired. If you already confirmed, your account may be deleted. Ask for a new code to check.",
		})
	}
	if err := h.Accounts.DeleteAccount(c.Context(), session.SubjectID); err != nil {
		return err
	}
	return h.sessions.Redirect(c, rootPath+"/done", "")
}

func (h *handler) renderStep(c fiber.Ctx, name string, data view) error {
	data.Session, data.IsPhoneEnabled, data.Countries = h.sessions.GetSession(c), h.IsPhoneEnabled, city.ListCountries()
	status := fiber.StatusOK
	if data.Error != "" {
		status = fiber.StatusUnprocessableEntity
	}
	return renderer.Render(c, status, name, webpage.Page{Title: "Delete your account", IsNoIndex: name != "contact", Data: data})
}
