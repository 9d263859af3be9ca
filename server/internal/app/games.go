package app

type gameServices struct{}

func (a *App) mountGames() {}
