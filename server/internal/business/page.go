package business

import (
	"context"
	"fmt"
	"slices"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"highbeam/server/internal/apperror"
	"highbeam/server/internal/city"
	"highbeam/server/internal/database"
	"highbeam/server/internal/job"
	"highbeam/server/internal/media"
	"highbeam/server/internal/model"
	"highbeam/server/internal/text"
)

const (
	maxPageCount = 10
	// maxSortNameBytes keeps a name of long graphemes within the size of a B-tree entry and of a cursor.
	maxSortNameBytes = 200
)

var (
	errPageLimit   = apperror.New(apperror.Conflict, "page_limit", fmt.Sprintf("an employer can have at most %d pages", maxPageCount))
	errLastPage    = apperror.New(apperror.Conflict, "last_page", "an employer's only page cannot be deleted")
	errHasOpenJobs = apperror.New(apperror.Conflict, "page_has_open_jobs", "a page with open jobs cannot be deleted")
	errIDTaken     = apperror.NewField("id", "invalid", "id belongs to another resource")
)

// SetSearchFields computes the columns by which the directory finds and orders page.
func SetSearchFields(page *model.BusinessPage) {
	pageCity := city.Get(page.CityID)
	page.Country = pageCity.Country
	page.SortName = strings.Join(text.SplitSearchWords(page.Name), " ")
	page.SortName = strings.ToValidUTF8(page.SortName[:min(len(page.SortName), maxSortNameBytes)], "")
	page.SearchTerms = text.BuildSearchTerms(page.Name, pageCity.Name, categoryLabels[page.Category])
}

// CreatePage validates the city, logo and website of page, and inserts it.
func CreatePage(tx *gorm.DB, page *model.BusinessPage) error {
	if err := preparePage(tx, page); err != nil {
		return err
	}
	err := tx.Create(page).Error
	if database.IsConstraintViolation(err, "business_pages_pkey") {
		return errIDTaken
	}
	if err != nil {
		return fmt.Errorf("create business page %s: %w", page.ID, err)
	}
	return nil
}

// CreateOwnPage adds a page for ownerID. A repeat with the same id updates that page.
func (s *Service) CreateOwnPage(ctx context.Context, ownerID uuid.UUID, request CreateBusinessPageRequest) (BusinessPageDetail, error) {
	page := model.BusinessPage{ID: model.ResolveID(request.ID), OwnerID: ownerID}
	err := database.RunTransaction(ctx, s.db, func(tx *gorm.DB) error {
		pageIDs, err := lockOwnPageIDs(tx, ownerID)
		if err != nil {
			return err
		}
		if slices.Contains(pageIDs, page.ID) {
			return updatePage(tx, ownerID, page.ID, request.BusinessPageInput)
		}
		if len(pageIDs) >= maxPageCount {
			return errPageLimit
		}
		request.copyTo(&page)
		return CreatePage(tx, &page)
	})
	if err != nil {
		return BusinessPageDetail{}, err
	}
	return s.GetPage(ctx, ownerID, page.ID)
}

// UpdatePage replaces the editable fields of a page of ownerID. A new name removes the verified badge.
func (s *Service) UpdatePage(ctx context.Context, ownerID, pageID uuid.UUID, input BusinessPageInput) (BusinessPageDetail, error) {
	err := database.RunTransaction(ctx, s.db, func(tx *gorm.DB) error { return updatePage(tx, ownerID, pageID, input) })
	if err != nil {
		return BusinessPageDetail{}, err
	}
	return s.GetPage(ctx, ownerID, pageID)
}

// DeletePage deletes a page of ownerID, unless it is the only one or has open jobs.
func (s *Service) DeletePage(ctx context.Context, ownerID, pageID uuid.UUID) error {
	return database.RunTransaction(ctx, s.db, func(tx *gorm.DB) error {
		pageIDs, err := lockOwnPageIDs(tx, ownerID)
		if err != nil {
			return err
		}
		if !slices.Contains(pageIDs, pageID) {
			return database.CheckDeleted(tx, &model.BusinessPage{}, pageID)
		}
		if _, err := lockOwnPage(tx, ownerID, pageID); err != nil {
			return err
		}
		if len(pageIDs) == 1 {
			return errLastPage
		}
		row, err := s.getPageRow(tx, ownerID, pageID)
		if err != nil {
			return err
		}
		if row.OpenJobCount > 0 {
			return errHasOpenJobs
		}
		return RemovePage(tx, pageID)
	})
}

func updatePage(tx *gorm.DB, ownerID, pageID uuid.UUID, input BusinessPageInput) error {
	page, err := lockOwnPage(tx, ownerID, pageID)
	if err != nil {
		return err
	}
	previousName := page.Name
	input.copyTo(&page)
	if text.FoldCase(page.Name) != text.FoldCase(previousName) {
		page.VerifiedAt = nil
	}
	if err := preparePage(tx, &page); err != nil {
		return err
	}
	if err := tx.Save(&page).Error; err != nil {
		return fmt.Errorf("save business page %s: %w", pageID, err)
	}
	if page.Name == previousName {
		return nil
	}
	return job.RefreshSearchTerms(tx, page)
}

func preparePage(tx *gorm.DB, page *model.BusinessPage) (err error) {
	if _, err := city.Validate("cityId", page.CityID); err != nil {
		return err
	}
	if page.Website, err = normalizeWebsite(page.Website); err != nil {
		return err
	}
	SetSearchFields(page)
	return media.CheckOwnership(tx, "logoId", page.LogoID, page.OwnerID, model.MediaLogo)
}

func (input BusinessPageInput) copyTo(page *model.BusinessPage) {
	page.Name, page.Category, page.Description = text.CollapseSpaces(input.Name), input.Category, input.Description
	page.LogoID, page.CityID, page.Website = input.LogoID, input.CityID, input.Website
}

// lockOwnPage returns ErrNotFound if pageID belongs to another employer.
func lockOwnPage(tx *gorm.DB, ownerID, pageID uuid.UUID) (model.BusinessPage, error) {
	var page model.BusinessPage
	err := tx.Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate}).
		Take(&page, "id = ? AND owner_id = ?", pageID, ownerID).Error
	return page, database.ReplaceNotFound(err, apperror.ErrNotFound)
}

// lockOwnPageIDs returns the pages of ownerID, and keeps other transactions from adding or deleting one.
func lockOwnPageIDs(tx *gorm.DB, ownerID uuid.UUID) ([]uuid.UUID, error) {
	if err := database.LockKey(tx, "business_pages:"+ownerID.String()); err != nil {
		return nil, err
	}
	var pageIDs []uuid.UUID
	if err := tx.Model(&model.BusinessPage{}).Where("owner_id = ?", ownerID).Pluck("id", &pageIDs).Error; err != nil {
		return nil, fmt.Errorf("list pages of user %s: %w", ownerID, err)
	}
	return pageIDs, nil
}
