package game

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"highbeam/server/internal/access"
	"highbeam/server/internal/model"
	"highbeam/server/internal/report"
)

// BuildReportTarget lets a driver report an approved game, and a moderator remove it.
func (s *Service) BuildReportTarget() report.Target {
	return report.Target{
		Label: "Game",
		Capture: func(tx *gorm.DB, viewer access.Viewer, gameID uuid.UUID, _ time.Time) (model.ReportSnapshot, error) {
			return report.QuerySnapshot(tx, `
				SELECT title, description AS body, cover_id AS image_id, 'Hosted at ' || url AS context
				FROM games WHERE id = ? AND status = ? AND ?`, gameID, model.GameApproved, viewer.Role == model.RoleDriver)
		},
		Remove: func(tx *gorm.DB, gameID uuid.UUID) error {
			return s.RemoveGame(tx, gameID, "A moderator removed this game after a driver reported it.")
		},
	}
}
