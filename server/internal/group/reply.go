package group

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"highbeam/server/internal/access"
	"highbeam/server/internal/database"
	"highbeam/server/internal/model"
	"highbeam/server/internal/notification"
	"highbeam/server/internal/pagination"
	"highbeam/server/internal/summary"
	"highbeam/server/internal/text"
)

// notifiedReplyCount is how many of a post's latest replies have their authors notified of a new one.
const notifiedReplyCount = 20

type replyRow struct {
	Reply  model.GroupReply `gorm:"embedded;embeddedPrefix:reply_"`
	Author model.User       `gorm:"embedded;embeddedPrefix:author_"`
}

// ListReplies returns one page of the replies that viewerID can see, newest first.
func (s *Service) ListReplies(ctx context.Context, viewerID, postID uuid.UUID, params pagination.Params) (pagination.Page[GroupReply], error) {
	db := s.db.WithContext(ctx)
	if _, err := getVisiblePost(db, viewerID, postID); err != nil {
		return pagination.Page[GroupReply]{}, err
	}
	query := selectReplies(db).Where("replies.post_id = ?", postID).Where(access.IsVisibleUser(viewerID, "replies.author_id"))
	page, err := pagination.FindNewest(query, params, "replies.created_at", "replies.id", func(row replyRow) pagination.TimeKey {
		return pagination.TimeKey{Time: row.Reply.CreatedAt, ID: row.Reply.ID}
	})
	return pagination.MapPage(page, s.buildReply), err
}

// CreateReply adds a reply by authorID, who must be a member of the post's group.
func (s *Service) CreateReply(ctx context.Context, authorID, postID uuid.UUID, request CreateGroupReplyRequest) (GroupReply, error) {
	reply := model.GroupReply{ID: model.ResolveID(request.ID), PostID: postID, AuthorID: authorID, Body: request.Body}
	var row replyRow
	err := database.RunTransaction(ctx, s.db, func(tx *gorm.DB) error {
		post, err := getVisiblePost(tx.Clauses(lockForUpdate), authorID, postID)
		if err != nil {
			return err
		}
		if err := checkMembership(tx, authorID, post.GroupID); err != nil {
			return err
		}
		isInserted, err := insertIfAbsent(tx, &reply)
		if err != nil {
			return err
		}
		if !isInserted {
			if err := applyRetry(tx.Where("author_id = ? AND post_id = ?", authorID, postID).Select("body"), &reply); err != nil {
				return err
			}
		}
		if err := selectReplies(tx).Take(&row, "replies.id = ?", reply.ID).Error; err != nil || !isInserted {
			return err
		}
		if err := addToCounter(tx, &post, "reply_count", 1); err != nil {
			return err
		}
		return s.notifyParticipants(tx, post, row)
	})
	return s.buildReply(row), err
}

// DeleteReply deletes a reply that userID wrote or whose group userID owns. It succeeds if the reply is gone.
func (s *Service) DeleteReply(ctx context.Context, userID, replyID uuid.UUID) error {
	return database.RunTransaction(ctx, s.db, func(tx *gorm.DB) error {
		permitted := tx.Find(&model.GroupReply{}, `id = ? AND ? IN (author_id, (
			SELECT owner_id FROM group_posts JOIN groups ON groups.id = group_id WHERE group_posts.id = post_id))`, replyID, userID)
		if permitted.Error != nil {
			return fmt.Errorf("find reply %s: %w", replyID, permitted.Error)
		}
		if permitted.RowsAffected == 0 {
			return database.CheckDeleted(tx, &model.GroupReply{}, replyID)
		}
		return RemoveReply(tx, replyID)
	})
}

// notifyParticipants notifies the post's author and its recent repliers, if they are still members.
// The text omits the reply, because a notification outlives a reply that is removed.
func (s *Service) notifyParticipants(tx *gorm.DB, post model.GroupPost, row replyRow) error {
	var recipients []struct {
		UserID    uuid.UUID
		GroupName string
	}
	// The limit keeps the planner from turning the membership lookup into a join that reads every member.
	err := tx.Raw(`SELECT participants.user_id, groups.name AS group_name
		FROM (SELECT CAST(? AS uuid) AS user_id UNION
			(SELECT author_id FROM group_replies WHERE post_id = ? ORDER BY created_at DESC, id DESC LIMIT ?)) participants
		CROSS JOIN LATERAL (SELECT group_id FROM group_members WHERE user_id = participants.user_id AND group_id = ? LIMIT 1) members
		JOIN groups ON groups.id = members.group_id
		WHERE participants.user_id <> ?`,
		post.AuthorID, post.ID, notifiedReplyCount, post.GroupID, row.Author.ID).Scan(&recipients).Error
	if err != nil {
		return fmt.Errorf("list participants of post %s: %w", post.ID, err)
	}
	inputs := make([]notification.Input, len(recipients))
	for index, recipient := range recipients {
		titleFormat := "%s also replied to a post"
		if recipient.UserID == post.AuthorID {
			titleFormat = "%s replied to your post"
		}
		inputs[index] = notification.Input{
			UserID: recipient.UserID, ActorID: row.Author.ID, Category: model.NotificationGroupReply,
			Title: text.FormatSentence(titleFormat, row.Author.DisplayName), Body: text.FormatSentence("In %s", recipient.GroupName),
			LinkPath: "/posts/" + post.ID.String(), DedupeKey: "group_reply:" + row.Reply.ID.String(),
		}
	}
	return s.notifications.CreateMany(tx, inputs)
}

func selectReplies(tx *gorm.DB) *gorm.DB {
	return tx.Table("group_replies replies").
		Select("replies.id AS reply_id, replies.body AS reply_body, replies.created_at AS reply_created_at, " + authorColumns).
		Joins("JOIN users authors ON authors.id = replies.author_id")
}

func (s *Service) buildReply(row replyRow) GroupReply {
	return GroupReply{
		ID: row.Reply.ID, Author: summary.BuildUser(row.Author, s.clock.Now()), Body: row.Reply.Body, CreatedAt: row.Reply.CreatedAt,
	}
}
