package app

type profileServices struct{}

func (a *App) mountProfiles() {}
