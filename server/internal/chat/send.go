package chat

import (
	"cmp"
	"context"
	"database/sql"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"highbeam/server/internal/access"
	"highbeam/server/internal/apperror"
	"highbeam/server/internal/database"
	"highbeam/server/internal/media"
	"highbeam/server/internal/model"
	"highbeam/server/internal/notification"
)

var (
	errNotConnected = apperror.New(apperror.Forbidden, "not_connected", "the sender has no accepted connection with recipientId")
	errEmptyMessage = apperror.NewField("body", "required", "a message needs body or imageId")
	errInvalidID    = apperror.NewField("id", "invalid", "id is the nil UUID or belongs to another message")
)

// insertMessageSQL authorizes, numbers and stores a message in one statement. The conversation's row lock orders
// concurrent senders, and a failed insert rolls the counters back, so sequence numbers have no gaps.
var insertMessageSQL = `
	WITH input (id, sender_id, recipient_id, body, image_id, conversation_id, sent_at) AS NOT MATERIALIZED (
		SELECT $1::uuid, $2::uuid, $3::uuid, $4::text, $5::uuid, $6::uuid, $7::timestamptz),
	conversation AS (
		INSERT INTO conversations AS existing
			(id, low_user_id, high_user_id, last_sequence, last_message_at, low_unread_count, high_unread_count)
		SELECT conversation_id, least(sender_id, recipient_id), greatest(sender_id, recipient_id), 1, sent_at,
			(recipient_id < sender_id)::integer, (recipient_id > sender_id)::integer
		FROM input WHERE ` + access.CanMessage("$2", "$3") + `
		ON CONFLICT (low_user_id, high_user_id) DO UPDATE SET
			last_sequence = existing.last_sequence + 1,
			last_message_at = greatest(existing.last_message_at, excluded.last_message_at),
			low_unread_count = existing.low_unread_count + excluded.low_unread_count,
			high_unread_count = existing.high_unread_count + excluded.high_unread_count
		RETURNING id, last_sequence, last_message_at)
	INSERT INTO messages (id, conversation_id, sequence, sender_id, body, image_id, created_at)
	SELECT input.id, conversation.id, last_sequence, sender_id, body, image_id, last_message_at FROM input, conversation
	RETURNING sequence, created_at`

// SendMessage commits a message, then delivers it. A repeated request.ID returns the stored message.
func (s *Service) SendMessage(ctx context.Context, senderID uuid.UUID, request SendMessageRequest) (ChatMessage, error) {
	if request.ID == uuid.Nil {
		return ChatMessage{}, errInvalidID
	}
	if request.Body == "" && request.ImageID == nil {
		return ChatMessage{}, errEmptyMessage
	}
	message, err := s.storeMessage(ctx, senderID, request)
	if database.IsConstraintViolation(err, "messages_pkey") {
		stored, err := s.getSentMessage(ctx, senderID, request, errInvalidID)
		if err == nil {
			// The first attempt's node may have stopped between the commit and the event.
			s.messageEvent.PublishToUsers(stored, request.RecipientID)
		}
		return stored, err
	}
	if errors.Is(err, errNotConnected) {
		// An earlier attempt may have succeeded before the connection ended.
		return s.getSentMessage(ctx, senderID, request, errNotConnected)
	}
	if err != nil {
		return ChatMessage{}, err
	}
	s.messageEvent.PublishToUsers(message, request.RecipientID, senderID)
	if err := s.pushIfOffline(ctx, message); err != nil {
		s.logger.WarnContext(ctx, "push message", "messageID", message.ID, "error", err)
	}
	return message, nil
}

func (s *Service) storeMessage(ctx context.Context, senderID uuid.UUID, request SendMessageRequest) (ChatMessage, error) {
	if request.ImageID == nil {
		row, err := s.insertMessage(s.db.WithContext(ctx), senderID, request)
		return buildMessage(row, request.RecipientID), err
	}
	var row messageRow
	err := database.RunTransaction(ctx, s.db, func(tx *gorm.DB) error {
		if err := media.CheckOwnership(tx, "imageId", request.ImageID, senderID, model.MediaMessage); err != nil {
			return err
		}
		if _, err := s.insertMessage(tx, senderID, request); err != nil {
			return err
		}
		return selectMessages(tx).Take(&row, "messages.id = ?", request.ID).Error
	})
	return buildMessage(row, request.RecipientID), err
}

// insertMessage runs on the connection of db without GORM's statement builder, because the recipient waits for it.
func (s *Service) insertMessage(db *gorm.DB, senderID uuid.UUID, request SendMessageRequest) (messageRow, error) {
	message := model.Message{ID: request.ID, SenderID: senderID, Body: request.Body}
	err := db.Statement.ConnPool.QueryRowContext(db.Statement.Context, insertMessageSQL,
		request.ID, senderID, request.RecipientID, request.Body, request.ImageID, model.NewID(), s.clock.Now(),
	).Scan(&message.Sequence, &message.CreatedAt)
	if errors.Is(err, sql.ErrNoRows) {
		return messageRow{}, errNotConnected
	}
	if err != nil {
		return messageRow{}, fmt.Errorf("insert message %s: %w", request.ID, err)
	}
	return messageRow{Message: message}, nil
}

// getSentMessage returns the message that an earlier attempt of request stored, or notFoundError.
func (s *Service) getSentMessage(ctx context.Context, senderID uuid.UUID, request SendMessageRequest, notFoundError error) (ChatMessage, error) {
	var row messageRow
	err := selectMessages(s.db.WithContext(ctx)).
		Joins("JOIN conversation_members members ON members.id = messages.conversation_id AND members.user_id = messages.sender_id").
		Take(&row, "messages.id = ? AND messages.sender_id = ? AND members.peer_id = ?", request.ID, senderID, request.RecipientID).Error
	return buildMessage(row, request.RecipientID), database.ReplaceNotFound(err, notFoundError)
}

func (s *Service) pushIfOffline(ctx context.Context, message ChatMessage) error {
	if s.hub.IsOnline(ctx, message.RecipientID) {
		return nil
	}
	return database.RunTransaction(ctx, s.db, func(tx *gorm.DB) error {
		sender, err := access.GetVisibleUser(tx, message.RecipientID, message.SenderID)
		if err != nil {
			return err
		}
		return s.notifications.CreatePush(tx, notification.Input{
			UserID: message.RecipientID, ActorID: sender.ID, Category: model.NotificationMessage,
			Title: sender.DisplayName, Body: cmp.Or(message.Body, "Sent a photo"), LinkPath: "/chat/" + sender.ID.String(),
		})
	})
}
