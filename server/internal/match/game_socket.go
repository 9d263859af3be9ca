package match

import (
	"context"
	"fmt"

	"github.com/go-json-experiment/json/jsontext"
	"github.com/google/uuid"
	"gorm.io/gorm"

	"highbeam/server/internal/access"
	"highbeam/server/internal/apperror"
	"highbeam/server/internal/model"
	"highbeam/server/internal/realtime"
)

const maxMessageBytes = 1024

var (
	errMessageTooLarge = apperror.New(apperror.TooLarge, "message_too_large", fmt.Sprintf("data exceeds %d bytes", maxMessageBytes))
	errInvalidMessage  = apperror.NewField("data", "invalid", "data is not JSON text")
	errNotJoined       = apperror.New(apperror.Conflict, "not_joined", "the socket has not sent game:join, the player has left, or the match has finished")
	errWrongMatch      = apperror.New(apperror.Forbidden, "wrong_match", "the token belongs to another match")
)

// BuildGameSocketLimits returns the limits of a game page's socket.
func BuildGameSocketLimits() realtime.Limits {
	limits := realtime.DefaultLimits()
	limits.MaxFrameBytes = 8 << 10
	limits.FramesPerSecond = 25
	limits.MaxQueuedBytes = 256 << 10
	limits.MaxSocketsPerUser = 2
	return limits
}

func (s *Service) registerGameRequests(hub *realtime.Hub) {
	realtime.Handle(hub, "game:join", access.Drivers, s.handleJoinGame)
	realtime.Handle(hub, "game:clock", access.Drivers, s.handleGetClock)
	realtime.Handle(hub, "game:send", access.Drivers, s.handleSendMessage)
	realtime.Handle(hub, "game:result", access.Drivers, s.handleReportScore)
	realtime.Handle(hub, "game:exit", access.Drivers, s.handleExitGame)
}

func (s *Service) handleJoinGame(ctx context.Context, conn *realtime.Conn, request MatchReference) (GameSession, error) {
	identity := conn.Identity()
	if request.MatchID != identity.ScopeID {
		return GameSession{}, errWrongMatch
	}
	// Subscribing before the read leaves no gap in which a change could be missed.
	topic := buildMatchTopic(identity.ScopeID)
	conn.Subscribe(topic)
	r, err := s.updateRoster(ctx, identity.ScopeID, func(tx *gorm.DB, r *roster) error {
		if player, _ := r.findPlayer(identity.UserID); player.HasLoaded {
			return nil
		}
		return s.updatePlayer(tx, r, identity.UserID, map[string]any{"has_loaded": true})
	})
	if err != nil || !r.canRelayMessages(identity.UserID) {
		conn.Unsubscribe(topic)
	}
	if err != nil {
		return GameSession{}, err
	}
	return GameSession{PlayerID: identity.Alias, State: s.buildGameState(r)}, nil
}

// canRelayMessages reports whether the game page of userID may exchange messages with the other players.
func (r *roster) canRelayMessages(userID uuid.UUID) bool {
	player, isPlayer := r.findPlayer(userID)
	return isPlayer && !player.HasLeft && r.getStatus() != model.MatchFinished
}

func (s *Service) handleGetClock(context.Context, *realtime.Conn, realtime.Empty) (GameClock, error) {
	return GameClock{ServerTime: s.clock.Now()}, nil
}

// handleSendMessage runs many times a second for each player, so it makes no query.
func (s *Service) handleSendMessage(_ context.Context, conn *realtime.Conn, request SendGameMessageRequest) (realtime.Empty, error) {
	identity := conn.Identity()
	topic := buildMatchTopic(identity.ScopeID)
	if !conn.IsSubscribed(topic) {
		return realtime.Empty{}, errNotJoined
	}
	if len(request.Data) > maxMessageBytes {
		return realtime.Empty{}, errMessageTooLarge
	}
	if !jsontext.Value(request.Data).IsValid() {
		return realtime.Empty{}, errInvalidMessage
	}
	s.messageRelayed.PublishToTopic(GameMessage{SenderID: identity.Alias, Data: request.Data}, topic, identity.UserID)
	return realtime.Empty{}, nil
}

func (s *Service) handleReportScore(ctx context.Context, conn *realtime.Conn, request ReportScoreRequest) (realtime.Empty, error) {
	return realtime.Empty{}, s.reportScore(ctx, conn.Identity().UserID, conn.Identity().ScopeID, request.Score)
}

// handleExitGame tells the player's app to close the game, so that the WebView needs no bridge into the app.
func (s *Service) handleExitGame(ctx context.Context, conn *realtime.Conn, _ realtime.Empty) (realtime.Empty, error) {
	identity := conn.Identity()
	if err := s.leaveMatch(ctx, identity.UserID, identity.ScopeID); err != nil {
		return realtime.Empty{}, err
	}
	s.gameExited.PublishToUsers(MatchReference{identity.ScopeID}, identity.UserID)
	return realtime.Empty{}, nil
}
