// Package weather forecasts conditions along a route.
package weather

import (
	"context"
	"time"

	"porchlight.app/server/internal/geo"
)

// Query asks for the weather at Point at the time At.
type Query struct {
	Point geo.Point
	At    time.Time
}

// Forecast answers a Query.
type Forecast struct {
	Summary      string // As users see it, such as "Light rain".
	TemperatureC float64
}

// Provider is the external weather system.
type Provider interface {
	// GetForecasts returns one Forecast per query, in order.
	GetForecasts(ctx context.Context, queries []Query) ([]Forecast, error)
}
