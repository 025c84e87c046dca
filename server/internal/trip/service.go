package trip

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"

	"porchlight.app/server/internal/apperror"
	"porchlight.app/server/internal/database"
	"porchlight.app/server/internal/realtime"
	"porchlight.app/server/internal/routing"
	"porchlight.app/server/internal/textutil"
)

// ExpiryJob names the scheduled job that runs ExpireTrips.
const ExpiryJob = "trips:expire"

const (
	resourceName = "activeTrip"
	// The app replans every few minutes while it navigates, so a trip this old was abandoned.
	abandonedAge    = 12 * time.Hour
	retentionPeriod = 30 * 24 * time.Hour
	maxEndedCount   = 100
)

// The refusals of Service.
var (
	ErrNotFound = apperror.New(apperror.NotFound, "trip_not_found", "We couldn't find that trip.")
	ErrEnded    = apperror.New(apperror.Conflict, "trip_ended", "That trip has ended.")
)

// Service starts, replans and ends trips.
type Service struct {
	db     *database.DB
	store  store
	routes *routing.Service
	hub    *realtime.Hub
	clock  clockwork.Clock
}

// NewService returns a Service.
func NewService(db *database.DB, routes *routing.Service, hub *realtime.Hub, clock clockwork.Clock) *Service {
	return &Service{db: db, store: store{db: db}, routes: routes, hub: hub, clock: clock}
}

// StartTrip plans and stores trip, given its IDs and destination, and ends the user's other active
// trip. A trip that has already started is returned unchanged.
func (s *Service) StartTrip(ctx context.Context, trip Trip, departure Departure) (Trip, error) {
	trip.State, trip.StartedAt, trip.DestName = Active, s.clock.Now(), textutil.CollapseSpaces(trip.DestName)
	if err := s.planRoutes(ctx, &trip, departure); err != nil {
		return Trip{}, err
	}
	err := s.changeTrips(ctx, trip.UserID, func(ctx context.Context) error {
		if existing, err := s.store.getTrip(ctx, trip.UserID, trip.ID); !errors.Is(err, ErrNotFound) {
			trip = existing
			return err
		}
		if err := s.store.endTrips(ctx, "user_id = ?", trip.UserID); err != nil {
			return err
		}
		if err := s.store.deleteOldestEndedTrips(ctx, trip.UserID, maxEndedCount); err != nil {
			return err
		}
		return s.store.insertTrip(ctx, trip)
	})
	return trip, err
}

// FindActiveTrip returns nil if userID is not on a trip.
func (s *Service) FindActiveTrip(ctx context.Context, userID uuid.UUID) (trip *Trip, err error) {
	err = s.runLocked(ctx, userID, func(ctx context.Context) error {
		trip, err = s.store.findTrip(ctx, "user_id = ? AND state = ?", userID, Active)
		return err
	})
	return trip, err
}

// ReplanTrip replaces the routes of an active trip. If planning fails, the trip keeps its routes.
func (s *Service) ReplanTrip(ctx context.Context, userID, tripID uuid.UUID, departure Departure) (Trip, error) {
	trip, err := s.store.getTrip(ctx, userID, tripID)
	if err != nil {
		return Trip{}, err
	}
	if err := s.planRoutes(ctx, &trip, departure); err != nil {
		return Trip{}, err
	}
	return trip, s.changeTrips(ctx, userID, func(ctx context.Context) error { return s.store.replaceRoutes(ctx, trip) })
}

// EndTrip succeeds for any trip that is not active, since the phone retries it after a delay.
func (s *Service) EndTrip(ctx context.Context, userID, tripID uuid.UUID) error {
	return s.changeTrips(ctx, userID, func(ctx context.Context) error {
		return s.store.endTrips(ctx, "user_id = ? AND id = ?", userID, tripID)
	})
}

// ExpireTrips ends abandoned trips and deletes those past the retention period.
func (s *Service) ExpireTrips(ctx context.Context) error {
	if err := s.store.endTrips(ctx, "planned_at < ?", s.clock.Now().Add(-abandonedAge)); err != nil {
		return err
	}
	return s.store.deleteTripsStartedBefore(ctx, s.clock.Now().Add(-retentionPeriod))
}

func (s *Service) planRoutes(ctx context.Context, trip *Trip, departure Departure) error {
	plan, err := s.routes.PlanRoutes(ctx, routing.Request{
		Origin:           departure.Origin,
		Destination:      trip.Destination,
		HeadingDeg:       departure.HeadingDeg,
		IgnoresCrime:     trip.IgnoresCrime,
		AcceptedDetoursS: map[routing.Kind]int{departure.Kind: trip.getAcceptedDetourS(departure.Kind)},
	})
	if err != nil {
		return err
	}
	trip.Routes, trip.Sources, trip.PlannedAt = nil, plan.Sources, s.clock.Now()
	for _, planned := range plan.Routes {
		route := Route{ID: uuid.New(), TripID: trip.ID, Route: planned}
		if route.Kind == departure.Kind {
			trip.ActiveRouteID = route.ID
		}
		trip.Routes = append(trip.Routes, route)
	}
	return nil
}

func (s *Service) changeTrips(ctx context.Context, userID uuid.UUID, change func(ctx context.Context) error) error {
	return s.runLocked(ctx, userID, func(ctx context.Context) error {
		s.hub.PublishChange(ctx, resourceName, userID)
		return change(ctx)
	})
}

// runLocked serializes the operations on one user's trips, so that two starts leave one active
// trip and no read combines a trip with the routes of another plan.
func (s *Service) runLocked(ctx context.Context, userID uuid.UUID, operation func(ctx context.Context) error) error {
	return s.db.RunInTransaction(ctx, func(ctx context.Context) error {
		if err := s.store.lockTrips(ctx, userID); err != nil {
			return err
		}
		return operation(ctx)
	})
}
