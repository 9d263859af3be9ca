package application

import (
	"time"

	"github.com/google/uuid"

	"highbeam/server/internal/job"
	"highbeam/server/internal/licence"
	"highbeam/server/internal/model"
	"highbeam/server/internal/requirement"
	"highbeam/server/internal/summary"
)

// CreateApplicationRequest applies to a job. A retry with the same id succeeds.
type CreateApplicationRequest struct {
	ID   *uuid.UUID `json:"id,omitempty"`
	Note string     `json:"note,omitempty" maxGraphemes:"500"`
}

// ApplicationStatusRequest is an employer's decision.
type ApplicationStatusRequest struct {
	Status string `json:"status" enum:"viewed,shortlisted,rejected,hired"`
}

// CloseJobRequest closes a job.
type CloseJobRequest struct {
	ShouldRejectRest bool `json:"shouldRejectRest" doc:"Rejects and notifies each applicant without a decision"`
}

// Application is the part of an application that both parties see.
type Application struct {
	ID        uuid.UUID               `json:"id"`
	Status    model.ApplicationStatus `json:"status"`
	Note      string                  `json:"note,omitempty"`
	CreatedAt time.Time               `json:"createdAt"`
	UpdatedAt time.Time               `json:"updatedAt"`
}

// OwnApplication is an application as its driver sees it.
type OwnApplication struct {
	Application
	Job job.JobSummary `json:"job"`
}

// TimelineEvent is one status that an application entered.
type TimelineEvent struct {
	Status    model.ApplicationStatus `json:"status"`
	CreatedAt time.Time               `json:"createdAt"`
}

// OwnApplicationDetail adds the timeline, oldest event first.
type OwnApplicationDetail struct {
	OwnApplication
	EmployerID uuid.UUID       `json:"employerId"`
	Timeline   []TimelineEvent `json:"timeline"`
}

// Applicant is an application as the employer sees it.
type Applicant struct {
	Application
	Driver          summary.UserSummary          `json:"driver"`
	LicenceClasses  []licence.LicenceClass       `json:"licenceClasses"`
	YearsExperience int                          `json:"yearsExperience"`
	Match           requirement.RequirementMatch `json:"match"`
}

func buildApplication(application model.Application) Application {
	return Application{
		ID: application.ID, Status: application.Status, Note: application.Note,
		CreatedAt: application.CreatedAt, UpdatedAt: application.UpdatedAt,
	}
}
