// Package database connects to PostgreSQL and carries transactions in the context, so that one
// transaction can span the stores of several domains.
package database

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/pgtype"
	"github.com/jackc/pgx/v5/stdlib"
	"github.com/samber/lo"
	"gorm.io/driver/postgres"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
	"gorm.io/gorm/logger"
)

const (
	// database/sql keeps two idle connections by default and reconnects for every other query.
	poolSize       = 16
	connectTimeout = 10 * time.Second
)

// DB is a connection pool.
type DB struct {
	orm  *gorm.DB
	pool *sql.DB
}

// Open connects to databaseURL and verifies the connection.
func Open(ctx context.Context, databaseURL string) (*DB, error) {
	connectionConfig, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return nil, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	connectionConfig.ConnectTimeout = connectTimeout
	pool := stdlib.OpenDB(*connectionConfig, stdlib.OptionAfterConnect(configurePlanner))
	pool.SetMaxOpenConns(poolSize)
	pool.SetMaxIdleConns(poolSize)
	if err := pool.PingContext(ctx); err != nil {
		return nil, errors.Join(&ConnectionError{cause: err}, pool.Close())
	}

	orm, err := gorm.Open(dialector{postgres.Dialector{Config: &postgres.Config{Conn: pool}}}, &gorm.Config{
		// GORM's logger prints statements with their values, coordinates included.
		Logger:                 logger.Discard,
		SkipDefaultTransaction: true,
		TranslateError:         true,
		DisableAutomaticPing:   true,
	})
	if err != nil {
		return nil, errors.Join(err, pool.Close())
	}
	return &DB{orm: orm, pool: pool}, nil
}

// The default random_page_cost models a spinning disk, and scans 10,000 rows to find 50. No statement
// here runs long enough to repay JIT compilation.
func configurePlanner(ctx context.Context, connection *pgx.Conn) error {
	_, err := connection.Exec(ctx, "SET random_page_cost = 1.1; SET jit = off")
	return err
}

// Ping verifies that PostgreSQL is reachable.
func (db *DB) Ping(ctx context.Context) error {
	return db.pool.PingContext(ctx)
}

// GetPool returns the connections, for reading their statistics.
func (db *DB) GetPool() *sql.DB {
	return db.pool
}

// QueryNumbers returns the rows of query, which selects a text column key and a numeric column value.
func (db *DB) QueryNumbers(ctx context.Context, query string, arguments ...any) (map[string]float64, error) {
	var entries []lo.Entry[string, float64]
	err := db.WithContext(ctx).Raw(query, arguments...).Scan(&entries).Error
	return lo.FromEntries(entries), err
}

// Close releases the pool.
func (db *DB) Close() error {
	return db.pool.Close()
}

// ConnectionError reports, in one line, that PostgreSQL is unreachable or refused the login.
type ConnectionError struct{ cause error }

func (e *ConnectionError) Error() string {
	return "connect to PostgreSQL at DATABASE_URL: " + strings.Join(strings.Fields(e.cause.Error()), " ")
}

func (e *ConnectionError) Unwrap() error { return e.cause }

// NewArray wraps values as one array parameter, for unnest and ANY. GORM expands a bare slice to
// one parameter per element, and a statement takes 65,535 at most.
func NewArray[T any](values []T) pgtype.Array[T] {
	return pgtype.Array[T]{
		Elements: values,
		Dims:     []pgtype.ArrayDimension{{Length: int32(len(values)), LowerBound: 1}},
		Valid:    true,
	}
}

// NewUUIDArray is NewArray for hot paths. pgx would format each uuid.UUID as text and parse it again.
func NewUUIDArray(ids []uuid.UUID) pgtype.Array[pgtype.UUID] {
	return NewArray(lo.Map(ids, func(id uuid.UUID, _ int) pgtype.UUID { return pgtype.UUID{Bytes: id, Valid: true} }))
}

// NewKeyArray is NewUUIDArray for looking up a batch of rows by index. Its subquery hides the length
// from PostgreSQL, which otherwise plans each short batch anew and scans whole tables for a long one.
func NewKeyArray(ids []uuid.UUID) clause.Expr {
	return gorm.Expr("(SELECT ?::uuid[])::uuid[]", NewUUIDArray(ids))
}

// IsUnstorableText reports whether PostgreSQL rejected a NUL character or invalid UTF-8.
func IsUnstorableText(err error) bool {
	const characterNotInRepertoire, untranslatableCharacter = "22021", "22P05"
	pgError, ok := errors.AsType[*pgconn.PgError](err)
	return ok && (pgError.Code == characterNotInRepertoire || pgError.Code == untranslatableCharacter)
}
