package app

type supportServices struct{}

func (a *App) mountSupport() {}
