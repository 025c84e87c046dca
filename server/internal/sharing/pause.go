package sharing

import (
	"context"
	"time"

	"github.com/google/uuid"
)

// A fix up to this age says where the user is on resuming, not where they were during the pause.
const maxResumeFixAge = time.Minute

// SetPaused hides or shows userID for every viewer, and leaves the grants as they are.
func (s *Service) SetPaused(ctx context.Context, userID uuid.UUID, isPaused bool) error {
	return s.db.RunInTransaction(ctx, func(ctx context.Context) (err error) {
		if isPaused {
			err = s.store.savePrePauseFixTime(ctx, userID)
		} else {
			err = s.store.deleteFixOfPause(ctx, userID, s.clock.Now().Add(-maxResumeFixAge))
		}
		if err != nil {
			return err
		}
		if err := s.store.updatePaused(ctx, userID, isPaused); err != nil {
			return err
		}
		return s.circles.PublishResync(ctx, userID)
	})
}

func (s store) savePrePauseFixTime(ctx context.Context, userID uuid.UUID) error {
	return s.db.WithContext(ctx).Exec(`
		UPDATE users SET pre_pause_fix_at = (SELECT at FROM location_states WHERE user_id = users.id)
		WHERE id = ? AND NOT paused`, userID).Error
}

// A paused phone still uploads for an SOS or a check-in. deleteFixOfPause deletes such a latest
// fix from before cutoff, unless one of those is still open and needs it.
func (s store) deleteFixOfPause(ctx context.Context, userID uuid.UUID, cutoff time.Time) error {
	return s.db.WithContext(ctx).Exec(`
		DELETE FROM location_states USING users
		WHERE users.id = ? AND user_id = users.id AND paused AND at IS DISTINCT FROM pre_pause_fix_at AND at < ?
			AND NOT EXISTS (SELECT FROM sos_events WHERE sos_events.user_id = users.id AND ended_at IS NULL)
			AND NOT EXISTS (SELECT FROM check_ins WHERE check_ins.user_id = users.id AND state = 'pending')`,
		userID, cutoff).Error
}
