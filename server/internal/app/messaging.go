package app

import (
	"highbeam/server/internal/connection"
	"highbeam/server/internal/suspension"
)

type messagingServices struct {
	Connections *connection.Service
	Suspensions *suspension.Service
}

func (a *App) mountMessaging() {
	a.Suspensions = suspension.NewService(a.Clock, a.Auth)
	a.Connections = connection.NewService(a.DB, a.Clock, a.Hub)
	connection.RegisterRoutes(a.API, a.Connections)
}
