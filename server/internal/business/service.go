// Package business keeps employers' business pages, their news and their followers.
package business

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"highbeam/server/internal/clock"
	"highbeam/server/internal/model"
	"highbeam/server/internal/summary"
)

// Service implements the directory.
type Service struct {
	db    *gorm.DB
	clock clock.Clock
}

// NewService returns a Service.
func NewService(db *gorm.DB, timeSource clock.Clock) *Service {
	return &Service{db: db, clock: timeSource}
}

// OwnPageList holds every page of an employer.
type OwnPageList struct {
	Items []summary.BusinessSummary `json:"items"`
}

// ListOwnPages returns the pages of ownerID, oldest first.
func (s *Service) ListOwnPages(ctx context.Context, ownerID uuid.UUID) (OwnPageList, error) {
	var pages []model.BusinessPage
	if err := s.db.WithContext(ctx).Order("created_at, id").Find(&pages, "owner_id = ?", ownerID).Error; err != nil {
		return OwnPageList{}, fmt.Errorf("list pages of user %s: %w", ownerID, err)
	}
	var list OwnPageList
	for _, page := range pages {
		list.Items = append(list.Items, summary.BuildBusiness(page))
	}
	return list, nil
}
