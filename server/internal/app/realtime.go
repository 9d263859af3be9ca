package app

type realtimeServices struct{}

func (a *App) mountRealtime() {}
