package app

type callServices struct{}

func (a *App) mountCalls() {}
