package camera_test

import (
	"net/url"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porchlight.app/server/internal/camera"
	"porchlight.app/server/internal/geo"
)

const (
	feed511 = `[{"Location": "I-10 at Main St", "Latitude": 32.2, "Longitude": -110.9, "Views": [
		{"Url": "https://images.example/1", "Status": "Enabled", "Description": "East"},
		{"Url": "https://images.example/2", "Status": "Disabled", "Description": "West"},
		{"Url": "http://intranet.example/3", "Status": "Enabled", "Description": "Down"}
	]}]`
	geoJSONFeed = `{"features": [
		{"geometry": {"coordinates": [-77.3, 38.8]}, "properties": {"description": "Main St", "image_url": "https://images.example/1"}},
		{"geometry": {"coordinates": [-77.4, 38.8]}, "properties": {"image_url": "https://images.example/2", "active": false}},
		{"geometry": null, "properties": {"image_url": "https://images.example/3", "active": true}}
	]}`
)

var feedURL = lo.Must(url.Parse("https://511.example/api/v2/get/cameras?key=secret"))

func TestFeed511KeepsEnabledHTTPSViews(t *testing.T) {
	cameras, err := camera.ParseFeed([]byte(feed511), feedURL)

	require.NoError(t, err)
	assert.Equal(t, []camera.View{{Name: "East", ImageURL: "https://images.example/1"}}, cameras[0].Views)
}

func TestGeoJSONFeedKeepsActiveCamerasWithAPosition(t *testing.T) {
	cameras, err := camera.ParseFeed([]byte(geoJSONFeed), feedURL)

	require.NoError(t, err)
	require.Len(t, cameras, 1)
	assert.Equal(t, geo.Point{Lat: 38.8, Lng: -77.3}, cameras[0].Point)
}

func TestBodyInAnotherFormatFails(t *testing.T) {
	for _, body := range []string{"", "<html>", `{"Message": "Invalid key"}`, `[{"lat": 1, "lon": 2}]`} {
		_, err := camera.ParseFeed([]byte(body), feedURL)

		assert.Error(t, err, body)
	}
}

func FuzzParseFeed(f *testing.F) {
	f.Add([]byte(feed511))
	f.Add([]byte(geoJSONFeed))
	f.Fuzz(func(t *testing.T, body []byte) {
		cameras, _ := camera.ParseFeed(body, feedURL)
		for _, parsed := range cameras {
			require.NotEmpty(t, parsed.Views)
			require.NotEmpty(t, parsed.Name)
		}
	})
}
