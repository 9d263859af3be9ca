package match

import (
	"time"

	"github.com/google/uuid"

	"highbeam/server/internal/model"
	"highbeam/server/internal/summary"
)

// MatchReference names a match.
type MatchReference struct {
	MatchID uuid.UUID `json:"matchId"`
}

// LobbyReference names the lobby of a game.
type LobbyReference struct {
	GameID uuid.UUID `json:"gameId"`
}

// PlayerResult is a player's progress and outcome so far.
type PlayerResult struct {
	Score     *int64 `json:"score,omitempty"`
	Rank      int    `json:"rank,omitzero" doc:"Starts at 1, among the scores reported so far. Equal scores share a rank"`
	HasLeft   bool   `json:"hasLeft"`
	HasLoaded bool   `json:"hasLoaded" doc:"The game's page has joined since the last launch"`
}

// MatchMember is a player as the app shows them.
type MatchMember struct {
	PlayerResult
	User summary.UserSummary `json:"user"`
}

// MatchDetail is a match as the app shows it.
type MatchDetail struct {
	ID          uuid.UUID         `json:"id"`
	GameID      uuid.UUID         `json:"gameId"`
	GameTitle   string            `json:"gameTitle"`
	Version     int               `json:"version" doc:"Increases with each change"`
	Status      model.MatchStatus `json:"status"`
	IsCancelled bool              `json:"isCancelled" doc:"The game was taken out of the hub during the match"`
	MinPlayers  int               `json:"minPlayers"`
	MaxPlayers  int               `json:"maxPlayers"`
	ScoreType   model.ScoreType   `json:"scoreType"`
	StartsAt    *time.Time        `json:"startsAt,omitempty"`
	ServerTime  time.Time         `json:"serverTime" doc:"Count down from this, because a phone's clock can be wrong"`
	RematchID   *uuid.UUID        `json:"rematchId,omitempty"`
	Players     []MatchMember     `json:"players" doc:"In join order"`
}

// OpenMatch is a lobby's row for a match that can be joined.
type OpenMatch struct {
	ID          uuid.UUID           `json:"id"`
	Host        summary.UserSummary `json:"host" doc:"The player who has waited longest"`
	PlayerCount int                 `json:"playerCount"`
	MinPlayers  int                 `json:"minPlayers"`
	MaxPlayers  int                 `json:"maxPlayers"`
	StartsAt    *time.Time          `json:"startsAt,omitempty"`
}

// LeaderboardEntry is a driver's best score of the week.
type LeaderboardEntry struct {
	User  summary.UserSummary `json:"user"`
	Score int64               `json:"score"`
}

// CreateMatchRequest opens a match without players.
type CreateMatchRequest struct {
	ID *uuid.UUID `json:"id,omitempty"`
}

// MatchInvitationRequest invites a connected driver.
type MatchInvitationRequest struct {
	DriverID uuid.UUID `json:"driverId"`
}

// LaunchGameRequest asks for a match token.
type LaunchGameRequest struct {
	IsNameShared bool `json:"isNameShared" doc:"The driver's consent to show the game their display name"`
}

// GameLaunch is the address that the WebView opens.
type GameLaunch struct {
	LaunchURL string `json:"launchUrl" doc:"The game's URL, with the match token in its fragment"`
	Origin    string `json:"origin" doc:"The only origin that the WebView may load"`
}

// GamePlayer is a player as a game sees them.
type GamePlayer struct {
	PlayerResult
	ID   string `json:"id" doc:"Stable within one game, and different in every other game"`
	Name string `json:"name" doc:"The display name with the driver's consent, and Driver <number> without it"`
}

// GameState is a match as a game sees it.
type GameState struct {
	Version  int               `json:"version"`
	Status   model.MatchStatus `json:"status"`
	StartsAt *time.Time        `json:"startsAt,omitempty"`
	Players  []GamePlayer      `json:"players" doc:"In join order"`
}

// GameSession answers a game's join.
type GameSession struct {
	PlayerID string    `json:"playerId"`
	State    GameState `json:"state"`
}

// GameClock is the server's time.
type GameClock struct {
	ServerTime time.Time `json:"serverTime"`
}

// SendGameMessageRequest is relayed to the other players unchanged.
type SendGameMessageRequest struct {
	Data string `json:"data" normalize:"false" doc:"JSON text of at most 1,024 bytes"`
}

// GameMessage is another player's message.
type GameMessage struct {
	SenderID string `json:"senderId"`
	Data     string `json:"data"`
}

// ReportScoreRequest is the sender's own final score.
type ReportScoreRequest struct {
	Score int64 `json:"score" minimum:"0" maximum:"1000000000"`
}
