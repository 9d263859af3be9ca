package app

import "highbeam/server/internal/websession"

type adminServices struct {
	WebSessions *websession.Store
}

func (a *App) mountAdmin() {
	a.WebSessions = websession.NewStore(a.DB, a.Clock, a.Auth, a.Config.PublicURL)
	a.Tasks.Schedule("websession.delete_expired", "23 * * * *", a.WebSessions.DeleteExpired)
}
