package websession

import (
	"errors"

	"github.com/gofiber/fiber/v3"

	"highbeam/server/internal/apperror"
	"highbeam/server/internal/httpapi"
)

var messagesByFieldCode = map[string]string{
	"required":  "Fill this in.",
	"too_short": "This is too short.",
	"too_long":  "This is too long. Shorten it and try again.",
	"invalid":   "This contains a character that can't be saved. Type it again.",
}

// ReadForm binds the request body to form, a pointer to a struct with form tags, and normalizes it
// as httpapi.NormalizeInput does. It returns the user-facing message of each invalid field, by form name.
func ReadForm(c fiber.Ctx, form any) (messagesByField map[string]string, err error) {
	if err := c.Bind().Form(form); err != nil {
		return nil, fiber.ErrBadRequest
	}
	messagesByField = map[string]string{}
	if invalid, isInvalid := errors.AsType[*apperror.Error](httpapi.NormalizeInput(form)); isInvalid {
		for _, field := range invalid.Fields {
			messagesByField[field.Field] = messagesByFieldCode[field.Code]
		}
	}
	return messagesByField, nil
}
