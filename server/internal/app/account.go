package app

import (
	"highbeam/server/internal/account"
	"highbeam/server/internal/auth"
	"highbeam/server/internal/deletionpage"
)

type accountServices struct {
	Accounts *account.Service
}

func (a *App) mountAccount() {
	auth.RegisterSettingsRoutes(a.API, a.Auth)
	a.Accounts = account.NewService(a.DB, a.Clock, a.Auth, a.Media, a.Config.PublicURL)
	account.RegisterRoutes(a.API, a.Accounts)
	a.Tasks.Schedule("account.purge", "* * * * *", a.Accounts.PurgeDueAccounts)
	deletionpage.RegisterRoutes(a.Router, deletionpage.Options{
		DB: a.DB, Auth: a.Auth, Accounts: a.Accounts, WebSessions: a.WebSessions, IsPhoneEnabled: a.SmsSender != nil,
	})
}
