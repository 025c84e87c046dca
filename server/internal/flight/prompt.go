package flight

import (
	"context"
	"time"

	"porchlight.app/server/internal/leaveby"
	"porchlight.app/server/internal/location"
)

const (
	// PromptJob is the name under which SendPrompts is scheduled.
	PromptJob = "flight:send-prompts"

	// promptHorizon bounds the drive that gets its prompt on time.
	promptHorizon = 6 * time.Hour
	// pickupPeriod is how long past its arrival time a flight's passenger may still be waiting.
	pickupPeriod = time.Hour
	// reminderLeadTime replaces the drive for a user without a leave-by time.
	reminderLeadTime = time.Hour
	// After a delay this long, a user who was told to leave is assumed to have stayed or returned.
	minRepromptDelay = 30 * time.Minute
)

// SendPrompts sends one push per flight at its leave-by time. It stores no estimate, so it follows
// every delay and every movement of the user.
func (s *Service) SendPrompts(ctx context.Context) error {
	now := s.Clock.Now()
	flights, err := s.store.listUnpromptedFlights(ctx, now, now.Add(promptHorizon))
	if err != nil {
		return err
	}
	if flights, err = s.filterEntitled(ctx, flights); err != nil {
		return err
	}
	snapshots, err := s.Locations.GetSnapshots(ctx, listUserIDs(flights))
	if err != nil {
		return err
	}
	for _, flight := range flights {
		if err := s.promptIfDue(ctx, flight, snapshots[flight.UserID].GetFix(), now); err != nil {
			return err
		}
	}
	return nil
}

func (s *Service) promptIfDue(ctx context.Context, flight *Flight, fix *location.Fix, now time.Time) error {
	isLandingSoon := flight.ArrivalAt.Sub(now) <= reminderLeadTime
	if !isLandingSoon && (fix == nil || !s.LeaveBy.CanBeDue(fix.Point, flight.Destination.Point, flight.ArrivalAt)) {
		return nil
	}
	estimate := s.LeaveBy.ComputeEstimate(ctx, fix, flight.Destination.Point, flight.ArrivalAt)
	isDriveUnknown := estimate.Status == leaveby.NoLocation || estimate.Status == leaveby.NoRoute
	isReminderDue := isDriveUnknown && isLandingSoon
	if !estimate.IsDue(now) && !isReminderDue {
		return nil
	}
	return s.DB.RunInTransaction(ctx, func(ctx context.Context) error {
		if isClaimed, err := s.store.claimPrompt(ctx, flight); err != nil || !isClaimed {
			return err
		}
		return s.Notifications.Notify(ctx, flight.buildPrompt(estimate, now))
	})
}
