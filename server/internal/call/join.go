package call

import (
	"context"
	"errors"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"highbeam/server/internal/access"
	"highbeam/server/internal/database"
	"highbeam/server/internal/model"
	"highbeam/server/internal/realtime"
	"highbeam/server/internal/sfu"
)

const (
	removalReplaced = "replaced"
	removalClosed   = "closed"
	// removalSilent sends no room:removed, because the phone left by itself or has no socket.
	removalSilent = ""
)

var (
	errRoomFull     = errors.New("the room is full")
	errJoinReplaced = errors.New("the user's slot has another join_id")
)

func (s *Service) handleJoin(ctx context.Context, conn *realtime.Conn, request JoinCallRequest) (JoinCallAck, error) {
	viewer := access.GetViewer(ctx)
	var room model.CallRoom
	var states map[uuid.UUID]CallState
	err := database.RunTransaction(ctx, s.db, func(tx *gorm.DB) (err error) {
		if !request.IsRejoin {
			if err := s.leaveOtherRoom(tx, viewer.UserID, request.RoomID); err != nil {
				return err
			}
		}
		if room, err = s.admitParticipant(tx, viewer, request); err == nil {
			states, err = s.publishState(tx, room.ID)
		}
		return err
	})
	switch {
	case errors.Is(err, errRoomFull):
		return JoinCallAck{Status: "full"}, nil
	case errors.Is(err, errJoinReplaced):
		return JoinCallAck{Status: "replaced"}, nil
	case err != nil:
		return JoinCallAck{}, err
	}

	admission := sfu.Admission{UserID: viewer.UserID, ID: request.JoinID}
	s.trackAdmission(conn, admission)
	grant, err := s.grantMedia(room, admission)
	return JoinCallAck{Status: "joined", State: new(states[viewer.UserID]), Media: &grant}, err
}

// leaveOtherRoom removes userID from any room but nextRoomID. A refused join rolls tx back, so that call goes on.
func (s *Service) leaveOtherRoom(tx *gorm.DB, userID, nextRoomID uuid.UUID) error {
	var previous model.CallParticipant
	result := tx.Find(&previous, "user_id = ? AND room_id <> ?", userID, nextRoomID)
	if result.Error != nil || result.RowsAffected == 0 {
		return result.Error
	}
	// The fixed order keeps two users who swap rooms from deadlocking.
	roomIDs := uuid.UUIDs{previous.RoomID, nextRoomID}
	slices.SortFunc(roomIDs, func(a, b uuid.UUID) int { return slices.Compare(a[:], b[:]) })
	for _, roomID := range roomIDs {
		if err := lockRoom(tx, roomID); err != nil {
			return err
		}
	}
	return s.deleteParticipants(tx, previous.RoomID, gorm.Expr("user_id = ?", userID), removalReplaced)
}

// admitParticipant checks the capacity and takes the slot under one lock. A user who holds a slot keeps it.
func (s *Service) admitParticipant(tx *gorm.DB, viewer access.Viewer, request JoinCallRequest) (model.CallRoom, error) {
	if err := lockRoom(tx, request.RoomID); err != nil {
		return model.CallRoom{}, err
	}
	room, err := findRoom(tx, viewer.UserID, request.RoomID)
	if err != nil {
		return room, err
	}
	var participants []model.CallParticipant
	if err := tx.Find(&participants, "room_id = ?", room.ID).Error; err != nil {
		return room, fmt.Errorf("list participants of room %s: %w", room.ID, err)
	}

	now := s.clock.Now()
	joining := model.CallParticipant{
		UserID: viewer.UserID, RoomID: room.ID, JoinID: request.JoinID, SessionID: viewer.SessionID,
		JoinedAt: now, ExpiresAt: now.Add(participantLease),
	}
	if index := slices.IndexFunc(participants, func(p model.CallParticipant) bool { return p.UserID == viewer.UserID }); index >= 0 {
		joining.JoinedAt = participants[index].JoinedAt
		if participants[index].JoinID != request.JoinID {
			s.publishRemoval(tx, participants[index], removalReplaced)
		}
	} else if len(participants) >= room.MaxParticipants {
		return room, errRoomFull
	}

	if room.NodeURL == s.nodeURL || !room.NodeExpiresAt.After(now) {
		room.NodeURL, room.NodeExpiresAt = s.nodeURL, now.Add(nodeLease)
	}
	if err := tx.Clauses(clause.OnConflict{UpdateAll: true}).Create(&room).Error; err != nil {
		return room, fmt.Errorf("save room %s: %w", room.ID, err)
	}
	return room, saveParticipant(tx, joining, request.IsRejoin)
}

// saveParticipant inserts or replaces the user's only row. With isRejoin, it returns errJoinReplaced
// if that row has another join_id or room. The upsert checks this, because tx locks only one room.
func saveParticipant(tx *gorm.DB, participant model.CallParticipant, isRejoin bool) error {
	upsert := clause.OnConflict{UpdateAll: true}
	if isRejoin {
		upsert.Where.Exprs = []clause.Expression{
			gorm.Expr("call_participants.join_id = excluded.join_id AND call_participants.room_id = excluded.room_id"),
		}
	}
	result := tx.Clauses(upsert).Create(&participant)
	if result.Error != nil {
		return fmt.Errorf("admit user %s to room %s: %w", participant.UserID, participant.RoomID, result.Error)
	}
	if result.RowsAffected == 0 {
		return errJoinReplaced
	}
	return nil
}

func (s *Service) handleLeave(ctx context.Context, conn *realtime.Conn, request LeaveCallRequest) (realtime.Empty, error) {
	admission := sfu.Admission{UserID: access.GetViewer(ctx).UserID, ID: request.JoinID}
	s.untrackAdmission(conn, admission)
	condition := gorm.Expr("user_id = ? AND join_id = ?", admission.UserID, admission.ID)
	return realtime.Empty{}, s.removeParticipants(ctx, condition, removalSilent)
}

// HandleRevocation ends the calls of sessions that were signed out, suspended or deleted.
func (s *Service) HandleRevocation(ctx context.Context, sessionIDs []uuid.UUID) {
	if err := s.removeParticipants(ctx, gorm.Expr("session_id IN ?", sessionIDs), removalSilent); err != nil {
		s.logger.ErrorContext(ctx, "remove revoked sessions from calls", "error", err)
	}
}

// removeParticipants deletes the call_participants rows that match condition, in any room.
func (s *Service) removeParticipants(ctx context.Context, condition clause.Expr, reason string) error {
	return s.changeRooms(ctx, condition, func(tx *gorm.DB, roomID uuid.UUID) error {
		return s.deleteParticipants(tx, roomID, condition, reason)
	})
}

// changeRooms calls change for each room with a participant that matches condition, in a transaction with its lock.
func (s *Service) changeRooms(ctx context.Context, condition clause.Expr, change func(tx *gorm.DB, roomID uuid.UUID) error) error {
	var roomIDs []uuid.UUID
	if err := s.db.WithContext(ctx).Raw("SELECT DISTINCT room_id FROM call_participants WHERE ?", condition).Scan(&roomIDs).Error; err != nil {
		return fmt.Errorf("find rooms of participants: %w", err)
	}
	var err error
	for _, roomID := range roomIDs {
		err = errors.Join(err, database.RunTransaction(ctx, s.db, func(tx *gorm.DB) error {
			if err := lockRoom(tx, roomID); err != nil {
				return err
			}
			return change(tx, roomID)
		}))
	}
	return err
}

// deleteParticipants needs the lock of roomID.
func (s *Service) deleteParticipants(tx *gorm.DB, roomID uuid.UUID, condition clause.Expr, reason string) error {
	var removed []model.CallParticipant
	if err := tx.Raw("DELETE FROM call_participants WHERE room_id = ? AND ? RETURNING *", roomID, condition).Scan(&removed).Error; err != nil {
		return fmt.Errorf("delete participants of room %s: %w", roomID, err)
	}
	if len(removed) == 0 {
		return nil
	}
	if reason != removalSilent {
		for _, participant := range removed {
			s.publishRemoval(tx, participant, reason)
		}
	}
	_, err := s.publishState(tx, roomID)
	return err
}

func (s *Service) publishRemoval(tx *gorm.DB, participant model.CallParticipant, reason string) {
	database.AfterCommit(tx, func(context.Context) {
		s.removedEvent.PublishToUsers(CallRemoval{JoinID: participant.JoinID, Reason: reason}, participant.UserID)
	})
}
