package metrics

import (
	"context"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/prometheus/client_golang/prometheus"

	"yearpost.app/server/internal/db"
	"yearpost.app/server/internal/platform"
)

const (
	scrapeTimeout = 5 * time.Second
	// River migrates its own table, so sqlc does not know it.
	countJobsStatement = `
		SELECT queue, state::text, count(*) FROM river_job
		WHERE state IN ('available', 'running', 'retryable', 'discarded') GROUP BY queue, state`
)

var (
	overdueAge = prometheus.NewDesc("yearpost_oldest_overdue_memory_age_seconds",
		"Time since the deliverAt of the oldest memory that is due and still in this status; 0 if there is none.",
		[]string{"status"}, nil)
	jobCount = prometheus.NewDesc("yearpost_jobs", "Unfinished and discarded jobs.", []string{"queue", "state"}, nil)
)

// backlogCollector reads the shared database at each scrape, so every process reports the same values.
type backlogCollector struct {
	deps *platform.Dependencies
}

// Describe implements prometheus.Collector.
func (backlogCollector) Describe(descriptions chan<- *prometheus.Desc) {
	descriptions <- overdueAge
	descriptions <- jobCount
}

// Collect implements prometheus.Collector.
func (c backlogCollector) Collect(metrics chan<- prometheus.Metric) {
	ctx, cancel := context.WithTimeout(context.Background(), scrapeTimeout)
	defer cancel()
	if err := c.collectOverdueAges(ctx, metrics); err != nil {
		metrics <- prometheus.NewInvalidMetric(overdueAge, err)
	}
	if err := c.collectJobCounts(ctx, metrics); err != nil {
		metrics <- prometheus.NewInvalidMetric(jobCount, err)
	}
}

func (c backlogCollector) collectOverdueAges(ctx context.Context, metrics chan<- prometheus.Metric) error {
	now := c.deps.Clock.Now().Truncate(time.Second)
	oldest, err := c.deps.Queries.GetOldestOverdueTimes(ctx, now)
	if err != nil {
		return err
	}
	for status, deliverAt := range map[db.MemoryStatus]time.Time{
		db.MemoryStatusScheduled:  oldest.Scheduled,
		db.MemoryStatusDelivering: oldest.Delivering,
	} {
		metrics <- prometheus.MustNewConstMetric(overdueAge, prometheus.GaugeValue, now.Sub(deliverAt).Seconds(), string(status))
	}
	return nil
}

func (c backlogCollector) collectJobCounts(ctx context.Context, metrics chan<- prometheus.Metric) error {
	rows, err := c.deps.Pool.Query(ctx, countJobsStatement)
	if err != nil {
		return err
	}
	var queue, state string
	var count int64
	_, err = pgx.ForEachRow(rows, []any{&queue, &state, &count}, func() error {
		metrics <- prometheus.MustNewConstMetric(jobCount, prometheus.GaugeValue, float64(count), queue, state)
		return nil
	})
	return err
}
