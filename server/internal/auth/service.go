// Package auth signs users in and verifies their session tokens.
package auth

import (
	"context"
	"errors"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"

	"porchlight.app/server/internal/account"
	"porchlight.app/server/internal/batch"
	"porchlight.app/server/internal/database"
	"porchlight.app/server/internal/mail"
	"porchlight.app/server/internal/realtime"
)

// ExpiryJobName is the scheduled job that runs DeleteExpiredCredentials.
const ExpiryJobName = "auth:expire"

// Identity is the caller of an authenticated request.
type Identity struct {
	UserID    uuid.UUID
	SessionID uuid.UUID
}

// SignInResult is a new session's token and its user.
type SignInResult struct {
	Token string
	User  account.User
}

// Dependencies are what Service needs.
type Dependencies struct {
	DB        *database.DB
	Accounts  *account.Service
	Hub       *realtime.Hub
	MailQueue *mail.Queue
	Hasher    Hasher
	JWTSecret string
	Clock     clockwork.Clock
}

// Service verifies passwords and one-time codes, and manages sessions.
type Service struct {
	db             *database.DB
	store          store
	accounts       *account.Service
	hub            *realtime.Hub
	mailQueue      *mail.Queue
	hasher         Hasher
	tokens         tokenCodec
	clock          clockwork.Clock
	sessionLookups *batch.Batcher[uuid.UUID, bool]
}

// NewService returns a Service.
func NewService(dependencies Dependencies) *Service {
	authStore := store{db: dependencies.DB}
	return &Service{
		db:             dependencies.DB,
		store:          authStore,
		accounts:       dependencies.Accounts,
		hub:            dependencies.Hub,
		mailQueue:      dependencies.MailQueue,
		hasher:         dependencies.Hasher,
		tokens:         newTokenCodec(dependencies.JWTSecret, dependencies.Clock),
		clock:          dependencies.Clock,
		sessionLookups: batch.New(authStore.checkSessionsExist),
	}
}

// DeleteExpiredCredentials deletes expired one-time codes, and sessions whose last token expired.
func (s *Service) DeleteExpiredCredentials(ctx context.Context) error {
	now := s.clock.Now()
	return errors.Join(s.store.deleteExpiredCodes(ctx, now), s.store.deleteSessionsRenewedBefore(ctx, now.Add(-tokenLifetime)))
}
