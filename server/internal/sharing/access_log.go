package sharing

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"porchlight.app/server/internal/timezone"
)

const accessLogRetentionDays = 30

// LogEntry records that a viewer received the subject's location on a day.
type LogEntry struct {
	ViewerID    uuid.UUID
	DisplayName string
	Date        time.Time // Midnight UTC of the date in the subject's time zone.
}

type disclosure struct {
	subjectID uuid.UUID
	viewerID  uuid.UUID
}

// ListAccessLog returns who received subjectID's location, newest day first.
func (s *Service) ListAccessLog(ctx context.Context, subjectID uuid.UUID) ([]LogEntry, error) {
	s.frames.queue.Flush(context.WithoutCancel(ctx))
	return s.store.listLogEntries(ctx, subjectID)
}

// DeleteExpiredLogEntries applies the retention period.
func (s *Service) DeleteExpiredLogEntries(ctx context.Context) error {
	return s.store.deleteLogEntriesBefore(ctx, s.clock.Now().UTC().AddDate(0, 0, -accessLogRetentionDays))
}

func (s *Service) logAccesses(ctx context.Context, accesses []Access) error {
	return s.logDisclosures(ctx, lo.FilterMap(accesses, func(access Access, _ int) (disclosure, bool) {
		return disclosure{subjectID: access.SubjectID, viewerID: access.ViewerID}, access.isDisclosure()
	}))
}

// The dates are computed here because PostgreSQL may not know a zone name that Go accepted.
func (s *Service) logDisclosures(ctx context.Context, disclosures []disclosure) error {
	if len(disclosures) == 0 {
		return nil
	}
	subjectIDs := lo.Map(disclosures, func(item disclosure, _ int) uuid.UUID { return item.subjectID })
	viewerIDs := lo.Map(disclosures, func(item disclosure, _ int) uuid.UUID { return item.viewerID })
	zoneNames, err := s.store.getTimeZones(ctx, subjectIDs)
	if err != nil {
		return err
	}
	dates := make([]string, len(subjectIDs))
	for index, subjectID := range subjectIDs {
		zone, err := timezone.Load(lo.ValueOr(zoneNames, subjectID, time.UTC.String()))
		if err != nil {
			return err
		}
		dates[index] = s.clock.Now().In(zone).Format(time.DateOnly)
	}
	return s.store.insertLogEntries(ctx, subjectIDs, viewerIDs, dates)
}
