package hireme

import (
	"context"
	"fmt"
	"slices"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"highbeam/server/internal/apperror"
	"highbeam/server/internal/database"
	"highbeam/server/internal/model"
	"highbeam/server/internal/text"
)

const maxSuggestionCount = 3

// GetHiddenBusinesses returns the businesses that the driver hides from, and suggests the current employers.
func (s *Service) GetHiddenBusinesses(ctx context.Context, driverID uuid.UUID) (HiddenBusinesses, error) {
	db := s.db.WithContext(ctx)
	var hidden HiddenBusinesses
	err := db.Raw("SELECT page_id AS id, page_name AS name FROM hidden_businesses WHERE driver_id = ? ORDER BY page_name", driverID).
		Scan(&hidden.Items).Error
	if err != nil {
		return hidden, fmt.Errorf("list hidden businesses of driver %s: %w", driverID, err)
	}
	hidden.Suggestions, err = listCurrentEmployerPages(db, driverID)
	return hidden, err
}

// listCurrentEmployerPages returns the pages whose name equals the name of a current employer,
// apart from trailing words on either side, such as "Ltd".
func listCurrentEmployerPages(db *gorm.DB, driverID uuid.UUID) ([]BusinessReference, error) {
	var employerNames []string
	err := db.Model(&model.WorkEntry{}).Where("user_id = ? AND end_date IS NULL", driverID).Pluck("employer_name", &employerNames).Error
	if err != nil {
		return nil, fmt.Errorf("list current employers of driver %s: %w", driverID, err)
	}
	query := db.Model(&model.BusinessPage{}).Select("id, name").Where("false")
	for _, employerName := range employerNames {
		words := text.SplitSearchWords(employerName)
		for wordCount := 1; wordCount <= len(words); wordCount++ {
			query = query.Or("sort_name = ?", strings.Join(words[:wordCount], " "))
		}
		// "!" follows the space in the column's byte order, so this range is an indexed prefix match.
		sortName := strings.Join(words, " ")
		query = query.Or("sort_name BETWEEN ? AND ?", sortName+" ", sortName+"!")
	}
	var pages []BusinessReference
	if err := query.Order("length(sort_name), id").Limit(maxSuggestionCount).Scan(&pages).Error; err != nil {
		return nil, fmt.Errorf("find employer pages of driver %s: %w", driverID, err)
	}
	return pages, nil
}

// UpdateHiddenBusinesses hides the driver's cards from the owners of exactly the pages pageIDs.
func (s *Service) UpdateHiddenBusinesses(ctx context.Context, driverID uuid.UUID, pageIDs []uuid.UUID) error {
	return database.RunTransaction(ctx, s.db, func(tx *gorm.DB) error {
		if _, err := LockProfile(tx, driverID); err != nil {
			return err
		}
		return replaceHiddenBusinesses(tx, driverID, pageIDs)
	})
}

// replaceHiddenBusinesses keeps an entry of pageIDs whose page was deleted after it was hidden.
func replaceHiddenBusinesses(tx *gorm.DB, driverID uuid.UUID, pageIDs []uuid.UUID) error {
	deletion := tx.Where("driver_id = ?", driverID)
	if len(pageIDs) > 0 {
		deletion = deletion.Where("page_id NOT IN ?", pageIDs)
	}
	if err := deletion.Delete(&model.HiddenBusiness{}).Error; err != nil {
		return fmt.Errorf("delete hidden businesses of driver %s: %w", driverID, err)
	}
	err := tx.Exec(`INSERT INTO hidden_businesses (driver_id, page_id, page_name, owner_id)
		SELECT ?, id, name, owner_id FROM business_pages WHERE id IN ? ON CONFLICT DO NOTHING`, driverID, pageIDs).Error
	if err != nil {
		return fmt.Errorf("insert hidden businesses of driver %s: %w", driverID, err)
	}
	var storedIDs []uuid.UUID
	if err := tx.Model(&model.HiddenBusiness{}).Where("driver_id = ?", driverID).Pluck("page_id", &storedIDs).Error; err != nil {
		return fmt.Errorf("list hidden businesses of driver %s: %w", driverID, err)
	}
	for _, pageID := range pageIDs {
		if !slices.Contains(storedIDs, pageID) {
			return apperror.NewField("hiddenPageIds", "invalid", fmt.Sprintf("no business page has id %s", pageID))
		}
	}
	return nil
}
