package hazard_test

import (
	"bytes"
	"context"
	"net/http"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"porchlight.app/server/dev/fake"
	"porchlight.app/server/internal/feed"
	"porchlight.app/server/internal/geo"
	"porchlight.app/server/internal/hazard"
	"porchlight.app/server/internal/testserver"
)

var (
	washington = geo.Point{Lat: 38.9072, Lng: -77.0369}
	tampa      = geo.Point{Lat: 27.9506, Lng: -82.4572}
)

func listNames(hazards []*hazard.Hazard) []string {
	return lo.Map(hazards, func(item *hazard.Hazard, _ int) string { return item.Name })
}

func findCovering(server *testserver.Server, point geo.Point) []*hazard.Hazard {
	return server.App.Hazards.GetSnapshot().FindCovering(point, server.Clock.Now())
}

func blockUntilCanceled(_ http.ResponseWriter, request *http.Request) { <-request.Context().Done() }

func TestUnconfiguredFeedIsNotConnected(t *testing.T) {
	t.Parallel()

	_, status := testserver.Start(t).App.Hazards.FindAlerts(washington, testserver.StartTime)

	require.Equal(t, feed.Status{State: feed.NotConnected}, status)
}

func TestAlertIsInForceFromOnsetToEnd(t *testing.T) {
	t.Parallel()
	server, stub := testserver.StartWithHazardFeed(t)
	stub.PublishAlert(fake.Alert{Center: washington, Delay: time.Hour, Duration: time.Hour})

	for minuteOffset, expectedCount := range map[time.Duration]int{59: 0, 60: 1, 119: 1, 120: 0} {
		alerts, _ := server.App.Hazards.FindAlerts(washington, testserver.StartTime.Add(minuteOffset*time.Minute))
		require.Len(t, alerts, expectedCount, "after %d minutes", minuteOffset)
	}
}

func TestAlertsRefreshAfterAMinute(t *testing.T) {
	t.Parallel()
	server, stub := testserver.StartWithHazardFeed(t)
	stub.AddAlert(fake.Alert{Center: washington})

	server.AdvanceTime(time.Minute)

	testserver.WaitUntil(t, func() bool { return len(findCovering(server, washington)) == 1 })
}

func TestNullGeometryIsResolvedThroughZonesWithoutWaitingForTheSchedule(t *testing.T) {
	t.Parallel()
	server, stub := testserver.StartWithHazardFeed(t)
	stub.AddAlert(fake.Alert{Center: washington, Event: "Tornado Watch", UsesZone: true})

	server.RunJob(hazard.AlertsJob)

	testserver.WaitUntil(t, func() bool { return len(findCovering(server, washington)) == 1 })
	require.Empty(t, findCovering(server, tampa))
}

func TestResolvedZoneIsNotRequestedAgain(t *testing.T) {
	t.Parallel()
	server, stub := testserver.StartWithHazardFeed(t)
	stub.PublishAlert(fake.Alert{Center: washington, Event: "Tornado Watch", UsesZone: true})
	stub.OverrideHandler(fake.ZonesPath, http.NotFound)

	server.RunJob(hazard.ZonesJob)

	require.Equal(t, []string{"Tornado Watch"}, listNames(findCovering(server, washington)))
}

func TestAlertsAreIncompleteWhileAZoneDownloads(t *testing.T) {
	t.Parallel()
	server, stub := testserver.StartWithHazardFeed(t)
	stub.OverrideHandler(fake.ZonesPath, func(http.ResponseWriter, *http.Request) { <-t.Context().Done() })
	stub.AddAlert(fake.Alert{Center: washington, UsesZone: true})

	server.RunJob(hazard.AlertsJob)

	require.True(t, server.App.Hazards.GetSnapshot().AlertStatus.IsIncomplete)
}

func TestAlertsAreCompleteOnceTheirZonesResolve(t *testing.T) {
	t.Parallel()
	server, stub := testserver.StartWithHazardFeed(t)

	stub.PublishAlert(fake.Alert{Center: washington, UsesZone: true})

	require.False(t, server.App.Hazards.GetSnapshot().AlertStatus.IsIncomplete)
}

func TestUnresolvedZoneMarksTheAlertsIncomplete(t *testing.T) {
	t.Parallel()
	server, stub := testserver.StartWithHazardFeed(t)
	stub.OverrideHandler(fake.ZonesPath, http.NotFound)

	stub.PublishAlert(fake.Alert{Center: washington, UsesZone: true})

	require.True(t, server.App.Hazards.GetSnapshot().AlertStatus.IsIncomplete)
}

func TestStalledZoneRequestDoesNotDelayAWarningWithAPolygon(t *testing.T) {
	t.Parallel()
	server, stub := testserver.StartWithHazardFeed(t)
	zoneRequests := make(chan context.Context, 8)
	stub.OverrideHandler(fake.ZonesPath, func(writer http.ResponseWriter, request *http.Request) {
		zoneRequests <- request.Context()
		blockUntilCanceled(writer, request)
	})
	stub.AddAlert(fake.Alert{Center: washington, Event: "Tornado Watch", UsesZone: true})
	server.RunJob(hazard.AlertsJob)
	stalledRequest := <-zoneRequests

	stub.PublishAlert(fake.Alert{Center: washington})

	require.Equal(t, []string{"Tornado Warning"}, listNames(findCovering(server, washington)))
	require.NoError(t, stalledRequest.Err())
}

func TestBadResponseKeepsThePreviousHazards(t *testing.T) {
	t.Parallel()
	server, stub := testserver.StartWithHazardFeed(t)
	stub.PublishAlert(fake.Alert{Center: washington})
	stub.PublishHurricane(washington)

	for name, body := range map[string][]byte{
		"error with status 200": []byte(`{"status":500,"title":"Unexpected Problem"}`),
		"truncated":             []byte(`{"features":[],"activeStorms":[]`),
		"oversized":             append([]byte(`{"features":[],"activeStorms":[]}`), bytes.Repeat([]byte(" "), 32<<20)...),
		"HTML":                  []byte(`<html>Down for maintenance</html>`),
		"empty":                 nil,
		"only malformed items":  []byte(`{"features":[{}],"activeStorms":[{}]}`),
	} {
		stub.OverrideBody(fake.HazardFeedPrefix, body)

		require.Error(t, server.App.Jobs.RunJob(t.Context(), hazard.AlertsJob), name)
		require.Error(t, server.App.Jobs.RunJob(t.Context(), hazard.CyclonesJob), name)

		require.Equal(t, []string{"Tornado Warning", "Hurricane Odette"}, listNames(findCovering(server, washington)), name)
	}
}

func TestTimeoutKeepsThePreviousAlerts(t *testing.T) {
	t.Parallel()
	server, stub := testserver.StartWithHazardFeed(t)
	stub.PublishAlert(fake.Alert{Center: washington})
	stub.OverrideHandler(fake.AlertsPath, blockUntilCanceled)
	ctx, cancel := context.WithTimeout(t.Context(), 200*time.Millisecond)
	defer cancel()

	require.Error(t, server.App.Jobs.RunJob(ctx, hazard.AlertsJob))

	require.Len(t, findCovering(server, washington), 1)
}

func TestCorruptKMZKeepsThePreviousCone(t *testing.T) {
	t.Parallel()
	server, stub := testserver.StartWithHazardFeed(t)
	stub.PublishHurricane(tampa)
	stub.OverrideBody(fake.ConePath, []byte("PK\x03\x04 corrupt"))

	require.ErrorContains(t, server.App.Jobs.RunJob(t.Context(), hazard.CyclonesJob), "open the KMZ archive")

	require.Equal(t, []string{"Hurricane Odette"}, listNames(findCovering(server, tampa)))
}

func TestCorruptTrackDoesNotWithholdANewCone(t *testing.T) {
	t.Parallel()
	server, stub := testserver.StartWithHazardFeed(t)
	stub.OverrideBody(fake.TrackPath, []byte("corrupt"))

	stub.PublishHurricane(tampa)

	require.Equal(t, []string{"Hurricane Odette"}, listNames(findCovering(server, tampa)))
	require.True(t, server.App.Hazards.GetSnapshot().CycloneStatus.IsIncomplete)
}
