package profile

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"highbeam/server/internal/access"
	"highbeam/server/internal/apperror"
	"highbeam/server/internal/city"
	"highbeam/server/internal/database"
	"highbeam/server/internal/hireme"
	"highbeam/server/internal/licence"
	"highbeam/server/internal/model"
	"highbeam/server/internal/shortlist"
	"highbeam/server/internal/summary"
)

const driverIDColumn = "driver_profiles.user_id"

// profileRows holds every row that a profile is built from.
type profileRows struct {
	user        model.User
	profile     model.DriverProfile
	workEntries []model.WorkEntry
}

// GetOwnProfile returns the driver's profile with its private parts.
func (s *Service) GetOwnProfile(ctx context.Context, driverID uuid.UUID) (OwnProfile, error) {
	db, now := s.db.WithContext(ctx), s.clock.Now()
	rows, err := loadRows(db, "user_id = ?", driverID)
	if err != nil {
		return OwnProfile{}, err
	}
	card, err := hireme.FindActiveCard(db, driverID, now)
	return OwnProfile{
		ProfileDetails: rows.buildDetails(now),
		Availability:   rows.profile.Availability,
		LicenceStatus:  getLicenceStatus(rows.profile, now),
		Card:           card,
		PublicURL:      s.buildPublicURL(rows.profile.PublicSlug),
		Completeness:   rows.computeCompleteness(),
	}, err
}

// GetDriverProfile returns what viewer can see of driverID without the public link.
func (s *Service) GetDriverProfile(ctx context.Context, viewer access.Viewer, driverID uuid.UUID) (DriverProfile, error) {
	db, now := s.db.WithContext(ctx), s.clock.Now()
	rows, err := loadRows(db, "user_id = ? AND ?", driverID, access.CanViewProfile(viewer, driverIDColumn, now))
	if err != nil {
		return DriverProfile{}, err
	}
	profile := DriverProfile{ProfileDetails: rows.buildDetails(now)}
	if viewer.Role != model.RoleEmployer {
		return profile, nil
	}
	profile.CanShortlist = true
	if profile.Availability, err = access.GetVisibleAvailability(db, viewer.UserID, rows.profile); err != nil {
		return profile, err
	}
	if profile.Card, err = hireme.OpenCard(db, viewer.UserID, driverID, now); err != nil {
		return profile, err
	}
	profile.IsShortlisted, err = shortlist.IsShortlisted(db, viewer.UserID, driverID)
	return profile, err
}

// GetLinkedProfile returns the profile whose public link has slug. viewerID is uuid.Nil for a signed-out viewer.
func (s *Service) GetLinkedProfile(ctx context.Context, viewerID uuid.UUID, slug string) (ProfileDetails, error) {
	if !slugPattern.MatchString(slug) {
		return ProfileDetails{}, apperror.ErrNotFound
	}
	rows, err := loadRows(s.db.WithContext(ctx), "public_slug = lower(?) AND ?", slug, access.IsVisibleUser(viewerID, driverIDColumn))
	if err != nil {
		return ProfileDetails{}, err
	}
	return rows.buildDetails(s.clock.Now()), nil
}

// loadRows loads the profile that matches the SQL condition, or returns ErrNotFound.
func loadRows(db *gorm.DB, condition string, arguments ...any) (profileRows, error) {
	var rows profileRows
	if err := db.Where(condition, arguments...).Take(&rows.profile).Error; err != nil {
		return rows, database.ReplaceNotFound(err, apperror.ErrNotFound)
	}
	driverID := rows.profile.UserID
	if err := db.Take(&rows.user, "id = ?", driverID).Error; err != nil {
		return rows, fmt.Errorf("get user %s: %w", driverID, err)
	}
	err := db.Order("end_date DESC NULLS FIRST, start_date DESC, id").Find(&rows.workEntries, "user_id = ?", driverID).Error
	if err != nil {
		return rows, fmt.Errorf("list work entries of driver %s: %w", driverID, err)
	}
	return rows, nil
}

func (r profileRows) buildDetails(now time.Time) ProfileDetails {
	details := ProfileDetails{
		Driver:          summary.BuildUser(r.user, now),
		City:            city.Get(*r.user.CityID),
		Headline:        r.profile.Headline,
		YearsExperience: r.profile.YearsExperience,
		LicenceClasses:  licence.DescribeClasses(r.profile.LicenceClasses),
		Credentials:     licence.DescribeCredentials(r.profile.Credentials),
		Skills:          r.profile.Skills,
		Languages:       r.profile.Languages,
	}
	for _, vehicleType := range r.profile.VehicleTypes {
		details.VehicleTypes = append(details.VehicleTypes, model.VehicleType(vehicleType))
	}
	for _, entry := range r.workEntries {
		details.WorkHistory = append(details.WorkHistory, WorkEntry{ID: entry.ID, WorkEntryRequest: WorkEntryRequest{
			EmployerName: entry.EmployerName, Role: entry.Role, From: entry.StartDate, To: entry.EndDate, Description: entry.Description,
		}})
	}
	return details
}
