package stream

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"highbeam/server/internal/hls"
	"highbeam/server/internal/model"
	"highbeam/server/internal/sfu"
)

// hostTimeout ends a stream whose host is disconnected, or sends no picture, for this long.
const hostTimeout = 45 * time.Second

// broadcast is the media of a stream on this node.
type broadcast struct {
	streamID   uuid.UUID
	transcoder *hls.Transcoder
	viewers    viewerSet
	// published is the last state that syncBroadcast sent. The relay runs one sync at a time.
	published model.Stream
}

// startBroadcast deletes the row of a stream that this node cannot carry.
func (s *Service) startBroadcast(ctx context.Context, stream model.Stream) error {
	started, err := s.addBroadcast(stream.ID)
	if err == nil {
		err = s.MediaRoom.CreateRoom(stream.ID, sfu.RoomOptions{
			Sink:        started.transcoder,
			IdleTimeout: hostTimeout,
			ListMembers: func(ctx context.Context) ([]sfu.Member, error) { return s.syncBroadcast(ctx, started) },
			OnEnd:       func(ctx context.Context) { s.stopBroadcast(ctx, started) },
		})
		if err != nil {
			s.stopBroadcast(ctx, started)
		}
	}
	if err != nil {
		return errors.Join(err, s.DB.WithContext(ctx).Delete(&stream).Error)
	}
	return nil
}

// addBroadcast checks the capacity and starts the transcoder under one lock.
func (s *Service) addBroadcast(streamID uuid.UUID) (*broadcast, error) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if s.Config.MaxCount == 0 {
		return nil, ErrUnavailable
	}
	if len(s.broadcasts) >= s.Config.MaxCount {
		return nil, ErrCapacity
	}
	transcoder, err := hls.Start(s.Config.HLS, hls.Options{
		Clock:           s.Clock,
		StallTimeout:    hostTimeout,
		RequestKeyFrame: func() { s.MediaRoom.RequestKeyFrame(streamID) },
		OnChange:        func(ctx context.Context) { s.MediaRoom.RefreshMembers(ctx, streamID) },
	})
	if errors.Is(err, hls.ErrNotInstalled) {
		s.Logger.Warn("refused a stream", "error", err)
		return nil, ErrUnavailable
	}
	if err != nil {
		return nil, err
	}
	s.broadcasts[streamID] = &broadcast{streamID: streamID, transcoder: transcoder}
	return s.broadcasts[streamID], nil
}

func (s *Service) findBroadcast(streamID uuid.UUID) *broadcast {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return s.broadcasts[streamID]
}

// syncBroadcast stores what this node knows of the stream and renews its lease.
// It returns the host, or nobody once the stream must end.
func (s *Service) syncBroadcast(ctx context.Context, current *broadcast) ([]sfu.Member, error) {
	if err := current.transcoder.Err(); err != nil {
		s.Logger.WarnContext(ctx, "transcoder stopped", "stream", current.streamID, "error", err)
		return nil, nil
	}
	db, now := s.DB.WithContext(ctx), s.Clock.Now()
	if err := storeThumbnail(db, current.streamID, current.transcoder.TakeThumbnail()); err != nil {
		return nil, err
	}
	viewerCount, isReady := current.viewers.count(now), current.transcoder.IsReady()
	var stream model.Stream
	result := db.Raw(`
		UPDATE streams SET node_expires_at = ?, viewer_count = ?, peak_viewer_count = greatest(peak_viewer_count, ?),
			status = CASE WHEN ? THEN 'live' ELSE status END, started_at = CASE WHEN ? THEN coalesce(started_at, ?) END
		WHERE id = ? AND status <> 'ended' AND EXISTS (SELECT FROM sessions WHERE sessions.id = session_id) RETURNING *`,
		now.Add(nodeLease), viewerCount, viewerCount, isReady, isReady, now, current.streamID).Scan(&stream)
	if result.Error != nil {
		return nil, fmt.Errorf("update stream %s: %w", current.streamID, result.Error)
	}
	if result.RowsAffected == 0 {
		return nil, nil
	}
	if stream.Status != current.published.Status || stream.ViewerCount != current.published.ViewerCount {
		current.published = stream
		s.publishState(stream)
	}
	return []sfu.Member{{Admission: sfu.Admission{UserID: stream.HostID, ID: stream.SessionID}}}, nil
}

// stopBroadcast releases the transcoder, and ends the stream if nothing else has.
func (s *Service) stopBroadcast(ctx context.Context, stopped *broadcast) {
	closeErr := stopped.transcoder.Close()
	s.mutex.Lock()
	delete(s.broadcasts, stopped.streamID)
	s.mutex.Unlock()

	ended, endErr := s.markEnded(s.DB.WithContext(ctx), gorm.Expr("id = ?", stopped.streamID), model.StreamInterrupted)
	for _, stream := range ended {
		s.publishState(stream)
	}
	if err := errors.Join(closeErr, endErr); err != nil {
		s.Logger.ErrorContext(ctx, "stop broadcast", "stream", stopped.streamID, "error", err)
	}
}

func storeThumbnail(db *gorm.DB, streamID uuid.UUID, jpeg []byte) error {
	if jpeg == nil {
		return nil
	}
	err := db.Exec(`
		WITH updated AS (UPDATE streams SET thumbnail_version = thumbnail_version + 1 WHERE id = ? AND status <> 'ended' RETURNING id)
		INSERT INTO stream_thumbnails SELECT id, ? FROM updated ON CONFLICT (stream_id) DO UPDATE SET jpeg = excluded.jpeg`,
		streamID, jpeg).Error
	if err != nil {
		return fmt.Errorf("store thumbnail of stream %s: %w", streamID, err)
	}
	return nil
}
