// Package metrics exposes Prometheus metrics. No label holds a path, an id or an address.
package metrics

import (
	"log/slog"
	"net/http"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/collectors"
	"github.com/prometheus/client_golang/prometheus/promauto"
	"github.com/prometheus/client_golang/prometheus/promhttp"

	"yearpost.app/server/internal/platform"
)

// Registry holds the metrics of one server process.
type Registry struct {
	registry        *prometheus.Registry
	requestDuration *prometheus.HistogramVec
	logger          *slog.Logger
}

// NewRegistry returns a Registry with the process, database pool and backlog metrics.
func NewRegistry(deps *platform.Dependencies) *Registry {
	registry := prometheus.NewRegistry()
	registry.MustRegister(
		collectors.NewGoCollector(),
		collectors.NewProcessCollector(collectors.ProcessCollectorOpts{}),
		backlogCollector{deps: deps},
	)
	factory := promauto.With(registry)
	registerPoolMetrics(factory, deps.Pool)
	requestDuration := factory.NewHistogramVec(prometheus.HistogramOpts{
		Name: "yearpost_http_request_duration_seconds",
		Help: "Duration of HTTP requests, downloads included.",
	}, []string{"method", "code"})
	return &Registry{registry: registry, requestDuration: requestDuration, logger: deps.Logger}
}

// Instrument records the duration and the status of each request to handler.
func (r *Registry) Instrument(handler http.Handler) http.Handler {
	return promhttp.InstrumentHandlerDuration(r.requestDuration, handler)
}

// NewHandler serves GET /metrics. A scrape fails while the database does not answer.
func (r *Registry) NewHandler() http.Handler {
	mux := http.NewServeMux()
	mux.Handle("GET /metrics", promhttp.HandlerFor(r.registry, promhttp.HandlerOpts{
		ErrorLog: slog.NewLogLogger(r.logger.Handler(), slog.LevelError),
	}))
	return mux
}

func registerPoolMetrics(factory promauto.Factory, pool *pgxpool.Pool) {
	factory.NewGaugeFunc(prometheus.GaugeOpts{
		Name: "yearpost_database_connections_in_use",
		Help: "Connections taken from the pool.",
	}, func() float64 { return float64(pool.Stat().AcquiredConns()) })
	factory.NewCounterFunc(prometheus.CounterOpts{
		Name: "yearpost_database_wait_seconds_total",
		Help: "Time spent waiting for a free connection.",
	}, func() float64 { return pool.Stat().EmptyAcquireWaitTime().Seconds() })
}
