// Package profile keeps a driver's CV and licence.
package profile

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"highbeam/server/internal/apperror"
	"highbeam/server/internal/licence"
	"highbeam/server/internal/media"
	"highbeam/server/internal/model"
	"highbeam/server/internal/text"
)

// LicenceInput is a licence as its holder enters it.
type LicenceInput struct {
	Classes []string   `json:"classes" minItems:"1" maxItems:"20" doc:"Codes of the licence catalogue, such as GB:CE"`
	Number  string     `json:"number" minGraphemes:"3" maxGraphemes:"40"`
	Expiry  model.Date `json:"expiry" format:"date"`
	PhotoID *uuid.UUID `json:"photoId,omitempty"`
}

// CreateProfile creates the profile of driverID with a licence that awaits review.
// Field errors are named licence.<field>. today is the date in the driver's city.
func CreateProfile(tx *gorm.DB, driverID uuid.UUID, input LicenceInput, today model.Date) error {
	classes, err := licence.NormalizeClasses("licence.classes", input.Classes)
	if err != nil {
		return err
	}
	if input.Expiry <= today {
		return apperror.NewField("licence.expiry", "date_in_past", "expiry must be a future date")
	}
	if err := media.CheckOwnership(tx, "licence.photoId", input.PhotoID, driverID, model.MediaLicence); err != nil {
		return err
	}
	err = tx.Create(&model.DriverProfile{
		UserID:         driverID,
		LicenceClasses: classes,
		LicenceNumber:  text.CollapseSpaces(text.ConvertDigitsToASCII(input.Number)),
		LicenceExpiry:  input.Expiry,
		LicencePhotoID: input.PhotoID,
		Verification:   model.VerificationPending,
	}).Error
	if err != nil {
		return fmt.Errorf("create profile of driver %s: %w", driverID, err)
	}
	return nil
}
