package auth

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"highbeam/server/internal/city"
	"highbeam/server/internal/model"
	"highbeam/server/internal/summary"
)

// CurrentUser is the signed-in user's own account.
type CurrentUser struct {
	ID          uuid.UUID  `json:"id"`
	Role        model.Role `json:"role"`
	DisplayName string     `json:"displayName"`
	PhotoURL    string     `json:"photoUrl,omitempty"`
	Country     string     `json:"country,omitempty"`
	City        *city.City `json:"city,omitempty"`
	IsOnboarded bool       `json:"isOnboarded"`
	IsVerified  bool       `json:"isVerified"`
	Email       *string    `json:"email,omitempty"`
	Phone       *string    `json:"phone,omitempty"`
}

// BuildCurrentUser returns the response that only user may receive.
func BuildCurrentUser(user model.User, now time.Time) CurrentUser {
	current := CurrentUser{
		ID:          user.ID,
		Role:        user.Role,
		DisplayName: user.DisplayName,
		PhotoURL:    summary.BuildThumbnailURL(user.PhotoID),
		Country:     user.Country,
		IsOnboarded: user.OnboardedAt != nil,
		IsVerified:  user.IsVerified(now),
		Email:       user.Email,
		Phone:       user.Phone,
	}
	if user.CityID != nil {
		current.City = new(city.Get(*user.CityID))
	}
	return current
}

// GetCurrentUser returns the account of userID.
func (s *Service) GetCurrentUser(ctx context.Context, userID uuid.UUID) (CurrentUser, error) {
	var user model.User
	if err := s.db.WithContext(ctx).Take(&user, "id = ?", userID).Error; err != nil {
		return CurrentUser{}, fmt.Errorf("get user %s: %w", userID, err)
	}
	return BuildCurrentUser(user, s.clock.Now()), nil
}
