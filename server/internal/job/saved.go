package job

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"highbeam/server/internal/access"
	"highbeam/server/internal/model"
	"highbeam/server/internal/pagination"
)

// SaveJob bookmarks the job jobID for driverID. It is idempotent.
func (s *Service) SaveJob(ctx context.Context, driverID, jobID uuid.UUID) error {
	db := s.db.WithContext(ctx)
	if _, err := GetVisible(db, driverID, jobID); err != nil {
		return err
	}
	if err := db.Clauses(clause.OnConflict{DoNothing: true}).Create(&model.SavedJob{JobID: jobID, DriverID: driverID}).Error; err != nil {
		return fmt.Errorf("save job %s: %w", jobID, err)
	}
	return nil
}

// UnsaveJob removes the bookmark of SaveJob. It is idempotent.
func (s *Service) UnsaveJob(ctx context.Context, driverID, jobID uuid.UUID) error {
	if err := s.db.WithContext(ctx).Delete(&model.SavedJob{}, "job_id = ? AND driver_id = ?", jobID, driverID).Error; err != nil {
		return fmt.Errorf("unsave job %s: %w", jobID, err)
	}
	return nil
}

// ListSavedJobs lists the viewer's saved jobs, closed ones included, most recently saved first.
func (s *Service) ListSavedJobs(ctx context.Context, viewer access.Viewer, params pagination.Params) (pagination.Page[JobSummary], error) {
	db := s.db.WithContext(ctx)
	summarizer, err := loadSummarizer(db, viewer, s.clock.Now())
	if err != nil {
		return pagination.Page[JobSummary]{}, err
	}
	query := db.Table("saved_jobs").Joins("JOIN jobs ON jobs.id = saved_jobs.job_id").
		Where("saved_jobs.driver_id = ?", viewer.UserID).Where(IsVisible(viewer.UserID))
	rows, err := pagination.FindNewest(summarizer.selectRows(query, ""), params, "saved_jobs.created_at", "saved_jobs.job_id",
		func(row summaryRow) pagination.TimeKey { return pagination.TimeKey{Time: *row.SavedAt, ID: row.Job.ID} })
	return pagination.MapPage(rows, summarizer.buildSummary), err
}
