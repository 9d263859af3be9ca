package jobalert

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/lib/pq"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"highbeam/server/internal/access"
	"highbeam/server/internal/city"
	"highbeam/server/internal/database"
	"highbeam/server/internal/job"
	"highbeam/server/internal/model"
	"highbeam/server/internal/notification"
	"highbeam/server/internal/text"
)

// DispatchTask is the type of the queued task whose payload is the id of a published job.
const DispatchTask = "jobalert.dispatch"

// batchSize is the number of alerts that one transaction compares.
const batchSize = 500

// anyCityID is job_alerts.city_id for an alert without a city.
const anyCityID = 0

type candidateRow struct {
	ID      uuid.UUID
	Filter  job.JobFilter       `gorm:"serializer:json"`
	Profile model.DriverProfile `gorm:"embedded"`
}

// ScheduleDispatch is the job.PublishHook. It writes one row, however many alerts match the job.
func (s *Service) ScheduleDispatch(tx *gorm.DB, jobID uuid.UUID) error {
	restart := clause.OnConflict{Columns: []clause.Column{{Name: "job_id"}}, DoUpdates: clause.AssignmentColumns([]string{"last_alert_id"})}
	if err := tx.Clauses(restart).Create(&model.PendingAlertDispatch{JobID: jobID}).Error; err != nil {
		return fmt.Errorf("schedule alerts of job %s: %w", jobID, err)
	}
	database.AfterCommit(tx, func(ctx context.Context) {
		if err := s.tasks.Enqueue(ctx, DispatchTask, jobID[:]); err != nil {
			s.logger.WarnContext(ctx, "alert dispatch waits for the timer", "jobId", jobID, "error", err)
		}
	})
	return nil
}

// EnqueuePending queues every unfinished dispatch again, in case Redis lost its task.
func (s *Service) EnqueuePending(ctx context.Context) error {
	var jobIDs []uuid.UUID
	if err := s.db.WithContext(ctx).Model(&model.PendingAlertDispatch{}).Order("created_at").Pluck("job_id", &jobIDs).Error; err != nil {
		return fmt.Errorf("list pending alert dispatches: %w", err)
	}
	for _, jobID := range jobIDs {
		if err := s.tasks.Enqueue(ctx, DispatchTask, jobID[:]); err != nil {
			return err
		}
	}
	return nil
}

// Dispatch handles DispatchTask. Each batch commits its notifications together with
// its progress, so a retried or duplicated task continues where the last one stopped.
func (s *Service) Dispatch(ctx context.Context, payload []byte) error {
	jobID, err := uuid.FromBytes(payload)
	for hasMore := true; hasMore && err == nil; {
		err = database.RunTransaction(ctx, s.db, func(tx *gorm.DB) (batchErr error) {
			hasMore, batchErr = s.dispatchBatch(tx, jobID)
			return batchErr
		})
	}
	return err
}

func (s *Service) dispatchBatch(tx *gorm.DB, jobID uuid.UUID) (hasMore bool, err error) {
	var pending model.PendingAlertDispatch
	err = tx.Clauses(clause.Locking{Strength: "UPDATE", Options: "SKIP LOCKED"}).Take(&pending, "job_id = ?", jobID).Error
	if err != nil {
		// Without a row, the dispatch is finished or another worker has it.
		return false, database.ReplaceNotFound(err, nil)
	}
	var posting model.Job
	err = tx.Where(job.IsOpen(tx.NowFunc())).Where(job.IsVisible(uuid.Nil)).Take(&posting, "id = ?", jobID).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return false, tx.Delete(&pending).Error
	}
	if err != nil {
		return false, fmt.Errorf("get job %s: %w", jobID, err)
	}
	candidates, err := listCandidates(tx, posting, pending.LastAlertID)
	if err != nil {
		return false, err
	}
	if err := s.notifyMatching(tx, posting, candidates); err != nil {
		return false, err
	}
	if len(candidates) < batchSize {
		return false, tx.Delete(&pending).Error
	}
	return true, tx.Model(&pending).Update("last_alert_id", candidates[batchSize-1].ID).Error
}

// listCandidates returns the next alerts after lastAlertID whose largest possible radius reaches the job.
func listCandidates(tx *gorm.DB, posting model.Job, lastAlertID uuid.UUID) ([]candidateRow, error) {
	cityIDs := append(city.FindIDsWithin(posting.CityID, job.MaxRadiusKm), anyCityID)
	var candidates []candidateRow
	err := tx.Table("job_alerts").Select("job_alerts.id, job_alerts.filter, driver_profiles.*").
		Joins("JOIN driver_profiles ON driver_profiles.user_id = job_alerts.driver_id").
		Where("job_alerts.city_id = ANY(?) AND job_alerts.id > ?", pq.Int32Array(cityIDs), lastAlertID).
		Where(access.IsActiveUser("job_alerts.driver_id")).
		Order("job_alerts.id").Limit(batchSize).Find(&candidates).Error
	if err != nil {
		return nil, fmt.Errorf("list alerts for job %s: %w", posting.ID, err)
	}
	return candidates, nil
}

func (s *Service) notifyMatching(tx *gorm.DB, posting model.Job, candidates []candidateRow) error {
	page, err := job.GetPage(tx, posting)
	if err != nil {
		return err
	}
	input := notification.Input{
		ActorID: posting.OwnerID, Category: model.NotificationJobAlert, Title: "New job for your alert",
		Body:     text.FormatSentence("%s at %s, %s.", posting.Title, page.Name, city.Get(posting.CityID).Name),
		LinkPath: job.BuildPath(posting.ID),
		// The key has no alert id, so a driver with several matching alerts gets one notification.
		DedupeKey: "job_alert:" + posting.ID.String(),
	}
	var inputs []notification.Input
	for _, candidate := range candidates {
		if candidate.Filter.Matches(posting, candidate.Profile, tx.NowFunc()) {
			input.UserID = candidate.Profile.UserID
			inputs = append(inputs, input)
		}
	}
	return s.notifications.CreateMany(tx, inputs)
}
