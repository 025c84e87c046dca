// Package databasetest gives each test its own migrated PostgreSQL schema.
package databasetest

import (
	"context"
	"crypto/rand"
	"net/url"
	"strings"
	"sync"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"

	"porchlight.app/server/dev/devdatabase"
	"porchlight.app/server/internal/database"
)

var prepareDatabase = sync.OnceValues(func() (string, error) {
	return devdatabase.Prepare(context.Background())
})

// CreateSchema returns the URL of a migrated schema that is dropped when the test ends.
func CreateSchema(t testing.TB) string {
	t.Helper()
	databaseURL, err := prepareDatabase()
	require.NoError(t, err)

	schemaName := "test_" + strings.ToLower(rand.Text())
	executeStatement(t, databaseURL, "CREATE SCHEMA "+schemaName)
	t.Cleanup(func() { executeStatement(t, databaseURL, "DROP SCHEMA "+schemaName+" CASCADE") })

	schemaURL, err := url.Parse(databaseURL)
	require.NoError(t, err)
	query := schemaURL.Query()
	query.Set("search_path", schemaName)
	schemaURL.RawQuery = query.Encode()

	db, err := database.Open(t.Context(), schemaURL.String())
	require.NoError(t, err)
	defer db.Close()
	require.NoError(t, db.Migrate(t.Context()))
	return schemaURL.String()
}

// Open returns a pool on a new migrated schema.
func Open(t testing.TB) *database.DB {
	t.Helper()
	db, err := database.Open(t.Context(), CreateSchema(t))
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, db.Close()) })
	return db
}

func executeStatement(t testing.TB, databaseURL, statement string) {
	t.Helper()
	ctx := context.Background() // t.Context is already canceled during cleanup.
	connection, err := pgx.Connect(ctx, databaseURL)
	require.NoError(t, err)
	defer connection.Close(ctx)
	_, err = connection.Exec(ctx, statement)
	require.NoError(t, err)
}
