package match

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"highbeam/server/internal/apperror"
	"highbeam/server/internal/model"
)

const saveWeeklyScoreSQL = `
	INSERT INTO weekly_scores (game_id, score_type, week_start, user_id, score, sort_key) VALUES (?, ?, ?, ?, ?, ?)
	ON CONFLICT (game_id, score_type, week_start, user_id) DO UPDATE SET score = excluded.score, sort_key = excluded.sort_key
	WHERE excluded.sort_key < weekly_scores.sort_key`

// reportScore records the final score of driverID. Repeating it succeeds; changing it does not.
func (s *Service) reportScore(ctx context.Context, driverID, matchID uuid.UUID, score int64) error {
	_, err := s.updateRoster(ctx, matchID, func(tx *gorm.DB, r *roster) error {
		if player, _ := r.findPlayer(driverID); player.Score != nil && *player.Score == score {
			return nil
		}
		if err := r.checkStillPlaying(driverID); err != nil {
			return err
		}
		scoreType := r.match.ScoreType
		err := tx.Exec(saveWeeklyScoreSQL, r.game.ID, scoreType, GetWeekStart(r.now), driverID, score, scoreType.GetSortKey(score)).Error
		if err != nil {
			return fmt.Errorf("save weekly score of driver %s: %w", driverID, err)
		}
		return s.updatePlayer(tx, r, driverID, map[string]any{"score": score})
	})
	return err
}

// checkStillPlaying returns an error unless the match is running and driverID has neither reported nor left.
func (r *roster) checkStillPlaying(driverID uuid.UUID) error {
	player, isPlayer := r.findPlayer(driverID)
	if !isPlayer {
		return apperror.ErrNotFound
	}
	if err := r.checkStatus(model.MatchPlaying); err != nil {
		return err
	}
	if !isStillPlaying(player) {
		return errPlayerFinished
	}
	return nil
}
