package sharing

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"porchlight.app/server/internal/batch"
)

const (
	frameLogInterval = time.Second
	// In every time zone the date changes on a quarter hour of UTC.
	dateChangeGranularity = 15 * time.Minute
)

// frameLog collects the location frames that reached a socket on this replica. It remembers what
// it has written, so that a stream of frames costs one write per period.
type frameLog struct {
	queue       *batch.Queue[disclosure]
	periodStart time.Time
	isLogged    map[disclosure]bool
}

// RecordFrame queues an access log entry for a frame that reached viewerID. It never blocks.
func (s *Service) RecordFrame(subjectID, viewerID uuid.UUID) {
	if subjectID != viewerID {
		s.frames.queue.Add(disclosure{subjectID: subjectID, viewerID: viewerID})
	}
}

// RunFrameLog writes the entries of RecordFrame until ctx is canceled.
func (s *Service) RunFrameLog(ctx context.Context) error {
	s.frames.queue.Run(ctx)
	return nil
}

func (s *Service) logFrames(ctx context.Context, disclosures []disclosure) error {
	if periodStart := s.clock.Now().Truncate(dateChangeGranularity); !periodStart.Equal(s.frames.periodStart) {
		s.frames.periodStart, s.frames.isLogged = periodStart, map[disclosure]bool{}
	}
	disclosures = lo.Uniq(lo.Reject(disclosures, func(item disclosure, _ int) bool { return s.frames.isLogged[item] }))
	if err := s.logDisclosures(ctx, disclosures); err != nil {
		return err
	}
	for _, item := range disclosures {
		s.frames.isLogged[item] = true
	}
	return nil
}
