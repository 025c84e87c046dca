package auth

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"math/big"
	"strings"
	"time"

	"github.com/google/uuid"

	"porchlight.app/server/internal/account"
	"porchlight.app/server/internal/apperror"
	"porchlight.app/server/internal/mail"
)

const (
	codeLifetime        = 10 * time.Minute
	maxCodeAttemptCount = 5
	// Requests allowed until a code is used or expires. PostgreSQL counts them, so guessing stays
	// bounded when the rate limiter loses its counters.
	maxCodeRequestCount = 5
)

const codeEmailTemplate = `Your Porchlight code is %s

Enter it in the app to sign in, choose a new password or confirm your email. It works once, for %.0f minutes.

Don't share it with anyone: it gives access to your account and your family's locations. If you didn't ask for it, you can ignore this email.
`

// ErrInvalidCode covers a wrong, used, expired or exhausted code, and an unknown email.
var ErrInvalidCode = apperror.New(apperror.Unauthenticated, "invalid_code", "That code is wrong or has expired. Check it, or ask for a new one.").WithField("code")

// CodeVerification is a request to sign in with a one-time code.
type CodeVerification struct {
	Email       string
	Code        string
	NewPassword string // If set, replaces the password and revokes every other session.
	DeviceName  string
}

// RequestCode replaces the code of email's account and mails it. For an unknown email it succeeds
// too, after the same bcrypt work.
func (s *Service) RequestCode(ctx context.Context, email string) error {
	number, err := rand.Int(rand.Reader, big.NewInt(1_000_000))
	if err != nil {
		return err
	}
	code := fmt.Sprintf("%06d", number)
	codeHash, err := s.hasher.hashSecret(code)
	if err != nil {
		return err
	}
	user, err := s.accounts.GetUserByEmail(ctx, email)
	if errors.Is(err, account.ErrUserNotFound) {
		return nil
	}
	if err != nil {
		return err
	}
	isStored, err := s.store.upsertCode(ctx, user.ID, codeHash, s.clock.Now().Add(codeLifetime))
	if isStored {
		s.mailQueue.Enqueue(mail.Message{
			To:      user.Email,
			Subject: "Your Porchlight code",
			Body:    fmt.Sprintf(codeEmailTemplate, code, codeLifetime.Minutes()),
		})
	}
	return err
}

// VerifyCode consumes a one-time code and creates a session. If that confirms the email, it ends the
// previous password and sessions even without a NewPassword, since anyone may have created them.
func (s *Service) VerifyCode(ctx context.Context, request CodeVerification) (result SignInResult, err error) {
	passwordHash := []byte{}
	if request.NewPassword != "" {
		if passwordHash, err = s.hashNewPassword(request.NewPassword); err != nil {
			return SignInResult{}, err
		}
	}
	err = s.redeemCode(ctx, request.Email, request.Code, func(ctx context.Context, user account.User) error {
		if request.NewPassword != "" || !user.IsEmailConfirmed {
			if err := s.replacePassword(ctx, user.ID, passwordHash, uuid.Nil); err != nil {
				return err
			}
		}
		if err := s.accounts.ConfirmEmail(ctx, user.ID); err != nil {
			return err
		}
		user.IsEmailConfirmed = true
		result, err = s.createSession(ctx, user, request.DeviceName)
		return err
	})
	return result, err
}

// matchCode costs one of the code's attempts. That is committed before the comparison, so
// concurrent guesses cannot exceed the limit.
func (s *Service) matchCode(ctx context.Context, email, code string) (oneTimeCode, error) {
	pending, err := s.store.claimCodeAttempt(ctx, account.NormalizeEmail(email), s.clock.Now())
	if err == nil && !s.hasher.verifySecret(pending.CodeHash, strings.Join(strings.Fields(code), "")) {
		return oneTimeCode{}, ErrInvalidCode.WithDetail("email and code match no pending one-time code")
	}
	return pending, err
}

// redeemCode runs operation in the transaction that consumes code.
func (s *Service) redeemCode(ctx context.Context, email, code string, operation func(context.Context, account.User) error) error {
	pending, err := s.matchCode(ctx, email, code)
	if err != nil {
		return err
	}
	return s.db.RunInTransaction(ctx, func(ctx context.Context) error {
		if err := s.store.deleteCode(ctx, pending); err != nil {
			return err
		}
		user, err := s.accounts.GetUser(ctx, pending.UserID)
		if err != nil {
			return err
		}
		return operation(ctx, user)
	})
}
