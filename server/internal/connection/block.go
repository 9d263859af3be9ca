package connection

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"highbeam/server/internal/access"
	"highbeam/server/internal/apperror"
	"highbeam/server/internal/database"
	"highbeam/server/internal/model"
	"highbeam/server/internal/pagination"
)

// BlockUser hides the two users from each other, and deletes their connection or pending request.
func (s *Service) BlockUser(ctx context.Context, blockerID, blockedID uuid.UUID) error {
	return database.RunTransaction(ctx, s.db, func(tx *gorm.DB) error {
		connection, err := lockConnection(tx, blockerID, blockedID)
		if err != nil {
			return err
		}
		err = tx.Take(&model.User{}, "id = ? AND id <> ? AND onboarded_at IS NOT NULL AND deleted_at IS NULL", blockedID, blockerID).Error
		if err != nil {
			return database.ReplaceNotFound(err, apperror.ErrNotFound)
		}
		result := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&model.Block{BlockerID: blockerID, BlockedID: blockedID})
		if result.Error != nil {
			return fmt.Errorf("block user %s: %w", blockedID, result.Error)
		}
		if result.RowsAffected == 0 {
			return nil
		}
		s.publishChange(tx, blockerID, blockedID, StateBlocked, StateUnavailable)
		database.AfterCommit(tx, func(ctx context.Context) {
			for _, handler := range s.blockHandlers {
				handler(ctx, blockerID, blockedID)
			}
		})
		// A declined row stays, so that a block and an unblock do not end its cooldown.
		if connection.Status == "" || connection.Status == model.ConnectionDeclined {
			return nil
		}
		return deleteConnection(tx, connection)
	})
}

// UnblockUser removes the viewer's block. It does not restore the connection.
func (s *Service) UnblockUser(ctx context.Context, blockerID, blockedID uuid.UUID) error {
	err := s.db.WithContext(ctx).Delete(&model.Block{}, "blocker_id = ? AND blocked_id = ?", blockerID, blockedID).Error
	if err != nil {
		return fmt.Errorf("unblock user %s: %w", blockedID, err)
	}
	return nil
}

// ListBlockedUsers returns the users that the viewer blocks, latest first.
func (s *Service) ListBlockedUsers(ctx context.Context, viewer access.Viewer, params pagination.Params) (pagination.Page[Contact], error) {
	query := s.db.WithContext(ctx).Table("blocks").
		Select("users.*, true AS is_blocked, blocks.created_at AS changed_at").
		Joins("JOIN users ON users.id = blocks.blocked_id").
		Where("blocks.blocker_id = ? AND users.deleted_at IS NULL", viewer.UserID)
	page, err := pagination.FindNewest(query, params, "blocks.created_at", "blocks.blocked_id", func(row contactRow) pagination.TimeKey {
		return pagination.TimeKey{Time: row.ChangedAt, ID: row.ID}
	})
	return s.buildContactPage(viewer, page), err
}
