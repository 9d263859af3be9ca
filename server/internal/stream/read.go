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
	"highbeam/server/internal/pagination"
	"highbeam/server/internal/report"
	"highbeam/server/internal/summary"
)

// streamRow is a stream with its host.
type streamRow struct {
	model.Stream
	Host model.User `gorm:"foreignKey:HostID"`
}

func (streamRow) TableName() string { return "streams" }

// isVisibleStream is the one rule on who can watch. The zero Viewer is a visitor without an account.
func isVisibleStream(viewer access.Viewer) clause.Expr {
	return gorm.Expr("((streams.audience = 'public' OR ?) AND ?)",
		viewer.Role == model.RoleDriver, access.IsVisibleUser(viewer.UserID, "streams.host_id"))
}

func findStream(tx *gorm.DB, viewer access.Viewer, streamID uuid.UUID) (stream model.Stream, err error) {
	err = tx.Where(isVisibleStream(viewer)).Take(&stream, "id = ?", streamID).Error
	return stream, database.ReplaceNotFound(err, apperror.ErrNotFound)
}

// ListLiveStreams returns the streams on air that viewer can watch, newest first.
func (s *Service) ListLiveStreams(ctx context.Context, viewer access.Viewer, params pagination.Params) (pagination.Page[StreamSummary], error) {
	now := s.Clock.Now()
	query := s.DB.WithContext(ctx).Preload("Host").Where("status = 'live' AND node_expires_at > ?", now).Where(isVisibleStream(viewer))
	page, err := pagination.FindNewest(query, params, "started_at", "id", func(row streamRow) pagination.TimeKey {
		return pagination.TimeKey{Time: *row.StartedAt, ID: row.ID}
	})
	return pagination.MapPage(page, func(row streamRow) StreamSummary {
		item := StreamSummary{
			ID: row.ID, Title: row.Title, Audience: row.Audience, Host: summary.BuildUser(row.Host, now), ViewerCount: row.ViewerCount,
		}
		if row.ThumbnailVersion > 0 {
			item.ThumbnailURL = fmt.Sprintf("%s?v=%d", GetThumbnailURL(row.ID), row.ThumbnailVersion)
		}
		return item
	}), err
}

// GetStream returns streamID in any status, or ErrNotFound if viewer cannot watch it.
func (s *Service) GetStream(ctx context.Context, viewer access.Viewer, streamID uuid.UUID) (StreamDetail, error) {
	var row streamRow
	if err := s.DB.WithContext(ctx).Preload("Host").Where(isVisibleStream(viewer)).Take(&row, "id = ?", streamID).Error; err != nil {
		return StreamDetail{}, database.ReplaceNotFound(err, apperror.ErrNotFound)
	}
	playlistURL, err := s.buildPlaylistURL(row.Stream, viewer)
	return StreamDetail{
		ID: row.ID, Title: row.Title, Audience: row.Audience, Host: summary.BuildUser(row.Host, s.Clock.Now()),
		State: buildState(row.Stream), ShareURL: s.PublicURL + "/s/" + row.ID.String(), PlaylistURL: playlistURL,
	}, err
}

// GetThumbnailURL returns the server-relative URL of the latest still of streamID.
func GetThumbnailURL(streamID uuid.UUID) string {
	return "/streams/" + streamID.String() + "/thumbnail"
}

// ReadThumbnail returns the latest JPEG of streamID. The caller authorizes the request.
func ReadThumbnail(tx *gorm.DB, streamID uuid.UUID) ([]byte, error) {
	var row struct{ Jpeg []byte }
	err := tx.Table("stream_thumbnails").Select("jpeg").Where("stream_id = ?", streamID).Take(&row).Error
	return row.Jpeg, database.ReplaceNotFound(err, apperror.ErrNotFound)
}

// CaptureStream records the title of a stream and the host's latest messages. Streams are never recorded.
func CaptureStream(tx *gorm.DB, viewer access.Viewer, streamID uuid.UUID, _ time.Time) (model.ReportSnapshot, error) {
	return report.QuerySnapshot(tx, `
		SELECT host_id AS owner_id, title, coalesce((
			SELECT string_agg(body, E'\n' ORDER BY created_at) FROM (
				SELECT body, created_at FROM stream_messages WHERE stream_id = streams.id AND author_id = host_id
				ORDER BY created_at DESC LIMIT ?) latest), '') AS body
		FROM streams WHERE id = ? AND ?`, backfillMessageCount, streamID, isVisibleStream(viewer))
}
