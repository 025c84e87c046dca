package metrics_test

import (
	"errors"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"porchlight.app/server/internal/testserver"
)

func waitForSample(t *testing.T, server *testserver.Server, expectedSample string) {
	t.Helper()
	handler := server.App.Metrics.NewHandler()
	testserver.WaitUntil(t, func() bool {
		recorder := httptest.NewRecorder()
		handler.ServeHTTP(recorder, httptest.NewRequest(http.MethodGet, "/metrics", nil))
		return strings.Contains(recorder.Body.String(), expectedSample+"\n")
	})
}

func TestRequestIsCountedByRoutePatternAndStatus(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	server.NewClient().Get("/live/SECRET")

	waitForSample(t, server, `porchlight_request_duration_seconds_count{route="GET /live/:token",status="404"} 1`)
}

func TestUnknownPathsShareOneLabel(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	server.NewClient().Get("/unknown")
	server.NewClient().Get("/metrics")

	waitForSample(t, server, `porchlight_request_duration_seconds_count{route="unmatched",status="404"} 2`)
}

func TestUndeliveredAlertReportsItsAge(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	sender, _ := server.NewClient().CreateSOSFamily()
	server.Pushes.SetFailure(errors.New("the gateway is offline"))
	sender.RaiseSOS(nil)

	server.AdvanceTime(5 * time.Second)

	waitForSample(t, server, `porchlight_pending_notification_age_seconds{priority="sos"} 5`)
}

func TestAlertThatFailedAfterAnHourOfRetriesIsCounted(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	sender, _ := server.NewClient().CreateSOSFamily()
	sender.RaiseSOS(nil)
	server.WaitForDeliveries()

	update := server.App.DB.WithContext(t.Context()).Exec("UPDATE notifications SET state = 'failed', created_at = ?", testserver.StartTime.Add(-61*time.Minute))

	require.NoError(t, update.Error)
	waitForSample(t, server, `porchlight_failed_notifications{priority="sos"} 1`)
}

func TestUnprocessedDeadlineReportsItsAge(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	waitForSample(t, server, `porchlight_job_runs_total{name="checkin:raise-overdue",outcome="success"} 1`)
	server.CreateUser("Dana").CreateCheckIn(nil)

	update := server.App.DB.WithContext(t.Context()).Exec("UPDATE check_ins SET deadline_at = ?", testserver.StartTime.Add(-time.Minute))

	require.NoError(t, update.Error)
	waitForSample(t, server, `porchlight_overdue_check_in_age_seconds{kind="crash"} 60`)
}

func TestFailingFeedReportsItsAge(t *testing.T) {
	t.Parallel()
	server, feed := testserver.StartWithHazardFeed(t)
	feed.OverrideHandler("/", http.NotFound)

	server.AdvanceTime(2 * time.Minute)

	waitForSample(t, server, `porchlight_feed_age_seconds{feed="feed:alerts"} 120`)
}
