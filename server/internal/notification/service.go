// Package notification keeps each user's inbox, and announces its entries by socket and by push.
package notification

import (
	"context"
	"fmt"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"highbeam/server/internal/clock"
	"highbeam/server/internal/model"
	"highbeam/server/internal/push"
	"highbeam/server/internal/realtime"
	"highbeam/server/internal/taskqueue"
)

const retentionPeriod = 90 * 24 * time.Hour

// Options holds the dependencies of a Service.
type Options struct {
	DB     *gorm.DB
	Clock  clock.Clock
	Logger *slog.Logger
	Tasks  *taskqueue.Queue
	Hub    *realtime.Hub
	// PushSender is nil without a push gateway.
	PushSender push.Sender
}

// Service implements notifications.
type Service struct {
	db           *gorm.DB
	clock        clock.Clock
	logger       *slog.Logger
	tasks        *taskqueue.Queue
	pushSender   push.Sender
	inboxChanged realtime.Event[InboxChange]
}

// NewService returns a Service, and registers its queued and scheduled tasks.
func NewService(options Options) *Service {
	s := &Service{
		db:           options.DB,
		clock:        options.Clock,
		logger:       options.Logger,
		tasks:        options.Tasks,
		pushSender:   options.PushSender,
		inboxChanged: realtime.NewEvent[InboxChange](options.Hub, "inbox:changed"),
	}
	s.tasks.Schedule("notification.delete_expired", "41 * * * *", s.deleteExpired)
	if s.pushSender != nil {
		s.tasks.Handle(sendPushesTask, s.handleSendPushes)
		s.tasks.Schedule("notification.retry_pushes", "* * * * *", s.retryPushes)
	}
	return s
}

func (s *Service) deleteExpired(ctx context.Context) error {
	err := s.db.WithContext(ctx).Delete(&model.Notification{}, "created_at < ?", s.clock.Now().Add(-retentionPeriod)).Error
	if err != nil {
		return fmt.Errorf("delete expired notifications: %w", err)
	}
	return nil
}

// DeleteUserData deletes the settings of userID, and every notification that userID received or caused.
func DeleteUserData(tx *gorm.DB, userID uuid.UUID) error {
	for _, table := range []any{&model.Notification{}, &model.PendingPush{}} {
		if err := tx.Delete(table, "user_id = ? OR actor_id = ?", userID, userID).Error; err != nil {
			return fmt.Errorf("delete notifications of user %s: %w", userID, err)
		}
	}
	if err := tx.Delete(&model.NotificationOptOut{}, "user_id = ?", userID).Error; err != nil {
		return fmt.Errorf("delete notification settings of user %s: %w", userID, err)
	}
	return nil
}
