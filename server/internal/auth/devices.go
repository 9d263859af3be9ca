package auth

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"highbeam/server/internal/access"
	"highbeam/server/internal/database"
	"highbeam/server/internal/model"
)

const maxListedSessions = 50

// DeviceSession is one signed-in device.
type DeviceSession struct {
	ID         uuid.UUID `json:"id"`
	DeviceName string    `json:"deviceName,omitempty"`
	IsCurrent  bool      `json:"isCurrent"`
	CreatedAt  time.Time `json:"createdAt"`
	LastUsedAt time.Time `json:"lastUsedAt" doc:"Accurate to one hour"`
}

// DeviceSessionList holds the current session, then the most recently used ones.
type DeviceSessionList struct {
	Items []DeviceSession `json:"items"`
}

// ListSessions returns the unexpired sessions of the viewer.
func (s *Service) ListSessions(ctx context.Context, viewer access.Viewer) (DeviceSessionList, error) {
	var list DeviceSessionList
	err := s.db.WithContext(ctx).Model(&model.Session{}).
		Select("id, device_name, created_at, last_used_at, id = ? AS is_current", viewer.SessionID).
		Where("user_id = ? AND last_used_at > ?", viewer.UserID, s.clock.Now().Add(-sessionLifetime)).
		Order("is_current DESC, last_used_at DESC").Limit(maxListedSessions).Scan(&list.Items).Error
	if err != nil {
		return list, fmt.Errorf("list sessions of user %s: %w", viewer.UserID, err)
	}
	return list, nil
}

// RevokeOtherSessions ends every session of the viewer except the current one.
func (s *Service) RevokeOtherSessions(ctx context.Context, viewer access.Viewer) error {
	return database.RunTransaction(ctx, s.db, func(tx *gorm.DB) error {
		return s.deleteSessions(tx, gorm.Expr("user_id = ? AND id <> ?", viewer.UserID, viewer.SessionID))
	})
}
