// Package seed fills an empty development database with fictional people, businesses and content.
package seed

import (
	"bytes"
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"highbeam/server/internal/app"
	"highbeam/server/internal/city"
	"highbeam/server/internal/model"
)

// seeder holds what earlier steps created, for later steps to refer to.
type seeder struct {
	app *app.App
	db  *gorm.DB
	now time.Time
	// users is keyed by display name, and pages by business name.
	users map[string]model.User
	pages map[string]model.BusinessPage
}

// Run seeds the database of application, or only updates the URL of Depot Dash if it already has a user.
func Run(ctx context.Context, application *app.App) error {
	s := &seeder{
		app:   application,
		db:    application.DB.WithContext(ctx),
		now:   application.Clock.Now(),
		users: map[string]model.User{},
		pages: map[string]model.BusinessPage{},
	}
	var userCount int64
	if err := s.db.Model(&model.User{}).Count(&userCount).Error; err != nil {
		return err
	}
	if userCount > 0 {
		return publishDepotDash(ctx, application)
	}
	steps := []func(context.Context) error{
		s.seedDrivers,
		s.seedEmployers,
		s.seedProfiles,
		s.seedDirectory,
		s.seedJobs,
		s.seedMessaging,
		s.seedGroups,
		s.seedCalls,
		s.seedGames,
		s.seedSupport,
		s.seedNotifications,
	}
	for _, runStep := range steps {
		if err := runStep(ctx); err != nil {
			return err
		}
	}
	return nil
}

// DescribeLogins returns the test logins, for the terminal.
func DescribeLogins(publicURL string) string {
	return fmt.Sprintf(`
Test logins (the code appears in this log, and at %[1]s/dev/outbox?to=<address>):
  Driver    driver@example.com
  Employer  employer@example.com
  Admin     admin@example.com at %[1]s/admin (authenticator code: %[1]s/dev/totp)
  Developer developer@example.com at %[1]s/developers

`, publicURL)
}

// getCity returns the best match for name in country. It panics on a name that the catalogue lacks.
func getCity(name, country string) city.City {
	return city.Search(name, country, 1)[0]
}

// getDate returns the date dayCount days from now.
func (s *seeder) getDate(dayCount int) model.Date {
	return model.GetDate(s.now).AddDays(dayCount)
}

func (s *seeder) storeImage(ctx context.Context, ownerID uuid.UUID, purpose model.MediaPurpose, content []byte) (*uuid.UUID, error) {
	stored, err := s.app.Media.Store(ctx, ownerID, purpose, bytes.NewReader(content))
	if err != nil {
		return nil, fmt.Errorf("store %s image: %w", purpose, err)
	}
	return &stored.ID, nil
}
