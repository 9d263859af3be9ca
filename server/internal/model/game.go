package model

import (
	"time"

	"github.com/danielgtaylor/huma/v2"
	"github.com/google/uuid"
)

// GameStatus is the review state of a listing.
type GameStatus string

// The review states. A rejected game is GameRemoved.
const (
	GameSubmitted GameStatus = "submitted"
	GameApproved  GameStatus = "approved"
	GameRemoved   GameStatus = "removed"
)

// GameCategory is a game's genre.
type GameCategory string

// GameCategories lists every GameCategory.
var GameCategories = []GameCategory{"racing", "arcade", "puzzle", "quiz", "cards", "strategy"}

// Schema implements huma.SchemaProvider.
func (GameCategory) Schema(registry huma.Registry) *huma.Schema {
	return BuildEnumSchema(registry, "GameCategory", GameCategories...)
}

// ScoreType is the unit and the ranking order of a game's scores.
type ScoreType string

// The score types. ScoreTime is in milliseconds and the lowest wins; with ScorePoints the highest wins.
const (
	ScoreTime   ScoreType = "time"
	ScorePoints ScoreType = "points"
)

// Schema implements huma.SchemaProvider.
func (ScoreType) Schema(registry huma.Registry) *huma.Schema {
	return BuildEnumSchema(registry, "ScoreType", ScoreTime, ScorePoints)
}

// GetSortKey returns a key that is lower for a better score.
func (t ScoreType) GetSortKey(score int64) int64 {
	if t == ScorePoints {
		return -score
	}
	return score
}

// MatchStatus is the phase of a match.
type MatchStatus string

// The match phases.
const (
	MatchWaiting  MatchStatus = "waiting"
	MatchPlaying  MatchStatus = "playing"
	MatchFinished MatchStatus = "finished"
)

// Schema implements huma.SchemaProvider.
func (MatchStatus) Schema(registry huma.Registry) *huma.Schema {
	return BuildEnumSchema(registry, "MatchStatus", MatchWaiting, MatchPlaying, MatchFinished)
}

// GameDeveloper is an account of the developer portal. It is not a User and cannot call the API.
type GameDeveloper struct {
	ID        uuid.UUID
	Email     string
	CreatedAt time.Time
}

// Game is a listing of a web game.
type Game struct {
	ID              uuid.UUID
	DeveloperID     uuid.UUID
	Title           string
	URL             string
	Description     string
	CoverID         uuid.UUID
	Category        GameCategory
	ScoreType       ScoreType
	MinPlayers      int
	MaxPlayers      int
	DurationMinutes int
	Status          GameStatus
	RemovalReason   string
	// Version increases with each edit, so that an approval applies only to the listing that the admin saw.
	Version     int
	SubmittedAt time.Time
	CreatedAt   time.Time
}

// Match is one round of a game.
type Match struct {
	ID              uuid.UUID
	GameID          uuid.UUID
	MinPlayers      int
	MaxPlayers      int
	ScoreType       ScoreType
	DurationMinutes int
	// Version increases with each change, so that a client can discard an event that arrives late.
	Version     int
	RematchID   *uuid.UUID
	IsCancelled bool
	CreatedAt   time.Time
	StartsAt    *time.Time
	ExpiresAt   time.Time
	FinishedAt  *time.Time
}

// GetStatus returns the phase at now. No timer has to fire for a match to start or to expire.
func (m Match) GetStatus(now time.Time) MatchStatus {
	switch {
	case m.FinishedAt != nil || !now.Before(m.ExpiresAt):
		return MatchFinished
	case m.StartsAt != nil && !now.Before(*m.StartsAt):
		return MatchPlaying
	default:
		return MatchWaiting
	}
}

// MatchPlayer is a driver's membership of a match.
type MatchPlayer struct {
	MatchID      uuid.UUID `gorm:"primaryKey"`
	UserID       uuid.UUID `gorm:"primaryKey"`
	User         User
	PresenceID   uuid.UUID
	IsNameShared bool
	TokenID      *uuid.UUID
	SessionID    *uuid.UUID
	HasLoaded    bool
	Score        *int64
	HasLeft      bool
	JoinedAt     time.Time
}

// WeeklyScore is a driver's best score in one game and week.
type WeeklyScore struct {
	GameID    uuid.UUID `gorm:"primaryKey"`
	ScoreType ScoreType `gorm:"primaryKey"`
	WeekStart Date      `gorm:"primaryKey"`
	UserID    uuid.UUID `gorm:"primaryKey"`
	User      User
	Score     int64
	SortKey   int64
}
