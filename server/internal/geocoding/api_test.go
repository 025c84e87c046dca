package geocoding_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"porchlight.app/server/api"
	"porchlight.app/server/internal/geocoding"
	"porchlight.app/server/internal/road"
	"porchlight.app/server/internal/testserver"
)

func TestSearchEndpointReturnsImportedPlace(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	server.ImportRoads(road.Network{Ways: ways},
		geocoding.Entry{Name: "Ben's Grill", Category: "fast_food", HouseNumber: "7", Street: "N Street Northwest", Point: corner})

	actual := testserver.Decode[api.PlaceSearchResults](server.CreateUser("Dana").Get("/places/search?q=bens&lat=38.9&lng=-77"))

	expected := api.PlaceSearchResult{Kind: "place", Name: "Ben's Grill", Detail: "Fast Food · 7 N St NW", Lat: 38.917, Lng: -77.032}
	assert.Equal(t, api.PlaceSearchResults{Results: []api.PlaceSearchResult{expected}, HasMapData: true}, actual)
}

func TestSearchEndpointReportsMissingMapData(t *testing.T) {
	t.Parallel()

	response := testserver.Start(t).CreateUser("Dana").Get("/places/search?q=park")

	assert.JSONEq(t, `{"results": [], "hasMapData": false}`, string(response.Body))
}

func TestSearchEndpointRefusesQueryOver200Characters(t *testing.T) {
	t.Parallel()

	response := testserver.Start(t).CreateUser("Dana").Get("/places/search?q=" + strings.Repeat("a", 201))

	assert.Equal(t, "Search with up to 200 characters.", response.RequireError(http.StatusBadRequest, "invalid_request").Message)
}

func TestReverseEndpointNamesIntersection(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	server.ImportRoads(road.Network{Ways: ways})

	response := server.CreateUser("Dana").Get("/places/reverse?lat=38.917&lng=-77.032")

	assert.JSONEq(t, `{"name": "14th St NW and N St NW"}`, string(response.Body))
}
