package app

import (
	"context"
	"errors"
	"fmt"
	"net"
	"slices"
	"time"

	"github.com/gofiber/fiber/v3"
)

const shutdownTimeout = 25 * time.Second

// component is a part that runs in the background between Start and Stop.
type component struct {
	name  string
	start func(ctx context.Context) error
	stop  func() error
}

// Start starts the background components, except the task queue.
func (a *App) Start(ctx context.Context) error {
	for _, component := range a.components {
		if err := component.start(ctx); err != nil {
			return fmt.Errorf("start %s: %w", component.name, err)
		}
	}
	return nil
}

// Serve answers requests on listener until Stop is called.
func (a *App) Serve(listener net.Listener) error {
	return a.Router.Listener(listener, fiber.ListenConfig{DisableStartupMessage: true})
}

// Stop lets running requests finish, then stops the task queue and the components.
func (a *App) Stop() error {
	err := a.Router.ShutdownWithTimeout(shutdownTimeout)
	a.Tasks.Stop()
	for _, component := range slices.Backward(a.components) {
		err = errors.Join(err, component.stop())
	}
	return err
}

// Run serves on the configured address, with the task queue, until ctx is cancelled.
func (a *App) Run(ctx context.Context) error {
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", net.JoinHostPort(a.Config.Host, a.Config.Port))
	if err != nil {
		return fmt.Errorf("listen on HOST and PORT: %w", err)
	}
	if err := a.Start(context.WithoutCancel(ctx)); err != nil {
		return err
	}
	if err := a.Tasks.Start(); err != nil {
		return fmt.Errorf("start task queue: %w", err)
	}
	serveResult := make(chan error, 1)
	go func() { serveResult <- a.Serve(listener) }()
	a.Logger.InfoContext(ctx, "listening", "address", listener.Addr().String())

	select {
	case err = <-serveResult:
	case <-ctx.Done():
	}
	return errors.Join(err, a.Stop())
}
