package app

import (
	"highbeam/server/internal/hireme"
	"highbeam/server/internal/profile"
	"highbeam/server/internal/shortlist"
)

type profileServices struct {
	Profiles *profile.Service
}

func (a *App) mountProfiles() {
	a.Profiles = profile.NewService(a.DB, a.Clock, a.Media, a.Notifications, a.Config.PublicURL)
	profile.RegisterRoutes(a.API, a.Profiles)
	profile.RegisterPages(a.Router, a.Profiles)
	a.Tasks.Schedule("profile.send_licence_reminders", "7 * * * *", a.Profiles.SendLicenceReminders)

	cards := hireme.NewService(a.DB, a.Clock, a.Notifications)
	hireme.RegisterRoutes(a.API, cards)
	a.Tasks.Schedule("hireme.expire_cards", "*/15 * * * *", cards.ExpireCards)

	shortlist.RegisterRoutes(a.API, shortlist.NewService(a.DB, a.Clock))
}
