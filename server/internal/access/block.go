package access

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"highbeam/server/internal/model"
)

// SelectBlockedUserIDs is a query of the users that userID blocks or is blocked by. A mutual block gives two rows.
func SelectBlockedUserIDs(userID uuid.UUID) clause.Expr {
	return gorm.Expr(`SELECT blocked_id AS id FROM blocks WHERE blocker_id = ?
		UNION ALL SELECT blocker_id FROM blocks WHERE blocked_id = ?`, userID, userID)
}

// IsUnblockedUser is true if neither viewerID nor the user in userIDColumn blocks the other.
func IsUnblockedUser(viewerID uuid.UUID, userIDColumn string) clause.Expr {
	return gorm.Expr(userIDColumn+" NOT IN (?)", SelectBlockedUserIDs(viewerID))
}

// IsUnblockedPair is true if neither of the users in two columns blocks the other, or if either column is NULL.
// Both column names are SQL and must be table-qualified constants.
func IsUnblockedPair(firstColumn, secondColumn string) clause.Expr {
	return gorm.Expr(`(
		NOT EXISTS (SELECT FROM blocks WHERE blocker_id = ` + firstColumn + ` AND blocked_id = ` + secondColumn + `) AND
		NOT EXISTS (SELECT FROM blocks WHERE blocker_id = ` + secondColumn + ` AND blocked_id = ` + firstColumn + `))`)
}

// IsBlockedByViewer is true if viewerID blocks the user in userIDColumn.
func IsBlockedByViewer(viewerID uuid.UUID, userIDColumn string) clause.Expr {
	return gorm.Expr(`EXISTS (SELECT FROM blocks WHERE blocker_id = ? AND blocked_id = `+userIDColumn+`)`, viewerID)
}

// ListBlockedUserIDs returns the users that userID blocks or is blocked by.
func ListBlockedUserIDs(tx *gorm.DB, userID uuid.UUID) ([]uuid.UUID, error) {
	var userIDs []uuid.UUID
	if err := tx.Raw("SELECT DISTINCT id FROM (?) blocked", SelectBlockedUserIDs(userID)).Scan(&userIDs).Error; err != nil {
		return nil, fmt.Errorf("list blocks of user %s: %w", userID, err)
	}
	return userIDs, nil
}

// MapBlockedUserIDs is ListBlockedUserIDs for each of userIDs, in one query.
func MapBlockedUserIDs(tx *gorm.DB, userIDs []uuid.UUID) (map[uuid.UUID][]uuid.UUID, error) {
	var blocks []model.Block
	if err := tx.Find(&blocks, "blocker_id IN ? OR blocked_id IN ?", userIDs, userIDs).Error; err != nil {
		return nil, fmt.Errorf("list blocks of %d users: %w", len(userIDs), err)
	}
	blockedByUser := map[uuid.UUID][]uuid.UUID{}
	for _, block := range blocks {
		blockedByUser[block.BlockerID] = append(blockedByUser[block.BlockerID], block.BlockedID)
		blockedByUser[block.BlockedID] = append(blockedByUser[block.BlockedID], block.BlockerID)
	}
	return blockedByUser, nil
}
