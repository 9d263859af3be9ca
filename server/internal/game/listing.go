package game

import (
	"context"
	"fmt"
	"io"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"highbeam/server/internal/apperror"
	"highbeam/server/internal/auth"
	"highbeam/server/internal/database"
	"highbeam/server/internal/model"
)

// MaxGamesPerDeveloper bounds one developer's share of the review queue.
const MaxGamesPerDeveloper = 20

// ErrTooManyGames reports a developer who has MaxGamesPerDeveloper listings.
var ErrTooManyGames = apperror.New(apperror.Conflict, "too_many_games", "the developer has the maximum number of games")

// EnsureDeveloper returns the developer with email, and creates the account if there is none.
func EnsureDeveloper(tx *gorm.DB, email auth.Destination) (model.GameDeveloper, error) {
	developer := model.GameDeveloper{ID: model.NewID(), Email: string(email)}
	returnExisting := clause.OnConflict{Columns: []clause.Column{{Name: "email"}}, DoUpdates: clause.AssignmentColumns([]string{"email"})}
	if err := tx.Clauses(returnExisting, clause.Returning{}).Create(&developer).Error; err != nil {
		return developer, fmt.Errorf("create game developer: %w", err)
	}
	return developer, nil
}

// StoreCover saves an uploaded image for Listing.CoverID. An image that no listing uses is deleted after a day.
func (s *Service) StoreCover(ctx context.Context, source io.Reader) (uuid.UUID, error) {
	stored, err := s.media.Store(ctx, uuid.Nil, model.MediaGameCover, source)
	return stored.ID, err
}

// ListOwnGames returns every listing of developerID, newest first.
func (s *Service) ListOwnGames(ctx context.Context, developerID uuid.UUID) (games []model.Game, err error) {
	if err := s.db.WithContext(ctx).Where("developer_id = ?", developerID).Order("created_at DESC").Find(&games).Error; err != nil {
		return nil, fmt.Errorf("list games of developer %s: %w", developerID, err)
	}
	return games, nil
}

// GetOwnGame returns ErrNotFound if gameID belongs to another developer.
func (s *Service) GetOwnGame(ctx context.Context, developerID, gameID uuid.UUID) (game model.Game, err error) {
	err = s.db.WithContext(ctx).Where("id = ? AND developer_id = ?", gameID, developerID).Take(&game).Error
	return game, database.ReplaceNotFound(err, apperror.ErrNotFound)
}

// SaveListing creates or replaces the listing gameID. A new game, a removed game and a changed URL go to review.
func (s *Service) SaveListing(ctx context.Context, developerID, gameID uuid.UUID, listing Listing) (game model.Game, err error) {
	if err := s.normalizeListing(&listing); err != nil {
		return game, err
	}
	err = database.RunTransaction(ctx, s.db, func(tx *gorm.DB) error {
		if game, err = lockOrBuildGame(tx, developerID, gameID); err != nil {
			return err
		}
		err := tx.Where("id = ? AND purpose = ?", listing.CoverID, model.MediaGameCover).Take(&model.Media{}).Error
		if err != nil {
			return database.ReplaceNotFound(err, apperror.NewField("cover", "required", "cover is not an uploaded game cover"))
		}
		if game.Status == model.GameRemoved || game.URL != listing.URL {
			game.Status, game.RemovalReason, game.SubmittedAt = model.GameSubmitted, "", s.clock.Now()
			if err := s.matches.CancelGameMatches(tx, gameID); err != nil {
				return err
			}
		}
		game.Title, game.URL, game.Description, game.CoverID = listing.Title, listing.URL, listing.Description, listing.CoverID
		game.Category, game.ScoreType, game.DurationMinutes = listing.Category, listing.ScoreType, listing.DurationMinutes
		game.MinPlayers, game.MaxPlayers = listing.MinPlayers, listing.MaxPlayers
		game.Version++
		return tx.Save(&game).Error
	})
	return game, err
}

func lockOrBuildGame(tx *gorm.DB, developerID, gameID uuid.UUID) (model.Game, error) {
	if err := database.LockKey(tx, "game-developer:"+developerID.String()); err != nil {
		return model.Game{}, err
	}
	game := model.Game{ID: gameID, DeveloperID: developerID}
	result := tx.Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate}).Where("id = ?", gameID).Find(&game)
	switch {
	case result.Error != nil:
		return game, fmt.Errorf("lock game %s: %w", gameID, result.Error)
	case game.DeveloperID != developerID || gameID == uuid.Nil:
		return game, apperror.ErrNotFound
	case result.RowsAffected > 0:
		return game, nil
	}
	var gameCount int64
	if err := tx.Model(&model.Game{}).Where("developer_id = ?", developerID).Count(&gameCount).Error; err != nil {
		return game, fmt.Errorf("count games of developer %s: %w", developerID, err)
	}
	if gameCount >= MaxGamesPerDeveloper {
		return game, ErrTooManyGames
	}
	game.CreatedAt = tx.NowFunc()
	return game, nil
}
