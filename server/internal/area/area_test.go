package area

import (
	"encoding/json"
	"testing"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/planar"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"porchlight.app/server/internal/geo"
)

const squareWithHole = `{"type":"Polygon","coordinates":[[[0,0],[4,0],[4,4],[0,4],[0,0]],[[1,1],[2,1],[2,2],[1,2],[1,1]]]}`

func parseJSON(encoded string) (orb.MultiPolygon, error) {
	var geometry Geometry
	if err := json.Unmarshal([]byte(encoded), &geometry); err != nil {
		return nil, err
	}
	return ParseGeometry(geometry)
}

func buildIndex(polygons orb.MultiPolygon) *Index[string] {
	var index Index[string]
	index.Insert(polygons, "A")
	return &index
}

func TestContainmentAgreesWithUnindexedRayCasting(t *testing.T) {
	// Whole degrees for vertices and fractional ones for probes keep probes off the edges.
	coordinate := rapid.Map(rapid.IntRange(-20, 20), func(value int) float64 { return float64(value) })
	vertex := rapid.Custom(func(t *rapid.T) orb.Point { return orb.Point{coordinate.Draw(t, "lng"), coordinate.Draw(t, "lat")} })
	rapid.Check(t, func(t *rapid.T) {
		ring := orb.Ring(rapid.SliceOfN(vertex, 3, 60).Draw(t, "vertices"))
		ring = append(ring, ring[0])
		probe := geo.Point{Lat: coordinate.Draw(t, "lat") + 0.314159, Lng: coordinate.Draw(t, "lng") + 0.271828}

		actual := len(buildIndex(orb.MultiPolygon{{ring}}).FindContaining(probe)) == 1

		require.Equal(t, planar.RingContains(ring, orb.Point{probe.Lng, probe.Lat}), actual)
	})
}

func TestHoleIsOutside(t *testing.T) {
	index := buildIndex(lo.Must(parseJSON(squareWithHole)))

	require.Empty(t, index.FindContaining(geo.Point{Lat: 1.5, Lng: 1.5}))
	require.Equal(t, []string{"A"}, index.FindContaining(geo.Point{Lat: 3, Lng: 3}))
}

func TestFindWithinMeasuresToTheNearestEdge(t *testing.T) {
	index := buildIndex(lo.Must(parseJSON(squareWithHole)))
	oneDegreeNorth := geo.Point{Lat: 5, Lng: 2}

	require.Empty(t, index.FindWithin(oneDegreeNorth, 110_000))
	require.Equal(t, []string{"A"}, index.FindWithin(oneDegreeNorth, 112_000))
}

func TestFindWithinCrossesTheAntimeridian(t *testing.T) {
	index := buildIndex(orb.MultiPolygon{{{{179, 0}, {179.9, 0}, {179.9, 2}, {179, 2}, {179, 0}}}})

	require.Equal(t, []string{"A"}, index.FindWithin(geo.Point{Lat: 1, Lng: -179.9}, 30_000))
}

func TestPolygonAcrossTheAntimeridianCoversBothSidesOnly(t *testing.T) {
	for name, ring := range map[string]orb.Ring{
		"above 180":  {{178, 0}, {182, 0}, {182, 2}, {178, 2}},
		"below -180": {{-182, 0}, {-178, 0}, {-178, 2}, {-182, 2}},
		"wrapped":    {{178, 0}, {-178, 0}, {-178, 2}, {178, 2}},
	} {
		t.Run(name, func(t *testing.T) {
			index := buildIndex(lo.Must(Normalize(orb.MultiPolygon{{ring}})))

			require.Len(t, index.FindContaining(geo.Point{Lat: 1, Lng: 179}), 1)
			require.Len(t, index.FindContaining(geo.Point{Lat: 1, Lng: -179}), 1)
			require.Empty(t, index.FindContaining(geo.Point{Lat: 1, Lng: 0}))
		})
	}
}

func TestGeometryCollectionYieldsItsPolygons(t *testing.T) {
	polygons, err := parseJSON(`{"type":"GeometryCollection","geometries":[{"type":"Point","coordinates":[9,9]},` + squareWithHole + `]}`)

	require.NoError(t, err)
	require.Equal(t, orb.Bound{Max: orb.Point{4, 4}}, polygons.Bound())
}

func TestSimplifyMeetsThePointLimitAndKeepsTheShape(t *testing.T) {
	circle := orb.MultiPolygon{{lo.Times(3601, func(index int) orb.Point {
		point := geo.ComputeDestination(geo.Point{}, float64(index%3600)/10, 100_000)
		return orb.Point{point.Lng, point.Lat}
	})}}

	simplified := Simplify(circle, 100)

	require.LessOrEqual(t, countPoints(simplified), 100)
	require.InEpsilon(t, planar.Area(circle), planar.Area(simplified), 0.01)
	require.Equal(t, 3601, countPoints(circle))
}

func FuzzParseGeometry(f *testing.F) {
	f.Add(squareWithHole)
	f.Add(`{"type":"MultiPolygon","coordinates":[[],[[]],[[[178,0],[182,0],[182,0],[178,0]]]]}`)
	f.Fuzz(func(t *testing.T, encoded string) {
		if polygons, err := parseJSON(encoded); err == nil {
			require.Equal(t, worldBound, worldBound.Union(polygons.Bound()))
			require.LessOrEqual(t, countPoints(Simplify(polygons, 5)), 5)
			require.LessOrEqual(t, len(buildIndex(polygons).FindWithin(geo.Point{}, 1000)), 1)
		}
	})
}
