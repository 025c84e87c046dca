package auth

import (
	"bytes"
	"context"
	"errors"

	"github.com/google/uuid"

	"porchlight.app/server/internal/account"
	"porchlight.app/server/internal/apperror"
)

// The refusals of a password. ErrIncorrectPassword is not a 401, which would sign the app out.
var (
	ErrInvalidCredentials = apperror.New(apperror.Unauthenticated, "invalid_credentials", "That email and password don't match.")
	ErrIncorrectPassword  = apperror.New(apperror.Forbidden, "incorrect_password", "That isn't your current password.").WithField("currentPassword")
)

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
func (s *Service) LogIn(ctx context.Context, email, password, deviceName string) (result SignInResult, err error) {
	user, err := s.accounts.GetUserByEmail(ctx, email)
	if err != nil && !errors.Is(err, account.ErrUserNotFound) {
		return SignInResult{}, err
	}
	if !s.hasher.verifySecret(user.PasswordHash, password) {
		return SignInResult{}, ErrInvalidCredentials.WithDetail("email and password match no account")
	}
	err = s.runIfPasswordUnchanged(ctx, user, ErrInvalidCredentials, func(ctx context.Context) error {
		result, err = s.createSession(ctx, user, deviceName)
		return err
	})
	return result, err
}

// ChangePassword replaces the caller's password and revokes their other sessions.
func (s *Service) ChangePassword(ctx context.Context, caller Identity, currentPassword, newPassword string) error {
	user, err := s.confirmPassword(ctx, caller.UserID, currentPassword)
	if err != nil {
		return err
	}
	passwordHash, err := s.hashNewPassword(newPassword)
	if err != nil {
		return err
	}
	return s.runIfPasswordUnchanged(ctx, user, ErrIncorrectPassword, func(ctx context.Context) error {
		return s.replacePassword(ctx, caller.UserID, passwordHash, caller.SessionID)
	})
}

// DeleteAccount deletes userID with all their data and closes their sockets.
func (s *Service) DeleteAccount(ctx context.Context, userID uuid.UUID, currentPassword string) error {
	if _, err := s.confirmPassword(ctx, userID, currentPassword); err != nil {
		return err
	}
	return s.deleteUser(ctx, userID)
}

func (s *Service) deleteUser(ctx context.Context, userID uuid.UUID) error {
	return s.db.RunInTransaction(ctx, func(ctx context.Context) error {
		if err := s.revokeSessionsExcept(ctx, userID, uuid.Nil); err != nil {
			return err
		}
		return s.accounts.DeleteUser(ctx, userID)
	})
}

func (s *Service) confirmPassword(ctx context.Context, userID uuid.UUID, currentPassword string) (account.User, error) {
	user, err := s.accounts.GetUser(ctx, userID)
	if err == nil && !s.hasher.verifySecret(user.PasswordHash, currentPassword) {
		return account.User{}, ErrIncorrectPassword.WithDetail("currentPassword does not match the account")
	}
	return user, err
}

// bcrypt runs outside any lock. Without this check, a request that verified the old password during
// a reset would outlive the reset's revocation.
func (s *Service) runIfPasswordUnchanged(ctx context.Context, verified account.User, refusal *apperror.Error, operation func(context.Context) error) error {
	return s.db.RunInTransaction(ctx, func(ctx context.Context) error {
		current, err := s.accounts.LockUser(ctx, verified.ID)
		if err != nil {
			return err
		}
		if !bytes.Equal(current.PasswordHash, verified.PasswordHash) {
			return refusal.WithDetail("a concurrent request replaced the password")
		}
		return operation(ctx)
	})
}

func (s *Service) hashNewPassword(newPassword string) ([]byte, error) {
	passwordHash, err := s.hasher.hashSecret(newPassword)
	if refusal, ok := errors.AsType[*apperror.Error](err); ok {
		return nil, refusal.WithField("newPassword")
	}
	return passwordHash, err
}

// ctx must hold a transaction.
func (s *Service) replacePassword(ctx context.Context, userID uuid.UUID, passwordHash []byte, retainedSessionID uuid.UUID) error {
	if err := s.accounts.SetPasswordHash(ctx, userID, passwordHash); err != nil {
		return err
	}
	return s.revokeSessionsExcept(ctx, userID, retainedSessionID)
}
