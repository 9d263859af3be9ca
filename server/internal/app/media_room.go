package app

import (
	"highbeam/server/internal/sfu"
)

// mountMediaRoom serves the relay that calls and streams share.
func (a *App) mountMediaRoom() {
	if a.MediaRoom == nil {
		a.MediaRoom = sfu.New(a.Config.SFU, a.Auth.ComputeHMAC("media-join-token-key"), a.Logger)
	}
	sfu.RegisterRoutes(a.API, a.MediaRoom)
	a.components = append(a.components, component{name: "media relay", start: a.MediaRoom.Start, stop: a.MediaRoom.Close})
}
