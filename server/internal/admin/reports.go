package admin

import (
	"errors"
	"fmt"

	"github.com/gofiber/fiber/v3"
	"github.com/google/uuid"

	"highbeam/server/internal/apperror"
	"highbeam/server/internal/database"
	"highbeam/server/internal/model"
	"highbeam/server/internal/pagination"
)

const maxRelatedReportCount = 10

var reportSection = section{
	Path: "/reports", Label: "Reports", Icon: "flag-outline", Order: 20,
	QueueSQL: "SELECT id, created_at AS waiting_since FROM reports WHERE status = 'open'",
	AuditLabels: map[string]string{
		"report.dismissed": "Dismissed a report", "report.removed": "Removed reported content",
	},
}

var reasonLabels = map[model.ReportReason]string{
	"scam": "Scam or fake job", "spam": "Spam", "harassment": "Harassment or hate", "inappropriate": "Sexual or violent content",
	"dangerous": "Dangerous or illegal", "impersonation": "Fake account", model.ReportReasonOther: "Something else",
}

type reportRow struct {
	model.Report
	TypeLabel   string `gorm:"-"`
	ReasonLabel string `gorm:"-"`
}

type reportReview struct {
	Report          reportRow
	Reporter, Owner model.User
	CanRemove       bool
	// Related holds the other reports about Owner, newest first.
	Related []reportRow
	NextURL string
	Form    reportSuspensionForm
}

func (s *Console) registerReports() {
	router := s.addSection(reportSection)
	router.Get("", s.showReports)
	router.Get("/:id", func(c fiber.Ctx) error { return s.renderReport(c, reportSuspensionForm{ShouldRemove: true}, nil) })
	router.Get("/:id/image", s.sendReportImage)
	router.Post("/:id/dismiss", s.dismissReport)
	router.Post("/:id/remove", s.removeReportedContent)
	router.Post("/:id/suspend", s.suspendReportedUser)
}

func getReportKey(row reportRow) pagination.TimeKey {
	return pagination.TimeKey{Time: row.CreatedAt, ID: row.ID}
}

func (s *Console) labelReport(row *reportRow) {
	row.TypeLabel, row.ReasonLabel = s.Reports.GetTarget(row.TargetType).Label, reasonLabels[row.Reason]
}

func (s *Console) showReports(c fiber.Ctx) error {
	params, err := readListParams(c)
	if err != nil {
		return err
	}
	query := listQuery[reportRow]{
		Query: s.getDB(c).Table("reports").Where("status = 'open'"), TimeColumn: "created_at", IDColumn: "id", IsOldestFirst: true,
		GetKey: getReportKey, GetUserID: func(row reportRow) *uuid.UUID { return row.OwnerID },
	}
	if params.Filter == "resolved" {
		query.Query, query.TimeColumn, query.IsOldestFirst = s.getDB(c).Table("reports").Where("status <> 'open'"), "resolved_at", false
		query.GetKey = func(row reportRow) pagination.TimeKey { return pagination.TimeKey{Time: *row.ResolvedAt, ID: row.ID} }
	}
	content, err := loadList(s.getDB(c), params, query)
	if err != nil {
		return err
	}
	for index := range content.Rows {
		s.labelReport(&content.Rows[index].Item)
	}
	return s.renderPage(c, page{Template: "reports", Title: reportSection.Label, Content: content})
}

func (s *Console) getReport(c fiber.Ctx) (reportRow, error) {
	var row reportRow
	err := s.getDB(c).Take(&row.Report, "id = ?", getPathID(c)).Error
	s.labelReport(&row)
	return row, database.ReplaceNotFound(err, apperror.ErrNotFound)
}

// listReportsAbout returns the newest reports about ownerID, without the report excludedID.
func (s *Console) listReportsAbout(c fiber.Ctx, ownerID *uuid.UUID, excludedID uuid.UUID) ([]reportRow, error) {
	var rows []reportRow
	err := s.getDB(c).Table("reports").Order("created_at DESC").Limit(maxRelatedReportCount).
		Find(&rows, "owner_id = ? AND id <> ?", ownerID, excludedID).Error
	if err != nil {
		return nil, fmt.Errorf("list reports about user %s: %w", ownerID, err)
	}
	for index := range rows {
		s.labelReport(&rows[index])
	}
	return rows, nil
}

func (s *Console) renderReport(c fiber.Ctx, form reportSuspensionForm, formErrors map[string]string) error {
	row, err := s.getReport(c)
	if err != nil {
		return err
	}
	content := reportReview{Report: row, CanRemove: s.Reports.GetTarget(row.TargetType).Remove != nil, Form: form}
	db := s.getDB(c)
	if err := errors.Join(db.Take(&content.Reporter, "id = ?", row.ReporterID).Error, db.Find(&content.Owner, "id = ?", row.OwnerID).Error); err != nil {
		return fmt.Errorf("find users of report %s: %w", row.ID, err)
	}
	if content.Related, err = s.listReportsAbout(c, row.OwnerID, row.ID); err != nil {
		return err
	}
	if content.NextURL, err = s.findNextURL(c, reportSection, getReportKey(row)); err != nil {
		return err
	}
	return s.renderPage(c, page{Template: "report", Title: "Report review", Content: content, Errors: formErrors})
}

func (s *Console) sendReportImage(c fiber.Ctx) error {
	row, err := s.getReport(c)
	if err != nil {
		return err
	}
	if row.ImageID == nil {
		return apperror.ErrNotFound
	}
	content, err := s.Media.ReadForModerator(c.Context(), *row.ImageID)
	if err != nil {
		return err
	}
	return sendImage(c, content)
}
