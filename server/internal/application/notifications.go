package application

import (
	"fmt"

	"gorm.io/gorm"

	"highbeam/server/internal/model"
	"highbeam/server/internal/notification"
	"highbeam/server/internal/text"
)

// messageFormat has a title and a body. The body takes the actor's name, then the job's title.
type messageFormat struct{ title, body string }

var employerMessages = map[model.ApplicationStatus]messageFormat{
	model.ApplicationSubmitted: {"New application", "%s applied for %s."},
	model.ApplicationWithdrawn: {"Application withdrawn", "%s withdrew from %s."},
}

var driverMessages = map[model.ApplicationStatus]messageFormat{
	model.ApplicationViewed:      {"Application viewed", "%s is looking at your application for %s."},
	model.ApplicationShortlisted: {"You're shortlisted", "%s shortlisted you for %s."},
	model.ApplicationRejected:    {"Not selected this time", "%s is not taking your application for %s further."},
	model.ApplicationHired:       {"You got the job", "%s hired you for %s. Congratulations!"},
}

// buildNotification describes the status of application to the party that did not set it.
func buildNotification(tx *gorm.DB, posting model.Job, page model.BusinessPage, application model.Application) (notification.Input, error) {
	if message, isForDriver := driverMessages[application.Status]; isForDriver {
		return notification.Input{
			UserID: application.DriverID, ActorID: posting.OwnerID, Category: model.NotificationApplicationStatus,
			Title: message.title, Body: text.FormatSentence(message.body, page.Name, posting.Title),
			LinkPath: "/applications/" + application.ID.String(),
		}, nil
	}
	var driver model.User
	if err := tx.Take(&driver, "id = ?", application.DriverID).Error; err != nil {
		return notification.Input{}, fmt.Errorf("get driver %s: %w", application.DriverID, err)
	}
	message := employerMessages[application.Status]
	return notification.Input{
		UserID: posting.OwnerID, ActorID: driver.ID, Category: model.NotificationApplicationReceived,
		Title: message.title, Body: text.FormatSentence(message.body, driver.DisplayName, posting.Title),
		LinkPath: "/my-jobs/" + posting.ID.String() + "/applicants",
	}, nil
}
