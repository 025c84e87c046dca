package risk_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/twpayne/go-polyline"

	"porchlight.app/server/api"
	"porchlight.app/server/internal/geo"
	"porchlight.app/server/internal/testserver"
)

const viewportQuery = "south=38.9&west=-77.05&north=38.93&east=-77.02"

func getHeat(user *testserver.User, query string) api.CrimeHeat {
	return testserver.Decode[api.CrimeHeat](user.Get("/crime/heat?" + query))
}

func TestHeatCellIsHexagonAtIncidents(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	server.ImportIncidents(testserver.NewIncidents(point, 5, 12))

	cells := getHeat(server.CreateUser("Dana"), viewportQuery).Cells

	require.NotEmpty(t, cells)
	vertices, _, err := polyline.DecodeCoords([]byte(cells[0].Polyline))
	require.NoError(t, err)
	require.Len(t, vertices, 6)
	for _, vertex := range vertices {
		assert.Less(t, geo.ComputeDistanceM(point, geo.Point{Lat: vertex[0], Lng: vertex[1]}), 300.0)
	}
}

func TestHeatLevelRisesWithDensity(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	user := server.CreateUser("Dana")

	for incidentCount, expectedLevel := range map[int]int{3: 2, 5: 3, 20: 4, 5_000: 5} {
		server.ImportIncidents(testserver.NewIncidents(point, incidentCount, 12))

		assert.Equal(t, expectedLevel, getHeat(user, viewportQuery).Cells[0].Level)
	}
}

func TestHeatCellsStayFixedWhenViewportPans(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	server.ImportIncidents(testserver.NewIncidents(point, 5, 12))
	user := server.CreateUser("Dana")

	actual := getHeat(user, "south=38.9071&west=-77.0433&north=38.9371&east=-77.0133")

	assert.Equal(t, getHeat(user, viewportQuery), actual)
}

func TestHeatReportsCoverage(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	server.ImportIncidents(testserver.NewIncidents(point, 5, 12))
	user := server.CreateUser("Dana")

	for query, expected := range map[string]string{
		viewportQuery: "covered",
		"south=40&west=-75&north=40.1&east=-74.9": "no_data",
		"south=90&west=-180&north=90&east=180":    "too_wide",
		"south=-90&west=-180&north=90&east=180":   "too_wide",
	} {
		assert.EqualValues(t, expected, getHeat(user, query).Coverage, query)
	}
}

func TestHeatRefusesInvertedViewport(t *testing.T) {
	t.Parallel()

	response := testserver.Start(t).CreateUser("Dana").Get("/crime/heat?south=39&west=-77.1&north=38&east=-77")

	response.RequireError(http.StatusBadRequest, "invalid_viewport")
}
