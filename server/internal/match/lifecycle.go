package match

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"highbeam/server/internal/database"
	"highbeam/server/internal/model"
)

const (
	// A match may last durationFactor times its game's typical duration, and at least minPlayTime.
	durationFactor = 3
	minPlayTime    = 5 * time.Minute

	matchRetention = 7 * 24 * time.Hour
	scoreRetention = 14 * 24 * time.Hour
)

// commitRoster applies the start and finish rules to a locked roster whose rows have changed,
// saves the match, and announces it when tx commits.
func (s *Service) commitRoster(tx *gorm.DB, r *roster) error {
	if err := r.loadPlayers(tx); err != nil {
		return err
	}
	hadStartTime := r.match.StartsAt != nil
	r.applyRules()
	r.match.Version++
	if err := tx.Save(&r.match).Error; err != nil {
		return fmt.Errorf("save match %s: %w", r.match.ID, err)
	}
	database.AfterCommit(tx, func(context.Context) { s.publishRoster(r, !hadStartTime && r.match.StartsAt != nil) })
	return nil
}

func (r *roster) applyRules() {
	status, hasMinPlayers := r.getStatus(), len(r.players) >= r.match.MinPlayers
	switch {
	case status == model.MatchWaiting && hasMinPlayers && r.match.StartsAt == nil:
		startsAt := r.now.Add(StartDelay)
		playTime := max(minPlayTime, durationFactor*time.Duration(r.match.DurationMinutes)*time.Minute)
		r.match.StartsAt, r.match.ExpiresAt = &startsAt, startsAt.Add(playTime)
	case status == model.MatchWaiting && !hasMinPlayers:
		r.match.StartsAt, r.match.ExpiresAt = nil, r.now.Add(waitingLifetime)
	case status == model.MatchPlaying && !slices.ContainsFunc(r.players, isStillPlaying),
		status == model.MatchFinished && r.match.FinishedAt == nil:
		r.match.FinishedAt = &r.now
	}
}

func (s *Service) publishRoster(r *roster, isStartScheduled bool) {
	detail, topic := r.buildDetail(), buildMatchTopic(r.match.ID)
	userIDs := make([]uuid.UUID, len(r.players))
	for index, player := range r.players {
		userIDs[index] = player.UserID
	}
	if isStartScheduled {
		s.matchStarted.PublishToUsers(detail, userIDs...)
	} else {
		s.matchUpdated.PublishToUsers(detail, userIDs...)
	}
	if detail.Status != model.MatchPlaying {
		s.lobbyChanged.PublishToTopic(LobbyReference{r.game.ID}, buildLobbyTopic(r.game.ID))
	}
	if detail.Status != model.MatchWaiting {
		s.stateChanged.PublishToTopic(s.buildGameState(r), topic)
	}
	for _, userID := range userIDs {
		if !r.canRelayMessages(userID) {
			s.gameHub.UnsubscribeUser(userID, topic)
		}
	}
}

// CancelGameMatches ends the unfinished matches of gameID. tx must come from database.RunTransaction,
// and must hold the game's row lock, so that no match is created meanwhile.
func (s *Service) CancelGameMatches(tx *gorm.DB, gameID uuid.UUID) error {
	var matchIDs []uuid.UUID
	err := tx.Model(&model.Match{}).Where("game_id = ? AND finished_at IS NULL", gameID).Order("id").Pluck("id", &matchIDs).Error
	if err != nil {
		return fmt.Errorf("list matches of game %s: %w", gameID, err)
	}
	for _, matchID := range matchIDs {
		r, err := s.lockRoster(tx, matchID)
		if err != nil {
			return err
		}
		if r.getStatus() != model.MatchFinished {
			r.match.IsCancelled, r.match.FinishedAt = true, &r.now
		}
		if err := s.commitRoster(tx, r); err != nil {
			return err
		}
	}
	return nil
}

// CleanUp finishes the abandoned matches, and deletes old matches and weekly scores.
func (s *Service) CleanUp(ctx context.Context) error {
	db, now := s.db.WithContext(ctx), s.clock.Now()
	var matchIDs []uuid.UUID
	if err := db.Model(&model.Match{}).Where("finished_at IS NULL AND expires_at <= ?", now).Pluck("id", &matchIDs).Error; err != nil {
		return fmt.Errorf("list expired matches: %w", err)
	}
	for _, matchID := range matchIDs {
		if _, err := s.updateRoster(ctx, matchID, s.commitRoster); err != nil {
			return err
		}
	}
	if err := db.Where("expires_at < ?", now.Add(-matchRetention)).Delete(&model.Match{}).Error; err != nil {
		return fmt.Errorf("delete old matches: %w", err)
	}
	if err := db.Where("week_start < ?", model.GetDate(now.Add(-scoreRetention))).Delete(&model.WeeklyScore{}).Error; err != nil {
		return fmt.Errorf("delete old weekly scores: %w", err)
	}
	return nil
}

// DeleteUserData removes userID from every match and leaderboard.
func DeleteUserData(tx *gorm.DB, userID uuid.UUID) error {
	for _, table := range []any{&model.MatchPlayer{}, &model.WeeklyScore{}} {
		if err := tx.Where("user_id = ?", userID).Delete(table).Error; err != nil {
			return fmt.Errorf("delete %T of user %s: %w", table, userID, err)
		}
	}
	return nil
}
