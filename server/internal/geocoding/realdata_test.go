//go:build realdata

package geocoding_test

import (
	"net/url"
	"slices"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"porchlight.app/server/internal/geo"
	"porchlight.app/server/internal/geocoding"
	"porchlight.app/server/internal/latency"
	"porchlight.app/server/internal/realdata"
	"porchlight.app/server/internal/testserver"
)

type expectedPlace struct {
	kind  string
	query string
	point geo.Point
}

func startWashington(t testing.TB) (*testserver.Server, []expectedPlace) {
	server := testserver.Start(t)
	server.ImportRealRoads("washington-dc")
	return server, lo.Map(realdata.ReadRecords(t, "washington-dc", "expected-places.csv"), func(record []string, _ int) expectedPlace {
		return expectedPlace{kind: record[0], query: record[1], point: realdata.ParsePoint(t, record[2], record[3])}
	})
}

func TestRealDataSearchFindsPlaceInFirstFiveResults(t *testing.T) {
	t.Parallel()
	server, places := startWashington(t)
	placesByKind := lo.GroupBy(places, func(place expectedPlace) string { return place.kind })
	isHit := func(place expectedPlace) bool {
		return slices.ContainsFunc(lo.Slice(server.App.Geocoding.SearchPlaces(place.query, nil), 0, 5), func(result geocoding.Result) bool {
			return geo.ComputeDistanceM(place.point, result.Point) <= 100
		})
	}

	for kind, minHitRate := range map[string]float64{"address": 0.95, "name": 0.95, "typo": 0.8} {
		hitCount, queryCount := lo.CountBy(placesByKind[kind], isHit), len(placesByKind[kind])

		t.Logf("%s: %d of %d", kind, hitCount, queryCount)
		assert.GreaterOrEqual(t, float64(hitCount)/float64(queryCount), minHitRate, kind)
	}
}

// BenchmarkSearchPlaces sends each query over HTTP, whole and as each prefix that typing produces.
func BenchmarkSearchPlaces(b *testing.B) {
	server, places := startWashington(b)
	user := server.CreateUser("Dana")
	search := func(query string) {
		user.Get("/places/search?lat=38.9&lng=-77.03&q=" + url.QueryEscape(query)).RequireSuccess()
	}
	var whole, prefix latency.Recorder
	for b.Loop() {
		for _, place := range places {
			whole.Measure(func() { search(place.query) })
			for length := 1; length < len(place.query); length++ {
				prefix.Measure(func() { search(place.query[:length]) })
			}
		}
	}
	whole.Report(b, "whole")
	prefix.Report(b, "prefix")
}
