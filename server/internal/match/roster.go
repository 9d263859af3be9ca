package match

import (
	"context"
	"encoding/hex"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"highbeam/server/internal/access"
	"highbeam/server/internal/apperror"
	"highbeam/server/internal/database"
	"highbeam/server/internal/model"
	"highbeam/server/internal/summary"
)

const playerIDBytes = 12

// roster is a match with its game and its players in join order, read at the instant now.
type roster struct {
	match   model.Match
	game    model.Game
	players []model.MatchPlayer
	now     time.Time
}

func (s *Service) loadRoster(tx *gorm.DB, matchID uuid.UUID, locks ...clause.Expression) (*roster, error) {
	r := &roster{}
	if err := tx.Clauses(locks...).Where("id = ?", matchID).Take(&r.match).Error; err != nil {
		return nil, database.ReplaceNotFound(err, apperror.ErrNotFound)
	}
	r.now = s.clock.Now()
	if err := tx.Where("id = ?", r.match.GameID).Take(&r.game).Error; err != nil {
		return nil, fmt.Errorf("load game of match %s: %w", matchID, err)
	}
	return r, r.loadPlayers(tx)
}

func (s *Service) lockRoster(tx *gorm.DB, matchID uuid.UUID) (*roster, error) {
	return s.loadRoster(tx, matchID, clause.Locking{Strength: clause.LockingStrengthUpdate})
}

// updateRoster runs change in a transaction that holds the match's row lock.
func (s *Service) updateRoster(ctx context.Context, matchID uuid.UUID, change func(*gorm.DB, *roster) error) (r *roster, err error) {
	err = database.RunTransaction(ctx, s.db, func(tx *gorm.DB) error {
		if r, err = s.lockRoster(tx, matchID); err != nil {
			return err
		}
		return change(tx, r)
	})
	return r, err
}

func (r *roster) loadPlayers(tx *gorm.DB) error {
	r.players = nil
	err := tx.Joins("User").Where("match_id = ?", r.match.ID).Order("joined_at, user_id").Find(&r.players).Error
	if err != nil {
		return fmt.Errorf("load players of match %s: %w", r.match.ID, err)
	}
	return nil
}

func (r *roster) getStatus() model.MatchStatus { return r.match.GetStatus(r.now) }

func (r *roster) findPlayer(userID uuid.UUID) (model.MatchPlayer, bool) {
	index := slices.IndexFunc(r.players, func(player model.MatchPlayer) bool { return player.UserID == userID })
	if index < 0 {
		return model.MatchPlayer{}, false
	}
	return r.players[index], true
}

// selectPlayer returns a query for the row of userID.
func (r *roster) selectPlayer(tx *gorm.DB, userID uuid.UUID) *gorm.DB {
	return tx.Model(&model.MatchPlayer{}).Where("match_id = ? AND user_id = ?", r.match.ID, userID)
}

// checkVisible returns ErrNotFound if viewerID is outside the match and has a block with one of its players.
func (r *roster) checkVisible(tx *gorm.DB, viewerID uuid.UUID) error {
	if _, isPlayer := r.findPlayer(viewerID); isPlayer {
		return nil
	}
	blockedIDs, err := access.ListBlockedUserIDs(tx, viewerID)
	if err != nil {
		return err
	}
	if slices.ContainsFunc(r.players, func(player model.MatchPlayer) bool { return slices.Contains(blockedIDs, player.UserID) }) {
		return apperror.ErrNotFound
	}
	return nil
}

// checkStatus returns the error that names the match's phase, unless that phase is expected.
func (r *roster) checkStatus(expected model.MatchStatus) error {
	switch r.getStatus() {
	case expected:
		return nil
	case model.MatchWaiting:
		return errMatchNotStarted
	case model.MatchPlaying:
		return errMatchStarted
	default:
		return errMatchFinished
	}
}

func isStillPlaying(player model.MatchPlayer) bool { return player.Score == nil && !player.HasLeft }

func (r *roster) buildResult(player model.MatchPlayer) PlayerResult {
	result := PlayerResult{Score: player.Score, HasLeft: player.HasLeft, HasLoaded: player.HasLoaded}
	if player.Score == nil {
		return result
	}
	result.Rank = 1
	for _, other := range r.players {
		if other.Score != nil && r.match.ScoreType.GetSortKey(*other.Score) < r.match.ScoreType.GetSortKey(*player.Score) {
			result.Rank++
		}
	}
	return result
}

func (r *roster) buildDetail() MatchDetail {
	detail := MatchDetail{
		ID:          r.match.ID,
		GameID:      r.game.ID,
		GameTitle:   r.game.Title,
		Version:     r.match.Version,
		Status:      r.getStatus(),
		IsCancelled: r.match.IsCancelled,
		MinPlayers:  r.match.MinPlayers,
		MaxPlayers:  r.match.MaxPlayers,
		ScoreType:   r.match.ScoreType,
		StartsAt:    r.match.StartsAt,
		ServerTime:  r.now,
		RematchID:   r.match.RematchID,
	}
	for _, player := range r.players {
		detail.Players = append(detail.Players, MatchMember{r.buildResult(player), summary.BuildUser(player.User, r.now)})
	}
	return detail
}

func (s *Service) buildGameState(r *roster) GameState {
	state := GameState{Version: r.match.Version, Status: r.getStatus(), StartsAt: r.match.StartsAt}
	for index, player := range r.players {
		name := fmt.Sprintf("Driver %d", index+1)
		if player.IsNameShared {
			name = summary.BuildUser(player.User, r.now).DisplayName
		}
		state.Players = append(state.Players, GamePlayer{r.buildResult(player), s.computePlayerID(r.game.ID, player.UserID), name})
	}
	return state
}

// computePlayerID returns an id from which a game can derive neither userID nor the same driver's id in another game.
func (s *Service) computePlayerID(gameID, userID uuid.UUID) string {
	return hex.EncodeToString(s.auth.ComputeHMAC("game-player", gameID.String(), userID.String())[:playerIDBytes])
}
