// Package trip stores the drive that a user is on, so that it survives an app restart.
package trip

import (
	"time"

	"github.com/google/uuid"

	"porchlight.app/server/internal/geo"
	"porchlight.app/server/internal/routing"
)

// State is a trip's stage. A user has one Active trip at most.
type State string

// The states.
const (
	Planned State = "planned"
	Active  State = "active"
	Ended   State = "ended"
)

// Trip is a row of trips with its routes, in the order Fastest, Safe, Safest.
type Trip struct {
	ID            uuid.UUID
	UserID        uuid.UUID
	State         State
	Destination   geo.Point `gorm:"embedded;embeddedPrefix:dest_"`
	DestName      string
	IgnoresCrime  bool
	ActiveRouteID uuid.UUID
	Sources       routing.Sources `gorm:"serializer:json"`
	StartedAt     time.Time
	PlannedAt     time.Time // When Routes were last planned.
	Routes        []Route   `gorm:"-"`
}

// Both ETAs of a detour are rounded, in each plan.
const detourRoundingS = 2

// getAcceptedDetourS returns the active route's extra time over Fastest, or 0 if it is not of kind.
func (t *Trip) getAcceptedDetourS(kind routing.Kind) int {
	for _, route := range t.Routes {
		if route.ID == t.ActiveRouteID && route.Kind == kind {
			return route.EtaS - t.Routes[0].EtaS + detourRoundingS
		}
	}
	return 0
}

// Route is a row of routes. It has a Polyline but no Points.
type Route struct {
	ID     uuid.UUID
	TripID uuid.UUID
	routing.Route
}

// Departure says where a trip's routes start and which of them the driver follows.
type Departure struct {
	Origin     geo.Point
	HeadingDeg *float64
	Kind       routing.Kind
}
