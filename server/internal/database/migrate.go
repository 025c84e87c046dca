package database

import (
	"context"
	"errors"
	"fmt"

	"github.com/pressly/goose/v3"

	"porchlight.app/server/migrations"
)

// ErrPendingMigrations means that the schema is older than this binary.
var ErrPendingMigrations = errors.New("the database at DATABASE_URL has pending migrations: run `porchlight migrate`")

// Migrate applies the pending migrations.
func (db *DB) Migrate(ctx context.Context) error {
	provider, err := db.newMigrationProvider()
	if err != nil {
		return err
	}
	if _, err := provider.Up(ctx); err != nil {
		return fmt.Errorf("apply migrations: %w", err)
	}
	return nil
}

// CheckMigrations returns ErrPendingMigrations unless every migration has been applied.
func (db *DB) CheckMigrations(ctx context.Context) error {
	provider, err := db.newMigrationProvider()
	if err != nil {
		return err
	}
	hasPending, err := provider.HasPending(ctx)
	if err != nil {
		return fmt.Errorf("read migration state: %w", err)
	}
	if hasPending {
		return ErrPendingMigrations
	}
	return nil
}

func (db *DB) newMigrationProvider() (*goose.Provider, error) {
	return goose.NewProvider(goose.DialectPostgres, db.pool, migrations.Files)
}
