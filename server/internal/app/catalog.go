package app

import (
	"highbeam/server/internal/city"
	"highbeam/server/internal/licence"
	"highbeam/server/internal/media"
)

type catalogServices struct {
	Media *media.Service
}

func (a *App) mountCatalog() {
	city.RegisterRoutes(a.API)
	licence.RegisterRoutes(a.API)
	a.Media = media.NewService(a.DB, a.Bucket, a.Clock)
	media.RegisterRoutes(a.API, a.Media)
	a.Tasks.Schedule("media.delete_unused", "17 * * * *", a.Media.DeleteUnused)
}
