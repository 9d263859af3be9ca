package call

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"highbeam/server/internal/access"
	"highbeam/server/internal/model"
	"highbeam/server/internal/sfu"
)

const (
	// nodeLease is how long the participants of a crashed node wait until another node takes their room.
	nodeLease        = 15 * time.Second
	mediaIdleTimeout = time.Minute
)

// grantMedia opens the relay's room if this node hosts it.
func (s *Service) grantMedia(room model.CallRoom, admission sfu.Admission) (sfu.MediaGrant, error) {
	token, err := s.mediaRoom.JoinToken(room.ID, admission)
	if err == nil && room.NodeURL == s.nodeURL {
		err = s.mediaRoom.CreateRoom(room.ID, sfu.RoomOptions{
			Slots:       s.slots,
			IdleTimeout: mediaIdleTimeout,
			ListMembers: func(ctx context.Context) ([]sfu.Member, error) { return s.listMediaMembers(ctx, room.ID) },
			OnEnd:       func(ctx context.Context) { s.releaseNodeLease(ctx, room.ID) },
		})
	}
	return sfu.MediaGrant{Token: token, NodeURL: room.NodeURL, Slots: s.slots}, err
}

// listMediaMembers also renews this node's lease on roomID. It returns nobody once another node has taken the room.
func (s *Service) listMediaMembers(ctx context.Context, roomID uuid.UUID) ([]sfu.Member, error) {
	db, now := s.db.WithContext(ctx), s.clock.Now()
	var admissions []sfu.Admission
	err := db.Raw(`
		WITH renewal AS (UPDATE call_rooms SET node_expires_at = ? WHERE id = ? AND node_url = ? AND node_expires_at < ?)
		SELECT user_id, join_id AS id FROM call_participants
			JOIN call_rooms ON call_rooms.id = room_id JOIN sessions USING (user_id)
		WHERE room_id = ? AND node_url = ? AND sessions.id = session_id`,
		now.Add(nodeLease), roomID, s.nodeURL, now.Add(nodeLease*2/3), roomID, s.nodeURL).Scan(&admissions).Error
	if err != nil {
		return nil, fmt.Errorf("list admissions of room %s: %w", roomID, err)
	}
	userIDs := make([]uuid.UUID, len(admissions))
	for index, admission := range admissions {
		userIDs[index] = admission.UserID
	}
	blockedByUser, err := access.MapBlockedUserIDs(db, userIDs)
	members := make([]sfu.Member, len(admissions))
	for index, admission := range admissions {
		members[index] = sfu.Member{Admission: admission, HiddenUserIDs: blockedByUser[admission.UserID]}
	}
	return members, err
}

func (s *Service) releaseNodeLease(ctx context.Context, roomID uuid.UUID) {
	err := s.db.WithContext(ctx).Model(&model.CallRoom{ID: roomID}).Where("node_url = ?", s.nodeURL).
		Update("node_expires_at", s.clock.Now()).Error
	if err != nil {
		s.logger.WarnContext(ctx, "node lease is left to expire", "room", roomID, "error", err)
	}
}
