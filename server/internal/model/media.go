package model

import (
	"time"

	"github.com/google/uuid"
)

// MediaPurpose decides who can read an image and where it can be attached.
type MediaPurpose string

// The media purposes.
const (
	MediaAvatar  MediaPurpose = "avatar"
	MediaLicence MediaPurpose = "licence"
	MediaLogo    MediaPurpose = "logo"
	MediaPost    MediaPurpose = "post"
	MediaMessage MediaPurpose = "message"
	// MediaGameCover is the one purpose whose images have no owner.
	MediaGameCover MediaPurpose = "game_cover"
)

// Media is an uploaded image. Its bytes are in the blob store.
type Media struct {
	ID        uuid.UUID
	OwnerID   uuid.UUID `gorm:"default:null"`
	Purpose   MediaPurpose
	Width     int
	Height    int
	ByteSize  int
	CreatedAt time.Time
}

// TableName implements GORM's Tabler.
func (Media) TableName() string { return "media" }
