package business

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"highbeam/server/internal/apperror"
	"highbeam/server/internal/database"
	"highbeam/server/internal/media"
	"highbeam/server/internal/model"
	"highbeam/server/internal/pagination"
	"highbeam/server/internal/summary"
)

// BuildNewsPost returns the response for post, which belongs to page.
func BuildNewsPost(post model.NewsPost, page model.BusinessPage) NewsPostSummary {
	return NewsPostSummary{
		ID:        post.ID,
		Page:      summary.BuildBusiness(page),
		Body:      post.Body,
		ImageURL:  summary.BuildImageURL(post.ImageID),
		CreatedAt: post.CreatedAt,
		IsEdited:  post.EditedAt != nil,
	}
}

// ListNewsPosts returns the news of a page that viewerID can see, newest first.
func (s *Service) ListNewsPosts(
	ctx context.Context, viewerID, pageID uuid.UUID, params pagination.Params,
) (pagination.Page[NewsPostSummary], error) {
	db := s.db.WithContext(ctx)
	row, err := s.getPageRow(db, viewerID, pageID)
	if err != nil {
		return pagination.Page[NewsPostSummary]{}, err
	}
	posts, err := pagination.FindNewest(db.Where("page_id = ?", pageID), params, "created_at", "id",
		func(post model.NewsPost) pagination.TimeKey {
			return pagination.TimeKey{Time: post.CreatedAt, ID: post.ID}
		})
	return pagination.MapPage(posts, func(post model.NewsPost) NewsPostSummary { return BuildNewsPost(post, row.BusinessPage) }), err
}

// CreateNewsPost adds a post to a page of ownerID. A repeat with the same id replaces that post's content.
func (s *Service) CreateNewsPost(ctx context.Context, ownerID, pageID uuid.UUID, request CreateNewsPostRequest) (NewsPostSummary, error) {
	post := model.NewsPost{ID: model.ResolveID(request.ID), PageID: pageID, Body: request.Body, ImageID: request.ImageID}
	var page model.BusinessPage
	err := database.RunTransaction(ctx, s.db, func(tx *gorm.DB) (err error) {
		if page, err = lockOwnPage(tx, ownerID, pageID); err != nil {
			return err
		}
		if err := media.CheckOwnership(tx, "imageId", post.ImageID, ownerID, model.MediaPost); err != nil {
			return err
		}
		result := tx.Clauses(clause.OnConflict{
			Columns:   []clause.Column{{Name: "id"}},
			DoUpdates: clause.AssignmentColumns([]string{"body", "image_id"}),
			Where:     clause.Where{Exprs: []clause.Expression{gorm.Expr("news_posts.page_id = excluded.page_id")}},
		}, clause.Returning{}).Create(&post)
		if result.Error != nil {
			return fmt.Errorf("create news post %s: %w", post.ID, result.Error)
		}
		if result.RowsAffected == 0 {
			return errIDTaken
		}
		return nil
	})
	if err != nil {
		return NewsPostSummary{}, err
	}
	return BuildNewsPost(post, page), nil
}

// UpdateNewsPost replaces the text and image of a post on a page of ownerID.
func (s *Service) UpdateNewsPost(ctx context.Context, ownerID, postID uuid.UUID, input NewsPostInput) error {
	return database.RunTransaction(ctx, s.db, func(tx *gorm.DB) error {
		if err := media.CheckOwnership(tx, "imageId", input.ImageID, ownerID, model.MediaPost); err != nil {
			return err
		}
		result := selectOwnNewsPost(tx, ownerID, postID).
			Updates(map[string]any{"body": input.Body, "image_id": input.ImageID, "edited_at": s.clock.Now()})
		if result.Error != nil {
			return fmt.Errorf("update news post %s: %w", postID, result.Error)
		}
		if result.RowsAffected == 0 {
			return apperror.ErrNotFound
		}
		return nil
	})
}

// DeleteNewsPost deletes a post on a page of ownerID. Any other postID changes nothing, so a retry succeeds.
func (s *Service) DeleteNewsPost(ctx context.Context, ownerID, postID uuid.UUID) error {
	if err := selectOwnNewsPost(s.db.WithContext(ctx), ownerID, postID).Delete(&model.NewsPost{}).Error; err != nil {
		return fmt.Errorf("delete news post %s: %w", postID, err)
	}
	return nil
}

func selectOwnNewsPost(db *gorm.DB, ownerID, postID uuid.UUID) *gorm.DB {
	return db.Model(&model.NewsPost{}).
		Where("id = ? AND page_id IN (SELECT id FROM business_pages WHERE owner_id = ?)", postID, ownerID)
}
