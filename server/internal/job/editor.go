package job

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"highbeam/server/internal/access"
	"highbeam/server/internal/apperror"
	"highbeam/server/internal/city"
	"highbeam/server/internal/database"
	"highbeam/server/internal/model"
	"highbeam/server/internal/text"
)

// minRepublishInterval keeps a job that is closed and reopened from moving to the top of the list.
const minRepublishInterval = 7 * 24 * time.Hour

var (
	errNotDraft    = apperror.New(apperror.Conflict, "not_draft", "the job is already published")
	errInvalidPage = apperror.NewField("pageId", "invalid", "pageId is not a page of the viewer")
)

// CreateJob creates a job. A retry with the same id updates that job.
func (s *Service) CreateJob(ctx context.Context, viewer access.Viewer, request CreateJobRequest) (JobDetail, error) {
	jobID := model.ResolveID(request.ID)
	err := database.RunTransaction(ctx, s.db, func(tx *gorm.DB) error {
		if err := database.LockKey(tx, "job:"+jobID.String()); err != nil {
			return err
		}
		job, err := LockOwn(tx, viewer.UserID, jobID)
		if errors.Is(err, apperror.ErrNotFound) {
			job = model.Job{ID: jobID, OwnerID: viewer.UserID, Status: model.JobDraft}
		} else if err != nil {
			return err
		}
		return s.saveJob(tx, job, request.JobRequest)
	})
	if database.IsConstraintViolation(err, "jobs_pkey") {
		return JobDetail{}, apperror.ErrNotFound
	}
	if err != nil {
		return JobDetail{}, err
	}
	return s.GetJob(ctx, viewer, jobID)
}

// UpdateJob replaces the fields of the viewer's job. The status open publishes or reopens it.
func (s *Service) UpdateJob(ctx context.Context, viewer access.Viewer, jobID uuid.UUID, request JobRequest) (JobDetail, error) {
	err := database.RunTransaction(ctx, s.db, func(tx *gorm.DB) error {
		job, err := LockOwn(tx, viewer.UserID, jobID)
		if err != nil {
			return err
		}
		return s.saveJob(tx, job, request)
	})
	if err != nil {
		return JobDetail{}, err
	}
	return s.GetJob(ctx, viewer, jobID)
}

// DeleteDraft deletes a draft of ownerID. A published job can only be closed, so that its applications stay.
func (s *Service) DeleteDraft(ctx context.Context, ownerID, jobID uuid.UUID) error {
	return database.RunTransaction(ctx, s.db, func(tx *gorm.DB) error {
		job, err := LockOwn(tx, ownerID, jobID)
		if errors.Is(err, apperror.ErrNotFound) {
			return database.CheckDeleted(tx, &model.Job{}, jobID)
		}
		if err != nil {
			return err
		}
		if job.Status != model.JobDraft {
			return errNotDraft
		}
		return tx.Delete(&job).Error
	})
}

// saveJob applies request to job, which is new if its CreatedAt is zero.
func (s *Service) saveJob(tx *gorm.DB, job model.Job, request JobRequest) error {
	now := s.clock.Now()
	if request.Status == model.JobDraft && job.Status != model.JobDraft {
		return errNotDraft
	}
	if err := request.normalize(now); err != nil {
		return err
	}
	var page model.BusinessPage
	if err := tx.Take(&page, "id = ? AND owner_id = ?", request.PageID, job.OwnerID).Error; err != nil {
		return database.ReplaceNotFound(err, errInvalidPage)
	}

	isOpening := request.Status == model.JobOpen && job.GetStatus(now) != model.JobOpen
	isFirstPublication := job.PublishedAt == nil && request.Status != model.JobDraft
	if isFirstPublication || (isOpening && now.Sub(*job.PublishedAt) >= minRepublishInterval) {
		job.PublishedAt = &now
	}
	request.copyTo(&job)
	SetDerivedFields(&job, page.Name)
	if err := IndexWords(tx, job.SearchWords); err != nil {
		return err
	}

	write := tx.Save
	if job.CreatedAt.IsZero() {
		write = tx.Create
	}
	err := write(&job).Error
	if database.IsConstraintViolation(err, "jobs_page_id_fkey") {
		return errInvalidPage
	}
	if err != nil {
		return fmt.Errorf("save job %s: %w", job.ID, err)
	}
	if isOpening {
		return s.onPublish(tx, job.ID)
	}
	return nil
}

func (r JobRequest) copyTo(job *model.Job) {
	job.PageID, job.Title, job.CityID = r.PageID, text.CollapseSpaces(r.Title), r.CityID
	job.JobType, job.VehicleType, job.HomeTime, job.Shift = r.JobType, r.VehicleType, r.HomeTime, r.Shift
	job.PayMin, job.PayMax, job.Currency, job.PayPeriod = r.PayMin, r.PayMax, r.Currency, r.PayPeriod
	job.RequiredClass, job.RequiredCredentials, job.RequiredYears = r.RequiredClass, r.RequiredCredentials, r.RequiredYears
	job.Description, job.ClosingDate, job.Status = r.Description, r.ClosingDate, r.Status
	job.OpeningCount = cmp.Or(r.OpeningCount, 1)
}

// SetDerivedFields computes the columns that job is searched, sorted and closed by.
func SetDerivedFields(job *model.Job, businessName string) {
	jobCity := city.Get(job.CityID)
	job.ClosesAt = GetClosingInstant(job.ClosingDate, jobCity)
	job.Coordinates = jobCity.FormatCoordinates()
	job.SearchWords = listSearchWords(*job, businessName)
	job.PayGroup, job.ComparablePay = "", 0
	if highestPay := cmp.Or(job.PayMax, job.PayMin); highestPay != nil {
		job.PayGroup, job.ComparablePay = convertPay(*highestPay, job.Currency, job.PayPeriod)
	}
}

// GetClosingInstant returns the midnight that ends closingDate in jobCity.
func GetClosingInstant(closingDate model.Date, jobCity city.City) time.Time {
	return closingDate.AddDays(1).GetStart(jobCity.LoadLocation())
}
