package devportal

import (
	"errors"

	"github.com/gofiber/fiber/v3"
	"gorm.io/gorm"

	"highbeam/server/internal/apperror"
	"highbeam/server/internal/auth"
	"highbeam/server/internal/game"
	"highbeam/server/internal/model"
)

var codePurpose = auth.CodePurpose{Name: "developer_sign_in", Action: "sign in to the Highbeam developer portal"}

var signInMessagesByCode = map[string]string{
	"validation_failed":       "Enter an email address, such as you@studio.com.",
	"invalid_code":            "Wrong or expired code",
	"code_requested_too_soon": "We sent a code less than 30 seconds ago. Use that one.",
	"rate_limited":            "Too many attempts. Try again in an hour.",
	"delivery_failed":         "We couldn't send the code. Try again in a moment.",
}

// signInStep asks for the code if IsCodeSent, and for the address otherwise.
type signInStep struct {
	Email      string
	IsCodeSent bool
}

func (p *portal) showWelcome(c fiber.Ctx) error {
	if p.sessions.GetSession(c).IsSignedIn {
		return p.sessions.Redirect(c, gamesPath, "")
	}
	return p.renderSignIn(c, signInStep{}, nil)
}

func (p *portal) sendCode(c fiber.Ctx) error {
	email, err := auth.ParseEmail(c.FormValue("email"))
	if err != nil {
		return p.renderSignIn(c, signInStep{Email: c.FormValue("email")}, err)
	}
	err = p.Auth.SendCode(c.Context(), email, codePurpose)
	return p.renderSignIn(c, signInStep{Email: string(email), IsCodeSent: err == nil || errors.Is(err, auth.ErrCodeRequestedTooSoon)}, err)
}

func (p *portal) signIn(c fiber.Ctx) error {
	email, err := auth.ParseEmail(c.FormValue("email"))
	if err != nil {
		return p.renderSignIn(c, signInStep{}, err)
	}
	var developer model.GameDeveloper
	err = p.Auth.ConsumeCode(c.Context(), email, codePurpose, c.FormValue("code"), func(tx *gorm.DB, _ model.SignInCode) (err error) {
		developer, err = game.EnsureDeveloper(tx, email)
		return err
	})
	if err != nil {
		return p.renderSignIn(c, signInStep{Email: string(email), IsCodeSent: true}, err)
	}
	if err := p.sessions.SignIn(c, developer.ID); err != nil {
		return err
	}
	return p.sessions.Redirect(c, gamesPath, "")
}

func (p *portal) signOut(c fiber.Ctx) error {
	if err := p.sessions.SignOut(c); err != nil {
		return err
	}
	return p.sessions.Redirect(c, rootPath, "")
}

// renderSignIn shows step with the message for failure, or returns a failure that has no message.
func (p *portal) renderSignIn(c fiber.Ctx, step signInStep, failure error) error {
	messages := map[string]string{}
	if failure != nil {
		refusal, isRefusal := errors.AsType[*apperror.Error](failure)
		if !isRefusal || signInMessagesByCode[refusal.Code] == "" {
			return failure
		}
		messages["email"], messages["code"] = signInMessagesByCode[refusal.Code], signInMessagesByCode[refusal.Code]
	}
	return p.renderPage(c, "welcome", "Games for drivers", step, messages)
}
