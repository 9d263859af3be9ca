package job

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"highbeam/server/internal/access"
	"highbeam/server/internal/apperror"
	"highbeam/server/internal/database"
	"highbeam/server/internal/licence"
)

const detailColumns = `, jobs.description,
	(SELECT id FROM applications own WHERE own.job_id = jobs.id AND own.driver_id = ?) AS application_id,
	EXISTS (SELECT FROM job_invitations own WHERE own.job_id = jobs.id AND own.driver_id = ?) AS is_invited,
	? AS page_open_job_count`

type detailRow struct {
	Summary          summaryRow `gorm:"embedded"`
	ApplicationID    *uuid.UUID
	IsInvited        bool
	PageOpenJobCount int
}

// GetJob returns the job jobID as viewer sees it. The zero Viewer is an anonymous visitor.
func (s *Service) GetJob(ctx context.Context, viewer access.Viewer, jobID uuid.UUID) (JobDetail, error) {
	db, now := s.db.WithContext(ctx), s.clock.Now()
	summarizer, err := loadSummarizer(db, viewer, now)
	if err != nil {
		return JobDetail{}, err
	}
	var row detailRow
	err = summarizer.selectRows(db.Table("jobs"), detailColumns, viewer.UserID, viewer.UserID, CountOpen("pages.id", now)).
		Where("jobs.id = ?", jobID).Where(IsVisible(viewer.UserID)).Take(&row).Error
	if err != nil {
		return JobDetail{}, database.ReplaceNotFound(err, apperror.ErrNotFound)
	}
	job := row.Summary.Job
	detail := JobDetail{
		JobSummary: summarizer.buildSummary(row.Summary), Description: job.Description,
		RequiredCredentials: licence.DescribeCredentials(job.RequiredCredentials), RequiredYears: job.RequiredYears,
		PageOpenJobCount: row.PageOpenJobCount, ShareURL: s.publicURL + BuildPath(job.ID),
		IsOwn: job.OwnerID == viewer.UserID, IsInvited: row.IsInvited, ApplicationID: row.ApplicationID,
	}
	if job.RequiredClass != "" {
		detail.RequiredClass = &licence.DescribeClasses([]string{job.RequiredClass})[0]
	}
	return detail, nil
}

// RecordView counts driverID among the viewers of the job jobID, once.
func (s *Service) RecordView(ctx context.Context, driverID, jobID uuid.UUID) error {
	db := s.db.WithContext(ctx)
	if _, err := GetVisible(db, driverID, jobID); err != nil {
		return err
	}
	err := db.Exec(`WITH inserted AS (
			INSERT INTO job_views (job_id, driver_id) VALUES (?, ?) ON CONFLICT DO NOTHING RETURNING job_id)
		UPDATE jobs SET view_count = view_count + 1 FROM inserted WHERE jobs.id = inserted.job_id`, jobID, driverID).Error
	if err != nil {
		return fmt.Errorf("record view of job %s: %w", jobID, err)
	}
	return nil
}
