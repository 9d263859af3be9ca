package model

import (
	"time"

	"github.com/danielgtaylor/huma/v2"
	"github.com/google/uuid"
)

// ApplicationStatus is the stage of an application.
type ApplicationStatus string

// The application statuses.
const (
	ApplicationSubmitted   ApplicationStatus = "submitted"
	ApplicationViewed      ApplicationStatus = "viewed"
	ApplicationShortlisted ApplicationStatus = "shortlisted"
	ApplicationRejected    ApplicationStatus = "rejected"
	ApplicationHired       ApplicationStatus = "hired"
	ApplicationWithdrawn   ApplicationStatus = "withdrawn"
)

// Schema implements huma.SchemaProvider.
func (ApplicationStatus) Schema(registry huma.Registry) *huma.Schema {
	return BuildEnumSchema(registry, "ApplicationStatus", ApplicationSubmitted, ApplicationViewed,
		ApplicationShortlisted, ApplicationRejected, ApplicationHired, ApplicationWithdrawn)
}

// Application is a driver's one application to a job. Triggers maintain application_counts and its column is_driver_inactive.
type Application struct {
	ID        uuid.UUID
	JobID     uuid.UUID
	DriverID  uuid.UUID
	Note      string
	Status    ApplicationStatus
	CreatedAt time.Time
	UpdatedAt time.Time
}

// ApplicationEvent records that an application entered Status.
type ApplicationEvent struct {
	ID            uuid.UUID
	ApplicationID uuid.UUID
	Status        ApplicationStatus
	CreatedAt     time.Time
}
