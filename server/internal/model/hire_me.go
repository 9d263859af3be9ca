package model

import (
	"time"

	"github.com/danielgtaylor/huma/v2"
	"github.com/google/uuid"
)

// HireMeCardStatus is the state of a hire-me card.
type HireMeCardStatus string

// The hire-me card states.
const (
	CardActive    HireMeCardStatus = "active"
	CardWithdrawn HireMeCardStatus = "withdrawn"
	CardExpired   HireMeCardStatus = "expired"
)

// Schema implements huma.SchemaProvider.
func (HireMeCardStatus) Schema(registry huma.Registry) *huma.Schema {
	return BuildEnumSchema(registry, "HireMeCardStatus", CardActive, CardWithdrawn, CardExpired)
}

// HireMeCard announces that a driver is looking for work.
type HireMeCard struct {
	ID             uuid.UUID
	DriverID       uuid.UUID
	Headline       string
	CityID         int32
	JobType        JobType
	AvailableFrom  Date
	Status         HireMeCardStatus
	ViewCount      int
	IsReminderSent bool
	PostedAt       time.Time
	ExpiresAt      time.Time
}

// GetStatus returns the status at now. The stored Status lags until the expiry timer runs.
func (c HireMeCard) GetStatus(now time.Time) HireMeCardStatus {
	if c.Status == CardActive && !c.ExpiresAt.After(now) {
		return CardExpired
	}
	return c.Status
}

// HiddenBusiness hides a driver's cards from the owner of a business page.
type HiddenBusiness struct {
	DriverID uuid.UUID `gorm:"primaryKey"`
	PageID   uuid.UUID `gorm:"primaryKey"`
	PageName string
	OwnerID  uuid.UUID
}

// ShortlistEntry is an employer's star on a driver.
type ShortlistEntry struct {
	EmployerID uuid.UUID `gorm:"primaryKey"`
	DriverID   uuid.UUID `gorm:"primaryKey"`
	CreatedAt  time.Time
}

// ShortlistNote is an employer's private note on a driver.
type ShortlistNote struct {
	EmployerID uuid.UUID `gorm:"primaryKey"`
	DriverID   uuid.UUID `gorm:"primaryKey"`
	Note       string
}
