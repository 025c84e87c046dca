// Package databasetest gives each test its own migrated PostgreSQL schema.
package databasetest

import (
	"context"
	"sync"
	"testing"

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

	schema, err := devdatabase.CreateSchema(t.Context(), databaseURL)
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, schema.Drop(t.Context())) })

	db, err := database.Open(t.Context(), schema.URL)
	require.NoError(t, err)
	defer db.Close()
	require.NoError(t, db.Migrate(t.Context()))
	return schema.URL
}

// Open returns a pool on a new migrated schema.
func Open(t testing.TB) *database.DB {
	t.Helper()
	db, err := database.Open(t.Context(), CreateSchema(t))
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, db.Close()) })
	return db
}
