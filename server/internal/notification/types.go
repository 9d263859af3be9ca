package notification

import (
	"time"

	"github.com/google/uuid"

	"highbeam/server/internal/model"
	"highbeam/server/internal/summary"
)

// InboxNotification is one entry of the inbox.
type InboxNotification struct {
	ID        uuid.UUID                  `json:"id"`
	Category  model.NotificationCategory `json:"category"`
	Title     string                     `json:"title"`
	Body      string                     `json:"body,omitempty"`
	LinkPath  string                     `json:"linkPath" doc:"Deep-link path of the screen that a tap opens"`
	Actor     *summary.UserSummary       `json:"actor,omitempty"`
	IsRead    bool                       `json:"isRead"`
	CreatedAt time.Time                  `json:"createdAt"`
}

// UnreadNotificationCount is the number on the bell.
type UnreadNotificationCount struct {
	UnreadCount int `json:"unreadCount" doc:"Stops at 100"`
}

// PushSettings lists the categories without pushes and local notices.
type PushSettings struct {
	DisabledCategories []model.NotificationCategory `json:"disabledCategories"`
	IsPushAvailable    bool                         `json:"isPushAvailable" doc:"False without a push gateway"`
}

// UpdatePushSettingRequest switches one category on or off.
type UpdatePushSettingRequest struct {
	Category  model.NotificationCategory `json:"category"`
	IsEnabled bool                       `json:"isEnabled"`
}

// RegisterPushTokenRequest carries the phone's APNs or FCM token.
type RegisterPushTokenRequest struct {
	Platform string `json:"platform" enum:"ios,android"`
	Token    string `json:"token" maxLength:"1024" pattern:"^[!-~]+$"`
}
