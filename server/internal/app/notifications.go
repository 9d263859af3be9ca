package app

type notificationServices struct{}

func (a *App) mountNotifications() {}
