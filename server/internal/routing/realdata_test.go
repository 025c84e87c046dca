//go:build realdata

package routing_test

import (
	"math"
	"net/http"
	"net/http/httptest"
	"slices"
	"strconv"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/twpayne/go-polyline"

	"porchlight.app/server/api"
	"porchlight.app/server/internal/app"
	"porchlight.app/server/internal/closure"
	"porchlight.app/server/internal/config"
	"porchlight.app/server/internal/crime"
	"porchlight.app/server/internal/geo"
	"porchlight.app/server/internal/realdata"
	"porchlight.app/server/internal/roadgraph"
	"porchlight.app/server/internal/testserver"
)

type referenceRoute struct {
	origin, destination geo.Point
	distanceM           float64
}

func readReferenceRoutes(t testing.TB, regionName string) []referenceRoute {
	return lo.Map(realdata.ReadRecords(t, regionName, "reference-routes.csv"), func(record []string, _ int) referenceRoute {
		return referenceRoute{
			origin:      realdata.ParsePoint(t, record[0], record[1]),
			destination: realdata.ParsePoint(t, record[2], record[3]),
			distanceM:   lo.Must(strconv.ParseFloat(record[4], 64)),
		}
	})
}

func computeMedian(values []float64) float64 {
	return slices.Sorted(slices.Values(values))[len(values)/2]
}

func TestRealDataFastestAgreesWithReferenceRoutes(t *testing.T) {
	for _, regionName := range []string{"washington-dc", "tucson", "liechtenstein"} {
		t.Run(regionName, func(t *testing.T) {
			server := testserver.Start(t)
			server.ImportRealRoads(regionName)
			user := server.CreateUser("Dana")

			// The reference is free-flow, as our typical traffic is at night.
			ratios := lo.Map(readReferenceRoutes(t, regionName), func(reference referenceRoute, _ int) float64 {
				route := planFastest(user, reference.origin, reference.destination, testserver.JSON{"departAt": "2026-06-11T03:00:00-04:00"})
				return float64(route.DistanceM) / reference.distanceM
			})

			closeShare := float64(lo.CountBy(ratios, func(ratio float64) bool { return math.Abs(ratio-1) <= 0.25 })) / float64(len(ratios))
			t.Logf("%d pairs: median distance ratio %.3f, %.1f%% within 25%%", len(ratios), computeMedian(ratios), 100*closeShare)
			assert.InDelta(t, 1, computeMedian(ratios), 0.05)
			assert.GreaterOrEqual(t, closeShare, 0.9)
		})
	}
}

func TestRealDataArizonaClosureBlocksOneDirectionInTucson(t *testing.T) {
	agency := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		writer.Header().Set("Content-Encoding", "gzip")
		http.ServeFile(writer, request, realdata.ResolvePath(t, "wzdx", "arizona-2026-11-05.geojson.gz"))
	}))
	t.Cleanup(agency.Close)
	server := testserver.Start(t, func(settings *config.Config, _ *app.Dependencies) { settings.ClosuresURL = agency.URL })
	server.ImportRealRoads("tucson")
	server.RunJob(closure.RefreshJob)
	user, north, south := server.CreateUser("Dana"), geo.Point{Lat: 32.17, Lng: -110.9263}, geo.Point{Lat: 32.165, Lng: -110.9263}
	whileClosed, afterwards := testserver.JSON{"departAt": "2026-11-05T19:00:00Z"}, testserver.JSON{"departAt": "2026-11-12T19:00:00Z"}

	assert.Greater(t, planFastest(user, north, south, whileClosed).DistanceM, 700)
	assert.InDelta(t, 556, planFastest(user, north, south, afterwards).DistanceM, 10)
	assert.InDelta(t, 556, planFastest(user, south, north, whileClosed).DistanceM, 10)
}

// measureExposure uses only the response and the whole day's counts, not the router's own costs.
func measureExposure(route api.Route, incidents *crime.Index) float64 {
	coordinates, _ := lo.Must2(polyline.DecodeCoords([]byte(route.Polyline)))
	points := lo.Map(coordinates, func(pair []float64, _ int) geo.Point { return geo.Point{Lat: pair[0], Lng: pair[1]} })
	return float64(route.EtaS) * lo.MeanBy(roadgraph.SampleLine(points, 25), func(sample roadgraph.Sample) float64 {
		counts := incidents.CountByHour(sample.Point, 250)
		return float64(counts.ComputeTotal()) / float64(counts.ComputeTotal()+10)
	})
}

func TestRealDataSafestCutsCrimeExposureInWashington(t *testing.T) {
	server := testserver.Start(t)
	server.ImportRealRoads("washington-dc")
	server.ImportRealIncidents()
	user, incidents := server.CreateUser("Dana"), server.App.Regions.ListRegions()[0].Crime

	var measuredCuts, reportedCuts, detours []float64
	for _, reference := range readReferenceRoutes(t, "washington-dc") {
		routes := planRoutes(user, reference.origin, reference.destination).Routes
		measuredCuts = append(measuredCuts, 100*(1-measureExposure(routes[2], incidents)/measureExposure(routes[0], incidents)))
		reportedCuts = append(reportedCuts, float64(routes[2].ExposureReductionPercent))
		detours = append(detours, float64(routes[2].EtaS)/float64(routes[0].EtaS))
	}

	t.Logf("median cut: %.1f%% measured on the polylines, %.0f%% reported; median detour %.2f",
		computeMedian(measuredCuts), computeMedian(reportedCuts), computeMedian(detours))
	assert.GreaterOrEqual(t, computeMedian(measuredCuts), 15.0)
	assert.GreaterOrEqual(t, computeMedian(reportedCuts), 15.0)
	assert.LessOrEqual(t, slices.Max(detours), 1.5)
}
