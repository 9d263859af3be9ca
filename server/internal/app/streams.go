package app

import (
	"highbeam/server/internal/report"
	"highbeam/server/internal/stream"
	"highbeam/server/internal/streampage"
)

type streamServices struct {
	Streams *stream.Service
}

func (a *App) mountStreams() {
	a.Streams = stream.NewService(stream.Dependencies{
		Config: a.Config.Streams, DB: a.DB, Clock: a.Clock, Logger: a.Logger, Hub: a.Hub, Limiter: a.Limiter, MediaRoom: a.MediaRoom,
		NodeURL: a.Config.SFU.NodeURL, PublicURL: a.Config.PublicURL, TokenKey: a.Auth.ComputeHMAC("stream-playback-token-key"),
	})
	stream.RegisterRoutes(a.API, a.Router, a.Streams)
	streampage.RegisterRoutes(a.Router, a.Streams)
	a.Console.RegisterStreams(a.Streams)
	a.Auth.OnRevoke(a.Streams.HandleRevocation)
	a.Connections.OnBlock(a.Streams.HandleBlock)
	a.Reports.RegisterTarget("stream", report.Target{Label: "Stream", Capture: stream.CaptureStream, Remove: a.Streams.RemoveStream})
	a.Tasks.Schedule("stream.expire", "* * * * *", a.Streams.ExpireStreams)
}
