package model

import (
	"time"

	"github.com/danielgtaylor/huma/v2"
	"github.com/google/uuid"
	"github.com/lib/pq"
)

// JobStatus is the publication state of a job.
type JobStatus string

// The job statuses.
const (
	JobDraft  JobStatus = "draft"
	JobOpen   JobStatus = "open"
	JobClosed JobStatus = "closed"
)

// Schema implements huma.SchemaProvider.
func (JobStatus) Schema(registry huma.Registry) *huma.Schema {
	return BuildEnumSchema(registry, "JobStatus", JobDraft, JobOpen, JobClosed)
}

// PayPeriod is the unit of work that a pay amount refers to.
type PayPeriod string

// Schema implements huma.SchemaProvider.
func (PayPeriod) Schema(registry huma.Registry) *huma.Schema {
	return BuildEnumSchema(registry, "PayPeriod", "hour", "day", "week", "month", "year", "mile", "km", "trip")
}

// HomeTime is how often a job lets the driver sleep at home.
type HomeTime string

// Schema implements huma.SchemaProvider.
func (HomeTime) Schema(registry huma.Registry) *huma.Schema {
	return BuildEnumSchema(registry, "HomeTime", "daily", "weekly", "fortnightly", "monthly")
}

// Shift is the working pattern of a job.
type Shift string

// Schema implements huma.SchemaProvider.
func (Shift) Schema(registry huma.Registry) *huma.Schema {
	return BuildEnumSchema(registry, "Shift", "days", "nights", "weekends", "rotating", "flexible")
}

// Job is a vacancy of a business page. Pay is in the currency's minor unit.
type Job struct {
	ID     uuid.UUID
	PageID uuid.UUID
	// OwnerID is the owner of the page.
	OwnerID             uuid.UUID
	Title               string
	CityID              int32
	JobType             JobType
	VehicleType         VehicleType
	PayMin              *int64
	PayMax              *int64
	Currency            string
	PayPeriod           PayPeriod
	Description         string
	ClosingDate         Date
	Status              JobStatus
	RequiredClass       string
	RequiredCredentials pq.StringArray `gorm:"type:text[];default:'{}'"`
	RequiredYears       int
	HomeTime            HomeTime
	Shift               Shift
	OpeningCount        int
	ViewCount           int
	PublishedAt         *time.Time
	RemovedAt           *time.Time
	CreatedAt           time.Time

	// job.SetDerivedFields computes these from the fields above.
	ClosesAt      time.Time
	PayGroup      string
	ComparablePay int64
	Coordinates   string
	SearchWords   pq.StringArray `gorm:"type:text[]"`
}

// GetStatus returns the status at now, which is closed from ClosesAt on even before the timer stores it.
func (j Job) GetStatus(now time.Time) JobStatus {
	if j.Status == JobOpen && !now.Before(j.ClosesAt) {
		return JobClosed
	}
	return j.Status
}

// JobSearchTerm says that a query term finds the jobs that have Word.
type JobSearchTerm struct {
	Term string `gorm:"primaryKey"`
	Word string `gorm:"primaryKey"`
}

// SavedJob is a driver's bookmark.
type SavedJob struct {
	JobID     uuid.UUID `gorm:"primaryKey"`
	DriverID  uuid.UUID `gorm:"primaryKey"`
	CreatedAt time.Time
}

// JobAlert subscribes a driver to new jobs.
type JobAlert struct {
	ID       uuid.UUID
	DriverID uuid.UUID
	// Filter is a job.JobFilter as JSON.
	Filter    string
	CreatedAt time.Time
}

// PendingAlertDispatch is a published job that has not been compared with the alerts after LastAlertID.
type PendingAlertDispatch struct {
	JobID       uuid.UUID `gorm:"primaryKey"`
	LastAlertID uuid.UUID
	CreatedAt   time.Time
}

// JobInvitation asks a driver to apply to a job.
type JobInvitation struct {
	JobID      uuid.UUID `gorm:"primaryKey"`
	DriverID   uuid.UUID `gorm:"primaryKey"`
	EmployerID uuid.UUID
	CreatedAt  time.Time
}
