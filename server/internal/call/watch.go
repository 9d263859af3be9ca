package call

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"highbeam/server/internal/realtime"
)

func buildTopic(roomID uuid.UUID) string {
	return "call-room:" + roomID.String()
}

// handleWatch subscribes to the occupancy of the rooms before it reads it, so that no change is missed.
// A count names nobody, so every driver may watch any room.
func (s *Service) handleWatch(ctx context.Context, conn *realtime.Conn, request WatchCallRoomsRequest) (WatchCallRoomsAck, error) {
	s.mutex.Lock()
	previousIDs := s.watchedByConn[conn]
	s.watchedByConn[conn] = request.RoomIDs
	s.mutex.Unlock()
	conn.OnClose("call", func(context.Context) { s.forgetConn(conn) })
	for _, roomID := range previousIDs {
		conn.Unsubscribe(buildTopic(roomID))
	}
	for _, roomID := range request.RoomIDs {
		conn.Subscribe(buildTopic(roomID))
	}

	var ack WatchCallRoomsAck
	err := s.db.WithContext(ctx).Raw(`
		SELECT id AS room_id, version, (SELECT count(*) FROM call_participants WHERE room_id = call_rooms.id) AS participant_count
		FROM call_rooms WHERE id IN ?`, request.RoomIDs).Scan(&ack.Rooms).Error
	if err != nil {
		return ack, fmt.Errorf("count participants of %d rooms: %w", len(request.RoomIDs), err)
	}
	return ack, nil
}
