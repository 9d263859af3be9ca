package app

import (
	"context"

	"highbeam/server/internal/realtime"
)

type realtimeServices struct {
	// Hub serves the sockets of signed-in accounts.
	Hub *realtime.Hub
}

func (a *App) mountRealtime() {
	a.Hub = realtime.NewHub(a.Router, a.API, realtime.Config{
		Name: "Realtime",
		Path: "/ws",
		Authenticate: func(ctx context.Context, token string) (realtime.Identity, error) {
			viewer, err := a.Auth.Authenticate(ctx, token)
			return realtime.Identity{Viewer: viewer}, err
		},
		Limits: realtime.DefaultLimits(),
		Redis:  a.Redis,
		Logger: a.Logger,
	})
	a.Auth.OnRevoke(a.Hub.CloseSessions)
	a.components = append(a.components, component{name: "realtime hub", start: a.Hub.Start, stop: a.Hub.Close})
}
