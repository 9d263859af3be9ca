package admin

import (
	"errors"
	"fmt"

	"github.com/gofiber/fiber/v3"
	"github.com/google/uuid"
	"gorm.io/gorm"

	"highbeam/server/internal/access"
	"highbeam/server/internal/apperror"
	"highbeam/server/internal/database"
	"highbeam/server/internal/model"
	"highbeam/server/internal/pagination"
	"highbeam/server/internal/profile"
	"highbeam/server/internal/text"
	"highbeam/server/internal/websession"
)

const maxDuplicateCount = 5

var licenceQueueCondition = "verification = 'pending' AND licence_photo_id IS NOT NULL AND " + access.IsActiveUser("driver_profiles.user_id").SQL

// duplicateLicenceSQL selects the other accounts that have the licence number of the driver_profiles row.
const duplicateLicenceSQL = `SELECT other.user_id FROM driver_profiles other WHERE other.user_id <> driver_profiles.user_id
	AND normalize_licence_number(other.licence_number) = normalize_licence_number(driver_profiles.licence_number)`

var licenceSection = section{
	Path: "/licences", Label: "Licences", Icon: "card-account-details-outline", Order: 10,
	QueueSQL: "SELECT user_id AS id, licence_submitted_at AS waiting_since FROM driver_profiles WHERE " + licenceQueueCondition,
	AuditLabels: map[string]string{
		"licence.approved": "Approved a licence", "licence.rejected": "Rejected a licence", "licence.photo_viewed": "Viewed a licence photo",
	},
}

var rejectionReasons = []string{
	"The photo is too blurred or dark to read.",
	"The details you entered don't match the photo.",
	"The licence in the photo has expired.",
	"The photo doesn't show a driving licence.",
	"This licence is already used by another account.",
}

type licenceRow struct {
	model.DriverProfile
	IsDuplicate bool
}

type licenceForm struct {
	Version int    `form:"version"`
	Reason  string `form:"reason" maxGraphemes:"100"`
	Note    string `form:"note" maxGraphemes:"300"`
}

type licenceReview struct {
	Licence    model.DriverProfile
	Driver     model.User
	Duplicates []model.User
	IsExpired  bool
	NextURL    string
	Reasons    []string
	Form       licenceForm
}

func (s *Console) registerLicences() {
	router := s.addSection(licenceSection)
	router.Get("", s.showLicenceQueue)
	router.Get("/:id", func(c fiber.Ctx) error { return s.renderLicence(c, licenceForm{}, nil) })
	router.Get("/:id/photo", s.sendLicencePhoto)
	router.Post("/:id/approve", s.approveLicence)
	router.Post("/:id/reject", s.rejectLicence)
}

func getLicenceKey(licence model.DriverProfile) pagination.TimeKey {
	return pagination.TimeKey{Time: licence.LicenceSubmittedAt, ID: licence.UserID}
}

func (s *Console) showLicenceQueue(c fiber.Ctx) error {
	params, err := readListParams(c)
	if err != nil {
		return err
	}
	content, err := loadList(s.getDB(c), params, listQuery[licenceRow]{
		Query:      s.getDB(c).Table("driver_profiles").Select("*, EXISTS (" + duplicateLicenceSQL + ") AS is_duplicate").Where(licenceQueueCondition),
		TimeColumn: "licence_submitted_at", IDColumn: "user_id", IsOldestFirst: true,
		GetKey:    func(row licenceRow) pagination.TimeKey { return getLicenceKey(row.DriverProfile) },
		GetUserID: func(row licenceRow) *uuid.UUID { return &row.UserID },
	})
	if err != nil {
		return err
	}
	return s.renderPage(c, page{Template: "licences", Title: licenceSection.Label, Content: content})
}

func (s *Console) getLicence(c fiber.Ctx) (model.DriverProfile, model.User, error) {
	var licence model.DriverProfile
	var driver model.User
	db, driverID := s.getDB(c), getPathID(c)
	err := errors.Join(db.Take(&licence, "user_id = ?", driverID).Error, db.Take(&driver, "id = ? AND deleted_at IS NULL", driverID).Error)
	return licence, driver, database.ReplaceNotFound(err, apperror.ErrNotFound)
}

func (s *Console) renderLicence(c fiber.Ctx, form licenceForm, formErrors map[string]string) error {
	licence, driver, err := s.getLicence(c)
	if err != nil {
		return err
	}
	content := licenceReview{
		Licence: licence, Driver: driver, Reasons: rejectionReasons, Form: form,
		IsExpired: licence.LicenceExpiry < model.GetDate(s.Clock.Now()),
	}
	err = s.getDB(c).Raw(`SELECT users.* FROM driver_profiles, users WHERE driver_profiles.user_id = ?
		AND users.id IN (`+duplicateLicenceSQL+`) ORDER BY users.created_at LIMIT ?`, driver.ID, maxDuplicateCount).Scan(&content.Duplicates).Error
	if err != nil {
		return fmt.Errorf("find duplicates of licence %s: %w", driver.ID, err)
	}
	if content.NextURL, err = s.findNextURL(c, licenceSection, getLicenceKey(licence)); err != nil {
		return err
	}
	return s.renderPage(c, page{Template: "licence", Title: "Licence review", Content: content, Errors: formErrors})
}

// sendLicencePhoto serves only the photo of the requested version, so that it matches the details beside it.
func (s *Console) sendLicencePhoto(c fiber.Ctx) error {
	licence, _, err := s.getLicence(c)
	if err != nil {
		return err
	}
	if licence.LicencePhotoID == nil || licence.LicenceVersion != fiber.Query[int](c, "version") {
		return apperror.ErrNotFound
	}
	content, err := s.Media.ReadForModerator(c.Context(), *licence.LicencePhotoID)
	if err != nil {
		return err
	}
	entry := model.AuditEntry{Action: "licence.photo_viewed", SubjectID: &licence.UserID}
	if err := createAuditEntry(s.getDB(c), s.getAdmin(c).ID, entry); err != nil {
		return err
	}
	return sendImage(c, content)
}

func (s *Console) approveLicence(c fiber.Ctx) error {
	var form licenceForm
	if _, err := websession.ReadForm(c, &form); err != nil {
		return err
	}
	return s.decideLicence(c, form, model.AuditEntry{Action: "licence.approved"}, "Approved", func(tx *gorm.DB) error {
		return s.Profiles.ApproveLicence(tx, getPathID(c), form.Version)
	})
}

func (s *Console) rejectLicence(c fiber.Ctx) error {
	var form licenceForm
	formErrors, err := websession.ReadForm(c, &form)
	if err != nil {
		return err
	}
	reason := text.Normalize(form.Reason + " " + form.Note)
	if reason == "" {
		formErrors["note"] = "Choose a reason or write one. The driver sees it."
	}
	if len(formErrors) > 0 {
		return s.renderLicence(c, form, formErrors)
	}
	return s.decideLicence(c, form, model.AuditEntry{Action: "licence.rejected", Detail: reason}, "Rejected", func(tx *gorm.DB) error {
		return s.Profiles.RejectLicence(tx, getPathID(c), form.Version, reason)
	})
}

func (s *Console) decideLicence(c fiber.Ctx, form licenceForm, entry model.AuditEntry, verb string, decide func(*gorm.DB) error) error {
	licence, driver, err := s.getLicence(c)
	if err != nil {
		return err
	}
	entry.SubjectID, entry.LinkPath = &driver.ID, licenceSection.getItemURL(driver.ID)
	switch err := s.runAction(c, entry, decide); {
	case errors.Is(err, profile.ErrStaleLicence):
		return s.renderLicence(c, form, map[string]string{
			pageErrorKey: "Your decision wasn't saved: this licence was edited or reviewed after you opened it. This is how it stands now.",
		})
	case err != nil:
		return err
	}
	return s.redirectToNext(c, licenceSection, getLicenceKey(licence), verb+" the licence of "+driver.DisplayName+".")
}
