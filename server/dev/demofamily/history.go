package demofamily

import (
	"context"
	"fmt"
	"math/rand/v2"
	"slices"
	"time"

	"porchlight.app/server/internal/geo"
	"porchlight.app/server/internal/location"
	"porchlight.app/server/internal/routing"
)

const (
	// Any nine past days include the five weekdays that Insights needs.
	historyDayCount     = 9
	maxDepartureDelay   = 8 * time.Minute
	historyTripInterval = 10 * time.Second
	historyStayInterval = 10 * time.Minute
	// The gap makes the jump from the routine to the first live stop look like a loss of signal.
	historyEndGap = 20 * time.Minute
)

// recordHistory replays member's routine for each past day and ends at their first live stop.
func (f *Family) recordHistory(ctx context.Context, member *Member) error {
	now := f.app.Clock.Now().In(f.TimeZone)
	getTime := func(dayOffset, hour, minute int) time.Time {
		return time.Date(now.Year(), now.Month(), now.Day()+dayOffset, hour, minute, 0, 0, f.TimeZone)
	}
	random := rand.New(rand.NewPCG(1, 1))
	history := track{profile: member.profile, position: f.Landmarks[member.profile.home].Point, time: getTime(-historyDayCount, 0, 0)}
	for dayOffset := -historyDayCount; dayOffset <= 0; dayOffset++ {
		for _, trip := range member.profile.routine {
			delay := time.Duration(random.Int64N(int64(maxDepartureDelay)))
			history.appendStay(getTime(dayOffset, trip.hour, trip.minute).Add(delay), historyStayInterval)
			path, err := f.findPath(ctx, history.position, f.Landmarks[trip.destination].Point)
			if err != nil {
				return err
			}
			history.appendTrip(path, historyTripInterval)
		}
	}
	history.appendStay(now, historyStayInterval)
	history.pings = slices.DeleteFunc(history.pings, func(ping location.Ping) bool { return now.Sub(ping.At) < historyEndGap })

	history.position, history.time = f.Landmarks[member.profile.liveStops[0]].Point, now.Add(-maxCatchUpDuration)
	history.appendPing(0, unknownHeading)
	_, err := f.app.Locations.RecordPings(ctx, member.ID, history.pings)
	return err
}

// findPath returns the points of the Fastest route.
func (f *Family) findPath(ctx context.Context, origin, destination geo.Point) ([]geo.Point, error) {
	plan, err := f.app.Routes.PlanRoutes(ctx, routing.Request{Origin: origin, Destination: destination, IgnoresCrime: true})
	if err != nil {
		return nil, fmt.Errorf("plan a route between landmarks: %w", err)
	}
	return plan.Routes[0].Points, nil
}
