// Package job implements job postings: editing, searching, saving and closing.
package job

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
	"highbeam/server/internal/model"
	"highbeam/server/internal/pagination"
)

// ErrJobClosed reports an operation that needs an open job.
var ErrJobClosed = apperror.New(apperror.Conflict, "job_closed", "the job is not open")

var rowLock = clause.Locking{Strength: "NO KEY UPDATE"}

// PublishHook runs in the transaction that opens the job jobID.
type PublishHook func(tx *gorm.DB, jobID uuid.UUID) error

// Service implements the job operations.
type Service struct {
	db        *gorm.DB
	clock     clock.Clock
	publicURL string
	onPublish PublishHook
}

// NewService returns a Service whose share links start with publicURL.
func NewService(db *gorm.DB, timeSource clock.Clock, publicURL string, onPublish PublishHook) *Service {
	return &Service{db: db, clock: timeSource, publicURL: publicURL, onPublish: onPublish}
}

// IsOpen is true for a row of jobs that takes applications at now.
// The status is a literal so that a prepared statement can use the partial indexes.
func IsOpen(now time.Time) clause.Expr {
	return gorm.Expr("(jobs.status = 'open' AND jobs.closes_at > ?)", now)
}

// CountOpen is the number of open jobs at now of the page in pageIDColumn, up to 1,000.
// pageIDColumn is SQL and must be a table-qualified constant.
func CountOpen(pageIDColumn string, now time.Time) clause.Expr {
	return gorm.Expr("(SELECT count(*) FROM (SELECT FROM jobs WHERE jobs.page_id = "+pageIDColumn+" AND ? LIMIT ?) capped)",
		IsOpen(now), pagination.MaxMatchCount)
}

// IsVisible is true for a row of jobs that viewerID can read. uuid.Nil is an anonymous viewer.
func IsVisible(viewerID uuid.UUID) clause.Expr {
	return gorm.Expr("(jobs.removed_at IS NULL AND (jobs.status <> 'draft' OR jobs.owner_id = ?) AND ?)",
		viewerID, access.IsVisibleUser(viewerID, "jobs.owner_id"))
}

// GetVisible returns the job jobID, or ErrNotFound if viewerID cannot read it.
func GetVisible(tx *gorm.DB, viewerID, jobID uuid.UUID) (model.Job, error) {
	var job model.Job
	err := tx.Where(IsVisible(viewerID)).Take(&job, "jobs.id = ?", jobID).Error
	return job, database.ReplaceNotFound(err, apperror.ErrNotFound)
}

// GetOwn returns the job jobID, or ErrNotFound if it does not belong to ownerID.
func GetOwn(tx *gorm.DB, ownerID, jobID uuid.UUID) (model.Job, error) {
	return GetVisible(tx.Where("jobs.owner_id = ?", ownerID), ownerID, jobID)
}

// LockVisible is GetVisible with a row lock, which holds back edits and application changes until tx ends.
func LockVisible(tx *gorm.DB, viewerID, jobID uuid.UUID) (model.Job, error) {
	return GetVisible(tx.Clauses(rowLock), viewerID, jobID)
}

// LockOwn is GetOwn with the row lock of LockVisible.
func LockOwn(tx *gorm.DB, ownerID, jobID uuid.UUID) (model.Job, error) {
	return GetOwn(tx.Clauses(rowLock), ownerID, jobID)
}

// GetPage returns the business page of job.
func GetPage(tx *gorm.DB, job model.Job) (model.BusinessPage, error) {
	var page model.BusinessPage
	if err := tx.Take(&page, "id = ?", job.PageID).Error; err != nil {
		return page, fmt.Errorf("get page of job %s: %w", job.ID, err)
	}
	return page, nil
}

// BuildPath returns the path of a job's public page, which is also its deep link.
func BuildPath(jobID uuid.UUID) string {
	return "/j/" + jobID.String()
}

// Close closes the job jobID if it is open.
func Close(tx *gorm.DB, jobID uuid.UUID) error {
	return closeJobs(tx.Where("id = ?", jobID))
}

// CloseExpired stores the closed status of the jobs whose closing date has ended.
func (s *Service) CloseExpired(ctx context.Context) error {
	return closeJobs(s.db.WithContext(ctx).Where("closes_at <= ?", s.clock.Now()))
}

// RemoveJob closes a published job and hides it from everyone, for a moderator.
func RemoveJob(tx *gorm.DB, jobID uuid.UUID) error {
	err := tx.Model(&model.Job{}).Where("id = ? AND status <> 'draft'", jobID).
		Updates(map[string]any{"status": model.JobClosed, "removed_at": tx.NowFunc()}).Error
	if err != nil {
		return fmt.Errorf("remove job %s: %w", jobID, err)
	}
	return nil
}

// DeleteUserData deletes the user's saved jobs, views and drafts, and closes the user's open jobs.
func DeleteUserData(tx *gorm.DB, userID uuid.UUID) error {
	for _, statement := range []string{
		"DELETE FROM saved_jobs WHERE driver_id = ?",
		"DELETE FROM job_views WHERE driver_id = ?",
		"DELETE FROM jobs WHERE owner_id = ? AND status = 'draft'",
	} {
		if err := tx.Exec(statement, userID).Error; err != nil {
			return fmt.Errorf("delete job data of user %s: %w", userID, err)
		}
	}
	if err := closeJobs(tx.Where("owner_id = ?", userID)); err != nil {
		return err
	}
	return clearDescriptions(tx, userID)
}

// clearDescriptions removes the descriptions of ownerID's jobs, which can hold contact details, and their search words.
func clearDescriptions(tx *gorm.DB, ownerID uuid.UUID) error {
	var jobs []model.Job
	if err := tx.Find(&jobs, "owner_id = ?", ownerID).Error; err != nil {
		return fmt.Errorf("list jobs of user %s: %w", ownerID, err)
	}
	for _, job := range jobs {
		job.Description = ""
		SetDerivedFields(&job, "")
		if err := tx.Save(&job).Error; err != nil {
			return fmt.Errorf("clear description of job %s: %w", job.ID, err)
		}
	}
	return nil
}

func closeJobs(query *gorm.DB) error {
	if err := query.Model(&model.Job{}).Where("status = 'open'").Update("status", model.JobClosed).Error; err != nil {
		return fmt.Errorf("close jobs: %w", err)
	}
	return nil
}
