// Package shortlist keeps the drivers that an employer has starred, and the employer's notes on them.
package shortlist

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"highbeam/server/internal/access"
	"highbeam/server/internal/apperror"
	"highbeam/server/internal/clock"
	"highbeam/server/internal/database"
	"highbeam/server/internal/hireme"
	"highbeam/server/internal/model"
	"highbeam/server/internal/pagination"
	"highbeam/server/internal/summary"
)

const maxTotalCount = 1000

// ShortlistedDriver is one entry of a shortlist.
type ShortlistedDriver struct {
	Driver         summary.UserSummary       `json:"driver"`
	Listing        *hireme.HireMeCardListing `json:"listing,omitempty" doc:"Absent without a card that the employer can see"`
	Note           string                    `json:"note"`
	CanViewProfile bool                      `json:"canViewProfile"`
}

// ShortlistPage is one page of a shortlist.
type ShortlistPage struct {
	pagination.Page[ShortlistedDriver]
	TotalCount int `json:"totalCount" doc:"At most 1,000"`
}

type entryRow struct {
	model.User
	ShortlistedAt  time.Time
	Note           string
	CanViewProfile bool
}

// Service implements shortlists.
type Service struct {
	db    *gorm.DB
	clock clock.Clock
}

// NewService returns a Service.
func NewService(db *gorm.DB, timeSource clock.Clock) *Service {
	return &Service{db: db, clock: timeSource}
}

// ListDrivers returns the employer's shortlist, newest first.
func (s *Service) ListDrivers(ctx context.Context, employer access.Viewer, params pagination.Params) (ShortlistPage, error) {
	db, now := s.db.WithContext(ctx), s.clock.Now()
	entries := db.Table("shortlist_entries").Where("shortlist_entries.employer_id = ?", employer.UserID).
		Where(access.IsVisibleUser(employer.UserID, "shortlist_entries.driver_id")).Session(&gorm.Session{})
	query := entries.Joins("JOIN users ON users.id = shortlist_entries.driver_id").
		Joins("LEFT JOIN shortlist_notes USING (employer_id, driver_id)").
		Select("users.*, shortlist_entries.created_at AS shortlisted_at, coalesce(note, '') AS note, ? AS can_view_profile",
			access.CanViewProfile(employer, "users.id", now))
	rows, err := pagination.FindNewest(query, params, "shortlist_entries.created_at", "shortlist_entries.driver_id",
		func(row entryRow) pagination.TimeKey { return pagination.TimeKey{Time: row.ShortlistedAt, ID: row.ID} })
	if err != nil {
		return ShortlistPage{}, err
	}

	driverIDs := pagination.MapPage(rows, func(row entryRow) uuid.UUID { return row.ID }).Items
	listings, err := hireme.FindListings(db, employer, driverIDs, now)
	if err != nil {
		return ShortlistPage{}, err
	}
	page := ShortlistPage{Page: pagination.MapPage(rows, func(row entryRow) ShortlistedDriver {
		return ShortlistedDriver{Driver: summary.BuildUser(row.User, now), Listing: listings[row.ID], Note: row.Note, CanViewProfile: row.CanViewProfile}
	})}
	if err := db.Raw("SELECT count(*) FROM (?) entries", entries.Select("1").Limit(maxTotalCount)).Scan(&page.TotalCount).Error; err != nil {
		return page, fmt.Errorf("count shortlist of employer %s: %w", employer.UserID, err)
	}
	return page, nil
}

// AddDriver stars a driver whose profile the employer can open. It succeeds if the driver is already starred.
func (s *Service) AddDriver(ctx context.Context, employer access.Viewer, driverID uuid.UUID) error {
	db := s.db.WithContext(ctx)
	err := db.Where(access.CanViewProfile(employer, "driver_profiles.user_id", s.clock.Now())).
		Select("user_id").Take(&model.DriverProfile{}, "user_id = ?", driverID).Error
	if err != nil {
		return database.ReplaceNotFound(err, apperror.ErrNotFound)
	}
	return db.Clauses(clause.OnConflict{DoNothing: true}).Create(&model.ShortlistEntry{EmployerID: employer.UserID, DriverID: driverID}).Error
}

// RemoveDriver removes the star, if there is one, and keeps the note.
func (s *Service) RemoveDriver(ctx context.Context, employerID, driverID uuid.UUID) error {
	return s.db.WithContext(ctx).Delete(&model.ShortlistEntry{}, "employer_id = ? AND driver_id = ?", employerID, driverID).Error
}

// UpdateNote replaces the employer's note on a starred driver.
func (s *Service) UpdateNote(ctx context.Context, employerID, driverID uuid.UUID, note string) error {
	db := s.db.WithContext(ctx)
	if err := db.Take(&model.ShortlistEntry{}, "employer_id = ? AND driver_id = ?", employerID, driverID).Error; err != nil {
		return database.ReplaceNotFound(err, apperror.ErrNotFound)
	}
	return db.Clauses(clause.OnConflict{UpdateAll: true}).Create(&model.ShortlistNote{EmployerID: employerID, DriverID: driverID, Note: note}).Error
}

// IsShortlisted reports whether employerID has starred driverID.
func IsShortlisted(tx *gorm.DB, employerID, driverID uuid.UUID) (bool, error) {
	result := tx.Find(&model.ShortlistEntry{}, "employer_id = ? AND driver_id = ?", employerID, driverID)
	return result.RowsAffected > 0, result.Error
}

// DeleteUserData deletes the stars and notes that userID gave or received.
func DeleteUserData(tx *gorm.DB, userID uuid.UUID) error {
	for _, table := range []any{&model.ShortlistEntry{}, &model.ShortlistNote{}} {
		if err := tx.Delete(table, "employer_id = ? OR driver_id = ?", userID, userID).Error; err != nil {
			return fmt.Errorf("delete shortlist data of user %s: %w", userID, err)
		}
	}
	return nil
}
