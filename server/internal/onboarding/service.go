// Package onboarding turns a new account into a driver with a licence or an employer with a page.
package onboarding

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"highbeam/server/internal/apperror"
	"highbeam/server/internal/auth"
	"highbeam/server/internal/business"
	"highbeam/server/internal/city"
	"highbeam/server/internal/clock"
	"highbeam/server/internal/database"
	"highbeam/server/internal/model"
	"highbeam/server/internal/profile"
	"highbeam/server/internal/text"
)

// Service implements onboarding.
type Service struct {
	db    *gorm.DB
	clock clock.Clock
}

// NewService returns a Service.
func NewService(db *gorm.DB, timeSource clock.Clock) *Service {
	return &Service{db: db, clock: timeSource}
}

// CompleteDriver stores the driver's details and a licence that awaits review.
func (s *Service) CompleteDriver(ctx context.Context, userID uuid.UUID, request DriverOnboardingRequest) (auth.CurrentUser, error) {
	return s.completeAccount(ctx, userID, model.RoleDriver, request.AccountInput, func(tx *gorm.DB) error {
		today := city.Get(request.CityID).GetDate(s.clock.Now())
		return profile.CreateProfile(tx, userID, request.YearsExperience, request.Licence, today)
	})
}

// CompleteEmployer stores the employer's details and first business page.
func (s *Service) CompleteEmployer(ctx context.Context, userID uuid.UUID, request EmployerOnboardingRequest) (auth.CurrentUser, error) {
	return s.completeAccount(ctx, userID, model.RoleEmployer, request.AccountInput, func(tx *gorm.DB) error {
		return business.CreatePage(tx, &model.BusinessPage{
			ID:       model.NewID(),
			OwnerID:  userID,
			Name:     text.CollapseSpaces(request.CompanyName),
			Category: request.Category,
			LogoID:   request.LogoID,
			CityID:   request.CityID,
		})
	})
}

// completeAccount changes nothing for a user who is already onboarded, so that a retry succeeds.
func (s *Service) completeAccount(
	ctx context.Context, userID uuid.UUID, role model.Role, input AccountInput, createRoleData func(tx *gorm.DB) error,
) (auth.CurrentUser, error) {
	var user model.User
	err := database.RunTransaction(ctx, s.db, func(tx *gorm.DB) error {
		if err := tx.Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate}).Take(&user, "id = ?", userID).Error; err != nil {
			return fmt.Errorf("lock user %s: %w", userID, err)
		}
		if user.Role != role {
			return apperror.ErrForbidden
		}
		if user.OnboardedAt != nil {
			return nil
		}
		if err := s.saveAccount(tx, &user, input); err != nil {
			return err
		}
		return createRoleData(tx)
	})
	return auth.BuildCurrentUser(user, s.clock.Now()), err
}

func (s *Service) saveAccount(tx *gorm.DB, user *model.User, input AccountInput) error {
	if !input.HasAcceptedTerms {
		return apperror.NewField("hasAcceptedTerms", "required", "hasAcceptedTerms must be true")
	}
	if err := profile.ApplyAccountDetails(tx, user, input.AccountDetails); err != nil {
		return err
	}
	now := s.clock.Now()
	user.TermsAcceptedAt, user.OnboardedAt = &now, &now
	if err := tx.Save(user).Error; err != nil {
		return fmt.Errorf("save user %s: %w", user.ID, err)
	}
	return nil
}
