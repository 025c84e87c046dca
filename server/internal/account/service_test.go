package account_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"porchlight.app/server/api"
	"porchlight.app/server/internal/database/databasetest"
	"porchlight.app/server/internal/testserver"
)

func getProfile(user *testserver.User) api.User {
	return testserver.Decode[api.User](user.Get("/me"))
}

func TestProfileUpdateLeavesOtherPropertiesUnchanged(t *testing.T) {
	t.Parallel()
	user := testserver.Start(t).CreateUser("Dana")
	user.Patch("/me", testserver.JSON{"homeLat": 51.48, "homeLng": 0}).RequireSuccess()

	user.Patch("/me", testserver.JSON{"phone": "(202) 555-0142"}).RequireSuccess()

	profile := getProfile(user)
	require.Equal(t, []any{"Dana", "(202) 555-0142", 51.48, 0.0}, []any{profile.DisplayName, profile.Phone, *profile.HomeLat, *profile.HomeLng})
}

func TestProfileUpdateRefusesInvalidValues(t *testing.T) {
	t.Parallel()
	user := testserver.Start(t).CreateUser("Dana")

	for expectedCode, body := range map[string]testserver.JSON{
		"incomplete_home":   {"homeLat": 38.9},
		"unknown_time_zone": {"timeZone": "Mars/Olympus"},
		"invalid_request":   {"displayName": "   "},
	} {
		user.Patch("/me", body).RequireError(http.StatusBadRequest, expectedCode)
	}
}

func TestHomeCanBeDeleted(t *testing.T) {
	t.Parallel()
	user := testserver.Start(t).CreateUser("Dana")
	user.Patch("/me", testserver.JSON{"homeLat": 38.9, "homeLng": -77.03}).RequireSuccess()

	user.Delete("/me/home").RequireSuccess()

	require.Nil(t, getProfile(user).HomeLat)
}

func TestDeletionRequiresThePassword(t *testing.T) {
	t.Parallel()
	user := testserver.Start(t).CreateUser("Dana")

	user.Post("/me/deletion", testserver.JSON{"currentPassword": "incorrect"}).RequireError(http.StatusForbidden, "incorrect_password")

	user.Get("/me").RequireSuccess()
}

func TestEmailOfADeletedAccountCanSignUpAgain(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	user := server.CreateUser("Dana")
	testserver.CreateCircle(user)

	user.DeleteAccount()

	require.NotEqual(t, user.ID, server.CreateUser("Dana").ID)
}

func TestDeletionClosesTheUsersSockets(t *testing.T) {
	t.Parallel()
	user := testserver.Start(t).CreateUser("Dana")
	socket := user.OpenSocket()

	user.DeleteAccount()

	require.Equal(t, 4401, socket.ReadCloseCode())
}

func TestDeletionOfTheOwnerTransfersTheCircle(t *testing.T) {
	t.Parallel()
	parent, teen := testserver.Start(t).CreateFamily()

	parent.DeleteAccount()

	require.Equal(t, teen.ID, testserver.Decode[api.Circle](teen.Get("/circle")).OwnerID)
}

func TestDeletionRemovesTheUsersFiles(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	user := server.CreateUser("Dana")
	uploadAvatar(t, user)

	user.DeleteAccount()

	require.Empty(t, listStoredFiles(t, server))
}

// Deletion relies on the schema, so these two tests also cover tables that are added later.
func TestOnlyCircleOwnershipRestrictsDeletingAUser(t *testing.T) {
	t.Parallel()
	var constraintNames []string

	require.NoError(t, databasetest.Open(t).WithContext(t.Context()).Raw(`
		SELECT conname FROM pg_constraint
		WHERE confrelid IN ('users'::regclass, 'memberships'::regclass, 'sessions'::regclass, 'circles'::regclass)
			AND confdeltype NOT IN ('c', 'n')`).Scan(&constraintNames).Error)

	require.Equal(t, []string{"circles_owner_id_fkey"}, constraintNames)
}

func TestEveryUserIDColumnHasAForeignKey(t *testing.T) {
	t.Parallel()
	var unconstrainedColumns []string

	require.NoError(t, databasetest.Open(t).WithContext(t.Context()).Raw(`
		SELECT relname || '.' || attname
		FROM pg_attribute JOIN pg_class ON pg_class.oid = attrelid
		WHERE relnamespace = current_schema()::regnamespace AND relkind = 'r'
			AND attname ~ '(user|owner|sender|viewer|subject|member|assignee)_id$'
			AND NOT EXISTS (SELECT FROM pg_constraint WHERE conrelid = attrelid AND contype = 'f' AND attnum = ANY (conkey))`).
		Scan(&unconstrainedColumns).Error)

	require.Empty(t, unconstrainedColumns)
}
