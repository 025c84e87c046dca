package app

import (
	"context"
	"errors"
	"fmt"
	"net/http"

	"github.com/samber/lo"

	"porchlight.app/server/internal/metrics"
)

func (a *App) wireMetrics(context.Context) error {
	a.Metrics.AddScalarGauge("porchlight_postgresql_up", "1 if PostgreSQL answers this replica.", func(ctx context.Context) float64 {
		return lo.Ternary(a.DB.Ping(ctx) == nil, 1.0, 0)
	})
	a.Metrics.AddScalarGauge("porchlight_redis_up", "1 if Redis answers this replica.", func(ctx context.Context) float64 {
		return lo.Ternary(a.Redis.Ping(ctx).Err() == nil, 1.0, 0)
	})
	a.Metrics.AddScalarGauge("porchlight_open_sockets", "WebSockets on this replica.", func(context.Context) float64 {
		return float64(a.Hub.CountConnections())
	})
	a.Metrics.AddGauge(metrics.Gauge{
		Name:  "porchlight_pending_notification_age_seconds",
		Help:  "Age of the oldest undelivered push or alert email.",
		Label: "priority",
		Read:  a.Notifications.MeasurePendingAges,
	})
	a.Metrics.AddGauge(metrics.Gauge{
		Name:  "porchlight_failed_notifications",
		Help:  "Pushes and alert emails of the last hour that failed every attempt.",
		Label: "priority",
		Read:  a.Notifications.CountRecentFailures,
	})
	a.Metrics.AddGauge(metrics.Gauge{
		Name:  "porchlight_overdue_check_in_age_seconds",
		Help:  "Time since the oldest passed deadline that has not raised its alert.",
		Label: "kind",
		Read:  a.CheckIns.MeasureOverdueAges,
	})
	a.Metrics.AddGauge(metrics.Gauge{
		Name:  "porchlight_feed_age_seconds",
		Help:  "Time since the last successful read of a connected feed; +Inf before the first.",
		Label: "feed",
		Read:  func(context.Context) (map[string]float64, error) { return a.Feeds.MeasureAges(), nil },
	})
	if a.config.MetricsAddress != "" {
		a.workers = append(a.workers, a.serveMetrics)
	}
	return nil
}

func (a *App) serveMetrics(ctx context.Context) error {
	server := &http.Server{Addr: a.config.MetricsAddress, Handler: a.Metrics.NewHandler(), ReadHeaderTimeout: readHeaderTimeout}
	context.AfterFunc(ctx, func() { server.Close() })
	if err := server.ListenAndServe(); !errors.Is(err, http.ErrServerClosed) {
		return fmt.Errorf("METRICS_ADDRESS: %w", err)
	}
	return nil
}
