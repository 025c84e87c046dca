package account

import (
	"context"
	"errors"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"porchlight.app/server/internal/database"
)

type store struct{ db *database.DB }

func (s store) insertUser(ctx context.Context, user User) error {
	err := s.db.WithContext(ctx).Create(&user).Error
	if errors.Is(err, gorm.ErrDuplicatedKey) {
		return ErrEmailTaken.WithDetail("email %q is already registered", user.Email)
	}
	return err
}

func (s store) getUser(ctx context.Context, userID uuid.UUID) (User, error) {
	var user User
	err := s.db.WithContext(ctx).Take(&user, "id = ?", userID).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return User{}, ErrUserNotFound.WithDetail("no user has the ID %s", userID)
	}
	return user, err
}

func (s store) getUserByEmail(ctx context.Context, email string) (User, error) {
	var user User
	err := s.db.WithContext(ctx).Take(&user, "email = ?", email).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return User{}, ErrUserNotFound.WithDetail("no user has the email %q", email)
	}
	return user, err
}

// GORM skips the nil fields of update.
func (s store) updateProfile(ctx context.Context, userID uuid.UUID, update ProfileUpdate) error {
	return s.db.WithContext(ctx).Table("users").Where("id = ?", userID).Updates(&update).Error
}
