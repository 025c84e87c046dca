package account

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"

	"porchlight.app/server/internal/apperror"
	"porchlight.app/server/internal/circle"
	"porchlight.app/server/internal/database"
	"porchlight.app/server/internal/plan"
	"porchlight.app/server/internal/textutil"
	"porchlight.app/server/internal/timezone"
)

// The refusals of Service.
var (
	ErrEmailTaken     = apperror.New(apperror.Conflict, "email_taken", "That email already has an account. Sign in instead.").WithField("email")
	ErrUserNotFound   = apperror.New(apperror.NotFound, "user_not_found", "We couldn't find that account.")
	ErrIncompleteHome = apperror.New(apperror.Invalid, "incomplete_home", "Choose Home on the map.")
)

// Service creates, reads and updates users.
type Service struct {
	store   store
	circles *circle.Service
	clock   clockwork.Clock
}

// NewService returns a Service.
func NewService(db *database.DB, circles *circle.Service, clock clockwork.Clock) *Service {
	return &Service{store: store{db: db}, circles: circles, clock: clock}
}

// CreateUser adds a user on the free tier.
func (s *Service) CreateUser(ctx context.Context, email, displayName string, passwordHash []byte) (User, error) {
	user := User{
		ID:           uuid.New(),
		Email:        NormalizeEmail(email),
		PasswordHash: passwordHash,
		DisplayName:  textutil.CollapseSpaces(displayName),
		HomeRadiusM:  defaultHomeRadiusM,
		TimeZone:     time.UTC.String(),
		Tier:         plan.Free,
		CreatedAt:    s.clock.Now(),
	}
	return user, s.store.insertUser(ctx, user)
}

// GetUser returns the user or ErrUserNotFound.
func (s *Service) GetUser(ctx context.Context, userID uuid.UUID) (User, error) {
	return s.store.getUser(ctx, userID)
}

// GetUserByEmail returns the user or ErrUserNotFound.
func (s *Service) GetUserByEmail(ctx context.Context, email string) (User, error) {
	return s.store.getUserByEmail(ctx, NormalizeEmail(email))
}

// UpdateProfile applies update and returns the result.
func (s *Service) UpdateProfile(ctx context.Context, userID uuid.UUID, update ProfileUpdate) (User, error) {
	if err := validateProfileUpdate(update); err != nil {
		return User{}, err
	}
	if update.DisplayName != nil {
		update.DisplayName = new(textutil.CollapseSpaces(*update.DisplayName))
	}
	if update.Phone != nil {
		update.Phone = new(textutil.CollapseSpaces(*update.Phone))
	}
	if err := s.store.updateProfile(ctx, userID, update); err != nil {
		return User{}, err
	}
	if err := s.circles.PublishResync(ctx, userID); err != nil {
		return User{}, err
	}
	return s.GetUser(ctx, userID)
}

func validateProfileUpdate(update ProfileUpdate) error {
	if (update.HomeLat == nil) != (update.HomeLng == nil) {
		return ErrIncompleteHome.WithDetail("homeLat and homeLng must be sent together")
	}
	if update.TimeZone != nil {
		_, err := timezone.Load(*update.TimeZone)
		return err
	}
	return nil
}
