package admin

import (
	"errors"
	"fmt"
	"strings"
	"unicode"

	"github.com/gofiber/fiber/v3"
	"github.com/google/uuid"
	"gorm.io/gorm"

	"highbeam/server/internal/apperror"
	"highbeam/server/internal/auth"
	"highbeam/server/internal/database"
	"highbeam/server/internal/model"
	"highbeam/server/internal/pagination"
	"highbeam/server/internal/websession"
)

// userSearchExpression matches the index users_search_idx.
const userSearchExpression = "display_name || ' ' || coalesce(email, '') || ' ' || coalesce(phone, '')"

var userSection = section{
	Path: "/users", Label: "Users", Icon: "account-group-outline", Order: 60,
	AuditLabels: map[string]string{"user.suspended": "Suspended an account", "user.restored": "Restored an account"},
}

var userConditionsByFilter = map[string]string{
	"": "role <> 'admin'", "drivers": "role = 'driver'", "employers": "role = 'employer'", "suspended": "suspended_at IS NOT NULL",
}

// SuspensionForm is exported because the form binder sets only exported embedded structs.
type SuspensionForm struct {
	Reason string `form:"reason" minGraphemes:"1" maxGraphemes:"300"`
}

type userDetail struct {
	User model.User
	// Licences has one element for an onboarded driver, and none for anyone else.
	Licences      []model.DriverProfile
	Pages         []model.BusinessPage
	Reports       []reportRow
	RecentEntries []listRow[auditRow]
	Form          SuspensionForm
}

func (s *Console) registerUsers() {
	router := s.addSection(userSection)
	router.Get("", s.showUsers)
	router.Get("/:id", func(c fiber.Ctx) error { return s.renderUser(c, SuspensionForm{}, nil) })
	router.Post("/:id/suspend", s.suspendUser)
	router.Post("/:id/restore", s.restoreUser)
}

func (s *Console) showUsers(c fiber.Ctx) error {
	params, err := readListParams(c)
	if err != nil {
		return err
	}
	condition, isKnown := userConditionsByFilter[params.Filter]
	if !isKnown {
		return apperror.ErrNotFound
	}
	content, err := loadList(s.getDB(c), params, listQuery[model.User]{
		Query:      filterByWords(s.getDB(c).Where("deleted_at IS NULL").Where(condition), userSearchExpression, normalizePhoneSearch(params.Search)),
		TimeColumn: "created_at", IDColumn: "id",
		GetKey:    func(user model.User) pagination.TimeKey { return pagination.TimeKey{Time: user.CreatedAt, ID: user.ID} },
		GetUserID: func(model.User) *uuid.UUID { return nil },
	})
	if err != nil {
		return err
	}
	return s.renderPage(c, page{Template: "users", Title: userSection.Label, Content: content})
}

// normalizePhoneSearch reduces a phone number to the digits that its E.164 form contains. It returns any other search unchanged.
func normalizePhoneSearch(search string) string {
	digits := strings.TrimLeft(auth.ExtractDigits(strings.Replace(search, "(0)", "", 1)), "0")
	if digits == "" || strings.ContainsFunc(search, unicode.IsLetter) {
		return search
	}
	return digits
}

func (s *Console) renderUser(c fiber.Ctx, form SuspensionForm, formErrors map[string]string) error {
	db, userID, content := s.getDB(c), getPathID(c), userDetail{Form: form}
	if err := db.Take(&content.User, "id = ? AND deleted_at IS NULL AND role <> ?", userID, model.RoleAdmin).Error; err != nil {
		return database.ReplaceNotFound(err, apperror.ErrNotFound)
	}
	err := errors.Join(db.Find(&content.Licences, "user_id = ?", userID).Error, db.Order("created_at").Find(&content.Pages, "owner_id = ?", userID).Error)
	if err != nil {
		return fmt.Errorf("load licence and pages of user %s: %w", userID, err)
	}
	if content.Reports, err = s.listReportsAbout(c, &userID, uuid.Nil); err != nil {
		return err
	}
	if content.RecentEntries, err = s.listRecentEntries(c, db.Where("subject_id = ?", userID)); err != nil {
		return err
	}
	return s.renderPage(c, page{Template: "user", Title: getName(content.User), Content: content, Errors: formErrors})
}

func (s *Console) suspendUser(c fiber.Ctx) error {
	var form SuspensionForm
	formErrors, err := websession.ReadForm(c, &form)
	if err != nil {
		return err
	}
	if len(formErrors) > 0 {
		return s.renderUser(c, form, formErrors)
	}
	return s.changeUser(c, model.AuditEntry{Action: "user.suspended", Detail: form.Reason}, "Account suspended.", func(tx *gorm.DB) error {
		return s.Suspensions.SuspendUser(tx, getPathID(c), form.Reason)
	})
}

func (s *Console) restoreUser(c fiber.Ctx) error {
	return s.changeUser(c, model.AuditEntry{Action: "user.restored"}, "Account restored.", func(tx *gorm.DB) error {
		return s.Suspensions.RestoreUser(tx, getPathID(c))
	})
}

func (s *Console) changeUser(c fiber.Ctx, entry model.AuditEntry, notice string, change func(*gorm.DB) error) error {
	entry.SubjectID = new(getPathID(c))
	if err := s.runAction(c, entry, change); err != nil {
		return err
	}
	return s.sessions.Redirect(c, userSection.getItemURL(*entry.SubjectID), notice)
}
