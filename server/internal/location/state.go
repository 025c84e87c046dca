package location

import (
	"cmp"
	"slices"
	"time"

	"porchlight.app/server/internal/geo"
)

const (
	// StaleAge is the age beyond which a fix no longer says where its user is.
	StaleAge = 15 * time.Minute
	// DrivingSpeedMps is the speed above which a fix counts toward driving.
	DrivingSpeedMps = 7
	// DrivingStartDelay is how long the speed must exceed DrivingSpeedMps for a drive to start.
	DrivingStartDelay = time.Minute
	// DrivingEndDelay outlasts a red light.
	DrivingEndDelay = 3 * time.Minute
)

// State is a user's latest fix with what the driving rule and the outlier filter remember.
type State struct {
	Fix
	IsDriving bool
	FastSince *time.Time // Start of the current run without a slow fix.
	SlowSince *time.Time // Start of the current run without a fast fix.

	// The last fix that the filter ignored, if no fix has been accepted since.
	OutlierAt  *time.Time
	OutlierLat float64
	OutlierLng float64
}

// IsStale reports whether the fix is older than StaleAge.
func (f Fix) IsStale(now time.Time) bool {
	return now.Sub(f.At) > StaleAge
}

// IsFast reports whether the fix has a speed above DrivingSpeedMps.
func (f Fix) IsFast() bool {
	return f.SpeedMps != nil && *f.SpeedMps > DrivingSpeedMps
}

// applyFixes returns the state after fixes, which must not be empty, and those of them that
// belong in the history, in time order. previous is nil before a user's first fix.
func applyFixes(previous *State, fixes []Fix) (state State, accepted []Fix) {
	fixes = slices.SortedStableFunc(slices.Values(fixes), func(a, b Fix) int { return a.At.Compare(b.At) })
	if previous != nil {
		state = *previous
	}
	for _, fix := range fixes {
		isNewest := fix.At.After(state.At)
		isPlausible := state.At.IsZero() || isReachable(state.Fix, fix) || state.confirmsOutlier(fix)
		if isPlausible {
			accepted = append(accepted, fix)
		}
		switch {
		case isNewest && isPlausible:
			state = state.advanceTo(fix)
		case isNewest:
			state.OutlierAt, state.OutlierLat, state.OutlierLng = &fix.At, fix.Lat, fix.Lng
		}
	}
	return state, accepted
}

func isReachable(from, to Fix) bool {
	minDistanceM := geo.ComputeDistanceM(from.Point, to.Point) - from.AccuracyM - to.AccuracyM
	return minDistanceM <= maxSpeedMps*to.At.Sub(from.At).Abs().Seconds()
}

// Two consecutive fixes that agree outweigh the latest accepted one, which may itself be wrong.
func (s State) confirmsOutlier(fix Fix) bool {
	return s.OutlierAt != nil && fix.At.After(*s.OutlierAt) &&
		isReachable(Fix{Point: geo.Point{Lat: s.OutlierLat, Lng: s.OutlierLng}, At: *s.OutlierAt}, fix)
}

func (s State) advanceTo(fix Fix) State {
	if s.IsStale(fix.At) {
		s = State{}
	}
	next := State{Fix: fix}
	if fix.IsFast() {
		next.FastSince = cmp.Or(s.FastSince, &fix.At)
		next.IsDriving = s.IsDriving || fix.At.Sub(*next.FastSince) >= DrivingStartDelay
		return next
	}
	// An unknown speed interrupts neither run: a phone indoors reports nothing else, and its
	// drive must still end.
	next.SlowSince = cmp.Or(s.SlowSince, &fix.At)
	if fix.At.Sub(*next.SlowSince) < DrivingEndDelay {
		next.IsDriving = s.IsDriving
		if fix.SpeedMps == nil {
			next.FastSince = s.FastSince
		}
	}
	return next
}
