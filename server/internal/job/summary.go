package job

import (
	"fmt"
	"math"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"highbeam/server/internal/access"
	"highbeam/server/internal/city"
	"highbeam/server/internal/model"
	"highbeam/server/internal/requirement"
	"highbeam/server/internal/summary"
)

// summaryColumns leaves out the two large columns, description and search_words.
const summaryColumns = `jobs.id, jobs.owner_id, jobs.title, jobs.city_id, jobs.job_type, jobs.vehicle_type,
	jobs.pay_min, jobs.pay_max, jobs.currency, jobs.pay_period, jobs.pay_group, jobs.comparable_pay,
	jobs.closing_date, jobs.closes_at, jobs.status, jobs.published_at, jobs.created_at, jobs.view_count,
	jobs.required_class, jobs.required_credentials, jobs.required_years, jobs.home_time, jobs.shift, jobs.opening_count,
	pages.id AS business_id, pages.name AS business_name, pages.category AS business_category,
	pages.city_id AS business_city_id, pages.logo_id AS business_logo_id, pages.verified_at AS business_verified_at,
	(SELECT created_at FROM saved_jobs own WHERE own.job_id = jobs.id AND own.driver_id = ?) AS saved_at,
	(SELECT status FROM applications own WHERE own.job_id = jobs.id AND own.driver_id = ?) AS application_status`

// summaryRow is a result row of summarizer.selectRows.
type summaryRow struct {
	Job               model.Job          `gorm:"embedded"`
	Page              model.BusinessPage `gorm:"embedded;embeddedPrefix:business_"`
	SavedAt           *time.Time
	ApplicationStatus model.ApplicationStatus
	// Only a search selects these two.
	SortRank   float64
	MatchCount int
}

// summarizer builds the job summaries of one request.
type summarizer struct {
	viewerID uuid.UUID
	// profile is nil unless the viewer is a driver.
	profile      *model.DriverProfile
	originCityID int32
	now          time.Time
}

func loadSummarizer(tx *gorm.DB, viewer access.Viewer, now time.Time) (summarizer, error) {
	loaded := summarizer{viewerID: viewer.UserID, originCityID: viewer.CityID, now: now}
	if viewer.Role == model.RoleDriver {
		if err := tx.Take(&loaded.profile, "user_id = ?", viewer.UserID).Error; err != nil {
			return loaded, fmt.Errorf("get profile of driver %s: %w", viewer.UserID, err)
		}
	}
	return loaded, nil
}

// selectRows selects summaryRow from a query on jobs. extraColumns is constant SQL that starts with a comma.
func (s summarizer) selectRows(query *gorm.DB, extraColumns string, arguments ...any) *gorm.DB {
	return query.Joins("JOIN business_pages pages ON pages.id = jobs.page_id").
		Select(summaryColumns+extraColumns, append([]any{s.viewerID, s.viewerID}, arguments...)...)
}

func (s summarizer) buildSummary(row summaryRow) JobSummary {
	job := row.Job
	built := JobSummary{
		JobPay: JobPay{PayMin: job.PayMin, PayMax: job.PayMax, Currency: job.Currency, PayPeriod: job.PayPeriod},
		ID:     job.ID, Title: job.Title, Business: summary.BuildBusiness(row.Page), City: city.Get(job.CityID),
		JobType: job.JobType, VehicleType: job.VehicleType, HomeTime: job.HomeTime, Shift: job.Shift,
		OpeningCount: job.OpeningCount, ClosingDate: job.ClosingDate, Status: job.GetStatus(s.now), PublishedAt: job.PublishedAt,
		IsSaved: row.SavedAt != nil, ApplicationStatus: row.ApplicationStatus,
	}
	if s.profile != nil {
		built.DistanceKm = int(math.Round(city.MeasureDistanceKm(s.originCityID, job.CityID)))
		built.Match = new(requirement.Match(job, *s.profile, s.now))
	}
	return built
}

// ListSummaries returns the summary of each of jobIDs that viewer can read, by id, in two SQL statements.
func ListSummaries(tx *gorm.DB, viewer access.Viewer, jobIDs []uuid.UUID, now time.Time) (map[uuid.UUID]JobSummary, error) {
	summaries := map[uuid.UUID]JobSummary{}
	if len(jobIDs) == 0 {
		return summaries, nil
	}
	summarizer, err := loadSummarizer(tx, viewer, now)
	if err != nil {
		return nil, err
	}
	var rows []summaryRow
	err = summarizer.selectRows(tx.Table("jobs"), "").Where("jobs.id IN ?", jobIDs).Where(IsVisible(viewer.UserID)).Find(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("list job summaries: %w", err)
	}
	for _, row := range rows {
		summaries[row.Job.ID] = summarizer.buildSummary(row)
	}
	return summaries, nil
}
