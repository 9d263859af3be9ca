package devportal

import (
	"cmp"
	"strconv"

	"github.com/gofiber/fiber/v3"
	"github.com/google/uuid"

	"highbeam/server/internal/apperror"
	"highbeam/server/internal/game"
	"highbeam/server/internal/model"
	"highbeam/server/internal/text"
)

const playerCountMessage = "Enter a number from 2 to 8."

// messagesByFieldError is keyed by "<field>.<code>", or by "<code>" for any field.
var messagesByFieldError = map[string]string{
	"required":                "Fill this in.",
	"invalid":                 "This can't be saved. Check it and try again.",
	"title.too_long":          "Use at most 40 characters.",
	"description.too_long":    "Use at most 300 characters.",
	"url.too_long":            "Use at most 500 characters.",
	"url.not_https":           "The address must start with https://.",
	"url.has_fragment":        "Remove the # and what follows it. Highbeam puts the match token there.",
	"url.invalid":             "Enter a public web address, such as https://games.example.com/rally.",
	"cover.required":          "Choose a cover image.",
	"minPlayers.invalid":      playerCountMessage,
	"maxPlayers.invalid":      playerCountMessage,
	"maxPlayers.player_range": "This can't be lower than the fewest players.",
	"durationMinutes.invalid": "Enter a number from 1 to 20.",
}

// listingForm holds the fields as they were typed, so that a refused form comes back unchanged.
type listingForm struct {
	Title, URL, Description, Category, ScoreType string
	MinPlayers, MaxPlayers, DurationMinutes      string
	// CoverID is the image uploaded so far, or uuid.Nil.
	CoverID uuid.UUID
}

func buildForm(listing model.Game) listingForm {
	return listingForm{
		Title: listing.Title, URL: listing.URL, Description: listing.Description, CoverID: listing.CoverID,
		Category: string(listing.Category), ScoreType: string(listing.ScoreType),
		MinPlayers: strconv.Itoa(listing.MinPlayers), MaxPlayers: strconv.Itoa(listing.MaxPlayers),
		DurationMinutes: strconv.Itoa(listing.DurationMinutes),
	}
}

func readForm(c fiber.Ctx) listingForm {
	return listingForm{
		Title: c.FormValue("title"), URL: c.FormValue("url"), Description: c.FormValue("description"),
		CoverID:  parseID(c.FormValue("coverId")),
		Category: c.FormValue("category"), ScoreType: c.FormValue("scoreType"),
		MinPlayers: c.FormValue("minPlayers"), MaxPlayers: c.FormValue("maxPlayers"), DurationMinutes: c.FormValue("durationMinutes"),
	}
}

// HasCover reports whether the form has an uploaded image.
func (f listingForm) HasCover() bool { return f.CoverID != uuid.Nil }

func (f listingForm) buildListing() game.Listing {
	return game.Listing{
		Title: f.Title, URL: f.URL, Description: f.Description, CoverID: f.CoverID,
		Category: model.GameCategory(f.Category), ScoreType: model.ScoreType(f.ScoreType),
		MinPlayers: parseCount(f.MinPlayers), MaxPlayers: parseCount(f.MaxPlayers), DurationMinutes: parseCount(f.DurationMinutes),
	}
}

// parseCount returns 0, which no field accepts, unless value is an integer.
func parseCount(value string) int {
	count, err := strconv.Atoi(text.ConvertDigitsToASCII(text.Normalize(value)))
	if err != nil {
		return 0
	}
	return count
}

// parseID returns uuid.Nil, which matches no row, unless value is a UUID.
func parseID(value string) uuid.UUID {
	id, err := uuid.Parse(value)
	if err != nil {
		return uuid.Nil
	}
	return id
}

func describeFieldErrors(fieldErrors []apperror.FieldError) map[string]string {
	messages := map[string]string{}
	for _, invalid := range fieldErrors {
		messages[invalid.Field] = cmp.Or(
			messagesByFieldError[invalid.Field+"."+invalid.Code], messagesByFieldError[invalid.Code], messagesByFieldError["invalid"])
	}
	return messages
}
