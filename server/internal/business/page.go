package business

import (
	"fmt"

	"gorm.io/gorm"

	"highbeam/server/internal/city"
	"highbeam/server/internal/media"
	"highbeam/server/internal/model"
)

// CreatePage validates the city and the logo of page, and inserts it.
func CreatePage(tx *gorm.DB, page *model.BusinessPage) error {
	if _, err := city.Validate("cityId", page.CityID); err != nil {
		return err
	}
	if err := media.CheckOwnership(tx, "logoId", page.LogoID, page.OwnerID, model.MediaLogo); err != nil {
		return err
	}
	if err := tx.Create(page).Error; err != nil {
		return fmt.Errorf("create business page %s: %w", page.ID, err)
	}
	return nil
}
