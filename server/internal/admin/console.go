package admin

import (
	"embed"
	"fmt"
	"maps"
	"time"

	"github.com/gofiber/fiber/v3"
	"github.com/google/uuid"
	"gorm.io/gorm"

	"highbeam/server/internal/auth"
	"highbeam/server/internal/clock"
	"highbeam/server/internal/media"
	"highbeam/server/internal/model"
	"highbeam/server/internal/profile"
	"highbeam/server/internal/report"
	"highbeam/server/internal/support"
	"highbeam/server/internal/suspension"
	"highbeam/server/internal/webpage"
	"highbeam/server/internal/websession"
)

const (
	rootPath        = "/admin"
	sessionLifetime = 12 * time.Hour
	// pendingLifetime is the time between the email code and the authenticator code.
	pendingLifetime = 10 * time.Minute
	// adminCondition selects the users who can sign in to the console.
	adminCondition = "role = 'admin' AND deleted_at IS NULL AND id IN (SELECT user_id FROM admin_credentials)"
)

//go:embed templates static
var files embed.FS

var renderer = webpage.NewRenderer(files, templateFuncs)

// Options are the services that the console reads and changes.
type Options struct {
	DB          *gorm.DB
	Clock       clock.Clock
	Auth        *auth.Service
	WebSessions *websession.Store
	Credentials *Credentials
	Media       *media.Service
	Profiles    *profile.Service
	Reports     *report.Service
	Support     *support.Service
	Suspensions *suspension.Service
}

// Console holds the console's routes and navigation.
type Console struct {
	Options
	sessions        *websession.Manager
	pendingSessions *websession.Manager
	router          fiber.Router
	sections        []section
	auditLabels     map[string]string
}

// NewConsole adds the console's pages to router.
func NewConsole(router fiber.Router, options Options) *Console {
	s := &Console{
		Options:         options,
		sessions:        options.WebSessions.NewManager("admin", sessionLifetime).RequireUser(adminCondition),
		pendingSessions: options.WebSessions.NewManager("admin_sign_in", pendingLifetime),
		auditLabels:     maps.Clone(accessAuditLabels),
	}
	renderer.RegisterAssets(router)
	// The sign-in routes come first, so that they respond before the group's guard runs.
	s.registerSignIn(router)
	s.router = router.Group(rootPath, s.sessions.Load, s.requireAdmin)
	s.router.Post("/sign-out", s.handleSignOut)
	s.registerOverview()
	s.registerLicences()
	s.registerReports()
	s.registerTickets()
	s.registerUsers()
	s.registerBusinesses()
	s.registerAuditLog()
	return s
}

func (s *Console) requireAdmin(c fiber.Ctx) error {
	if !s.sessions.GetSession(c).IsSignedIn {
		return c.Redirect().Status(fiber.StatusSeeOther).To(signInPath)
	}
	return c.Next()
}

// findAdmin returns the user that query selects, if that user can sign in to the console.
func findAdmin(query *gorm.DB) (admin model.User, isFound bool, err error) {
	result := query.Where(adminCondition).Find(&admin)
	if result.Error != nil {
		return admin, false, fmt.Errorf("find admin: %w", result.Error)
	}
	return admin, result.RowsAffected > 0, nil
}

func (s *Console) getAdmin(c fiber.Ctx) model.User {
	return s.sessions.GetSession(c).User
}

func (s *Console) getDB(c fiber.Ctx) *gorm.DB {
	return s.DB.WithContext(c.Context())
}

// getPathID returns the :id parameter. A malformed one gives the nil UUID, which matches no row.
func getPathID(c fiber.Ctx) uuid.UUID {
	id, err := uuid.Parse(c.Params("id"))
	if err != nil {
		return uuid.Nil
	}
	return id
}
