package application

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"highbeam/server/internal/access"
	"highbeam/server/internal/apperror"
	"highbeam/server/internal/database"
	"highbeam/server/internal/job"
	"highbeam/server/internal/model"
	"highbeam/server/internal/pagination"
)

// maxTimelineLength bounds the timeline of an application whose status changed very often.
const maxTimelineLength = 50

type ownApplicationRow struct {
	model.Application
	EmployerID uuid.UUID
}

// ListOwnApplications lists the viewer's applications, newest first.
func (s *Service) ListOwnApplications(ctx context.Context, viewer access.Viewer, params pagination.Params) (pagination.Page[OwnApplication], error) {
	db := s.db.WithContext(ctx)
	rows, err := pagination.FindNewest(selectOwn(db, viewer.UserID), params, "applications.created_at", "applications.id",
		func(row ownApplicationRow) pagination.TimeKey {
			return pagination.TimeKey{Time: row.CreatedAt, ID: row.ID}
		})
	if err != nil {
		return pagination.Page[OwnApplication]{}, err
	}
	items, err := s.buildOwnApplications(db, viewer, rows.Items)
	return pagination.Page[OwnApplication]{Items: items, NextCursor: rows.NextCursor}, err
}

// GetOwnApplication returns one of the viewer's applications with its timeline.
func (s *Service) GetOwnApplication(ctx context.Context, viewer access.Viewer, applicationID uuid.UUID) (OwnApplicationDetail, error) {
	db := s.db.WithContext(ctx)
	var row ownApplicationRow
	if err := selectOwn(db, viewer.UserID).Where("applications.id = ?", applicationID).Take(&row).Error; err != nil {
		return OwnApplicationDetail{}, database.ReplaceNotFound(err, apperror.ErrNotFound)
	}
	items, err := s.buildOwnApplications(db, viewer, []ownApplicationRow{row})
	if err != nil {
		return OwnApplicationDetail{}, err
	}
	if len(items) == 0 {
		return OwnApplicationDetail{}, apperror.ErrNotFound
	}
	detail := OwnApplicationDetail{OwnApplication: items[0], EmployerID: row.EmployerID}
	err = db.Model(&model.ApplicationEvent{}).Where("application_id = ?", applicationID).
		Order("created_at DESC, id DESC").Limit(maxTimelineLength).Find(&detail.Timeline).Error
	if err != nil {
		return OwnApplicationDetail{}, fmt.Errorf("list events of application %s: %w", applicationID, err)
	}
	slices.Reverse(detail.Timeline)
	return detail, nil
}

func selectOwn(db *gorm.DB, driverID uuid.UUID) *gorm.DB {
	return db.Table("applications").Select("applications.*, jobs.owner_id AS employer_id").
		Joins("JOIN jobs ON jobs.id = applications.job_id").
		Where("applications.driver_id = ?", driverID).Where(job.IsVisible(driverID))
}

// buildOwnApplications leaves out a row whose job was hidden after the row was read.
func (s *Service) buildOwnApplications(db *gorm.DB, viewer access.Viewer, rows []ownApplicationRow) ([]OwnApplication, error) {
	jobIDs := make([]uuid.UUID, len(rows))
	for index, row := range rows {
		jobIDs[index] = row.JobID
	}
	summaries, err := job.ListSummaries(db, viewer, jobIDs, s.clock.Now())
	if err != nil {
		return nil, err
	}
	var items []OwnApplication
	for _, row := range rows {
		if jobSummary, isVisible := summaries[row.JobID]; isVisible {
			items = append(items, OwnApplication{Application: buildApplication(row.Application), Job: jobSummary})
		}
	}
	return items, nil
}
