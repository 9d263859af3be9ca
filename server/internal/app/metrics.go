package app

import (
	"context"
	"fmt"
)

func (a *App) mountMetrics() {
	if a.Config.Metrics.Address == "" {
		return
	}
	a.metrics.AddGauge("highbeam_open_sockets", "Open realtime sockets on this node.", a.Hub.CountSockets)
	a.components = append(a.components, component{name: "metrics", start: a.startMetrics, stop: a.metrics.Stop})
}

func (a *App) startMetrics(ctx context.Context) error {
	pool, err := a.DB.DB()
	if err != nil {
		return fmt.Errorf("get connection pool: %w", err)
	}
	return a.metrics.Start(ctx, a.Config.Metrics.Address, pool)
}
