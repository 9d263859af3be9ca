package match

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"highbeam/server/internal/access"
	"highbeam/server/internal/model"
	"highbeam/server/internal/summary"
)

const (
	maxOpenMatches  = 20
	leaderboardSize = 10
)

// listOpenMatchesSQL sorts the matches first, so that it reads rosters only until the list is full.
const listOpenMatchesSQL = `
	SELECT users.*, matches.id AS match_id, matches.min_players, matches.max_players, matches.starts_at, roster.player_count
	FROM (SELECT * FROM matches WHERE game_id = ? AND finished_at IS NULL AND coalesce(starts_at, expires_at) > ?
		ORDER BY created_at DESC) matches
	CROSS JOIN LATERAL (
		SELECT count(*) AS player_count, (array_agg(user_id ORDER BY joined_at))[1] AS host_id, bool_and(?) AS is_visible
		FROM match_players WHERE match_id = matches.id) roster
	JOIN users ON users.id = roster.host_id
	WHERE roster.is_visible AND roster.player_count < matches.max_players
	ORDER BY matches.created_at DESC LIMIT ?`

// ListOpenMatches returns the newest matches of gameID that have a player and that viewerID can join at now.
func ListOpenMatches(tx *gorm.DB, viewerID, gameID uuid.UUID, now time.Time) ([]OpenMatch, error) {
	var rows []struct {
		model.User
		MatchID                             uuid.UUID
		MinPlayers, MaxPlayers, PlayerCount int
		StartsAt                            *time.Time
	}
	isVisible := access.IsVisibleUser(viewerID, "match_players.user_id")
	if err := tx.Raw(listOpenMatchesSQL, gameID, now, isVisible, maxOpenMatches).Scan(&rows).Error; err != nil {
		return nil, fmt.Errorf("list open matches of game %s: %w", gameID, err)
	}
	matches := make([]OpenMatch, len(rows))
	for index, row := range rows {
		matches[index] = OpenMatch{
			ID: row.MatchID, Host: summary.BuildUser(row.User, now), StartsAt: row.StartsAt,
			PlayerCount: row.PlayerCount, MinPlayers: row.MinPlayers, MaxPlayers: row.MaxPlayers,
		}
	}
	return matches, nil
}

// ListLeaderboard returns the best drivers that viewerID can see in the week of now, best first.
func ListLeaderboard(tx *gorm.DB, viewerID uuid.UUID, game model.Game, now time.Time) ([]LeaderboardEntry, error) {
	var scores []model.WeeklyScore
	err := tx.Joins("User").
		Where("game_id = ? AND score_type = ? AND week_start = ?", game.ID, game.ScoreType, GetWeekStart(now)).
		Where(access.IsVisibleUser(viewerID, "weekly_scores.user_id")).
		Order("sort_key, user_id").Limit(leaderboardSize).Find(&scores).Error
	if err != nil {
		return nil, fmt.Errorf("list leaderboard of game %s: %w", game.ID, err)
	}
	entries := make([]LeaderboardEntry, len(scores))
	for index, score := range scores {
		entries[index] = LeaderboardEntry{User: summary.BuildUser(score.User, now), Score: score.Score}
	}
	return entries, nil
}

// GetWeekStart returns the Monday of the UTC week of instant.
func GetWeekStart(instant time.Time) model.Date {
	daysSinceMonday := (int(instant.UTC().Weekday()) + 6) % 7
	return model.GetDate(instant.UTC()).AddDays(-daysSinceMonday)
}
