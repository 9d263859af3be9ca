package admin

import (
	"errors"

	"github.com/gofiber/fiber/v3"
	"github.com/google/uuid"
	"gorm.io/gorm"

	"highbeam/server/internal/apperror"
	"highbeam/server/internal/database"
	"highbeam/server/internal/game"
	"highbeam/server/internal/model"
	"highbeam/server/internal/pagination"
	"highbeam/server/internal/summary"
	"highbeam/server/internal/websession"
)

var gameSection = section{
	Path: "/games", Label: "Games", Icon: "gamepad-variant-outline", Order: 35,
	QueueSQL: "SELECT id, submitted_at AS waiting_since FROM games WHERE status = 'submitted'",
	AuditLabels: map[string]string{
		"game.approved": "Approved a game", "game.rejected": "Rejected a game", "game.removed": "Removed a game",
	},
}

type gameRow struct {
	model.Game
	DeveloperEmail string
}

type gameForm struct {
	Version int    `form:"version"`
	Reason  string `form:"reason" minGraphemes:"1" maxGraphemes:"500"`
}

type gameReview struct {
	Game     gameRow
	CoverURL string
	Form     gameForm
}

// RegisterGames adds the review of game listings.
func (s *Console) RegisterGames(games *game.Service) {
	router := s.addSection(gameSection)
	router.Get("", s.showGames)
	router.Get("/:id", func(c fiber.Ctx) error { return s.renderGame(c, gameForm{}, nil) })
	router.Post("/:id/approve", s.approveGame)
	router.Post("/:id/remove", func(c fiber.Ctx) error { return s.removeGame(c, games) })
}

func getGameKey(row gameRow) pagination.TimeKey {
	return pagination.TimeKey{Time: row.SubmittedAt, ID: row.ID}
}

func (s *Console) selectGames(c fiber.Ctx) *gorm.DB {
	return s.getDB(c).Table("games").Select("*, (SELECT email FROM game_developers WHERE id = developer_id) AS developer_email")
}

func (s *Console) getGame(c fiber.Ctx) (row gameRow, err error) {
	err = s.selectGames(c).Where("id = ?", getPathID(c)).Take(&row).Error
	return row, database.ReplaceNotFound(err, apperror.ErrNotFound)
}

func (s *Console) showGames(c fiber.Ctx) error {
	params, err := readListParams(c)
	if err != nil {
		return err
	}
	if params.Filter == "" {
		params.Filter = string(model.GameSubmitted)
	}
	content, err := loadList(s.getDB(c), params, listQuery[gameRow]{
		Query:      s.selectGames(c).Where("status = ?", params.Filter),
		TimeColumn: "submitted_at", IDColumn: "id", IsOldestFirst: params.Filter == string(model.GameSubmitted),
		GetKey: getGameKey, GetUserID: func(gameRow) *uuid.UUID { return nil },
	})
	if err != nil {
		return err
	}
	return s.renderPage(c, page{Template: "games", Title: gameSection.Label, Content: content})
}

func (s *Console) renderGame(c fiber.Ctx, form gameForm, formErrors map[string]string) error {
	row, err := s.getGame(c)
	if err != nil {
		return err
	}
	content := gameReview{Game: row, CoverURL: summary.BuildImageURL(&row.CoverID), Form: form}
	return s.renderPage(c, page{Template: "game", Title: row.Title, Content: content, Errors: formErrors})
}

func (s *Console) approveGame(c fiber.Ctx) error {
	var form gameForm
	if _, err := websession.ReadForm(c, &form); err != nil {
		return err
	}
	row, err := s.getGame(c)
	if err != nil {
		return err
	}
	entry := model.AuditEntry{Action: "game.approved", Detail: row.Title + ", " + row.URL, LinkPath: gameSection.getItemURL(row.ID)}
	err = s.runAction(c, entry, func(tx *gorm.DB) error { return game.ApproveGame(tx, row.ID, form.Version) })
	if errors.Is(err, game.ErrStaleListing) {
		return s.renderGame(c, form, map[string]string{
			pageErrorKey: "Your decision wasn't saved: this game was edited or reviewed after you opened it. This is how it stands now.",
		})
	}
	if err != nil {
		return err
	}
	return s.redirectToNext(c, gameSection, getGameKey(row), "Approved "+row.Title+".")
}

func (s *Console) removeGame(c fiber.Ctx, games *game.Service) error {
	var form gameForm
	formErrors, err := websession.ReadForm(c, &form)
	if err != nil {
		return err
	}
	if len(formErrors) > 0 {
		return s.renderGame(c, form, formErrors)
	}
	row, err := s.getGame(c)
	if err != nil {
		return err
	}
	action, verb := "game.removed", "Removed "
	if row.Status == model.GameSubmitted {
		action, verb = "game.rejected", "Rejected "
	}
	entry := model.AuditEntry{Action: action, Detail: row.Title + ": " + form.Reason, LinkPath: gameSection.getItemURL(row.ID)}
	if err := s.runAction(c, entry, func(tx *gorm.DB) error { return games.RemoveGame(tx, row.ID, form.Reason) }); err != nil {
		return err
	}
	return s.redirectToNext(c, gameSection, getGameKey(row), verb+row.Title+".")
}
