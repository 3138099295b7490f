package app

import "context"

// RunMaintenance runs the periodic tasks other than delivery, at the clock's time.
func (a *App) RunMaintenance(_ context.Context) error { return nil }
