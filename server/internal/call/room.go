package call

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"highbeam/server/internal/access"
	"highbeam/server/internal/apperror"
	"highbeam/server/internal/city"
	"highbeam/server/internal/database"
	"highbeam/server/internal/model"
)

const maxRoomsPerCreator = 3

var (
	errRoomLimit = apperror.New(apperror.Conflict, "call_room_limit", fmt.Sprintf("the caller already has %d rooms", maxRoomsPerCreator))
	errIDTaken   = apperror.NewField("id", "invalid", "id belongs to another room")
)

// isVisibleRoom is true unless the call_rooms row has a creator that viewerID cannot see.
func isVisibleRoom(viewerID uuid.UUID) clause.Expr {
	return gorm.Expr("(call_rooms.created_by IS NULL OR ?)", access.IsVisibleUser(viewerID, "call_rooms.created_by"))
}

// findRoom returns the row of roomID, an empty traffic room, or ErrNotFound.
func findRoom(tx *gorm.DB, viewerID, roomID uuid.UUID) (model.CallRoom, error) {
	var room model.CallRoom
	result := tx.Where("id = ?", roomID).Where(isVisibleRoom(viewerID)).Find(&room)
	if result.Error != nil {
		return room, fmt.Errorf("find room %s: %w", roomID, result.Error)
	}
	if result.RowsAffected > 0 {
		return room, nil
	}
	if room, isTrafficRoom := BuildTrafficRoom(roomID); isTrafficRoom {
		return room, nil
	}
	return room, apperror.ErrNotFound
}

// lockRoom orders every change to roomID, whose row need not exist.
func lockRoom(tx *gorm.DB, roomID uuid.UUID) error {
	return database.LockKey(tx, "call_room:"+roomID.String())
}

// GetRoom returns ErrNotFound if viewer cannot see roomID.
func (s *Service) GetRoom(ctx context.Context, viewer access.Viewer, roomID uuid.UUID) (CallRoomSummary, error) {
	db := s.db.WithContext(ctx)
	room, err := findRoom(db, viewer.UserID, roomID)
	if err != nil {
		return CallRoomSummary{}, err
	}
	summaries, err := s.buildSummaries(db, viewer.UserID, viewer.CityID, []model.CallRoom{room})
	if err != nil {
		return CallRoomSummary{}, err
	}
	return summaries[0], nil
}

// CreateRoom returns the existing room if the request is a retry.
func (s *Service) CreateRoom(ctx context.Context, viewer access.Viewer, request CreateCallRoomRequest) (CallRoomSummary, error) {
	if _, err := city.Validate("cityId", request.CityID); err != nil {
		return CallRoomSummary{}, err
	}
	room := model.CallRoom{
		ID: model.ResolveID(request.ID), CityID: request.CityID, Name: request.Name, CreatedBy: &viewer.UserID,
		MaxParticipants: MaxParticipants, LastUsedAt: s.clock.Now(),
	}
	if _, isTrafficRoom := BuildTrafficRoom(room.ID); isTrafficRoom {
		return CallRoomSummary{}, errIDTaken
	}
	if err := database.RunTransaction(ctx, s.db, func(tx *gorm.DB) error { return insertRoom(tx, room) }); err != nil {
		return CallRoomSummary{}, err
	}
	return s.GetRoom(ctx, viewer, room.ID)
}

func insertRoom(tx *gorm.DB, room model.CallRoom) error {
	if err := database.LockKey(tx, "call_room_creator:"+room.CreatedBy.String()); err != nil {
		return err
	}
	var ownIDs []uuid.UUID
	if err := tx.Model(&model.CallRoom{}).Where("created_by = ?", room.CreatedBy).Pluck("id", &ownIDs).Error; err != nil {
		return fmt.Errorf("list rooms of user %s: %w", room.CreatedBy, err)
	}
	if slices.Contains(ownIDs, room.ID) {
		return nil
	}
	if len(ownIDs) >= maxRoomsPerCreator {
		return errRoomLimit
	}
	err := tx.Create(&room).Error
	if database.IsConstraintViolation(err, "call_rooms_pkey") {
		return errIDTaken
	}
	if err != nil {
		return fmt.Errorf("create room %s: %w", room.ID, err)
	}
	return nil
}

// DeleteRoom deletes a room that userID created. It succeeds if the room is gone.
func (s *Service) DeleteRoom(ctx context.Context, userID, roomID uuid.UUID) error {
	return database.RunTransaction(ctx, s.db, func(tx *gorm.DB) error {
		own := tx.Find(&model.CallRoom{}, "id = ? AND created_by = ?", roomID, userID)
		if own.Error != nil {
			return fmt.Errorf("find room %s: %w", roomID, own.Error)
		}
		if own.RowsAffected == 0 {
			return database.CheckDeleted(tx, &model.CallRoom{}, roomID)
		}
		return s.RemoveRoom(tx, roomID)
	})
}

// RemoveRoom ends the call in roomID and deletes the room with its alerts. A traffic room can be joined again.
func (s *Service) RemoveRoom(tx *gorm.DB, roomID uuid.UUID) error {
	if err := lockRoom(tx, roomID); err != nil {
		return err
	}
	if err := s.deleteParticipants(tx, roomID, gorm.Expr("true"), removalClosed); err != nil {
		return err
	}
	if err := tx.Delete(&model.CallRoom{ID: roomID}).Error; err != nil {
		return fmt.Errorf("delete room %s: %w", roomID, err)
	}
	return nil
}
