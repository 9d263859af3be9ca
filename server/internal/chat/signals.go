package chat

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"highbeam/server/internal/access"
	"highbeam/server/internal/model"
)

// markReadSQL takes the reader's column prefix, low or high, as %[1]s.
const markReadSQL = `
	UPDATE conversations SET %[1]s_read_sequence = @sequence,
		%[1]s_unread_count = %[1]s_unread_count - (SELECT count(*) FROM messages
			WHERE conversation_id = conversations.id AND sequence > %[1]s_read_sequence AND sequence <= @sequence
				AND sender_id <> %[1]s_user_id)
	WHERE low_user_id = @lowID AND high_user_id = @highID AND %[1]s_read_sequence < @sequence AND last_sequence >= @sequence`

// MarkRead records that the viewer has seen a conversation up to request.Sequence.
// It ignores a sequence number that is already read or does not exist.
func (s *Service) MarkRead(ctx context.Context, viewerID uuid.UUID, request MarkConversationReadRequest) error {
	lowID, highID := model.SortUserPair(viewerID, request.UserID)
	columnPrefix := "high"
	if viewerID == lowID {
		columnPrefix = "low"
	}
	result := s.db.WithContext(ctx).Exec(fmt.Sprintf(markReadSQL, columnPrefix),
		map[string]any{"lowID": lowID, "highID": highID, "sequence": request.Sequence})
	if result.Error != nil {
		return fmt.Errorf("mark conversation with user %s as read: %w", request.UserID, result.Error)
	}
	if result.RowsAffected == 0 {
		return nil
	}
	receipt := ReadReceipt{ReaderID: viewerID, Sequence: request.Sequence}
	s.seenEvent.PublishToUsers(receipt, viewerID)
	canMessage, err := s.canMessage(ctx, viewerID, request.UserID)
	if canMessage {
		s.seenEvent.PublishToUsers(receipt, request.UserID)
	}
	return err
}

// SignalTyping tells peerID that the viewer is typing.
func (s *Service) SignalTyping(ctx context.Context, viewerID, peerID uuid.UUID) error {
	canMessage, err := s.canMessage(ctx, viewerID, peerID)
	if err != nil {
		return err
	}
	if !canMessage {
		return errNotConnected
	}
	s.typingEvent.PublishToUsers(TypingSignal{UserID: viewerID}, peerID)
	return nil
}

func (s *Service) canMessage(ctx context.Context, senderID, recipientID uuid.UUID) (bool, error) {
	var isAllowed bool
	err := s.db.WithContext(ctx).Raw("SELECT "+access.CanMessage("pair.sender_id", "pair.recipient_id")+
		" FROM (SELECT ?::uuid AS sender_id, ?::uuid AS recipient_id) pair", senderID, recipientID).Scan(&isAllowed).Error
	if err != nil {
		return false, fmt.Errorf("check connection with user %s: %w", recipientID, err)
	}
	return isAllowed, nil
}
