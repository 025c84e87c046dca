package insight

import (
	"cmp"
	"context"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"porchlight.app/server/internal/geo"
	"porchlight.app/server/internal/location"
	"porchlight.app/server/internal/placename"
	"porchlight.app/server/internal/risk"
	"porchlight.app/server/internal/timezone"
)

const (
	briefingHorizon = 24 * time.Hour
	// Added to the latest arrival of a routine, so a loose routine has a later threshold.
	lateMargin = 15 * time.Minute
	// After this long, the user is taken to have skipped the visit.
	maxLateDuration = time.Hour
	// A ping at the place this long before the usual time counts as an early arrival.
	maxEarlyDuration = 2 * time.Hour
	// A user who is further from a place is traveling, and its routine does not apply.
	maxRoutineDistanceM = 150_000
)

// Visit is one day's occurrence of a Routine.
type Visit struct {
	geo.Point
	UsualAt time.Time
	Name    string
	IsLate  bool
	Risk    risk.Report // At UsualAt, or now if that has passed.

	lateAt time.Time
}

func (p profile) getDay(at time.Time) (day, error) {
	zone, err := timezone.Load(p.TimeZone)
	if err != nil {
		return day{}, err
	}
	localDay, _ := splitTime(at, zone)
	return localDay, nil
}

// listVisits returns the visits of visitDay, earliest first, with only their points and times.
func (p profile) listVisits(visitDay day) (visits []Visit) {
	for _, place := range p.Places {
		for _, routine := range place.Routines {
			if slices.Contains(routine.Weekdays, visitDay.date.Weekday()) {
				visits = append(visits, Visit{
					Point:   place.Point,
					UsualAt: visitDay.getTime(routine.MedianMinute),
					lateAt:  visitDay.getTime(routine.LatestMinute).Add(lateMargin),
				})
			}
		}
	}
	slices.SortFunc(visits, func(a, b Visit) int { return a.UsualAt.Compare(b.UsualAt) })
	return visits
}

// assessVisits keeps those of visits that userID is still likely to make, and completes them.
func (s *Service) assessVisits(ctx context.Context, userID uuid.UUID, visits []Visit, resolveName placename.Resolver, now time.Time) ([]Visit, error) {
	visits = lo.Filter(visits, func(visit Visit, _ int) bool {
		return now.Sub(visit.lateAt) < maxLateDuration && visit.UsualAt.Sub(now) < briefingHorizon
	})
	if len(visits) == 0 {
		return nil, nil
	}
	fixes, err := s.Locations.ListPings(ctx, userID, lo.Earliest(visits[0].UsualAt, now).Add(-maxEarlyDuration), now)
	if err != nil {
		return nil, err
	}
	latestFix, hasFix := lo.Last(fixes)
	return lo.FilterMap(visits, func(visit Visit, _ int) (Visit, bool) {
		isTraveling := hasFix && geo.ComputeDistanceM(latestFix.Point, visit.Point) > maxRoutineDistanceM
		if isTraveling || visit.hasArrival(fixes) {
			return Visit{}, false
		}
		visit.Name = cmp.Or(resolveName(visit.Point), unnamedPlaceName)
		visit.IsLate = visit.isInLatePeriod(now) && hasFix && !latestFix.IsStale(now)
		visit.Risk = s.Risk.BuildReport(visit.Point, lo.Latest(visit.UsualAt, now), now)
		return visit, true
	}), nil
}

func (v Visit) isInLatePeriod(now time.Time) bool {
	return !now.Before(v.lateAt) && now.Sub(v.lateAt) < maxLateDuration
}

// A coarse fix that could be at the place counts, so that poor reception causes no prompt.
func (v Visit) hasArrival(fixes []location.Fix) bool {
	return slices.ContainsFunc(fixes, func(fix location.Fix) bool {
		return v.UsualAt.Sub(fix.At) <= maxEarlyDuration && geo.ComputeDistanceM(fix.Point, v.Point) <= stayRadiusM+fix.AccuracyM
	})
}
