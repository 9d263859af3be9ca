package notification

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"highbeam/server/internal/access"
	"highbeam/server/internal/apperror"
	"highbeam/server/internal/database"
	"highbeam/server/internal/model"
	"highbeam/server/internal/push"
)

// RegisterDevice attaches a device token to sessionID, and takes it from any session that had it before.
// Without a push gateway it stores nothing.
func (s *Service) RegisterDevice(ctx context.Context, sessionID uuid.UUID, request RegisterPushTokenRequest) error {
	if s.pushSender == nil {
		return nil
	}
	// The token moves first: whatever the gateway answers, the phone's previous account must not reach it.
	err := database.RunTransaction(ctx, s.db, func(tx *gorm.DB) error {
		if err := database.LockKey(tx, "push_token:"+request.Token); err != nil {
			return err
		}
		err := tx.Exec("UPDATE sessions SET push_token = NULL, push_platform = NULL WHERE push_token = ? AND id <> ?",
			request.Token, sessionID).Error
		if err != nil {
			return err
		}
		return tx.Exec("UPDATE sessions SET push_token = ?, push_platform = ? WHERE id = ?",
			request.Token, request.Platform, sessionID).Error
	})
	if err != nil {
		return fmt.Errorf("store push token of session %s: %w", sessionID, err)
	}
	if err := s.pushSender.Register(ctx, push.Device{Platform: request.Platform, Token: request.Token}); err != nil {
		s.logger.ErrorContext(ctx, "register push token", "error", err)
		return apperror.ErrUnavailable
	}
	return nil
}

// listDevices returns the signed-in devices of the push's user, or none if that user can no longer see its actor.
func listDevices(db *gorm.DB, pending model.PendingPush) ([]push.Device, error) {
	var devices []push.Device
	err := db.Raw(`SELECT push_platform AS platform, push_token AS token FROM sessions JOIN pending_pushes USING (user_id)
		WHERE pending_pushes.id = ? AND push_token IS NOT NULL AND (actor_id IS NULL OR ?) ORDER BY sessions.id`,
		pending.ID, access.IsVisibleUser(pending.UserID, "pending_pushes.actor_id")).Scan(&devices).Error
	if err != nil {
		return nil, fmt.Errorf("list devices of user %s: %w", pending.UserID, err)
	}
	return devices, nil
}
