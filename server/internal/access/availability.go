package access

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"highbeam/server/internal/model"
)

// GetVisibleAvailability returns the availability that employerID can see in profile. A start date
// reveals a job search, so it reads as unset for an employer from whom the driver hides.
func GetVisibleAvailability(tx *gorm.DB, employerID uuid.UUID, profile model.DriverProfile) (model.Availability, error) {
	// This value stays, because its disappearance would tell the employer about the hiding.
	if profile.Availability == model.AvailabilityNotLooking {
		return profile.Availability, nil
	}
	hidden := tx.Limit(1).Find(&model.HiddenBusiness{}, "owner_id = ? AND driver_id = ?", employerID, profile.UserID)
	if hidden.Error != nil {
		return "", fmt.Errorf("find hidden businesses of driver %s: %w", profile.UserID, hidden.Error)
	}
	if hidden.RowsAffected > 0 {
		return "", nil
	}
	return profile.Availability, nil
}
