package seed

import (
	"fmt"
	"strings"

	"github.com/google/uuid"

	"highbeam/server/internal/city"
	"highbeam/server/internal/model"
)

var testLogins = map[string]string{"Amara Okafor": "driver@example.com", "Helen Marsh": "employer@example.com"}

// createUser creates an onboarded user. Everyone but the test logins signs in as <first name>@example.com.
func (s *seeder) createUser(name string, role model.Role, homeCity city.City) (model.User, error) {
	email, isTestLogin := testLogins[name]
	if !isTestLogin {
		email = strings.ToLower(strings.Fields(name)[0]) + "@example.com"
	}
	joinedAt := s.now.AddDate(0, 0, len(s.users)-28)
	user := model.User{
		ID: model.NewID(), AuthID: uuid.New(), Role: role, Email: &email, DisplayName: name,
		Country: homeCity.Country, CityID: &homeCity.ID,
		CreatedAt: joinedAt, TermsAcceptedAt: &joinedAt, OnboardedAt: &joinedAt,
	}
	if err := s.db.Create(&user).Error; err != nil {
		return user, fmt.Errorf("create user %s: %w", name, err)
	}
	s.users[name] = user
	return user, nil
}
