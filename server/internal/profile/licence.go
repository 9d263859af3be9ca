package profile

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/danielgtaylor/huma/v2"
	"github.com/google/uuid"
	"gorm.io/gorm"

	"highbeam/server/internal/access"
	"highbeam/server/internal/apperror"
	"highbeam/server/internal/licence"
	"highbeam/server/internal/media"
	"highbeam/server/internal/model"
	"highbeam/server/internal/summary"
	"highbeam/server/internal/text"
)

// LicenceStatus is the verification state, refined by the photo and the expiry date.
type LicenceStatus string

// Schema implements huma.SchemaProvider.
func (LicenceStatus) Schema(registry huma.Registry) *huma.Schema {
	return model.BuildEnumSchema(registry, "LicenceStatus", "photo_required", "pending", "verified", "rejected", "expired")
}

// LicenceInput is a licence as its holder enters it.
type LicenceInput struct {
	Classes []string   `json:"classes" minItems:"1" maxItems:"20" doc:"Codes of the licence catalogue, such as GB:CE"`
	Number  string     `json:"number" minGraphemes:"3" maxGraphemes:"40"`
	Expiry  model.Date `json:"expiry" format:"date"`
	PhotoID *uuid.UUID `json:"photoId,omitempty"`
}

// UpdateLicenceRequest replaces a driver's licence.
type UpdateLicenceRequest struct {
	Licence LicenceInput `json:"licence"`
}

// OwnLicence is a licence as its holder sees it.
type OwnLicence struct {
	Classes         []licence.LicenceClass `json:"classes"`
	Number          string                 `json:"number"`
	Expiry          model.Date             `json:"expiry" format:"date"`
	PhotoURL        string                 `json:"photoUrl,omitempty"`
	Status          LicenceStatus          `json:"status"`
	RejectionReason string                 `json:"rejectionReason,omitempty"`
	SubmittedAt     time.Time              `json:"submittedAt"`
}

// CreateProfile creates the profile of driverID with a licence that awaits review.
// Field errors are named licence.<field>. today is the date in the driver's city.
func CreateProfile(tx *gorm.DB, driverID uuid.UUID, yearsExperience int, input LicenceInput, today model.Date) error {
	profile := model.DriverProfile{UserID: driverID, YearsExperience: yearsExperience}
	if err := applyLicence(tx, &profile, input, today); err != nil {
		return err
	}
	if err := tx.Create(&profile).Error; err != nil {
		return fmt.Errorf("create profile of driver %s: %w", driverID, err)
	}
	return nil
}

// GetLicence returns the driver's own licence.
func (s *Service) GetLicence(ctx context.Context, driverID uuid.UUID) (OwnLicence, error) {
	var profile model.DriverProfile
	if err := s.db.WithContext(ctx).Take(&profile, "user_id = ?", driverID).Error; err != nil {
		return OwnLicence{}, fmt.Errorf("get profile of driver %s: %w", driverID, err)
	}
	ownLicence := OwnLicence{
		Classes:     licence.DescribeClasses(profile.LicenceClasses),
		Number:      profile.LicenceNumber,
		Expiry:      profile.LicenceExpiry,
		PhotoURL:    summary.BuildImageURL(profile.LicencePhotoID),
		Status:      getLicenceStatus(profile, s.clock.Now()),
		SubmittedAt: profile.LicenceSubmittedAt,
	}
	if profile.Verification == model.VerificationRejected {
		ownLicence.RejectionReason = profile.RejectionReason
	}
	return ownLicence, nil
}

// UpdateLicence submits the licence for review and removes the badge.
// An unchanged licence keeps its state, unless it was rejected.
// From a rejection until the next approval, it needs a photo, because only a licence with a photo is reviewed.
func (s *Service) UpdateLicence(ctx context.Context, driver access.Viewer, input LicenceInput) error {
	return s.runLocked(ctx, driver.UserID, func(tx *gorm.DB, previous model.DriverProfile) error {
		if previous.RejectionReason != "" && input.PhotoID == nil {
			return apperror.NewField("licence.photoId", "licence_photo_required", "photoId is required after a rejection")
		}
		profile := previous
		if err := applyLicence(tx, &profile, input, s.getLocalDate(driver.CityID)); err != nil {
			return err
		}
		if previous.Verification != model.VerificationRejected && hasSameLicence(previous, profile) {
			return nil
		}
		profile.LicenceVersion, profile.LicenceSubmittedAt = previous.LicenceVersion+1, s.clock.Now()
		if profile.LicenceExpiry != previous.LicenceExpiry {
			profile.LicenceReminderDays = nil
		}
		if err := tx.Save(&profile).Error; err != nil {
			return fmt.Errorf("save licence of driver %s: %w", driver.UserID, err)
		}
		return updateUserColumns(tx, driver.UserID, map[string]any{"verified_until": nil})
	})
}

// applyLicence validates input and writes it to profile as a licence that awaits review.
func applyLicence(tx *gorm.DB, profile *model.DriverProfile, input LicenceInput, today model.Date) error {
	classes, err := licence.NormalizeClasses("licence.classes", input.Classes)
	if err != nil {
		return err
	}
	if input.Expiry <= today {
		return apperror.NewField("licence.expiry", "date_in_past", "expiry must be a future date")
	}
	if err := media.CheckOwnership(tx, "licence.photoId", input.PhotoID, profile.UserID, model.MediaLicence); err != nil {
		return err
	}
	profile.LicenceClasses, profile.ExpandedClasses = classes, licence.ExpandClasses(classes)
	profile.LicenceNumber = text.CollapseSpaces(text.ConvertDigitsToASCII(input.Number))
	profile.LicenceExpiry, profile.LicencePhotoID = input.Expiry, input.PhotoID
	profile.Verification = model.VerificationPending
	return nil
}

func hasSameLicence(first, second model.DriverProfile) bool {
	return first.LicenceNumber == second.LicenceNumber && first.LicenceExpiry == second.LicenceExpiry &&
		summary.BuildImageURL(first.LicencePhotoID) == summary.BuildImageURL(second.LicencePhotoID) &&
		slices.Equal(slices.Sorted(slices.Values(first.LicenceClasses)), slices.Sorted(slices.Values(second.LicenceClasses)))
}

func getLicenceStatus(profile model.DriverProfile, now time.Time) LicenceStatus {
	switch {
	case profile.Verification == model.VerificationRejected:
		return "rejected"
	case profile.LicenceExpiry < model.GetDate(now):
		return "expired"
	case profile.Verification == model.VerificationVerified:
		return "verified"
	case profile.LicencePhotoID == nil:
		return "photo_required"
	}
	return "pending"
}
