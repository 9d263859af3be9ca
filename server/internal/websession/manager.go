// Package websession gives server-rendered pages a cookie session, CSRF protection, limits and form validation.
//
// Put [Manager.Load] in front of every route of an area, signed in or not, and this field in every POST form:
//
//	<input type="hidden" name="csrf" value="{{.Data.Session.CSRFToken}}" />
//
// Package admin is a complete example.
package websession

import (
	"context"
	"crypto/rand"
	"fmt"
	"strings"
	"time"

	"github.com/gofiber/fiber/v3"
	"github.com/google/uuid"
	"gorm.io/gorm"

	"highbeam/server/internal/auth"
	"highbeam/server/internal/clock"
	"highbeam/server/internal/model"
	"highbeam/server/internal/ratelimit"
)

// Store owns the web_sessions table.
type Store struct {
	db       *gorm.DB
	clock    clock.Clock
	auth     *auth.Service
	limiter  *ratelimit.Limiter
	isSecure bool
}

// NewStore returns a Store. Its cookies are HTTPS-only if publicURL is an https origin.
func NewStore(db *gorm.DB, timeSource clock.Clock, authService *auth.Service, limiter *ratelimit.Limiter, publicURL string) *Store {
	return &Store{db: db, clock: timeSource, auth: authService, limiter: limiter, isSecure: strings.HasPrefix(publicURL, "https://")}
}

// DeleteExpired deletes the expired sessions of every scope.
func (s *Store) DeleteExpired(ctx context.Context) error {
	if err := s.db.WithContext(ctx).Delete(&model.WebSession{}, "expires_at <= ?", s.clock.Now()).Error; err != nil {
		return fmt.Errorf("delete expired web sessions: %w", err)
	}
	return nil
}

// RevokeSessions signs subjectID out of every browser and scope.
func RevokeSessions(tx *gorm.DB, subjectID uuid.UUID) error {
	if err := tx.Delete(&model.WebSession{}, "subject_id = ?", subjectID).Error; err != nil {
		return fmt.Errorf("delete web sessions of %s: %w", subjectID, err)
	}
	return nil
}

// Manager handles the sessions of one scope. A session of one scope is not valid in another.
type Manager struct {
	store    *Store
	scope    string
	lifetime time.Duration
	// userCondition is empty, or the argument of RequireUser.
	userCondition string
}

// NewManager returns the Manager of scope, whose sessions end lifetime after sign-in.
func (s *Store) NewManager(scope string, lifetime time.Duration) *Manager {
	return &Manager{store: s, scope: scope, lifetime: lifetime}
}

// RequireUser makes a session valid only while its subject is a user who matches the SQL condition,
// and makes Load fill Session.User. It returns m.
func (m *Manager) RequireUser(condition string) *Manager {
	m.userCondition = condition
	return m
}

// SignIn starts a session for subjectID under a new token. Redirect afterwards.
func (m *Manager) SignIn(c fiber.Ctx, subjectID uuid.UUID) error {
	token := rand.Text()
	session := model.WebSession{
		TokenHash: m.hashToken(token), Scope: m.scope, SubjectID: subjectID, ExpiresAt: m.store.clock.Now().Add(m.lifetime),
	}
	if err := m.store.db.WithContext(c.Context()).Create(&session).Error; err != nil {
		return fmt.Errorf("create %s session: %w", m.scope, err)
	}
	m.setCookie(c, token)
	return nil
}

// SignOut ends the request's session. Redirect afterwards.
func (m *Manager) SignOut(c fiber.Ctx) error {
	if err := m.selectSession(c).Delete(&model.WebSession{}).Error; err != nil {
		return fmt.Errorf("delete %s session: %w", m.scope, err)
	}
	return nil
}

// Redirect sends the browser to path, where Session.Notice holds notice if the browser is signed in.
func (m *Manager) Redirect(c fiber.Ctx, path, notice string) error {
	if err := m.saveNotice(c, notice); err != nil {
		return err
	}
	return c.Redirect().Status(fiber.StatusSeeOther).To(path)
}

func (m *Manager) saveNotice(c fiber.Ctx, notice string) error {
	if err := m.selectSession(c).Update("notice", notice).Error; err != nil {
		return fmt.Errorf("save notice of %s session: %w", m.scope, err)
	}
	return nil
}

func (m *Manager) selectSession(c fiber.Ctx) *gorm.DB {
	return m.store.db.WithContext(c.Context()).Model(&model.WebSession{}).
		Where("token_hash = ?", m.hashToken(c.Cookies(m.getCookieName())))
}

func (m *Manager) hashToken(token string) []byte {
	return m.store.auth.ComputeHMAC("web-session", m.scope, token)
}

func (m *Manager) getCookieName() string {
	if m.store.isSecure {
		// A browser refuses a __Host- cookie from a sibling domain or over HTTP.
		return "__Host-highbeam_" + m.scope
	}
	return "highbeam_" + m.scope
}

func (m *Manager) setCookie(c fiber.Ctx, token string) {
	c.Cookie(&fiber.Cookie{
		Name: m.getCookieName(), Value: token, Path: "/", SessionOnly: true,
		HTTPOnly: true, Secure: m.store.isSecure, SameSite: fiber.CookieSameSiteLaxMode,
	})
}
