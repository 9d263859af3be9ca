package call

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"highbeam/server/internal/access"
	"highbeam/server/internal/database"
	"highbeam/server/internal/model"
	"highbeam/server/internal/summary"
)

const maxAlertsPerState = 10

// publishState records a change to roomID, whose lock tx holds. After the commit each participant receives the state
// that this function returns for them, watchers receive the occupancy, and the relay rereads its members.
func (s *Service) publishState(tx *gorm.DB, roomID uuid.UUID) (map[uuid.UUID]CallState, error) {
	now := s.clock.Now()
	var version int64
	// Starting from the time keeps versions rising when a traffic room's row is deleted and created again.
	err := tx.Raw("UPDATE call_rooms SET version = greatest(version + 1, ?), last_used_at = ? WHERE id = ? RETURNING version",
		now.UnixMilli(), now, roomID).Scan(&version).Error
	if err != nil {
		return nil, fmt.Errorf("update version of room %s: %w", roomID, err)
	}
	var users []model.User
	err = tx.Joins("JOIN call_participants ON user_id = users.id AND room_id = ?", roomID).Order("joined_at, users.id").Find(&users).Error
	if err != nil {
		return nil, fmt.Errorf("list participants of room %s: %w", roomID, err)
	}
	var alerts []alertRow
	if err := queryAlerts(tx, now, roomID).Limit(maxAlertsPerState).Scan(&alerts).Error; err != nil {
		return nil, fmt.Errorf("list alerts of room %s: %w", roomID, err)
	}
	userIDs := make([]uuid.UUID, len(users))
	for index, user := range users {
		userIDs[index] = user.ID
	}
	blockedByUser, err := access.MapBlockedUserIDs(tx, userIDs)
	if err != nil {
		return nil, err
	}

	states := make(map[uuid.UUID]CallState, len(users))
	for _, viewerID := range userIDs {
		state := CallState{RoomID: roomID, Version: version, ParticipantCount: len(users)}
		for _, user := range users {
			if !slices.Contains(blockedByUser[viewerID], user.ID) {
				state.Participants = append(state.Participants, summary.BuildUser(user, now))
			}
		}
		for _, alert := range alerts {
			if !slices.Contains(blockedByUser[viewerID], alert.AuthorID) {
				state.Alerts = append(state.Alerts, alert.buildSummary())
			}
		}
		states[viewerID] = state
	}
	database.AfterCommit(tx, func(ctx context.Context) {
		s.mediaRoom.RefreshMembers(ctx, roomID)
		for userID, state := range states {
			s.stateEvent.PublishToUsers(state, userID)
		}
		s.occupancyEvent.PublishToTopic(CallOccupancy{RoomID: roomID, Version: version, ParticipantCount: len(users)}, buildTopic(roomID))
	})
	return states, nil
}

// HandleBlock hides two users from each other in the rooms that either is in.
func (s *Service) HandleBlock(ctx context.Context, blockerID, blockedID uuid.UUID) {
	err := s.changeRooms(ctx, gorm.Expr("user_id IN (?, ?)", blockerID, blockedID), func(tx *gorm.DB, roomID uuid.UUID) error {
		_, err := s.publishState(tx, roomID)
		return err
	})
	if err != nil {
		s.logger.ErrorContext(ctx, "apply a block to calls", "error", err)
	}
}
