package model

import (
	"time"

	"github.com/google/uuid"
)

// PendingPurge is a deleted account whose data has not been purged yet.
type PendingPurge struct {
	UserID uuid.UUID `gorm:"primaryKey"`
	DueAt  time.Time
}
