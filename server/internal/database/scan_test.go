package database_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"porchlight.app/server/internal/database"
	"porchlight.app/server/internal/database/databasetest"
)

func TestScanRowsReturnsNoZeroValueForAFailedRow(t *testing.T) {
	query := databasetest.Open(t).WithContext(t.Context()).Raw("VALUES ('1'), ('not a number')")

	numbers, err := database.ScanRows(query, func(number *int) []any { return []any{number} })

	require.Error(t, err)
	require.Empty(t, numbers)
}
