package notification_test

import (
	"context"
	"errors"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"porchlight.app/server/api"
	"porchlight.app/server/internal/notification"
	"porchlight.app/server/internal/testserver"
)

func buildRequest(user *testserver.User) notification.Request {
	return notification.Request{UserID: user.ID, Title: "Dinner", Body: "At seven", Data: map[string]string{"type": "test"}}
}

func notify(t *testing.T, server *testserver.Server, requests ...notification.Request) {
	t.Helper()
	require.NoError(t, server.App.Notifications.Notify(t.Context(), requests...))
}

func TestPushCarriesContentAndDevices(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	user := server.CreateUser("Dana")
	user.RegisterPushDevice("replaced-token")
	user.RegisterPushDevice("current-token")

	notify(t, server, buildRequest(user))

	actual := server.WaitForPush(user, "test")
	require.Equal(t, notification.Push{
		NotificationID: actual.NotificationID,
		UserID:         user.ID,
		Title:          "Dinner",
		Body:           "At seven",
		Data:           map[string]string{"type": "test", "priority": "normal"},
		Devices:        []notification.Device{{Platform: "ios", Token: "current-token"}},
	}, actual)
}

func TestDeviceTokenMovesToTheUserWhoRegisteredItLast(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	previousUser := server.CreateUser("Dana")
	previousUser.RegisterPushDevice("token")
	server.CreateUser("Maya").RegisterPushDevice("token")

	notify(t, server, buildRequest(previousUser))

	require.Empty(t, server.WaitForPush(previousUser, "test").Devices)
}

func TestSignOutRemovesTheDeviceToken(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	user := server.CreateUser("Dana")
	user.RegisterPushDevice("token")
	user.Post("/auth/logout", nil).RequireSuccess()

	notify(t, server, buildRequest(user))

	require.Empty(t, server.WaitForPush(user, "test").Devices)
}

func TestNotificationReachesTheSocket(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	user := server.CreateUser("Dana")
	socket := user.OpenSocket()

	notify(t, server, buildRequest(user))

	require.Equal(t, "Dinner", testserver.ReadFrame[api.UserNotification](socket, "notification:new").Title)
}

func TestRolledBackNotificationIsNotSent(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	user := server.CreateUser("Dana")

	err := server.App.DB.RunInTransaction(t.Context(), func(ctx context.Context) error {
		require.NoError(t, server.App.Notifications.Notify(ctx, buildRequest(user)))
		return errors.New("rollback")
	})

	require.EqualError(t, err, "rollback")
	require.Empty(t, server.ListPushes(user, "test"))
}

func TestDeduplicationKeyAdmitsOnePush(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	user := server.CreateUser("Dana")
	request := buildRequest(user)
	request.DeduplicationKey = "hazard:1"

	notify(t, server, request, request)
	server.WaitForDeliveries()
	notify(t, server, request)

	require.Len(t, server.ListPushes(user, "test"), 1)
}

func TestDeduplicationKeyExpiresAfterThirtyDays(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	user := server.CreateUser("Dana")
	request := buildRequest(user)
	request.DeduplicationKey = "hazard:1"
	notify(t, server, request)
	server.WaitForDeliveries()

	server.BackdateNotifications(31 * 24 * time.Hour)
	server.RunJob("notification:delete-expired")
	notify(t, server, request)

	require.Len(t, server.ListPushes(user, "test"), 2)
}

func TestBulkNotificationsAreEachSentOnce(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	user := server.CreateUser("Dana")

	notify(t, server, lo.Times(200, func(int) notification.Request { return buildRequest(user) })...)

	require.Len(t, server.ListPushes(user, "test"), 200)
	require.Equal(t, 200, server.Pushes.AttemptCount())
}

func TestPushIsSentWhileRedisIsDown(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	user := server.CreateUser("Dana")
	server.Redis.SetError("ERR unavailable")

	notify(t, server, buildRequest(user))

	require.Len(t, server.ListPushes(user, "test"), 1)
}
