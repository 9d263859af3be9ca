package devportal

import (
	"errors"
	"fmt"
	"time"

	"github.com/gofiber/fiber/v3"
	"github.com/google/uuid"

	"highbeam/server/internal/apperror"
	"highbeam/server/internal/game"
	"highbeam/server/internal/model"
)

const hourlyUploadLimit = 30

// listingEditor is the content of the listing page. Game is the saved listing, and has no status before the first save.
type listingEditor struct {
	Game       model.Game
	Form       listingForm
	Categories []model.GameCategory
}

func (p *portal) getDeveloperID(c fiber.Ctx) uuid.UUID { return p.sessions.GetSession(c).SubjectID }

func (p *portal) showGames(c fiber.Ctx) error {
	games, err := p.Games.ListOwnGames(c.Context(), p.getDeveloperID(c))
	if err != nil {
		return err
	}
	return p.renderPage(c, "games", "Your games", games, nil)
}

// showNewListing puts the new game's id in the form's address, so that a repeated submit makes one game.
func (p *portal) showNewListing(c fiber.Ctx) error {
	form := buildForm(model.Game{MinPlayers: game.MinPlayerCount, MaxPlayers: game.MaxPlayerCount, DurationMinutes: 3})
	return p.renderEditor(c, model.Game{ID: model.NewID()}, form, nil)
}

func (p *portal) showListing(c fiber.Ctx) error {
	saved, err := p.Games.GetOwnGame(c.Context(), p.getDeveloperID(c), parseID(c.Params("id")))
	if err != nil {
		return err
	}
	return p.renderEditor(c, saved, buildForm(saved), nil)
}

func (p *portal) saveListing(c fiber.Ctx) error {
	gameID, form := parseID(c.Params("id")), readForm(c)
	coverMessage, err := p.storeUploadedCover(c, &form)
	if err != nil {
		return err
	}
	if coverMessage != "" {
		return p.renderRefusal(c, gameID, form, map[string]string{"cover": coverMessage})
	}

	saved, err := p.Games.SaveListing(c.Context(), p.getDeveloperID(c), gameID, form.buildListing())
	refusal, isRefusal := errors.AsType[*apperror.Error](err)
	switch {
	case errors.Is(err, game.ErrTooManyGames):
		message := fmt.Sprintf("An account can list %d games. Edit one that you no longer need instead.", game.MaxGamesPerDeveloper)
		return p.renderRefusal(c, gameID, form, map[string]string{"page": message})
	case isRefusal && len(refusal.Fields) > 0:
		return p.renderRefusal(c, gameID, form, describeFieldErrors(refusal.Fields))
	case err != nil:
		return err
	case saved.Status == model.GameSubmitted:
		return p.sessions.Redirect(c, gamesPath, saved.Title+" is with us for review.")
	}
	return p.sessions.Redirect(c, gamesPath, "Your changes to "+saved.Title+" are live.")
}

// storeUploadedCover puts the request's image, if it has one, in form. For a refused image it returns the user-facing reason.
func (p *portal) storeUploadedCover(c fiber.Ctx, form *listingForm) (string, error) {
	if upload, _ := c.FormFile("cover"); upload != nil {
		if isAllowed, _ := p.Limiter.Allow(c.Context(), "game-cover:"+p.getDeveloperID(c).String(), hourlyUploadLimit, time.Hour); !isAllowed {
			return "You've uploaded too many images. Try again in an hour.", nil
		}
		file, err := upload.Open()
		if err != nil {
			return "", fmt.Errorf("open uploaded cover: %w", err)
		}
		defer func() { _ = file.Close() }()
		coverID, err := p.Games.StoreCover(c.Context(), file)
		if refusal, isRefusal := errors.AsType[*apperror.Error](err); isRefusal && refusal.Kind != apperror.Unavailable {
			return "Choose a JPEG, PNG or WebP image of at most 10 MB and 25 megapixels.", nil
		}
		form.CoverID = coverID
		return "", err
	}
	return "", nil
}

func (p *portal) renderRefusal(c fiber.Ctx, gameID uuid.UUID, form listingForm, messagesByField map[string]string) error {
	saved, err := p.Games.GetOwnGame(c.Context(), p.getDeveloperID(c), gameID)
	if err != nil && !errors.Is(err, apperror.ErrNotFound) {
		return err
	}
	saved.ID = gameID
	return p.renderEditor(c, saved, form, messagesByField)
}

func (p *portal) renderEditor(c fiber.Ctx, saved model.Game, form listingForm, messagesByField map[string]string) error {
	return p.renderPage(c, "listing", "Game listing", listingEditor{Game: saved, Form: form, Categories: model.GameCategories}, messagesByField)
}
