// Package app assembles one server process from the dependencies that an entry point hands in.
package app

import (
	"context"
	"errors"
	"fmt"
	"net/http"

	"yearpost.app/server/internal/db"
	"yearpost.app/server/internal/delivery"
	"yearpost.app/server/internal/events"
	"yearpost.app/server/internal/httpapi"
	"yearpost.app/server/internal/memory"
	"yearpost.app/server/internal/openpage"
	"yearpost.app/server/internal/platform"
)

// App is the HTTP handler and the background work of one server process.
type App struct {
	Handler http.Handler
	deps    *platform.Dependencies
	hub     *events.Hub
	// stopSchedule is set by StartSchedule.
	stopSchedule func()
}

// New completes deps with Queries and Jobs, and builds the routes.
func New(deps *platform.Dependencies) (*App, error) {
	jobs, err := newJobClient(deps)
	if err != nil {
		return nil, err
	}
	deps.Queries, deps.Jobs = db.New(deps.Pool), jobs

	router, err := httpapi.NewRouter(deps)
	if err != nil {
		return nil, err
	}
	hub := events.NewHub(deps.Pool, deps.Logger)
	httpapi.RegisterEvents(router, deps, hub)
	httpapi.RegisterSMSReports(router, deps)
	openpage.Register(router, deps)
	router.Use(openpage.ServeNotFound)
	return &App{Handler: router, deps: deps, hub: hub}, nil
}

// Start applies the current time zone rules to the memories that are due soon, and begins the job
// workers. They run until Stop, even if ctx ends first.
func (a *App) Start(ctx context.Context) error {
	// A failure leaves some memories on their former instant, which is no reason to deliver none.
	if err := memory.New(a.deps).ResolveImminentSchedules(ctx); err != nil {
		a.deps.Logger.Error("resolving imminent schedules failed", "error", err)
	}
	if err := a.deps.Jobs.Start(context.WithoutCancel(ctx)); err != nil {
		return fmt.Errorf("start the job workers: %w", err)
	}
	return nil
}

// RunPass runs one scheduler pass at the clock's time. WaitUntilIdle waits for the sends that it began.
func (a *App) RunPass(ctx context.Context) error {
	return delivery.New(a.deps).RunPass(ctx)
}

// Stop ends the background work and waits for the jobs in progress. If ctx ends first, it cancels them.
func (a *App) Stop(ctx context.Context) error {
	if a.stopSchedule != nil {
		a.stopSchedule()
	}
	a.hub.Close()
	if err := a.deps.Jobs.Stop(ctx); err != nil {
		return errors.Join(fmt.Errorf("stop the job workers: %w", err), a.deps.Jobs.StopAndCancel(context.WithoutCancel(ctx)))
	}
	return nil
}
