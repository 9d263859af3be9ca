package model

import (
	"time"

	"github.com/google/uuid"
	"github.com/lib/pq"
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

	FollowerCount int
	// business.SetSearchFields computes Country, SortName and SearchTerms.
	Country     string
	SortName    string
	SearchTerms pq.StringArray `gorm:"type:text[]"`
}

// NewsPost is an update on a business page.
type NewsPost struct {
	ID        uuid.UUID
	PageID    uuid.UUID
	Body      string
	ImageID   *uuid.UUID
	CreatedAt time.Time
	EditedAt  *time.Time
}
