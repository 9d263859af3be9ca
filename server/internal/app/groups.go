package app

type groupServices struct{}

func (a *App) mountGroups() {}
