package call

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"highbeam/server/internal/access"
	"highbeam/server/internal/apperror"
	"highbeam/server/internal/database"
	"highbeam/server/internal/model"
)

const alertLifetime = 30 * time.Minute

var errNotParticipant = apperror.New(apperror.Forbidden, "not_in_call", "the caller is not a participant of the room")

type alertRow struct {
	model.TrafficAlert
	AuthorName string
}

func (row alertRow) buildSummary() TrafficAlertSummary {
	return TrafficAlertSummary{
		Kind: row.Kind, Note: row.Note, AuthorID: row.AuthorID, AuthorName: row.AuthorName,
		CreatedAt: row.CreatedAt, ExpiresAt: row.CreatedAt.Add(alertLifetime),
	}
}

// queryAlerts selects the alertRows of roomIDs that are current at now, newest first.
func queryAlerts(tx *gorm.DB, now time.Time, roomIDs ...uuid.UUID) *gorm.DB {
	return tx.Table("traffic_alerts").Select("traffic_alerts.*, users.display_name AS author_name").
		Joins("JOIN users ON users.id = author_id").
		Where("room_id IN ? AND traffic_alerts.created_at > ?", roomIDs, now.Add(-alertLifetime)).
		Where(access.IsActiveUser("author_id")).Order("traffic_alerts.created_at DESC")
}

// PutAlert replaces the author's alert of the same kind, so a retry or a later note makes no second alert.
func (s *Service) PutAlert(ctx context.Context, alert model.TrafficAlert) error {
	return s.changeAlerts(ctx, alert, func(tx *gorm.DB) *gorm.DB {
		return tx.Clauses(clause.OnConflict{
			Columns:   []clause.Column{{Name: "room_id"}, {Name: "author_id"}, {Name: "kind"}},
			DoUpdates: clause.AssignmentColumns([]string{"note", "created_at"}),
		}).Create(&alert)
	})
}

// DeleteAlert succeeds also if the alert does not exist.
func (s *Service) DeleteAlert(ctx context.Context, alert model.TrafficAlert) error {
	return s.changeAlerts(ctx, alert, func(tx *gorm.DB) *gorm.DB { return tx.Delete(&alert) })
}

func (s *Service) changeAlerts(ctx context.Context, alert model.TrafficAlert, write func(*gorm.DB) *gorm.DB) error {
	return database.RunTransaction(ctx, s.db, func(tx *gorm.DB) error {
		if err := lockRoom(tx, alert.RoomID); err != nil {
			return err
		}
		if err := tx.Take(&model.CallParticipant{}, "user_id = ? AND room_id = ?", alert.AuthorID, alert.RoomID).Error; err != nil {
			return database.ReplaceNotFound(err, errNotParticipant)
		}
		if err := write(tx).Error; err != nil {
			return fmt.Errorf("write %s alert in room %s: %w", alert.Kind, alert.RoomID, err)
		}
		_, err := s.publishState(tx, alert.RoomID)
		return err
	})
}
