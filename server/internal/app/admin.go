package app

import (
	"highbeam/server/internal/admin"
	"highbeam/server/internal/websession"
)

type adminServices struct {
	WebSessions *websession.Store
	Console     *admin.Console
}

func (a *App) mountAdmin() {
	a.WebSessions = websession.NewStore(a.DB, a.Clock, a.Auth, a.Limiter, a.Config.PublicURL)
	a.Tasks.Schedule("websession.delete_expired", "23 * * * *", a.WebSessions.DeleteExpired)
	a.Console = admin.NewConsole(a.Router, admin.Options{
		DB: a.DB, Clock: a.Clock, Auth: a.Auth, WebSessions: a.WebSessions, Credentials: admin.NewCredentials(a.DB, a.Clock, a.Auth),
		Media: a.Media, Profiles: a.Profiles, Reports: a.Reports, Support: a.Support, Suspensions: a.Suspensions,
	})
}
