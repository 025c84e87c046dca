package doorbell

import (
	"cmp"
	"context"
	"errors"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"github.com/samber/lo"

	"porchlight.app/server/internal/alertsetting"
	"porchlight.app/server/internal/apperror"
	"porchlight.app/server/internal/circle"
	"porchlight.app/server/internal/database"
	"porchlight.app/server/internal/location"
	"porchlight.app/server/internal/notification"
	"porchlight.app/server/internal/ratelimit"
	"porchlight.app/server/internal/realtime"
	"porchlight.app/server/internal/routing"
	"porchlight.app/server/internal/sharing"
	"porchlight.app/server/internal/textutil"
)

const (
	doorbellResource = "doorbell"
	maxNameLength    = 50
	// Shorter than the app's request timeout of 10 s.
	providerTimeout = 8 * time.Second
)

var linkLimit = ratelimit.Limit{Name: "doorbell-link", MaxCount: 10, Window: time.Hour}

// The refusals of Service.
var (
	ErrNotConnected   = apperror.New(apperror.Unavailable, "doorbell_not_connected", "Doorbells aren't connected on this Porchlight server.")
	ErrProviderFailed = apperror.New(apperror.Unavailable, "doorbell_provider_failed", "The doorbell service isn't answering. Try again in a few minutes.")
	ErrHomeRequired   = apperror.New(apperror.Conflict, "home_required", "Set your Home first, so that we know where the doorbell is.")
	ErrAlreadyLinked  = apperror.New(apperror.Conflict, "doorbell_already_linked", "You already have a doorbell. Unlink it first.")
	ErrDeviceInUse    = apperror.New(apperror.Conflict, "doorbell_in_use", "Someone else has linked that doorbell. Ask them to unlink it first.").WithField("pairingCode")
	ErrUnverifiedRing = apperror.New(apperror.Unauthenticated, "unverified_ring", "That ring couldn't be verified.")
	ErrMalformedRing  = apperror.New(apperror.Invalid, "malformed_ring", "That ring is incomplete.")
)

// Doorbell is a linked Device. Its position is its owner's Home.
type Doorbell struct {
	OwnerID  uuid.UUID
	DeviceID string
	Name     string
	LinkedAt time.Time
}

// Dependencies are the collaborators of Service.
type Dependencies struct {
	Provider      Provider // Nil if none is connected.
	DB            *database.DB
	Circles       *circle.Service
	Locations     *location.Service
	Sharing       *sharing.Service
	Routes        *routing.Service
	Settings      *alertsetting.Service
	Notifications *notification.Service
	RateLimiter   *ratelimit.Limiter
	Hub           *realtime.Hub
	Clock         clockwork.Clock
	Logger        *slog.Logger
}

// Service links doorbells and records their rings.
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

// ListDoorbells returns the doorbells of userID and of their circle, oldest first.
func (s *Service) ListDoorbells(ctx context.Context, userID uuid.UUID) ([]Doorbell, error) {
	memberIDs, err := s.Circles.ListMemberIDs(ctx, userID)
	if err != nil {
		return nil, err
	}
	return s.store.listDoorbells(ctx, memberIDs...)
}

// LinkDoorbell makes the device that pairingCode identifies ownerID's doorbell.
func (s *Service) LinkDoorbell(ctx context.Context, ownerID uuid.UUID, pairingCode string) error {
	// A pairing code may be single-use, so every other check precedes the provider's.
	if err := s.checkCanLink(ctx, ownerID); err != nil {
		return err
	}
	providerContext, cancel := context.WithTimeout(ctx, providerTimeout)
	defer cancel()
	device, err := s.Provider.LinkDevice(providerContext, textutil.NormalizePairingCode(pairingCode))
	if errors.Is(err, ErrUnknownPairingCode) {
		return err
	}
	if err != nil {
		s.Logger.WarnContext(ctx, "link doorbell", "error", err)
		return ErrProviderFailed.WithDetail("DoorbellProvider.LinkDevice failed")
	}
	err = s.store.insertDoorbell(ctx, Doorbell{
		OwnerID:  ownerID,
		DeviceID: device.ID,
		Name:     cmp.Or(lo.Substring(textutil.CollapseSpaces(device.Name), 0, maxNameLength), "Doorbell"),
		LinkedAt: s.Clock.Now(),
	})
	if err != nil {
		return err
	}
	return s.Circles.PublishChange(ctx, doorbellResource, ownerID)
}

// UnlinkDoorbell deletes ownerID's doorbell with its rings. It succeeds without the provider too,
// since the rings of an unknown device are ignored.
func (s *Service) UnlinkDoorbell(ctx context.Context, ownerID uuid.UUID) error {
	deviceID, err := s.store.deleteDoorbell(ctx, ownerID)
	if err != nil || deviceID == "" {
		return err
	}
	if s.IsConnected() {
		database.RunAfterCommit(ctx, func(ctx context.Context) { s.unlinkDevice(ctx, deviceID) })
	}
	return s.Circles.PublishChange(ctx, doorbellResource, ownerID)
}

func (s *Service) unlinkDevice(ctx context.Context, deviceID string) {
	ctx, cancel := context.WithTimeout(ctx, providerTimeout)
	defer cancel()
	if err := s.Provider.UnlinkDevice(ctx, deviceID); err != nil {
		s.Logger.WarnContext(ctx, "unlink doorbell", "error", err)
	}
}

func (s *Service) checkCanLink(ctx context.Context, ownerID uuid.UUID) error {
	if !s.IsConnected() {
		return ErrNotConnected.WithDetail("the server has no DoorbellProvider")
	}
	snapshots, err := s.Locations.GetSnapshots(ctx, []uuid.UUID{ownerID})
	if err != nil {
		return err
	}
	if snapshots[ownerID].Home == nil {
		return ErrHomeRequired.WithDetail("the caller's homeLat and homeLng are null")
	}
	doorbells, err := s.store.listDoorbells(ctx, ownerID)
	if err != nil {
		return err
	}
	if len(doorbells) > 0 {
		return ErrAlreadyLinked.WithDetail("the caller has 1 doorbell; the maximum is 1")
	}
	return s.RateLimiter.CountAttempt(ctx, linkLimit.ForSubject(ownerID.String()))
}
