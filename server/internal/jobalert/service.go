// Package jobalert stores drivers' job alerts and notifies them of newly published jobs.
package jobalert

import (
	"context"
	"fmt"
	"log/slog"
	"time"

	"github.com/go-json-experiment/json"
	"github.com/google/uuid"
	"gorm.io/gorm"

	"highbeam/server/internal/apperror"
	"highbeam/server/internal/city"
	"highbeam/server/internal/database"
	"highbeam/server/internal/job"
	"highbeam/server/internal/model"
	"highbeam/server/internal/notification"
	"highbeam/server/internal/taskqueue"
)

// MaxAlertCount is the number of alerts that one driver can have.
const MaxAlertCount = 10

var errAlertLimit = apperror.New(apperror.Conflict, "alert_limit", fmt.Sprintf("a driver has at most %d alerts", MaxAlertCount))

// JobAlert is a saved search.
type JobAlert struct {
	ID        uuid.UUID     `json:"id"`
	Filter    job.JobFilter `json:"filter"`
	City      *city.City    `json:"city,omitempty" doc:"The city of filter.cityId"`
	CreatedAt time.Time     `json:"createdAt"`
}

// JobAlertList holds all of a driver's alerts, newest first.
type JobAlertList struct {
	Items []JobAlert `json:"items"`
}

// Service implements the alert operations and their dispatch.
type Service struct {
	db            *gorm.DB
	tasks         *taskqueue.Queue
	notifications *notification.Service
	logger        *slog.Logger
}

// NewService returns a Service.
func NewService(db *gorm.DB, tasks *taskqueue.Queue, notifications *notification.Service, logger *slog.Logger) *Service {
	return &Service{db: db, tasks: tasks, notifications: notifications, logger: logger}
}

// CreateAlert saves filter as an alert of driverID. If the driver has an equal alert, it returns that one.
func (s *Service) CreateAlert(ctx context.Context, driverID uuid.UUID, filter job.JobFilter) (JobAlert, error) {
	if err := filter.Normalize(); err != nil {
		return JobAlert{}, err
	}
	encoded, err := json.Marshal(filter)
	if err != nil {
		return JobAlert{}, fmt.Errorf("encode alert filter: %w", err)
	}
	var alert model.JobAlert
	err = database.RunTransaction(ctx, s.db, func(tx *gorm.DB) error {
		if err := database.LockKey(tx, "job_alerts:"+driverID.String()); err != nil {
			return err
		}
		equal := tx.Find(&alert, "driver_id = ? AND filter = ?", driverID, string(encoded))
		if equal.Error != nil || equal.RowsAffected > 0 {
			return equal.Error
		}
		var alertCount int64
		if err := tx.Model(&model.JobAlert{}).Where("driver_id = ?", driverID).Count(&alertCount).Error; err != nil {
			return fmt.Errorf("count alerts of driver %s: %w", driverID, err)
		}
		if alertCount >= MaxAlertCount {
			return errAlertLimit
		}
		alert = model.JobAlert{ID: model.NewID(), DriverID: driverID, Filter: string(encoded)}
		return tx.Create(&alert).Error
	})
	if err != nil {
		return JobAlert{}, err
	}
	return buildAlert(alert)
}

// ListAlerts lists the alerts of driverID.
func (s *Service) ListAlerts(ctx context.Context, driverID uuid.UUID) (JobAlertList, error) {
	var alerts []model.JobAlert
	if err := s.db.WithContext(ctx).Order("id DESC").Find(&alerts, "driver_id = ?", driverID).Error; err != nil {
		return JobAlertList{}, fmt.Errorf("list alerts of driver %s: %w", driverID, err)
	}
	var list JobAlertList
	for _, alert := range alerts {
		item, err := buildAlert(alert)
		if err != nil {
			return JobAlertList{}, err
		}
		list.Items = append(list.Items, item)
	}
	return list, nil
}

// DeleteAlert deletes the alert alertID if it belongs to driverID. It is idempotent.
func (s *Service) DeleteAlert(ctx context.Context, driverID, alertID uuid.UUID) error {
	return DeleteUserData(s.db.WithContext(ctx).Where("id = ?", alertID), driverID)
}

// DeleteUserData deletes the alerts of userID.
func DeleteUserData(tx *gorm.DB, userID uuid.UUID) error {
	if err := tx.Delete(&model.JobAlert{}, "driver_id = ?", userID).Error; err != nil {
		return fmt.Errorf("delete alerts of user %s: %w", userID, err)
	}
	return nil
}

func buildAlert(alert model.JobAlert) (JobAlert, error) {
	built := JobAlert{ID: alert.ID, CreatedAt: alert.CreatedAt}
	if err := json.Unmarshal([]byte(alert.Filter), &built.Filter); err != nil {
		return built, fmt.Errorf("decode filter of alert %s: %w", alert.ID, err)
	}
	if built.Filter.CityID != 0 {
		built.City = new(city.Get(built.Filter.CityID))
	}
	return built, nil
}
