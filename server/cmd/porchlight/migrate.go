package main

import (
	"context"
	"errors"

	"github.com/spf13/cobra"

	"porchlight.app/server/internal/config"
	"porchlight.app/server/internal/database"
)

func newMigrateCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "migrate",
		Short: "Apply pending migrations to the database at DATABASE_URL",
		Args:  cobra.NoArgs,
		RunE: func(command *cobra.Command, _ []string) error {
			db, err := openDatabase(command.Context())
			if err != nil {
				return err
			}
			defer db.Close()
			if err := db.Migrate(command.Context()); err != nil {
				return err
			}
			command.Println("The database is up to date.")
			return nil
		},
	}
}

func openDatabase(ctx context.Context) (*database.DB, error) {
	settings, err := config.LoadDatabase()
	if err != nil {
		return nil, err
	}
	return database.Open(ctx, settings.DatabaseURL)
}

func openMigratedDatabase(ctx context.Context) (*database.DB, error) {
	db, err := openDatabase(ctx)
	if err != nil {
		return nil, err
	}
	if err := db.CheckMigrations(ctx); err != nil {
		return nil, errors.Join(err, db.Close())
	}
	return db, nil
}
