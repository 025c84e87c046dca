//go:build realdata

package hazard_test

import (
	"encoding/json"
	"os"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"porchlight.app/server/dev/fake"
	"porchlight.app/server/internal/geo"
	"porchlight.app/server/internal/hazard"
	"porchlight.app/server/internal/realdata"
	"porchlight.app/server/internal/testserver"
)

func countActiveMessages(server *testserver.Server) int {
	return len(server.App.Hazards.GetSnapshot().ListActiveIDs(server.Clock.Now()))
}

func TestRealDataAlertResponsesYieldTheirActiveMessages(t *testing.T) {
	for _, recording := range []struct {
		fileName, recordedAt string
		expectedCount        int
	}{
		{"alerts-active-empty.geojson", "2026-08-16T01:48:00Z", 0},
		{"alerts-active-hurricane-hilo-2026-08-15.geojson", "2026-08-16T01:48:00Z", 5},
		{"alerts-active-national-2025-04-04.geojson", "2025-04-04T14:48:02Z", 447},
		{"alerts-active-national-2026-11-11.geojson", "2026-11-11T20:22:18Z", 426},
		{"alerts-page-cancel-update-test-2026-09-02.geojson", "2026-09-02T07:48:22Z", 3},
		{"alerts-tornado-2021-12-10.json", "2021-12-10T23:59:00Z", 3},
		{"alerts-tornado-thunderstorm-2023-08.geojson", "2023-08-14T20:20:00Z", 1},
	} {
		t.Run(recording.fileName, func(t *testing.T) {
			t.Parallel()
			server, stub := testserver.StartAtRecordingTime(t, recording.recordedAt)

			stub.PublishRecordedAlerts(recording.fileName)

			require.Equal(t, recording.expectedCount, countActiveMessages(server))
		})
	}
}

func TestRealDataOtherDocumentsAreNotAnEmptyAlertList(t *testing.T) {
	server, stub := testserver.StartWithHazardFeed(t)
	for _, fileName := range []string{"error-400-point-out-of-bounds.json", "zones-list.geojson"} {
		stub.OverrideWithRecording(fake.AlertsPath, "nws", fileName)

		require.Error(t, server.App.Jobs.RunJob(t.Context(), hazard.AlertsJob), fileName)
	}
}

func TestRealDataArlingtonTornadoMovesNortheast(t *testing.T) {
	server, stub := testserver.StartAtRecordingTime(t, "2023-08-14T20:20:00Z")
	stub.PublishRecordedAlerts("alerts-tornado-thunderstorm-2023-08.geojson")
	huntington := geo.Point{Lat: 38.792, Lng: -77.074}

	warning := findCovering(server, huntington)[0]

	require.Equal(t, "KLWX.TO.W.0015.2023", warning.ID)
	require.Equal(t, 60.0, warning.Motion.HeadingDeg)
	require.InDelta(t, 10.3, warning.Motion.SpeedMps, 0.05)
	// The warning's own text expects the storm near Huntington at 20:30 UTC.
	require.InDelta(t, 10, warning.EstimateArrival(huntington, server.Clock.Now()).Sub(server.Clock.Now()).Minutes(), 2)
}

func TestRealDataHurricaneWarningWithoutEndsCoversHilo(t *testing.T) {
	server, stub := testserver.StartAtRecordingTime(t, "2026-08-16T01:48:00Z")

	stub.PublishRecordedAlerts("alerts-active-hurricane-hilo-2026-08-15.geojson")

	require.Equal(t, "Hurricane Warning", findCovering(server, geo.Point{Lat: 19.70, Lng: -155.09})[0].Name)
}

func TestRealDataMarineAlertsAreResolvedThroughTheirZone(t *testing.T) {
	server, stub := testserver.StartAtRecordingTime(t, "2026-11-11T20:22:18Z")

	stub.PublishRecordedAlerts("alerts-active-national-2026-11-11.geojson")

	require.ElementsMatch(t, []string{"Gale Warning", "Gale Watch", "Small Craft Advisory"}, listNames(findCovering(server, geo.Point{Lat: 48.15, Lng: -124.85})))
}

func TestRealDataMultiPolygonZoneIsResolved(t *testing.T) {
	server, stub := testserver.StartWithHazardFeed(t)
	stub.OverrideWithRecording(fake.ZonesPath, "nws", "zone-forecast-UTZ101.geojson")

	stub.PublishAlert(fake.Alert{Event: "Wind Advisory", UsesZone: true})

	require.Len(t, findCovering(server, geo.Point{Lat: 40.74, Lng: -113.5}), 1)
	require.Empty(t, findCovering(server, geo.Point{Lat: 40.76, Lng: -111.89}))
}

// The feed is replayed cumulatively, one issuance at a time. An event must be active exactly if
// its latest issuance has a NEW or CON segment that has not ended.
func TestRealDataTornadoLifecyclesEndWithTheirLastMessage(t *testing.T) {
	type message struct {
		Sent, Ends time.Time
		Parameters struct{ VTEC []string }
		encoded    json.RawMessage
	}
	var encodedMessages []json.RawMessage
	require.NoError(t, json.Unmarshal(lo.Must(os.ReadFile(realdata.ResolvePath(t, "nws", "alerts-tornado-lifecycle-2022-03.properties.json"))), &encodedMessages))
	messages := lo.Map(encodedMessages, func(encoded json.RawMessage, _ int) message {
		parsed := message{encoded: encoded}
		require.NoError(t, json.Unmarshal(encoded, &parsed))
		return parsed
	})
	slices.SortStableFunc(messages, func(first, second message) int { return first.Sent.Compare(second.Sent) })
	server, stub := testserver.StartAtRecordingTime(t, "2022-03-23T00:00:00Z")

	var features []testserver.JSON
	endTimeByID := map[string]time.Time{}
	for _, issuance := range lo.PartitionBy(messages, func(item message) int64 { return item.Sent.Unix() }) {
		updatedEndTimes := map[string]time.Time{}
		for _, item := range issuance {
			features = append(features, testserver.JSON{"properties": item.encoded})
			fields := strings.Split(item.Parameters.VTEC[0], ".")
			id := strings.Join(fields[2:6], ".") + ".2022"
			updatedEndTimes[id] = lo.Ternary(fields[1] == "NEW" || fields[1] == "CON", item.Ends, updatedEndTimes[id])
		}
		endTimeByID = lo.Assign(endTimeByID, updatedEndTimes)
		stub.OverrideBody(fake.AlertsPath, lo.Must(json.Marshal(testserver.JSON{"features": features})))
		server.RunJob(hazard.AlertsJob)

		now := issuance[0].Sent
		expectedIDs := lo.Keys(lo.PickBy(endTimeByID, func(_ string, endTime time.Time) bool { return endTime.After(now) }))
		require.ElementsMatch(t, expectedIDs, server.App.Hazards.GetSnapshot().ListActiveIDs(now), "at %s", now)
	}
	require.Len(t, features, 90)
}

func TestRealDataConesContainTheirCities(t *testing.T) {
	for _, recording := range []struct {
		directory, recordedAt, expectedName string
		expectedCount                       int
		inside                              []geo.Point
		outside                             geo.Point
	}{
		{"debby-2024-017", "2024-08-06T18:00:00Z", "Tropical Storm Debby", 3, []geo.Point{washington}, tampa},
		{"milton-2024-014", "2024-10-08T18:00:00Z", "Hurricane Milton", 2, []geo.Point{tampa}, washington},
		{"hone-2024-040-antimeridian", "2024-09-01T12:00:00Z", "Tropical Storm Hone", 1, []geo.Point{{Lat: 25.3, Lng: -178.4}, {Lat: 26.1, Lng: 179.7}}, geo.Point{Lat: 26}},
	} {
		t.Run(recording.directory, func(t *testing.T) {
			t.Parallel()
			server, stub := testserver.StartAtRecordingTime(t, recording.recordedAt)

			stub.PublishRecordedCyclones(recording.directory, "CurrentStorms.json")

			require.False(t, server.App.Hazards.GetSnapshot().CycloneStatus.IsIncomplete)
			require.Equal(t, recording.expectedCount, countActiveMessages(server))
			for _, point := range recording.inside {
				require.Equal(t, []string{recording.expectedName}, listNames(findCovering(server, point)))
			}
			require.Empty(t, findCovering(server, recording.outside))
		})
	}
}

// At its 8 mph Milton would need 65 hours. The forecast passes Tampa between its points at 30 and 42 hours.
func TestRealDataMiltonReachesTampaByItsForecast(t *testing.T) {
	server, stub := testserver.StartAtRecordingTime(t, "2024-10-08T18:00:00Z")
	stub.PublishRecordedCyclones("milton-2024-014", "CurrentStorms.json")

	arrivalTime := findCovering(server, tampa)[0].EstimateArrival(tampa, server.Clock.Now())

	require.InDelta(t, 38, arrivalTime.Sub(server.Clock.Now()).Hours(), 1)
}

func TestRealDataEmptyCycloneListIsAccepted(t *testing.T) {
	server, stub := testserver.StartWithHazardFeed(t)
	stub.PublishHurricane(tampa)

	stub.PublishRecordedCyclones("", "CurrentStorms-empty.json")

	require.Zero(t, countActiveMessages(server))
}

func TestRealDataCycloneWithoutAConeIsListedNearItsCenter(t *testing.T) {
	server, stub := testserver.StartAtRecordingTime(t, "2024-07-09T15:00:00Z")
	stub.PublishRecordedCyclones("", "CurrentStorms-null-cone.json")

	nearby := server.App.Hazards.GetSnapshot().FindNearby([]geo.Point{{Lat: 35, Lng: -91}}, server.Clock.Now())

	require.Equal(t, "Post-Tropical Cyclone Beryl", nearby[0].Name)
	require.Empty(t, nearby[0].Outline)
}

func TestRealDataCycloneWithNullMotionIsNotMoving(t *testing.T) {
	server, stub := testserver.StartAtRecordingTime(t, "2025-10-24T09:00:00Z")
	stub.PublishRecordedCyclones("", "CurrentStorms-null-motion.json")

	nearby := server.App.Hazards.GetSnapshot().FindNearby([]geo.Point{{Lat: 16, Lng: -75}}, server.Clock.Now())

	require.Equal(t, "Tropical Storm Melissa", nearby[0].Name)
	require.False(t, nearby[0].IsMoving())
}
