package media

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"highbeam/server/internal/model"
)

const (
	// unusedRetention is how long an upload can wait for its form to be saved.
	unusedRetention   = 24 * time.Hour
	deletionBatchSize = 100
)

// DeleteUnused deletes the images older than a day that no foreign key references.
func (s *Service) DeleteUnused(ctx context.Context) error {
	db := s.db.WithContext(ctx)
	condition, err := buildUnreferencedCondition(db, "")
	if err != nil {
		return err
	}
	cutoff := s.clock.Now().Add(-unusedRetention)
	selectUnused := func(query *gorm.DB) *gorm.DB {
		return query.Model(&model.Media{}).Where("media.created_at < ?", cutoff).Where(condition)
	}

	for {
		var candidateIDs []uuid.UUID
		err := db.Transaction(func(tx *gorm.DB) error {
			lock := clause.Locking{Strength: clause.LockingStrengthUpdate, Options: clause.LockingOptionsSkipLocked}
			if err := selectUnused(tx).Clauses(lock).Limit(deletionBatchSize).Pluck("id", &candidateIDs).Error; err != nil {
				return fmt.Errorf("lock unused media: %w", err)
			}
			// A second statement sees a reference that was committed while the first took its locks.
			return s.deleteSelected(tx, selectUnused(tx).Where("media.id IN ?", candidateIDs))
		})
		if err != nil || len(candidateIDs) < deletionBatchSize {
			return err
		}
	}
}

// DeleteUserImages deletes every image that userID uploaded. Each batch commits, so a retry after a timeout has less to do.
func (s *Service) DeleteUserImages(ctx context.Context, userID uuid.UUID) error {
	db := s.db.WithContext(ctx)
	for {
		var ids []uuid.UUID
		if err := db.Model(&model.Media{}).Where("owner_id = ?", userID).Order("id").Limit(deletionBatchSize).Pluck("id", &ids).Error; err != nil {
			return fmt.Errorf("list media of user %s: %w", userID, err)
		}
		if len(ids) == 0 {
			return nil
		}
		err := db.Transaction(func(tx *gorm.DB) error { return s.deleteSelected(tx, tx.Model(&model.Media{}).Where("id IN ?", ids)) })
		if err != nil {
			return err
		}
	}
}

// deleteSelected deletes the rows of query and their blobs. A blob failure
// fails tx, which keeps the rows for a retry.
func (s *Service) deleteSelected(tx, query *gorm.DB) error {
	var ids []uuid.UUID
	if err := tx.Raw("DELETE FROM media WHERE id IN (?) RETURNING id", query.Select("id")).Scan(&ids).Error; err != nil {
		return fmt.Errorf("delete media rows: %w", err)
	}
	for _, id := range ids {
		if err := s.deleteBlobs(tx.Statement.Context, id); err != nil {
			return err
		}
	}
	return nil
}
