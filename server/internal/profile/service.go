// Package profile keeps a driver's CV and licence.
package profile

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/lib/pq"
	"gorm.io/gorm"

	"highbeam/server/internal/city"
	"highbeam/server/internal/clock"
	"highbeam/server/internal/database"
	"highbeam/server/internal/hireme"
	"highbeam/server/internal/licence"
	"highbeam/server/internal/media"
	"highbeam/server/internal/model"
	"highbeam/server/internal/notification"
	"highbeam/server/internal/text"
)

// Service implements profiles, licences and public links.
type Service struct {
	db            *gorm.DB
	clock         clock.Clock
	media         *media.Service
	notifications *notification.Service
	publicOrigin  string
}

// NewService returns a Service whose public links start with publicOrigin.
func NewService(db *gorm.DB, timeSource clock.Clock, images *media.Service, notifications *notification.Service, publicOrigin string) *Service {
	return &Service{db: db, clock: timeSource, media: images, notifications: notifications, publicOrigin: publicOrigin}
}

// UpdateProfile replaces the driver's name, photo, city and profile fields.
func (s *Service) UpdateProfile(ctx context.Context, driverID uuid.UUID, request UpdateProfileRequest) error {
	credentials, err := licence.NormalizeCredentials("credentials", request.Credentials)
	if err != nil {
		return err
	}
	return database.RunTransaction(ctx, s.db, func(tx *gorm.DB) error {
		user := model.User{ID: driverID}
		if err := ApplyAccountDetails(tx, &user, request.AccountDetails); err != nil {
			return err
		}
		err := updateProfileColumns(tx, driverID, map[string]any{
			"headline":         text.CollapseSpaces(request.Headline),
			"years_experience": request.YearsExperience,
			"availability":     request.Availability,
			"vehicle_types":    normalizeList(request.VehicleTypes),
			"credentials":      pq.StringArray(credentials),
			"skills":           normalizeList(request.Skills),
			"languages":        normalizeList(request.Languages),
		})
		if err != nil {
			return err
		}
		return SaveAccountDetails(tx, &user)
	})
}

// DeleteUserData deletes the profile, licence, public link and work history of userID.
func DeleteUserData(tx *gorm.DB, userID uuid.UUID) error {
	for _, table := range []any{&model.DriverProfile{}, &model.WorkEntry{}} {
		if err := tx.Delete(table, "user_id = ?", userID).Error; err != nil {
			return fmt.Errorf("delete profile data of user %s: %w", userID, err)
		}
	}
	return updateUserColumns(tx, userID, map[string]any{"verified_until": nil})
}

// runLocked runs body in a transaction that holds the lock on the profile of driverID.
func (s *Service) runLocked(ctx context.Context, driverID uuid.UUID, body func(tx *gorm.DB, profile model.DriverProfile) error) error {
	return database.RunTransaction(ctx, s.db, func(tx *gorm.DB) error {
		profile, err := hireme.LockProfile(tx, driverID)
		if err != nil {
			return err
		}
		return body(tx, profile)
	})
}

// getLocalDate returns today's date in the city cityID.
func (s *Service) getLocalDate(cityID int32) model.Date {
	return city.Get(cityID).GetDate(s.clock.Now())
}

func updateProfileColumns(tx *gorm.DB, driverID uuid.UUID, columns map[string]any) error {
	if err := tx.Model(&model.DriverProfile{UserID: driverID}).Updates(columns).Error; err != nil {
		return fmt.Errorf("update profile of driver %s: %w", driverID, err)
	}
	return nil
}

func updateUserColumns(tx *gorm.DB, userID uuid.UUID, columns map[string]any) error {
	if err := tx.Model(&model.User{ID: userID}).Updates(columns).Error; err != nil {
		return fmt.Errorf("update user %s: %w", userID, err)
	}
	return nil
}

// normalizeList collapses the spaces of each value and drops the values that repeat in any letter case.
func normalizeList[Value ~string](values []Value) pq.StringArray {
	normalized, isSeen := pq.StringArray{}, map[string]bool{}
	for _, value := range values {
		if key := text.FoldCase(string(value)); !isSeen[key] {
			isSeen[key] = true
			normalized = append(normalized, text.CollapseSpaces(string(value)))
		}
	}
	return normalized
}
