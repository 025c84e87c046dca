package drive

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"github.com/samber/lo"

	"porchlight.app/server/internal/location"
)

const (
	pageSize       = 15
	windowDuration = 4 * 24 * time.Hour
	// Pings are read beyond both ends of a window, so a drive that crosses one appears once, whole.
	lookbehindDuration = 2 * location.StaleAge
	maxDriveDuration   = 12 * time.Hour
)

// Page is a part of a user's drives, newest first.
type Page struct {
	Drives     []Drive
	NextBefore *time.Time // Nil on the last page.
}

// Service lists drives. It does not authorize: they are for their own user alone.
type Service struct {
	Locations *location.Service
	Clock     clockwork.Clock
}

// ListDrives returns the newest of userID's drives that started before before, which may be nil.
func (s *Service) ListDrives(ctx context.Context, userID uuid.UUID, before *time.Time) (Page, error) {
	now := s.Clock.Now()
	var drives []Drive
	for end := lo.Earliest(lo.FromPtrOr(before, now), now); now.Sub(end) < location.RetentionPeriod; end = end.Add(-windowDuration) {
		windowDrives, err := s.listDrivesStartedBetween(ctx, userID, end.Add(-windowDuration), end)
		if err != nil {
			return Page{}, err
		}
		drives = append(drives, windowDrives...)
		if len(drives) > pageSize {
			return Page{Drives: drives[:pageSize], NextBefore: &drives[pageSize-1].StartedAt}, nil
		}
	}
	return Page{Drives: drives}, nil
}

func (s *Service) listDrivesStartedBetween(ctx context.Context, userID uuid.UUID, start, end time.Time) ([]Drive, error) {
	fixes, err := s.Locations.ListPings(ctx, userID, start.Add(-lookbehindDuration), end.Add(maxDriveDuration))
	drives := lo.Filter(detectDrives(fixes), func(drive Drive, _ int) bool {
		return !drive.StartedAt.Before(start) && drive.StartedAt.Before(end)
	})
	slices.Reverse(drives)
	return drives, err
}
