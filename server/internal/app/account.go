package app

type accountServices struct{}

func (a *App) mountAccount() {}
