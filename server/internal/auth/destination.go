package auth

import (
	"net/mail"
	"strings"
	"unicode"

	"github.com/nyaruka/phonenumbers"
	"golang.org/x/net/idna"
	"golang.org/x/text/unicode/norm"

	"highbeam/server/internal/apperror"
	"highbeam/server/internal/text"
)

const maxEmailBytes = 254

var (
	errInvalidEmail = apperror.NewField("email", "invalid_email", "email is not a valid address")
	errInvalidPhone = apperror.NewField("phone", "invalid_phone", "phone is not a possible number with its area code")
)

// Destination is a lower-case email address or an E.164 phone number.
type Destination string

// IsEmail reports whether the destination is an email address.
func (d Destination) IsEmail() bool {
	return strings.Contains(string(d), "@")
}

// GetColumn returns the column of the users table that holds the destination.
func (d Destination) GetColumn() string {
	if d.IsEmail() {
		return "email"
	}
	return "phone"
}

// Contact is an email address or a phone number as the user typed it.
type Contact struct {
	Email   string `json:"email,omitempty" maxLength:"320"`
	Phone   string `json:"phone,omitempty" maxLength:"64"`
	Country string `json:"country,omitempty" maxLength:"2" doc:"ISO 3166 region of a phone number without a + prefix"`
}

// ParseDestination returns the one Destination that every usual spelling of the contact maps to.
func (c Contact) ParseDestination() (Destination, error) {
	switch {
	case (c.Email == "") == (c.Phone == ""):
		return "", apperror.NewField("email", "required", "exactly one of email and phone is required")
	case c.Email != "":
		return ParseEmail(c.Email)
	default:
		return parsePhone(c.Phone, c.Country)
	}
}

// ParseEmail returns input as a lower-case address with an ASCII domain.
func ParseEmail(input string) (Destination, error) {
	parsed, err := mail.ParseAddress(strings.TrimPrefix(strings.ToLower(cleanPastedText(input)), "mailto:"))
	if err != nil {
		return "", errInvalidEmail
	}
	localPart, domain, _ := strings.Cut(parsed.Address, "@")
	domain, err = idna.Lookup.ToASCII(domain)
	address := localPart + "@" + domain
	if err != nil || !strings.Contains(domain, ".") || len(address) > maxEmailBytes {
		return "", errInvalidEmail
	}
	// A local part that is valid only inside quotes does not parse without them.
	if reparsed, err := mail.ParseAddress(address); err != nil || reparsed.Address != address {
		return "", errInvalidEmail
	}
	return Destination(address), nil
}

func parsePhone(input, country string) (Destination, error) {
	number, err := phonenumbers.Parse(text.ConvertDigitsToASCII(cleanPastedText(input)), strings.ToUpper(country))
	if err != nil || phonenumbers.IsPossibleNumberWithReason(number) != phonenumbers.IS_POSSIBLE {
		return "", errInvalidPhone
	}
	return Destination(phonenumbers.Format(number, phonenumbers.E164)), nil
}

// cleanPastedText folds full-width forms and removes the direction marks that phones add to copied text.
func cleanPastedText(input string) string {
	return text.CollapseSpaces(strings.Map(func(character rune) rune {
		if unicode.Is(unicode.Cf, character) {
			return -1
		}
		return character
	}, norm.NFKC.String(input)))
}

// ExtractDigits returns the digits of a typed or pasted code in ASCII.
func ExtractDigits(input string) string {
	return strings.Map(func(character rune) rune {
		if unicode.IsDigit(character) {
			return character
		}
		return -1
	}, text.ConvertDigitsToASCII(input))
}
