package model

import (
	"time"

	"github.com/danielgtaylor/huma/v2"
	"github.com/google/uuid"
	"github.com/lib/pq"
)

// Verification is the review state of a driver's licence.
type Verification string

// The verification states.
const (
	VerificationPending  Verification = "pending"
	VerificationVerified Verification = "verified"
	VerificationRejected Verification = "rejected"
)

// Schema implements huma.SchemaProvider.
func (Verification) Schema(registry huma.Registry) *huma.Schema {
	return BuildEnumSchema(registry, "Verification", VerificationPending, VerificationVerified, VerificationRejected)
}

// Availability is how soon a driver can start a new job. It is empty until the driver sets it.
type Availability string

// AvailabilityNotLooking is the one Availability that implies no job search.
const AvailabilityNotLooking Availability = "not_looking"

// Schema implements huma.SchemaProvider.
func (Availability) Schema(registry huma.Registry) *huma.Schema {
	return BuildEnumSchema(registry, "Availability", "immediate", "one_week", "two_weeks", "one_month", AvailabilityNotLooking)
}

// DriverProfile is a driver's CV and licence.
type DriverProfile struct {
	UserID          uuid.UUID `gorm:"primaryKey"`
	Headline        string
	YearsExperience int
	VehicleTypes    pq.StringArray `gorm:"type:text[];default:'{}'"`
	Credentials     pq.StringArray `gorm:"type:text[];default:'{}'"`
	Skills          pq.StringArray `gorm:"type:text[];default:'{}'"`
	Languages       pq.StringArray `gorm:"type:text[];default:'{}'"`
	Availability    Availability
	LicenceClasses  pq.StringArray `gorm:"type:text[]"`
	// ExpandedClasses is licence.ExpandClasses(LicenceClasses), for filters in SQL.
	ExpandedClasses pq.StringArray `gorm:"type:text[];default:'{}'"`
	LicenceNumber   string
	LicenceExpiry   Date
	LicencePhotoID  *uuid.UUID
	// LicenceVersion increases with each submission. A review names the version that it saw.
	LicenceVersion     int       `gorm:"default:1"`
	LicenceSubmittedAt time.Time `gorm:"autoCreateTime"`
	// LicenceReminderDays is the threshold of the last reminder that was sent for LicenceExpiry.
	LicenceReminderDays *int
	Verification        Verification
	RejectionReason     string // Stays through a resubmission, until the licence is approved.
	PublicSlug          *string
	UpdatedAt           time.Time
}

// WorkEntry is one job in a driver's work history. EndDate is nil for a current job.
type WorkEntry struct {
	ID           uuid.UUID
	UserID       uuid.UUID
	EmployerName string
	Role         string
	StartDate    Date
	EndDate      *Date
	Description  string
}
