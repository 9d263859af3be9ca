package access

import (
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// IsUnblockedPair is true if neither of the users in two columns blocks the other, or if either column is NULL.
// Both column names are SQL and must be table-qualified constants.
func IsUnblockedPair(firstColumn, secondColumn string) clause.Expr {
	return gorm.Expr(`(
		NOT EXISTS (SELECT FROM blocks WHERE blocker_id = ` + firstColumn + ` AND blocked_id = ` + secondColumn + `) AND
		NOT EXISTS (SELECT FROM blocks WHERE blocker_id = ` + secondColumn + ` AND blocked_id = ` + firstColumn + `))`)
}
