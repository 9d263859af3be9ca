package app

import (
	"context"

	"highbeam/server/internal/devportal"
	"highbeam/server/internal/game"
	"highbeam/server/internal/match"
	"highbeam/server/internal/realtime"
)

type gameServices struct {
	Games   *game.Service
	Matches *match.Service
}

func (a *App) mountGames() {
	gameHub := realtime.NewHub(a.Router, a.API, realtime.Config{
		Name: "Game",
		Path: match.GameSocketPath,
		Authenticate: func(ctx context.Context, token string) (realtime.Identity, error) {
			return a.Matches.AuthenticateToken(ctx, token)
		},
		Limits: match.BuildGameSocketLimits(),
		Redis:  a.Redis,
		Logger: a.Logger,
	})
	a.Auth.OnRevoke(gameHub.CloseSessions)
	a.components = append(a.components, component{name: "game hub", start: gameHub.Start, stop: gameHub.Close})

	a.Matches = match.NewService(match.Dependencies{
		DB: a.DB, Clock: a.Clock, Logger: a.Logger, Auth: a.Auth, Notifications: a.Notifications,
		AppHub: a.Hub, GameHub: gameHub, PublicURL: a.Config.PublicURL,
	})
	match.RegisterRoutes(a.API, a.Matches)
	a.Tasks.Schedule("match.clean_up", "* * * * *", a.Matches.CleanUp)

	a.Games = game.NewService(a.DB, a.Clock, a.Media, a.Matches, a.InsecureGameOrigin)
	game.RegisterRoutes(a.API, a.Games)
	devportal.RegisterRoutes(a.Router, devportal.Options{
		DB: a.DB, Auth: a.Auth, Games: a.Games, Limiter: a.Limiter, WebSessions: a.WebSessions,
	})
	a.Console.RegisterGames(a.Games)
	a.Reports.RegisterTarget("game", a.Games.BuildReportTarget())
}
