package group

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"highbeam/server/internal/access"
	"highbeam/server/internal/apperror"
	"highbeam/server/internal/database"
	"highbeam/server/internal/job"
	"highbeam/server/internal/media"
	"highbeam/server/internal/model"
)

var (
	errEmptyPost      = apperror.NewField("body", "required", "a post needs body, imageId or jobId")
	errJobUnavailable = apperror.NewField("jobId", "job_unavailable", "jobId is not a published job that the account can read")
)

// CreatePost adds a post by viewer, who must be a member of groupID.
func (s *Service) CreatePost(ctx context.Context, viewer access.Viewer, groupID uuid.UUID, request CreateGroupPostRequest) (GroupPost, error) {
	post := model.GroupPost{
		ID: model.ResolveID(request.ID), GroupID: groupID, AuthorID: viewer.UserID,
		Body: request.Body, ImageID: request.ImageID, JobID: request.JobID,
	}
	err := database.RunTransaction(ctx, s.db, func(tx *gorm.DB) error {
		if err := checkMembership(tx, viewer.UserID, groupID); err != nil {
			return err
		}
		if err := checkContent(tx, post); err != nil {
			return err
		}
		if err := checkSharedJob(tx, post); err != nil {
			return err
		}
		isInserted, err := insertIfAbsent(tx, &post)
		if err != nil || isInserted {
			return err
		}
		return applyRetry(tx.Where("author_id = ? AND group_id = ?", viewer.UserID, groupID).Select("body", "image_id"), &post)
	})
	if err != nil {
		return GroupPost{}, err
	}
	return s.GetPost(ctx, viewer, post.ID)
}

// UpdatePost replaces the text and image of a post by viewer, who must still be a member.
func (s *Service) UpdatePost(ctx context.Context, viewer access.Viewer, postID uuid.UUID, input GroupPostInput) (GroupPost, error) {
	err := database.RunTransaction(ctx, s.db, func(tx *gorm.DB) error {
		var post model.GroupPost
		if err := tx.Take(&post, "id = ? AND author_id = ?", postID, viewer.UserID).Error; err != nil {
			return database.ReplaceNotFound(err, apperror.ErrNotFound)
		}
		if err := checkMembership(tx, viewer.UserID, post.GroupID); err != nil {
			return err
		}
		post.Body, post.ImageID, post.EditedAt = input.Body, input.ImageID, new(s.clock.Now())
		if err := checkContent(tx, post); err != nil {
			return err
		}
		return tx.Select("body", "image_id", "edited_at").Updates(&post).Error
	})
	if err != nil {
		return GroupPost{}, err
	}
	return s.GetPost(ctx, viewer, postID)
}

// DeletePost deletes a post that userID wrote or whose group userID owns. It succeeds if the post is gone.
func (s *Service) DeletePost(ctx context.Context, userID, postID uuid.UUID) error {
	db := s.db.WithContext(ctx)
	result := db.Delete(&model.GroupPost{},
		"id = ? AND ? IN (author_id, (SELECT owner_id FROM groups WHERE groups.id = group_id))", postID, userID)
	if result.Error != nil {
		return fmt.Errorf("delete post %s: %w", postID, result.Error)
	}
	return database.CheckDeleted(db, &model.GroupPost{}, postID)
}

// SetLike adds or removes the like of userID. Repeating either changes nothing.
func (s *Service) SetLike(ctx context.Context, userID, postID uuid.UUID, isLiked bool) error {
	return database.RunTransaction(ctx, s.db, func(tx *gorm.DB) error {
		post, err := getVisiblePost(tx.Clauses(lockForUpdate), userID, postID)
		if err != nil {
			return err
		}
		like := model.GroupPostLike{PostID: postID, UserID: userID}
		if !isLiked {
			deleted := tx.Delete(&like)
			if deleted.Error != nil || deleted.RowsAffected == 0 {
				return deleted.Error
			}
			return addToCounter(tx, &post, "like_count", -1)
		}
		isInserted, err := insertIfAbsent(tx, &like)
		if err != nil || !isInserted {
			return err
		}
		return addToCounter(tx, &post, "like_count", 1)
	})
}

func checkContent(tx *gorm.DB, post model.GroupPost) error {
	if post.Body == "" && post.ImageID == nil && post.JobID == nil {
		return errEmptyPost
	}
	return media.CheckOwnership(tx, "imageId", post.ImageID, post.AuthorID, model.MediaPost)
}

func checkSharedJob(tx *gorm.DB, post model.GroupPost) error {
	if post.JobID == nil {
		return nil
	}
	_, err := job.GetVisible(tx, post.AuthorID, *post.JobID)
	if errors.Is(err, apperror.ErrNotFound) {
		return errJobUnavailable
	}
	return err
}
