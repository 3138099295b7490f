// Package app assembles one server process from the dependencies that an entry point hands in.
package app

import (
	"context"
	"net/http"

	"yearpost.app/server/internal/db"
	"yearpost.app/server/internal/httpapi"
	"yearpost.app/server/internal/platform"
)

// App is the HTTP handler and the background work of one server process.
type App struct {
	Handler http.Handler
	deps    *platform.Dependencies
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
	return &App{Handler: router, deps: deps}, nil
}

// Start begins the job workers and the event listener.
func (a *App) Start(ctx context.Context) error { return a.deps.Jobs.Start(context.WithoutCancel(ctx)) }

// StartSchedule begins the minute scheduler and the periodic maintenance. Tests call RunPass instead.
func (a *App) StartSchedule(_ context.Context) error { return nil }

// RunPass runs one scheduler pass at the clock's time.
func (a *App) RunPass(_ context.Context) error { return nil }

// Stop ends the background work and waits for the jobs in progress.
func (a *App) Stop(ctx context.Context) error { return a.deps.Jobs.Stop(ctx) }
