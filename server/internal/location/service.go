package location

import (
	"context"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"github.com/samber/lo"

	"porchlight.app/server/internal/batch"
	"porchlight.app/server/internal/database"
	"porchlight.app/server/internal/sharing"
)

const (
	// Above the 259,200 pings of 30 days at 10 s.
	maxListedPingCount = 300_000
	// One DELETE covers this many users, so that none holds its locks or a connection for long.
	retentionPageSize = 200
	// One batch is prepared while another waits for the disk. A user always has the same shard.
	uploadShardCount = 2
)

// Service records pings and reads locations. Only ListVisibleMembers and ListAudiences authorize:
// whoever shows another method's result to a second user must ask sharing.Service first.
type Service struct {
	store     store
	sharing   *sharing.Service
	clock     clockwork.Clock
	logger    *slog.Logger
	uploads   []*batch.Batcher[upload, error] // By shard.
	listeners []*batch.Queue[Update]
}

// NewService returns a Service.
func NewService(db *database.DB, sharingService *sharing.Service, clock clockwork.Clock, logger *slog.Logger) *Service {
	service := &Service{store: store{db: db}, sharing: sharingService, clock: clock, logger: logger}
	service.uploads = lo.Times(uploadShardCount, func(int) *batch.Batcher[upload, error] { return batch.New(service.commitUploads) })
	return service
}

// ListVisibleMembers returns every member of viewerID's circle, viewerID included, as viewerID may
// see them. It writes to the access log.
func (s *Service) ListVisibleMembers(ctx context.Context, viewerID uuid.UUID) ([]Member, error) {
	// Authorizing last means that no fix is newer than the consent under which it is shown.
	snapshots, err := s.store.listSnapshotsOfCircle(ctx, viewerID)
	if err != nil {
		return nil, err
	}
	accesses, err := s.sharing.AuthorizeViewer(ctx, viewerID)
	if err != nil {
		return nil, err
	}
	snapshotsByUser, now := indexByUser(snapshots), s.clock.Now()
	return lo.FilterMap(accesses, func(access sharing.Access, _ int) (Member, bool) {
		snapshot, found := snapshotsByUser[access.SubjectID]
		return snapshot.restrictTo(access, now), found
	}), nil
}

// GetLatestFix returns nil if userID has no fix. The fix may be stale.
func (s *Service) GetLatestFix(ctx context.Context, userID uuid.UUID) (*Fix, error) {
	snapshots, err := s.GetSnapshots(ctx, []uuid.UUID{userID})
	return snapshots[userID].GetFix(), err
}

// GetSnapshots returns the Snapshot of each of userIDs who exists.
func (s *Service) GetSnapshots(ctx context.Context, userIDs []uuid.UUID) (map[uuid.UUID]Snapshot, error) {
	snapshots, err := s.store.listSnapshotsOfUsers(ctx, userIDs)
	return indexByUser(snapshots), err
}

// ListSnapshots pages through all users in ID order. The first page follows uuid.Nil.
func (s *Service) ListSnapshots(ctx context.Context, afterUserID uuid.UUID, limit int) ([]Snapshot, error) {
	return s.store.listSnapshotPage(ctx, afterUserID, limit)
}

// ListPings returns userID's first maxListedPingCount fixes in [from, to], in time order.
func (s *Service) ListPings(ctx context.Context, userID uuid.UUID, from, to time.Time) ([]Fix, error) {
	return s.store.listPings(ctx, userID, from, to)
}

// DeleteExpiredPings removes every position older than RetentionPeriod, a latest one included.
func (s *Service) DeleteExpiredPings(ctx context.Context) error {
	cutoff := s.clock.Now().Add(-RetentionPeriod)
	for afterUserID := uuid.Nil; ; {
		userIDs, err := s.store.listUserIDs(ctx, afterUserID, retentionPageSize)
		if err != nil || len(userIDs) == 0 {
			return err
		}
		if err := s.store.deletePositionsBefore(ctx, userIDs, cutoff); err != nil {
			return err
		}
		afterUserID = userIDs[len(userIDs)-1]
	}
}

func indexByUser(snapshots []Snapshot) map[uuid.UUID]Snapshot {
	return lo.KeyBy(snapshots, func(snapshot Snapshot) uuid.UUID { return snapshot.UserID })
}
