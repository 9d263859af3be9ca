package access

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// IsVisibleCard is true if the hire_me_cards row is active at now and employerID can see it.
func IsVisibleCard(employerID uuid.UUID, now time.Time) clause.Expr {
	return gorm.Expr(`(hire_me_cards.status = 'active' AND hire_me_cards.expires_at > ?
		AND hire_me_cards.driver_id NOT IN (SELECT driver_id FROM hidden_businesses WHERE owner_id = ?) AND ?)`,
		now, employerID, IsVisibleUser(employerID, "hire_me_cards.driver_id"))
}

// HasVisibleCard is true if the driver in driverIDColumn has a card that employerID can see at now.
func HasVisibleCard(employerID uuid.UUID, driverIDColumn string, now time.Time) clause.Expr {
	return gorm.Expr(`EXISTS (SELECT FROM hire_me_cards WHERE hire_me_cards.driver_id = `+driverIDColumn+` AND ?)`,
		IsVisibleCard(employerID, now))
}
