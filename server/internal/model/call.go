package model

import (
	"time"

	"github.com/danielgtaylor/huma/v2"
	"github.com/google/uuid"
)

// CallRoom is a group call in a city.
type CallRoom struct {
	ID              uuid.UUID
	CityID          int32
	Name            string
	IsTrafficRoom   bool
	CreatedBy       *uuid.UUID
	MaxParticipants int
	Version         int64
	NodeURL         string
	NodeExpiresAt   time.Time
	LastUsedAt      time.Time
	CreatedAt       time.Time
}

// CallParticipant holds one of a room's slots until ExpiresAt, which an open socket keeps renewing.
type CallParticipant struct {
	UserID    uuid.UUID `gorm:"primaryKey"`
	RoomID    uuid.UUID
	JoinID    uuid.UUID
	SessionID uuid.UUID
	JoinedAt  time.Time
	ExpiresAt time.Time
}

// TrafficAlertKind is the subject of a traffic alert.
type TrafficAlertKind string

// Schema implements huma.SchemaProvider.
func (TrafficAlertKind) Schema(registry huma.Registry) *huma.Schema {
	return BuildEnumSchema(registry, "TrafficAlertKind", "accident", "jam", "closure", "weather", "parking")
}

// TrafficAlert is a driver's current alert of one kind in a room.
type TrafficAlert struct {
	RoomID    uuid.UUID        `gorm:"primaryKey"`
	AuthorID  uuid.UUID        `gorm:"primaryKey"`
	Kind      TrafficAlertKind `gorm:"primaryKey"`
	Note      string
	CreatedAt time.Time
}
