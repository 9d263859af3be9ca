package app

type jobServices struct{}

func (a *App) mountJobs() {}
