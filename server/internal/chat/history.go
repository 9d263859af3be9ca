package chat

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"highbeam/server/internal/access"
	"highbeam/server/internal/model"
	"highbeam/server/internal/summary"
)

// HistoryParams select a range of a conversation.
type HistoryParams struct {
	UserID uuid.UUID `path:"userId"`
	Before int64     `query:"before" minimum:"0" doc:"Return the messages before this sequence number; absent for the latest"`
	Limit  int       `query:"limit" minimum:"1" maximum:"100" default:"30"`
}

type messageRow struct {
	model.Message
	ImageWidth  int
	ImageHeight int
}

func selectMessages(db *gorm.DB) *gorm.DB {
	return db.Table("messages").Select("messages.*, media.width AS image_width, media.height AS image_height").
		Joins("LEFT JOIN media ON media.id = messages.image_id")
}

func buildMessage(row messageRow, recipientID uuid.UUID) ChatMessage {
	message := ChatMessage{
		ID: row.ID, Sequence: row.Sequence, SenderID: row.SenderID, RecipientID: recipientID,
		Body: row.Body, CreatedAt: row.CreatedAt.UTC(),
	}
	if row.ImageID != nil {
		message.Image = &MessageImage{
			URL: summary.BuildImageURL(row.ImageID), ThumbnailURL: summary.BuildThumbnailURL(row.ImageID),
			Width: row.ImageWidth, Height: row.ImageHeight,
		}
	}
	return message
}

// ListMessages returns a range of the viewer's conversation with params.UserID, which is empty if there is none.
func (s *Service) ListMessages(ctx context.Context, viewerID uuid.UUID, params HistoryParams) (MessageHistory, error) {
	db := s.db.WithContext(ctx)
	var conversation struct {
		ID               uuid.UUID
		PeerReadSequence int64
	}
	result := db.Table("conversation_members members").Select("id, peer_read_sequence").
		Where(access.CanOpenChat(viewerID, "members.peer_id")).
		Find(&conversation, "user_id = ? AND peer_id = ?", viewerID, params.UserID)
	if result.Error != nil {
		return MessageHistory{}, fmt.Errorf("find conversation with user %s: %w", params.UserID, result.Error)
	}
	if result.RowsAffected == 0 {
		return MessageHistory{}, nil
	}

	query := selectMessages(db).Where("messages.conversation_id = ?", conversation.ID)
	if params.Before > 0 {
		query = query.Where("messages.sequence < ?", params.Before)
	}
	var rows []messageRow
	if err := query.Order("messages.sequence DESC").Limit(params.Limit).Find(&rows).Error; err != nil {
		return MessageHistory{}, fmt.Errorf("list messages of conversation %s: %w", conversation.ID, err)
	}
	history := MessageHistory{PeerReadSequence: conversation.PeerReadSequence}
	for _, row := range slices.Backward(rows) {
		recipientID := viewerID
		if row.SenderID == viewerID {
			recipientID = params.UserID
		}
		history.Messages = append(history.Messages, buildMessage(row, recipientID))
	}
	return history, nil
}
