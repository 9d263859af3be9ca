// Package game keeps the listings of web games, their review, and the hub that drivers browse.
package game

import (
	"gorm.io/gorm"

	"highbeam/server/internal/clock"
	"highbeam/server/internal/match"
	"highbeam/server/internal/media"
)

// Service owns the tables games and game_developers.
type Service struct {
	db             *gorm.DB
	clock          clock.Clock
	media          *media.Service
	matches        *match.Service
	insecureOrigin string
}

// NewService returns a Service. A game URL must be HTTPS unless its origin is insecureOrigin, which may be empty.
func NewService(db *gorm.DB, timeSource clock.Clock, mediaService *media.Service, matches *match.Service, insecureOrigin string) *Service {
	return &Service{db: db, clock: timeSource, media: mediaService, matches: matches, insecureOrigin: insecureOrigin}
}
