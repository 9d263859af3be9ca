package account

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"highbeam/server/internal/auth"
	"highbeam/server/internal/database"
	"highbeam/server/internal/model"
	"highbeam/server/internal/websession"
)

// purgeDelay exceeds the request deadline, so that a request in progress cannot write after the purge.
const purgeDelay = time.Minute

// DeleteAccount hides userID, ends its sessions, releases its contacts and schedules its purge.
// It does nothing for an admin or an account that is already deleted.
func (s *Service) DeleteAccount(ctx context.Context, userID uuid.UUID) error {
	now := s.clock.Now()
	return database.RunTransaction(ctx, s.db, func(tx *gorm.DB) error {
		var user model.User
		result := tx.Clauses(clause.Locking{Strength: "NO KEY UPDATE"}).
			Find(&user, "id = ? AND deleted_at IS NULL AND role <> ?", userID, model.RoleAdmin)
		if result.Error != nil || result.RowsAffected == 0 {
			return result.Error
		}
		if err := auth.DeleteUserCodes(tx, user); err != nil {
			return err
		}
		if err := tx.Model(&user).Updates(map[string]any{"deleted_at": now, "email": nil, "phone": nil}).Error; err != nil {
			return fmt.Errorf("mark user %s as deleted: %w", userID, err)
		}
		if err := tx.Create(&model.PendingPurge{UserID: userID, DueAt: now.Add(purgeDelay)}).Error; err != nil {
			return fmt.Errorf("schedule purge of user %s: %w", userID, err)
		}
		return s.revokeAllSessions(tx, userID)
	})
}

func (s *Service) revokeAllSessions(tx *gorm.DB, userID uuid.UUID) error {
	if err := websession.RevokeSessions(tx, userID); err != nil {
		return err
	}
	return s.auth.RevokeUserSessions(tx, userID)
}
