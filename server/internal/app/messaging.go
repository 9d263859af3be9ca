package app

import (
	"highbeam/server/internal/chat"
	"highbeam/server/internal/connection"
	"highbeam/server/internal/model"
	"highbeam/server/internal/suspension"
)

type messagingServices struct {
	Chat        *chat.Service
	Connections *connection.Service
	Suspensions *suspension.Service
}

func (a *App) mountMessaging() {
	a.Suspensions = suspension.NewService(a.Clock, a.Auth)
	a.Connections = connection.NewService(a.DB, a.Clock, a.Hub, a.Notifications)
	connection.RegisterRoutes(a.API, a.Connections)

	a.Chat = chat.NewService(chat.Options{DB: a.DB, Clock: a.Clock, Logger: a.Logger, Hub: a.Hub, Notifications: a.Notifications})
	chat.RegisterRoutes(a.API, a.Chat)
	a.Media.AuthorizePurpose(model.MediaMessage, a.Chat.AuthorizeImage)
}
