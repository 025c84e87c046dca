package routing_test

import (
	"context"
	"errors"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"porchlight.app/server/api"
	"porchlight.app/server/dev/fake"
	"porchlight.app/server/internal/app"
	"porchlight.app/server/internal/config"
	"porchlight.app/server/internal/road/roadtest"
	"porchlight.app/server/internal/testserver"
	"porchlight.app/server/internal/weather"
)

type failingWeatherProvider struct{}

func (failingWeatherProvider) GetForecasts(context.Context, []weather.Query) ([]weather.Forecast, error) {
	return nil, errors.New("the provider is down")
}

func withWeather(provider weather.Provider) testserver.Option {
	return func(_ *config.Config, dependencies *app.Dependencies) { dependencies.WeatherProvider = provider }
}

func TestWeatherIsForecastForTheTimeEachSegmentIsReached(t *testing.T) {
	t.Parallel()
	_, user := startWithGrid(t, withWeather(fake.WeatherProvider{}))

	safest := planRoutes(user, getPoint(0, 0), getPoint(10, 10), testserver.JSON{"departAt": "2026-06-10T16:28:00Z"}).Routes[2]

	assert.Equal(t, []string{"Cloudy", "Light rain", "Light rain"}, lo.Map(safest.Segments, func(segment api.RouteSegment, _ int) string { return *segment.Weather }))
}

func TestWeatherFailureStillGivesRoutes(t *testing.T) {
	t.Parallel()
	_, user := startWithGrid(t, withWeather(failingWeatherProvider{}))

	plan := planRoutes(user, getPoint(0, 0), getPoint(10, 10))

	assert.Nil(t, plan.Routes[0].Segments[0].Weather)
	assert.Equal(t, api.FeedStateUnavailable, plan.Sources.Weather.State)
}

func TestMissingSourcesAreReportedAsNotConnected(t *testing.T) {
	t.Parallel()
	_, user := startWithGrid(t)

	sources := planRoutes(user, getPoint(0, 0), getPoint(10, 10)).Sources

	missing := api.FeedStatus{State: "not_connected"}
	assert.Equal(t, api.RouteSources{Weather: missing, Alerts: missing, Closures: missing, Cameras: missing}, sources)
}

func TestAlertShowsOnlyOnSegmentsReachedAfterItStarts(t *testing.T) {
	t.Parallel()
	server, feed := testserver.StartWithHazardFeed(t)
	server.ImportRoadGrid(mapOrigin)
	feed.PublishAlert(fake.Alert{Event: "Flash Flood Warning", Center: getPoint(5, 5), RadiusM: 5000, Delay: 9 * time.Minute})

	segments := planFastest(server.CreateUser("Dana"), getPoint(0, 0), getPoint(10, 10)).Segments

	assert.Equal(t, [][]string{{}, {}, {"Flash Flood Warning"}}, lo.Map(segments, func(segment api.RouteSegment, _ int) []string { return segment.Alerts }))
}

func TestAlertBetweenTwoDistantJunctionsIsListed(t *testing.T) {
	t.Parallel()
	server, feed := testserver.StartWithHazardFeed(t)
	roads := roadtest.NewMap(mapOrigin)
	roads.AddWay(nil, getPoint(0, 0), getPoint(50, 0))
	server.ImportRoads(roads.Network)
	feed.PublishAlert(fake.Alert{Event: "Tornado Warning", Center: getPoint(25, 0), RadiusM: 2000})

	segments := planFastest(server.CreateUser("Dana"), getPoint(0, 0), getPoint(50, 0)).Segments

	assert.Equal(t, []string{"Tornado Warning"}, segments[0].Alerts)
}

func TestSegmentListsOnlyTheCamerasAlongIt(t *testing.T) {
	t.Parallel()
	server, feed := testserver.StartWithRoadFeed(t)
	server.ImportRoadGrid(mapOrigin)
	feed.PublishCameras(fake.Camera{Name: "On the way", Point: getPoint(4, 5.1)}, fake.Camera{Name: "Next street", Point: getPoint(4, 6)})

	cameras := planFastest(server.CreateUser("Dana"), getPoint(0, 5), getPoint(10, 5)).Segments[0].Cameras

	assert.Equal(t, []string{"On the way"}, lo.Map(cameras, func(camera api.RoadCamera, _ int) string { return camera.Name }))
}
