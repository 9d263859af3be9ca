package access

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// IsConnectedUser is true if viewerID has an accepted connection with the user in userIDColumn.
// A block deletes the connection. A suspension does not: combine it with IsVisibleUser.
func IsConnectedUser(viewerID uuid.UUID, userIDColumn string) clause.Expr {
	return gorm.Expr(buildConnectionCondition("?::uuid", userIDColumn), viewerID, viewerID)
}

// IsListedChatPeer is IsVisibleUser, except that it admits a deleted user, whose messages stay readable.
func IsListedChatPeer(viewerID uuid.UUID, userIDColumn string) clause.Expr {
	return gorm.Expr(`(NOT EXISTS (SELECT FROM users suspended WHERE suspended.id = `+userIDColumn+
		` AND suspended.suspended_at IS NOT NULL AND suspended.deleted_at IS NULL) AND ?)`, IsUnblockedUser(viewerID, userIDColumn))
}

// CanOpenChat is true if viewerID can read the conversation with the user in userIDColumn.
// A blocker keeps that access, in order to report a message or to unblock.
func CanOpenChat(viewerID uuid.UUID, userIDColumn string) clause.Expr {
	return gorm.Expr("(? OR ?)", IsListedChatPeer(viewerID, userIDColumn), IsBlockedByViewer(viewerID, userIDColumn))
}

// CanMessage is true if the users in the two columns are connected, active and unblocked. It binds no value.
// It checks the sender too, because a socket can outlive a suspension on a node that missed the revocation.
func CanMessage(senderIDColumn, recipientIDColumn string) string {
	return fmt.Sprintf(`(%[1]s
		AND NOT EXISTS (SELECT FROM blocks WHERE blocker_id IN (%[2]s) AND blocked_id IN (%[2]s))
		AND NOT EXISTS (SELECT FROM users inactive WHERE inactive.id IN (%[2]s) AND `+isInactiveSQL+`))`,
		buildConnectionCondition(senderIDColumn, recipientIDColumn), senderIDColumn+", "+recipientIDColumn)
}

func buildConnectionCondition(firstIDColumn, secondIDColumn string) string {
	return fmt.Sprintf(`EXISTS (SELECT FROM connections accepted WHERE accepted.status = 'accepted'
		AND least(accepted.requester_id, accepted.addressee_id) = least(%[1]s, %[2]s)
		AND greatest(accepted.requester_id, accepted.addressee_id) = greatest(%[1]s, %[2]s))`, firstIDColumn, secondIDColumn)
}
