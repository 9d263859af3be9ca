package business

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"highbeam/server/internal/apperror"
	"highbeam/server/internal/database"
)

// FollowPage adds the news of a page to the Feed of driverID. Following twice changes nothing.
func (s *Service) FollowPage(ctx context.Context, driverID, pageID uuid.UUID) error {
	db := s.db.WithContext(ctx)
	if _, err := s.getPageRow(db, driverID, pageID); err != nil {
		return err
	}
	err := db.Exec(`
		WITH inserted AS (
			INSERT INTO page_follows (user_id, page_id, created_at) VALUES (?, ?, ?) ON CONFLICT DO NOTHING RETURNING page_id)
		UPDATE business_pages SET follower_count = follower_count + 1 WHERE id IN (SELECT page_id FROM inserted)`,
		driverID, pageID, s.clock.Now()).Error
	if database.IsConstraintViolation(err, "page_follows_page_id_fkey") {
		return apperror.ErrNotFound
	}
	if err != nil {
		return fmt.Errorf("follow business page %s: %w", pageID, err)
	}
	return nil
}

// UnfollowPage undoes FollowPage. A page that driverID does not follow is not an error.
func (s *Service) UnfollowPage(ctx context.Context, driverID, pageID uuid.UUID) error {
	return deleteFollows(s.db.WithContext(ctx), gorm.Expr("user_id = ? AND page_id = ?", driverID, pageID))
}

// deleteFollows needs a condition that selects the follows of one user, so at most one for each page.
func deleteFollows(db *gorm.DB, condition clause.Expr) error {
	err := db.Exec(`
		WITH deleted AS (DELETE FROM page_follows WHERE ? RETURNING page_id)
		UPDATE business_pages SET follower_count = follower_count - 1 WHERE id IN (SELECT page_id FROM deleted)`, condition).Error
	if err != nil {
		return fmt.Errorf("delete page follows: %w", err)
	}
	return nil
}
