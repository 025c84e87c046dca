package doorbell

import (
	"context"
	"math"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"porchlight.app/server/internal/geo"
	"porchlight.app/server/internal/location"
)

const (
	maxTimeToHome = 10 * time.Minute
	// maxTimeToHome at 150 km/h. No route is searched beyond it.
	maxApproachDistanceM = 25_000
	// A moving phone pings at least once a minute.
	maxMovingFixAge        = 2 * time.Minute
	maxApproachAngleDeg    = 80
	minDisplacementM       = 50
	minApproachSpeedMps    = 0.5
	typicalRoadDetourRatio = 1.3
)

// Status is where a member was, relative to the doorbell.
type Status string

// The statuses.
const (
	Home       Status = "home"
	NearlyHome Status = "nearly_home"
	Away       Status = "away"
	Unknown    Status = "unknown"
)

// Presence is one member's Status at a ring.
type Presence struct {
	UserID uuid.UUID
	Status Status

	// Only the push uses these, so they are not stored.
	displayName string
	timeToHome  time.Duration
}

// listPresences does not authorize.
func (s *Service) listPresences(ctx context.Context, ownerID uuid.UUID, memberIDs []uuid.UUID, isLate bool) ([]Presence, error) {
	snapshots, err := s.Locations.GetSnapshots(ctx, memberIDs)
	if err != nil {
		return nil, err
	}
	home := snapshots[ownerID].Home
	var presences []Presence
	for _, memberID := range memberIDs {
		member := snapshots[memberID]
		presence := Presence{UserID: memberID, Status: Unknown, displayName: member.DisplayName}
		if !isLate && home != nil && member.State != nil && !member.State.IsStale(s.Clock.Now()) {
			if presence.Status, presence.timeToHome, err = s.classifyMember(ctx, member, *home); err != nil {
				return nil, err
			}
		}
		presences = append(presences, presence)
	}
	return presences, nil
}

// classifyMember takes a member with a fresh fix. The duration is set only for NearlyHome.
func (s *Service) classifyMember(ctx context.Context, member location.Snapshot, home location.Home) (Status, time.Duration, error) {
	fix := member.State.Fix
	distanceM := geo.ComputeDistanceM(fix.Point, home.Point)
	if distanceM <= home.RadiusM && !fix.IsFast() {
		return Home, 0, nil
	}
	statusIfNotNear := lo.Ternary(distanceM-fix.AccuracyM <= home.RadiusM, Unknown, Away)
	if distanceM > maxApproachDistanceM {
		return statusIfNotNear, 0, nil
	}

	// The window outlasts a red light.
	recentFixes, err := s.Locations.ListPings(ctx, member.UserID, fix.At.Add(-location.DrivingEndDelay), fix.At)
	if err != nil {
		return Unknown, 0, err
	}
	courseDeg, speedMps := computeVelocity(fix, recentFixes)
	angleDeg := math.Abs(math.Remainder(courseDeg-geo.ComputeBearingDeg(fix.Point, home.Point), 360))
	if speedMps < minApproachSpeedMps || angleDeg > maxApproachAngleDeg {
		return statusIfNotNear, 0, nil
	}

	travelTime, fixAge := s.estimateTravelTime(ctx, *member.State, home.Point, speedMps), s.Clock.Since(fix.At)
	switch {
	case fixAge > travelTime+maxMovingFixAge: // The member may have arrived since the phone fell silent.
		return Unknown, 0, nil
	case travelTime > maxTimeToHome:
		return statusIfNotNear, 0, nil
	default:
		return NearlyHome, travelTime - fixAge, nil
	}
}

// computeVelocity prefers the user's last displacement to the phone's momentary heading and speed.
func computeVelocity(fix location.Fix, recentFixes []location.Fix) (courseDeg, speedMps float64) {
	for _, earlier := range slices.Backward(recentFixes) {
		displacementM := geo.ComputeDistanceM(earlier.Point, fix.Point)
		if displacementM > max(minDisplacementM, earlier.AccuracyM+fix.AccuracyM) {
			return geo.ComputeBearingDeg(earlier.Point, fix.Point), displacementM / fix.At.Sub(earlier.At).Seconds()
		}
	}
	if fix.HeadingDeg == nil {
		return 0, 0
	}
	return *fix.HeadingDeg, lo.FromPtr(fix.SpeedMps)
}

// estimateTravelTime extrapolates speedMps on foot, on a bicycle and where there is no map data.
func (s *Service) estimateTravelTime(ctx context.Context, state location.State, home geo.Point, speedMps float64) time.Duration {
	if state.IsDriving || state.IsFast() {
		if travelTime, err := s.Routes.EstimateTravelTime(ctx, state.Point, home, s.Clock.Now()); err == nil {
			return travelTime
		}
	}
	return time.Duration(geo.ComputeDistanceM(state.Point, home) * typicalRoadDetourRatio / speedMps * float64(time.Second))
}
