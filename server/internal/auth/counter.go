package auth

import (
	"encoding/hex"
	"fmt"
	"time"

	"gorm.io/gorm"

	"highbeam/server/internal/apperror"
	"highbeam/server/internal/database"
	"highbeam/server/internal/model"
	"highbeam/server/internal/ratelimit"
)

const (
	counterWindow                = time.Hour
	hourlySendsPerDestination    = 10
	hourlyFailuresPerDestination = 15
)

// counter limits events in the last hour. It is in PostgreSQL, so a Redis failure does not disable it.
type counter struct {
	key   []byte
	limit int
}

func (s *Service) getSendCounter(destination Destination) counter {
	return counter{s.ComputeHMAC("sends", string(destination)), hourlySendsPerDestination}
}

func (s *Service) getFailureCounter(destination Destination) counter {
	return counter{s.ComputeHMAC("failures", string(destination)), hourlyFailuresPerDestination}
}

func (s *Service) getIPCounter(clientIP string) counter {
	return counter{s.ComputeHMAC("ip-sends", ratelimit.GetAddressKey(clientIP)), s.config.HourlySendsPerIP}
}

// lockAndCheck locks the counter until tx ends, and returns ErrRateLimited if it is at its limit.
func (c counter) lockAndCheck(tx *gorm.DB, now time.Time) error {
	if err := database.LockKey(tx, hex.EncodeToString(c.key)); err != nil {
		return err
	}
	var eventCount int64
	err := tx.Model(&model.SignInEvent{}).
		Where("counter_key = ? AND created_at > ?", c.key, now.Add(-counterWindow)).Count(&eventCount).Error
	if err != nil {
		return fmt.Errorf("count sign-in events: %w", err)
	}
	if eventCount >= int64(c.limit) {
		return apperror.ErrRateLimited
	}
	return nil
}

func (c counter) increment(tx *gorm.DB, now time.Time) error {
	if err := tx.Create(&model.SignInEvent{ID: model.NewID(), CounterKey: c.key, CreatedAt: now}).Error; err != nil {
		return fmt.Errorf("record sign-in event: %w", err)
	}
	return nil
}
