package stream

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"highbeam/server/internal/access"
	"highbeam/server/internal/apperror"
	"highbeam/server/internal/database"
	"highbeam/server/internal/model"
	"highbeam/server/internal/realtime"
	"highbeam/server/internal/summary"
	"highbeam/server/internal/text"
)

const (
	backfillMessageCount = 50
	chatRateCount        = 5
	chatRateWindow       = 10 * time.Second
)

// messageRow is a message with its author.
type messageRow struct {
	model.StreamMessage
	Author model.User `gorm:"foreignKey:AuthorID"`
}

func (messageRow) TableName() string { return "stream_messages" }

func (s *Service) buildMessage(row messageRow) StreamMessage {
	return StreamMessage{ID: row.ID, StreamID: row.StreamID, Author: summary.BuildUser(row.Author, s.Clock.Now()), Body: row.Body}
}

func (s *Service) handleJoin(ctx context.Context, conn *realtime.Conn, request StreamReference) (JoinStreamAck, error) {
	viewer, db := access.GetViewer(ctx), s.DB.WithContext(ctx)
	if _, err := findStream(db, viewer, request.StreamID); err != nil {
		return JoinStreamAck{}, err
	}
	conn.Subscribe(getTopic(request.StreamID))
	// The second read follows the subscription, so no change falls between the ack and the events.
	stream, err := findStream(db, viewer, request.StreamID)
	if err != nil {
		conn.Unsubscribe(getTopic(request.StreamID))
		return JoinStreamAck{}, err
	}
	var rows []messageRow
	messages := db.Table("stream_messages").Where("stream_id = ?", stream.ID).
		Where(access.IsVisibleUser(viewer.UserID, "stream_messages.author_id")).Order("created_at DESC, id DESC")
	// The limit is a subquery. With a constant, PostgreSQL expects a stream to have few messages, and reads and sorts them all.
	err = db.Preload("Author").Raw("? LIMIT (SELECT ?::bigint)", messages, backfillMessageCount).Find(&rows).Error
	if err != nil {
		return JoinStreamAck{}, fmt.Errorf("list messages of stream %s: %w", stream.ID, err)
	}
	ack := JoinStreamAck{State: buildState(stream)}
	for _, row := range rows {
		ack.Messages = append(ack.Messages, s.buildMessage(row))
	}
	ack.IsChatBanned, err = isChatBanned(db, stream.ID, viewer.UserID)
	return ack, err
}

func handleLeave(_ context.Context, conn *realtime.Conn, request StreamReference) (realtime.Empty, error) {
	conn.Unsubscribe(getTopic(request.StreamID))
	return realtime.Empty{}, nil
}

func (s *Service) handleChat(ctx context.Context, _ *realtime.Conn, request SendStreamMessageRequest) (StreamMessage, error) {
	viewer := access.GetViewer(ctx)
	if isAllowed, _ := s.Limiter.Allow(ctx, "stream:chat:"+viewer.UserID.String(), chatRateCount, chatRateWindow); !isAllowed {
		return StreamMessage{}, apperror.ErrRateLimited
	}
	var message StreamMessage
	err := database.RunTransaction(ctx, s.DB, func(tx *gorm.DB) error {
		isNew, err := s.insertMessage(tx, viewer, request)
		if err != nil {
			return err
		}
		var row messageRow
		if err := tx.Preload("Author").Take(&row, "id = ? AND author_id = ?", request.ID, viewer.UserID).Error; err != nil {
			return database.ReplaceNotFound(err, apperror.ErrNotFound)
		}
		message = s.buildMessage(row)
		blockedUserIDs, err := access.ListBlockedUserIDs(tx, viewer.UserID)
		if isNew {
			database.AfterCommit(tx, func(context.Context) { s.chatEvent.PublishToTopic(message, getTopic(row.StreamID), blockedUserIDs...) })
		}
		return err
	})
	return message, err
}

// insertMessage locks the stream, which orders the message against a ban and against the end.
func (s *Service) insertMessage(tx *gorm.DB, viewer access.Viewer, request SendStreamMessageRequest) (isNew bool, err error) {
	stream, err := lockStream(tx, viewer, request.StreamID)
	if err != nil {
		return false, err
	}
	isBanned, err := isChatBanned(tx, stream.ID, viewer.UserID)
	if err != nil {
		return false, err
	}
	if isBanned {
		return false, ErrChatBanned
	}
	result := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&model.StreamMessage{
		ID: request.ID, StreamID: stream.ID, AuthorID: viewer.UserID, Body: text.CollapseSpaces(request.Body), CreatedAt: s.Clock.Now(),
	})
	if result.Error != nil || result.RowsAffected == 0 {
		return false, result.Error
	}
	return true, tx.Model(&stream).Update("message_count", stream.MessageCount+1).Error
}

// handleBan lets the host remove a user from the chat, with that user's messages. The user can still watch.
func (s *Service) handleBan(ctx context.Context, _ *realtime.Conn, ban StreamChatBan) (realtime.Empty, error) {
	host := access.GetViewer(ctx)
	return realtime.Empty{}, database.RunTransaction(ctx, s.DB, func(tx *gorm.DB) error {
		stream, err := lockStream(tx, host, ban.StreamID)
		if err != nil {
			return err
		}
		if stream.HostID != host.UserID || ban.UserID == host.UserID {
			return apperror.ErrForbidden
		}
		err = tx.Exec(`
			WITH deleted AS (DELETE FROM stream_messages WHERE stream_id = ? AND author_id = ?)
			INSERT INTO stream_chat_bans SELECT ?, id FROM users WHERE id = ? ON CONFLICT DO NOTHING`,
			stream.ID, ban.UserID, stream.ID, ban.UserID).Error
		if err != nil {
			return fmt.Errorf("ban user %s from stream %s: %w", ban.UserID, stream.ID, err)
		}
		database.AfterCommit(tx, func(context.Context) { s.banEvent.PublishToTopic(ban, getTopic(stream.ID)) })
		return nil
	})
}

// HandleBlock takes each of two users out of the chat of the other's stream.
func (s *Service) HandleBlock(ctx context.Context, blockerID, blockedID uuid.UUID) {
	otherByUserID := map[uuid.UUID]uuid.UUID{blockerID: blockedID, blockedID: blockerID}
	var streams []model.Stream
	if err := s.DB.WithContext(ctx).Find(&streams, "host_id IN (?, ?) AND status <> 'ended'", blockerID, blockedID).Error; err != nil {
		s.Logger.ErrorContext(ctx, "find the streams of a blocked pair", "error", err)
	}
	for _, stream := range streams {
		s.Hub.UnsubscribeUser(otherByUserID[stream.HostID], getTopic(stream.ID))
	}
}

// lockStream returns ErrEnded for a stream that viewer can see but that has ended.
func lockStream(tx *gorm.DB, viewer access.Viewer, streamID uuid.UUID) (model.Stream, error) {
	stream, err := findStream(tx.Clauses(clause.Locking{Strength: "NO KEY UPDATE"}), viewer, streamID)
	if err == nil && stream.Status == model.StreamEnded {
		return stream, ErrEnded
	}
	return stream, err
}

func isChatBanned(tx *gorm.DB, streamID, userID uuid.UUID) (isBanned bool, err error) {
	err = tx.Raw("SELECT EXISTS (SELECT FROM stream_chat_bans WHERE stream_id = ? AND user_id = ?)", streamID, userID).Scan(&isBanned).Error
	if err != nil {
		return false, fmt.Errorf("find chat ban of user %s: %w", userID, err)
	}
	return isBanned, nil
}
