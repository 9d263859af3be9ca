package access

import (
	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// IsConnectedUser is true if viewerID has an accepted connection with the user in userIDColumn.
// A block deletes the connection. A suspension does not: combine it with IsVisibleUser.
func IsConnectedUser(viewerID uuid.UUID, userIDColumn string) clause.Expr {
	return gorm.Expr(`EXISTS (SELECT FROM connections accepted WHERE accepted.status = 'accepted'
		AND least(accepted.requester_id, accepted.addressee_id) = least(?::uuid, `+userIDColumn+`)
		AND greatest(accepted.requester_id, accepted.addressee_id) = greatest(?::uuid, `+userIDColumn+`))`,
		viewerID, viewerID)
}
