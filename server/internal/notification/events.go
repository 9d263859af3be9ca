package notification

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"highbeam/server/internal/database"
)

// InboxChange tells a user's open apps to reload the inbox and its unread count.
type InboxChange struct {
	Notice *LocalNotice `json:"notice,omitempty" doc:"Present for a new notification whose category is switched on"`
}

// LocalNotice is what an open app shows in place of the push. Its text is lock-screen text.
type LocalNotice struct {
	ID        uuid.UUID `json:"id"`
	Title     string    `json:"title"`
	Body      string    `json:"body"`
	LinkPath  string    `json:"linkPath"`
	ChannelID string    `json:"channelId"`
}

func (s *Service) publishAfterCommit(tx *gorm.DB, deliveries []delivery) {
	database.AfterCommit(tx, func(context.Context) {
		for _, item := range deliveries {
			var change InboxChange
			if !item.IsOptedOut {
				title, body := buildLockScreenText(item)
				change.Notice = &LocalNotice{
					ID: item.ID, Title: title, Body: body, LinkPath: item.LinkPath, ChannelID: getChannelID(item.Category),
				}
			}
			s.inboxChanged.PublishToUsers(change, item.UserID)
		}
	})
}
