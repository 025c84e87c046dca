// Package devdatabase locates the database that the dev server and the tests use.
package devdatabase

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"io/fs"
	"net/url"
	"os"
	"path/filepath"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/joho/godotenv"
	"gorm.io/gorm"

	"porchlight.app/server/internal/database"
)

// A URL without a user name signs in as the operating system's user.
const defaultURL = "postgres://localhost:5432/porchlight"

// SQLSTATE codes.
const (
	invalidCatalogName = "3D000"
	duplicateDatabase  = "42P04"
)

// Prepare returns DATABASE_URL from the environment, the nearest .env file or the default, and
// creates that database if it is missing.
func Prepare(ctx context.Context) (string, error) {
	if err := loadNearestEnvFile(); err != nil {
		return "", fmt.Errorf("read .env: %w", err)
	}
	databaseURL := cmp.Or(os.Getenv("DATABASE_URL"), defaultURL)
	db, err := database.Open(ctx, databaseURL)
	if hasSQLState(err, invalidCatalogName) {
		return databaseURL, createDatabase(ctx, databaseURL)
	}
	if err != nil {
		return "", err
	}
	return databaseURL, db.Close()
}

// Tests run in their package's directory, so the search goes upward.
func loadNearestEnvFile() error {
	directory, err := os.Getwd()
	if err != nil {
		return err
	}
	for ; directory != filepath.Dir(directory); directory = filepath.Dir(directory) {
		if err := godotenv.Load(filepath.Join(directory, ".env")); !errors.Is(err, fs.ErrNotExist) {
			return err
		}
		if _, err := os.Stat(filepath.Join(directory, "package.json")); err == nil {
			break // A file above the repository root belongs to another project.
		}
	}
	return nil
}

func createDatabase(ctx context.Context, databaseURL string) error {
	config, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	name := cmp.Or(config.Database, config.User) // PostgreSQL's own default.
	db, err := database.Open(ctx, setParameter(databaseURL, "dbname", "postgres"))
	if err != nil {
		return err
	}
	defer db.Close()

	err = db.WithContext(ctx).Exec("CREATE DATABASE " + pgx.Identifier{name}.Sanitize()).Error
	// Test packages run concurrently, so another process may have created it first.
	if err == nil || hasSQLState(err, duplicateDatabase) || errors.Is(err, gorm.ErrDuplicatedKey) {
		return nil
	}
	return fmt.Errorf("create database %q named by DATABASE_URL: %w", name, err)
}

// setParameter accepts both forms of a connection string: a URL, and keyword=value pairs.
func setParameter(databaseURL, keyword, value string) string {
	parsed, err := url.Parse(databaseURL)
	if err != nil || !parsed.IsAbs() {
		return databaseURL + " " + keyword + "=" + value
	}
	query := parsed.Query()
	query.Set(keyword, value)
	parsed.RawQuery = query.Encode()
	return parsed.String()
}

func hasSQLState(err error, code string) bool {
	pgError, ok := errors.AsType[*pgconn.PgError](err)
	return ok && pgError.Code == code
}
