// Package application implements job applications, from applying to hiring.
package application

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"highbeam/server/internal/apperror"
	"highbeam/server/internal/clock"
	"highbeam/server/internal/connection"
	"highbeam/server/internal/job"
	"highbeam/server/internal/model"
	"highbeam/server/internal/notification"
)

var (
	errAlreadyApplied = apperror.New(apperror.Conflict, "already_applied", "the driver has an application to this job")
	errWithdrawn      = apperror.New(apperror.Conflict, "application_withdrawn", "the driver withdrew the application")
	errRejected       = apperror.New(apperror.Conflict, "application_rejected", "the employer rejected the application")
)

// Service implements the application operations.
type Service struct {
	db            *gorm.DB
	clock         clock.Clock
	notifications *notification.Service
	connections   *connection.Service
}

// NewService returns a Service.
func NewService(db *gorm.DB, timeSource clock.Clock, notifications *notification.Service, connections *connection.Service) *Service {
	return &Service{db: db, clock: timeSource, notifications: notifications, connections: connections}
}

// DeleteUserData deletes the applications of userID, with their timelines.
func DeleteUserData(tx *gorm.DB, userID uuid.UUID) error {
	if err := tx.Delete(&model.Application{}, "driver_id = ?", userID).Error; err != nil {
		return fmt.Errorf("delete applications of user %s: %w", userID, err)
	}
	return nil
}

// recordEvents adds the current status of each application to its timeline, and notifies the other party.
func (s *Service) recordEvents(tx *gorm.DB, posting model.Job, applications ...model.Application) error {
	page, err := job.GetPage(tx, posting)
	if err != nil {
		return err
	}
	events := make([]model.ApplicationEvent, len(applications))
	inputs := make([]notification.Input, len(applications))
	for index, application := range applications {
		events[index] = model.ApplicationEvent{ID: model.NewID(), ApplicationID: application.ID, Status: application.Status}
		if inputs[index], err = buildNotification(tx, posting, page, application); err != nil {
			return err
		}
		inputs[index].DedupeKey = "application_event:" + events[index].ID.String()
	}
	if err := tx.CreateInBatches(&events, 1000).Error; err != nil {
		return fmt.Errorf("record application events of job %s: %w", posting.ID, err)
	}
	return s.notifications.CreateMany(tx, inputs)
}
