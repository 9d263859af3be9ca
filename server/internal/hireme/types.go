package hireme

import (
	"time"

	"github.com/google/uuid"

	"highbeam/server/internal/city"
	"highbeam/server/internal/model"
	"highbeam/server/internal/pagination"
	"highbeam/server/internal/summary"
)

// HireMeCardContent is the part of a card that employers see.
type HireMeCardContent struct {
	ID            uuid.UUID     `json:"id"`
	Headline      string        `json:"headline"`
	City          city.City     `json:"city" doc:"Preferred city"`
	JobType       model.JobType `json:"jobType"`
	AvailableFrom model.Date    `json:"availableFrom" format:"date"`
}

// OwnHireMeCard is a card as its driver sees it.
type OwnHireMeCard struct {
	HireMeCardContent
	Status    model.HireMeCardStatus `json:"status"`
	ViewCount int                    `json:"viewCount" doc:"Employers who opened the profile while the card was active"`
	PostedAt  time.Time              `json:"postedAt"`
	ExpiresAt time.Time              `json:"expiresAt"`
}

// HireMeCardListing is a card and a digest of its driver's profile.
type HireMeCardListing struct {
	Driver           summary.UserSummary `json:"driver"`
	Card             HireMeCardContent   `json:"card"`
	YearsExperience  int                 `json:"yearsExperience"`
	ClassLabels      []string            `json:"classLabels"`
	CredentialLabels []string            `json:"credentialLabels"`
	DistanceKm       int                 `json:"distanceKm" doc:"From the filter's city, or else from the employer's"`
	IsShortlisted    bool                `json:"isShortlisted"`
}

// HireMeCardListingPage is one page of the cards that match a filter.
type HireMeCardListingPage struct {
	pagination.Page[HireMeCardListing]
	TotalCount    int  `json:"totalCount,omitzero" doc:"First page only"`
	IsTotalCapped bool `json:"isTotalCapped,omitzero" doc:"The count stopped at totalCount"`
}

// Filter narrows the list of cards. A zero field matches every card.
type Filter struct {
	CityID             int32         `query:"cityId"`
	RadiusKm           float64       `query:"radiusKm" minimum:"0" maximum:"500"`
	LicenceClass       string        `query:"licenceClass" maxLength:"200" doc:"Also matches the classes that imply it"`
	Credential         string        `query:"credential" maxLength:"200"`
	JobType            model.JobType `query:"jobType"`
	MinYearsExperience int           `query:"minYearsExperience" minimum:"0" maximum:"70"`
	AvailableBy        model.Date    `query:"availableBy" format:"date"`
	IsVerified         bool          `query:"isVerified"`
}

// HiddenBusinessesRequest replaces the businesses that a driver's cards are hidden from.
type HiddenBusinessesRequest struct {
	HiddenPageIDs []uuid.UUID `json:"hiddenPageIds" maxItems:"20"`
}

// CreateHireMeCardRequest posts a card. The hidden businesses are saved in the same transaction.
type CreateHireMeCardRequest struct {
	HiddenBusinessesRequest
	ID            *uuid.UUID    `json:"id,omitempty"`
	Headline      string        `json:"headline" minGraphemes:"1" maxGraphemes:"80"`
	CityID        int32         `json:"cityId"`
	JobType       model.JobType `json:"jobType"`
	AvailableFrom model.Date    `json:"availableFrom" format:"date"`
}

// BusinessReference names a business page.
type BusinessReference struct {
	ID   uuid.UUID `json:"id"`
	Name string    `json:"name"`
}

// HiddenBusinesses lists who cannot see a driver's cards.
type HiddenBusinesses struct {
	Items       []BusinessReference `json:"items"`
	Suggestions []BusinessReference `json:"suggestions" doc:"Pages that are named like the driver's current employers"`
}

// BuildContent returns the part of card that employers see.
func BuildContent(card model.HireMeCard) HireMeCardContent {
	return HireMeCardContent{
		ID: card.ID, Headline: card.Headline, City: city.Get(card.CityID), JobType: card.JobType, AvailableFrom: card.AvailableFrom,
	}
}

func buildOwnCard(card model.HireMeCard, now time.Time) OwnHireMeCard {
	return OwnHireMeCard{
		HireMeCardContent: BuildContent(card),
		Status:            card.GetStatus(now),
		ViewCount:         card.ViewCount,
		PostedAt:          card.PostedAt,
		ExpiresAt:         card.ExpiresAt,
	}
}
