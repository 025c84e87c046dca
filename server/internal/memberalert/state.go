package memberalert

import (
	"maps"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"porchlight.app/server/internal/alertsetting"
	"porchlight.app/server/internal/geo"
	"porchlight.app/server/internal/location"
)

const (
	lowBatteryPercent = 15
	// Readings fluctuate by a few percent, so only this level starts a new discharge.
	rechargedBatteryPercent = 25

	samplingInterval = 30 * time.Second
	minDisplacementM = 25
)

// state is what the rules remember of one user. Its JSON names are column names.
type state struct {
	UserID   uuid.UUID `json:"user_id"`
	CircleID uuid.UUID `json:"-"`
	// IsInsideByGeofence lacks a geofence until a fix is conclusive for it.
	IsInsideByGeofence containmentMap `json:"is_inside_by_geofence"`
	// IsInVehicle starts with one fast fix: stop-and-go traffic never meets the rule for driving.
	IsInVehicle  bool      `json:"is_in_vehicle"`
	IsBatteryLow bool      `json:"is_battery_low"`
	ChangedAt    time.Time `json:"changed_at"` // The time of the fix that last changed a field above.
	Version      int64     `json:"version"`    // 0 until the state is stored.
}

// event is one alert, before it is addressed.
type event struct {
	kind     alertsetting.Kind
	update   location.Update
	geofence geofence // Zero for alertsetting.LowBattery.
}

// needsEvaluation passes one update per samplingInterval of a user who keeps driving or stays put,
// and every other new fix.
func needsEvaluation(update location.Update) bool {
	if update.Previous == nil {
		return true
	}
	previous, current := update.Previous, update.State
	return update.HasNewerFix() && (previous.At.Before(current.At.Truncate(samplingInterval)) ||
		previous.IsFast() != current.IsFast() ||
		previous.IsDriving != current.IsDriving ||
		lo.FromPtr(previous.Battery) != lo.FromPtr(current.Battery) ||
		!current.IsFast() && geo.ComputeDistanceM(previous.Point, current.Point) > minDisplacementM)
}

// isAfterGap reports whether the user's position was unknown just before update.
func isAfterGap(update location.Update) bool {
	return update.Previous == nil || update.Previous.IsStale(update.State.At)
}

// applyUpdate returns the next state. A stale fix changes it too, but yields no event.
func (s state) applyUpdate(update location.Update, geofences []geofence, now time.Time) (next state, events []event) {
	fix := update.State.Fix
	if !fix.At.After(s.ChangedAt) {
		return s, nil
	}
	next = s
	next.IsInVehicle = fix.IsFast() || update.State.IsDriving ||
		s.IsInVehicle && !isAfterGap(update) && fix.At.Sub(*update.State.SlowSince) < location.DrivingEndDelay

	if fix.Battery != nil {
		isLowNow := *fix.Battery <= lowBatteryPercent && !fix.IsStale(now)
		next.IsBatteryLow = isLowNow || s.IsBatteryLow && *fix.Battery < rechargedBatteryPercent
	}
	if next.IsBatteryLow && !s.IsBatteryLow {
		events = append(events, event{kind: alertsetting.LowBattery, update: update})
	}

	next.IsInsideByGeofence = make(containmentMap, len(geofences))
	for _, fence := range geofences {
		before, after := s.findTransition(fence, update, next.IsInVehicle, now)
		if after != inconclusive {
			next.IsInsideByGeofence[fence.computeKey()] = after == inside
		}
		if before != inconclusive && after != before && !fix.IsStale(now) {
			kind := lo.Ternary(after == inside, alertsetting.Arrival, alertsetting.Departure)
			events = append(events, event{kind: kind, update: update, geofence: fence})
		}
	}

	if next.IsInVehicle != s.IsInVehicle || next.IsBatteryLow != s.IsBatteryLow || !maps.Equal(next.IsInsideByGeofence, s.IsInsideByGeofence) {
		next.ChangedAt = fix.At
	}
	return next, events
}

func (s state) findTransition(fence geofence, update location.Update, isInVehicle bool, now time.Time) (before, after containment) {
	classifyPreviousFix := func() containment {
		if isAfterGap(update) {
			return inconclusive
		}
		return fence.classifyFix(update.Previous.Fix, s.IsInVehicle || update.Previous.IsFast())
	}
	if wasInside, isKnown := s.IsInsideByGeofence[fence.computeKey()]; isKnown {
		before = lo.Ternary(wasInside, inside, outside)
	} else {
		before = classifyPreviousFix()
	}

	fix := update.State.Fix
	after = fence.classifyFix(fix, isInVehicle)
	// A fix without a speed comes from Wi-Fi or cell towers. It can be far off despite a good
	// accuracy, so it causes an alert only if the fix before it agrees.
	needsConfirmation := fix.SpeedMps == nil && before != inconclusive && !fix.IsStale(now)
	if after == inconclusive || needsConfirmation && classifyPreviousFix() != after {
		return before, before
	}
	return before, after
}
