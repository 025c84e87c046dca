// Package plannedtrip stores the drives that a user intends to make, and compares departure times.
// A planned trip has no routes, since closures and crime data change before it starts.
package plannedtrip

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"

	"porchlight.app/server/internal/apperror"
	"porchlight.app/server/internal/database"
	"porchlight.app/server/internal/geo"
	"porchlight.app/server/internal/realtime"
	"porchlight.app/server/internal/routing"
)

const (
	// ExpiryJob is the name under which DeleteExpired is scheduled.
	ExpiryJob = "plannedtrip:delete-expired"

	resourceName    = "plannedTrips"
	maxTripsPerUser = 50
	retentionPeriod = 24 * time.Hour
	// A picked time has no seconds, and the phone's clock may be behind.
	pastTolerance = 2 * time.Minute
)

// The refusals of Service.
var (
	ErrDepartureOutOfRange = apperror.New(apperror.Invalid, "departure_out_of_range", "Choose a time between now and a year from now.").WithField("departAt")
	ErrTooManyTrips        = apperror.New(apperror.Conflict, "too_many_planned_trips", "You have 50 planned trips. Delete one first.")
)

// PlannedTrip is a row of planned_trips.
type PlannedTrip struct {
	UserID      uuid.UUID     `gorm:"primaryKey"`
	ID          uuid.UUID     `gorm:"primaryKey"`
	Origin      *geo.Waypoint `gorm:"serializer:json"` // Nil for wherever the user is.
	Destination geo.Waypoint  `gorm:"serializer:json"`
	DepartAt    time.Time
}

// Service reads and changes each user's own planned trips.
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

// ListTrips returns userID's trips by departure time.
func (s *Service) ListTrips(ctx context.Context, userID uuid.UUID) ([]PlannedTrip, error) {
	return s.store.listTrips(ctx, userID)
}

// SaveTrip creates or replaces trip. Repeating it changes nothing.
func (s *Service) SaveTrip(ctx context.Context, trip PlannedTrip) error {
	if err := s.checkDeparture(trip.DepartAt); err != nil {
		return err
	}
	return s.db.RunInTransaction(ctx, func(ctx context.Context) error {
		if err := s.db.LockUserScope(ctx, resourceName, trip.UserID); err != nil {
			return err
		}
		otherCount, err := s.store.countOtherTrips(ctx, trip)
		if err != nil {
			return err
		}
		if otherCount >= maxTripsPerUser {
			return ErrTooManyTrips.WithDetail("a user has %d planned trips at most", maxTripsPerUser)
		}
		s.hub.PublishChange(ctx, resourceName, trip.UserID)
		return s.store.saveTrip(ctx, trip)
	})
}

// DeleteTrip deletes a trip, if userID has it.
func (s *Service) DeleteTrip(ctx context.Context, userID, tripID uuid.UUID) error {
	if err := s.store.deleteTrip(ctx, userID, tripID); err != nil {
		return err
	}
	s.hub.PublishChange(ctx, resourceName, userID)
	return nil
}

// DeleteExpired removes the trips whose departure was more than retentionPeriod ago.
func (s *Service) DeleteExpired(ctx context.Context) error {
	return s.store.deleteDepartedBefore(ctx, s.clock.Now().Add(-retentionPeriod))
}

func (s *Service) checkDeparture(departAt time.Time) error {
	if s.clock.Since(departAt) > pastTolerance || departAt.After(s.clock.Now().AddDate(1, 0, 0)) {
		return ErrDepartureOutOfRange.WithDetail("departAt %s is in the past or over a year ahead", departAt.Format(time.RFC3339))
	}
	return nil
}
