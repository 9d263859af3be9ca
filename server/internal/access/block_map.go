package access

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"highbeam/server/internal/model"
)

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
