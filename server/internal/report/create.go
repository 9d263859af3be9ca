package report

import (
	"context"
	"fmt"

	"gorm.io/gorm"

	"highbeam/server/internal/access"
	"highbeam/server/internal/apperror"
	"highbeam/server/internal/database"
	"highbeam/server/internal/media"
	"highbeam/server/internal/model"
)

var (
	errDetailsRequired = apperror.NewField("details", "required", "details is required if targetType or reason is other")
	errTargetRequired  = apperror.NewField("targetId", "required", "targetId is required unless targetType is other")
	errIDInUse         = apperror.NewField("id", "invalid", "id belongs to another account's report")
	errOwnContent      = apperror.New(apperror.Conflict, "own_content", "the target belongs to the reporter")
	errAlreadyReported = apperror.New(apperror.Conflict, "already_reported", "the account has an open report of this target")
)

// CreateReport stores a report by viewer. A retry with the same request.ID succeeds and stores nothing.
func (s *Service) CreateReport(ctx context.Context, viewer access.Viewer, request CreateReportRequest) error {
	if request.Details == "" && (request.TargetType == model.ReportTargetOther || request.Reason == model.ReportReasonOther) {
		return errDetailsRequired
	}
	report := model.Report{
		ID: model.ResolveID(request.ID), ReporterID: viewer.UserID, TargetType: request.TargetType,
		Reason: request.Reason, Details: request.Details, Status: model.ReportOpen,
	}
	return database.RunTransaction(ctx, s.db, func(tx *gorm.DB) error {
		if err := database.LockKey(tx, "report:"+report.ID.String()); err != nil {
			return err
		}
		previous := tx.Find(&model.Report{}, "id = ? AND reporter_id = ?", report.ID, viewer.UserID)
		if previous.Error != nil || previous.RowsAffected > 0 {
			return previous.Error
		}
		if err := s.attachSnapshot(tx, viewer, request, &report); err != nil {
			return err
		}
		return insertReport(tx, report)
	})
}

func (s *Service) attachSnapshot(tx *gorm.DB, viewer access.Viewer, request CreateReportRequest, report *model.Report) error {
	target, isRegistered := s.targets[request.TargetType]
	switch {
	case !isRegistered:
		return apperror.ErrNotFound
	case request.TargetType == model.ReportTargetOther:
		report.ImageID = request.ScreenshotID
		return media.CheckOwnership(tx, "screenshotId", request.ScreenshotID, viewer.UserID, model.MediaMessage)
	case request.TargetID == nil:
		return errTargetRequired
	}
	snapshot, err := target.Capture(tx, viewer, *request.TargetID, s.clock.Now())
	if err != nil {
		return err
	}
	if snapshot.OwnerID != nil && *snapshot.OwnerID == viewer.UserID {
		return errOwnContent
	}
	report.TargetID, report.ReportSnapshot = request.TargetID, snapshot
	return nil
}

func insertReport(tx *gorm.DB, report model.Report) error {
	switch err := tx.Create(&report).Error; {
	case database.IsConstraintViolation(err, "reports_open_key"):
		return errAlreadyReported
	case database.IsConstraintViolation(err, "reports_pkey"):
		return errIDInUse
	case err != nil:
		return fmt.Errorf("create report %s: %w", report.ID, err)
	}
	return nil
}
