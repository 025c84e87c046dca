package crime_test

import (
	"math/rand/v2"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porchlight.app/server/internal/crime"
	"porchlight.app/server/internal/geo"
)

const day = 24 * time.Hour

var (
	center   = geo.Point{Lat: 38.9, Lng: -77.03}
	newestAt = time.Date(2020, time.March, 1, 12, 0, 0, 0, time.UTC)
)

// buildIndex adds one distant incident at newestAt to one at center for each of ages.
func buildIndex(ages ...time.Duration) *crime.Index {
	incidents := []crime.Incident{{Point: geo.Point{Lat: 39.5, Lng: -77}, OccurredAt: newestAt}}
	for _, age := range ages {
		incidents = append(incidents, crime.Incident{Point: center, OccurredAt: newestAt.Add(-age)})
	}
	return crime.NewIndex(incidents, time.UTC)
}

func TestCountByHourEqualsBruteForce(t *testing.T) {
	random := rand.New(rand.NewPCG(1, 2))
	for _, origin := range []geo.Point{center, {Lat: 0, Lng: 32}, {Lat: -54.8, Lng: -68.3}, {Lat: 69.6, Lng: 18.9}} {
		createPoint := func() geo.Point { return geo.ComputeDestination(origin, random.Float64()*360, random.Float64()*2_000) }
		incidents := make([]crime.Incident, 5_000)
		for index := range incidents {
			incidents[index] = crime.Incident{Point: createPoint(), OccurredAt: newestAt.Add(-time.Duration(random.IntN(2_000)) * time.Hour)}
		}
		index := crime.NewIndex(incidents, time.UTC)

		for range 100 {
			point, radiusM := createPoint(), random.Float64()*1_000
			var expected crime.HourlyCounts
			for _, incident := range incidents {
				if geo.ComputeDistanceM(point, incident.Point) <= radiusM {
					expected[incident.OccurredAt.Hour()]++
				}
			}
			require.Equal(t, expected, index.CountByHour(point, radiusM))
		}
	}
}

func TestRecentWindowEndsAtNewestIncident(t *testing.T) {
	counts := buildIndex(89*day, 91*day).CountByHour(center, crime.NearbyRadiusM)

	assert.Equal(t, 1, counts.ComputeTotal())
}

func TestIsCovered(t *testing.T) {
	for name, test := range map[string]struct {
		ages     []time.Duration
		expected bool
	}{
		"two incidents":                   {[]time.Duration{day, day}, false},
		"three recent incidents":          {[]time.Duration{day, day, day}, true},
		"three incidents across the year": {[]time.Duration{day, 200 * day, 364 * day}, true},
		"third incident over a year old":  {[]time.Duration{day, 200 * day, 366 * day}, false},
	} {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, test.expected, buildIndex(test.ages...).IsCovered(center))
		})
	}
}

func TestEmptyIndexCoversNothing(t *testing.T) {
	assert.False(t, crime.NewIndex(nil, time.UTC).IsCovered(center))
}

func TestCountByTypeListsCommonestNearbyTypeFirst(t *testing.T) {
	incidents := slices.Concat(
		slices.Repeat([]crime.Incident{{Point: center, OccurredAt: newestAt, Type: "Arson"}}, 2),
		slices.Repeat([]crime.Incident{{Point: geo.ComputeDestination(center, 45, 804), OccurredAt: newestAt, Type: "Theft"}}, 100),
		slices.Repeat([]crime.Incident{{Point: geo.ComputeDestination(center, 45, 806), OccurredAt: newestAt, Type: "Fraud"}}, 5),
	)

	actual := crime.NewIndex(incidents, time.UTC).CountByType(center, crime.NearbyRadiusM)

	assert.Equal(t, []crime.TypeCount{{Type: "Theft", Count: 100}, {Type: "Arson", Count: 2}}, actual)
}
