package business

import (
	"time"

	"github.com/google/uuid"

	"highbeam/server/internal/model"
	"highbeam/server/internal/pagination"
	"highbeam/server/internal/summary"
)

// BusinessListing is a page in a list.
type BusinessListing struct {
	summary.BusinessSummary
	Excerpt       string `json:"excerpt,omitempty" doc:"The start of the description"`
	OpenJobCount  int    `json:"openJobCount" doc:"Stops at 1,000"`
	FollowerCount int    `json:"followerCount"`
	IsFollowed    bool   `json:"isFollowed"`
}

// BusinessPageDetail is a whole page.
type BusinessPageDetail struct {
	BusinessListing
	Description string              `json:"description"`
	Website     string              `json:"website,omitempty" doc:"An http or https URL"`
	Owner       summary.UserSummary `json:"owner"`
	ShareURL    string              `json:"shareUrl"`
}

// OwnPageList holds every page of an employer.
type OwnPageList struct {
	Items        []BusinessListing `json:"items"`
	MaxPageCount int               `json:"maxPageCount"`
}

// SearchParams are the query parameters of the directory.
type SearchParams struct {
	pagination.Params
	Query      string                 `query:"query" maxLength:"2000" doc:"Words of the name, city or category"`
	Category   model.BusinessCategory `query:"category"`
	IsFollowed bool                   `query:"isFollowed" doc:"Only the pages that the viewer follows"`
}

// BusinessPageInput holds the editable fields of a page.
type BusinessPageInput struct {
	Name        string                 `json:"name" minGraphemes:"2" maxGraphemes:"80"`
	Category    model.BusinessCategory `json:"category"`
	Description string                 `json:"description,omitempty" maxGraphemes:"2000"`
	LogoID      *uuid.UUID             `json:"logoId,omitempty"`
	CityID      int32                  `json:"cityId"`
	Website     string                 `json:"website,omitempty" maxGraphemes:"200" doc:"The scheme defaults to https"`
}

// CreateBusinessPageRequest adds a page.
type CreateBusinessPageRequest struct {
	ID *uuid.UUID `json:"id,omitempty"`
	BusinessPageInput
}

// NewsPostSummary is a news post with its page.
type NewsPostSummary struct {
	ID        uuid.UUID               `json:"id"`
	Page      summary.BusinessSummary `json:"page"`
	Body      string                  `json:"body"`
	ImageURL  string                  `json:"imageUrl,omitempty"`
	CreatedAt time.Time               `json:"createdAt"`
	IsEdited  bool                    `json:"isEdited,omitzero"`
}

// NewsPostInput holds the editable fields of a news post.
type NewsPostInput struct {
	Body    string     `json:"body" minGraphemes:"1" maxGraphemes:"2000"`
	ImageID *uuid.UUID `json:"imageId,omitempty"`
}

// CreateNewsPostRequest adds a news post.
type CreateNewsPostRequest struct {
	ID *uuid.UUID `json:"id,omitempty"`
	NewsPostInput
}
