package osmfile_test

import (
	"bytes"
	"io"
	"os"
	"path/filepath"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porchlight.app/server/internal/geo"
	"porchlight.app/server/internal/geocoding"
	"porchlight.app/server/internal/osmfile"
	"porchlight.app/server/internal/road"
)

const townPath = "testdata/town.osm"

func readTown(t *testing.T) osmfile.Extract {
	extract, err := osmfile.Read(t.Context(), townPath, io.Discard)
	require.NoError(t, err)
	return extract
}

func readContent(t *testing.T, fileName string, content []byte) (osmfile.Extract, error) {
	path := filepath.Join(t.TempDir(), fileName)
	require.NoError(t, os.WriteFile(path, content, 0o600))
	return osmfile.Read(t.Context(), path, io.Discard)
}

func TestReadKeepsRoadWithoutProvenanceTags(t *testing.T) {
	expected := road.Way{
		ID:      1,
		NodeIDs: []int64{1, 2},
		Points:  []geo.Point{{Lat: 10, Lng: 20}, {Lat: 10, Lng: 20.5}},
		Tags:    map[string]string{"highway": "residential", "name": "Oak Street"},
	}
	assert.Equal(t, expected, readTown(t).Network.Ways[0])
}

func TestReadSplitsRoadAtMissingNode(t *testing.T) {
	extract := readTown(t)

	require.Len(t, extract.Network.Ways, 3)
	assert.Equal(t, []int64{2, 3}, extract.Network.Ways[1].NodeIDs)
	assert.Equal(t, []int64{4, 5}, extract.Network.Ways[2].NodeIDs)
	assert.Equal(t, 1, extract.IncompleteWayCount)
}

func TestReadKeepsTaggedNodesOfRoadsAlone(t *testing.T) {
	expected := []road.Node{{ID: 2, Tags: map[string]string{"highway": "traffic_signals"}}}
	assert.Equal(t, expected, readTown(t).Network.Nodes)
}

func TestReadKeepsRestrictionsWithViaMember(t *testing.T) {
	expected := []road.Restriction{
		{FromWayID: 1, ViaNodeID: 2, ToWayID: 2, Tags: map[string]string{"type": "restriction", "restriction": "no_left_turn"}},
		{FromWayID: 1, ViaWayIDs: []int64{2}, ToWayID: 1, Tags: map[string]string{"type": "restriction", "restriction": "no_u_turn"}},
	}
	assert.Equal(t, expected, readTown(t).Network.Restrictions)
}

func TestReadFindsEntriesInNodesWaysAndRelations(t *testing.T) {
	expected := []geocoding.Entry{
		{Name: "Café Lumière", Category: "cafe", Point: geo.Point{Lat: 10.2, Lng: 20.2}},
		{Name: "Heron Park", Category: "park", Point: geo.Point{Lat: 10.75, Lng: 20.75}},
		{HouseNumber: "12", Street: "Oak Street", Locality: "Heron", Point: geo.Point{Lat: 10.25, Lng: 20.25}},
	}
	assert.Equal(t, expected, readTown(t).Entries)
}

func TestReadAcceptsXMLWithoutExtension(t *testing.T) {
	actual, err := readContent(t, "map", lo.Must(os.ReadFile(townPath)))

	require.NoError(t, err)
	assert.Equal(t, readTown(t), actual)
}

func TestReadKeepsRepeatedRoadOnce(t *testing.T) {
	repeatedWay := []byte(`<way id="1"><nd ref="1"/><nd ref="2"/><tag k="highway" v="residential"/></way></osm>`)

	actual, err := readContent(t, "merged.osm", bytes.Replace(lo.Must(os.ReadFile(townPath)), []byte("</osm>"), repeatedWay, 1))

	require.NoError(t, err)
	assert.Len(t, actual.Network.Ways, 3)
}

func TestReadRefusesUnusableFileWithItsCause(t *testing.T) {
	for content, expected := range map[string]string{
		"":                       `neither PBF nor OSM XML in UTF-8 (it starts with "")`,
		"<html>Not found</html>": `it starts with "<html>Not found<"`,
		"BZh91AY&SY":             "decompress a .bz2, .gz or .zip file first",
		"<osm></osm>":            "contains no drivable roads",
		`<osm><way id="1"><nd ref="1"/><tag k="highway" v="primary"/></way></osm>`: "has 1 roads but not their nodes",
	} {
		_, err := readContent(t, "city.osm.pbf", []byte(content))

		assert.ErrorContains(t, err, expected)
	}
}

func TestReadRefusesInterruptedOverpassExport(t *testing.T) {
	town, err := os.ReadFile(townPath)
	require.NoError(t, err)
	content := bytes.Replace(town, []byte("</osm>"), []byte("<remark> runtime error: Query timed out. </remark>\n</osm>"), 1)

	_, err = readContent(t, "export.osm", content)

	assert.ErrorContains(t, err, `the export is incomplete: Overpass reported "Query timed out."`)
}

func FuzzRead(f *testing.F) {
	town, err := os.ReadFile(townPath)
	require.NoError(f, err)
	f.Add(town)
	f.Fuzz(func(t *testing.T, content []byte) {
		extract, _ := readContent(t, "fuzz.osm", content)
		for _, way := range extract.Network.Ways {
			assert.GreaterOrEqual(t, len(way.NodeIDs), 2)
			assert.Len(t, way.Points, len(way.NodeIDs))
		}
	})
}
