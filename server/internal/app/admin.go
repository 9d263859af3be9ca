package app

type adminServices struct{}

func (a *App) mountAdmin() {}
