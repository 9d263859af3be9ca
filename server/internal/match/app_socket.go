package match

import (
	"context"

	"github.com/google/uuid"

	"highbeam/server/internal/access"
	"highbeam/server/internal/realtime"
)

func (s *Service) registerAppRequests(hub *realtime.Hub) {
	realtime.Handle(hub, "match:join", access.Drivers, s.handleJoinMatch)
	realtime.Handle(hub, "match:leave", access.Drivers, s.handleLeaveMatch)
	realtime.Handle(hub, "lobby:subscribe", access.Drivers, s.handleSubscribeLobby)
	realtime.Handle(hub, "lobby:unsubscribe", access.Drivers, handleUnsubscribeLobby)
}

func (s *Service) handleJoinMatch(ctx context.Context, conn *realtime.Conn, request MatchReference) (MatchDetail, error) {
	driverID, presenceID := conn.Identity().UserID, uuid.New()
	detail, err := s.joinMatch(ctx, driverID, request.MatchID, presenceID)
	if err != nil {
		return MatchDetail{}, err
	}
	conn.OnClose(buildMatchTopic(request.MatchID), func(ctx context.Context) {
		if err := s.releasePresence(ctx, driverID, request.MatchID, presenceID); err != nil {
			s.logger.WarnContext(ctx, "release match slot", "matchId", request.MatchID, "error", err)
		}
	})
	return detail, nil
}

func (s *Service) handleLeaveMatch(ctx context.Context, conn *realtime.Conn, request MatchReference) (realtime.Empty, error) {
	if err := s.leaveMatch(ctx, conn.Identity().UserID, request.MatchID); err != nil {
		return realtime.Empty{}, err
	}
	conn.RemoveOnClose(buildMatchTopic(request.MatchID))
	return realtime.Empty{}, nil
}

func (s *Service) handleSubscribeLobby(ctx context.Context, conn *realtime.Conn, request LobbyReference) (realtime.Empty, error) {
	if _, err := GetApprovedGame(s.db.WithContext(ctx), request.GameID); err != nil {
		return realtime.Empty{}, err
	}
	conn.Subscribe(buildLobbyTopic(request.GameID))
	return realtime.Empty{}, nil
}

func handleUnsubscribeLobby(_ context.Context, conn *realtime.Conn, request LobbyReference) (realtime.Empty, error) {
	conn.Unsubscribe(buildLobbyTopic(request.GameID))
	return realtime.Empty{}, nil
}
