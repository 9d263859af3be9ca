// Package summary holds the short forms of a user and a business page that many responses embed.
package summary

import (
	"time"

	"github.com/google/uuid"

	"highbeam/server/internal/city"
	"highbeam/server/internal/model"
)

const deletedUserName = "Deleted user"

// UserSummary is what any member may see of a user. It has no contact or licence details.
type UserSummary struct {
	ID          uuid.UUID  `json:"id"`
	Role        model.Role `json:"role"`
	DisplayName string     `json:"displayName"`
	PhotoURL    string     `json:"photoUrl,omitempty" doc:"Thumbnail"`
	IsVerified  bool       `json:"isVerified"`
	IsDeleted   bool       `json:"isDeleted,omitzero"`
}

// BuildUser returns the summary of user at now. A deleted user is anonymous.
func BuildUser(user model.User, now time.Time) UserSummary {
	if user.DeletedAt != nil {
		return UserSummary{ID: user.ID, Role: user.Role, DisplayName: deletedUserName, IsDeleted: true}
	}
	return UserSummary{
		ID:          user.ID,
		Role:        user.Role,
		DisplayName: user.DisplayName,
		PhotoURL:    BuildThumbnailURL(user.PhotoID),
		IsVerified:  user.IsVerified(now),
	}
}

// BusinessSummary identifies a business page.
type BusinessSummary struct {
	ID         uuid.UUID              `json:"id"`
	Name       string                 `json:"name"`
	Category   model.BusinessCategory `json:"category"`
	City       city.City              `json:"city"`
	LogoURL    string                 `json:"logoUrl,omitempty" doc:"Thumbnail"`
	IsVerified bool                   `json:"isVerified"`
}

// BuildBusiness returns the summary of page.
func BuildBusiness(page model.BusinessPage) BusinessSummary {
	return BusinessSummary{
		ID:         page.ID,
		Name:       page.Name,
		Category:   page.Category,
		City:       city.Get(page.CityID),
		LogoURL:    BuildThumbnailURL(page.LogoID),
		IsVerified: page.VerifiedAt != nil,
	}
}

// BuildImageURL returns the server-relative URL of an image, or "" if mediaID is nil.
func BuildImageURL(mediaID *uuid.UUID) string {
	if mediaID == nil {
		return ""
	}
	return "/media/" + mediaID.String()
}

// BuildThumbnailURL returns the server-relative URL of an image's thumbnail, or "" if mediaID is nil.
func BuildThumbnailURL(mediaID *uuid.UUID) string {
	if mediaID == nil {
		return ""
	}
	return BuildImageURL(mediaID) + "/thumbnail"
}
