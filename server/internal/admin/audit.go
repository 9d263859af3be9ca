package admin

import (
	"fmt"
	"maps"
	"slices"

	"github.com/gofiber/fiber/v3"
	"github.com/google/uuid"
	"gorm.io/gorm"

	"highbeam/server/internal/database"
	"highbeam/server/internal/model"
	"highbeam/server/internal/pagination"
)

const recentEntryCount = 8

var auditSection = section{Path: "/audit", Label: "Audit log", Icon: "history", Order: 90}

type auditRow struct {
	model.AuditEntry
	AdminName string
	Label     string `gorm:"-"`
}

type auditOption struct{ Action, Label string }

type auditLog struct {
	list[auditRow]
	Options []auditOption
}

func (s *Console) registerAuditLog() {
	s.addSection(auditSection).Get("", s.showAuditLog)
}

// runAction runs change and records entry for the signed-in admin, in one transaction.
func (s *Console) runAction(c fiber.Ctx, entry model.AuditEntry, change func(tx *gorm.DB) error) error {
	return database.RunTransaction(c.Context(), s.DB, func(tx *gorm.DB) error {
		if err := change(tx); err != nil {
			return err
		}
		return createAuditEntry(tx, s.getAdmin(c).ID, entry)
	})
}

func createAuditEntry(tx *gorm.DB, adminID uuid.UUID, entry model.AuditEntry) error {
	entry.ID, entry.AdminID = model.NewID(), adminID
	if err := tx.Create(&entry).Error; err != nil {
		return fmt.Errorf("create audit entry %s: %w", entry.Action, err)
	}
	return nil
}

// DeleteUserData clears the free text of the audit entries about userID. The entries stay.
func DeleteUserData(tx *gorm.DB, userID uuid.UUID) error {
	if err := tx.Model(&model.AuditEntry{}).Where("subject_id = ?", userID).Update("detail", "").Error; err != nil {
		return fmt.Errorf("clear audit details of user %s: %w", userID, err)
	}
	return nil
}

func (s *Console) showAuditLog(c fiber.Ctx) error {
	params, err := readListParams(c)
	if err != nil {
		return err
	}
	query := s.getDB(c)
	if params.Filter != "" {
		query = query.Where("action = ?", params.Filter)
	}
	content := auditLog{}
	if content.list, err = s.loadAuditEntries(c, query, params); err != nil {
		return err
	}
	for _, action := range slices.Sorted(maps.Keys(s.auditLabels)) {
		content.Options = append(content.Options, auditOption{Action: action, Label: s.auditLabels[action]})
	}
	return s.renderPage(c, page{Template: "audit", Title: auditSection.Label, Content: content})
}

// listRecentEntries returns the newest audit entries that query selects.
func (s *Console) listRecentEntries(c fiber.Ctx, query *gorm.DB) ([]listRow[auditRow], error) {
	entries, err := s.loadAuditEntries(c, query, listParams{})
	return entries.Rows[:min(len(entries.Rows), recentEntryCount)], err
}

func (s *Console) loadAuditEntries(c fiber.Ctx, query *gorm.DB, params listParams) (list[auditRow], error) {
	entries, err := loadList(s.getDB(c), params, listQuery[auditRow]{
		Query:      query.Table("audit_entries").Select("*, (SELECT display_name FROM users WHERE users.id = admin_id) AS admin_name"),
		TimeColumn: "created_at", IDColumn: "id",
		GetKey:    func(row auditRow) pagination.TimeKey { return pagination.TimeKey{Time: row.CreatedAt, ID: row.ID} },
		GetUserID: func(row auditRow) *uuid.UUID { return row.SubjectID },
	})
	for index, row := range entries.Rows {
		entries.Rows[index].Item.Label = s.auditLabels[row.Item.Action]
	}
	return entries, err
}
