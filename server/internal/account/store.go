package account

import (
	"context"
	"errors"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"porchlight.app/server/internal/database"
	"porchlight.app/server/internal/filestore"
)

// Store reads users for commands that run without the other services.
type Store struct{ db *database.DB }

// NewStore returns a Store.
func NewStore(db *database.DB) Store { return Store{db: db} }

func (s Store) insertUser(ctx context.Context, user User) error {
	err := s.db.WithContext(ctx).Create(&user).Error
	if errors.Is(err, gorm.ErrDuplicatedKey) {
		return ErrEmailTaken.WithDetail("email %q is already registered", user.Email)
	}
	return err
}

func (s Store) getUser(ctx context.Context, userID uuid.UUID, clauses ...clause.Expression) (User, error) {
	var user User
	err := s.db.WithContext(ctx).Clauses(clauses...).Take(&user, "id = ?", userID).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return User{}, ErrUserNotFound.WithDetail("no user has the ID %s", userID)
	}
	return user, err
}

// GetUserByEmail returns the user or ErrUserNotFound.
func (s Store) GetUserByEmail(ctx context.Context, email string) (User, error) {
	var user User
	err := s.db.WithContext(ctx).Take(&user, "email = ?", NormalizeEmail(email)).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return User{}, ErrUserNotFound.WithDetail("no user has the email %q", email)
	}
	return user, err
}

// GORM skips the nil fields of update.
func (s Store) updateProfile(ctx context.Context, userID uuid.UUID, update ProfileUpdate) error {
	return s.db.WithContext(ctx).Table("users").Where("id = ?", userID).Updates(&update).Error
}

func (s Store) lockUser(ctx context.Context, userID uuid.UUID) (User, error) {
	return s.getUser(ctx, userID, clause.Locking{Strength: "NO KEY UPDATE"})
}

func (s Store) updateColumns(ctx context.Context, userID uuid.UUID, valuesByColumn map[string]any) error {
	return s.db.WithContext(ctx).Table("users").Where("id = ?", userID).Updates(valuesByColumn).Error
}

func (s Store) findAvatarOwner(ctx context.Context, avatarID uuid.UUID, candidateIDs []uuid.UUID) (uuid.UUID, error) {
	var owner User
	err := s.db.WithContext(ctx).Select("id").Take(&owner, "id IN ? AND avatar_id = ?", candidateIDs, avatarID).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return uuid.Nil, filestore.ErrFileNotFound.WithDetail("no member of the caller's circle has the avatar %s", avatarID)
	}
	return owner.ID, err
}

func (s Store) deleteUser(ctx context.Context, userID uuid.UUID) error {
	return s.db.WithContext(ctx).Delete(&User{}, "id = ?", userID).Error
}
