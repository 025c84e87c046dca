package geocoding_test

import (
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porchlight.app/server/internal/geo"
	"porchlight.app/server/internal/geocoding"
	"porchlight.app/server/internal/road"
)

var (
	corner = geo.Point{Lat: 38.917, Lng: -77.032}
	north  = geo.Point{Lat: 38.95, Lng: -77.032}
	east   = geo.Point{Lat: 38.917, Lng: -77}
	ways   = []road.Way{
		{NodeIDs: []int64{1, 2}, Points: []geo.Point{corner, north}, Tags: map[string]string{"name": "14th Street Northwest"}},
		{NodeIDs: []int64{1, 3}, Points: []geo.Point{corner, east}, Tags: map[string]string{"name": "N Street Northwest"}},
	}
	entries = []geocoding.Entry{
		{HouseNumber: "120", Street: "Connecticut Avenue Northwest", Locality: "Heron", Point: north},
		{HouseNumber: "12", Street: "Connecticut Avenue Northeast", Locality: "Heron", Point: north},
		{HouseNumber: "12", Street: "Connecticut Avenue Northwest", Locality: "Heron", Point: north},
		{HouseNumber: "300", Street: "14th Street Northwest", Point: north},
		{HouseNumber: "5", Street: "Landstraße", Point: east},
		{Name: "Heron", Category: "city", Point: geo.Point{Lat: 39, Lng: -77.1}},
		{Name: "Ode to the Police", Category: "artwork", Point: corner},
		{Name: "Third District", Category: "police", Point: north},
		{Name: "Comet", Category: "fuel", Point: north},
		{Name: "Inn at Zeke's Hardware DC", Category: "hotel", Locality: "Heron", Point: east},
		{Name: "Café Lumière", Category: "cafe", Point: corner},
		{Name: "Zeke's Hardware", Category: "hardware", Point: east},
		{Name: "Saint Anne School", Category: "school", Point: east},
		{Name: "Greenleaf", Category: "pharmacy", Point: north},
		{Name: "Greenleaf", Category: "pharmacy", Point: east},
		{Name: "Greenleaf", Category: "building", Point: geo.ComputeDestination(east, 0, 20)},
	}
)

func createService() *geocoding.Service {
	indexes := []*geocoding.Index{geocoding.NewIndex(ways, entries)}
	return geocoding.NewService(func() []*geocoding.Index { return indexes })
}

func searchNames(query string) []string {
	return lo.Map(createService().SearchPlaces(query, nil), func(result geocoding.Result, _ int) string { return result.Name })
}

func TestSearchRanksFirst(t *testing.T) {
	for name, test := range map[string]struct{ query, expected string }{
		"abbreviated address":          {"12 connecticut ave nw", "12 Connecticut Ave NW"},
		"full address":                 {"12 Connecticut Avenue Northeast", "12 Connecticut Ave NE"},
		"address with periods":         {"12 Conn. Ave. N.W.", "12 Connecticut Ave NW"},
		"address with unit and state":  {"12 Connecticut Ave NW, Apt 4, Heron, DC 20009", "12 Connecticut Ave NW"},
		"full postal address":          {"12 Connecticut Ave NW, Apt 4B, Heron, District of Columbia 20009-1234, United States", "12 Connecticut Ave NW"},
		"unit that is a house number":  {"12 Connecticut Ave NW #120", "12 Connecticut Ave NW"},
		"unit before the address":      {"Suite 120, 12 Connecticut Ave NW", "12 Connecticut Ave NW"},
		"spelled ordinal":              {"300 Fourteenth Street", "300 14th St NW"},
		"name with its city":           {"Zeke's Hardware, Heron DC", "Zeke's Hardware"},
		"category before a name":       {"police", "Third District"},
		"everyday word for a category": {"gas station", "Comet"},
		"unfinished address":           {"120 conn", "120 Connecticut Ave NW"},
		"number after the street":      {"landstrasse 5", "5 Landstraße"},
		"street of an unknown number":  {"301 14th st nw", "14th St NW"},
		"intersection":                 {"14th & N", "14th St NW and N St NW"},
		"reversed intersection":        {"n st and 14 st", "14th St NW and N St NW"},
		"name without accents":         {"cafe lumiere", "Café Lumière"},
		"name without apostrophe":      {"zekes", "Zeke's Hardware"},
		"abbreviated saint":            {"st anne", "Saint Anne School"},
		"missing letter":               {"zekes hardare", "Zeke's Hardware"},
		"transposed letters":           {"lumeire", "Café Lumière"},
		"category":                     {"pharmacy", "Greenleaf"},
	} {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, test.expected, lo.FirstOrEmpty(searchNames(test.query)))
		})
	}
}

func TestSearchForStreetOmitsItsHousesAndCorners(t *testing.T) {
	assert.Equal(t, []string{"14th St NW"}, searchNames("14th street"))
}

func TestSearchPutsUnknownHouseNumberAtClosestKnownOne(t *testing.T) {
	actual := createService().SearchPlaces("310 14th st nw", &corner)

	assert.Equal(t, []geocoding.Result{{Kind: geocoding.KindStreet, Name: "14th St NW", Detail: "Near 300 14th St NW", Point: north}}, actual)
}

func TestSearchWithoutMatchIsEmpty(t *testing.T) {
	for _, query := range []string{"", " ?! ", "xylophone", "xylophone street"} {
		assert.Empty(t, searchNames(query), "query %q", query)
	}
}

func TestSearchMergesNodeAndBuildingOfOnePlace(t *testing.T) {
	assert.Equal(t, []string{"Greenleaf", "Greenleaf"}, searchNames("greenleaf"))
}

func TestSearchListsNearestBranchFirst(t *testing.T) {
	for _, origin := range []geo.Point{north, east} {
		results := createService().SearchPlaces("greenleaf", &origin)

		require.NotEmpty(t, results)
		assert.Equal(t, origin, results[0].Point)
	}
}

func TestReverseGeocode(t *testing.T) {
	for name, test := range map[string]struct {
		distanceM float64
		expected  string
	}{
		"names the corner and not the business on it": {0, "14th St NW and N St NW"},
		"says near beyond 75 m":                       {200, "Near 14th St NW and N St NW"},
		"is empty beyond 1 km":                        {1_100, ""},
	} {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, test.expected, createService().ReverseGeocode(geo.ComputeDestination(corner, 225, test.distanceM)))
		})
	}
}

func TestReverseGeocodeNamesLongRoadFarFromItsMidpoint(t *testing.T) {
	highway := road.Way{NodeIDs: []int64{1, 2, 3}, Points: []geo.Point{north, corner, east}, Tags: map[string]string{"ref": "I 10"}}
	service := geocoding.NewService(func() []*geocoding.Index { return []*geocoding.Index{geocoding.NewIndex([]road.Way{highway}, nil)} })

	assert.Equal(t, "Near I 10", service.ReverseGeocode(geo.ComputeDestination(corner, 90, 2_000)))
}

func TestTrimDirections(t *testing.T) {
	for name, expected := range map[string]string{
		"East Broadway Boulevard": "Broadway Blvd",
		"North Capitol Street NE": "Capitol St",
		"E Street Northwest":      "E St",
	} {
		assert.Equal(t, expected, geocoding.TrimDirections(name))
	}
}

func TestAbbreviateStreet(t *testing.T) {
	for name, expected := range map[string]string{
		"14th Street Northwest":   "14th St NW",
		"14th Street NW":          "14th St NW",
		"East Speedway Boulevard": "E Speedway Blvd",
		"North Street":            "North St",
		"Court":                   "Court",
		"":                        "",
	} {
		assert.Equal(t, expected, geocoding.AbbreviateStreet(name))
	}
}

func FuzzSearchPlaces(f *testing.F) {
	service := createService()
	f.Add("12 Conn. Ave & N’s")
	f.Fuzz(func(t *testing.T, query string) {
		assert.LessOrEqual(t, len(service.SearchPlaces(query, &corner)), 10)
	})
}
