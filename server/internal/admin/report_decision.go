package admin

import (
	"cmp"
	"errors"

	"github.com/gofiber/fiber/v3"
	"gorm.io/gorm"

	"highbeam/server/internal/apperror"
	"highbeam/server/internal/model"
	"highbeam/server/internal/report"
	"highbeam/server/internal/websession"
)

type reportSuspensionForm struct {
	SuspensionForm
	ShouldRemove bool `form:"shouldRemove"`
}

type reportDecision struct {
	status      model.ReportStatus
	auditAction string
	notice      string
	form        reportSuspensionForm
}

func (s *Console) dismissReport(c fiber.Ctx) error {
	return s.decideReport(c, reportDecision{status: model.ReportDismissed, auditAction: "report.dismissed", notice: "Report dismissed."})
}

func (s *Console) removeReportedContent(c fiber.Ctx) error {
	return s.decideReport(c, reportDecision{
		status: model.ReportRemoved, auditAction: "report.removed", notice: "Content removed.", form: reportSuspensionForm{ShouldRemove: true},
	})
}

func (s *Console) suspendReportedUser(c fiber.Ctx) error {
	var form reportSuspensionForm
	formErrors, err := websession.ReadForm(c, &form)
	if err != nil {
		return err
	}
	if len(formErrors) > 0 {
		return s.renderReport(c, form, formErrors)
	}
	return s.decideReport(c, reportDecision{status: model.ReportSuspended, auditAction: "user.suspended", notice: "Account suspended.", form: form})
}

func (s *Console) decideReport(c fiber.Ctx, decision reportDecision) error {
	row, err := s.getReport(c)
	if err != nil {
		return err
	}
	entry := model.AuditEntry{
		Action: decision.auditAction, SubjectID: row.OwnerID, LinkPath: reportSection.getItemURL(row.ID),
		Detail: cmp.Or(decision.form.Reason, row.TypeLabel+": "+row.ReasonLabel),
	}
	switch err := s.runAction(c, entry, func(tx *gorm.DB) error { return s.applyDecision(tx, row.Report, decision) }); {
	case errors.Is(err, report.ErrAlreadyResolved):
		return s.renderReport(c, decision.form, map[string]string{pageErrorKey: "Your decision wasn't saved: this report was already resolved."})
	case err != nil:
		return err
	}
	return s.redirectToNext(c, reportSection, getReportKey(row), decision.notice)
}

func (s *Console) applyDecision(tx *gorm.DB, reported model.Report, decision reportDecision) error {
	if err := s.Reports.ResolveReport(tx, reported, decision.status); err != nil {
		return err
	}
	if decision.form.ShouldRemove {
		if err := s.Reports.RemoveContent(tx, reported); err != nil {
			return err
		}
	}
	if decision.status != model.ReportSuspended {
		return nil
	}
	if reported.OwnerID == nil {
		return apperror.ErrNotFound
	}
	return s.Suspensions.SuspendUser(tx, *reported.OwnerID, decision.form.Reason)
}
