package account

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"highbeam/server/internal/admin"
	"highbeam/server/internal/application"
	"highbeam/server/internal/business"
	"highbeam/server/internal/call"
	"highbeam/server/internal/chat"
	"highbeam/server/internal/connection"
	"highbeam/server/internal/database"
	"highbeam/server/internal/group"
	"highbeam/server/internal/hireme"
	"highbeam/server/internal/invitation"
	"highbeam/server/internal/job"
	"highbeam/server/internal/jobalert"
	"highbeam/server/internal/match"
	"highbeam/server/internal/model"
	"highbeam/server/internal/notification"
	"highbeam/server/internal/profile"
	"highbeam/server/internal/report"
	"highbeam/server/internal/shortlist"
	"highbeam/server/internal/stream"
	"highbeam/server/internal/support"
)

const (
	purgeBatchSize  = 100
	purgeRetryDelay = 10 * time.Minute
)

type purgeStep func(tx *gorm.DB, userID uuid.UUID) error

func (s *Service) listPurgeSteps() []purgeStep {
	return []purgeStep{
		s.revokeAllSessions,
		profile.DeleteUserData,
		hireme.DeleteUserData,
		shortlist.DeleteUserData,
		application.DeleteUserData,
		invitation.DeleteUserData,
		jobalert.DeleteUserData,
		// Drafts go before pages, because a page that still has jobs is kept.
		job.DeleteUserData,
		business.DeleteUserData,
		connection.DeleteUserData,
		chat.DeleteUserData,
		group.DeleteUserData,
		call.DeleteUserData,
		stream.DeleteUserData,
		match.DeleteUserData,
		report.DeleteUserData,
		support.DeleteUserData,
		admin.DeleteUserData,
		notification.DeleteUserData,
		anonymiseUser,
	}
}

// PurgeDueAccounts purges one batch of deleted accounts. A failed purge is postponed and does not stop the others.
func (s *Service) PurgeDueAccounts(ctx context.Context) error {
	db, now := s.db.WithContext(ctx), s.clock.Now()
	var purges []model.PendingPurge
	if err := db.Where("due_at <= ?", now).Order("due_at").Limit(purgeBatchSize).Find(&purges).Error; err != nil {
		return fmt.Errorf("list due purges: %w", err)
	}
	var failures []error
	for _, purge := range purges {
		if err := s.purgeAccount(ctx, purge); err != nil {
			postponeErr := db.Model(&purge).Update("due_at", now.Add(purgeRetryDelay)).Error
			failures = append(failures, fmt.Errorf("purge user %s: %w", purge.UserID, err), postponeErr)
		}
	}
	return errors.Join(failures...)
}

func (s *Service) purgeAccount(ctx context.Context, purge model.PendingPurge) error {
	if err := s.media.DeleteUserImages(ctx, purge.UserID); err != nil {
		return err
	}
	return database.RunTransaction(ctx, s.db, func(tx *gorm.DB) error {
		for _, runStep := range s.listPurgeSteps() {
			if err := runStep(tx, purge.UserID); err != nil {
				return err
			}
		}
		return tx.Delete(&purge).Error
	})
}

// anonymiseUser keeps the users row, because other users' conversations and applications refer to it.
func anonymiseUser(tx *gorm.DB, userID uuid.UUID) error {
	err := tx.Model(&model.User{ID: userID}).Updates(map[string]any{
		"auth_id": uuid.New(), "display_name": "", "photo_id": nil, "country": "", "city_id": nil,
		"terms_accepted_at": nil, "suspended_at": nil, "suspension_reason": "",
	}).Error
	if err != nil {
		return fmt.Errorf("anonymise user %s: %w", userID, err)
	}
	return nil
}
