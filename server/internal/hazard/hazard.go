// Package hazard reads National Weather Service alerts and National Hurricane Center cyclones,
// and finds those that affect a position.
package hazard

import (
	"cmp"
	"slices"
	"strings"
	"time"

	"github.com/paulmach/orb"

	"porchlight.app/server/internal/geo"
)

// Kind distinguishes the two feeds.
type Kind string

// The kinds of Hazard.
const (
	KindCone    Kind = "cone"
	KindWarning Kind = "warning" // Any NWS alert; Level tells a warning from a watch.
)

// Level is the NWS product class.
type Level string

// The levels. A cone has LevelForecast.
const (
	LevelAdvisory Level = "advisory"
	LevelWatch    Level = "watch"
	LevelForecast Level = "forecast"
	LevelWarning  Level = "warning"
)

// Severity is the Common Alerting Protocol's severity, in lower case.
type Severity string

// The severities. An alert of unknown severity counts as Minor.
const (
	Minor    Severity = "minor"
	Moderate Severity = "moderate"
	Severe   Severity = "severe"
	Extreme  Severity = "extreme"
)

var (
	ascendingLevels     = []Level{LevelAdvisory, LevelWatch, LevelForecast, LevelWarning}
	ascendingSeverities = []Severity{Minor, Moderate, Severe, Extreme}
)

// Hazard is one alert message or one cyclone.
type Hazard struct {
	// ID is stable across updates. Messages that describe one event for different zones share it.
	ID          string
	MessageID   string
	Kind        Kind
	Level       Level
	Severity    Severity
	Name        string // "Tornado Warning", "Hurricane Milton".
	Instruction string // The publisher's own text; can be empty.
	IssuedBy    string
	StartsAt    time.Time
	EndsAt      time.Time

	Area       orb.MultiPolygon // Empty for an alert that has ZoneLinks and a cyclone without a cone.
	ZoneLinks  []string
	Motion     *Motion
	Forecast   []TrackPoint // A cyclone's predicted centers, in time order.
	MaxWindMps float64      // A cyclone's sustained wind; 0 if unknown.
}

// Motion is a storm's position and velocity at ObservedAt.
type Motion struct {
	Positions  []geo.Point // One center, or the vertices of a line of storms.
	HeadingDeg float64     // The direction toward which the storm moves.
	SpeedMps   float64     // 0 if the storm is stationary or its motion is unknown.
	ObservedAt time.Time
}

// TrackPoint is a storm's predicted position at a time.
type TrackPoint struct {
	geo.Point
	At time.Time
}

// IsSevere reports whether Severity is Severe or Extreme.
func (h *Hazard) IsSevere() bool {
	return h.Severity == Severe || h.Severity == Extreme
}

// IsSevereWarning reports whether dangerous conditions are occurring or imminent.
func (h *Hazard) IsSevereWarning() bool {
	return h.Level == LevelWarning && h.IsSevere()
}

// IsNotable reports whether the hazard justifies a push: a cone, a warning or a severe watch.
func (h *Hazard) IsNotable() bool {
	return h.Level == LevelWarning || h.IsSevere()
}

// CompareUrgency orders hazards with the most urgent first.
func CompareUrgency(first, second *Hazard) int {
	return cmp.Or(
		cmp.Compare(second.computeUrgencyRank(), first.computeUrgencyRank()),
		cmp.Compare(slices.Index(ascendingSeverities, second.Severity), slices.Index(ascendingSeverities, first.Severity)),
		cmp.Compare(slices.Index(ascendingLevels, second.Level), slices.Index(ascendingLevels, first.Level)),
		strings.Compare(first.ID, second.ID),
		second.EndsAt.Compare(first.EndsAt),
	)
}

// Severity alone would put a tornado watch (Extreme) above a flash flood warning (Severe).
func (h *Hazard) computeUrgencyRank() int {
	switch {
	case h.RequiresShelterNow():
		return 2
	case h.IsSevereWarning():
		return 1
	default:
		return 0
	}
}
