package hireme

import (
	"context"
	"fmt"
	"time"

	"gorm.io/gorm"

	"highbeam/server/internal/database"
	"highbeam/server/internal/model"
	"highbeam/server/internal/notification"
)

const (
	reminderLeadTime  = 3 * 24 * time.Hour
	reminderBatchSize = 200
)

// ExpireCards stores the expired status of lapsed cards, and reminds the drivers whose card is about to lapse.
func (s *Service) ExpireCards(ctx context.Context) error {
	now := s.clock.Now()
	err := s.db.WithContext(ctx).Model(&model.HireMeCard{}).
		Where("status = 'active' AND expires_at <= ?", now).Update("status", model.CardExpired).Error
	if err != nil {
		return fmt.Errorf("expire cards: %w", err)
	}
	for {
		if sentCount, err := s.sendReminderBatch(ctx, now); err != nil || sentCount < reminderBatchSize {
			return err
		}
	}
}

func (s *Service) sendReminderBatch(ctx context.Context, now time.Time) (int, error) {
	var cards []model.HireMeCard
	err := database.RunTransaction(ctx, s.db, func(tx *gorm.DB) error {
		err := tx.Raw(`UPDATE hire_me_cards SET is_reminder_sent = true WHERE id IN (
			SELECT id FROM hire_me_cards WHERE status = 'active' AND expires_at <= ? AND NOT is_reminder_sent
			LIMIT ? FOR UPDATE SKIP LOCKED) RETURNING *`, now.Add(reminderLeadTime), reminderBatchSize).Scan(&cards).Error
		if err != nil {
			return fmt.Errorf("claim card reminders: %w", err)
		}
		for _, card := range cards {
			err := s.notifications.Create(tx, notification.Input{
				UserID: card.DriverID, Category: model.NotificationHireMeCard, LinkPath: "/hire-me",
				Title:     "Your hire-me card expires soon",
				Body:      "Renew it to stay visible to employers for another 30 days.",
				DedupeKey: fmt.Sprintf("card_expiry:%s:%d", card.ID, card.ExpiresAt.Unix()),
			})
			if err != nil {
				return err
			}
		}
		return nil
	})
	return len(cards), err
}
