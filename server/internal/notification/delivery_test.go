package notification_test

import (
	"context"
	"errors"
	"log/slog"
	"os"
	"path/filepath"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"porchlight.app/server/internal/app"
	"porchlight.app/server/internal/config"
	"porchlight.app/server/internal/notification"
	"porchlight.app/server/internal/testserver"
)

// waitForRetry returns once the only notification is scheduled delay from now.
func waitForRetry(t *testing.T, server *testserver.Server, delay time.Duration) {
	t.Helper()
	testserver.WaitUntil(t, func() bool {
		var nextAttemptAt time.Time
		require.NoError(t, server.App.DB.WithContext(t.Context()).Raw("SELECT next_attempt_at FROM notifications").Scan(&nextAttemptAt).Error)
		return nextAttemptAt.Equal(server.Clock.Now().Add(delay))
	})
}

// stallingSender blocks each push below the SOS priority until release is closed.
type stallingSender struct {
	notification.PushSender
	release chan struct{}
}

func (s stallingSender) Send(ctx context.Context, push notification.Push) error {
	if push.Data["priority"] != "sos" {
		<-s.release
	}
	return s.PushSender.Send(ctx, push)
}

func TestFailedPushIsSentAgainAfterRedisFlush(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	user := server.CreateUser("Dana")
	server.Pushes.SetFailure(errors.New("gateway unavailable"))
	notify(t, server, buildRequest(user))
	waitForRetry(t, server, 2*time.Second)

	server.Redis.FlushAll()
	server.Pushes.SetFailure(nil)
	server.AdvanceTime(2 * time.Second)

	require.Len(t, server.ListPushes(user, "test"), 1)
}

func TestPushIsRetriedThreeTimesThenLogged(t *testing.T) {
	t.Parallel()
	logFile, err := os.Create(filepath.Join(t.TempDir(), "server.log"))
	require.NoError(t, err)
	defer logFile.Close()
	server := testserver.Start(t, func(_ *config.Config, dependencies *app.Dependencies) {
		dependencies.Logger = slog.New(slog.NewTextHandler(logFile, nil))
	})
	server.Pushes.SetFailure(errors.New("gateway unavailable"))

	notify(t, server, buildRequest(server.CreateUser("Dana")))
	for _, delay := range []time.Duration{2 * time.Second, 10 * time.Second, 30 * time.Second} {
		waitForRetry(t, server, delay)
		server.AdvanceTime(delay)
	}
	server.WaitForDeliveries()

	require.Equal(t, 4, server.Pushes.AttemptCount())
	require.Contains(t, string(lo.Must(os.ReadFile(logFile.Name()))), `msg="notification failed"`)
}

func TestSOSPushPassesStalledOrdinaryPushes(t *testing.T) {
	t.Parallel()
	release := make(chan struct{})
	defer close(release)
	server := testserver.Start(t, func(_ *config.Config, dependencies *app.Dependencies) {
		dependencies.PushSender = stallingSender{PushSender: dependencies.PushSender, release: release}
	})
	request := buildRequest(server.CreateUser("Dana"))
	notify(t, server, lo.Times(600, func(int) notification.Request { return request })...)
	testserver.WaitUntil(t, func() bool {
		var leasedCount int64
		require.NoError(t, server.App.DB.WithContext(t.Context()).Table("notifications").Where("attempt_count = 1").Count(&leasedCount).Error)
		return leasedCount >= 512 // Every worker of the default queue holds a batch.
	})

	request.Priority = notification.PrioritySOS
	notify(t, server, request)

	testserver.WaitUntil(t, func() bool { return server.Pushes.AttemptCount() > 0 })
	require.Equal(t, "sos", server.Pushes.Messages()[0].Data["priority"])
}

func TestPushThatRevealsAHiddenLocationIsDropped(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	parent, teen := server.CreateFamily()
	request := buildRequest(parent)
	request.LocationSubjectIDs = []uuid.UUID{teen.ID}

	notify(t, server, request)

	require.Empty(t, server.ListPushes(parent, "test"))
}

func TestSOSPushThatRevealsAHiddenLocationLosesItsBody(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	parent, teen := server.CreateFamily()
	request := buildRequest(parent)
	request.LocationSubjectIDs, request.Priority = []uuid.UUID{teen.ID}, notification.PrioritySOS

	notify(t, server, request)

	require.Equal(t, "Open Porchlight to see more.", server.WaitForPush(parent, "test").Body)
}

func TestDeliveredNotificationKeepsNoContent(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	notify(t, server, buildRequest(server.CreateUser("Dana")))
	server.WaitForDeliveries()

	var contents []string
	require.NoError(t, server.App.DB.WithContext(t.Context()).Raw("SELECT concat(title, body, data) FROM notifications").Scan(&contents).Error)
	require.Equal(t, []string{""}, contents)
}

func TestAlertEmailOutlastsThePushRetries(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	sender := server.CreateUser("Maya")
	sender.AddExternalContact("Ana", "ana@example.com")
	server.Mail.SetFailure(errors.New("SMTP server unavailable"))
	sender.RaiseSOS(nil)
	for _, delay := range []time.Duration{2 * time.Second, 10 * time.Second, 30 * time.Second} {
		waitForRetry(t, server, delay)
		server.AdvanceTime(delay)
	}
	waitForRetry(t, server, time.Minute)

	server.Mail.SetFailure(nil)
	server.AdvanceTime(time.Minute)
	server.WaitForDeliveries()

	require.Len(t, server.Mail.Messages(), 1)
}
