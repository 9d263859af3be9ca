package profile

import (
	"context"
	"fmt"
	"time"

	"gorm.io/gorm"

	"highbeam/server/internal/access"
	"highbeam/server/internal/database"
	"highbeam/server/internal/model"
	"highbeam/server/internal/notification"
)

const reminderBatchSize = 200

// reminderThresholds are days before expiry. They ascend, so a licence that is inside several gets one reminder.
var reminderThresholds = []int{7, 30, 60}

// SendLicenceReminders reminds each driver whose licence has passed a threshold since the last reminder.
func (s *Service) SendLicenceReminders(ctx context.Context) error {
	for _, thresholdDays := range reminderThresholds {
		for sentCount := reminderBatchSize; sentCount == reminderBatchSize; {
			var err error
			if sentCount, err = s.sendReminderBatch(ctx, thresholdDays); err != nil {
				return err
			}
		}
	}
	return nil
}

func (s *Service) sendReminderBatch(ctx context.Context, thresholdDays int) (int, error) {
	today := model.GetDate(s.clock.Now())
	var profiles []model.DriverProfile
	err := database.RunTransaction(ctx, s.db, func(tx *gorm.DB) error {
		err := tx.Raw(`UPDATE driver_profiles SET licence_reminder_days = ? WHERE user_id IN (
			SELECT user_id FROM driver_profiles WHERE licence_expiry BETWEEN ? AND ?
				AND (licence_reminder_days IS NULL OR licence_reminder_days > ?) AND ?
			LIMIT ? FOR UPDATE SKIP LOCKED) RETURNING user_id, licence_expiry`,
			thresholdDays, today, today.AddDays(thresholdDays), thresholdDays, access.IsActiveUser(driverIDColumn), reminderBatchSize,
		).Scan(&profiles).Error
		if err != nil {
			return fmt.Errorf("claim %d-day licence reminders: %w", thresholdDays, err)
		}
		for _, profile := range profiles {
			err := s.notifications.Create(tx, notification.Input{
				UserID: profile.UserID, Category: model.NotificationLicenceExpiry, LinkPath: licenceLinkPath,
				Title:     "Your licence expires on " + profile.LicenceExpiry.GetStart(time.UTC).Format("2 January"),
				Body:      "Renew it in good time, then add the new one to your profile.",
				DedupeKey: fmt.Sprintf("licence_expiry:%s:%s:%d", profile.UserID, profile.LicenceExpiry, thresholdDays),
			})
			if err != nil {
				return err
			}
		}
		return nil
	})
	return len(profiles), err
}
