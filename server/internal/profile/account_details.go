package profile

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"highbeam/server/internal/city"
	"highbeam/server/internal/media"
	"highbeam/server/internal/model"
	"highbeam/server/internal/text"
)

// AccountDetails holds the name, photo and city that a user of either role has.
type AccountDetails struct {
	DisplayName string     `json:"displayName" minGraphemes:"1" maxGraphemes:"60"`
	PhotoID     *uuid.UUID `json:"photoId,omitempty"`
	CityID      int32      `json:"cityId" doc:"The account's country is this city's"`
}

// ApplyAccountDetails validates details and copies them to user, without saving it.
func ApplyAccountDetails(tx *gorm.DB, user *model.User, details AccountDetails) error {
	homeCity, err := city.Validate("cityId", details.CityID)
	if err != nil {
		return err
	}
	if err := media.CheckOwnership(tx, "photoId", details.PhotoID, user.ID, model.MediaAvatar); err != nil {
		return err
	}
	user.DisplayName, user.PhotoID = text.CollapseSpaces(details.DisplayName), details.PhotoID
	user.Country, user.CityID = homeCity.Country, &homeCity.ID
	return nil
}

// SaveAccountDetails stores the columns of user that ApplyAccountDetails sets.
func SaveAccountDetails(tx *gorm.DB, user *model.User) error {
	if err := tx.Select("display_name", "photo_id", "country", "city_id").Updates(user).Error; err != nil {
		return fmt.Errorf("save account details of user %s: %w", user.ID, err)
	}
	return nil
}
