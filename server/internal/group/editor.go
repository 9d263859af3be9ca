package group

import (
	"context"
	"crypto/sha256"
	"fmt"
	"strings"
	"unicode"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"highbeam/server/internal/apperror"
	"highbeam/server/internal/city"
	"highbeam/server/internal/database"
	"highbeam/server/internal/model"
	"highbeam/server/internal/text"
)

const minNameGraphemes = 3

// inputColumns are the columns that applyInput sets.
var inputColumns = []string{"name", "scope", "city_id", "description", "name_hash", "search_terms"}

var errNameTaken = apperror.NewField("name", "name_taken", "a group with this name exists in this scope and city")

// CreateGroup creates a group whose owner and only member is ownerID. A repeat with the same id edits it.
func (s *Service) CreateGroup(ctx context.Context, ownerID uuid.UUID, request CreateGroupRequest) (GroupDetail, error) {
	group := model.Group{ID: model.ResolveID(request.ID), OwnerID: ownerID, MemberCount: 1}
	if err := applyInput(&group, request.GroupInput); err != nil {
		return GroupDetail{}, err
	}
	err := database.RunTransaction(ctx, s.db, func(tx *gorm.DB) error {
		if err := checkMembershipLimit(tx, ownerID, group.ID); err != nil {
			return err
		}
		retried := tx.Where("owner_id = ?", ownerID).Select(inputColumns).Updates(&group)
		if retried.Error != nil || retried.RowsAffected > 0 {
			return translateSaveError(retried.Error)
		}
		if err := tx.Create(&group).Error; err != nil {
			return translateSaveError(err)
		}
		return tx.Create(&model.GroupMember{GroupID: group.ID, UserID: ownerID, Role: model.GroupRoleOwner}).Error
	})
	if err != nil {
		return GroupDetail{}, err
	}
	return s.GetGroup(ctx, ownerID, group.ID)
}

// UpdateGroup replaces the fields of a group that ownerID owns.
func (s *Service) UpdateGroup(ctx context.Context, ownerID, groupID uuid.UUID, input GroupInput) (GroupDetail, error) {
	err := database.RunTransaction(ctx, s.db, func(tx *gorm.DB) error {
		group, err := lockOwnGroup(tx, ownerID, groupID)
		if err != nil {
			return err
		}
		if err := applyInput(&group, input); err != nil {
			return err
		}
		return translateSaveError(tx.Select(inputColumns).Updates(&group).Error)
	})
	if err != nil {
		return GroupDetail{}, err
	}
	return s.GetGroup(ctx, ownerID, groupID)
}

func applyInput(group *model.Group, input GroupInput) error {
	group.Name, group.Description = text.CollapseSpaces(input.Name), input.Description
	group.Scope, group.CityID = input.Scope, nil
	if text.CountGraphemes(removeInvisible(group.Name)) < minNameGraphemes {
		return apperror.NewField("name", "too_short", fmt.Sprintf("name has fewer than %d visible characters", minNameGraphemes))
	}
	if input.Scope == model.GroupLocal {
		if input.CityID == nil {
			return apperror.NewField("cityId", "required", "a local group needs cityId")
		}
		if _, err := city.Validate("cityId", *input.CityID); err != nil {
			return err
		}
		group.CityID = input.CityID
	}
	SetDerivedFields(group)
	return nil
}

// SetDerivedFields computes the uniqueness key and the search terms from Name and CityID.
func SetDerivedFields(group *model.Group) {
	nameKey := strings.ReplaceAll(text.FoldCase(removeInvisible(group.Name)), " ", "")
	// A hash has a fixed size; the key itself can exceed the size limit of an index entry.
	nameHash := sha256.Sum256([]byte(nameKey))
	group.NameHash = nameHash[:]

	cityName := ""
	if group.CityID != nil {
		cityName = city.Get(*group.CityID).Name
	}
	group.SearchTerms = text.BuildSearchTerms(group.Name, nameKey, cityName)
}

func removeInvisible(value string) string {
	return strings.Map(func(character rune) rune {
		if unicode.In(character, unicode.Cc, unicode.Variation_Selector, unicode.Cf) {
			return -1
		}
		return character
	}, value)
}

func translateSaveError(err error) error {
	switch {
	case err == nil:
		return nil
	case database.IsConstraintViolation(err, "groups_name_key"):
		return errNameTaken
	case database.IsConstraintViolation(err, "groups_pkey"):
		return errIDInUse
	}
	return fmt.Errorf("save group: %w", err)
}
