package account

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"

	"porchlight.app/server/internal/apperror"
	"porchlight.app/server/internal/billing"
	"porchlight.app/server/internal/circle"
	"porchlight.app/server/internal/database"
	"porchlight.app/server/internal/filestore"
	"porchlight.app/server/internal/notification"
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

// Service creates, reads, updates and deletes users.
type Service struct {
	db            *database.DB
	store         Store
	files         *filestore.Store
	circles       *circle.Service
	billing       *billing.Service
	notifications *notification.Service
	clock         clockwork.Clock

	deletionListeners []DeletionListener
}

// DeletionListener runs in the transaction that deletes userID, before the deletion.
type DeletionListener func(ctx context.Context, userID uuid.UUID) error

// NewService returns a Service.
func NewService(
	db *database.DB,
	circles *circle.Service,
	billingService *billing.Service,
	notifications *notification.Service,
	files *filestore.Store,
	clock clockwork.Clock,
) *Service {
	return &Service{db: db, store: NewStore(db), files: files, circles: circles, billing: billingService, notifications: notifications, clock: clock}
}

// AddDeletionListener must be called before the first request.
func (s *Service) AddDeletionListener(listener DeletionListener) {
	s.deletionListeners = append(s.deletionListeners, listener)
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
		FamilyPlan:   plan.NoCirclePlan,
		CreatedAt:    s.clock.Now(),
	}
	return user, s.store.insertUser(ctx, user)
}

// GetUser returns the user or ErrUserNotFound.
func (s *Service) GetUser(ctx context.Context, userID uuid.UUID) (User, error) {
	return s.store.getUser(ctx, userID)
}

// LockUser is GetUser, and excludes changes to the user until the transaction in ctx ends.
func (s *Service) LockUser(ctx context.Context, userID uuid.UUID) (User, error) {
	return s.store.lockUser(ctx, userID)
}

// GetUserByEmail returns the user or ErrUserNotFound.
func (s *Service) GetUserByEmail(ctx context.Context, email string) (User, error) {
	return s.store.GetUserByEmail(ctx, email)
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

// DeleteHome clears userID's Home.
func (s *Service) DeleteHome(ctx context.Context, userID uuid.UUID) error {
	if err := s.store.updateColumns(ctx, userID, map[string]any{"home_lat": nil, "home_lng": nil}); err != nil {
		return err
	}
	return s.circles.PublishResync(ctx, userID)
}

// SetPasswordHash replaces userID's password.
func (s *Service) SetPasswordHash(ctx context.Context, userID uuid.UUID, passwordHash []byte) error {
	return s.store.updateColumns(ctx, userID, map[string]any{"password_hash": passwordHash})
}

// ConfirmEmail records that the holder of userID's credentials also reads its mailbox.
func (s *Service) ConfirmEmail(ctx context.Context, userID uuid.UUID) error {
	if err := s.store.updateColumns(ctx, userID, map[string]any{"is_email_confirmed": true}); err != nil {
		return err
	}
	return s.circles.PublishChange(ctx, "currentUser", userID)
}

// DeleteUser leaves userID's circle and deletes their row, from which every other row cascades.
// The subscription and the files are removed before the commit, so the user can retry a failure.
func (s *Service) DeleteUser(ctx context.Context, userID uuid.UUID) error {
	return s.db.RunInTransaction(ctx, func(ctx context.Context) error {
		// The provider goes first, because the locks that follow make the circle's SOS requests wait.
		if err := s.billing.CancelSubscription(ctx, userID); err != nil {
			return err
		}
		for _, listener := range s.deletionListeners {
			if err := listener(ctx, userID); err != nil {
				return err
			}
		}
		if err := s.circles.RemoveMember(ctx, userID, userID); err != nil && !errors.Is(err, circle.ErrNoCircle) {
			return err
		}
		if err := s.store.deleteUser(ctx, userID); err != nil {
			return err
		}
		if err := s.notifications.DeleteMentions(ctx, userID); err != nil {
			return err
		}
		return s.files.DeleteOwnerFiles(userID)
	})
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
