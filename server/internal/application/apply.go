package application

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"highbeam/server/internal/apperror"
	"highbeam/server/internal/database"
	"highbeam/server/internal/job"
	"highbeam/server/internal/model"
)

// CreateApplication applies driverID to the job jobID, and sends the employer a connection request.
func (s *Service) CreateApplication(ctx context.Context, driverID, jobID uuid.UUID, request CreateApplicationRequest) (Application, error) {
	application := model.Application{
		ID: model.ResolveID(request.ID), JobID: jobID, DriverID: driverID, Note: request.Note, Status: model.ApplicationSubmitted,
	}
	err := database.RunTransaction(ctx, s.db, func(tx *gorm.DB) error {
		posting, err := job.LockVisible(tx, driverID, jobID)
		if err != nil {
			return err
		}
		var existing model.Application
		err = tx.Take(&existing, "job_id = ? AND driver_id = ?", jobID, driverID).Error
		switch {
		case errors.Is(err, gorm.ErrRecordNotFound):
			return s.submit(tx, posting, &application)
		case err != nil:
			return fmt.Errorf("find application to job %s: %w", jobID, err)
		case existing.ID != application.ID:
			return errAlreadyApplied
		}
		application = existing
		return nil
	})
	return buildApplication(application), err
}

func (s *Service) submit(tx *gorm.DB, posting model.Job, application *model.Application) error {
	if posting.GetStatus(s.clock.Now()) != model.JobOpen {
		return job.ErrJobClosed
	}
	result := tx.Clauses(clause.OnConflict{Columns: []clause.Column{{Name: "id"}}, DoNothing: true}).Create(application)
	if result.Error != nil {
		return fmt.Errorf("create application to job %s: %w", posting.ID, result.Error)
	}
	if result.RowsAffected == 0 {
		return apperror.NewField("id", "invalid", "id belongs to another application")
	}
	if err := s.recordEvents(tx, posting, *application); err != nil {
		return err
	}
	return s.connections.CreateRequest(tx, application.DriverID, posting.OwnerID)
}
