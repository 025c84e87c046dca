// Package auth signs users in and verifies their session tokens.
package auth

import (
	"context"
	"errors"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"

	"porchlight.app/server/internal/account"
	"porchlight.app/server/internal/apperror"
	"porchlight.app/server/internal/batch"
	"porchlight.app/server/internal/database"
)

// The refusals of Service.
var (
	ErrInvalidCredentials = apperror.New(apperror.Unauthenticated, "invalid_credentials", "That email and password don't match.")
	ErrInvalidSession     = apperror.New(apperror.Unauthenticated, "invalid_session", "Please sign in again.")
)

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

// Service creates and verifies sessions.
type Service struct {
	store          store
	accounts       *account.Service
	hasher         Hasher
	tokens         tokenCodec
	clock          clockwork.Clock
	sessionLookups *batch.Batcher[uuid.UUID, bool]
}

// NewService returns a Service that signs tokens with jwtSecret.
func NewService(db *database.DB, accounts *account.Service, hasher Hasher, jwtSecret string, clock clockwork.Clock) *Service {
	sessionStore := store{db: db}
	return &Service{
		store:          sessionStore,
		accounts:       accounts,
		hasher:         hasher,
		tokens:         newTokenCodec(jwtSecret, clock),
		clock:          clock,
		sessionLookups: batch.New(sessionStore.checkSessionsExist),
	}
}

// SignUp creates a user and their first session.
func (s *Service) SignUp(ctx context.Context, email, password, displayName, deviceName string) (SignInResult, error) {
	passwordHash, err := s.hasher.hashSecret(password)
	if err != nil {
		return SignInResult{}, err
	}
	user, err := s.accounts.CreateUser(ctx, email, displayName, passwordHash)
	if err != nil {
		return SignInResult{}, err
	}
	return s.createSession(ctx, user, deviceName)
}

// LogIn creates a session. An unknown email and a wrong password are indistinguishable.
func (s *Service) LogIn(ctx context.Context, email, password, deviceName string) (SignInResult, error) {
	user, err := s.accounts.GetUserByEmail(ctx, email)
	if err != nil && !errors.Is(err, account.ErrUserNotFound) {
		return SignInResult{}, err
	}
	if !s.hasher.verifySecret(user.PasswordHash, password) {
		return SignInResult{}, ErrInvalidCredentials.WithDetail("email and password match no account")
	}
	return s.createSession(ctx, user, deviceName)
}

// Authenticate verifies token against PostgreSQL, so a revocation applies to the next request.
func (s *Service) Authenticate(ctx context.Context, token string) (Identity, error) {
	identity, err := s.tokens.parse(token)
	if err != nil {
		return Identity{}, ErrInvalidSession.WithDetail("Authorization header: %v", err)
	}
	return identity, s.CheckSession(ctx, identity.SessionID)
}

// CheckSession returns ErrInvalidSession if sessionID has been revoked.
func (s *Service) CheckSession(ctx context.Context, sessionID uuid.UUID) error {
	exists, err := s.sessionLookups.Submit(ctx, sessionID)
	if err != nil {
		return err
	}
	if !exists {
		return ErrInvalidSession.WithDetail("session %s was revoked", sessionID)
	}
	return nil
}

func (s *Service) createSession(ctx context.Context, user account.User, deviceName string) (SignInResult, error) {
	session := Session{ID: uuid.New(), UserID: user.ID, DeviceName: deviceName, CreatedAt: s.clock.Now()}
	if err := s.store.insertSession(ctx, session); err != nil {
		return SignInResult{}, err
	}
	token, err := s.tokens.sign(Identity{UserID: user.ID, SessionID: session.ID})
	return SignInResult{Token: token, User: user}, err
}
