package model

import (
	"time"

	"github.com/danielgtaylor/huma/v2"
	"github.com/google/uuid"
)

// StreamAudience is who can watch a stream.
type StreamAudience string

// The stream audiences.
const (
	StreamForDrivers StreamAudience = "drivers"
	StreamForPublic  StreamAudience = "public"
)

// Schema implements huma.SchemaProvider.
func (StreamAudience) Schema(registry huma.Registry) *huma.Schema {
	return BuildEnumSchema(registry, "StreamAudience", "drivers", "public")
}

// StreamStatus is the stage of a stream. It only moves forward.
type StreamStatus string

// The stream statuses.
const (
	StreamScheduled StreamStatus = "scheduled"
	StreamLive      StreamStatus = "live"
	StreamEnded     StreamStatus = "ended"
)

// Schema implements huma.SchemaProvider.
func (StreamStatus) Schema(registry huma.Registry) *huma.Schema {
	return BuildEnumSchema(registry, "StreamStatus", "scheduled", "live", "ended")
}

// StreamEndReason is what ended a stream.
type StreamEndReason string

// The end reasons.
const (
	StreamEndedByHost      StreamEndReason = "host"
	StreamInterrupted      StreamEndReason = "interrupted"
	StreamEndedByModerator StreamEndReason = "moderator"
)

// Schema implements huma.SchemaProvider.
func (StreamEndReason) Schema(registry huma.Registry) *huma.Schema {
	return BuildEnumSchema(registry, "StreamEndReason", "host", "interrupted", "moderator")
}

// Stream is one broadcast of a driver.
type Stream struct {
	ID               uuid.UUID
	HostID           uuid.UUID
	SessionID        uuid.UUID
	Title            string
	Audience         StreamAudience
	Status           StreamStatus
	EndReason        *StreamEndReason
	NodeURL          string
	NodeExpiresAt    time.Time
	ViewerCount      int
	PeakViewerCount  int
	MessageCount     int
	ThumbnailVersion int
	StartedAt        *time.Time
	EndedAt          *time.Time
	CreatedAt        time.Time
}

// StreamMessage is a line of a stream's chat.
type StreamMessage struct {
	ID        uuid.UUID
	StreamID  uuid.UUID
	AuthorID  uuid.UUID
	Body      string
	CreatedAt time.Time
}
