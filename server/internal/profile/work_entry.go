package profile

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"highbeam/server/internal/access"
	"highbeam/server/internal/apperror"
	"highbeam/server/internal/model"
	"highbeam/server/internal/text"
)

const maxWorkEntryCount = 20

var errWorkHistoryFull = apperror.New(apperror.Conflict, "work_history_full", fmt.Sprintf("a profile has at most %d work entries", maxWorkEntryCount))

// SaveWorkEntry creates or replaces the driver's work entry entryID.
func (s *Service) SaveWorkEntry(ctx context.Context, driver access.Viewer, entryID uuid.UUID, request WorkEntryRequest) error {
	if err := validateWorkDates(request, s.getLocalDate(driver.CityID)); err != nil {
		return err
	}
	return s.runLocked(ctx, driver.UserID, func(tx *gorm.DB, _ model.DriverProfile) error {
		var otherCount int64
		if err := tx.Model(&model.WorkEntry{}).Where("user_id = ? AND id <> ?", driver.UserID, entryID).Count(&otherCount).Error; err != nil {
			return fmt.Errorf("count work entries of driver %s: %w", driver.UserID, err)
		}
		if otherCount >= maxWorkEntryCount {
			return errWorkHistoryFull
		}
		isOwnEntry := clause.Where{Exprs: []clause.Expression{gorm.Expr("work_entries.user_id = ?", driver.UserID)}}
		result := tx.Clauses(clause.OnConflict{UpdateAll: true, Where: isOwnEntry}).Create(&model.WorkEntry{
			ID: entryID, UserID: driver.UserID, StartDate: request.From, EndDate: request.To, Description: request.Description,
			EmployerName: text.CollapseSpaces(request.EmployerName), Role: text.CollapseSpaces(request.Role),
		})
		if result.Error == nil && result.RowsAffected == 0 {
			return apperror.ErrNotFound
		}
		return result.Error
	})
}

// DeleteWorkEntry deletes the driver's work entry entryID, if it exists.
func (s *Service) DeleteWorkEntry(ctx context.Context, driverID, entryID uuid.UUID) error {
	return s.db.WithContext(ctx).Delete(&model.WorkEntry{}, "id = ? AND user_id = ?", entryID, driverID).Error
}

func validateWorkDates(request WorkEntryRequest, today model.Date) error {
	switch {
	case request.From > today:
		return apperror.NewField("from", "date_in_future", "from must not be a future date")
	case request.To != nil && *request.To < request.From:
		return apperror.NewField("to", "end_before_start", "to must not be before from")
	case request.To != nil && *request.To > today:
		return apperror.NewField("to", "date_in_future", "to must not be a future date")
	}
	return nil
}
