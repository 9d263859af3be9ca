package stream

import (
	"cmp"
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
	"highbeam/server/internal/sfu"
	"highbeam/server/internal/text"
)

const (
	// nodeLease is how long the streams of a crashed node stay listed.
	nodeLease   = 30 * time.Second
	maxDuration = 4 * time.Hour
	// retentionPeriod is how long an ended stream and its chat are kept.
	retentionPeriod = 30 * 24 * time.Hour
)

// CreateStream opens a scheduled stream on this node, and ends the host's previous one. A retry returns the same stream.
func (s *Service) CreateStream(ctx context.Context, host access.Viewer, request CreateStreamRequest) (HostedStream, error) {
	now := s.Clock.Now()
	stream := model.Stream{
		ID: cmp.Or(request.ID, model.NewID()), HostID: host.UserID, SessionID: host.SessionID,
		Title: text.CollapseSpaces(request.Title), Audience: request.Audience, Status: model.StreamScheduled,
		NodeURL: s.NodeURL, NodeExpiresAt: now.Add(nodeLease), CreatedAt: now,
	}
	isNew, err := s.insertStream(ctx, &stream)
	if err == nil && isNew {
		err = s.startBroadcast(ctx, stream)
	}
	if err != nil {
		return HostedStream{}, err
	}
	token, err := s.MediaRoom.JoinToken(stream.ID, sfu.Admission{UserID: host.UserID, ID: host.SessionID})
	if err != nil {
		return HostedStream{}, err
	}
	detail, err := s.GetStream(ctx, host, stream.ID)
	return HostedStream{Stream: detail, Media: sfu.MediaGrant{Token: token, NodeURL: stream.NodeURL}}, err
}

// insertStream replaces stream with the stored row if its id exists already.
func (s *Service) insertStream(ctx context.Context, stream *model.Stream) (isNew bool, err error) {
	err = database.RunTransaction(ctx, s.DB, func(tx *gorm.DB) error {
		if err := database.LockKey(tx, "stream-host:"+stream.HostID.String()); err != nil {
			return err
		}
		if err := s.endStreams(tx, gorm.Expr("host_id = ? AND id <> ?", stream.HostID, stream.ID), model.StreamInterrupted); err != nil {
			return err
		}
		result := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(stream)
		if isNew = result.RowsAffected > 0; isNew || result.Error != nil {
			return result.Error
		}
		err := tx.Take(stream, "session_id = ? AND status <> 'ended'", stream.SessionID).Error
		return database.ReplaceNotFound(err, ErrEnded)
	})
	return isNew, err
}

// EndStream ends streamID as its host, and returns its final state. It can be repeated.
func (s *Service) EndStream(ctx context.Context, hostID, streamID uuid.UUID) (StreamState, error) {
	isOwn := gorm.Expr("id = ? AND host_id = ?", streamID, hostID)
	if err := s.endStreamsNow(ctx, isOwn, model.StreamEndedByHost); err != nil {
		return StreamState{}, err
	}
	var stream model.Stream
	err := s.DB.WithContext(ctx).Where(isOwn).Take(&stream).Error
	return buildState(stream), database.ReplaceNotFound(err, apperror.ErrNotFound)
}

// RemoveStream ends streamID for a moderator. tx comes from database.RunTransaction.
func (s *Service) RemoveStream(tx *gorm.DB, streamID uuid.UUID) error {
	return s.endStreams(tx, gorm.Expr("id = ?", streamID), model.StreamEndedByModerator)
}

// HandleRevocation ends the streams of sessions that were signed out, suspended or deleted.
func (s *Service) HandleRevocation(ctx context.Context, sessionIDs []uuid.UUID) {
	if err := s.endStreamsNow(ctx, gorm.Expr("session_id IN ?", sessionIDs), model.StreamInterrupted); err != nil {
		s.Logger.ErrorContext(ctx, "end the streams of revoked sessions", "error", err)
	}
}

// ExpireStreams ends the streams of crashed nodes and those past maxDuration, and deletes those past retentionPeriod.
func (s *Service) ExpireStreams(ctx context.Context) error {
	now := s.Clock.Now()
	isExpired := gorm.Expr("(node_expires_at <= ? OR created_at <= ?)", now, now.Add(-maxDuration))
	if err := s.endStreamsNow(ctx, isExpired, model.StreamInterrupted); err != nil {
		return err
	}
	if err := s.DB.WithContext(ctx).Delete(&model.Stream{}, "status = 'ended' AND ended_at <= ?", now.Add(-retentionPeriod)).Error; err != nil {
		return fmt.Errorf("delete old streams: %w", err)
	}
	return nil
}

func (s *Service) endStreamsNow(ctx context.Context, condition clause.Expr, reason model.StreamEndReason) error {
	return database.RunTransaction(ctx, s.DB, func(tx *gorm.DB) error { return s.endStreams(tx, condition, reason) })
}

// endStreams also releases the media of a stream on this node. Another node does so at its next poll.
func (s *Service) endStreams(tx *gorm.DB, condition clause.Expr, reason model.StreamEndReason) error {
	ended, err := s.markEnded(tx, condition, reason)
	if err != nil {
		return err
	}
	database.AfterCommit(tx, func(context.Context) {
		for _, stream := range ended {
			s.publishState(stream)
			s.MediaRoom.End(stream.ID)
		}
	})
	return nil
}

// markEnded returns the streams that matched condition and had not ended.
func (s *Service) markEnded(tx *gorm.DB, condition clause.Expr, reason model.StreamEndReason) (ended []model.Stream, err error) {
	err = tx.Raw(`
		WITH ended AS (
			UPDATE streams SET status = 'ended', end_reason = ?, ended_at = ?, viewer_count = 0
			WHERE status <> 'ended' AND ? RETURNING *),
		deleted AS (DELETE FROM stream_thumbnails WHERE stream_id IN (SELECT id FROM ended))
		SELECT * FROM ended`, reason, s.Clock.Now(), condition).Scan(&ended).Error
	if err != nil {
		return nil, fmt.Errorf("end streams with reason %s: %w", reason, err)
	}
	return ended, nil
}

func (s *Service) publishState(stream model.Stream) {
	s.stateEvent.PublishToTopic(buildState(stream), getTopic(stream.ID))
}
