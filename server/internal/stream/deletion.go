package stream

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// DeleteUserData deletes the streams, chat messages and chat bans of userID. The relay ends an open stream at its next poll.
func DeleteUserData(tx *gorm.DB, userID uuid.UUID) error {
	for _, statement := range []string{
		"DELETE FROM streams WHERE host_id = ?",
		"DELETE FROM stream_messages WHERE author_id = ?",
		"DELETE FROM stream_chat_bans WHERE user_id = ?",
	} {
		if err := tx.Exec(statement, userID).Error; err != nil {
			return fmt.Errorf("delete stream data of user %s: %w", userID, err)
		}
	}
	return nil
}
