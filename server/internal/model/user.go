package model

import (
	"time"

	"github.com/google/uuid"
)

// Role is fixed when the account is created.
type Role string

// The account roles.
const (
	RoleDriver   Role = "driver"
	RoleEmployer Role = "employer"
	RoleAdmin    Role = "admin"
)

// User is an account. Country and CityID are set from onboarding on.
type User struct {
	ID uuid.UUID
	// AuthID is the subject of the account's session tokens.
	AuthID      uuid.UUID
	Role        Role
	Email       *string
	Phone       *string
	DisplayName string
	PhotoID     *uuid.UUID
	Country     string
	CityID      *int32
	// VerifiedUntil is the expiry date of a verified licence. It lets a list show the badge without a join.
	VerifiedUntil    *Date
	TermsAcceptedAt  *time.Time
	OnboardedAt      *time.Time
	SuspendedAt      *time.Time
	SuspensionReason string
	CreatedAt        time.Time
	DeletedAt        *time.Time
}

// IsVerified reports whether the user has a verified licence that has not expired at now.
func (u User) IsVerified(now time.Time) bool {
	return u.VerifiedUntil != nil && *u.VerifiedUntil >= GetDate(now)
}

// Block hides two users from each other.
type Block struct {
	BlockerID uuid.UUID `gorm:"primaryKey"`
	BlockedID uuid.UUID `gorm:"primaryKey"`
	CreatedAt time.Time
}
