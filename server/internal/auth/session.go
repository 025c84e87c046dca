package auth

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"porchlight.app/server/internal/account"
	"porchlight.app/server/internal/apperror"
	"porchlight.app/server/internal/textutil"
)

const (
	// One more sign-in revokes the least recently renewed session.
	maxSessionsPerUser = 50
	sessionsResource   = "sessions"
)

// ErrInvalidSession means that a token is malformed, expired or revoked.
var ErrInvalidSession = apperror.New(apperror.Unauthenticated, "invalid_session", "Please sign in again.")

// Session is one signed-in device.
type Session struct {
	ID         uuid.UUID
	UserID     uuid.UUID
	DeviceName string
	CreatedAt  time.Time
	RenewedAt  time.Time // When its newest token was issued.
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

// CheckSessionsExist reports, for each of sessionIDs, whether it has not been revoked.
func (s *Service) CheckSessionsExist(ctx context.Context, sessionIDs []uuid.UUID) ([]bool, error) {
	return s.store.checkSessionsExist(ctx, sessionIDs)
}

// RenewToken issues another token for the caller's session. The previous token stays valid, so a
// lost response cannot sign the phone out.
func (s *Service) RenewToken(ctx context.Context, caller Identity) (string, error) {
	if err := s.store.updateRenewalTime(ctx, caller.SessionID, s.clock.Now()); err != nil {
		return "", err
	}
	return s.tokens.sign(caller)
}

// ListSessions returns userID's sessions, the most recently renewed first.
func (s *Service) ListSessions(ctx context.Context, userID uuid.UUID) ([]Session, error) {
	return s.store.listSessions(ctx, userID)
}

// RevokeSessions ends those of sessionIDs that belong to userID and closes their sockets.
func (s *Service) RevokeSessions(ctx context.Context, userID uuid.UUID, sessionIDs ...uuid.UUID) error {
	if len(sessionIDs) == 0 {
		return nil
	}
	if err := s.store.deleteSessions(ctx, userID, sessionIDs); err != nil {
		return err
	}
	s.hub.CloseSessions(ctx, userID, sessionIDs...)
	s.hub.PublishChange(ctx, sessionsResource, userID)
	return nil
}

func (s *Service) revokeSessionsExcept(ctx context.Context, userID, retainedSessionID uuid.UUID) error {
	sessionIDs, err := s.listSessionIDs(ctx, userID)
	if err != nil {
		return err
	}
	return s.RevokeSessions(ctx, userID, lo.Without(sessionIDs, retainedSessionID)...)
}

func (s *Service) listSessionIDs(ctx context.Context, userID uuid.UUID) ([]uuid.UUID, error) {
	sessions, err := s.store.listSessions(ctx, userID)
	return lo.Map(sessions, func(session Session, _ int) uuid.UUID { return session.ID }), err
}

func (s *Service) createSession(ctx context.Context, user account.User, deviceName string) (SignInResult, error) {
	sessionIDs, err := s.listSessionIDs(ctx, user.ID)
	if err != nil {
		return SignInResult{}, err
	}
	if err := s.RevokeSessions(ctx, user.ID, lo.Drop(sessionIDs, maxSessionsPerUser-1)...); err != nil {
		return SignInResult{}, err
	}
	now := s.clock.Now()
	session := Session{ID: uuid.New(), UserID: user.ID, DeviceName: textutil.CollapseSpaces(deviceName), CreatedAt: now, RenewedAt: now}
	if err := s.store.insertSession(ctx, session); err != nil {
		return SignInResult{}, err
	}
	s.hub.PublishChange(ctx, sessionsResource, user.ID)
	token, err := s.tokens.sign(Identity{UserID: user.ID, SessionID: session.ID})
	return SignInResult{Token: token, User: user}, err
}
