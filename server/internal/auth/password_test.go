package auth_test

import (
	"context"
	"fmt"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"porchlight.app/server/api"
	"porchlight.app/server/internal/testserver"
)

func logIn(server *testserver.Server, email, password string) testserver.Response {
	return server.NewClient().Post("/auth/login", testserver.JSON{"email": email, "password": password, "deviceName": "Pixel 9"})
}

func addDevice(server *testserver.Server, user *testserver.User) *testserver.Client {
	device := server.NewClient()
	device.Token = testserver.Decode[api.SignInResult](logIn(server, user.Email, testserver.Password)).Token
	return device
}

func exhaustPasswordAttempts(server *testserver.Server, email string) {
	for range 10 {
		logIn(server, email, "incorrect").RequireError(http.StatusUnauthorized, "invalid_credentials")
	}
}

func changePassword(user *testserver.User, currentPassword, newPassword string) testserver.Response {
	return user.Put("/me/password", testserver.JSON{"currentPassword": currentPassword, "newPassword": newPassword})
}

func TestEmailIgnoresCaseAndSurroundingSpaces(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	user := server.CreateUser("Dana")

	result := testserver.Decode[api.SignInResult](logIn(server, " Dana@Example.COM ", testserver.Password))

	require.Equal(t, user.ID, result.User.ID)
}

func TestSignUpRefusesARegisteredEmail(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	server.CreateUser("Dana")

	response := server.NewClient().Post("/auth/signup", testserver.JSON{"email": "DANA@example.com", "password": "another password", "displayName": "D"})

	response.RequireError(http.StatusConflict, "email_taken")
}

func TestUnknownEmailAndIncorrectPasswordGetTheSameResponse(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	user := server.CreateUser("Dana")

	expected := logIn(server, user.Email, "incorrect").RequireError(http.StatusUnauthorized, "invalid_credentials")
	actual := logIn(server, "unknown@example.com", "incorrect").RequireError(http.StatusUnauthorized, "invalid_credentials")

	require.Equal(t, expected, actual)
}

func TestTenFailuresBlockAnAccountForFifteenMinutes(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	user := server.CreateUser("Dana")

	exhaustPasswordAttempts(server, " DANA@example.com")

	logIn(server, user.Email, testserver.Password).RequireError(http.StatusTooManyRequests, "rate_limited")
	server.AdvanceTime(15 * time.Minute)
	logIn(server, user.Email, testserver.Password).RequireSuccess()
}

func TestBlockedAccountDoesNotBlockOthersAtItsAddress(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	parent, teen := server.CreateFamily()

	exhaustPasswordAttempts(server, teen.Email)

	logIn(server, parent.Email, testserver.Password).RequireSuccess()
}

func TestHundredFailuresAcrossAccountsBlockTheAddress(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	for index := range 10 {
		exhaustPasswordAttempts(server, fmt.Sprintf("user%d@example.com", index))
	}

	logIn(server, "another@example.com", "incorrect").RequireError(http.StatusTooManyRequests, "rate_limited")
}

func TestSignInWorksWhileRedisIsDown(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	user := server.CreateUser("Dana")

	server.Redis.Close()

	logIn(server, user.Email, testserver.Password).RequireSuccess()
}

func TestPasswordAttemptsAreLimitedWhileRedisIsDown(t *testing.T) {
	server, user := startServerWithUser(t)
	server.Redis.SetError("ERR unavailable")

	exhaustPasswordAttempts(server, user.Email)

	logIn(server, user.Email, testserver.Password).RequireError(http.StatusTooManyRequests, "rate_limited")
}

func TestPasswordChangeReplacesThePassword(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	user := server.CreateUser("Dana")

	changePassword(user, testserver.Password, "a new password").RequireSuccess()

	logIn(server, user.Email, testserver.Password).RequireError(http.StatusUnauthorized, "invalid_credentials")
	logIn(server, user.Email, "a new password").RequireSuccess()
}

func TestPasswordChangeRevokesOnlyTheOtherSessions(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	user := server.CreateUser("Dana")
	otherDevice := addDevice(server, user)

	changePassword(user, testserver.Password, "a new password").RequireSuccess()

	otherDevice.Get("/me").RequireError(http.StatusUnauthorized, "invalid_session")
	user.Get("/me").RequireSuccess()
}

func TestOldPasswordIsRefusedIfItIsReplacedDuringTheRequest(t *testing.T) {
	t.Parallel()
	for expectedStatus, sendRequest := range map[int]func(*testserver.Server, *testserver.User) testserver.Response{
		http.StatusUnauthorized: func(server *testserver.Server, user *testserver.User) testserver.Response {
			return logIn(server, user.Email, testserver.Password)
		},
		http.StatusForbidden: func(_ *testserver.Server, user *testserver.User) testserver.Response {
			return changePassword(user, testserver.Password, "a new password")
		},
	} {
		t.Run(http.StatusText(expectedStatus), func(t *testing.T) {
			server, user := startServerWithUser(t)
			statuses := make(chan int, 1)

			require.NoError(t, server.App.DB.RunInTransaction(t.Context(), func(ctx context.Context) error {
				require.NoError(t, server.App.Accounts.SetPasswordHash(ctx, user.ID, []byte("another hash")))
				go func() { statuses <- sendRequest(server, user).Status }()
				testserver.WaitUntil(t, func() (isBlocking bool) {
					query := "SELECT EXISTS (SELECT FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY (pg_blocking_pids(pid)))"
					require.NoError(t, server.App.DB.WithContext(ctx).Raw(query).Scan(&isBlocking).Error)
					return isBlocking || len(statuses) > 0
				})
				return nil
			}))

			require.Equal(t, expectedStatus, <-statuses)
		})
	}
}

func TestPasswordChangeRequiresTheCurrentPassword(t *testing.T) {
	t.Parallel()
	user := testserver.Start(t).CreateUser("Dana")

	changePassword(user, "incorrect", "a new password").RequireError(http.StatusForbidden, "incorrect_password")
}

func TestNewPasswordOver72BytesIsRefused(t *testing.T) {
	t.Parallel()
	user := testserver.Start(t).CreateUser("Dana")

	refusal := changePassword(user, testserver.Password, strings.Repeat("é", 37)).RequireError(http.StatusBadRequest, "password_too_long")

	require.Equal(t, "newPassword", *refusal.Field)
}
