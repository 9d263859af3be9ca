package game

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"highbeam/server/internal/apperror"
	"highbeam/server/internal/model"
)

// ErrStaleListing reports an approval of a listing that was edited or decided after the admin loaded it.
var ErrStaleListing = apperror.New(apperror.Conflict, "stale_listing", "the listing has changed since version was read")

// ApproveGame puts the given version of a submitted listing in the hub.
func ApproveGame(tx *gorm.DB, gameID uuid.UUID, version int) error {
	result := tx.Model(&model.Game{}).Where("id = ? AND version = ? AND status = ?", gameID, version, model.GameSubmitted).
		Update("status", model.GameApproved)
	if result.Error != nil {
		return fmt.Errorf("approve game %s: %w", gameID, result.Error)
	}
	if result.RowsAffected == 0 {
		return ErrStaleListing
	}
	return nil
}

// RemoveGame rejects a submitted game or takes an approved one out of the hub, and ends its matches.
// The developer sees reason. tx must come from database.RunTransaction.
func (s *Service) RemoveGame(tx *gorm.DB, gameID uuid.UUID, reason string) error {
	result := tx.Model(&model.Game{}).Where("id = ?", gameID).
		Updates(map[string]any{"status": model.GameRemoved, "removal_reason": reason})
	if result.Error != nil {
		return fmt.Errorf("remove game %s: %w", gameID, result.Error)
	}
	if result.RowsAffected == 0 {
		return apperror.ErrNotFound
	}
	return s.matches.CancelGameMatches(tx, gameID)
}
