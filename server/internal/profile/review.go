package profile

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"highbeam/server/internal/apperror"
	"highbeam/server/internal/hireme"
	"highbeam/server/internal/model"
	"highbeam/server/internal/notification"
	"highbeam/server/internal/text"
)

const licenceLinkPath = "/profile/licence"

// Errors of a licence review.
var (
	ErrStaleLicence         = apperror.New(apperror.Conflict, "stale_licence", "the licence was edited or reviewed after licenceVersion was read")
	ErrLicencePhotoRequired = apperror.New(apperror.Conflict, "licence_photo_required", "a licence without a photo cannot be approved")
)

// ApproveLicence verifies the pending licence of driverID and gives the badge until it expires.
// tx must come from database.RunTransaction.
func (s *Service) ApproveLicence(tx *gorm.DB, driverID uuid.UUID, licenceVersion int) error {
	profile, err := lockPendingLicence(tx, driverID, licenceVersion)
	if err != nil {
		return err
	}
	if profile.LicencePhotoID == nil {
		return ErrLicencePhotoRequired
	}
	err = updateProfileColumns(tx, driverID, map[string]any{"verification": model.VerificationVerified, "rejection_reason": ""})
	if err != nil {
		return err
	}
	if err := updateUserColumns(tx, driverID, map[string]any{"verified_until": profile.LicenceExpiry}); err != nil {
		return err
	}
	return s.notifyReview(tx, profile, "Your licence is verified", "Your profile now shows the verified badge.")
}

// RejectLicence rejects the pending licence of driverID and withdraws the active card. The driver sees reason.
// tx must come from database.RunTransaction.
func (s *Service) RejectLicence(tx *gorm.DB, driverID uuid.UUID, licenceVersion int, reason string) error {
	if reason = text.Normalize(reason); reason == "" {
		return apperror.NewField("reason", "required", "reason is empty")
	}
	profile, err := lockPendingLicence(tx, driverID, licenceVersion)
	if err != nil {
		return err
	}
	err = updateProfileColumns(tx, driverID, map[string]any{"verification": model.VerificationRejected, "rejection_reason": reason})
	if err != nil {
		return err
	}
	if err := hireme.WithdrawActiveCard(tx, driverID, s.clock.Now()); err != nil {
		return err
	}
	return s.notifyReview(tx, profile, "We couldn't verify your licence", "See why, and send it again.")
}

func lockPendingLicence(tx *gorm.DB, driverID uuid.UUID, licenceVersion int) (model.DriverProfile, error) {
	profile, err := hireme.LockProfile(tx, driverID)
	if err == nil && (profile.LicenceVersion != licenceVersion || profile.Verification != model.VerificationPending) {
		return profile, ErrStaleLicence
	}
	return profile, err
}

func (s *Service) notifyReview(tx *gorm.DB, profile model.DriverProfile, title, body string) error {
	return s.notifications.Create(tx, notification.Input{
		UserID: profile.UserID, Category: model.NotificationVerification, Title: title, Body: body, LinkPath: licenceLinkPath,
		DedupeKey: fmt.Sprintf("licence_review:%s:%d", profile.UserID, profile.LicenceVersion),
	})
}
