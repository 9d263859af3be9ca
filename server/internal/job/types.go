package job

import (
	"time"

	"github.com/google/uuid"

	"highbeam/server/internal/city"
	"highbeam/server/internal/licence"
	"highbeam/server/internal/model"
	"highbeam/server/internal/pagination"
	"highbeam/server/internal/requirement"
	"highbeam/server/internal/summary"
)

// JobPay is a job's pay range, in the currency's minor unit.
type JobPay struct {
	PayMin    *int64          `json:"payMin,omitempty" minimum:"1" maximum:"1000000000000"`
	PayMax    *int64          `json:"payMax,omitempty" minimum:"1" maximum:"1000000000000"`
	Currency  string          `json:"currency" doc:"ISO 4217 code"`
	PayPeriod model.PayPeriod `json:"payPeriod"`
}

// JobRequest holds every field that an employer edits.
type JobRequest struct {
	JobPay
	PageID              uuid.UUID         `json:"pageId"`
	Title               string            `json:"title" minGraphemes:"3" maxGraphemes:"80"`
	CityID              int32             `json:"cityId"`
	JobType             model.JobType     `json:"jobType"`
	VehicleType         model.VehicleType `json:"vehicleType"`
	Description         string            `json:"description" maxGraphemes:"5000" doc:"Required unless the job is a draft"`
	ClosingDate         model.Date        `json:"closingDate" format:"date" doc:"Last day for applications, in the job's city"`
	Status              model.JobStatus   `json:"status"`
	RequiredClass       string            `json:"requiredClass,omitempty" example:"GB:CE"`
	RequiredCredentials []string          `json:"requiredCredentials,omitempty"`
	RequiredYears       int               `json:"requiredYears,omitzero" minimum:"0" maximum:"50"`
	HomeTime            model.HomeTime    `json:"homeTime,omitempty"`
	Shift               model.Shift       `json:"shift,omitempty"`
	OpeningCount        int               `json:"openingCount,omitzero" minimum:"1" maximum:"500" doc:"1 if absent"`
}

// CreateJobRequest is a JobRequest with the id that makes a retry idempotent.
type CreateJobRequest struct {
	JobRequest
	ID *uuid.UUID `json:"id,omitempty"`
}

// JobSummary is a job in a list. The last four fields describe the viewer's relation to it.
type JobSummary struct {
	JobPay
	ID                uuid.UUID                     `json:"id"`
	Title             string                        `json:"title"`
	Business          summary.BusinessSummary       `json:"business"`
	City              city.City                     `json:"city"`
	JobType           model.JobType                 `json:"jobType"`
	VehicleType       model.VehicleType             `json:"vehicleType"`
	HomeTime          model.HomeTime                `json:"homeTime,omitempty"`
	Shift             model.Shift                   `json:"shift,omitempty"`
	OpeningCount      int                           `json:"openingCount"`
	ClosingDate       model.Date                    `json:"closingDate" format:"date"`
	Status            model.JobStatus               `json:"status"`
	PublishedAt       *time.Time                    `json:"publishedAt,omitempty"`
	DistanceKm        int                           `json:"distanceKm,omitzero" doc:"From the searched city, or else the viewer's"`
	IsSaved           bool                          `json:"isSaved"`
	ApplicationStatus model.ApplicationStatus       `json:"applicationStatus,omitempty"`
	Match             *requirement.RequirementMatch `json:"match,omitempty" doc:"For a driver"`
}

// JobDetail is a job with all its fields.
type JobDetail struct {
	JobSummary
	Description         string                `json:"description"`
	RequiredClass       *licence.LicenceClass `json:"requiredClass,omitempty"`
	RequiredCredentials []licence.Credential  `json:"requiredCredentials"`
	RequiredYears       int                   `json:"requiredYears"`
	PageOpenJobCount    int                   `json:"pageOpenJobCount" doc:"At most 1,000"`
	ShareURL            string                `json:"shareUrl"`
	IsOwn               bool                  `json:"isOwn"`
	IsInvited           bool                  `json:"isInvited"`
	ApplicationID       *uuid.UUID            `json:"applicationId,omitempty" doc:"The viewer's application"`
}

// JobSearchPage is one page of search results.
type JobSearchPage struct {
	pagination.Page[JobSummary]
	TotalCount int `json:"totalCount,omitzero" doc:"On the first page only; at most 1,000"`
}

// ApplicationCounts is the number of a job's applications in each status, as the list of applicants shows them.
type ApplicationCounts struct {
	Submitted   int `json:"submitted"`
	Viewed      int `json:"viewed"`
	Shortlisted int `json:"shortlisted"`
	Rejected    int `json:"rejected"`
	Hired       int `json:"hired"`
	Withdrawn   int `json:"withdrawn"`
}

// OwnJob is a job as its owner sees it in a list.
type OwnJob struct {
	JobSummary
	ViewCount         int               `json:"viewCount" doc:"Distinct drivers"`
	ApplicationCounts ApplicationCounts `json:"applicationCounts"`
}
