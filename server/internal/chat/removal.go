package chat

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"highbeam/server/internal/apperror"
	"highbeam/server/internal/database"
	"highbeam/server/internal/model"
)

// RemoveMessage erases the content of a message for a moderator, and tells both users after tx commits.
// The row stays, so the sequence has no gap. tx must come from database.RunTransaction.
func (s *Service) RemoveMessage(tx *gorm.DB, id uuid.UUID) error {
	var row struct {
		model.Message
		RecipientID uuid.UUID
	}
	result := tx.Raw(`UPDATE messages SET body = '', image_id = NULL FROM conversation_members members
		WHERE messages.id = ? AND members.id = messages.conversation_id AND members.user_id = messages.sender_id
		RETURNING messages.*, members.peer_id AS recipient_id`, id).Scan(&row)
	if result.Error != nil {
		return fmt.Errorf("remove message %s: %w", id, result.Error)
	}
	if result.RowsAffected == 0 {
		return apperror.ErrNotFound
	}
	message := buildMessage(messageRow{Message: row.Message}, row.RecipientID)
	database.AfterCommit(tx, func(context.Context) {
		s.removedEvent.PublishToUsers(message, message.RecipientID, message.SenderID)
	})
	return nil
}
