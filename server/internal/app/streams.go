package app

type streamServices struct{}

func (a *App) mountStreams() {}
