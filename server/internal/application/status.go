package application

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"highbeam/server/internal/access"
	"highbeam/server/internal/apperror"
	"highbeam/server/internal/database"
	"highbeam/server/internal/job"
	"highbeam/server/internal/model"
)

// transition returns the status that follows current, or an error if the change is not allowed.
type transition func(current model.ApplicationStatus) (model.ApplicationStatus, error)

// SetStatus records the employer's decision on an application that is not withdrawn.
func (s *Service) SetStatus(ctx context.Context, viewer access.Viewer, applicationID uuid.UUID, status model.ApplicationStatus) error {
	return s.changeStatus(ctx, viewer, applicationID, func(current model.ApplicationStatus) (model.ApplicationStatus, error) {
		if current == model.ApplicationWithdrawn {
			return current, errWithdrawn
		}
		return status, nil
	})
}

// MarkViewed records that the employer opened an application. It changes only a submitted one.
func (s *Service) MarkViewed(ctx context.Context, viewer access.Viewer, applicationID uuid.UUID) error {
	return s.changeStatus(ctx, viewer, applicationID, func(current model.ApplicationStatus) (model.ApplicationStatus, error) {
		if current == model.ApplicationSubmitted {
			return model.ApplicationViewed, nil
		}
		return current, nil
	})
}

// Withdraw withdraws the driver's application, unless it is rejected.
func (s *Service) Withdraw(ctx context.Context, viewer access.Viewer, applicationID uuid.UUID) error {
	return s.changeStatus(ctx, viewer, applicationID, func(current model.ApplicationStatus) (model.ApplicationStatus, error) {
		if current == model.ApplicationRejected {
			return current, errRejected
		}
		return model.ApplicationWithdrawn, nil
	})
}

// CloseJob closes the job jobID of ownerID. With ShouldRejectRest it also rejects each undecided application.
func (s *Service) CloseJob(ctx context.Context, ownerID, jobID uuid.UUID, request CloseJobRequest) error {
	return database.RunTransaction(ctx, s.db, func(tx *gorm.DB) error {
		posting, err := job.LockOwn(tx, ownerID, jobID)
		if err != nil {
			return err
		}
		if err := job.Close(tx, jobID); err != nil || !request.ShouldRejectRest {
			return err
		}
		var rejected []model.Application
		err = tx.Model(&rejected).Clauses(clause.Returning{}).
			Where("job_id = ? AND status IN ('submitted', 'viewed', 'shortlisted')", jobID).
			Update("status", model.ApplicationRejected).Error
		if err != nil {
			return fmt.Errorf("reject applications to job %s: %w", jobID, err)
		}
		if len(rejected) == 0 {
			return nil
		}
		return s.recordEvents(tx, posting, rejected...)
	})
}

func (s *Service) changeStatus(ctx context.Context, viewer access.Viewer, applicationID uuid.UUID, getNextStatus transition) error {
	return database.RunTransaction(ctx, s.db, func(tx *gorm.DB) error {
		posting, application, err := lockApplication(tx, viewer.UserID, applicationID)
		if err != nil {
			return err
		}
		nextStatus, err := getNextStatus(application.Status)
		if err != nil || nextStatus == application.Status {
			return err
		}
		if err := tx.Model(&application).Update("status", nextStatus).Error; err != nil {
			return fmt.Errorf("update application %s: %w", applicationID, err)
		}
		return s.recordEvents(tx, posting, application)
	})
}

// lockApplication returns an application that viewerID sent or received. The lock is on
// the job, which orders every change to the job's applications and to their counts.
func lockApplication(tx *gorm.DB, viewerID, applicationID uuid.UUID) (model.Job, model.Application, error) {
	var application model.Application
	err := tx.Joins("JOIN jobs ON jobs.id = applications.job_id").
		Where("? IN (applications.driver_id, jobs.owner_id)", viewerID).Where(access.IsVisibleUser(viewerID, "applications.driver_id")).
		Take(&application, "applications.id = ?", applicationID).Error
	if err != nil {
		return model.Job{}, application, database.ReplaceNotFound(err, apperror.ErrNotFound)
	}
	posting, err := job.LockVisible(tx, viewerID, application.JobID)
	if err != nil {
		return posting, application, err
	}
	// The status can have changed while this transaction waited for the lock.
	err = tx.Take(&application).Error
	return posting, application, database.ReplaceNotFound(err, apperror.ErrNotFound)
}
