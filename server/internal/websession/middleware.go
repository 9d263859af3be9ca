package websession

import (
	"crypto/hmac"
	"crypto/rand"
	"encoding/hex"
	"fmt"

	"github.com/gofiber/fiber/v3"
	"github.com/google/uuid"

	"highbeam/server/internal/apperror"
	"highbeam/server/internal/httpapi"
	"highbeam/server/internal/model"
	"highbeam/server/internal/ratelimit"
	"highbeam/server/internal/webpage"
)

const csrfFieldName = "csrf"

var expiredFormMessage = webpage.Message{
	Icon: "clock-outline", Title: "This form has expired", Text: "Nothing was changed. Go back, reload the page and try again.",
}

// Session is the state of one request.
type Session struct {
	IsSignedIn bool
	SubjectID  uuid.UUID
	// User is the subject, if the Manager requires a user.
	User model.User
	// CSRFToken is the value of every form's csrf field. A signed-out browser has one too.
	CSRFToken string
	// Notice is the text of the last Redirect. Only one request receives it.
	Notice string
}

// Load is middleware that reads the session, and refuses a write that is over a limit or lacks the CSRF token of its cookie.
func (m *Manager) Load(c fiber.Ctx) error {
	token := c.Cookies(m.getCookieName())
	isSafeMethod := c.Method() == fiber.MethodGet || c.Method() == fiber.MethodHead
	if !isSafeMethod {
		if err := m.checkLimits(c); err != nil {
			return err
		}
	}
	if token == "" && isSafeMethod {
		token = rand.Text()
		m.setCookie(c, token)
	}
	csrfToken := hex.EncodeToString(m.store.auth.ComputeHMAC("csrf", m.scope, token))
	if !isSafeMethod && !hmac.Equal([]byte(c.FormValue(csrfFieldName)), []byte(csrfToken)) {
		return webpage.RenderMessage(c, fiber.StatusForbidden, expiredFormMessage)
	}

	var row struct {
		model.WebSession
		model.User
	}
	query := m.selectSession(c).Select("*").Where("expires_at > ?", m.store.clock.Now())
	if m.userCondition != "" {
		query = query.Joins("JOIN users ON users.id = subject_id").Where(m.userCondition)
	}
	result := query.Scan(&row)
	if result.Error != nil {
		return fmt.Errorf("find %s session: %w", m.scope, result.Error)
	}
	if row.Notice != "" {
		if err := m.saveNotice(c, ""); err != nil {
			return err
		}
	}
	c.Locals(m, Session{IsSignedIn: result.RowsAffected > 0, SubjectID: row.SubjectID, User: row.User, CSRFToken: csrfToken, Notice: row.Notice})
	return c.Next()
}

// checkLimits applies the default limits of an API write. The router limits the size of a multipart form.
func (m *Manager) checkLimits(c fiber.Ctx) error {
	limit := httpapi.DefaultWriteRateLimit
	key := "form:" + m.scope + ":" + ratelimit.GetAddressKey(c.IP())
	if isAllowed, _ := m.store.limiter.Allow(c.Context(), key, limit.Count, limit.Window); !isAllowed {
		return apperror.ErrRateLimited
	}
	if !c.IsMultipart() && c.Request().Header.ContentLength() > httpapi.MaxBodyBytes {
		return fiber.ErrRequestEntityTooLarge
	}
	return nil
}

// GetSession returns the session that Load read.
func (m *Manager) GetSession(c fiber.Ctx) Session {
	return fiber.Locals[Session](c, m)
}
