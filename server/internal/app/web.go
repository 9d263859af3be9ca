package app

import (
	"highbeam/server/internal/publicweb"
	"highbeam/server/internal/webpage"
)

func (a *App) mountWeb() {
	a.Router.Use(webpage.HandleErrors)
	webpage.RegisterRoutes(a.Router)
	publicweb.RegisterRoutes(a.Router, a.Config.Web)
}
