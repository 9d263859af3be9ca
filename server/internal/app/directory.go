package app

type directoryServices struct{}

func (a *App) mountDirectory() {}
