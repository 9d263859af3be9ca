package notification

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"time"

	"github.com/go-json-experiment/json"
	"github.com/google/uuid"
	"github.com/hibiken/asynq"
	"gorm.io/gorm"

	"highbeam/server/internal/database"
	"highbeam/server/internal/model"
	"highbeam/server/internal/push"
)

const (
	sendPushesTask = "notification:send_pushes"
	// taskBatchSize gateway timeouts fit in one task timeout.
	taskBatchSize = 25
	// firstRetryDelay doubles with each attempt, so maxAttemptCount attempts span about 8 hours.
	firstRetryDelay = time.Minute
	maxAttemptCount = 10
	retryBatchSize  = 10_000
)

// claimPushSQL starts an attempt. Moving retry_at keeps a duplicate task from starting another.
const claimPushSQL = `
	UPDATE pending_pushes SET
		attempt_count = attempt_count + 1,
		retry_at = make_interval(secs => ? * 2 ^ attempt_count) + ?::timestamptz
	WHERE id = ? AND (attempt_count = 0 OR retry_at <= ?) RETURNING *`

func (s *Service) createPendingPushes(tx *gorm.DB, deliveries []delivery) error {
	if s.pushSender == nil {
		return nil
	}
	var pushes []model.PendingPush
	var pushIDs []uuid.UUID
	for _, item := range deliveries {
		if item.IsOptedOut || !item.HasDevice {
			continue
		}
		title, body := buildLockScreenText(item)
		pushes = append(pushes, model.PendingPush{
			ID: item.ID, UserID: item.UserID, ActorID: item.ActorID, Category: item.Category,
			Title: title, Body: body, LinkPath: item.LinkPath, RetryAt: s.clock.Now().Add(firstRetryDelay),
		})
		pushIDs = append(pushIDs, item.ID)
	}
	if len(pushes) == 0 {
		return nil
	}
	if err := tx.Create(&pushes).Error; err != nil {
		return fmt.Errorf("create %d pending pushes: %w", len(pushes), err)
	}
	database.AfterCommit(tx, func(ctx context.Context) {
		if err := s.enqueuePushes(ctx, pushIDs); err != nil {
			s.logger.WarnContext(ctx, "pushes wait for notification.retry_pushes", "error", err)
		}
	})
	return nil
}

// enqueuePushes disables asynq's retries, because the rows hold the retry schedule.
func (s *Service) enqueuePushes(ctx context.Context, pushIDs []uuid.UUID) error {
	for batch := range slices.Chunk(pushIDs, taskBatchSize) {
		payload, err := json.Marshal(batch)
		if err != nil {
			return fmt.Errorf("encode push ids: %w", err)
		}
		if err := s.tasks.Enqueue(ctx, sendPushesTask, payload, asynq.MaxRetry(0)); err != nil {
			return err
		}
	}
	return nil
}

// retryPushes enqueues the pushes whose last attempt failed or whose task was lost.
func (s *Service) retryPushes(ctx context.Context) error {
	db, now := s.db.WithContext(ctx), s.clock.Now()
	if err := db.Delete(&model.PendingPush{}, "retry_at <= ? AND attempt_count >= ?", now, maxAttemptCount).Error; err != nil {
		return fmt.Errorf("delete exhausted pushes: %w", err)
	}
	var pushIDs []uuid.UUID
	err := db.Model(&model.PendingPush{}).Where("retry_at <= ?", now).
		Order("retry_at").Limit(retryBatchSize).Pluck("id", &pushIDs).Error
	if err != nil {
		return fmt.Errorf("list due pushes: %w", err)
	}
	return s.enqueuePushes(ctx, pushIDs)
}

func (s *Service) handleSendPushes(ctx context.Context, payload []byte) error {
	var pushIDs []uuid.UUID
	if err := json.Unmarshal(payload, &pushIDs); err != nil {
		return fmt.Errorf("decode push ids: %w", err)
	}
	var joinedErr error
	for _, pushID := range pushIDs {
		joinedErr = errors.Join(joinedErr, s.sendPush(ctx, pushID))
	}
	return joinedErr
}

// sendPush reads the devices at the time of the attempt, so a sign-out, block or suspension meanwhile stops the push.
func (s *Service) sendPush(ctx context.Context, pushID uuid.UUID) error {
	db, now := s.db.WithContext(ctx), s.clock.Now()
	var pending model.PendingPush
	result := db.Raw(claimPushSQL, firstRetryDelay.Seconds(), now, pushID, now).Scan(&pending)
	if result.Error != nil {
		return fmt.Errorf("claim push %s: %w", pushID, result.Error)
	}
	if result.RowsAffected == 0 {
		return nil
	}
	devices, err := listDevices(db, pending)
	if err != nil {
		return err
	}
	if len(devices) > 0 {
		payload := push.Payload{
			ID: pending.ID, Title: pending.Title, Body: pending.Body, LinkPath: pending.LinkPath,
			ChannelID: getChannelID(pending.Category), Devices: devices,
		}
		if err := s.pushSender.Send(ctx, pending.UserID, payload); err != nil {
			return err
		}
	}
	if err := db.Delete(&pending).Error; err != nil {
		return fmt.Errorf("delete sent push %s: %w", pushID, err)
	}
	return nil
}
