// Package report stores users' reports of content, with a snapshot, and resolves them for a moderator.
package report

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"highbeam/server/internal/access"
	"highbeam/server/internal/apperror"
	"highbeam/server/internal/clock"
	"highbeam/server/internal/model"
)

// Target describes one kind of reportable content.
type Target struct {
	// Label names the kind in the console, such as "Group post".
	Label string
	// Capture returns the snapshot of targetID, or ErrNotFound if viewer cannot see it.
	Capture func(tx *gorm.DB, viewer access.Viewer, targetID uuid.UUID, now time.Time) (model.ReportSnapshot, error)
	// Remove takes the content down, in a transaction from database.RunTransaction. It is nil if nothing can be removed.
	Remove func(tx *gorm.DB, targetID uuid.UUID) error
}

// Service owns the reports table.
type Service struct {
	db      *gorm.DB
	clock   clock.Clock
	targets map[model.ReportTargetType]Target
}

// NewService returns a Service that accepts only reports without a target, until RegisterTarget is called.
func NewService(db *gorm.DB, timeSource clock.Clock) *Service {
	targets := map[model.ReportTargetType]Target{model.ReportTargetOther: {Label: "General report"}}
	return &Service{db: db, clock: timeSource, targets: targets}
}

// RegisterTarget makes targetType reportable. Call it before the server starts.
func (s *Service) RegisterTarget(targetType model.ReportTargetType, target Target) {
	s.targets[targetType] = target
}

// GetTarget returns the registration of targetType, or the zero value if it has none.
func (s *Service) GetTarget(targetType model.ReportTargetType) Target {
	return s.targets[targetType]
}

// QuerySnapshot runs a query whose columns are named as the fields of model.ReportSnapshot.
// It returns ErrNotFound if the query has no row.
func QuerySnapshot(tx *gorm.DB, query string, arguments ...any) (model.ReportSnapshot, error) {
	var snapshot model.ReportSnapshot
	result := tx.Raw(query, arguments...).Scan(&snapshot)
	if result.Error != nil {
		return snapshot, fmt.Errorf("query report snapshot: %w", result.Error)
	}
	if result.RowsAffected == 0 {
		return snapshot, apperror.ErrNotFound
	}
	return snapshot, nil
}

// DeleteUserData deletes the reports by and about userID, and the parts of other reports that name or quote them.
func DeleteUserData(tx *gorm.DB, userID uuid.UUID) error {
	if err := tx.Delete(&model.Report{}, "reporter_id = ? OR owner_id = ?", userID, userID).Error; err != nil {
		return fmt.Errorf("delete reports of user %s: %w", userID, err)
	}
	err := tx.Model(&model.Report{}).Where("context_owner_id = ?", userID).
		Updates(map[string]any{"context": "", "context_owner_id": nil}).Error
	if err != nil {
		return fmt.Errorf("clear report context of user %s: %w", userID, err)
	}
	err = tx.Exec("UPDATE reports SET body = '', named_user_ids = NULL WHERE named_user_ids @> ARRAY[?::uuid]", userID).Error
	if err != nil {
		return fmt.Errorf("clear reports that name user %s: %w", userID, err)
	}
	return nil
}
