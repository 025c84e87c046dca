// Package routing plans the Fastest, Safe and Safest routes on the imported regions' roads.
package routing

import (
	"time"

	"porchlight.app/server/internal/apperror"
	"porchlight.app/server/internal/camera"
	"porchlight.app/server/internal/feed"
	"porchlight.app/server/internal/geo"
	"porchlight.app/server/internal/weather"
)

// The refusals of Service. All have the kind apperror.Unprocessable.
var (
	ErrNoMapData       = apperror.New(apperror.Unprocessable, "no_map_data", "No map data here")
	ErrNotConnected    = apperror.New(apperror.Unprocessable, "no_road_connection", "No road connects these two places.")
	ErrRoadsClosed     = apperror.New(apperror.Unprocessable, "roads_closed", "Every road to that place is closed at that time.")
	ErrSameStartAndEnd = apperror.New(apperror.Unprocessable, "same_start_and_end", "You're already there.")
)

// Kind says what a route is optimized for.
type Kind string

// The kinds, in the order of Plan.Routes.
const (
	Fastest Kind = "fastest"
	Safe    Kind = "safe"
	Safest  Kind = "safest"
)

// Request asks for the three routes between two points.
type Request struct {
	Origin      geo.Point
	Destination geo.Point
	DepartAt    time.Time // Zero means now.
	HeadingDeg  *float64  // The direction of a moving car, which a route prefers to turning around.
	// IgnoresCrime makes all three routes the fastest one, as an evacuation needs.
	IgnoresCrime bool
	// AcceptedDetoursS lets a kind take this much longer than Fastest, whatever its detour limit.
	// Late in a trip the limit would otherwise rule out the detour that the driver chose.
	AcceptedDetoursS map[Kind]int
}

// Plan answers a Request.
type Plan struct {
	Routes  []Route // Fastest, Safe and Safest.
	Sources Sources
}

// Sources tells how far the absence of weather, alerts, closures and cameras can be trusted.
type Sources struct {
	Weather  feed.Status
	Alerts   feed.Status
	Closures feed.Status
	Cameras  feed.Status
}

// Route is one way to drive from the origin to the destination. Identical routes share their slices.
type Route struct {
	Kind      Kind
	SameAs    Kind        // The first earlier route of the plan that is identical, or empty.
	Points    []geo.Point `gorm:"-"`
	Polyline  string      // Points in the encoded polyline format.
	DistanceM int
	EtaS      int
	// SafetyScore runs from 1 to 10, the safest. It is nil if crime data covers under half of the drive.
	SafetyScore *int
	// ExposureReductionPercent compares the route's exposure to crime with Fastest's.
	ExposureReductionPercent int
	CrimeCoveragePercent     int
	LaneClosureCount         int
	Steps                    []Step    `gorm:"serializer:json"`
	Segments                 []Segment `gorm:"serializer:json"`
}

// Step is a maneuver and the drive from it to the next one.
type Step struct {
	Maneuver    Maneuver
	Instruction string
	StreetName  string
	Point       geo.Point
	StartM      int
	StartS      int
}

// Segment is a part of a route, with the conditions expected when the car reaches it.
type Segment struct {
	StartM     int
	StartS     int
	Point      geo.Point // Where the segment starts.
	StreetName string    // The street on which most of the segment's time is spent.
	Forecast   *weather.Forecast
	Closures   []string
	Alerts     []string
	Cameras    []camera.Summary
}
