// Package metrics exposes one replica's measurements to Prometheus. No label identifies a user.
package metrics

import (
	"database/sql"
	"net/http"
	"strconv"
	"time"

	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/collectors"
	"github.com/prometheus/client_golang/prometheus/promauto"
	"github.com/prometheus/client_golang/prometheus/promhttp"
	"github.com/samber/lo"
)

// Registry holds every metric.
type Registry struct {
	registry         *prometheus.Registry
	requestDurations *prometheus.HistogramVec
	jobRuns          *prometheus.CounterVec
}

// NewRegistry returns a Registry that also reports on the Go runtime, the process and pool.
func NewRegistry(pool *sql.DB) *Registry {
	registry := prometheus.NewRegistry()
	registry.MustRegister(
		collectors.NewGoCollector(),
		collectors.NewProcessCollector(collectors.ProcessCollectorOpts{}),
		collectors.NewDBStatsCollector(pool, "porchlight"),
	)
	return &Registry{
		registry: registry,
		requestDurations: promauto.With(registry).NewHistogramVec(prometheus.HistogramOpts{
			Name:    "porchlight_request_duration_seconds",
			Help:    "Duration of HTTP requests.",
			Buckets: []float64{0.005, 0.025, 0.1, 0.25, 1, 2.5, 10},
		}, []string{"route", "status"}),
		jobRuns: promauto.With(registry).NewCounterVec(prometheus.CounterOpts{
			Name: "porchlight_job_runs_total",
			Help: "Finished runs of tasks and scheduled jobs on this replica.",
		}, []string{"name", "outcome"}),
	}
}

// ObserveRequest records one response. route must come from a fixed set.
func (r *Registry) ObserveRequest(route string, status int, duration time.Duration) {
	r.requestDurations.WithLabelValues(route, strconv.Itoa(status)).Observe(duration.Seconds())
}

// CountJobRun records that the job called name returned err.
func (r *Registry) CountJobRun(name string, err error) {
	r.jobRuns.WithLabelValues(name, lo.Ternary(err == nil, "success", "failure")).Inc()
}

// NewHandler serves GET /metrics. A gauge that cannot be read is left out of the response.
func (r *Registry) NewHandler() http.Handler {
	mux := http.NewServeMux()
	mux.Handle("GET /metrics", promhttp.HandlerFor(r.registry, promhttp.HandlerOpts{
		ErrorHandling: promhttp.ContinueOnError,
		Registry:      r.registry,
	}))
	return mux
}
