package job

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"highbeam/server/internal/apperror"
	"highbeam/server/internal/database"
	"highbeam/server/internal/model"
	"highbeam/server/internal/pagination"
)

// OwnJobsParams are the query parameters of an employer's job list.
type OwnJobsParams struct {
	pagination.Params
	Status model.JobStatus `query:"status"`
}

type ownJobRow struct {
	Summary           summaryRow        `gorm:"embedded"`
	ApplicationCounts ApplicationCounts `gorm:"serializer:json"`
}

// ListOwnJobs lists the jobs of ownerID, newest first.
func (s *Service) ListOwnJobs(ctx context.Context, ownerID uuid.UUID, params OwnJobsParams) (pagination.Page[OwnJob], error) {
	summarizer := summarizer{viewerID: ownerID, now: s.clock.Now()}
	query := summarizer.selectOwnRows(s.db.WithContext(ctx))
	switch params.Status {
	case model.JobDraft:
		query = query.Where("jobs.status = 'draft'")
	case model.JobOpen:
		query = query.Where(IsOpen(summarizer.now))
	case model.JobClosed:
		query = query.Where("jobs.status <> 'draft' AND NOT ?", IsOpen(summarizer.now))
	}
	rows, err := pagination.FindNewest(query, params.Params, "jobs.created_at", "jobs.id", func(row ownJobRow) pagination.TimeKey {
		return pagination.TimeKey{Time: row.Summary.Job.CreatedAt, ID: row.Summary.Job.ID}
	})
	return pagination.MapPage(rows, summarizer.buildOwnJob), err
}

// GetOwnJob returns the job jobID of ownerID with its view and application counts.
func (s *Service) GetOwnJob(ctx context.Context, ownerID, jobID uuid.UUID) (OwnJob, error) {
	summarizer := summarizer{viewerID: ownerID, now: s.clock.Now()}
	var row ownJobRow
	if err := summarizer.selectOwnRows(s.db.WithContext(ctx)).Where("jobs.id = ?", jobID).Take(&row).Error; err != nil {
		return OwnJob{}, database.ReplaceNotFound(err, apperror.ErrNotFound)
	}
	return summarizer.buildOwnJob(row), nil
}

func (s summarizer) selectOwnRows(db *gorm.DB) *gorm.DB {
	return s.selectRows(db.Table("jobs"), ", ? AS application_counts", countVisibleApplications(s.viewerID)).
		Where("jobs.owner_id = ? AND jobs.removed_at IS NULL", s.viewerID)
}

func (s summarizer) buildOwnJob(row ownJobRow) OwnJob {
	return OwnJob{JobSummary: s.buildSummary(row.Summary), ViewCount: row.Summary.Job.ViewCount, ApplicationCounts: row.ApplicationCounts}
}
