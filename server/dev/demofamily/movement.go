package demofamily

import (
	"context"
	"errors"
	"sync/atomic"
	"time"

	"github.com/samber/lo"

	"porchlight.app/server/internal/account"
	"porchlight.app/server/internal/geo"
	"porchlight.app/server/internal/location"
)

const (
	// Shorter than a phone's intervals, so that the movement is easy to see.
	liveTripInterval = 3 * time.Second
	liveStayInterval = time.Minute
	// A trip starts this far in the past at most. After seeding, its member is then already driving.
	maxCatchUpDuration = location.DrivingStartDelay + 30*time.Second
	arrivalRadiusM     = 50
)

// movement is the live state of a Member. Only suspensionCount is shared between goroutines.
type movement struct {
	suspensionCount atomic.Int32
	stopIndex       int
	pendingPings    []location.Ping
	suspendedAt     time.Time
}

// SuspendMovement leaves the member's position to a simulated phone until resume is called.
func (m *Member) SuspendMovement() (resume func()) {
	m.movement.suspensionCount.Add(1)
	return func() { m.movement.suspensionCount.Add(-1) }
}

// RunMovement calls MoveMembers periodically until ctx is canceled.
func (f *Family) RunMovement(ctx context.Context) {
	ticker := f.app.Clock.NewTicker(liveTripInterval)
	defer ticker.Stop()
	for {
		select {
		case <-ctx.Done():
			return
		case <-ticker.Chan():
			f.MoveMembers(ctx)
		}
	}
}

// MoveMembers records the pings that are due. It must not run concurrently with itself.
func (f *Family) MoveMembers(ctx context.Context) {
	for _, member := range f.Members {
		if err := f.moveMember(ctx, member, f.app.Clock.Now()); err != nil && ctx.Err() == nil {
			f.app.Logger.Warn("move demo member", "name", member.Name, "error", err)
		}
	}
}

func (f *Family) moveMember(ctx context.Context, member *Member, now time.Time) error {
	state := &member.movement
	user, err := f.app.Accounts.GetUser(ctx, member.ID)
	if errors.Is(err, account.ErrUserNotFound) {
		return nil // The account was deleted in the app. The next start recreates it.
	}
	if err != nil {
		return err
	}
	// A phone fetches each incoming SOS, which tells its sender that it has arrived.
	if state.suspensionCount.Load() == 0 {
		if _, err := f.app.SOS.ListOpenEvents(ctx, member.ID); err != nil {
			return err
		}
	}
	// A paused phone uploads nothing.
	if user.Paused || state.suspensionCount.Load() > 0 {
		state.pendingPings, state.suspendedAt = nil, now
		return nil
	}
	if len(state.pendingPings) == 0 {
		if state.pendingPings, err = f.planNextStop(ctx, member, now); err != nil {
			return err
		}
	}
	duePings, laterPings := lo.FilterReject(state.pendingPings, func(ping location.Ping, _ int) bool { return !ping.At.After(now) })
	state.pendingPings = laterPings
	_, err = f.app.Locations.RecordPings(ctx, member.ID, duePings)
	return err
}

// planNextStop returns the pings of the trip to member's next live stop and of the stay there.
func (f *Family) planNextStop(ctx context.Context, member *Member, now time.Time) ([]location.Ping, error) {
	state := &member.movement
	state.stopIndex = (state.stopIndex + 1) % len(member.profile.liveStops)
	destination := f.Landmarks[member.profile.liveStops[state.stopIndex]].Point

	latestFix, err := f.app.Locations.GetLatestFix(ctx, member.ID)
	if err != nil {
		return nil, err
	}
	origin := lo.FromPtrOr(latestFix, location.Fix{Point: destination})
	leg := track{profile: member.profile, position: origin.Point, time: lo.Latest(origin.At, state.suspendedAt, now.Add(-maxCatchUpDuration))}
	if geo.ComputeDistanceM(origin.Point, destination) > arrivalRadiusM {
		path, err := f.findPath(ctx, origin.Point, destination)
		if err != nil {
			return nil, err
		}
		leg.appendTrip(path, liveTripInterval)
	}
	leg.appendStay(leg.time.Add(member.profile.stopDuration), liveStayInterval)
	return leg.pings, nil
}
