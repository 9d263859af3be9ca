package model

import (
	"time"

	"github.com/danielgtaylor/huma/v2"
	"github.com/google/uuid"
)

// NotificationCategory is a kind of notification, which a user can switch off.
type NotificationCategory string

// The notification categories.
const (
	NotificationApplicationReceived NotificationCategory = "application_received"
	NotificationApplicationStatus   NotificationCategory = "application_status"
	NotificationJobInvitation       NotificationCategory = "job_invitation"
	NotificationJobAlert            NotificationCategory = "job_alert"
	NotificationHireMeCard          NotificationCategory = "hire_me_card"
	NotificationLicenceExpiry       NotificationCategory = "licence_expiry"
	NotificationVerification        NotificationCategory = "verification"
	NotificationMessage             NotificationCategory = "message"
	NotificationConnection          NotificationCategory = "connection"
	NotificationGroupReply          NotificationCategory = "group_reply"
	NotificationGameInvitation      NotificationCategory = "game_invitation"
	NotificationSupportReply        NotificationCategory = "support_reply"
)

// Schema implements huma.SchemaProvider.
func (NotificationCategory) Schema(registry huma.Registry) *huma.Schema {
	return BuildEnumSchema(registry, "NotificationCategory",
		NotificationApplicationReceived, NotificationApplicationStatus, NotificationJobInvitation, NotificationJobAlert,
		NotificationHireMeCard, NotificationLicenceExpiry, NotificationVerification, NotificationMessage,
		NotificationConnection, NotificationGroupReply, NotificationGameInvitation, NotificationSupportReply)
}

// Notification is one entry of a user's inbox.
type Notification struct {
	ID        uuid.UUID
	UserID    uuid.UUID
	ActorID   *uuid.UUID
	Actor     *User
	Category  NotificationCategory
	Title     string
	Body      string
	LinkPath  string
	DedupeKey string
	ReadAt    *time.Time
	CreatedAt time.Time
}

// NotificationOptOut switches off the pushes and local notices of one category.
type NotificationOptOut struct {
	UserID   uuid.UUID            `gorm:"primaryKey"`
	Category NotificationCategory `gorm:"primaryKey"`
}

// PendingPush is a push that the gateway has not accepted yet. Title and Body are lock-screen text.
type PendingPush struct {
	ID           uuid.UUID
	UserID       uuid.UUID
	ActorID      *uuid.UUID
	Category     NotificationCategory
	Title        string
	Body         string
	LinkPath     string
	AttemptCount int
	RetryAt      time.Time
}
