package notification

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"highbeam/server/internal/model"
)

// GetSettings returns the categories that userID has switched off.
func (s *Service) GetSettings(ctx context.Context, userID uuid.UUID) (PushSettings, error) {
	settings := PushSettings{IsPushAvailable: s.pushSender != nil}
	err := s.db.WithContext(ctx).Model(&model.NotificationOptOut{}).Where("user_id = ?", userID).
		Order("category").Pluck("category", &settings.DisabledCategories).Error
	if err != nil {
		return settings, fmt.Errorf("list notification opt-outs of user %s: %w", userID, err)
	}
	return settings, nil
}

// SetCategoryEnabled switches the pushes and local notices of category on or off. The inbox is unaffected.
func (s *Service) SetCategoryEnabled(ctx context.Context, userID uuid.UUID, category model.NotificationCategory, isEnabled bool) error {
	db, optOut := s.db.WithContext(ctx), &model.NotificationOptOut{UserID: userID, Category: category}
	if isEnabled {
		db = db.Delete(optOut)
	} else {
		db = db.Clauses(clause.OnConflict{DoNothing: true}).Create(optOut)
	}
	if db.Error != nil {
		return fmt.Errorf("set notification category %s of user %s: %w", category, userID, db.Error)
	}
	return nil
}
