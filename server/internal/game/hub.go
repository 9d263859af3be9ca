package game

import (
	"context"
	"fmt"
	"net/http"
	"time"

	"github.com/google/uuid"

	"highbeam/server/internal/access"
	"highbeam/server/internal/httpapi"
	"highbeam/server/internal/match"
	"highbeam/server/internal/model"
	"highbeam/server/internal/pagination"
	"highbeam/server/internal/summary"
)

// GameSummary is an approved game. Its URL reaches a driver only with a match token.
type GameSummary struct {
	ID              uuid.UUID          `json:"id"`
	Title           string             `json:"title"`
	Description     string             `json:"description"`
	CoverURL        string             `json:"coverUrl"`
	Category        model.GameCategory `json:"category"`
	ScoreType       model.ScoreType    `json:"scoreType"`
	MinPlayers      int                `json:"minPlayers"`
	MaxPlayers      int                `json:"maxPlayers"`
	DurationMinutes int                `json:"durationMinutes"`
}

// GamePage is one page of the hub.
type GamePage pagination.Page[GameSummary]

// GameLobby is a game with its joinable matches and this week's best scores.
type GameLobby struct {
	Game        GameSummary              `json:"game"`
	OpenMatches []match.OpenMatch        `json:"openMatches"`
	Leaderboard []match.LeaderboardEntry `json:"leaderboard"`
	ServerTime  time.Time                `json:"serverTime"`
}

type gameInput struct {
	GameID uuid.UUID `path:"gameId"`
}

// RegisterRoutes adds the hub's operations to api.
func RegisterRoutes(api *httpapi.API, s *Service) {
	httpapi.Register(api, httpapi.Operation{
		ID: "listGames", Method: http.MethodGet, Path: "/games",
		Summary: "List the approved games, newest first", Tags: []string{"Game"}, Audience: access.Drivers,
	}, func(ctx context.Context, params *pagination.Params) (*httpapi.Response[GamePage], error) {
		return httpapi.Respond(s.ListApprovedGames(ctx, *params))
	})
	httpapi.Register(api, httpapi.Operation{
		ID: "getGameLobby", Method: http.MethodGet, Path: "/games/{gameId}/lobby",
		Summary: "Get a game with its open matches and leaderboard", Tags: []string{"GameLobby"}, Audience: access.Drivers,
	}, func(ctx context.Context, input *gameInput) (*httpapi.Response[GameLobby], error) {
		return httpapi.Respond(s.GetLobby(ctx, access.GetViewer(ctx).UserID, input.GameID))
	})
}

// ListGames returns one page of the games with status, newest submission first.
func (s *Service) ListGames(ctx context.Context, status model.GameStatus, params pagination.Params) (pagination.Page[model.Game], error) {
	page, err := pagination.FindNewest(s.db.WithContext(ctx).Where("status = ?", status), params, "submitted_at", "id",
		func(game model.Game) pagination.TimeKey {
			return pagination.TimeKey{Time: game.SubmittedAt, ID: game.ID}
		})
	if err != nil {
		return page, fmt.Errorf("list %s games: %w", status, err)
	}
	return page, nil
}

// ListApprovedGames returns one page of the hub.
func (s *Service) ListApprovedGames(ctx context.Context, params pagination.Params) (GamePage, error) {
	page, err := s.ListGames(ctx, model.GameApproved, params)
	return GamePage(pagination.MapPage(page, buildSummary)), err
}

// GetLobby returns the lobby of an approved game as viewerID sees it.
func (s *Service) GetLobby(ctx context.Context, viewerID, gameID uuid.UUID) (GameLobby, error) {
	db, now := s.db.WithContext(ctx), s.clock.Now()
	game, err := match.GetApprovedGame(db, gameID)
	if err != nil {
		return GameLobby{}, err
	}
	openMatches, err := match.ListOpenMatches(db, viewerID, gameID, now)
	if err != nil {
		return GameLobby{}, err
	}
	leaderboard, err := match.ListLeaderboard(db, viewerID, game, now)
	return GameLobby{Game: buildSummary(game), OpenMatches: openMatches, Leaderboard: leaderboard, ServerTime: now}, err
}

func buildSummary(game model.Game) GameSummary {
	return GameSummary{
		ID:              game.ID,
		Title:           game.Title,
		Description:     game.Description,
		CoverURL:        summary.BuildImageURL(&game.CoverID),
		Category:        game.Category,
		ScoreType:       game.ScoreType,
		MinPlayers:      game.MinPlayers,
		MaxPlayers:      game.MaxPlayers,
		DurationMinutes: game.DurationMinutes,
	}
}
