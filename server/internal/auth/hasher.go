package auth

import (
	"golang.org/x/crypto/bcrypt"

	"porchlight.app/server/internal/apperror"
)

// bcrypt ignores the bytes after these when it compares.
const maxSecretBytes = 72

// ErrPasswordTooLong can follow a valid request, since the contract counts characters, not bytes.
var ErrPasswordTooLong = apperror.New(apperror.Invalid, "password_too_long", "That password is too long. Use a shorter one.").WithField("password")

// Hasher hashes passwords and one-time codes with bcrypt.
type Hasher struct {
	Cost int // Zero selects bcrypt.DefaultCost.
}

func (h Hasher) hashSecret(secret string) ([]byte, error) {
	if len(secret) > maxSecretBytes {
		return nil, ErrPasswordTooLong.WithDetail("password has %d bytes; the maximum is %d", len(secret), maxSecretBytes)
	}
	return bcrypt.GenerateFromPassword([]byte(secret), h.Cost)
}

// verifySecret takes as long for an empty hash, which matches nothing, as for a real one, so timing reveals no account.
func (h Hasher) verifySecret(hash []byte, secret string) bool {
	if len(hash) == 0 {
		_, _ = h.hashSecret(secret)
		return false
	}
	return len(secret) <= maxSecretBytes && bcrypt.CompareHashAndPassword(hash, []byte(secret)) == nil
}
