// Package account updates an account, and exports and deletes everything that the other features hold about its user.
package account

import (
	"gorm.io/gorm"

	"highbeam/server/internal/auth"
	"highbeam/server/internal/clock"
	"highbeam/server/internal/media"
)

// Service implements the account update, the data export and account deletion.
type Service struct {
	db        *gorm.DB
	clock     clock.Clock
	auth      *auth.Service
	media     *media.Service
	publicURL string
}

// NewService returns a Service. publicURL is the origin of the image links in an export.
func NewService(db *gorm.DB, timeSource clock.Clock, authService *auth.Service, mediaService *media.Service, publicURL string) *Service {
	return &Service{db: db, clock: timeSource, auth: authService, media: mediaService, publicURL: publicURL}
}
