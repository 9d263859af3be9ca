package model

import (
	"time"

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

// DriverProfile is a driver's CV and licence.
type DriverProfile struct {
	UserID          uuid.UUID `gorm:"primaryKey"`
	Headline        string
	YearsExperience int
	VehicleTypes    pq.StringArray `gorm:"type:text[];default:'{}'"`
	Credentials     pq.StringArray `gorm:"type:text[];default:'{}'"`
	Skills          pq.StringArray `gorm:"type:text[];default:'{}'"`
	Languages       pq.StringArray `gorm:"type:text[];default:'{}'"`
	LicenceClasses  pq.StringArray `gorm:"type:text[]"`
	LicenceNumber   string
	LicenceExpiry   Date
	LicencePhotoID  *uuid.UUID
	Verification    Verification
	PublicSlug      *string
	UpdatedAt       time.Time
}
