package notification

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"highbeam/server/internal/access"
	"highbeam/server/internal/model"
	"highbeam/server/internal/pagination"
	"highbeam/server/internal/summary"
)

const maxUnreadCount = 100

// selectInbox hides the notifications of an actor who was blocked, suspended or deleted afterwards.
func (s *Service) selectInbox(ctx context.Context, userID uuid.UUID) *gorm.DB {
	return s.db.WithContext(ctx).Model(&model.Notification{}).Where("notifications.user_id = ?", userID).
		Where("notifications.actor_id IS NULL OR ?", access.IsVisibleUser(userID, "notifications.actor_id"))
}

// List returns a page of the inbox of userID, newest first.
func (s *Service) List(ctx context.Context, userID uuid.UUID, params pagination.Params) (pagination.Page[InboxNotification], error) {
	page, err := pagination.FindNewest(s.selectInbox(ctx, userID).Preload("Actor"), params, "created_at", "id",
		func(row model.Notification) pagination.TimeKey {
			return pagination.TimeKey{Time: row.CreatedAt, ID: row.ID}
		})
	return pagination.MapPage(page, s.buildInboxNotification), err
}

// CountUnread returns the number of unread notifications of userID, up to maxUnreadCount.
func (s *Service) CountUnread(ctx context.Context, userID uuid.UUID) (UnreadNotificationCount, error) {
	var count UnreadNotificationCount
	unread := s.selectInbox(ctx, userID).Select("1").Where("read_at IS NULL").Limit(maxUnreadCount)
	if err := s.db.WithContext(ctx).Raw("SELECT count(*) FROM (?) unread", unread).Scan(&count.UnreadCount).Error; err != nil {
		return count, fmt.Errorf("count unread notifications of user %s: %w", userID, err)
	}
	return count, nil
}

// MarkRead marks one notification of userID as read. An unknown notificationID is not an error.
func (s *Service) MarkRead(ctx context.Context, userID, notificationID uuid.UUID) error {
	return s.markSelectedRead(s.db.WithContext(ctx).Where("id = ?", notificationID), userID)
}

// MarkAllRead marks every notification of userID as read.
func (s *Service) MarkAllRead(ctx context.Context, userID uuid.UUID) error {
	return s.markSelectedRead(s.db.WithContext(ctx), userID)
}

func (s *Service) markSelectedRead(query *gorm.DB, userID uuid.UUID) error {
	result := query.Model(&model.Notification{}).Where("user_id = ? AND read_at IS NULL", userID).Update("read_at", s.clock.Now())
	if result.Error != nil {
		return fmt.Errorf("mark notifications of user %s as read: %w", userID, result.Error)
	}
	if result.RowsAffected > 0 {
		s.inboxChanged.PublishToUsers(InboxChange{}, userID)
	}
	return nil
}

func (s *Service) buildInboxNotification(row model.Notification) InboxNotification {
	item := InboxNotification{
		ID: row.ID, Category: row.Category, Title: row.Title, Body: row.Body, LinkPath: row.LinkPath,
		IsRead: row.ReadAt != nil, CreatedAt: row.CreatedAt,
	}
	if row.Actor != nil {
		item.Actor = new(summary.BuildUser(*row.Actor, s.clock.Now()))
	}
	return item
}
