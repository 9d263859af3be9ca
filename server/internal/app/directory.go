package app

import "highbeam/server/internal/business"

type directoryServices struct {
	Directory *business.Service
}

func (a *App) mountDirectory() {
	a.Directory = business.NewService(a.DB, a.Clock, a.Config.PublicURL)
	business.RegisterRoutes(a.API, a.Directory)
	business.RegisterWebPage(a.Router, a.Directory)
}
