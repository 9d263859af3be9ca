// Package invitation lets an employer invite a driver to apply to a job.
package invitation

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"highbeam/server/internal/access"
	"highbeam/server/internal/apperror"
	"highbeam/server/internal/clock"
	"highbeam/server/internal/database"
	"highbeam/server/internal/job"
	"highbeam/server/internal/model"
	"highbeam/server/internal/notification"
	"highbeam/server/internal/text"
)

// DailyLimit is the number of invitations that one employer can send in any 24 hours.
const DailyLimit = 25

var errDailyLimit = apperror.New(apperror.RateLimited, "invitation_limit", fmt.Sprintf("an employer sends at most %d invitations in 24 hours", DailyLimit))

// InvitationState says which of the employer's jobs a driver already knows of.
type InvitationState struct {
	InvitedJobIDs  []uuid.UUID `json:"invitedJobIds"`
	AppliedJobIDs  []uuid.UUID `json:"appliedJobIds"`
	RemainingCount int         `json:"remainingCount" doc:"Invitations that the employer can send now"`
}

// Service implements the invitation operations.
type Service struct {
	db            *gorm.DB
	clock         clock.Clock
	notifications *notification.Service
}

// NewService returns a Service.
func NewService(db *gorm.DB, timeSource clock.Clock, notifications *notification.Service) *Service {
	return &Service{db: db, clock: timeSource, notifications: notifications}
}

// InviteDriver invites driverID to an open job of the viewer. A repeated invitation succeeds and sends nothing.
func (s *Service) InviteDriver(ctx context.Context, viewer access.Viewer, jobID, driverID uuid.UUID) error {
	return database.RunTransaction(ctx, s.db, func(tx *gorm.DB) error {
		if err := database.LockKey(tx, "invitations:"+viewer.UserID.String()); err != nil {
			return err
		}
		posting, err := job.GetOwn(tx, viewer.UserID, jobID)
		if err != nil {
			return err
		}
		if posting.GetStatus(s.clock.Now()) != model.JobOpen {
			return job.ErrJobClosed
		}
		state, err := s.loadState(tx, viewer, driverID)
		if err != nil {
			return err
		}
		result := tx.Clauses(clause.OnConflict{DoNothing: true}).
			Create(&model.JobInvitation{JobID: jobID, DriverID: driverID, EmployerID: viewer.UserID})
		if result.Error != nil || result.RowsAffected == 0 {
			return result.Error
		}
		if state.RemainingCount == 0 {
			return errDailyLimit
		}
		return s.notifyDriver(tx, posting, driverID)
	})
}

// GetState returns the state of the viewer's invitations to driverID.
func (s *Service) GetState(ctx context.Context, viewer access.Viewer, driverID uuid.UUID) (InvitationState, error) {
	return s.loadState(s.db.WithContext(ctx), viewer, driverID)
}

// DeleteUserData deletes the invitations that userID sent or received.
func DeleteUserData(tx *gorm.DB, userID uuid.UUID) error {
	if err := tx.Delete(&model.JobInvitation{}, "driver_id = ? OR employer_id = ?", userID, userID).Error; err != nil {
		return fmt.Errorf("delete invitations of user %s: %w", userID, err)
	}
	return nil
}

// loadState returns ErrNotFound unless the viewer can see the profile of driverID.
func (s *Service) loadState(tx *gorm.DB, viewer access.Viewer, driverID uuid.UUID) (InvitationState, error) {
	now := s.clock.Now()
	var row struct {
		InvitedJobIDs []uuid.UUID `gorm:"serializer:json;column:invited_job_ids"`
		AppliedJobIDs []uuid.UUID `gorm:"serializer:json;column:applied_job_ids"`
		SentCount     int
	}
	err := tx.Table("driver_profiles").Select(`
		(SELECT jsonb_agg(job_id) FROM job_invitations WHERE driver_id = driver_profiles.user_id AND employer_id = ?) AS invited_job_ids,
		(SELECT jsonb_agg(job_id) FROM applications JOIN jobs ON jobs.id = job_id
			WHERE driver_id = driver_profiles.user_id AND jobs.owner_id = ?) AS applied_job_ids,
		(SELECT count(*) FROM job_invitations WHERE employer_id = ? AND created_at > ?) AS sent_count`,
		viewer.UserID, viewer.UserID, viewer.UserID, now.Add(-24*time.Hour)).
		Where("driver_profiles.user_id = ?", driverID).Where(access.CanViewProfile(viewer, "driver_profiles.user_id", now)).Take(&row).Error
	if err != nil {
		return InvitationState{}, database.ReplaceNotFound(err, apperror.ErrNotFound)
	}
	return InvitationState{InvitedJobIDs: row.InvitedJobIDs, AppliedJobIDs: row.AppliedJobIDs, RemainingCount: max(DailyLimit-row.SentCount, 0)}, nil
}

func (s *Service) notifyDriver(tx *gorm.DB, posting model.Job, driverID uuid.UUID) error {
	page, err := job.GetPage(tx, posting)
	if err != nil {
		return err
	}
	return s.notifications.Create(tx, notification.Input{
		UserID: driverID, ActorID: posting.OwnerID, Category: model.NotificationJobInvitation,
		Title: "You're invited to apply", Body: text.FormatSentence("%s would like you to apply for %s.", page.Name, posting.Title),
		LinkPath: job.BuildPath(posting.ID), DedupeKey: "invitation:" + posting.ID.String(),
	})
}
