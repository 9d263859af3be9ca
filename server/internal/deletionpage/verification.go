package deletionpage

import (
	"errors"
	"strings"

	"github.com/gofiber/fiber/v3"
	"gorm.io/gorm"

	"highbeam/server/internal/apperror"
	"highbeam/server/internal/auth"
	"highbeam/server/internal/model"
)

var codePurpose = auth.CodePurpose{Name: "delete_account", Action: "delete your Highbeam account"}

var (
	errNoAccount    = apperror.New(apperror.NotFound, "no_account", "no account has this contact")
	errAdminAccount = apperror.New(apperror.Forbidden, "admin_account", "an admin account cannot be deleted on this page")
)

var messagesByCode = map[string]string{
	"required":                "Enter the details that you sign in with.",
	"invalid_email":           "That email address doesn't look right. Check it for typos.",
	"invalid_phone":           "Enter the whole mobile number, and choose its country.",
	"phone_disabled":          "We can't send text messages. Use your email address.",
	"invalid_code":            "Wrong or expired code",
	"code_requested_too_soon": "We sent a code a moment ago. Enter that one.",
	"rate_limited":            "Too many attempts. Try again in an hour.",
	"delivery_failed":         "We couldn't send your code. Please try again.",
	"no_account":              "No account uses these details. It may be deleted already.",
	"admin_account":           "An admin account can't be deleted here.",
}

// contactForm holds an email address or a phone number as the user typed it.
type contactForm struct {
	Contact string
	Country string
}

func readContactForm(c fiber.Ctx) contactForm {
	return contactForm{Contact: strings.TrimSpace(c.FormValue("contact")), Country: c.FormValue("country")}
}

func (f contactForm) parseDestination() (auth.Destination, error) {
	if strings.ContainsAny(f.Contact, "@＠") || auth.ExtractDigits(f.Contact) == "" {
		return auth.Contact{Email: f.Contact}.ParseDestination()
	}
	return auth.Contact{Phone: f.Contact, Country: f.Country}.ParseDestination()
}

// sendCode responds in the same way whether or not an account has the contact.
func (h *handler) sendCode(c fiber.Ctx) error {
	form := readContactForm(c)
	destination, err := form.parseDestination()
	if err == nil {
		err = h.Auth.SendCode(c.Context(), destination, codePurpose)
	}
	codeForm := contactForm{Contact: string(destination)}
	switch {
	case err == nil:
		return h.renderStep(c, "code", view{Form: codeForm})
	case errors.Is(err, auth.ErrCodeRequestedTooSoon):
		return h.renderFailure(c, "code", codeForm, err)
	}
	return h.renderFailure(c, "contact", form, err)
}

func (h *handler) verifyCode(c fiber.Ctx) error {
	form := readContactForm(c)
	destination, err := form.parseDestination()
	if err != nil {
		return h.renderFailure(c, "contact", form, err)
	}
	var user model.User
	var isFound bool
	err = h.Auth.ConsumeCode(c.Context(), destination, codePurpose, c.FormValue("code"), func(tx *gorm.DB, _ model.SignInCode) (err error) {
		user, isFound, err = auth.FindUser(tx, destination)
		return err
	})
	switch {
	case err != nil:
		return h.renderFailure(c, "code", form, err)
	case !isFound:
		return h.renderFailure(c, "contact", form, errNoAccount)
	case user.Role == model.RoleAdmin:
		return h.renderFailure(c, "contact", form, errAdminAccount)
	}
	if err := h.sessions.SignIn(c, user.ID); err != nil {
		return err
	}
	return h.sessions.Redirect(c, rootPath, "")
}

// renderFailure shows the step with the message for failure, or returns a failure that has no message.
func (h *handler) renderFailure(c fiber.Ctx, stepName string, form contactForm, failure error) error {
	message, isDefined := messagesByCode[apperror.GetCode(failure)]
	if !isDefined {
		return failure
	}
	return h.renderStep(c, stepName, view{Form: form, Error: message})
}
