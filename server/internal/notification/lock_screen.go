package notification

import (
	"slices"

	"highbeam/server/internal/model"
	"highbeam/server/internal/text"
)

// The Android channels, which the app creates.
const (
	messagesChannelID = "messages"
	updatesChannelID  = "updates"
)

// publicCategories can show their text on a lock screen. A category that is not listed is concealed.
var publicCategories = []model.NotificationCategory{
	model.NotificationLicenceExpiry,
	model.NotificationVerification,
	model.NotificationMessage,
	model.NotificationConnection,
	model.NotificationGroupReply,
	model.NotificationGameInvitation,
	model.NotificationSupportReply,
}

// buildLockScreenText conceals hiring, and anything from an employer, whose name alone can reveal a job search.
func buildLockScreenText(item delivery) (title, body string) {
	switch {
	case slices.Contains(publicCategories, item.Category) && !item.IsFromEmployer:
		return text.ForceLeftToRight(item.Title), item.Body
	case item.Category == model.NotificationMessage:
		return "Highbeam", "You have a new message."
	default:
		return "Highbeam", "You have a new update."
	}
}

func getChannelID(category model.NotificationCategory) string {
	if category == model.NotificationMessage {
		return messagesChannelID
	}
	return updatesChannelID
}
