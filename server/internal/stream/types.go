package stream

import (
	"time"

	"github.com/google/uuid"

	"highbeam/server/internal/apperror"
	"highbeam/server/internal/model"
	"highbeam/server/internal/sfu"
	"highbeam/server/internal/summary"
)

// The errors of this package.
var (
	ErrUnavailable = apperror.New(apperror.Conflict, "streaming_unavailable", "this server has no ffmpeg, or STREAM_MAX_COUNT is 0")
	ErrCapacity    = apperror.New(apperror.Conflict, "stream_capacity", "this node already carries STREAM_MAX_COUNT streams")
	ErrEnded       = apperror.New(apperror.Conflict, "stream_ended", "the stream has ended")
	ErrChatBanned  = apperror.New(apperror.Forbidden, "stream_chat_banned", "the host removed the user from this stream's chat")
)

// CreateStreamRequest starts a stream.
type CreateStreamRequest struct {
	ID       uuid.UUID            `json:"id,omitzero"`
	Title    string               `json:"title" minGraphemes:"1" maxGraphemes:"80"`
	Audience model.StreamAudience `json:"audience"`
}

// HostedStream is a new stream, with the grant that publishes to it.
type HostedStream struct {
	Stream StreamDetail   `json:"stream"`
	Media  sfu.MediaGrant `json:"media"`
}

// StreamSummary is a list item.
type StreamSummary struct {
	ID           uuid.UUID            `json:"id"`
	Title        string               `json:"title"`
	Audience     model.StreamAudience `json:"audience"`
	Host         summary.UserSummary  `json:"host"`
	ViewerCount  int                  `json:"viewerCount"`
	ThumbnailURL string               `json:"thumbnailUrl,omitempty"`
}

// StreamDetail is what a host or a viewer needs to open a stream.
type StreamDetail struct {
	ID          uuid.UUID            `json:"id"`
	Title       string               `json:"title"`
	Audience    model.StreamAudience `json:"audience"`
	Host        summary.UserSummary  `json:"host"`
	State       StreamState          `json:"state"`
	ShareURL    string               `json:"shareUrl"`
	PlaylistURL string               `json:"playlistUrl" doc:"Personal to the caller, and served while the stream is live. Server-relative with one node"`
}

// StreamState is the part of a stream that changes.
type StreamState struct {
	StreamID        uuid.UUID              `json:"streamId"`
	Status          model.StreamStatus     `json:"status"`
	EndReason       *model.StreamEndReason `json:"endReason,omitempty"`
	ViewerCount     int                    `json:"viewerCount"`
	PeakViewerCount int                    `json:"peakViewerCount"`
	MessageCount    int                    `json:"messageCount"`
	StartedAt       *time.Time             `json:"startedAt,omitempty"`
	EndedAt         *time.Time             `json:"endedAt,omitempty"`
}

// StreamReference is the payload of stream:join and stream:leave.
type StreamReference struct {
	StreamID uuid.UUID `json:"streamId"`
}

// JoinStreamAck answers stream:join.
type JoinStreamAck struct {
	State        StreamState     `json:"state"`
	Messages     []StreamMessage `json:"messages" doc:"The latest messages, newest first"`
	IsChatBanned bool            `json:"isChatBanned"`
}

// SendStreamMessageRequest is the payload of stream:chat.
type SendStreamMessageRequest struct {
	ID       uuid.UUID `json:"id"`
	StreamID uuid.UUID `json:"streamId"`
	Body     string    `json:"body" minGraphemes:"1" maxGraphemes:"200"`
}

// StreamMessage is a line of chat.
type StreamMessage struct {
	ID       uuid.UUID           `json:"id"`
	StreamID uuid.UUID           `json:"streamId"`
	Author   summary.UserSummary `json:"author"`
	Body     string              `json:"body"`
}

// StreamChatBan is the payload of stream:ban and stream:banned.
type StreamChatBan struct {
	StreamID uuid.UUID `json:"streamId"`
	UserID   uuid.UUID `json:"userId"`
}

func buildState(stream model.Stream) StreamState {
	return StreamState{
		StreamID: stream.ID, Status: stream.Status, EndReason: stream.EndReason,
		ViewerCount: stream.ViewerCount, PeakViewerCount: stream.PeakViewerCount, MessageCount: stream.MessageCount,
		StartedAt: stream.StartedAt, EndedAt: stream.EndedAt,
	}
}
