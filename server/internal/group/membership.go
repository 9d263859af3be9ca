package group

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"highbeam/server/internal/access"
	"highbeam/server/internal/apperror"
	"highbeam/server/internal/database"
	"highbeam/server/internal/model"
)

const (
	// MaxMembershipCount bounds the number of index scans that a Feed page merges.
	MaxMembershipCount = 200
	banDuration        = 30 * 24 * time.Hour
)

var (
	errMembershipLimit = apperror.New(apperror.Conflict, "group_limit_reached",
		fmt.Sprintf("the account is in the maximum of %d groups", MaxMembershipCount))
	errBanned       = apperror.New(apperror.Forbidden, "removed_from_group", "the owner removed the account less than 30 days ago")
	errRemovesOwner = apperror.New(apperror.Conflict, "cannot_remove_owner", "userId is the owner, who can only leave")
)

// JoinGroup adds userID to groupID. It does nothing for a member.
func (s *Service) JoinGroup(ctx context.Context, userID, groupID uuid.UUID) error {
	return database.RunTransaction(ctx, s.db, func(tx *gorm.DB) error {
		if err := checkMembershipLimit(tx, userID, groupID); err != nil {
			return err
		}
		group, err := lockGroup(tx, groupID)
		if err != nil {
			return err
		}
		ban := tx.Find(&model.GroupBan{}, "group_id = ? AND user_id = ? AND expires_at > ?", groupID, userID, s.clock.Now())
		if ban.Error != nil {
			return fmt.Errorf("find ban in group %s: %w", groupID, ban.Error)
		}
		if ban.RowsAffected > 0 {
			return errBanned
		}
		isInserted, err := insertIfAbsent(tx, &model.GroupMember{GroupID: groupID, UserID: userID, Role: model.GroupRoleMember})
		if err != nil || !isInserted {
			return err
		}
		return addToCounter(tx, &group, "member_count", 1)
	})
}

// LeaveGroup removes userID from groupID. It does nothing if the membership or the group is already gone.
func (s *Service) LeaveGroup(ctx context.Context, userID, groupID uuid.UUID) error {
	return database.RunTransaction(ctx, s.db, func(tx *gorm.DB) error {
		_, err := deleteMember(tx, userID, groupID)
		return err
	})
}

// RemoveMember removes userID from a group that ownerID owns, and bans userID for banDuration.
func (s *Service) RemoveMember(ctx context.Context, ownerID, groupID, userID uuid.UUID) error {
	return database.RunTransaction(ctx, s.db, func(tx *gorm.DB) error {
		if _, err := lockOwnGroup(tx, ownerID, groupID); err != nil {
			return err
		}
		if userID == ownerID {
			return errRemovesOwner
		}
		isDeleted, err := deleteMember(tx, userID, groupID)
		if err != nil || !isDeleted {
			return err
		}
		ban := model.GroupBan{GroupID: groupID, UserID: userID, ExpiresAt: s.clock.Now().Add(banDuration)}
		return tx.Clauses(clause.OnConflict{UpdateAll: true}).Create(&ban).Error
	})
}

// checkMembershipLimit fails if userID has no room for groupID. It serializes that user's joins until tx ends.
func checkMembershipLimit(tx *gorm.DB, userID, groupID uuid.UUID) error {
	if err := database.LockKey(tx, "group_members:"+userID.String()); err != nil {
		return err
	}
	var otherCount int64
	err := tx.Model(&model.GroupMember{}).Where("user_id = ? AND group_id <> ?", userID, groupID).Count(&otherCount).Error
	if err != nil {
		return fmt.Errorf("count memberships of user %s: %w", userID, err)
	}
	if otherCount >= MaxMembershipCount {
		return errMembershipLimit
	}
	return nil
}

// deleteMember reports whether userID was a member. The last member's departure deletes the group.
func deleteMember(tx *gorm.DB, userID, groupID uuid.UUID) (bool, error) {
	var group model.Group
	if err := tx.Clauses(lockForUpdate).Find(&group, "id = ?", groupID).Error; err != nil {
		return false, fmt.Errorf("lock group %s: %w", groupID, err)
	}
	deleted := tx.Delete(&model.GroupMember{}, "user_id = ? AND group_id = ?", userID, groupID)
	if deleted.Error != nil || deleted.RowsAffected == 0 {
		return false, deleted.Error
	}
	if group.MemberCount == 1 {
		return true, RemoveGroup(tx, groupID)
	}
	if group.OwnerID == userID {
		if err := transferOwnership(tx, &group); err != nil {
			return true, err
		}
	}
	return true, addToCounter(tx, &group, "member_count", -1)
}

// transferOwnership promotes the longest-standing member, and prefers one who is neither suspended nor deleted.
func transferOwnership(tx *gorm.DB, group *model.Group) error {
	var successor model.GroupMember
	err := tx.Raw(`SELECT * FROM group_members WHERE group_id = @groupID AND user_id = coalesce(
		(SELECT user_id FROM group_members candidates WHERE group_id = @groupID AND @isActive ORDER BY created_at, user_id LIMIT 1),
		(SELECT user_id FROM group_members WHERE group_id = @groupID ORDER BY created_at, user_id LIMIT 1))`,
		map[string]any{"groupID": group.ID, "isActive": access.IsActiveUser("candidates.user_id")}).Scan(&successor).Error
	if err != nil {
		return fmt.Errorf("find successor in group %s: %w", group.ID, err)
	}
	if err := tx.Model(&successor).Update("role", model.GroupRoleOwner).Error; err != nil {
		return fmt.Errorf("promote member %s: %w", successor.UserID, err)
	}
	return tx.Model(group).Update("owner_id", successor.UserID).Error
}
