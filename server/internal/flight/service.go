package flight

import (
	"context"
	"errors"
	"log/slog"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"github.com/samber/lo"

	"porchlight.app/server/internal/apperror"
	"porchlight.app/server/internal/database"
	"porchlight.app/server/internal/leaveby"
	"porchlight.app/server/internal/location"
	"porchlight.app/server/internal/notification"
	"porchlight.app/server/internal/plan"
	"porchlight.app/server/internal/ratelimit"
	"porchlight.app/server/internal/realtime"
)

const (
	// ExpiryJob is the name under which DeleteExpired is scheduled.
	ExpiryJob = "flight:delete-expired"

	resourceName      = "flights"
	maxFlightsPerUser = 20
	retentionPeriod   = 3 * 24 * time.Hour
	// Shorter than the app's request timeout of 10 s.
	providerTimeout = 8 * time.Second
)

var lookupLimit = ratelimit.Limit{Name: "flight-lookup", MaxCount: 60, Window: time.Hour}

// The refusals of Service.
var (
	ErrNotConnected   = apperror.New(apperror.Unavailable, "flights_not_connected", "Flight tracking isn't connected on this Porchlight server.")
	ErrProviderFailed = apperror.New(apperror.Unavailable, "flight_provider_failed", "The flight service isn't answering. Try again in a few minutes.")
	ErrDateOutOfRange = apperror.New(apperror.Invalid, "flight_date_out_of_range", "Choose a date between yesterday and a year from now.").WithField("date")
	ErrTooManyFlights = apperror.New(apperror.Conflict, "too_many_flights", "You're following 20 flights. Remove one first.")
)

// Dependencies are the collaborators of Service.
type Dependencies struct {
	Provider      Provider // Nil if none is connected.
	DB            *database.DB
	Plans         *plan.Service
	Locations     *location.Service
	LeaveBy       leaveby.Estimator
	Notifications *notification.Service
	RateLimiter   *ratelimit.Limiter
	Hub           *realtime.Hub
	Clock         clockwork.Clock
	Logger        *slog.Logger
}

// Service tracks each user's own flights.
type Service struct {
	Dependencies
	store store
}

// NewService returns a Service.
func NewService(dependencies Dependencies) *Service {
	return &Service{Dependencies: dependencies, store: store{db: dependencies.DB}}
}

// IsConnected reports whether the server has a Provider.
func (s *Service) IsConnected() bool {
	return s.Provider != nil
}

// ListFlights returns userID's flights by arrival time, those past pickupPeriod last. It never calls the provider.
func (s *Service) ListFlights(ctx context.Context, userID uuid.UUID) ([]*Flight, error) {
	flights, err := s.store.listFlights(ctx, userID)
	if err != nil {
		return nil, err
	}
	fix, err := s.Locations.GetLatestFix(ctx, userID)
	if err != nil {
		return nil, err
	}
	now := s.Clock.Now()
	var current, past []*Flight
	for _, flight := range flights {
		flight.IsStale = flight.isRefreshOverdue(now)
		if now.Sub(flight.ArrivalAt) >= pickupPeriod {
			past = append(past, flight)
			continue
		}
		if flight.isInbound() {
			flight.LeaveBy = s.LeaveBy.ComputeEstimate(ctx, fix, flight.Destination.Point, flight.ArrivalAt)
		}
		current = append(current, flight)
	}
	return append(current, past...), nil
}

// AddFlight looks a flight up and tracks it for userID. Repeating it changes nothing.
func (s *Service) AddFlight(ctx context.Context, userID uuid.UUID, number string, date time.Time) error {
	now := s.Clock.Now()
	if date.Before(now.Add(-retentionPeriod)) || date.After(now.AddDate(1, 0, 0)) {
		return ErrDateOutOfRange.WithDetail("date %s is over %s in the past or over a year ahead", date.Format(time.DateOnly), retentionPeriod)
	}
	if err := s.RateLimiter.CountAttempt(ctx, lookupLimit.ForSubject(userID.String())); err != nil {
		return err
	}
	key := Key{Number: NormalizeNumber(number), Date: date}
	report, err := s.fetchReport(ctx, key)
	if err != nil {
		return err
	}
	flight := &Flight{ID: uuid.New(), UserID: userID, Key: key, AnnouncedArrivalAt: report.ArrivalAt}
	flight.setReport(report, now)
	return s.DB.RunInTransaction(ctx, func(ctx context.Context) error { return s.insertWithinLimit(ctx, flight) })
}

// DeleteFlight deletes a flight, if userID has it.
func (s *Service) DeleteFlight(ctx context.Context, userID, flightID uuid.UUID) error {
	if err := s.store.deleteFlight(ctx, userID, flightID); err != nil {
		return err
	}
	s.Hub.PublishChange(ctx, resourceName, userID)
	return nil
}

// DeleteExpired removes the flights that arrived more than retentionPeriod ago.
func (s *Service) DeleteExpired(ctx context.Context) error {
	return s.store.deleteArrivedBefore(ctx, s.Clock.Now().Add(-retentionPeriod))
}

func (s *Service) insertWithinLimit(ctx context.Context, flight *Flight) error {
	if err := s.DB.LockUserScope(ctx, resourceName, flight.UserID); err != nil {
		return err
	}
	flights, err := s.store.listFlights(ctx, flight.UserID)
	isTracked := slices.ContainsFunc(flights, func(other *Flight) bool { return other.Number == flight.Number && other.Date.Equal(flight.Date) })
	if err != nil || isTracked {
		return err
	}
	if len(flights) >= maxFlightsPerUser {
		return ErrTooManyFlights.WithDetail("a user has %d flights at most", maxFlightsPerUser)
	}
	s.Hub.PublishChange(ctx, resourceName, flight.UserID)
	return s.store.insertFlight(ctx, flight)
}

// fetchReport fails with ErrNotConnected, ErrUnknownFlight or ErrProviderFailed.
func (s *Service) fetchReport(ctx context.Context, key Key) (Report, error) {
	if !s.IsConnected() {
		return Report{}, ErrNotConnected.WithDetail("the server has no FlightProvider")
	}
	ctx, cancel := context.WithTimeout(ctx, providerTimeout)
	defer cancel()
	report, err := s.Provider.GetReport(ctx, key)
	if errors.Is(err, ErrUnknownFlight) {
		return Report{}, ErrUnknownFlight.WithDetail("the provider has no flight with number %s and date %s", key.Number, key.Date.Format(time.DateOnly))
	}
	if err == nil {
		err = report.validate()
	}
	if err != nil {
		s.Logger.WarnContext(ctx, "get flight report", "error", err)
		return Report{}, ErrProviderFailed.WithDetail("FlightProvider.GetReport failed")
	}
	return report, nil
}

// A user without the feature keeps their flights, but causes no provider call and gets no push.
func (s *Service) filterEntitled(ctx context.Context, flights []*Flight) ([]*Flight, error) {
	entitlements, err := s.Plans.GetEntitlements(ctx, listUserIDs(flights))
	return lo.Filter(flights, func(flight *Flight, _ int) bool { return entitlements[flight.UserID].HasFeature(plan.Flights) }), err
}

func listUserIDs(flights []*Flight) []uuid.UUID {
	return lo.Map(flights, func(flight *Flight, _ int) uuid.UUID { return flight.UserID })
}
