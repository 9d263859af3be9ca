package admin

import (
	"errors"

	"github.com/gofiber/fiber/v3"
	"gorm.io/gorm"

	"highbeam/server/internal/apperror"
	"highbeam/server/internal/auth"
	"highbeam/server/internal/model"
)

const (
	signInPath        = rootPath + "/sign-in"
	authenticatorPath = signInPath + "/authenticator"
)

var signInPurpose = auth.CodePurpose{Name: "admin_sign_in", Action: "sign in to the admin console"}

var accessAuditLabels = map[string]string{"admin.signed_in": "Signed in"}

var signInMessagesByCode = map[string]string{
	"invalid_email":   "Enter an email address, like name@example.com.",
	"invalid_code":    "Wrong or expired code",
	"rate_limited":    "Too many attempts. Try again in an hour.",
	"delivery_failed": "We couldn't send your code. Please try again.",
}

// signInStep is the content of the sign-in page. Name is email, code or authenticator.
type signInStep struct{ Name, Email string }

func (s *Console) registerSignIn(router fiber.Router) {
	load := s.pendingSessions.Load
	router.Get(signInPath, load, func(c fiber.Ctx) error { return s.renderSignIn(c, signInStep{Name: "email"}, nil) })
	router.Post(signInPath, load, s.handleSendCode)
	router.Post(signInPath+"/code", load, s.handleEmailCode)
	router.Get(authenticatorPath, load, s.requirePendingSession, func(c fiber.Ctx) error {
		return s.renderSignIn(c, signInStep{Name: "authenticator"}, nil)
	})
	router.Post(authenticatorPath, load, s.requirePendingSession, s.handleAuthenticatorCode)
}

// handleSendCode mails a code to any address, so that neither the response nor its timing identifies an admin.
func (s *Console) handleSendCode(c fiber.Ctx) error {
	email, err := auth.ParseEmail(c.FormValue("email"))
	if err == nil {
		err = s.Auth.SendCode(c.Context(), email, signInPurpose)
	}
	if err != nil && !errors.Is(err, auth.ErrCodeRequestedTooSoon) {
		return s.renderSignIn(c, signInStep{Name: "email", Email: c.FormValue("email")}, err)
	}
	return s.renderSignIn(c, signInStep{Name: "code", Email: string(email)}, nil)
}

func (s *Console) handleEmailCode(c fiber.Ctx) error {
	email, err := auth.ParseEmail(c.FormValue("email"))
	if err != nil {
		return s.renderSignIn(c, signInStep{Name: "email"}, err)
	}
	var admin model.User
	var isAdmin bool
	err = s.Auth.ConsumeCode(c.Context(), email, signInPurpose, c.FormValue("code"), func(tx *gorm.DB, _ model.SignInCode) error {
		admin, isAdmin, err = findAdmin(tx.Where("email = ?", email))
		return err
	})
	if err == nil && !isAdmin {
		err = auth.ErrInvalidCode
	}
	if err != nil {
		return s.renderSignIn(c, signInStep{Name: "code", Email: string(email)}, err)
	}
	if err := s.pendingSessions.SignIn(c, admin.ID); err != nil {
		return err
	}
	return c.Redirect().Status(fiber.StatusSeeOther).To(authenticatorPath)
}

func (s *Console) requirePendingSession(c fiber.Ctx) error {
	if !s.pendingSessions.GetSession(c).IsSignedIn {
		return c.Redirect().Status(fiber.StatusSeeOther).To(signInPath)
	}
	return c.Next()
}

func (s *Console) handleAuthenticatorCode(c fiber.Ctx) error {
	adminID := s.pendingSessions.GetSession(c).SubjectID
	if err := s.Credentials.consumeTOTP(c.Context(), adminID, c.FormValue("code")); err != nil {
		return s.renderSignIn(c, signInStep{Name: "authenticator"}, err)
	}
	if err := s.pendingSessions.SignOut(c); err != nil {
		return err
	}
	if err := createAuditEntry(s.getDB(c), adminID, model.AuditEntry{Action: "admin.signed_in"}); err != nil {
		return err
	}
	if err := s.sessions.SignIn(c, adminID); err != nil {
		return err
	}
	return c.Redirect().Status(fiber.StatusSeeOther).To(rootPath)
}

func (s *Console) handleSignOut(c fiber.Ctx) error {
	if err := s.sessions.SignOut(c); err != nil {
		return err
	}
	return c.Redirect().Status(fiber.StatusSeeOther).To(signInPath)
}

// renderSignIn shows step with the message for failure. It returns a failure that has no message.
func (s *Console) renderSignIn(c fiber.Ctx, step signInStep, failure error) error {
	content := page{Template: "sign_in", Title: "Admin sign-in", Content: step}
	if failure != nil {
		message, isExpected := signInMessagesByCode[apperror.GetCode(failure)]
		if !isExpected {
			return failure
		}
		content.Errors = map[string]string{"field": message}
	}
	return renderTemplate(c, pageData{page: content, Session: s.pendingSessions.GetSession(c)}, "console.css")
}
