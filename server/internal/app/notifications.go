package app

import "highbeam/server/internal/notification"

type notificationServices struct {
	Notifications *notification.Service
}

func (a *App) mountNotifications() {
	a.Notifications = notification.NewService(notification.Options{
		DB: a.DB, Clock: a.Clock, Logger: a.Logger, Tasks: a.Tasks, Hub: a.Hub, PushSender: a.PushSender,
	})
	notification.RegisterRoutes(a.API, a.Notifications)
}
