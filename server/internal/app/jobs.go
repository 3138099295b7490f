package app

import (
	"context"
	"fmt"
	"log/slog"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/riverqueue/river"
	"github.com/riverqueue/river/riverdriver/riverpgxv5"
	"github.com/riverqueue/river/rivertype"

	"yearpost.app/server/internal/delivery"
	"yearpost.app/server/internal/notice"
	"yearpost.app/server/internal/platform"
)

const (
	// jobTimeout is also how soon the job of a killed process may be run again.
	jobTimeout = time.Minute
	// fetchCooldown replaces River's 100 ms, which caps a queue at 10 jobs a second for each worker.
	fetchCooldown = 5 * time.Millisecond
	// finishedJobRetention is short, so that little outlives a deleted account.
	finishedJobRetention = time.Hour
	idlePollInterval     = 10 * time.Millisecond
)

func newJobClient(deps *platform.Dependencies) (*river.Client[pgx.Tx], error) {
	config := &river.Config{
		Logger:                      slog.New(warningHandler{deps.Logger.Handler()}),
		Queues:                      map[string]river.QueueConfig{},
		Workers:                     river.NewWorkers(),
		FetchCooldown:               fetchCooldown,
		JobTimeout:                  jobTimeout,
		RescueStuckJobsAfter:        jobTimeout,
		CompletedJobRetentionPeriod: finishedJobRetention,
		CancelledJobRetentionPeriod: finishedJobRetention,
	}
	delivery.AddWorkers(config, deps)
	notice.AddWorkers(config, deps)
	client, err := river.NewClient(riverpgxv5.New(deps.Pool), config)
	if err != nil {
		return nil, fmt.Errorf("create the job client: %w", err)
	}
	return client, nil
}

// WaitUntilIdle returns once no process has a job that is running or ready to run.
func (a *App) WaitUntilIdle(ctx context.Context) error {
	params := river.NewJobListParams().States(rivertype.JobStateAvailable, rivertype.JobStateRunning).First(1)
	for {
		result, err := a.deps.Jobs.JobList(ctx, params)
		if err != nil {
			return fmt.Errorf("list unfinished jobs: %w", err)
		}
		if len(result.Jobs) == 0 {
			return nil
		}
		time.Sleep(idlePollInterval)
	}
}

// warningHandler passes on warnings and errors only. River logs its routine work at info level.
type warningHandler struct{ slog.Handler }

func (h warningHandler) Enabled(ctx context.Context, level slog.Level) bool {
	return level >= slog.LevelWarn && h.Handler.Enabled(ctx, level)
}
