package admin

import (
	"github.com/gofiber/fiber/v3"
	"github.com/google/uuid"
	"gorm.io/gorm"

	"highbeam/server/internal/access"
	"highbeam/server/internal/apperror"
	"highbeam/server/internal/business"
	"highbeam/server/internal/database"
	"highbeam/server/internal/model"
	"highbeam/server/internal/pagination"
)

var businessSection = section{
	Path: "/businesses", Label: "Businesses", Icon: "domain", Order: 70,
	AuditLabels: map[string]string{"business.verified": "Verified a business", "business.unverified": "Removed a business badge"},
}

var businessConditionsByFilter = map[string]string{
	"": "TRUE", "unverified": "verified_at IS NULL", "verified": "verified_at IS NOT NULL",
}

func (s *Console) registerBusinesses() {
	router := s.addSection(businessSection)
	router.Get("", s.showBusinesses)
	router.Post("/:id/verify", s.newBadgeHandler(true, "business.verified", " now shows the verified badge."))
	router.Post("/:id/unverify", s.newBadgeHandler(false, "business.unverified", " no longer shows the verified badge."))
}

func (s *Console) showBusinesses(c fiber.Ctx) error {
	params, err := readListParams(c)
	if err != nil {
		return err
	}
	condition, isKnown := businessConditionsByFilter[params.Filter]
	if !isKnown {
		return apperror.ErrNotFound
	}
	content, err := loadList(s.getDB(c), params, listQuery[model.BusinessPage]{
		Query:      filterByWords(s.getDB(c).Where(gorm.Expr(condition)).Where(access.IsActiveUser("business_pages.owner_id")), "name", params.Search),
		TimeColumn: "created_at", IDColumn: "id",
		GetKey: func(row model.BusinessPage) pagination.TimeKey {
			return pagination.TimeKey{Time: row.CreatedAt, ID: row.ID}
		},
		GetUserID: func(row model.BusinessPage) *uuid.UUID { return &row.OwnerID },
	})
	if err != nil {
		return err
	}
	return s.renderPage(c, page{Template: "businesses", Title: businessSection.Label, Content: content})
}

func (s *Console) newBadgeHandler(isVerified bool, auditAction, noticeSuffix string) fiber.Handler {
	return func(c fiber.Ctx) error {
		var row model.BusinessPage
		if err := s.getDB(c).Take(&row, "id = ?", getPathID(c)).Error; err != nil {
			return database.ReplaceNotFound(err, apperror.ErrNotFound)
		}
		entry := model.AuditEntry{Action: auditAction, SubjectID: &row.OwnerID, Detail: row.Name}
		if err := s.runAction(c, entry, func(tx *gorm.DB) error { return business.SetPageVerified(tx, row.ID, isVerified) }); err != nil {
			return err
		}
		return s.sessions.Redirect(c, userSection.getItemURL(row.OwnerID), row.Name+noticeSuffix)
	}
}
