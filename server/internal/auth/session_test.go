package auth_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/require"

	"porchlight.app/server/api"
	"porchlight.app/server/internal/auth"
	"porchlight.app/server/internal/testserver"
)

const day = 24 * time.Hour

func listSessions(client *testserver.Client) []api.DeviceSession {
	return testserver.Decode[api.DeviceSessionList](client.Get("/sessions")).Sessions
}

// Advancing the server's clock instead would fire its tickers millions of times.
func signUpInThePast(t *testing.T, server *testserver.Server, age time.Duration) *testserver.User {
	service := auth.NewService(auth.Dependencies{
		DB:        server.App.DB,
		Accounts:  server.App.Accounts,
		Hub:       server.App.Hub,
		Hasher:    server.App.Hasher,
		JWTSecret: server.Config.JWTSecret,
		Clock:     clockwork.NewFakeClockAt(testserver.StartTime.Add(-age)),
	})
	result, err := service.SignUp(t.Context(), email, testserver.Password, "Dana", "")
	require.NoError(t, err)
	user := &testserver.User{Client: *server.NewClient(), Email: email}
	user.Token = result.Token
	return user
}

func TestSessionListNamesDevicesAndMarksTheCaller(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	device := addDevice(server, server.CreateUser("Dana"))

	isCurrentByName := map[string]bool{}
	for _, session := range listSessions(device) {
		isCurrentByName[session.DeviceName] = session.IsCurrent
	}

	require.Equal(t, map[string]bool{"": false, "Pixel 9": true}, isCurrentByName)
}

func TestRevocationClosesTheSessionsSocket(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	user := server.CreateUser("Dana")
	sessionID, socket := listSessions(&user.Client)[0].ID, user.OpenSocket()

	addDevice(server, user).Delete("/sessions/" + sessionID.String()).RequireSuccess()

	require.Equal(t, 4401, socket.ReadCloseCode())
}

func TestUserCannotRevokeAnotherUsersSession(t *testing.T) {
	t.Parallel()
	parent, teen := testserver.Start(t).CreateFamily()

	teen.Delete("/sessions/" + listSessions(&parent.Client)[0].ID.String()).RequireSuccess()

	parent.Get("/me").RequireSuccess()
}

func TestTokenCannotBeRenewedAfterSignOut(t *testing.T) {
	t.Parallel()
	user := testserver.Start(t).CreateUser("Dana")

	user.Post("/auth/logout", nil).RequireSuccess()

	user.Post("/auth/refresh", nil).RequireError(http.StatusUnauthorized, "invalid_session")
}

func TestRenewedTokenOutlivesTheOriginal(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	user, renewed := signUpInThePast(t, server, 90*day-time.Minute), server.NewClient()

	renewed.Token = testserver.Decode[api.RefreshedToken](user.Post("/auth/refresh", nil)).Token
	server.AdvanceTime(2 * time.Minute)
	server.RunJob(auth.ExpiryJobName)

	user.Get("/me").RequireError(http.StatusUnauthorized, "invalid_session")
	renewed.Get("/me").RequireSuccess()
}

func TestTokenStaysValidWhenTheRenewalResponseIsLost(t *testing.T) {
	t.Parallel()
	user := testserver.Start(t).CreateUser("Dana")

	user.Post("/auth/refresh", nil).RequireSuccess()

	user.Get("/me").RequireSuccess()
}

func TestExpiryJobDeletesASessionUnusedFor90Days(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	user := signUpInThePast(t, server, 90*day+time.Minute)

	server.RunJob(auth.ExpiryJobName)

	require.Len(t, listSessions(addDevice(server, user)), 1)
}

func TestFiftyFirstSignInRevokesTheOldestSession(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	user := server.CreateUser("Dana")
	server.AdvanceTime(time.Second)
	for range 49 {
		addDevice(server, user)
	}
	user.Get("/me").RequireSuccess()

	addDevice(server, user)

	user.Get("/me").RequireError(http.StatusUnauthorized, "invalid_session")
}
