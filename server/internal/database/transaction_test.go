package database_test

import (
	"context"
	"errors"
	"testing"

	"github.com/stretchr/testify/require"

	"porchlight.app/server/internal/database"
	"porchlight.app/server/internal/database/databasetest"
)

func TestCommitCallbackWaitsForTheOutermostTransaction(t *testing.T) {
	t.Parallel()
	db := databasetest.Open(t)
	var calls []string

	err := db.RunInTransaction(t.Context(), func(ctx context.Context) error {
		err := db.RunInTransaction(ctx, func(ctx context.Context) error {
			database.RunAfterCommit(ctx, func(context.Context) { calls = append(calls, "callback") })
			return nil
		})
		calls = append(calls, "outer")
		return err
	})

	require.NoError(t, err)
	require.Equal(t, []string{"outer", "callback"}, calls)
}

func TestRollbackDropsCommitCallbacks(t *testing.T) {
	t.Parallel()
	db := databasetest.Open(t)
	errRollback := errors.New("rollback")
	callCount := 0

	err := db.RunInTransaction(t.Context(), func(ctx context.Context) error {
		database.RunAfterCommit(ctx, func(context.Context) { callCount++ })
		return errRollback
	})

	require.ErrorIs(t, err, errRollback)
	require.Zero(t, callCount)
}
