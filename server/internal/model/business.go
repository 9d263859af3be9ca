package model

import (
	"time"

	"github.com/google/uuid"
)

// BusinessPage is an employer's entry in the directory.
type BusinessPage struct {
	ID          uuid.UUID
	OwnerID     uuid.UUID
	Name        string
	Category    BusinessCategory
	Description string
	LogoID      *uuid.UUID
	CityID      int32
	Website     string
	VerifiedAt  *time.Time
	CreatedAt   time.Time
}
