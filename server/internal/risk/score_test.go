package risk_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porchlight.app/server/api"
	"porchlight.app/server/dev/fake"
	"porchlight.app/server/internal/geo"
	"porchlight.app/server/internal/region"
	"porchlight.app/server/internal/testserver"
)

var point = geo.Point{Lat: 38.917, Lng: -77.032}

// formatQuery addresses point at localHour of the day on which the test starts at noon.
func formatQuery(localHour int) string {
	at := testserver.StartTime.Add(time.Duration(localHour-12) * time.Hour)
	return fmt.Sprintf("?lat=%f&lng=%f&at=%s", point.Lat, point.Lng, at.Format(time.RFC3339))
}

func getScore(user *testserver.User, localHour int) api.ScoreResult {
	return testserver.Decode[api.ScoreResult](user.Get("/score" + formatQuery(localHour)))
}

func TestScoreRisesFromNoonToHourOfIncidents(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	server.ImportIncidents(testserver.NewIncidents(point, 10, 23))
	user := server.CreateUser("Dana")

	assert.Equal(t, new(1), getScore(user, 12).Score)
	assert.Equal(t, new(3), getScore(user, 23).Score)
}

func TestScoreCombinesThreeComponents(t *testing.T) {
	t.Parallel()
	server, feed := testserver.StartWithHazardFeed(t)
	server.ImportIncidents(testserver.NewIncidents(point, 36, 12), testserver.NewIncidents(point, 24, 2))
	feed.PublishAlert(fake.Alert{Center: point, Event: "Wind Advisory", Severity: "Minor"})
	feed.PublishAlert(fake.Alert{Center: point, Event: "Flood Watch", Severity: "Severe"})

	actual := getScore(server.CreateUser("Dana"), 12)

	assert.Equal(t, []float64{0.375, 0.9, 0.75}, []float64{actual.CrimeComponent, actual.HourComponent, actual.AlertComponent})
	assert.Equal(t, new(6), actual.Score)
}

func TestHourSmoothingWrapsAtMidnight(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	server.ImportIncidents(testserver.NewIncidents(point, 12, 23))

	assert.Equal(t, 0.375, getScore(server.CreateUser("Dana"), 24).HourComponent)
}

func TestScoreTimeDefaultsToNow(t *testing.T) {
	t.Parallel()

	actual := testserver.Decode[api.ScoreResult](testserver.Start(t).CreateUser("Dana").Get("/score?lat=38.9&lng=-77"))

	assert.Equal(t, testserver.StartTime, actual.At)
}

func TestScoreIsNullOutsideCoverage(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	server.ImportIncidents(testserver.NewIncidents(geo.ComputeDestination(point, 90, 900), 50, 12))

	assert.Nil(t, getScore(server.CreateUser("Dana"), 12).Score)
}

func TestScoreReportsNewestIncidentInRegionTime(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	server.ImportIncidents(testserver.NewIncidents(point, 3, 23))

	actual := getScore(server.CreateUser("Dana"), 12).NewestIncidentAt

	assert.Equal(t, "2026-06-09T23:00:00-04:00", actual.Format(time.RFC3339))
}

func TestOverlappingRegionsAreNotSummed(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	other := region.Identity{Name: "county", TimeZone: time.UTC}
	require.NoError(t, server.App.RegionStore.ReplaceIncidents(t.Context(), other, testserver.NewIncidents(point, 4, 12)))
	server.ImportIncidents(testserver.NewIncidents(point, 10, 12))

	assert.Equal(t, 10, getScore(server.CreateUser("Dana"), 12).IncidentCount)
}

func TestAlertsShowWithoutCoverage(t *testing.T) {
	t.Parallel()
	server, feed := testserver.StartWithHazardFeed(t)
	feed.PublishAlert(fake.Alert{Center: point})

	actual := getScore(server.CreateUser("Dana"), 12)

	require.Len(t, actual.Alerts, 1)
	assert.Equal(t, "Tornado Warning", actual.Alerts[0].Name)
	assert.True(t, actual.Alerts[0].IsSevereWarning)
}

func TestAlertThatEndsEarlierDoesNotCount(t *testing.T) {
	t.Parallel()
	server, feed := testserver.StartWithHazardFeed(t)
	feed.PublishAlert(fake.Alert{Center: point, Duration: time.Hour})

	assert.Zero(t, getScore(server.CreateUser("Dana"), 14).AlertComponent)
}

func TestScoreReportsMissingAlertFeed(t *testing.T) {
	t.Parallel()

	actual := getScore(testserver.Start(t).CreateUser("Dana"), 12)

	assert.EqualValues(t, "not_connected", actual.AlertFeed.State)
}

func TestScoreRefusesInvalidParameters(t *testing.T) {
	t.Parallel()
	user := testserver.Start(t).CreateUser("Dana")

	for _, query := range []string{"lat=91&lng=0", "lat=38", "lat=NaN&lng=0", "lat=38&lng=-77&at=tonight"} {
		user.Get("/score?"+query).RequireError(http.StatusBadRequest, "invalid_request")
	}
}

func TestThreatReportCountsIncidentsByTypeAndHour(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	arsons := testserver.NewIncidents(point, 1, 2)
	arsons[0].Type = "Arson"
	server.ImportIncidents(arsons, testserver.NewIncidents(point, 4, 23))

	actual := testserver.Decode[api.ThreatReport](server.CreateUser("Dana").Get("/threat-report" + formatQuery(15)))

	assert.Equal(t, []api.IncidentTypeCount{{Type: "Robbery", Count: 4}, {Type: "Arson", Count: 1}}, actual.IncidentsByType)
	assert.Equal(t, []int32{2: 1, 23: 4}, actual.IncidentsByHour)
	assert.Equal(t, new(15), actual.LocalHour)
}
