package group

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/lib/pq"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"highbeam/server/internal/access"
	"highbeam/server/internal/apperror"
	"highbeam/server/internal/city"
	"highbeam/server/internal/database"
	"highbeam/server/internal/model"
	"highbeam/server/internal/pagination"
	"highbeam/server/internal/text"
)

const (
	nearbyRadiusKm        = 80
	suggestionCount       = 5
	nearbySuggestionCount = 3
	popularityOrder       = "groups.member_count DESC, groups.id DESC"
)

var isGlobal = gorm.Expr("groups.scope = ?", model.GroupGlobal)

// ListGroupsInput selects groups. The joined ones are listed by join time, any others by size.
type ListGroupsInput struct {
	pagination.Params
	Filter string `query:"filter" enum:"all,joined,nearby,global" default:"all"`
	Query  string `query:"query" maxLength:"1000" doc:"Words of the name or the city"`
}

type groupRow struct {
	model.Group
	ViewerRole model.GroupRole
	JoinedAt   time.Time
}

type popularityKey struct {
	MemberCount int32     `json:"m"`
	ID          uuid.UUID `json:"i"`
}

// GetGroup returns a group, which any driver can read.
func (s *Service) GetGroup(ctx context.Context, viewerID, groupID uuid.UUID) (GroupDetail, error) {
	var row groupRow
	if err := s.selectGroups(ctx, viewerID).Take(&row, "groups.id = ?", groupID).Error; err != nil {
		return GroupDetail{}, database.ReplaceNotFound(err, apperror.ErrNotFound)
	}
	return GroupDetail{GroupSummary: buildSummary(row), Description: row.Description}, nil
}

// ListGroups returns one page of the groups that match input.
func (s *Service) ListGroups(ctx context.Context, viewer access.Viewer, input ListGroupsInput) (pagination.Page[GroupSummary], error) {
	var conditions []clause.Expression
	for _, terms := range text.BuildQueryTerms(input.Query) {
		conditions = append(conditions, gorm.Expr("groups.search_terms && ?", pq.StringArray(terms)))
	}
	findPage := s.findMostPopular
	switch input.Filter {
	case "joined":
		findPage = s.findJoined
	case "nearby":
		conditions = append(conditions, isNearby(viewer.CityID))
	case "global":
		conditions = append(conditions, isGlobal)
	}
	page, err := findPage(ctx, viewer.UserID, input.Params, conditions...)
	return pagination.MapPage(page, buildSummary), err
}

// ListSuggestions returns the largest nearby groups, then the largest global ones, that viewer has not joined.
func (s *Service) ListSuggestions(ctx context.Context, viewer access.Viewer) (GroupSuggestions, error) {
	isUnjoined := gorm.Expr("NOT EXISTS (SELECT FROM group_members WHERE group_id = groups.id AND user_id = ?)", viewer.UserID)
	page, err := s.findMostPopular(ctx, viewer.UserID, pagination.Params{Limit: nearbySuggestionCount}, isUnjoined, isNearby(viewer.CityID))
	if err != nil {
		return GroupSuggestions{}, err
	}
	globalPage, err := s.findMostPopular(ctx, viewer.UserID, pagination.Params{Limit: suggestionCount - len(page.Items)}, isUnjoined, isGlobal)
	page.Items = append(page.Items, globalPage.Items...)
	return GroupSuggestions{Items: pagination.MapPage(page, buildSummary).Items}, err
}

func (s *Service) selectGroups(ctx context.Context, viewerID uuid.UUID) *gorm.DB {
	return database.UseCustomPlans(s.db.WithContext(ctx)).Table("groups").
		Select(`groups.id, groups.name, groups.scope, groups.city_id, groups.description, groups.member_count,
			membership.role AS viewer_role, membership.created_at AS joined_at`).
		Joins("LEFT JOIN group_members membership ON membership.group_id = groups.id AND membership.user_id = ?", viewerID)
}

func isNearby(cityID int32) clause.Expr {
	return gorm.Expr("groups.city_id = ANY(?)", pq.Int32Array(city.FindIDsWithin(cityID, nearbyRadiusKm)))
}

func (s *Service) findJoined(
	ctx context.Context, viewerID uuid.UUID, params pagination.Params, conditions ...clause.Expression,
) (pagination.Page[groupRow], error) {
	query := s.selectGroups(ctx, viewerID).Clauses(conditions...).Where("membership.user_id IS NOT NULL")
	return pagination.FindNewest(query, params, "membership.created_at", "groups.id",
		func(row groupRow) pagination.TimeKey { return pagination.TimeKey{Time: row.JoinedAt, ID: row.ID} })
}

// findMostPopular selects the page's ids first, which an index can do without reading the groups that it skips.
func (s *Service) findMostPopular(
	ctx context.Context, viewerID uuid.UUID, params pagination.Params, conditions ...clause.Expression,
) (pagination.Page[groupRow], error) {
	key, err := pagination.DecodeCursor[popularityKey](params.Cursor)
	if err != nil {
		return pagination.Page[groupRow]{}, err
	}
	pageIDs := s.db.Table("groups").Select("id").Clauses(conditions...).Order(popularityOrder).Limit(params.Limit + 1)
	if key != nil {
		pageIDs = pageIDs.Where("(groups.member_count, groups.id) < (?, ?)", key.MemberCount, key.ID)
	}
	var rows []groupRow
	if err := s.selectGroups(ctx, viewerID).Where("groups.id = ANY (ARRAY(?))", pageIDs).Order(popularityOrder).Find(&rows).Error; err != nil {
		return pagination.Page[groupRow]{}, fmt.Errorf("list groups by member_count: %w", err)
	}
	return pagination.BuildPage(rows, params.Limit, func(row groupRow) popularityKey {
		return popularityKey{MemberCount: int32(row.MemberCount), ID: row.ID}
	})
}

func buildSummary(row groupRow) GroupSummary {
	built := GroupSummary{ID: row.ID, Name: row.Name, Scope: row.Scope, MemberCount: row.MemberCount, ViewerRole: row.ViewerRole}
	if row.CityID != nil {
		built.City = new(city.Get(*row.CityID))
	}
	return built
}
