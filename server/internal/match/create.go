package match

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"highbeam/server/internal/apperror"
	"highbeam/server/internal/database"
	"highbeam/server/internal/model"
)

var errIDInUse = apperror.NewField("id", "invalid", "id belongs to a match of another game")

// CreateMatch opens a match of an approved game. The lobby lists it from its first join.
func (s *Service) CreateMatch(ctx context.Context, gameID uuid.UUID, request CreateMatchRequest) (MatchReference, error) {
	matchID := model.ResolveID(request.ID)
	return MatchReference{matchID}, database.RunTransaction(ctx, s.db, func(tx *gorm.DB) error {
		game, err := lockApprovedGame(tx, gameID)
		if err != nil {
			return err
		}
		return s.insertMatch(tx, game, matchID)
	})
}

// CreateRematch returns the waiting match that follows matchID, and opens one if there is none,
// so that every player who asks gets the same match.
func (s *Service) CreateRematch(ctx context.Context, driverID, matchID uuid.UUID) (rematch MatchReference, err error) {
	err = database.RunTransaction(ctx, s.db, func(tx *gorm.DB) error {
		var previous model.Match
		if err := tx.Where("id = ?", matchID).Take(&previous).Error; err != nil {
			return database.ReplaceNotFound(err, apperror.ErrNotFound)
		}
		// The game is locked before the match, in the order of CancelGameMatches.
		game, err := lockApprovedGame(tx, previous.GameID)
		if err != nil {
			return err
		}
		r, err := s.lockRoster(tx, matchID)
		if err != nil {
			return err
		}
		if _, isPlayer := r.findPlayer(driverID); !isPlayer {
			return apperror.ErrNotFound
		}
		if r.getStatus() == model.MatchWaiting {
			return errMatchNotStarted
		}
		rematch.MatchID, err = s.resolveRematch(tx, game, r)
		return err
	})
	return rematch, err
}

func (s *Service) resolveRematch(tx *gorm.DB, game model.Game, r *roster) (uuid.UUID, error) {
	if r.match.RematchID != nil {
		var previous model.Match
		if err := tx.Where("id = ?", r.match.RematchID).Take(&previous).Error; err != nil {
			return uuid.Nil, fmt.Errorf("load rematch of match %s: %w", r.match.ID, err)
		}
		if previous.GetStatus(r.now) == model.MatchWaiting {
			return previous.ID, nil
		}
	}
	rematchID := model.NewID()
	if err := s.insertMatch(tx, game, rematchID); err != nil {
		return uuid.Nil, err
	}
	r.match.RematchID = &rematchID
	return rematchID, s.commitRoster(tx, r)
}

// GetApprovedGame returns ErrNotFound unless gameID is in the hub.
func GetApprovedGame(tx *gorm.DB, gameID uuid.UUID) (game model.Game, err error) {
	err = tx.Where("id = ? AND status = ?", gameID, model.GameApproved).Take(&game).Error
	return game, database.ReplaceNotFound(err, apperror.ErrNotFound)
}

// lockApprovedGame delays the game's removal until tx ends.
func lockApprovedGame(tx *gorm.DB, gameID uuid.UUID) (model.Game, error) {
	return GetApprovedGame(tx.Clauses(clause.Locking{Strength: clause.LockingStrengthShare}), gameID)
}

func (s *Service) insertMatch(tx *gorm.DB, game model.Game, matchID uuid.UUID) error {
	result := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&model.Match{
		ID:              matchID,
		GameID:          game.ID,
		MinPlayers:      game.MinPlayers,
		MaxPlayers:      game.MaxPlayers,
		ScoreType:       game.ScoreType,
		DurationMinutes: game.DurationMinutes,
		ExpiresAt:       s.clock.Now().Add(waitingLifetime),
	})
	if result.Error != nil {
		return fmt.Errorf("create match of game %s: %w", game.ID, result.Error)
	}
	if result.RowsAffected == 0 {
		return database.ReplaceNotFound(tx.Take(&model.Match{}, "id = ? AND game_id = ?", matchID, game.ID).Error, errIDInUse)
	}
	return nil
}
