package sharing

import (
	"context"
	"log/slog"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"github.com/samber/lo"

	"porchlight.app/server/internal/batch"
	"porchlight.app/server/internal/circle"
	"porchlight.app/server/internal/database"
	"porchlight.app/server/internal/realtime"
)

const grantsResource = "grants"

// Service evaluates and changes who sees whom.
type Service struct {
	db      *database.DB
	store   store
	circles *circle.Service
	hub     *realtime.Hub
	clock   clockwork.Clock
	frames  frameLog
}

// NewService returns a Service.
func NewService(db *database.DB, circles *circle.Service, hub *realtime.Hub, clock clockwork.Clock, logger *slog.Logger) *Service {
	service := &Service{db: db, store: store{db: db}, circles: circles, hub: hub, clock: clock}
	service.frames.queue = batch.NewQueue(frameLogInterval, logger.With("queue", "access-log"), service.logFrames)
	return service
}

// CanViewLocation reports whether viewerID may receive subjectID's location now. The caller is
// expected to send it, so a true result is written to the access log.
func (s *Service) CanViewLocation(ctx context.Context, viewerID, subjectID uuid.UUID) (bool, error) {
	accesses, err := s.ListAccesses(ctx, []uuid.UUID{subjectID})
	if err != nil {
		return false, err
	}
	access, found := lo.Find(accesses, func(access Access) bool { return access.ViewerID == viewerID })
	if !found || !access.CanViewLocation() {
		return false, nil
	}
	err = s.logAccesses(ctx, []Access{access})
	return err == nil, err
}

// AuthorizeViewer returns viewerID's Access to each member of their circle, themselves included,
// in the order of joining. The visible ones are written to the access log.
func (s *Service) AuthorizeViewer(ctx context.Context, viewerID uuid.UUID) ([]Access, error) {
	accesses, err := s.store.listAccessesOfViewer(ctx, viewerID)
	if err != nil {
		return nil, err
	}
	if err := s.logAccesses(ctx, accesses); err != nil {
		return nil, err
	}
	return accesses, nil
}

// ListAccesses returns every Access to subjectIDs, their own included. It logs nothing.
func (s *Service) ListAccesses(ctx context.Context, subjectIDs []uuid.UUID) ([]Access, error) {
	return s.store.listAccessesToSubjects(ctx, subjectIDs)
}

// ListViewers returns, by subject, the other users who may see them now. It logs nothing: it
// serves to address notifications, whose delivery is authorized again and logged.
func (s *Service) ListViewers(ctx context.Context, subjectIDs []uuid.UUID) (map[uuid.UUID][]uuid.UUID, error) {
	accesses, err := s.ListAccesses(ctx, subjectIDs)
	if err != nil {
		return nil, err
	}
	viewerIDs := map[uuid.UUID][]uuid.UUID{}
	for _, access := range accesses {
		if access.isDisclosure() {
			viewerIDs[access.SubjectID] = append(viewerIDs[access.SubjectID], access.ViewerID)
		}
	}
	return viewerIDs, nil
}

// ListGrants returns the Access of each other member of subjectID's circle.
func (s *Service) ListGrants(ctx context.Context, subjectID uuid.UUID) ([]Access, error) {
	accesses, err := s.ListAccesses(ctx, []uuid.UUID{subjectID})
	return lo.Reject(accesses, func(access Access, _ int) bool { return access.isOwn() }), err
}

// SetGrant turns subjectID's grant to viewerID on or off. It needs no plan, so that consent can
// be given before a purchase and withdrawn after a downgrade.
func (s *Service) SetGrant(ctx context.Context, subjectID, viewerID uuid.UUID, isEnabled bool) error {
	grants, err := s.ListGrants(ctx, subjectID)
	if err != nil {
		return err
	}
	if !lo.ContainsBy(grants, func(access Access) bool { return access.ViewerID == viewerID }) {
		return circle.ErrNotMember.WithDetail("toUserId %s is not another member of the caller's circle", viewerID)
	}
	if isEnabled {
		err = s.store.insertViewers(ctx, grantsTable, subjectID, []uuid.UUID{viewerID})
	} else {
		err = s.store.deleteGrant(ctx, subjectID, viewerID)
	}
	if err != nil {
		return err
	}
	s.hub.PublishChange(ctx, grantsResource, subjectID)
	// Many screens show something derived from location, so the viewer refetches them all.
	s.hub.PublishResync(ctx, viewerID)
	return nil
}

// OpenOverride shows subjectID to those of viewerIDs who are in the same circle, regardless of
// pause, grant and plan. It replaces an open override.
func (s *Service) OpenOverride(ctx context.Context, subjectID uuid.UUID, viewerIDs []uuid.UUID) error {
	return s.db.RunInTransaction(ctx, func(ctx context.Context) error {
		if err := s.CloseOverride(ctx, subjectID); err != nil {
			return err
		}
		return s.store.insertViewers(ctx, overridesTable, subjectID, viewerIDs)
	})
}

// CloseOverride ends subjectID's override, if there is one.
func (s *Service) CloseOverride(ctx context.Context, subjectID uuid.UUID) error {
	if err := s.store.deleteOverrides(ctx, subjectID); err != nil {
		return err
	}
	return s.circles.PublishResync(ctx, subjectID)
}
