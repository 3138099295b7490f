package app

import (
	"context"
	"fmt"
	"sync"
	"time"

	"github.com/robfig/cron/v3"

	"yearpost.app/server/internal/memory"
)

// taskTimeout ends a run that hangs, for example on a dead database connection, because runs of one
// task never overlap. Tasks commit in batches, so the next run continues the work.
const taskTimeout = 10 * time.Minute

// StartSchedule runs each periodic task now, and then at its interval until Stop.
// Tests call RunPass and RunMaintenance instead.
func (a *App) StartSchedule(ctx context.Context) error {
	tasks := []struct {
		name string
		spec string
		run  func(context.Context) error
	}{
		{"scheduler pass", "* * * * *", a.RunPass},
		{"maintenance", "@every 5m", a.RunMaintenance},
		{"time zone rules", "@every 24h", memory.New(a.deps).ResolvePendingSchedules},
	}
	ctx, cancel := context.WithCancel(context.WithoutCancel(ctx))
	scheduler := cron.New(cron.WithChain(cron.SkipIfStillRunning(cron.DiscardLogger)))
	for _, task := range tasks {
		_, err := scheduler.AddFunc(task.spec, func() {
			runCtx, cancelRun := context.WithTimeout(ctx, taskTimeout)
			defer cancelRun()
			if err := task.run(runCtx); err != nil && ctx.Err() == nil {
				a.deps.Logger.Error("periodic task failed", "task", task.name, "error", err)
			}
		})
		if err != nil {
			cancel()
			return fmt.Errorf("schedule the %s: %w", task.name, err)
		}
	}

	var firstRuns sync.WaitGroup
	for _, entry := range scheduler.Entries() {
		firstRuns.Go(entry.WrappedJob.Run)
	}
	scheduler.Start()
	a.stopSchedule = func() {
		cancel()
		<-scheduler.Stop().Done()
		firstRuns.Wait()
	}
	return nil
}
