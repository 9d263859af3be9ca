// Package match runs the matches of games: presence, the start rule, match tokens, the message relay and results.
package match

import (
	"log/slog"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"highbeam/server/internal/apperror"
	"highbeam/server/internal/auth"
	"highbeam/server/internal/clock"
	"highbeam/server/internal/notification"
	"highbeam/server/internal/realtime"
)

const (
	// StartDelay is the time between the join that reaches MinPlayers and the start.
	StartDelay = 15 * time.Second
	// waitingLifetime is how long a match can wait for MinPlayers.
	waitingLifetime = 15 * time.Minute
)

var (
	errMatchFull       = apperror.New(apperror.Conflict, "match_full", "the match has maxPlayers players")
	errMatchStarted    = apperror.New(apperror.Conflict, "match_started", "the match has started")
	errMatchNotStarted = apperror.New(apperror.Conflict, "match_not_started", "the match has not started")
	errMatchFinished   = apperror.New(apperror.Conflict, "match_finished", "the match has finished")
	errPlayerFinished  = apperror.New(apperror.Conflict, "player_finished", "the player has reported a score or left the match")
)

// Dependencies are what a Service needs.
type Dependencies struct {
	DB            *gorm.DB
	Clock         clock.Clock
	Logger        *slog.Logger
	Auth          *auth.Service
	Notifications *notification.Service
	// AppHub serves account sockets, and GameHub serves the sockets of game pages.
	AppHub, GameHub *realtime.Hub
	PublicURL       string
}

// Service owns the tables matches, match_players and weekly_scores.
type Service struct {
	db            *gorm.DB
	clock         clock.Clock
	logger        *slog.Logger
	auth          *auth.Service
	notifications *notification.Service
	gameHub       *realtime.Hub
	publicURL     string
	tokenKey      []byte

	matchUpdated   realtime.Event[MatchDetail]
	matchStarted   realtime.Event[MatchDetail]
	gameExited     realtime.Event[MatchReference]
	lobbyChanged   realtime.Event[LobbyReference]
	stateChanged   realtime.Event[GameState]
	messageRelayed realtime.Event[GameMessage]
}

// NewService declares the events and requests of both hubs.
func NewService(dependencies Dependencies) *Service {
	appHub, gameHub := dependencies.AppHub, dependencies.GameHub
	s := &Service{
		db:            dependencies.DB,
		clock:         dependencies.Clock,
		logger:        dependencies.Logger,
		auth:          dependencies.Auth,
		notifications: dependencies.Notifications,
		gameHub:       gameHub,
		publicURL:     dependencies.PublicURL,
		tokenKey:      dependencies.Auth.ComputeHMAC("match-token"),

		matchUpdated:   realtime.NewEvent[MatchDetail](appHub, "match:update"),
		matchStarted:   realtime.NewEvent[MatchDetail](appHub, "match:start"),
		gameExited:     realtime.NewEvent[MatchReference](appHub, "match:exit"),
		lobbyChanged:   realtime.NewEvent[LobbyReference](appHub, "lobby:update"),
		stateChanged:   realtime.NewEvent[GameState](gameHub, "game:state"),
		messageRelayed: realtime.NewEvent[GameMessage](gameHub, "game:message"),
	}
	s.registerAppRequests(appHub)
	s.registerGameRequests(gameHub)
	return s
}

func buildMatchTopic(matchID uuid.UUID) string { return "match:" + matchID.String() }

func buildLobbyTopic(gameID uuid.UUID) string { return "lobby:" + gameID.String() }
