package devdatabase

import (
	"context"
	"crypto/rand"
	"strings"

	"porchlight.app/server/internal/database"
)

// Schema is a disposable PostgreSQL schema.
type Schema struct {
	URL  string // Selects the schema through search_path.
	name string
}

// CreateSchema adds an empty schema with a random name to the database at databaseURL.
func CreateSchema(ctx context.Context, databaseURL string) (Schema, error) {
	name := "test_" + strings.ToLower(rand.Text())
	schema := Schema{URL: setParameter(databaseURL, "search_path", name), name: name}
	return schema, schema.executeStatement(ctx, "CREATE SCHEMA "+name)
}

// Drop deletes the schema with its tables, even if ctx is canceled.
func (s Schema) Drop(ctx context.Context) error {
	return s.executeStatement(context.WithoutCancel(ctx), "DROP SCHEMA "+s.name+" CASCADE")
}

func (s Schema) executeStatement(ctx context.Context, statement string) error {
	db, err := database.Open(ctx, s.URL)
	if err != nil {
		return err
	}
	defer db.Close()
	return db.WithContext(ctx).Exec(statement).Error
}
