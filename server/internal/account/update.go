package account

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"highbeam/server/internal/auth"
	"highbeam/server/internal/database"
	"highbeam/server/internal/model"
	"highbeam/server/internal/profile"
)

// UpdateAccount replaces the name, photo and city of userID, and returns the account.
func (s *Service) UpdateAccount(ctx context.Context, userID uuid.UUID, details profile.AccountDetails) (auth.CurrentUser, error) {
	err := database.RunTransaction(ctx, s.db, func(tx *gorm.DB) error {
		user := model.User{ID: userID}
		if err := profile.ApplyAccountDetails(tx, &user, details); err != nil {
			return err
		}
		return profile.SaveAccountDetails(tx, &user)
	})
	if err != nil {
		return auth.CurrentUser{}, err
	}
	return s.auth.GetCurrentUser(ctx, userID)
}
