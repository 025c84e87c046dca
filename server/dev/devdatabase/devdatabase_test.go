package devdatabase

import (
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"
)

func TestSetParameterOverridesEachFormOfConnectionString(t *testing.T) {
	t.Parallel()
	for _, databaseURL := range []string{
		"postgres://dana@localhost:5432/porchlight?sslmode=disable",
		"postgresql:///porchlight?host=/var/run/postgresql&user=dana",
		"postgres://dana@localhost?dbname=porchlight",
		"host=/var/run/postgresql user=dana dbname=porchlight",
		"host=::1 user=dana password='100% secret'",
	} {
		actual, err := pgx.ParseConfig(setParameter(databaseURL, "dbname", "postgres"))

		require.NoError(t, err, databaseURL)
		require.Equal(t, "postgres", actual.Database, databaseURL)
		require.Equal(t, "dana", actual.User, databaseURL)
	}
}
