package car

import (
	"cmp"
	"context"
	"errors"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"github.com/samber/lo"

	"porchlight.app/server/internal/apperror"
	"porchlight.app/server/internal/database"
	"porchlight.app/server/internal/geo"
	"porchlight.app/server/internal/ratelimit"
	"porchlight.app/server/internal/realtime"
	"porchlight.app/server/internal/textutil"
)

const (
	resourceName  = "car"
	maxNameLength = 50
	stateCacheTTL = 30 * time.Second
	// Shorter than the app's request timeout of 10 s.
	providerTimeout = 8 * time.Second
)

var (
	linkLimit        = ratelimit.Limit{Name: "car-link", MaxCount: 10, Window: time.Hour}
	destinationLimit = ratelimit.Limit{Name: "car-destination", MaxCount: 30, Window: time.Hour}
)

// The refusals of Service.
var (
	ErrNotConnected   = apperror.New(apperror.Unavailable, "car_not_connected", "Cars aren't connected on this Porchlight server.")
	ErrProviderFailed = apperror.New(apperror.Unavailable, "car_provider_failed", "We can't reach your car. Try again in a few minutes.")
	ErrAlreadyLinked  = apperror.New(apperror.Conflict, "car_already_linked", "You already have a car. Unlink it first.")
	ErrNotLinked      = apperror.New(apperror.Conflict, "car_not_linked", "Your car isn't linked. Link it under Integrations.")
)

// Car is a row of cars.
type Car struct {
	UserID      uuid.UUID `gorm:"primaryKey"`
	LinkID      string
	Name        string
	State       *State `gorm:"serializer:json"` // Nil until the provider first answers.
	RefreshedAt *time.Time
	IsStale     bool `gorm:"-"` // The provider has just failed to refresh State.
}

// Dependencies are the collaborators of Service.
type Dependencies struct {
	Provider    Provider // Nil if none is connected.
	DB          *database.DB
	RateLimiter *ratelimit.Limiter
	Hub         *realtime.Hub
	Clock       clockwork.Clock
	Logger      *slog.Logger
}

// Service calls the provider only on a user's request, so it builds no history of a car's positions.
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

// FindCar returns userID's car with its current or last known state, or nil without a link.
func (s *Service) FindCar(ctx context.Context, userID uuid.UUID) (*Car, error) {
	car, err := s.store.findCar(ctx, userID)
	if err != nil || car == nil || s.Clock.Since(lo.FromPtr(car.RefreshedAt)) < stateCacheTTL {
		return car, err
	}
	var state State
	err = s.callProvider(ctx, "GetState", func(ctx context.Context) (err error) {
		state, err = s.Provider.GetState(ctx, car.LinkID)
		return err
	})
	if errors.Is(err, ErrNotLinked) {
		return nil, s.deleteCar(ctx, car)
	}
	if car.IsStale = err != nil; car.IsStale {
		return car, nil
	}
	// Whoever is driving has not consented to being followed.
	if state.IsMoving {
		state.ParkedPosition = nil
	}
	car.State, car.RefreshedAt = &state, new(s.Clock.Now())
	return car, s.store.updateState(ctx, car)
}

// LinkCar makes the car that pairingCode identifies userID's car.
func (s *Service) LinkCar(ctx context.Context, userID uuid.UUID, pairingCode string) error {
	// A pairing code may be single-use, so every other check precedes the provider's.
	car, err := s.store.findCar(ctx, userID)
	if err != nil {
		return err
	}
	if car != nil {
		return ErrAlreadyLinked.WithDetail("the caller has 1 car; the maximum is 1")
	}
	if err := s.RateLimiter.CountAttempt(ctx, linkLimit.ForSubject(userID.String())); err != nil {
		return err
	}
	var link Link
	err = s.callProvider(ctx, "LinkCar", func(ctx context.Context) (err error) {
		link, err = s.Provider.LinkCar(ctx, textutil.NormalizePairingCode(pairingCode))
		return err
	})
	if err != nil {
		return err
	}
	name := cmp.Or(lo.Substring(textutil.CollapseSpaces(link.CarName), 0, maxNameLength), "Your car")
	if err := s.store.insertCar(ctx, &Car{UserID: userID, LinkID: link.ID, Name: name}); err != nil {
		return err
	}
	s.Hub.PublishChange(ctx, resourceName, userID)
	return nil
}

// UnlinkCar deletes userID's car. It succeeds without the provider too.
func (s *Service) UnlinkCar(ctx context.Context, userID uuid.UUID) error {
	car, err := s.store.findCar(ctx, userID)
	if err != nil || car == nil {
		return err
	}
	if err := s.deleteCar(ctx, car); err != nil {
		return err
	}
	// callProvider logs a failure, and the link is unusable without its deleted ID.
	database.RunAfterCommit(ctx, func(ctx context.Context) {
		_ = s.callProvider(ctx, "UnlinkCar", func(ctx context.Context) error { return s.Provider.UnlinkCar(ctx, car.LinkID) })
	})
	return nil
}

// SendDestination sends destination to the navigation system of userID's car.
func (s *Service) SendDestination(ctx context.Context, userID uuid.UUID, destination geo.Waypoint) error {
	car, err := s.store.findCar(ctx, userID)
	if err != nil {
		return err
	}
	if car == nil {
		return ErrNotLinked.WithDetail("the caller has no car")
	}
	if err := s.RateLimiter.CountAttempt(ctx, destinationLimit.ForSubject(userID.String())); err != nil {
		return err
	}
	return s.callProvider(ctx, "SendDestination", func(ctx context.Context) error {
		return s.Provider.SendDestination(ctx, car.LinkID, destination)
	})
}

func (s *Service) deleteCar(ctx context.Context, car *Car) error {
	if err := s.store.deleteCar(ctx, car); err != nil {
		return err
	}
	s.Hub.PublishChange(ctx, resourceName, car.UserID)
	return nil
}

// callProvider runs call with providerTimeout and converts each failure into a refusal.
func (s *Service) callProvider(ctx context.Context, methodName string, call func(ctx context.Context) error) error {
	if !s.IsConnected() {
		return ErrNotConnected.WithDetail("the server has no CarProvider")
	}
	ctx, cancel := context.WithTimeout(ctx, providerTimeout)
	defer cancel()
	switch err := call(ctx); {
	case err == nil || errors.Is(err, ErrUnknownPairingCode):
		return err
	case errors.Is(err, ErrLinkRevoked):
		return ErrNotLinked.WithDetail("CarProvider.%s reports a revoked link", methodName)
	default:
		s.Logger.WarnContext(ctx, "call car provider", "method", methodName, "error", err)
		return ErrProviderFailed.WithDetail("CarProvider.%s failed", methodName)
	}
}
