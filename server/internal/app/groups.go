package app

import (
	"highbeam/server/internal/feed"
	"highbeam/server/internal/group"
)

type groupServices struct {
	Groups *group.Service
}

func (a *App) mountGroups() {
	a.Groups = group.NewService(a.DB, a.Clock, a.Notifications)
	group.RegisterRoutes(a.API, a.Groups)
	feed.RegisterRoutes(a.API, feed.NewService(a.DB, a.Clock))
}
