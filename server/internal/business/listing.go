package business

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"highbeam/server/internal/access"
	"highbeam/server/internal/apperror"
	"highbeam/server/internal/database"
	"highbeam/server/internal/job"
	"highbeam/server/internal/model"
	"highbeam/server/internal/summary"
	"highbeam/server/internal/text"
)

const maxExcerptGraphemes = 140

// pageRow is a page with the values that depend on the time and the viewer.
type pageRow struct {
	model.BusinessPage
	OpenJobCount int
	IsFollowed   bool
}

func isFollowedPage(viewerID uuid.UUID) clause.Expr {
	return gorm.Expr("EXISTS (SELECT FROM page_follows WHERE user_id = ? AND page_id = business_pages.id)", viewerID)
}

// selectPageRows selects the pages that viewerID can see. uuid.Nil is an anonymous visitor.
func (s *Service) selectPageRows(db *gorm.DB, viewerID uuid.UUID) *gorm.DB {
	return db.Table("business_pages").
		Select(`id, owner_id, name, category, description, logo_id, city_id, website, verified_at, follower_count,
			country, sort_name, ? AS open_job_count, ? AS is_followed`,
			job.CountOpen("business_pages.id", s.clock.Now()), isFollowedPage(viewerID)).
		Where(access.IsVisibleUser(viewerID, "business_pages.owner_id"))
}

func (s *Service) getPageRow(db *gorm.DB, viewerID, pageID uuid.UUID) (pageRow, error) {
	var row pageRow
	err := s.selectPageRows(db, viewerID).Take(&row, "id = ?", pageID).Error
	return row, database.ReplaceNotFound(err, apperror.ErrNotFound)
}

// GetPage returns a page, or ErrNotFound if viewerID cannot see its owner.
func (s *Service) GetPage(ctx context.Context, viewerID, pageID uuid.UUID) (BusinessPageDetail, error) {
	db := s.db.WithContext(ctx)
	row, err := s.getPageRow(db, viewerID, pageID)
	if err != nil {
		return BusinessPageDetail{}, err
	}
	owner, err := access.GetVisibleUser(db, viewerID, row.OwnerID)
	if err != nil {
		return BusinessPageDetail{}, err
	}
	return BusinessPageDetail{
		BusinessListing: buildListing(row),
		Description:     row.Description,
		Website:         row.Website,
		Owner:           summary.BuildUser(owner, s.clock.Now()),
		ShareURL:        s.publicURL + "/b/" + row.ID.String(),
	}, nil
}

// ListOwnPages returns the pages of ownerID, oldest first.
func (s *Service) ListOwnPages(ctx context.Context, ownerID uuid.UUID) (OwnPageList, error) {
	var rows []pageRow
	err := s.selectPageRows(s.db.WithContext(ctx), ownerID).Order("created_at, id").Find(&rows, "owner_id = ?", ownerID).Error
	if err != nil {
		return OwnPageList{}, fmt.Errorf("list pages of user %s: %w", ownerID, err)
	}
	list := OwnPageList{MaxPageCount: maxPageCount}
	for _, row := range rows {
		list.Items = append(list.Items, buildListing(row))
	}
	return list, nil
}

func buildListing(row pageRow) BusinessListing {
	return BusinessListing{
		BusinessSummary: summary.BuildBusiness(row.BusinessPage),
		Excerpt:         text.Truncate(text.CollapseSpaces(row.Description), maxExcerptGraphemes),
		OpenJobCount:    row.OpenJobCount,
		FollowerCount:   row.FollowerCount,
		IsFollowed:      row.IsFollowed,
	}
}
