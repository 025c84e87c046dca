package closure_test

import (
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porchlight.app/server/internal/closure"
	"porchlight.app/server/internal/feed"
	"porchlight.app/server/internal/geo"
)

const event = `{
	"id": "7",
	"geometry": {"type": "LineString", "coordinates": [[-77.1, 38.9], [-77.0, 38.9, 12.5]]},
	"properties": {
		"core_details": {"event_type": "work-zone", "road_names": ["US 50"], "direction": "eastbound", "description": " Bridge  repair"},
		"vehicle_impact": "all-lanes-closed", "start_date": "2026-06-10T00:00:00Z", "end_date": "2026-06-12T00:00:00Z"
	}
}`

var now = time.Date(2026, time.June, 11, 0, 0, 0, 0, time.UTC)

func formatFeed(events ...string) string {
	return `{"feed_info": {"features": 1}, "features": [` + strings.Join(events, ",") + `], "type": "FeatureCollection"}`
}

func parseFeed(body string) ([]closure.Closure, error) {
	return closure.ParseFeed(strings.NewReader(body), now)
}

func TestWorkZoneBecomesAClosure(t *testing.T) {
	actual, err := parseFeed(formatFeed(event))

	require.NoError(t, err)
	assert.Equal(t, []closure.Closure{{
		Description:      "Road closed: Bridge repair",
		Impact:           closure.AllLanes,
		StartsAt:         now.AddDate(0, 0, -1),
		EndsAt:           now.AddDate(0, 0, 1),
		Points:           []geo.Point{{Lat: 38.9, Lng: -77.1}, {Lat: 38.9, Lng: -77}},
		IsLine:           true,
		SignedBearingDeg: new(90.0),
	}}, actual)
}

func TestUnknownImpactIsRoadWork(t *testing.T) {
	actual, err := parseFeed(formatFeed(strings.Replace(event, "all-lanes-closed", "unknown", 1)))

	require.NoError(t, err)
	assert.Equal(t, "Road work: Bridge repair", actual[0].Description)
}

func TestOvernightWorkThatEndsBeforeItsStartEndsTheNextDay(t *testing.T) {
	actual, err := parseFeed(formatFeed(strings.Replace(event, "2026-06-10T00", "2026-06-12T18", 1)))

	require.NoError(t, err)
	assert.Equal(t, time.Date(2026, time.June, 13, 0, 0, 0, 0, time.UTC), actual[0].EndsAt)
}

func TestEventsWithOneIDAreAllKept(t *testing.T) {
	actual, err := parseFeed(formatFeed(event, event))

	require.NoError(t, err)
	assert.Len(t, actual, 2)
}

func TestDetoursOpenRoadsAndEndedEventsAreLeftOut(t *testing.T) {
	actual, err := parseFeed(formatFeed(
		strings.Replace(event, "work-zone", "detour", 1),
		strings.Replace(event, "all-lanes-closed", "all-lanes-open-shift-left", 1),
		strings.Replace(event, "2026-06-12T00", "2026-06-10T09", 1),
	))

	require.NoError(t, err)
	assert.Empty(t, actual)
}

func TestMalformedEventLeavesTheOthersUsable(t *testing.T) {
	actual, err := parseFeed(formatFeed(strings.Replace(event, "38.9]", "4707357]", 1), event))

	require.ErrorIs(t, err, feed.ErrIncomplete)
	assert.Len(t, actual, 1)
}

func TestBodyThatIsNotAWholeFeedFails(t *testing.T) {
	for _, body := range []string{"", "<html>", "[]", `{"error": {"code": 400}}`, `{"features": [` + event, formatFeed(`{"properties": {}}`)} {
		_, err := parseFeed(body)

		require.Error(t, err, body)
		assert.NotErrorIs(t, err, feed.ErrIncomplete, body)
	}
}

func FuzzParseFeed(f *testing.F) {
	f.Add(formatFeed(event))
	f.Fuzz(func(t *testing.T, body string) {
		closures, _ := parseFeed(body)
		for _, parsed := range closures {
			require.NotEmpty(t, parsed.Points)
			require.True(t, parsed.StartsAt.Before(parsed.EndsAt))
		}
	})
}
