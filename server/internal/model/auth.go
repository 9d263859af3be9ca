package model

import (
	"time"

	"github.com/google/uuid"
)

// Session is one signed-in device. Deleting the row revokes its token.
type Session struct {
	ID         uuid.UUID
	UserID     uuid.UUID
	DeviceName string
	CreatedAt  time.Time
	LastUsedAt time.Time
}

// SignInCode is the latest code sent to a destination for one purpose.
type SignInCode struct {
	Destination string `gorm:"primaryKey"`
	Purpose     string `gorm:"primaryKey"`
	CodeHash    []byte
	// Role is the role of the account that the code creates, if the destination has none.
	Role         Role
	AttemptCount int
	SentAt       time.Time
}

// SignInEvent is one send or one failed attempt, counted against an hourly limit.
type SignInEvent struct {
	ID uuid.UUID
	// CounterKey is a keyed hash of the counter's name and its destination or IP address.
	CounterKey []byte
	CreatedAt  time.Time
}
