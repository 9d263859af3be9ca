package call

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"highbeam/server/internal/model"
)

const unusedRoomLifetime = 7 * 24 * time.Hour

// DeleteExpired deletes expired alerts, and the rooms that have been empty for unusedRoomLifetime.
func (s *Service) DeleteExpired(ctx context.Context) error {
	db, now := s.db.WithContext(ctx), s.clock.Now()
	if err := db.Delete(&model.TrafficAlert{}, "created_at <= ?", now.Add(-alertLifetime)).Error; err != nil {
		return fmt.Errorf("delete expired alerts: %w", err)
	}
	err := db.Delete(&model.CallRoom{}, "last_used_at <= ? AND NOT EXISTS (SELECT FROM call_participants WHERE room_id = call_rooms.id)",
		now.Add(-unusedRoomLifetime)).Error
	if err != nil {
		return fmt.Errorf("delete unused rooms: %w", err)
	}
	return nil
}

// DeleteUserData deletes the alerts and rooms of userID. The relay ends a call in one of those rooms at its next poll.
func DeleteUserData(tx *gorm.DB, userID uuid.UUID) error {
	for _, statement := range []string{
		"DELETE FROM traffic_alerts WHERE author_id = ?",
		"DELETE FROM call_participants WHERE user_id = ?",
		"DELETE FROM call_rooms WHERE created_by = ?",
	} {
		if err := tx.Exec(statement, userID).Error; err != nil {
			return fmt.Errorf("delete call data of user %s: %w", userID, err)
		}
	}
	return nil
}
