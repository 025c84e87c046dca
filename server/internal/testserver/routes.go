package testserver

import (
	"net/http/httptest"
	"testing"

	"porchlight.app/server/dev/fake"
	"porchlight.app/server/internal/app"
	"porchlight.app/server/internal/camera"
	"porchlight.app/server/internal/closure"
	"porchlight.app/server/internal/config"
	"porchlight.app/server/internal/geo"
	"porchlight.app/server/internal/road/roadtest"
)

// ImportRoadGrid imports 10 by 10 blocks of 200 m that extend north and east of origin.
func (s *Server) ImportRoadGrid(origin geo.Point) *roadtest.Map {
	s.t.Helper()
	grid := roadtest.NewGrid(origin, 10)
	s.ImportRoads(grid.Network)
	return grid
}

// NewRouteRequest returns the required fields of POST /routes.
func NewRouteRequest(origin, destination geo.Point) JSON {
	return JSON{"originLat": origin.Lat, "originLng": origin.Lng, "destLat": destination.Lat, "destLng": destination.Lng}
}

// RoadFeed is the loopback feed of a Server. Its Publish methods return once the server has read
// the change.
type RoadFeed struct {
	*fake.RoadFeed
	server *Server
}

// StartWithRoadFeed returns a server whose closure and camera feeds are connected, current and empty.
func StartWithRoadFeed(t testing.TB, options ...Option) (*Server, *RoadFeed) {
	t.Helper()
	feed := &RoadFeed{}
	connectFeed := func(settings *config.Config, dependencies *app.Dependencies) {
		feed.RoadFeed = fake.NewRoadFeed(dependencies.Clock)
		feedServer := httptest.NewServer(feed.RoadFeed)
		t.Cleanup(feedServer.Close)
		fake.SetRoadFeedURLs(settings, feedServer.URL)
	}
	feed.server = Start(t, append(options, connectFeed)...)
	feed.PublishClosures()
	feed.PublishCameras()
	return feed.server, feed
}

func (f *RoadFeed) PublishClosures(closures ...fake.Closure) {
	f.SetClosures(closures...)
	f.server.RunJob(closure.RefreshJob)
}

func (f *RoadFeed) PublishCameras(cameras ...fake.Camera) {
	f.SetCameras(cameras...)
	f.server.RunJob(camera.RefreshJob)
}
