package group

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"highbeam/server/internal/model"
)

// RemoveGroup deletes a group with its members and posts. It does nothing if the group is gone.
func RemoveGroup(tx *gorm.DB, groupID uuid.UUID) error {
	return tx.Delete(&model.Group{}, "id = ?", groupID).Error
}

// RemovePost deletes a post with its likes and replies. It does nothing if the post is gone.
func RemovePost(tx *gorm.DB, postID uuid.UUID) error {
	return tx.Delete(&model.GroupPost{}, "id = ?", postID).Error
}

// RemoveReply deletes a reply. It does nothing if the reply is gone.
func RemoveReply(tx *gorm.DB, replyID uuid.UUID) error {
	return deleteCountedRows(tx, "group_replies", "reply_count", "id", replyID)
}

// DeleteUserData deletes the posts, replies, likes and memberships of userID, and transfers that user's groups.
func DeleteUserData(tx *gorm.DB, userID uuid.UUID) error {
	var groupIDs []uuid.UUID
	// The fixed order keeps two simultaneous deletions from deadlocking on their groups.
	err := tx.Model(&model.GroupMember{}).Where("user_id = ?", userID).Order("group_id").Pluck("group_id", &groupIDs).Error
	if err != nil {
		return fmt.Errorf("list groups of user %s: %w", userID, err)
	}
	for _, groupID := range groupIDs {
		if _, err := deleteMember(tx, userID, groupID); err != nil {
			return err
		}
	}
	if err := tx.Delete(&model.GroupPost{}, "author_id = ?", userID).Error; err != nil {
		return fmt.Errorf("delete posts of user %s: %w", userID, err)
	}
	if err := deleteCountedRows(tx, "group_replies", "reply_count", "author_id", userID); err != nil {
		return err
	}
	if err := deleteCountedRows(tx, "group_post_likes", "like_count", "user_id", userID); err != nil {
		return err
	}
	return tx.Delete(&model.GroupBan{}, "user_id = ?", userID).Error
}

// deleteCountedRows deletes the rows of table whose keyColumn is key, and subtracts them from
// counterColumn of their posts. The three names are constant SQL.
func deleteCountedRows(tx *gorm.DB, table, counterColumn, keyColumn string, key uuid.UUID) error {
	err := tx.Exec(fmt.Sprintf(`WITH deleted AS (DELETE FROM %[1]s WHERE %[3]s = ? RETURNING post_id)
		UPDATE group_posts SET %[2]s = %[2]s - totals.row_count
		FROM (SELECT post_id, count(*) AS row_count FROM deleted GROUP BY post_id) totals
		WHERE group_posts.id = totals.post_id`, table, counterColumn, keyColumn), key).Error
	if err != nil {
		return fmt.Errorf("delete from %s by %s: %w", table, keyColumn, err)
	}
	return nil
}
