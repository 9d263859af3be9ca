// Package business keeps employers' business pages, their news and their followers.
package business

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"highbeam/server/internal/apperror"
	"highbeam/server/internal/clock"
	"highbeam/server/internal/model"
)

// Service implements the directory.
type Service struct {
	db        *gorm.DB
	clock     clock.Clock
	publicURL string
}

// NewService returns a Service. publicURL is the origin of shared links.
func NewService(db *gorm.DB, timeSource clock.Clock, publicURL string) *Service {
	return &Service{db: db, clock: timeSource, publicURL: publicURL}
}

// DeleteUserData removes the follows, news and pages of userID. A page that has jobs keeps
// only its name and city, because drivers' applications refer to it; nobody can open it.
func DeleteUserData(tx *gorm.DB, userID uuid.UUID) error {
	if err := deleteFollows(tx, gorm.Expr("user_id = ?", userID)); err != nil {
		return err
	}
	statements := []string{
		"DELETE FROM business_pages WHERE owner_id = ? AND NOT EXISTS (SELECT FROM jobs WHERE page_id = business_pages.id)",
		"DELETE FROM news_posts WHERE page_id IN (SELECT id FROM business_pages WHERE owner_id = ?)",
		"DELETE FROM page_follows WHERE page_id IN (SELECT id FROM business_pages WHERE owner_id = ?)",
		`UPDATE business_pages SET description = '', website = '', logo_id = NULL, verified_at = NULL, follower_count = 0
			WHERE owner_id = ?`,
	}
	for _, statement := range statements {
		if err := tx.Exec(statement, userID).Error; err != nil {
			return fmt.Errorf("delete business pages of user %s: %w", userID, err)
		}
	}
	return nil
}

// RemovePage deletes a page for a moderator, with its news, jobs and applications.
func RemovePage(tx *gorm.DB, pageID uuid.UUID) error {
	if err := tx.Delete(&model.BusinessPage{}, "id = ?", pageID).Error; err != nil {
		return fmt.Errorf("delete business page %s: %w", pageID, err)
	}
	return nil
}

// RemoveNewsPost deletes a news post for a moderator.
func RemoveNewsPost(tx *gorm.DB, postID uuid.UUID) error {
	if err := tx.Delete(&model.NewsPost{}, "id = ?", postID).Error; err != nil {
		return fmt.Errorf("delete news post %s: %w", postID, err)
	}
	return nil
}

// SetPageVerified grants or removes the verified badge of a page.
func SetPageVerified(tx *gorm.DB, pageID uuid.UUID, isVerified bool) error {
	var verifiedAt *time.Time
	if isVerified {
		verifiedAt = new(tx.NowFunc())
	}
	result := tx.Model(&model.BusinessPage{}).Where("id = ?", pageID).Update("verified_at", verifiedAt)
	if result.Error != nil {
		return fmt.Errorf("set verified_at of business page %s: %w", pageID, result.Error)
	}
	if result.RowsAffected == 0 {
		return apperror.ErrNotFound
	}
	return nil
}
