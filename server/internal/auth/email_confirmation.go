package auth

import (
	"context"
	"errors"
	"time"

	"porchlight.app/server/internal/account"
	"porchlight.app/server/internal/apperror"
)

// The refusals of this file's operations. ErrIncorrectCode is not a 401, which would sign the app out.
var (
	ErrIncorrectCode  = apperror.New(apperror.Forbidden, "incorrect_code", ErrInvalidCode.Message).WithField("code")
	ErrEmailConfirmed = apperror.New(apperror.Conflict, "email_confirmed", "This account's email is confirmed. Sign in to delete it.")
)

// UnconfirmedAccount is what the owner of a mailbox needs to decide whether its account is theirs.
type UnconfirmedAccount struct {
	DisplayName string
	CreatedAt   time.Time
	// RecipientNames are the viewers with a grant and the SOS contacts.
	RecipientNames []string
}

// ConfirmEmail consumes a code that was mailed to caller, who thus holds both a session and the
// mailbox, so nothing is revoked.
func (s *Service) ConfirmEmail(ctx context.Context, caller account.User, code string) error {
	if caller.IsEmailConfirmed {
		return nil
	}
	err := s.redeemCode(ctx, caller.Email, code, func(ctx context.Context, user account.User) error {
		return s.accounts.ConfirmEmail(ctx, user.ID)
	})
	if errors.Is(err, ErrInvalidCode) {
		return ErrIncorrectCode.WithDetail("code matches no pending one-time code of the caller")
	}
	return err
}

// FindUnconfirmedAccount verifies code without consuming it. It returns nil for a confirmed email.
func (s *Service) FindUnconfirmedAccount(ctx context.Context, email, code string) (*UnconfirmedAccount, error) {
	pending, err := s.matchCode(ctx, email, code)
	if err != nil {
		return nil, err
	}
	if err := s.store.refundCodeAttempt(ctx, pending); err != nil {
		return nil, err
	}
	user, err := s.accounts.GetUser(ctx, pending.UserID)
	if err != nil || user.IsEmailConfirmed {
		return nil, err
	}
	recipientNames, err := s.store.listLocationRecipientNames(ctx, user.ID)
	return &UnconfirmedAccount{DisplayName: user.DisplayName, CreatedAt: user.CreatedAt, RecipientNames: recipientNames}, err
}

// DeleteUnconfirmedAccount frees email for its owner. Deleting the whole account also removes every
// way in which its creator could have received the owner's location.
func (s *Service) DeleteUnconfirmedAccount(ctx context.Context, email, code string) error {
	return s.redeemCode(ctx, email, code, func(ctx context.Context, user account.User) error {
		if user.IsEmailConfirmed {
			return ErrEmailConfirmed.WithDetail("the account of email %q is confirmed", user.Email)
		}
		return s.deleteUser(ctx, user.ID)
	})
}
