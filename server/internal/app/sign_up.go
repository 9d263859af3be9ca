package app

import (
	"highbeam/server/internal/auth"
	"highbeam/server/internal/onboarding"
)

func (a *App) mountSignUp() {
	auth.RegisterRoutes(a.API, a.Auth)
	a.Tasks.Schedule("auth.delete_expired", "*/10 * * * *", a.Auth.DeleteExpired)
	onboarding.RegisterRoutes(a.API, onboarding.NewService(a.DB, a.Clock))
}
