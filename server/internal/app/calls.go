package app

import (
	"highbeam/server/internal/call"
	"highbeam/server/internal/report"
)

type callServices struct {
	Calls *call.Service
}

func (a *App) mountCalls() {
	a.Calls = call.NewService(call.Dependencies{
		Config: a.Config.Calls, DB: a.DB, Clock: a.Clock, Logger: a.Logger, MediaRoom: a.MediaRoom, NodeURL: a.Config.SFU.NodeURL,
	}, a.Hub)
	call.RegisterRoutes(a.API, a.Hub, a.Calls)
	a.Auth.OnRevoke(a.Calls.HandleRevocation)
	a.Connections.OnBlock(a.Calls.HandleBlock)
	a.Reports.RegisterTarget("call_room", report.Target{Label: "Call room", Capture: call.CaptureRoom, Remove: a.Calls.RemoveRoom})
	a.Tasks.Schedule("call.delete_expired", "41 * * * *", a.Calls.DeleteExpired)
	a.components = append(a.components, component{name: "call leases", start: a.Calls.Start, stop: a.Calls.Stop})
}
