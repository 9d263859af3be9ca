package database

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"highbeam/server/internal/apperror"
)

// CheckDeleted is the result of a delete that found no row id of its caller in the table of row, a model.
// It is nil if the row is gone, so that a retry succeeds, and ErrNotFound if the row belongs to someone else.
func CheckDeleted(tx *gorm.DB, row any, id uuid.UUID) error {
	remaining := tx.Select("id").Find(row, "id = ?", id)
	if remaining.Error != nil {
		return fmt.Errorf("find deleted row %s: %w", id, remaining.Error)
	}
	if remaining.RowsAffected > 0 {
		return apperror.ErrNotFound
	}
	return nil
}
