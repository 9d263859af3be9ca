// Package group implements drivers' groups, with their members, posts, likes and replies.
package group

import (
	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"highbeam/server/internal/apperror"
	"highbeam/server/internal/clock"
	"highbeam/server/internal/database"
	"highbeam/server/internal/model"
	"highbeam/server/internal/notification"
)

var (
	errNotMember = apperror.New(apperror.Forbidden, "not_group_member", "the account is not a member of the group")
	errNotOwner  = apperror.New(apperror.Forbidden, "not_group_owner", "the account does not own the group")
	errIDInUse   = apperror.New(apperror.Conflict, "id_in_use", "id belongs to another resource")
)

// lockForUpdate does not block the foreign key checks of inserts that reference the row.
var lockForUpdate = clause.Locking{Strength: "NO KEY UPDATE"}

// Service owns the tables whose names start with group.
type Service struct {
	db            *gorm.DB
	clock         clock.Clock
	notifications *notification.Service
}

// NewService returns a Service.
func NewService(db *gorm.DB, timeSource clock.Clock, notifications *notification.Service) *Service {
	return &Service{db: db, clock: timeSource, notifications: notifications}
}

// lockGroup serializes the changes to a group's members, owner and member_count until tx ends.
func lockGroup(tx *gorm.DB, groupID uuid.UUID) (model.Group, error) {
	var group model.Group
	err := tx.Clauses(lockForUpdate).Take(&group, "id = ?", groupID).Error
	return group, database.ReplaceNotFound(err, apperror.ErrNotFound)
}

func lockOwnGroup(tx *gorm.DB, ownerID, groupID uuid.UUID) (model.Group, error) {
	group, err := lockGroup(tx, groupID)
	if err == nil && group.OwnerID != ownerID {
		return group, errNotOwner
	}
	return group, err
}

// checkMembership returns errNotMember unless userID is in groupID, and keeps that true until tx ends.
func checkMembership(tx *gorm.DB, userID, groupID uuid.UUID) error {
	err := tx.Clauses(clause.Locking{Strength: "KEY SHARE"}).
		Take(&model.GroupMember{}, "user_id = ? AND group_id = ?", userID, groupID).Error
	return database.ReplaceNotFound(err, errNotMember)
}

// insertIfAbsent inserts row, and reports false if a row with its key exists.
func insertIfAbsent(tx *gorm.DB, row any) (bool, error) {
	result := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(row)
	return result.RowsAffected > 0, result.Error
}

// applyRetry saves row over the stored row with its id, because the user can edit the text between a
// create whose response was lost and its retry. It returns errIDInUse unless query matches that row.
func applyRetry(query *gorm.DB, row any) error {
	result := query.Updates(row)
	if result.Error == nil && result.RowsAffected == 0 {
		return errIDInUse
	}
	return result.Error
}

// addToCounter adds delta to a column of row, a model with its primary key set. column is constant SQL.
func addToCounter(tx *gorm.DB, row any, column string, delta int64) error {
	return tx.Model(row).UpdateColumn(column, gorm.Expr(column+" + ?", delta)).Error
}
