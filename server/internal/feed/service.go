// Package feed merges the posts of a driver's groups with the news of the pages that the driver follows.
package feed

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"highbeam/server/internal/access"
	"highbeam/server/internal/business"
	"highbeam/server/internal/clock"
	"highbeam/server/internal/group"
	"highbeam/server/internal/pagination"
)

// FeedItem has exactly one of GroupPost and NewsPost, whose id and time it repeats.
type FeedItem struct {
	ID           uuid.UUID                 `json:"id"`
	CreatedAt    time.Time                 `json:"createdAt"`
	GroupPost    *group.GroupPost          `json:"groupPost,omitempty"`
	NewsPost     *business.NewsPostSummary `json:"newsPost,omitempty"`
	OpenJobCount int                       `json:"openJobCount,omitzero" doc:"Of the page of newsPost; at most 1,000"`
}

// Service reads the Feed. It owns no table.
type Service struct {
	db    *gorm.DB
	clock clock.Clock
}

// NewService returns a Service.
func NewService(db *gorm.DB, timeSource clock.Clock) *Service {
	return &Service{db: db, clock: timeSource}
}

// ListFeed returns one page of the Feed of viewer, newest first.
func (s *Service) ListFeed(ctx context.Context, viewer access.Viewer, params pagination.Params) (pagination.Page[FeedItem], error) {
	db := s.db.WithContext(ctx)
	page, err := findPage(db, viewer.UserID, params, s.clock.Now())
	if err != nil {
		return pagination.Page[FeedItem]{}, err
	}
	postRows := make([]group.PostRow, len(page.Items))
	for index, row := range page.Items {
		postRows[index] = row.PostRow
	}
	buildPost, err := group.NewPostBuilder(db, viewer, postRows, s.clock.Now())
	if err != nil {
		return pagination.Page[FeedItem]{}, err
	}
	return pagination.MapPage(page, func(row itemRow) FeedItem {
		item := FeedItem{ID: row.ItemID, CreatedAt: row.ItemCreatedAt}
		if row.IsGroupPost {
			item.GroupPost = new(buildPost(row.PostRow))
		} else {
			item.NewsPost = new(business.BuildNewsPost(row.News, row.Page))
			item.OpenJobCount = row.OpenJobCount
		}
		return item
	}), nil
}
