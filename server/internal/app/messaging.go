package app

type messagingServices struct{}

func (a *App) mountMessaging() {}
