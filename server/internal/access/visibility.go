package access

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"highbeam/server/internal/apperror"
	"highbeam/server/internal/model"
)

// The conditions in this package are GORM expressions: pass one to Where, or as a ? argument of Raw.
// userIDColumn is SQL and must be a table-qualified constant, such as "posts.author_id".

// isInactiveSQL is a condition on the users alias inactive. It matches the predicate of users_inactive_idx.
const isInactiveSQL = "(inactive.suspended_at IS NOT NULL OR inactive.deleted_at IS NOT NULL)"

// IsActiveUser is true if the user in userIDColumn is neither suspended nor deleted.
func IsActiveUser(userIDColumn string) clause.Expr {
	return gorm.Expr(`NOT EXISTS (SELECT FROM users inactive WHERE inactive.id = ` + userIDColumn + ` AND ` + isInactiveSQL + `)`)
}

// IsVisibleUser is true if viewerID can see the user in userIDColumn, and so that user's content.
func IsVisibleUser(viewerID uuid.UUID, userIDColumn string) clause.Expr {
	return gorm.Expr("(? AND ?)", IsActiveUser(userIDColumn), IsUnblockedUser(viewerID, userIDColumn))
}

// GetVisibleUser returns the onboarded user userID, or ErrNotFound if viewerID cannot see that user.
func GetVisibleUser(tx *gorm.DB, viewerID, userID uuid.UUID) (model.User, error) {
	var user model.User
	result := tx.Where("users.id = ? AND users.onboarded_at IS NOT NULL", userID).
		Where(IsVisibleUser(viewerID, "users.id")).Find(&user)
	if result.Error != nil {
		return user, fmt.Errorf("find user %s: %w", userID, result.Error)
	}
	if result.RowsAffected == 0 {
		return user, apperror.ErrNotFound
	}
	return user, nil
}
