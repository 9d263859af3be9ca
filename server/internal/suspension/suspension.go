// Package suspension suspends and restores accounts. Package access hides a suspended user and their content.
package suspension

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"highbeam/server/internal/apperror"
	"highbeam/server/internal/auth"
	"highbeam/server/internal/clock"
	"highbeam/server/internal/model"
)

// Service implements suspension.
type Service struct {
	clock    clock.Clock
	sessions *auth.Service
}

// NewService returns a Service.
func NewService(timeSource clock.Clock, sessions *auth.Service) *Service {
	return &Service{clock: timeSource, sessions: sessions}
}

// SuspendUser hides userID, refuses their sign-in with reason, and closes their sessions and sockets when tx commits.
// It returns ErrNotFound for an unknown, deleted or admin account. tx must come from database.RunTransaction.
func (s *Service) SuspendUser(tx *gorm.DB, userID uuid.UUID, reason string) error {
	if err := saveSuspension(tx, userID, new(s.clock.Now()), reason); err != nil {
		return err
	}
	return s.sessions.RevokeUserSessions(tx, userID)
}

// RestoreUser ends the suspension of userID. Their connections and content return; their sessions do not.
func (s *Service) RestoreUser(tx *gorm.DB, userID uuid.UUID) error {
	return saveSuspension(tx, userID, nil, "")
}

func saveSuspension(tx *gorm.DB, userID uuid.UUID, suspendedAt *time.Time, reason string) error {
	result := tx.Model(&model.User{}).Where("id = ? AND deleted_at IS NULL AND role <> ?", userID, model.RoleAdmin).
		Updates(map[string]any{"suspended_at": suspendedAt, "suspension_reason": reason})
	if result.Error != nil {
		return fmt.Errorf("save suspension of user %s: %w", userID, result.Error)
	}
	if result.RowsAffected == 0 {
		return apperror.ErrNotFound
	}
	return nil
}
