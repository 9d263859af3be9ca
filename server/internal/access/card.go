package access

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// IsVisibleCard is true if the hire_me_cards row is active at now and employerID can see it.
func IsVisibleCard(employerID uuid.UUID, now time.Time) clause.Expr {
	return gorm.Expr("(hire_me_cards.status = 'active' AND ?)", IsVisibleActiveCard(employerID, "hire_me_cards", now))
}

// IsVisibleActiveCard is IsVisibleCard for a row of table, whose card is known to have the status active.
// table is SQL and must be a constant.
func IsVisibleActiveCard(employerID uuid.UUID, table string, now time.Time) clause.Expr {
	return gorm.Expr(`(`+table+`.expires_at > ?
		AND `+table+`.driver_id NOT IN (SELECT driver_id FROM hidden_businesses WHERE owner_id = ?) AND ?)`,
		now, employerID, IsVisibleUser(employerID, table+".driver_id"))
}

// HasVisibleCard is true if the driver in driverIDColumn has a card that employerID can see at now.
func HasVisibleCard(employerID uuid.UUID, driverIDColumn string, now time.Time) clause.Expr {
	return gorm.Expr(`EXISTS (SELECT FROM hire_me_cards WHERE hire_me_cards.driver_id = `+driverIDColumn+` AND ?)`,
		IsVisibleCard(employerID, now))
}
