package report

import (
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"highbeam/server/internal/apperror"
	"highbeam/server/internal/database"
	"highbeam/server/internal/model"
)

// Errors of a moderator's decision.
var (
	ErrAlreadyResolved = apperror.New(apperror.Conflict, "already_resolved", "the report is not open")
	errNotRemovable    = apperror.New(apperror.Conflict, "not_removable", "the report's target type has no content to remove")
)

// RemoveContent takes down the target of report. Content that is already gone is not an error.
func (s *Service) RemoveContent(tx *gorm.DB, report model.Report) error {
	remove := s.targets[report.TargetType].Remove
	if remove == nil {
		return errNotRemovable
	}
	if err := remove(tx, *report.TargetID); err != nil && !errors.Is(err, apperror.ErrNotFound) {
		return fmt.Errorf("remove %s %s: %w", report.TargetType, report.TargetID, err)
	}
	return nil
}

// ResolveReport gives an open report its final status, or returns ErrAlreadyResolved.
// Any status but dismissed also resolves the other open reports of the same target.
func (s *Service) ResolveReport(tx *gorm.DB, report model.Report, status model.ReportStatus) error {
	// Two decisions on reports of one target would otherwise lock their rows in opposite orders.
	if err := database.LockKey(tx, fmt.Sprint("report-target:", report.TargetID)); err != nil {
		return err
	}
	var resolvedIDs []uuid.UUID
	err := tx.Raw(`UPDATE reports SET status = ?, resolved_at = ?
		WHERE status = 'open' AND (id = ? OR (? AND target_id = ? AND target_type = ?))
			AND EXISTS (SELECT FROM reports WHERE id = ? AND status = 'open') RETURNING id`,
		status, s.clock.Now(), report.ID, status != model.ReportDismissed, report.TargetID, report.TargetType, report.ID,
	).Scan(&resolvedIDs).Error
	if err != nil {
		return fmt.Errorf("resolve report %s: %w", report.ID, err)
	}
	if len(resolvedIDs) == 0 {
		return ErrAlreadyResolved
	}
	return nil
}
