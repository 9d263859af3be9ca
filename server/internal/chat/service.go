// Package chat stores and delivers the private messages of connected users.
package chat

import (
	"context"
	"fmt"
	"log/slog"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"highbeam/server/internal/access"
	"highbeam/server/internal/clock"
	"highbeam/server/internal/notification"
	"highbeam/server/internal/realtime"
)

// Options holds the dependencies of a Service.
type Options struct {
	DB            *gorm.DB
	Clock         clock.Clock
	Logger        *slog.Logger
	Hub           *realtime.Hub
	Notifications *notification.Service
}

// Service implements conversations and messages.
type Service struct {
	db            *gorm.DB
	clock         clock.Clock
	logger        *slog.Logger
	hub           *realtime.Hub
	notifications *notification.Service
	messageEvent  realtime.Event[ChatMessage]
	removedEvent  realtime.Event[ChatMessage]
	seenEvent     realtime.Event[ReadReceipt]
	typingEvent   realtime.Event[TypingSignal]
}

// NewService returns a Service, and declares its events on the hub.
func NewService(options Options) *Service {
	return &Service{
		db:            options.DB,
		clock:         options.Clock,
		logger:        options.Logger,
		hub:           options.Hub,
		notifications: options.Notifications,
		messageEvent:  realtime.NewEvent[ChatMessage](options.Hub, "message:new"),
		removedEvent:  realtime.NewEvent[ChatMessage](options.Hub, "message:removed"),
		seenEvent:     realtime.NewEvent[ReadReceipt](options.Hub, "message:seen"),
		typingEvent:   realtime.NewEvent[TypingSignal](options.Hub, "message:typing"),
	}
}

// AuthorizeImage admits the recipient of a message that carries mediaID. It implements media.Authorizer.
func (s *Service) AuthorizeImage(ctx context.Context, viewer access.Viewer, mediaID uuid.UUID) (bool, error) {
	var isAllowed bool
	err := s.db.WithContext(ctx).Raw(`SELECT EXISTS (SELECT FROM messages
		JOIN conversation_members members ON members.id = messages.conversation_id
		WHERE messages.image_id = ? AND members.user_id = ? AND ?)`,
		mediaID, viewer.UserID, access.CanOpenChat(viewer.UserID, "members.peer_id")).Scan(&isAllowed).Error
	if err != nil {
		return false, fmt.Errorf("find message with image %s: %w", mediaID, err)
	}
	return isAllowed, nil
}

// DeleteUserData deletes the conversations of userID whose other user is deleted too.
// The rest stay for the other user, with the anonymised account as the sender.
func DeleteUserData(tx *gorm.DB, userID uuid.UUID) error {
	err := tx.Exec(`DELETE FROM conversations WHERE id IN (
		SELECT members.id FROM conversation_members members JOIN users ON users.id = members.peer_id
		WHERE members.user_id = ? AND users.deleted_at IS NOT NULL)`, userID).Error
	if err != nil {
		return fmt.Errorf("delete conversations of user %s: %w", userID, err)
	}
	return nil
}
