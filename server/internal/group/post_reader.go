package group

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"highbeam/server/internal/access"
	"highbeam/server/internal/apperror"
	"highbeam/server/internal/database"
	"highbeam/server/internal/job"
	"highbeam/server/internal/model"
	"highbeam/server/internal/pagination"
	"highbeam/server/internal/summary"
)

const authorColumns = `authors.id AS author_id, authors.role AS author_role, authors.display_name AS author_display_name,
	authors.photo_id AS author_photo_id, authors.verified_until AS author_verified_until`

// PostRow is a result row of SelectPosts. Every column has a prefix, so that the Feed can join it with news.
type PostRow struct {
	Post            model.GroupPost `gorm:"embedded;embeddedPrefix:post_"`
	Author          model.User      `gorm:"embedded;embeddedPrefix:author_"`
	GroupName       string
	GroupViewerRole model.GroupRole
	PostIsLiked     bool
}

// SelectPosts returns a query for PostRow on the table alias posts. The caller filters it.
func SelectPosts(tx *gorm.DB, viewerID uuid.UUID) *gorm.DB {
	return tx.Table("group_posts posts").
		Select(`posts.id AS post_id, posts.group_id AS post_group_id, posts.body AS post_body,
			posts.image_id AS post_image_id, posts.job_id AS post_job_id, posts.like_count AS post_like_count,
			posts.reply_count AS post_reply_count, posts.created_at AS post_created_at, posts.edited_at AS post_edited_at,
			(SELECT name FROM groups WHERE id = posts.group_id) AS group_name,
			(SELECT role FROM group_members WHERE user_id = ? AND group_id = posts.group_id) AS group_viewer_role,
			(SELECT true FROM group_post_likes WHERE post_id = posts.id AND user_id = ?) AS post_is_liked, `+authorColumns,
			viewerID, viewerID).
		Joins("JOIN users authors ON authors.id = posts.author_id")
}

// NewPostBuilder loads the jobs that rows share, and returns the function that converts each of rows.
func NewPostBuilder(tx *gorm.DB, viewer access.Viewer, rows []PostRow, now time.Time) (func(PostRow) GroupPost, error) {
	var jobIDs []uuid.UUID
	for _, row := range rows {
		if row.Post.JobID != nil {
			jobIDs = append(jobIDs, *row.Post.JobID)
		}
	}
	jobsByID, err := job.ListSummaries(tx, viewer, jobIDs, now)
	if err != nil {
		return nil, err
	}
	return func(row PostRow) GroupPost {
		post := row.Post
		built := GroupPost{
			ID: post.ID, GroupID: post.GroupID, GroupName: row.GroupName, ViewerRole: row.GroupViewerRole,
			Author: summary.BuildUser(row.Author, now), Body: post.Body, ImageURL: summary.BuildImageURL(post.ImageID),
			JobID: post.JobID, LikeCount: post.LikeCount, IsLiked: row.PostIsLiked, ReplyCount: post.ReplyCount,
			IsEdited: post.EditedAt != nil, CreatedAt: post.CreatedAt,
		}
		if post.JobID != nil {
			if sharedJob, isVisible := jobsByID[*post.JobID]; isVisible {
				built.Job = &sharedJob
			}
		}
		return built
	}, nil
}

// ListPosts returns one page of a group's thread, newest first. Any driver can read it.
func (s *Service) ListPosts(ctx context.Context, viewer access.Viewer, groupID uuid.UUID, params pagination.Params) (pagination.Page[GroupPost], error) {
	db := s.db.WithContext(ctx)
	query := selectVisiblePosts(db, viewer.UserID).Where("posts.group_id = ?", groupID)
	page, err := pagination.FindNewest(query, params, "posts.created_at", "posts.id", func(row PostRow) pagination.TimeKey {
		return pagination.TimeKey{Time: row.Post.CreatedAt, ID: row.Post.ID}
	})
	if err != nil {
		return pagination.Page[GroupPost]{}, err
	}
	buildPost, err := NewPostBuilder(db, viewer, page.Items, s.clock.Now())
	if err != nil {
		return pagination.Page[GroupPost]{}, err
	}
	return pagination.MapPage(page, buildPost), nil
}

// GetPost returns a post, or ErrNotFound if viewer cannot see its author.
func (s *Service) GetPost(ctx context.Context, viewer access.Viewer, postID uuid.UUID) (GroupPost, error) {
	db := s.db.WithContext(ctx)
	var row PostRow
	if err := selectVisiblePosts(db, viewer.UserID).Take(&row, "posts.id = ?", postID).Error; err != nil {
		return GroupPost{}, database.ReplaceNotFound(err, apperror.ErrNotFound)
	}
	buildPost, err := NewPostBuilder(db, viewer, []PostRow{row}, s.clock.Now())
	if err != nil {
		return GroupPost{}, err
	}
	return buildPost(row), nil
}

func selectVisiblePosts(tx *gorm.DB, viewerID uuid.UUID) *gorm.DB {
	return SelectPosts(tx, viewerID).Where(access.IsVisibleUser(viewerID, "posts.author_id"))
}

// getVisiblePost returns ErrNotFound if viewerID cannot see the author of postID.
func getVisiblePost(tx *gorm.DB, viewerID, postID uuid.UUID) (model.GroupPost, error) {
	var post model.GroupPost
	err := tx.Where(access.IsVisibleUser(viewerID, "group_posts.author_id")).Take(&post, "id = ?", postID).Error
	return post, database.ReplaceNotFound(err, apperror.ErrNotFound)
}
