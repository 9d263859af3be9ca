package report

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"highbeam/server/internal/access"
	"highbeam/server/internal/model"
)

// contextMessageCount is the number of earlier messages that a moderator sees. The app's Report screen states it.
const contextMessageCount = 5

// CaptureGroup captures a group, which every driver can see.
func CaptureGroup(tx *gorm.DB, viewer access.Viewer, groupID uuid.UUID, _ time.Time) (model.ReportSnapshot, error) {
	return QuerySnapshot(tx, `SELECT owner_id, name AS title, description AS body FROM groups WHERE id = ? AND ?`,
		groupID, viewer.Role == model.RoleDriver)
}

// CaptureGroupPost captures a post for a driver.
func CaptureGroupPost(tx *gorm.DB, viewer access.Viewer, postID uuid.UUID, _ time.Time) (model.ReportSnapshot, error) {
	return QuerySnapshot(tx, `
		SELECT author_id AS owner_id, body, image_id, 'Posted in ' || groups.name AS context
		FROM group_posts JOIN groups ON groups.id = group_id WHERE group_posts.id = ? AND ? AND ?`,
		postID, viewer.Role == model.RoleDriver, access.IsVisibleUser(viewer.UserID, "group_posts.author_id"))
}

// CaptureGroupReply captures a reply for a driver, with the post that it answers.
func CaptureGroupReply(tx *gorm.DB, viewer access.Viewer, replyID uuid.UUID, _ time.Time) (model.ReportSnapshot, error) {
	return QuerySnapshot(tx, `
		SELECT reply.author_id AS owner_id, reply.body, post.author_id AS context_owner_id,
			'In reply to this post in ' || groups.name || E':\n' || post.body AS context
		FROM group_replies reply JOIN group_posts post ON post.id = reply.post_id JOIN groups ON groups.id = post.group_id
		WHERE reply.id = ? AND ? AND ? AND ?`,
		replyID, viewer.Role == model.RoleDriver,
		access.IsVisibleUser(viewer.UserID, "reply.author_id"), access.IsVisibleUser(viewer.UserID, "post.author_id"))
}

// CaptureMessage captures a message of the viewer's own conversation, with the messages before it.
func CaptureMessage(tx *gorm.DB, viewer access.Viewer, messageID uuid.UUID, _ time.Time) (model.ReportSnapshot, error) {
	return QuerySnapshot(tx, `
		SELECT sender_id AS owner_id, body, image_id, coalesce((
			SELECT string_agg(CASE WHEN earlier.sender_id = member.user_id THEN 'Reporter: ' ELSE 'Reported user: ' END ||
				coalesce(nullif(replace(earlier.body, E'\n', ' '), ''), '(no text)'), E'\n' ORDER BY earlier.sequence)
			FROM messages earlier WHERE earlier.conversation_id = messages.conversation_id
				AND earlier.sequence BETWEEN messages.sequence - ? AND messages.sequence - 1), '') AS context
		FROM messages JOIN conversation_members member ON member.id = messages.conversation_id
		WHERE messages.id = ? AND member.user_id = ? AND ?`,
		contextMessageCount, messageID, viewer.UserID, access.CanOpenChat(viewer.UserID, "member.peer_id"))
}
