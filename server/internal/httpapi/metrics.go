package httpapi

import (
	"cmp"
	"time"

	"github.com/labstack/echo/v4"

	"porchlight.app/server/internal/metrics"
)

// newRequestObserver labels requests with the patterns of routes. Any other method or path shares
// one label, so that a client cannot create time series.
func newRequestObserver(registry *metrics.Registry, routes []*echo.Route) echo.MiddlewareFunc {
	type routeKey struct{ method, path string }
	labels := map[routeKey]string{}
	for _, route := range routes {
		labels[routeKey{route.Method, route.Path}] = route.Method + " " + route.Path
	}
	return func(next echo.HandlerFunc) echo.HandlerFunc {
		return func(c echo.Context) error {
			startTime := time.Now()
			if err := next(c); err != nil {
				c.Error(err) // Sets the status.
			} else if c.Path() == "/ws" {
				return nil // The handler lasts as long as the socket.
			}
			label := cmp.Or(labels[routeKey{c.Request().Method, c.Path()}], "unmatched")
			registry.ObserveRequest(label, c.Response().Status, time.Since(startTime))
			return nil
		}
	}
}
