package access

import (
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"highbeam/server/internal/model"
)

// CanViewProfile is true if viewer can open the profile of the driver in driverIDColumn without its
// public link. An employer needs a visible card, an application to one of their jobs, or a connection.
func CanViewProfile(viewer Viewer, driverIDColumn string, now time.Time) clause.Expr {
	isVisible := IsVisibleUser(viewer.UserID, driverIDColumn)
	if viewer.Role != model.RoleEmployer {
		return isVisible
	}
	hasApplied := gorm.Expr(`EXISTS (SELECT FROM applications JOIN jobs ON jobs.id = applications.job_id
		WHERE applications.driver_id = `+driverIDColumn+` AND jobs.owner_id = ?)`, viewer.UserID)
	return gorm.Expr("(? AND (? OR ? OR ?))", isVisible,
		HasVisibleCard(viewer.UserID, driverIDColumn, now), hasApplied, IsConnectedUser(viewer.UserID, driverIDColumn))
}
