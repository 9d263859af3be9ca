package business

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/lib/pq"
	"gorm.io/gorm"

	"highbeam/server/internal/access"
	"highbeam/server/internal/city"
	"highbeam/server/internal/database"
	"highbeam/server/internal/pagination"
	"highbeam/server/internal/text"
)

// directoryKey is the sort key of the directory.
type directoryKey struct {
	IsAbroad bool      `json:"a"`
	SortName string    `json:"n"`
	ID       uuid.UUID `json:"i"`
}

// SearchPages lists the matching pages by name: those in the viewer's country, then the rest.
// Each of the two parts is its own query, so that both read an index in order.
func (s *Service) SearchPages(ctx context.Context, viewer access.Viewer, params SearchParams) (pagination.Page[BusinessListing], error) {
	key, err := pagination.DecodeCursor[directoryKey](params.Cursor)
	if err != nil {
		return pagination.Page[BusinessListing]{}, err
	}
	country := city.Get(viewer.CityID).Country

	var rows []pageRow
	for _, isAbroad := range []bool{false, true} {
		if len(rows) > params.Limit || (key != nil && key.IsAbroad && !isAbroad) {
			continue
		}
		query := s.selectMatchingPages(ctx, viewer.UserID, params)
		if isAbroad {
			query = query.Where("country <> ?", country)
		} else {
			query = query.Where("country = ?", country)
		}
		if key != nil && key.IsAbroad == isAbroad {
			query = query.Where("(sort_name, id) > (?, ?)", key.SortName, key.ID)
		}
		var partRows []pageRow
		// With a limit of only the missing rows, PostgreSQL would scan the name index even for a rare keyword.
		if err := query.Order("sort_name, id").Limit(params.Limit + 1).Find(&partRows).Error; err != nil {
			return pagination.Page[BusinessListing]{}, fmt.Errorf("search business pages: %w", err)
		}
		rows = append(rows, partRows...)
	}

	page, err := pagination.BuildPage(rows, params.Limit, func(row pageRow) directoryKey {
		return directoryKey{IsAbroad: row.Country != country, SortName: row.SortName, ID: row.ID}
	})
	return pagination.MapPage(page, buildListing), err
}

func (s *Service) selectMatchingPages(ctx context.Context, viewerID uuid.UUID, params SearchParams) *gorm.DB {
	db := s.db.WithContext(ctx)
	if params.Query != "" {
		db = database.UseCustomPlans(db)
	}
	query := s.selectPageRows(db, viewerID)
	for _, terms := range text.BuildQueryTerms(params.Query) {
		query = query.Where("search_terms && ?", pq.StringArray(terms))
	}
	if params.Category != "" {
		query = query.Where("category = ?", params.Category)
	}
	if params.IsFollowed {
		query = query.Where(isFollowedPage(viewerID))
	}
	return query
}
